import { useRef } from 'react';

/**
 * Scrolls a focused field into view when the keyboard shrinks its Screen. Spread `scrollProps` on
 * the Screen. Of `fieldProps`, `onLayout` belongs on the direct child that holds the field.
 */
export function useFieldAboveKeyboard() {
  const scrollRef = useRef(null);
  const fieldTopRef = useRef(0);
  const isFocusedRef = useRef(false);

  function revealField() {
    if (isFocusedRef.current) scrollRef.current.scrollTo({ y: fieldTopRef.current });
  }

  return {
    scrollProps: { ref: scrollRef, onLayout: revealField },
    fieldProps: {
      onLayout: ({ nativeEvent }) => void (fieldTopRef.current = nativeEvent.layout.y),
      onFocus: () => void (isFocusedRef.current = true),
      onBlur: () => void (isFocusedRef.current = false),
    },
  };
}
