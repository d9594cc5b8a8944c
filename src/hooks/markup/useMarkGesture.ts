import type { ImageSize } from '@siteroll/core/images/imageSize';
import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createId } from '../../services/createId';
import {
  clampToPhoto,
  type Mark,
  type MarkColor,
  type MarkupTool,
  type Point,
  type StrokeMark,
  type TextMark,
} from '../../services/markup/marks';

/** The movement, in points, that turns a tap into a drag. */
const dragThresholds: Record<MarkupTool, number> = {
  pen: 1,
  circle: 16,
  arrow: 16,
  text: 8,
};

export interface MarkInput {
  tool: MarkupTool;
  color: MarkColor;
  photoSize: ImageSize;
  isEnabled: boolean;
  /** Receives a new stroke or a moved label. */
  onCommit(mark: Mark): void;
  /** Receives the tapped label, or a new one with no text. */
  onEditLabel(label: TextMark): void;
}

interface GestureOptions extends MarkInput {
  /** Points on the screen per pixel of the photo. */
  scale: number;
  findLabelAt(point: Point): TextMark | undefined;
}

/** `draggedMark` is the stroke being drawn or the label being moved. */
export function useMarkGesture({
  tool,
  color,
  photoSize,
  isEnabled,
  scale,
  findLabelAt,
  onCommit,
  onEditLabel,
}: GestureOptions) {
  const touch = useRef<Pick<StrokeMark, 'id' | 'points'>>(null);
  const [draggedMark, setDraggedMark] = useState<Mark>();

  function getPhotoPoint({ x, y }: Point): Point {
    return clampToPhoto({ x: x / scale, y: y / scale }, photoSize);
  }

  function beginDrag(position: Point) {
    touch.current = { id: createId(), points: [getPhotoPoint(position)] };
  }

  function extendDrag(position: Point): Mark | undefined {
    if (!touch.current) {
      return undefined;
    }
    const { id, points } = touch.current;
    const [start] = points;
    const end = getPhotoPoint(position);
    touch.current = { id, points: [...points, end] };
    if (tool !== 'text') {
      return { ...touch.current, type: tool, color };
    }
    const label = findLabelAt(start);
    return (
      label && {
        ...label,
        center: {
          x: label.center.x + end.x - start.x,
          y: label.center.y + end.y - start.y,
        },
      }
    );
  }

  function endDrag(event: Point & { canceled: boolean }) {
    const mark = extendDrag(event);
    if (mark && !event.canceled) {
      onCommit(mark);
    }
  }

  function handleTap(position: Point) {
    const id = createId();
    const point = getPhotoPoint(position);
    if (tool === 'text') {
      onEditLabel(
        findLabelAt(point) ?? {
          id,
          type: tool,
          color,
          text: '',
          center: point,
        },
      );
    } else {
      onCommit({ id, type: tool, color, points: [point] });
    }
  }

  const dragGesture = usePanGesture({
    enabled: isEnabled,
    disableReanimated: true,
    maxPointers: 1,
    minDistance: dragThresholds[tool],
    onBegin: event => beginDrag(event),
    onUpdate: event => setDraggedMark(extendDrag(event)),
    onDeactivate: event => endDrag(event),
    onFinalize: () => setDraggedMark(undefined),
  });
  const tapGesture = useTapGesture({
    enabled: isEnabled,
    disableReanimated: true,
    onActivate: event => handleTap(event),
  });

  return {
    gesture: useCompetingGestures(dragGesture, tapGesture),
    draggedMark,
  };
}
