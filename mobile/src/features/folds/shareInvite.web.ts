import { copyText } from './copyText';

/** Many desktop browsers have no share sheet, and there the invite is copied. */
export async function shareInvite(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) await copyText(text, 'Invite copied. Paste it into a message.');
  }
}
