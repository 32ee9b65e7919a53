import InstallationsScreen from '../../screens/InstallationsScreen';
import PendingChangesScreen from '../../screens/PendingChangesScreen';
import SiteDetailScreen from '../../screens/SiteDetailScreen';

const siteRoutes = {
  tabScreens: {Installations: InstallationsScreen},
  stackScreens: {
    SiteDetail: SiteDetailScreen,
    PendingChanges: PendingChangesScreen,
  },
};

export default siteRoutes;
