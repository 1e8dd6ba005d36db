/**
 * One thing under the words that Bosnian, Croatian and Serbian have for it. A word with a second,
 * everyday meaning is left out: "savjet" is a council, but also advice.
 */
export const SYNONYMS = `
  fudbal nogomet, fudbalski nogometni, fudbaler nogometaš, fudbalerka nogometašica,
  selektor izbornik, golman vratar, sportista sportaš, sportistkinja sportašica, teniser tenisač,
  teniserka tenisačica, takmičenje natjecanje, takmičar natjecatelj, šampion prvak, penal jedanaesterac,
  bokser boksač,

  kanton županija, kantonalni županijski, poslanik zastupnik, poslanički zastupnički,
  ambasada veleposlanstvo, ambasador veleposlanik, sekretar tajnik, sekretarijat tajništvo,
  portparol glasnogovornik, protest prosvjed, demonstrant prosvjednik, komisija povjerenstvo,
  komesar povjerenik, zvaničnik dužnosnik, zvanično službeno, funkcioner funkcionar,
  delegacija izaslanstvo, vanjski spoljni spoljnji, unutrašnji unutarnji, sigurnost bezbjednost,
  sigurnosni bezbjednosni, odbrana obrana, odbrambeni obrambeni, oficir časnik, kasarna vojarna,
  komandant zapovjednik, štab stožer, kancelarija ured, izvještaj izvješće, uslov uvjet,
  inostranstvo inozemstvo, inostrani inozemni, učešće sudjelovanje, učesnik sudionik,
  učestvovao sudjelovao, učestvovati sudjelovati, ministrica ministarka, nezavisnost neovisnost,
  nezavisni neovisni, uticaj utjecaj, podsticaj poticaj, region regija, nivo razina, sistem sustav,

  tužilaštvo tužiteljstvo, advokat odvjetnik advokatica, sudija sudac, krivični kazneni,
  uhapšen uhićen, uhapsio uhitio, hapšenje uhićenje, ubistvo ubojstvo, ubica ubojica,
  samoubistvo samoubojstvo, počinilac počinitelj, povrijeđen ozlijeđen, povreda ozljeda,
  nesreća nezgoda udes, preminuo umro umrla, sahrana sprovod pogreb, zemljotres potres,
  uviđaj očevid, šverc krijumčarenje, maloljetnik malodobnik, zavisnik ovisnik, zavisnost ovisnost,

  gas plin, gasni plinski, gasovod plinovod, budžet proračun, budžetski proračunski,
  privreda gospodarstvo, privredni gospodarski, privrednik gospodarstvenik, fabrika tvornica,
  preduzeće poduzeće, preduzetnik poduzetnik, preduzetništvo poduzetništvo, firma tvrtka,
  penzija mirovina, penzioner umirovljenik, penzioni mirovinski, berza burza,
  prodavnica prodavaonica, nezaposlenost neuposlenost, zaposlenik uposlenik, ugalj ugljen,
  hiljada tisuća, milion milijun, procenat postotak, euro evro, plata plaća,

  saobraćaj promet, saobraćajni prometni, saobraćajnica prometnica, voz vlak, avion zrakoplov,
  autoput autocesta, raskrsnica raskrižje križanje, trotoar pločnik nogostup,
  parking parkiralište, pasoš putovnica, ostrvo otok, vazduh zrak, vazdušni zračni,
  protivvazdušni protivzračni, vazduhoplovstvo zrakoplovstvo, deponija odlagalište, komšija susjed,
  komšiluk susjedstvo, komšinica susjetka,

  ljekar liječnik ljekarka, ljekarski liječnički, apoteka ljekarna, vakcina cjepivo,
  vakcinacija cijepljenje, stomak trbuh, kičma kralježnica, kiseonik kisik,
  vodonik vodik, ugljenik ugljik, univerzitet sveučilište, univerzitetski sveučilišni,
  nauka znanost, naučnik znanstvenik, naučni znanstveni, historija povijest, historijski povijesni,
  geografija zemljopis, biblioteka knjižnica, obdanište vrtić, vaspitanje odgoj,
  vaspitač odgajatelj odgojitelj, muzika glazba, muzički glazbeni, muzičar glazbenik,
  kompozitor skladatelj, pozorište kazalište teatar, pozorišni kazališni,
  reditelj redatelj režiser, računar računalo kompjuter, tastatura tipkovnica,
  porodica obitelj, porodični obiteljski, kćerka ćerka, sedmica tjedan sedmični, vijek stoljeće,
  decenija desetljeće, jučer juče, sretan srećan, tačka točka, tačno točno, vanredni izvanredni,
  Uskrs Vaskrs, uskršnji vaskršnji uskrsni, Jevrej Židov, jevrejski židovski, sveštenik svećenik,

  hljeb kruh, kafa kahva kava, paradajz rajčica, mrkva šargarepa, grah pasulj, riža pirinač,
  krompir krumpir, narandža naranča pomorandža, supa juha, sirće ocat,
  duhan duvan, kuhar kuvar, kašika žlica, pantalone hlače, ishrana prehrana,

  opozicija oporba, opozicioni oporbeni, direktor ravnatelj, direktorica ravnateljica,
  potpredsjednik dopredsjednik, udruženje udruga, konkurs natječaj, podrška potpora, obaveza obveza,
  obavezan obvezan, glasanje glasovanje, glasati glasovati, zakletva prisega,
  ofanziva ofenziva, kontraofanziva protuofenziva protuofanziva kontraofenziva,
  potjernica tjeralica, zloupotreba zlouporaba, upotreba uporaba,
  sutkinja sudinica, prvostepeni prvostupanjski, drugostepeni drugostupanjski, saučešće sućut,
  godišnjica obljetnica, akcionar dioničar, nabavka nabava, kupovina kupnja, snabdijevanje opskrba,
  vodosnabdijevanje vodoopskrba, pijaca tržnica, zanatlija obrtnik, kvartal tromjesečje,
  abortus pobačaj, porodilište rodilište, odjeljenje odjel,
  naučnica znanstvenica, stepen stupanj, padavine oborine, talas val, period razdoblje,
  grupa skupina, lični osobni, direktan izravan,
  takmičiti natjecati, ukus okus, tanjir tanjur,
  dušek madrac, peškir ručnik, opšti opći, spasavanje spašavanje, porijeklo podrijetlo,
  uprkos unatoč usprkos, ko tko, htio hteo,

  januar siječanj, februar veljača, mart ožujak, april travanj, maj svibanj, juni lipanj,
  juli srpanj, august avgust, septembar rujan, oktobar listopad, novembar studeni,
  decembar prosinac
`;

