import { NavigationContainer } from "@react-navigation/native";
import { act, render, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Modal, PixelRatio, View } from "react-native";
import "../i18n";
import { ToastHost } from "./feedback/ToastHost";
import { showToast, Text, TextEditor, TextField } from "./index";
import { OverlayHost } from "./overlay/OverlayHost";

test.each([
  [0.85, 2],
  [1, 2],
  [1.5, 3],
  [3.5, 4]
])("at font scale %s, a limit of two lines allows %s", (fontScale, lineCount) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  render(<Text numberOfLines={2}>Mira</Text>);
  expect(screen.getByText("Mira")).toHaveProp("numberOfLines", lineCount);
});

test("a field announces its error", () => {
  render(<TextField label="Name" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name.");
});

test("the view that overlays hide is never flattened", () => {
  render(<OverlayHost>{null}</OverlayHost>);
  expect(screen.UNSAFE_getByType(View).props.collapsable).toBe(false);
});

test("a toast shows inside the full-screen editor's window", () => {
  render(
    <NavigationContainer>
      <ToastHost />
      <TextEditor title="Notes" value="" onChange={jest.fn()} onClose={jest.fn()} />
    </NavigationContainer>
  );
  act(() => showToast("Not saved"));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Not saved")).toBeOnTheScreen();
});
