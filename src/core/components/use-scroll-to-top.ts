import { useContext } from 'react';

import { ScrollRefsContext } from './above-keyboard';

/** For the page's `Scroll` around this point. */
export function useScrollToTop(): () => void {
  const scroll = useContext(ScrollRefsContext);
  return () => scroll?.area.current?.scrollTo({ y: 0, animated: false });
}
