import Notice from '../Notice';

export default function AutosaveFailureNotice() {
  return (
    <Notice
      tone="error"
      title="Couldn't keep a draft on this phone"
      body="What you typed will be lost if the app closes. Free up some storage space."
    />
  );
}
