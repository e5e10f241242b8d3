export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialRunner(): SerialRunner {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
