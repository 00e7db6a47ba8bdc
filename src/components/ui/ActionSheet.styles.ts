import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
}));
