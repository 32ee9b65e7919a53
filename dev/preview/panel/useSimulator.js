import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 200;

function readPhone(simulator) {
  const {clipboard, haptics, links, location, nfc, sharing} = simulator.fakes;
  return {
    simulator,
    isWaitingForTag: nfc.isWaitingForTag(),
    output: {
      vibrationCount: haptics.getVibrationCount(),
      settingsOpenCount:
        nfc.getSettingsOpenCount() + location.getSettingsOpenCount(),
      copiedText: clipboard.getCopiedTexts().at(-1),
      openedUrl: links.getOpenedUrls().at(-1),
      sharedText: sharing.getSharedTexts().at(-1)?.message,
    },
  };
}

/** Polls the phone in `frameRef`, whose fakes are replaced at every restart. */
export default function useSimulator(frameRef) {
  const [phone, setPhone] = useState({output: {}});

  useEffect(() => {
    const intervalId = setInterval(() => {
      const {simulator} = frameRef.current.contentWindow;
      if (simulator) {
        setPhone(readPhone(simulator));
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [frameRef]);

  return phone;
}
