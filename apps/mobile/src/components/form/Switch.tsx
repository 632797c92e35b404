import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useTheme } from "../../styles/theme";
import { Touchable } from "../Touchable";

const THUMB_TRAVEL = 20;

/** The drawing of a switch, for a control that already has the switch role. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 180 }) }]
  }));
  return (
    <View style={tw`w-12 h-7 p-0.75 rounded-full ${isOn ? "bg-accent" : "bg-controlTrack"}`}>
      <Animated.View style={[tw`w-5.5 h-5.5 rounded-full bg-onImage`, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch beside a row that has another action. Otherwise use `SwitchItem`. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw`h-11 justify-center px-1.5`}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}
