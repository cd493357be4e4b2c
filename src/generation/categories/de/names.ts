import type { TermList, TermListsByCategory } from '../types';

export const NAMES: TermListsByCategory = {
  microorganism:
    'Escherichia coli,HIV,Plasmodium,Salmonella,SARS-CoV-2,Staphylococcus,Streptococcus',
  hominin:
    'Australopithecus,Homo erectus,Homo habilis,Homo neanderthalensis,Homo sapiens',
  disease: 'AIDS,Alzheimer,COVID-19,Parkinson',
  hormone: 'ACTH,ADH,FSH,LH,TSH',
  biomolecule: 'ADP,ATP,DNA,DNS,FADH2,GTP,mRNA,NADH,NADPH,RNA,RNS,rRNA,tRNA',
  economicIndicator: 'BIP,BNE',
  hardware: 'CPU,GPU,RAM,ROM,SSD,USB',
  celestialBody: 'Andromeda,Ganymed,Milchstraße,Sirius',
  country:
    'Afghanistan,Ägypten,Albanien,Algerien,Andorra,Angola,Argentinien,Armenien,Aserbaidschan,Äthiopien,Australien,Bahrain,Bangladesh,Belarus,Belgien,Benin,Bhutan,Bolivien,Bosnien,Botswana,Brasilien,Bulgarien,Bundesrepublik,Burkina Faso,Burundi,Chile,China,Costa Rica,Dänemark,Deutschland,Dominikanische Republik,Ecuador,El Salvador,England,Eritrea,Estland,Finnland,Frankreich,Gabun,Ghana,Griechenland,Großbritannien,Guatemala,Guyana,Haiti,Holland,Honduras,Indien,Indonesien,Irak,Iran,Irland,Island,Israel,Italien,Japan,Jemen,Jordanien,Kambodscha,Kamerun,Kanada,Kasachstan,Katar,Kenia,Kirgisistan,Kolumbien,Korea,Kosovo,Kroatien,Kuba,Kuwait,Laos,Lettland,Libanon,Liberia,Libyen,Liechtenstein,Litauen,Luxemburg,Madagascar,Malawi,Malaysia,Mali,Marokko,Mauretanien,Mexiko,Moldawien,Monaco,Mongolei,Montenegro,Namibia,Nepal,Neuseeland,Nicaragua,Niederlande,Nigeria,Nordkorea,Norwegen,Oman,Österreich,Pakistan,Palästina,Panama,Paraguay,Peru,Philippinen,Polen,Portugal,Ruanda,Rumänien,Russland,Sambia,Saudi-Arabien,Schottland,Schweden,Schweiz,Senegal,Serbien,Sierra Leone,Singapur,Slowakei,Slowenien,Somalia,Spanien,Sri Lanka,Südafrika,Sudan,Südkorea,Suriname,Syrien,Tadschikistan,Taiwan,Tansania,Thailand,Togo,Tschad,Tschechien,Tunesien,Türkei,Turkmenistan,Uganda,Ukraine,Ungarn,Uruguay,USA,Usbekistan,Venezuela,Vereinigte Arabische Emirate,Vereinigte Staaten,Vereinigtes Königreich,Vietnam,Wales',
  continent:
    'Afrika,Amerika,Antarktis,Asien,Eurasien,Europa,Gondwana,Lateinamerika,Mittelamerika,Mitteleuropa,Naher Osten,Nordafrika,Nordamerika,Nordeuropa,Ostasien,Osteuropa,Ozeanien,Pangäa,Südamerika,Südeuropa,Südostasien,Westeuropa,Zentralasien',
  city: 'Aachen,Alexandria,Amsterdam,Antwerpen,Athen,Augsburg,Auschwitz,Babylon,Bagdad,Bamberg,Barcelona,Basel,Belgrad,Berlin,Bern,Bilbao,Bochum,Bonn,Boston,Braunschweig,Bremen,Breslau,Brüssel,Buchenwald,Budapest,Buenos Aires,Cambridge,Canossa,Caracas,Chemnitz,Chicago,Dachau,Dakar,Damaskus,Danzig,Delhi,Delphi,Dessau,Dortmund,Dresden,Dublin,Duisburg,Düsseldorf,Eisenach,Erfurt,Florenz,Frankfurt,Freiburg,Genf,Genua,Göttingen,Graz,Hamburg,Hannover,Heidelberg,Helsinki,Hiroshima,Hongkong,Innsbruck,Istanbul,Jalta,Jena,Jerusalem,Kairo,Kapstadt,Karlsruhe,Karthago,Kassel,Kiel,Kiew,Koblenz,Köln,Königsberg,Konstantinopel,Konstanz,Kopenhagen,Korinth,Krakau,Kyoto,La Paz,Leipzig,Lima,Linz,Lissabon,Liverpool,London,Los Angeles,Lübeck,Luzern,Lyon,Madrid,Magdeburg,Mailand,Mainz,Manchester,Mannheim,Marseille,Medina,Mekka,Montevideo,Moskau,München,Münster,Nagasaki,Nairobi,Nantes,Neapel,New York,Nürnberg,Oslo,Osnabrück,Oxford,Paris,Passau,Peking,Philadelphia,Pompeji,Potsdam,Prag,Quito,Regensburg,Rio de Janeiro,Rom,Rostock,Saarbrücken,Salzburg,San Francisco,Sankt Petersburg,Santiago,São Paulo,Sarajevo,Schwerin,Shanghai,Sparta,Speyer,Stockholm,Straßburg,Stuttgart,Sydney,Theben,Tokio,Toledo,Toronto,Toulouse,Trier,Troja,Tübingen,Turin,Ulm,Venedig,Versailles,Warschau,Washington,Weimar,Wien,Wiesbaden,Wittenberg,Worms,Würzburg,Zürich',
  region:
    'Alaska,Allgäu,Alpenvorland,Amazonien,Anatolien,Andalusien,Arktis,Baden,Baden-Württemberg,Balkan,Baltikum,Bayern,Böhmen,Brandenburg,Bretagne,Burgenland,Burgund,Elsass,Flandern,Florida,Galizien,Gallien,Germanien,Graubünden,Hessen,Holstein,Kalifornien,Kansas,Kärnten,Katalonien,Krim,Lausitz,Lombardei,Lothringen,Mähren,Mandschurei,Massachusetts,Mecklenburg-Vorpommern,Mesopotamien,Niedersachsen,Nordrhein-Westfalen,Normandie,Oberrheingraben,Ohio,Ontario,Ostfriesland,Ostpreußen,Patagonien,Pfalz,Pommern,Rheinland,Rheinland-Pfalz,Ruhrgebiet,Saarland,Sachsen,Sachsen-Anhalt,Sahelzone,Sauerland,Schlesien,Schleswig,Schleswig-Holstein,Schwaben,Sibirien,Siebenbürgen,Skandinavien,Steiermark,Sudetenland,Südtirol,Tessin,Texas,Thüringen,Tibet,Tirol,Toskana,Virginia,Vorarlberg,Wallis,Westfalen,Württemberg,Yucatán',
  river:
    'Aare,Amazonas,Colorado,Congo,Donau,Elbe,Ems,Euphrat,Fulda,Ganges,Havel,Hudson,Indus,Inn,Isar,Jangtse,Jordan,Kongo,Lahn,Lech,Loire,Main,Mekong,Mississippi,Missouri,Moldau,Mosel,Neckar,Neiße,Niger,Nil,Oder,Ohio,Rhein,Rhone,Ruhr,Saale,Saar,Sambesi,Seine,Spree,Themse,Tiber,Tigris,Weichsel,Werra,Weser,Wolga',
  sea: 'Adria,Ägäis,Ärmelkanal,Atlantik,Indischer Ozean,Karibik,Mittelmeer,Nordpolarmeer,Nordsee,Ostsee,Pazifik,Persischer Golf,Rotes Meer,Schwarzes Meer',
  lake: 'Aralsee,Baikalsee,Bodensee,Chiemsee,Gardasee,Genfersee,Kaspisches Meer,Müritz,Titicacasee,Totes Meer,Viktoriasee',
  mountain:
    'Aconcagua,Alpen,Anden,Apennin,Appalachen,Atlas,Ätna,Bayerischer Wald,Brocken,Dolomiten,Eifel,Erzgebirge,Everest,Feldberg,Fichtelgebirge,Großglockner,Harz,Himalaya,Hunsrück,Karpaten,Kaukasus,Kilimandscharo,Matterhorn,Mont Blanc,Odenwald,Pyrenäen,Rhön,Riesengebirge,Rocky Mountains,Schwäbische Alb,Schwarzwald,Spessart,Taunus,Thüringer Wald,Ural,Vesuv,Vogesen,Zugspitze',
  island:
    'Bali,Borneo,Elba,Galapagos,Grönland,Hawaii,Helgoland,Jamaika,Java,Korsika,Kreta,Madagaskar,Mallorca,Malta,Neuguinea,Rügen,Sardinien,Sizilien,Sumatra,Sylt,Usedom,Zypern',
  desert: 'Atacama,Gobi,Kalahari,Mojave,Namib,Sahara',
  historicalState:
    'Assyrien,Babylonien,BRD,Byzantinisches Reich,Byzanz,DDR,Deutscher Bund,Deutsches Reich,Drittes Reich,Frankenreich,Heiliges Römisches Reich,Jugoslawien,Kastilien,Makedonien,Norddeutscher Bund,Osmanisches Reich,Österreich-Ungarn,Persien,Preußen,Rheinbund,Römisches Reich,Sowjetunion,Tschechoslowakei,UdSSR,Weimarer Republik',
  planet: 'Erde,Jupiter,Mars,Merkur,Neptun,Pluto,Saturn,Uranus,Venus',
  conflict:
    'Bauernkrieg,Befreiungskriege,Deutsch-Französischer Krieg,Dreißigjähriger Krieg,Erster Weltkrieg,Hundertjähriger Krieg,Kalter Krieg,Koreakrieg,Siebenjähriger Krieg,Vietnamkrieg,Zweiter Weltkrieg',
  battle:
    'Actium,Austerlitz,Cannae,El Alamein,Gettysburg,Königgrätz,Kursk,Lechfeld,Lepanto,Pearl Harbor,Salamis,Sedan,Stalingrad,Tannenberg,Trafalgar,Valmy,Varusschlacht,Verdun,Völkerschlacht,Waterloo',
  revolution:
    'Februarrevolution,Französische Revolution,Hitlerputsch,Industrielle Revolution,Julirevolution,Kapp-Putsch,Märzrevolution,Novemberrevolution,Oktoberrevolution,Spartakusaufstand',
  historicalEvent:
    'Hambacher Fest,Holocaust,Investiturstreit,Julikrise,Kubakrise,Kulturkampf,Marshallplan,Mauerbau,Mauerfall,Reichsgründung,Reichstagsbrand,Schoah,Völkerwanderung,Wartburgfest,Weltwirtschaftskrise,Wiener Kongress,Wirtschaftswunder',
  ceremony: 'Ostern,Pessach,Pfingsten,Ramadan,Weihnachten',
  person:
    'Adenauer,Adorno,Archimedes,Arendt,Aristoteles,Arminius,Augustinus,Augustus,Austen,Avogadro,Babbage,Bach,Balzac,Bandura,Barbarossa,Baudelaire,Beauvoir,Bebel,Beethoven,Bentham,Bismarck,Bohr,Bolívar,Böll,Bonaparte,Borges,Bourdieu,Boyle,Brahms,Brandt,Brecht,Brüning,Büchner,Buddha,Caesar,Calvin,Camus,Cäsar,Castro,Cervantes,Cézanne,Chlodwig,Chomsky,Chopin,Chruschtschow,Churchill,Cicero,Clemenceau,Comte,Corneille,Cortés,Crick,Cromwell,Curie,Dalí,Dalton,Dante,Danton,Darwin,De Gaulle,Descartes,Dickens,Diderot,Döblin,Dürer,Durkheim,Dürrenmatt,Ebert,Edison,Eichendorff,Einstein,Eisenhower,Engels,Epikur,Erasmus,Erhard,Erikson,Euklid,Euler,Euripides,Faraday,Fermat,Feuerbach,Fichte,Flaubert,Fleming,Fontane,Foucault,Franco,Freud,Friedman,Fugger,Galilei,Gandhi,Garibaldi,Gauss,Gauß,Genscher,Goebbels,Goethe,Goffman,Góngora,Gorbatschow,Göring,Goya,Gropius,Gryphius,Gutenberg,Habermas,Haeckel,Hamilton,Händel,Hannibal,Hardenberg,Harvey,Hauptmann,Hawking,Haydn,Hayek,Hegel,Heidegger,Heine,Heisenberg,Helmholtz,Herder,Herodot,Hesse,Heuss,Himmler,Hindenburg,Hippokrates,Hitler,Hobbes,Hölderlin,Homer,Honecker,Hooke,Horkheimer,Hubble,Humboldt,Hume,Husserl,Jefferson,Jenner,Jesus,Jung,Justinian,Kafka,Kandinsky,Kant,Karl der Große,Kästner,Kennedy,Kepler,Keynes,Kiesinger,Kleist,Kleopatra,Klimt,Klopstock,Koch,Kolumbus,Konfuzius,Konstantin,Kopernikus,Lamarck,Lassalle,Lavoisier,Leeuwenhoek,Leibniz,Lenin,Lessing,Liebig,Liebknecht,Lincoln,Linné,Locke,Lorca,Ludendorff,Luhmann,Luther,Machiavelli,Madison,Magellan,Mahler,Malthus,Mandela,Manet,Mao,Marat,Marx,Maslow,Matisse,Maxwell,Mead,Meitner,Melanchthon,Mendel,Mendelejew,Merkel,Metternich,Michelangelo,Mill,Mohammed,Molière,Moltke,Monet,Montesquieu,Mörike,Mozart,Müntzer,Mussolini,Napoleon,Nero,Neruda,Newton,Nietzsche,Nixon,Novalis,Orwell,Ovid,Papen,Parsons,Pasteur,Pawlow,Perikles,Pétain,Piaget,Picasso,Pizarro,Planck,Platon,Popper,Proust,Ptolemäus,Pythagoras,Quevedo,Racine,Raffael,Rathenau,Rawls,Reagan,Rembrandt,Ricardo,Rilke,Robespierre,Roosevelt,Rousseau,Rubens,Rutherford,Sartre,Saussure,Scheidemann,Schiller,Schleicher,Schleiden,Schopenhauer,Schröder,Schrödinger,Schubert,Schumann,Schumpeter,Schwann,Seneca,Shakespeare,Simmel,Skinner,Smith,Sokrates,Solon,Sophokles,Spencer,Spinoza,Stalin,Stauffenberg,Stresemann,Tacitus,Thatcher,Thomson,Thukydides,Trakl,Trotzki,Truman,Tucholsky,Turing,Ulbricht,Van Gogh,Velázquez,Verdi,Vergil,Virchow,Vivaldi,Voltaire,Wagner,Wallace,Wallenstein,Watson,Weber,Wegener,Wieland,Wilson,Wittgenstein,Wundt,Zola,Zwingli',
  deity:
    'Allah,Anubis,Aphrodite,Apollon,Ares,Artemis,Athene,Brahma,Dionysos,Hades,Hera,Hermes,Horus,Isis,Jahwe,Krishna,Odin,Osiris,Poseidon,Quetzalcóatl,Shiva,Thor,Vishnu,Wotan,Zeus',
  dynasty:
    'Abbasiden,Achämeniden,Bourbonen,Fatimiden,Habsburger,Hohenzollern,Kapetinger,Karolinger,Medici,Merowinger,Ming,Ottonen,Ptolemäer,Qing,Romanow,Salier,Sassaniden,Seleukiden,Staufer,Stuart,Tokugawa,Tudor,Umayyaden,Valois,Welfen,Wettiner,Wittelsbacher',
  stateOrgan:
    'Europäische Kommission,Europäischer Gerichtshof,Europäischer Rat,Europäisches Parlament,Generalversammlung,Parlamentarischer Rat,Sicherheitsrat',
  internationalOrganisation:
    'EG,EU,Europäische Union,Europarat,EWG,Hanse,IWF,NATO,OECD,OPEC,OSZE,Rotes Kreuz,UN,UNESCO,UNICEF,UNO,Vereinte Nationen,Völkerbund,Warschauer Pakt,Weltbank,WHO,WTO',
  politicalParty:
    'AfD,CDU,CSU,DDP,DNVP,DVP,FDP,KPD,NSDAP,ÖVP,SED,SPD,SPÖ,USPD,Zentrumspartei',
  company:
    'Airbus,Apple,Boeing,Coca-Cola,Facebook,General Motors,Google,IBM,Intel,Microsoft,Nestlé,Netflix,Nike,Renault,Samsung,Siemens,Sony,Toyota,Volkswagen,Walmart',
  institution:
    'Bundesbank,CIA,Europäische Zentralbank,EZB,Gestapo,Inquisition,NASA,Stasi,Treuhandanstalt',
  businessForm: 'AG,GbR,GmbH,KG,OHG',
  law: 'BGB,Bürgerliches Gesetzbuch,Code civil,Ermächtigungsgesetz,Goldene Bulle,Grundgesetz,HGB,Karlsbader Beschlüsse,Magna Carta,Sozialistengesetz,StGB,Weimarer Verfassung',
  treaty:
    'Augsburger Religionsfrieden,Hitler-Stalin-Pakt,Kyoto-Protokoll,Münchner Abkommen,Potsdamer Abkommen,Versailler Vertrag,Westfälischer Frieden,Zwei-plus-Vier-Vertrag',
  religiousText:
    'Altes Testament,Bibel,Genesis,Koran,Neues Testament,Talmud,Tora,Veden',
  software: 'Excel,Firefox,MySQL,PowerPoint',
  programmingLanguage:
    'C#,C++,COBOL,CSS,Fortran,Haskell,HTML,Java,JavaScript,JSON,Kotlin,Lisp,Perl,PHP,Python,Ruby,Rust,SQL,Swift,TypeScript,XML',
  networkConcept: 'LAN,URL,VPN,WAN,WLAN',
  protocol:
    'ARP,BGP,Bluetooth,DHCP,DNS,Ethernet,FTP,HTTP,HTTPS,ICMP,IMAP,IP,IPsec,IPv4,IPv6,LDAP,NAT,NTP,OSPF,POP3,PPP,QUIC,SFTP,SMTP,SNMP,SSH,SSL,TCP,TCP/IP,Telnet,TLS,UDP,Wi-Fi',
  operatingSystem:
    'Android,CP/M,Debian,FreeBSD,iOS,Linux,macOS,Minix,MS-DOS,Multics,OS/2,Solaris,Ubuntu,Unix,Windows',
  strait: 'Beringstraße,Bosporus,Dardanellen,Öresund',
  neurotransmitter: 'GABA',
  spaceMission:
    'Apollo 11,New Horizons,Rosetta,Skylab,Sojus,Sputnik,Voyager,Wostok',
  people:
    'Akkader,Alanen,Alemannen,Awaren,Burgunder,Byzantiner,Cherusker,Iberer,Kurden,Langobarden,Magyaren,Mauren,Mykener,Ostgoten,Parther,Seldschuken,Skythen,Sueben,Tolteken,Tuareg',
};

