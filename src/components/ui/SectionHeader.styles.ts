import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 36 },
  title: { flexShrink: 1 },
  action: { marginStart: 'auto', marginEnd: -spacing.sm },
}));
