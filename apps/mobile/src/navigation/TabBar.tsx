import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Library from "lucide-react-native/icons/library-big";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Icon, Logo, Text, Touchable } from "../components";
import { useIsWideWindow } from "../hooks";
import { useTheme } from "../styles/theme";

const TABS = [
  { name: "Library", icon: Library, labelKey: "tabs.library" },
  { name: "Chats", icon: MessageCircle, labelKey: "tabs.chats" }
] as const;

/** The iOS inset has room above the home indicator. Android's can be filled by its buttons. */
const INSET_OVERLAP = Platform.OS === "ios" ? 8 : 0;

/** A bottom bar, or a side rail in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isRail = useIsWideWindow();
  const barStyle = isRail
    ? [tw`items-center gap-6`, { paddingTop: insets.top + 16, paddingLeft: insets.left }]
    : { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 4) };
  return (
    <View style={[tw`bg-surface`, barStyle]}>
      {isRail && <Logo size={40} />}
      <View role="tablist" style={isRail ? tw`min-w-22 gap-3` : tw`flex-row`}>
        {TABS.map(({ name, icon, labelKey }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "accent" : "textMuted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={tw.style("items-center gap-1 pb-1 pt-2", !isRail && "flex-1")}
            >
              <View
                style={tw`h-8 w-15 items-center justify-center rounded-full ${isSelected ? "bg-accentSoft" : "bg-surface"}`}
              >
                <Icon icon={icon} size={22} color={color} />
              </View>
              <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
