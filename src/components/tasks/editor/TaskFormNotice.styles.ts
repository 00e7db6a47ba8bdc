import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));
