import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes, typography }) => ({
  titleField: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleInput: {
    minHeight: sizes.touchTarget,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
  bodyInput: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: spacing.xxl,
    textAlignVertical: 'top',
  },
  bodyError: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
