import { createThemedStyles } from '@/design/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing, radius, sizes }) => ({
  thumbnail: { width: sizes.avatar.md, height: sizes.avatar.md, borderRadius: radius.md },
  status: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
