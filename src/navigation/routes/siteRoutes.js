const siteRoutes = {
  tabScreens: {},
  stackScreens: {},
};

export default siteRoutes;
