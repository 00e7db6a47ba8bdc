import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: colors.background.brandTint },
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: { paddingEnd: spacing.xs },
}));
