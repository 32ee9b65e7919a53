import useServices from '../../hooks/useServices';
import AppText from '../AppText';

export default function AppVersion() {
  const {appConfig} = useServices();
  return (
    <AppText centered variant="caption" color="textSecondary">
      Amptap {appConfig.appVersion}
    </AppText>
  );
}
