import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

/** Leaves room under a field for its hint or error. */
const FOOTROOM = 40;

/**
 * Fills its parent, less whatever the keyboard covers. Neither iOS nor an edge-to-edge Android
 * shrinks the window.
 */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  // KeyboardAvoidingView never hears of a keyboard that was already open.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // It also takes its parent to start at the top of the window.
  const measure = (): void =>
    frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  return (
    <View ref={frame} onLayout={measure} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} {...props} />
    </View>
  );
}

type FormScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Keeps the field being typed in on show when the keyboard takes its room. */
export function FormScroll({ ref, ...props }: FormScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const field = useRef<HostInstance>(null);
  const scrolledTo = useRef(0);
  useImperativeHandle(ref, () => scroll.current as ScrollView);

  const showField = (room: number): void => {
    const frame = scroll.current?.getNativeScrollRef();
    if (!frame) return;
    field.current?.measureLayout(frame, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + FOOTROOM - room);
      if (y > scrolledTo.current) scroll.current?.scrollTo({ y });
    });
  };
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onFocus={(event) => {
        // A dialog's field is no concern of the screen beneath it.
        event.stopPropagation();
        field.current = event.target as HostInstance;
      }}
      onBlur={({ target }) => {
        if (field.current === target) field.current = null;
      }}
      onScroll={({ nativeEvent }) => {
        scrolledTo.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => showField(nativeEvent.layout.height)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
