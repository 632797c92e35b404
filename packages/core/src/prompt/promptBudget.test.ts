import fc from "fast-check";
import {
  createChunk,
  createLorebook,
  createMessages,
  createPromptInput,
  createScript
} from "../../test/promptFixtures";
import { estimateMessageTokenCount } from "../tokens";
import { assemblePrompt } from ".";

const preset = { contextSize: 2000, maxTokens: 500, promptTemplate: "" };

/** A text that costs `tokenCount` tokens as a message. */
function createText(tokenCount) {
  return "x".repeat(Math.floor((tokenCount - 4) * 3.35));
}

function assembleChat(messageCount, overrides = {}) {
  const messages = createMessages(Array(messageCount).fill(createText(100)));
  return assemblePrompt(createPromptInput({ preset, messages, ...overrides }));
}

function getPartTypes(prompt) {
  return prompt.parts.map(({ type }) => type);
}

test("trims the history by whole messages before it adds examples", async () => {
  const prompt = await assembleChat(40, { character: { exampleMessages: "Odile: Hello." } });
  expect(prompt).toMatchObject({ historyMessageCount: 15, tokenCount: 1500, maxTokens: 500 });
  expect(getPartTypes(prompt)).toEqual(["history"]);
});

test("scans lore over the last contextSize tokens only", async () => {
  const texts = ["ancient", createText(1000), "recent", createText(1000), "now"];
  const book = createLorebook([{ keys: ["ancient"] }, { keys: ["recent"] }]);
  const lorebooks = { chat: [book], character: [], global: [] };
  const prompt = await assembleChat(0, { messages: createMessages(texts), lorebooks });
  expect(prompt.activatedLore.map(({ reason }) => reason.key)).toEqual(["recent"]);
});

test.each([
  [100, 3],
  [1250, 1]
])("with a %d-token card, lore keeps %d entries", async (cardTokens, expectedCount) => {
  const book = createLorebook(Array(9).fill({ constant: true, content: createText(104) }));
  const prompt = await assembleChat(1, {
    character: { description: createText(cardTokens) },
    lorebooks: { chat: [book], character: [], global: [] }
  });
  expect(prompt.activatedLore).toHaveLength(expectedCount);
  expect(prompt.overBudgetLore).toHaveLength(9 - expectedCount);
});

test("shortens the reply limit when the fixed parts need the room", async () => {
  const prompt = await assembleChat(3, { character: { description: createText(1600) } });
  expect(prompt).toMatchObject({ type: "assembled", maxTokens: 300, historyMessageCount: 1 });
});

test("names the largest fixed part when no reply fits", async () => {
  expect(await assembleChat(1, { character: { description: createText(1700) } })).toEqual({
    type: "tooLarge",
    part: "character",
    partTokenCount: 1700,
    tokenCount: 1800,
    tokenLimit: 1744,
    contextSize: 2000
  });
});

test("never drops the newest message", async () => {
  const prompt = await assembleChat(0, { messages: createMessages(["a", createText(5000)]) });
  expect(prompt).toMatchObject({ type: "tooLarge", part: "history" });
});

describe("recall", () => {
  test("is skipped while the whole chat fits", async () => {
    const recall = jest.fn();
    await assembleChat(15, { recall });
    expect(recall).not.toHaveBeenCalled();
  });

  test("returns an unused reserve to the history", async () => {
    const recall = jest.fn(async () => []);
    expect((await assembleChat(40, { recall })).historyMessageCount).toBe(15);
    expect(recall).toHaveBeenCalledWith(29);
  });

  test("expands macros without changing variables", async () => {
    const recall = async () => [createChunk(["I am {{user}}.{{.a = 1}}"], 3)];
    const prompt = await assembleChat(40, { recall });
    expect(prompt.recalledChunks).toEqual([{ text: "user: I am Tamsin.", messageRange: [3, 3] }]);
    expect(prompt.variables).toEqual({});
  });

  test("applies prompt-only scripts by role and depth", async () => {
    const recall = async () => [createChunk(["[secret]", "[secret] Yes.", "[secret] No."], 3)];
    const scripts = [
      createScript({ findRegex: "\\[secret] ?", promptOnly: true, placement: ["input"] }),
      createScript({ findRegex: "Yes", promptOnly: true, maxDepth: 5 })
    ];
    const prompt = await assembleChat(40, { recall, scripts });
    expect(prompt.recalledChunks[0].text).toBe("assistant: [secret] Yes.\nuser: No.");
  });

  test("keeps recalled messages out of the history", async () => {
    const recall = async () => [createChunk(["Chunk."], 27)];
    const prompt = await assembleChat(40, { recall });
    expect(getPartTypes(prompt)).toEqual(["recall", "history"]);
    expect(prompt.historyMessageCount).toBe(12);
  });
});

test("the prompt and the reply always fit the context", async () => {
  const texts = fc.array(fc.integer({ min: 5, max: 700 }).map(createText), { minLength: 1 });
  const property = fc.asyncProperty(texts, texts, texts, async (history, fixed, optional) => {
    const book = createLorebook(optional.map(content => ({ constant: true, content })));
    const prompt = await assembleChat(0, {
      messages: createMessages(history),
      character: {
        description: fixed.slice(0, 3).join(""),
        exampleMessages: fixed.join("<START>")
      },
      lorebooks: { chat: [book], character: [], global: [] },
      recall: async () => optional.map(text => createChunk([text], -1))
    });
    fc.pre(prompt.type === "assembled");
    const counts = prompt.messages.map(({ content }) => estimateMessageTokenCount(content));
    expect(counts.reduce((sum, count) => sum + count)).toBe(prompt.tokenCount);
    expect(prompt.tokenCount + prompt.maxTokens).toBeLessThanOrEqual(preset.contextSize);
    expect(prompt.messages.at(-1).content).toBe(history.at(-1));
  });
  await fc.assert(property, { numRuns: 300 });
});
