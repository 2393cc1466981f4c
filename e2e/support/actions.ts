const SWIPE_DISTANCE = 120;

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

/** Presses the row whose accessible name is `title`, alone or followed by its details. */
export function pressRow(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}(,|$)`) }).click();
}

export function selectOption(page, name) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function fillInput(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8 - SWIPE_DISTANCE, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
