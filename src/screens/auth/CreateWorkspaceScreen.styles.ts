import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg + spacing.md },
  account: { alignItems: 'center', marginTop: spacing.sm },
}));
