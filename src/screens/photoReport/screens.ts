import { defineScreen } from '../../navigation/defineScreen';
import { PhotoReportScreen } from './PhotoReportScreen';

export const photoReportScreens = [
  defineScreen('PhotoReport', PhotoReportScreen, {
    module: 'photos',
    action: 'read',
  }),
];
