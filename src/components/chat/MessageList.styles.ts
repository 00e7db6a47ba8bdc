import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flex: 1 },
  header: { height: spacing.xxxl },
  footer: { height: spacing.sm },
}));
