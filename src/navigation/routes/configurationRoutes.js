import EditConfigurationScreen from '../../screens/EditConfigurationScreen';
import HistoryScreen from '../../screens/HistoryScreen';

const configurationRoutes = {
  stackScreens: {
    EditConfiguration: EditConfigurationScreen,
    History: HistoryScreen,
  },
};

export default configurationRoutes;
