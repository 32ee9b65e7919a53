import Notice from '../Notice';
import AutosaveFailureNotice from './AutosaveFailureNotice';
import ConflictNotice from './ConflictNotice';

/** `draft` is the result of useConfigurationDraft. */
export default function DraftNotices({draft, restoredVersion}) {
  const {base, conflict, isBaseStale, isResumed, hasUnconfirmedWrite} = draft;
  const isRestored = restoredVersion !== undefined;
  const isDraftExplained = conflict || isRestored || hasUnconfirmedWrite;

  return (
    <>
      {conflict && (
        <ConflictNotice
          siteId={base.siteId}
          conflict={conflict}
          action={
            isBaseStale && {
              label: 'Load latest settings',
              onPress: draft.reloadBase,
            }
          }
        />
      )}
      {hasUnconfirmedWrite && (
        <Notice
          tone="warning"
          title="Your last write was not confirmed"
          body="The PMU may have the old settings or the new ones. Apply live to be sure."
        />
      )}
      {isRestored && (
        <Notice
          icon="arrow-undo-outline"
          title={`Settings from version ${restoredVersion}`}
          body={`Not saved yet. Saving makes them version ${base.version + 1}.`}
        />
      )}
      {isResumed && !isDraftExplained && (
        <Notice
          icon="create-outline"
          title="Your draft was kept"
          body="These changes are not saved, and not on the PMU."
        />
      )}
      {draft.hasAutosaveFailed && <AutosaveFailureNotice />}
    </>
  );
}
