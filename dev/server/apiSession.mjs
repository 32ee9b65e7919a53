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

  async function fetchPages(since) {
    const query = since ? `?${new URLSearchParams({since})}` : '';
    const page = await sendRequest('GET', `/sync${query}`);
    return page.hasMore ? [page, ...(await fetchPages(page.cursor))] : [page];
  }

  /** Every record of the company, in the shape of `changedRecords`. */
  async function fetchRecords() {
    const pages = await fetchPages();
    return Object.fromEntries(
      Object.keys(pages[0].changedRecords).map(type => [
        type,
        pages.flatMap(page => page.changedRecords[type]),
      ]),
    );
  }

  return {
    ...user,
    password,
    token,
    sendRequest,
    postOutboxItem,
    fetchPages,
    fetchRecords,
  };
}
