import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { gap: spacing.xxl, padding: spacing.lg },
  section: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
}));
