import type { ImageSize } from '@siteroll/core/images/imageSize';
import { useRef, useState } from 'react';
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
import type { CanvasInput } from '../photos/useCanvasGestures';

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
  findLabelAt(point: Point): TextMark | undefined;
}

/** `draggedMark` is the stroke being drawn or the label being moved. */
export function useMarkGesture({
  tool,
  color,
  photoSize,
  isEnabled,
  findLabelAt,
  onCommit,
  onEditLabel,
}: GestureOptions) {
  const touch = useRef<Pick<StrokeMark, 'id' | 'points'>>(null);
  const [draggedMark, setDraggedMark] = useState<Mark>();

  function beginDrag(point: Point) {
    touch.current = { id: createId(), points: [point] };
  }

  function extendDrag(point: Point): Mark | undefined {
    if (!touch.current) {
      return undefined;
    }
    const { id, points } = touch.current;
    const [start] = points;
    const end = clampToPhoto(point, photoSize);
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

  function endDrag(point: Point) {
    const mark = extendDrag(point);
    if (mark) {
      onCommit(mark);
    }
  }

  function handleTap(point: Point) {
    const id = createId();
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

  const canvasInput: CanvasInput = {
    isEnabled,
    minDragDistance: dragThresholds[tool],
    onTap: handleTap,
    onDragStart: beginDrag,
    onDragMove: point => setDraggedMark(extendDrag(point)),
    onDragEnd: endDrag,
    onDragReset: () => setDraggedMark(undefined),
  };
  return { canvasInput, draggedMark };
}
