import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
