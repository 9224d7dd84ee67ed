import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate } from '../core/dates';

const MINUTE_MS = 60_000;

/** Notifies at the start of every minute, and on a return from the background. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}
