import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { normalizeText } from '@/utils/normalizeText';

import { useStyles } from './MemberPickerList.styles';
import { MemberRow } from './MemberRow';

interface MemberPickerListProps {
  members: Member[];
  /** When set, the rows are checkboxes. */
  selectedIds?: string[];
  onPressMember: (member: Member) => void;
  error?: string;
  disabled?: boolean;
}

/** A search field and a card of members, for a parent that scrolls. */
export function MemberPickerList({
  members,
  selectedIds,
  onPressMember,
  error,
  disabled,
}: MemberPickerListProps): ReactNode {
  const { t } = useTranslation(['inbox', 'ui']);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const matchingMembers = members.filter(({ displayName }) =>
    normalizeText(displayName).includes(normalizeText(searchText.trim())),
  );

  return (
    <View style={styles.picker}>
      <SearchField
        onChangeText={setSearchText}
        placeholder={t('searchPeople')}
        value={searchText}
      />
      {!!error && <FieldError message={error} />}
      {matchingMembers.length === 0 ? (
        <AppText align="center" color="muted" style={styles.emptyMessage} variant="secondary">
          {t('ui:noMatches')}
        </AppText>
      ) : (
        <RowGroup>
          {matchingMembers.map((member) => (
            <MemberRow
              disabled={disabled}
              hasChevron={!selectedIds}
              isChecked={selectedIds?.includes(member.id)}
              key={member.id}
              member={member}
              onPress={() => onPressMember(member)}
              trailing={
                selectedIds && <SelectionMark isSelected={selectedIds.includes(member.id)} />
              }
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
