import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useTheme } from "../../styles/theme";
import { IconTile, type IconComponent, type Tone } from "../Icon";
import { Text } from "../Text";

interface EmptyStateProps {
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Full-width buttons. */
  children?: ReactNode;
}

/** Fills the free space with an illustration, one sentence and what to do next. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, tone = "accent", illustration, title, message, children } = props;
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow w-full max-w-form self-center items-center justify-center gap-2 px-4 pb-10 pt-6`}
    >
      {illustration}
      {icon && (
        <View style={tw`mb-2 rounded-full border p-3 border-${tone}/10`}>
          <View style={tw`rounded-full border p-3 border-${tone}/25`}>
            <IconTile icon={icon} tone={tone} size="large" />
          </View>
        </View>
      )}
      <Text variant="heading" role="heading" style={tw`text-center`}>
        {title}
      </Text>
      <Text color="textMuted" style={tw`max-w-76 text-center`}>
        {message}
      </Text>
      {children && <View style={tw`mt-4 self-stretch gap-3`}>{children}</View>}
    </ScrollView>
  );
}
