import { createContext, useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type HostInstance, type ScrollViewProps } from 'react-native';

import { spacing, useColors } from '../../theme';

/** The gap between the focused field and the edge that it is scrolled away from. */
const FIELD_MARGIN = spacing.xs;
/** Layout rounds to device pixels, so an offset this small is no hidden content. */
const EDGE_TOLERANCE = 1;

/** A field passes its view while it has the focus, again when it changes its size, and then `null`. */
export const FocusedFieldContext = createContext<(field: HostInstance | null) => void>(() => {});

type Geometry = { offset: number; viewportHeight: number; contentHeight: number };
type ScrollViewInstance = ComponentRef<typeof ScrollView>;

/** Returns the nearest offset that shows a field. Of a field taller than the viewport it shows the end. */
function getRevealingOffset({ offset, viewportHeight }: Geometry, fieldTop: number, fieldHeight: number) {
  const offsetForTop = Math.min(offset, fieldTop - FIELD_MARGIN);
  return Math.max(offsetForTop, fieldTop + fieldHeight + FIELD_MARGIN - viewportHeight, 0);
}

function Edge({ isVisible }: { isVisible: boolean }) {
  const colors = useColors();
  return <View style={[styles.edge, isVisible && { backgroundColor: colors.outlineVariant }]} />;
}

type ContentScrollViewProps = ScrollViewProps & {
  /** Buttons follow below, so content that continues behind them gets a hairline. */
  hasFooter?: boolean;
  ref?: Ref<ScrollViewInstance>;
};

/**
 * The scrolling part of a screen or sheet. It keeps the focused field in view when the keyboard takes its
 * height, which iOS does not do by itself, and draws a hairline at an edge that cuts content off.
 */
export function ContentScrollView({ hasFooter = false, ref, ...props }: ContentScrollViewProps) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const focusedField = useRef<HostInstance>(null);
  const geometry = useRef<Geometry>({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setContentAbove] = useState(false);
  const [hasContentBelow, setContentBelow] = useState(false);
  useImperativeHandle(ref, () => scrollView.current!);

  function updateGeometry(changes: Partial<Geometry>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(geometry.current, changes);
    setContentAbove(offset > EDGE_TOLERANCE);
    setContentBelow(viewportHeight > 0 && contentHeight - viewportHeight - offset > EDGE_TOLERANCE);
  }

  function revealField(field: HostInstance | null): void {
    focusedField.current = field;
    const content = scrollView.current?.getInnerViewRef();
    if (!field || !content) return;
    field.measureLayout(content, (_left, top, _width, height) => {
      const { offset, viewportHeight } = geometry.current;
      const y = getRevealingOffset(geometry.current, top, height);
      // A field with `autoFocus` gets the focus before the first layout.
      if (viewportHeight > 0 && y !== offset) scrollView.current?.scrollTo({ y });
    });
  }

  return (
    <FocusedFieldContext value={revealField}>
      <Edge isVisible={hasContentAbove} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        ref={scrollView}
        onScroll={(event) => {
          updateGeometry({ offset: event.nativeEvent.contentOffset.y });
          props.onScroll?.(event);
        }}
        onLayout={(event) => {
          updateGeometry({ viewportHeight: event.nativeEvent.layout.height });
          revealField(focusedField.current);
          props.onLayout?.(event);
        }}
        onContentSizeChange={(width, height) => {
          updateGeometry({ contentHeight: height });
          props.onContentSizeChange?.(width, height);
        }}
      />
      {hasFooter && <Edge isVisible={hasContentBelow} />}
    </FocusedFieldContext>
  );
}

const styles = StyleSheet.create({ edge: { height: StyleSheet.hairlineWidth } });
