import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useUpdatePreferences } from '@/hooks/notifications/usePreferences';
import { type Preferences, type Topic, TOPICS } from '@/services/notifications.service';

/** The topic's pairs for the channels that can reach the user. */
function listTopicChannels(preferences: Preferences, topic: Topic): Preferences['topicChannels'] {
  return preferences.topicChannels.filter(
    (pair) =>
      pair.topic === topic &&
      preferences.availableChannels.includes(pair.channel) &&
      (pair.channel !== 'telegram' || preferences.isTelegramConnected),
  );
}

export function TopicsSection({ preferences }: { preferences: Preferences }): ReactNode {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const updatePreferences = useUpdatePreferences();

  return (
    <RowGroup footer={t('topics.footer')} title={t('topics.title')}>
      {TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          disabled={!isOnline}
          label={t(`topics.${topic}`)}
          onValueChange={(isOn) => updatePreferences({ topics: { [topic]: isOn } })}
          value={preferences.topics[topic]}
        >
          {preferences.topics[topic] && (
            <ChipRow isWrapping>
              {listTopicChannels(preferences, topic).map(({ channel, enabled }) => (
                <Chip
                  key={channel}
                  accessibilityLabel={`${t(`topics.${topic}`)}, ${t(`channels.${channel}`)}`}
                  disabled={!isOnline || !preferences.channels[channel]}
                  isSelected={enabled && preferences.channels[channel]}
                  label={t(`channels.${channel}`)}
                  onPress={() =>
                    updatePreferences({ topicChannels: [{ topic, channel, enabled: !enabled }] })
                  }
                  variant="tinted"
                />
              ))}
            </ChipRow>
          )}
        </SwitchRow>
      ))}
    </RowGroup>
  );
}
