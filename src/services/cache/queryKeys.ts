/** The scope of data that belongs to no single site. */
export const ACCOUNT_SCOPE = 'account';

export type ApiQueryKey = readonly [
  userId: string,
  /** A site id or `ACCOUNT_SCOPE`. */
  scope: string,
  request: {
    path: string;
    query?: unknown;
    collection?: string;
    isPaged?: true;
  },
];

export interface CachedResponse<Body> {
  body: Body;
  /** The outbox's `ackSequence` when the request started. */
  ackSequence: number;
}
