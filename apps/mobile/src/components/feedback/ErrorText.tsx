import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { useTheme } from "../../styles/theme";
import { Text } from "../Text";

/** The error below a field. Phones do not announce the alert role, so it announces itself. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const { tw } = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="caption" color="danger" style={tw`px-1`}>
      {message}
    </Text>
  );
}
