import type { Bill } from '@siteroll/core/contracts/bills';
import { defineCollection } from '../../services/outbox/collection';

export const billCollection = defineCollection<Bill>('bills');
