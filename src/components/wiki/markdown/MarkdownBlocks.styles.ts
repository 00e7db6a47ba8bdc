import { createThemedStyles } from '@/design/createThemedStyles';

import { READING_LINE_HEIGHT } from './MarkdownInline.styles';

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  // The padding shows only under the highlight; the negative margins cancel it.
  heading: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.md,
  },
  highlightedHeading: { backgroundColor: colors.background.brandTint },
  quote: {
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderStartWidth: 3,
    borderColor: colors.fill.accent,
  },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.xl, lineHeight: READING_LINE_HEIGHT, fontVariant: ['tabular-nums'] },
  listItemContent: { flex: 1, gap: spacing.xs },
  code: { flexGrow: 0, borderRadius: radius.md, backgroundColor: colors.background.input },
  codeContent: { padding: spacing.md },
}));
