import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import useSave from '../../hooks/useSave';
import {deleteCustomer} from '../../store/customers/customerThunks';
import showToast from '../../utils/showToast';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import SaveErrorNotice from '../SaveErrorNotice';
import DeleteRefusedSheet from './DeleteRefusedSheet';

export default function DeleteCustomerButton({customer, activeSites}) {
  const navigation = useNavigation();
  const [isRequested, setIsRequested] = useState(false);
  const {runSave, isSaving, saveError} = useSave();
  const canDelete = activeSites.length === 0;

  const cancelDeletion = () => setIsRequested(false);

  function confirmDeletion() {
    runSave(deleteCustomer(customer.id), () => {
      showToast('Customer deleted');
      navigation.goBack();
    });
  }

  return (
    <>
      <Button
        variant="destructive"
        label="Delete"
        aria-label="Delete customer"
        onPress={() => setIsRequested(true)}
      />
      <DeleteRefusedSheet
        visible={isRequested && !canDelete}
        activeSites={activeSites}
        onDismiss={cancelDeletion}
      />
      <ConfirmDialog
        destructive
        visible={isRequested && canDelete}
        title="Delete this customer?"
        body={`This erases the contact details and notes of ${customer.name} for your whole team, and can't be undone. Past sites keep the name.`}
        confirmLabel="Delete"
        loading={isSaving}
        onConfirm={confirmDeletion}
        onDismiss={cancelDeletion}>
        <SaveErrorNotice error={saveError} />
      </ConfirmDialog>
    </>
  );
}
