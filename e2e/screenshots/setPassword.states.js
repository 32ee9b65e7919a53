import {setPassword} from '../support/accountActions';
import {expect, test} from '../support/fixtures';

test('Invite link', async ({company, mailbox, page, captureState}) => {
  const email = 'ana@northside.example';
  await company.lead.sendRequest('POST', '/team/invite', {
    email,
    role: 'installer',
  });
  const {html, link} = await mailbox.waitForEmail(email);
  await page.setContent(html);
  await captureState('email-invite');

  await page.goto(link);
  await captureState('set-password-invite');

  await page.getByLabel('Your name').fill('Ana Costa');
  await page.getByLabel('New password').fill('short');
  // submit() skips the browser's length check, so the server's message shows.
  await page.locator('form').evaluate(form => form.submit());
  await expect(page.getByLabel('New password')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await captureState('set-password-too-short');

  await setPassword(page, 'a long first password');
  await captureState('set-password-done');

  await page.goto(link);
  await expect(page.getByRole('heading', {name: /expired/})).toBeVisible();
  await captureState('set-password-link-used');
});

test('Reset link', async ({company, mailbox, page, captureState}) => {
  const {email} = company.lead;
  await company.lead.sendRequest('POST', '/auth/reset', {email});
  const {html, link} = await mailbox.waitForEmail(email);
  await page.setContent(html);
  await captureState('email-reset');

  await page.goto(link);
  await captureState('set-password-reset');
});
