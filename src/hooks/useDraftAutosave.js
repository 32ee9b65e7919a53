import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

/**
 * Dispatches the thunk `storeDraft(draft)` whenever the contents of `draft`
 * change, except while `isPaused`. Returns whether the last write failed.
 *
 * It is not debounced: commits run in order, so an immediate write cannot
 * recreate a draft that a later save or discard has deleted.
 */
export default function useDraftAutosave(
  draft,
  storeDraft,
  {isPaused = false} = {},
) {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const draftJson = JSON.stringify(draft);
  const previousJsonRef = useRef(draftJson);

  const handleDraftChange = useEffectEvent(() => {
    if (!isPaused) {
      dispatch(storeDraft(draft)).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }
  });

  useEffect(() => {
    if (draftJson !== previousJsonRef.current) {
      previousJsonRef.current = draftJson;
      handleDraftChange();
    }
  }, [draftJson]);

  return hasFailed;
}
