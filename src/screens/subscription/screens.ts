import { defineScreen } from '../../navigation/defineScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export const subscriptionScreens = [
  defineScreen('Subscription', SubscriptionScreen, {
    module: 'site',
    action: 'manage',
    allowWhenLapsed: true,
  }),
];
