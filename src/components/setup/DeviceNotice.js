import {useState} from 'react';
import {useStore} from 'react-redux';

import {selectUnconfirmedWrite} from '../../store/drafts/draftSelectors';
import Notice from '../Notice';

/** Warns of the state of `device`. Continuing the setup counts as consent. */
export default function DeviceNotice({device}) {
  const {serial, reading} = device;
  const store = useStore();
  // A snapshot, because a write in progress is also stored as unconfirmed.
  const [unconfirmedWrite] = useState(() =>
    selectUnconfirmedWrite(store.getState(), serial),
  );

  if (reading?.reportedDeviceVersion > 0) {
    return (
      <Notice
        title="This PMU already has settings"
        body="Saving this setup replaces them."
      />
    );
  }
  if (unconfirmedWrite) {
    return (
      <Notice
        tone="warning"
        title="The last write was not confirmed"
        body="Save this setup again to be sure of the PMU's settings."
      />
    );
  }
  return (
    !reading && (
      <Notice
        title="This PMU has not been read"
        body="Check the serial against the unit's label."
      />
    )
  );
}
