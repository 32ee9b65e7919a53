import {createEmitter} from './emitter';
import {createFakeLocation} from './fakeLocation';
import {createFakeNetwork} from './fakeNetwork';
import {createFakeNfc} from './fakeNfc';
import {createFakeStorage} from './fakeStorage';

function createFakeAppState() {
  const changes = createEmitter();
  return {subscribe: changes.subscribe, setForeground: changes.emit};
}

function createFakeClipboard() {
  const copiedTexts = [];
  return {
    copyText(text) {
      copiedTexts.push(text);
    },
    getCopiedTexts: () => [...copiedTexts],
  };
}

function createFakeSharing() {
  const sharedTexts = [];
  return {
    async shareText({title, message}) {
      sharedTexts.push({title, message});
    },
    getSharedTexts: () => [...sharedTexts],
  };
}

function createFakeLinks() {
  const openedUrls = [];
  let isFailing = false;
  return {
    async openUrl(url) {
      if (isFailing) {
        throw new Error(`No app can open URL "${url}"`);
      }
      openedUrls.push(url);
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
    getOpenedUrls: () => [...openedUrls],
  };
}

function createFakeHaptics() {
  let vibrationCount = 0;
  return {
    vibrate() {
      vibrationCount += 1;
    },
    getVibrationCount: () => vibrationCount,
  };
}

/**
 * The services of one simulated phone, except the API clients and the views.
 * They import neither React Native nor the DOM, so they also run in Node.
 */
export function createFakeServices() {
  return {
    appConfig: {
      apiUrl: 'http://127.0.0.1:8080',
      appVersion: '1.0.0',
      isReleaseBuild: false,
    },
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    nfc: createFakeNfc(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  };
}
