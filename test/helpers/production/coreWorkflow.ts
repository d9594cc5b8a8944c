import { authRoutes } from '@siteroll/core/contracts/auth';
import { draftRoutes } from '@siteroll/core/contracts/drafts';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { teamRoutes } from '@siteroll/core/contracts/team';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { createHttpClient } from '../../../dev/server/httpClient';
import { createEmail, waitForCode, waitForMail } from '../mail';
import { createPhotoClient } from '../photoClient';

export const SIGN_UP_PASSWORD = 'walnut-harbor-52';

const workOrderImage = readFileSync(
  path.join(__dirname, '../../fixtures/reading/work-orders/wo-01.jpg'),
);

/** Sends each request to the next of `instances`. */
export function createRoundRobinClient(instances, session?) {
  const clients = instances.map(({ url }) =>
    createHttpClient(url, session && (async () => session.accessToken)),
  );
  function selectClient() {
    clients.push(clients.shift());
    return clients[0];
  }
  return {
    session,
    callRoute: (route, input?) => selectClient().callRoute(route, input),
    sendRequest: (route, input?) => selectClient().sendRequest(route, input),
  };
}

export async function signUpUser(release, instances, email = createEmail()) {
  const anonymous = createRoundRobinClient(instances);
  const body = { email, password: SIGN_UP_PASSWORD, displayName: 'Sam Cole' };
  await anonymous.callRoute(authRoutes.signUp, { body });
  const code = await waitForCode(release, email);
  const session = await anonymous.callRoute(authRoutes.signUp, {
    body: { ...body, code },
  });
  return createRoundRobinClient(instances, session);
}

export async function createOwnerWithSite(release, instances) {
  const owner = await signUpUser(release, instances);
  const site = await owner.callRoute(siteRoutes.create, {
    body: {
      name: 'Maple Court',
      timeZone: 'America/New_York',
      secretNotes: 'Gate 4471',
    },
  });
  return { owner, site, params: { siteId: site.id } };
}

function decodePixels(image) {
  return sharp(image).raw().toBuffer();
}

/** An owner drafts a task from a photo, and an invited member receives the task with that photo. */
export async function verifyCoreWorkflow(release, instances) {
  const { owner, site, params } = await createOwnerWithSite(release, instances);
  const { title, unit, room } = await owner.callRoute(draftRoutes.create, {
    params,
    file: workOrderImage,
  });
  const photo = await createPhotoClient(owner, site).uploadPhoto(
    { unit },
    workOrderImage,
  );
  await owner.callRoute(taskRoutes.create, {
    params,
    body: { title, unit, room, photoIds: [photo.id] },
  });

  const memberEmail = createEmail('member');
  await owner.callRoute(teamRoutes.invite, {
    params,
    body: { email: memberEmail },
  });
  await waitForMail(release, memberEmail, 'invited you');
  const member = await signUpUser(release, instances, memberEmail);

  expect(
    (await member.callRoute(taskRoutes.list, { params })).items,
  ).toMatchObject([
    {
      title: expect.stringMatching(/sink/i),
      unit: '4B',
      room: 'Kitchen',
      photoIds: [photo.id],
    },
  ]);
  const expectedPixels = await decodePixels(workOrderImage);
  for (const instance of instances) {
    const client = createRoundRobinClient([instance], member.session);
    const image = await createPhotoClient(client, site).downloadImage(photo);
    expect((await decodePixels(image)).equals(expectedPixels)).toBe(true);
  }
}
