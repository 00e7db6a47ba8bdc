import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  failure: { alignItems: 'flex-end', marginTop: spacing.xs, paddingEnd: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.lg },
}));
