import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  button: { minWidth: 120, maxWidth: '100%' },
  // Two buttons have the same width once they wrap.
  pairedButton: { flexGrow: 1 },
}));
