import { todoRoutes } from '@siteroll/core/contracts/todos';
import type { SignedInUser, SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';

async function seedTodoList(
  user: SignedInUser,
  site: SiteRow,
  openTexts: string[],
  doneTexts: string[] = [],
) {
  const params = { siteId: site.id };
  for (const text of [...doneTexts, ...openTexts]) {
    const todo = await user.callRoute(todoRoutes.create, {
      params,
      body: { text },
    });
    if (doneTexts.includes(text)) {
      await user.callRoute(todoRoutes.update, {
        params: { ...params, todoId: todo.id },
        body: { done: true },
      });
    }
  }
}

export async function seedTodos({
  owner,
  theo,
  rosa,
  property,
  event,
  project,
}: DemoContext): Promise<void> {
  await Promise.all([
    seedTodoList(
      owner,
      property,
      [
        'Get two spare keys cut for 1C',
        'Send 2A the lease renewal',
        'Call the roofer about the flashing above 4B',
      ],
      ['Renew the building insurance', 'Book the spring gutter clean'],
    ),
    seedTodoList(
      theo,
      property,
      ['Return the drain snake', 'Pick up a P-trap for 4B'],
      ['Charge the drill batteries'],
    ),
    seedTodoList(rosa, property, [
      'Ask Jordan for more gloves',
      'Wash the mop heads',
    ]),
    seedTodoList(
      owner,
      event,
      ['Print the vendor passes', 'Confirm the first-aid crew'],
      ['Collect the noise permit'],
    ),
    seedTodoList(rosa, event, ['Label the radios']),
    seedTodoList(owner, project, [
      'Choose the lobby tile',
      'Book the insulation inspection',
    ]),
    seedTodoList(theo, project, ['Bring the laser level back']),
  ]);
}
