import {selectIsOutboxEmpty} from '../outbox/outboxSelectors';

/** Whether sign-out would delete outbox items or drafts. */
export function selectHasUnsyncedWork(state) {
  const {setupDrafts, configurationDrafts} = state.tables;
  return (
    !selectIsOutboxEmpty(state) ||
    Object.keys(setupDrafts).length > 0 ||
    Object.keys(configurationDrafts).length > 0
  );
}
