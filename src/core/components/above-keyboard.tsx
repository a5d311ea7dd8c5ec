import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useRef,
} from 'react';
import { Keyboard, type ScrollView, View, type ViewProps } from 'react-native';

interface ScrollRefs {
  readonly area: RefObject<ScrollView | null>;
  readonly content: RefObject<View | null>;
}

/** The page's `Scroll` around this point. */
export const ScrollRefsContext = createContext<ScrollRefs | null>(null);

interface Props extends ViewProps {
  /** Whether the field in it shows suggestions. */
  readonly isOpen: boolean;
}

/**
 * Scrolls a field to the top when its suggestions appear. The system keeps
 * only the field itself clear of the keyboard.
 */
export function AboveKeyboard({ isOpen, ...props }: Props): ReactNode {
  const scroll = useContext(ScrollRefsContext);
  const view = useRef<View>(null);
  function scrollToField(): void {
    if (!isOpen || !Keyboard.isVisible() || !scroll?.content.current) return;
    view.current?.measureLayout(scroll.content.current, (_, y) =>
      scroll.area.current?.scrollTo({ y })
    );
  }
  return <View {...props} ref={view} onLayout={scrollToField} />;
}
