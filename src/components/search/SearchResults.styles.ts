import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  sectionHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
