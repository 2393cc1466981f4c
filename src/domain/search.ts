const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes differences of case, accents, final sigma and white space. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(/ς/g, "σ")
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * Returns a function that keeps the items whose text contains every word of a query. It caches the
 * normalized text by item identity, so a keystroke does not normalize the whole list again.
 */
export function createSearchFilter<Item extends object>(
  getText: (item: Item) => string,
): (items: Item[], query: string) => Item[] {
  const normalizedTexts = new WeakMap<Item, string>();

  function getNormalizedText(item: Item): string {
    const text = normalizedTexts.get(item) ?? normalizeSearchText(getText(item));
    normalizedTexts.set(item, text);
    return text;
  }

  return (items, query) => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === "") {
      return items;
    }
    const words = normalizedQuery.split(" ");
    return items.filter((item) => words.every((word) => getNormalizedText(item).includes(word)));
  };
}
