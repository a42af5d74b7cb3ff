import { useEffect, useState } from 'react';
import { useDevice, useServices } from '@/context/AppContext';

const REFRESH_INTERVAL_MS = 30_000;

/** The time as corrected by the server's clock, so a wrong device clock does not misgroup tasks. */
export function useCurrentTime(): number {
  const { engine } = useServices();
  const { events } = useDevice();
  const [time, setTime] = useState(() => engine.getTime());
  useEffect(() => {
    const refreshTime = () => setTime(engine.getTime());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = events.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [engine, events]);
  return time;
}
