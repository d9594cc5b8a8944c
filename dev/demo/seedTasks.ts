import { photoRoutes } from '@siteroll/core/contracts/photos';
import {
  taskRoutes,
  type NewTask,
  type TaskPatch,
} from '@siteroll/core/contracts/tasks';
import type { SignedInUser, SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';

/** A string is a comment. */
type FollowUp = [
  dayOffset: number,
  user: SignedInUser,
  change: TaskPatch | string,
];

async function createSiteSeeder(demo: DemoContext, site: SiteRow) {
  const siteParams = { siteId: site.id };
  const photos = await demo.owner.callRoute(photoRoutes.list, {
    params: siteParams,
  });

  function findPhotoIds(captionPrefix: string): string[] {
    const photo = photos.items.find(
      ({ caption, isMarkup }) => caption.startsWith(captionPrefix) && !isMarkup,
    );
    if (!photo) {
      throw new Error(
        `No demo photo has the caption prefix "${captionPrefix}"`,
      );
    }
    return [photo.id];
  }

  async function seedTask(
    createdDayOffset: number,
    body: NewTask,
    ...followUps: FollowUp[]
  ) {
    demo.setPastTime(createdDayOffset, '09:40');
    const task = await demo.owner.callRoute(taskRoutes.create, {
      params: siteParams,
      body,
    });
    const params = { ...siteParams, taskId: task.id };
    for (const [index, [dayOffset, user, change]] of followUps.entries()) {
      demo.setPastTime(dayOffset, `${11 + index}:25`);
      if (typeof change === 'string') {
        await user.callRoute(taskRoutes.createComment, {
          params,
          body: { text: change },
        });
      } else {
        await user.callRoute(taskRoutes.update, { params, body: change });
      }
    }
  }

  return { findPhotoIds, seedTask };
}

async function seedProperty(demo: DemoContext): Promise<void> {
  const { owner, theo, rosa, getDate } = demo;
  const { findPhotoIds, seedTask } = await createSiteSeeder(
    demo,
    demo.property,
  );
  await seedTask(
    -6,
    {
      title: 'Leak under bathroom sink',
      description:
        'Drips from the trap when the tap runs. The tenant is home after 3 PM.',
      category: 'plumbing',
      unit: '4B',
      room: 'Bathroom',
      reporter: 'Dana Whitfield',
      dueDate: getDate(-3),
    },
    [-6, owner, { assigneeId: theo.id }],
    [
      -4,
      theo,
      'The trap is cracked. I’ll pick up a new one and a set of washers.',
    ],
    [0, rosa, { addPhotoIds: findPhotoIds('Water on the floor') }],
  );
  await seedTask(0, {
    title: 'Damp patch above sofa',
    category: 'repair',
    unit: '4B',
    room: 'Living room',
    dueDate: getDate(1),
    assigneeId: theo.id,
    photoIds: findPhotoIds('Damp patch above'),
  });
  await seedTask(-2, {
    title: 'Garbage disposal jammed',
    category: 'appliance',
    unit: '2A',
    room: 'Kitchen',
    reporter: 'Priya Nair',
    dueDate: getDate(5),
    assigneeId: theo.id,
    photoIds: findPhotoIds('Kitchen at the'),
  });
  await seedTask(-5, {
    title: 'Clean entry steps',
    category: 'cleaning',
    assigneeId: rosa.id,
    photoIds: findPhotoIds('Entry steps'),
  });
  await seedTask(-1, {
    title: 'Spare mailbox key',
    category: 'locks',
    unit: '3A',
    reporter: 'Marcus Bell',
    state: 'request',
  });
  await seedTask(-1, {
    title: 'Radiator knocks at night',
    category: 'hvac',
    unit: '2C',
    room: 'Bedroom',
    state: 'request',
  });
  await seedTask(
    -5,
    {
      title: 'Repaint second-floor hallway',
      category: 'painting',
      dueDate: getDate(9),
      assigneeId: rosa.id,
      photoIds: findPhotoIds('Second-floor'),
    },
    [-1, rosa, { state: 'in_progress' }],
  );
  await seedTask(
    -10,
    {
      title: 'Replace boiler pressure valve',
      category: 'hvac',
      room: 'Boiler room',
      dueDate: getDate(12),
      assigneeId: theo.id,
      photoIds: findPhotoIds('Boiler after'),
    },
    [-8, theo, 'The valve is on back order until next week.'],
    [-8, theo, { state: 'on_hold' }],
  );
  await seedTask(
    -9,
    {
      title: 'Reseal the basin',
      category: 'plumbing',
      unit: '2A',
      room: 'Bathroom',
      assigneeId: theo.id,
    },
    [
      -3,
      theo,
      { state: 'complete', addAfterPhotoIds: findPhotoIds('New seal') },
    ],
  );
  await seedTask(
    -14,
    {
      title: 'Turnover clean',
      category: 'cleaning',
      unit: '1C',
      assigneeId: rosa.id,
    },
    [-12, rosa, { addPhotoIds: findPhotoIds('Food left behind') }],
    [
      -12,
      rosa,
      { state: 'complete', addAfterPhotoIds: findPhotoIds('Bedroom after') },
    ],
  );
}

async function seedEvent(demo: DemoContext): Promise<void> {
  const { rosa, getDate } = demo;
  const { findPhotoIds, seedTask } = await createSiteSeeder(demo, demo.event);
  await seedTask(-3, {
    title: 'Tape down stage cables',
    category: 'safety',
    unit: 'Main stage',
    dueDate: getDate(0),
    assigneeId: rosa.id,
    photoIds: findPhotoIds('Truss and deck'),
  });
  await seedTask(-1, {
    title: 'Two more crowd barriers',
    category: 'supplies',
    unit: 'North gate',
    reporter: 'Site security',
    dueDate: getDate(3),
    state: 'request',
  });
  await seedTask(
    -4,
    {
      title: 'Put up the food marquee',
      category: 'setup',
      unit: 'Food marquee',
      assigneeId: rosa.id,
    },
    [
      -1,
      rosa,
      { state: 'complete', addAfterPhotoIds: findPhotoIds('Marquee up') },
    ],
  );
}

async function seedProject(demo: DemoContext): Promise<void> {
  const { owner, theo, getDate } = demo;
  const { findPhotoIds, seedTask } = await createSiteSeeder(demo, demo.project);
  await seedTask(-8, {
    title: 'Book the wiring inspection',
    category: 'electrical',
    unit: '3',
    dueDate: getDate(-1),
    assigneeId: owner.id,
    photoIds: findPhotoIds('Pipes and wiring'),
  });
  await seedTask(
    -1,
    {
      title: 'Sand and prime the walls',
      category: 'painting',
      unit: '2',
      dueDate: getDate(6),
      assigneeId: theo.id,
      photoIds: findPhotoIds('Boarded and taped'),
    },
    [-1, theo, { state: 'in_progress' }],
  );
}

export async function seedTasks(demo: DemoContext): Promise<void> {
  await seedProperty(demo);
  await seedEvent(demo);
  await seedProject(demo);
}
