import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
