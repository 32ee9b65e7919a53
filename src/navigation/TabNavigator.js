import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ForcedDarkTheme from '../components/ForcedDarkTheme';
import {darkTheme} from '../constants/theme';
import AccountScreen from '../screens/AccountScreen';
import CustomersScreen from '../screens/CustomersScreen';
import InstallationsScreen from '../screens/InstallationsScreen';
import PmuScanScreen from '../screens/PmuScanScreen';
import createTabOptions from './createTabOptions';

const Tab = createBottomTabNavigator();

function renderDarkLayout({children}) {
  return <ForcedDarkTheme>{children}</ForcedDarkTheme>;
}

export default function TabNavigator() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator backBehavior="history">
      <Tab.Screen
        name="Installations"
        component={InstallationsScreen}
        options={createTabOptions('home', colors, insets)}
      />
      <Tab.Screen
        name="Scan"
        component={PmuScanScreen}
        layout={renderDarkLayout}
        options={createTabOptions('radio', darkTheme.colors, insets)}
      />
      <Tab.Screen
        name="Customers"
        component={CustomersScreen}
        options={createTabOptions('people', colors, insets)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions('person-circle', colors, insets)}
      />
    </Tab.Navigator>
  );
}
