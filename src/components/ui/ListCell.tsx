import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after its row has moved
 * or been removed, and FlashList throws if the row's former index is then past the end of the data.
 */
export function ListCell({ onLayout, ref, style, children }: ListCellProps): ReactNode {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View onLayout={(event) => currentOnLayout.current?.(event)} ref={ref} style={style}>
      {children}
    </View>
  );
}
