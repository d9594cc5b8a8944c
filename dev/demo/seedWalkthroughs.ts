import { photoRoutes } from '@siteroll/core/contracts/photos';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { buildSummary } from '@siteroll/core/walkthroughs/summary';
import type { SignedInUser, SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';

interface WalkthroughScript {
  title: string;
  unit: string;
  /** The caption of a seeded photo of `unit`, and the words that go with it. */
  notes: [caption: RegExp, text: string][];
}

async function createWalkthrough(
  user: SignedInUser,
  site: SiteRow,
  { title, unit, notes }: WalkthroughScript,
) {
  const params = { siteId: site.id };
  const { items } = await user.callRoute(photoRoutes.list, {
    params,
    query: { unit },
  });
  const segments = notes
    .map(([caption, text]) => {
      const photo = items.find(
        item => !item.isMarkup && caption.test(item.caption),
      );
      if (!photo) {
        throw new Error(`No photo of unit ${unit} matches ${caption}`);
      }
      return { text, photoId: photo.id, at: photo.takenAt };
    })
    .sort((left, right) => left.at.localeCompare(right.at));
  await user.callRoute(walkthroughRoutes.create, {
    params,
    body: {
      title,
      unit,
      segments,
      summary: buildSummary(segments),
      startedAt: segments[0]?.at,
      finishedAt: segments.at(-1)?.at,
    },
  });
}

export async function seedWalkthroughs(demo: DemoContext): Promise<void> {
  await createWalkthrough(demo.rosa, demo.property, {
    title: 'Turnover check',
    unit: '1C',
    notes: [
      [/^$/, 'Living room is ready. No marks on the walls or the floor.'],
      [
        /^Food left/,
        'The last tenant left the fridge full. It needs emptying and a deep clean.',
      ],
      [/^Bedroom/, 'Bedroom is done. One closet door sticks.'],
    ],
  });
  await createWalkthrough(demo.theo, demo.property, {
    title: 'Six-month inspection',
    unit: '2A',
    notes: [
      [
        /^New seal/,
        'The new seal around the basin is holding. No leaks under the sink.',
      ],
      [
        /^$/,
        'Living room is in good shape. The smoke alarm needs a new battery.',
      ],
      [
        /^Kitchen/,
        'Kitchen is clean. The left cabinet hinge is loose and the disposal hums but does not turn.',
      ],
    ],
  });
  await createWalkthrough(demo.rosa, demo.event, {
    title: 'Evening safety walk',
    unit: 'Main stage',
    notes: [
      [
        /^Lighting/,
        'Both exits are clear. The cable ramp by the left stairs is missing.',
      ],
    ],
  });
  await createWalkthrough(demo.owner, demo.project, {
    title: 'Before the walls close',
    unit: '3',
    notes: [
      [
        /^Pipes/,
        'Wiring is stapled and labelled. The studs on the kitchen wall still need nail plates.',
      ],
    ],
  });
}
