import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return 'shared';
}
