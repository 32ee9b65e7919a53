import {useState} from 'react';
import {useDispatch} from 'react-redux';

import AccountErrorNotice from '../components/account/AccountErrorNotice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import EmailField from '../components/form/EmailField';
import Screen from '../components/Screen';
import useAccountForm from '../hooks/useAccountForm';
import useAnnouncement from '../hooks/useAnnouncement';
import {requestPasswordReset} from '../store/auth/authThunks';
import {resetPasswordSchema} from '../validation/accountSchemas';

const SENT_TITLE = 'Check your email';

export default function ResetPasswordScreen({navigation, route}) {
  const dispatch = useDispatch();
  const [submittedEmail, setSubmittedEmail] = useState(null);
  const {form, submitForm, isSubmitting, errorCode} = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: {email: route.params.email},
    sendRequest: async ({email}) => {
      await dispatch(requestPasswordReset(email));
      setSubmittedEmail(email);
    },
  });
  useAnnouncement(submittedEmail && SENT_TITLE);

  if (submittedEmail) {
    return (
      <Screen
        title="Reset password"
        offlineBanner={false}
        footer={
          <Button label="Back to sign in" onPress={() => navigation.goBack()} />
        }>
        <EmptyState
          icon="mail-unread-outline"
          tone="success"
          title={SENT_TITLE}
          body={`If ${submittedEmail} has an account, a link is on its way. Open it to choose a new password.`}
          action={{
            variant: 'text',
            label: 'Use another email',
            onPress: () => setSubmittedEmail(null),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reset password"
      offlineBanner={false}
      footer={
        <>
          <AccountErrorNotice code={errorCode} />
          <Button
            label="Send reset link"
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <Card>
        <AppText color="textSecondary">
          We'll email you a link to choose a new password. Setting it signs you
          out on every phone.
        </AppText>
        <EmailField
          form={form}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}
