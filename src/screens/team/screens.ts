import { defineScreen } from '../../navigation/defineScreen';
import { TeamScreen } from './TeamScreen';

export const teamScreens = [
  defineScreen('Team', TeamScreen, { module: 'site', action: 'manage' }),
];
