import { BRANCHES } from "./profile";
import { findRank, listRanks, translateRankText } from "./rank";

describe("listRanks", () => {
  it.each(BRANCHES)("orders the 18 ranks of %s by grade", (branch) => {
    const grades = listRanks(branch).map((rank) => rank.grade);

    expect(grades).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18]);
  });
});

describe("findRank", () => {
  it.each([
    ["army", "Corporal", "Δεκανέας"],
    ["army", " lance  CORPORAL ", "Υποδεκανέας"],
    ["army", "ΛΟΧΙΑΣ", "Λοχίας"],
    ["army", "Στρατιώτης (ΠΖ)", "Στρατιώτης"],
    ["army", "Captain", "Λοχαγός"],
    ["navy", "Captain", "Πλοίαρχος"],
    ["air", "σμηνιτησ", "Σμηνίτης"],
  ])("resolves %s %j to %s", (branch, text, expected) => {
    expect(findRank(branch, text).localName).toBe(expected);
  });

  it.each(["", "Seaman", "Lance", "(ΠΖ)"])("finds no Army rank for %j", (text) => {
    expect(findRank("army", text)).toBeNull();
  });
});

describe("translateRankText", () => {
  it.each([
    ["Private", "Στρατιώτης"],
    ["Private (ΠΖ)", "Private (ΠΖ)"],
  ])("shows %j in Greek as %j", (text, expected) => {
    expect(translateRankText("army", text, "el")).toBe(expected);
  });
});
