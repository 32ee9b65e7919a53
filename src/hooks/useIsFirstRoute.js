import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';

/** Whether no screen is open above the tabs. Call it outside every screen. */
export default function useIsFirstRoute() {
  const rootNavigation = useNavigation();
  const subscribeToState = useCallback(
    listener => rootNavigation.addListener('state', listener),
    [rootNavigation],
  );
  return useSyncExternalStore(
    subscribeToState,
    () => rootNavigation.getRootState()?.index === 0,
  );
}
