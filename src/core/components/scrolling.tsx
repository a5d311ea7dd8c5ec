import {
  BottomSheetFlatList,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  useContext,
  useMemo,
  useRef,
} from 'react';
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  type View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';
import { ScrollRefsContext } from './above-keyboard';

/** Inside the bottom sheet, scrolling has to share the drag with it. */
export const InSheetContext = createContext(false);

/** Scrolls edge to edge across the gutters, and ends clear of the home bar. */
function useScrollProps(given: ScrollViewProps): ScrollViewProps {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return {
    keyboardShouldPersistTaps: 'handled',
    // iOS only. On Android the page makes room.
    automaticallyAdjustKeyboardInsets: true,
    style: StyleSheet.flatten([styles.edgeToEdge, given.style]),
    contentContainerStyle: StyleSheet.flatten([
      styles.content,
      { paddingBottom },
      given.contentContainerStyle,
    ]),
  };
}

/** On a whole screen. The first paint has no more, and the rest follow. */
const VISIBLE_ROWS = 6;

/** A virtualised list for a page or the sheet. */
export function List<T>(
  props: FlatListProps<T> & { readonly ref?: Ref<FlatList<T>> }
): ReactNode {
  const isInSheet = useContext(InSheetContext);
  const Rows = isInSheet
    ? (BottomSheetFlatList as unknown as typeof FlatList)
    : FlatList;
  return (
    <Rows
      initialNumToRender={isInSheet ? VISIBLE_ROWS / 2 : VISIBLE_ROWS}
      maxToRenderPerBatch={VISIBLE_ROWS}
      // The sheet lays its list out at full height, of which it mostly shows a part.
      windowSize={isInSheet ? 3 : 5}
      {...props}
      {...useScrollProps(props)}
    />
  );
}

function PageScrollView(props: ScrollViewProps): ReactNode {
  const area = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const refs = useMemo(() => ({ area, content }), []);
  return (
    <ScrollRefsContext value={refs}>
      <ScrollView
        {...props}
        ref={area}
        innerViewRef={content as RefObject<View>}
      />
    </ScrollRefsContext>
  );
}

/** Short content for a page or the sheet, with gaps between its children. */
export function Scroll(props: ScrollViewProps): ReactNode {
  const Area = useContext(InSheetContext)
    ? (BottomSheetScrollView as unknown as typeof ScrollView)
    : PageScrollView;
  const contentContainerStyle = [styles.gaps, props.contentContainerStyle];
  return (
    <Area {...props} {...useScrollProps({ ...props, contentContainerStyle })} />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flex: 1, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
  gaps: { gap: space.md },
});
