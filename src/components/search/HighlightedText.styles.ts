import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ tones }) => ({
  match: { backgroundColor: tones.brand.tint },
}));
