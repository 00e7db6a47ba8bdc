import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, radius, sizes }) => ({
  control: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.full,
  },
  nextStep: { flexGrow: 1 },
}));
