import { defineScreen } from '../../navigation/defineScreen';
import { ExportScreen } from './ExportScreen';

export const exportScreens = [
  defineScreen('Export', ExportScreen, { module: 'site', action: 'read' }),
];
