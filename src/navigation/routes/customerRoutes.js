const customerRoutes = {
  tabScreens: {},
  stackScreens: {},
};

export default customerRoutes;
