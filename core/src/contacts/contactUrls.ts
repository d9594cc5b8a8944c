import type { ContactFields } from '../contracts/contacts';
import { parsePhoneNumber } from './phoneNumber';

export const contactChannels = ['call', 'text', 'email'] as const;

export type ContactChannel = (typeof contactChannels)[number];

/** Null when the contact has no address for `channel`. */
export function buildContactUrl(
  { phone, email }: Pick<ContactFields, 'phone' | 'email'>,
  channel: ContactChannel,
): string | null {
  if (channel === 'email') {
    return email ? `mailto:${email}` : null;
  }
  const phoneNumber = parsePhoneNumber(phone);
  if (!phoneNumber) {
    return null;
  }
  const { number, extension } = phoneNumber;
  if (channel === 'text') {
    return `sms:${number}`;
  }
  // Both platforms pause at a comma and then dial the remaining digits.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
