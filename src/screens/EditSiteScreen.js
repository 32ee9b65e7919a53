import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import Button from '../components/Button';
import CustomerChooser from '../components/customer/CustomerChooser';
import RefusedSerialCard from '../components/editSite/RefusedSerialCard';
import SiteChangedNotice from '../components/editSite/SiteChangedNotice';
import DiscardDialog from '../components/form/DiscardDialog';
import LocationField from '../components/map/LocationField';
import Notice from '../components/Notice';
import SaveErrorNotice from '../components/SaveErrorNotice';
import Screen from '../components/Screen';
import SiteFields from '../components/site/SiteFields';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useRecordForm from '../hooks/useRecordForm';
import useSave from '../hooks/useSave';
import {selectSiteEditBase} from '../store/outbox/editBaseSelectors';
import {selectSiteById} from '../store/records/recordSelectors';
import {saveSiteEdit} from '../store/sites/saveSiteEdit';
import {selectActiveSiteBySerial} from '../store/sites/siteSelectors';
import showToast from '../utils/showToast';
import {serialSchema} from '../validation/serialSchema';
import {siteSchema, toSiteValues} from '../validation/siteSchema';

const editSiteSchema = siteSchema.and(serialSchema);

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
    schema: editSiteSchema,
    defaultValues: {...toSiteValues(base.site), serial: base.site.pmuSerial},
    rejectedItem,
  });
  const {isDirty} = form.formState;
  const {dialogProps, disableGuard} = useDiscardGuard(isDirty && isActive);
  const {runSave, isSaving, saveError} = useSave();

  function saveSite({customerId, newCustomer, site, serial}) {
    const siteWithSerial = selectActiveSiteBySerial(store.getState(), serial);
    if (serial !== base.site.pmuSerial && siteWithSerial) {
      const message = `This PMU is on ${siteWithSerial.name}`;
      form.setError('serial', {message}, {shouldFocus: true});
      return;
    }
    const fields = {...site, customerId, pmuSerial: serial};
    runSave(saveSiteEdit(base, fields, newCustomer), () => {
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
          <SaveErrorNotice error={saveError} />
          <Button
            label="Save"
            loading={isSaving}
            disabled={!canSave}
            onPress={form.handleSubmit(saveSite)}
          />
        </>
      }>
      {isActive ? (
        <SiteChangedNotice site={currentSite} hidden={isSaving} />
      ) : (
        <Notice
          tone="warning"
          title="This site was decommissioned"
          body="A past site can't be changed."
        />
      )}
      {isActive && rejectedItem && (
        <>
          <SaveErrorNotice error={rejectedItem.lastError} />
          <RefusedSerialCard form={form} item={rejectedItem} />
        </>
      )}
      <CustomerChooser form={form} />
      <SiteFields form={form} />
      <LocationField form={form} />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
