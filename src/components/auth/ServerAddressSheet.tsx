import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatServerUrl, parseServerUrl, type ServerUrlResult } from '@/utils/serverUrl';

import { useStyles } from './ServerAddressSheet.styles';

interface ServerAddressFormProps {
  serverUrl: string;
  onSave: (serverUrl: string) => void;
}

function ServerAddressForm({ serverUrl, onSave }: ServerAddressFormProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const [text, setText] = useState(formatServerUrl(serverUrl));
  const [errorCode, setErrorCode] = useState<ServerUrlResult['errorCode']>();

  function submitAddress(): void {
    const result = parseServerUrl(text);
    setErrorCode(result.errorCode);
    if (result.serverUrl) {
      onSave(result.serverUrl);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('server.title')}
        hint={t('server.hint')}
        error={errorCode && t(`errors.${errorCode}`)}
        value={text}
        onChangeText={setText}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitAddress}
      />
      <Button label={t('common:actions.save')} onPress={submitAddress} />
    </View>
  );
}

interface ServerAddressSheetProps extends ServerAddressFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ServerAddressSheet({
  isOpen,
  onClose,
  ...formProps
}: ServerAddressSheetProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('server.changeLabel')}>
      <ServerAddressForm {...formProps} />
    </Sheet>
  );
}
