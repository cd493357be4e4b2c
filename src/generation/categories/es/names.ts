import type { TermList, TermListsByCategory } from '../types';

export const NAMES: TermListsByCategory = {
  microorganism:
    'Escherichia coli,Plasmodium,Salmonella,SARS-CoV-2,Staphylococcus,Streptococcus,VIH',
  hominin:
    'Australopithecus,Homo erectus,Homo habilis,Homo neanderthalensis,Homo sapiens',
  disease: 'Alzheimer,COVID-19,Parkinson,SIDA',
  hormone: 'ACTH,ADH,FSH,LH,TSH',
  biomolecule: 'ADN,ADP,ARN,ARNm,ARNr,ARNt,ATP,FADH2,GTP,NADH,NADPH',
  economicIndicator: 'IPC,PIB,PNB',
  tax: 'IRPF,IVA',
  hardware: 'CPU,GPU,RAM,ROM,SSD,USB',
  celestialBody: 'Andrómeda,Ganímedes,Luna,Sirio,Sol,Titán,Vía Láctea',
  country:
    'Afganistán,Albania,Alemania,Andorra,Angola,Arabia Saudí,Argelia,Argentina,Armenia,Australia,Austria,Azerbaiyán,Bangladesh,Baréin,Bélgica,Benín,Bielorrusia,Bolivia,Bosnia,Botsuana,Brasil,Bulgaria,Burkina Faso,Burundi,Bután,Camboya,Camerún,Canadá,Catar,Chad,Chile,China,Colombia,Corea,Corea del Norte,Corea del Sur,Costa Rica,Croacia,Cuba,Dinamarca,Ecuador,Egipto,El Salvador,Emiratos Árabes Unidos,Eritrea,Escocia,Eslovaquia,Eslovenia,España,Estados Unidos,Estonia,Etiopía,Filipinas,Finlandia,Francia,Gabón,Gales,Ghana,Gran Bretaña,Grecia,Guatemala,Guinea Ecuatorial,Guyana,Haití,Holanda,Honduras,Hungría,India,Indonesia,Inglaterra,Irak,Irán,Irlanda,Islandia,Israel,Italia,Japón,Jordania,Kenia,Kirguistán,Kosovo,Kuwait,Laos,Letonia,Líbano,Liberia,Libia,Liechtenstein,Lituania,Luxemburgo,Madagascar,Malasia,Malaui,Malí,Marruecos,Mauritania,México,Moldavia,Mónaco,Mongolia,Montenegro,Mozambique,Namibia,Nepal,Nicaragua,Nigeria,Noruega,Nueva Zelanda,Omán,Países Bajos,Pakistán,Palestina,Panamá,Paraguay,Perú,Polonia,Portugal,Reino Unido,República Checa,República Dominicana,Ruanda,Rumanía,Rusia,Senegal,Serbia,Sierra Leona,Singapur,Siria,Somalia,Sri Lanka,Sudáfrica,Sudán,Suecia,Suiza,Surinam,Tailandia,Taiwán,Tanzania,Tayikistán,Togo,Túnez,Turkmenistán,Turquía,Ucrania,Uganda,Uruguay,Uzbekistán,Venezuela,Vietnam,Yemen,Zambia',
  continent:
    'África,América,América Central,América del Norte,América del Sur,América Latina,Antártida,Asia,Centroamérica,Eurasia,Europa,Europa Occidental,Europa Oriental,Gondwana,Hispanoamérica,Latinoamérica,Norteamérica,Oceanía,Oriente Medio,Oriente Próximo,Pangea,Sudamérica',
  city: 'Acapulco,Alejandría,Alicante,Almería,Amberes,Ámsterdam,Arequipa,Asunción,Atenas,Auschwitz,Ávila,Babilonia,Badajoz,Bagdad,Barcelona,Barranquilla,Berlín,Bilbao,Bogotá,Bonn,Boston,Brasilia,Bruselas,Budapest,Buenos Aires,Burdeos,Burgos,Cáceres,Cádiz,Cairo,Cali,Cambridge,Caracas,Cartagena,Cartago,Ceuta,Chicago,Ciudad de México,Constantinopla,Córdoba,Corinto,Cusco,Cuzco,Dakar,Damasco,Delhi,Dublín,Esparta,Estambul,Estocolmo,Filadelfia,Florencia,Génova,Gerona,Ginebra,Granada,Guadalajara,Guanajuato,Guayaquil,Guernica,Habana,Hamburgo,Helsinki,Hiroshima,Hong Kong,Huelva,Jerusalén,Kioto,La Paz,Leipzig,León,Lima,Lisboa,Liverpool,Londres,Los Ángeles,Lyon,Madrid,Málaga,Managua,Manchester,Marsella,Meca,Medellín,Medina,Melilla,Mendoza,Mérida,Milán,Monterrey,Montevideo,Moscú,Múnich,Murcia,Nagasaki,Nairobi,Nantes,Nápoles,Nueva York,Numancia,Núremberg,Oporto,Oslo,Oviedo,Oxford,Pamplona,París,Pekín,Pompeya,Potosí,Potsdam,Praga,Puebla,Querétaro,Quito,Río de Janeiro,Roma,Rosario,Sagunto,Salamanca,San Francisco,San Petersburgo,Santander,Santiago,Santiago de Compostela,Santo Domingo,São Paulo,Sarajevo,Segovia,Sevilla,Shanghái,Stuttgart,Sucre,Sydney,Tarragona,Tebas,Tegucigalpa,Tenochtitlan,Teotihuacán,Tokio,Toledo,Toronto,Toulouse,Troya,Tucumán,Valencia,Valladolid,Valparaíso,Varsovia,Venecia,Veracruz,Versalles,Viena,Washington,Weimar,Yalta,Zaragoza',
  region:
    'Alaska,Álava,Alsacia,Amazonia,Anatolia,Andalucía,Antioquia,Aragón,Araucanía,Ártico,Asturias,Baja California,Balcanes,Baviera,Bética,Borgoña,California,Cantabria,Castilla y León,Castilla-La Mancha,Cataluña,Chaco,Chiapas,Chihuahua,Comunidad Valenciana,Crimea,Escandinavia,Extremadura,Flandes,Florida,Galia,Galicia,Guipúzcoa,Hispania,Jalisco,Kansas,Lombardía,Lusitania,Magreb,Manchuria,Massachusetts,Mesoamérica,Mesopotamia,Michoacán,Morelos,Murcia,Navarra,Normandía,Nuevo México,Oaxaca,Ohio,Ontario,País Vasco,Pampa,Patagonia,Península Ibérica,Rioja,Rosellón,Sahel,Siberia,Sonora,Texas,Tíbet,Toscana,Virginia,Vizcaya,Yucatán',
  river:
    'Amazonas,Biobío,Cauca,Colorado,Congo,Danubio,Duero,Ebro,Elba,Éufrates,Ganges,Genil,Guadalquivir,Guadiana,Hudson,Indo,Júcar,Llobregat,Loira,Magdalena,Mekong,Miño,Misisipi,Missouri,Níger,Nilo,Ohio,Orinoco,Paraná,Pisuerga,Rin,Río Bravo,Río de la Plata,Ródano,Segre,Segura,Sena,Tajo,Támesis,Tíber,Tigris,Turia,Usumacinta,Volga,Yangtsé',
  sea: 'Adriático,Atlántico,Báltico,Canal de la Mancha,Cantábrico,Caribe,Egeo,Golfo de México,Golfo Pérsico,Índico,Mar del Norte,Mar Negro,Mar Rojo,Mediterráneo,Pacífico',
  lake: 'Baikal,Caspio,Grandes Lagos,Mar Muerto,Maracaibo,Texcoco,Titicaca',
  mountain:
    'Aconcagua,Alpes,Andes,Aneto,Apalaches,Apeninos,Atlas,Cárpatos,Cáucaso,Chimborazo,Cordillera Cantábrica,Cotopaxi,Etna,Everest,Himalaya,Huascarán,Kilimanjaro,Macizo Galaico,Mont Blanc,Montañas Rocosas,Montes de Toledo,Mulhacén,Orizaba,Picos de Europa,Pirineos,Popocatépetl,Sierra Madre,Sierra Morena,Sierra Nevada,Sistema Central,Sistema Ibérico,Sistemas Béticos,Teide,Urales,Vesubio',
  island:
    'Antillas,Azores,Baleares,Bali,Borneo,Canarias,Cerdeña,Chiloé,Chipre,Córcega,Creta,Fuerteventura,Galápagos,Gran Canaria,Groenlandia,Hawái,Ibiza,Jamaica,Java,Lanzarote,Madeira,Mallorca,Malta,Malvinas,Menorca,Puerto Rico,Sicilia,Sumatra,Tenerife,Tierra del Fuego',
  desert: 'Atacama,Gobi,Kalahari,Mojave,Namib,Sahara,Sáhara',
  historicalState:
    'Al-Ándalus,Asiria,Austria-Hungría,Bizancio,Castilla,Checoslovaquia,Corona de Aragón,Corona de Castilla,Gran Colombia,Imperio Bizantino,Imperio Otomano,Imperio Romano,Macedonia,Nueva España,Nueva Granada,Persia,Prusia,República de Weimar,Sacro Imperio,Sumeria,Tahuantinsuyo,Tercer Reich,Unión Soviética,URSS,Yugoslavia',
  planet: 'Júpiter,Marte,Mercurio,Neptuno,Plutón,Saturno,Tierra,Urano,Venus',
  geologicalPeriod:
    'Cámbrico,Carbonífero,Cenozoico,Cretácico,Cuaternario,Devónico,Eoceno,Holoceno,Jurásico,Mesozoico,Mioceno,Neógeno,Ordovícico,Paleógeno,Paleozoico,Pérmico,Pleistoceno,Precámbrico,Proterozoico,Silúrico,Triásico',
  era: 'Antigüedad,Antiguo Régimen,Contrarreforma,Edad Antigua,Edad Contemporánea,Edad de los Metales,Edad de Piedra,Edad del Bronce,Edad del Hierro,Edad Media,Edad Moderna,Ilustración,Mesolítico,Neolítico,Paleolítico,Porfiriato,Prehistoria,Reforma,Renacimiento,Restauración,Segunda República,Siglo de Oro,Transición',
  conflict:
    'Cruzadas,Guerra Civil,Guerra de la Independencia,Guerra de los Cien Años,Guerra de los Treinta Años,Guerra de Sucesión,Guerra Fría,Primera Guerra Mundial,Reconquista,Segunda Guerra Mundial',
  battle:
    'Accio,Almansa,Austerlitz,Ayacucho,Bailén,Boyacá,Cannas,Carabobo,Chacabuco,Covadonga,El Alamein,Galípoli,Gettysburg,Guadalete,Junín,Kursk,Lepanto,Maipú,Navas de Tolosa,Pavía,Pearl Harbor,Salamina,Somme,Stalingrado,Termópilas,Trafalgar,Verdun,Waterloo',
  revolution:
    'Revolución Cubana,Revolución Francesa,Revolución Industrial,Revolución Mexicana,Revolución Rusa',
  historicalEvent:
    'Congreso de Viena,Gran Depresión,Holocausto,New Deal,Peste Negra,Plan Marshall,Semana Trágica',
  ceremony: 'Navidad,Pascua,Ramadán,Semana Santa',
  person:
    "Adenauer,Alberti,Alejandro Magno,Allende,Almanzor,Aníbal,Arendt,Aristóteles,Arquímedes,Artigas,Atahualpa,Augusto,Austen,Averroes,Avogadro,Azaña,Azorín,Babbage,Bach,Balzac,Bandura,Baroja,Baudelaire,Beauvoir,Bécquer,Beethoven,Belgrano,Bentham,Bismarck,Boabdil,Bohr,Bolívar,Bonaparte,Borges,Bourdieu,Boyle,Brandt,Brecht,Buda,Calderón,Calvino,Camus,Cánovas,Cárdenas,Carlomagno,Carranza,Castro,Cela,Cernuda,Cervantes,César,Cézanne,Chomsky,Chopin,Churchill,Cicerón,Cid,Cisneros,Clemenceau,Cleopatra,Colón,Comte,Confucio,Constantino,Copérnico,Corneille,Cortázar,Cortés,Crick,Cromwell,Cuauhtémoc,Curie,Dalí,Dalton,Dante,Danton,Darwin,De Gaulle,Delibes,Demócrito,Descartes,Dickens,Diderot,Durkheim,Edison,Einstein,Eisenhower,Elcano,Engels,Epicuro,Erasmo,Erikson,Espartero,Espronceda,Euclides,Euler,Eurípides,Faraday,Fermat,Flaubert,Fleming,Foucault,Franco,Freud,Friedman,Galdós,Galeno,Galileo,Gandhi,García Márquez,Garcilaso,Garibaldi,Gaudí,Gauss,Godoy,Goethe,Goffman,Góngora,Gorbachov,Goya,Guevara,Gutenberg,Habermas,Hamilton,Harvey,Hawking,Haydn,Hayek,Hegel,Heidegger,Heine,Heisenberg,Heráclito,Heródoto,Hindenburg,Hipócrates,Hitler,Hobbes,Homero,Hooke,Hubble,Humboldt,Hume,Iturbide,Jefferson,Jenner,Jesús,Jovellanos,Juárez,Jung,Justiniano,Kafka,Kant,Kennedy,Kepler,Keynes,Koch,Lamarck,Larra,Lavoisier,Leeuwenhoek,Leibniz,Lenin,Lessing,Lincoln,Linneo,Locke,Lorca,Lutero,Machado,Madero,Madison,Magallanes,Mahoma,Malthus,Mandela,Manet,Mao,Maquiavelo,Marat,Martí,Marx,Maslow,Matisse,Maxwell,Mead,Mendel,Mendeléyev,Metternich,Miguel Ángel,Mill,Miró,Mistral,Moctezuma,Molière,Monet,Montesquieu,Mozart,Murillo,Mussolini,Napoleón,Narváez,Nerón,Neruda,Newton,Nietzsche,Nixon,O'Higgins,Olivares,Ortega y Gasset,Orwell,Ovidio,Parménides,Parsons,Pasteur,Pavlov,Pelayo,Pericles,Perón,Pétain,Piaget,Picasso,Pinochet,Pitágoras,Pizarro,Planck,Platón,Popper,Prim,Primo de Rivera,Proust,Ptolomeo,Quevedo,Racine,Ramón y Cajal,Rawls,Reagan,Rembrandt,Reyes Católicos,Ricardo,Robespierre,Roosevelt,Rousseau,Rubens,Rulfo,Rutherford,Sagasta,San Martín,Santa Anna,Sarmiento,Sartre,Saussure,Schiller,Schleiden,Schopenhauer,Schrödinger,Schubert,Schumpeter,Schwann,Séneca,Shakespeare,Simmel,Skinner,Smith,Sócrates,Sófocles,Spencer,Spinoza,Stalin,Suárez,Thatcher,Thomson,Trajano,Trotski,Truman,Tucídides,Turing,Unamuno,Valle-Inclán,Van Gogh,Vargas Llosa,Velázquez,Verdi,Virchow,Virgilio,Vivaldi,Voltaire,Vygotsky,Wagner,Wallace,Watson,Weber,Wegener,Wilson,Wittgenstein,Wundt,Zapata,Zola,Zurbarán",
  deity:
    'Afrodita,Alá,Anubis,Apolo,Ares,Artemisa,Atenea,Brahma,Dioniso,Hades,Hera,Hermes,Horus,Inti,Isis,Krishna,Odin,Osiris,Poseidon,Poseidón,Quetzalcóatl,Ra,Shiva,Thor,Vishnu,Yahvé,Zeus',
  politicalGroup: 'Aliados,Eje,Triple Alianza,Triple Entente',
  dynasty:
    'Abasíes,Aqueménidas,Austrias,Borbón,Borbones,Capetos,Estuardo,Fatimíes,Habsburgo,Hohenzollern,Médici,Ming,Nazaríes,Omeyas,Ptolomeos,Qing,Romanov,Sasánidas,Seléucidas,Tokugawa,Trastámara,Tudor,Valois',
  stateOrgan:
    'Asamblea General,Asamblea Nacional,Cámara de Diputados,Comisión Europea,Congreso,Congreso de los Diputados,Consejo de Indias,Consejo de Seguridad,Corte Suprema,Cortes,Cortes Generales,Defensor del Pueblo,Estados Generales,Parlamento,Parlamento Europeo,Senado,Tribunal Constitucional,Tribunal Supremo',
  internationalOrganisation:
    'Banco Mundial,CEE,Cruz Roja,FAO,FMI,Fondo Monetario Internacional,Mercosur,Naciones Unidas,OCDE,OEA,OIT,OMC,OMS,ONU,OPEP,OTAN,Pacto de Varsovia,Sociedad de Naciones,UE,UNESCO,Unesco,UNICEF,Unión Europea',
  politicalParty: 'CEDA,Falange,Frente Popular,PCE,PP,PRI,PSOE,UCD',
  company:
    'Airbus,Apple,Boeing,Coca-Cola,Facebook,General Motors,Google,IBM,Intel,Microsoft,Nestlé,Netflix,Nike,Renault,Samsung,Siemens,Sony,Toyota,Volkswagen,Walmart',
  institution:
    'Banco Central Europeo,Casa de Contratación,CIA,Iglesia Católica,Inquisición,NASA,RAE,Real Academia Española',
  law: 'Carta Magna,Código Civil,Código Penal,Constitución',
  treaty:
    'Paz de Westfalia,Protocolo de Kioto,Tratado de Tordesillas,Tratado de Utrecht,Tratado de Versalles',
  religiousText:
    'Antiguo Testamento,Biblia,Corán,Génesis,Nuevo Testamento,Popol Vuh,Talmud,Torá,Vedas',
  software: 'Excel,Firefox,MySQL,PowerPoint',
  programmingLanguage:
    'C#,C++,COBOL,CSS,Fortran,Haskell,HTML,Java,JavaScript,JSON,Kotlin,Lisp,Perl,PHP,Python,Ruby,Rust,SQL,Swift,TypeScript,XML',
  networkConcept: 'LAN,URL,VPN,WAN,WLAN',
  protocol:
    'ARP,BGP,Bluetooth,DHCP,DNS,Ethernet,FTP,HTTP,HTTPS,ICMP,IMAP,IP,IPsec,IPv4,IPv6,LDAP,NAT,NTP,OSPF,POP3,PPP,QUIC,SFTP,SMTP,SNMP,SSH,SSL,TCP,TCP/IP,Telnet,TLS,UDP,Wi-Fi',
  operatingSystem:
    'Android,CP/M,Debian,FreeBSD,iOS,Linux,macOS,Minix,MS-DOS,Multics,OS/2,Solaris,Ubuntu,Unix,Windows',
  strait: 'Bósforo,Dardanelos',
  neurotransmitter: 'GABA',
  spaceMission:
    'Apolo 11,New Horizons,Rosetta,Skylab,Soyuz,Sputnik,Vostok,Voyager',
};

