import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  // An item is at least as wide as its label, so one long translation takes space from the others.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '14%',
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 42,
    height: sizes.indicator,
    borderBottomLeftRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.fill.accent,
  },
  badge: { position: 'absolute', top: -5, start: 17, width: 48, alignItems: 'flex-start' },
  label: { fontSize: 11 },
}));
