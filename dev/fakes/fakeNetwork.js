import {createEmitter} from './emitter';

export function createFakeNetwork({isConnected = true} = {}) {
  const changes = createEmitter();
  let connectivity = isConnected;
  let refreshCount = 0;

  return {
    subscribe(listener) {
      listener(connectivity);
      return changes.subscribe(listener);
    },
    async refresh() {
      refreshCount += 1;
    },

    /** `false` is airplane mode; `null` is an undetermined connection. */
    setConnected(nextConnectivity) {
      connectivity = nextConnectivity;
      changes.emit(connectivity);
    },
    isConnected: () => connectivity,
    getRefreshCount: () => refreshCount,
  };
}
