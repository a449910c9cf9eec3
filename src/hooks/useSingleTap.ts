import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/** Wraps `action` so that it is ignored while it runs and for `intervalMs` after it starts. */
export function useSingleTap(
  action: () => unknown,
  intervalMs = DOUBLE_TAP_MS,
): () => Promise<void> {
  const lastRun = useRef({ startMs: -Infinity, isRunning: false });
  return async () => {
    const { startMs, isRunning } = lastRun.current;
    if (isRunning || performance.now() - startMs < intervalMs) return;
    lastRun.current = { startMs: performance.now(), isRunning: true };
    try {
      await action();
    } finally {
      lastRun.current.isRunning = false;
    }
  };
}
