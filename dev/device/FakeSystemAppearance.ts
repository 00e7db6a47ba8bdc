import type { SystemAppearance } from '@/device/systemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  colorScheme = 'unspecified';

  setColorScheme(colorScheme: string): void {
    this.colorScheme = colorScheme;
  }
}
