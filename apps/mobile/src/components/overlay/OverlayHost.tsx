import { PortalProvider } from "@gorhom/portal";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useTheme } from "../../styles/theme";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { coveringOverlayCountStore } from "./Overlay";

/** Renders sheets and dialogs above `children`, and hides `children` from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const isCovered = useStore(coveringOverlayCountStore, count => count > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} style={tw`flex-1`}>
        {children}
      </View>
      <ConfirmationDialog />
    </PortalProvider>
  );
}
