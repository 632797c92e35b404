import {
  createChunk,
  createLorebook,
  createMessages,
  createPromptInput,
  createScript
} from "../../test/promptFixtures";
import { assemblePrompt } from ".";

const authorsNote = { text: "Note.", interval: 1, position: "atDepth", depth: 0, role: "system" };

function createBlock(identifier, fields = {}) {
  const defaults = { role: "system", content: "", enabled: true, injection: null, triggers: [] };
  return { identifier, ...defaults, ...fields };
}

function createLorebooks(entries) {
  return { chat: [], character: [createLorebook(entries)], global: [] };
}

async function getContents(overrides) {
  const input = createPromptInput({ messages: createMessages(["Hi."]), ...overrides });
  return (await assemblePrompt(input)).messages.map(({ content }) => content);
}

test("sends the parts in the fixed order", async () => {
  const contents = await getContents({
    character: {
      description: "{{char}} keeps the lamp.",
      personality: "Dry.",
      scenario: "Dusk.",
      exampleMessages: "<START>\n{{user}}: Rain?\n{{char}}: At four.",
      postHistory: "Be brief."
    },
    persona: { description: "Draws maps." },
    preset: { newExampleChatPrompt: "[Example]", worldInfoFormat: "<lore>{0}</lore>" },
    lorebooks: createLorebooks([{ constant: true, position: "afterExamples" }, { keys: ["boat"] }]),
    summary: "They met.",
    messages: createMessages(["Welcome.", "A boat!"]),
    chatLength: 50,
    recall: async () => [createChunk(["Long ago."], -1)]
  });
  expect(contents).toEqual([
    "Main.",
    "About Tamsin:\nDraws maps.",
    "Odile keeps the lamp.\n\nDry.\n\nDusk.",
    "<lore>Fact1.\nFact0.</lore>",
    "Summary of the story so far:\nThey met.",
    "Earlier in this story:\nuser: Long ago.",
    "[Example]\nTamsin: Rain?\nOdile: At four.",
    "Welcome.",
    "A boat!",
    "Be brief."
  ]);
});

describe("presets", () => {
  const character = { systemPrompt: "Card. {{original}}" };

  test("a card's system prompt replaces the main prompt and can include it", async () => {
    expect(await getContents({ character })).toEqual(["Card. Main.", "Hi."]);
  });

  test.each([
    [{ forbidOverrides: true }, ["Main.", "Hi."]],
    [{ enabled: false }, ["Hi."]]
  ])("a main block with %j blocks the card's prompt", async (fields, expected) => {
    const preset = { blocks: [createBlock("main", fields)] };
    expect(await getContents({ character, preset })).toEqual(expected);
  });

  test("splits the active blocks at the history and shares their variables", async () => {
    const blocks = [
      createBlock("setup", { content: "{{setvar::tone::dry}}" }),
      createBlock("disabled", { content: "{{setvar::tone::loud}}", enabled: false }),
      createBlock("swipeOnly", { content: "Swipe.", triggers: ["swipe"] }),
      createBlock("main"),
      createBlock("chatHistory", { isMarker: true }),
      createBlock("style", { content: "Be {{getvar::tone}}." })
    ];
    expect(await getContents({ preset: { blocks } })).toEqual(["Main.", "Hi.", "Be dry."]);
  });

  test("does not repeat a field whose marker is disabled", async () => {
    const blocks = [
      createBlock("charDescription", { isMarker: true, enabled: false }),
      createBlock("card", { content: "<card>{{description}}</card>" })
    ];
    const contents = await getContents({ preset: { blocks }, character: { description: "Tall." } });
    expect(contents).toEqual(["Main.", "<card>Tall.</card>", "Hi."]);
  });

  test("sends outlet lore only where its macro appears", async () => {
    const contents = await getContents({
      preset: { promptTemplate: "[{{outlet::map}}]" },
      lorebooks: createLorebooks([{ constant: true, position: "outlet", outletName: "map" }])
    });
    expect(contents).toEqual(["[Fact0.]", "Hi."]);
  });
});

