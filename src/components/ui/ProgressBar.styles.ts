import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border.divider,
  },
  bar: { height: '100%', borderRadius: radius.full, backgroundColor: colors.fill.accent },
}));
