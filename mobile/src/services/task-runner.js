import { MINUTE, SECOND } from "@fourways/domain/time";

import { useConnection } from "#src/state/connection";

const MAX_BACKOFF = 15 * SECOND;
const MAX_RETRY_AFTER = MINUTE;

const isOnline = () => useConnection.getState().isOnline;

/** Whether the same call can succeed later. A 429 for a daily limit is a refusal. */
const isTransientError = ({ status, retry_after }) =>
  status === 0 || status >= 500 || retry_after * SECOND <= MAX_RETRY_AFTER;

/** Resolves after `delay`, or sooner when the connection comes or goes or `signal` aborts. */
const waitForRetry = (delay, signal) =>
  new Promise((resolve) => {
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener("abort", stopWaiting);
      resolve();
    }
    const timer = setTimeout(stopWaiting, delay);
    const unsubscribe = useConnection.subscribe((current, previous) => {
      if (current.isOnline !== previous.isOnline) stopWaiting();
    });
    signal.addEventListener("abort", stopWaiting);
  });

const attemptTask = (task, signal, attemptCount) =>
  task.run(signal).then(
    (result) => signal.aborted || task.onSuccess(result),
    (error) => {
      if (signal.aborted) return undefined;
      if (isTransientError(error)) return task.onTransientError?.(error, attemptCount);
      return task.onRefusal(error);
    },
  );

async function retryWithBackoff(task, signal) {
  let attemptCount = 0;
  while (!signal.aborted) {
    if (isOnline()) await attemptTask(task, signal, ++attemptCount);
    if (signal.aborted) return;
    if (!isOnline()) attemptCount = 0;
    const backoff = attemptCount > 0 ? 2 ** (attemptCount - 1) * SECOND : MAX_BACKOFF;
    await waitForRetry(Math.min(backoff, MAX_BACKOFF), signal);
  }
}

/**
 * The retry policy of everything that the app sends by itself. Runs the tasks that `getTasks(state)`
 * lists for a zustand `store`, and returns a function that stops them. A task is:
 *
 *   id
 *   run(signal)                             one attempt, made only while online
 *   onSuccess(result), onRefusal(error)     change the state, so that the task is no longer listed
 *   onTransientError(error, attemptCount)   optional
 *
 * A task is retried with backoff for as long as it is listed, and aborted once it is not. The state
 * alone decides, so a saved store resumes after a restart, and listing a queue's head keeps its order.
 */
export function startTasks(store, getTasks) {
  const controllers = new Map();

  function reconcileTasks(tasks) {
    for (const [id, controller] of controllers) {
      if (tasks.some((task) => task.id === id)) continue;
      controllers.delete(id);
      controller.abort();
    }
    for (const task of tasks.filter(({ id }) => !controllers.has(id))) {
      const controller = new AbortController();
      controllers.set(task.id, controller);
      retryWithBackoff(task, controller.signal);
    }
  }

  const unsubscribe = store.subscribe((state) => reconcileTasks(getTasks(state)));
  reconcileTasks(getTasks(store.getState()));
  return () => {
    unsubscribe();
    reconcileTasks([]);
  };
}
