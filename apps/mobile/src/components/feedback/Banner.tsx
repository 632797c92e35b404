import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../../styles/theme";
import { Icon, type IconComponent, type Tone } from "../Icon";
import { Text } from "../Text";

interface BannerProps {
  icon: IconComponent;
  tone: Tone;
  title?: string;
  message: string;
  /** Compact buttons, shown below the message. */
  children?: ReactNode;
}

export function Banner({ icon, tone, title, message, children }: BannerProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="status" style={tw`flex-row gap-3 rounded-group p-3.5 bg-${tone}Soft`}>
      <Icon icon={icon} color={tone} />
      <View style={tw`flex-1 gap-0.5`}>
        {title !== undefined && (
          <Text variant="control" color={tone}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {children && <View style={tw`mt-2 flex-row flex-wrap gap-2`}>{children}</View>}
      </View>
    </View>
  );
}
