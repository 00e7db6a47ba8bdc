import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes }) => ({
  list: { paddingBottom: sizes.floatingButtonClearance },
}));
