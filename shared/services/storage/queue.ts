let lastTask: Promise<unknown> = Promise.resolve();

/** Every write to the device's storage runs here, one at a time. A task must not wait for a later one. */
export function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}
