import type { TermList, TermListsByCategory } from '../types';

export const NAMES: TermListsByCategory = {
  microorganism:
    'Escherichia coli,HIV,Plasmodium,Salmonella,SARS-CoV-2,Staphylococcus,Streptococcus',
  hominin:
    'Australopithecus,Homo erectus,Homo habilis,Homo neanderthalensis,Homo sapiens',
  disease: 'AIDS,Alzheimer,COVID-19,Ebola,Parkinson',
  hormone: 'ACTH,ADH,FSH,LH,TSH',
  biomolecule: 'ADP,ATP,DNA,FADH2,GTP,mRNA,NADH,NADPH,RNA,rRNA,tRNA',
  economicIndicator: 'CPI,GDP,GNP',
  hardware: 'CPU,GPU,RAM,ROM,SSD,USB',
  celestialBody: 'Andromeda,Ganymede,Milky Way,Moon,Sirius,Sun,Titan',
  country:
    'Afghanistan,Albania,Algeria,Andorra,Angola,Argentina,Armenia,Australia,Austria,Azerbaijan,Bahrain,Bangladesh,Belarus,Belgium,Benin,Bhutan,Bolivia,Bosnia,Botswana,Brazil,Britain,Bulgaria,Burkina Faso,Burundi,Cambodia,Cameroon,Canada,Chad,Chile,China,Colombia,Costa Rica,Croatia,Cuba,Czech Republic,Denmark,Dominican Republic,Ecuador,Egypt,El Salvador,England,Eritrea,Estonia,Ethiopia,Finland,France,Gabon,Germany,Ghana,Great Britain,Greece,Guatemala,Guyana,Haiti,Honduras,Hungary,Iceland,India,Indonesia,Iran,Iraq,Ireland,Israel,Italy,Japan,Jordan,Kazakhstan,Kenya,Korea,Kosovo,Kuwait,Kyrgyzstan,Laos,Latvia,Lebanon,Liberia,Libya,Liechtenstein,Lithuania,Luxembourg,Madagascar,Malawi,Malaysia,Mali,Mauritania,Mexico,Moldova,Monaco,Mongolia,Montenegro,Morocco,Mozambique,Myanmar,Namibia,Nepal,Netherlands,New Zealand,Nicaragua,Nigeria,North Korea,Norway,Oman,Pakistan,Palestine,Panama,Paraguay,Peru,Philippines,Poland,Portugal,Qatar,Romania,Russia,Rwanda,Saudi Arabia,Scotland,Senegal,Serbia,Sierra Leone,Singapore,Slovakia,Slovenia,Somalia,South Africa,South Korea,Spain,Sri Lanka,Sudan,Suriname,Sweden,Switzerland,Syria,Taiwan,Tajikistan,Tanzania,Thailand,Togo,Tunisia,Turkey,Turkmenistan,Uganda,UK,Ukraine,United Arab Emirates,United Kingdom,United States,Uruguay,USA,Uzbekistan,Venezuela,Vietnam,Wales,Yemen,Zambia,Zimbabwe',
  continent:
    'Africa,America,Antarctica,Asia,Central America,Central Asia,East Asia,Eastern Europe,Eurasia,Europe,Gondwana,Latin America,Middle East,North Africa,North America,Oceania,Pangaea,South America,Southeast Asia,West Africa,Western Europe',
  city: 'Alexandria,Amsterdam,Antioch,Antwerp,Athens,Atlanta,Auschwitz,Babylon,Baghdad,Baltimore,Bangkok,Barcelona,Beijing,Belfast,Belgrade,Berlin,Bilbao,Birmingham,Bonn,Boston,Bristol,Brussels,Budapest,Buenos Aires,Cairo,Calcutta,Cambridge,Cape Town,Caracas,Carthage,Charleston,Chicago,Cologne,Constantinople,Copenhagen,Corinth,Dakar,Damascus,Delhi,Detroit,Dresden,Dublin,Edinburgh,Florence,Frankfurt,Geneva,Genoa,Glasgow,Hamburg,Hanoi,Havana,Helsinki,Hiroshima,Hong Kong,Houston,Istanbul,Jakarta,Jamestown,Jerusalem,Johannesburg,Karachi,Kyiv,Kyoto,La Paz,Lagos,Leipzig,Lima,Lisbon,Liverpool,London,Los Angeles,Lyon,Madrid,Manchester,Manila,Mecca,Medina,Melbourne,Mexico City,Milan,Montevideo,Montreal,Moscow,Mumbai,Munich,Nagasaki,Nairobi,Nantes,Naples,New Orleans,New York,Nuremberg,Oslo,Ottawa,Oxford,Paris,Philadelphia,Pittsburgh,Plymouth,Pompeii,Potsdam,Prague,Quito,Richmond,Rio de Janeiro,Rome,Saint Petersburg,San Francisco,Santiago,São Paulo,Sarajevo,Seattle,Seoul,Seville,Shanghai,Sparta,Stockholm,Stuttgart,Sydney,Tehran,Tenochtitlan,Thebes,Timbuktu,Tokyo,Toledo,Toronto,Toulouse,Troy,Ur,Vancouver,Venice,Versailles,Vienna,Warsaw,Washington,Weimar,Yalta',
  region:
    'Alabama,Alaska,Alsace,Anatolia,Andalusia,Arctic,Arizona,Arkansas,Balkans,Bavaria,Bengal,Bohemia,Brittany,California,Catalonia,Connecticut,Crimea,Delaware,Flanders,Florida,Gaul,Georgia,Great Plains,Iberia,Illinois,Indiana,Iowa,Kansas,Kashmir,Kentucky,Levant,Louisiana,Maine,Manchuria,Maryland,Massachusetts,Mesoamerica,Mesopotamia,Michigan,Midwest,Minnesota,Nebraska,Nevada,New England,New Jersey,New Mexico,Normandy,North Carolina,Northern Ireland,Ohio,Oklahoma,Ontario,Oregon,Patagonia,Pennsylvania,Punjab,Quebec,Rhineland,Sahel,Saxony,Scandinavia,Siberia,South Carolina,Tennessee,Texas,Tibet,Tuscany,Utah,Vermont,Virginia,Wisconsin,Yorkshire,Yucatán',
  river:
    'Amazon,Colorado,Congo,Danube,Dnieper,Elbe,Euphrates,Ganges,Hudson,Indus,Loire,Mekong,Mississippi,Missouri,Niger,Nile,Ohio,Orinoco,Potomac,Rhine,Rhône,Rio Grande,Seine,Severn,Thames,Tiber,Tigris,Volga,Yangtze,Yellow River,Yukon,Zambezi',
  sea: 'Adriatic,Aegean,Arctic Ocean,Atlantic,Atlantic Ocean,Baltic,Black Sea,Caribbean,English Channel,Indian Ocean,Mediterranean,Mediterranean Sea,North Sea,Pacific,Pacific Ocean,Persian Gulf,Red Sea',
  lake: 'Aral Sea,Caspian Sea,Dead Sea,Great Lakes,Lake Baikal,Lake Erie,Lake Michigan,Lake Superior,Lake Tanganyika,Lake Victoria,Titicaca',
  mountain:
    'Aconcagua,Alps,Andes,Apennines,Appalachians,Atlas,Carpathians,Caucasus,Etna,Everest,Himalaya,Himalayas,Kilimanjaro,Mont Blanc,Pyrenees,Rockies,Rocky Mountains,Urals,Vesuvius',
  island:
    'Bali,Borneo,Corsica,Crete,Cyprus,Galápagos,Greenland,Hawaii,Hispaniola,Jamaica,Java,Malta,New Guinea,Puerto Rico,Sardinia,Sicily,Sumatra,Tasmania',
  desert: 'Atacama,Gobi,Kalahari,Mojave,Namib,Sahara',
  historicalState:
    'Aragon,Assyria,Austria-Hungary,Babylonia,British Empire,Byzantine Empire,Byzantium,Castile,Confederacy,Czechoslovakia,East Germany,Holy Roman Empire,Macedonia,Mongol Empire,Ottoman Empire,Persia,Prussia,Roman Empire,Roman Republic,Soviet Union,Sumer,Third Reich,USSR,Weimar Republic,West Germany,Yugoslavia',
  planet: 'Earth,Jupiter,Mars,Mercury,Neptune,Pluto,Saturn,Uranus,Venus',
  geologicalPeriod:
    'Archean,Cambrian,Carboniferous,Cenozoic,Cretaceous,Devonian,Eocene,Holocene,Jurassic,Mesozoic,Miocene,Neogene,Ordovician,Paleogene,Paleozoic,Permian,Pleistocene,Precambrian,Proterozoic,Quaternary,Silurian,Triassic',
  era: 'Bronze Age,Counter-Reformation,Enlightenment,Gilded Age,Iron Age,Mesolithic,Middle Ages,Neolithic,Paleolithic,Reconstruction,Reformation,Renaissance,Restoration,Stone Age',
  calendarPeriod:
    'April,August,December,February,Friday,January,July,June,March,May,Monday,November,October,Saturday,September,Sunday,Thursday,Tuesday,Wednesday',
  conflict:
    "Civil War,Cold War,Crusades,First World War,Hundred Years' War,Korean War,Napoleonic Wars,Second World War,Seven Years' War,Thirty Years' War,Vietnam War,World War I,World War II",
  battle:
    'Actium,Agincourt,Antietam,Austerlitz,Borodino,Bull Run,Bunker Hill,Cannae,Chancellorsville,Crécy,Dien Bien Phu,El Alamein,Gallipoli,Gettysburg,Hastings,Iwo Jima,Jena,Kursk,Lepanto,Midway,Passchendaele,Pearl Harbor,Salamis,Saratoga,Shiloh,Somme,Stalingrad,Thermopylae,Trafalgar,Verdun,Vicksburg,Waterloo,Yorktown',
  revolution:
    'American Revolution,French Revolution,Glorious Revolution,Industrial Revolution,Russian Revolution',
  historicalEvent:
    'Black Death,Boston Tea Party,D-Day,Great Depression,Holocaust,Inquisition,Marshall Plan,New Deal,Reign of Terror',
  ceremony: 'Christmas,Diwali,Easter,Hanukkah,Passover,Ramadan',
  person:
    'Adams,Adenauer,Aquinas,Archimedes,Arendt,Aristotle,Augustine,Augustus,Austen,Avogadro,Babbage,Bach,Balzac,Bandura,Baudelaire,Beauvoir,Beethoven,Bentham,Bismarck,Bohr,Bolívar,Bonaparte,Borges,Bourdieu,Boyle,Brandt,Brecht,Buddha,Byron,Caesar,Calvin,Camus,Castro,Cervantes,Cézanne,Charlemagne,Chaucer,Chomsky,Chopin,Churchill,Cicero,Clemenceau,Cleopatra,Columbus,Comte,Confucius,Copernicus,Corneille,Cortés,Crick,Cromwell,Curie,Dalí,Dalton,Dante,Danton,Darwin,De Gaulle,Descartes,Dickens,Dickinson,Diderot,Disraeli,Dostoevsky,Douglass,Durkheim,Edison,Einstein,Eisenhower,Engels,Epicurus,Erasmus,Erikson,Euclid,Euler,Euripides,Faraday,Fermat,Fermi,Feynman,Flaubert,Fleming,Foucault,Franco,Freud,Friedman,Galen,Galileo,Gandhi,Garibaldi,Gauss,Genghis Khan,Gladstone,Goethe,Goffman,Góngora,Gorbachev,Goya,Gutenberg,Habermas,Hamilton,Hannibal,Harvey,Hawking,Haydn,Hayek,Hegel,Heidegger,Heine,Heisenberg,Hemingway,Herodotus,Hindenburg,Hippocrates,Hitler,Hobbes,Homer,Hooke,Hubble,Humboldt,Hume,Jackson,Jefferson,Jenner,Jesus,Joule,Jung,Justinian,Kafka,Kant,Keats,Kelvin,Kennedy,Kepler,Keynes,Khrushchev,Koch,Lamarck,Lavoisier,Leeuwenhoek,Leibniz,Lenin,Lessing,Lincoln,Linnaeus,Locke,Lorca,Luther,Lyell,Machiavelli,Madison,Magellan,Malthus,Mandela,Manet,Mao,Marat,Marx,Maslow,Matisse,Maxwell,Mead,Mendel,Mendeleev,Metternich,Michelangelo,Mill,Milton,Molière,Monet,Montesquieu,Mozart,Muhammad,Mussolini,Napoleon,Nehru,Nero,Neruda,Newton,Nietzsche,Nixon,Orwell,Ovid,Parsons,Pasteur,Pauling,Pavlov,Pericles,Pétain,Piaget,Picasso,Pizarro,Planck,Plato,Poe,Popper,Proust,Ptolemy,Pythagoras,Quevedo,Racine,Raphael,Rawls,Reagan,Rembrandt,Ricardo,Robespierre,Roosevelt,Rousseau,Rubens,Rutherford,Saladin,Sartre,Saussure,Schiller,Schleiden,Schopenhauer,Schrödinger,Schubert,Schumpeter,Schwann,Seneca,Shakespeare,Shelley,Simmel,Skinner,Smith,Socrates,Sophocles,Spencer,Spinoza,Stalin,Tesla,Thatcher,Thomson,Thucydides,Tolstoy,Trotsky,Truman,Turing,Twain,Van Gogh,Velázquez,Verdi,Virchow,Virgil,Vivaldi,Voltaire,Vygotsky,Wagner,Wallace,Watson,Weber,Wegener,Whitman,Wilson,Wittgenstein,Woolf,Wordsworth,Wundt,Zola',
  deity:
    'Allah,Anubis,Aphrodite,Apollo,Ares,Artemis,Athena,Brahma,Dionysus,Hades,Hera,Hermes,Horus,Isis,Krishna,Odin,Osiris,Poseidon,Quetzalcóatl,Ra,Shiva,Thor,Vishnu,Yahweh,Zeus',
  people:
    'African Americans,Africans,Akkadians,Alans,Americans,Anglo-Saxons,Apache,Arabs,Assyrians,Athenians,Aztecs,Babylonians,Berbers,British,Burgundians,Byzantines,Carthaginians,Celts,Cherokee,Egyptians,Etruscans,Europeans,Franks,Gauls,Germans,Goths,Greeks,Hebrews,Hittites,Huns,Iberians,Incas,Inuit,Iroquois,Israelites,Kurds,Lombards,Maasai,Magyars,Maori,Mapuche,Maya,Minoans,Mongols,Mycenaeans,Native Americans,Navajo,Normans,Olmecs,Ostrogoths,Ottomans,Parthians,Persians,Phoenicians,Romans,Russians,Saxons,Scythians,Seljuks,Sioux,Slavs,Spaniards,Spartans,Sumerians,Toltecs,Tuareg,Turks,Vandals,Vikings,Visigoths,Zapotecs,Zulu',
  politicalGroup:
    'Allies,Anti-Federalists,Axis,Bolsheviks,Central Powers,Democrats,Federalists,Girondins,Jacobins,Loyalists,Mensheviks,Nazis,Patriots,Republicans,Tories,Triple Alliance,Triple Entente,Whigs',
  religiousGroup:
    'Buddhists,Calvinists,Catholics,Christians,Hindus,Huguenots,Jesuits,Jews,Lutherans,Muslims,Protestants,Puritans,Quakers,Shiites,Sikhs,Sunnis',
  dynasty:
    'Abbasids,Achaemenids,Bourbon,Bourbons,Capetians,Carolingians,Fatimids,Gupta,Habsburg,Habsburgs,Han,Hohenstaufen,Hohenzollern,Maurya,Medici,Merovingians,Ming,Mughals,Ottonians,Plantagenet,Ptolemies,Qin,Qing,Romanov,Safavids,Sassanids,Seleucids,Stuarts,Tang,Tokugawa,Tudor,Tudors,Umayyads,Valois,Zhou',
  stateOrgan:
    'Bundestag,Congress,Duma,Estates-General,European Commission,European Parliament,General Assembly,House of Commons,House of Lords,House of Representatives,National Assembly,Parliament,Reichstag,Security Council,Senate,Supreme Court',
  internationalOrganisation:
    'African Union,ASEAN,EU,European Union,IMF,International Monetary Fund,League of Nations,NATO,OECD,OPEC,Red Cross,UN,UNESCO,UNICEF,United Nations,Warsaw Pact,WHO,World Bank,World Health Organization,World Trade Organization,WTO',
  politicalParty:
    'Communist Party,Conservative Party,Democratic Party,Labour Party,Nazi Party,Republican Party',
  company:
    'Airbus,Apple,Boeing,Coca-Cola,Facebook,General Motors,Google,IBM,Intel,Microsoft,Nestlé,Netflix,Nike,Renault,Samsung,Siemens,Sony,Toyota,Volkswagen,Walmart',
  institution:
    'Catholic Church,CDC,CIA,EPA,FBI,FDA,Federal Reserve,Harvard,NASA,Royal Society',
  law: 'Articles of Confederation,Bill of Rights,Civil Rights Act,Constitution,Declaration of Independence,Emancipation Proclamation,First Amendment,Fourteenth Amendment,Magna Carta,Napoleonic Code,Stamp Act,Voting Rights Act',
  treaty:
    'Kyoto Protocol,NAFTA,Paris Agreement,Peace of Westphalia,Treaty of Versailles',
  religiousText:
    'Bible,Genesis,Koran,New Testament,Old Testament,Quran,Talmud,Torah,Vedas',
  software: 'Excel,Firefox,MySQL,PowerPoint',
  programmingLanguage:
    'C#,C++,COBOL,CSS,Fortran,Haskell,HTML,Java,JavaScript,JSON,Kotlin,Lisp,Perl,PHP,Python,Ruby,Rust,SQL,Swift,TypeScript,XML',
  networkConcept: 'LAN,URL,VPN,WAN,WLAN',
  protocol:
    'ARP,BGP,Bluetooth,DHCP,DNS,Ethernet,FTP,HTTP,HTTPS,ICMP,IMAP,IP,IPsec,IPv4,IPv6,LDAP,NAT,NTP,OSPF,POP3,PPP,QUIC,SFTP,SMTP,SNMP,SSH,SSL,TCP,TCP/IP,Telnet,TLS,UDP,Wi-Fi',
  operatingSystem:
    'Android,CP/M,Debian,FreeBSD,iOS,Linux,macOS,Minix,MS-DOS,Multics,OS/2,Solaris,Ubuntu,Unix,Windows',
  strait: 'Bosporus,Dardanelles',
  neurotransmitter: 'GABA',
  spaceMission:
    'Apollo 11,New Horizons,Rosetta,Skylab,Soyuz,Sputnik,Viking 1,Vostok,Voyager',
};

