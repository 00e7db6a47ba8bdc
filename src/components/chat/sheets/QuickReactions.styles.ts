import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  button: {
    flex: 1,
    maxWidth: sizes.row,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.background.input,
  },
  ownButton: {
    borderWidth: 1.5,
    borderColor: colors.fill.accent,
    backgroundColor: colors.background.brandTint,
  },
}));
