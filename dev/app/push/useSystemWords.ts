import { inBothLanguages } from '@vrelo/core';
import { useReaderLanguage } from '@/hooks/device';

const WORDS = inBothLanguages({
  en: {
    standIn: "Local stand-in for the phone's system",
    question: 'Allow Vrelo to send you notifications?',
    allow: 'Allow',
    deny: "Don't allow",
    settings: 'System settings',
    allowNotifications: 'Allow notifications',
    whileClosed: 'While Vrelo was closed',
    openApp: 'Open Vrelo',
  },
  bs: {
    standIn: 'Lokalna zamjena za sistem telefona',
    question: 'Dozvoliti Vrelu da vam šalje obavještenja?',
    allow: 'Dozvoli',
    deny: 'Nemoj dozvoliti',
    settings: 'Postavke sistema',
    allowNotifications: 'Dozvoli obavještenja',
    whileClosed: 'Dok je Vrelo bilo zatvoreno',
    openApp: 'Otvori Vrelo',
  },
});

export const useSystemWords = () => WORDS[useReaderLanguage()];
