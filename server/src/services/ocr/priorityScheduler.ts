import type { RecognitionOptions } from './textRecognizer';

interface Job {
  priority: RecognitionOptions['priority'];
  /** Resolves the caller's promise on success. */
  runTask(signal: AbortSignal): Promise<void>;
  reject(reason: unknown): void;
}

interface Attempt {
  job: Job;
  controller: AbortController;
  completion: Promise<void>;
}

const PREEMPTED = Symbol('preempted');

/**
 * Runs up to `concurrency` tasks. Interactive tasks go first. At most one
 * background task runs, and it is aborted and requeued when an interactive task
 * needs its slot.
 */
export class PriorityScheduler {
  private queue: Job[] = [];
  private attempts: Attempt[] = [];
  private closeReason: Error | undefined;

  constructor(private readonly concurrency: number) {}

  /** `task` must reject soon after its signal aborts, and be safe to run again. */
  scheduleTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
    { priority, signal }: RecognitionOptions,
  ): Promise<Result> {
    const listenerController = new AbortController();
    return new Promise<Result>((resolve, reject) => {
      signal?.throwIfAborted();
      if (this.closeReason) {
        throw this.closeReason;
      }
      const job: Job = {
        priority,
        reject,
        runTask: attemptSignal => task(attemptSignal).then(resolve),
      };
      signal?.addEventListener(
        'abort',
        () => this.cancelJob(job, signal.reason),
        {
          signal: listenerController.signal,
        },
      );
      this.queue.push(job);
      this.dispatchJobs();
    }).finally(() => listenerController.abort());
  }

  /** Rejects every task, and resolves when the running ones have stopped. */
  async close(): Promise<void> {
    this.closeReason = new Error('The scheduler is closed.');
    for (const job of this.queue) {
      this.cancelJob(job, this.closeReason);
    }
    await Promise.all(this.attempts.map(attempt => attempt.completion));
  }

  private findAttempt(job: Job): Attempt | undefined {
    return this.attempts.find(attempt => attempt.job === job);
  }

  private findWaitingJob(priority: Job['priority']): Job | undefined {
    return this.queue.find(
      job => job.priority === priority && !this.findAttempt(job),
    );
  }

  private removeJob(job: Job): void {
    this.queue = this.queue.filter(other => other !== job);
  }

  private cancelJob(job: Job, reason: unknown): void {
    this.removeJob(job);
    this.findAttempt(job)?.controller.abort(reason);
    job.reject(reason);
  }

  private dispatchJobs(): void {
    const background = this.attempts.find(
      attempt => attempt.job.priority === 'background',
    );
    const job =
      this.findWaitingJob('interactive') ??
      (background ? undefined : this.findWaitingJob('background'));
    if (!job) {
      return;
    }
    if (this.attempts.length < this.concurrency) {
      const controller = new AbortController();
      this.attempts.push({
        job,
        controller,
        completion: this.runJob(job, controller.signal),
      });
      this.dispatchJobs();
    } else {
      background?.controller.abort(PREEMPTED);
    }
  }

  /** A job stays in the queue while it runs, so a preempted one keeps its position. */
  private async runJob(job: Job, signal: AbortSignal): Promise<void> {
    try {
      await job.runTask(signal);
      this.removeJob(job);
    } catch (error) {
      if (signal.reason !== PREEMPTED) {
        this.cancelJob(job, error);
      }
    }
    this.attempts = this.attempts.filter(attempt => attempt.job !== job);
    this.dispatchJobs();
  }
}
