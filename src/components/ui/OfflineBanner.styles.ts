import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, tones, spacing }) => ({
  container: { flex: 1, backgroundColor: colors.background.screen },
  banner: { backgroundColor: tones.amber.tint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
}));
