// The client of the plugin in previewServer.mjs, over Vite's WebSocket.
import {useEffect, useState} from 'react';

import {createFakePmu} from '../../fakes/fakePmu';

const PROCESSING_MS = 900;

const channel = import.meta.hot;

export function useSimulatedPmus() {
  const [pmus, setPmus] = useState([]);

  useEffect(() => {
    channel.on('pmus:list', setPmus);
    channel.send('pmus:request');
    return () => channel.off('pmus:list', setPmus);
  }, []);

  return pmus;
}

/** Adds a PMU with factory settings and a random serial; returns its state. */
export function addPmu() {
  const serial = `PMU-${crypto.randomUUID().slice(0, 6).toUpperCase()}`;
  const state = {serial, deviceVersion: 0};
  channel.send('pmus:add', {label: 'New PMU', state});
  return state;
}

export function savePmuState(state) {
  channel.send('pmus:update', state);
}

/** The tag of the PMU with `state`. Each write to it is saved. */
export function createPmuTag(state, {writeFault, tagProperties}) {
  const pmu = createFakePmu({...state, processingMs: PROCESSING_MS});
  pmu.failNextWrite(writeFault);

  return {
    ...pmu,
    ...tagProperties,
    writeMessage(bytes) {
      pmu.writeMessage(bytes);
      savePmuState(pmu.toJSON());
    },
  };
}
