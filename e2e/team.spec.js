import {openTeam, sendInvite, setPassword} from './support/accountActions';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/pageActions';

test('has no Team entry for an installer', async ({company, phone, page}) => {
  await phone.signIn(company.installer);

  await phone.openTab('Account');

  await expect(page.getByRole('button', {name: /^Help/})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Team/})).toHaveCount(0);
});

test.describe('a lead', () => {
  test.beforeEach(async ({company, phone}) => {
    await phone.signIn(company.lead);
    await openTeam(phone);
  });

  test('invites a teammate, who sets a password and signs in', async ({
    mailbox,
    page,
    secondPhone,
  }) => {
    const email = 'ana@northside.example';
    await sendInvite(page, email);
    const {link} = await mailbox.waitForEmail(email);
    await secondPhone.page.goto(link);
    await secondPhone.page.getByLabel('Your name').fill('Ana Costa');
    await setPassword(secondPhone.page, 'a long first password');
    await secondPhone.restartApp();

    await secondPhone.signIn({email, password: 'a long first password'});
    await secondPhone.openTab('Account');

    await expect(secondPhone.page.getByText('Ana Costa')).toBeVisible();
  });

  test('promotes an installer, whose phone then offers Team', async ({
    company,
    page,
    secondPhone,
  }) => {
    await secondPhone.signIn(company.installer);
    await secondPhone.openTab('Account');

    await pressButton(page, 'Jo Berg, Installer');
    await pressButton(page, 'Make lead');
    await pressButton(page, 'Change role');

    await expect(
      secondPhone.page.getByRole('button', {name: /^Team/}),
    ).toBeVisible();
  });

  test('removes an installer, whose phone is signed out', async ({
    company,
    page,
    secondPhone,
  }) => {
    await secondPhone.signIn(company.installer);

    await pressButton(page, 'Jo Berg, Installer');
    await pressButton(page, 'Remove from team');
    await pressButton(page, 'Remove');

    await expect(
      secondPhone.page.getByText('You were signed out'),
    ).toBeVisible();
  });

  test('cannot remove the last lead', async ({page}) => {
    await pressButton(page, 'Sam Okafor (you), Lead');
    await pressButton(page, 'Remove from team');
    await pressButton(page, 'Remove');

    await expect(
      page.getByText('The team needs at least one lead'),
    ).toBeVisible();
  });
});
