import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  background: { position: 'absolute', inset: 0, backgroundColor: colors.background.chat },
}));
