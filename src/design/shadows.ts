export const shadows = {
  sm: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  md: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' },
};
