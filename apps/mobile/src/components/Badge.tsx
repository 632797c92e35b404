import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../styles/theme";
import type { Tone } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, tone = "accent" }: { label: string; tone?: Tone }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`rounded-full px-2 py-0.75 bg-${tone}Soft`}>
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
