import { photoModules } from '@siteroll/core/photos/photoModules';
import { defineScreen } from '../../navigation/defineScreen';
import { MarkupScreen } from './MarkupScreen';

export const markupScreens = [
  defineScreen(
    'Markup',
    MarkupScreen,
    { module: photoModules, action: 'write' },
    // The back gesture of iOS would capture a stroke that starts at the edge.
    { animation: 'slide_from_bottom', gestureEnabled: false },
  ),
];
