import AppThemeProvider from './src/components/AppThemeProvider';
import ErrorBoundary from './src/components/launch/ErrorBoundary';
import MissingApiUrl from './src/components/launch/MissingApiUrl';
import StoreProvider from './src/components/launch/StoreProvider';
import {ServicesContext} from './src/hooks/useServices';
import RootNavigator from './src/navigation/RootNavigator';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]/i;

export default function App({services}) {
  const {apiUrl, isReleaseBuild} = services.appConfig;
  // A release build never sends a password or a token without TLS.
  const isApiUrlAllowed = !isReleaseBuild || HTTPS_URL_PATTERN.test(apiUrl);

  return (
    <ServicesContext value={services}>
      <AppThemeProvider>
        <ErrorBoundary>
          {isApiUrlAllowed ? (
            <StoreProvider>
              <RootNavigator />
            </StoreProvider>
          ) : (
            <MissingApiUrl />
          )}
        </ErrorBoundary>
      </AppThemeProvider>
    </ServicesContext>
  );
}
