import {LIMITS} from '../../constants/settings';
import {formatLimitRange} from '../../utils/settingsText';
import TextField from '../form/TextField';

/** `name` is a key of LIMITS. */
export default function LimitField({form, name, nextFieldName}) {
  const {label, unit, maxDecimalCount} = LIMITS[name];
  return (
    <TextField
      form={form}
      name={name}
      label={label}
      unit={unit}
      variant="valueInput"
      hint={formatLimitRange(name)}
      inputMode={maxDecimalCount === 0 ? 'numeric' : 'decimal'}
      autoComplete="off"
      nextFieldName={nextFieldName}
    />
  );
}