/** Beginnings that the three languages spell differently in every word made from them. */
export const BEGINNINGS = `
  evrop europ, evroz euroz, evrob eurob, evrol eurol, evrov eurov, evroat euroat, opstin opcin,
  saopst saopc priopc, uopst uopc, histor istor, hemij kemij, hemik kemik, hirur kirur, haos kaos,
  haot kaot, hronic kronic, hriscan krscan, hriscn krscn, holester kolester, finans financ,
  sarad surad, saglas suglas, savrem suvrem, saosjec suosjec, sagovor sugovor, vjerovat vjerojat,
  nevjerovat nevjerojat, demokratij demokracij, diplomatij diplomacij, birokratij birokracij,
  aktuel aktual, okean ocean, sajber cyber kiber, preduzi poduzi, protiv protu, van izvan, kuh kuv,
  gluh gluv, grij grej, zagrij zagrej, smij smej, nasmij nasmej, obiljez obelez
`;

/** Places with two names, or with an adjective that no rule traces back to them. */
export const PLACES = `
  Tuzla tuzlanski, Brčko brčanski, Goražde goraždanski, Foča fočanski, Ilidža ilidžanski,
  Livno livanjski, Bugojno bugojanski, Bileća bilećki bilećanski,
  Vogošća vogošćanski, Breza brezanski, Sapna sapanjski, Pale paljanski, Modriča modričanski,
  Visoko visočki, Vitez viteški, Vareš vareški, Kupres kupreški, Laktaši laktaški,
  Kladuša kladuški, Orašje oraški, Čajniče čajnički, Stolac stolački, Sokolac sokolački,
  Gacko gatački, Odžak odžački, Olovo olovski, Ključ ključki, Grude grudski, Kiseljak kiseljački,
  Međugorje međugorski, Janja janjarski, Kozara kozarski, Una unski, Neretva neretvanski,
  Hercegovina hercegovački, Krajina krajiški, Posavina posavski, Semberija semberski,
  Podrinje podrinjski, Banjaluka banjolučki, Ilijaš ilijaški, Posušje posuški, Šipovo šipovački,
  Kalinovik kalinovački, Ugljevik ugljevički,
  BiH bh bosanskohercegovački,

  Zagreb zagrebački, Rijeka riječki, Osijek osječki, Pula pulski, Čačak čačanski, Beč bečki,
  Pariz pariški, Prag praški, Hag Haag haški haaški, Moskva moskovski, Bruxelles Brisel, Atina Atena,
  München Minhen, Peking Beijing, Kijev Kyiv, Harkov Harkiv Kharkiv,
  Zaporožje Zaporižja zaporoški, Jerusalim Jerusalem Jeruzalem, Lisabon Lisbon, Zürich Cirih,
  Dubrovnik dubrovački, Šibenik šibenski, Skoplje Skopje skopski, Budimpešta budimpeštanski,
  Marseille Marsej, Venecija venecijanski, Istra istarski,

  Srbija srbijanski, Rusija ruski, Ukrajina ukrajinski, Kina kineski, Britanija britanski,
  Italija italijanski talijanski, Španija Španjolska španski, Slovenija slovenački slovenski,
  Makedonija makedonski, Albanija albanski, Rumunija Rumunjska rumunski, Australija australski,
  Holandija Nizozemska holandski, Švicarska Švajcarska, Bjelorusija bjeloruski, Afrika afrički,
  Litvanija Litva litvanski, Latvija Letonija letonski, Estonija estonski, Moldavija moldavski,
  Armenija Jermenija armenski jermenski, Kipar Cipar, Liban Libanon, Irak irački,
  Afganistan Avganistan, Kazahstan Kazakstan, Azerbejdžan Azerbajdžan, Kalifornija kalifornijski
`;

