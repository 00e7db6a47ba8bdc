import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
}));
