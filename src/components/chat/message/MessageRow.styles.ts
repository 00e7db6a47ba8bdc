import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  firstOfRun: { marginTop: spacing.xs },
  avatar: { width: sizes.avatar.sm },
  column: { flex: 1, alignItems: 'flex-start' },
  ownColumn: { alignItems: 'flex-end' },
  extras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    marginTop: spacing.xs,
    marginBottom: spacing.xxs,
  },
  ownExtras: { justifyContent: 'flex-end' },
}));
