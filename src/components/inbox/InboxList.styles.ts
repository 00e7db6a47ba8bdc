import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes }) => ({
  content: { paddingBottom: sizes.floatingButtonClearance },
  emptyContent: { flexGrow: 1 },
}));
