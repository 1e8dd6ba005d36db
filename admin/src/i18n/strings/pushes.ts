import { inBothLanguages } from '@vrelo/core';

export const pushes = inBothLanguages({
  en: {
    subtitle:
      "A device gets at most 5 editors' pushes a day, and from 23:00 to 07:00 only breaking news.",
    reach_one: "{{count, number}} device accepts editors' pushes",
    reach_other: "{{count, number}} devices accept editors' pushes",
    devices_one: '{{count, number}} device',
    devices_other: '{{count, number}} devices',
    kinds: { breaking: "Editor's push", topic: 'Followed topic' },
    statuses: { sending: 'Still sending', paused: 'Paused', stopped: 'Stopped' },
    history: {
      title: 'History',
      push: 'Push',
      delivered: 'Sent to',
      heldBack: 'Held back',
      failed: 'Not delivered: {{failed, number}}',
      unconfirmed: 'Unconfirmed: {{unconfirmed, number}}',
      progress: '{{done, number}} of {{audience, number}} done',
      openArticle: 'Open the article',
      articleGone: 'The article is gone',
      resend: 'Send again',
    },
    none: {
      title: 'No pushes yet.',
      hint: 'Mark an article as breaking, or use the bell in its row.',
      action: 'Go to Articles',
    },
    dialog: {
      mark: 'Mark as breaking',
      markAndSend: 'Mark and send',
      sendPush: 'Send a push',
      send: 'Send',
      marked: 'The article is marked as breaking.',
      missesBanner:
        "This article is over {{hours}} hours old, so Home won't show it in the breaking banner.",
      goingOut: 'The push is going out. Pushes shows its progress.',
      noAnswer:
        "The server didn't confirm the push, but it may be on its way. Look in Pushes, or send it again: devices that were sent it are left out.",
    },
    text: {
      label: 'Push text',
      hint: '{{length}} / {{limit}} · Phones show about the first 100 characters.',
      required: "Enter the push's text.",
      tooLong: 'Shorten the text: {{length}} / {{limit}}.',
    },
    audience: {
      counting: 'Counting the recipients…',
      failed: "Couldn't count the recipients.",
      nobody: "No device can get this push now, so it won't be sent.",
      includeUnconfirmed_one:
        'Also send to {{count, number}} unconfirmed device, which may get it twice',
      includeUnconfirmed_other:
        'Also send to {{count, number}} unconfirmed devices, which may get it twice',
      recipients_one: '{{count, number}} recipient',
      recipients_other: '{{count, number}} recipients',
    },
    heldBack: {
      none: 'None held back',
      total_one: 'Held back from {{count, number}} device',
      total_other: 'Held back from {{count, number}} devices',
      alreadySent: 'Was sent this article before',
      unconfirmed: 'Earlier push unconfirmed',
      hiddenSource: 'Source is hidden',
      dailyCap: 'Daily limit reached',
      quietHours: 'Quiet hours, 23:00–07:00',
    },
    result: {
      title: 'Push result',
      sent_one: 'Sent to {{count, number}} device',
      sent_other: 'Sent to {{count, number}} devices',
      sentToNone: 'No device has got it',
      failed_one: 'Delivery to {{count, number}} device failed.',
      failed_other: 'Delivery to {{count, number}} devices failed.',
      allUnconfirmed: 'Unconfirmed',
      unconfirmed_one:
        "The push service didn't answer for {{count, number}} device. You can send to it again from Pushes.",
      unconfirmed_other:
        "The push service didn't answer for {{count, number}} devices. You can send to them again from Pushes.",
      incomplete: '{{outcome}}. Pushes shows who may have missed it.',
      sending:
        'It has paused, and Vrelo tries the other devices in a few minutes. Pushes shows its progress.',
      stopped: 'It was stopped before it reached everyone.',
      done: 'Done',
    },
  },
  bs: {
    subtitle:
      'Uređaj dobija najviše 5 uredničkih obavještenja dnevno, a od 23:00 do 07:00 samo udarne vijesti.',
    reach_one: '{{count, number}} uređaj prima urednička obavještenja',
    reach_few: '{{count, number}} uređaja primaju urednička obavještenja',
    reach_other: '{{count, number}} uređaja prima urednička obavještenja',
    devices_one: '{{count, number}} uređaj',
    devices_few: '{{count, number}} uređaja',
    devices_other: '{{count, number}} uređaja',
    kinds: { breaking: 'Uredničko', topic: 'Praćena tema' },
    statuses: { sending: 'Slanje u toku', paused: 'Pauzirano', stopped: 'Zaustavljeno' },
    history: {
      title: 'Historija',
      push: 'Obavještenje',
      delivered: 'Poslano na',
      heldBack: 'Zadržano',
      failed: 'Neisporučeno: {{failed, number}}',
      unconfirmed: 'Nepotvrđeno: {{unconfirmed, number}}',
      progress: 'Obrađeno {{done, number}} od {{audience, number}}',
      openArticle: 'Otvori članak',
      articleGone: 'Članka više nema',
      resend: 'Pošalji ponovo',
    },
    none: {
      title: 'Još nema obavještenja.',
      hint: 'Označite članak kao udarnu vijest ili pritisnite zvono u njegovom redu.',
      action: 'Otvori članke',
    },
    dialog: {
      mark: 'Označi kao udarnu vijest',
      markAndSend: 'Označi i pošalji',
      sendPush: 'Pošalji obavještenje',
      send: 'Pošalji',
      marked: 'Članak je označen kao udarna vijest.',
      missesBanner:
        'Članak je stariji od {{hours}} sati, pa se neće prikazati u traci udarnih vijesti na početnom ekranu.',
      goingOut: 'Slanje je u toku. Pratite ga u Obavještenjima.',
      noAnswer:
        'Server nije potvrdio slanje, ali obavještenje je možda na putu. Provjerite u Obavještenjima ili pošaljite ponovo: preskaču se uređaji kojima je već poslano.',
    },
    text: {
      label: 'Tekst obavještenja',
      hint: '{{length}} / {{limit}} · Telefoni prikazuju otprilike prvih 100 znakova.',
      required: 'Unesite tekst obavještenja.',
      tooLong: 'Skratite tekst: {{length}} / {{limit}}.',
    },
    audience: {
      counting: 'Brojanje primalaca…',
      failed: 'Primaoce nije moguće prebrojati.',
      nobody: 'Nijedan uređaj sada ne može primiti ovo obavještenje, pa neće biti poslano.',
      includeUnconfirmed_one:
        'Pošalji i na {{count, number}} nepotvrđeni uređaj, koji ga može dobiti dvaput',
      includeUnconfirmed_few:
        'Pošalji i na {{count, number}} nepotvrđena uređaja, koji ga mogu dobiti dvaput',
      includeUnconfirmed_other:
        'Pošalji i na {{count, number}} nepotvrđenih uređaja, koji ga mogu dobiti dvaput',
      recipients_one: '{{count, number}} primalac',
      recipients_few: '{{count, number}} primaoca',
      recipients_other: '{{count, number}} primalaca',
    },
    heldBack: {
      none: 'Ništa nije zadržano',
      total_one: 'Zadržano za {{count, number}} uređaj',
      total_few: 'Zadržano za {{count, number}} uređaja',
      total_other: 'Zadržano za {{count, number}} uređaja',
      alreadySent: 'Članak je već poslan',
      unconfirmed: 'Ranije slanje nije potvrđeno',
      hiddenSource: 'Izvor je skriven',
      dailyCap: 'Dostignut dnevni limit',
      quietHours: 'Noćni mir, 23:00–07:00',
    },
    result: {
      title: 'Ishod slanja',
      sent_one: 'Poslano na {{count, number}} uređaj',
      sent_few: 'Poslano na {{count, number}} uređaja',
      sent_other: 'Poslano na {{count, number}} uređaja',
      sentToNone: 'Nijedan uređaj ga nije primio',
      failed_one: 'Isporuka nije uspjela za {{count, number}} uređaj.',
      failed_few: 'Isporuka nije uspjela za {{count, number}} uređaja.',
      failed_other: 'Isporuka nije uspjela za {{count, number}} uređaja.',
      allUnconfirmed: 'Nepotvrđeno',
      unconfirmed_one:
        'Servis za slanje nije odgovorio za {{count, number}} uređaj. Slanje možete ponoviti u Obavještenjima.',
      unconfirmed_few:
        'Servis za slanje nije odgovorio za {{count, number}} uređaja. Slanje možete ponoviti u Obavještenjima.',
      unconfirmed_other:
        'Servis za slanje nije odgovorio za {{count, number}} uređaja. Slanje možete ponoviti u Obavještenjima.',
      incomplete: '{{outcome}}. U Obavještenjima piše do koga možda nije stiglo.',
      sending:
        'Slanje je pauzirano, a ostale uređaje Vrelo će pokušati za nekoliko minuta. Pratite ga u Obavještenjima.',
      stopped: 'Slanje je zaustavljeno prije nego što je stiglo do svih.',
      done: 'Gotovo',
    },
  },
});
