import {randomUUID} from 'node:crypto';

/** Resolves with the JSON body, if any; rejects on a status other than 2xx. */
export async function sendApiRequest({url, method, token, body}) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function buildOutboxItem(kind, payload, createdAt = Date.now()) {
  return {
    id: randomUUID(),
    kind,
    createdAt: new Date(createdAt).toISOString(),
    payload,
  };
}

/** Resolves with the User record, its credentials, and API calls made as it. */
export async function signIn(server, {email, password}) {
  const {token, user} = await sendApiRequest({
    url: `${server.url}/auth/login`,
    method: 'POST',
    body: {email, password},
  });

  function sendRequest(method, path, body) {
    return sendApiRequest({url: server.url + path, method, token, body});
  }

  function postOutboxItem(kind, payload, createdAt) {
    const item = buildOutboxItem(kind, payload, createdAt);
    return sendRequest('POST', '/outbox', item);
  }

  /** Every record of the company, from all pages of the change feed. */
  async function fetchRecords() {
    let page = await sendRequest('GET', '/sync');
    const records = page.changedRecords;
    while (page.hasMore) {
      const query = new URLSearchParams({since: page.cursor});
      page = await sendRequest('GET', `/sync?${query}`);
      for (const [type, changed] of Object.entries(page.changedRecords)) {
        records[type].push(...changed);
      }
    }
    return records;
  }

  return {...user, password, token, sendRequest, postOutboxItem, fetchRecords};
}
