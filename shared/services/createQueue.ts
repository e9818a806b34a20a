type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Tasks given to one queue run one at a time, in order. A task that fails does not stop the next. */
export function createQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
