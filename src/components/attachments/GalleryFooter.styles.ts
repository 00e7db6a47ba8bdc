import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  footer: { backgroundColor: colors.background.backdrop },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  action: { borderRadius: radius.full, backgroundColor: colors.background.input },
  saveButton: { flexShrink: 1, paddingHorizontal: spacing.xl },
}));
