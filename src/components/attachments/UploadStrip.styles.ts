import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius, shadows }) => ({
  strip: {
    ...shadows.sm,
    gap: spacing.sm,
    overflow: 'hidden',
    paddingBottom: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.background.surface,
  },
  tiles: { paddingStart: spacing.md },
  error: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  errorMessage: { flex: 1 },
}));
