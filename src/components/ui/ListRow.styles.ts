import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  rowBeforeAction: { paddingEnd: spacing.xs },
  titles: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
  action: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
}));
