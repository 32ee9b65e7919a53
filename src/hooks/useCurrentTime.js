import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30000;

/** Returns Date.now(), and renders again often enough for "2 minutes ago". */
export default function useCurrentTime() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
