import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  rowLines: { flex: 1, gap: spacing.md },
  lines: { gap: spacing.md },
  cardFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  paragraph: { paddingBottom: spacing.lg },
}));
