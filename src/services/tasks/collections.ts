import type { Task, TaskEvent } from '@siteroll/core/contracts/tasks';
import { defineCollection } from '../../services/outbox/collection';

export const taskCollection = defineCollection<Task>('tasks');

export const taskEventCollection = defineCollection<TaskEvent>('taskEvents');
