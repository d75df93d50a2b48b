import { dateToDay } from '@quarterjar/rules/days';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '../services/device';

const CHECK_EVERY_MS = 30_000;

function subscribe(check) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const stopWatching = watchForeground(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The phone's own day, which turns over at midnight while the app is open. */
export const useToday = () => useSyncExternalStore(subscribe, () => dateToDay(new Date()));

/** The time in milliseconds, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, () => new Date().setSeconds(0, 0));
