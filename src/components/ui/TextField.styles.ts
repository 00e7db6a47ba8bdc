import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, tones, spacing, radius, sizes, typography }) => ({
    container: { gap: spacing.xs + spacing.xxs },
    field: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border.control,
      borderRadius: radius.lg,
      backgroundColor: colors.background.surface,
    },
    focused: {
      borderColor: colors.fill.accent,
      outlineColor: colors.background.brandTint,
      outlineStyle: 'solid',
      outlineWidth: 3,
    },
    invalid: { borderColor: colors.text.danger, outlineColor: tones.red.tint },
    readOnly: { borderColor: colors.border.divider, backgroundColor: colors.background.input },
    icon: { height: sizes.control, justifyContent: 'center' },
    input: { flex: 1, minHeight: sizes.control, paddingVertical: spacing.md },
    multilineInput: {
      minHeight: 112,
      maxHeight: 240,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
    revealButton: { alignSelf: 'center', marginHorizontal: -spacing.md },
  }),
);
