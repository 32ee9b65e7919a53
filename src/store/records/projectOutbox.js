import {ITEM_STATUSES} from '../outbox/outboxItems';
import {createTableEditor} from '../persistence/tablesReducer';
import {
  projectConfirmConfiguration,
  projectSaveConfiguration,
} from './projectConfigurationItems';
import {
  projectCreateCustomer,
  projectDeleteCustomer,
  projectUpdateCustomer,
} from './projectCustomerItems';
import {projectReading, projectWriteAttempt} from './projectPmuItems';
import {
  projectCreateSite,
  projectDecommissionSite,
  projectReplacePmu,
  projectUpdateSite,
} from './projectSiteItems';

// Each function returns the rows that the server is expected to change.
const PROJECTIONS_BY_KIND = {
  createCustomer: projectCreateCustomer,
  updateCustomer: projectUpdateCustomer,
  deleteCustomer: projectDeleteCustomer,
  createSite: projectCreateSite,
  updateSite: projectUpdateSite,
  decommissionSite: projectDecommissionSite,
  replacePmu: projectReplacePmu,
  saveConfiguration: projectSaveConfiguration,
  confirmConfiguration: projectConfirmConfiguration,
  recordPmuWriteAttempt: projectWriteAttempt,
  recordReading: projectReading,
  recordSyncFailure: () => [],
};

/** Returns `serverRecords` as they will be once the server accepts `items`. */
export function projectOutbox(serverRecords, items, userId) {
  const editor = createTableEditor(serverRecords);
  for (const item of items.filter(isProjected)) {
    const projectItem = PROJECTIONS_BY_KIND[item.kind];
    projectItem(editor.tables, item, userId).forEach(editor.applyRowChange);
  }
  return editor.tables;
}

// A rejected new record stays visible, so that the installer can correct it.
function isProjected({kind, status}) {
  return (
    status !== ITEM_STATUSES.rejected ||
    kind === 'createSite' ||
    kind === 'createCustomer'
  );
}
