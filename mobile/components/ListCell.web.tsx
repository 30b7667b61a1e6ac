import { useRef, type ReactNode } from 'react';
import {
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
} from 'react-native';

/**
 * On the web a sticky heading sits in a wrapper, and reports its place as 0. The
 * list then misjudges what is in view and keeps ever more rows mounted.
 */
export function ListCell({
  children,
  style,
  onLayout,
}: CellRendererProps<unknown>): ReactNode {
  const cell = useRef<View>(null);

  function reportPlace(event: LayoutChangeEvent): void {
    const wrapper = (cell.current as unknown as HTMLElement | null)
      ?.parentElement;
    const next = wrapper?.nextElementSibling;
    const { layout } = event.nativeEvent;
    if (
      wrapper &&
      next instanceof HTMLElement &&
      getComputedStyle(wrapper).position === 'sticky'
    )
      layout.y = next.offsetTop - layout.height;
    onLayout?.(event);
  }

  return (
    <View ref={cell} style={style} onLayout={reportPlace}>
      {children}
    </View>
  );
}
