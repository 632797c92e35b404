import { PRESET_RANGES } from "@inkfern/formats";
import { z } from "zod";
import { PROVIDER_IDS } from "./providerTable";

export const CONTEXT_SIZE_RANGE = { min: 2_048, max: PRESET_RANGES.contextSize.max } as const;

const MAX_FIELD_LENGTH = 2_000;

// React Native's URL accepts any string, so the syntax is checked here. It excludes user
// information, queries and fragments, which could obscure the host or displace the endpoint path.
const BASE_URL_PATTERN = /^https?:\/\/([a-z\d_.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[^\s?#\\]*)?$/i;
const SECURE_URL_PATTERN = /^(https:|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:|\/|$))/i;
const ENDPOINT_SUFFIX_PATTERN = /(\/chat\/completions|\/messages)?\/*$/;
const HEADER_VALUE_PATTERN = /^[\x20-\x7e]*$/;

/** The `message` of every issue is one of these codes, for the UI to translate. */
export type ProviderKeyIssue =
  | "tooLong"
  | "baseUrlInvalid"
  | "baseUrlNotHttps"
  | "secretRequired"
  | "secretInvalid"
  | "modelRequired"
  | "contextSizeOutOfRange";

function toIssue(error: ProviderKeyIssue): { error: string } {
  return { error };
}

const textField = z.string().trim().max(MAX_FIELD_LENGTH, toIssue("tooLong"));

/** What listing a provider's models needs. */
export const providerConnectionSchema = z
  .object({
    provider: z.enum(PROVIDER_IDS),
    baseUrl: textField
      .regex(BASE_URL_PATTERN, toIssue("baseUrlInvalid"))
      .regex(SECURE_URL_PATTERN, toIssue("baseUrlNotHttps"))
      .overwrite(url => url.slice(0, MAX_FIELD_LENGTH).replace(ENDPOINT_SUFFIX_PATTERN, "")),
    secret: textField.regex(HEADER_VALUE_PATTERN, toIssue("secretInvalid"))
  })
  .refine(({ provider, secret }) => provider === "custom" || secret !== "", {
    ...toIssue("secretRequired"),
    path: ["secret"]
  });

/** The rules of the key form, which `ProviderKeyStore.save` also enforces. */
export const providerKeySchema = providerConnectionSchema.safeExtend({
  model: textField.min(1, toIssue("modelRequired")),
  contextSize: z
    .int(toIssue("contextSizeOutOfRange"))
    .min(CONTEXT_SIZE_RANGE.min, toIssue("contextSizeOutOfRange"))
    .max(CONTEXT_SIZE_RANGE.max, toIssue("contextSizeOutOfRange"))
});

export type ProviderConnection = z.infer<typeof providerConnectionSchema>;

export type ProviderCredentials = z.infer<typeof providerKeySchema>;
