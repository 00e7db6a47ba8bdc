import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.avatar.sm },
  texts: { flex: 1, gap: spacing.xxs },
  progress: { gap: spacing.sm },
}));
