import TextField from './TextField';

/** Edits the form's `email` field. Takes TextField's props. */
export default function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
