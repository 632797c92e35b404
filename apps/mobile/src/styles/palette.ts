export type ColorScheme = "light" | "dark";

/** Roles that sit on portraits and gradients, and so do not follow the color scheme. */
const FIXED_COLORS = { onImage: "#ffffff", scrim: "#000000" };

const light = {
  ...FIXED_COLORS,
  canvas: "#f1f4f3",
  surface: "#ffffff",
  surfaceRaised: "#e6ebe9",
  separator: "#e1e7e5",
  text: "#12201f",
  textMuted: "#56686b",
  accent: "#087355",
  onAccent: "#ffffff",
  accentSoft: "#dcf1e8",
  userBubble: "#d3f3e0",
  gem: "#5f3bd0",
  gemSoft: "#ebe5ff",
  dialogue: "#6e4300",
  narration: "#445659",
  warning: "#8a5a00",
  warningSoft: "#fbefd5",
  danger: "#c02b26",
  dangerSoft: "#fde8e6",
  info: "#1767b0",
  controlTrack: "#84938f"
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  ...FIXED_COLORS,
  canvas: "#0e161a",
  surface: "#182329",
  surfaceRaised: "#24333b",
  separator: "#26343b",
  text: "#e8efef",
  textMuted: "#9aabb2",
  accent: "#3dd6a0",
  onAccent: "#05231a",
  accentSoft: "#123229",
  userBubble: "#0f4a3e",
  gem: "#c3b0ff",
  gemSoft: "#2a2547",
  dialogue: "#f5dfae",
  narration: "#b9c8cd",
  warning: "#f2c265",
  warningSoft: "#33290f",
  danger: "#ff8f86",
  dangerSoft: "#3a1d1d",
  info: "#63b6f2",
  controlTrack: "#5b6f79"
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

export const BRAND_COLORS = { tile: "#0b3d31", frond: "#3dd6a0", nib: "#e8efef" };

/** The balance card, in both color schemes. */
export const WALLET_COLORS = {
  gradient: ["#3b2a86", "#0d5a4e"],
  gem: "#d9ccff",
  onButton: "#12201f"
} as const;

/** The segments of the prompt's token bar, in both color schemes. Text never uses them. */
export const PROMPT_GROUP_COLORS = {
  system: "#3dd6a0",
  speakers: "#5ab8f5",
  lore: "#f2c265",
  memory: "#b9a3ff",
  history: "#7f929b",
  instructions: "#ff8f86"
};

type Gradient = readonly [string, string];

const PORTRAIT_GRADIENTS = [
  ["#3b1d6e", "#c94f7c"],
  ["#07304a", "#1f8a93"],
  ["#221243", "#6f4bc4"],
  ["#47160a", "#c9571f"],
  ["#0d2b1c", "#3f8a4f"],
  ["#121d40", "#4a69b5"],
  ["#40122b", "#b0405a"],
  ["#2e2409", "#9a7417"]
] as const satisfies Gradient[];

/** The same `name` always gives the same two colors, darker first. */
export function getPortraitGradient(name: string): Gradient {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 7);
  return PORTRAIT_GRADIENTS[hash % PORTRAIT_GRADIENTS.length] ?? PORTRAIT_GRADIENTS[0];
}

export const ILLUSTRATION_COLORS = {
  dusk: { sky: ["#2a1852", "#d9587f", "#f6b47e"], moon: "#ffd3a0", figure: "#24123f" },
  sea: { sky: ["#06263a", "#177e8c", "#a9dcc9"], moon: "#d5f2e0", figure: "#052434" },
  desert: { sky: ["#3d1208", "#cf5a1e", "#f8c777"], moon: "#ffe0a1", figure: "#341006" }
};
