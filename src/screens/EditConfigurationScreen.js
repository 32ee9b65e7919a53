import {useSelector} from 'react-redux';

import ConfigurationEditor from '../components/configuration/ConfigurationEditor';
import MissingSite from '../components/siteDetail/MissingSite';
import {
  selectSiteById,
  selectSiteConfiguration,
} from '../store/records/recordSelectors';

export default function EditConfigurationScreen({route}) {
  const {siteId, restoredSettings, restoredVersion} = route.params;
  const site = useSelector(state => selectSiteById(state, siteId));
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, siteId),
  );

  if (!site || !configuration) {
    return <MissingSite />;
  }
  return (
    <ConfigurationEditor
      site={site}
      restoredSettings={restoredSettings}
      restoredVersion={restoredVersion}
    />
  );
}
