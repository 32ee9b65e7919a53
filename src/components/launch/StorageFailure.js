import {useDispatch} from 'react-redux';

import {sessionLoadRequested} from '../../store/auth/authSlice';
import LaunchError from './LaunchError';

export default function StorageFailure() {
  const dispatch = useDispatch();
  return (
    <LaunchError
      icon="file-tray-full-outline"
      title="Couldn't open your saved data"
      body="Free up some storage space or restart the phone, then try again. Don't reinstall Amptap: that deletes changes waiting to sync."
      action={{
        label: 'Try again',
        icon: 'refresh',
        onPress: () => dispatch(sessionLoadRequested()),
      }}
    />
  );
}
