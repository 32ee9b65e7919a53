import AppText from '../AppText';

export default function ScanHint() {
  return (
    <AppText centered color="textSecondary">
      Keep it still against the NFC mark.
    </AppText>
  );
}
