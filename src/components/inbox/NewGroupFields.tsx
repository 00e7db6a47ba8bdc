import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { FormTextField } from '@/components/common/FormTextField';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import type { NewGroupValues } from '@/hooks/inbox/useNewGroupForm';
import { toggleValue } from '@/utils/toggleValue';

import { MemberPickerList } from './MemberPickerList';

interface NewGroupFieldsProps {
  control: Control<NewGroupValues>;
  candidates: Member[];
}

export function NewGroupFields({ control, candidates }: NewGroupFieldsProps): ReactNode {
  const { t } = useTranslation('inbox');
  const { getFieldMessage } = useErrorMessages('inbox');
  const {
    field: { value: memberIds, onChange },
    fieldState,
  } = useController({ control, name: 'memberIds' });

  function toggleMember(member: Member): void {
    onChange(toggleValue(memberIds, member.id));
  }

  return (
    <>
      <FormTextField
        control={control}
        errorNamespace="inbox"
        label={t('groupName')}
        name="name"
        placeholder={t('newChat.namePlaceholder')}
        returnKeyType="done"
      />
      <MemberPickerList
        error={getFieldMessage(fieldState.error)}
        members={candidates}
        onPressMember={toggleMember}
        selectedIds={memberIds}
      />
    </>
  );
}
