/**
 * A browser ends a tap with a click on whatever is under the finger by then, such as the
 * backdrop of a sheet that the tap opened. A phone sends no such click.
 */
export function ignoreRetargetedClicks(): void {
  let touchedPath: EventTarget[] = [];
  window.addEventListener(
    'pointerdown',
    event => {
      touchedPath = event.composedPath();
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      if (
        event.pointerType === 'touch' &&
        !touchedPath.some(target => target === event.target)
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
