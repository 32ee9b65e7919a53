import {sendApiRequest, signIn} from './apiSession.mjs';

async function acceptInvite(server, commandOutput, member) {
  const [, inviteLink] = commandOutput.match(/^Invite link: (\S+)$/m);
  await sendApiRequest({
    url: `${server.url}/auth/password`,
    method: 'POST',
    body: {
      token: new URL(inviteLink).searchParams.get('token'),
      name: member.name,
      password: member.password,
    },
  });
  return signIn(server, member);
}

/** Creates an invite without sending an email; resolves with the CLI's output. */
export function createInvite(server, companyId, {email, role}) {
  return server.runCommand('create-invite', {
    'company-id': companyId,
    email,
    role,
  });
}

/** Adds `{name, email, password, role}` to a company and signs the member in. */
export async function createMember(server, companyId, member) {
  const commandOutput = await createInvite(server, companyId, member);
  return acceptInvite(server, commandOutput, member);
}

/** Resolves with the signed-in `members`, of whom the first is the lead. */
export async function createCompany(server, {name, members}) {
  const [firstMember, ...otherMembers] = members;
  const commandOutput = await server.runCommand('create-company', {
    name,
    'lead-email': firstMember.email,
  });
  const lead = await acceptInvite(server, commandOutput, firstMember);
  const otherUsers = await Promise.all(
    otherMembers.map(member => createMember(server, lead.companyId, member)),
  );
  return [lead, ...otherUsers];
}
