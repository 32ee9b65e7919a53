const accountRoutes = {
  tabScreens: {},
  stackScreens: {},
};

export default accountRoutes;
