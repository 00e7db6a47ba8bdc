import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, fonts, typography }) => ({
  container: { flexShrink: 1, maxWidth: '100%' },
  code: {
    fontFamily: fonts.monospace,
    fontSize: typography.code.fontSize,
    backgroundColor: colors.background.pressed,
  },
  link: { textDecorationLine: 'underline' },
  largeEmoji: { fontSize: 40, lineHeight: 50 },
  readMore: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
