import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // Android's sheet takes only text.
  const content = Platform.OS === 'ios' ? { message: title, url } : { message: `${title}\n${url}` };
  await Share.share({ ...content, title }, { subject: title });
  return 'offered';
}
