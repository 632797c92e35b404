import { createPromptInput, createScript } from "../../test/promptFixtures";
import { createMacroContext } from "../macros";
import { applyRegexScripts, selectRegexScripts } from ".";

function applyScripts(text, scriptFields, target = { placement: "output", mode: "stored" }) {
  const input = createPromptInput();
  return applyRegexScripts(text, target, {
    scripts: scriptFields.map(createScript),
    macros: createMacroContext(input),
    guard: input.regexGuard
  });
}

describe("selectRegexScripts", () => {
  const scripts = [
    { name: "card", scope: { type: "character", ownerId: "c" } },
    { name: "other card", scope: { type: "character", ownerId: "other" } },
    { name: "preset", scope: { type: "preset", ownerId: "p" } },
    { name: "second", order: 2 },
    { name: "first", order: 1 }
  ].map(createScript);

  function selectNames(allowsScopedScripts) {
    return selectRegexScripts(scripts, {
      character: { id: "c", allowsScopedScripts },
      preset: { id: "p", allowsScopedScripts }
    }).map(({ name }) => name);
  }

  test("orders global, preset and card scripts", () => {
    expect(selectNames(true)).toEqual(["first", "second", "preset", "card"]);
  });

  test("omits scoped scripts that the user has not allowed", () => {
    expect(selectNames(false)).toEqual(["first", "second"]);
  });
});

test("passes each script the previous output", () => {
  const scripts = [
    { findRegex: "a", replaceString: "b" },
    { findRegex: "b", replaceString: "c" }
  ];
  expect(applyScripts("a", scripts)).toBe("c");
});

test("ignores a negative maxDepth", () => {
  const scripts = [{ findRegex: "a", promptOnly: true, maxDepth: -1 }];
  expect(applyScripts("ab", scripts, { placement: "output", mode: "prompt", depth: 3 })).toBe("b");
});

test("does not interpret references inside matched text", () => {
  expect(applyScripts("$1", [{ findRegex: "(.+)", replaceString: "[$0]" }])).toBe("[$1]");
});

test("bounds the growth of a text", () => {
  const scripts = Array(5).fill({ findRegex: "/.+/", replaceString: "$0".repeat(1000) });
  expect(applyScripts("a", scripts)).toHaveLength(1000);
});
