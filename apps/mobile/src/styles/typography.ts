import { PixelRatio, Platform, type TextStyle } from "react-native";

const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });
const monospaceFamily = Platform.select({ ios: "Menlo", default: "monospace" });

/** Layouts hold up to 200% text. The largest iOS setting would exceed 350%. */
export const MAX_FONT_SCALE = 2;

/** Headers do not scroll, so their text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** The system's text size, as a multiple of the default. */
export function getFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

export const TYPOGRAPHY = {
  display: { fontFamily, fontSize: 34, lineHeight: 42, fontWeight: "700", letterSpacing: -0.8 },
  title: { fontFamily, fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.6 },
  heading: { fontFamily, fontSize: 20, lineHeight: 26, fontWeight: "700", letterSpacing: -0.2 },
  header: { fontFamily, fontSize: 17, lineHeight: 22, fontWeight: "700" },
  strong: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: "700" },
  message: { fontFamily, fontSize: 16, lineHeight: 24 },
  body: { fontFamily, fontSize: 15, lineHeight: 21 },
  control: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: "600" },
  label: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontFamily, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily, fontSize: 11, lineHeight: 14, fontWeight: "700" },
  code: { fontFamily: monospaceFamily, fontSize: 15, lineHeight: 22 }
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
