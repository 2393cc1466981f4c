// The colours of the term overview and the final review. They are the same in light and dark mode.

export const goldGradient = ["#F8E7A8", "#E3BC4A"] as const;

/** The colour of text and icons on gold. */
export const onGoldColor = "#2B2205";

export const dayCellColors = { leave: "#2DB99D", extension: "#F08C88" } as const;

/** The accents of the leave and penalty slides, on a hero gradient. */
export const slideColors = { leave: "#86E8D0", penalty: "#FFB4AE" } as const;
