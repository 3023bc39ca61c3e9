import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { getFocusedInput } from '../../utils/getFocusedInput';

type SheetScrollViewProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** In points: the hint or error line below an input. */
const INPUT_BOTTOM_MARGIN = 32;

/** The keyboard shrinks a sheet's viewport, so this scrolls the focused input back into it. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;

    getFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + INPUT_BOTTOM_MARGIN - viewportHeight;
      if (hiddenHeight <= 0) return;
      scrollRef.current?.scrollTo({ y: Math.min(hiddenHeight, top), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
