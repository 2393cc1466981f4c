import { BRANCHES } from "@/domain/profile";
import { findRank, listRanks } from "@/domain/rank";
import { insigniaColors } from "@/theme/insignia-colors";
import { buildInsigniaLayers } from "./insignia-layers";

function getGeometry(rank) {
  return buildInsigniaLayers(rank)
    .map((layer) => layer.d)
    .join("");
}

describe("buildInsigniaLayers", () => {
  it.each(BRANCHES)("gives the ranks of %s 18 drawings that differ in shape", (branch) => {
    const geometries = new Set(listRanks(branch).map(getGeometry));

    expect(geometries.size).toBe(18);
  });

  it.each([
    ["Second Lieutenant", 1],
    ["Captain", 3],
    ["Lieutenant General", 3],
    ["General", 4],
  ])("gives an Army %s a silver star count of %i", (name, expectedCount) => {
    const layers = buildInsigniaLayers(findRank("army", name));

    const silverLayer = layers.find((layer) => layer.fill === insigniaColors.silver);
    expect(silverLayer.d.match(/M/g)).toHaveLength(expectedCount);
  });
});
