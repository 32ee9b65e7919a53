import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import usePullToRefresh from '../hooks/usePullToRefresh';
import ScreenList from './ScreenList';

// In screen heights. Each mounted row subscribes to the store; the default is 21.
const WINDOW_SIZE = 9;

/** A tab's ScreenList. A new `query` or a press on the tab scrolls it to the top. */
export default function SearchResultList({query, ...listProps}) {
  const refreshProps = usePullToRefresh();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <ScreenList
      ref={listRef}
      windowSize={WINDOW_SIZE}
      {...refreshProps}
      {...listProps}
    />
  );
}
