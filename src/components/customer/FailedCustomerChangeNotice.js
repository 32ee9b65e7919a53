import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import {selectCustomerFailedChange} from '../../store/customers/customerSyncSelectors';
import Notice from '../Notice';

export default function FailedCustomerChangeNotice({customerId}) {
  const navigation = useNavigation();
  const failedChange = useSelector(state =>
    selectCustomerFailedChange(state, customerId),
  );
  return (
    failedChange && (
      <Notice
        tone="error"
        {...getSyncErrorMessage(failedChange.lastError.code)}
        action={{
          label: 'Review the change',
          onPress: () => navigation.navigate('PendingChanges'),
        }}
      />
    )
  );
}
