/** Runs no job, for tests that compare rows which a background job would change. */
export const stubJobQueue = {
  enqueueJob: async () => {},
  startWorkers: async () => {},
  stopWorkers: async () => {},
};
