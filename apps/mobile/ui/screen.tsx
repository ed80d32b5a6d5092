import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { type FrameProps, ScreenFrame } from './screen-frame';

export { goBack, ScreenNotice } from './screen-frame';

export interface ScreenHandle {
  scrollToTop(): void;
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
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScreenFrame {...frame}>
      {({ before, after, contentStyle }) => (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
          onContentSizeChange={followEnd ? showEnd : undefined}
        >
          {before}
          {children}
          {after}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
