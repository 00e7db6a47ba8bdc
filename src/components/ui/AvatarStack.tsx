import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AvatarSize } from '@/design/metrics';
import { useTheme } from '@/design/ThemeProvider';

import { AppText } from './AppText';
import { Avatar, type AvatarPerson } from './Avatar';
import { useStyles } from './AvatarStack.styles';

interface AvatarStackProps {
  people: readonly AvatarPerson[];
  maxCount?: number;
  size?: AvatarSize;
}

export function AvatarStack({ people, maxCount = 3, size = 'sm' }: AvatarStackProps): ReactNode {
  const { sizes } = useTheme();
  const styles = useStyles();
  const overflowCount = people.length - maxCount;
  const diameter = sizes.avatar[size];

  if (people.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      aria-label={people.map((person) => person.name).join(', ')}
      role="img"
      style={styles.stack}
    >
      {people.slice(0, maxCount).map((person, index) => (
        <View key={person.id} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar id={person.id} name={person.name} size={size} source={person.source} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={[styles.ring, styles.overlapping]}>
          <View style={[styles.overflow, { minWidth: diameter, height: diameter }]}>
            <AppText
              allowFontScaling={false}
              color="secondary"
              variant="badge"
            >{`+${overflowCount}`}</AppText>
          </View>
        </View>
      )}
    </View>
  );
}
