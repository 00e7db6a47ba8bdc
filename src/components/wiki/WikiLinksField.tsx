import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { WikiLink } from '@/services/wiki.service';

import { WikiLinkPicker } from './WikiLinkPicker';
import { getLinkKey, WikiLinkRow } from './WikiLinkRow';

const MAX_LINK_COUNT = 20;

interface WikiLinksFieldProps {
  value: WikiLink[];
  onChange: (links: WikiLink[]) => void;
  /** Whether a client sees the task, and so would read each attached page. */
  isSharedWithClient: boolean;
  error?: string;
}

export function WikiLinksField({
  value,
  onChange,
  isSharedWithClient,
  error,
}: WikiLinksFieldProps): ReactNode {
  const { t } = useTranslation('wiki');
  const confirm = useConfirm();
  const { permissions } = useCurrentUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSharingRefused = isSharedWithClient && !permissions.canShareWithClients;
  const isFull = value.length >= MAX_LINK_COUNT;

  function confirmSharing(link: WikiLink): Promise<boolean> {
    return confirm({
      title: t('links.shareTitle'),
      message: t('links.shareMessage', { title: link.pageTitle }),
      confirmLabel: t('links.shareConfirm'),
    });
  }

  async function addLink(link: WikiLink): Promise<void> {
    if (value.some((attached) => getLinkKey(attached) === getLinkKey(link))) {
      return;
    }
    const isNewPage = value.every(({ pageId }) => pageId !== link.pageId);
    if (!(isSharedWithClient && isNewPage) || (await confirmSharing(link))) {
      onChange([...value, link]);
    }
  }

  function getFooter(): string | undefined {
    if (isSharingRefused) {
      return t('links.sharingRefused');
    }
    if (isFull) {
      return t('links.limitReached', { limit: MAX_LINK_COUNT });
    }
    return isSharedWithClient && value.length > 0 ? t('links.sharedHint') : undefined;
  }

  return (
    <>
      <RowGroup footer={getFooter()} title={t('title')}>
        {value.map((link) => (
          <WikiLinkRow
            key={getLinkKey(link)}
            link={link}
            onRemove={() => onChange(value.filter((attached) => attached !== link))}
          />
        ))}
        <FormRow
          disabled={isSharingRefused || isFull}
          error={error}
          icon={Plus}
          label={t('links.attach')}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <WikiLinkPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(link) => void addLink(link)}
      />
    </>
  );
}
