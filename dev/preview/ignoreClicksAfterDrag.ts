const MAX_CLICK_DISTANCE_PIXELS = 16;

/** On a phone a swipe cancels the tap. A mouse would still click whatever it dragged. */
export function ignoreClicksAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isDrag =
        event.pointerType === 'mouse' &&
        Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PIXELS;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
