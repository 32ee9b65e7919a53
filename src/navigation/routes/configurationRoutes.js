const configurationRoutes = {
  stackScreens: {},
};

export default configurationRoutes;
