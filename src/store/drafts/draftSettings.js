import {createSelector} from '@reduxjs/toolkit';

import {
  configurationSchema,
  matchesSettings,
} from '../../validation/configurationSchema';
import {
  getDraftValues,
  selectConfigurationBase,
  selectConfigurationDraft,
} from './draftSelectors';

/** The settings that a site's draft would save; null if invalid or unchanged. */
export const selectDraftSettings = createSelector(
  [selectConfigurationBase, selectConfigurationDraft],
  (base, draft) => {
    if (!base || !draft) {
      return null;
    }
    const values = getDraftValues(base, draft);
    const {success, data: settings} = configurationSchema.safeParse(values);
    return success && !matchesSettings(values, base.settings) ? settings : null;
  },
);
