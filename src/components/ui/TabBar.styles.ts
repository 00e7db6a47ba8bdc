import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border.divider,
    backgroundColor: colors.background.surface,
  },
}));
