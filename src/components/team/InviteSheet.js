import {useController} from 'react-hook-form';

import {ROLES} from '../../constants/roles';
import useAccountForm from '../../hooks/useAccountForm';
import {useInviteMemberMutation} from '../../store/team/teamApi';
import showToast from '../../utils/showToast';
import {inviteSchema} from '../../validation/accountSchemas';
import AccountErrorNotice from '../account/AccountErrorNotice';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import EmailField from '../form/EmailField';
import FormField from '../form/FormField';
import SegmentedControl from '../SegmentedControl';

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, {label}]) => ({
  value,
  label,
}));

/** Keeps its values while closed, so that a stray tap outside loses nothing. */
export default function InviteSheet({visible, onClose}) {
  const [inviteMember] = useInviteMemberMutation();
  const {form, submitForm, isSubmitting, errorCode} = useAccountForm({
    schema: inviteSchema,
    defaultValues: {email: '', role: 'installer'},
    sendRequest: sendInvite,
  });
  const {field: roleField} = useController({
    control: form.control,
    name: 'role',
  });

  async function sendInvite(invite) {
    await inviteMember(invite).unwrap();
    showToast('Invite sent');
    form.reset();
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title="Invite a teammate"
      dismissable={!isSubmitting}
      onDismiss={onClose}
      footer={
        <>
          <AccountErrorNotice code={errorCode} />
          <Button
            label="Send invite"
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <EmailField
        form={form}
        hint="They get a link to set their password."
        autoComplete="off"
      />
      <FormField label="Role" hint={ROLES[roleField.value].description}>
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
      </FormField>
    </BottomSheet>
  );
}
