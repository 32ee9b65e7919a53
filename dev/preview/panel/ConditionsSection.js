import {useState} from 'react';

import {TRANSPORT_MODES} from '../../fakes/fakeTransport';
import {loadConditions} from '../phone/conditions';
import Section from './Section';
import Select from './Select';

const CONDITION_FIELDS = [
  {
    name: 'isOnline',
    label: 'Connection',
    options: [
      {label: 'Online', value: true},
      {label: 'Airplane mode', value: false},
    ],
  },
  {
    name: 'transportMode',
    label: 'Requests',
    options: [
      {label: 'Normal', value: TRANSPORT_MODES.normal},
      {label: 'Slow', value: TRANSPORT_MODES.slow},
      {label: 'Time out', value: TRANSPORT_MODES.hanging},
      {label: 'Fail with 503', value: TRANSPORT_MODES.failing},
      {label: 'Server unreachable', value: TRANSPORT_MODES.unreachable},
      {label: 'Response lost', value: TRANSPORT_MODES.responseLost},
      {label: 'Wi-Fi login page', value: TRANSPORT_MODES.captivePortal},
    ],
  },
  {
    name: 'nfcAvailability',
    label: 'NFC',
    options: [
      {label: 'On', value: 'enabled'},
      {label: 'Off', value: 'disabled'},
      {label: 'Absent', value: 'unsupported'},
    ],
  },
  {
    name: 'locationStatus',
    label: 'Location',
    options: [
      {label: 'Allowed', value: 'located'},
      {label: 'Denied', value: 'denied'},
      {label: 'Blocked in Settings', value: 'blocked'},
      {label: 'Times out', value: 'timedOut'},
      {label: 'Unavailable', value: 'unavailable'},
    ],
  },
  {
    name: 'areStorageWritesFailing',
    label: 'Storage',
    options: [
      {label: 'Working', value: false},
      {label: 'Writes fail', value: true},
    ],
  },
  {
    name: 'hasMapToken',
    label: 'Map token',
    options: [
      {label: 'Set', value: true},
      {label: 'Missing', value: false},
    ],
    // The token is a build setting, so the app does not watch it.
    requiresRestart: true,
  },
];

export default function ConditionsSection({onChange, onRestart}) {
  const [conditions, setConditions] = useState(loadConditions);

  function changeCondition({name, requiresRestart}, value) {
    onChange({[name]: value});
    setConditions(loadConditions());
    if (requiresRestart) {
      onRestart();
    }
  }

  return (
    <Section title="Conditions">
      {CONDITION_FIELDS.map(field => (
        <Select
          key={field.name}
          label={field.label}
          options={field.options}
          value={conditions[field.name]}
          onChange={value => changeCondition(field, value)}
        />
      ))}
    </Section>
  );
}
