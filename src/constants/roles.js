export const ROLES = {
  installer: {
    label: 'Installer',
    description:
      'An installer sets up PMUs and looks after sites and customers.',
  },
  lead: {
    label: 'Lead',
    description:
      'A lead does everything an installer does, and also invites and removes people.',
  },
};
