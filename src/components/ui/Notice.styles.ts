import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, radius }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
  },
  // The action sits beside a short message and wraps beneath a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
  action: { marginHorizontal: -spacing.sm, marginVertical: -(spacing.xs + spacing.xxs) },
  dismissButton: { margin: -spacing.md, marginStart: -spacing.xs },
}));
