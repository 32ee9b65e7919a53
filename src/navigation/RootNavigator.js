import {NavigationContainer} from '@react-navigation/native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import Splash from '../components/launch/Splash';
import StorageFailure from '../components/launch/StorageFailure';
import OverlayHost from '../components/OverlayHost';
import ToastHost from '../components/ToastHost';
import {selectAuthStatus} from '../store/auth/authSelectors';
import {AUTH_STATUSES} from '../store/auth/authSlice';
import {selectHasCrashed} from '../store/rootReducer';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

const COMPONENTS_BY_AUTH_STATUS = {
  [AUTH_STATUSES.loading]: Splash,
  [AUTH_STATUSES.storageFailed]: StorageFailure,
  [AUTH_STATUSES.signedOut]: SignedOutNavigator,
  [AUTH_STATUSES.signedIn]: SignedInNavigator,
};

export default function RootNavigator() {
  const theme = useTheme();
  const authStatus = useSelector(selectAuthStatus);
  const hasCrashed = useSelector(selectHasCrashed);

  if (hasCrashed) {
    // ErrorBoundary offers the same restart as for an error in rendering.
    throw new Error('The root saga ended with an uncaught error');
  }

  const Content = COMPONENTS_BY_AUTH_STATUS[authStatus];
  return (
    <NavigationContainer key={authStatus} theme={theme.navigation}>
      <OverlayHost>
        <Content />
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}
