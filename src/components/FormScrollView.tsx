import {createContext, useRef, type ReactElement, type RefObject} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';
import {spacing} from '../theme/tokens';

/** A field inside a `FormScrollView` stores its view here while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({
  current: null,
});

/**
 * Scrolls the focused field into view, with its hint or error, when the
 * keyboard reduces the viewport.
 */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const focusedField = useRef<View>(null);
  const offsetY = useRef(0);

  function scrollToFocusedField(): void {
    focusedField.current?.measureInWindow((_x, top, _width, height) => {
      scrollView.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_viewportX, viewportTop, _, viewportHeight) => {
          const overflow =
            top + height + spacing.md - (viewportTop + viewportHeight);
          // A field that is taller than the viewport keeps its label visible.
          const distance = Math.min(overflow, top - viewportTop);
          if (distance > 0) {
            scrollView.current?.scrollTo({y: offsetY.current + distance});
          }
        });
    });
  }

  return (
    <FocusedFieldContext value={focusedField}>
      <ScrollView
        {...props}
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          offsetY.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={scrollToFocusedField}
      />
    </FocusedFieldContext>
  );
}
