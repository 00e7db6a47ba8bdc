import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
