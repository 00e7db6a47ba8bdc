import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md },
  incoming: { backgroundColor: colors.background.incomingBubble },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.background.outgoingBubble },
}));
