import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  heading: { flex: 1, gap: spacing.xxs },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
