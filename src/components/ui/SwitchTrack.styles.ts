import { createThemedStyles } from '@/design/createThemedStyles';

const THUMB_SIZE = 22;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 18;

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.border.control,
  },
  trackOn: { backgroundColor: colors.fill.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.text.onFill,
  },
}));
