import { defineScreen } from '../../navigation/defineScreen';
import { CompareScreen } from './CompareScreen';

export const compareScreens = [
  defineScreen(
    'Compare',
    CompareScreen,
    { module: 'photos', action: 'read' },
    // The full-screen back gesture of iOS would capture a drag of the slider.
    { fullScreenGestureEnabled: false },
  ),
];
