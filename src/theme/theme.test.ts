import { BRANCHES } from "@/domain/profile";
import { createTheme } from "./theme";
import { heroColors, overlayColors } from "./tokens";

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the relative luminance of `#RRGGBB` as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([foreground, background]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function listTextColorPairs({ colors, tones, heroGradient }) {
  const toneColors = Object.values(tones);
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted, colors.brandSoft];
  return [
    ...combineColors([colors.text, ...toneColors.map((tone) => tone.foreground)], surfaces),
    ...toneColors.map((tone) => [tone.foreground, tone.background]),
    ...combineColors([colors.onBrand], [colors.brand, tones.red.foreground]),
    ...combineColors(
      [heroColors.text, heroColors.label, heroColors.goldText],
      [...heroGradient, overlayColors.snackbar],
    ),
  ];
}

describe.each(BRANCHES)("%s theme", (branch) => {
  it.each(["light", "dark"])("has a text contrast of at least 4.5 in %s mode", (mode) => {
    const pairs = listTextColorPairs(createTheme(branch, mode));

    expect(pairs.filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
