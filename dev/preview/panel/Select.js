/** `options` are `{label, value}`, and a value can be of any type. */
export default function Select({label, options, value, onChange}) {
  return (
    <label className="row">
      {label}
      <select
        value={options.findIndex(option => option.value === value)}
        onChange={event => onChange(options[event.target.value].value)}>
        {options.map((option, index) => (
          <option key={option.label} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
