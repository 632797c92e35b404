import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { ColorRole } from "../../styles/palette";
import { useTheme } from "../../styles/theme";
import { SwitchTrack } from "../form/Switch";
import { Icon, IconTile, type IconComponent, type Tone } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

interface RowProps {
  title: string;
  titleColor?: ColorRole;
  /** Shown after the title. */
  badge?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorRole;
  subtitleLineCount?: number;
  /** Shown in full below the subtitle. */
  warning?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  value?: string;
  /** Content inside the pressable area; it must not be interactive. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  accessory?: ReactNode;
  disabled?: boolean;
  onLongPress?: () => void;
}

interface SettingsItemProps
  extends RowProps, Pick<TouchableProps, "role" | "aria-checked" | "aria-expanded"> {
  onPress?: () => void;
  /** The icon at the end of the row. A pressable row without an accessory defaults to a chevron. */
  indicator?: ReactNode;
}

/** A value or an accessory that needs over half of the row wraps below the title. */
export function SettingsItem({
  title,
  titleColor,
  badge,
  subtitle,
  subtitleColor = "textMuted",
  subtitleLineCount = 3,
  warning,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  value,
  trailing,
  accessory,
  onPress,
  indicator = onPress && !accessory && <Icon icon={ChevronRight} size={18} color="textMuted" />,
  ...touchableProps
}: SettingsItemProps): ReactElement {
  const { tw } = useTheme();
  const rowStyle = tw`flex-1 min-w-1/2 min-h-13.5 flex-row items-center gap-3 py-2 pl-3.5 ${accessory ? "pr-1" : "pr-3.5"}`;
  const content = (
    <>
      {leading}
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3`}>
        <View style={tw`min-w-1/2 flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text color={titleColor} numberOfLines={2} style={tw`shrink`}>
              {title}
            </Text>
            {badge}
          </View>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
          {Boolean(warning) && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text color="textMuted" numberOfLines={1} style={tw`shrink`}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {indicator}
    </>
  );
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end`}>
      {onPress ? (
        <Touchable feedback="tint" onPress={() => onPress()} style={rowStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {accessory && <View style={tw`flex-row items-center py-1.25 pr-2`}>{accessory}</View>}
    </View>
  );
}

interface SwitchItemProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchItem({ isOn, onChange, ...rowProps }: SwitchItemProps): ReactElement {
  return (
    <SettingsItem
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      indicator={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

interface ChoiceItemProps extends RowProps {
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
}

export function ChoiceItem({
  isSelected,
  role = "radio",
  ...props
}: ChoiceItemProps): ReactElement {
  const mark = (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={22}
      color={isSelected ? "accent" : "textMuted"}
    />
  );
  return <SettingsItem {...props} role={role} aria-checked={isSelected} indicator={mark} />;
}
