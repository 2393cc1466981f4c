import { useRef, useState } from "react";

type ExclusiveAction = { isRunning: boolean; runAction: () => Promise<void> };

/** Ignores calls while `action` is running, so that a double tap acts once. */
export function useExclusiveAction(action: () => Promise<void>): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function runAction(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
