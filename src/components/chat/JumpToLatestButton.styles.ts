import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  container: { position: 'absolute', end: spacing.md, bottom: spacing.md, alignItems: 'center' },
  button: { ...shadows.md, borderRadius: radius.full, backgroundColor: colors.background.surface },
  badge: { position: 'absolute', top: -spacing.md, pointerEvents: 'none' },
}));
