import {test as baseTest, expect} from '@playwright/test';

import {startMailServer} from '../../dev/server/mailServer.mjs';
import {findFreePort, startTestServer} from '../../dev/server/testServer.mjs';
import {captureState} from './captureState';
import {createTestCompany} from './company';
import {watchConsoleErrors} from './consoleErrors';
import {openMailbox} from './mailbox';
import {startPhone} from './phone.mjs';

async function providePhone(page, server, provide) {
  const consoleErrors = watchConsoleErrors(page);
  try {
    const phone = await startPhone(page, {
      previewUrl: process.env.E2E_PREVIEW_URL,
      apiUrl: server.url,
    });
    await provide({...phone, allowConsoleError: consoleErrors.allowPattern});
  } finally {
    expect(consoleErrors.getUnexpectedErrors(), 'console errors').toEqual([]);
  }
}

export const test = baseTest.extend({
  mailServer: [
    async ({}, provide) => {
      const mailServer = await startMailServer({
        smtpPort: await findFreePort(),
        inboxPort: await findFreePort(),
      });
      await provide(mailServer);
      await mailServer.stop();
    },
    {scope: 'worker'},
  ],

  // Emails and active serials are unique across companies, and rate limits are
  // per process, so only a server of its own isolates a test.
  server: [
    async ({mailServer}, provide) => {
      const server = await startTestServer({
        smtpPort: mailServer.smtpPort,
        corsOrigins: [process.env.E2E_PREVIEW_URL],
      });
      await provide(server);
      await server.destroy();
    },
    // An automatic fixture outlives the pages that are connected to it.
    {auto: true},
  ],

  company: async ({server}, provide) => {
    await provide(await createTestCompany(server));
  },

  mailbox: async ({mailServer}, provide) => {
    await provide(await openMailbox(mailServer));
  },

  phone: ({page, server}, provide) => providePhone(page, server, provide),

  secondPage: async ({browser}, provide) => {
    const page = await browser.newPage();
    await provide(page);
    await page.close();
  },

  secondPhone: ({secondPage, server}, provide) =>
    providePhone(secondPage, server, provide),

  captureState: ({page}, provide) => provide(name => captureState(page, name)),
});

export {expect};