describe("history", () => {
  test("injects by depth, then by order and role", async () => {
    const contents = await getContents({
      messages: createMessages(["One.", "Two."]),
      chat: { authorsNote },
      persona: { description: "Tall.", position: "atDepth", depth: 9 },
      character: { depthPrompt: { text: "Depth.", depth: 1, role: "system" } },
      preset: {
        promptTemplate: "",
        blocks: [createBlock("late", { content: "Late.", injection: { depth: 1, order: 101 } })]
      },
      lorebooks: createLorebooks([{ constant: true, position: "atDepth", depth: 1, role: "user" }])
    });
    expect(contents.join(" ")).toBe("About Tamsin:\nTall. One. Fact0. Depth. Late. Two. Note.");
  });

  test.each([
    [{ position: "beforeSystemPrompt" }, ["Note.", "Main.", "Hi."]],
    [{ position: "afterSystemPrompt" }, ["Main.", "Note.", "Hi."]],
    [{ interval: 2 }, ["Main.", "Hi."]],
    [{ interval: 0 }, ["Main.", "Hi."]]
  ])("applies the Author's Note settings %j", async (fields, expected) => {
    const chat = { authorsNote: { ...authorsNote, ...fields } };
    expect(await getContents({ chat })).toEqual(expected);
  });

  test("neither sends nor scans a hidden message", async () => {
    const [first, second] = createMessages(["A boat!", "Hi."]);
    const messages = [{ ...first, hidden: true }, second];
    const lorebooks = createLorebooks([{ keys: ["boat"] }]);
    expect(await getContents({ messages, lorebooks })).toEqual(["Main.", "Hi."]);
  });

  test("applies prompt-only scripts by depth, to lore and before the scan", async () => {
    const placement = ["input", "output", "lore"];
    const contents = await getContents({
      messages: createMessages(["A (boat) log", "B (log)"]),
      scripts: [
        createScript({ findRegex: "/ \\(.*\\)/", promptOnly: true, minDepth: 1, placement })
      ],
      lorebooks: createLorebooks([{ keys: ["boat"] }, { keys: ["log"], content: "C (log)" }])
    });
    expect(contents).toEqual(["Main.", "C", "A log", "B (log)"]);
  });

  test("expands macros in old messages without changing variables", async () => {
    const messages = createMessages(["Hello, {{user}}.{{setvar::a::1}}"]);
    const prompt = await assemblePrompt(createPromptInput({ messages }));
    expect(prompt.messages[1].content).toBe("Hello, Tamsin.");
    expect(prompt.variables).toEqual({});
  });

  test("prefixes names when the preset asks for it", async () => {
    expect(await getContents({ preset: { prefixesNames: true } })).toContain("Tamsin: Hi.");
  });

  test("adds sendIfEmpty after a final reply", async () => {
    const messages = createMessages(["Reply.", "Hi."]).slice(0, 1);
    const contents = await getContents({ messages, preset: { sendIfEmpty: "Go on." } });
    expect(contents).toEqual(["Main.", "Reply.", "Go on."]);
  });

  test("ends a continuation with a user instruction", async () => {
    const input = createPromptInput({
      messages: createMessages(["She opens", "Hi."]).slice(0, 1),
      preset: { continueNudgePrompt: "Extend: {{lastChatMessage}}", postHistory: "After." },
      generationType: "continue",
      continueInstruction: "Slowly."
    });
    expect((await assemblePrompt(input)).messages.slice(1)).toEqual([
      { role: "assistant", content: "She opens" },
      { role: "system", content: "After." },
      { role: "user", content: "Extend: She opens\nSlowly." }
    ]);
  });
});

test("returns the next variables and timers and leaves its input unchanged", async () => {
  const input = createPromptInput({
    messages: createMessages(["Hi."]),
    variables: { turn: "1" },
    character: { description: "{{incvar::turn}}" },
    preset: { promptTemplate: "{{description}}" },
    // The first key makes the guard repeat the assembly after a probe.
    lorebooks: createLorebooks([{ keys: ["/H.*(?=\\.)/"], sticky: 2 }])
  });
  const snapshot = JSON.stringify(input);
  const prompt = await assemblePrompt(input);
  expect(prompt.variables).toEqual({ turn: "2" });
  expect(prompt.loreTimers).toMatchObject([{ type: "sticky", start: 1, end: 3 }]);
  expect(JSON.stringify(input)).toBe(snapshot);
});
