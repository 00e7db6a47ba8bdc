import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  loader: { height: spacing.xxxl, alignItems: 'center', justifyContent: 'center' },
}));
