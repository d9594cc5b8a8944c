import { teamRoutes } from '@siteroll/core/contracts/team';
import type { DemoContext } from './demoContext';

export async function seedTeam(demo: DemoContext): Promise<void> {
  demo.setPastTime(-2);
  await demo.owner.callRoute(teamRoutes.invite, {
    params: { siteId: demo.property.id },
    body: { email: 'sam@example.com' },
  });
}
