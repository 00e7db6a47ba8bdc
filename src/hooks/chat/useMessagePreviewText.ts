import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { useCurrentUser } from '@/contexts/SessionContext';
import { parseMessageText } from '@/utils/chat/messageText';

import { useActivityText } from './useActivityText';
import { useMemberNames } from './useMemberNames';

type Preview = Schema<'MessagePreview'>;

interface PreviewSpan {
  text: string;
  isOwnMention?: boolean;
}

/** Returns a function that summarizes a message in one line. Its author's name comes first. */
export function useMessagePreviewSpans(): (
  message: Preview,
  isAuthorShown?: boolean,
) => PreviewSpan[] {
  const { t } = useTranslation('chat');
  const userId = useCurrentUser().id;
  const { getFirstName } = useMemberNames();
  const getActivityText = useActivityText();

  function describeFiles(attachments: Preview['attachments']): string {
    const [firstFile] = attachments;
    const count = attachments.length;
    if (attachments.every(({ kind }) => kind === 'image')) {
      return t('preview.photos', { count });
    }
    return firstFile && count === 1 ? firstFile.fileName : t('preview.files', { count });
  }

  function getContentSpans({ deletedAt, displayText, attachments }: Preview): PreviewSpan[] {
    if (deletedAt) {
      return [{ text: t('message.deleted') }];
    }
    if (!displayText) {
      return [{ text: describeFiles(attachments) }];
    }
    return parseMessageText(displayText).map((segment) =>
      segment.kind === 'mention'
        ? { text: `@${getFirstName(segment.userId)}`, isOwnMention: segment.userId === userId }
        : { text: segment.text.replace(/\s+/g, ' ') },
    );
  }

  return (message, isAuthorShown = true) => {
    if (message.activity) {
      return [{ text: getActivityText(message.authorId, message.activity) }];
    }
    const isOwn = message.authorId === userId;
    const authorName = isOwn ? t('you') : getFirstName(message.authorId);
    const authorSpans = isAuthorShown ? [{ text: `${authorName}: ` }] : [];
    return [...authorSpans, ...getContentSpans(message)];
  };
}

export function useMessagePreviewText(): (message: Preview, isAuthorShown?: boolean) => string {
  const getSpans = useMessagePreviewSpans();
  return (message, isAuthorShown) =>
    getSpans(message, isAuthorShown)
      .map(({ text }) => text)
      .join('');
}
