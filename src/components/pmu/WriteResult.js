import PmuMessage from './PmuMessage';
import WriteChecklist from './WriteChecklist';

export default function WriteResult({serial, isApplied}) {
  if (!isApplied) {
    return (
      <PmuMessage
        icon="radio-outline"
        tone="info"
        title="Saved. The PMU has not been changed."
        body="The site stays Pending device until you or a teammate applies these settings."
      />
    );
  }
  return (
    <>
      <PmuMessage
        icon="checkmark"
        tone="success"
        title="Settings applied"
        body={`${serial} has the settings. You can take the phone away.`}
      />
      <WriteChecklist />
    </>
  );
}
