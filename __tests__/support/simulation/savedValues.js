import {selectConfigurationForm} from '../../../src/store/drafts/draftSelectors';

export function trackSavedValue(simulation, savedValue) {
  simulation.savedValues.push(savedValue);
}

/** The installer types over the setting, which releases its earlier value. */
export function forgetSavedValue(simulation, {phone, siteId, name}) {
  simulation.savedValues = simulation.savedValues.filter(
    saved =>
      saved.phone !== phone || saved.siteId !== siteId || saved.name !== name,
  );
}

/** A setting shown as saved is on the server, in the outbox or in the draft. */
export function expectSavedValuesKept({savedValues, acceptedItems}) {
  for (const {phone, siteId, name, value} of savedValues) {
    const itemValues = [...acceptedItems.values(), ...phone.getOutboxItems()]
      .filter(({payload}) => payload.siteId === siteId)
      .map(({payload}) => payload.settings?.[name]);
    const {values} = phone.select(selectConfigurationForm, siteId);
    expect([...itemValues, Number(values[name])]).toContain(value);
  }
}
