import { createThemedStyles } from '@/design/createThemedStyles';

const MIN_HEIGHT = 50;
const MAX_HEIGHT = 130;

export const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  capsule: {
    ...shadows.sm,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_HEIGHT,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: MIN_HEIGHT / 2,
    backgroundColor: colors.background.surface,
  },
  input: { flex: 1, maxHeight: MAX_HEIGHT, paddingTop: spacing.md, paddingBottom: spacing.md },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    height: MIN_HEIGHT,
    minWidth: spacing.md,
  },
  submit: { width: MIN_HEIGHT, height: MIN_HEIGHT },
}));
