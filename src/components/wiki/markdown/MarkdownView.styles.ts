import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  emptyState: { minHeight: 320 },
  footer: { paddingBottom: sizes.floatingButtonClearance },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs + spacing.xxs },
}));
