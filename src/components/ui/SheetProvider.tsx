import { createContext, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import type { SheetProps } from './Sheet';
import { SheetLayer } from './SheetLayer';
import { useStyles } from './SheetProvider.styles';

interface SheetEntry {
  key: number;
  ownerId: string;
  props: SheetProps;
}

interface SheetStack {
  /** Adds the owner's sheet on top of the stack, or updates it if it is already open. */
  showSheet: (ownerId: string, props: SheetProps) => void;
  /** Starts the exit animation. The sheet keeps its last content until the animation ends. */
  hideSheet: (ownerId: string) => void;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/**
 * Renders the open sheets above `children`. It replaces `BottomSheetModalProvider`, whose modals
 * ignore every later `present()` once `dismiss()` has been called before they finished mounting.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const [stack] = useState<SheetStack>(() => ({
    showSheet: (ownerId, props) => setEntries((current) => upsertEntry(current, ownerId, props)),
    hideSheet: (ownerId) => setEntries((current) => closeEntry(current, ownerId)),
  }));
  const topEntry = entries.filter((entry) => entry.props.isOpen).at(-1);

  function removeEntry(entry: SheetEntry) {
    setEntries((current) => current.filter(({ key }) => key !== entry.key));
    entry.props.onClosed?.();
  }

  return (
    <SheetStackContext value={stack}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer
          {...entry.props}
          isTopmost={entry === topEntry}
          key={entry.key}
          onClosed={() => removeEntry(entry)}
        />
      ))}
    </SheetStackContext>
  );
}

export function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('useSheetStack must be called inside SheetProvider.');
  }
  return stack;
}

function upsertEntry(entries: SheetEntry[], ownerId: string, props: SheetProps): SheetEntry[] {
  const openEntry = entries.find((entry) => entry.ownerId === ownerId && entry.props.isOpen);
  if (openEntry) {
    return entries.map((entry) => (entry === openEntry ? { ...entry, props } : entry));
  }
  return [...entries, { key: (entries.at(-1)?.key ?? 0) + 1, ownerId, props }];
}

function closeEntry(entries: SheetEntry[], ownerId: string): SheetEntry[] {
  return entries.map((entry) =>
    entry.ownerId === ownerId ? { ...entry, props: { ...entry.props, isOpen: false } } : entry,
  );
}
