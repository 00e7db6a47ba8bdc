import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  button: { justifyContent: 'center', borderRadius: radius.lg, paddingVertical: spacing.xs },
  sm: { minHeight: 32, paddingHorizontal: spacing.md, borderRadius: radius.full },
  md: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  lg: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.fill.brand },
  secondary: { backgroundColor: colors.background.brandTint },
  danger: { backgroundColor: colors.fill.danger },
  text: { paddingHorizontal: spacing.sm },
  loading: { opacity: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  // The label keeps its space under the spinner, so the button does not change width.
  hiddenContent: { opacity: 0 },
  label: { flexShrink: 1 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
