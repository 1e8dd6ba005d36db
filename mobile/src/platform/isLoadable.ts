import { allowsPlainHttp } from '@/config/plainHttp';

export function isLoadable(url: string): boolean {
  return allowsPlainHttp || url.startsWith('https:');
}
