import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { Screen, ScreenHeader } from "../layout/Screen";
import { IsInSheetContext } from "./Sheet";

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  headerActions: ReactNode;
  children: ReactNode;
}

/** A screen above everything else, sheets included. It is open while it is mounted. */
export function FullScreenModal(props: FullScreenModalProps): ReactElement {
  const { title, onClose, headerActions, children } = props;
  return (
    <Modal
      aria-label={title}
      animationType={Platform.OS === "web" ? "none" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <IsInSheetContext value={false}>
        <Screen>
          <ScreenHeader title={title} onBack={onClose}>
            {headerActions}
          </ScreenHeader>
          {children}
        </Screen>
      </IsInSheetContext>
    </Modal>
  );
}
