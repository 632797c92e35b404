import { resolveTokenLimits } from "./tokenLimits";

test("takes the smaller of the preset's and the model's limits", () => {
  const limits = resolveTokenLimits(
    { contextSize: 100_000, maxTokens: 300 },
    { contextSize: 8000, maxTokens: 1000 }
  );
  expect(limits).toEqual({ contextSize: 8000, maxTokens: 300 });
});

test("limits the reply to half of the context", () => {
  expect(resolveTokenLimits({ contextSize: 4095, maxTokens: 8192 }, null).maxTokens).toBe(2047);
});
