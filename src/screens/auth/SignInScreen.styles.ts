import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xxl },
  appName: { marginTop: spacing.md },
  forgotPassword: { alignSelf: 'flex-end', marginBottom: spacing.sm },
  serverRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  serverAddress: { flexShrink: 1 },
}));
