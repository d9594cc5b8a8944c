import { z } from 'zod';
import type { ModuleKey } from '../access/modules';
import { idSchema } from './fields';

/** The record types that Home, search, citations and reminders link to, each with its module. */
export const recordModules = {
  photo: 'photos',
  task: 'tasks',
  walkthrough: 'walkthroughs',
  issue: 'issues',
  schedule: 'maintenance',
  service: 'maintenance',
  inventoryItem: 'inventory',
  document: 'documents',
  sop: 'sops',
  contact: 'contacts',
  bill: 'bills',
  ledger: 'ledger',
} as const satisfies Record<string, ModuleKey>;

export type RecordType = keyof typeof recordModules;

export const recordLinkSchema = z.object({
  type: z.enum(Object.keys(recordModules) as RecordType[]),
  id: idSchema,
});

export type RecordLink = z.infer<typeof recordLinkSchema>;
