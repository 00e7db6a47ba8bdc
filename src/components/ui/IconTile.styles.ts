import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
