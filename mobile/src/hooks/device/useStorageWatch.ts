import { useEffect } from 'react';
import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n/i18n';
import { unstoredChoices } from '@/store/keepOnDevice';

const warn = () => showToast({ message: i18n.t('notStored'), tone: 'failure' });

/** For the app's root: tells the reader of a choice that the device could not store. */
export function useStorageWatch(): void {
  useEffect(() => unstoredChoices.subscribe(warn), []);
}
