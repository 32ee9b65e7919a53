import {getSyncErrorMessage} from '../constants/syncErrorMessages';
import Notice from './Notice';

/** Shows the `saveError` of useSave, or nothing while it is null. */
export default function SaveErrorNotice({error}) {
  return error && <Notice tone="error" {...getSyncErrorMessage(error.code)} />;
}
