import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../theme';

type Reveal = (view: View | null) => void;

const RevealContext = createContext<Reveal>(() => {});

/** Scrolls the page or sheet around a view to that view. */
export function useReveal(): Reveal {
  return useContext(RevealContext);
}

export function Scroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView & { getInnerViewRef(): View }>(null);
  const reveal = useCallback<Reveal>((view) => {
    const page = scroller.current;
    if (!page) return;
    view?.measureLayout(page.getInnerViewRef(), (_, top) =>
      page.scrollTo({ y: Math.max(0, top - space.block) }),
    );
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </RevealContext>
  );
}
