import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius, opacity }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border.control,
    opacity: opacity.disabled,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  body: { flexGrow: 1, flexShrink: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
