import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'analphabetismus,antisemitismus,apartheid,armut,ausbeutung,ausgrenzung,diskriminierung,fremdenfeindlichkeit,gewalt,hunger,hungersnot,kinderarbeit,korruption,kriminalität,leibeigenschaft,obdachlosigkeit,pauperismus,rassentrennung,rassismus,sexismus,sklaverei,terrorismus,ungleichheit,unterdrückung,unterernährung,verfolgung,vertreibung,vorurteil,wohnungsnot,zwangsarbeit',
  economicCondition:
    'arbeitslosigkeit,bankrott,boom,defizit,deflation,depression,hyperinflation,inflation,insolvenz,knappheit,marktversagen,rezession,stagflation,stagnation,überschuss,vollbeschäftigung,wirtschaftskrise,wirtschaftswachstum',
  commodity:
    'baumwolle,eisenerz,erz,getreide,gewürz,opium,pelz,seide,textilien,vieh,zucker',
  socialProcess:
    'abwanderung,akkulturation,assimilation,auswanderung,automatisierung,christianisierung,demografischer wandel,digitalisierung,einwanderung,gentrifizierung,globalisierung,hellenisierung,individualisierung,industrialisierung,integration,landflucht,mechanisierung,metropolisierung,migration,missionierung,modernisierung,pluralisierung,proletarisierung,rationalisierung,reurbanisierung,romanisierung,säkularisierung,sesshaftwerdung,soziale mobilität,sozialisation,spezialisierung,stadtflucht,strukturwandel,suburbanisierung,tertiärisierung,urbanisierung,verstädterung,zersiedelung,zuwanderung',
  politicalProcess:
    'abdankung,abrüstung,abschreckung,amtsenthebung,annexion,appeasement,aufrüstung,außenpolitik,beitritt,bündnispolitik,dekolonisation,demokratisierung,dezentralisierung,diplomatie,einbürgerung,eindämmung,einigung,emanzipation,entmilitarisierung,entnazifizierung,entspannung,entspannungspolitik,entstalinisierung,friedliche koexistenz,gesetzgebung,glasnost,gleichschaltung,innenpolitik,kapitulation,kolonisierung,lobbyismus,machtergreifung,mediatisierung,misstrauensvotum,mobilmachung,osterweiterung,ostpolitik,perestroika,propaganda,ratifizierung,referendum,säkularisation,sezession,unabhängigkeit,verkündung,vertrauensfrage,veto,volksabstimmung,volksbegehren,volksentscheid,wahl,wehrpflicht,westintegration,wettrüsten,wiederbewaffnung,wiedervereinigung,zensur,zentralisierung',
  cognitiveProcess:
    'abruf,aufmerksamkeit,chunking,denken,empfindung,enkodierung,fantasie,gedächtnis,introspektion,intuition,kategorisierung,konsolidierung,lernen,problemlösen,vergessen,wahrnehmung',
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
    'angebot,arbeitslosenquote,armutsquote,bonität,bruttoinlandsprodukt,bruttonationaleinkommen,bruttosozialprodukt,deflator,ersparnis,erwerbsquote,export,geldbasis,geldmenge,gesamtangebot,gesamtnachfrage,gini-koeffizient,gleichgewichtspreis,handelsbilanz,import,inflationsrate,investition,kapitalbilanz,kaufkraft,konsum,konzentrationsrate,lebensstandard,leistungsbilanz,leitzins,lohnquote,marktanteil,marktkapitalisierung,mindestreserve,multiplikator,nachfrage,preis,preisniveau,pro-kopf-einkommen,produktivität,reallohn,rendite,sparquote,staatsquote,staatsverschuldung,umlaufgeschwindigkeit,verbraucherpreisindex,volkseinkommen,wachstumsrate,wechselkurs,zahlungsbilanz,zinssatz',
  demographicIndicator:
    'bevölkerungsdichte,bevölkerungswachstum,fertilität,geburtenrate,inzidenz,kindersterblichkeit,lebenserwartung,morbidität,mortalität,prävalenz,säuglingssterblichkeit,sterberate,sterblichkeit,wanderungssaldo',
  accountingItem:
    'abschreibung,aktiva,anlagevermögen,aufwand,cashflow,eigenkapital,einkommen,einnahme,erlös,ertrag,forderung,fremdkapital,gewinn,grundkapital,jahresüberschuss,kosten,liquidität,passiva,rentabilität,rücklage,rückstellung,schulden,stammkapital,umlaufvermögen,umsatz,verbindlichkeit,verlust,vermögen',
  tax: 'direkte steuer,einkommensteuer,erbschaftsteuer,frondienst,gewerbesteuer,grundsteuer,indirekte steuer,körperschaftsteuer,lohnsteuer,maut,mehrwertsteuer,solidaritätszuschlag,sozialabgabe,tribut,umsatzsteuer,vermögensteuer,zehnt,zoll',
  payment:
    'arbeitslosengeld,dividende,entschädigung,gebühr,gehalt,honorar,kindergeld,lohn,miete,mindestlohn,pacht,prämie,provision,rente,reparation,sozialhilfe,zins',
  currency:
    'd-mark,dollar,euro,gulden,pfund,reichsmark,rentenmark,rubel,taler,yen,yuan',
  weapon:
    'armbrust,artillerie,atombombe,bombe,gewehr,giftgas,granate,kanone,katapult,lanze,maschinengewehr,muskete,pfeil,pistole,schießpulver,schwert,speer,torpedo',
  musicalInstrument:
    'bratsche,cello,cembalo,flöte,geige,gitarre,harfe,klarinette,klavier,oboe,orgel,pauke,posaune,saxofon,trommel,trompete,violine',
  clothing: 'handschuh,helm,hose,hut,kleid,schleier,stiefel,toga,tunika',
  householdItem: 'kerze,korb,lampe,schrank,teppich,tisch',
  artwork:
    'altarbild,denkmal,gemälde,malerei,mosaik,porträt,selbstbildnis,skulptur,statue,stillleben,wandteppich,zeichnung',
  building:
    'abtei,amphitheater,basilika,burg,dom,fabrik,festung,grab,hochhaus,kapelle,kathedrale,kirche,kloster,manufaktur,moschee,palast,pyramide,rathaus,schloss,synagoge,tempel,turm',
  buildingPart:
    'apsis,bogen,dach,fassade,fries,gewölbe,giebel,kapitell,kirchenschiff,kreuzgang,kuppel,mauer,pfeiler,querschiff,rundbogen,säule,spitzbogen,strebepfeiler',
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
    'abgeordnete,abgeordneter,ädil,archon,außenminister,botschafter,bundeskanzler,bundespräsident,bürgermeister,diktator,doge,fürst,gouverneur,graf,hausmeier,herzog,kaiser,kaiserin,kalif,kanzler,könig,königin,konsul,kurfürst,landgraf,markgraf,minister,ministerpräsident,monarch,pfalzgraf,pharao,präsident,prätor,premierminister,prokonsul,quästor,regent,reichskanzler,reichspräsident,satrap,senator,statthalter,sultan,vogt,volkstribun,wesir,zar',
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
    'aktionär,anbieter,angestellte,anleger,arbeitgeber,arbeitnehmer,arbeitskraft,bürge,einzelhändler,emittent,exporteur,fachkraft,franchisegeber,franchisenehmer,führungskraft,geschäftsführer,gesellschafter,gläubiger,großhändler,hersteller,importeur,investor,käufer,konkurrent,konsument,kreditgeber,kreditnehmer,lieferant,makler,mieter,nachfrager,pächter,produzent,schuldner,sparer,steuerzahler,unternehmer,verbraucher,verkäufer,vermieter,versicherer,versicherungsnehmer',
  relative:
    'cousin,ehepartner,eltern,enkel,geschwister,großmutter,großvater,neffe,onkel,tante',
  people:
    'afrikaner,ägypter,alemanne,amerikaner,angelsachse,araber,assyrer,athener,azteke,babylonier,brite,engländer,etrusker,europäer,franke,franzose,gallier,germane,gote,grieche,hunne,inka,inuit,italiener,karthager,kelte,langobarde,maya,mongole,normanne,osmane,ostgote,perser,phönizier,römer,russe,slawe,spanier,spartaner,sumerer,türke,vandale,westgote,wikinger',
  socialClass:
    'adel,adlige,arbeiter,arbeiterklasse,arbeiterschaft,aristokratie,bauer,bildungsbürgertum,bourgeoisie,bürger,bürgertum,dritter stand,elite,großbürgertum,grundherr,helot,hochadel,höriger,junker,kleinbürgertum,klerus,kulak,lehnsherr,leibeigene,metöke,ministeriale,mittelschicht,niederer adel,oberschicht,patriziat,patrizier,plebejer,proletariat,sklave,tagelöhner,unterschicht,vasall',
  socialGroup:
    'bezugsgruppe,clan,einwanderer,ethnie,familie,flüchtling,gastarbeiter,großfamilie,haushalt,kaste,kernfamilie,migrant,milieu,minderheit,nomade,peergroup,primärgruppe,sekundärgruppe,siedler,sippe,stamm,subkultur,ureinwohner',
  politicalGroup:
    'achsenmächte,alliierte,anarchist,bolschewik,bolschewiki,demokrat,entente,faschist,girondist,jakobiner,kommunist,konservative,liberale,menschewiki,mittelmächte,monarchist,nationalist,nationalsozialist,republikaner,royalist,sansculotte,sozialdemokrat,sozialist,spartakist',
  religiousGroup:
    'atheist,benediktiner,buddhist,calvinist,christ,dominikaner,franziskaner,hindu,hugenotte,jesuit,jude,katholik,ketzer,lutheraner,muslim,protestant,puritaner,schiit,sunnit,täufer',
  militaryUnit:
    'armee,bataillon,brigade,bundeswehr,flotte,freikorps,garnison,heer,infanterie,kavallerie,legion,luftwaffe,marine,miliz,regiment,reichswehr,streitkraft,wehrmacht',
  stateOrgan:
    'ausschuss,bundesrat,bundesregierung,bundestag,bundesverfassungsgericht,bundesversammlung,exekutive,fraktion,gemeinderat,generalstände,judikative,kabinett,kongress,landesregierung,landtag,legislative,ministerium,nationalrat,nationalversammlung,opposition,parlament,regierung,reichsrat,reichstag,senat,verwaltung,volkskammer,volksversammlung',
  institution:
    'arbeitgeberverband,bank,betriebsrat,bibliothek,börse,bürgerinitiative,gefängnis,gewerkschaft,gilde,krankenhaus,krankenkasse,museum,partei,polizei,schule,universität,verein,zentralbank,zunft',
  businessForm:
    'aktiengesellschaft,einzelunternehmen,genossenschaft,holding,kapitalgesellschaft,kommanditgesellschaft,konzern,offene handelsgesellschaft,personengesellschaft,start-up,stiftung,tochtergesellschaft',
  legalInstrument:
    'abkommen,arbeitsvertrag,charta,dekret,edikt,erlass,gesetz,gesetzentwurf,kaufvertrag,konkordat,lizenz,mietvertrag,notverordnung,patent,richtlinie,satzung,tarifvertrag,testament,urkunde,verfassung,verordnung,vertrag,verwaltungsakt,vollmacht,waffenstillstand',
  businessDocument:
    'bilanz,budget,businessplan,gewinn- und verlustrechnung,hauptbuch,haushaltsplan,inventar,jahresabschluss,lieferschein,quittung,rechnung',
  publication:
    'enzyklopädie,flugblatt,flugschrift,handschrift,lexikon,manifest,tagebuch,wörterbuch,zeitschrift,zeitung',
  ideology:
    'anarchismus,faschismus,feminismus,imperialismus,isolationismus,kolonialismus,kommunismus,konservatismus,liberalismus,marxismus,militarismus,nationalismus,nationalsozialismus,neoliberalismus,pazifismus,populismus,sozialdarwinismus,sozialdemokratie,sozialismus,stalinismus,zionismus',
  religion:
    'agnostizismus,animismus,atheismus,buddhismus,calvinismus,christentum,deismus,heidentum,hinduismus,islam,judentum,katholizismus,konfuzianismus,luthertum,monotheismus,pietismus,polytheismus,protestantismus,shintoismus,taoismus',
  philosophy:
    'analytische philosophie,atomismus,deontologie,determinismus,dialektik,diskursethik,dogmatismus,dualismus,emotivismus,empirismus,epikureismus,eudämonismus,existenzialismus,fallibilismus,fatalismus,hedonismus,hermeneutik,humanismus,idealismus,kompatibilismus,konsequentialismus,kontraktualismus,kritische theorie,kritischer rationalismus,kritizismus,kynismus,logischer empirismus,materialismus,monismus,neuplatonismus,nihilismus,nominalismus,objektivismus,pantheismus,pflichtethik,phänomenologie,physikalismus,platonismus,positivismus,pragmatismus,rationalismus,reduktionismus,relativismus,scholastik,skeptizismus,solipsismus,sophistik,stoa,stoizismus,subjektivismus,thomismus,tugendethik,utilitarismus,vitalismus',
  theory:
    'behaviorismus,darwinismus,endosymbiontentheorie,evolutionstheorie,funktionalismus,keynesianismus,kognitivismus,konstruktivismus,kreationismus,lamarckismus,monetarismus,plattentektonik,psychoanalyse,quantentheorie,relativitätstheorie,spieltheorie,strukturalismus,systemtheorie,zelltheorie',
  governmentForm:
    'absolute monarchie,absolutismus,anarchie,aristokratie,aufgeklärter absolutismus,autokratie,bundesstaat,deliberative demokratie,demokratie,despotie,diktatur,direkte demokratie,einparteienstaat,konstitutionelle monarchie,liberale demokratie,militärdiktatur,monarchie,oligarchie,parlamentarische demokratie,parlamentarische monarchie,parlamentarismus,plutokratie,präsidialsystem,räterepublik,repräsentative demokratie,republik,staatenbund,ständestaat,technokratie,theokratie,totalitarismus,tyrannis,zentralstaat',
  economicSystem:
    'feudalismus,freie marktwirtschaft,grundherrschaft,kameralismus,kapitalismus,lehnswesen,marktwirtschaft,merkantilismus,physiokratie,planwirtschaft,soziale marktwirtschaft,sozialismus,staatskapitalismus,subsistenzwirtschaft,tauschhandel,volkswirtschaft,zentralverwaltungswirtschaft',
  artMovement:
    'barock,biedermeier,dadaismus,empfindsamkeit,exilliteratur,expressionismus,fauvismus,futurismus,gotik,historismus,impressionismus,jugendstil,klassik,klassizismus,kubismus,manierismus,naturalismus,neue sachlichkeit,pointillismus,postmoderne,realismus,rokoko,romanik,romantik,sturm und drang,surrealismus,symbolismus,trümmerliteratur,weimarer klassik',
  discipline:
    'anthropologie,archäologie,architektur,astronomie,betriebswirtschaftslehre,biologie,chemie,demografie,geografie,geographie,geologie,germanistik,geschichte,informatik,kryptografie,künstliche intelligenz,kybernetik,linguistik,literatur,makroökonomie,mathematik,medizin,mikroökonomie,musik,ökonometrie,ökonomie,pädagogik,paläontologie,philologie,philosophie,physik,politikwissenschaft,psychologie,rechtswissenschaft,rhetorik,robotik,soziologie,statistik,theologie,volkswirtschaftslehre',
  legalField:
    'arbeitsrecht,erbrecht,europarecht,familienrecht,gesellschaftsrecht,gewohnheitsrecht,handelsrecht,kirchenrecht,naturrecht,öffentliches recht,privatrecht,prozessrecht,sachenrecht,schuldrecht,sozialrecht,steuerrecht,strafrecht,umweltrecht,verfassungsrecht,verwaltungsrecht,völkerrecht,wettbewerbsrecht,zivilrecht',
  economicSector:
    'ackerbau,baugewerbe,bergbau,dienstleistung,einzelhandel,fischerei,forstwirtschaft,gesundheitswesen,handel,handwerk,industrie,landwirtschaft,maschinenbau,primärer sektor,schwerindustrie,sekundärer sektor,tertiärer sektor,textilindustrie,tourismus,verkehr,viehzucht',
  right:
    'asylrecht,berufsfreiheit,briefgeheimnis,eigentumsrecht,frauenwahlrecht,freizügigkeit,gewissensfreiheit,glaubensfreiheit,gleichberechtigung,koalitionsfreiheit,meinungsfreiheit,menschenwürde,persönlichkeitsrecht,petitionsrecht,pressefreiheit,privatsphäre,recht auf bildung,recht auf leben,religionsfreiheit,staatsbürgerschaft,streikrecht,vereinigungsfreiheit,versammlungsfreiheit,wahlrecht,widerstandsrecht',
  crime:
    'beleidigung,bestechung,betrug,brandstiftung,diebstahl,einbruch,entführung,erpressung,hochverrat,ketzerei,körperverletzung,meineid,mord,nötigung,piraterie,raub,sachbeschädigung,schmuggel,steuerhinterziehung,totschlag,unterschlagung,untreue,urkundenfälschung,verleumdung,völkermord',
  punishment:
    'bewährung,bußgeld,deportation,exil,exkommunikation,folter,freiheitsstrafe,geldstrafe,haft,hinrichtung,kirchenbann,reichsacht,todesstrafe,verbannung',
  legalConcept:
    'arglistige täuschung,beihilfe,besitz,beweislast,eigentum,einwilligung,fahrlässigkeit,geschäftsfähigkeit,gewährleistung,haftung,höhere gewalt,immunität,juristische person,natürliche person,nichtigkeit,notwehr,präzedenzfall,rechtliches gehör,rechtsfähigkeit,rechtskraft,rechtsprechung,rechtssicherheit,rechtswidrigkeit,rücktritt,rückwirkung,sachmangel,schadensersatz,sittenwidrigkeit,sorgerecht,staatsangehörigkeit,stellvertretung,tatbestand,treu und glauben,ungerechtfertigte bereicherung,unschuldsvermutung,verhältnismäßigkeit,verjährung,verzug,vormundschaft,vorsatz,willenserklärung,zwang',
  politicalPrinciple:
    'autonomie,autorität,brüderlichkeit,bundesstaatsprinzip,demokratieprinzip,föderalismus,freiheit,gerechtigkeit,gesellschaftsvertrag,gewaltenteilung,gewaltmonopol,gleichheit,gottesgnadentum,hegemonie,kollegialprinzip,legalität,legitimität,mehrheitsprinzip,minderheitenschutz,neutralität,pluralismus,rechtsstaat,rechtsstaatlichkeit,rechtsstaatsprinzip,ressortprinzip,richterliche unabhängigkeit,richtlinienkompetenz,selbstbestimmung,solidarität,souveränität,sozialstaat,sozialstaatsprinzip,subsidiarität,volkssouveränität',
  socialConcept:
    'anomie,brauch,bürokratie,chancengleichheit,devianz,ehe,entfremdung,ethnozentrismus,exogamie,gegenkultur,geschlecht,habitus,herrschaft,hierarchie,identität,kultur,kulturelles kapital,kulturrelativismus,macht,meritokratie,monogamie,norm,öffentliche meinung,patriarchat,polygamie,prestige,rollenkonflikt,sanktion,sitte,soziale kontrolle,soziale rolle,soziale schichtung,sozialer zusammenhalt,soziales kapital,sozialstruktur,status,stereotyp,stigma,tabu,verwandtschaft,zivilgesellschaft',
  religiousConcept:
    'ablass,auferstehung,buße,dharma,erlösung,fegefeuer,glaube,gnade,hölle,karma,nirwana,offenbarung,paradies,prädestination,seele,sünde,wiedergeburt',
  financialInstrument:
    'aktie,anleihe,banknote,bargeld,buchgeld,darlehen,debitkarte,derivat,devisen,dispositionskredit,factoring,festgeld,hypothek,inhaberaktie,investmentfonds,kredit,kreditkarte,kryptowährung,leasing,münze,namensaktie,optionsschein,papiergeld,pfandbrief,risikokapital,scheck,schuldschein,schuldverschreibung,spareinlage,staatsanleihe,stammaktie,swap,tagesgeld,termingeschäft,überweisung,versicherung,vorzugsaktie,wandelanleihe',
  marketForm:
    'duopol,kartell,monopol,monopson,oligopol,polypol,vollkommene konkurrenz',
  economicConcept:
    'adverse selektion,anreiz,arbeit,arbeitsteilung,arbitrage,bedürfnis,diversifikation,elastizität,externer effekt,gleichgewicht,grenznutzen,hebelwirkung,humankapital,innovation,kapital,komparativer vorteil,konsumentenrente,marktgleichgewicht,marktzutrittsschranke,mehrwert,moralisches risiko,produzentenrente,skaleneffekt,spekulation,transaktionskosten,trittbrettfahrer,verbriefung,versunkene kosten,wertschöpfung,wettbewerb,zeitpräferenz',
  emotion:
    'angst,ärger,eifersucht,ekel,freude,frustration,furcht,glück,hass,hoffnung,liebe,neid,scham,schuldgefühl,sehnsucht,stolz,stress,trauer,überraschung,verzweiflung,wut,zorn',
  trait:
    'altruismus,demut,ehrlichkeit,empathie,extraversion,gewissenhaftigkeit,intelligenz,introversion,klugheit,kreativität,mäßigung,mitgefühl,mut,neurotizismus,offenheit,resilienz,tapferkeit,toleranz,treue,verträglichkeit,weisheit',
  sense:
    'gehör,geruchssinn,geschmackssinn,gleichgewichtssinn,hörsinn,sehsinn,tastsinn',
  psychologicalConcept:
    'abwehrmechanismus,aggression,archetyp,attribution,bewältigung,bewusstsein,egozentrismus,erlernte hilflosigkeit,extrinsische motivation,gehorsam,gewissen,heuristik,instinkt,intrinsische motivation,kognitive dissonanz,konformität,libido,metakognition,minderwertigkeitskomplex,motivation,objektpermanenz,persönlichkeit,projektion,reflex,reiz,selbstkonzept,selbstregulation,selbstverwirklichung,selbstwertgefühl,selbstwirksamkeit,temperament,trieb,über-ich,unbewusste,verdrängung',
  language:
    'althochdeutsch,arabisch,chinesisch,deutsch,englisch,französisch,griechisch,hebräisch,hindi,italienisch,japanisch,latein,mittelhochdeutsch,niederländisch,polnisch,portugiesisch,russisch,sanskrit,spanisch,türkisch',
  literaryGenre:
    'anekdote,autobiografie,ballade,bildungsroman,biografie,chronik,drama,dramatik,elegie,epik,epos,erzählung,essay,fabel,gedicht,komödie,kurzgeschichte,legende,lustspiel,lyrik,märchen,mythos,novelle,ode,parabel,parodie,prosa,roman,sage,satire,sonett,tragödie,trauerspiel',
  rhetoricalDevice:
    'allegorie,alliteration,anadiplose,anapher,antiklimax,antithese,assonanz,asyndeton,chiasmus,ellipse,enjambement,epipher,euphemismus,hyperbel,ironie,klimax,lautmalerei,litotes,metapher,metonymie,neologismus,oxymoron,parallelismus,periphrase,personifikation,pleonasmus,polysyndeton,rhetorische frage,synästhesie,synekdoche,zeugma',
  narrativeElement:
    'antagonist,daktylus,dialog,erzähler,erzählperspektive,exposition,held,jambus,kreuzreim,leitmotiv,metrum,monolog,paarreim,peripetie,protagonist,reim,strophe,trochäus,vers',
  partOfSpeech:
    'adjektiv,adverb,infinitiv,interjektion,konjunktion,nomen,numerale,partizip,präposition,pronomen,substantiv,verb',
  linguisticUnit:
    'attribut,konsonant,morphem,phonem,präfix,silbe,subjekt,suffix,umlaut,vokal,wortstamm',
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
    'ausbildungsvertrag,bürgschaft,darlehensvertrag,dienstbarkeit,dienstvertrag,leasingvertrag,leihvertrag,nießbrauch,pachtvertrag,pfandrecht,schenkung,werkvertrag',
  intellectualProperty:
    'geistiges eigentum,gemeinfreiheit,geschäftsgeheimnis,markenrecht,nutzungsrecht,urheberrecht',
  votingSystem:
    'absolute mehrheit,allgemeines wahlrecht,einfache mehrheit,einstimmigkeit,konsens,mehrheitswahl,plebiszit,verhältniswahl,zensuswahlrecht,zweidrittelmehrheit',
  philosophyBranch:
    'angewandte ethik,ästhetik,bioethik,epistemologie,erkenntnistheorie,ethik,geschichtsphilosophie,logik,metaethik,metaphysik,moralphilosophie,naturphilosophie,normative ethik,ontologie,philosophie des geistes,politische philosophie,rechtsphilosophie,religionsphilosophie,rhetorik,sprachphilosophie,theologie,wissenschaftstheorie',
  lifeScience:
    'anatomie,bakteriologie,biochemie,biogeographie,biologie,biophysik,biotechnologie,botanik,dermatologie,embryologie,endokrinologie,entomologie,epidemiologie,ethologie,genetik,genomik,hämatologie,histologie,immunologie,kardiologie,medizin,mikrobiologie,molekularbiologie,mykologie,nephrologie,neurologie,neurowissenschaft,ökologie,onkologie,ornithologie,pädiatrie,paläontologie,pathologie,pharmakologie,physiologie,psychiatrie,radiologie,taxonomie,toxikologie,urologie,virologie,zellbiologie,zoologie,zytologie',
  physicalScience:
    'akustik,analytische chemie,anorganische chemie,astronomie,astrophysik,chemie,elektrochemie,elektrodynamik,elektrostatik,kernphysik,kinematik,kinetik,klassische mechanik,kosmologie,mechanik,optik,organische chemie,physik,physikalische chemie,quantenmechanik,statik,stöchiometrie,strömungsmechanik,teilchenphysik,thermodynamik,wärmelehre',
  earthScience:
    'bodenkunde,geochemie,geodäsie,geografie,geographie,geologie,geomorphologie,geophysik,glaziologie,hydrologie,kartografie,kartographie,klimatologie,meteorologie,mineralogie,ozeanografie,petrologie,sedimentologie,seismologie,stratigraphie,topografie,vulkanologie',
  mathematicsBranch:
    'algebra,analysis,arithmetik,differentialrechnung,geometrie,graphentheorie,integralrechnung,kombinatorik,lineare algebra,mathematik,mengenlehre,statistik,stochastik,topologie,trigonometrie,wahrscheinlichkeitsrechnung,zahlentheorie',
  linguisticsBranch:
    'dialektologie,etymologie,grammatik,lexikologie,linguistik,morphologie,orthographie,phonetik,phonologie,pragmatik,prosodie,psycholinguistik,semantik,semiotik,soziolinguistik,syntax',
  memoryType:
    'arbeitsgedächtnis,autobiografisches gedächtnis,deklaratives gedächtnis,episodisches gedächtnis,explizites gedächtnis,implizites gedächtnis,kurzzeitgedächtnis,langzeitgedächtnis,prozedurales gedächtnis,semantisches gedächtnis,sensorisches gedächtnis,ultrakurzzeitgedächtnis',
  learningProcess:
    'beobachtungslernen,bestrafung,extinktion,generalisierung,habituation,klassische konditionierung,konditionierung,latentes lernen,löschung,modelllernen,nachahmung,negative verstärkung,operante konditionierung,positive verstärkung,prägung,reizdiskrimination,reizgeneralisierung,sensibilisierung,spontanerholung,verstärkung',
  cognitiveBias:
    'ankereffekt,attributionsfehler,bestätigungsfehler,framing-effekt,gruppendenken,halo-effekt,kognitive dissonanz,placeboeffekt,primacy-effekt,rezenzeffekt,rückschaufehler,selbsterfüllende prophezeiung,soziales faulenzen,verfügbarkeitsheuristik,verlustaversion,zuschauereffekt',
  court:
    'amtsgericht,arbeitsgericht,bundesgerichtshof,finanzgericht,gericht,gerichtshof,landgericht,oberlandesgericht,schiedsgericht,sozialgericht,verfassungsgericht,verwaltungsgericht',
  productionCost:
    'deckungsbeitrag,durchschnittskosten,einzelkosten,fixkosten,gemeinkosten,gesamtkosten,gewinnschwelle,grenzerlös,grenzertrag,grenzkosten,opportunitätskosten,stückkosten,variable kosten',
  unemploymentType:
    'friktionelle arbeitslosigkeit,konjunkturelle arbeitslosigkeit,langzeitarbeitslosigkeit,saisonale arbeitslosigkeit,sockelarbeitslosigkeit,strukturelle arbeitslosigkeit,unterbeschäftigung,vollbeschäftigung',
  goodType:
    'allmendegut,freies gut,gebrauchsgut,giffen-gut,inferiores gut,investitionsgut,klubgut,komplementärgut,konsumgut,luxusgut,meritorisches gut,öffentliches gut,privates gut,substitutionsgut,verbrauchsgut',
  knowledgeType:
    'deklaratives wissen,erfahrungswissen,explizites wissen,implizites wissen,propositionales wissen,prozedurales wissen',
  philosophicalConcept:
    'ataraxie,ding an sich,eudaimonie,gemeinwille,hypothetischer imperativ,ideenlehre,immanenz,intentionalität,kategorischer imperativ,kontingenz,mäeutik,methodischer zweifel,monade,naturzustand,noumenon,qualia,schleier des nichtwissens,tabula rasa,teleologie,transzendenz,übermensch,wille zur macht,willensfreiheit',
  humanNeed:
    'existenzbedürfnis,grundbedürfnis,individualbedürfnis,kollektivbedürfnis,kulturbedürfnis,luxusbedürfnis,physiologisches bedürfnis,selbstverwirklichung,sicherheitsbedürfnis,soziales bedürfnis',
  developmentStage:
    'anale phase,formal-operationale phase,genitale phase,konkret-operationale phase,latenzphase,orale phase,phallische phase,präoperationale phase,sensomotorische phase',
  businessCombination:
    'feindliche übernahme,horizontale integration,joint venture,unternehmenszusammenschluss,vertikale integration',
  marketPractice:
    'arbitrage,dumping,insiderhandel,leerverkauf,preisabsprache,preisbindung,preisdifferenzierung,preisdiskriminierung,produktdifferenzierung,spekulation,unlauterer wettbewerb',
  marketType:
    'aktienmarkt,arbeitsmarkt,devisenmarkt,finanzmarkt,geldmarkt,gütermarkt,immobilienmarkt,kapitalmarkt,primärmarkt,rentenmarkt,schwarzmarkt,sekundärmarkt',
  legalCapacity:
    'deliktsfähigkeit,geschäftsfähigkeit,prozessfähigkeit,rechtsfähigkeit,schuldfähigkeit,strafmündigkeit,testierfähigkeit,volljährigkeit',
  meterOrRhyme:
    'alexandriner,anapäst,blankvers,daktylus,hexameter,jambus,knittelvers,kreuzreim,paarreim,pentameter,schweifreim,terzett,trochäus,umarmender reim',
  businessCyclePhase:
    'abschwung,aufschwung,boom,hochkonjunktur,rezession,tiefphase',
  socialInsurance:
    'arbeitslosenversicherung,haftpflichtversicherung,krankenversicherung,lebensversicherung,pflegeversicherung,rentenversicherung,unfallversicherung',
  moneyFunction:
    'recheneinheit,tauschmittel,wertaufbewahrungsmittel,wertmaßstab,zahlungsmittel',
  corporateBody:
    'aufsichtsrat,betriebsrat,geschäftsführung,gesellschafterversammlung,hauptversammlung,vorstand',
  sentenceElement:
    'adverbiale bestimmung,akkusativobjekt,apposition,dativobjekt,genitivobjekt,hauptsatz,kausalsatz,konditionalsatz,nebensatz,nominalphrase,prädikat,präpositionalobjekt,relativsatz,verbalphrase',
};
