import type { Photo } from '@siteroll/core/contracts/photos';
import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';
import type { SignedInUser, SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';
import type { SceneName } from './images/renderScene';
import { uploadScene, type SceneUpload } from './uploadScene';

type Shot = [scene: SceneName, caption: string, options?: SceneUpload];

interface Visit {
  user: SignedInUser;
  dayOffset: number;
  time: string;
  unit?: string;
  variant?: number;
}

/** The returned function uploads one back-dated batch. The first shot is the most recently taken. */
function createBatchUploader(demo: DemoContext, site: SiteRow) {
  return function uploadBatch(
    { user, dayOffset, time, ...fields }: Visit,
    shots: Shot[],
  ): Promise<Photo[]> {
    const uploadedAt = demo.setPastTime(dayOffset, time);
    const batchId = randomUUID();
    return Promise.all(
      shots.map(([scene, caption, options], index) =>
        uploadScene(user, site, scene, {
          ...fields,
          batchId,
          caption,
          takenAt: subMinutes(uploadedAt, 2 + index * 3).toISOString(),
          ...options,
        }),
      ),
    );
  };
}

async function seedProperty(demo: DemoContext): Promise<void> {
  const { owner, theo, rosa } = demo;
  const uploadBatch = createBatchUploader(demo, demo.property);
  const [moveInPhoto] = await uploadBatch(
    { user: owner, dayOffset: -97, time: '10:20', unit: '4B' },
    [
      ['livingRoom', 'Move-in: faint mark above the sofa', { extent: 0.15 }],
      ['kitchen', 'Move-in: kitchen clean, no damage'],
      ['bathroom', 'Move-in: bathroom dry'],
    ],
  );
  await uploadBatch({ user: theo, dayOffset: -74, time: '14:05' }, [
    ['boilerRoom', 'Boiler after its yearly service'],
    ['serialPlate', 'Boiler serial plate'],
  ]);
  await uploadBatch({ user: rosa, dayOffset: -59, time: '11:40', unit: '4B' }, [
    ['livingRoom', 'Damp patch is the size of a plate', { extent: 0.4 }],
  ]);
  await uploadBatch({ user: theo, dayOffset: -37, time: '15:30', unit: '4B' }, [
    ['livingRoom', 'Damp patch grew after the storm', { extent: 0.7 }],
  ]);
  await uploadBatch(
    { user: rosa, dayOffset: -12, time: '13:15', unit: '1C', variant: 2 },
    [
      ['bedroom', 'Bedroom after the turnover clean'],
      ['fridge', 'Food left behind by the last tenant'],
      ['livingRoom', ''],
    ],
  );
  await uploadBatch({ user: rosa, dayOffset: -6, time: '08:45' }, [
    ['entryDoor', 'Entry steps need a wash'],
    ['hallway', 'Second-floor hallway'],
  ]);
  await uploadBatch(
    { user: theo, dayOffset: -3, time: '16:40', unit: '2A', variant: 1 },
    [
      ['kitchen', 'Kitchen at the six-month inspection'],
      ['livingRoom', ''],
      ['bathroom', 'New seal around the basin'],
    ],
  );
  await uploadBatch({ user: rosa, dayOffset: 0, time: '09:12', unit: '4B' }, [
    [
      'livingRoom',
      'Damp patch above the sofa, wet to touch',
      { extent: 1, retakeOfId: moveInPhoto?.id },
    ],
    ['kitchen', ''],
    ['bathroom', 'Water on the floor by the sink', { extent: 0.6 }],
    ['bedroom', 'Bedroom walls are dry'],
    ['entryDoor', ''],
  ]);
}

async function seedEvent(demo: DemoContext): Promise<void> {
  const uploadBatch = createBatchUploader(demo, demo.event);
  await uploadBatch(
    { user: demo.owner, dayOffset: -4, time: '17:10', unit: 'Main stage' },
    [['stage', 'Truss and deck handed over']],
  );
  await uploadBatch(
    { user: demo.rosa, dayOffset: -1, time: '10:30', unit: 'Food marquee' },
    [
      ['marquee', 'Marquee up and pegged'],
      ['marquee', 'From the river side', { variant: 4 }],
    ],
  );
  await uploadBatch(
    {
      user: demo.rosa,
      dayOffset: -1,
      time: '19:45',
      unit: 'Main stage',
      variant: 1,
    },
    [['stage', 'Lighting check']],
  );
}

async function seedProject(demo: DemoContext): Promise<void> {
  const uploadBatch = createBatchUploader(demo, demo.project);
  const [framingPhoto] = await uploadBatch(
    { user: demo.theo, dayOffset: -48, time: '15:00', unit: '2' },
    [['framing', 'Framing passed inspection']],
  );
  await uploadBatch(
    { user: demo.theo, dayOffset: -20, time: '16:20', unit: '2' },
    [['drywall', 'Boarding started', { extent: 0.4 }]],
  );
  await uploadBatch(
    { user: demo.owner, dayOffset: -9, time: '11:00', unit: '3', variant: 5 },
    [['framing', 'Pipes and wiring before the walls close']],
  );
  await uploadBatch(
    { user: demo.theo, dayOffset: -2, time: '14:35', unit: '2' },
    [
      [
        'drywall',
        'Boarded and taped',
        { extent: 1, retakeOfId: framingPhoto?.id },
      ],
      ['hallway', 'Corridor outside, first coat', { variant: 3 }],
    ],
  );
}

export async function seedPhotos(demo: DemoContext): Promise<void> {
  await seedProperty(demo);
  await seedEvent(demo);
  await seedProject(demo);
}
