import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import Button from '../components/Button';
import DiscardDialog from '../components/form/DiscardDialog';
import Notice from '../components/Notice';
import SaveErrorNotice from '../components/SaveErrorNotice';
import Screen from '../components/Screen';
import SiteChangedNotice from '../components/site/SiteChangedNotice';
import SiteForm from '../components/site/SiteForm';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useRecordForm from '../hooks/useRecordForm';
import useSave from '../hooks/useSave';
import {selectSiteEditBase} from '../store/outbox/editBaseSelectors';
import {selectSiteById} from '../store/records/recordSelectors';
import {saveSiteEdit} from '../store/sites/saveSiteEdit';
import showToast from '../utils/showToast';
import {siteSchema, toSiteValues} from '../validation/siteSchema';

/** Edits `siteId`, or corrects its rejected `outboxItemId`. */
export default function EditSiteScreen({navigation, route}) {
  const {siteId} = route.params;
  const store = useStore();
  const [base] = useState(() =>
    selectSiteEditBase(store.getState(), route.params),
  );
  const {rejectedItem} = base;
  const currentSite = useSelector(state => selectSiteById(state, siteId));
  const isActive = currentSite?.status === 'active';
  const form = useRecordForm({
    schema: siteSchema,
    defaultValues: toSiteValues(base.site),
    rejectedItem,
  });
  const {isDirty} = form.formState;
  const {dialogProps, disableGuard} = useDiscardGuard(isDirty && isActive);
  const {runSave, isSaving, saveError} = useSave();

  function saveSite({customerId, newCustomer, site}) {
    runSave(saveSiteEdit(base, {...site, customerId}, newCustomer), () => {
      showToast('Site saved');
      disableGuard();
      navigation.goBack();
    });
  }

  const canSave = isActive && (isDirty || Boolean(rejectedItem));
  return (
    <Screen
      title="Edit site"
      footer={
        <>
          {!isActive && (
            <Notice
              tone="warning"
              title="This site was decommissioned"
              body="A past site can't be changed."
            />
          )}
          <SaveErrorNotice error={saveError} />
          <Button
            label="Save"
            loading={isSaving}
            disabled={!canSave}
            onPress={form.handleSubmit(saveSite)}
          />
        </>
      }>
      {isActive && <SiteChangedNotice site={currentSite} hidden={isSaving} />}
      {rejectedItem && <SaveErrorNotice error={rejectedItem.lastError} />}
      <SiteForm form={form} />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
