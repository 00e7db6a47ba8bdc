import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border.divider },
  titleArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  titleAreaWithoutBack: { paddingStart: spacing.sm + spacing.xxs },
  titles: { flex: 1 },
  submitButton: { marginEnd: spacing.xxs },
}));
