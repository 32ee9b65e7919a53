import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useStore} from 'react-redux';

import ConfigurationStep from '../components/setup/ConfigurationStep';
import DeviceStep from '../components/setup/DeviceStep';
import LeaveSetupSheet from '../components/setup/LeaveSetupSheet';
import SiteStep from '../components/setup/SiteStep';
import useSetup from '../hooks/useSetup';
import {buildInitialDraft} from '../store/drafts/setupDrafts';

// Each step is a route, so Android's back button and the iOS swipe go back one step.
const Steps = createNativeStackNavigator();

export default function NewSetupScreen({route}) {
  const store = useStore();
  const [initialDraft] = useState(() =>
    buildInitialDraft(store.getState(), route.params.device),
  );
  const setup = useSetup(initialDraft);

  return (
    <>
      <Steps.Navigator screenOptions={{headerShown: false}}>
        <Steps.Screen name="DeviceStep">
          {() => <DeviceStep setup={setup} />}
        </Steps.Screen>
        <Steps.Screen name="SiteStep">
          {() => <SiteStep setup={setup} />}
        </Steps.Screen>
        <Steps.Screen name="ConfigurationStep">
          {() => <ConfigurationStep setup={setup} />}
        </Steps.Screen>
      </Steps.Navigator>
      <LeaveSetupSheet setup={setup} />
    </>
  );
}
