import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { areLinked, aRow, eventsOf, topicsOf } from './test/rows';

const BRIDGE = 'Otvoren novi most preko Bosne u Zenici';
const REPORT = 'Policija je obavila uviđaj, a saobraćaj se satima odvijao usporeno, jednom trakom.';

describe('near-identical titles', () => {
  test.each([
    [BRIDGE, 'Отворен нови мост преко Босне у Зеници'],
    [BRIDGE, 'U Zenici otvoren novi most preko Bosne (FOTO)'],
    [BRIDGE, 'Zenica: Otvoren novi most preko rijeke Bosne'],
    [BRIDGE, `GRAĐANI SU GA DUGO ČEKALI, KONAČNO JE GOTOV: ${BRIDGE}`],
    [BRIDGE, BRIDGE.toUpperCase()],
    ['UŽAS: Izgorjela porodična kuća', 'DRAMA Izgorjela porodična kuća'],
    ['Požar u Zenici', 'VATROGASCI NA TERENU: Požar u Zenici'],
    ['KONAČNO DOBRE VIJESTI Otvoren tunel Hranjen', 'VOZAČI, ODAHNITE! Otvoren tunel Hranjen'],
    ['Cijene mlijeka rastu od srijede', 'Цене млека расту од среде'],
    ['Liverpool savladao Chelsea u derbiju', 'Ливерпул савладао Челси у дербију'],
    ['Nastava ubuduće počinje u 8 sati', 'Nastava ubuduće počinje u 08:00 sati'],
    ['Kazna od 20.000 KM za zagađivače', 'Kazna od 20 hiljada maraka za zagađivače'],
    ['Vlada usvojila budžet', 'Vlada usvojila budžet'],
    ['Zemljotres u Banjoj Luci', 'Potres u Banjaluci'],
    ['Uhapšeno pet osoba u BiH', 'U Bosni i Hercegovini uhićeno 5 osoba'],
  ])('link whatever the summaries: %s | %s', (a, b) => {
    expect(areLinked(aRow(a), aRow(b))).toBe(true);
    const unrelated = { summary: 'Pratite nas na društvenim mrežama i preuzmite aplikaciju.' };
    expect(areLinked(aRow(a, { summary: REPORT }), aRow(b, unrelated))).toBe(true);
  });

  test.each([
    ['Teška nesreća kod %, povrijeđen vozač kamiona', 'Tuzle', 'Mostara'],
    ['TEŠKA NESREĆA KOD %, POVRIJEĐEN VOZAČ KAMIONA', 'TUZLE', 'MOSTARA'],
    ['%: Požar u stambenoj zgradi, stanari evakuisani', 'Visoko', 'Pale'],
    ['Požar u porodičnoj kući u %', 'Sarajevu', 'Istočnom Sarajevu'],
    ['%: Policija uhapsila muškarca zbog prodaje droge', 'Gornji Vakuf', 'Donji Vakuf'],
    ['UŽAS U % Automobil udario pješaka na pješačkom prelazu', 'TUZLI', 'FOČI'],
    ['Parlament % usvojio budžet za narednu godinu', 'BiH', 'Federacije BiH'],
    ['Odobreno pet % maraka za obnovu puteva', 'miliona', 'milijardi'],
    ['Otkaz dobilo % radnika fabrike obuće', 'šezdeset', 'sedamdeset'],
    ['Magla otkazala jutarnje letove na % aerodromu', 'sarajevskom', 'tuzlanskom'],
    ['Reprezentacija % izborila plasman na prvenstvo', 'Austrije', 'Australije'],
    ['% podnio ostavku na mjesto direktora vodovoda', 'Hodžić', 'Marković'],
    ['U porodilištu u Doboju rođeno % beba', 'sedam', '12'],
    ['Velež i Sloboda na poluvremenu derbija %', '1:0', '1:1'],
    ['Ova naselja u Zenici u % ostaju bez vode', 'utorak', 'srijedu'],
    ['Ova naselja u Zenici % ostaju bez vode', 'danas', 'sutra'],
    ['Počela isplata uvećanih penzija za %', 'januar', 'februar'],
  ])('stay apart, even with one summary: %s (%s, %s)', (title, one, other) => {
    const [a, b] = [one, other].map((detail) => title.replace('%', detail));
    for (const summary of ['', REPORT, `${a}. ${b}.`]) {
      expect(areLinked(aRow(a, { summary }), aRow(b, { summary }))).toBe(false);
    }
  });

  test('stay apart when the kickers tell the stories, under one vague headline', () => {
    const [a, b] = ['POSKUPLJUJE STRUJA', 'STIŽE OBILAN SNIJEG'].map((kicker) =>
      aRow(`${kicker} Evo šta kažu građani`),
    );
    expect(areLinked(a, b)).toBe(false);
  });

  test('link however short they are beside long summaries', () => {
    const rows = ['Vlada usvojila budžet', 'Vlada danas usvojila budžet'].map((title, n) =>
      aRow(title, {
        summary: range(45)
          .map((word) => `pojam${n}x${word}`)
          .join(' '),
      }),
    );
    expect(areLinked(...rows)).toBe(true);
  });

  test('need a word that says something', () => {
    expect(areLinked(aRow('(VIDEO)'), aRow('(VIDEO)'))).toBe(false);
  });
});