export const NAME_HEADS: TermListsByCategory = {
  disease: 'enfermedad,síndrome',
  building:
    'alcázar,basílica,capilla,castillo,catedral,mezquita,monasterio,palacio,templo,torre',
  infrastructure: 'acueducto,canal,presa,puente',
  city: 'ciudad',
  region: 'condado,cuenca,llanura,meseta,península,provincia,valle',
  river: 'río',
  sea: 'bahía,golfo,mar,océano',
  lake: 'lago,laguna',
  mountain: 'cerro,cordillera,macizo,montañas,monte,montes,pico,sierra,volcán',
  island: 'archipiélago,isla,islas',
  desert: 'desierto',
  historicalState:
    'califato,corona,ducado,emirato,imperio,reino,república,virreinato',
  era: 'edad,época,era,periodo,período',
  conflict: 'cruzada,guerra,guerras',
  battle: 'asedio,batalla,ofensiva,sitio',
  revolution: 'levantamiento,motín,rebelión,revolución,revuelta',
  historicalEvent: 'conferencia,crisis,masacre,matanza,plan',
  dynasty: 'dinastía',
  militaryUnit: 'armada,ejército,guardia,legión,regimiento',
  stateOrgan:
    'asamblea,audiencia,cámara,comisión,comité,congreso,consejo,corte,cortes,junta,ministerio,parlamento,secretaría,tribunal',
  internationalOrganisation: 'alianza,fondo,liga,organización,unión',
  politicalParty: 'partido',
  company: 'compañía,corporación',
  institution:
    'academia,agencia,asociación,banco,biblioteca,colegio,escuela,fundación,hospital,instituto,museo,universidad',
  law: 'código,constitución,declaración,decreto,directiva,edicto,enmienda,estatuto,fuero,ley,leyes,reglamento',
  treaty: 'acuerdo,acuerdos,concordato,convenio,pacto,pactos,protocolo,tratado',
  publication: 'diario,gaceta,revista',
  theory: 'doctrina,hipótesis,principio,teorema,teoría',
  strait: 'estrecho',
};

export const PERSON_TITLES: TermList =
  'alcalde,almirante,archiduque,arzobispo,barón,califa,canciller,capitán,cardenal,comandante,conde,condesa,coronel,doctor,doctora,don,doña,dr,dra,duque,duquesa,emperador,emperatriz,faraón,fray,general,gobernador,infanta,infante,juez,káiser,lord,mariscal,marqués,ministra,ministro,obispo,padre,papa,presidenta,presidente,princesa,príncipe,profesor,profesora,reina,rey,san,santa,santo,senador,señor,señora,sir,sor,sr,sra,srta,sultán,teniente,virrey,zar';
