import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import StorageError from '../store/persistence/StorageError';

/**
 * `runSave(thunk, onSaved)` dispatches a thunk that writes to storage and
 * passes its result to `onSaved`. A call during another one is ignored. A
 * rejection becomes `saveError`, for SaveErrorNotice.
 */
export default function useSave() {
  const dispatch = useDispatch();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState(null);
  // A second tap can arrive before `isSaving` has disabled the button.
  const isSavingRef = useRef(false);

  async function runSave(thunk, onSaved) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    setSaveError(null);
    try {
      const result = await dispatch(thunk);
      onSaved?.(result);
    } catch (error) {
      if (error instanceof StorageError) {
        setSaveError(error);
      } else {
        // Not thrown to the error boundary, which would discard the form's values.
        console.error(error);
        setSaveError({code: 'unexpected'});
      }
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return {runSave, isSaving, saveError};
}
