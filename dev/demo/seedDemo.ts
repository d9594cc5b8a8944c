import {
  createDemoContext,
  type DemoContext,
  type DemoServer,
} from './demoContext';
import { seeders } from './seeders';

export async function seedDemo(server: DemoServer): Promise<DemoContext> {
  const demo = await createDemoContext(server);
  for (const seedModule of seeders) {
    await seedModule(demo);
    server.clock.resetTime();
  }
  return demo;
}
