import {act, screen} from '@testing-library/react-native';

import {buildApiError} from '../support/createFakeApi';
import {buildUser, INSTALLER, LEAD} from '../support/recordBuilders';
import {openTab, renderApp} from '../support/renderApp';
import {
  fillField,
  findHeading,
  pressButton,
  selectOption,
  setConnected,
} from '../support/userActions';

const INVITED_USER = buildUser({
  id: 'user-invited',
  name: '',
  email: 'ana@northside.example',
  invitePending: true,
});

async function renderTeam(methodOverrides) {
  const {server, services} = await renderApp();
  const api = Object.assign(server.api, {
    fetchTeam: jest
      .fn()
      .mockResolvedValue({members: [LEAD, INSTALLER, INVITED_USER]}),
    inviteMember: jest.fn().mockResolvedValue(INVITED_USER),
    changeMemberRole: jest.fn().mockResolvedValue(INSTALLER),
    removeMember: jest.fn().mockResolvedValue(undefined),
    ...methodOverrides,
  });
  await openTab('Account');
  await pressButton(/^Team/);
  return {api, server, services};
}

function mockRefusal(code, status) {
  return jest.fn().mockRejectedValue(buildApiError(code, status));
}

describe('the list', () => {
  test('shows a skeleton while loading', async () => {
    await renderTeam({fetchTeam: () => new Promise(() => {})});

    expect(screen.getByLabelText('Loading the team')).toBeOnTheScreen();
  });

  test('separates members from pending invites', async () => {
    await renderTeam();

    expect(await screen.findByText('Members · 2')).toBeOnTheScreen();
    expect(screen.getByText('Invited · 1')).toBeOnTheScreen();
  });

  test('can be loaded again after a failure', async () => {
    const {api} = await renderTeam({
      fetchTeam: mockRefusal('unavailable', 503),
    });
    await screen.findByText("Couldn't load the team");

    api.fetchTeam.mockResolvedValue({members: [LEAD]});
    await pressButton('Try again');

    expect(await screen.findByText('Sam Okafor (you)')).toBeOnTheScreen();
  });

  test('loads again after reconnecting', async () => {
    const {services} = await renderTeam();
    await setConnected(services, false);
    await screen.findByText('Team needs a connection');

    await setConnected(services, true);

    expect(await screen.findByText('Jo Berg')).toBeOnTheScreen();
  });

  test('closes when the user stops being a lead', async () => {
    const {server} = await renderTeam();
    await screen.findByText('Jo Berg');

    await act(async () => server.putUser({...LEAD, role: 'installer'}));

    expect(await findHeading('Account')).toBeOnTheScreen();
  });

  test('returns to Sign in when the token is refused', async () => {
    await renderTeam({fetchTeam: mockRefusal('unauthorized', 401)});

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  test('sends the normalised email and the chosen role', async () => {
    const {api} = await renderTeam();
    await pressButton('Invite a teammate');

    await fillField('Email', ' Kit@Northside.example ');
    await selectOption('Lead');
    await pressButton('Send invite');

    await screen.findByText('Invite sent');
    expect(api.inviteMember).toHaveBeenCalledWith({
      token: 'user-lead',
      email: 'kit@northside.example',
      role: 'lead',
    });
  });

  test('explains an email that is in use', async () => {
    await renderTeam({inviteMember: mockRefusal('email_in_use', 409)});
    await pressButton('Invite a teammate');

    await fillField('Email', 'jo@northside.example');
    await pressButton('Send invite');

    expect(
      await screen.findByText('This email already has an account'),
    ).toBeOnTheScreen();
  });

  test('keeps the typed email when the sheet is closed', async () => {
    await renderTeam();
    await pressButton('Invite a teammate');
    await fillField('Email', 'kit@northside.example');

    await pressButton('Close');
    await pressButton('Invite a teammate');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'kit@northside.example',
    );
  });

  test('sends a pending invite again', async () => {
    const {api} = await renderTeam();
    await pressButton('ana@northside.example, Installer');

    await pressButton('Send invite again');

    await screen.findByText('Invite sent again');
    expect(api.inviteMember).toHaveBeenCalledWith({
      token: 'user-lead',
      email: 'ana@northside.example',
      role: 'installer',
    });
  });
});

describe('a member', () => {
  test('is made a lead after confirmation', async () => {
    const {api} = await renderTeam();
    await pressButton('Jo Berg, Installer');

    await pressButton('Make lead');
    await pressButton('Change role');

    await screen.findByText('Role changed');
    expect(api.changeMemberRole).toHaveBeenCalledWith({
      token: 'user-lead',
      id: 'user-installer',
      role: 'lead',
    });
  });

  test('who is the last lead cannot be demoted', async () => {
    await renderTeam({changeMemberRole: mockRefusal('last_lead', 409)});
    await pressButton('Sam Okafor (you), Lead');

    await pressButton('Make installer');
    await pressButton('Change role');

    expect(
      await screen.findByText('The team needs at least one lead'),
    ).toBeOnTheScreen();
  });

  test('leaves the list after removal', async () => {
    const {api} = await renderTeam();
    await pressButton('Jo Berg, Installer');
    api.fetchTeam.mockResolvedValue({members: [LEAD]});

    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByText('Members · 1')).toBeOnTheScreen();
    expect(api.removeMember).toHaveBeenCalledWith({
      token: 'user-lead',
      id: 'user-installer',
    });
  });

  test('stays when the removal is cancelled', async () => {
    const {api} = await renderTeam();
    await pressButton('Jo Berg, Installer');

    await pressButton('Remove from team');
    await pressButton('Cancel');

    expect(api.removeMember).not.toHaveBeenCalled();
  });
});
