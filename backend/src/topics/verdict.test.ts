import { describe, expect, test } from 'vitest';
import { areLinked, aStory } from './test/stories';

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
    expect(areLinked(aStory(a), aStory(b))).toBe(true);
    const unrelated = { summary: 'Pratite nas na društvenim mrežama i preuzmite aplikaciju.' };
    expect(areLinked(aStory(a, { summary: REPORT }), aStory(b, unrelated))).toBe(true);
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
      expect(areLinked(aStory(a, { summary }), aStory(b, { summary }))).toBe(false);
    }
  });

  test('stay apart when the kickers tell the stories, under one vague headline', () => {
    const [a, b] = ['POSKUPLJUJE STRUJA', 'STIŽE OBILAN SNIJEG'].map((kicker) =>
      aStory(`${kicker} Evo šta kažu građani`),
    );
    expect(areLinked(a, b)).toBe(false);
  });

  test('need a word that says something', () => {
    expect(areLinked(aStory('(VIDEO)'), aStory('(VIDEO)'))).toBe(false);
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
    expect(areLinked(aStory(fire, { summary }), aStory(blaze, { summary: blazeReport }))).toBe(
      true,
    );
  });

  test('stay apart when it tells another', () => {
    const summary = 'Gust dim nadvio se nad industrijskom zonom u Trebinju, javljaju mještani.';
    expect(areLinked(aStory(fire, { summary }), aStory(blaze, { summary: blazeReport }))).toBe(
      false,
    );
  });

  test('stay apart over different places, however alike the reports', () => {
    const a = aStory('Sudar kamiona i autobusa kod Tuzle', { summary: REPORT });
    const b = aStory('Kod Mostara kamion udario u autobus, duge kolone', { summary: REPORT });
    expect(areLinked(a, b)).toBe(false);
  });
});
