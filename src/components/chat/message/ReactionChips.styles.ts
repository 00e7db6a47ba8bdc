import { createThemedStyles } from '@/design/createThemedStyles';

/** Extends a 28-point chip to a 44-point target. */
export const CHIP_HIT_SLOP = { top: 8, bottom: 8, left: 3, right: 3 };

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 38,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.background.incomingBubble,
    backgroundColor: colors.background.incomingBubble,
  },
  ownChip: { borderColor: colors.fill.accent, backgroundColor: colors.background.brandTint },
}));
