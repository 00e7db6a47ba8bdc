import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/contexts/ConnectionContext';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import { renewExpiredUploads } from '@/services/attachments.service';
import { sendMessage } from '@/services/messages.service';

import { receiveNewMessage } from './messageCache';
import { type OutboxEntry, removeOutboxEntries, updateOutboxEntry, useOutboxStore } from './outbox';

/** Sends the waiting entries one at a time, which keeps their order. A failed one awaits Retry. */
export function useOutboxDelivery(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { attachmentPicker } = useDeviceAdapters();
  const { getErrorMessage } = useErrorMessages('chat');
  const nextEntry = useOutboxStore(({ entries }) => entries.find((entry) => !entry.failureReason));

  const { mutate } = useMutation({
    async mutationFn({ message, uploads }: OutboxEntry) {
      const validUploads = await renewExpiredUploads(attachmentPicker, uploads);
      updateOutboxEntry(message.id, { uploads: validUploads });
      return sendMessage(message.conversationId, {
        id: message.id,
        text: message.originalText,
        parentId: message.parentId,
        attachmentIds: validUploads.map(({ attachment }) => attachment.id),
      });
    },
    onSuccess(message) {
      receiveNewMessage(queryClient, message);
      removeOutboxEntries(({ id }) => id === message.id);
    },
    onError: (error, { message }) =>
      updateOutboxEntry(message.id, { failureReason: getErrorMessage(error) }),
  });

  const sendNextEntry = useEffectEvent(() => nextEntry && mutate(nextEntry));
  const nextMessageId = nextEntry?.message.id;

  useEffect(() => {
    if (nextMessageId && isOnline) {
      sendNextEntry();
    }
  }, [nextMessageId, isOnline]);
}
