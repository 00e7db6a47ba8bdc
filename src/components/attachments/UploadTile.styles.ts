import { createThemedStyles } from '@/design/createThemedStyles';

const TILE_SIZE = 72;
const DOCUMENT_WIDTH = 184;
const REMOVE_MARK_SIZE = 24;

export const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  // The padding keeps the remove button inside its parent, outside which Android ignores touches.
  container: { paddingTop: spacing.lg, paddingEnd: spacing.lg },
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border.divider,
    borderRadius: radius.lg,
    backgroundColor: colors.background.surface,
  },
  failedTile: { borderColor: colors.text.danger },
  image: { width: TILE_SIZE, height: TILE_SIZE },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: DOCUMENT_WIDTH,
    minHeight: TILE_SIZE,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  titles: { flex: 1 },
  progress: { position: 'absolute', start: spacing.sm, end: spacing.sm, bottom: spacing.xs + 1 },
  dimming: { backgroundColor: colors.background.backdrop },
  failureArea: { flex: 1, justifyContent: 'center', paddingStart: spacing.lg },
  failureMark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.avatar.md,
    height: sizes.avatar.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill.danger,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeMark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: REMOVE_MARK_SIZE,
    height: REMOVE_MARK_SIZE,
    borderWidth: 2,
    borderColor: colors.background.surface,
    borderRadius: radius.full,
    backgroundColor: colors.background.toast,
  },
}));
