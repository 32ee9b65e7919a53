import Notice from '../Notice';

const FIELD_DESCRIPTIONS = {
  name: 'a matching name',
  phone: 'the same phone number',
  email: 'the same email',
};

/** `duplicate` is the result of selectLikelyDuplicate. */
export default function DuplicateCustomerNotice({duplicate, onSelect}) {
  const {customer, fieldName} = duplicate;
  return (
    <Notice
      icon="people"
      title="Already a customer?"
      body={`${customer.name} (${customer.address}) has ${FIELD_DESCRIPTIONS[fieldName]}.`}
      action={{
        label: 'Use this customer',
        onPress: () => onSelect(customer.id),
      }}
    />
  );
}
