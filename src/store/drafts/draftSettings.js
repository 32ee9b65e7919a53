import {createSelector} from '@reduxjs/toolkit';

import {diffSettings} from '../../pmu/settings';
import {configurationSchema} from '../../validation/configurationSchema';
import {toConfigurationValues} from '../../validation/configurationValues';
import {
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
    const {data: settings} = configurationSchema.safeParse({
      ...toConfigurationValues(base.settings),
      ...draft.rejectedValues,
      ...draft.typedValues,
    });
    const diff = settings ? diffSettings(base.settings, settings) : {};
    return Object.keys(diff).length > 0 ? settings : null;
  },
);
