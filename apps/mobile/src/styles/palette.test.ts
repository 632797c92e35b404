import { PALETTES } from "./palette";

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ["text", "textMuted", "accent", "gem", "warning", "danger", "narration"];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap(role => ["canvas", "surface", "surfaceRaised"].map(base => [role, base])),
  ...["accent", "gem", "warning", "danger"].map(role => [role, `${role}Soft`]),
  ...["text", "narration", "dialogue"].map(role => [role, "userBubble"]),
  ["dialogue", "surface"],
  ["onAccent", "accent"]
];

test.each(["light", "dark"])("every %s text color has a contrast of 4.5", scheme => {
  const palette = PALETTES[scheme];
  const failingPairs = ROLE_PAIRS.filter(
    ([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5
  );
  expect(failingPairs).toEqual([]);
});
