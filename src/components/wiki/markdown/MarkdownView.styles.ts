import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  content: { paddingBottom: sizes.floatingButtonClearance },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs + spacing.xxs },
}));
