import TextField from './TextField';

/** A TextField for a postal address. Autofill would offer the installer's own. */
export default function AddressField(textFieldProps) {
  return (
    <TextField
      placeholder="Street, town, postcode"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
