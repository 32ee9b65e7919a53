import {useSelector} from 'react-redux';

import useSave from '../../hooks/useSave';
import {selectDependentChangeCount} from '../../store/outbox/outboxSelectors';
import {
  discardOutboxItem,
  retryOutboxItem,
} from '../../store/outbox/outboxThunks';
import {selectSendingItemId} from '../../store/sync/syncSelectors';
import formatCount from '../../utils/formatCount';
import Button from '../Button';
import SaveErrorNotice from '../SaveErrorNotice';
import ActionRow from './ActionRow';
import {canRetry, hasReachedPmu} from './changeRecovery';
import DiscardButton from './DiscardButton';

/** Retry and Discard for the outbox item `item`, in a row with `children`. */
export default function ChangeActions({item, children}) {
  const {runSave, isSaving, saveError} = useSave();
  const isSending = useSelector(
    state => selectSendingItemId(state) === item.id,
  );
  const dependentCount = useSelector(state =>
    selectDependentChangeCount(state, item),
  );

  return (
    <>
      <SaveErrorNotice error={saveError} />
      <ActionRow>
        {children}
        {canRetry(item) && (
          <Button
            compact
            variant="outlined"
            label="Retry"
            disabled={isSaving || isSending}
            onPress={() => runSave(retryOutboxItem(item.id))}
          />
        )}
        <DiscardButton
          label="Discard"
          title="Discard this change?"
          body={describeDiscard(dependentCount)}
          isOnPmu={hasReachedPmu(item)}
          isSending={isSending}
          discardThunk={discardOutboxItem(item.id)}
        />
      </ActionRow>
    </>
  );
}

function describeDiscard(dependentCount) {
  const dependents =
    dependentCount > 0
      ? `, with ${formatCount(dependentCount, 'later change')} built on it`
      : '';
  return `It will be removed from this phone${dependents}. This can't be undone.`;
}
