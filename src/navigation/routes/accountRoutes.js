import AccountScreen from '../../screens/AccountScreen';
import HelpTopicsScreen from '../../screens/HelpTopicsScreen';
import TeamScreen from '../../screens/TeamScreen';

const accountRoutes = {
  tabScreens: {Account: AccountScreen},
  stackScreens: {Help: HelpTopicsScreen},
  leadScreens: {Team: TeamScreen},
};

export default accountRoutes;
