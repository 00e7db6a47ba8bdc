import { navigateTo } from '@dev/testing/renderApp';
import { submitMessage, TestChat } from '@dev/testing/TestChat';
import { act, screen, waitFor } from '@testing-library/react-native';

const SEND_ENDPOINT = 'POST /conversations/:id/messages';

function getSentTexts(chat: TestChat): string[] {
  return chat.messages.map(({ originalText }) => originalText);
}

function reopen({ conversation }: TestChat): Promise<void> {
  return navigateTo({ name: 'Conversation', params: { conversationId: conversation.id } });
}

describe('sending', () => {
  it('shows a message at once as sending', async () => {
    const chat = new TestChat();
    const { user } = await chat.open();
    const releaseRequest = chat.server.http.delayNextRequest(SEND_ENDPOINT);

    await submitMessage(user, 'On my way');

    expect(await screen.findByRole('button', { name: /Sending$/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    await act(async () => releaseRequest());
  });

  it('keeps the order of messages behind a slow request', async () => {
    const chat = new TestChat();
    const { user } = await chat.open();
    const releaseRequest = chat.server.http.delayNextRequest(SEND_ENDPOINT);
    await submitMessage(user, 'First');
    await submitMessage(user, 'Second');

    await act(async () => releaseRequest());

    await waitFor(() => expect(getSentTexts(chat)).toEqual(['First', 'Second']));
  });

  it('disables Send for blank text', async () => {
    const { user } = await new TestChat().open();

    await user.paste(await screen.findByLabelText('Message'), '  ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps over-long text and says by how much', async () => {
    const { user } = await new TestChat().open();

    await submitMessage(user, 'x'.repeat(10_002));

    expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(10_002));
  });

  it('disables Send while offline', async () => {
    const { user, setDeviceOnline } = await new TestChat().open();
    await user.paste(await screen.findByLabelText('Message'), 'Hello');

    await setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a draft across a restart', async () => {
    const chat = new TestChat();
    const { user, restartApp } = await chat.open();
    await user.paste(await screen.findByLabelText('Message'), 'Half a thought');

    await restartApp();
    await reopen(chat);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('announces typing', async () => {
    const chat = new TestChat();
    const { user } = await chat.open();

    await user.type(await screen.findByLabelText('Message'), 'Hi');

    const payload = { conversationId: chat.conversation.id, parentId: null };
    expect(chat.server.socket.sentEvents).toContainEqual({ name: 'typing.start', payload });
  });
});

describe('a failed message', () => {
  async function sendFailingMessage() {
    const chat = new TestChat();
    const app = await chat.open();
    chat.server.http.dropNextRequest(SEND_ENDPOINT);
    await submitMessage(app.user, 'Important');
    await screen.findByText('Not sent · No connection');
    return { chat, ...app };
  }

  it('can be retried after a restart', async () => {
    const { chat, user, restartApp } = await sendFailingMessage();
    await restartApp();
    await reopen(chat);

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(getSentTexts(chat)).toEqual(['Important']));
  });

  it('is marked in the Inbox', async () => {
    const { user } = await sendFailingMessage();

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: /Not sent: Important/ })).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const { user } = await sendFailingMessage();

    await user.press(screen.getByRole('button', { name: 'Discard' }));

    expect(screen.queryByText('Important')).not.toBeOnTheScreen();
  });

  it('is one row and one bubble when only the response was lost', async () => {
    const chat = new TestChat();
    const { user } = await chat.open();
    jest.spyOn(chat.server.socket, 'emitEvent').mockImplementation(() => {});
    chat.server.http.dropNextResponse(SEND_ENDPOINT);
    await submitMessage(user, 'Important');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await screen.findByRole('button', { name: /^Message actions.*\d$/ });
    expect(screen.getAllByText('Important')).toHaveLength(1);
    expect(getSentTexts(chat)).toEqual(['Important']);
  });

  it('names the cause of a refusal', async () => {
    const chat = new TestChat();
    const { user } = await chat.open();
    chat.server.http.refuseNextRequest(SEND_ENDPOINT, 403, 'not_allowed');

    await submitMessage(user, 'Important');

    expect(await screen.findByText('Not sent · Not allowed')).toBeOnTheScreen();
  });
});

describe('mentions', () => {
  function addMember(chat: TestChat, displayName: string) {
    const member = chat.server.accounts.addMember({ displayName, role: 'executor' });
    chat.conversation.memberIds.push(member.id);
    return member;
  }

  it.each(['@jose', '@José M', 'Hi @maria'])('suggests José María for %s', async (text) => {
    const chat = new TestChat();
    addMember(chat, 'José María');
    const { user } = await chat.open();

    await user.paste(await screen.findByLabelText('Message'), text);

    expect(await screen.findByRole('button', { name: 'José María' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Jonas Weber' })).not.toBeOnTheScreen();
  });

  it('mentions the second of two members with one name', async () => {
    const chat = new TestChat();
    const namesake = addMember(chat, 'Jonas Weber');
    const { user } = await chat.open();
    await user.paste(await screen.findByLabelText('Message'), '@jon');

    await user.press((await screen.findAllByRole('button', { name: 'Jonas Weber' }))[1]!);
    await user.press(screen.getByRole('button', { name: 'Send' }));

    await waitFor(() => expect(getSentTexts(chat)).toEqual([`<@${namesake.id}>`]));
  });
});

describe('notes', () => {
  it('warns that a client can read the conversation', async () => {
    await new TestChat({ isVisibleToClient: true }).open();

    expect(await screen.findByText('A client can read this')).toBeOnTheScreen();
  });

  it('replaces the field in a direct chat with a removed member', async () => {
    const chat = new TestChat({ kind: 'direct' });
    chat.server.accounts.owner.isActive = false;

    await chat.open();

    expect(await screen.findByText(/chat was closed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('replaces the field in an archived project', async () => {
    await new TestChat({ kind: 'project', projectId: 'project', canPost: false }).open();

    expect(await screen.findByText(/project is archived/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});
