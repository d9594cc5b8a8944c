import { createDevServices } from '../../../dev/server/createDevServices';
import { createLogger } from '../../../server/src/http/logging';
import { systemClock } from '../../../server/src/services/clock';
import { startServer } from '../../../server/src/startServer';

const STORAGE_FAILURE_INTERVAL = 9;

/** A server that the test can kill, whose storage fails at every ninth write. */
async function runFaultyServer(options) {
  const services = await createDevServices(
    { ...options, clock: systemClock },
    { logger: createLogger('silent') },
  );
  const { writeFile } = services.storage;
  let writeCount = 0;
  services.storage.writeFile = (key, bytes) => {
    writeCount += 1;
    return writeCount % STORAGE_FAILURE_INTERVAL === 0
      ? Promise.reject(new Error('Disk full'))
      : writeFile(key, bytes);
  };
  const { url } = await startServer(services, { host: '127.0.0.1', port: 0 });
  process.send(url);
}

process.once('disconnect', () => process.exit());
void runFaultyServer(JSON.parse(process.argv[2]));
