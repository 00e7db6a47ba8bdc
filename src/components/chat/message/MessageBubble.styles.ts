import { createThemedStyles } from '@/design/createThemedStyles';

export const BUBBLE_PADDING = 12;

export const useStyles = createThemedStyles(({ colors, fonts, radius, shadows, spacing }) => ({
  bubble: {
    ...shadows.sm,
    gap: spacing.xxs,
    paddingHorizontal: BUBBLE_PADDING,
    paddingVertical: spacing.sm - 1,
    borderRadius: radius.lg,
    backgroundColor: colors.background.incomingBubble,
  },
  outgoing: { backgroundColor: colors.background.outgoingBubble },
  firstIncoming: { borderTopStartRadius: radius.sm },
  firstOutgoing: { borderTopEndRadius: radius.sm },
  attachments: { marginTop: spacing.xs, marginBottom: spacing.xxs },
  content: { gap: spacing.xxs },
  // The footer shares a short text's line and wraps beneath a longer text.
  inlineContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  deletedText: { fontFamily: fonts.italic },
  footer: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
