export interface SystemAppearance {
  /** Sets the colour scheme of the system's dialogs, menus and share sheet in this app. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}
