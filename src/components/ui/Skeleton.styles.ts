import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexShrink: 1, overflow: 'hidden' },
  block: { backgroundColor: colors.background.skeleton },
}));
