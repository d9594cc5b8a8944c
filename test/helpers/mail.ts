import { randomUUID } from 'node:crypto';
import { waitUntil } from './waitUntil';

export function createEmail(name = 'user') {
  return `${name}+${randomUUID().slice(0, 8)}@example.com`;
}

export function listMails(server, email, subjectPart = '') {
  return server.mailbox.messages.filter(
    mail => mail.to === email && mail.subject.includes(subjectPart),
  );
}

/** The latest mail to `email` whose subject contains `subjectPart`. */
export function waitForMail(server, email, subjectPart) {
  return waitUntil(() => listMails(server, email, subjectPart).at(-1));
}

export async function waitForCode(server, email) {
  const mail = await waitForMail(server, email, 'code');
  return mail.text.match(/^\d{6}$/m)[0];
}
