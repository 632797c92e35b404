import { BackendError } from "@inkfern/core/api";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";
import { Button, Section, showToast } from "../../components";
import { useAction } from "../../hooks";
import { describeError } from "../../i18n/describeError";
import { useSessionStore } from "../../session";
import { useTheme } from "../../styles/theme";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import type { CodeRequest } from "./EmailStep";

/** Counts from a deadline, because timers stop while the user is in their mail app. */
function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const [clock, setClock] = useState(() => createClock(initialSeconds));
  const remainingSeconds = Math.max(0, Math.ceil((clock.deadline - clock.now) / 1000));

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timeout = setTimeout(() => setClock({ ...clock, now: Date.now() }), 1000);
    return () => clearTimeout(timeout);
  }, [clock, remainingSeconds]);

  return [remainingSeconds, seconds => setClock(createClock(seconds))];
}

function createClock(seconds: number): { now: number; deadline: number } {
  const now = Date.now();
  return { now, deadline: now + seconds * 1000 };
}

interface CodeStepProps {
  request: CodeRequest;
  onChangeEmail: () => void;
}

export function CodeStep({ request, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation("auth");
  const { tw } = useTheme();
  const { backend, signIn } = useSessionStore().getState();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendSeconds, restartCountdown] = useCountdown(request.resendAfterSeconds);

  // The step is not a screen, so Android's Back would close the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onChangeEmail();
        return true;
      });
      return () => subscription.remove();
    }, [onChangeEmail])
  );

  function showError(error: unknown): void {
    const isWrongCode = error instanceof BackendError && error.code === "invalid_code";
    if (isWrongCode) setCode("");
    setErrorMessage(isWrongCode ? t("code.invalid") : describeError(error));
  }

  const verify = useAction((enteredCode: string) => signIn(request.email, enteredCode), showError);
  const resend = useAction(async () => {
    restartCountdown((await backend.requestCode(request.email)).resendAfterSeconds);
    changeCode("");
    showToast(t("code.resent"));
  }, showError);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) verify.run(nextCode);
  }

  return (
    <>
      <Section
        label={t("code.label")}
        hint={t("code.sentTo", { email: request.email })}
        error={errorMessage}
      >
        <CodeInput
          label={t("code.label")}
          code={code}
          hasError={errorMessage !== undefined}
          onChange={changeCode}
        />
      </Section>
      <Button
        label={t("code.submit")}
        disabled={code.length < CODE_LENGTH}
        isLoading={verify.isPending}
        onPress={() => verify.run(code)}
      />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Button
          size="compact"
          variant="plain"
          label={t("code.changeEmail")}
          onPress={onChangeEmail}
        />
        <Button
          size="compact"
          variant={resendSeconds > 0 ? "muted" : "plain"}
          label={
            resendSeconds > 0 ? t("code.resendIn", { count: resendSeconds }) : t("code.resend")
          }
          disabled={resendSeconds > 0}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      </View>
    </>
  );
}
