import { mapInSteps } from "@inkfern/formats";
import { CancelledError, createYieldPoint, runSteps } from ".";

test("runSteps reaches a yield point between any two steps", async () => {
  const events = [];
  const steps = mapInSteps(["first", "second"], item => events.push(item));

  await runSteps(steps, async () => void events.push("yield"));

  expect(events.slice(0, 5)).toEqual(["yield", "first", "yield", "second", "yield"]);
});

test("runSteps starts no step after its signal is aborted", async () => {
  const controller = new AbortController();
  const mapItem = jest.fn(() => controller.abort());

  const result = runSteps(mapInSteps([1, 2], mapItem), createYieldPoint(controller.signal));

  await expect(result).rejects.toThrow(CancelledError);
  expect(mapItem).toHaveBeenCalledTimes(1);
});
