import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import FirstDownload from '../components/launch/FirstDownload';
import useRefusalToast from '../hooks/useRefusalToast';
import {selectIsLead} from '../store/auth/authSelectors';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';
import accountRoutes from './routes/accountRoutes';
import configurationRoutes from './routes/configurationRoutes';
import customerRoutes from './routes/customerRoutes';
import setupRoutes from './routes/setupRoutes';
import siteRoutes from './routes/siteRoutes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const INSTALLER_SCREENS = {
  Tabs: TabNavigator,
  ...accountRoutes.stackScreens,
  ...configurationRoutes.stackScreens,
  ...customerRoutes.stackScreens,
  ...setupRoutes.stackScreens,
  ...siteRoutes.stackScreens,
};

const LEAD_SCREENS = {...INSTALLER_SCREENS, ...accountRoutes.leadScreens};

export default function SignedInNavigator() {
  const isLead = useSelector(selectIsLead);
  const hasCompletedFirstDownload = useSelector(
    selectHasCompletedFirstDownload,
  );
  const [isDownloadInBackground, setIsDownloadInBackground] = useState(false);
  useRefusalToast();

  if (!hasCompletedFirstDownload && !isDownloadInBackground) {
    return <FirstDownload onContinue={() => setIsDownloadInBackground(true)} />;
  }

  const screens = isLead ? LEAD_SCREENS : INSTALLER_SCREENS;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
