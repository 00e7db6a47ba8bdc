import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border.control,
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: radius.full },
  selected: { borderColor: colors.fill.accent, backgroundColor: colors.fill.accent },
}));
