/** The colours of cloth and braid, which are the same in light and dark mode. */
export const insigniaColors = {
  gold: "#EBC552",
  silver: "#E9EEF3",
  lightBlue: "#B5E2FA",
  red: "#A3212B",
  darkGreen: "#2B4423",
  darkBlue: "#14284F",
  blueGrey: "#435B78",
  elementOutline: "#05080F99",
  backingOutline: "#FFFFFF38",
  stitching: "#FFFFFF59",
} as const;
