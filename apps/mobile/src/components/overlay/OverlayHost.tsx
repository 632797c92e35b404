import { PortalProvider } from "@gorhom/portal";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useTheme } from "../../styles/theme";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { overlayStackStore } from "./Overlay";

/** Renders sheets and dialogs above `children`, and hides `children` from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const isCovered = useStore(overlayStackStore, ids => ids.length > 0);
  return (
    <PortalProvider>
      {/* A flattened view is created when it is hidden, which detaches every native screen. */}
      <View collapsable={false} aria-hidden={isCovered} style={tw`flex-1`}>
        {children}
      </View>
      <ConfirmationDialog />
    </PortalProvider>
  );
}
