import { createContext } from 'react';

import type { DeviceAdapters } from '@/device/deviceAdapters';

import { useRequiredContext } from './useRequiredContext';

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  return useRequiredContext(DeviceAdaptersContext, 'DeviceAdaptersContext');
}
