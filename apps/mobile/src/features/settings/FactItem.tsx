import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { IconTile, Text } from "../../components";
import { useTheme } from "../../styles/theme";

interface FactItemProps extends Pick<ComponentProps<typeof IconTile>, "icon" | "tone"> {
  title: string;
  message: string;
}

/**
 * A row of a `SettingsGroup` whose text is never truncated. It takes focus, so that a keyboard can
 * scroll a screen that has no other controls.
 */
export function FactItem({ icon, tone, title, message }: FactItemProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible tabIndex={0} style={tw`flex-row gap-3 p-3.5`}>
      <IconTile icon={icon} tone={tone} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text style={tw`font-semibold`}>{title}</Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}
