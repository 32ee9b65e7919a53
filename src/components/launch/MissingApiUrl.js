import LaunchError from './LaunchError';

export default function MissingApiUrl() {
  return (
    <LaunchError
      icon="lock-open-outline"
      title="No secure server address"
      body="This copy of Amptap was built without an HTTPS server address, so it can't sign you in. Ask whoever supplied it for a new build."
    />
  );
}
