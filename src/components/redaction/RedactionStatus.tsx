import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoRedactionPlan } from '../../services/redaction/planPhotoRedaction';
import { Row, RowGroup } from '../ui';

const appearances = {
  recognizing: { icon: ScanText, tone: 'info' },
  redacted: { icon: ShieldCheck, tone: 'brand' },
  noNumbers: { icon: ScanText, tone: 'info' },
  inconclusive: { icon: ShieldAlert, tone: 'caution' },
} as const;

function getStatus(plan: PhotoRedactionPlan | null): keyof typeof appearances {
  if (!plan) {
    return 'recognizing';
  }
  if (!plan.isConclusive) {
    return 'inconclusive';
  }
  return plan.quads.length > 0 ? 'redacted' : 'noNumbers';
}

export function RedactionStatus({ plan }: { plan: PhotoRedactionPlan | null }) {
  const { t } = useTranslation('redaction');
  const status = getStatus(plan);
  return (
    <View aria-live="polite">
      <RowGroup>
        <Row
          {...appearances[status]}
          title={t(`status.${status}.title`)}
          subtitle={t(`status.${status}.message`)}
        />
      </RowGroup>
    </View>
  );
}