export const NAME_HEADS: TermListsByCategory = {
  disease: 'krankheit,morbus,syndrom',
  building:
    'basilika,burg,dom,kapelle,kathedrale,kloster,moschee,palast,schloss,tempel,turm',
  infrastructure: 'brücke,kanal,talsperre',
  region: 'becken,grafschaft,halbinsel,provinz,tal,tiefebene',
  river: 'fluss',
  sea: 'bucht,golf,meer,ozean',
  lake: 'see',
  mountain: 'alpen,berg,gebirge,mount',
  island: 'insel,inseln',
  desert: 'wüste',
  historicalState:
    'fürstentum,herzogtum,kaiserreich,kalifat,königreich,reich,republik',
  era: 'ära,epoche,zeitalter',
  conflict: 'kreuzzug,krieg,kriege,weltkrieg',
  battle: 'belagerung,offensive,schlacht',
  revolution: 'aufstand,putsch,revolution',
  historicalEvent: 'affäre,konferenz,kongress,konzil,krise,massaker',
  dynasty: 'dynastie',
  militaryUnit: 'armee,garde,legion,regiment',
  stateOrgan:
    'ausschuss,gericht,gerichtshof,kommission,ministerium,parlament,rat,versammlung',
  internationalOrganisation: 'allianz,fonds,liga,organisation,union',
  politicalParty: 'partei',
  company: 'ag,gmbh,kompanie',
  institution:
    'agentur,akademie,bank,bibliothek,bundesamt,hochschule,institut,klinik,museum,schule,stiftung,universität,verband,verein',
  law: 'beschlüsse,bulle,charta,dekret,edikt,erklärung,gesetz,gesetzbuch,gesetze,richtlinie,verfassung,verordnung',
  treaty:
    'abkommen,friede,frieden,konkordat,konvention,pakt,protokoll,vertrag,verträge',
  publication: 'zeitschrift,zeitung',
  theory: 'doktrin,hypothese,prinzip,theorem,theorie',
  strait: 'meerenge',
};

export const PERSON_TITLES: TermList =
  'abt,admiral,außenminister,baron,bischof,bundeskanzler,bundeskanzlerin,bundespräsident,bürgermeister,doktor,dr,erzbischof,erzherzog,feldmarschall,frau,freiherr,fürst,general,gouverneur,graf,gräfin,hauptmann,herr,herzog,herzogin,kaiser,kaiserin,kalif,kanzler,kanzlerin,kardinal,könig,königin,kronprinz,kurfürst,leutnant,lord,marschall,minister,ministerpräsident,oberst,papst,pater,pfarrer,pharao,präsident,präsidentin,prinz,prinzessin,prof,professor,professorin,reichskanzler,reichspräsident,richter,sankt,senator,sir,st,sultan,zar,zarin';
