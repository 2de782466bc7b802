// Virtualises fixed-height rows that scroll with the page around them.

import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const OVERSCAN_ROW_COUNT = 6;

/** Returns the `bodyRef` for the rows' container, and the `startIndex` and `endIndex` to render. */
export function useVisibleRows(rowHeight) {
  const bodyRef = useRef(null);
  const windowRowCount = Math.ceil(useWindowDimensions().height / rowHeight);
  const [topIndex, setTopIndex] = useState(0);

  useEffect(() => {
    function handleScroll({ target }) {
      if (!target.contains(bodyRef.current)) return;
      const { top } = bodyRef.current.getBoundingClientRect();
      setTopIndex(Math.max(0, Math.floor(-top / rowHeight)));
    }
    document.addEventListener('scroll', handleScroll, true);
    return () => document.removeEventListener('scroll', handleScroll, true);
  }, [rowHeight]);

  return {
    bodyRef,
    startIndex: Math.max(0, topIndex - OVERSCAN_ROW_COUNT),
    endIndex: topIndex + windowRowCount + OVERSCAN_ROW_COUNT,
  };
}
