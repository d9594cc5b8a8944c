import { sopRoutes } from '@siteroll/core/contracts/sops';
import type { DemoContext } from './demoContext';
import type { SceneName } from './images/renderScene';
import { uploadScene } from './uploadScene';

type DemoStep = [text: string, sceneName?: SceneName];

export async function seedSops(demo: DemoContext): Promise<void> {
  const { owner, property, event, project } = demo;

  async function addSop(
    site: { id: string },
    dayOffset: number,
    title: string,
    demoSteps: DemoStep[],
  ) {
    demo.setPastTime(dayOffset);
    const steps = await Promise.all(
      demoSteps.map(async ([text, sceneName]) => {
        const photo =
          sceneName &&
          (await uploadScene(owner, site, sceneName, {
            module: 'sops',
            width: 800,
          }));
        return { text, photoId: photo?.id };
      }),
    );
    await owner.callRoute(sopRoutes.create, {
      params: { siteId: site.id },
      body: { title, steps },
    });
  }

  await addSop(property, -34, 'Unit turnover', [
    ['Photograph every room before you move anything.'],
    [
      'Clean the kitchen: oven, fridge, cabinets and under the sink.',
      'kitchen',
    ],
    ['Scrub the bathroom and check the caulk around the tub.', 'bathroom'],
    ['Test the smoke and carbon monoxide alarms.'],
    ['Patch nail holes and touch up the paint.'],
    ['Change the lock cylinder and label the new keys.'],
  ]);
  await addSop(property, -58, 'Restart the boiler', [
    ['If you smell gas, leave the building and call the gas company.'],
    ['Check that the gauge reads between 12 and 20 psi.', 'boilerRoom'],
    ['Hold the reset button for five seconds, once only.'],
    ['If it locks out again, call Northside Heating and log an issue.'],
  ]);
  await addSop(property, -8, 'Snow and ice at the entry', [
    ['Clear the steps and the walk before 7 AM.', 'entryDoor'],
    ['Spread one scoop of ice melt on each step.'],
    ['Lay the wet-floor mats in the hallway.'],
  ]);
  await addSop(event, -6, 'Open the gates', [
    ['Walk the stage barrier and check every pin.', 'stage'],
    ['Confirm that each food stall has its extinguisher.'],
    ['Radio first aid and security for the all-clear.'],
  ]);
  await addSop(project, -45, 'End-of-day lockup', [
    ['Sweep up and stack loose lumber away from the stairs.', 'framing'],
    ['Unplug the heaters and battery chargers.'],
    ['Lock the tool cage and chain the site gate.'],
  ]);
}
