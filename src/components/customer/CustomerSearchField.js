import SearchField from '../SearchField';

export default function CustomerSearchField({value, onChangeText}) {
  return (
    <SearchField
      label="Search customers"
      placeholder="Name, address or phone"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
