import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flex: 1, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
}));
