import { defineScreen } from '../../navigation/defineScreen';
import { OutboxScreen } from './OutboxScreen';

export const outboxScreens = [defineScreen('Outbox', OutboxScreen, 'account')];
