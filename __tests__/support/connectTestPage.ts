import { act, screen } from '@testing-library/react-native';

/** Takes the role of the page in the rendered web view, and reports that it is ready. */
export async function connectTestPage() {
  const { props } = await screen.findByTestId('web-view');

  function postEnvelope(envelope: unknown) {
    return act(async () => props.onMessage(JSON.stringify(envelope)));
  }

  function listEnvelopes() {
    return props.postedMessages.map((json: string) => JSON.parse(json));
  }

  await postEnvelope({ kind: 'ready' });
  return {
    listEnvelopes,
    reloadPage: () => postEnvelope({ kind: 'ready' }),
    sendMessage: (message: unknown) =>
      postEnvelope({ kind: 'message', message }),
    /** The last message of `type` that the app sent. */
    findLastMessage: (type: string) =>
      listEnvelopes().findLast(({ message }) => message?.type === type)
        ?.message,
  };
}
