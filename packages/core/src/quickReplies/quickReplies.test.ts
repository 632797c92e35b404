import { createQuickReplySetDraft } from "@inkfern/formats";
import { createPromptInput } from "../../test/promptFixtures";
import { createMacroContext } from "../macros";
import { countGenerations, resolveQuickReply, runQuickReply } from ".";

function resolveMessage(message, setFields = {}, draft = "") {
  return resolveQuickReply({ message }, createQuickReplySetDraft(setFields), draft);
}

/** Returns the calls of the chat actions, each of which resolves to `isSuccessful`. */
async function recordActions(reply, isSuccessful = true) {
  const calls = [];
  const context = createMacroContext(createPromptInput({ draft: "my draft" }));
  const actions = { runWithMacroContext: async task => task(context) };
  for (const name of ["sendMessage", "addMessage", "generateReply", "setDraft", "showNotice"]) {
    actions[name] = async (...args) => {
      calls.push([name, ...args]);
      return isSuccessful;
    };
  }
  await runQuickReply(reply, actions);
  return calls;
}

describe("resolveQuickReply", () => {
  test.each([
    [{}, { type: "send", text: "Wave" }],
    [{ disableSend: true }, { type: "fill", text: "Wave" }],
    [{ injectInput: true }, { type: "send", text: "draft Wave" }],
    [
      { injectInput: true, placeBeforeInput: true },
      { type: "send", text: "Wave draft" }
    ]
  ])("applies the set's options %j", (setFields, expected) => {
    expect(resolveMessage("Wave", setFields, "draft")).toEqual(expected);
  });

  test("never sends a script that follows the draft as text", () => {
    expect(resolveMessage("/trigger", { injectInput: true }, "draft").type).toBe("script");
  });

  test.each([
    ["/send Hi | /if left=1 {: /echo a | /echo b :}", "/if"],
    ["/echo {: a :}", "/echo {: … :}"],
    ["/swipe direction=left", "/swipe direction=left"],
    ["/send a | b", "b"]
  ])("names the unsupported command in %j", (script, command) => {
    expect(resolveMessage(script)).toEqual({ type: "unsupported", command });
  });
});

test.each([
  ["Hello", 1],
  ["/send Hello", 0],
  ["/send Hello | /trigger | /cont", 2],
  ["/regen", 1],
  ["/trigger | /run other", 0]
])("%j makes %d model requests", (message, expected) => {
  expect(countGenerations(resolveMessage(message))).toBe(expected);
});

describe("runQuickReply", () => {
  test.each([
    ["Hi, {{char}}: {{input}}", [["sendMessage", "Hi, Odile: my draft"]]],
    [
      "/send Hi,\n{{char}} | /trigger await=true",
      [
        ["addMessage", { role: "user", text: "Hi,\nOdile", hidden: false }],
        ["generateReply", "normal", ""]
      ]
    ],
    [
      '/sendas name="Old Bram" hp=5',
      [["addMessage", { role: "assistant", name: "Old Bram", text: "hp=5", hidden: false }]]
    ],
    ["/nar Rain.", [["addMessage", { role: "system", text: "Rain.", hidden: false }]]],
    ["/comment Note.", [["addMessage", { role: "system", text: "Note.", hidden: true }]]],
    ["/continue Slowly.", [["generateReply", "continue", "Slowly."]]],
    ["/setinput a \\| b {{.x || c}}", [["setDraft", "a | b c"]]],
    ["/pass a | /pass {{pipe}}b | /echo", [["showNotice", "ab"]]],
    ["/pass a || /setinput", [["setDraft", ""]]],
    ["// note | /* a | b *| /# note | /echo ok", [["showNotice", "ok"]]],
    ["/setvar key=n 2 | /addvar key=n 3 | /getvar n | /echo {{pipe}}{{.n}}", [["showNotice", "55"]]]
  ])("runs %j", async (message, expected) => {
    expect(await recordActions(resolveMessage(message))).toEqual(expected);
  });

  test("expands the macros of a filled draft", async () => {
    const reply = resolveMessage("{{user}} ", { disableSend: true });
    expect(await recordActions(reply)).toEqual([["setDraft", "Tamsin "]]);
  });

  test("stops at the first action that fails", async () => {
    expect(await recordActions(resolveMessage("/send a | /trigger"), false)).toHaveLength(1);
  });
});
