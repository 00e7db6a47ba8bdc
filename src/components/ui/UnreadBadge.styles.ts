import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.fill.unread,
  },
  muted: { backgroundColor: colors.border.divider },
}));
