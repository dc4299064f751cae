import {useRef, useState} from 'react';
import {useDevice} from '../context/DeviceContext';
import {ApiError, describeError} from '../utils/errors';

/** Wraps `action` so that it cannot overlap itself and its failure shows a toast. */
export function useAsyncAction(action) {
  const device = useDevice();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function setRunning(value) {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    try {
      const result = action();
      if (result?.then) {
        setRunning(true);
        await result;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        console.error(error);
      }
      device.showToast({title: describeError(error)});
    } finally {
      setRunning(false);
    }
  }

  return {runAction, isRunning};
}
