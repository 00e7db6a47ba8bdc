import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  progressBar: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  itemText: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.md,
  },
  doneText: { textDecorationLine: 'line-through' },
  addIcon: { width: sizes.touchTarget, alignItems: 'center' },
  input: { flex: 1, minWidth: 0, minHeight: sizes.row },
}));
