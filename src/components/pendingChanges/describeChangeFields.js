import {formatSettingsLine} from '../../utils/settingsText';

const SERIAL_LABELS = ['PMU', 'Old PMU', 'New PMU'];

/**
 * Returns `{label, text, isSerial}` for each field of an outbox item that is
 * worth listing. `customerName` is the name for the payload's `customerId`.
 */
export default function describeChangeFields(item, customerName) {
  return Object.entries(getValuesByLabel(item, customerName))
    .filter(([, value]) => value !== undefined)
    .map(([label, value]) => ({
      label,
      text: value ?? 'Removed',
      isSerial: SERIAL_LABELS.includes(label),
    }));
}

function getValuesByLabel({kind, payload, baseSettings}, customerName) {
  const location = typeof payload.lat === 'number' ? 'Pinned' : payload.lat;
  switch (kind) {
    case 'createCustomer':
      return {Address: payload.address};
    case 'updateCustomer':
      return {
        Name: payload.name,
        Phone: payload.phone,
        Email: payload.email,
        Address: payload.address,
        Location: location,
        Notes: payload.notes,
      };
    case 'createSite':
      return {
        Customer: customerName,
        PMU: payload.pmuSerial,
        Settings: formatSettingsLine(payload.settings),
      };
    case 'confirmConfiguration':
      return {Settings: formatSettingsLine(baseSettings)};
    case 'updateSite':
      return {
        Name: payload.name,
        Customer: payload.customerId && customerName,
        Address: payload.address,
        Location: location,
      };
    case 'decommissionSite':
      return {Note: payload.note};
    case 'replacePmu':
      return {
        'Old PMU': payload.previousPmuSerial,
        'New PMU': payload.pmuSerial,
      };
    default:
      return {};
  }
}
