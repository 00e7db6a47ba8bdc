import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  container: { gap: spacing.sm },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.background.brandTint,
  },
  code: { flex: 1, letterSpacing: 3 },
}));
