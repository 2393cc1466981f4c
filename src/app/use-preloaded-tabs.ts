import { startTransition, useEffect, useState } from "react";
import type { TabRoutes } from "@/navigation/routes";

const PRELOAD_ORDER: (keyof TabRoutes)[] = ["Log", "Calendar", "Stats", "More"];
const PRELOAD_INTERVAL_MS = 250;

/**
 * Returns the tabs to mount before their first visit. They are added one at a time after start-up,
 * each in an interruptible render, so that neither the countdown nor a tap waits for all of them.
 */
export function usePreloadedTabs(): (keyof TabRoutes)[] {
  const [tabCount, setTabCount] = useState(0);

  useEffect(() => {
    if (tabCount === PRELOAD_ORDER.length) {
      return;
    }
    const timer = setTimeout(
      () => startTransition(() => setTabCount(tabCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [tabCount]);

  return PRELOAD_ORDER.slice(0, tabCount);
}
