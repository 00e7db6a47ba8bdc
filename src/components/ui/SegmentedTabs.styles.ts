import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  tabList: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border.divider },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: -1,
    height: sizes.indicator,
    backgroundColor: colors.fill.accent,
  },
}));
