import EmptyState from '../EmptyState';

export default function NoMatchingCustomers({onCreate}) {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matching customers"
      body="Check the spelling, or add them."
      action={{
        label: 'Add a customer',
        icon: 'add',
        variant: 'outlined',
        onPress: onCreate,
      }}
    />
  );
}
