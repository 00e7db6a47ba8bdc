import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Role } from '@/api/types';
import type { Tone } from '@/design/colors';

export const ROLE_APPEARANCE: Record<Role, { icon: LucideIcon; tone: Tone }> = {
  owner: { icon: Crown, tone: 'brand' },
  manager: { icon: ShieldCheck, tone: 'violet' },
  executor: { icon: UserRound, tone: 'blue' },
  client: { icon: Handshake, tone: 'green' },
};
