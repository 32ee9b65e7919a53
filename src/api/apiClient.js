import createClient from 'openapi-fetch';

import ApiError, {UNREACHABLE} from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;

/** Each method resolves with the response body or rejects with an ApiError. */
export function createApiClient({baseUrl, fetch}) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({baseUrl, fetch});

  async function fetchWithTimeout(method, path, options) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request(method, path, {
        ...options,
        signal: controller.signal,
      });
    } catch (cause) {
      throw createUnreachableError(method, path, cause);
    } finally {
      clearTimeout(timer);
    }
  }

  // A Wi-Fi login page or a proxy can answer with any status. A body counts as
  // the API's only if it has `responseKey` or, on failure, an error code.
  async function sendRequest(method, path, {token, responseKey, ...options}) {
    const {data, error, response} = await fetchWithTimeout(method, path, {
      ...options,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
    });
    if (response.ok && (!responseKey || data?.[responseKey])) {
      return data;
    }
    if (typeof error?.code === 'string') {
      throw new ApiError(error, {status: response.status});
    }
    throw createUnreachableError(method, path);
  }

  return {
    logIn: ({email, password}) =>
      sendRequest('POST', '/auth/login', {
        body: {email, password},
        responseKey: 'token',
      }),
    logOut: ({token}) => sendRequest('POST', '/auth/logout', {token}),
    requestPasswordReset: ({email}) =>
      sendRequest('POST', '/auth/reset', {body: {email}}),
    fetchCurrentUser: ({token}) => sendRequest('GET', '/me', {token}),
    fetchChanges: ({token, since}) =>
      sendRequest('GET', '/sync', {
        token,
        params: {query: {since}},
        responseKey: 'changedRecords',
      }),
    sendOutboxItem: ({token, item: {id, kind, createdAt, payload}}) =>
      sendRequest('POST', '/outbox', {
        token,
        body: {id, kind, createdAt, payload},
        responseKey: 'changedRecords',
      }),
    fetchTeam: ({token}) =>
      sendRequest('GET', '/team', {token, responseKey: 'members'}),
    inviteMember: ({token, email, role}) =>
      sendRequest('POST', '/team/invite', {
        token,
        body: {email, role},
        responseKey: 'id',
      }),
    changeMemberRole: ({token, id, role}) =>
      sendRequest('PATCH', '/team/{id}', {
        token,
        params: {path: {id}},
        body: {role},
        responseKey: 'id',
      }),
    removeMember: ({token, id}) =>
      sendRequest('DELETE', '/team/{id}', {token, params: {path: {id}}}),
  };
}

function createUnreachableError(method, path, cause) {
  const message = `${method} ${path} got no response from the API`;
  return new ApiError({code: UNREACHABLE, message}, {cause});
}
