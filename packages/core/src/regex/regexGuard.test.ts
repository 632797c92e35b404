import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { compileScriptPattern, RegexGuard } from ".";

const owner = { type: "script", name: "Status bar", source: "/source/" };
const { pattern: unsafePattern } = compileScriptPattern("/(a+)+(?=b)/");
const { pattern: unboundedPattern } = compileScriptPattern("/a.*(?=b)/");
const { pattern: boundedPattern } = compileScriptPattern("/a/");

async function loadGuard(store, getTime = () => 0) {
  const guard = new RegexGuard(store, getTime);
  await guard.load();
  return guard;
}

function waitForRevision(guard) {
  return new Promise(resolve => guard.subscribe(resolve));
}

function countMatches(guard, pattern) {
  return guard.run(() => guard.findMatches(pattern, owner, "aab").length);
}

function createSlowClock(stepMs) {
  let time = 0;
  return () => (time += stepMs);
}

test("suspends an unsafe pattern with one notice that names the script", async () => {
  const guard = await loadGuard(new MemoryKeyValueStore());
  expect(await countMatches(guard, unsafePattern)).toBe(0);
  await countMatches(guard, unsafePattern);
  expect(guard.takeNotices()).toEqual([{ ...owner, reason: "unsafePattern" }]);
  expect(guard.takeNotices()).toEqual([]);
});

test("runs an allowed pattern, also after a restart", async () => {
  const store = new MemoryKeyValueStore();
  await (await loadGuard(store)).allowPattern(owner);
  expect(await countMatches(await loadGuard(store), unsafePattern)).toBe(1);
});

test("suspends a pattern after a timeout, also after a restart", async () => {
  const store = new MemoryKeyValueStore();
  const guard = await loadGuard(store, createSlowClock(600));
  await Promise.all([waitForRevision(guard), countMatches(guard, boundedPattern)]);
  expect(await countMatches(guard, boundedPattern)).toBe(0);
  const restartedGuard = await loadGuard(store);
  expect(restartedGuard.getSuspensionReason(owner.source, boundedPattern)).toBe("timeout");
});

test("accumulates consecutive slow searches", async () => {
  const guard = await loadGuard(new MemoryKeyValueStore(), createSlowClock(200));
  const counts = [1, 2, 3, 4].map(() => guard.findMatches(boundedPattern, owner, "a").length);
  expect(counts).toEqual([1, 1, 1, 0]);
});

test("suspends only the pattern that was running at termination", async () => {
  const store = new MemoryKeyValueStore();
  const guard = await loadGuard(store);
  const otherOwner = { ...owner, source: "/other/" };
  const blockingPattern = {
    risk: "unbounded",
    findMatches() {
      // Nothing is written after termination.
      store.remainingWriteCount = 0;
      return [];
    }
  };
  await guard.run(() => {
    guard.findMatches(unboundedPattern, otherOwner, "ab");
    guard.findMatches(blockingPattern, owner, "ab");
  });

  const restartedGuard = await loadGuard(store.openTab());
  expect(restartedGuard.takeNotices()).toEqual([{ ...owner, reason: "runningAtTermination" }]);
  expect(restartedGuard.getSuspensionReason(otherOwner.source, unboundedPattern)).toBeNull();
  expect((await loadGuard(store.openTab())).takeNotices()).toEqual([]);
});

test("leaves no marker after a completed probe", async () => {
  const store = new MemoryKeyValueStore();
  expect(await countMatches(await loadGuard(store), unboundedPattern)).toBe(1);
  expect(await store.scan({ prefix: "" })).toEqual([]);
});

test("writes nothing for a bounded pattern", async () => {
  const store = new MemoryKeyValueStore();
  const write = jest.spyOn(store, "write");
  await countMatches(await loadGuard(store), boundedPattern);
  expect(write).not.toHaveBeenCalled();
});

test("probes a pattern once for all renders", async () => {
  const store = new MemoryKeyValueStore();
  const guard = await loadGuard(store);
  expect(guard.findMatches(unboundedPattern, owner, "ab")).toEqual([]);
  await waitForRevision(guard);
  const write = jest.spyOn(store, "write");
  expect(guard.findMatches(unboundedPattern, owner, "aab")).toHaveLength(1);
  await guard.run(() => undefined);
  expect(write).not.toHaveBeenCalled();
});

describe("a later render of a text that may block the pattern", () => {
  const longText = `${"a".repeat(5000)}b`;

  async function loadProbedGuard(store) {
    const guard = await loadGuard(store);
    guard.findMatches(unboundedPattern, owner, "ab");
    await waitForRevision(guard);
    return guard;
  }

  test("gets its matches after a probe of that text", async () => {
    const guard = await loadProbedGuard(new MemoryKeyValueStore());
    expect(guard.findMatches(unboundedPattern, owner, longText)).toEqual([]);
    await waitForRevision(guard);
    expect(guard.findMatches(unboundedPattern, owner, longText)).toHaveLength(1);
  });

  test("suspends the pattern after the first termination", async () => {
    const store = new MemoryKeyValueStore();
    const guard = await loadProbedGuard(store);
    const findMatches = () => {
      store.remainingWriteCount = 0;
      return [];
    };
    guard.findMatches({ ...unboundedPattern, findMatches }, owner, longText);
    await waitForRevision(guard);
    const restartedGuard = await loadGuard(store.openTab());
    expect(restartedGuard.takeNotices()).toEqual([{ ...owner, reason: "runningAtTermination" }]);
  });

  test("is neither searched nor probed while the text is transient", async () => {
    const store = new MemoryKeyValueStore();
    const guard = await loadProbedGuard(store);
    const runExclusive = jest.spyOn(store, "runExclusive");
    expect(guard.findMatches(unboundedPattern, owner, longText, true)).toEqual([]);
    expect(runExclusive).not.toHaveBeenCalled();
  });
});

test("keeps running patterns when the disk is full", async () => {
  const store = new MemoryKeyValueStore();
  store.remainingWriteCount = 0;
  expect(await countMatches(await loadGuard(store), unboundedPattern)).toBe(1);
});
