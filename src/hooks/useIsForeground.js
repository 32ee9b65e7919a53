import {useEffect, useState} from 'react';

import useServices from './useServices';

export default function useIsForeground() {
  const {appState} = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);
  return isForeground;
}
