import { createContext, useContext } from "react";
import { create, type TailwindFn } from "twrnc";
import { PALETTES, type ColorScheme, type Palette } from "./palette";

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** Color classes name palette roles: `bg-surface`, `border-separator`. */
  tw: TailwindFn;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const tw = create({
    theme: {
      colors: { ...colors, transparent: "transparent" },
      extend: {
        borderRadius: { tile: "10px", field: "14px", group: "16px", card: "18px", sheet: "26px" },
        maxWidth: { content: "720px", sheet: "560px", form: "420px" }
      }
    }
  });
  return { scheme, colors, tw };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme("light"),
  dark: createTheme("dark")
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
