import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  button: {
    ...shadows.md,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '90%',
  },
}));
