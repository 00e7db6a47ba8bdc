import { createThemedStyles } from '@/design/createThemedStyles';

const BADGE_SIZE = 34;

export const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  // The photo keeps its full opacity while the button is disabled; the badge shows that state.
  button: { alignSelf: 'center', opacity: 1 },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.background.backdrop,
  },
  badge: {
    position: 'absolute',
    end: -spacing.xxs,
    bottom: -spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 3,
    borderColor: colors.background.screen,
    borderRadius: radius.full,
    backgroundColor: colors.fill.accent,
  },
  disabledBadge: { backgroundColor: colors.border.control },
}));
