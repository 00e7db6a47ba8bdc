import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Equal from 'lucide-react-native/icons/equal';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';

import type { Tone } from '@/design/colors';
import type { TaskPriority, TaskStatus } from '@/services/tasks.service';

export interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const STATUSES: TaskStatus[] = ['todo', 'in_progress', 'review', 'done'];

export const STATUS_APPEARANCE: Record<TaskStatus, Appearance> = {
  todo: { icon: Circle, tone: 'neutral' },
  in_progress: { icon: CircleDot, tone: 'blue' },
  review: { icon: Eye, tone: 'violet' },
  done: { icon: CircleCheck, tone: 'green' },
};

export const PRIORITIES: TaskPriority[] = ['urgent', 'high', 'normal', 'low'];

export const PRIORITY_APPEARANCE: Record<TaskPriority, Appearance> = {
  low: { icon: ChevronDown, tone: 'neutral' },
  normal: { icon: Equal, tone: 'neutral' },
  high: { icon: ChevronsUp, tone: 'amber' },
  urgent: { icon: Flame, tone: 'red' },
};
