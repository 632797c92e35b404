import fc from "fast-check";
import { createMessages, createPromptInput } from "../../test/promptFixtures";
import { createMacroContext, expandMacros, getVariableState } from ".";

function expandText(text, overrides = {}) {
  return expandMacros(text, createMacroContext(createPromptInput(overrides)));
}

describe("syntax", () => {
  test.each([
    ["\\{\\{user\\}\\}", "{{user}}"],
    ["{{{user}}}", "{Tamsin}"],
    ['{"a":{"b":1}} {{user}}', '{"a":{"b":1}} Tamsin'],
    ["{{ unclosed {{user}}", "{{ unclosed Tamsin"],
    ["{{unknown::{{user}}}}", "{{unknown::Tamsin}}"],
    ["{{user is away}}", "{{user is away}}"],
    ["{{constructor}}", "{{constructor}}"],
    ["a{{//}}{{setvar::x::1}}{{///}}b{{getvar::x}}", "ab"],
    ["a{{comment::note}}{{hidden_key:k}}{{banned::word}}{{original}}b", "ab"],
    ["{{setvar::x}}\n  one\n  two\n{{/setvar}}{{getvar x}}", "one\ntwo"],
    ["{{setvar::x::}}[{{hasvar::x}}]", "[true]"],
    ["{{setvar::x::a::b}}{{getvar::x}}", "a::b"],
    ["{{setvar::x::{{space}}}}[{{getvar::x}}]", "[ ]"],
    ["a{{newline::2}}b", "a\n\nb"],
    ["[{{trim}} a {{/trim}}]", "[a]"]
  ])("expands %j", (text, expected) => {
    expect(expandText(text)).toBe(expected);
  });

  test("never throws", () => {
    const tokens = ["{{", "}}", "::", " ", "if", "/if", "else", ".x", "=", "//", "\n", "1"];
    const names = ["setvar", "roll", "random", "datetimeformat", "wwzg", "setvarkey", "timeDiff"];
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...tokens, ...names), { maxLength: 40, size: "max" }),
        parts => typeof expandText(parts.join("")) === "string"
      ),
      { numRuns: 1000 }
    );
  });
});

describe("conditionals", () => {
  test.each([
    ["{{if 1}}{{if 0}}a{{else}}b{{/if}}{{else}}c{{/if}}", "b"],
    ["{{#if 1}} a {{/if}}", " a "],
    ["{{if::off::a}}{{if::on::b}}", "b"],
    ["{{if personality}}a{{else}}b{{/if}}", "b"],
    ["{{.hp = 7}}{{if {{.hp > 5}}}}well{{/if}}", "well"],
    ["{{.x = personality}}{{if {{.x}}}}a{{/if}}", "a"],
    ["{{setvar::x::{{if 1}}a::b{{/if}}}}{{.x}}", "a::b"],
    ["{{if 1}}unclosed", "{{if 1}}unclosed"]
  ])("evaluates %j", (text, expected) => {
    expect(expandText(text)).toBe(expected);
  });
});

describe("variables", () => {
  test.each([
    ["{{.n++}} {{.n--}} {{.n += 5}}{{.n -= 2}}{{.n}}", "1 0 3"],
    ["{{.n = 2}}{{.n == 2}} {{.n != 2}} {{.n < 10}} {{.n <= 1}}", "true false true false"],
    ["{{.a ?? x}} {{.a ??= y}} {{.a ??= z}}", "x y y"],
    ["{{.a = 0}}{{.a ?? x}} {{.a || x}} {{.a ||= y}} {{.a}}", "0 x y y"],
    ["{{.a = 1}}{{.a || {{.b++}}}}[{{.b}}]", "1[]"],
    ["{{setvar::l::[]}}{{addvar::l::a}}{{getvar::l}} {{getvarkey::l::0}}", '["a"] a'],
    ["{{setvarkey::o::k::v}}{{getvar::o}}", '{"k":"v"}'],
    ["{{$g = 1}}{{deleteglobalvar::g}}{{hasglobalvar::g}}", "false"],
    ["[{{getvar::toString}}]{{setvar::__proto__::a}}{{getvar::__proto__}}", "[]a"]
  ])("evaluates %j", (text, expected) => {
    expect(expandText(text)).toBe(expected);
  });

  test("returns changes as a copy and an unchanged record as the same object", () => {
    const source = createPromptInput({ variables: { a: "1" }, globalVariables: { b: "1" } });
    const context = createMacroContext(source);
    expandMacros("{{incvar::a}}", context);
    expect(getVariableState(context).variables).toEqual({ a: "2" });
    expect(getVariableState(context).globalVariables).toBe(source.globalVariables);
    expect(source.variables).toEqual({ a: "1" });
  });
});

