import {useEffect, useState} from 'react';

/** Whether `flag` has been true for at least `delayMs`. */
export default function useDelayedFlag(flag, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (flag) {
      const timer = setTimeout(() => setHasElapsed(true), delayMs);
      return () => {
        clearTimeout(timer);
        setHasElapsed(false);
      };
    }
  }, [flag, delayMs]);

  return hasElapsed;
}
