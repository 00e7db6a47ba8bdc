import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  group: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
