import { defineScreen } from '../../navigation/defineScreen';
import { GuideScreen } from './GuideScreen';
import { TutorialScreen } from './TutorialScreen';

export const guideScreens = [
  defineScreen('Guide', GuideScreen, 'account'),
  defineScreen('Tutorial', TutorialScreen, 'account'),
];
