import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
}));
