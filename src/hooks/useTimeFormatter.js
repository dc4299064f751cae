import {useMemo} from 'react';
import {useDevice} from '../context/DeviceContext';
import {createTimeFormatter} from '../utils/timeFormat';

/** Returns a formatter for `timeZone`, which defaults to the device's zone. */
export function useTimeFormatter(timeZone) {
  const {locale} = useDevice();
  const zone = timeZone ?? locale.getTimeZone();
  const uses24HourClock = locale.uses24HourClock();
  return useMemo(() => createTimeFormatter(zone, uses24HourClock), [zone, uses24HourClock]);
}
