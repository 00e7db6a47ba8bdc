import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1 },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background.backdrop,
  },
}));

export const useBubbleStyles = createThemedStyles(({ spacing, radius }) => ({
  grid: { gap: spacing.xxs, overflow: 'hidden', borderRadius: radius.md },
  row: { flexDirection: 'row', gap: spacing.xxs },
  tile: {},
}));

export const useTaskStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { borderWidth: 1, borderColor: colors.border.divider, borderRadius: radius.lg },
}));
