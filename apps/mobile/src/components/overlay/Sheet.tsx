import BottomSheet, { BottomSheetBackdrop } from "@gorhom/bottom-sheet";
import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { createContext, useEffect, useRef, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../styles/theme";
import { IconButton } from "../Button";
import { Text } from "../Text";
import { Overlay } from "./Overlay";
import { SheetScrollView } from "./SheetScrollView";

const ANIMATION = { duration: 220 };
const MAX_WIDTH = 560;
const MIN_TOP_GAP = 40;

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetContentProps extends SheetProps {
  /** Muted text below the title. */
  subtitle?: string;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content, which scrolls when it is taller than the window. The
 * content is mounted only while the sheet shows. It hides while another screen is on top.
 */
export function Sheet(props: SheetContentProps): ReactElement | null {
  const isOpen = useIsFocused() && props.isOpen;
  const [presentation, setPresentation] = useState({ count: 0, isOpen, isMounted: isOpen });
  if (isOpen !== presentation.isOpen) {
    setPresentation({ count: presentation.count + Number(isOpen), isOpen, isMounted: true });
  }

  useEffect(() => {
    if (isOpen || !presentation.isMounted) return;
    const unmount = (): void => setPresentation(current => ({ ...current, isMounted: false }));
    const timeout = setTimeout(unmount, ANIMATION.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, presentation.isMounted]);

  if (!presentation.isMounted) return null;
  return (
    <Overlay
      key={presentation.count}
      label={props.title}
      isClosing={!isOpen}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} isOpen={isOpen} />
    </Overlay>
  );
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
    />
  );
}

function SheetHandle(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center pb-1 pt-2`}>
      <View style={tw`h-1.25 w-9 rounded-full bg-controlTrack opacity-50`} />
    </View>
  );
}

function SheetPanel(props: SheetContentProps): ReactElement {
  const { isOpen, onClose, title, subtitle, children } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={height - top - MIN_TOP_GAP}
      topInset={top}
      onClose={() => isOpen && onClose()}
      style={[
        tw`overflow-hidden rounded-t-sheet bg-canvas`,
        { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }
      ]}
    >
      <SheetScrollView>
        <View style={tw`-mr-2 flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon={X}
            iconSize={20}
            variant="muted"
            label={t("actions.close")}
            onPress={onClose}
          />
        </View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </SheetScrollView>
    </BottomSheet>
  );
}
