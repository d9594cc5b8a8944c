import {
  recordModules,
  type RecordType,
} from '@siteroll/core/contracts/recordLink';
import type { IconComponent } from '../components/ui';
import type { Tone } from '../theme';
import { tiles } from './tiles';

const tones: Partial<Record<RecordType, Tone>> = {
  issue: 'danger',
  schedule: 'caution',
  ledger: 'violet',
};

/** The icon well of a record in a list of mixed types. */
export function getRecordAppearance(type: RecordType): {
  icon: IconComponent;
  tone: Tone;
} {
  const { icon, tone } = tiles[recordModules[type]];
  return { icon, tone: tones[type] ?? tone };
}
