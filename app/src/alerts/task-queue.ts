import { atom, type Atom } from 'jotai';

/** Runs `task` after the tasks that were queued before it, whether they succeeded or not. */
export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns an atom whose value is one serial queue for each store. */
export function createTaskQueueAtom(): Atom<EnqueueTask> {
  return atom<EnqueueTask>(() => {
    let lastTask = Promise.resolve();
    return (task) => (lastTask = lastTask.then(task, task));
  });
}
