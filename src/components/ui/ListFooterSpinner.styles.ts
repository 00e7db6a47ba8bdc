import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { alignItems: 'center', padding: spacing.lg },
}));
