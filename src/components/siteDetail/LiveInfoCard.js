import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectConfirmedSettings} from '../../store/sites/syncStateSelectors';
import AppText from '../AppText';
import SettingsSummary from '../configuration/SettingsSummary';
import ListCard from '../ListCard';
import Notice from '../Notice';
import LastReading from './LastReading';
import ReadPmuButton from './ReadPmuButton';

export default function LiveInfoCard({site, canRead}) {
  const confirmedSettings = useSelector(state =>
    selectConfirmedSettings(state, site.id),
  );
  return (
    <ListCard>
      <View style={styles.content}>
        <LastReading site={site} />
        <Divider bold />
        {confirmedSettings ? (
          <>
            <AppText variant="caption" color="textSecondary">
              Settings confirmed on the PMU
            </AppText>
            <SettingsSummary settings={confirmedSettings} />
          </>
        ) : (
          <Notice
            tone="neutral"
            icon="help-circle"
            title="The settings on the PMU are not confirmed"
            announced={false}
          />
        )}
      </View>
      {canRead && <ReadPmuButton serial={site.pmuSerial} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
