/** Runs the tasks that share a key one after another, in the order given. A task must not reject. */
export function takeTurns() {
  const lastTasks = new Map<string, Promise<void>>();
  return {
    add(key: string, task: () => Promise<void>): void {
      const done = (lastTasks.get(key) ?? Promise.resolve()).then(task).then(() => {
        if (lastTasks.get(key) === done) lastTasks.delete(key);
      });
      lastTasks.set(key, done);
    },
    finished: () => Promise.all(lastTasks.values()),
  };
}
export type Turns = ReturnType<typeof takeTurns>;
