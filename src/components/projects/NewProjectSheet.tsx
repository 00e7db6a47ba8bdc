import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormErrorNotice } from '@/components/common/FormErrorNotice';
import { FormTextField } from '@/components/common/FormTextField';
import { LanguageRow } from '@/components/common/LanguageRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useNewProjectForm } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/services/projects.service';

import { useStyles } from './NewProjectSheet.styles';

interface NewProjectFormProps {
  onCreated: (project: Project) => void;
}

function NewProjectForm({ onCreated }: NewProjectFormProps): ReactNode {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { form, submitForm, isSubmitting, error } = useNewProjectForm(onCreated);
  const { field: language } = useController({ control: form.control, name: 'language' });

  return (
    <View style={styles.form}>
      <FormErrorNotice error={error} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        placeholder={t('create.namePlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RowGroup footer={t('fields.languageHint')}>
        <LanguageRow
          label={t('fields.language')}
          language={language.value}
          onChange={language.onChange}
        />
      </RowGroup>
      <Button
        label={t('create.submit')}
        onPress={submitForm}
        isLoading={isSubmitting}
        disabled={!isOnline}
      />
    </View>
  );
}

interface NewProjectSheetProps extends NewProjectFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NewProjectSheet({ isOpen, onClose, onCreated }: NewProjectSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('create.title')}>
      <NewProjectForm onCreated={onCreated} />
    </Sheet>
  );
}
