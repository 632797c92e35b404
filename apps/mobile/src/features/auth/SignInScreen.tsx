import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button, Gradient, Logo, Screen, Text } from "../../components";
import { useSessionStore } from "../../session";
import { useTheme } from "../../styles/theme";
import { CodeStep } from "./CodeStep";
import { EmailStep, type CodeRequest } from "./EmailStep";
import { RestoreAccountStep } from "./RestoreAccountStep";
import { SessionEndBanner } from "./SessionEndBanner";

/** Keeps the button below the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 110;

function BrandHeader(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { tw, colors } = useTheme();
  const isShortWindow = useWindowDimensions().height < 700;
  const glowStops = [0.16, 0].map(opacity => ({ color: colors.accent, opacity }));
  return (
    <View style={tw`items-center gap-2 ${isShortWindow ? "py-5" : "pb-14 pt-22"}`}>
      <Gradient direction="radial" stops={glowStops} />
      <Logo size={isShortWindow ? 64 : 92} />
      <Text variant="display" role="heading" style={tw`mt-2`}>
        {t("common:appName")}
      </Text>
      <Text color="textMuted" style={tw`text-center`}>
        {t("tagline")}
      </Text>
    </View>
  );
}

function SignInSteps(): ReactElement {
  const [email, setEmail] = useState("");
  const [codeRequest, setCodeRequest] = useState<CodeRequest>();
  if (codeRequest) {
    return <CodeStep request={codeRequest} onChangeEmail={() => setCodeRequest(undefined)} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={request => {
        setEmail(request.email);
        setCodeRequest(request);
      }}
    />
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const phase = useStore(useSessionStore(), state => state.phase);
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          tw`grow w-full max-w-form self-center gap-3 px-4`,
          { paddingTop: top, paddingBottom: bottom + 8 }
        ]}
      >
        <BrandHeader />
        {phase.status === "signedOut" && phase.end && <SessionEndBanner end={phase.end} />}
        {phase.status === "deletionPending" ? (
          <RestoreAccountStep account={phase.account} />
        ) : (
          <SignInSteps />
        )}
        <View style={tw`grow items-center justify-end pt-4`}>
          <Text variant="caption" color="textMuted" style={tw`max-w-72 text-center`}>
            {t("storageNotice")}
          </Text>
          <Button
            size="compact"
            variant="plain"
            label={t("privacy")}
            onPress={() => navigation.navigate("Privacy")}
          />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
