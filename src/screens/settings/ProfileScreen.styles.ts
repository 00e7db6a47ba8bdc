import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: 0 },
  role: { marginTop: spacing.xs },
}));
