import dayjs from 'dayjs';
import { AppState } from 'react-native';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `listener` whenever the local date may have changed. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

// Polling also notices a change of time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 10_000;

export const systemClock: Clock = {
  getTime: () => Date.now(),
  subscribe(listener) {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  },
};

/** Returns YYYY-MM-DD in the device's time zone. */
export function formatLocalDate(time: number): string {
  return dayjs(time).format('YYYY-MM-DD');
}
