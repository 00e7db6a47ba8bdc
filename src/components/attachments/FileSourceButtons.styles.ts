import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  sources: { flexDirection: 'row', gap: spacing.xs },
  source: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
}));
