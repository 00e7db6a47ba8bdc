import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { useStyles } from './SelectionMark.styles';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'checkbox' | 'radio';
}

/** The drawing of a checkbox or radio button. Its parent handles the press and carries the role. */
export function SelectionMark({ isSelected, shape = 'checkbox' }: SelectionMarkProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon color="onFill" icon={Check} size="xs" strokeWidth={3.5} />}
    </View>
  );
}