describe("random macros", () => {
  test.each([
    ["{{random::a::b}}", "b"],
    ["{{random:a, b\\, c}}", "b, c"],
    ["{{roll:d20}} {{roll::3d6+4}} {{roll 6}}", "20 22 6"],
    ["[{{roll::x}}{{roll::99999999d6}}]", "[]"]
  ])("draws %j from the random source", (text, expected) => {
    expect(expandText(text, { random: () => 0.999 })).toBe(expected);
  });

  test("pick is stable within a chat and varies between chats", () => {
    const pickOption = id => expandText("{{pick::a::b::c}}", { chat: { id }, random: Math.random });
    const chatIds = Array.from({ length: 30 }, (_, index) => `chat${index}`);
    expect(chatIds.map(pickOption)).toEqual(chatIds.map(pickOption));
    expect(new Set(chatIds.map(pickOption)).size).toBe(3);
  });
});

describe("time and state", () => {
  test.each([
    ["{{time}}|{{date}}|{{weekday}}", "2:20 PM|June 19, 2023|Monday"],
    ["{{isodate}} {{isotime}}", "2023-06-19 14:20"],
    ["{{datetimeformat Do [of] MMM, HH:mm}}", "19th of Jun, 14:20"],
    ["{{timeDiff::2023-01-04::2023-01-01}}", "in 3 days"],
    ["{{maxContext}} {{maxResponse}} {{maxPrompt}}", "16384 600 15784"]
  ])("formats %j", (text, expected) => {
    expect(expandText(text)).toBe(expected);
  });

  test("formats the time at a fixed offset", () => {
    const now = Date.UTC(2023, 0, 1, 12);
    expect(expandText("{{time::UTC+2}} {{time_UTC-5}}", { now })).toBe("2:00 PM 7:00 AM");
  });

  test("measures the idle duration from the user's previous message", () => {
    const messages = createMessages(["a", "b", "c"]);
    expect(expandText("{{idle_duration}}", { messages, now: 7_200_000 })).toBe("2 hours");
  });

  test("uses the prompt name of a renamed duplicate", () => {
    const character = { name: "Odile (2)", promptName: "Odile" };
    expect(expandText("{{char}}, {{user}}", { character, persona: null })).toBe("Odile, User");
  });
});

describe("limits", () => {
  test("expands a field that refers to itself once", () => {
    const character = { description: "a{{description}}b" };
    expect(expandText("{{description}}", { character })).toBe("ab");
  });

  test("bounds a greeting that refers to itself", () => {
    const character = { firstMessage: "x{{greeting}}{{greeting}}" };
    expect(expandText("{{greeting}}", { character }).length).toBeLessThan(2_000_000);
  });

  test("bounds a variable that doubles", () => {
    const context = createMacroContext(createPromptInput({ variables: { a: "x" } }));
    expandMacros("{{addvar::a::{{getvar::a}}}}".repeat(60), context);
    expect(getVariableState(context).variables.a).toHaveLength(100_000);
  });

  test.each([
    ["{{reverse::", "}}"],
    ["{{if 1}}", "{{/if}}"]
  ])("survives deep nesting of %j", (opening, closing) => {
    const text = `${opening.repeat(20_000)}x${closing.repeat(20_000)}`;
    expect(expandText(text).length).toBeLessThanOrEqual(text.length);
  });
});
