import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 },
}));
