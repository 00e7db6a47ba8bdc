import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  container: { justifyContent: 'center' },
  icon: {
    position: 'absolute',
    right: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.background.brandTint,
  },
}));
