import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  container: { flex: 1 },
}));
