import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    // No lineHeight: it shifts the text of a single-line input off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text.primary,
    minWidth: 0,
    padding: 0,
    // The container of the input draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
