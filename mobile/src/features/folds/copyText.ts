import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/stores/toasts';

export async function copyText(text: string, message: string): Promise<void> {
  showToast(
    (await setStringAsync(text))
      ? { message, tone: 'success' }
      : { message: 'That couldn’t be copied. Select the code and copy it instead.', tone: 'danger' }
  );
}
