export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 4, md: 8, lg: 14, xl: 20, full: 999 };

export const opacity = { pressed: 0.65, disabled: 0.45 };

export const sizes = {
  touchTarget: 44,
  row: 48,
  control: 52,
  header: 56,
  tabBar: 56,
  indicator: 3,
  floatingButton: 56,
  /** Bottom padding that lets the last row of a list scroll clear of the floating button. */
  floatingButtonClearance: 96,
  icon: { xs: 14, sm: 16, md: 20, lg: 24 },
  avatar: { xs: 24, sm: 28, md: 40, lg: 52, xl: 96 },
};

export type IconSize = keyof typeof sizes.icon;
export type AvatarSize = keyof typeof sizes.avatar;
