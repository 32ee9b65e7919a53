import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
// Replaces Node's fetch, WebSocket, URL and AbortController with the less
// complete implementations that run on a phone.
// eslint-disable-next-line @react-native/no-deep-imports -- it has no public export
import 'react-native/Libraries/Core/setUpXHR';

/**
 * Answers each HTTP request with status 200 and, as JSON, the result of
 * `handleRequest({method, url, headers, body})`.
 */
export function installNativeNetworking(handleRequest) {
  const responseTextsByBlobId = new Map();
  let lastRequestId = 0;

  async function sendResponse(requestId, {method, url, headers, data}) {
    const body = data.string && JSON.parse(data.string);
    const result = await handleRequest({
      method,
      url,
      headers: new Headers(headers),
      body,
    });
    const text = JSON.stringify(result);
    const blob = {
      blobId: `response-${requestId}`,
      offset: 0,
      size: text.length,
    };
    responseTextsByBlobId.set(blob.blobId, text);

    const responseHeaders = {'Content-Type': 'application/json'};
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [
      requestId,
      200,
      responseHeaders,
      url,
    ]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, blob]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId]);
  }

  NativeModules.Networking.sendRequest = Platform.select({
    android(method, url, requestId, headers, data) {
      sendResponse(requestId, {method, url, headers, data});
    },
    ios(request, onRequestId) {
      lastRequestId += 1;
      onRequestId(lastRequestId);
      sendResponse(lastRequestId, request);
    },
  });
  NativeModules.FileReaderModule.readAsText = async ({blobId}) =>
    responseTextsByBlobId.get(blobId);
}
