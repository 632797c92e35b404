import { zodResolver } from "@hookform/resolvers/zod";
import { BackendError } from "@inkfern/core/api";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, FormTextField, Text } from "../../components";
import { useAction } from "../../hooks";
import { i18next } from "../../i18n";
import { describeError } from "../../i18n/describeError";
import { useSessionStore } from "../../session";
import { useTheme } from "../../styles/theme";

export interface CodeRequest {
  email: string;
  resendAfterSeconds: number;
}

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(
      z.email({ pattern: z.regexes.unicodeEmail, error: () => i18next.t("auth:email.invalid") })
    )
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (request: CodeRequest) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation("auth");
  const { tw } = useTheme();
  const { backend } = useSessionStore().getState();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail }
  });

  const submit = useAction(
    handleSubmit(async ({ email }) => {
      const { resendAfterSeconds } = await backend.requestCode(email);
      onCodeSent({ email, resendAfterSeconds });
    }),
    error => {
      const isAddressRefused = error instanceof BackendError && error.code === "invalid_request";
      setError("email", { message: isAddressRefused ? t("email.invalid") : describeError(error) });
    }
  );

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit.run()}
      />
      <Button label={t("email.submit")} isLoading={submit.isPending} onPress={submit.run} />
      <Text variant="caption" color="textMuted" style={tw`text-center`}>
        {t("email.hint")}
      </Text>
    </>
  );
}
