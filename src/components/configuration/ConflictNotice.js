import {useSelector} from 'react-redux';

import {PMU_MESSAGES} from '../../constants/pmuMessages';
import {
  selectSiteById,
  selectSiteConfiguration,
} from '../../store/records/recordSelectors';
import {selectUserName} from '../../store/users/userSelectors';
import {describeSettingChanges} from '../../utils/settingsText';
import {formatDayAndTime} from '../../utils/time';
import Notice from '../Notice';

const NO_BREAK_SPACE = '\u00A0';

/** `conflict` has the shape of selectSiteConflict; `action` is Notice's. */
export default function ConflictNotice({siteId, conflict, action}) {
  const site = useSelector(state => selectSiteById(state, siteId));
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, siteId),
  );
  const authorName = useSelector(state =>
    selectUserName(state, configuration?.updatedBy),
  );

  if (!site || !configuration) {
    return null;
  }
  const {previousSettings, previousPmuSerial, isOnPmu} = conflict;
  const changes = describeSettingChanges(previousSettings, configuration);
  const isPmuReplaced = previousPmuSerial !== site.pmuSerial;
  // A replacement alone leaves the configuration, and its author, as they were.
  const hasNewVersion = changes.length > 0 || !isPmuReplaced;
  const sentences = [
    hasNewVersion && describeVersion(configuration, authorName),
    ...changes.map(describeChange),
    isPmuReplaced && `${previousPmuSerial} was replaced by ${site.pmuSerial}.`,
    'Your draft is kept.',
    isOnPmu && 'The PMU holds the settings you wrote and needs another visit.',
  ];

  return (
    <Notice
      tone="warning"
      icon="git-compare-outline"
      title={PMU_MESSAGES.conflict.title}
      body={sentences.filter(Boolean).join(' ')}
      action={action}
    />
  );
}

function describeVersion({version, createdAt}, authorName) {
  return `${authorName} saved version ${version} ${formatDayAndTime(createdAt)}.`;
}

function describeChange({label, fromText, toText}) {
  return `${label} went from ${preventLineBreaks(fromText)} to ${preventLineBreaks(toText)}.`;
}

function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
