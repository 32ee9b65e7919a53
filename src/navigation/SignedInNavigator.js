import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import FirstDownload from '../components/launch/FirstDownload';
import useRefusalToast from '../hooks/useRefusalToast';
import CustomerDetailScreen from '../screens/CustomerDetailScreen';
import CustomerFormScreen from '../screens/CustomerFormScreen';
import EditConfigurationScreen from '../screens/EditConfigurationScreen';
import EditSiteScreen from '../screens/EditSiteScreen';
import HelpTopicsScreen from '../screens/HelpTopicsScreen';
import HistoryScreen from '../screens/HistoryScreen';
import ManualSerialScreen from '../screens/ManualSerialScreen';
import NewSetupScreen from '../screens/NewSetupScreen';
import PendingChangesScreen from '../screens/PendingChangesScreen';
import RepeatSetupScreen from '../screens/RepeatSetupScreen';
import ReplacePmuScreen from '../screens/ReplacePmuScreen';
import SetupResultScreen from '../screens/SetupResultScreen';
import SiteDetailScreen from '../screens/SiteDetailScreen';
import TeamScreen from '../screens/TeamScreen';
import {selectIsLead} from '../store/auth/authSelectors';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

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

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ManualSerial" component={ManualSerialScreen} />
      <Stack.Screen name="NewSetup" component={NewSetupScreen} />
      <Stack.Screen name="RepeatSetup" component={RepeatSetupScreen} />
      <Stack.Screen name="SetupResult" component={SetupResultScreen} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="EditSite" component={EditSiteScreen} />
      <Stack.Screen
        name="EditConfiguration"
        component={EditConfigurationScreen}
      />
      <Stack.Screen name="ReplacePmu" component={ReplacePmuScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
      <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
      <Stack.Screen name="Help" component={HelpTopicsScreen} />
      {isLead && <Stack.Screen name="Team" component={TeamScreen} />}
    </Stack.Navigator>
  );
}
