import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ForcedDarkTheme from '../components/ForcedDarkTheme';
import {darkTheme} from '../constants/theme';
import createTabOptions from './createTabOptions';
import accountRoutes from './routes/accountRoutes';
import customerRoutes from './routes/customerRoutes';
import setupRoutes from './routes/setupRoutes';
import siteRoutes from './routes/siteRoutes';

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
        component={siteRoutes.tabScreens.Installations}
        options={createTabOptions('home', colors, insets)}
      />
      <Tab.Screen
        name="Scan"
        component={setupRoutes.tabScreens.Scan}
        layout={renderDarkLayout}
        options={createTabOptions('radio', darkTheme.colors, insets)}
      />
      <Tab.Screen
        name="Customers"
        component={customerRoutes.tabScreens.Customers}
        options={createTabOptions('people', colors, insets)}
      />
      <Tab.Screen
        name="Account"
        component={accountRoutes.tabScreens.Account}
        options={createTabOptions('person-circle', colors, insets)}
      />
    </Tab.Navigator>
  );
}
