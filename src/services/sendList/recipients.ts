import type { Person } from '@siteroll/core/contracts/sites';
import { getFirstName } from '../../i18n/formatters';

export interface Recipient {
  id: string;
  displayName: string;
  /** The first name, unless another person on the site has the same one. */
  shortName: string;
  isCurrentUser: boolean;
  taskCount: number;
}

/** Other people with unfinished tasks come first, then the current user, then people with none. */
export function listRecipients(
  people: readonly Person[],
  currentUserId: string,
  countUnfinishedTasks: (personId: string) => number,
): Recipient[] {
  const firstNames = people.map(person => getFirstName(person.displayName));
  return people
    .map(({ id, displayName }) => {
      const firstName = getFirstName(displayName);
      const isUnique =
        firstNames.indexOf(firstName) === firstNames.lastIndexOf(firstName);
      return {
        id,
        displayName,
        shortName: isUnique ? firstName : displayName,
        isCurrentUser: id === currentUserId,
        taskCount: countUnfinishedTasks(id),
      };
    })
    .sort(
      (left, right) =>
        Number(left.taskCount === 0) - Number(right.taskCount === 0) ||
        Number(left.isCurrentUser) - Number(right.isCurrentUser),
    );
}

export function findNextRecipient(
  recipients: readonly Recipient[],
  sharedIds: readonly string[],
): Recipient | undefined {
  return recipients.find(
    ({ id, taskCount, isCurrentUser }) =>
      taskCount > 0 && !isCurrentUser && !sharedIds.includes(id),
  );
}
