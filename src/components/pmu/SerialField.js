import TextField from '../form/TextField';

/** Edits the `serial` field of `form`. Other props go to TextField. */
export default function SerialField({form, ...fieldProps}) {
  return (
    <TextField
      form={form}
      name="serial"
      label="PMU serial"
      hint="As printed on the unit's label"
      variant="monoInput"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // On iOS this keyboard also keeps "--" from becoming a dash.
      keyboardType="ascii-capable"
      {...fieldProps}
    />
  );
}
