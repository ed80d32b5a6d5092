import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type FrameProps, ScreenFrame } from './screen-frame';

export { goBack, ScreenNotice } from './screen-frame';

export interface ScreenHandle {
  scrollToTop(): void;
  /** Scrolls to a part of the page, such as the first field with an error. */
  reveal(view: View): void;
}

interface ScreenProps extends FrameProps {
  /** Keeps the end in view as content grows, as a chat does. */
  followEnd?: boolean;
  ref?: Ref<ScreenHandle>;
  children: ReactNode;
}

/** A titled page whose children scroll, 16 dp apart. */
export function Screen({ followEnd, ref, children, ...frame }: ScreenProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated: false });
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollTo(0),
    reveal(view) {
      if (content.current) view.measureLayout(content.current, (_, y) => scrollTo(y));
    },
  }));
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScreenFrame {...frame}>
      {({ before, after, contentStyle }) => (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fill}
          onContentSizeChange={followEnd ? showEnd : undefined}
        >
          <View ref={content} collapsable={false} style={contentStyle}>
            {before}
            {children}
            {after}
          </View>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
