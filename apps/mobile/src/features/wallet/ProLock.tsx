import { useNavigation } from "@react-navigation/native";
import Crown from "lucide-react-native/icons/crown";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconTile, Text } from "../../components";
import { useTheme } from "../../styles/theme";

/** Stands in for a Pro feature on the Free plan. */
export function ProLock({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`items-center gap-1.5 rounded-group bg-surface px-4 pb-5 pt-6`}>
      <IconTile icon={Lock} tone="gem" size="large" />
      <Text variant="header" role="heading" style={tw`mt-2 text-center`}>
        {title}
      </Text>
      <Text color="textMuted" style={tw`max-w-80 text-center`}>
        {message}
      </Text>
      <Button
        icon={Crown}
        label={t("actions.upgrade")}
        onPress={() => navigation.navigate("Wallet")}
        style={tw`mt-3.5 w-full max-w-form`}
      />
    </View>
  );
}
