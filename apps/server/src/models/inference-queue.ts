import { LIMITS } from '@lawn/contract';
import { ApiError } from '../api-error';

/** A request is admitted if its task is predicted to finish within this time of its arrival. */
const ADMISSION_LIMIT_MS = LIMITS.requestTimeoutMs - 10_000;
/** A waiting task is evicted once it cannot finish within this time. The margin covers network transfer. */
const EVICTION_LIMIT_MS = LIMITS.requestTimeoutMs - 5_000;
const EVICTION_INTERVAL_MS = 500;
const INITIAL_PHOTO_DURATION_MS = 2_000;
const SMOOTHING_FACTOR = 0.3;

interface TaskOptions {
  photoCount: number;
  /** The `performance.now()` at which the request arrived. */
  arrivalTime: number;
  /** Removes the task while it waits. A running task cannot be interrupted. */
  signal: AbortSignal;
}

interface Job extends TaskOptions {
  run(): Promise<void>;
  reject(reason: unknown): void;
}

/** Runs one task at a time, and rejects with `busy` any task that would outlast the app's request timeout. */
export class InferenceQueue {
  readonly #waitingJobs = new Set<Job>();
  #runningJob: Job | undefined;
  #photoDurationMs = INITIAL_PHOTO_DURATION_MS;

  /** Exponential moving average of the measured service time of one photo. */
  get photoDurationMs(): number {
    return this.#photoDurationMs;
  }

  /** Photos of the running and waiting tasks. */
  get photoCount(): number {
    return [...this.#waitingJobs].reduce(
      (sum, job) => sum + job.photoCount,
      this.#runningJob?.photoCount ?? 0,
    );
  }

  async schedule<Result>(task: () => Promise<Result>, options: TaskOptions): Promise<Result> {
    options.signal.throwIfAborted();
    // An idle queue admits every task, so that an overestimated service time is measured again.
    if (this.#runningJob && this.#predictLatencyMs(options, this.photoCount) > ADMISSION_LIMIT_MS) {
      throw this.#createBusyError();
    }
    return new Promise((resolve, reject) => {
      const job: Job = { ...options, run: async () => resolve(await task()), reject };
      options.signal.addEventListener('abort', () => this.#removeJob(job, options.signal.reason));
      this.#waitingJobs.add(job);
      if (!this.#runningJob) void this.#runJobs();
    });
  }

  #predictLatencyMs({ arrivalTime, photoCount }: TaskOptions, precedingPhotoCount: number): number {
    return performance.now() - arrivalTime + (precedingPhotoCount + photoCount) * this.#photoDurationMs;
  }

  #createBusyError(): ApiError {
    const excessMs = this.photoCount * this.#photoDurationMs - ADMISSION_LIMIT_MS;
    const retryAfterSeconds = Math.ceil((Math.max(0, excessMs) + this.#photoDurationMs) / 1000);
    return new ApiError('busy', 'The inference queue cannot finish this scan in time.', retryAfterSeconds);
  }

  #removeJob(job: Job, reason: unknown): void {
    if (this.#waitingJobs.delete(job)) job.reject(reason);
  }

  #evictLateJobs(): void {
    let precedingPhotoCount = this.#runningJob?.photoCount ?? 0;
    for (const job of this.#waitingJobs) {
      if (this.#predictLatencyMs(job, precedingPhotoCount) > EVICTION_LIMIT_MS) {
        this.#removeJob(job, this.#createBusyError());
      } else {
        precedingPhotoCount += job.photoCount;
      }
    }
  }

  async #runJobs(): Promise<void> {
    const evictionTimer = setInterval(() => this.#evictLateJobs(), EVICTION_INTERVAL_MS);
    // A Set iterator also visits the jobs that are added during iteration.
    for (const job of this.#waitingJobs) {
      this.#waitingJobs.delete(job);
      this.#runningJob = job;
      const startTime = performance.now();
      try {
        await job.run();
        const measuredMs = (performance.now() - startTime) / Math.max(1, job.photoCount);
        this.#photoDurationMs += SMOOTHING_FACTOR * (measuredMs - this.#photoDurationMs);
      } catch (error) {
        job.reject(error);
      }
    }
    this.#runningJob = undefined;
    clearInterval(evictionTimer);
  }
}
