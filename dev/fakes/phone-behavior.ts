const MAX_TAP_DISTANCE = 10;

/** On a touch screen a drag never ends in a tap. A mouse drag ends in a click. */
function suppressClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener("pointerdown", (event) => (startX = event.clientX), true);
  document.addEventListener(
    "click",
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
}

/**
 * On a phone a covered screen keeps its layout. In a browser it gets `display: none`, where
 * FlashList measures every row as 0 points high and so renders all of them.
 */
function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `
    [aria-hidden="true"][style*="display: none"],
    [hidden][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}

export function emulatePhoneBehavior(): void {
  suppressClickAfterDrag();
  preserveCoveredScreenLayout();
}
