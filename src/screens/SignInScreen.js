import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import AccountErrorNotice from '../components/account/AccountErrorNotice';
import PasswordField from '../components/account/PasswordField';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmailField from '../components/form/EmailField';
import LaunchLayout from '../components/launch/LaunchLayout';
import Logo from '../components/Logo';
import Notice from '../components/Notice';
import {spacing} from '../constants/theme';
import useAccountForm from '../hooks/useAccountForm';
import {selectWasSignedOutByServer} from '../store/auth/authSelectors';
import {signIn} from '../store/auth/authThunks';
import {signInSchema} from '../validation/accountSchemas';

export default function SignInScreen({navigation}) {
  const dispatch = useDispatch();
  const wasSignedOutByServer = useSelector(selectWasSignedOutByServer);
  const {form, submitForm, isSubmitting, errorCode} = useAccountForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    sendRequest: credentials => dispatch(signIn(credentials)),
  });

  function openResetPassword() {
    navigation.navigate('ResetPassword', {email: form.getValues('email')});
  }

  return (
    <LaunchLayout
      footer={
        <>
          <AccountErrorNotice code={errorCode} />
          <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
        </>
      }>
      <View style={styles.logo}>
        <Logo />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Sign in
        </AppText>
        <AppText color="textSecondary">
          Set up and look after PMUs with a tap.
        </AppText>
      </View>
      {wasSignedOutByServer && (
        <Notice
          tone="warning"
          title="You were signed out"
          body="Sign in again. Changes that had not synced are kept on this phone."
        />
      )}
      <EmailField
        form={form}
        autoComplete="username"
        nextFieldName="password"
      />
      <PasswordField form={form} onSubmitEditing={submitForm} />
      <Button
        variant="text"
        label="Forgot password?"
        onPress={openResetPassword}
      />
      <View style={styles.inviteHint}>
        {!errorCode && (
          <AppText centered variant="caption" color="textSecondary">
            No account? Ask your lead for an invite.
          </AppText>
        )}
      </View>
    </LaunchLayout>
  );
}

const styles = StyleSheet.create({
  logo: {flexGrow: 1, justifyContent: 'center'},
  heading: {marginBottom: spacing.sm},
  inviteHint: {flexGrow: 1, justifyContent: 'flex-end'},
});
