import {useSelector} from 'react-redux';

import {selectSitesWithSimilarSerial} from '../../store/sites/siteSearch';
import Notice from '../Notice';

/** Warns of a used PMU, or of a typed serial that resembles one in use. */
export default function NewPmuNotice({device}) {
  const {serial, reading} = device;
  const similarSite = useSelector(state =>
    selectSitesWithSimilarSerial(state, serial).find(
      site => site.pmuSerial !== serial,
    ),
  );

  if (reading) {
    return (
      reading.reportedDeviceVersion > 0 && (
        <Notice
          title="This PMU already has settings"
          body="You will be asked before they are overwritten."
        />
      )
    );
  }
  return (
    similarSite && (
      <Notice
        tone="warning"
        title="Check the serial"
        body={`It resembles ${similarSite.pmuSerial}, which is installed at ${similarSite.name}.`}
      />
    )
  );
}
