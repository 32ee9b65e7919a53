/** Each kind of outbox item that an installer makes, in their words. */
export const CHANGE_KINDS = Object.freeze({
  createCustomer: {label: 'New customer', icon: 'person-add'},
  updateCustomer: {label: 'Customer edited', icon: 'person'},
  deleteCustomer: {label: 'Customer deleted', icon: 'person-remove'},
  createSite: {label: 'New site', icon: 'home'},
  updateSite: {label: 'Site edited', icon: 'create'},
  decommissionSite: {label: 'Site decommissioned', icon: 'archive'},
  replacePmu: {label: 'PMU replaced', icon: 'swap-horizontal'},
  saveConfiguration: {label: 'Settings changed', icon: 'options'},
  confirmConfiguration: {label: 'Settings applied', icon: 'radio'},
});
