import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.xl },
}));
