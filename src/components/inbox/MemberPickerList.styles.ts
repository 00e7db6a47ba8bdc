import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  picker: { gap: spacing.md },
  emptyMessage: { paddingVertical: spacing.xxl },
}));
