import {getAccountErrorMessage} from '../../constants/accountErrorMessages';
import Notice from '../Notice';

export default function AccountErrorNotice({code}) {
  return code ? (
    <Notice tone="error" {...getAccountErrorMessage(code)} />
  ) : null;
}
