import { createLorebook, createPromptInput } from "../../test/promptFixtures";
import { createMacroContext } from "../macros";
import { activateLore } from ".";

/** `texts` is newest first. */
function scanLore(entries, texts, { book = {}, source = {}, ...overrides } = {}) {
  const input = createPromptInput(source);
  return activateLore({
    lorebooks: { chat: [], character: [createLorebook(entries, book)], global: [] },
    messages: texts.map((text, depth) => ({ id: `m${depth}`, index: 9 - depth, text })),
    chatLength: 10,
    timers: [],
    generationType: "normal",
    tokenBudget: 1000,
    macros: createMacroContext(input),
    guard: input.regexGuard,
    transformContent: text => text,
    ...overrides
  });
}

function getUids(...args) {
  return scanLore(...args)
    .activated.map(({ entry }) => entry.uid)
    .sort();
}

describe("reasons", () => {
  test.each(["lamp", "the lamp", "/l.mp/"])("names the newest message with the key %s", key => {
    const [{ reason }] = scanLore([{ keys: [key] }], ["no", "the lamp", "the lamp"]).activated;
    expect(reason).toEqual({
      type: "key",
      key,
      location: { type: "message", messageId: "m1", messageIndex: 8, depth: 1 }
    });
  });

  test("names the entry that activated another by recursion", () => {
    const entries = [
      { constant: true },
      { constant: true, content: "A well." },
      { keys: ["well"] }
    ];
    const [{ reason }] = scanLore(entries, []).activated;
    expect(reason.location).toMatchObject({ type: "recursion", entry: { uid: 1 } });
  });

  test("scans a card field only for entries that ask for it", () => {
    const entries = [{ keys: ["dusk"] }, { keys: ["dusk"], scanSources: ["scenario"] }];
    const { activated } = scanLore(entries, [], { source: { character: { scenario: "At dusk" } } });
    expect(activated.map(({ reason }) => reason.location)).toEqual([
      { type: "field", field: "scenario" }
    ]);
  });
});

test("applies triggers and delay", () => {
  const entries = [{ triggers: ["swipe"] }, { triggers: ["normal"] }, { delay: 11 }, { delay: 10 }];
  const constantEntries = entries.map(entry => ({ ...entry, constant: true }));
  expect(getUids(constantEntries, [])).toEqual([1, 3]);
});

test("obeys activation decorators and strips all decorators", () => {
  const entries = [
    { content: "@@depth 4\n@@@activate\nForced." },
    { content: "@@dont_activate\nBlocked.", constant: true }
  ];
  expect(scanLore(entries, []).activated.map(({ text }) => text)).toEqual(["Forced."]);
});

test("falls back to the lorebook's scan depth", () => {
  const entries = [{ keys: ["old"] }, { keys: ["/old/"] }, { keys: ["old"], scanDepth: 2 }];
  expect(getUids(entries, ["new", "old"], { book: { scanDepth: 1 } })).toEqual([2]);
});

test("opens recursion levels in ascending order", () => {
  const entries = [
    { keys: ["a"], delayUntilRecursion: 2, group: "g" },
    { keys: ["a"], delayUntilRecursion: 1, group: "g" },
    { keys: ["a"], delayUntilRecursion: 3 },
    { keys: ["a"] }
  ];
  expect(getUids(entries, ["a"])).toEqual([1, 2, 3]);
});

test("rolls probability once for all passes", () => {
  const random = jest.fn().mockReturnValueOnce(0.5).mockReturnValue(0);
  const entries = [{ constant: true, probability: 50 }, { constant: true }];
  expect(getUids(entries, [], { source: { random } })).toEqual([1]);
});

test("skips an unsafe regex key and names its lorebook", () => {
  const guard = createPromptInput().regexGuard;
  expect(getUids([{ keys: ["/(a+)+(?=b)/"] }], ["aab"], { guard })).toEqual([]);
  expect(guard.takeNotices()).toMatchObject([{ type: "loreKey", name: "Book" }]);
});

