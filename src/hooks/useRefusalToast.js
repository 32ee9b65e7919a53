import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {getSyncErrorMessage} from '../constants/syncErrorMessages';
import {selectChangeSubject} from '../store/outbox/changeSubject';
import {selectRefusals} from '../store/outbox/refusalSelectors';
import showToast from '../utils/showToast';

/**
 * Shows a toast for a conflict or a rejection that the current screen does not
 * show. Call it once, inside NavigationContainer and outside every screen.
 */
export default function useRefusalToast() {
  const store = useStore();
  const rootNavigation = useNavigation();

  // A subscription, since useSelector would render the caller's navigator again.
  useEffect(() => {
    let knownRefusals = selectRefusals(store.getState());

    return store.subscribe(() => {
      const state = store.getState();
      const refusals = selectRefusals(state);
      const newRefusal = refusals.find(
        ({id}) => !knownRefusals.some(known => known.id === id),
      );
      knownRefusals = refusals;
      if (newRefusal && !isOnScreen(newRefusal, rootNavigation)) {
        showToast(describeRefusal(state, newRefusal), 'error');
      }
    });
  }, [store, rootNavigation]);
}

function isOnScreen({isConflict, payload}, rootNavigation) {
  const route = rootNavigation.getCurrentRoute();
  switch (route?.name) {
    case 'PendingChanges':
      return true;
    case 'SiteDetail':
      return route.params.siteId === payload.siteId;
    case 'EditConfiguration':
      return route.params.siteId === payload.siteId && isConflict;
    case 'CustomerDetail':
      return route.params.customerId === payload.customerId && !payload.siteId;
    default:
      return false;
  }
}

function describeRefusal(state, {isConflict, payload}) {
  const summary = isConflict
    ? getSyncErrorMessage('version_conflict').title
    : 'Change not accepted';
  return `${summary}: ${selectChangeSubject(state, payload).name}`;
}
