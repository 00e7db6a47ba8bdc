import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, tones, spacing, radius }) => ({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: {
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.background.surface,
  },
  overlapping: { marginStart: -(spacing.xs + spacing.xxs) },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: tones.neutral.tint,
  },
}));
