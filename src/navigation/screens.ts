import { homeScreens } from '../screens/home/screens';
import { redactionScreens } from '../screens/redaction/screens';
import type { ScreenDefinition } from './defineScreen';

// prettier-ignore
export const screens: ScreenDefinition[] = [
  ...homeScreens,
  ...redactionScreens,
];
