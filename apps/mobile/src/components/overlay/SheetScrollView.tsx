import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useRef, type ReactElement, type ReactNode } from "react";
import { Platform, TextInput, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../styles/theme";

/**
 * The scrolling content of a sheet. The keyboard shrinks a tall sheet without scrolling it, so
 * each resize scrolls the focused input into view.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + 20;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + paddingBottom - layout.height);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === "web" ? undefined : scrollToFocusedInput}
    >
      <View ref={contentRef} style={[tw`gap-3 px-4`, { paddingBottom }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
