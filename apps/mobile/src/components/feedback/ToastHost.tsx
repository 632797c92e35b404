import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useTheme } from "../../styles/theme";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Text } from "../Text";
import type { ToastOptions } from "./toast";

/** Below the header, whose buttons stay reachable, and never over the composer. */
const HEADER_CLEARANCE = 60;

function ToastCard(params: ToastConfigParams<ToastOptions>): ReactElement {
  const { text1, isVisible, hide, props } = params;
  const { tone = "accent", action } = props;
  const { tw, scheme } = useTheme();
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[
        tw`mx-4 min-h-12 max-w-form shrink flex-row items-center gap-2.5 rounded-field border border-separator py-1.5 pl-3.5 shadow-lg`,
        scheme === "dark" ? tw`bg-surfaceRaised` : tw`bg-surface`,
        action ? tw`pr-1` : tw`pr-4`
      ]}
    >
      <Icon icon={tone === "accent" ? CircleCheck : CircleAlert} color={tone} />
      <Text style={tw`shrink`}>{text1}</Text>
      {action && isVisible && (
        <Button
          size="compact"
          variant="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: params => <ToastCard {...params} /> };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + HEADER_CLEARANCE} />;
}
