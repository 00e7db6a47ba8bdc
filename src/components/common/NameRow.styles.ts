import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
}));
