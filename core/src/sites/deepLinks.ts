import type { RecordLink } from '../contracts/recordLink';

export const ATTENTION_LINK = 'siteroll://attention';

export function buildSignUpLink(email: string): string {
  return `siteroll://signup?email=${encodeURIComponent(email)}`;
}

export function buildRecordLink(
  siteId: string,
  { type, id }: RecordLink,
): string {
  return `siteroll://sites/${siteId}/${type}/${id}`;
}
