import { useRef, useState } from "react";

type ExclusiveAction<Args extends unknown[]> = {
  isRunning: boolean;
  runAction: (...args: Args) => Promise<void>;
};

/** Ignores calls while `action` is running, so that a double tap acts once. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): ExclusiveAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to block the second tap of a double tap.
  const isLocked = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    await action(...args).finally(() => {
      isLocked.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
