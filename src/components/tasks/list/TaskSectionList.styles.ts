import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingButtonClearance },
  emptyContent: { flexGrow: 1 },
  emptySection: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border.divider,
    borderRadius: radius.lg,
  },
}));
