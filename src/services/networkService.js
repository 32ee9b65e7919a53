import NetInfo from '@react-native-community/netinfo';

export function createNetworkService() {
  // By default the library polls a Google host on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected)),
    refresh: () => NetInfo.refresh(),
  };
}
