import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useMembersById } from '@/hooks/members/useMembers';
import type { MentionCandidate } from '@/services/messages.service';

import { useStyles } from './MentionSuggestions.styles';

interface MentionSuggestionsProps {
  people: MentionCandidate[];
  onSelect: (person: MentionCandidate) => void;
}

export function MentionSuggestions({ people, onSelect }: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const membersById = useMembersById();

  /** An e-mail address tells namesakes apart; the role shows who is a client. */
  function getDetail({ id, displayName }: MentionCandidate): string {
    const member = membersById[id];
    const hasNamesake = people.some(
      (other) => other.id !== id && other.displayName === displayName,
    );
    return (hasNamesake && member?.email) || (member ? t(`roles.${member.role}`) : '');
  }

  return (
    <View style={styles.card}>
      <ScrollView contentContainerStyle={styles.list} keyboardShouldPersistTaps="always">
        {people.map((person) => (
          <AppPressable
            accessibilityHint={getDetail(person)}
            feedback="highlight"
            key={person.id}
            label={person.displayName}
            onPress={() => onSelect(person)}
            style={styles.row}
          >
            <MemberAvatar memberId={person.id} size="sm" />
            <AppText numberOfLines={1} style={styles.name} weight="medium">
              {person.displayName}
            </AppText>
            <AppText color="muted" numberOfLines={1} style={styles.detail} variant="caption">
              {getDetail(person)}
            </AppText>
          </AppPressable>
        ))}
      </ScrollView>
    </View>
  );
}
