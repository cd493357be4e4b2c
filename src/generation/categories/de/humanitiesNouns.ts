import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'analphabetismus,antisemitismus,apartheid,armut,ausbeutung,ausgrenzung,diskriminierung,fremdenfeindlichkeit,gewalt,hunger,hungersnot,kinderarbeit,korruption,kriminalität,leibeigenschaft,obdachlosigkeit,pauperismus,rassentrennung,rassismus,sexismus,sklaverei,terrorismus,ungleichheit,unterdrückung,unterernährung,verfolgung,vertreibung,vorurteil,wohnungsnot,zwangsarbeit',
  economicCondition:
    'abschwung,arbeitslosigkeit,aufschwung,bankrott,boom,defizit,deflation,depression,hochkonjunktur,hyperinflation,inflation,insolvenz,knappheit,marktversagen,rezession,stagflation,stagnation,überschuss,vollbeschäftigung,wirtschaftskrise,wirtschaftswachstum',
  commodity:
    'baumwolle,eisenerz,erz,getreide,gewürz,opium,pelz,seide,textilien,vieh,zucker',
  socialProcess:
    'abwanderung,akkulturation,assimilation,auswanderung,automatisierung,christianisierung,demografischer wandel,digitalisierung,einwanderung,gentrifizierung,globalisierung,individualisierung,industrialisierung,integration,landflucht,mechanisierung,migration,modernisierung,rationalisierung,romanisierung,säkularisierung,sesshaftwerdung,soziale mobilität,sozialisation,spezialisierung,strukturwandel,suburbanisierung,urbanisierung,verstädterung,zuwanderung',
  politicalProcess:
    'abdankung,abrüstung,abschreckung,amtsenthebung,annexion,appeasement,außenpolitik,aufrüstung,beitritt,bündnispolitik,dekolonisation,demokratisierung,dezentralisierung,diplomatie,einbürgerung,eindämmung,einigung,emanzipation,entnazifizierung,entspannung,entspannungspolitik,gesetzgebung,gleichschaltung,innenpolitik,kapitulation,kolonisierung,lobbyismus,machtergreifung,misstrauensvotum,mobilmachung,osterweiterung,ostpolitik,propaganda,ratifizierung,referendum,sezession,unabhängigkeit,verkündung,vertrauensfrage,veto,volksabstimmung,volksbegehren,volksentscheid,wahl,wehrpflicht,wettrüsten,wiedervereinigung,zensur,zentralisierung',
  cognitiveProcess:
    'abruf,arbeitsgedächtnis,aufmerksamkeit,chunking,denken,empfindung,enkodierung,episodisches gedächtnis,fantasie,gedächtnis,habituation,introspektion,intuition,kategorisierung,klassische konditionierung,konditionierung,konsolidierung,kurzzeitgedächtnis,langzeitgedächtnis,lernen,löschung,modelllernen,nachahmung,operante konditionierung,prägung,problemlösen,prozedurales gedächtnis,semantisches gedächtnis,sensibilisierung,sensorisches gedächtnis,vergessen,verstärkung,wahrnehmung',
  legalProcedure:
    'amnestie,anfechtung,anklage,auslieferung,begnadigung,berufung,einspruch,freispruch,gerichtsverfahren,klage,kündigung,mahnung,mediation,normenkontrolle,revision,schlichtung,strafverfahren,urteil,verfassungsbeschwerde,verhaftung,verurteilung,widerruf,zeugenaussage,zivilprozess',
  economicPolicy:
    'abwertung,aufwertung,autarkie,deregulierung,embargo,enteignung,fiskalpolitik,freihandel,geldpolitik,höchstpreis,kollektivierung,liberalisierung,mindestpreis,privatisierung,protektionismus,rationierung,regulierung,sparpolitik,subvention,umverteilung,verstaatlichung,währungsreform',
  businessFunction:
    'absatz,beschaffung,buchführung,buchhaltung,controlling,einkauf,fertigung,finanzierung,lagerhaltung,logistik,management,marketing,marktforschung,outsourcing,personalwesen,planung,produktion,rechnungswesen,vertrieb,werbung',
  artTechnique:
    'aquarell,buchmalerei,collage,fotografie,fresko,holzschnitt,kalligrafie,kupferstich,lithografie,ölmalerei,radierung',
  sport:
    'basketball,boxen,fußball,handball,leichtathletik,radsport,schach,schwimmen,tennis,turnen,volleyball',
  economicIndicator:
    'angebot,arbeitslosenquote,bonität,bruttoinlandsprodukt,bruttonationaleinkommen,bruttosozialprodukt,deflator,ersparnis,export,geldbasis,geldmenge,gesamtangebot,gesamtnachfrage,gini-koeffizient,gleichgewichtspreis,handelsbilanz,import,inflationsrate,investition,kaufkraft,konsum,konzentrationsrate,lebensstandard,leistungsbilanz,leitzins,marktanteil,marktkapitalisierung,multiplikator,nachfrage,preis,preisniveau,pro-kopf-einkommen,produktivität,reallohn,rendite,staatsverschuldung,umlaufgeschwindigkeit,verbraucherpreisindex,volkseinkommen,wechselkurs,zahlungsbilanz,zinssatz',
  demographicIndicator:
    'bevölkerungsdichte,bevölkerungswachstum,fertilität,geburtenrate,inzidenz,kindersterblichkeit,lebenserwartung,morbidität,mortalität,prävalenz,säuglingssterblichkeit,sterberate,sterblichkeit,wanderungssaldo',
  accountingItem:
    'abschreibung,aktiva,anlagevermögen,aufwand,cashflow,deckungsbeitrag,eigenkapital,einkommen,einnahme,erlös,ertrag,fixkosten,forderung,fremdkapital,gewinn,grenzkosten,kosten,liquidität,opportunitätskosten,passiva,rentabilität,rücklage,rückstellung,schulden,umlaufvermögen,umsatz,variable kosten,verbindlichkeit,verlust,vermögen',
  tax: 'einkommensteuer,erbschaftsteuer,frondienst,gewerbesteuer,grundsteuer,körperschaftsteuer,lohnsteuer,maut,mehrwertsteuer,sozialabgabe,tribut,umsatzsteuer,zehnt,zoll',
  payment:
    'arbeitslosengeld,dividende,entschädigung,gebühr,gehalt,honorar,kindergeld,lohn,miete,mindestlohn,pacht,prämie,provision,rente,reparation,sozialhilfe,zins',
  currency:
    'd-mark,dollar,euro,gulden,pfund,reichsmark,rentenmark,rubel,taler,yen,yuan',
  weapon:
    'armbrust,artillerie,atombombe,bombe,gewehr,giftgas,granate,kanone,katapult,lanze,maschinengewehr,muskete,pfeil,pistole,schießpulver,schwert,speer,torpedo',
  musicalInstrument:
    'bratsche,cello,cembalo,flöte,geige,gitarre,harfe,klarinette,klavier,oboe,orgel,pauke,posaune,saxofon,trommel,trompete,violine',
  clothing:
    'handschuh,helm,hemd,hose,hut,kleid,schleier,schuh,stiefel,toga,tunika',
  householdItem:
    'bett,flasche,kerze,korb,lampe,löffel,schrank,stuhl,tasse,teppich,tisch',
  artwork:
    'altarbild,denkmal,gemälde,malerei,mosaik,porträt,selbstbildnis,skulptur,statue,stillleben,wandteppich,zeichnung',
  building:
    'abtei,amphitheater,basilika,burg,dom,fabrik,festung,grab,haus,hochhaus,kapelle,kathedrale,kirche,kloster,manufaktur,moschee,palast,pyramide,rathaus,schloss,synagoge,tempel,turm',
  buildingPart:
    'apsis,bogen,dach,fassade,fenster,fries,gewölbe,giebel,kapitell,kirchenschiff,kreuzgang,kuppel,mauer,pfeiler,querschiff,rundbogen,säule,spitzbogen,strebepfeiler,tür',
  infrastructure:
    'aquädukt,autobahn,bahnhof,brücke,deich,eisenbahn,flughafen,hafen,kanal,kanalisation,kläranlage,kraftwerk,pipeline,staudamm,straße,talsperre,tunnel',
  settlement:
    'ballungsraum,dorf,ghetto,großstadt,hauptstadt,kleinstadt,megastadt,metropole,reichsstadt,slum,stadt,stadtteil,vorort,weiler',
  territorialUnit:
    'besatzungszone,bezirk,bistum,bundesland,fürstentum,gemeinde,grafschaft,herzogtum,kaiserreich,kalifat,kanton,kolonie,kommune,königreich,kurfürstentum,landkreis,lehen,nationalstaat,polis,protektorat,provinz,reich,stadtstaat',
  era: 'altertum,altsteinzeit,antike,aufklärung,bronzezeit,eisenzeit,eiszeit,frühe neuzeit,frühmittelalter,gegenreformation,gründerzeit,hochmittelalter,jungsteinzeit,mittelalter,moderne,nachkriegszeit,neolithikum,neuzeit,paläolithikum,reformation,renaissance,restauration,spätmittelalter,steinzeit,urgeschichte,vorgeschichte,vormärz',
  calendarPeriod:
    'april,august,dezember,februar,frühling,herbst,januar,juli,juni,mai,märz,november,oktober,september,sommer,sonnenwende,winter',
  conflict:
    'belagerung,blitzkrieg,blockade,bürgerkrieg,eroberung,fehde,feldzug,invasion,kreuzzug,krieg,luftangriff,massaker,offensive,schlacht,stellungskrieg',
  revolution:
    'aufstand,boykott,demonstration,generalstreik,meuterei,protest,putsch,rebellion,revolte,revolution,staatsstreich,streik,unruhen',
  ceremony:
    'abendmahl,beerdigung,beichte,fasten,gebet,gottesdienst,hochzeit,kommunion,konfirmation,krönung,pilgerfahrt,taufe,wallfahrt',
  officeOrTitle:
    'abgeordnete,abgeordneter,außenminister,botschafter,bundeskanzler,bundespräsident,bürgermeister,diktator,fürst,gouverneur,graf,herzog,kaiser,kaiserin,kalif,kanzler,könig,königin,konsul,kurfürst,minister,ministerpräsident,monarch,pharao,präsident,premierminister,regent,reichskanzler,reichspräsident,senator,statthalter,sultan,volkstribun,zar',
  occupation:
    'apotheker,arzt,ärztin,bäcker,bankier,beamte,beamter,bergmann,buchhalter,chirurg,entdecker,fischer,geselle,händler,handwerker,hebamme,hirte,ingenieur,journalist,kaufleute,kaufmann,krankenschwester,landwirt,lehrer,lehrkraft,lehrling,maurer,pflegekraft,pfleger,programmierer,psychiater,schmied,schneider,schreiber,seefahrer,techniker,therapeut,tischler,weber',
  scholar:
    'anthropologe,archäologe,astronom,biologe,chemiker,geograph,geologe,historiker,linguist,mathematiker,ökonom,philosoph,physiker,psychologe,soziologe,theologe',
  artist:
    'architekt,bildhauer,dichter,dramatiker,komponist,lyriker,maler,minnesänger,musiker,regisseur,sänger,schauspieler,schriftsteller,tänzer',
  religiousRole:
    'abt,apostel,bischof,erzbischof,imam,kardinal,missionar,mönch,nonne,papst,pfarrer,priester,prophet,rabbiner,schamane',
  militaryRole:
    'admiral,bogenschütze,feldherr,general,hauptmann,krieger,legionär,leutnant,oberst,offizier,ritter,samurai,soldat,söldner',
  legalRole:
    'angeklagte,anwalt,beklagte,erblasser,kläger,notar,opfer,rechtsanwalt,richter,schöffe,staatsanwalt,täter,verteidiger,vormund,zeuge',
  economicRole:
    'aktionär,anbieter,angestellte,anleger,arbeitgeber,arbeitnehmer,arbeitskraft,einzelhändler,fachkraft,führungskraft,geschäftsführer,gesellschafter,gläubiger,großhändler,hersteller,investor,käufer,konkurrent,konsument,kreditgeber,kreditnehmer,kunde,lieferant,mieter,nachfrager,produzent,schuldner,steuerzahler,unternehmer,verbraucher,verkäufer,vermieter',
  relative:
    'bruder,cousin,ehefrau,ehemann,ehepartner,eltern,enkel,geschwister,großmutter,großvater,mutter,neffe,onkel,schwester,sohn,tante,tochter,vater',
  people:
    'afrikaner,ägypter,alemanne,amerikaner,angelsachse,araber,assyrer,athener,azteke,babylonier,brite,engländer,etrusker,europäer,franke,franzose,gallier,germane,gote,grieche,hunne,inka,inuit,italiener,karthager,kelte,langobarde,maya,mongole,normanne,osmane,ostgote,perser,phönizier,römer,russe,slawe,spanier,spartaner,sumerer,türke,vandale,westgote,wikinger',
  socialClass:
    'adel,adlige,arbeiter,arbeiterklasse,arbeiterschaft,aristokratie,bauer,bourgeoisie,bürger,bürgertum,dritter stand,elite,grundherr,junker,klerus,lehnsherr,leibeigene,mittelschicht,oberschicht,patrizier,plebejer,proletariat,sklave,tagelöhner,unterschicht,vasall',
  socialGroup:
    'bezugsgruppe,clan,einwanderer,ethnie,familie,flüchtling,gastarbeiter,großfamilie,haushalt,kaste,kernfamilie,migrant,milieu,minderheit,nomade,peergroup,primärgruppe,sekundärgruppe,siedler,sippe,stamm,subkultur,ureinwohner',
  politicalGroup:
    'achsenmächte,alliierte,anarchist,bolschewik,bolschewiki,demokrat,entente,faschist,girondist,jakobiner,kommunist,konservative,liberale,menschewiki,mittelmächte,monarchist,nationalist,nationalsozialist,republikaner,royalist,sansculotte,sozialdemokrat,sozialist,spartakist',
  religiousGroup:
    'atheist,benediktiner,buddhist,calvinist,christ,dominikaner,franziskaner,hindu,hugenotte,jesuit,jude,katholik,ketzer,lutheraner,muslim,protestant,puritaner,schiit,sunnit,täufer',
  militaryUnit:
    'armee,bataillon,brigade,bundeswehr,flotte,freikorps,garnison,heer,infanterie,kavallerie,legion,luftwaffe,marine,miliz,regiment,reichswehr,streitkraft,wehrmacht',
  stateOrgan:
    'amtsgericht,ausschuss,bundesgerichtshof,bundesrat,bundesregierung,bundestag,bundesverfassungsgericht,bundesversammlung,exekutive,fraktion,gemeinderat,generalstände,gericht,judikative,kabinett,kongress,landesregierung,landgericht,landtag,legislative,ministerium,nationalrat,nationalversammlung,opposition,parlament,regierung,reichsrat,reichstag,senat,verwaltung,volkskammer,volksversammlung',
  institution:
    'arbeitgeberverband,bank,betriebsrat,bibliothek,börse,bürgerinitiative,gefängnis,gewerkschaft,gilde,krankenhaus,krankenkasse,museum,partei,polizei,schule,universität,verein,zentralbank,zunft',
  businessForm:
    'aktiengesellschaft,einzelunternehmen,genossenschaft,holding,kapitalgesellschaft,kommanditgesellschaft,konzern,offene handelsgesellschaft,personengesellschaft,start-up,stiftung,tochtergesellschaft',
  legalInstrument:
    'abkommen,arbeitsvertrag,charta,dekret,edikt,erlass,gesetz,gesetzentwurf,kaufvertrag,konkordat,lizenz,mietvertrag,notverordnung,patent,richtlinie,satzung,tarifvertrag,testament,urkunde,verfassung,verordnung,vertrag,verwaltungsakt,vollmacht,waffenstillstand',
  businessDocument:
    'bilanz,budget,businessplan,gewinn- und verlustrechnung,hauptbuch,haushaltsplan,inventar,jahresabschluss,lieferschein,quittung,rechnung',
  publication:
    'buch,enzyklopädie,flugblatt,flugschrift,handschrift,lexikon,manifest,tagebuch,wörterbuch,zeitschrift,zeitung',
  ideology:
    'anarchismus,faschismus,feminismus,imperialismus,isolationismus,kolonialismus,kommunismus,konservatismus,liberalismus,marxismus,militarismus,nationalismus,nationalsozialismus,neoliberalismus,pazifismus,populismus,sozialdarwinismus,sozialdemokratie,sozialismus,stalinismus,zionismus',
  religion:
    'agnostizismus,animismus,atheismus,buddhismus,calvinismus,christentum,deismus,heidentum,hinduismus,islam,judentum,katholizismus,konfuzianismus,luthertum,monotheismus,pietismus,polytheismus,protestantismus,shintoismus,taoismus',
  philosophy:
    'deontologie,determinismus,dialektik,dualismus,empirismus,epikureismus,existenzialismus,hedonismus,hermeneutik,humanismus,idealismus,kompatibilismus,konsequentialismus,kontraktualismus,materialismus,monismus,nihilismus,nominalismus,pantheismus,phänomenologie,platonismus,positivismus,pragmatismus,rationalismus,reduktionismus,relativismus,scholastik,skeptizismus,solipsismus,stoa,stoizismus,tugendethik,utilitarismus',
  theory:
    'behaviorismus,darwinismus,endosymbiontentheorie,evolutionstheorie,funktionalismus,keynesianismus,kognitivismus,konstruktivismus,kreationismus,lamarckismus,monetarismus,plattentektonik,psychoanalyse,quantentheorie,relativitätstheorie,spieltheorie,strukturalismus,systemtheorie,zelltheorie',
  governmentForm:
    'absolute monarchie,absolutismus,anarchie,aristokratie,autokratie,bundesstaat,demokratie,diktatur,direkte demokratie,konstitutionelle monarchie,monarchie,oligarchie,parlamentarische demokratie,räterepublik,repräsentative demokratie,republik,staatenbund,theokratie,totalitarismus,tyrannis,zentralstaat',
  economicSystem:
    'feudalismus,freie marktwirtschaft,grundherrschaft,kapitalismus,lehnswesen,marktwirtschaft,merkantilismus,planwirtschaft,soziale marktwirtschaft,sozialismus,subsistenzwirtschaft,tauschhandel,volkswirtschaft,zentralverwaltungswirtschaft',
  artMovement:
    'barock,biedermeier,dadaismus,empfindsamkeit,expressionismus,futurismus,gotik,historismus,impressionismus,jugendstil,klassik,klassizismus,kubismus,manierismus,naturalismus,neue sachlichkeit,postmoderne,realismus,rokoko,romanik,romantik,sturm und drang,surrealismus,symbolismus,weimarer klassik',
  discipline:
    'akustik,algebra,analysis,anatomie,anthropologie,archäologie,architektur,arithmetik,ästhetik,astronomie,astrophysik,betriebswirtschaftslehre,biochemie,bioethik,biologie,biophysik,biotechnologie,botanik,chemie,demografie,elektrochemie,embryologie,epidemiologie,erkenntnistheorie,ethik,ethologie,genetik,geodäsie,geografie,geographie,geologie,geometrie,geomorphologie,geophysik,germanistik,geschichte,grammatik,histologie,hydrologie,immunologie,informatik,kartografie,kinematik,kinetik,klimatologie,kosmologie,kryptografie,künstliche intelligenz,kybernetik,linguistik,literatur,logik,makroökonomie,mathematik,mechanik,medizin,metaethik,metaphysik,meteorologie,mikrobiologie,mikroökonomie,mineralogie,musik,ökologie,ökonometrie,ökonomie,ontologie,optik,ozeanografie,pädagogik,paläontologie,pathologie,petrologie,pharmakologie,philologie,philosophie,phonetik,physik,physiologie,politikwissenschaft,psychiatrie,psychologie,quantenmechanik,rechtswissenschaft,rhetorik,robotik,seismologie,semantik,semiotik,soziologie,statistik,stochastik,stöchiometrie,stratigraphie,syntax,taxonomie,theologie,thermodynamik,topografie,virologie,volkswirtschaftslehre,zoologie,zytologie',
  legalField:
    'arbeitsrecht,erbrecht,europarecht,familienrecht,gewohnheitsrecht,handelsrecht,kirchenrecht,naturrecht,öffentliches recht,privatrecht,sachenrecht,schuldrecht,steuerrecht,strafrecht,verfassungsrecht,verwaltungsrecht,völkerrecht,zivilrecht',
  economicSector:
    'ackerbau,baugewerbe,bergbau,dienstleistung,einzelhandel,fischerei,forstwirtschaft,gesundheitswesen,handel,handwerk,industrie,landwirtschaft,maschinenbau,primärer sektor,schwerindustrie,sekundärer sektor,tertiärer sektor,textilindustrie,tourismus,verkehr,viehzucht',
  right:
    'asylrecht,berufsfreiheit,briefgeheimnis,frauenwahlrecht,freizügigkeit,glaubensfreiheit,gleichberechtigung,meinungsfreiheit,menschenwürde,petitionsrecht,pressefreiheit,privatsphäre,religionsfreiheit,staatsbürgerschaft,streikrecht,vereinigungsfreiheit,versammlungsfreiheit,wahlrecht',
  crime:
    'beleidigung,bestechung,betrug,brandstiftung,diebstahl,einbruch,entführung,erpressung,hochverrat,ketzerei,körperverletzung,meineid,mord,nötigung,piraterie,raub,sachbeschädigung,schmuggel,steuerhinterziehung,totschlag,unterschlagung,untreue,urkundenfälschung,verleumdung,völkermord',
  punishment:
    'bewährung,bußgeld,deportation,exil,exkommunikation,folter,freiheitsstrafe,geldstrafe,haft,hinrichtung,kirchenbann,reichsacht,todesstrafe,verbannung',
  legalConcept:
    'arglistige täuschung,beihilfe,besitz,beweislast,eigentum,einwilligung,fahrlässigkeit,geschäftsfähigkeit,gewährleistung,haftung,höhere gewalt,immunität,juristische person,natürliche person,nichtigkeit,notwehr,präzedenzfall,rechtliches gehör,rechtsfähigkeit,rechtskraft,rechtsprechung,rechtssicherheit,rechtswidrigkeit,rücktritt,rückwirkung,schadensersatz,sorgerecht,staatsangehörigkeit,tatbestand,treu und glauben,unschuldsvermutung,verhältnismäßigkeit,verjährung,verzug,vormundschaft,vorsatz,willenserklärung,zwang',
  politicalPrinciple:
    'autonomie,autorität,brüderlichkeit,föderalismus,freiheit,gerechtigkeit,gesellschaftsvertrag,gewaltenteilung,gewaltmonopol,gleichheit,gottesgnadentum,hegemonie,legalität,legitimität,neutralität,pluralismus,rechtsstaat,rechtsstaatlichkeit,selbstbestimmung,solidarität,souveränität,sozialstaat,subsidiarität,volkssouveränität',
  socialConcept:
    'anomie,brauch,bürokratie,chancengleichheit,devianz,ehe,entfremdung,ethnozentrismus,exogamie,gegenkultur,geschlecht,habitus,herrschaft,hierarchie,identität,kultur,kulturelles kapital,kulturrelativismus,macht,meritokratie,monogamie,norm,öffentliche meinung,patriarchat,polygamie,prestige,rollenkonflikt,sanktion,sitte,soziale kontrolle,soziale rolle,soziale schichtung,sozialer zusammenhalt,soziales kapital,sozialstruktur,status,stereotyp,stigma,tabu,tradition,verwandtschaft,zivilgesellschaft',
  religiousConcept:
    'ablass,auferstehung,buße,dharma,erlösung,fegefeuer,glaube,gnade,hölle,karma,nirwana,offenbarung,paradies,prädestination,seele,sünde,wiedergeburt',
  financialInstrument:
    'aktie,anleihe,banknote,bargeld,buchgeld,darlehen,debitkarte,derivat,devisen,dispositionskredit,hypothek,investmentfonds,kredit,kreditkarte,kryptowährung,leasing,münze,papiergeld,risikokapital,scheck,schuldschein,spareinlage,staatsanleihe,termingeschäft,überweisung,versicherung',
  marketForm:
    'duopol,kartell,monopol,monopson,oligopol,polypol,vollkommene konkurrenz',
  economicConcept:
    'adverse selektion,anreiz,arbeit,arbeitsteilung,arbitrage,bedürfnis,diversifikation,dumping,elastizität,externer effekt,gleichgewicht,grenznutzen,hebelwirkung,humankapital,innovation,kapital,komparativer vorteil,konsumentenrente,marktgleichgewicht,marktzutrittsschranke,mehrwert,moralisches risiko,öffentliches gut,preisabsprache,preisdiskriminierung,produzentenrente,skaleneffekt,spekulation,transaktionskosten,trittbrettfahrer,unternehmenszusammenschluss,verbriefung,versunkene kosten,wertschöpfung,wettbewerb,zeitpräferenz',
  emotion:
    'angst,ärger,eifersucht,ekel,freude,frustration,furcht,glück,hass,hoffnung,liebe,neid,scham,schuldgefühl,sehnsucht,stolz,stress,trauer,überraschung,verzweiflung,wut,zorn',
  trait:
    'altruismus,demut,ehrlichkeit,empathie,extraversion,gewissenhaftigkeit,intelligenz,introversion,klugheit,kreativität,mäßigung,mitgefühl,mut,neurotizismus,offenheit,resilienz,tapferkeit,toleranz,treue,verträglichkeit,weisheit',
  sense:
    'gehör,geruchssinn,geschmackssinn,gleichgewichtssinn,hörsinn,sehsinn,tastsinn',
  psychologicalConcept:
    'abwehrmechanismus,aggression,archetyp,attribution,bestätigungsfehler,bewältigung,bewusstsein,egozentrismus,erlernte hilflosigkeit,extrinsische motivation,gehorsam,gewissen,gruppendenken,halo-effekt,heuristik,instinkt,intrinsische motivation,kognitive dissonanz,konformität,libido,metakognition,minderwertigkeitskomplex,motivation,objektpermanenz,persönlichkeit,projektion,reflex,reiz,selbstkonzept,selbstregulation,selbstverwirklichung,selbstwertgefühl,selbstwirksamkeit,temperament,trieb,über-ich,unbewusste,verdrängung',
  language:
    'althochdeutsch,arabisch,chinesisch,deutsch,englisch,französisch,griechisch,hebräisch,hindi,italienisch,japanisch,latein,mittelhochdeutsch,niederländisch,polnisch,portugiesisch,russisch,sanskrit,spanisch,türkisch',
  literaryGenre:
    'anekdote,autobiografie,ballade,bildungsroman,biografie,chronik,drama,dramatik,elegie,epik,epos,erzählung,essay,fabel,gedicht,komödie,kurzgeschichte,legende,lustspiel,lyrik,märchen,mythos,novelle,ode,parabel,parodie,prosa,roman,sage,satire,sonett,tragödie,trauerspiel',
  rhetoricalDevice:
    'allegorie,alliteration,anapher,antithese,assonanz,chiasmus,ellipse,enjambement,epipher,euphemismus,hyperbel,ironie,klimax,lautmalerei,litotes,metapher,metonymie,neologismus,oxymoron,parallelismus,personifikation,rhetorische frage,synekdoche',
  narrativeElement:
    'antagonist,daktylus,dialog,erzähler,erzählperspektive,exposition,held,jambus,kreuzreim,leitmotiv,metrum,monolog,paarreim,peripetie,protagonist,reim,strophe,trochäus,vers',
  partOfSpeech:
    'adjektiv,adverb,infinitiv,interjektion,konjunktion,nomen,numerale,partizip,präposition,pronomen,substantiv,verb',
  linguisticUnit:
    'akkusativobjekt,attribut,dativobjekt,hauptsatz,konsonant,morphem,nebensatz,phonem,prädikat,präfix,silbe,subjekt,suffix,umlaut,vokal,wortstamm',
  grammaticalCategory:
    'akkusativ,dativ,futur,genitiv,imperativ,indikativ,konjunktiv,nominativ,perfekt,plural,plusquamperfekt,präsens,präteritum,singular',
  musicalForm:
    'arie,ballett,blues,choral,fuge,hymne,jazz,kantate,konzert,lied,oper,operette,oratorium,ouvertüre,sinfonie,sonate,symphonie,walzer',
  musicalElement:
    'akkord,harmonie,intervall,klangfarbe,kontrapunkt,melodie,oktave,rhythmus,takt,tempo,tonart,tonleiter',
  colour: 'blau,braun,gelb,grau,grün,orange,rot,schwarz,violett,weiß',
  massMedium:
    'e-mail,fernsehen,film,internet,kino,presse,radio,rundfunk,soziale medien',
  defenceMechanism:
    'projektion,rationalisierung,reaktionsbildung,regression,sublimierung,verdrängung,verleugnung,verschiebung',
  contract:
    'bürgschaft,dienstbarkeit,dienstvertrag,nießbrauch,pachtvertrag,pfandrecht,schenkung,werkvertrag',
  intellectualProperty:
    'geistiges eigentum,gemeinfreiheit,geschäftsgeheimnis,markenrecht,nutzungsrecht,urheberrecht',
  votingSystem:
    'absolute mehrheit,allgemeines wahlrecht,einfache mehrheit,einstimmigkeit,konsens,mehrheitswahl,plebiszit,verhältniswahl,zensuswahlrecht,zweidrittelmehrheit',
};
