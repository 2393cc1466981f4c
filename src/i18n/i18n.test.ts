import { el } from "@/locales/el";
import { en } from "@/locales/en";
import { resolveLanguage } from "./i18n";

/** Replaces each message in `node` with the sorted list of its placeholders. */
function mapToPlaceholders(node) {
  if (typeof node === "string") {
    return [...new Set(node.match(/{{.+?}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, mapToPlaceholders(child)]),
  );
}

describe("locales", () => {
  it("have the same keys and placeholders", () => {
    expect(mapToPlaceholders(el)).toEqual(mapToPlaceholders(en));
  });
});

describe("resolveLanguage", () => {
  it.each([
    ["system", ["el", "en"], "el"],
    ["system", ["de", "el"], "el"],
    ["system", ["de", null], "en"],
    ["en", ["el"], "en"],
  ])("resolves the preference %s on a phone with %j to %s", (preference, codes, expected) => {
    expect(resolveLanguage(preference, codes)).toBe(expected);
  });
});
