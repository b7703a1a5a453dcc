const DRAG_DISTANCE = 24;

/** On a phone a swipe cancels the press under it. A mouse drag would also click the row. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
