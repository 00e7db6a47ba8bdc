import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/design/colors';
import { type FileCategory, findFileCategory } from '@/utils/attachmentRules';

const CATEGORY_ICONS: Record<FileCategory, { icon: LucideIcon; tone: Tone }> = {
  image: { icon: ImageIcon, tone: 'violet' },
  pdf: { icon: FileText, tone: 'red' },
  document: { icon: FileText, tone: 'blue' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'green' },
  presentation: { icon: Presentation, tone: 'brand' },
  text: { icon: FileText, tone: 'neutral' },
  archive: { icon: FileArchive, tone: 'amber' },
};

interface FileIconProps {
  fileName: string;
  mimeType: string;
}

export function FileIcon({ fileName, mimeType }: FileIconProps): ReactNode {
  return <IconTile {...CATEGORY_ICONS[findFileCategory(fileName, mimeType) ?? 'text']} />;
}
