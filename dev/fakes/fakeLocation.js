export function createFakeLocation() {
  let status = 'located';
  let position = {lat: 51.4545, lng: -2.5879, accuracyMeters: 8};
  let delayMs = 0;
  let requestCount = 0;
  let settingsOpenCount = 0;

  return {
    async getCurrentPosition() {
      requestCount += 1;
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      return status === 'located' ? {status, ...position} : {status};
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    setStatus(nextStatus) {
      status = nextStatus;
    },
    setPosition(nextPosition) {
      position = nextPosition;
    },
    setDelayMs(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    getRequestCount: () => requestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
