/** Work that the server does beside answering requests. */
export interface Job {
  run(): Promise<void>;
  /** Runs now, and then at its interval. A turn is skipped while the last run is still at work. */
  start(): void;
  /** Resolves when the run in hand has ended. */
  stop(): Promise<void>;
}

/** `work` should return early once its signal is aborted. */
export function jobEvery(
  intervalMs: number,
  work: (stopping: AbortSignal) => Promise<void>,
  onFailure: (error: Error) => void,
): Job {
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  const run = () => work(stopping.signal);

  function tick() {
    running ??= run()
      .catch(onFailure)
      .then(() => (running = undefined));
  }

  return {
    run,
    start() {
      tick();
      timer = setInterval(tick, intervalMs);
    },
    async stop() {
      stopping.abort();
      clearInterval(timer);
      await running;
    },
  };
}
