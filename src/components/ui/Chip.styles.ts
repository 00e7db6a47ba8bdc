import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  chip: {
    flexDirection: 'row',
    maxWidth: 260,
    borderWidth: 1,
    borderColor: colors.border.divider,
    borderRadius: radius.full,
    backgroundColor: colors.background.surface,
  },
  filledSelected: { borderColor: colors.fill.brand, backgroundColor: colors.fill.brand },
  tintedSelected: { borderColor: colors.fill.accent, backgroundColor: colors.background.brandTint },
  body: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  filledBody: { minHeight: 34, paddingHorizontal: spacing.md + spacing.xxs },
  tintedBody: { minHeight: 28, paddingHorizontal: spacing.sm + spacing.xxs },
  removableBody: { paddingEnd: 0 },
  label: { flexShrink: 1 },
  removeButton: { width: 34, alignItems: 'center', justifyContent: 'center' },
}));
