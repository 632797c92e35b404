import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { createScript } from "../../test/promptFixtures";
import { RegexGuard, testRegexScript } from ".";

let guard;
beforeEach(() => {
  guard = new RegexGuard(new MemoryKeyValueStore());
});

test("returns the match ranges and the output", async () => {
  const script = createScript({ findRegex: "/o+/g", replaceString: "<$0>" });
  expect(await testRegexScript(script, "foo to", guard)).toEqual({
    type: "success",
    ranges: [
      { start: 1, end: 3 },
      { start: 5, end: 6 }
    ],
    output: "f<oo> t<o>"
  });
});

test("returns the syntax error of an invalid pattern", async () => {
  const result = await testRegexScript(createScript({ findRegex: "/(a/" }), "a", guard);
  expect(result).toEqual({ type: "invalid", message: expect.stringContaining("group") });
});

test("reports an unsafe pattern without a notice, and runs it once allowed", async () => {
  const script = createScript({ findRegex: "/(a+)+(?=b)/" });
  const { suspension } = await testRegexScript(script, "aab", guard);
  expect(suspension.reason).toBe("unsafePattern");
  expect(guard.takeNotices()).toEqual([]);
  await guard.allowPattern(suspension);
  expect(await testRegexScript(script, "aab", guard)).toMatchObject({ output: "b" });
});
