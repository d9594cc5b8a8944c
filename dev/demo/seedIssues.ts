import type { RouteBodyInput } from '@siteroll/core/api/route';
import { issueRoutes, type Issue } from '@siteroll/core/contracts/issues';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import type { SignedInUser, SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';

type IssueBody = RouteBodyInput<typeof issueRoutes.create>;
type IssuePatch = RouteBodyInput<typeof issueRoutes.update>;

export async function seedIssues(demo: DemoContext): Promise<void> {
  const { owner, theo, rosa, property, event, project } = demo;

  async function findPhotoIds(site: SiteRow, captionPattern: RegExp) {
    const { items } = await owner.callRoute(photoRoutes.list, {
      params: { siteId: site.id },
    });
    return items
      .filter(photo => !photo.originalId && captionPattern.test(photo.caption))
      .map(photo => photo.id);
  }

  function createIssue(
    user: SignedInUser,
    site: SiteRow,
    dayOffset: number,
    body: IssueBody,
  ) {
    demo.setPastTime(dayOffset);
    return user.callRoute(issueRoutes.create, {
      params: { siteId: site.id },
      body,
    });
  }

  function updateIssue(
    { siteId, id }: Issue,
    dayOffset: number,
    body: IssuePatch,
  ) {
    demo.setPastTime(dayOffset, '16:00');
    return owner.callRoute(issueRoutes.update, {
      params: { siteId, issueId: id },
      body,
    });
  }

  const dampIssue = await createIssue(owner, property, -97, {
    title: 'Damp patch in living room',
    unit: '4B',
    description: 'A brown mark above the sofa that grows after heavy rain.',
    photoIds: await findPhotoIds(property, /^Damp patch/),
  });
  await updateIssue(dampIssue, -49, {
    status: 'resolved',
    actionTaken: 'The roofer resealed the flashing above the window.',
  });
  await updateIssue(dampIssue, -37, {
    status: 'open',
    actionTaken: 'Moved the sofa and set up a dehumidifier.',
  });

  await createIssue(rosa, property, -4, {
    title: 'Water on the bathroom floor',
    unit: '4B',
    description:
      'The tenant finds a puddle by the sink each morning. The trap is wet.',
    actionTaken: 'Put a bucket under the trap.',
    photoIds: await findPhotoIds(property, /^Water on the floor/),
  });

  const boilerIssue = await createIssue(theo, property, -75, {
    title: 'No hot water in the building',
    description: 'The boiler locked out overnight with low pressure.',
    photoIds: await findPhotoIds(property, /^Boiler/),
  });
  await updateIssue(boilerIssue, -74, {
    status: 'resolved',
    actionTaken: 'Replaced the pressure valve and refilled the system.',
  });

  const lockIssue = await createIssue(rosa, property, -21, {
    title: 'Key snapped in the lock',
    unit: '3A',
    description: 'The tenant was locked out for an hour.',
  });
  await updateIssue(lockIssue, -21, {
    status: 'resolved',
    actionTaken: 'Fitted a new cylinder and handed over three keys.',
  });

  await createIssue(rosa, event, -1, {
    title: 'Stage lights trip the breaker',
    unit: 'Main stage',
    description: 'The left truss cuts out when every lamp is at full.',
    photoIds: await findPhotoIds(event, /^Lighting/),
  });

  const pipeIssue = await createIssue(theo, project, -10, {
    title: 'Screw through a water pipe',
    unit: '3',
    description: 'Found during the pressure test, behind the kitchen wall.',
    photoIds: await findPhotoIds(project, /^Pipes/),
  });
  await updateIssue(pipeIssue, -9, {
    status: 'resolved',
    actionTaken: 'Replaced the section and added nail plates to every stud.',
  });
}
