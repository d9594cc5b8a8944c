import { fitWithinEdge, MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';
import type { Point, Quad } from '@siteroll/core/ocr/types';
import {
  createDraggedBox,
  toggleBoxAt,
} from '@siteroll/core/redaction/manualBoxes';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { JpegFile } from '../../device/imageCodec';
import { useFileUri } from '../../hooks/app/useFileUri';
import type { CanvasInput } from '../../hooks/photos/useCanvasGestures';
import type { Offset } from '../../services/photos/zoomGeometry';
import type { PhotoRedactionPlan } from '../../services/redaction/planPhotoRedaction';
import { markupColors, overlayColors, radii, useTheme } from '../../theme';
import { ZoomableCanvas } from '../photos/ZoomableCanvas';

const OUTLINE_WIDTH = 1.5;
const MIN_DRAG_DISTANCE = 10;

interface RedactionCanvasProps {
  photo: JpegFile;
  /** Null while OCR runs, which disables editing. */
  plan: PhotoRedactionPlan | null;
  manualBoxes: Quad[];
  caption: ReactNode;
  onChange(manualBoxes: Quad[]): void;
}

/** Shows the photo and its boxes, which are in the photo's pixels. */
export function RedactionCanvas({
  photo,
  plan,
  manualBoxes,
  caption,
  onChange,
}: RedactionCanvasProps) {
  const { t } = useTranslation('redaction');
  const { colors } = useTheme();
  const uri = useFileUri(photo.file);
  const [draggedBox, setDraggedBox] = useState<Quad | null>(null);
  const dragStart = useRef<Point>([0, 0]);

  const photoSize = fitWithinEdge(photo, MAX_PHOTO_EDGE);
  const automaticBoxes = plan?.quads ?? [];
  const outlinedBoxes = draggedBox ? [...manualBoxes, draggedBox] : manualBoxes;

  function createBoxTo({ x, y }: Offset): Quad {
    return createDraggedBox(dragStart.current, [x, y], photoSize);
  }

  const input: CanvasInput = {
    isEnabled: plan !== null,
    minDragDistance: MIN_DRAG_DISTANCE,
    onTap: ({ x, y }) =>
      onChange(
        toggleBoxAt([x, y], manualBoxes, plan?.lineQuads ?? [], photoSize),
      ),
    onDragStart({ x, y }) {
      dragStart.current = [x, y];
    },
    onDragMove: point => setDraggedBox(createBoxTo(point)),
    onDragEnd: point => onChange([...manualBoxes, createBoxTo(point)]),
    onDragReset: () => setDraggedBox(null),
  };

  return (
    <ZoomableCanvas
      label={t('photoLabel', {
        count: automaticBoxes.length + manualBoxes.length,
      })}
      photoSize={photoSize}
      input={input}
      caption={caption}
    >
      {displaySize => (
        <View style={[styles.photo, { backgroundColor: colors.card }]}>
          {uri && (
            <Image
              source={{ uri }}
              resizeMethod="scale"
              style={StyleSheet.absoluteFill}
            />
          )}
          <Svg
            {...displaySize}
            style={StyleSheet.absoluteFill}
            viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
          >
            {automaticBoxes.map((box, index) => (
              <Polygon
                key={index}
                points={box.join(' ')}
                fill={overlayColors.black}
              />
            ))}
            {outlinedBoxes.map((box, index) => (
              <Polygon
                key={index}
                points={box.join(' ')}
                fill={overlayColors.black}
                stroke={markupColors.green}
                strokeWidth={
                  (OUTLINE_WIDTH * photoSize.width) / displaySize.width
                }
              />
            ))}
          </Svg>
        </View>
      )}
    </ZoomableCanvas>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
});
