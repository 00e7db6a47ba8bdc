import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  container: { maxWidth: 240 },
  // An inline view stands on the baseline; the margin centres the badge on the line instead.
  badge: { marginBottom: -6 },
}));
