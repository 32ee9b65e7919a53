/** The badge of each sync state, with the description that Help shows. */
export const SYNC_BADGES = Object.freeze({
  synced: {
    label: 'Synced',
    tone: 'success',
    icon: 'checkmark-circle',
    description: 'The PMU confirmed the settings, and your team can see them.',
  },
  pending: {
    label: 'Pending',
    tone: 'warning',
    icon: 'time',
    description:
      'A change is saved on this phone. It goes to your team as soon as there is a connection.',
  },
  pendingDevice: {
    label: 'Pending device',
    tone: 'info',
    icon: 'radio',
    description:
      "The PMU has not confirmed the site's settings. Anyone on your team can apply them with a tap.",
  },
  failed: {
    label: 'Failed',
    tone: 'error',
    icon: 'alert-circle',
    description:
      "A change didn't reach your team. It is kept on this phone: open the site to see what to do.",
  },
});

/** The badge of each status that a PMU reports. */
export const PMU_STATUS_BADGES = Object.freeze({
  ok: {label: 'OK', tone: 'success', icon: 'pulse'},
  fault: {label: 'Fault', tone: 'error', icon: 'warning'},
  unknown: {label: 'Unknown', tone: 'neutral', icon: 'help-circle'},
});

export const SITE_STATUS_LABELS = Object.freeze({
  active: 'Active',
  decommissioned: 'Decommissioned',
});
