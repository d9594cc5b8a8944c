import { users } from '../../server/src/db/schema/accounts';
import { createBaseContext, startServer } from '../../server/src/startServer';
import { createAdjustableClock } from '../server/adjustableClock';
import {
  createDevServices,
  type DevServiceOptions,
} from '../server/createDevServices';
import { createFactories } from '../server/factories';
import { seedDemo } from './seedDemo';

/** Uses a server of its own, so that no client sees partial data or the back-dated clock. */
export async function seedEmptyDatabase(
  options: Omit<DevServiceOptions, 'clock'>,
): Promise<void> {
  const clock = createAdjustableClock();
  const services = await createDevServices({ ...options, clock });
  const server = await startServer(services, { host: '127.0.0.1', port: 0 });
  if ((await services.db.$count(users)) === 0) {
    console.log('Seeding the demo sites…');
    const createContext = () => createBaseContext(services);
    await seedDemo({
      clock,
      createContext,
      ...createFactories(server.url, createContext),
    });
  }
  await server.stop();
}
