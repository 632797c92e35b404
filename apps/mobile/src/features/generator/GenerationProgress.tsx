import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, EmptyState, IconTile, Skeleton } from "../../components";
import { useTheme } from "../../styles/theme";

export function GenerationProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation(["generator", "common"]);
  const { tw } = useTheme();
  return (
    <EmptyState
      title={t("progress.title")}
      message={t("progress.message")}
      illustration={
        <Skeleton style={tw`mb-4 h-52 w-39 gap-2 rounded-card bg-surface p-3.5`}>
          <View style={tw`flex-1 items-center justify-center`}>
            <IconTile icon={Sparkles} size="large" />
          </View>
          <View style={tw`h-3.5 w-3/4 rounded-full bg-surfaceRaised`} />
          <View style={tw`h-3 w-1/2 rounded-full bg-surfaceRaised`} />
        </Skeleton>
      }
    >
      <Button variant="soft" label={t("common:actions.cancel")} onPress={onCancel} />
    </EmptyState>
  );
}
