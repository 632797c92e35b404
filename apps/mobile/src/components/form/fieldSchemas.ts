import { MAX_NAME_LENGTH } from "@inkfern/formats";
import { z } from "zod";
import { i18next } from "../../i18n";

export const nameSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18next.t("validation.nameRequired") })
  .max(MAX_NAME_LENGTH, {
    error: () => i18next.t("validation.nameTooLong", { max: MAX_NAME_LENGTH })
  });

export function createIntegerSchema(range: { min: number; max: number }): z.ZodNumber {
  const options = { error: () => i18next.t("validation.wholeNumber", { ...range }) };
  return z.number(options).int(options).min(range.min, options).max(range.max, options);
}
