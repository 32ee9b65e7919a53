import {useState} from 'react';

import {
  createBlankTag,
  createNonNdefTag,
  createTextTag,
} from '../../fakes/fakeTags';
import PmuRow from './PmuRow';
import Section from './Section';
import Select from './Select';
import {addPmu, createPmuTag, useSimulatedPmus} from './simulatedPmus';
import {TAP_FAULTS} from './tapFaults';

const UNSUPPORTED_TAGS = [
  {label: 'Blank tag', createTag: createBlankTag},
  {label: 'Non-NDEF tag', createTag: createNonNdefTag},
  {label: 'Corrupt record', createTag: () => createTextTag('{"serial":')},
];

export default function TagSection({isWaitingForTag, onPresentTag}) {
  const pmus = useSimulatedPmus();
  const [fault, setFault] = useState(TAP_FAULTS[0].value);

  function tapPmu(state) {
    onPresentTag(createPmuTag(state, fault), {leavesAt: fault.leavesAt});
    setFault(TAP_FAULTS[0].value);
  }

  const badge = (
    <span role="status" className={isWaitingForTag ? 'badge active' : 'badge'}>
      {isWaitingForTag
        ? 'The app is waiting for a tag'
        : 'The app is not scanning'}
    </span>
  );

  return (
    <Section title="NFC tags" badge={badge}>
      <p>
        To set up a PMU, open Scan in the app and tap a new one. When the app
        asks for it again, tap it at the top of the list.
      </p>
      <button
        className="primary"
        disabled={!isWaitingForTag}
        onClick={() => tapPmu(addPmu())}>
        Tap a new PMU
      </button>
      <ul className="pmu-list" aria-label="Simulated PMUs">
        {pmus.map(({label, state}) => (
          <PmuRow
            key={state.serial}
            label={label}
            state={state}
            canTap={isWaitingForTag}
            onTap={() => tapPmu(state)}
          />
        ))}
      </ul>
      <Select
        label="Fault on the next tap"
        options={TAP_FAULTS}
        value={fault}
        onChange={setFault}
      />
      <div className="button-group">
        {UNSUPPORTED_TAGS.map(({label, createTag}) => (
          <button
            key={label}
            disabled={!isWaitingForTag}
            onClick={() => onPresentTag(createTag())}>
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
