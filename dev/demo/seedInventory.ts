import type { RouteBodyInput } from '@siteroll/core/api/route';
import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import type { SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';

type ItemBody = RouteBodyInput<typeof inventoryRoutes.create>;

export async function seedInventory(demo: DemoContext): Promise<void> {
  async function createItems(
    site: SiteRow,
    location: string,
    items: ItemBody[],
  ) {
    await Promise.all(
      items.map(item =>
        demo.owner.callRoute(inventoryRoutes.create, {
          params: { siteId: site.id },
          body: { ...item, location },
        }),
      ),
    );
  }

  demo.setPastTime(-2, '15:20');
  await createItems(demo.property, 'Boiler room', [
    { name: 'Furnace filters', qty: 2, reorderAt: 6 },
    { name: '9V batteries', qty: 14, reorderAt: 8 },
    { name: 'LED bulbs', qty: 22, reorderAt: 10 },
    { name: 'Ice melt, 20 lb', qty: 0, reorderAt: 2 },
    { name: 'Wall paint, eggshell', qty: 3 },
    { name: 'Silicone sealant', qty: 5, reorderAt: 2 },
  ]);
  await createItems(demo.property, 'Hall closet', [
    { name: 'Floor cleaner', qty: 4, reorderAt: 1 },
    { name: 'Gloves, box', qty: 2, needsReorder: true },
    { name: 'Trash bags, roll', qty: 9, reorderAt: 3 },
  ]);
  await createItems(demo.event, 'Backstage', [
    { name: 'Gaffer tape', qty: 3, reorderAt: 4 },
    { name: 'Radios', qty: 12 },
    { name: 'Cable ramps', qty: 18 },
    { name: 'Wristbands', qty: 1500, reorderAt: 500 },
  ]);
  await createItems(demo.project, 'Lobby', [
    { name: 'Drywall sheets', qty: 46, reorderAt: 20 },
    { name: 'Joint compound', qty: 2, reorderAt: 3 },
    { name: 'Dust masks', qty: 35, reorderAt: 10 },
  ]);
}
