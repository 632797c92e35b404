export const MAX_NAME_LENGTH = 100;

export const PRESET_RANGES = {
  temperature: { min: 0, max: 2 },
  topP: { min: 0, max: 1 },
  maxTokens: { min: 1, max: 8192 },
  contextSize: { min: 512, max: 2_000_000 }
} as const;
