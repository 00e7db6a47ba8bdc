import { createThemedStyles } from '@/design/createThemedStyles';

/** Taller than interface text: it eases long reading and fits a task link. */
export const READING_LINE_HEIGHT = 25;

export const useStyles = createThemedStyles(({ colors, fonts, typography }) => ({
  paragraph: { lineHeight: READING_LINE_HEIGHT },
  cell: { lineHeight: typography.body.lineHeight },
  bold: { fontFamily: fonts.bold },
  italic: { fontFamily: fonts.italic },
  boldItalic: { fontFamily: fonts.boldItalic },
  struck: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: typography.code.fontFamily,
    fontSize: typography.code.fontSize,
    backgroundColor: colors.background.input,
  },
}));
