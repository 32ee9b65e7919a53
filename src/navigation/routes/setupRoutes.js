const setupRoutes = {
  tabScreens: {},
  stackScreens: {},
};

export default setupRoutes;
