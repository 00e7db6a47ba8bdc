import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  text: { gap: spacing.xs + spacing.xxs },
  expandButton: { alignSelf: 'flex-start', marginStart: -spacing.sm },
}));
