import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  content: { flex: 1 },
}));
