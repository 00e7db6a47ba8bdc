import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  bar: {
    ...shadows.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.background.surface,
  },
  labels: { flex: 1 },
}));
