import { PRESET_RANGES } from "@inkfern/formats";
import Slider from "@react-native-community/slider";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, SettingsItem, Text } from "../../components";
import { formatNumber } from "../../i18n/formatting";
import { useTheme } from "../../styles/theme";
import type { PresetFieldsProps } from "./presetValues";

const STEPS_PER_UNIT = 100;
const STEP = 1 / STEPS_PER_UNIT;

/** The buttons give exact values, and serve keyboards, which the slider does not. */
export function SamplerSlider({
  control,
  name
}: PresetFieldsProps & { name: "temperature" | "topP" }): ReactElement {
  const { t } = useTranslation("presets", { keyPrefix: "editor" });
  const { tw, colors } = useTheme();
  const { field } = useController({ control, name });
  const { min, max } = PRESET_RANGES[name];
  const title = t(name);

  function changeValue(value: number): void {
    const rounded = Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT;
    field.onChange(Math.min(max, Math.max(min, rounded)));
  }

  return (
    <View>
      <SettingsItem
        title={title}
        subtitle={t(`${name}Hint`)}
        trailing={
          <Text variant="strong" color="accent">
            {formatNumber(field.value)}
          </Text>
        }
      />
      <View style={tw`-mt-1.5 flex-row items-center px-0.5 pb-1`}>
        <IconButton
          icon={Minus}
          iconSize={18}
          variant="muted"
          label={t("decrease", { name: title })}
          onPress={() => changeValue(field.value - STEP)}
        />
        <Slider
          aria-label={title}
          // The native slider does not read the aria properties.
          accessibilityLabel={title}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={field.value}
          minimumValue={min}
          maximumValue={max}
          step={STEP}
          tapToSeek
          value={field.value}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.controlTrack}
          thumbTintColor={colors.accent}
          style={tw`h-11 flex-1`}
        />
        <IconButton
          icon={Plus}
          iconSize={18}
          variant="muted"
          label={t("increase", { name: title })}
          onPress={() => changeValue(field.value + STEP)}
        />
      </View>
    </View>
  );
}
