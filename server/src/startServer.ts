import { buildApp } from './app';
import { migrateDatabase, runWithSchemaLock } from './db/migrate';
import type { BaseContext } from './http/routeHandler';
import { serverModules } from './modules';
import type { ServerServices } from './services/serverServices';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes the services. */
  stop(): Promise<void>;
}

/** The context of work that runs outside a request. */
export function createBaseContext(services: ServerServices): BaseContext {
  return {
    services,
    modules: serverModules,
    db: services.db,
    now: services.clock.getTime().toISOString(),
  };
}

export async function startServer(
  services: ServerServices,
  address: { host: string; port: number },
): Promise<RunningServer> {
  await runWithSchemaLock(services.db, async () => {
    await migrateDatabase(services.db);
    await services.jobs.startWorkers(
      serverModules.flatMap(module => module.jobs ?? []),
      () => createBaseContext(services),
    );
  });
  const app = await buildApp(services);
  const url = await app.listen(address);
  const shutdown = new AbortController();
  const textExtraction = services.runTextExtraction?.(
    services,
    shutdown.signal,
  );
  return {
    url,
    async stop() {
      shutdown.abort();
      await textExtraction;
      await app.close();
      await services.jobs.stopWorkers();
      await services.textRecognizer.close();
      await services.documentParser.close();
      await services.db.$client.end();
    },
  };
}
