import { estimateMessageTokenCount, estimateTokenCount } from "./estimateTokenCount";

test.each([
  ["", 0],
  ["a", 1],
  ["a".repeat(100), 30],
  ["я".repeat(100), 60],
  ["灯".repeat(100), 90],
  ["🗝".repeat(100), 120]
])("estimates from the UTF-8 length, case %#", (text, expected) => {
  expect(estimateTokenCount(text)).toBe(expected);
});

test("adds the overhead of a message", () => {
  expect(estimateMessageTokenCount("a")).toBe(5);
});
