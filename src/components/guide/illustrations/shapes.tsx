import type { ReactNode } from 'react';
import {
  Circle,
  Ellipse,
  G,
  Path,
  Rect,
  Text,
  type RectProps,
} from 'react-native-svg';
import {
  fontFamilies,
  illustrationColors,
  useTheme,
  type ThemeColors,
} from '../../../theme';

interface Position {
  x: number;
  y: number;
}

type ColorName = keyof ThemeColors;

type PanelProps = Position &
  Omit<RectProps, keyof Position> & {
    background?: ColorName;
    children?: ReactNode;
  };

/** A rounded rectangle. Its children are positioned relative to its corner. */
export function Panel({
  x,
  y,
  background = 'card',
  children,
  ...rectProps
}: PanelProps) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect rx={8} fill={colors[background]} {...rectProps} />
      {children}
    </G>
  );
}

interface LabelProps extends Position {
  text: string;
  size?: number;
  color?: ColorName;
  isCentered?: boolean;
}

export function Label({
  x,
  y,
  text,
  size = 11,
  color = 'text',
  isCentered,
}: LabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={fontFamilies.semibold}
      fontSize={size}
      textAnchor={isCentered ? 'middle' : 'start'}
    >
      {text}
    </Text>
  );
}

/** Bars in place of lines of text. */
export function TextBars({ x, y, widths }: Position & { widths: number[] }) {
  return widths.map((width, index) => (
    <Panel
      key={index}
      x={x}
      y={y + index * 11}
      width={width}
      height={5}
      rx={2.5}
      background="border"
    />
  ));
}

export function PillButton({
  x,
  y,
  width,
  text,
}: Position & { width: number; text: string }) {
  return (
    <Panel x={x} y={y} width={width} height={24} rx={12} background="brand">
      <Label x={width / 2} y={16} text={text} color="onBrand" isCentered />
    </Panel>
  );
}

export function CheckBadge({ x, y }: Position) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={9} fill={colors.brand} />
      <Path
        d="M-4 0l3 3 5-6"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

type PhotoProps = Position & { size: number };

/** Its children are drawn in a square of 100 units. */
function PhotoFrame({
  x,
  y,
  size,
  children,
}: PhotoProps & { children: ReactNode }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 100})`}>
      <Rect width={100} height={100} rx={8} fill={illustrationColors.wall} />
      <Path
        d="M0 76h100v16q0 8-8 8H8q-8 0-8-8z"
        fill={illustrationColors.wood}
      />
      {children}
    </G>
  );
}

export function RoomPhoto({
  stainRadius = 16,
  ...frame
}: PhotoProps & { stainRadius?: number }) {
  const { stain, water, trim, fabric, cushion } = illustrationColors;
  return (
    <PhotoFrame {...frame}>
      <Ellipse
        cx={32}
        cy={26}
        rx={stainRadius}
        ry={stainRadius * 0.7}
        fill={stain}
        opacity={0.5}
      />
      <Ellipse
        cx={35}
        cy={28}
        rx={stainRadius * 0.55}
        ry={stainRadius * 0.45}
        fill={stain}
      />
      <Rect
        x={66}
        y={16}
        width={24}
        height={34}
        fill={water}
        stroke={trim}
        strokeWidth={3}
      />
      <Path d="M78 16v34M66 33h24" stroke={trim} strokeWidth={2} />
      <Rect x={12} y={54} width={50} height={22} rx={6} fill={fabric} />
      <Rect x={7} y={66} width={60} height={18} rx={5} fill={fabric} />
      <Rect x={17} y={58} width={13} height={12} rx={3} fill={cushion} />
    </PhotoFrame>
  );
}

export function FaucetPhoto(frame: PhotoProps) {
  const { metal, water, trim } = illustrationColors;
  return (
    <PhotoFrame {...frame}>
      <Path
        d="M34 74V36a14 14 0 0 1 28 0v4M34 62H22"
        fill="none"
        stroke={metal}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M62 49l5 9a5.7 5.7 0 1 1-10 0z" fill={water} />
      <Rect x={14} y={72} width={72} height={12} rx={4} fill={trim} />
    </PhotoFrame>
  );
}
