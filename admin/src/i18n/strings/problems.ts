import { inBothLanguages, type EditorialRefusal, type PushRefusal } from '@vrelo/core';

type Reason = 'notEditor' | 'signedOut' | 'invalidRequest' | EditorialRefusal | PushRefusal;

export const refusals = inBothLanguages({
  en: {
    reasons: {
      notEditor: 'You are no longer an editor.',
      signedOut: 'Sign in again to continue.',
      invalidRequest: 'The server refused these values. Check them and try again.',
      articleGone: 'The article has been removed in the meantime.',
      topicGone: 'The topic has been merged or deleted in the meantime.',
      sourceGone: 'This source no longer exists.',
      sourceChanged:
        'Another editor has just changed the same detail, so nothing was saved. Open the source again to see their change.',
      nameInUse: 'Another source already has this name.',
      feedInUse: 'Another source already reads one of these feeds.',
      tooManySources: 'There can be at most {{limit}} sources. Edit a disabled one instead.',
      noChannel:
        "No push channel is set up, so Vrelo can't send pushes. Whoever runs Vrelo can add one.",
      missingArticle: 'This article has been removed.',
      sourceDisabled: "This article's source is disabled, so it can't be pushed.",
      articleTooOld: 'This article is too old to be pushed.',
      alreadySent: 'This article has already been pushed to everyone who can get it now.',
      noDevices: "Nothing was sent: no device accepts editors' pushes.",
      hiddenSource: "Nothing was sent: the readers who could get it hide this article's source.",
      dailyCap: "Nothing was sent: the devices that could get it have had today's five pushes.",
      quietHours: 'Nothing was sent: from 23:00 to 07:00, only breaking news is pushed.',
      unconfirmed:
        'Nothing was sent: an earlier push of this article is unconfirmed. Open this dialog again to send to those devices.',
    } satisfies Record<Reason, string>,
  },
  bs: {
    reasons: {
      notEditor: 'Više nemate ulogu urednika.',
      signedOut: 'Prijavite se ponovo da nastavite.',
      invalidRequest: 'Server nije prihvatio unos. Provjerite ga i pokušajte ponovo.',
      articleGone: 'Članak je u međuvremenu uklonjen.',
      topicGone: 'Tema je u međuvremenu spojena s drugom ili obrisana.',
      sourceGone: 'Ovaj izvor više ne postoji.',
      sourceChanged:
        'Drugi urednik je upravo izmijenio isti podatak, pa ništa nije sačuvano. Otvorite izvor ponovo da vidite tu izmjenu.',
      nameInUse: 'Drugi izvor već ima ovaj naziv.',
      feedInUse: 'Drugi izvor već čita jedan od ovih feedova.',
      tooManySources: 'Može biti najviše {{limit}} izvora. Uredite neki od isključenih.',
      noChannel:
        'Kanal za obavještenja nije postavljen, pa ih Vrelo ne može slati. Može ga dodati administrator.',
      missingArticle: 'Ovaj članak je uklonjen.',
      sourceDisabled: 'Izvor ovog članka je isključen, pa se obavještenje ne može poslati.',
      articleTooOld: 'Ovaj članak je prestar za obavještenje.',
      alreadySent: 'Ovaj članak je već poslan svima koji ga sada mogu primiti.',
      noDevices: 'Ništa nije poslano: nijedan uređaj ne prima urednička obavještenja.',
      hiddenSource: 'Ništa nije poslano: čitaoci koji bi ga primili sakrili su ovaj izvor.',
      dailyCap:
        'Ništa nije poslano: uređaji koji bi ga primili danas su već dobili pet obavještenja.',
      quietHours: 'Ništa nije poslano: od 23:00 do 07:00 šalju se samo udarne vijesti.',
      unconfirmed:
        'Ništa nije poslano: ranije slanje ovog članka nije potvrđeno. Ponovo otvorite ovaj prozor da pošaljete i tim uređajima.',
    },
  },
});

export const fieldFaults = inBothLanguages({
  en: {
    required: 'Fill this in.',
    tooLong: 'This is too long. Shorten it.',
    notAddress: 'Enter one web address, such as www.portal.ba.',
    repeatedFeed: 'This feed is already listed above.',
    repeatedSection: 'This section is already listed above.',
  },
  bs: {
    required: 'Popunite ovo polje.',
    tooLong: 'Unos je predug. Skratite ga.',
    notAddress: 'Unesite jednu web adresu, npr. www.portal.ba.',
    repeatedFeed: 'Ovaj feed je već naveden iznad.',
    repeatedSection: 'Ova rubrika je već navedena iznad.',
  },
});
