import { defineScreen } from '../../navigation/defineScreen';
import { AssistantScreen } from './AssistantScreen';

export const assistantScreens = [
  defineScreen('Assistant', AssistantScreen, {
    module: 'assistant',
    action: 'read',
  }),
];
