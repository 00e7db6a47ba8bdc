import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
