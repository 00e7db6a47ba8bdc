import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xs,
    paddingEnd: spacing.lg,
    backgroundColor: colors.background.backdrop,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.header },
}));
