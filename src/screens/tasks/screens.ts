import { defineScreen } from '../../navigation/defineScreen';
import { SendListScreen } from './SendListScreen';
import { TaskCreateScreen } from './TaskCreateScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskEditScreen } from './TaskEditScreen';
import { TasksScreen } from './TasksScreen';

const readAccess = { module: 'tasks', action: 'read' } as const;
const writeAccess = { module: 'tasks', action: 'write' } as const;

export const taskScreens = [
  defineScreen('Tasks', TasksScreen, readAccess),
  defineScreen('TaskDetail', TaskDetailScreen, readAccess),
  defineScreen('TaskCreate', TaskCreateScreen, writeAccess),
  defineScreen('TaskEdit', TaskEditScreen, writeAccess),
  defineScreen('SendList', SendListScreen, readAccess),
];
