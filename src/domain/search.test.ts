import { createSearchFilter, normalizeSearchText } from "./search";

describe("normalizeSearchText", () => {
  it.each([
    ["Σκοπιά", "σκοπια"],
    ["ΘΑΛΑΜΟΦΥΛΑΚΑΣ", "θαλαμοφυλακασ"],
    ["θαλαμοφύλακας", "θαλαμοφυλακασ"],
    ["Μαΐου", "μαιου"],
    ["  Café\u00a0 gate ", "cafe gate"],
  ])("normalizes %j to %j", (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe("createSearchFilter", () => {
  const items = [{ text: "Guard north gate" }, { text: "Patrol 100%" }];
  const filterItems = createSearchFilter((item) => item.text);

  it("matches words in any order", () => {
    expect(filterItems(items, "gate guard")).toEqual([{ text: "Guard north gate" }]);
  });

  it("treats % as plain text", () => {
    expect(filterItems(items, "%")).toEqual([{ text: "Patrol 100%" }]);
  });

  it("keeps every item for a blank query", () => {
    expect(filterItems(items, "  ")).toEqual(items);
  });
});
