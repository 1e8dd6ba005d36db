/** Names that place an article, spelt as `lexicon.ts` describes. */
export const PLACE_WORDS = {
  homeTown: `
    banovic* banjaluk* banjaluc* banjoj bascarsij* bihac* bijeljin* bilec* bjelasnic* blagaj
    bratun* brck* brez bugojn* busovac* buzim* cazin* cajnic* capljin* celic celin* citluk*
    dervent* doboj* dobrinj* drin drvar foc focansk* fojnic* gack glamoc* gorazd* gracanic*
    gradac* gradisc* gradisk* grahov grbavic* grude grudama hadzic* hercegovac* igman* ilidz*
    ilijas* jablanic* jahorin* jajc kakanj* kaknj* kalesij* kalinovik* kiseljak* kladanj* kladnj*
    kladus* konjic* kozar kozarac kozarc kresev* kupres* laktas* livanj* livn lopar* lukavac*
    lukavc ljubinj* ljubusk* maglaj* majevic* manjac* medjugorj* miljack* modrica modrici mostar*
    mrkonjic* neretv* neum nevesinj* odzak* olov orasj* ozren* palama petrovac petrovc posavin*
    posusj* potocar* prijedor* prnjavor* rogatic* romanij* sanski sanskog sanskom sapn sarajev*
    sarajlij* semberij* sokolac sokoc srbac srpc srebrenic* srebrenik* stolac stoc samac samc
    sekovic* sipov sirokobri* teocak* tesanj* tesnj teslic* tomislavgrad* travnik* travnic*
    trebevic* trebinj* trnov tuzl* ugljevik* vakuf vares* visegrad* vitez vlasenic* vogosc* vrbas*
    zavidovic* zenic* zvornik* zvornic* zepc* zivinic*`,
  homeState: `
    bih bh fbih rs bosn bosanskohercegovac* hercegovin* federacij* federaln* entitet* kanton*
    distrikt* ks tk zzh zdk usk hnk hnz sbk sbz zhz bpk hbz sipa sipe fup bihamk* fhmz* uio kcus*
    ukc gras rtrs* bhrt* km`,
  homePolitics: `
    sda snsd* sds* pdp* sdp nip df sbb* sbih dns nps nes pda hns trojk* trojc ohr* cik
    venecijansk* dejton* dayton* konstitutivn* bonsk* eufor* dodik* cvijanovic* covic*
    izetbegovic* komsic* becirovic* konakovic* niksic* kristo schmidt* smit stanivukovic*
    vukanovic* trivic* viskovic* minic* karan blanus* stevandic* kosarac kosarca helez* forto
    forte hurtic* amidzic* bunoz* bradar* lendo lende stojanovic* magazinovic* mijatovic*
    borenovic* crnadak crnatk* spiric* efendic* radoncic* cvitanovic* kovacevic* ogresevic* nsrs`,
  neighbour: `
    srbij* srbijansk* beograd* vojvodin* kragujev* nislij* cacak cack loznic* krusev* leskov*
    subotic* zrenjanin* pancev* smederev* valjev* vranj uzic* pazar zemun* sandzak* kosov* kosmet*
    zvecan* pristin* mitrovici hrvatska hrvatskoj hrvatsku zagreb* split splitsk* osijek* osjeck*
    zadar zadr zadarsk* sibenik* sibensk* dubrovni* dubrovack* varazdin* karlov* vukovar* vinkov*
    sisak sisk rijeck* pul istr istarsk* dalmacij* dalmatin* slavonij* slavonsk* makarsk* uskok*
    sabor crnogor* podgoric* cetinj* budv* tivat tivt ulcinj* sloven* ljubljan* maribor* makedon*
    skoplj* skopj* alban* tiran vucic* brnabic* dacic* vulin* macut* seselj* kurti* plenkovic*
    milanovic* jandrokovic* tomasevic* anusic* spajic* milatovic* abazovic* djukanovic* sns kfor*
    sumadij* banat* sremsk* backoj novosad* zlatibor* kopaonik* medjimur* zagorj* baranj*
    kvarner* hvar korcul* peljes* krk murter* biokov* velebit* kotorsk* sutomor* durmitor*
    triglav* ohrid* hak hgss dorh dhmz dinara`,
  abroad: `
    afganistan* avganistan* afri* alzir* ameri* argentin* armenij* jermenij* australi* austrij*
    azerbejdzan* azij* banglades* belgij* bjelorus* bolivij* brazil* britan* bugarsk* cesk* cile
    dansk* egip* ekvador* englesk* estonij* etiopij* filipin* finsk* francus* francuz* grck*
    grenland* gruzij* haiti* holand* nizozem* indij* indonezij* irak irack* iran* irsk* island*
    italij* talijan* izrael* japan* jemen* jordan kambodz* kanad* katar katarsk* kazahstan* kenij*
    kin kinesk* kinez* kipar kipr kolumbij* kong korej* kub kubansk* latvij* letonij* liban*
    libij* litv* madjarsk* marok* meksi* mjanmar* moldav* nepal* niger* njemack* nemack* nijem*
    norvesk* pakistan* palestin* panam* peruansk* poljsk* poljac* portugal* rumun* rus rusij*
    rusk* rusima saudij* sirij* slovack* somalij* sudan* skotsk* spanij* spanjol* spansk* svedsk*
    svicarsk* svajcarsk* tajland* tajvan* tunis* tursk* ukrajin* venecuel* venezuel* vijetnam*
    zeland* amsterdam* ankar* atin aten bagdad* bavarsk* bec beck* bejrut* berlin* budimpest*
    bukurest* chicag* cikag* damask* donbas* donjeck* dubai* florid* gaz harkiv* harkov* herson*
    istanbul* jerusalim* jeruzalem* kabul* kair kalifornij* kijev* kremlj* krim kursk* lugansk*
    london* minhen* munchen* moskv* moskovsk* njujor* york odes pariz* peking* pjongjang* prag
    rafah* rim seul* teheran* teksas* texas* tokij* tokio varsav* vatikan* vasington* washington*
    zaporoz* alp alpama sicilij* sardinij* toskan* napulj* milano* venecij tirol* salzburg*
    stajersk* korusk* saksonij* vestfalij* hamburg* frankfurt* stuttgart* stutgart* keln* cirih*
    zenev* katalonij* andaluzij* majork* majorc* kanarsk* lisabon* marsej* krit rodos* krf
    halkidik* solun* peloponez* antalij* izmir* sibir* belgorod* himalaj* karpat* pacifik*
    atlantik* karib* havaj* aljask* aljasc* arizon* ohaj* micigen* michigan* minesot* minnesot*
    pensilvanij* virdzinij* kolorad* sidnej* sydney* hormus* hormuz* ormus* ormuz* rijad*`,
  foreignMedia: `
    reuters* rojters* afp cnn bbc bild kronen* guardian* gardijan* tass dpa ansa hina hine tanjug*
    blic kurir telegraf* index jutarnji tamosnj* serif karabinjer* provincij* pokrajin* guverner*
    gubernator* prefektur*`,
  worldPolitics: `
    trump* tramp* biden* bajden* vance* vens rubio rubij* witkoff* vitkof* hegseth* harris* obam
    putin* lavrov* peskov* zaharov* zelensk* netanyahu* netanjahu* hamnei* khamenei* erdogan*
    macron* makron* merz* merc scholz* solc* starmer* meloni* orban* fico fica tusk* jinping*
    djinping* maduro* milei* narendr* guterres* guteres* rutte* stoltenberg* leyen* lajen* kallas*
    hamas* hezbolah* hezbollah* huti* taliban* idf isil* pentagon* fbi cia bundestag* afd senat
    senator* republikan* briks* brics* g7 g20 nato un papa pape papu`,
};
