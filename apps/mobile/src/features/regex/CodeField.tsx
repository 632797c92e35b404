import type { ComponentProps, ReactElement } from "react";
import { Platform, type TextStyle } from "react-native";
import { TextField } from "../../components";
import { useTheme } from "../../styles/theme";

/** A phone's multiline input grows with its text; a browser's needs this CSS property. */
const BROWSER_STYLE = Platform.select({ web: { fieldSizing: "content" } as TextStyle });

/** A monospaced field that starts at one line and wraps long text. */
export function CodeField(props: ComponentProps<typeof TextField>): ReactElement {
  const { tw } = useTheme();
  return (
    <TextField
      multiline
      variant="code"
      style={[tw`max-h-52 min-h-13 py-3.5`, BROWSER_STYLE]}
      {...props}
    />
  );
}
