import type { TermList, TermListsByCategory } from '../types';

export const NAMES: TermListsByCategory = {
  microorganism:
    'Escherichia coli,Plasmodium,Salmonella,SARS-CoV-2,Staphylococcus,Streptococcus,VIH',
  hominin:
    'Australopithecus,Homo erectus,Homo habilis,Homo neanderthalensis,Homo sapiens',
  disease: 'Alzheimer,AVC,COVID-19,Parkinson,SIDA',
  hormone: 'ACTH,ADH,FSH,LH,TSH',
  biomolecule: 'ADN,ADP,ARN,ARNm,ARNr,ARNt,ATP,FADH2,GTP,NADH,NADPH',
  economicIndicator: 'IDH,PIB,PNB',
  tax: 'CSG,TVA',
  hardware: 'CPU,GPU,RAM,ROM,SSD,USB',
  celestialBody: 'Andromède,Ganymède,Lune,Sirius,Soleil,Titan,Voie lactée',
  country:
    "Afghanistan,Afrique du Sud,Albanie,Algérie,Allemagne,Andorre,Angleterre,Angola,Arabie saoudite,Argentine,Arménie,Australie,Autriche,Azerbaïdjan,Bahreïn,Bangladesh,Belgique,Bénin,Bhoutan,Biélorussie,Bolivie,Bosnie,Botswana,Brésil,Bulgarie,Burkina Faso,Burundi,Cambodge,Cameroun,Canada,Chili,Chine,Colombie,Corée,Corée du Nord,Corée du Sud,Costa Rica,Côte d'Ivoire,Croatie,Cuba,Danemark,Écosse,Égypte,Émirats arabes unis,Équateur,Érythrée,Espagne,Estonie,États-Unis,Éthiopie,Finlande,France,Gabon,Ghana,Grande-Bretagne,Grèce,Guatemala,Guinée,Guyana,Haïti,Hollande,Honduras,Hongrie,Inde,Indonésie,Irak,Iran,Irlande,Islande,Israël,Italie,Japon,Jordanie,Kenya,Kirghizistan,Kosovo,Koweït,Laos,Lettonie,Liban,Liberia,Libye,Liechtenstein,Lituanie,Luxembourg,Madagascar,Malaisie,Malawi,Mali,Maroc,Mauritanie,Mexique,Moldavie,Monaco,Mongolie,Monténégro,Népal,Nicaragua,Nigeria,Norvège,Nouvelle-Zélande,Oman,Ouzbékistan,Pakistan,Palestine,Panama,Paraguay,Pays-Bas,Pérou,Philippines,Pologne,Portugal,Qatar,République dominicaine,République tchèque,Roumanie,Royaume-Uni,Russie,Rwanda,Sénégal,Serbie,Sierra Leone,Singapour,Slovaquie,Slovénie,Somalie,Soudan,Sri Lanka,Suède,Suisse,Suriname,Syrie,Tadjikistan,Taïwan,Tanzanie,Tchad,Thaïlande,Togo,Tunisie,Turkménistan,Turquie,Ukraine,Uruguay,Venezuela,Vietnam,Yémen,Zambie",
  continent:
    "Afrique,Afrique du Nord,Amérique,Amérique centrale,Amérique du Nord,Amérique du Sud,Amérique latine,Antarctique,Asie,Asie du Sud-Est,Eurasie,Europe,Europe de l'Est,Europe de l'Ouest,Gondwana,Moyen-Orient,Océanie,Pangée,Proche-Orient",
  city: 'Abidjan,Aix-la-Chapelle,Alexandrie,Alger,Amiens,Amsterdam,Antioche,Anvers,Arles,Athènes,Auschwitz,Avignon,Babylone,Bagdad,Barcelone,Berlin,Beyrouth,Bilbao,Bombay,Bonn,Bordeaux,Boston,Brest,Bruges,Bruxelles,Budapest,Buenos Aires,Caen,Caire,Calais,Cambridge,Caracas,Carthage,Casablanca,Chartres,Cherbourg,Chicago,Clermont-Ferrand,Cluny,Cologne,Constantinople,Cordoue,Corinthe,Dakar,Damas,Delhi,Delphes,Dijon,Dublin,Dunkerque,Florence,Francfort,Gand,Gênes,Genève,Grenoble,Hambourg,Hanoï,Havre,Helsinki,Hiroshima,Hong Kong,Istanbul,Jérusalem,Kinshasa,Kyoto,La Paz,Lausanne,Leipzig,Liège,Lille,Lima,Limoges,Lisbonne,Liverpool,Londres,Los Angeles,Lutèce,Lyon,Madrid,Manchester,Marseille,Mecque,Médine,Metz,Mexico,Milan,Montevideo,Montpellier,Montréal,Moscou,Munich,Nagasaki,Nairobi,Nancy,Nantes,Naples,New York,Nîmes,Nuremberg,Orléans,Oslo,Ottawa,Oxford,Paris,Pékin,Philadelphie,Poitiers,Pompéi,Potsdam,Prague,Quito,Rabat,Reims,Rennes,Rio de Janeiro,Rochelle,Rome,Rouen,Saïgon,Saint-Étienne,Saint-Pétersbourg,San Francisco,Santiago,São Paulo,Sarajevo,Sedan,Séville,Shanghai,Sparte,Stockholm,Strasbourg,Stuttgart,Sydney,Thèbes,Tokyo,Toledo,Tombouctou,Toronto,Toulon,Toulouse,Troie,Tunis,Turin,Varennes,Varsovie,Venise,Versailles,Vichy,Vienne,Washington,Weimar,Yalta,Zurich',
  region:
    'Acadie,Alaska,Alsace,Amazonie,Anatolie,Andalousie,Anjou,Aquitaine,Arctique,Artois,Auvergne,Balkans,Bavière,Beauce,Berry,Bohême,Bourgogne,Bretagne,Californie,Camargue,Catalogne,Champagne,Crimée,Dauphiné,Flandre,Floride,Franche-Comté,Gascogne,Gaule,Grand Est,Guyane,Hauts-de-France,Île-de-France,Indochine,Kabylie,Kansas,Languedoc,Limousin,Lombardie,Lorraine,Louisiane,Maghreb,Mandchourie,Massachusetts,Mésopotamie,Normandie,Nouvelle-Aquitaine,Nouvelle-France,Occitanie,Ohio,Ontario,Patagonie,Pays basque,Picardie,Piémont,Poitou,Provence,Québec,Rhénanie,Ruhr,Sahel,Savoie,Scandinavie,Sibérie,Silésie,Texas,Tibet,Toscane,Touraine,Vendée,Virginie,Wallonie,Yucatán',
  river:
    'Adour,Allier,Amazone,Colorado,Congo,Danube,Dordogne,Durance,Elbe,Escaut,Euphrate,Gange,Garonne,Hudson,Indus,Isère,Jourdain,Loire,Marne,Mekong,Meuse,Mississippi,Missouri,Moselle,Niger,Nil,Ohio,Oise,Pô,Rhin,Rhône,Saint-Laurent,Saône,Seine,Tamise,Tibre,Tigre,Volga,Yangzi,Yonne,Zambèze',
  sea: 'Adriatique,Atlantique,Baltique,Caraïbes,Égée,Manche,Méditerranée,Pacifique',
  lake: 'Baïkal,Caspienne,Grands Lacs,Léman,Titicaca',
  mountain:
    'Aconcagua,Alpes,Andes,Apennins,Appalaches,Ardennes,Atlas,Carpates,Caucase,Etna,Everest,Himalaya,Jura,Kilimandjaro,Massif central,Mont Blanc,Oural,Pyrénées,Rocheuses,Vésuve,Vosges',
  island:
    'Antilles,Bali,Bornéo,Chypre,Corse,Crète,Galápagos,Groenland,Guadeloupe,Hawaï,Jamaïque,Java,Malte,Martinique,Mayotte,Nouvelle-Calédonie,Réunion,Saint-Domingue,Sainte-Hélène,Sardaigne,Sicile,Sumatra,Tahiti',
  desert: 'Atacama,Gobi,Kalahari,Mojave,Namib,Sahara',
  historicalState:
    'Aragon,Assyrie,Autriche-Hongrie,Byzance,Castille,Empire byzantin,Empire carolingien,Empire ottoman,Empire romain,Macédoine,Perse,Prusse,RDA,République de Weimar,RFA,Saint-Empire,Sumer,Tchécoslovaquie,Troisième Reich,Union soviétique,URSS,Yougoslavie',
  planet: 'Jupiter,Mars,Mercure,Neptune,Pluton,Saturne,Terre,Uranus,Vénus',
  geologicalPeriod:
    'Archéen,Cambrien,Carbonifère,Cénozoïque,Crétacé,Dévonien,Éocène,Holocène,Jurassique,Mésozoïque,Miocène,Néogène,Ordovicien,Paléogène,Paléozoïque,Permien,Pléistocène,Précambrien,Protérozoïque,Quaternaire,Silurien,Trias',
  era: 'Ancien Régime,Antiquité,Belle Époque,Cinquième République,Consulat,Contre-Réforme,Directoire,Lumières,Mésolithique,Moyen Âge,Néolithique,Occupation,Paléolithique,Préhistoire,Premier Empire,Quatrième République,Réforme,Régence,Renaissance,Restauration,Second Empire,Temps modernes,Trente Glorieuses,Troisième République',
  conflict:
    'Deuxième Guerre mondiale,Grande Guerre,Guerre froide,Première Guerre mondiale,Reconquista,Seconde Guerre mondiale',
  battle:
    'Actium,Alésia,Austerlitz,Azincourt,Bouvines,Chemin des Dames,Crécy,Diên Biên Phu,El-Alamein,Gergovie,Gettysburg,Hastings,Iéna,Koursk,Lépante,Marathon,Marignan,Pearl Harbor,Salamine,Somme,Stalingrad,Trafalgar,Valmy,Verdun,Wagram,Waterloo',
  revolution:
    'Commune,Fronde,Révolution française,Révolution industrielle,Révolution russe',
  historicalEvent:
    'Anschluss,Grande Dépression,Holocauste,Libération,New Deal,Saint-Barthélemy,Shoah,Terreur',
  ceremony: 'Noël,Pâques,Pentecôte,Ramadan',
  person:
    'Adenauer,Ampère,Apollinaire,Aragon,Archimède,Arendt,Aristote,Auguste,Austen,Avogadro,Babbage,Bach,Balzac,Bandura,Baudelaire,Beaumarchais,Beauvoir,Beckett,Becquerel,Beethoven,Bentham,Bergson,Berlioz,Bismarck,Blum,Bohr,Boileau,Bolívar,Bonaparte,Borges,Bossuet,Bouddha,Bourdieu,Boyle,Brandt,Brecht,Briand,Buffon,Calvin,Camus,Castro,Cervantes,Césaire,César,Cézanne,Charlemagne,Chateaubriand,Chirac,Chomsky,Chopin,Churchill,Cicéron,Clemenceau,Cléopâtre,Clovis,Colbert,Colomb,Comte,Condorcet,Confucius,Constantin,Copernic,Corneille,Cortés,Courbet,Crick,Cromwell,Curie,Cuvier,Dalí,Dalton,Dante,Danton,Darwin,De Gaulle,Debussy,Degas,Delacroix,Descartes,Dickens,Diderot,Dreyfus,Durkheim,Edison,Einstein,Eisenhower,Éluard,Engels,Épicure,Érasme,Erikson,Euclide,Euler,Euripide,Faraday,Fermat,Ferry,Flaubert,Fleming,Foucault,Franco,Freud,Friedman,Galien,Galilée,Gambetta,Gandhi,Garibaldi,Gauguin,Gauss,Gide,Goethe,Goffman,Góngora,Gorbatchev,Goya,Guizot,Gutenberg,Habermas,Hamilton,Hannibal,Harvey,Hawking,Haydn,Hayek,Hegel,Heidegger,Heine,Heisenberg,Hérodote,Hindenburg,Hippocrate,Hitler,Hobbes,Homère,Hooke,Hubble,Hugo,Humboldt,Hume,Ionesco,Jaurès,Jefferson,Jenner,Jésus,Jung,Justinien,Kafka,Kant,Kennedy,Kepler,Keynes,Khrouchtchev,Koch,La Fayette,La Fontaine,Lamarck,Lamartine,Laplace,Laval,Lavoisier,Leeuwenhoek,Leibniz,Lénine,Lessing,Lévi-Strauss,Lincoln,Linné,Locke,Lorca,Luther,Machiavel,Madison,Magellan,Mahomet,Mallarmé,Malraux,Malthus,Mandela,Manet,Mao,Marat,Marie-Antoinette,Marivaux,Marx,Maslow,Matisse,Maupassant,Mauss,Maxwell,Mazarin,Mead,Mendel,Mendeleïev,Metternich,Michel-Ange,Mill,Mirabeau,Mitterrand,Molière,Monet,Montaigne,Montesquieu,Mozart,Musset,Mussolini,Napoléon,Necker,Néron,Neruda,Newton,Nietzsche,Nixon,Orwell,Ovide,Parsons,Pascal,Pasteur,Pavlov,Périclès,Pétain,Piaget,Picasso,Pizarro,Planck,Platon,Poincaré,Pompidou,Popper,Prévert,Proudhon,Proust,Ptolémée,Pythagore,Quevedo,Rabelais,Racine,Raphaël,Ravel,Rawls,Reagan,Rembrandt,Renoir,Ricardo,Richelieu,Rimbaud,Robespierre,Rodin,Ronsard,Roosevelt,Rousseau,Rubens,Rutherford,Saint-Just,Saladin,Sartre,Saussure,Schiller,Schleiden,Schopenhauer,Schrödinger,Schubert,Schumpeter,Schwann,Sénèque,Senghor,Shakespeare,Sieyès,Simmel,Skinner,Smith,Socrate,Solon,Sophocle,Spencer,Spinoza,Staline,Stendhal,Sully,Talleyrand,Thalès,Thatcher,Thiers,Thomson,Thucydide,Tocqueville,Trotski,Truman,Turgot,Turing,Van Gogh,Vauban,Velázquez,Vercingétorix,Verdi,Verlaine,Virchow,Virgile,Vivaldi,Voltaire,Wagner,Wallace,Watson,Weber,Wegener,Wilson,Wittgenstein,Wundt,Zola',
  deity:
    'Allah,Anubis,Aphrodite,Apollon,Arès,Artémis,Athéna,Brahma,Dionysos,Hades,Hadès,Hera,Héra,Hermès,Horus,Isis,Krishna,Odin,Osiris,Poseidon,Poséidon,Quetzalcóatl,Rê,Shiva,Thor,Vishnu,Yahvé,Zeus',
  people:
    'Africains,Akkadiens,Alains,Alamans,Algonquins,Allemands,Américains,Amérindiens,Anglais,Arabes,Assyriens,Athéniens,Autrichiens,Aztèques,Babyloniens,Berbères,Britanniques,Burgondes,Byzantins,Carthaginois,Celtes,Égyptiens,Espagnols,Étrusques,Européens,Français,Francs,Gaulois,Germains,Goths,Grecs,Hébreux,Huns,Hurons,Ibères,Incas,Inuits,Iroquois,Italiens,Kurdes,Lombards,Magyars,Maures,Mayas,Mongols,Mycéniens,Normands,Ostrogoths,Ottomans,Parthes,Perses,Phéniciens,Prussiens,Romains,Russes,Sarrasins,Saxons,Scythes,Seldjoukides,Slaves,Soviétiques,Spartiates,Suèves,Sumériens,Toltèques,Touaregs,Turcs,Vandales,Vikings,Wisigoths',
  politicalGroup:
    'Alliés,Axe,Feuillants,Girondins,Jacobins,Montagnards,Triple-Alliance,Triple-Entente',
  dynasty:
    'Abbassides,Achéménides,Almohades,Almoravides,Bourbon,Bourbons,Capétiens,Carolingiens,Fatimides,Habsbourg,Hohenstaufen,Hohenzollern,Lagides,Médicis,Mérovingiens,Ming,Moghols,Omeyyades,Ottoniens,Plantagenêt,Qing,Romanov,Sassanides,Séleucides,Stuart,Tokugawa,Tudor,Valois',
  stateOrgan:
    "Assemblée générale,Assemblée nationale,Chambre des députés,Comité de salut public,Commission européenne,Congrès,Conseil constitutionnel,Conseil d'État,Conseil de sécurité,Conseil européen,Convention,Cour de cassation,Cour des comptes,Cour suprême,États généraux,Parlement,Parlement européen,Sénat",
  internationalOrganisation:
    'Banque mondiale,CECA,CEE,Croix-Rouge,FAO,FMI,Fonds monétaire international,Mercosur,Nations unies,OCDE,OIT,OMC,OMS,ONU,OPEP,OTAN,SDN,Société des Nations,UE,UNESCO,Unesco,UNICEF,Union européenne',
  politicalParty: 'FLN,Front populaire,NSDAP,PCF,RPR,SFIO',
  company:
    'Airbus,Apple,Boeing,Coca-Cola,Facebook,General Motors,Google,IBM,Intel,Microsoft,Nestlé,Netflix,Nike,Renault,Samsung,Siemens,Sony,Toyota,Volkswagen,Walmart',
  institution:
    'Académie française,Banque de France,BCE,CIA,CNRS,Inquisition,INSEE,Insee,NASA,Sécurité sociale,Sorbonne',
  law: 'Code civil,Code du travail,Code noir,Code pénal,Constitution,Grande Charte',
  treaty:
    "Accords d'Évian,Accords de Munich,Pacte germano-soviétique,Protocole de Kyoto,Traité de Maastricht,Traité de Rome,Traité de Verdun,Traité de Versailles",
  religiousText:
    'Ancien Testament,Bible,Coran,Genèse,Nouveau Testament,Talmud,Torah',
  software: 'Excel,Firefox,MySQL,PowerPoint',
  programmingLanguage:
    'C#,C++,COBOL,CSS,Fortran,Haskell,HTML,Java,JavaScript,JSON,Kotlin,Lisp,Perl,PHP,Python,Ruby,Rust,SQL,Swift,TypeScript,XML',
  networkConcept: 'LAN,URL,VPN,WAN,WLAN',
  protocol:
    'ARP,BGP,Bluetooth,DHCP,DNS,Ethernet,FTP,HTTP,HTTPS,ICMP,IMAP,IP,IPsec,IPv4,IPv6,LDAP,NAT,NTP,OSPF,POP3,PPP,QUIC,SFTP,SMTP,SNMP,SSH,SSL,TCP,TCP/IP,Telnet,TLS,UDP,Wi-Fi',
  operatingSystem:
    'Android,CP/M,Debian,FreeBSD,iOS,Linux,macOS,Minix,MS-DOS,Multics,OS/2,Solaris,Ubuntu,Unix,Windows',
  strait: 'Bosphore,Dardanelles',
  neurotransmitter: 'GABA',
  spaceMission:
    'Apollo 11,New Horizons,Rosetta,Skylab,Soyouz,Spoutnik,Vostok,Voyager',
};

