import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z, type ZodType } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormRow } from '@/components/ui/FormRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useMutationForm } from '@/hooks/common/useMutationForm';
import { nameSchema } from '@/utils/accountSchemas';

import { FormErrorNotice } from './FormErrorNotice';
import { FormTextField } from './FormTextField';
import { useStyles } from './NameRow.styles';

interface NameRowProps {
  label: string;
  icon: LucideIcon;
  sheetTitle: string;
  name: string;
  schema?: ZodType<string, string>;
  isEditable?: boolean;
  /** The sheet stays open, with the typed name, if this rejects. */
  onSave: (name: string) => Promise<void>;
}

type NameFormProps = Pick<NameRowProps, 'label' | 'name' | 'schema' | 'onSave'> & {
  onSaved: () => void;
};

function NameForm({ label, name, schema = nameSchema, onSave, onSaved }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { form, submitForm, isSubmitting, error } = useMutationForm({
    schema: z.object({ name: schema }),
    defaultValues: { name },
    mutationFn: (values) => onSave(values.name),
    onSuccess: onSaved,
  });

  return (
    <View style={styles.form}>
      <FormErrorNotice error={error} />
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('actions.save')}
        onPress={submitForm}
        isLoading={isSubmitting}
        disabled={!isOnline}
      />
    </View>
  );
}

/** A row that shows a name and edits it in a sheet. */
export function NameRow({
  icon,
  sheetTitle,
  isEditable = true,
  ...formProps
}: NameRowProps): ReactNode {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <FormRow
        icon={icon}
        label={formProps.label}
        value={formProps.name}
        onPress={isEditable ? () => setIsOpen(true) : undefined}
        disabled={!isOnline}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={sheetTitle}>
        <NameForm {...formProps} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
