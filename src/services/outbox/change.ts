import type { HttpRequest } from '../api/transport';
import type { Effect } from './collection';

export interface ChangeInput {
  siteId: string;
  /** Names the change to the user in the list of waiting changes. */
  label: string;
  request: Pick<HttpRequest, 'method' | 'path' | 'query' | 'body' | 'upload'>;
  effects: Effect[];
}

/** A stored format: a new shape needs a new `version` and a migration in changeStorage. */
export interface Change extends ChangeInput {
  version: 1;
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  createdAt: string;
  /** The ids in the request's path and body, which may be those of records that are still queued. */
  referencedIds: string[];
  rejection?: { code: string; message: string };
  /** Set when the server has accepted the change. */
  ackSequence?: number;
}

export function compareChanges(left: Change, right: Change): number {
  return left.sequence - right.sequence;
}