export const NAME_HEADS: TermListsByCategory = {
  disease: 'maladie,syndrome',
  building:
    'abbaye,basilique,cathédrale,chapelle,château,mosquée,palais,temple,tour',
  infrastructure: 'aqueduc,barrage,canal,pont',
  city: 'ville',
  region: 'bassin,comté,péninsule,plaine,plateau,province,vallée',
  river: 'fleuve,rivière',
  sea: 'baie,golfe,mer,océan',
  lake: 'lac',
  mountain: 'cordillère,massif,mont,montagne,montagnes,monts,pic,puy',
  island: 'archipel,île,îles',
  desert: 'désert',
  historicalState: 'califat,duché,émirat,empire,république,royaume',
  era: 'âge,époque,ère,période',
  conflict: 'croisade,guerre,guerres',
  battle: 'bataille,offensive,siège',
  revolution: 'insurrection,rébellion,révolte,révolution,soulèvement',
  historicalEvent: 'affaire,conférence,crise,massacre,plan',
  dynasty: 'dynastie',
  militaryUnit: 'armée,garde,légion,régiment',
  stateOrgan:
    'assemblée,chambre,comité,commission,congrès,conseil,cour,ministère,parlement,tribunal',
  internationalOrganisation: 'alliance,fonds,ligue,organisation,union',
  politicalParty: 'parti',
  company: 'compagnie',
  institution:
    'académie,agence,association,banque,bibliothèque,collège,école,fondation,hôpital,institut,musée,université',
  law: 'amendement,charte,code,constitution,déclaration,décret,directive,édit,loi,lois,ordonnance,règlement',
  treaty: 'accord,accords,concordat,pacte,paix,protocole,traité',
  publication: 'gazette,journal,revue',
  theory: 'doctrine,hypothèse,principe,théorème,théorie',
  strait: 'détroit',
};

export const PERSON_TITLES: TermList =
  'abbé,amiral,archevêque,archiduc,baron,calife,capitaine,cardinal,chancelier,colonel,commandant,comte,comtesse,député,docteur,dr,duc,duchesse,empereur,évêque,frère,général,gouverneur,impératrice,juge,lieutenant,lord,m,madame,mademoiselle,maire,maître,maréchal,marquis,marquise,mgr,ministre,mlle,mme,monsieur,pape,père,pharaon,pr,président,présidente,prince,princesse,professeur,reine,roi,saint,sainte,sénateur,sir,sœur,sultan,tsar';
