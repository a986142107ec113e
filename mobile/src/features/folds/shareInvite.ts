import { Share } from 'react-native';

export async function shareInvite(message: string): Promise<void> {
  await Share.share({ message });
}
