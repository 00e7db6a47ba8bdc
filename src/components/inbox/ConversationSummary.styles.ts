import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  texts: { alignSelf: 'stretch', gap: spacing.xxs },
}));
