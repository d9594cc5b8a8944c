import { defineScreen } from '../../navigation/defineScreen';
import { RedactionScreen } from './RedactionScreen';

export const redactionScreens = [
  defineScreen(
    'Redaction',
    RedactionScreen,
    { module: 'site', action: 'read' },
    // The swipe-back gesture of iOS would compete with drawing a box.
    { gestureEnabled: false },
  ),
];
