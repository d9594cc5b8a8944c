import path from 'node:path';
import { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Threads that start on demand and run the module `moduleName` in `directory`. */
export function createWorkerPool<Task, Result>(
  directory: string,
  moduleName: string,
  options: PoolOptions,
): Piscina<Task, Result> {
  // The bundle has each worker's .js file beside it. Unbundled, a worker needs its own TypeScript loader.
  const extension = path.extname(__filename);
  return new Piscina({
    filename: path.join(directory, moduleName + extension),
    execArgv: extension === '.ts' ? ['--require', 'tsx/cjs'] : [],
    minThreads: 0,
    ...options,
  });
}
