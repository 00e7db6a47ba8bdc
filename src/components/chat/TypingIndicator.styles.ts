import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  text: { fontFamily: fonts.italic, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxs },
}));
