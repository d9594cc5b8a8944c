import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import {
  useMarkGesture,
  type MarkInput,
} from '../../hooks/markup/useMarkGesture';
import { isPointOnLabel, layOutLabel } from '../../services/markup/labelLayout';
import type { Mark, Point, TextMark } from '../../services/markup/marks';
import { maxFontScales } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { ZoomableCanvas } from '../photos/ZoomableCanvas';
import { Text } from '../ui';
import { LabelMeasurer } from './LabelMeasurer';
import { LabelShape, StrokeShape } from './MarkShapes';

interface MarkupCanvasProps extends MarkInput {
  photoId: string;
  marks: Mark[];
  /** Receives the SVG of the marks, whose view box is the photo. */
  overlayRef: Ref<Svg>;
}

export function MarkupCanvas({
  photoId,
  marks,
  overlayRef,
  ...input
}: MarkupCanvasProps) {
  const { t } = useTranslation('markup');
  const { photoSize } = input;
  const [widthsByText, setWidthsByText] = useState(new Map<string, number>());
  const labels = marks.filter(mark => mark.type === 'text');

  function getLabelLayout(label: TextMark) {
    return layOutLabel(label, widthsByText.get(label.text) ?? 0, photoSize);
  }

  /** The topmost label at `point`, with the centre at which it is displayed. */
  function findLabelAt(point: Point): TextMark | undefined {
    const label = labels
      .filter(candidate => isPointOnLabel(point, getLabelLayout(candidate)))
      .at(-1);
    return label && { ...label, center: getLabelLayout(label).center };
  }

  const { canvasInput, draggedMark } = useMarkGesture({
    ...input,
    findLabelAt,
  });
  const visibleMarks = draggedMark
    ? [...marks.filter(mark => mark.id !== draggedMark.id), draggedMark]
    : marks;

  return (
    <View style={styles.area}>
      {[...new Set(labels.map(label => label.text))].map(text => (
        <LabelMeasurer
          key={text}
          text={text}
          onMeasure={width =>
            setWidthsByText(widths => new Map(widths).set(text, width))
          }
        />
      ))}
      <ZoomableCanvas
        label={t('canvasLabel', { count: marks.length })}
        photoSize={photoSize}
        input={canvasInput}
        caption={
          <Text
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {t(`hints.${input.tool}`)}
          </Text>
        }
      >
        {displaySize => (
          <>
            <PhotoImage
              photoId={photoId}
              variant="image"
              style={StyleSheet.absoluteFill}
            />
            <Svg
              ref={overlayRef}
              {...displaySize}
              viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
              style={styles.overlay}
            >
              {visibleMarks.map(mark =>
                mark.type === 'text' ? (
                  <LabelShape
                    key={mark.id}
                    color={mark.color}
                    layout={getLabelLayout(mark)}
                  />
                ) : (
                  <StrokeShape
                    key={mark.id}
                    mark={mark}
                    photoSize={photoSize}
                  />
                ),
              )}
            </Svg>
          </>
        )}
      </ZoomableCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
