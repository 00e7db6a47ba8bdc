import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.background.backdrop },
  target: { flex: 1 },
}));
