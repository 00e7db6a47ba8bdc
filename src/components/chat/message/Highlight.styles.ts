import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.fill.accent },
}));
