import type { InsigniaElement, Rank } from "@/domain/rank";
import { insigniaColors } from "@/theme/insignia-colors";
import { SHAPE_GLYPHS, STAR_CLUSTER_GLYPHS, type Glyph } from "./insignia-glyphs";

export const INSIGNIA_WIDTH = 40;
export const INSIGNIA_HEIGHT = 64;

/** The props of one SVG path. */
type Layer = {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
};

type PositionedGlyph = { glyph: Glyph; color: InsigniaElement["color"]; top: number };

/** `ornament` belongs to the backing, not to a rank: a patch's stitching or a board's button. */
type Backing = { path: string; centerY: number; ornament: Layer };

const BACKINGS: Record<Rank["backing"]["shape"], Backing> = {
  patch: {
    path: "M1.5 9Q1.5 6.5 3.5 5.5Q20 -2.5 36.5 5.5Q38.5 6.5 38.5 9V49.5Q38.5 52.5 36 54L22 62.4Q20 63.6 18 62.4L4 54Q1.5 52.5 1.5 49.5Z",
    centerY: 31.5,
    ornament: {
      d: "M4.3 8.2Q20 0.2 35.7 8.2V50.8L20 60.2L4.3 50.8Z",
      fill: "none",
      stroke: insigniaColors.stitching,
      strokeWidth: 0.6,
      strokeDasharray: "1.6 1.2",
    },
  },
  board: {
    path: "M13.5 1H26.5Q28 1 29 2.2L36.5 10.8Q37.5 12 37.5 13.5V59Q37.5 63 33.5 63H6.5Q2.5 63 2.5 59V13.5Q2.5 12 3.5 10.8L11 2.2Q12 1 13.5 1Z",
    centerY: 36.5,
    ornament: {
      d: "M20 5.6a2.1 2.1 0 0 1 0 4.2a2.1 2.1 0 0 1 0 -4.2Z",
      fill: insigniaColors.gold,
    },
  },
};

const BOARD_BORDER_PATH = "M13.5 3H26.5L35 12.8V60.5H5V12.8Z";

/** Draws a twisted cord as dashes of `color` over a silver line. */
function buildBorderLayers({ color }: InsigniaElement): Layer[] {
  const line = { d: BOARD_BORDER_PATH, fill: "none", strokeWidth: 2.2 };
  return [
    { ...line, stroke: insigniaColors.silver },
    { ...line, stroke: insigniaColors[color], strokeDasharray: "2.74 2.74" },
  ];
}

function listGlyphs({ shape, count, arrangement }: InsigniaElement): Glyph[] {
  if (shape === "border") {
    return [];
  }
  if (arrangement) {
    return [STAR_CLUSTER_GLYPHS[arrangement]];
  }
  return Array.from({ length: count }, () => SHAPE_GLYPHS[shape]);
}

/** Stacks the glyphs of `elements` in a column whose middle is at `centerY`. */
function stackGlyphs(elements: InsigniaElement[], centerY: number): PositionedGlyph[] {
  const column: PositionedGlyph[] = [];
  let top = 0;
  let columnHeight = 0;
  for (const element of elements) {
    for (const glyph of listGlyphs(element)) {
      column.push({ glyph, color: element.color, top });
      columnHeight = top + glyph.height;
      top += glyph.advance;
    }
  }
  return column.map((item) => ({ ...item, top: item.top + centerY - columnHeight / 2 }));
}

function joinGlyphPaths(glyphs: PositionedGlyph[]): string {
  return glyphs
    .flatMap(({ glyph, top }) =>
      glyph.subpaths.map((subpath) => `M${INSIGNIA_WIDTH / 2} ${top.toFixed(2)}${subpath}`),
    )
    .join("");
}

/** Glyphs of one colour share a path, because each path is a native view. */
function buildGlyphLayers(glyphs: PositionedGlyph[]): Layer[] {
  if (glyphs.length === 0) {
    return [];
  }
  const outlineLayer: Layer = {
    d: joinGlyphPaths(glyphs),
    fill: "none",
    stroke: insigniaColors.elementOutline,
    strokeWidth: 1.2,
  };
  const colors = [...new Set(glyphs.map(({ color }) => color))];
  const fillLayers = colors.map((color) => ({
    d: joinGlyphPaths(glyphs.filter((glyph) => glyph.color === color)),
    fill: insigniaColors[color],
  }));
  return [outlineLayer, ...fillLayers];
}

/** Returns the paths that draw a rank's insignia, back to front. */
export function buildInsigniaLayers({ backing, insignia }: Rank): Layer[] {
  const { path, centerY, ornament } = BACKINGS[backing.shape];
  return [
    { d: path, fill: insigniaColors[backing.color], stroke: insigniaColors.backingOutline },
    ornament,
    ...insignia.filter(({ shape }) => shape === "border").flatMap(buildBorderLayers),
    ...buildGlyphLayers(stackGlyphs(insignia, centerY)),
  ];
}
