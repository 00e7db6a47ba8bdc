export type Tone = 'neutral' | 'brand' | 'green' | 'blue' | 'violet' | 'amber' | 'red';

/** Every `foreground` has a contrast of at least 4.5:1 on its `tint`. */
export type Tones = Record<Tone, { foreground: string; tint: string }>;

const fill = {
  /** For icons and indicators only: white text on it is below 4.5:1. */
  accent: '#F16706',
  brand: '#CC4A02',
  danger: '#BE1B1B',
  unread: '#15803D',
};

export const logoColors = { gradientStart: '#FB8A2E', gradientEnd: '#E65100', mark: '#FFFFFF' };

export const lightColors = {
  background: {
    screen: '#F8FAFC',
    surface: '#FFFFFF',
    input: '#EDEFF3',
    pressed: '#EDEFF3',
    brandTint: '#FEEEE3',
    chat: '#EEECE9',
    incomingBubble: '#FFFFFF',
    outgoingBubble: '#FDF6E3',
    backdrop: 'rgba(17, 24, 39, 0.5)',
    media: '#000000',
    toast: '#1F2937',
    skeleton: '#E5E7EB',
  },
  text: {
    primary: '#111827',
    secondary: '#4B5563',
    muted: '#606877',
    brand: '#B4460A',
    danger: '#BE1B1B',
    onFill: '#FFFFFF',
  },
  border: { divider: '#E5E7EB', control: '#767D8A' },
  fill,
  chatPattern: '#E2DED8',
  textSelection: 'rgba(241, 103, 6, 0.4)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: {
    screen: '#111827',
    surface: '#1F2937',
    input: '#2B3648',
    pressed: '#2B3648',
    brandTint: '#3F2A1E',
    chat: '#171412',
    incomingBubble: '#1F2937',
    outgoingBubble: '#43301C',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    media: '#000000',
    toast: '#374151',
    skeleton: '#2B3648',
  },
  text: {
    primary: '#F9FAFB',
    secondary: '#D1D5DB',
    muted: '#A8B0BD',
    brand: '#FB923C',
    danger: '#FC8C8C',
    onFill: '#FFFFFF',
  },
  border: { divider: '#374151', control: '#808A9A' },
  fill,
  chatPattern: '#241F1B',
  textSelection: 'rgba(251, 146, 60, 0.5)',
};

export const lightTones: Tones = {
  neutral: { foreground: '#4B5563', tint: '#EDEFF3' },
  brand: { foreground: '#B4460A', tint: '#FEEEE3' },
  green: { foreground: '#136F35', tint: '#DCFCE7' },
  blue: { foreground: '#1A56D6', tint: '#DBEAFE' },
  violet: { foreground: '#6D28D9', tint: '#EDE9FE' },
  amber: { foreground: '#8A5200', tint: '#FEF3C7' },
  red: { foreground: '#BE1B1B', tint: '#FEE2E2' },
};

export const darkTones: Tones = {
  neutral: { foreground: '#D1D5DB', tint: '#2B3648' },
  brand: { foreground: '#FB923C', tint: '#3F2A1E' },
  green: { foreground: '#4ADE80', tint: '#14351F' },
  blue: { foreground: '#7DB5FB', tint: '#172C4F' },
  violet: { foreground: '#C4B5FD', tint: '#2E2459' },
  amber: { foreground: '#FBBF24', tint: '#3D2E0A' },
  red: { foreground: '#FC8C8C', tint: '#451A1A' },
};
