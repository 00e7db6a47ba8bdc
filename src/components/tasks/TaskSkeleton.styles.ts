import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
}));
