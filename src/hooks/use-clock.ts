import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { toIsoDate, toIsoTime, type IsoDate, type IsoTime } from "@/domain/dates";

const MINUTE_MS = 60_000;

/**
 * Calls `onTick` on resume and at the start of every minute. A single timer set for midnight would
 * be wrong after a change of the phone's clock or time zone.
 */
function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}

export function useCurrentTime(): IsoTime {
  return useSyncExternalStore(subscribeToClock, () => toIsoTime(new Date()));
}
