import {openTeam, sendInvite} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {getField, pressButton} from '../support/pageActions';

const LONG_EMAIL = 'alexandra.featherstonehaugh@northside.example';

test.beforeEach(({company, phone}) => phone.signIn(company.lead));

test('Team invites', async ({phone, page, captureState}) => {
  await openTeam(phone);
  await pressButton(page, 'Invite a teammate');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState('team-invite');

  await pressButton(page, 'Close');
  await sendInvite(page, 'jo@northside.example');
  await expect(
    page.getByText('This email already has an account'),
  ).toBeVisible();
  await captureState('team-invite-refused');

  await getField(page, 'Email').fill(LONG_EMAIL);
  await pressButton(page, 'Send invite');
  await expect(page.getByText('Invited · 1')).toBeVisible();
  await captureState('team-members');

  await pressButton(page, `${LONG_EMAIL}, Installer`);
  await expect(page.getByText('Send invite again')).toBeVisible();
  await captureState('team-invited-member');
});

test('Team changes', async ({phone, page, captureState}) => {
  await openTeam(phone);
  await pressButton(page, 'Jo Berg, Installer');
  await pressButton(page, 'Make lead');
  await expect(page.getByText('Change role to Lead?')).toBeVisible();
  await captureState('team-change-role');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Remove from team');
  await expect(page.getByText('Remove from team?')).toBeVisible();
  await captureState('team-remove');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Sam Okafor (you), Lead');
  await pressButton(page, 'Make installer');
  await pressButton(page, 'Change role');
  await expect(
    page.getByText('The team needs at least one lead'),
  ).toBeVisible();
  await captureState('team-last-lead');
});

test('Team loading', async ({phone, page, captureState}) => {
  await phone.setConditions({transportMode: 'failing'});
  await openTeam(phone);
  await expect(page.getByText("Couldn't load the team")).toBeVisible();
  await captureState('team-load-failed');

  await phone.setConditions({transportMode: 'hanging'});
  await pressButton(page, 'Try again');
  await expect(page.getByLabel('Loading the team')).toBeVisible();
  await captureState('team-skeleton');

  await phone.setConditions({isOnline: false});
  await expect(page.getByText('Team needs a connection')).toBeVisible();
  await captureState('team-offline');
});
