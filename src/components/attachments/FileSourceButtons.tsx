import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { FilePicker, FileSource } from '@/hooks/attachments/useFilePicker';

import { useStyles } from './FileSourceButtons.styles';
import { PermissionNotice } from './PermissionNotice';

const SOURCE_ICONS = {
  camera: { icon: Camera, tone: 'brand' },
  photoLibrary: { icon: Images, tone: 'violet' },
  documents: { icon: FileText, tone: 'blue' },
} as const;

interface FileSourceButtonsProps {
  picker: FilePicker;
  sources: FileSource[];
}

export function FileSourceButtons({ picker, sources }: FileSourceButtonsProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { deniedSource } = picker;

  return (
    <>
      {deniedSource && (
        <PermissionNotice permission={deniedSource === 'camera' ? 'camera' : 'photoLibrary'} />
      )}
      <View style={styles.sources}>
        {sources.map((source) => (
          <AppPressable
            disabled={picker.isPicking}
            key={source}
            label={t(`picker.sources.${source}`)}
            onPress={() => picker.pickFiles(source)}
            style={styles.source}
          >
            <IconTile {...SOURCE_ICONS[source]} shape="circle" size="lg" />
            <AppText align="center" variant="label">
              {t(`picker.sources.${source}`)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </>
  );
}
