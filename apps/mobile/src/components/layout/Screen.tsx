import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../styles/theme";
import { MAX_HEADER_FONT_SCALE } from "../../styles/typography";
import { IconButton } from "../Button";
import { Text } from "../Text";

/** The space between a focused input and the keyboard. It holds a `ScreenFooter`. */
const KEYBOARD_CLEARANCE = 104;
const FOOTER_PADDING = 16;

interface ContainerProps {
  children: ReactNode;
}

/** The canvas of a screen. The header and the footer add the top and bottom safe areas. */
export function Screen({ children }: ContainerProps): ReactElement {
  const { tw } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[tw`flex-1 bg-canvas`, { paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

export function BackButton(props: { variant?: "overlay"; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={26}
      label={t("actions.back")}
      variant={props.variant}
      onPress={props.onPress ?? navigation.goBack}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  /** Replaces going back in the stack. */
  onBack?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[tw`w-full max-w-content self-center`, { paddingTop: top }]}>
      <View style={tw`min-h-14 flex-row items-center gap-1 pl-1 pr-2`}>
        <BackButton onPress={onBack} />
        <Text
          variant="header"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={tw`flex-1`}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

type ScreenScrollViewProps = ContainerProps &
  Pick<ComponentProps<typeof KeyboardAwareScrollView>, "ref">;

/** A scrolling column of groups and fields that keeps the focused input above the keyboard. */
export function ScreenScrollView({ children, ref }: ScreenScrollViewProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={[
        tw`grow w-full max-w-content self-center gap-4 px-4 pt-1`,
        { paddingBottom: bottom + 24 }
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A row of main actions below the scrolling content. It stays above the keyboard. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const { tw } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - FOOTER_PADDING }} style={tw`bg-canvas`}>
      <View
        style={[tw`w-full max-w-content self-center flex-row gap-2.5 px-4 pt-3`, { paddingBottom }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
