/** Starts MailDev on loopback: an SMTP server and an inbox for what it receives. */
export async function startMailServer({smtpPort, inboxPort}) {
  // Playwright compiles static imports to require(), which maildev does not export.
  const {MailDev} = await import('maildev');
  const mailDev = new MailDev({
    ip: '127.0.0.1',
    smtp: smtpPort,
    webIp: '127.0.0.1',
    web: inboxPort,
    silent: true,
  });
  await mailDev.start();

  return {
    smtpPort,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    stop: () => mailDev.stop(),
  };
}
