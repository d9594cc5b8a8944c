import { content, scroller, zoomInButton, zoomOutButton } from './elements';

const MAX_ZOOM = 5;
const BUTTON_ZOOM_FACTOR = 1.5;
const DOUBLE_TAP_ZOOM = 2.5;

let zoom = 1;

/** Keeps the content under the viewport position (`x`, `y`) in place. */
function setZoom(
  requestedZoom: number,
  x = innerWidth / 2,
  y = innerHeight / 2,
) {
  const nextZoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom));
  const ratio = nextZoom / zoom;
  const scrollLeft = (scroller.scrollLeft + x) * ratio - x;
  const scrollTop = (scroller.scrollTop + y) * ratio - y;
  zoom = nextZoom;
  content.style.setProperty('--zoom', String(zoom));
  scroller.scrollTo(scrollLeft, scrollTop);
}

function measurePinch({ touches }: TouchEvent) {
  const [first, second] = Array.from(touches);
  if (!first || !second) {
    return null;
  }
  return {
    distance: Math.hypot(
      first.clientX - second.clientX,
      first.clientY - second.clientY,
    ),
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
  };
}

/** Zooms by resizing the content. The browser's own zoom would only stretch the rendered PDF pages. */
export function enableZoom() {
  let zoomPerPinchPixel = 0;
  scroller.addEventListener('touchstart', event => {
    const pinch = measurePinch(event);
    if (pinch) {
      zoomPerPinchPixel = zoom / pinch.distance;
    }
  });
  scroller.addEventListener(
    'touchmove',
    event => {
      const pinch = measurePinch(event);
      if (pinch && event.cancelable) {
        event.preventDefault();
        setZoom(zoomPerPinchPixel * pinch.distance, pinch.x, pinch.y);
      }
    },
    { passive: false },
  );
  scroller.addEventListener('dblclick', event =>
    setZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, event.clientX, event.clientY),
  );
  zoomInButton.addEventListener('click', () =>
    setZoom(zoom * BUTTON_ZOOM_FACTOR),
  );
  zoomOutButton.addEventListener('click', () =>
    setZoom(zoom / BUTTON_ZOOM_FACTOR),
  );
}
