import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import {
  CheckBadge,
  FaucetPhoto,
  Label,
  Panel,
  RoomPhoto,
  TextBars,
} from './shapes';

interface DraftFieldProps {
  x: number;
  y: number;
  name: 'unit' | 'room' | 'reporter' | 'dueDate';
  value?: string;
}

function DraftField({ x, y, name, value }: DraftFieldProps) {
  const { t } = useTranslation('drafts');
  const { colors } = useTheme();
  return (
    <Panel
      x={x}
      y={y}
      width={106}
      height={38}
      rx={6}
      background="field"
      stroke={value ? undefined : colors.caution}
      strokeDasharray="3 3"
    >
      <Label
        x={8}
        y={14}
        text={t(`fields.${name}`)}
        size={8}
        color="textSecondary"
      />
      <Label
        x={8}
        y={29}
        text={value ?? t('card.blank')}
        color={value ? 'text' : 'caution'}
      />
    </Panel>
  );
}

export function DraftScene() {
  const { t } = useTranslation('guide');
  return (
    <Panel x={41} y={13} width={238} height={144}>
      <FaucetPhoto x={10} y={10} size={34} />
      <Label x={54} y={32} text={t('sample.taskTitle')} size={13} />
      <DraftField x={10} y={52} name="unit" value={t('sample.unit')} />
      <DraftField x={122} y={52} name="room" value={t('sample.room')} />
      <DraftField x={10} y={96} name="reporter" />
      <DraftField x={122} y={96} name="dueDate" value={t('sample.dueDate')} />
    </Panel>
  );
}

export function BoardScene() {
  const { t } = useTranslation(['guide', 'tasks']);
  const { colors } = useTheme();
  return (
    <>
      {(['request', 'open', 'in_progress'] as const).map((state, index) => (
        <Panel
          key={state}
          x={41 + index * 82}
          y={16}
          width={74}
          height={22}
          rx={11}
          background={state === 'open' ? 'text' : 'card'}
        >
          <Label
            x={37}
            y={14.5}
            text={t(`tasks:states.${state}`)}
            size={10}
            color={state === 'open' ? 'textInverse' : 'textSecondary'}
            isCentered
          />
        </Panel>
      ))}
      <Panel
        x={41}
        y={48}
        width={238}
        height={50}
        stroke={colors.brand}
        strokeWidth={2}
      >
        <FaucetPhoto x={7} y={7} size={36} />
        <Label x={52} y={22} text={t('sample.taskTitle')} />
        <TextBars x={52} y={31} widths={[84]} />
        <CheckBadge x={216} y={25} />
      </Panel>
      <Panel x={41} y={106} width={238} height={50}>
        <RoomPhoto x={7} y={7} size={36} />
        <TextBars x={52} y={17} widths={[132, 70]} />
      </Panel>
    </>
  );
}

export function TaskListScene() {
  const { t } = useTranslation('guide');
  return (
    <>
      <Panel x={100} y={16} width={190} height={72} rx={14} background="brand">
        <Label
          x={14}
          y={23}
          text={t('sample.listGreeting')}
          size={12}
          color="onBrand"
        />
        <Label
          x={14}
          y={42}
          text={`1. ${t('sample.taskTitle')}`}
          color="onBrand"
        />
        <Label
          x={14}
          y={58}
          text={`2. ${t('sample.otherTaskTitle')}`}
          color="onBrand"
        />
      </Panel>
      <FaucetPhoto x={164} y={95} size={60} />
      <RoomPhoto x={230} y={95} size={60} />
      <Panel x={30} y={123} width={92} height={32} rx={14}>
        <Label x={46} y={20} text={t('sample.listReply')} isCentered />
      </Panel>
    </>
  );
}
