import { createThemedStyles } from '@/design/createThemedStyles';

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

export const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  card: {
    ...shadows.sm,
    maxHeight: sizes.touchTarget * VISIBLE_ROW_COUNT + spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.background.surface,
  },
  list: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
}));
