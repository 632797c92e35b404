import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { useTheme } from "../../styles/theme";
import { ToastHost } from "../feedback/ToastHost";
import { Screen, ScreenHeader } from "../layout/Screen";
import { IsInSheetContext } from "./Sheet";

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  headerActions: ReactNode;
  children: ReactNode;
}

/** A screen above everything else, sheets included. It is open while it is mounted. */
export function FullScreenModal(props: FullScreenModalProps): ReactElement {
  const { title, onClose, onShow, headerActions, children } = props;
  const { colors } = useTheme();
  return (
    <Modal
      aria-label={title}
      animationType={Platform.OS === "web" ? "none" : "slide"}
      backdropColor={colors.canvas}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <IsInSheetContext value={false}>
        <Screen>
          <ScreenHeader title={title} onBack={onClose}>
            {headerActions}
          </ScreenHeader>
          {children}
        </Screen>
      </IsInSheetContext>
      {/* The modal is a separate native window, which covers the app's own host. */}
      <ToastHost />
    </Modal>
  );
}
