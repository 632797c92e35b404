import { Portal } from "@gorhom/portal";
import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

/** The ids of the overlays that take input, the topmost last. */
export const overlayStackStore = createStore<string[]>()(() => []);

interface OverlayProps {
  label: string;
  /** Called for Android's Back, the screen reader's escape gesture and the Escape key. */
  onRequestClose: () => void;
  /** While its content animates out, the overlay no longer takes input. */
  isClosing?: boolean;
  children: ReactNode;
}

/**
 * A modal layer, open while it is mounted. Phones use a portal, because iOS cannot present a
 * share sheet or a second `Modal` while one closes. The portal's content has the app's contexts
 * but not the screen's, and receives props one render late: keep input state inside it.
 */
export function Overlay(props: OverlayProps): ReactElement {
  if (Platform.OS !== "web") return <PortalOverlay {...props} />;
  return (
    <Modal transparent aria-label={props.label} onRequestClose={props.onRequestClose}>
      {/* Takes the initial focus: a control that is still sliding in would scroll the layer. */}
      <View
        tabIndex={-1}
        aria-hidden={props.isClosing}
        style={[StyleSheet.absoluteFill, { outlineWidth: 0 }]}
      >
        {props.children}
      </View>
    </Modal>
  );
}

function PortalOverlay({
  onRequestClose,
  isClosing = false,
  children
}: OverlayProps): ReactElement {
  const requestClose = useEffectEvent(onRequestClose);
  // The host renders all portals as one array. Without a key, removing one shifts the next into
  // its component state.
  const overlayId = useId();
  const isCovered = useStore(overlayStackStore, ids => ids.slice(0, -1).includes(overlayId));

  useEffect(() => {
    if (isClosing) return;
    Keyboard.dismiss();
    overlayStackStore.setState(ids => [...ids, overlayId], true);
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      overlayStackStore.setState(ids => ids.filter(id => id !== overlayId), true);
    };
  }, [isClosing, overlayId]);

  return (
    <Portal>
      <View
        key={overlayId}
        collapsable={false}
        aria-hidden={isClosing || isCovered}
        onAccessibilityEscape={onRequestClose}
        style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? "none" : "auto" }]}
      >
        {children}
      </View>
    </Portal>
  );
}
