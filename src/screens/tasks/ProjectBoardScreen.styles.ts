import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
