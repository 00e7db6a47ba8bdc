import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, opacity }) => ({
  opacity: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.background.pressed },
  disabled: { opacity: opacity.disabled },
}));
