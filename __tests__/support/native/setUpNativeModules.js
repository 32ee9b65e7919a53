import '@rnmapbox/maps/setup-jest';
import {NativeModules} from 'react-native';

// Libraries look up their native module on import. The `install…` functions in
// this directory later give these objects their behaviour, once for each test.
const MODULE_NAMES = [
  'FileReaderModule',
  'NfcManager',
  'RNAsyncStorage',
  'RNCClipboard',
  'RNCConfigModule',
  'RNCGeolocation',
  'RNCNetInfo',
  'RNPermissions',
];

MODULE_NAMES.forEach(name => {
  NativeModules[name] = {addListener() {}, removeListeners() {}};
});

const buildConfig = {};
NativeModules.RNCConfigModule.getConfig = () => ({config: buildConfig});
NativeModules.RNCClipboard.setString = jest.fn();
NativeModules.RNCNetInfo.configure = jest.fn();
NativeModules.RNCNetInfo.getCurrentState = jest.fn(async () => ({
  type: 'wifi',
  isConnected: true,
}));
