import type { ImageSize } from '@siteroll/core/images/imageSize';
import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clampZoom,
  convertToPhotoPoint,
  NO_ZOOM,
  scaleZoom,
  TOGGLE_ZOOM_SCALE,
  type Offset,
  type Zoom,
} from '../../services/photos/zoomGeometry';

/** Points are in the photo's pixels. Those of a drag can leave the photo after it starts. */
export interface CanvasInput {
  isEnabled: boolean;
  /** The movement on the screen that turns a tap into a drag. */
  minDragDistance: number;
  onTap(point: Offset): void;
  onDragStart(point: Offset): void;
  onDragMove(point: Offset): void;
  onDragEnd(point: Offset): void;
  /** Called after `onDragEnd`, and in its place when the drag is cancelled. */
  onDragReset(): void;
}

/** One finger edits the photo. Two fingers zoom and pan it. */
export function useCanvasGestures(
  photoSize: ImageSize,
  viewport: ImageSize,
  input: CanvasInput,
) {
  const [requestedZoom, setZoom] = useState(NO_ZOOM);
  // The viewport shrinks and grows with the keyboard.
  const zoom = clampZoom(requestedZoom, photoSize, viewport);
  const isDragging = useRef(false);

  function getPhotoPoint(position: Offset): Offset {
    return convertToPhotoPoint(position, zoom, photoSize, viewport);
  }

  function isOnPhoto(position: Offset): boolean {
    const { x, y } = getPhotoPoint(position);
    return x >= 0 && x <= photoSize.width && y >= 0 && y <= photoSize.height;
  }

  function startDrag(position: Offset) {
    isDragging.current = isOnPhoto(position);
    input.onDragStart(getPhotoPoint(position));
  }

  function moveDrag(position: Offset) {
    if (isDragging.current) {
      input.onDragMove(getPhotoPoint(position));
    }
  }

  function endDrag(event: Offset & { canceled: boolean }) {
    if (isDragging.current && !event.canceled) {
      input.onDragEnd(getPhotoPoint(event));
    }
  }

  function resetDrag() {
    isDragging.current = false;
    input.onDragReset();
  }

  function handleTap(position: Offset) {
    if (isOnPhoto(position)) {
      input.onTap(getPhotoPoint(position));
    }
  }

  function updateZoom(getNextZoom: (previous: Zoom) => Zoom) {
    // The first finger of a pinch starts a drag, which iOS does not cancel when the second lands.
    resetDrag();
    setZoom(previous => clampZoom(getNextZoom(previous), photoSize, viewport));
  }

  function scalePhoto(ratio: number, focalX: number, focalY: number) {
    const focus = {
      x: focalX - viewport.width / 2,
      y: focalY - viewport.height / 2,
    };
    updateZoom(previous => scaleZoom(previous, previous.scale * ratio, focus));
  }

  function panPhoto(changeX: number, changeY: number) {
    updateZoom(({ scale, x, y }) => ({
      scale,
      x: x + changeX,
      y: y + changeY,
    }));
  }

  const dragGesture = usePanGesture({
    enabled: input.isEnabled,
    disableReanimated: true,
    maxPointers: 1,
    minDistance: input.minDragDistance,
    onBegin: event => startDrag(event),
    onUpdate: event => moveDrag(event),
    onDeactivate: event => endDrag(event),
    onFinalize: () => resetDrag(),
  });
  const tapGesture = useTapGesture({
    enabled: input.isEnabled,
    disableReanimated: true,
    onActivate: event => handleTap(event),
  });
  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: event =>
      scalePhoto(event.scaleChange, event.focalX, event.focalY),
  });
  const panGesture = usePanGesture({
    disableReanimated: true,
    minPointers: 2,
    averageTouches: true,
    onUpdate: event => panPhoto(event.changeX, event.changeY),
  });

  const isZoomed = zoom.scale > 1;
  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(dragGesture, pinchGesture, panGesture),
      tapGesture,
    ),
    zoom,
    isZoomed,
    toggleZoom: () =>
      setZoom({ ...NO_ZOOM, scale: isZoomed ? 1 : TOGGLE_ZOOM_SCALE }),
  };
}
