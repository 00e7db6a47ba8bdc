import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  // A deleted message's time is not pressable and must keep its contrast.
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginStart: 'auto',
    opacity: 1,
  },
  text: { fontFamily: fonts.regular },
}));
