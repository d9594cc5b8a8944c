import { fitWithinEdge, MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';
import type { Point, Quad } from '@siteroll/core/ocr/types';
import {
  createDraggedBox,
  toggleBoxAt,
} from '@siteroll/core/redaction/manualBoxes';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Polygon } from 'react-native-svg';
import type { JpegFile } from '../../device/imageCodec';
import { useFileUri } from '../../hooks/app/useFileUri';
import { useFittedSize } from '../../hooks/photos/useFittedSize';
import type { PhotoRedactionPlan } from '../../services/redaction/planPhotoRedaction';
import { markupColors, overlayColors, radii, useTheme } from '../../theme';

const OUTLINE_WIDTH = 1.5;

interface RedactionCanvasProps {
  photo: JpegFile;
  /** Null while OCR runs, which disables editing. */
  plan: PhotoRedactionPlan | null;
  manualBoxes: Quad[];
  onChange(manualBoxes: Quad[]): void;
}

/** Fits the photo into the available area and shows its boxes, which are in the photo's pixels. */
export function RedactionCanvas({
  photo,
  plan,
  manualBoxes,
  onChange,
}: RedactionCanvasProps) {
  const { t } = useTranslation('redaction');
  const { colors } = useTheme();
  const uri = useFileUri(photo.file);
  const [draggedBox, setDraggedBox] = useState<Quad | null>(null);
  const dragStart = useRef<Point>([0, 0]);

  const photoSize = fitWithinEdge(photo, MAX_PHOTO_EDGE);
  const { scale, displaySize, handleAreaLayout } = useFittedSize(photoSize);
  const automaticBoxes = plan?.quads ?? [];
  const outlinedBoxes = draggedBox ? [...manualBoxes, draggedBox] : manualBoxes;

  function getPhotoPoint({ x, y }: { x: number; y: number }): Point {
    return [x / scale, y / scale];
  }

  const dragGesture = usePanGesture({
    enabled: plan !== null,
    disableReanimated: true,
    maxPointers: 1,
    onBegin: event => {
      dragStart.current = getPhotoPoint(event);
    },
    onUpdate: event =>
      setDraggedBox(
        createDraggedBox(dragStart.current, getPhotoPoint(event), photoSize),
      ),
    onDeactivate: event =>
      onChange([
        ...manualBoxes,
        createDraggedBox(dragStart.current, getPhotoPoint(event), photoSize),
      ]),
    onFinalize: () => setDraggedBox(null),
  });
  const tapGesture = useTapGesture({
    enabled: plan !== null,
    disableReanimated: true,
    onActivate: event =>
      onChange(
        toggleBoxAt(
          getPhotoPoint(event),
          manualBoxes,
          plan?.lineQuads ?? [],
          photoSize,
        ),
      ),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <View style={styles.area} onLayout={handleAreaLayout}>
      {scale > 0 && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('photoLabel', {
              count: automaticBoxes.length + manualBoxes.length,
            })}
            style={[
              styles.photo,
              displaySize,
              { backgroundColor: colors.card },
            ]}
          >
            {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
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
                  strokeWidth={OUTLINE_WIDTH / scale}
                />
              ))}
            </Svg>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { borderRadius: radii.card, overflow: 'hidden' },
});
