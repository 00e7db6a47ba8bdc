import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, sizes, shadows }) => ({
  button: {
    ...shadows.md,
    position: 'absolute',
    end: spacing.xl,
    bottom: spacing.xl,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
  },
}));
