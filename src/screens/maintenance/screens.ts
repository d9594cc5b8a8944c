import { defineScreen } from '../../navigation/defineScreen';
import { MaintenanceScreen } from './MaintenanceScreen';
import { ScheduleDetailScreen } from './ScheduleDetailScreen';
import {
  ScheduleCreateScreen,
  ScheduleEditScreen,
} from './ScheduleFormScreens';
import { ServiceDetailScreen } from './ServiceDetailScreen';

const readAccess = { module: 'maintenance', action: 'read' } as const;
const writeAccess = { module: 'maintenance', action: 'write' } as const;

export const maintenanceScreens = [
  defineScreen('Maintenance', MaintenanceScreen, readAccess),
  defineScreen('ScheduleDetail', ScheduleDetailScreen, readAccess),
  defineScreen('ServiceDetail', ServiceDetailScreen, readAccess),
  defineScreen('ScheduleCreate', ScheduleCreateScreen, writeAccess),
  defineScreen('ScheduleEdit', ScheduleEditScreen, writeAccess),
];
