import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { teamRoutes } from '@siteroll/core/contracts/team';
import { StubModel } from '../../dev/server/stubModel';
import { downloadArchive } from '../helpers/archive';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { createSiteClient } from '../helpers/siteClient';

const fixture = setUpSiteFixture('2027-03-10T15:00:00Z', {
  model: new StubModel(),
});

let member;

beforeEach(async () => {
  member = await fixture.server.createMember(fixture.site, {
    modules: ['assistant', 'documents', 'photos'],
  });
});

async function setModules(modules) {
  const { items } = await fixture.ownerClient.callRoute(teamRoutes.list);
  await fixture.ownerClient.callRoute(teamRoutes.update, {
    record: items.find(item => item.userId === member.id),
    body: { modules },
  });
}

async function getChatText() {
  const client = createSiteClient(member, fixture.site);
  const { items } = await client.callRoute(assistantRoutes.listMessages);
  return items.map(message => message.text).join('\n');
}

async function getExportedChatText() {
  const archive = await downloadArchive(member, fixture.site);
  return String(archive['my-assistant-chat.csv']);
}

describe.each([
  ['the chat', getChatText],
  ['an export', getExportedChatText],
])('an earlier answer in %s', (_name, getText) => {
  let document;

  beforeEach(async () => {
    document = await fixture.ownerClient.callRoute(documentRoutes.create, {
      body: { title: 'Boiler warranty from Hartley' },
      file: Buffer.from('Valid for five years.'),
    });
    await createSiteClient(member, fixture.site).callRoute(
      assistantRoutes.ask,
      {
        body: { question: 'Who gave the boiler warranty?' },
      },
    );
  });

  test('stays when an unrelated module is disabled', async () => {
    await setModules(['assistant', 'documents']);
    expect(await getText()).toContain('Hartley');
  });

  test('is hidden when the module of its source is disabled', async () => {
    await setModules(['assistant']);
    expect(await getText()).not.toContain('Hartley');
  });

  test('is hidden when its source becomes owner-only', async () => {
    await fixture.ownerClient.callRoute(documentRoutes.update, {
      record: document,
      body: { isOwnerOnly: true },
    });
    expect(await getText()).not.toContain('Hartley');
  });
});

describe('an answer from the photo of a task, for a member without the photo log', () => {
  let photo, task, answer;

  beforeEach(async () => {
    await setModules(['assistant', 'tasks']);
    photo = await createPhotoClient(fixture.owner, fixture.site).uploadPhoto({
      caption: 'Boiler from Hartley',
    });
    task = await fixture.ownerClient.callRoute(taskRoutes.create, {
      body: { title: 'Inspect', photoIds: [photo.id] },
    });
    answer = await createSiteClient(member, fixture.site).callRoute(
      assistantRoutes.ask,
      { body: { question: 'Who made the boiler?' } },
    );
  });

  test('quotes and cites the photo', () => {
    expect(answer.text).toContain('Hartley');
    expect(answer.citations.map(({ id }) => id)).toContain(photo.id);
  });

  test('is hidden when the photo is removed from the task', async () => {
    await fixture.ownerClient.callRoute(taskRoutes.update, {
      record: task,
      body: { removePhotoIds: [photo.id] },
    });
    expect(await getChatText()).not.toContain('Hartley');
  });
});

test('an export omits the own uploads of a member who can no longer open photos', async () => {
  const photo = await createPhotoClient(member, fixture.site).uploadPhoto();
  await setModules(['contacts']);
  const archive = await downloadArchive(member, fixture.site);
  expect(Object.keys(archive).join('\n')).not.toContain(photo.id);
});
