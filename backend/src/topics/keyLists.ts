/** Labels that portals hang on a headline. */
export const LABELS = `
  foto photo video audio fotogalerija galerija uživo live breaking ekskluzivno hitno anketa
  saznajemo doznajemo otkrivamo pogledajte ažurirano uznemirujuće zvanično službeno
`;

/** Function words, then the exclamations of kickers. */
export const EMPTY_WORDS = `
  a ako ali bi bio bila biti će ćemo da do dok evo ga i ih ili im iz je jer još joj k ka kad kako
  kao ko kod koji li me mi mu na nad nakon nam nas ni njegov njen njih o od oko on ona oni ono ova
  ovaj ove ovi ovo ovog ovom ovu pa po pod poslije pred preko prema pri s sa sam se si smo su svoj
  sve šta što ta taj te tko to tokom tijekom tu u uz vam vas već za zbog

  bravo detalji drama dramatično haos horor jezivo kaos nevjerovatno nevjerojatno skandal
  skandalozno stravično strašno šok šokantno tragedija tuga tužna upravo užas užasno vijest
`;

/** Words that newsrooms swap freely. They are too loose to be synonyms in a search. */
export const PARAPHRASES = `
  preminuo izdahnuo, poginuo stradao usmrćen, nesreća saobraćajka,
  uhapšen priveden uhapsio hapšenje, ubistvo likvidacija, automobil auto, utakmica meč,
  pobijedio savladao svladao pobjeda, posto procenata, vijeće savjet, ljekar doktor, van izvan,
  km maraka, FBiH Federacija, SAD USA
`;

/** They mark the columns that return every day: the horoscope, the forecast, births and the like. */
export const DAILY_WORDS = `
  horoskop horoskopski zodijak oblačno oblačnost sunčano naoblačenje porodilište kursna loto
`;

/** They mark news that happens many times a day, and is told in the same words each time. */
export const ACCIDENT_WORDS = `
  nesreća nezgoda sudar udes saobraćajka požar zemljotres potres pucnjava pljačka tuča
`;

/** Everyday words that are also places or clubs, and so count as names wherever capitalised. */
export const ALSO_NAMES = `
  Bar Bor Borac Brod Čelik Gaza Grude Ključ Kneževo Niš Olovo Pale Prag Prozor Ravno Rijeka Rudar
  Rudo Sana Sava Sloboda Široki Trnovo Visoko Vitez Zvezda
  Češka Danska Engleska Finska Francuska Grčka Hrvatska Irska Mađarska Njemačka Norveška Poljska
  Švedska Švicarska Turska
`;

export const NUMBERS = `
  1 jedan prvi, 2 dva dvije dve dvoje dvojica drugi, 3 tri troje trojica treći,
  4 četiri četvero četvoro četvorica četvrti, 5 pet petero petoro petorica,
  6 šest šestero šestoro šestorica, 7 sedam sedmero sedmoro sedmi, 8 osam osmero osmoro osmi,
  9 devet devetero devetoro, 10 deset desetero desetoro, 11 jedanaest, 12 dvanaest, 13 trinaest,
  14 četrnaest, 15 petnaest, 16 šesnaest, 17 sedamnaest, 18 osamnaest, 19 devetnaest, 20 dvadeset,
  30 trideset, 40 četrdeset, 50 pedeset, 60 šezdeset, 70 sedamdeset, 80 osamdeset, 90 devedeset,
  200 dvjesto dvjesta, 300 tristo, 400 četiristo, 500 petsto, 1000000 milion, 1000000000 milijarda
`;

export const WEEKDAYS = 'ponedjeljak, utorak, srijeda, četvrtak, petak, subota, nedjelja';

export const RELATIVE_DAYS = `
  danas jutros večeras današnji, sutra sutrašnji, jučer sinoć, prekosutra
`;

export const MONTHS = `
  januar, februar, mart, april, maj, juni, juli, august, septembar, oktobar, novembar, decembar
`;