export const NAME_HEADS: TermListsByCategory = {
  disease: 'disease,syndrome',
  building:
    'abbey,basilica,castle,cathedral,chapel,fort,mosque,palace,temple,tower',
  infrastructure: 'bridge,canal,dam,railroad,railway,road',
  city: 'city,town',
  region:
    'basin,coast,county,peninsula,plain,plains,plateau,province,territory,valley',
  river: 'creek,river',
  sea: 'bay,gulf,ocean,sea',
  lake: 'lake,loch',
  mountain: 'hills,mount,mountain,mountains,mt,peak',
  island: 'island,islands,isle,isles',
  desert: 'desert',
  historicalState: 'caliphate,duchy,empire,kingdom,republic,sultanate',
  era: 'age,ages,era,period',
  conflict: 'crusade,war,wars',
  battle: 'battle,offensive,siege',
  revolution: 'mutiny,rebellion,revolt,revolution,uprising',
  historicalEvent: 'affair,conference,crisis,massacre,plan',
  dynasty: 'dynasty',
  militaryUnit: 'army,corps,fleet,guard,navy,regiment',
  stateOrgan:
    'assembly,commission,committee,congress,council,court,department,ministry,parliament',
  internationalOrganisation:
    'alliance,fund,league,organisation,organization,union',
  politicalParty: 'party',
  company: 'company,corporation,inc,ltd,plc',
  institution:
    'academy,agency,association,bank,bureau,college,foundation,hospital,institute,library,museum,school,society,university',
  law: 'act,amendment,bill,charter,code,constitution,declaration,decree,directive,edict,law,ordinance,proclamation,statute',
  treaty: 'accord,accords,agreement,compromise,pact,peace,protocol,treaty',
  publication: 'gazette,journal,magazine,times',
  theory: 'doctrine,hypothesis,principle,theorem,theory',
  strait: 'strait',
};

export const PERSON_TITLES: TermList =
  'admiral,archbishop,archduke,baron,bishop,captain,cardinal,chancellor,chief,colonel,count,countess,czar,dame,doctor,dr,duchess,duke,earl,emperor,empress,father,general,governor,judge,justice,kaiser,king,lady,lieutenant,lord,marquis,marshal,mayor,minister,miss,mr,mrs,ms,pharaoh,pope,president,prince,princess,prof,professor,queen,rabbi,rev,reverend,saint,senator,sir,st,sultan,tsar';
