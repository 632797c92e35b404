import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useTheme } from "../../styles/theme";
import { Button } from "../Button";
import { Text } from "../Text";
import { confirmationStore } from "./confirmation";
import { Overlay } from "./Overlay";

export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const pending = useStore(confirmationStore, state => state.pending);

  // A question does not outlive the account that it was asked in.
  useEffect(() => () => confirmationStore.getState().pending?.answer(false), []);

  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = pending;
  return (
    <Overlay label={title} onRequestClose={() => answer(false)}>
      <ScrollView style={tw`bg-scrim/55`} contentContainerStyle={tw`grow justify-center p-6`}>
        <View style={tw`w-full max-w-90 self-center gap-2 rounded-sheet bg-surface p-5`}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <View style={tw`mt-3 flex-row flex-wrap gap-2`}>
            <Button
              variant="raised"
              label={cancelLabel ?? t("actions.cancel")}
              onPress={() => answer(false)}
              style={tw`grow`}
            />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => answer(true)}
              style={tw`grow`}
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}
