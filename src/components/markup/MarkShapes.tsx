import type { ImageSize } from '@siteroll/core/images/imageSize';
import { useMemo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { LabelLayout } from '../../services/markup/labelLayout';
import type { MarkColor, StrokeMark } from '../../services/markup/marks';
import {
  buildStrokePath,
  getStrokeWidth,
} from '../../services/markup/strokePath';
import { fontFamilies, markupColors } from '../../theme';

const textColorsByBackground: Record<MarkColor, MarkColor> = {
  red: 'white',
  yellow: 'black',
  green: 'black',
  blue: 'white',
  white: 'black',
  black: 'white',
};

export function StrokeShape({
  mark,
  photoSize,
}: {
  mark: StrokeMark;
  photoSize: ImageSize;
}) {
  const path = useMemo(
    () => buildStrokePath(mark, photoSize),
    [mark, photoSize],
  );
  return (
    <Path
      d={path}
      fill="none"
      stroke={markupColors[mark.color]}
      strokeWidth={getStrokeWidth(photoSize)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function LabelShape({
  color,
  layout,
}: {
  color: MarkColor;
  layout: LabelLayout;
}) {
  const { center, width, height, fontSize, lines } = layout;
  return (
    <G>
      <Rect
        x={center.x - width / 2}
        y={center.y - height / 2}
        width={width}
        height={height}
        rx={fontSize / 3}
        fill={markupColors[color]}
      />
      {lines.map(({ text, baselineY }, index) => (
        <Text
          key={index}
          x={center.x}
          y={baselineY}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          // Without a weight, SVG text on iOS takes the regular face of the family.
          fontWeight="bold"
          fontSize={fontSize}
          fill={markupColors[textColorsByBackground[color]]}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
