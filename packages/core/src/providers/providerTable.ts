export const PROVIDER_IDS = [
  "openai",
  "anthropic",
  "openrouter",
  "gemini",
  "deepseek",
  "mistral",
  "custom"
] as const;

export type ProviderId = (typeof PROVIDER_IDS)[number];

export interface Provider {
  /** The brand name; the UI translates the name of "custom". */
  name: string;
  /** The form's default. Empty for "custom". */
  baseUrl: string;
  /** The form's default, in tokens. */
  contextSize: number;
  protocol: "openAiCompatible" | "anthropic";
  limitParameter: "max_tokens" | "max_completion_tokens";
  maxTemperature: number;
  /** Matches the model names that reject `temperature` and `top_p`. */
  fixedSamplingModels?: RegExp;
  extraParameters?: Record<string, unknown>;
}

const OPENAI_COMPATIBLE = {
  protocol: "openAiCompatible",
  limitParameter: "max_tokens",
  maxTemperature: 2,
  contextSize: 32_768
} as const;

/** Some providers reject unknown fields, so a request holds only what this table allows. */
export const PROVIDERS: Record<ProviderId, Provider> = {
  openai: {
    ...OPENAI_COMPATIBLE,
    name: "OpenAI",
    baseUrl: "https://api.openai.com/v1",
    limitParameter: "max_completion_tokens",
    fixedSamplingModels: /^(ft:)?(o\d|gpt-([5-9]|\d\d))/i,
    extraParameters: { store: false }
  },
  anthropic: {
    name: "Anthropic",
    baseUrl: "https://api.anthropic.com/v1",
    contextSize: 32_768,
    protocol: "anthropic",
    limitParameter: "max_tokens",
    maxTemperature: 1,
    fixedSamplingModels: /./
  },
  openrouter: {
    ...OPENAI_COMPATIBLE,
    name: "OpenRouter",
    baseUrl: "https://openrouter.ai/api/v1",
    limitParameter: "max_completion_tokens"
  },
  gemini: {
    ...OPENAI_COMPATIBLE,
    name: "Gemini",
    baseUrl: "https://generativelanguage.googleapis.com/v1beta/openai",
    fixedSamplingModels: /gemini-(3\.5-flash-lite|3\.[6-9]|[4-9])/i
  },
  deepseek: { ...OPENAI_COMPATIBLE, name: "DeepSeek", baseUrl: "https://api.deepseek.com" },
  mistral: {
    ...OPENAI_COMPATIBLE,
    name: "Mistral",
    baseUrl: "https://api.mistral.ai/v1",
    maxTemperature: 1.5
  },
  custom: { ...OPENAI_COMPATIBLE, name: "Custom", baseUrl: "", contextSize: 8_192 }
};
