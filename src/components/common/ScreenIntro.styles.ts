import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  title: { marginTop: spacing.sm },
}));
