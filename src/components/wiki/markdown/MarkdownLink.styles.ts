import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  link: { textDecorationLine: 'underline' },
}));
