import { escapeCellText } from "./cells";

describe("escapeCellText", () => {
  it("replaces the unpaired surrogate of a truncated emoji", () => {
    expect(escapeCellText("🫡🫡".slice(0, 3))).toBe("🫡\uFFFD");
  });
});
