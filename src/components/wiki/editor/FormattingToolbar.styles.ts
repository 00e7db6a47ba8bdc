import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  toolbar: {
    borderTopWidth: 1,
    borderColor: colors.border.divider,
    backgroundColor: colors.background.surface,
  },
  tools: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  insertTask: { marginEnd: spacing.xs },
}));
