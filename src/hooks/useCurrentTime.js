import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';

/** Returns the time in milliseconds, updated every `intervalMs` and when the app resumes. */
export function useCurrentTime(intervalMs = 15_000) {
  const {lifecycle} = useDevice();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const intervalId = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);
  return now;
}
