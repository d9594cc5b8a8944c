import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import {
  CheckBadge,
  FaucetPhoto,
  Label,
  Panel,
  RoomPhoto,
  TextBars,
} from './shapes';

const timelineDates = ['firstDate', 'secondDate', 'thirdDate'] as const;

export function TimelineScene() {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  return (
    <>
      <Path d="M62 148h196" stroke={colors.brand} strokeWidth={2} />
      {timelineDates.map((dateKey, index) => (
        <Panel key={dateKey} x={18 + index * 98} y={20} width={88} height={110}>
          <RoomPhoto x={6} y={6} size={76} stainRadius={4 + index * 10} />
          <Label x={44} y={100} text={t(`sample.${dateKey}`)} isCentered />
          <Circle cx={44} cy={128} r={5} fill={colors.brand} />
        </Panel>
      ))}
    </>
  );
}

export function CaptureScene() {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  return (
    <>
      <Panel
        x={32}
        y={30}
        width={150}
        height={100}
        stroke={colors.textSecondary}
        strokeWidth={4}
      >
        <Label
          x={14}
          y={24}
          text={t('sample.workOrder')}
          size={9}
          color="info"
        />
        <Label x={14} y={42} text={t('sample.taskTitle')} />
        <TextBars x={14} y={56} widths={[118, 96, 60]} />
      </Panel>
      <Panel
        x={18}
        y={131}
        width={178}
        height={8}
        rx={4}
        background="textSecondary"
      />
      <Panel
        x={218}
        y={16}
        width={76}
        height={138}
        rx={14}
        stroke={colors.text}
        strokeWidth={3}
      >
        <Path
          d="M10 38V26h12M54 26h12v12M66 78v12H54M22 90H10V78"
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Panel x={19} y={39} width={24} height={5} rx={2.5} background="info" />
        <TextBars x={19} y={50} widths={[38, 32, 20]} />
        <Circle cx={38} cy={114} r={11} fill={colors.brand} />
      </Panel>
    </>
  );
}

export function ProgressScene() {
  const { t } = useTranslation('drafts');
  return (
    <>
      <FaucetPhoto x={40} y={20} size={72} />
      <CheckBadge x={108} y={24} />
      <RoomPhoto x={124} y={20} size={72} />
      <CheckBadge x={192} y={24} />
      <G opacity={0.45}>
        <RoomPhoto x={208} y={20} size={72} stainRadius={0} />
      </G>
      <Panel x={40} y={104} width={240} height={48}>
        <Label
          x={12}
          y={21}
          text={t('progress.count', { finishedCount: 2, totalCount: 3 })}
        />
        <Label
          x={214}
          y={21}
          text={t('progress.stop')}
          color="danger"
          isCentered
        />
        <Panel
          x={12}
          y={31}
          width={216}
          height={6}
          rx={3}
          background="border"
        />
        <Panel x={12} y={31} width={144} height={6} rx={3} background="brand" />
      </Panel>
    </>
  );
}
