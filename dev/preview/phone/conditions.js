const STORAGE_KEY = 'amptap-preview-conditions';

/** The simulated phone's circumstances, which outlive a restart of the app. */
const DEFAULT_CONDITIONS = {
  isOnline: true,
  transportMode: 'normal',
  nfcAvailability: 'enabled',
  locationStatus: 'located',
  locationDelayMs: 0,
  hasMapToken: true,
  isReleaseBuild: false,
  areStorageReadsHanging: false,
  areStorageReadsFailing: false,
  areStorageWritesFailing: false,
};

export function loadConditions() {
  return {
    ...DEFAULT_CONDITIONS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

/** Applies `changes` to `fakes`, and stores them for the next start. */
export function applyConditions(fakes, changes) {
  const setters = {
    isOnline: fakes.network.setConnected,
    transportMode: fakes.transport.setMode,
    nfcAvailability: fakes.nfc.setAvailability,
    locationStatus: fakes.location.setStatus,
    locationDelayMs: fakes.location.setDelayMs,
    hasMapToken: isConfigured => Object.assign(fakes.map, {isConfigured}),
    isReleaseBuild: isReleaseBuild =>
      Object.assign(fakes.appConfig, {isReleaseBuild}),
    areStorageReadsHanging: fakes.storage.setReadsHanging,
    areStorageReadsFailing: fakes.storage.setReadsFailing,
    areStorageWritesFailing: fakes.storage.setWritesFailing,
  };
  for (const [name, value] of Object.entries(changes)) {
    setters[name](value);
  }
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...loadConditions(), ...changes}),
  );
}
