import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
