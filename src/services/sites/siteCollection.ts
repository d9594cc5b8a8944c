import type { Site } from '@siteroll/core/contracts/sites';
import { defineCollection } from '../outbox/collection';

export const siteCollection = defineCollection<Site>('sites');
