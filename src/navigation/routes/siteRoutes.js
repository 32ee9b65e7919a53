import InstallationsScreen from '../../screens/InstallationsScreen';

const siteRoutes = {
  tabScreens: {Installations: InstallationsScreen},
  stackScreens: {},
};

export default siteRoutes;
