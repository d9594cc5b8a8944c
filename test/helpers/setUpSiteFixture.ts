import { createSiteClient } from './siteClient';
import { startTestServer } from './testServer';

/** Registers Jest hooks that give the file one server, and each test a new site with clients for its owner and a member. */
export function setUpSiteFixture(startTime, serviceOverrides = {}) {
  const fixture = {
    async listFileKeys() {
      const { storage } = fixture.server.services;
      const keys = [];
      for await (const { key } of storage.listFiles(fixture.site.id)) {
        keys.push(key);
      }
      return keys;
    },
  };

  beforeAll(async () => {
    fixture.server = await startTestServer(serviceOverrides);
  });

  beforeEach(async () => {
    const { server } = fixture;
    server.clock.setTime(new Date(startTime));
    fixture.owner = await server.createUser();
    fixture.site = await server.createSite(fixture.owner);
    fixture.ownerClient = createSiteClient(fixture.owner, fixture.site);
    fixture.memberClient = createSiteClient(
      await server.createMember(fixture.site),
      fixture.site,
    );
  });

  afterAll(() => fixture.server.stop());

  return fixture;
}
