import type { InsigniaElement } from "@/domain/rank";

/**
 * A filled shape. Each subpath uses relative SVG commands from the glyph's top centre. Outlines run
 * clockwise and holes anticlockwise, so glyphs that overlap in one path merge.
 */
export type Glyph = {
  height: number;
  /** The distance to the top of the next glyph. Below `height`, the two nest or join. */
  advance: number;
  subpaths: string[];
};

type Point = [x: number, y: number];

const STAR_POINT_COUNT = 6;
const STAR_INNER_RADIUS_RATIO = 0.52;
const CLUSTER_STAR_RADIUS = 4.3;
const STRIPE_WIDTH = 34;
const STRIPE_GAP = 2.2;

function createPolygon(points: Point[]): string {
  const offsets = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return `${(x - previousX).toFixed(2)} ${(y - previousY).toFixed(2)}`;
  });
  return `m${offsets.join(" ")}z`;
}

function createStar([centerX, top]: Point, radius: number): string {
  const points = Array.from({ length: STAR_POINT_COUNT * 2 }, (_, index): Point => {
    const angle = (index * Math.PI) / STAR_POINT_COUNT;
    const distance = index % 2 === 0 ? radius : radius * STAR_INNER_RADIUS_RATIO;
    return [centerX + distance * Math.sin(angle), top + radius - distance * Math.cos(angle)];
  });
  return createPolygon(points);
}

/** `positions` holds the top point of each star. */
function createStarGlyph(radius: number, positions: Point[]): Glyph {
  const height = Math.max(...positions.map(([, top]) => top)) + radius * 2;
  const subpaths = positions.map((position) => createStar(position, radius));
  return { height, advance: height + 0.8, subpaths };
}

function createStripeGlyph(height: number, width = STRIPE_WIDTH): Glyph {
  const subpaths = [`m${-width / 2} 0h${width}v${height}h${-width}z`];
  return { height, advance: height + STRIPE_GAP, subpaths };
}

export const SHAPE_GLYPHS: Record<Exclude<InsigniaElement["shape"], "border">, Glyph> = {
  bar: createStripeGlyph(5, 24),
  narrowStripe: createStripeGlyph(1.5),
  stripe: createStripeGlyph(4.2),
  wideStripe: createStripeGlyph(9.5),
  sixPointStar: createStarGlyph(5.2, [[0, 0]]),
  arc: { height: 6.6, advance: 4.2, subpaths: ["m-12.5 4q12.5 -8 25 0v2.6q-12.5 -8 -25 0z"] },
  chevron: {
    height: 11.1,
    advance: 5.3,
    subpaths: ["m-12.5 0l12.5 7.5 12.5 -7.5v3.6l-12.5 7.5 -12.5 -7.5z"],
  },
  triangle: {
    height: 14,
    advance: 13.5,
    subpaths: ["m0 0l9.5 14h-4.2l-5.3 -7.8 -5.3 7.8h-4.2z"],
  },
  circleLoop: {
    height: 15,
    advance: 13.2,
    subpaths: [
      "m0 0a7.5 7.5 0 0 1 0 15a7.5 7.5 0 0 1 0 -15z",
      "m0 3.4a4.1 4.1 0 0 0 0 8.2a4.1 4.1 0 0 0 0 -8.2z",
    ],
  },
  diamondLoop: {
    height: 17,
    advance: 14,
    subpaths: ["m0 0l8.5 8.5 -8.5 8.5 -8.5 -8.5z", "m0 4.3l-4.2 4.2 4.2 4.2 4.2 -4.2z"],
  },
  grenade: {
    height: 12.5,
    advance: 13.4,
    subpaths: [
      // The flame, then the shell.
      "m0.3 0q-0.2 1.3 0.8 2.1q0.4 0.4 0.5 1q1 -0.3 1.7 -1.4q1.1 3.1 -2.1 4v1h-2.4v-1q-3.2 -0.9 -2.1 -4q0.7 1.1 1.7 1.4q-0.2 -2 1.9 -3.1z",
      "m0 6.1a3.2 3.2 0 0 1 0 6.4a3.2 3.2 0 0 1 0 -6.4z",
    ],
  },
  crossedSwords: {
    height: 12,
    advance: 11.5,
    subpaths: [
      // The two blades, then their guards.
      "m-10 0l2.8 0.4 17.2 10 -0.9 1.6 -17.2 -10z",
      "m10 0l-1.9 2 -17.2 10 -0.9 -1.6 17.2 -10z",
      "m6.4 5.9l1.3 0.8 -3 5.2 -1.3 -0.8z",
      "m-6.4 5.9l3 5.2 -1.3 0.8 -3 -5.2z",
    ],
  },
};

export const STAR_CLUSTER_GLYPHS: Record<NonNullable<InsigniaElement["arrangement"]>, Glyph> = {
  triangle: createStarGlyph(CLUSTER_STAR_RADIUS, [
    [0, 0],
    [-5.5, 8],
    [5.5, 8],
  ]),
  diamond: createStarGlyph(CLUSTER_STAR_RADIUS, [
    [0, 0],
    [-7.5, 6],
    [7.5, 6],
    [0, 12],
  ]),
};
