import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TranslationToggle } from '@/components/translation/TranslationToggle';
import { AppText, TextSpan } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useOpenLink } from '@/hooks/common/useOpenLink';
import type { Task } from '@/services/tasks.service';
import { parseMessageText, type TextSegment } from '@/utils/chat/messageText';

import { useStyles } from './TaskText.styles';

const COLLAPSED_LINE_COUNT = 6;
const LONG_DESCRIPTION_LENGTH = 400;

/** A long description is collapsed, so that the status control stays on the first screen. */
export function TaskText({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const openLink = useOpenLink();
  const [isShowingOriginal, setIsShowingOriginal] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  const description = isShowingOriginal ? task.description : task.displayDescription;
  const isLong =
    description.length > LONG_DESCRIPTION_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;

  function renderSegment(segment: TextSegment, index: number): ReactNode {
    switch (segment.kind) {
      case 'text':
        return segment.text;
      case 'code':
        return (
          <TextSpan key={index} style={styles.code}>
            {segment.text}
          </TextSpan>
        );
      case 'link':
        return (
          <TextSpan
            color="brand"
            key={index}
            onPress={() => openLink(segment.url)}
            role="link"
            style={styles.link}
          >
            {segment.text}
          </TextSpan>
        );
      case 'mention':
        // Only messages resolve mentions, so the token stays as typed.
        return `<@${segment.userId}>`;
    }
  }

  return (
    <View style={styles.text}>
      <AppText selectable variant="heading">
        {isShowingOriginal ? task.title : task.displayTitle}
      </AppText>
      {description !== '' && (
        <AppText
          color="secondary"
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          selectable={!isLong || isExpanded}
        >
          {parseMessageText(description).map(renderSegment)}
        </AppText>
      )}
      {isLong && (
        <Button
          label={t(isExpanded ? 'detail.hideDescription' : 'detail.showDescription')}
          onPress={() => setIsExpanded(!isExpanded)}
          size="sm"
          style={styles.expandButton}
          variant="text"
        />
      )}
      <TranslationToggle
        isShowingOriginal={isShowingOriginal}
        onToggle={() => setIsShowingOriginal(!isShowingOriginal)}
        status={task.translationStatus}
      />
    </View>
  );
}
