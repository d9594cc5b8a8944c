import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');

function createContact(fields = {}) {
  return fixture.ownerClient.callRoute(contactRoutes.create, {
    body: { name: 'Luis Peña', ...fields },
  });
}

test('contacts are listed by name across pages', async () => {
  await Promise.all(
    ['Cora', 'Abe', 'Bea'].map(name => createContact({ name })),
  );
  const items = await fixture.memberClient.listAllItems(contactRoutes.list);
  expect(items.map(contact => contact.name)).toEqual(['Abe', 'Bea', 'Cora']);
});

test('an e-mail address is trimmed and lowercased', async () => {
  expect(await createContact({ email: ' Luis@Example.com ' })).toMatchObject({
    email: 'luis@example.com',
  });
});

test('clearing one field keeps the others', async () => {
  const record = await createContact({
    role: 'supplier',
    phone: '555-0142',
    notes: 'Cash only',
  });
  expect(
    await fixture.ownerClient.callRoute(contactRoutes.update, {
      record,
      body: { phone: '' },
    }),
  ).toEqual({ ...record, phone: '' });
});

test.each([
  ['phone', 'ask Theo'],
  ['email', 'luis@'],
])('an invalid %s is reported on its field', async (field, value) => {
  const { body } = await fixture.ownerClient.sendRequest(contactRoutes.create, {
    body: { name: 'Luis', [field]: value },
  });
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('the tile counts contacts', async () => {
  await createContact();
  expect(await fixture.memberClient.getTileCount('contacts')).toBe(1);
});
