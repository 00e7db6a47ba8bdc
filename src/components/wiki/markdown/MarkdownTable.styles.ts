import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border.divider,
    borderRadius: radius.md,
    backgroundColor: colors.background.surface,
  },
  content: { flexGrow: 1 },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border.divider },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.background.input },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
