import ManualSerialScreen from '../../screens/ManualSerialScreen';
import NewSetupScreen from '../../screens/NewSetupScreen';
import PmuScanScreen from '../../screens/PmuScanScreen';
import RepeatSetupScreen from '../../screens/RepeatSetupScreen';
import ReplacePmuScreen from '../../screens/ReplacePmuScreen';
import SetupResultScreen from '../../screens/SetupResultScreen';

const setupRoutes = {
  tabScreens: {Scan: PmuScanScreen},
  stackScreens: {
    ManualSerial: ManualSerialScreen,
    NewSetup: NewSetupScreen,
    RepeatSetup: RepeatSetupScreen,
    ReplacePmu: ReplacePmuScreen,
    SetupResult: SetupResultScreen,
  },
};

export default setupRoutes;
