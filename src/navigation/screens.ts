import { homeScreens } from '../screens/home/screens';
import type { ScreenDefinition } from './defineScreen';

// prettier-ignore
export const screens: ScreenDefinition[] = [
  ...homeScreens,
];
