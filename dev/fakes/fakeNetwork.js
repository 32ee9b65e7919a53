import {createEmitter} from './emitter';

export function createFakeNetwork() {
  const changes = createEmitter();
  let connectivity = true;

  return {
    subscribe(listener) {
      listener(connectivity);
      return changes.subscribe(listener);
    },
    async refresh() {},

    /** `false` is airplane mode; `null` is an undetermined connection. */
    setConnected(nextConnectivity) {
      connectivity = nextConnectivity;
      changes.emit(connectivity);
    },
    isConnected: () => connectivity,
  };
}
