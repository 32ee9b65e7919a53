import showToast from './showToast';

/** Opens the settings page of `service`, the NFC or location service. */
export default async function openSystemSettings(service) {
  try {
    await service.openSettings();
  } catch {
    showToast("Couldn't open Settings", 'error');
  }
}
