import {expect} from '@playwright/test';

import {sendApiRequest} from '../../dev/server/apiSession.mjs';

/** Empties the inbox of `mailServer` and returns a reader for it. */
export async function openMailbox({inboxUrl}) {
  await fetch(`${inboxUrl}/api/email/all`, {method: 'DELETE'});

  async function fetchEmails(recipient) {
    const emails = await sendApiRequest({url: `${inboxUrl}/api/email`});
    return emails.filter(email => email.to[0].address === recipient);
  }

  return {
    /** Resolves with the latest email to `recipient`, and its first link. */
    async waitForEmail(recipient) {
      await expect.poll(() => fetchEmails(recipient)).not.toHaveLength(0);
      const {subject, text, html} = (await fetchEmails(recipient)).at(-1);
      return {subject, text, html, link: text.match(/^https?:\S+/m)[0]};
    },
  };
}
