import { ReplyWriter } from "./replyWriter";

function writeReply(deltas, finishReason = "complete") {
  const reply = { text: "", reasoning: "" };
  const writer = new ReplyWriter({
    onText: delta => (reply.text += delta),
    onReasoning: delta => (reply.reasoning += delta)
  });
  for (const delta of deltas) writer.writeContent(delta);
  writer.finish(finishReason);
  return reply;
}

describe.each([
  ["whole", content => [content]],
  ["by character", content => [...content]]
])("content that arrives %s", (_name, splitContent) => {
  test.each([
    ["\n<think>a < b</think>\n\nHi", { text: "Hi", reasoning: "a < b" }],
    ["One <think>a</think>two<think>b", { text: "One two", reasoning: "ab" }],
    ["I <3 <thin", { text: "I <3 <thin", reasoning: "" }],
    [" and on", { text: " and on", reasoning: "" }]
  ])("%j is split into %j", (content, expected) => {
    expect(writeReply(splitContent(content))).toEqual(expected);
  });
});

test.each([
  ["complete", "empty_reply"],
  ["truncated", "output_limit_reached"],
  ["filtered", "filtered"]
])("a %s reply without text fails as %s", (finishReason, code) => {
  expect(() => writeReply(["<think>Plan.</think> "], finishReason)).toThrow(code);
});
