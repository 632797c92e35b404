import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../styles/theme";
import { MAX_HEADER_FONT_SCALE } from "../../styles/typography";
import { IconButton } from "../Button";
import { Text } from "../Text";

interface TabHeaderProps {
  title: string;
  /** Shown before the Settings button. */
  children: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[tw`flex-row items-center gap-2.5 px-4 pb-2`, { paddingTop: top + 12 }]}>
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={tw`flex-1`}
      >
        {title}
      </Text>
      {children}
      <IconButton
        icon={Settings}
        iconSize={20}
        variant="surface"
        label={t("tabs.settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}
