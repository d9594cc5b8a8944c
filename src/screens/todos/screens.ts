import { defineScreen } from '../../navigation/defineScreen';
import { TodosScreen } from './TodosScreen';

export const todoScreens = [
  defineScreen('Todos', TodosScreen, { module: 'todos', action: 'read' }),
];
