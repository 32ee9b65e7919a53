import {useCallback, useState} from 'react';

/**
 * Returns `throwToErrorBoundary(error)`, for an unexpected promise rejection.
 * An error boundary catches only what is thrown during rendering.
 */
export default function useThrowToErrorBoundary() {
  const [rejection, setRejection] = useState(null);
  if (rejection) {
    throw rejection.error;
  }
  return useCallback(error => setRejection({error}), []);
}