describe('reworded titles', () => {
  const [fire, blaze] = [
    'Gori fabrika namještaja',
    'Veliki požar zahvatio fabriku namještaja kod Gračanice',
  ];
  const blazeReport =
    'Vatrogasci iz Gračanice i Lukavca gase požar koji je izbio u lakirnici fabrike namještaja.';

  test('link when the summary confirms the story', () => {
    const summary =
      'Požar je izbio u lakirnici pogona u Gračanici, a gase ga i vatrogasci iz Lukavca.';
    expect(areLinked(aRow(fire, { summary }), aRow(blaze, { summary: blazeReport }))).toBe(true);
  });

  test('stay apart when it tells another', () => {
    const summary = 'Gust dim nadvio se nad industrijskom zonom u Trebinju, javljaju mještani.';
    expect(areLinked(aRow(fire, { summary }), aRow(blaze, { summary: blazeReport }))).toBe(false);
  });

  test('stay apart over different places, however alike the reports', () => {
    const a = aRow('Sudar kamiona i autobusa kod Tuzle', { summary: REPORT });
    const b = aRow('Kod Mostara kamion udario u autobus, duge kolone', { summary: REPORT });
    expect(areLinked(a, b)).toBe(false);
  });
});

test('accidents that are hours apart need a name in common to share a topic', () => {
  const crash = (title, place, minute) => aRow(title + place, { summary: REPORT, minute });
  const topicsAt = (place) =>
    topicsOf(
      crash('U sudaru kamiona i autobusa poginuo vozač', place, 0),
      crash('U sudaru kamiona i autobusa poginuo vozač', place, 10),
      crash('Kamion udario u autobus: Putnici povrijeđeni u sudaru', place, 300),
    );
  expect(new Set(topicsAt(' kod Maglaja')).size).toBe(1);
  expect(topicsAt('').at(-1)).toBeNull();
});

describe('what returns every day is a new event each day, in no common topic', () => {
  const HOROSCOPE = 'Pročitajte šta vam zvijezde donose na polju ljubavi, posla i zdravlja.';
  const FORECAST = 'Vjetar slab, južnog smjera. Dnevna temperatura od 8 do 14 stepeni.';

  test.each([
    ['Dnevni horoskop za sve znakove', HOROSCOPE, 'drina'],
    ['Pretežno oblačno, ponegdje slaba kiša', FORECAST, 'drina'],
    ['Ove ulice u Zenici danas ostaju bez vode', '', 'drina'],
    ['Stanje na putevima: Oprez zbog poledice', REPORT, 'una'],
  ])('%s', (title, summary, sourceId) => {
    const rows = [
      aRow(title, { summary, sourceId: 'una' }),
      aRow(title, { summary, sourceId: 'vrbas', minute: 10 }),
      aRow(title, { summary, sourceId, minute: 24 * 60 }),
      aRow(title, { summary, sourceId: 'sana', minute: 24 * 60 + 10 }),
    ];
    const [first, , second] = rows.map(({ id }) => id);
    expect(eventsOf(...rows)).toEqual([first, first, second, second]);
    expect(new Set(topicsOf(...rows)).size).toBe(2);
  });

  test('but a word that only begins like "porodilište" marks no daily column', () => {
    const title = 'Klizište kod Zavidovića: Porodica Softić ostala bez kuće';
    const rows = [0, 10, 20 * 60].map((minute) => aRow(title, { minute }));
    expect(new Set(topicsOf(...rows)).size).toBe(1);
  });
});
