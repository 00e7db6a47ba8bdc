import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  titles: { flex: 1 },
  // Aligns the last icon, not its touch target, with the screen margin.
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -(spacing.sm + spacing.xxs) },
}));
