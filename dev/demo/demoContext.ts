import { hash } from '@node-rs/argon2';
import { defaultModuleKeys } from '@siteroll/core/access/modules';
import {
  addCalendarDays,
  getCalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { convertWallTimeToInstant } from '@siteroll/core/dates/wallTime';
import { addDays } from 'date-fns/addDays';
import type { BaseContext } from '../../server/src/http/routeHandler';
import { writeSecretNotes } from '../../server/src/modules/sites/secretNotes';
import logins from '../logins.json';
import type { AdjustableClock } from '../server/adjustableClock';
import type { Factories } from '../server/factories';

export interface DemoServer extends Factories {
  clock: AdjustableClock;
  createContext(): BaseContext;
}

/** Creates the demo's people and sites, to which each module's seeder adds records through the API. */
export async function createDemoContext(server: DemoServer) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const startTime = server.clock.getTime();
  const today = getCalendarDate(startTime, timeZone);

  async function createLogin(displayName: string, loginIndex: number) {
    const { role, email, password } = logins[loginIndex]!;
    return server.createUser({
      displayName,
      email,
      accountType: role === 'owner' ? 'owner' : 'member',
      passwordHash: await hash(password),
    });
  }

  const owner = await createLogin('Jordan Lee', 0);
  const theo = await createLogin('Theo Marsh', 1);
  const rosa = await createLogin('Rosa Alvarez', 2);

  const property = await server.createSite(owner, {
    name: 'Maple Court',
    units: ['1', '2', '3', '4'].flatMap(floor =>
      ['A', 'B', 'C'].map(door => floor + door),
    ),
    timeZone,
  });
  const event = await server.createSite(owner, {
    name: 'Riverside Festival',
    kind: 'event',
    units: ['Main stage', 'Food marquee', 'North gate', 'Backstage'],
    trialEndsAt: addDays(startTime, 5).toISOString(),
    timeZone,
  });
  const grantedUntil = addDays(startTime, 210).toISOString();
  const project = await server.createSite(owner, {
    name: 'Harbor Lofts',
    kind: 'project',
    units: ['1', '2', '3', 'Lobby'],
    grantedUntil,
    paidUntil: grantedUntil,
    timeZone,
  });

  await server.addMembership(property, theo);
  await server.addMembership(project, theo);
  await server.addMembership(
    property,
    rosa,
    defaultModuleKeys.filter(key => key !== 'inventory'),
  );
  await server.addMembership(event, rosa);
  await writeSecretNotes(
    server.createContext(),
    property.id,
    'Front gate code: 4471\nBoiler room lockbox: 2098\nWi-Fi: MapleGuest, password autumn-leaf-82',
  );

  return {
    owner,
    theo,
    rosa,
    property,
    event,
    project,
    getDate: (dayOffset: number) => addCalendarDays(today, dayOffset),
    /** Sets the server's clock to a past wall time, so that the next records are back-dated. Returns it as an ISO string. */
    setPastTime(dayOffset: number, time = '09:00'): string {
      const instant = new Date(
        convertWallTimeToInstant(
          `${addCalendarDays(today, dayOffset)}T${time}:00`,
          timeZone,
        ),
      );
      const pastInstant = instant < startTime ? instant : startTime;
      server.clock.setTime(pastInstant);
      return pastInstant.toISOString();
    },
  };
}

export type DemoContext = Awaited<ReturnType<typeof createDemoContext>>;
