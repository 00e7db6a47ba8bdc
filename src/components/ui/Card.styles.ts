import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  card: {
    padding: spacing.md + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border.divider,
    borderRadius: radius.lg,
    backgroundColor: colors.background.surface,
  },
}));
