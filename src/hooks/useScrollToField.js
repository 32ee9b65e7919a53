import {createContext, useContext} from 'react';

export const ScrollToFieldContext = createContext(() => {});

/**
 * Returns `scrollToField(view)`, which keeps `view` visible in the enclosing
 * FormScrollView until it is called again with another view or with null.
 */
export default function useScrollToField() {
  return useContext(ScrollToFieldContext);
}
