import {
  hasSameAddress,
  type ProviderCredentials,
  type ProviderKey
} from "@inkfern/core/providers";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../components";

interface SecretFieldProps {
  control: Control<ProviderCredentials>;
  storedKey: ProviderKey | undefined;
}

/** The input never receives the stored secret: its placeholder only shows that one exists. */
export function SecretField({ control, storedKey }: SecretFieldProps): ReactElement {
  const { t } = useTranslation("models");
  const [provider, baseUrl, secret] = useWatch({
    control,
    name: ["provider", "baseUrl", "secret"]
  });
  const hasStoredSecret = storedKey?.secretId != null && secret === "";
  const keepsSecret = hasStoredSecret && hasSameAddress({ provider, baseUrl }, storedKey);
  const storedHint = t(keepsSecret ? "form.secretKeptHint" : "form.secretDroppedHint");
  const prompt = t(
    provider === "custom" ? "form.secretOptionalPlaceholder" : "form.secretPlaceholder"
  );
  return (
    <FormTextField
      control={control}
      name="secret"
      label={t("form.secret")}
      placeholder={keepsSecret ? t("form.secretMask") : prompt}
      hint={hasStoredSecret ? storedHint : t("form.secretHint")}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      importantForAutofill="no"
    />
  );
}
