import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { overflow: 'hidden', padding: 0 },
  footer: { paddingTop: spacing.sm },
}));
