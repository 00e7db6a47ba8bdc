import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  bubble: { gap: spacing.sm },
  task: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
}));
