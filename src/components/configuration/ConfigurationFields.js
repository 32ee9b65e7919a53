import {useWatch} from 'react-hook-form';

import Card from '../Card';
import CopySettingsButton from './CopySettingsButton';
import FieldPair from './FieldPair';
import LimitField from './LimitField';
import TariffFields from './TariffFields';

/**
 * Edits a configurationSchema `form`. `siteId` is the site being
 * edited, if it exists yet.
 */
export default function ConfigurationFields({form, siteId}) {
  const tariffMode = useWatch({control: form.control, name: 'tariffMode'});
  return (
    <>
      <Card>
        <FieldPair>
          <LimitField
            form={form}
            name="maxLoadAmps"
            nextFieldName="gridLimitKw"
          />
          <LimitField
            form={form}
            name="gridLimitKw"
            nextFieldName="backupReservePct"
          />
        </FieldPair>
        <LimitField
          form={form}
          name="backupReservePct"
          nextFieldName={tariffMode === 'timeOfUse' ? 'peakStart' : undefined}
        />
      </Card>
      <TariffFields form={form} />
      <CopySettingsButton form={form} excludedSiteId={siteId} />
    </>
  );
}