/** Names that linking meets daily, and whose transcription is not the likeliest one. */
export const NAMES = `
  Schmidt Šmit, Trump Tramp, Biden Bajden, Macron Makron, Merz Merc, Vance Vens, Charles Čarls,
  Johnson Džonson, Leyen Lajen, Borrell Borelj Borel, Murphy Marfi, Guterres Gutereš, Elon Ilon,
  Joe Džo, Messi Mesi, Volodimir Volodymyr, Jinping Đinping, Christian Kristijan, Várhelyi Varheji,
  Alcaraz Alkaras Alkaraz, Chelsea Čelsi, Barcelona Barselona, United Junajted, Lakers Lejkers,
  Google Gugl, Facebook Fejsbuk, YouTube Jutjub, iPhone ajfon, Apple Epl, Reuters Rojters,
  Renault Reno, Peugeot Pežo, Volkswagen Folksvagen, covid kovid, Kate Kejt, Harry Hari, Andrew Endru,
  Michael Majkl, Kane Kejn, Beckham Bekam, Miami Majami, Newcastle Njukasl, Leicester Lester,
  Inzko Incko, Müller Miler, Rooney Runi, Beyoncé Bijonse, Huawei Huavej, William Vilijam,
  Wales Vels, Swiatek Švjontek
`;

/** Words that the rules would unite with another: svijet with sveti, Hrvatska with Hrvat. */
export const DISTINCT_WORDS = `
  svijet vijeće ljeto cijeli riječ tijelo tijesto dijela odijelo dijeta prijem lijes omjer tijekom
  njegov njemu njen nijem bježi sjela sijelo sjesti sjeti smijete smjeti smjesa miješa miješati
  cijepa pijete grijete savijete rjeđe prijeđe priječi vješto pješke kažnjen željen opijelo tijesan
  istječe Osijek Pjer siječanj povijest donijeće borio vidio popio vanjski gospodarski pješak
  Hrvatska Srpska Džeko Krišto Lavrov Denis Smith
`;

/** A word, then typed forms that are its ekavian or changed ones, but also another word's. */
export const AMBIGUOUS_FORMS = `
  svijet sveta svetu svetom, vijeće veće veća veću većem, dio dela delu delom, riječ reči,
  cijeli celi cela celog celom celoj, rijeka rijeci reci, snovi san, studija studio
`;

/** A sport, then the words that its news uses far more often than its name. */
export const SPORTS = `
  fudbal fudbaler fudbalerka fudbalski, košarka košarkaš košarkašica košarkaški,
  rukomet rukometaš rukometašica rukometni, odbojka odbojkaš odbojkašica odbojkaški,
  tenis teniser teniserka teniski, atletika atletičar atletičarka atletski, boks bokser bokserski,
  plivanje plivač plivačica plivački, skijanje skijaš skijašica skijaški, vaterpolo vaterpolista,
  karate karatista karatistkinja, džudo džudista džudistkinja, šah šahista šahovski
`;

/** Names of several words, each with the others that portals use for the same thing. */
export const LONG_NAMES = `
  FBiH = Federacija Bosne i Hercegovine = Federacija BiH, BiH = Bosna i Hercegovina,
  RS = Republika Srpska, KS = Kanton Sarajevo, TK = Tuzlanski kanton,
  USK = Unsko-sanski kanton, ZDK = Zeničko-dobojski kanton,
  CIK = Centralna izborna komisija = Središnje izborno povjerenstvo,
  Vijeće ministara = Savjet ministara = Savet ministara,
  Vijeće sigurnosti = Savjet bezbjednosti = Savet bezbednosti,
  Vijeće Evrope = Vijeće Europe = Savjet Evrope = Savet Evrope,
  EU = Evropska unija = Europska unija, UN = Ujedinjene nacije = Ujedinjeni narodi,
  SAD = Sjedinjene Američke Države = Sjedinjene Države, aerodrom = zračna luka,
  Banjaluka = Banja Luka, Njujork = New York, crnogorski = Crna Gora, novosadski = Novi Sad,
  širokobriješki = Široki Brijeg, velikokladuški = Velika Kladuša, kotorvaroški = Kotor Varoš,
  istočnosarajevski = Istočno Sarajevo, novotravnički = Novi Travnik, novopazarski = Novi Pazar,
  gornjovakufski = Gornji Vakuf, donjovakufski = Donji Vakuf,
  sjevernokorejski = Sjeverna Koreja = Severna Koreja, južnokorejski = Južna Koreja
`;
