/**
 * Runs `task` one at a time. Calls made during a run share a single run after it, so each caller
 * gets a result that was begun no earlier than its call.
 */
export function coalesce<T>(task: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | null = null;
  let next: Promise<T> | null = null;

  function run(): Promise<T> {
    next = null;
    running = task().finally(() => {
      running = null;
    });
    return running;
  }

  return () => next ?? (running ? (next = running.then(run, run)) : run());
}
