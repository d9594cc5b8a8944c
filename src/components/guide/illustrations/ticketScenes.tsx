import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { Label, Panel, PillButton, TextBars } from './shapes';

function TicketText({ x, y }: { x: number; y: number }) {
  const { t } = useTranslation('guide');
  return (
    <>
      <Label x={x} y={y} text={t('sample.ticketStart')} />
      <Label x={x} y={y + 18} text={t('sample.ticketEnd')} />
    </>
  );
}

export function CopyScene() {
  const { t } = useTranslation('guide');
  const { colors, tints } = useTheme();
  return (
    <>
      <Panel x={48} y={58} width={224} height={88} rx={14}>
        <Panel x={14} y={16} width={196} height={42} rx={0} fill={tints.info} />
        <Path d="M14 14v23M210 37v23" stroke={colors.info} strokeWidth={2} />
        <Circle cx={14} cy={12} r={4} fill={colors.info} />
        <Circle cx={210} cy={62} r={4} fill={colors.info} />
        <TicketText x={22} y={32} />
        <TextBars x={22} y={69} widths={[56]} />
      </Panel>
      <Panel x={128} y={22} width={64} height={26} background="text">
        <Path d="M25 25l7 8 7-8z" fill={colors.text} />
        <Label
          x={32}
          y={17}
          text={t('sample.copy')}
          color="textInverse"
          isCentered
        />
      </Panel>
    </>
  );
}

export function PasteScene() {
  const { t } = useTranslation('drafts');
  return (
    <Panel x={44} y={16} width={232} height={138} rx={14}>
      <Label x={14} y={26} text={t('add.ticket')} size={13} />
      <Panel x={14} y={38} width={204} height={52} background="field">
        <TicketText x={10} y={21} />
      </Panel>
      <PillButton x={14} y={101} width={204} text={t('ticket.submit')} />
    </Panel>
  );
}
