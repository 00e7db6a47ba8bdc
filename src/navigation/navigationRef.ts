import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParams } from './routes';

/** For code outside any screen. Screens use `useAppNavigation`. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
