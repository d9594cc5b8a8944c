import type { ImageSize } from '@siteroll/core/images/imageSize';
import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampZoom,
  NO_ZOOM,
  scaleZoom,
  TOGGLE_ZOOM_SCALE,
  type Offset,
} from '../../services/photos/zoomGeometry';

const MAX_TAP_DISTANCE = 24;
/** A swipe changes the page when its distance, projected by its velocity, passes this fraction of the width. */
const SWIPE_FRACTION = 0.25;
const PROJECTION_SECONDS = 0.1;

export interface Paging {
  /** The number of pages between the first photo shown and the current one. It can be negative. */
  pageOffset: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: number): void;
}

/** Pinch and double tap zoom the photo. A drag pans it while it is zoomed, and otherwise changes the page. */
export function usePhotoGestures(
  photoSize: ImageSize,
  viewport: ImageSize,
  { pageOffset, hasPrevious, hasNext, onStep }: Paging,
) {
  const zoom = useSharedValue(NO_ZOOM);
  /** The scroll position, in pages. */
  const scrollOffset = useSharedValue(pageOffset);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    scrollOffset.set(withTiming(pageOffset));
    zoom.set(NO_ZOOM);
    setIsZoomed(false);
  }, [pageOffset, scrollOffset, zoom]);

  function getScaledZoom(scale: number, point: Offset) {
    'worklet';
    const focus = {
      x: point.x - viewport.width / 2,
      y: point.y - viewport.height / 2,
    };
    return clampZoom(scaleZoom(zoom.get(), scale, focus), photoSize, viewport);
  }

  function toggleZoomAt(point: Offset) {
    'worklet';
    const scale = zoom.get().scale > 1 ? 1 : TOGGLE_ZOOM_SCALE;
    zoom.set(withTiming(getScaledZoom(scale, point)));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      zoom.set(
        getScaledZoom(zoom.get().scale * event.scaleChange, {
          x: event.focalX,
          y: event.focalY,
        }),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, zoom.get().scale > 1);
    },
  });

  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(
          clampZoom(
            { scale, x: x + event.changeX, y: y + event.changeY },
            photoSize,
            viewport,
          ),
        );
      } else if (event.numberOfPointers === 1) {
        scrollOffset.set(scrollOffset.get() - event.changeX / viewport.width);
      }
    },
    onDeactivate: event => {
      'worklet';
      const distance = scrollOffset.get() - pageOffset;
      const projection =
        distance - (event.velocityX * PROJECTION_SECONDS) / viewport.width;
      const isSwipe =
        zoom.get().scale === 1 &&
        distance !== 0 &&
        Math.abs(projection) > SWIPE_FRACTION;
      const step =
        isSwipe && (projection > 0 ? hasNext : hasPrevious)
          ? Math.sign(projection)
          : 0;
      scrollOffset.set(withTiming(pageOffset + step));
      if (step !== 0) {
        scheduleOnRN(onStep, step);
      }
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      'worklet';
      toggleZoomAt(event);
    },
  });

  return {
    gesture: useSimultaneousGestures(
      pinchGesture,
      panGesture,
      doubleTapGesture,
    ),
    zoom,
    scrollOffset,
    isZoomed,
    toggleZoom: () =>
      toggleZoomAt({ x: viewport.width / 2, y: viewport.height / 2 }),
  };
}
