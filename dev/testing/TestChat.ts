import { screen } from '@testing-library/react-native';

import type { Conversation } from '@/services/conversations.service';
import type { Message } from '@/services/messages.service';

import { FakeServer } from '../fakeServer/FakeServer';
import { renderApp } from './renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** One conversation on a new fake server. Arrange its messages, then open it. */
export class TestChat {
  readonly server = new FakeServer();
  readonly conversation: Conversation;

  constructor(fields: Partial<Conversation> = {}) {
    this.conversation = this.server.conversations.addConversation(fields);
  }

  /** The top-level messages that the server holds. */
  get messages(): Message[] {
    return this.server.messages.listMessages(this.conversation.id);
  }

  addMessage(originalText: string, fields: Partial<Message> = {}): Message {
    const conversationId = this.conversation.id;
    return this.server.messages.addMessage({ conversationId, originalText, ...fields });
  }

  addOwnMessage(originalText: string, fields: Partial<Message> = {}): Message {
    return this.addMessage(originalText, { authorId: this.server.accounts.user.id, ...fields });
  }

  /** Each text is "Note <sequence number>". */
  addMessages(count: number): Message[] {
    return Array.from({ length: count }, () =>
      this.addMessage(`Note ${this.conversation.lastSequenceNumber + 1}`),
    );
  }

  markAllRead(): void {
    const lastReadSequenceNumber = this.conversation.lastSequenceNumber;
    Object.assign(this.conversation, { lastReadSequenceNumber, unreadCount: 0 });
  }

  open(messageId?: string): Promise<RenderedApp> {
    const params = { conversationId: this.conversation.id, messageId };
    return renderApp({ server: this.server, route: { name: 'Conversation', params } });
  }
}

export async function submitMessage(
  user: RenderedApp['user'],
  text: string,
  label = 'Message',
): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}
