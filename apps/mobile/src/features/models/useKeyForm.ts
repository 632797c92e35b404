import {
  CONTEXT_SIZE_RANGE,
  providerConnectionSchema,
  providerKeySchema,
  PROVIDERS,
  withStoredSecret,
  type ProviderConnection,
  type ProviderCredentials,
  type ProviderId,
  type ProviderKey,
  type ProviderKeyIssue
} from "@inkfern/core/providers";
import { useForm, type FieldError, type UseFormReturn } from "react-hook-form";
import type { ZodError } from "zod";
import { i18next } from "../../i18n";
import { useAccountScope } from "../../session";
import { getProviderKeyStore } from "./providerKeys";

type FieldName = keyof ProviderCredentials;

interface KeyForm {
  /** Its `secret` holds only what the user types. Submitted values have the secret in effect. */
  form: UseFormReturn<ProviderCredentials>;
  /** Resolves to undefined after showing the errors of the connection's fields. */
  validateConnection: () => Promise<ProviderConnection | undefined>;
  selectProvider: (provider: ProviderId) => void;
}

/** Ordered so that a field's first issue comes last and so replaces its others. */
function toFieldErrors({ issues }: ZodError): [FieldName, FieldError][] {
  return [...issues].reverse().map(({ path, code, message }) => [
    path[0] as FieldName,
    {
      type: code,
      message: i18next.t(`models:issues.${message as ProviderKeyIssue}`, CONTEXT_SIZE_RANGE)
    }
  ]);
}

function getInitialValues(key: ProviderKey | undefined): ProviderCredentials {
  const provider = key?.provider ?? "openai";
  const { baseUrl, contextSize } = key ?? PROVIDERS[provider];
  return { provider, baseUrl, contextSize, model: key?.model ?? "", secret: "" };
}

export function useKeyForm(storedKey: ProviderKey | undefined): KeyForm {
  const keyStore = getProviderKeyStore(useAccountScope());

  async function completeValues(values: ProviderCredentials): Promise<ProviderCredentials> {
    return withStoredSecret(values, storedKey && (await keyStore.readCredentials(storedKey.id)));
  }

  const form = useForm<ProviderCredentials>({
    defaultValues: getInitialValues(storedKey),
    async resolver(values) {
      const result = providerKeySchema.safeParse(await completeValues(values));
      if (result.success) return { values: result.data, errors: {} };
      return { values: {}, errors: Object.fromEntries(toFieldErrors(result.error)) };
    }
  });

  return {
    form,

    async validateConnection() {
      const result = providerConnectionSchema.safeParse(await completeValues(form.getValues()));
      form.clearErrors(["baseUrl", "secret"]);
      if (result.success) return result.data;
      for (const [name, error] of toFieldErrors(result.error)) form.setError(name, error);
      return undefined;
    },

    selectProvider(provider) {
      if (provider === form.getValues("provider")) return;
      const options = { shouldDirty: true };
      form.setValue("provider", provider, options);
      form.setValue("baseUrl", PROVIDERS[provider].baseUrl, options);
      form.setValue("contextSize", PROVIDERS[provider].contextSize, options);
      form.clearErrors();
    }
  };
}
