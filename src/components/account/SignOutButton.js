import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {signOutRequested} from '../../store/auth/authSlice';
import {selectHasUnsyncedWork} from '../../store/auth/signOutSelectors';
import {selectIsOffline} from '../../store/connectivity/connectivitySelectors';
import {selectPendingChangeCount} from '../../store/outbox/outboxSelectors';
import formatCount from '../../utils/formatCount';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

function getWarning({pendingChangeCount, hasUnsyncedWork}) {
  if (pendingChangeCount > 0) {
    return {
      title: `Sign out and lose ${formatCount(pendingChangeCount, 'change')}?`,
      body: 'Work that has not synced is only on this phone, and signing out deletes it. Sync first to keep it.',
    };
  }
  if (hasUnsyncedWork) {
    return {
      title: 'Sign out and lose unfinished work?',
      body: 'Drafts and PMU taps that have not synced are only on this phone, and signing out deletes them.',
    };
  }
  return {
    title: 'Sign out?',
    body: "You'll need a connection to sign in again.",
  };
}

/** Asks first if signing out would delete work, or lock the user out offline. */
export default function SignOutButton() {
  const dispatch = useDispatch();
  const pendingChangeCount = useSelector(selectPendingChangeCount);
  const hasUnsyncedWork = useSelector(selectHasUnsyncedWork);
  const isOffline = useSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = () => dispatch(signOutRequested());
  const needsConfirmation = hasUnsyncedWork || isOffline;

  return (
    <>
      <Button
        variant="destructive"
        label="Sign out"
        onPress={needsConfirmation ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        {...getWarning({pendingChangeCount, hasUnsyncedWork})}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
