export interface TokenLimits {
  /** The prompt and the reply together. */
  contextSize: number;
  /** The reply alone. */
  maxTokens: number;
}

/** The smaller of each limit. The reply takes at most half of the context. */
export function resolveTokenLimits(
  presetLimits: TokenLimits,
  modelLimits: TokenLimits | null
): TokenLimits {
  const contextSize = Math.min(presetLimits.contextSize, modelLimits?.contextSize ?? Infinity);
  const maxTokens = Math.min(
    presetLimits.maxTokens,
    modelLimits?.maxTokens ?? Infinity,
    Math.floor(contextSize / 2)
  );
  return { contextSize, maxTokens };
}
