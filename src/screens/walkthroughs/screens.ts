import { defineScreen } from '../../navigation/defineScreen';
import { WalkthroughDetailScreen } from './WalkthroughDetailScreen';
import { WalkthroughRecorderScreen } from './WalkthroughRecorderScreen';
import { WalkthroughsScreen } from './WalkthroughsScreen';

const readAccess = { module: 'walkthroughs', action: 'read' } as const;
const writeAccess = { module: 'walkthroughs', action: 'write' } as const;

export const walkthroughScreens = [
  defineScreen('Walkthroughs', WalkthroughsScreen, readAccess),
  defineScreen('WalkthroughDetail', WalkthroughDetailScreen, readAccess),
  defineScreen('WalkthroughRecorder', WalkthroughRecorderScreen, writeAccess),
];
