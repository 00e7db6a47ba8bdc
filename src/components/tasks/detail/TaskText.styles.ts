import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  text: { gap: spacing.xs + spacing.xxs },
  code: { fontFamily: fonts.monospace },
  link: { textDecorationLine: 'underline' },
  expandButton: { alignSelf: 'flex-start', marginStart: -spacing.sm },
}));
