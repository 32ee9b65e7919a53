import {useState} from 'react';

import TextField from '../form/TextField';
import IconButton from '../IconButton';

export default function PasswordField({form, onSubmitEditing}) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      form={form}
      name="password"
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={onSubmitEditing}
      right={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
