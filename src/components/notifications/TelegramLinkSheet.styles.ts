import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  instructions: { gap: spacing.lg },
  success: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
}));
