const UPDATE_KINDS = ['updateCustomer', 'updateSite'];
const TAP_RESULT_KINDS = ['confirmConfiguration', 'recordReading'];

/** Whether `item` only says what one PMU holds or reported. */
export function isTapResult(item) {
  return TAP_RESULT_KINDS.includes(item.kind);
}

/** Returns the items after `item` that concern the same site or customer. */
export function findLaterItemsOfRecord(items, item) {
  return items.filter(
    other =>
      other.sequence > item.sequence &&
      getRecordId(other) === getRecordId(item),
  );
}

export function findLaterUpdates(items, item) {
  return findLaterItemsOfRecord(items, item).filter(({kind}) =>
    UPDATE_KINDS.includes(kind),
  );
}

/** Returns the items that the server can never accept without `item`. */
export function findDependentItems(items, item) {
  const laterItems = findLaterItemsOfRecord(items, item);
  switch (item.kind) {
    // A customer's sites stay: the installer can give them another customer.
    case 'createCustomer':
    case 'createSite':
      return laterItems;
    case 'replacePmu':
      return laterItems.filter(
        other =>
          isTapResult(other) &&
          other.payload.pmuSerial === item.payload.pmuSerial,
      );
    case 'saveConfiguration':
      return findConfigurationChain(laterItems, item.id);
    default:
      return [];
  }
}

function getRecordId({payload}) {
  return payload.siteId ?? payload.customerId;
}

function findConfigurationChain(laterItems, configurationId) {
  const chainIds = new Set([configurationId]);
  for (const item of laterItems) {
    if (chainIds.has(item.payload.baseConfigurationId)) {
      chainIds.add(item.id);
    }
  }
  return laterItems.filter(item => chainIds.has(item.id));
}
