import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import {ITEM_STATUSES} from '../../store/outbox/outboxItems';
import Notice from '../Notice';
import {hasReachedPmu} from './changeRecovery';
import RevisitNotice from './RevisitNotice';

/** The reason why `item` is out of retries or was rejected. */
export default function ChangeFailure({item, announced = false}) {
  return (
    <>
      <Notice
        tone="error"
        announced={announced}
        {...getSyncErrorMessage(item.lastError.code)}
      />
      {item.status === ITEM_STATUSES.rejected && hasReachedPmu(item) && (
        <RevisitNotice body="Unless this change syncs, the PMU needs another visit." />
      )}
    </>
  );
}