describe("inclusion groups", () => {
  test.each([
    [0.2, 0],
    [0.3, 1]
  ])("a draw of %d selects entry %d by weight", (draw, expectedUid) => {
    const entries = [25, 75].map(groupWeight => ({ constant: true, group: "g", groupWeight }));
    expect(getUids(entries, [], { source: { random: () => draw } })).toEqual([expectedUid]);
  });

  test("scoring keeps the entry with the most matched keys", () => {
    const entries = [["a"], ["a", "b"]].map(keys => ({ keys, group: "g", useGroupScoring: true }));
    expect(getUids(entries, ["a b"])).toEqual([1]);
  });

  test("an entry competes in each of its groups", () => {
    const entries = ["x, y", "x", "y", "z"].map(group => ({ constant: true, group }));
    expect(getUids(entries, [])).toEqual([0, 3]);
  });
});

describe("budget", () => {
  const tenTokens = { constant: true, content: "x".repeat(33) };

  test("keeps higher orders and entries that ignore the budget", () => {
    const entries = [
      { ...tenTokens, order: 1, ignoreBudget: true },
      { constant: true, content: "x", order: 2 },
      { ...tenTokens, order: 3 },
      { ...tenTokens, order: 4 }
    ];
    const { activated, overBudget } = scanLore(entries, [], { tokenBudget: 20 });
    expect(activated.map(({ entry }) => entry.uid)).toEqual([0, 3]);
    expect(overBudget.map(({ entry }) => entry.uid)).toEqual([2, 1]);
  });

  test("applies a lorebook's own budget", () => {
    expect(getUids([tenTokens, tenTokens], [], { book: { tokenBudget: 15 } })).toEqual([0]);
  });

  test("ranks chat lorebooks first and counts a lorebook once", () => {
    const chatBook = createLorebook([{ ...tenTokens, order: 1 }], { id: "chat" });
    const globalBook = createLorebook([{ ...tenTokens, order: 9 }], { id: "global" });
    const lorebooks = { chat: [chatBook], character: [chatBook], global: [globalBook] };
    const { activated, overBudget } = scanLore([], [], { lorebooks, tokenBudget: 15 });
    expect(activated.map(({ lorebookId }) => lorebookId)).toEqual(["chat"]);
    expect(overBudget.map(({ lorebookId }) => lorebookId)).toEqual(["global"]);
  });
});

describe("timers", () => {
  /** Each turn is a chat length and a scan text. Returns the reason of each turn. */
  function playTurns(entry, turns) {
    let timers = [];
    return turns.map(([chatLength, text]) => {
      const result = scanLore([{ keys: ["a"], ...entry }], [text], { chatLength, timers });
      timers = result.timers;
      return result.activated[0]?.reason.type ?? "inactive";
    });
  }

  test("a sticky entry stays active without its key", () => {
    const turns = ["a", "", "", ""].map((text, index) => [index + 1, text]);
    expect(playTurns({ sticky: 3 }, turns)).toEqual(["key", "sticky", "sticky", "inactive"]);
  });

  test("the cooldown follows the sticky period", () => {
    const turns = [1, 2, 3, 4, 5].map(chatLength => [chatLength, "a"]);
    const expected = ["key", "sticky", "inactive", "inactive", "key"];
    expect(playTurns({ sticky: 2, cooldown: 2 }, turns)).toEqual(expected);
  });

  test("regenerating the activating turn drops its timer", () => {
    const turns = [3, 3].map(chatLength => [chatLength, "a"]);
    expect(playTurns({ cooldown: 5 }, turns)).toEqual(["key", "key"]);
  });

  test("a timer survives a new lorebook id, as after a restore", () => {
    const entries = [{ keys: ["a"], sticky: 5 }];
    const { timers } = scanLore(entries, ["a"], { chatLength: 9 });
    expect(getUids(entries, [""], { timers, book: { id: "restored" } })).toEqual([0]);
  });

  test("editing an entry drops its timer", () => {
    const { timers } = scanLore([{ keys: ["a"], sticky: 5 }], ["a"], { chatLength: 9 });
    const editedEntry = { keys: ["a"], sticky: 5, content: "Edited." };
    expect(scanLore([editedEntry], [""], { timers })).toMatchObject({ activated: [], timers: [] });
  });
});
