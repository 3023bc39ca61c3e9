import { useNetworkStore } from '../../stores/networkStore';
import { onReconnect } from '../session/networkController';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface TaskRunnerOptions<Task> {
  /** The store whose changes can add tasks. */
  store: { subscribe: (listener: () => void) => () => void };
  /** Returns the outstanding tasks, in order. */
  listTasks: () => Task[];
  /** Rejects if the task must be tried again. */
  runTask: (task: Task) => Promise<void>;
}

/**
 * While online, runs tasks one at a time per conversation. A failed task is retried with
 * exponential backoff, and at once on a reconnect. Returns a function that stops.
 */
export function startTaskRunner<Task extends { partnerId: string }>({
  store,
  listTasks,
  runTask,
}: TaskRunnerOptions<Task>): () => void {
  const runningPartnerIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function startTasks(): void {
    if (isStopped || !useNetworkStore.getState().isOnline) return;
    for (const task of listTasks()) {
      const isBusy = runningPartnerIds.has(task.partnerId) || retryTimers.has(task.partnerId);
      if (!isBusy) void attemptTask(task);
    }
  }

  async function attemptTask(task: Task): Promise<void> {
    runningPartnerIds.add(task.partnerId);
    try {
      await runTask(task);
      failureCounts.delete(task.partnerId);
    } catch {
      scheduleRetry(task.partnerId);
    }
    runningPartnerIds.delete(task.partnerId);
    startTasks();
  }

  function scheduleRetry(partnerId: string): void {
    const failureCount = failureCounts.get(partnerId) ?? 0;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryTimers.delete(partnerId);
      startTasks();
    }, delayMs);
    failureCounts.set(partnerId, failureCount + 1);
    retryTimers.set(partnerId, timer);
  }

  function resetBackoff(): void {
    for (const timer of retryTimers.values()) clearTimeout(timer);
    retryTimers.clear();
    failureCounts.clear();
  }

  const stopWatchingStore = store.subscribe(startTasks);
  const stopWatchingNetwork = onReconnect(() => {
    resetBackoff();
    startTasks();
  });
  startTasks();

  return () => {
    isStopped = true;
    stopWatchingStore();
    stopWatchingNetwork();
    resetBackoff();
  };
}
