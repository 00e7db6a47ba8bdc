import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.background.input,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
  clearButton: { marginEnd: -spacing.md },
}));
