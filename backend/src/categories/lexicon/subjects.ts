/** Words that give a subject away, spelt as `lexicon.ts` describes. */
export const SUBJECT_WORDS = {
  sport: `
    fudbal* nogomet* kosark* rukomet* odbojk* tenis* vaterpol* atleti* plivac* skijas* slalom*
    veleslalom* bokser* boksac* boks dzud* karate karatist* kosarci maraton* biciklizm* futsal*
    olimpij* paraolimp* utakmic* mec derbi* gol golov* golman* golgeter* penal ofsajd* poluvrem*
    poluvrijem* polufinal* cetvrtfinal* prvenstv* turnir* lig prvoligas* premijerlig* kup baraz*
    kvalifikacij* selektor* trener* reprezent* stadion* navijac* transfer* veznjak* stoper* remi
    remizir* mundijal* sportist* sportas* fifa fife uefa uefe fiba nba nfl atp wta ufc mma fnc aba
    fk nk kk rk hsk nsbih euroli* evroli* eurobasket* evrobasket* bundeslig* wimbledon* vimbldon*
    garros* zmajev* zeljeznicar* zrinjsk* velez* dinam hajduk* partizan barcelon* barselon*
    liverpool* liverpul* arsenal* chelse* celsi* juventus* bayern* bajern* borussi* borusij* psg*
    inter napoli* atalant* schalke* fenerbah* tottenham* lakers* lejkers* dzek* barbarez*
    demirovic* kolasin* alajbegovic* nurkic* djokovic* alcaraz* alkaras* alkaraz* sinner* siner
    jokic* doncic* messi* mesi ronald* mbapp* mbape* haaland* yamal* mourinh* murinj* guardiol*
    verstappen* ferstapen* dzumhur* pudar muzaferij* muharemovic* alonso alons norris* leclerc*
    ancelott* ancelot* sabalenk* wembanyam* pogacar* nokaut* igokea igokee spust
    kapiten* plejmejker* playoff* plejof* doigravanj* medalj* sampion* juniork* kadetkinj*
    sahist* kajak* veslac* hrvac* gimnast* kuglas* kikboks* reli superkup* asistencij* predsezon*`,
  entertainment: `
    pjevac* pevac* glumac glumc* glumic* reditelj* redatelj* reziser* muzicar* muzick* glazb*
    reper* kantautor* kompozitor* skladatelj* bend album* singl spot pjesm* koncert* turnej*
    festival* film* serij kino kinima bioskop* pozoris* kazalis* teatar teatr* predstava predstave
    predstavu oper balet* orkest* filharmon* izlozb* galerij* slikar* umjetni* knjizevn* roman
    poezij* pjesnik* pisac pisc spisatelj* estrad* folker* rijaliti* reality* starlet* manekenk*
    influenser* voditeljic* voditeljk* oskar* oscar* grammy* gremi* emmy* eurosong* evrovizij*
    eurovizij* holivud* hollywood* netflix* netfliks* hbo sff merlin* colic* bren ceca cece
    severin* karleus* prijovic* halid* beslic* thompson* rozg* kardashian* swift* beyonce* shakir*
    lopez duet* senidah* jozinovic* oasis* sevdalink* sevdah* muzej* kustos* vajar* skulptur*
    likovn* dramaturg* monodram* scenarist* dokumentarac dokumentarc* kinematograf* projekcij*
    trejler* komicar* mjuzikl* gitarist* bubnjar* frontmen* pijanist* violinist* dirigent* sopran*
    jazz dzez* rock* roker* folklor* bijenal* strip supertalent* masterchef* zadrugar*`,
  celebrity: `
    udala udaje ozenio vjenca* razvod* razvel* razveo zaruk zaruci* zarucni* vjerenic* vjeridb*
    raskinu* izabranic* izabranik* ljubavni* romans pozira* bikini* badic* dekolte* oblin zgodn*
    seksi ljepotic* miss slavn* fanov* obozavatelj* obozavaoc* pratitelj* pratioc* paparac* jenner`,
  economy: `
    cijen cen poskup* pojeftin* inflacij* kamat* kredit* bank banaka banci bankar* berz* burz*
    dionic* dionicar* obveznic* bitcoin* bitkoin* kriptovalut* valut* bdp* recesij* privred*
    gospodarst* gospodarsk* ekonom* investi* ulaganj* izvoz* uvoz* carin* porez* pdv* akciz*
    trosarin* doprinos fiskal* plat minimalac minimalc* penzij* penzion* mirovin* umirovljen*
    poslodav* sindikat* nezaposlen* zaposljavanj* kompanij* tvrtk* firm preduzec* poduzec*
    preduzetni* poduzetni* fabrik* fabric tvornic* proizvodnj* industrij* trzist* trgovac*
    potrosac* prihod* dividend* profit* stecaj* akvizicij* naft* barel* goriv dizel* benzin plin
    gas gasovod* plinovod* elektroprivred* termoelektran* hidroelektran* vjetroelektran* solarn*
    rudnik* poljoprivred* podsticaj* poticaj* subvencij* nekretnin* milijard* mmf* ecb* ebrd*
    opec* aviokompanij* ryanair* wizz* zeljezar* koksar* potrosack* nocenj* sepa cbam eurozon*
    evrozon* lidl* nvidi* dolar* energent* kilovat* megavat* rafinerij* ugalj uglj rudar*
    otkup* farmer* stocar* mljekar* ratar* vocar* zetv* sjetv* prinos hotelijer* ugostitelj*
    prevoznic* prijevoznic* biznis* startup* poslovanj* dokapitaliz* likvidnost* zaduz* lizing*
    stednj* depozit* osiguravaj* eurostat* koncesij* marz regres otpremnin*`,
  crime: `
    uhaps* uhic* uhit* hapsen* priveden* pritvor* osumnjic* optuzen* optuznic* osudjen* presud
    tuzilastv* tuziteljstv* policij* policaj* mup* pretres* zaplijen* oduzet* drog kokain*
    marihuan* heroin* amfetamin* spid speed* diler* ubistv* ubojstv* ubic ubojic* ubio ubila
    ubijen* femicid* izbo izboden* pucnjav* upucan* ranjen* pretuc* pretuk* silova* obljub*
    pedofil* zlostavlj* pljack* opljack* razbojni* krad kradj* ukra ukrao ukrali ukraden* lopov*
    provaln* provalio prevarant* krijumcar* sverc* nesrec* nezgod* udes* sudar* slijetanj* sletio
    pogin* povrijed* ozlijed* stradao stradala utopi* uvidjaj* obdukcij* pozar* vatrogas*
    potjernic* bjegun* pjesakinj* ranio nozem tuzilac tuzioc* tuzitelj* sudjenj* robij*
    oslobadjajuc* pravosnazn* pravomocn* utaj* pronevjer* iznud* otmic* tuca tuci potukl* oskrnav*
    samoubist* samouboj* bezivotn* ocevid* povredjen* podleg* motociklist* alkoholizir*
    vatr buktinj* kanader* izgorj* izgorel* ronioc* spasioc*`,
  government: `
    izbor izborn* izborima predizborn* birac* glasac* kandidat* kandidatur* strank* stranack*
    koalicij* opozicij* opozicion* oporb* parlament* skupstin* poslanik* poslanic* zastupni*
    delegat predsjednistv* mandat* referendum* ustav ustavn* amandman* kvorum* veto smjen ostavk*
    sankcij* ambasador* veleposlani* diplomat* politick* politicar* suverenitet* secesij*
    otcjepljenj* kampanj* biralist* preglasav* legitimn* rezim vladajuc* partij* rezolucij*
    deklaracij* nacionalist* unitar* separatis* patriot* lider`,
  war: `
    raket* dron* bespilotn* projektil* granatir* bombard* ofanziv* ofenziv* invazij* primirj*
    front vojsk* vojsci vojn* trup nuklearn* tenk* taoc* talac* mobilizacij* terorist* militant*
    pobunjeni*`,
  society: `
    prognoz* suncan* oblacn* naoblac* kis pljusk* snijeg* padavin* oborin* grmljavin* meteo*
    temperatur* stepeni stupnjeva magl poledic* kolnik* obustav* guzv* radov tramvaj* trolejbus*
    parking* vodovod* vodosnabd* toplan* deponij* komunaln* zagadjen* skol* ucenik* ucenic*
    nastavni* vrtic* student* fakultet* univerzitet* sveucilis* stipendij* mjestan* naselj* opcin*
    opstin* humanitarn* godisnjic* obljetnic* obiljez* komemoracij* dzenaz* sehid* parastos*
    ekshum* logoras* dzamij* bajram* ramazan* reis* muftij* liturgij* hram biskup* vjerni*`,
  living: `
    horoskop* zodijak* astrolo* recept* sastoj* kolac* tort salat* dorucak dorucka namirnic*
    ishran* prehran* dijeta dijetu mrsav* smrsa* kalorij* vitamin* holesterol* kolesterol*
    imunitet* simptom* probav* jetr nesanic* spavanj* vjezb* nutricionist* dermatolo* napitak
    napitk* caj trik* frizur* manikur* smink* parfem* ljubim* ciscenj* biljk* naucni* znanstveni*
    astronom* arheolo* svemir* asteroid* teleskop* dinosaur* viraln* iphone* ajfon* android*
    samsung* xiaomi* huawei* apple* google* gugl* whatsapp* viber* chatgpt* openai* ai aplikacij*
    pametn* laptop* procesor* softver* robot* playstation* suv bmw* audij mercedes* toyot*
    volkswagen* porsche* renault* hyundai* hibrid* windows* gpt`,
  curiosity: `
    bizarn* neobicn* urnebes* nasmija* tiktok* reddit* mozgalic* iluzij* kviz ginis* guinness*
    misterij* misterioz* prorocanstv* vanzemalj* nlo macak mack* stene stenc* zooloski* majmun*
    zivotinj* mladenk* mladozenj* svekrv* ispovijest* sujevjer* hadis* mudrost* psiholo*`,
  promotion: `
    popust popustim* rasprodaj* snizenj* nagradn* iskoristite posjetite prijavite osvojite uzivajte
    kolekcij* asortiman* promo webshop* mtel`,
};
