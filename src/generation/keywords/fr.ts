import type { KeywordTable } from './KeywordIndex';

export const KEYWORDS: KeywordTable = `
1016: knut angleterre danois
1054: schisme orthodoxe orient catholique
1066: hastings guillaume conquérant angleterre
1071: manzikert seldjoukide byzantin
1077: canossa henri grégoire
1085: tolède alphonse reconquista
1086: domesday book guillaume
1088: bologne université fondation
1095: urbain clermont croisade appel
1096: première croisade ermite
1098: cîteaux cistercien molesme
1099: prise jérusalem croisé godefroy
1115: clairvaux bernard abbaye
1122: concordat worms investiture
1130: roger sicile royaume
1144: suger saint-denis gothique
1146: vézelay bernard croisade
1147: deuxième croisade almohade
1152: aliénor aquitaine plantagenêt
1154: henri plantagenêt angleterre
1163: notre-dame paris construction sully
117: trajan hadrien extension
1170: becket cantorbéry assassinat
1180: philippe auguste avènement
1187: saladin hattin jérusalem reprise
1189: troisième croisade richard barberousse
1202: fibonacci liber abaci
1204: constantinople sac quatrième croisade
1206: gengis khan mongol
1209: albigeois béziers cathare croisade
1212: navas tolosa almohade
1213: muret montfort aragon
1214: bouvines philippe auguste bataille
1215: grande charte jean latran
122: hadrien mur bretagne
1226: louis blanche castille
1229: meaux toulouse traité
1244: montségur cathare bûcher
1248: sainte-chapelle septième croisade
1258: bagdad mongol abbasside prise
1259: paris traité guyenne
1261: paléologue constantinople reprise
1270: saint louis tunis mort
1271: marco polo venise
1274: qadesh ramsès hittite
1279: kubilaï yuan song
1282: vêpres siciliennes anjou
1285: philippe bel avènement
1291: pacte suisse uri schwytz acre
1302: courtrai éperon états généraux
1303: anagni boniface nogaret
1307: templier arrestation philippe bel
1309: avignon papauté clément installation
1314: molay templier bûcher
1315: morgarten confédéré habsbourg
1324: mansa moussa pèlerinage
1325: tenochtitlan aztèque fondation
1328: valois philippe capétien
133: gracchus agraire tribun
1337: guerre cent édouard début
1346: crécy archer anglais défaite
1347: peste noire marseille épidémie calais bourgeois siège
1348: peste noire épidémie mortalité
1356: poitiers jean bon prisonnier
1358: jacquerie étienne marcel
1360: brétigny franc rançon
1368: ming dynastie chine
1378: schisme occident pape
1386: sempach winkelried habsbourg
1389: kosovo serbe ottoman
1397: kalmar union scandinave
14: auguste mort tibère
1402: ankara tamerlan bajazet
1405: zheng expédition ming
1407: orléans armagnac assassinat
1410: grunwald teutonique tannenberg
1415: azincourt henri chevalerie défaite hus constance bûcher
1417: constance martin schisme
1419: montereau jean peur
1420: troyes traité henri charles
1429: jeanne orléans sacre reims
1431: jeanne bûcher rouen procès
1434: cosme médicis florence
1435: arras traité bourgogne
1438: pragmatique sanction bourges
1450: gutenberg imprimerie caractère mayence
1453: constantinople chute ottoman castillon
1455: gutenberg bible imprimerie mayence
146: carthage corinthe destruction
1461: louis avènement villon
1469: isabelle ferdinand mariage
1475: picquigny traité édouard
1476: grandson morat téméraire
1477: téméraire nancy bourgogne mort
1478: inquisition espagnol pazzi
1485: bosworth tudor richard
1488: dias cap bonne espérance
1491: anne bretagne mariage
1492: colomb amérique grenade découverte expulsion juif alhambra
1494: tordesillas partage portugal espagne
1497: cabot terre-neuve gama
1498: vasco gama inde calicut
1500: cabral brésil découverte portugais
1503: joconde vinci portrait
1504: david michel-ange florence
1507: waldseemüller amérique carte
1511: érasme éloge folie
1512: sixtine plafond michel-ange
1513: machiavel prince balboa
1515: marignan françois suisse victoire
1516: utopie more concordat bologne
1517: luther thèse indulgence réforme
1519: magellan cortés quint vinci chambord construction château
1520: drap camp soliman
1521: tenochtitlan cortés worms luther
1522: magellan elcano tour monde
1525: pavie françois prisonnier
1526: mohács babur moghol
1527: sac rome lansquenet
1529: siège vienne soliman
1530: collège lecteurs augsbourg
1532: pizarro atahualpa inca pantagruel bretagne union édit
1533: atahualpa cuzco pizarro
1534: cartier canada gaspé anglicanisme placards suprématie gargantua
1536: calvin genève institution réforme
1539: villers-cotterêts ordonnance français langue
1540: jésuite loyola compagnie
1543: copernic héliocentrisme vésale révolution
1545: concile trente contre-réforme ouverture
1547: ivan terrible tsar
1549: bellay défense illustration
1550: valladolid controverse casas
1555: augsbourg paix luthérien
1556: quint abdication philippe
1558: élisabeth avènement calais
1559: cateau-cambrésis tournoi henri
1562: wassy massacre guerre religion
1563: trente concile clôture
1569: mercator projection carte
1571: lépante naval ottoman ligue
1572: saint-barthélemy massacre protestant coligny
1576: bodin république ligue
1579: utrecht union provinces
1580: montaigne essais publication
1581: abjuration haye provinces-unies
1582: grégorien calendrier grégoire
1587: marie stuart exécution
1588: invincible armada espagnol élisabeth
1589: henri bourbon assassinat
1593: abjuration henri messe
1598: édit nantes henri protestant
1600: giordano bruno bûcher sekigahara tokugawa ieyasu
1602: voc compagnie escalade
1603: tokugawa edo shogun
1604: acadie dugua sainte-croix fondation
1605: quichotte cervantès poudres
1607: jamestown virginie orfeo
1608: québec champlain fondation habitation
1609: galilée lunette kepler ellipse
1610: ravaillac assassinat henri galilée
1613: romanov michel tsar
1614: napier logarithme généraux
1616: shakespeare cervantès mort
1618: trente défenestration prague guerre
1620: mayflower pèlerin plymouth puritain
1624: richelieu conseil ministre
1628: harvey circulation sang rochelle
1630: dupes journée richelieu
1632: dialogue galilée lützen
1633: galilée procès abjurer inquisition
1635: académie française richelieu fondation
1637: descartes discours méthode cid
1638: louis naissance dauphin
1641: méditations métaphysiques descartes
1642: montréal maisonneuve ville-marie pascaline pascal machine rembrandt ronde nuit
1643: rocroi louis mazarin avènement torricelli baromètre mercure
1644: qing mandchou pékin
1648: westphalie traité fronde trente
1649: charles cromwell exécution
1651: léviathan hobbes navigation
1652: cap riebeeck fondation
1656: ménines vélasquez provinciales
1659: pyrénées traité roussillon espagne
1660: restauration stuart royal society
1661: louis personnel mazarin fouquet
1663: nouvelle-france souverain royal
1664: tartuffe molière compagnie indes
1665: hooke cellule micrographia juan
1666: académie science colbert incendie misanthrope molière alceste
1667: observatoire andromaque dévolution
1668: fontaine fables avare
1670: pensées pascal hudson
1673: molière malade imaginaire
1674: boileau art poétique
1676: rømer vitesse lumière
1677: phèdre racine spinoza éthique posthume
1678: princesse clèves nimègue
1679: habeas corpus angleterre
1680: comédie-française troupe fondation
1681: canal midi riquet
1682: versailles cour installation louisiane
1683: vienne siège sobieski
1684: leibniz calcul différentiel
1685: révocation nantes fontainebleau code noir esclave
1687: newton principia gravitation universel
1688: glorieuse révolution guillaume orange bruyère caractères moraliste
1689: bill rights déclaration angleterre
1690: locke gouvernement entendement papin piston vapeur
1694: dictionnaire académie voltaire
1697: perrault contes ryswick
1701: succession espagne paix montréal
1703: saint-pétersbourg pierre fondation
1704: blenheim gibraltar opticks
1705: halley comète retour
1707: union écosse angleterre
1709: poltava malplaquet hiver
1712: newcomen machine vapeur
1713: utrecht traité succession acadie
1715: mort louis régence versailles
1718: nouvelle-orléans bienville fondation
1719: robinson crusoé defoe
1720: law banqueroute peste marseille
1721: lettres persanes montesquieu
1725: vivaldi quatre saisons
1730: marivaux jeu hasard
1731: manon lescaut prévost
1733: kay navette volante
1734: lettres philosophiques voltaire
1735: linné systema naturae
1736: euler königsberg pont
1738: bernoulli hydrodynamica fluide
1739: hume traité humaine
1740: frédéric marie-thérèse succession
1742: celsius échelle thermomètre
1745: fontenoy saxe bataille
1748: montesquieu esprit loi séparation
1749: buffon histoire naturelle
1750: bach mort discours sciences arts rousseau
1751: encyclopédie diderot alembert volume
1752: franklin paratonnerre cerf-volant
1755: déportation acadien lisbonne séisme inégalité origine rousseau
1756: guerre sept début prusse
1757: plassey clive damiens
1758: quesnay tableau économique
1759: plaines abraham montcalm wolfe candide
1760: montréal capitulation amherst
1762: rousseau contrat social calas catherine émile russie
1763: traité paris canada proclamation
1764: beccaria délit peine
1765: stamp act timbre
1766: bougainville barre lorraine cavendish hydrogène inflammable
1768: corse gênes cook
1769: watt vapeur machine cugnot napoléon naissance ajaccio
177: blandine martyr lyon
1770: cook australie botany
1772: partage pologne premier
1773: boston thé tea party
1774: acte québec louis turgot werther goethe priestley
1775: lexington insurgent farines
1776: déclaration indépendance américain jefferson smith richesse nations
1777: saratoga fayette burgoyne lavoisier
1778: voltaire rousseau mort alliance franklin franco-américain
1781: yorktown uranus herschel rochambeau kant critique raison
1782: liaisons dangereuses laclos
1783: montgolfière traité versailles indépendance
1784: figaro beaumarchais mariage david horaces serment
1785: coulomb pérouse collier
1787: constitution américain philadelphie fédéral giovanni mozart notables
1788: sydney tuiles grenoble
1789: bastille révolution déclaration états généraux paume serment privilège doléances lavoisier traité chimie
1790: fédération département civil clergé
1791: varennes fuite constitution gouges chapelier allarde corporation saint-domingue esclave insurrection mozart flûte galvani
1792: république valmy tuileries marseillaise convention royauté abolition
1793: exécution louis terreur vendée marat corday marie-antoinette louvre musée suspects
1794: thermidor robespierre abolition esclavage fleurus danton polytechnique
1795: directoire métrique constitution système
1796: jenner vaccin variole arcole
1797: campo-formio rivoli bonaparte
1798: expédition égypte pyramides malthus helvétique aboukir cavendish
1799: brumaire coup consulat rosette
180: marc aurèle mort
1800: volta pile préfet banque marengo
1801: concordat pie bonaparte église jacquard métier cérès
1802: lycée légion amiens rétablissement hugo chateaubriand génie
1803: louisiane vente germinal franc médiation vertières dalton say traité débouché
1804: sacre napoléon code civil haïti trevithick locomotive dessalines
1805: austerlitz trafalgar bataille nelson
1806: iéna blocus continental prusse
1807: tilsit friedland eylau hegel
1808: baccalauréat mayo espagne faust goethe cinquième
1809: wagram lamarck zoologique
1810: hidalgo dolores pénal
1811: avogadro luddite hypothèse
1812: russie campagne bérézina retraite
1813: leipzig nations bataille austen orgueil préjugés
1814: abdication elbe restauration charte
1815: waterloo vienne congrès cent-jours tambora sainte-alliance hélène
1816: méduse naufrage laennec argentine tucumán indépendance
1817: ricardo avantage comparatif
1818: frankenstein shelley chili
1819: géricault radeau bolívar
1820: œrsted ampère électromagnétisme boussole lamartine méditations poétiques
1821: mort napoléon sainte-hélène grèce mexique pérou indépendance
1822: champollion hiéroglyphe déchiffrement chios brésil indépendance pedro fourier chaleur analytique
1823: monroe doctrine américain
1824: carnot motrice charles ayacucho beethoven neuvième symphonie
1825: stockton darlington décembriste
1826: niépce héliographie photographie
1827: ohm navarin brown cromwell préface hugo
1828: wöhler urée synthèse
1829: stephenson rocket braille
1830: glorieuses juillet louis-philippe alger belgique indépendance hernani stendhal rouge delacroix lyell géologie comte
1831: canut faraday induction léopold darwin beagle voyage notre-dame hugo quasimodo
1832: reform act choléra
1833: guizot loi école primaire
1834: zollverein douanier union
1835: tocqueville démocratie goriot
1836: alamo texas triomphe
1837: patriotes rébellion papineau victoria reine avènement
1838: bessel parallaxe schleiden
1839: daguerre photographie daguerréotype arago schwann cellulaire opium chartreuse parme stendhal
1840: acte union canada cendres waitangi timbre proudhon
1841: travail enfant loi
1842: nankin hong kong doppler
1843: joule équivalent lovelace
1844: morse télégraphe mousquetaires
1845: famine irlande mildiou
1846: neptune verrier galle découverte corn laws anesthésie
1847: sonderbund abd el-kader semmelweis lavage helmholtz
1848: deuxième république abolition suffrage printemps manifeste marx engels peuples schœlcher californie ruée
1849: fizeau lumière vitesse
1850: falloux clausius loi
1851: coup état louis-napoléon décembre crystal foucault pendule moby dick melville
1852: second empire napoléon plébiscite
1853: haussmann crimée perry
1854: crimée snow boole
1855: exposition universelle sébastopol virchow cellule pathologie
1856: néandertal bessemer contemplations
1857: bovary fleurs flaubert baudelaire cipaye révolte inde
1859: darwin origine espèce solférino drake pétrole titusville
1860: savoie nice rattachement garibaldi cobden chevalier libre-échange
1861: sécession lincoln royaume italie servage abolition alexandre mexique victor-emmanuel archéoptéryx broca aphasie aire
1862: misérables hugo bismarck roman
1863: croix-rouge dunant gettysburg émancipation manet déjeuner refusés
1864: grève droit ollivier internationale
1865: mendel hérédité lincoln abolition bernard expérimentale maxwell alice carroll appomattox kekulé benzène entropie
1866: sadowa prusse autriche crime châtiment dostoïevski
1867: confédération canada capital marx dynamite nobel alaska autriche-hongrie compromis maximilien lister antisepsie phénol
1868: meiji japon cro-magnon ère
1869: suez canal mendeleïev périodique transcontinental tolstoï miescher éducation sentimentale flaubert
1870: sedan troisième république prusse rome infaillibilité gambetta
1871: commune francfort alsace-lorraine sanglant empire allemand guillaume versailles menger jevons marginalisme
1872: monet impression soleil
1873: rimbaud saison mac-mahon
1874: impressionniste exposition monet nadar walras équilibre cantor
1875: constitutionnel wallon amendement loi garnier carmen bizet
1876: bell téléphone brevet invention little bighorn custer otto moteur temps
1877: phonographe edison assommoir
1878: berlin congrès balkans
1879: edison ampoule marseillaise hymne wundt laboratoire leipzig
1880: juillet fête nationale laveran paludisme piézoélectricité boule suif maupassant
1881: ferry gratuit presse liberté bardo protectorat tunisie
1882: ferry laïque obligatoire koch triplice alliance gothard
1883: krakatoa éruption maladie zarathoustra nietzsche orient-express
1884: syndicat waldeck-rousseau berlin conférence greenwich méridien naquet
1885: pasteur rage vaccin berlin germinal hugo riel bel-ami maupassant roman
1886: statue liberté benz symbolisme moréas illuminations
1887: michelson morley hertz
1888: institut pasteur brésil
1889: eiffel tour exposition centenaire gogh étoilée internationale
1890: ader éole wounded
1891: fourmies rerum novarum
1892: panama scandale ellis
1893: nouvelle-zélande vote munch
1894: dreyfus condamnation affaire capitaine yersin peste cio
1895: lumière cinématographe röntgen cgt durkheim règles méthode
1896: becquerel radioactivité olympique athènes adoua ménélik madagascar
1897: thomson électron suicide durkheim cyrano rostand sioniste diesel moteur ader
1898: accuse zola radium fachoda polonium curie cuba
1899: boers aspirine haye bloemfontein rennes loubet veblen classe loisir
1900: planck quantum métro exposition freud interprétation rêve boxers hilbert problème congrès
1901: association loi nobel marconi landsteiner sanguin victoria
1902: pelée saint-pierre méliès
1903: wright vol curie tour goncourt bolchevik menchevik
1904: entente cordiale humanité russo-japonais
1905: séparation église laïcité relativité einstein photoélectrique sfio potemkine dimanche fauvisme binet simon intelligence weber éthique protestante
1906: réhabilitation dreyfus courrières amiens francisco séisme
1907: demoiselles picasso triple-entente
1908: ford toungouska congo jeunes-turcs bosnie annexion
1909: blériot manche traversée avion futurisme marinetti sørensen haber ammoniac millikan
1910: mexicain madero crue corée annexion japon
1911: rutherford noyau amundsen agadir taylor supraconductivité machu
1912: titanic wegener dérive maroc chine république sun leavitt céphéide balkanique
1913: bohr atome ford chaîne proust swann apollinaire stravinsky fed réserve fédérale watson béhaviorisme moseley
1914: sarajevo marne mobilisation jaurès françois-ferdinand attentat panama impôt revenu tannenberg
1915: arménien génocide relativité dardanelles lusitania ypres métamorphose gallipoli italie
1916: verdun somme bataille pétain dada saussure sykes-picot pâques dublin jutland fayol administration lewis
1917: russe révolution lénine mutinerie balfour dames bolchevik duchamp fontaine vimy
1918: armistice novembre rethondes grippe brest-litovsk wilson quatorze calligrammes apollinaire dada
1919: versailles traité sdn weimar bauhaus oit spartakiste amritsar komintern eddington
1920: tours congrès communiste sdn prohibition sèvres trianon
1921: insuline banting nep cronstadt rif tractatus bcg calmette guérin
1922: urss mussolini marche toutânkhamon irlande ulysse joyce
1923: ruhr hyperinflation lausanne kemal freud moi surmoi
1924: lénine mort cartel gauches surréalisme breton broglie dawes chamonix hiver
1925: locarno kampf déco procès kafka gatsby pauli exclusion mauss
1926: schrödinger baird télévision monet mort hirohito
1927: lindbergh heisenberg lemaître parlant jazz metropolis heidegger être solvay
1928: fleming pénicilline quinquennal plan briand-kellogg boléro ravel griffith transformation mickey dirac équation antimatière
1929: krach wall crise jeudi hubble expansion latran tintin collectivisation annales koulak
1930: sel gandhi pluton coupe uruguay football
1931: exposition colonial vincennes westminster mandchourie gödel incomplétude espagne république empire state
1932: neutron chadwick roosevelt famine céline huxley anderson arabie saoudite
1933: hitler chancelier new deal reichstag dachau holodomor malraux condition humaine
1934: février ligue émeute couteaux longue marche joliot-curie popper logique réfutabilité
1935: nuremberg loi éthiopie antisémite richter magnitude échelle
1936: front populaire congé blum keynes générale turing espagne franco matignon rhénanie chaplin modernes owens
1937: guernica picasso bombardement nankin sncf hindenburg japon krebs cycle coase
1938: munich anschluss cristal fission hahn sudètes nausée
1939: pologne invasion pacte germano-soviétique seconde guerre déclenchement cnrs drôle franco
1940: appel juin armistice pétain vichy lascaux grotte découverte montoire dunkerque statut gaulle angleterre blitz katyn
1941: barbarossa pearl harbor attaque atlantique charte leningrad citizen kane welles
1942: rafle vel wannsee stalingrad midway alamein torch étranger camus fermi schumpeter destruction beveridge
1943: stalingrad cnr moulin sto koursk téhéran ghetto prince saint-exupéry néant maslow besoin hiérarchie
1944: débarquement normandie libération vote bretton woods fmi femme ordonnance oradour provence ardennes avery antigone anouilh neumann morgenstern jeux
1945: capitulation hiroshima onu yalta sécurité sociale ordonnance nuremberg potsdam auschwitz nagasaki unesco sétif ligue arabe ena
1946: quatrième république indochine préambule fulton rideau churchill eniac départementalisation unicef cannes festival bayeux prévert paroles existentialisme
1947: marshall truman inde transistor gatt jdanov pakistan peste camus madagascar yeager kominform avs
1948: universel déclaration israël blocus apartheid gandhi oms shannon information prague oece benelux nakba
1949: otan mao rfa rda beauvoir sexe orwell conseil europe caem indonésie terre-neuve bombe lévi-strauss parenté braudel
1950: schuman déclaration corée guerre smig turing cantatrice tibet maccarthysme cedh nash équilibre jeux
1951: ceca charbon acier traité réfugié genève libye asch conformisme arendt
1952: nasser farouk élisabeth hershey chase thermonucléaire
1953: adn hélice watson staline everest hillary tenzing godot beckett panmunjom miller urey mossadegh
1954: diên toussaint genève algérie cern tva brown ced pierre abbé
1955: bandung varsovie pacte conférence rosa parks montgomery salk poliomyélite messine tristes tropiques lévi-strauss
1956: suez budapest maroc tunisie khrouchtchev déstalinisation dartmouth soudan marcinelle solow
1957: rome traité cee spoutnik ghana nkrumah euratom laïka fortran camus festinger dissonance chomsky
1958: cinquième république constitution gaulle nasa bond guinée atomium circuit phillips meselson stahl kilby
1959: castro cuba révolution malraux antarctique astérix berthoin lejeune trisomie truffaut ionesco rhinocéros zazie
1960: indépendance afrique tranquille congo opep laser brasilia lumumba gerboise sénégal cameroun nigeria
1961: mur berlin gagarine putsch cochons eichmann belgrade amnesty ocde monod
1962: évian algérie cuba missile vatican concile pac rwanda carson kuhn hess expansion océanique
1963: kennedy dallas élysée luther oua terechkova milgram dream marche washington
1964: civil rights olp héritiers bourdieu mandela quark gell-mann higgs
1965: présidentiel direct mitterrand astérix penzias wilson moore leonov singapour malcolm
1966: culturelle mao otan rance marémotrice foucault
1967: neuwirth contraception six expo barnard greffe asean biafra guevara pulsar
1968: mai étudiant grenelle prague têt king non-prolifération
1969: lune armstrong apollo arpanet concorde woodstock pompidou unix stonewall kadhafi
1970: mort gaulle octobre crise francophonie niamey smic codd relationnel akerlof
1971: nixon convertibilité dollar intel microprocesseur bangladesh greenpeace rawls suffrage zimbardo stanford courriel
1972: watergate salt meadows stockholm bloody munich
1973: choc pétrolier kippour pinochet élargissement royaume-uni danemark allende roe soljenitsyne
1974: giscard majorité lucy œillets nixon démission watergate ozone chypre sélassié
1975: veil ivg saïgon franco helsinki microsoft khmer angola mozambique haby foucault surveiller punir
1976: soweto apple seveso mao viking lévesque diffie hellman dawkins
1977: voyager pompidou rsa sanger djibouti bokassa
1978: david amoco cnil deng jean-paul éprouvette
1979: iranien afghanistan ariane thatcher sme khomeiny européen suffrage three mile island bourdieu distinction jonas
1980: solidarność référendum québec gdansk variole éradication iran-irak helens zimbabwe tito
1981: mitterrand abolition peine badinter tgv navette ibm grèce sadate reagan
1982: décentralisation defferre rapatriement malouines auroux minitel retraite charte sabra
1983: vih sida montagnier rigueur tcp arpanet gnu mullis pcr polymérase
1984: bhopal macintosh orwell savary jeffreys empreinte
1985: gorbatchev schengen perestroïka rainbow ozone restos warrior
1986: tchernobyl cohabitation unique challenger espagne portugal mir
1987: montréal brundtland erasmus intifada krach fni
1988: giec rmi matignon
1989: chute mur berlin tiananmen web berners-lee cern enfant convention velours ceausescu exxon pyramide
1990: réunification allemagne mandela hubble koweït csg namibie télescope discovery
1991: urss dissolution golfe disparition linux mercosur yougoslavie pinatubo ötzi cresson
1992: maastricht traité rio sommet
1993: oslo rabin arafat tchécoslovaquie partition union
1994: rwanda génocide mandela tunnel aléna chauvet tutsi
1995: chirac omc srebrenica exoplanète dayton rabin kobe autriche suède finlande java mayor queloz
1996: dolly clonage brebis
1997: kyoto protocole dissolution jospin hong kong rétrocession amsterdam kasparov deep blue
1998: google bce nouméa iss football aubry
1999: euro pacs kosovo nunavut poutine tempête erika
2000: quinquennat parité référendum loi nice charte millénaire
2001: septembre attentat tour al-qaïda wikipédia taubira azf chine omc toumaï
2002: euro billet pièce circulation cpi pénale africaine suisse onu timor
2003: irak invasion génome canicule concorde columbia roses
2004: élargissement tsunami dix facebook laïcité signe orange
2005: référendum constitutionnel non banlieue katrina youtube environnement huygens titan merkel
2006: pluton naine twitter
2007: lisbonne traité sarkozy iphone roumanie bulgarie adhésion
2008: crise financier subprimes lehman obama lhc qpc
2009: bitcoin copenhague lisbonne
2010: haïti séisme deepwater grèce dette bouazizi
2011: printemps arabe fukushima tunisie laden kadhafi syrie soudan sud indépendance
2012: higgs boson cern hollande crispr charpentier curiosity
2013: mariage snowden croatie
2014: crimée annexion philae ebola daech maïdan
2015: cop21 climat charlie bataclan gravitationnel ligo odd horizons pluton survol
2016: brexit référendum trump région alphago travail khomri
2017: macron metoo présidentiel
2018: rgpd gilet jaune
2019: notre-dame incendie cathédrale trou noir wuhan
202: zama scipion hannibal
2020: covid pandémie confinement brexit
2021: capitole kaboul webb
2022: ukraine invasion chatgpt
2023: finlande otan hamas
2024: ivg constitution olympique
212: édit caracalla citoyenneté romain
216: cannes hannibal bataille
218: hannibal alpes éléphant
221: qin shi huangdi unification
241: égates punique sicile
264: punique carthage sicile
27: auguste octave principat empire
284: dioclétien empereur avènement
293: tétrarchie dioclétien maximien
30: cléopâtre suicide égypte
303: persécution dioclétien chrétien
31: actium octave antoine cléopâtre
312: milvius constantin maxence
313: édit milan constantin tolérance
323: mort alexandre babylone diadoque
325: concile nicée arianisme credo
330: constantinople fondation constantin capitale
331: gaugamèles alexandrie darius
333: issos alexandre darius
335: aristote lycée fondation
336: philippe assassinat alexandre
337: constantin mort baptême
338: chéronée philippe macédoine
371: leuctres épaminondas thèbes
378: andrinople valens goth
380: théodose thessalonique christianisme officiel
387: platon académie fondation
390: brennus gaulois capitole
395: partage empire orient occident
399: socrate ciguë procès
404: sparte lysandre tyran
406: rhin vandale suève
410: sac rome alaric wisigoth
415: sicile alcibiade expédition
42: philippes brutus cassius
429: périclès mort peste
43: lugdunum plancus triumvirat
431: péloponnèse sparte athènes éphèse concile nestorius
44: assassinat césar ides brutus
447: parthénon phidias acropole
451: attila catalauniques hun aetius chalcédoine concile monophysisme
455: genséric vandale sac
476: chute occident odoacre augustule
478: délos ligue aristide
479: platées pausanias mardonios
48: pharsale pompée césar
480: salamine thermopyles xerxès léonidas
481: clovis roi francs
486: soissons syagrius clovis
49: rubicon césar franchir
490: marathon médique perse miltiade
496: clovis baptême reims tolbiac
499: ionie milet révolte
507: vouillé clovis wisigoth alaric
508: clisthène réforme isonomie
509: république romain tarquin roi
511: clovis mort partage
52: alésia vercingétorix césar gergovie
525: cambyse égypte perse
527: justinien empereur avènement
529: justinien code benoît
537: sainte-sophie justinien basilique
539: cyrus babylone perse
58: césar gaules helvètes
587: nabuchodonosor temple jérusalem
594: solon archonte dette
60: triumvirat crassus pompée
600: massalia phocéen marseille
612: ninive assyrien chute
618: tang dynastie chine
621: dracon athènes loi
622: hégire mahomet médine mecque
63: catilina cicéron conjuration
632: mort mahomet calife médine
64: incendie rome néron
661: omeyyade damas muawiya
680: kerbala hussein chiite
70: titus temple jérusalem
711: conquête espagne tariq musulman
73: spartacus esclave révolte
732: poitiers martel arabe bataille
750: abbasside omeyyade califat
751: pépin bref carolingien sacre
753: fondation rome romulus remus
756: émirat cordoue pontificaux
762: bagdad mansur fondation
768: charlemagne roi pépin
776: olympique jeux olympie
778: roncevaux roland basque
789: admonitio generalis capitulaire
79: vésuve pompéi herculanum éruption
793: lindisfarne viking raid
80: colisée titus inauguration
800: charlemagne couronnement empereur noël
814: mort charlemagne louis pieux carthage didon fondation tyr phénicien colonie
842: serments strasbourg charles germanique
843: verdun traité partage lothaire
885: siège paris viking eudes
910: cluny abbaye fondation bénédictin
911: rollon normandie viking epte
929: cordoue califat rahman
960: song dynastie chine
962: otton saint-empire germanique couronnement
969: caire fatimide fondation
987: hugues capet élu capétien
988: vladimir kiev baptême
abbassides: bagdad califat 750
abeille: miel ruche pollinisation reine
aborigène: australie autochtone rêve premier
abrogation: supprimer avenir fin
abside: demi-cercle chœur chevet extrémité
abusus: disposer vendre détruire
acadie: dérangement 1755 nouvelle-écosse déportation
académie française: richelieu 1635 dictionnaire immortel
accommodation: cristallin net près piaget
accélération: variation vitesse dérivée force
acide: proton céder base
acide acétique: vinaigre éthanoïque acétate ch3cooh
acide aminé: protéine peptidique vingt amine carboxyle
acide gras: saturé insaturé chaîne carboxylique
acide nucléique: adn arn nucléotide génétique
acide palmitique: saturé seize palme gras
acier: fer carbone inoxydable
acronyme: initiale sigle prononcer mot
acte juridique: volonté manifestation effet
actine: filament fin microfilament
acétylcholine: neuromusculaire jonction nicotinique
addition: somme terme plus ajouter
adjectif: qualifier épithète nom accorder
adn: hélice double génétique thymine chromosome
adresse ip: identifier machine ipv4 octet
affranchi: esclave libéré ancien maître
afrique: sahara continent nil berceau sahel
agnosticisme: inconnaissable savoir impossible
agriculture: culture terre récolte paysan néolithique
aigle: rapace serre aire impérial
aile: vol portance plume voler
aimant: magnétique pôle attirer fer
air: azote dioxygène mélange respirer
airbnb: location logement hôte plateforme
aire de broca: production parole articulation
aire de wernicke: compréhension langage temporal
alaska: 1867 béring achat anchorage
alcane: saturé simple hydrocarbure
alcool: éthanol hydroxyle ivresse fermentation
alcoolisme: dépendance boisson cirrhose sevrage
alcène: double insaturé éthylène
aldéhyde: carbonyle extrémité fehling
alexandrin: douze syllabe hémistiche
algorithme: instruction étape suite résoudre fini
allemagne: berlin reich länder réunification allemand
allitération: consonne répétition son
alluvion: dépôt fleuve limon crue
allégorie: abstrait concret représenter
alpes: blanc mont savoie alpin suisse
alternateur: mécanique alternatif induction
altitude: hauteur niveau mer élévation mètre
aluminium: bauxite léger alumine
aléa moral: assuré comportement risque
amazonie: forêt tropical brésil déforestation
amidon: réserve végétal amylose iode
ammoniac: nh3 haber azote engrais
ampc: second messager cyclase adénylate
amphibien: grenouille têtard métamorphose peau
amplificateur: gain signal augmenter opérationnel
amplitude: maximal écart oscillation crête
ampère: intensité courant
ampèremètre: intensité série
amsterdam: canal hollande pays-bas capitale
amygdale: peur émotion limbique
amérique: colomb 1492 nouveau vespucci continent
analepse: retour arrière passé
analogie: ressemblance comparaison rapport similitude
anaphase: séparation chromatide pôle
anaphore: répétition début phrase
anarchisme: autorité bakounine proudhon
anatomie: structure corps dissection vésale
andes: cordillère aconcagua pérou altiplano
andésite: subduction visqueux gris volcanique
angiosperme: fleur fruit ovaire
angle: degré aigu obtus rapporteur
angleterre: londres tudor tamise anglais anglican
angola: luanda portugais mpla 1975
anguille: sargasses civelle migrateur poisson
animal: hétérotrophe faune zoologie pluricellulaire
anion: négatif gagner électron anode
année-lumière: distance parcourir vide
anode: oxydation électrode
anomie: absence norme dérèglement
antarctique: sud continent glace manchot
antenne: onde émettre capter rayonner
anticipation rationnelle: lucas muth information agent
anticlinal: convexe ancien voûte
anticorps: antigène lymphocyte immunoglobuline immunitaire
antilles: caraïbes guadeloupe martinique archipel
antiquité: écriture 476 grec romain période
antithèse: opposition contraste idée
antonyme: contraire opposé sens mot
anvers: escaut port diamant rubens
anémie: hémoglobine fer pâleur
aparté: public entendre insu
apogée: éloigné orbite maximum sommet
apollo: lune armstrong 1969 programme
apollon: delphes lyre oracle soleil
apoptose: programmé caspase suicide
appareil de golgi: maturation tri saccule sécrétion
appareil digestif: aliment digestion nutriment tube
appareil respiratoire: poumon gazeux bronche ventilation
apprentissage automatique: donnée entraîner modèle supervisé
aquaculture: élevage poisson aquatique pisciculture
aqueduc: eau acheminer gard romain
aquitaine: aliénor bordeaux guyenne duché
arachnide: huit patte araignée
arbre: tronc branche ligneux bois
archive: document conserver fonds source
argent: métal précieux monnaie
argentine: buenos pampa perón patagonie
argile: imperméable poterie tablette glaise
argumentation: convaincre thèse argument preuve
aristophane: comédie nuées grenouilles lysistrata
aristote: lycée syllogisme nicomaque alexandre stagire
armée: soldat militaire troupe défense
arn: uracile ribose brin transcription
arnm: messager transcription ribosome codon
arrondissement: sous-préfet subdivision paris sous-préfecture
arrêté: maire préfet municipal ministériel
arthropode: exosquelette articulé chitine mue
artillerie: canon obus tir batterie
artisan: métier atelier manuel corporation
arène: gladiateur amphithéâtre nîmes corrida
ascii: 128 sept caractère
asie: continent chine peuplé himalaya vaste
assemblée nationale: député 577 bourbon
associativité: parenthèse regrouper
assonance: voyelle répétition son
asthme: bronche sifflement crise
asthénosphère: ductile plastique convection
astrocyte: étoilé barrière nutrition
astronome: astre observer télescope ciel
astronomie: astre étoile ciel observation
astéroïde: ceinture rocheux mars cérès
athènes: acropole démocratie périclès parthénon
athéisme: nier inexistence dieu
athéna: sagesse chouette parthénon olivier
athérosclérose: plaque cholestérol artère
atmosphère: air couche gazeux troposphère ozone
atome: noyau électron élément indivisible proton
atomicité: nombreux influencer preneur
atp: énergie adénosine mitochondrie triphosphate
auguste: octave premier empereur principat actium
australie: canberra sydney kangourou aborigène
autel: sacrifice messe table chœur
auto-efficacité: bandura croyance capacité sentiment
autobiographie: propre vie pacte rétrospectif
autofinancement: propre bénéfice ressource interne
autonomie: propre soi-même indépendant décider
autriche: vienne habsbourg anschluss tyrol
autruche: courir oiseau ratite gros
aval: embouchure bas amont courant
avantage comparatif: ricardo spécialisation relatif
avignon: pape palais pont festival
avion: aile voler décoller pilote
axone: prolongement conduire influx unique
azerbaïdjan: bakou caspienne karabakh pétrole
azote: air nitrate ammoniac
aztèques: tenochtitlan moctezuma cortés mexica
açores: archipel portugais anticyclone atlantique
aéroport: avion piste aérien passager
babbage: machine analytique différence calculer
babouin: singe savane museau troupe
babylone: hammurabi nabuchodonosor jardin ishtar
bactérie: procaryote unicellulaire antibiotique bacille
bagdad: abbasside irak tigre 1258
ballade: refrain envoi strophe
bangladesh: dacca 1971 bengale delta
banlieue: périphérie agglomération pavillonnaire autour
banque centrale: directeur émission monétaire
baptistère: baptême cuve octogonal fonts
baptême: sacrement eau chrétien clovis
barcelone: catalogne gaudí sagrada catalan
barnard: greffe cœur dirigeant coopération
baromètre: pression atmosphérique torricelli
baroque: mouvement illusion exubérance
barrage: retenue hydroélectrique retenir turbine
barras: directoire directeur thermidor vendémiaire
basalte: volcanique noir océanique microlitique
base de données: sql table requête relationnel
bataillon: compagnie commandant régiment unité
batterie: rechargeable accumulateur lithium stocker
bavière: munich land wittelsbach allemagne
bayes: conditionnel probabilité théorème posteriori
beethoven: symphonie surdité neuvième bonn
belgique: bruxelles wallonie flandre 1830
berlin: mur blocus brandebourg 1961
bernoulli: fluide épreuve succès pression
bible: testament ancien évangile genèse
biceps: fléchisseur bras coude
bien collectif: rival excluable éclairage
bien commun: tragédie ressource rival
bien immeuble: sol terrain bâtiment
bien meuble: déplacer transporter mobilier
binaire: deux zéro bit
biologie: vivant vie organisme cellule
biomasse: organique bois végétal
biosphère: vivant écosystème ensemble
biotope: milieu biocénose physique condition
bison: plaine amérindien bovidé troupeau
bissectrice: angle partager égal
bit: binaire zéro octet information
bière: houblon malt orge brasserie
blé: farine pain céréale froment
bobine: inductance spire henry enroulement
bolivie: paz sucre altiplano titicaca
bombe atomique: hiroshima nagasaki manhattan 1945
bonaparte: consul brumaire égypte 1799 arcole
bonobo: congo matriarcal sexuel pacifique
boole: algèbre logique binaire vrai
bordeaux: vin gironde garonne aquitaine
boulè: conseil préparer 500
bourgeoisie: posséder moyen capitaliste
bourgogne: dijon duc vin téméraire
branchie: dissous aquatique respirer
braun: fusée saturn peenemünde
bretagne: rennes armorique breton celte
brevet: invention protéger exclusif vingt
bronze: alliage cuivre étain âge
bruxelles: belgique commission otan capitale
brésil: brasilia amazonie rio portugais
bureaucratie: weber règle impersonnel hiérarchie
burgoyne: saratoga 1777 capitulation britannique
byzance: constantinople bosphore orient constantin
bâtonnet: nocturne faible rhodopsine
béhaviorisme: comportement observable stimulus
béton: ciment granulat armé
bœuf: castré bovin viande labour
cachemire: inde pakistan disputé srinagar
caire: égypte nil capitale al-azhar
calcaire: carbonate effervescence karst
calcium: calcaire squelette dent
caldeira: effondrement dépression chambre vidange
calife: successeur mahomet abbasside omeyyade
calligramme: dessin apollinaire disposition
canada: ottawa érable québec toronto
canal: navigation écluse creuser irrigation
cancer: tumeur métastase prolifération malin
canon: boulet obus artillerie tirer
canton: suisse confédération circonscription départemental
canyon: gorge creuser colorado encaissé
capital circulant: détruire transformer matière
capital culturel: diplôme savoir bourdieu
capital fixe: durable machine équipement
capital humain: compétence formation becker
capital social: réseau relation
capitalisme: profit propriété privé capital
capteur: mesurer grandeur signal détecter
capétiens: hugues 987 domaine
carbone: organique diamant graphite tétravalent
carbone 14: datation 5730 organique
carnot: cycle rendement thermique 1824 motrice
carolingiens: charlemagne pépin aix
carpeaux: danse sculpteur ugolin opéra
carré: côté égal droit quatre
carte mère: relier composant circuit
carthage: punique hannibal phénicien didon
carthaginois: punique hannibal éléphant zama
cartilage: chondrocyte articulaire souple avasculaire
cartographie: carte projection échelle mercator
cassini: saturne division anneau observatoire
caste: inde héréditaire endogamie
castor: barrage rongeur hutte pollux
catalyseur: accélérer réaction activation consommer
cathode: réduction électrode
cathédrale: évêque diocèse gothique cathèdre
cation: positif perdre électron cathode
causalité: cause effet lien conséquence
causse: calcaire plateau larzac karstique
cellule: membrane cytoplasme unité vivant
cellule de schwann: myéline périphérique gaine
cellule eucaryote: noyau organite compartiment
cellule procaryote: bactérie dépourvu nucléoïde
cellule végétale: paroi chloroplaste vacuole
cellulose: paroi végétal fibre papier
celtes: gaulois druide tène hallstatt
cendre: fin panache retombée volcanique
censure: interdire presse publication motion
cercle: rayon centre circonférence compas
cerf: bois brame biche faon
cerveau: neurone cortex lobe hémisphère
cervelet: coordination équilibre posture
chaleur: thermique transfert calorie conduction
chambre magmatique: réservoir magma profondeur accumuler
champ magnétique: tesla aimant boussole bobine
champ électrique: charge volt coulomb électrostatique
champlain: québec 1608 nouvelle-france fondateur
chapiteau: colonne corinthien acanthe sommet
char: blindé chenille tourelle assaut
charbon: houille mine coke carbonifère
charge: coulomb positif négatif électrique
charge électrique: coulomb positif négatif repousser
charlemagne: 800 aix-la-chapelle carolingien empereur franc
chat: félin miauler ronronner domestique
chaîne de markov: transition état mémoire présent
chemin de fer: rail locomotive train gare
cheval: équidé galop cavalier hennir crinière
chevalier: adoubement armure tournoi cheval
chien: aboyer canidé flair domestique
chiffrement: clé illisible message secret
chiffrement asymétrique: public privé rsa paire
chiffrement symétrique: même secret aes partagé
chili: santiago pinochet atacama allende
chimie: réaction molécule transformation lavoisier
chimpanzé: goodall outil proche troglodytes
chine: pékin mao muraille yangzi
chitine: exosquelette arthropode champignon
chlore: halogène javel désinfectant
chloroplaste: photosynthèse chlorophylle thylakoïde
cholestérol: stérol ldl artère membrane
choléra: vibrion diarrhée eau contaminé
christianisme: jésus évangile christ baptême apôtre
chromatine: histone adn condensé
chromatographie: séparer phase éluant migration
churchill: britannique ministre rideau sang 1940
chèvre: caprin bouc fromage chevreau
chêne: gland feuillu rouvre tanin
chômage: emploi actif demandeur taux
cidre: pomme normandie fermenté bretagne
cinématique: mouvement description trajectoire
cirrhose: foie fibrose alcool hépatique
citoyen: vote droit cité civique devoir
civilisation mycénienne: linéaire agamemnon achéen bronze
classicisme: règle mesure bienséance
clergé: prêtre évêque dîme ordre
clermont-ferrand: auvergne michelin puy volvic
clocher: cloche tour église sonner
cloître: galerie monastère moine cour
clé primaire: identifier unique enregistrement
clé étrangère: référence table lien
cm: centième mètre longueur dix
cochon: porcin groin truie jambon
code civil: 1804 napoléon propriété famille
coefficient directeur: pente inclinaison
colbert: mercantilisme manufacture contrôleur finance
collagène: conjonctif triple fibreux tendon
collectivité territoriale: commune département région décentralisation
colonie: métropole empire outre-mer colon
colonisation: métropole conquête empire indigène
colonne: fût chapiteau dorique ionique
colère: fureur irritation rage frustration
combustion: comburant brûler flamme combustible
common law: précédent jurisprudence anglais juge
commonwealth: britannique ancien colonie cromwell
communisme: classe collectif marx
commutation de circuits: téléphonique dédié réserver liaison
commutativité: ordre échanger
comparaison: outil comparant rapprocher
compilateur: traduire source exécutable
comte: comté titre carolingien vicomte
comète: queue glace halley chevelure noyau
comédie: rire heureux mœurs molière
concentration: soluté litre solution mole
concurrence monopolistique: différenciation chamberlin produit
condensateur: capacité farad armature diélectrique stocker
condensation: vapeur liquide gouttelette rosée
conditionnement classique: pavlov salivation association
conditionnement opérant: skinner renforcement conséquence
conducteur: courant passer cuivre métal
conduction: contact proche solide
confluent: rejoindre rencontre rivière affluent
conformisme: asch groupe majorité pression
congrès: sénat représentant capitole législatif
conifère: aiguille cône résineux persistant
conquête: territoire soumettre annexer armée
conscience collective: durkheim croyance commun sentiment
conseil constitutionnel: conformité neuf qpc
conseil d'état: administratif suprême conseiller
consensualisme: consentement contrat forme accord
consentement: accord libre éclairé vice
consommation: ménage achat bien besoin
constitution: fondamental suprême institution 1958 révision
consul: deux annuel imperium
conséquentialisme: conséquence résultat action utilitarisme
conte: fée perrault merveilleux récit
contravention: amende police classe
contre-exemple: réfuter faux suffire conjecture
contrefort: mur poussée soutenir arc-boutant
convection: fluide déplacement courant
convention: 1792 girondin montagnard terreur
convergence: rapprocher subduction collision
cookie: navigateur traceur site fichier
copyright: auteur droit copie œuvre
cornée: transparent antérieur réfraction
corollaire: conséquence théorème découler immédiat
corps calleux: relier hémisphère commissure
corrosion: rouille oxydation métal altération
corruption: pot-de-vin détournement fonctionnaire abus
corrélation: coefficient variable lien causalité
corse: ajaccio île paoli bastia
cortés: aztèque conquistador tenochtitlan 1519
corvée: travail gratuit seigneur paysan
corée: séoul pyongyang 38e 1950
cosinus: adjacent hypoténuse
coton: fibre textile plantation filature
coulomb: charge unité électrostatique loi
coupole: hémisphérique dôme pendentif brunelleschi
cour d'assises: crime juré jury
cour de cassation: pourvoi droit judiciaire
courant: ampère intensité électron alternatif
courbe d'indifférence: satisfaction panier même utilité
cournot: duopole quantité oligopole équilibre
coutume: usage répété obligatoire
coût: dépense charge fixe revient
coût d'opportunité: renoncer alternative choix
coût fixe: indépendant loyer quantité
coût marginal: supplémentaire unité dernier produire
coût moyen: unitaire diviser total
coût variable: varier quantité matière
cratère: sommet dépression impact circulaire
crime: assises réclusion grave infraction
cristallin: lentille accommodation cataracte convergent
crocodile: nil reptile mâchoire alligator
croisade des albigeois: cathare montfort 1209 béziers
croissance économique: pib augmentation production durable
crozier: acteur incertitude bureaucratique stratégique
croûte continentale: granite épais ancien
croûte océanique: basalte gabbro dense
croûte terrestre: continental océanique moho superficiel
crustacé: crabe carapace antenne
crypte: souterrain relique chœur tombeau
cryptographie: chiffrement clé secret message
cryptographie asymétrique: public privé rsa paire
cryptographie symétrique: même secret aes partagé
crâne: cerveau tête boîte
css: style présentation feuille
cube: six face arête carré
cuivre: conducteur rouge fil
cunéiforme: argile clou calame
curatelle: assister curateur majeur
cycle de l'eau: évaporation condensation précipitation ruissellement
cyclone: œil tropical ouragan typhon
cyclotron: accélérateur particule lawrence spirale
cylindre: base disque piston révolution
cystéine: soufre thiol disulfure pont
cytoplasme: cytosol organite milieu
câble coaxial: blindage âme tresse gaine
cæcum: intestin appendice côlon poche
célérité: vitesse onde propagation lumière
céramique: argile cuisson poterie four
céréale: blé grain orge maïs
césure: coupe hémistiche pause
cétacé: baleine dauphin évent
cétone: carbonyle acétone secondaire
cône: sommet base pointe circulaire
cœur: sang pompe ventricule oreillette battement
daltonisme: couleur rouge vert cône
damas: syrie omeyyade capitale califat
danemark: copenhague jutland groenland danois
demande: acheteur prix quantité offre
demi-vie: moitié désintégrer radioactif durée
deming: qualité roue pdca amélioration
dendrite: recevoir ramifié prolongement
densité: volumique rapport habitant flotter
densité de population: habitant km2 superficie rapport
dent: émail molaire incisive mastication
descartes: cogito méthode doute méditations
deutérium: lourd neutron stable
diabète de type 1: auto-immun insuline destruction
diabète de type 2: insulinorésistance surpoids adulte
diagenèse: compaction cimentation consolidation
diamant: dur tétraédrique transparent
diamètre: cercle centre double rayon
diaphragme: inspiration thorax abdomen séparer
diaphyse: corps central compact
dictature: autoritaire pouvoir seul répression
didascalie: indication scénique italique
dieu: créateur monothéisme tout-puissant foi
diffraction: ouverture fente obstacle
diffusion: concentration gradient propager répandre
diffusion facilitée: transporteur passif canal
dilemme: choix deux prisonnier alternative
dinosaure: crétacé jurassique extinction fossile
diode: sens passant jonction redresser
dioxygène: respiration comburant photosynthèse
directive: transposer résultat délai
directoire: 1795 1799 directeur brumaire
discours direct: guillemet tiret prononcer
discours indirect: subordonnée introducteur rapporter
discrimination: traitement inégal origine critère
disque dur: magnétique plateau tête
dissonance cognitive: festinger contradiction inconfort croyance
distillation: ébullition vapeur réfrigérant
divergence: écarter dorsale éloigner
dividende: actionnaire bénéfice verser
division: quotient reste diviseur dividende
dns: nom domaine résolution
doctrine: auteur juriste opinion
dol: manœuvre tromperie mensonge
dolmen: dalle funéraire table
domestication: néolithique apprivoiser sauvage sélection
dopage: impureté silicium performance substance
dopamine: récompense plaisir parkinson
dorsale: océanique accrétion divergence expansion
droit administratif: administration administré service
droit commercial: commerçant société acte
droit du travail: employeur salarié licenciement
droit naturel: universel immuable nature
droit objectif: ensemble règle société
droit positif: vigueur applicable posé
droit privé: particulier rapport personne
droit public: état administration général
droit pénal: infraction peine réprimer
droit subjectif: prérogative individuel titulaire
drucker: management objectif direction savoir
drépanocytose: faucille hémoglobine falciforme
dualisme: deux substance corps
duc: duché titre normandie bourgogne
ductilité: étirer fil rompre
durkheim: suicide anomie fait solidarité
dynamo: continu induction mécanique gramme
dynamomètre: force ressort newton
dé: face six lancer hasard
déambulatoire: chœur galerie chapelle autour
débit: seconde volume écouler
décantation: déposer ampoule miscible
décasyllabe: dix syllabe
décentralisation: transfert compétence collectivité defferre
décile: dix partager revenu
déconcentration: préfet agent hiérarchique
décret: réglementaire ministre président application
déflation: baisse prix général
déisme: horloger révélation voltaire
délit: correctionnel infraction tribunal emprisonnement
démocratie: peuple vote suffrage athènes
démocratie directe: intermédiaire citoyen athènes
démocratie participative: citoyen consultation concertation associer
démocratie représentative: élu mandat déléguer représentant
démographie: population natalité mortalité fécondité
démonstration: preuve théorème déduire axiome
démosthène: philippiques orateur philippe macédoine
dénaturation: chaleur structure perte protéine
dénominateur: dessous bas commun
dénouement: fin résolution issue
déontologie: devoir profession code règle
département: préfet 1790 conseil préfecture
dépendance: manque sevrage drogue tolérance
dépolarisation: sodium entrée positif
dépression: basse pression tristesse 1929
dérivée: tangente variation taux
désert: aride sahara dune sec
désindustrialisation: fermeture usine délocalisation déclin
désintégration: radioactif noyau instable alpha
désoxyribose: adn sucre pentose oxygène
déterminisme: cause nécessaire effet
déviance: transgression norme sanction
díaz: porfiriat mexique dictature 1911
dôme: coupole hémisphérique visqueux lave
eau: h2o liquide solvant boire hydratation
eau de javel: hypochlorite désinfectant chlore berthollet
ecclésia: assemblée pnyx voter
efficacité: objectif atteindre résultat but
efficience: ressource moindre coût moyen
einstein: relativité photoélectrique 1905 mc2
empereur: empire sacre impérial auguste napoléon
empire: empereur impérial napoléon domination
empire byzantin: constantinople justinien 1453 orthodoxe
empire ottoman: sultan istanbul soliman
empire romain: auguste 476 limes pax
empirisme: expérience sens locke hume
encelade: saturne geyser glace panache
endocytose: invagination entrée vésicule
enfer: damné dante diable hadès
engrenage: denté roue pignon
enjambement: déborder suivant vers
enthalpie: pression constant chaleur
entier naturel: positif compter nul
entier relatif: négatif signe opposé
entre-deux-guerre: 1918 1939 crise folle
entreprise: produire bien service profit
entropie: désordre second principe irréversible
enzyme: catalyser substrat site actif
esclavage: abolition traite 1848 schœlcher
esclave: maître traite propriété plantation affranchir
espagne: madrid ibérique castille franco espagnol
espèce: interfécond descendance fertile genre reproduire
espèce endémique: uniquement ailleurs île restreint
espérance: moyenne aléatoire pondéré probabilité
espérance de vie: moyen durée naissance année
ester: estérification odeur fruité
esthétique: beau art goût
estomac: gastrique digestion suc pepsine
ethos: image orateur crédibilité
etna: sicile catane actif volcan
eucalyptus: australie koala feuille huile
eudémonisme: bonheur fin suprême
euphrate: babylone mésopotamie tigre syrie
euphémisme: atténuer adoucir brutal
europe: continent oural européen vieux bruxelles
exil: quitter bannir patrie étranger
existentialisme: sartre essence précéder
exocytose: sécrétion libérer fusion
exportation: vendre étranger balance extérieur
expédition: exploration voyage campagne mission
expérimentation: tester protocole hypothèse expérience
externalité: tiers pollution compensation pigou
externalité négative: pollution dommage taxe
externalité positive: avantage bénéficier subvention
extinction: disparition espèce massif crise
fable: morale fontaine ésope animal
facebook: zuckerberg meta 2004 ami
factorisation: produit facteur commun
faille: cassure fracture séisme bloc
faille inverse: compression raccourcissement chevauchement
faille normale: extension distension effondrement
fait juridique: événement involontaire conséquence
famille monoparentale: seul parent mère
famille nucléaire: couple enfant conjugal
fantastique: hésitation surnaturel étrange
farad: capacité condensateur
faraday: induction cage électrolyse 1831
fascisme: mussolini italie faisceau
faune: animal espèce sauvage ensemble
fayol: administration prévoir commander coordonner principe
femelle: ovule pondre gestation petit
fer: acier rouille minerai
fermat: théorème marge wiles dernier
fermentation: levure anaérobie sucre lactique
feuille: photosynthèse limbe stomate chlorophylle
feuillet β: brin plissé antiparallèle secondaire
feuillu: caduc chêne hêtre large
fief: vassal terre seigneur concéder
filtration: filtre solide filtrat
fission: lourd scinder uranium
fleuve: mer jeter embouchure estuaire delta
flore: plante végétal espèce botanique
florence: médicis toscane arno renaissance
fluor: électronégatif dentifrice halogène
flèche: clocher arc pointe cathédrale
focalisation externe: extérieur témoin caméra
focalisation interne: personnage pensée regard
focalisation zéro: omniscient savoir narrateur
foie: bile hépatique glycogène détoxification
fonction affine: droite coefficient ordonnée
fonction exponentielle: dérivée égale croissance
fonction impaire: origine symétrique
fonction paire: axe ordonnée symétrique
fonte: carbone fourneau fer glace
force: newton action dynamomètre vecteur
ford: chaîne automobile montage détroit
fordisme: chaîne standardisation masse salaire
forêt: arbre bois déforestation canopée sylviculture
fossile: reste sédimentaire conserver paléontologie
foudre: décharge orage paratonnerre tonnerre
fouille: archéologique vestige site exhumer
fourmi: colonie reine phéromone ouvrière
fovéa: acuité cône centre macula
fraction: numérateur dénominateur quotient simplifier
france: paris hexagone seine français marseillaise
francs: clovis mérovingien salien
franklin: paratonnerre cerf-volant foudre philadelphie
fresque: enduit frais mur peinture
friedman: monétarisme chicago inflation permanent
frontière: limite séparer état douane
fronton: triangulaire tympan façade temple
frottement: contact opposer glissement freiner
fructose: fruit cétose miel
fructus: fruit revenu percevoir
fruit: graine ovaire fleur pulpe
fréquence: hertz seconde période inverse
fumerolle: gaz émanation vapeur fissure
fumeur noir: hydrothermal dorsale cheminée sulfure
fusée: propulsion lancement étage ergol poussée
fécondation: ovule spermatozoïde gamète zygote
fémur: cuisse long hanche col
gaba: inhibiteur chlorure benzodiazépine
gabbro: grenu océanique plutonique
gabelle: sel impôt grenier royal
gaine de myéline: isolant accélérer saltatoire
galaxie: lactée andromède spirale milliard
galilée: lunette procès 1633 héliocentrisme chute
galvani: grenouille électricité animal cuisse
gandhi: non-violence inde sel désobéissance mahatma
garnier: opéra architecte paris palais
garonne: toulouse bordeaux gironde aran
gaudi: sagrada barcelone güell modernisme
gaudí: sagrada barcelone güell modernisme
gaz: compressible expansible pression dispersé
gaz carbonique: co2 dioxyde serre respiration
gaz noble: inerte saturé stable
genève: léman calvin croix-rouge convention
gestaltisme: forme totalité perception
geyser: jaillir eau chaud intermittent vapeur
gibbon: brachiation bras asie chant
giotto: fresque padoue assise scrovegni
glace: solide geler fondre zéro
glacier: glace moraine névé crevasse
glucide: sucre amidon glucose énergie
glucose: glycémie sucre glycolyse c6h12o6 insuline
glutamate: excitateur nmda principal
glycogène: réserve foie muscle animal
gneiss: métamorphique foliation lit feldspath
google: moteur recherche page brin alphabet
gorille: argenté grand primate fossey
gouvernement: ministre exécutif premier conseil
goût: papille langue saveur sucré amer
grand canyon: colorado arizona gorge strate
grande-bretagne: île écosse galles manche angleterre
granite: quartz feldspath mica grenu plutonique
graphe: sommet arête nœud orienté
graphite: feuillet crayon conducteur
gravitation: attraction masse newton universel
gravité: pesanteur attraction chute poids
grecs: cité athènes hellène olympe
grenouille: têtard amphibien coasser mare
grippe: influenza saisonnier hiver
grotte: cavité lascaux stalactite pariétal
grèce: athènes égée péloponnèse hellénique
grès: sable cimenté quartz
grève: cessation travail syndicat revendication
guatemala: maya tikal central quetzal
guerre: conflit armé ennemi belligérant
guerre du péloponnèse: sparte athènes thucydide
guerre froide: bloc urss bipolaire dissuasion
guerres médiques: perse marathon salamine
guerres puniques: carthage hannibal rome
guyane: cayenne kourou bagne amazonien
guérilla: embuscade harcèlement irrégulier partisan
gymnosperme: cône graine
gène: allèle coder adn hérédité
génome: ensemble gène séquençage génétique
générateur: fournir tension courant circuit
génétique: hérédité gène mendel allèle
géographie: espace territoire carte paysage
géothermie: chaleur sous-sol profondeur
gênes: ligurie port colomb république
habermas: communicationnel public discussion francfort
habitus: bourdieu disposition incorporé
habsbourg: autriche dynastie quint vienne
halogène: fluor chlore sept
haussmann: boulevard préfet paris percée
haïku: japonais bref syllabe
hectare: surface 10000 are agricole
herbivore: plante herbe brouter végétal
hermès: messager caducée voleur ailé
hertz: fréquence unité seconde onde
herzberg: hygiène bifactoriel facteur satisfaction
hexadécimal: seize lettre base
hidalgo: dolores 1810 prêtre indépendance
hilote: sparte asservi messénie
himalaya: everest népal tibet toit
hippocampe: mémoire souvenir spatial
histoire: passé source historien hérodote
histone: nucléosome enrouler chromatine
hiéroglyphe: égyptien champollion sacré
holisme: totalité durkheim société
homère: iliade odyssée aède ulysse
hongrie: budapest magyar danube 1956
hopper: cobol compilateur bug grace
hormone: glande endocrine sang cible
html: balise structure page
http: web requête hypertexte
hubble: expansion galaxie décalage univers
hugo: misérables notre-dame hernani guernesey contemplations
humanisme: érasme renaissance homme antique
humérus: bras épaule coude
huns: attila steppe nomade
hussein: irak saddam koweït baas
huygens: titan ondulatoire pendule horloge
hydrocarbure: carbone hydrogène pétrole alcane
hydrogène: léger proton abondant premier
hydrolyse: eau rupture liaison décomposition
hydrosphère: eau océan ensemble
hyperbole: exagération amplifier excès
hypermétropie: près convergent arrière
hypothalamus: hypophyse faim thermorégulation hormone
hypothèque: garantie immeuble créancier
hypothèse: supposition tester vérifier provisoire valider
hédonisme: plaisir jouissance
hélice α: spirale secondaire tour hydrogène
hélium: noble ballon léger alpha
héliée: tribunal juré juger
hémoglobine: oxygène globule rouge fer hème
hémophilie: coagulation saignement facteur
héphaïstos: forge feu boiteux vulcain
hésiode: théogonie travaux jour poète
hôtel de ville: mairie municipal maire beffroi
ibm: ordinateur blue watson
immigration: étranger arrivée accueil installer
impératif catégorique: inconditionnel universel maxime
impôt: prélèvement fiscal contribuable obligatoire
incas: cuzco pizarro machu andes
incidence: nouveau cas période
incitation: encourager prime récompense comportement
inde: delhi gange hindouisme caste gandhi
individualisme méthodologique: boudon agrégation individuel
indonésie: jakarta java archipel sumatra
induction: flux faraday particulier général
industrialisation: usine machine mécanisation essor
industrie: usine secondaire transformation fabrication
indépendance: déclaration décolonisation proclamer souverain
inertie: rectiligne uniforme repos principe
infanterie: pied fantassin soldat fusil
infarctus du myocarde: coronaire obstruction nécrose
inflation: hausse prix général
innovation: schumpeter nouveau procédé invention
insecte: six patte thorax antenne
instinct: inné comportement animal spontané
intelligence artificielle: machine apprentissage turing simuler
intensité: ampère courant ampèremètre série
intensité du courant: ampère ampèremètre débit série
interaction faible: bêta désintégration boson
interaction forte: quark cohésion gluon
interférence: frange superposition young onde
internet: réseau arpanet mondial tcp
interphase: réplication croissance
intestin: absorption villosité grêle nutriment
intégrale: aire courbe primitive
intégration: intégrale primitive insertion aire
intérêt: taux emprunt prêt capital rémunération
invasion: barbare envahir hun viking
investissement: capital équipement fbcf formation
iode: thyroïde violet goitre
ion: charge gagner perdre électron
irak: bagdad saddam 2003 tigre
iran: téhéran chiite chah khomeini perse
iris: coloré pupille diaphragme
irlande: dublin famine gaélique ulster
irm: résonance magnétique imagerie aimant
irrigation: eau arroser canal culture
islam: coran mahomet mecque allah
islande: reykjavik geyser dorsale saga
isolant: empêcher courant plastique verre
isoquante: combinaison facteur production même
isotope: neutron différent même
israël: 1948 jérusalem hébreu sionisme
istanbul: bosphore constantinople sainte-sophie turquie
italie: rome botte péninsule mussolini italien
iturbide: empereur mexique iguala 1821
ivresse: alcool ébriété boire alcoolémie
japon: tokyo archipel meiji samouraï
javascript: interactif navigateur dynamique
jobs: apple iphone macintosh pixar
joule: chaleur effet énergie équivalent
judaïsme: torah synagogue rabbin shabbat
jument: femelle cheval poulain pouliner
jupiter: gros tache ganymède cinquième
jurisprudence: décision tribunal juge arrêt
jérusalem: temple saint sépulcre lamentations
jésus: nazareth crucifixion évangile apôtre messie
jésus-christ: nazareth crucifixion évangile messie
kangourou: marsupial poche sauter australie
kant: critique impératif catégorique raison königsberg
kelvin: température absolu zéro
keynésianisme: demande relance intervention
kg: masse unité gramme balance
kilomètre: distance mille mètre longueur
kipling: jungle mowgli fardeau livre
km: distance mille mètre longueur
koala: eucalyptus marsupial australie dormir
korolev: soviétique spoutnik fusée vostok
kurdistan: kurde erbil irak turquie
kératine: cheveu ongle poil
lac: étendue doux léman baïkal
lactose: lait galactose lactase
lahar: boue coulée cendre eau
laiton: cuivre zinc
languedoc: montpellier cathare occitan midi
lapilli: fragment projection millimètre téphra
laplace: déterminisme céleste transformée nébuleuse
larynx: corde vocal voix glotte
latin: romain déclinaison latium roman
latitude: équateur parallèle nord degré
lave: coulée fusion magma surface
leucémie: sang moelle blanc
lewin: dynamique groupe changement leadership
liaison covalente: partage doublet électron commun
liaison hydrogène: faible électronégatif intermoléculaire eau
liaison ionique: transfert électrostatique cation anion
liaison métallique: délocalisé libre électron
libre arbitre: choisir volonté indépendamment
libre-échange: douane barrière ricardo protectionnisme
libéralisme: liberté individuel marché
ligament: relier articulation stabiliser entorse
ligand: récepteur fixer lier affinité
lille: nord flandre braderie beffroi
linux: torvalds noyau libre
lion: crinière savane rugir félin
lipide: gras graisse hydrophobe insoluble
liposome: vésicule bicouche artificiel encapsuler
liquide: couler récipient volume forme
lisbonne: tage portugal 1755 traité
lithium: batterie léger alcalin
lithosphère: plaque rigide croûte asthénosphère
litote: moins suggérer négation
littoral: côte mer rivage côtier
littérature: roman poésie écrivain œuvre
lobe frontal: planification moteur décision
lobe occipital: vision visuel arrière
lobe pariétal: somesthésie toucher spatial
lobe temporal: audition auditif mémoire
logarithme népérien: réciproque exponentielle primitive
logiciel libre: source stallman licence gnu
logos: raison logique argument
loi: parlement voter promulguer législatif
loi d'ohm: tension résistance intensité
loi de coulomb: charge distance électrostatique
loire: château long nantes orléans
londres: tamise westminster city buckingham
longueur d'onde: lambda nanomètre distance crête
losange: côté égal diagonale perpendiculaire
louisiane: 1803 vente mississippi orléans
loup: meute hurler canidé louveteau
lovelace: programme ada algorithme babbage
lumière: photon visible réfraction optique rayon
lumières: raison philosophe encyclopédie
lune: satellite marée phase éclipse 1969
luxembourg: grand-duché benelux banque cour
lyon: rhône saône canut lugdunum fourvière
lysosome: digestion hydrolase dégradation
légitimité: reconnaissance pouvoir accepter autorité
m2: surface aire carré superficie
macaque: rhésus singe japon magot
machine à vapeur: watt piston chaudière charbon
macroéconomie: agrégat global keynes national
macédoine: alexandre philippe pella skopje
madero: 1910 révolution mexicain díaz
magnitude: énergie richter libérer
mahomet: prophète hégire médine coran
maire: commune municipal élu conseil
maladie d'alzheimer: mémoire amyloïde démence
maladie de parkinson: dopamine tremblement rigidité
mammifère: allaiter mamelle poil lait vivipare
mammouth: laineux glaciaire sibérie défense
manteau: péridotite convection croûte asthénosphère
maquis: résistant vercors sto végétation
marais: humide stagnant roseau assécher
marbre: métamorphique calcaire carrare sculpture
marché: offre demande prix rencontre
marduk: babylone dieu tiamat esagil
marseille: port phocéen massalia provence
marsupial: poche kangourou australie
martinique: fort-de-france pelée césaire antilles
marxisme: lutte classe plus-value
marée: lune attraction flux reflux
maslow: pyramide besoin hiérarchie accomplissement
masque jetable: vernam clé aléatoire unique
masse: kilogramme balance matière inertie
masse volumique: volume rapport kilogramme
massif central: auvergne puy sancy cantal
mathématique: nombre algèbre géométrie théorème
matière blanche: myéline axone fibre faisceau
matière grise: cortex corps cellulaire neurone
matrice: ligne colonne déterminant tableau
matérialisme: matière atome réalité
maxwell: électromagnétisme équation onde champ
mayas: yucatán tikal calendrier glyphe
mayo: hawthorne relation humain western
maïs: épi amérique téosinte céréale
mcclelland: accomplissement affiliation pouvoir besoin
mcgregor: théorie management
membrane plasmique: bicouche phospholipide délimiter perméabilité
menhir: dressé pierre vertical
mercantilisme: métal précieux colbert excédent
mercure: liquide métal proche soleil
mexico: tenochtitlan capitale texcoco aztèque
mexique: mexico aztèque yucatán zapata
michel-ange: sixtine david pietà plafond
microglie: immunitaire phagocytose macrophage
microprocesseur: puce intel instruction 4004
microsoft: windows gates office allen
microtubule: tubuline fuseau creux
microéconomie: agent individuel consommateur producteur
milan: lombardie sforza duomo scala
milice: paramilitaire darnand vichy armé
mintzberg: configuration rôle adhocratie structure
mississippi: fleuve louisiane missouri delta
mitochondrie: atp respiration énergie crête
mitose: identique deux fille somatique
mobilité intergénérationnelle: parent père génération
modèle standard: particule quark boson higgs
moelle osseuse: hématopoïèse sanguin souche globule
moelle épinière: réflexe vertébral rachidien
moho: croûte manteau limite
mole: quantité matière avogadro
mollusque: mou coquille manteau
molécule: atome assemblage liaison covalent
molécule polaire: dipôle électronégativité partiel hydrophile
monarchie: roi héréditaire absolu couronne
monarchie absolue: divin louis concentrer
monarchie constitutionnelle: limiter constitution parlement
monastère: moine abbé règle cloître
mondialisation: échange flux interdépendance planétaire
monge: descriptif géométrie polytechnique transport
monnaie: échange réserve compte paiement
monologue: seul scène pensée
monopole: seul vendeur unique concurrence
monopole naturel: fixe réseau rendement
monopsone: acheteur unique seul
monothéisme: unique seul dieu
monoxyde de carbone: incomplet inodore intoxication combustion
mont saint helens: 1980 washington latéral cascades
montagne: sommet altitude relief versant
montréal: québec saint-laurent ville-marie 1642
monétarisme: friedman monnaie inflation chicago
morale: bien mal devoir conduite
morphème: sens minimal affixe
mortalité infantile: naissance décès mille
mosaïque: tesselle pavement ravenne fragment
mosquée: minaret mihrab imam musulman
moteur: mécanique mouvement convertir rotation
motivation: besoin intrinsèque but effort
motivation extrinsèque: récompense externe punition salaire
motivation intrinsèque: plaisir intérêt activité
motoneurone: muscle efférent commande
mouche: diptère asticot drosophile insecte
moulin: résistance cnr préfet caluire 1943
mouton: laine brebis agneau ovin
moyen âge: féodalité 476 1492 chevalier
moyen-orient: pétrole golfe arabie iran
moyen-âge: féodalité 476 1492 chevalier
mozambique: maputo portugais frelimo canal
moïse: exode sinaï commandement hébreu
mucoviscidose: mucus cftr épais
multiplication: produit facteur fois table
muscle: contraction fibre tendon myosine
muscle cardiaque: cœur involontaire automatisme
muscle lisse: involontaire viscère paroi
muscle squelettique: volontaire strié tendon
mutation: séquence adn modification aléatoire
myopie: loin divergent avant
myosine: filament épais tête moteur
mythe: récit dieu origine légendaire
mâle: spermatozoïde testicule féconder parade
mètre: longueur unité distance international
mécanique quantique: schrödinger heisenberg incertitude planck onde
média: presse télévision radio information
médiane: moitié partager milieu
médiation: tiers conflit amiable neutre
médiatrice: perpendiculaire milieu équidistant
méditerranée: gibraltar nostrum mer suez
méduse: gorgone persée pétrifier radeau
méiose: gamète haploïde quatre brassage
mémoire cache: rapide proche fréquent
mémoire morte: lecture permanent démarrage
mémoire procédurale: savoir-faire geste automatisme
mémoire sémantique: connaissance général concept
mémoire vive: volatile temporaire programme
mémoire à court terme: empan sept seconde
mémoire épisodique: souvenir personnel événement
mérovingiens: clovis fainéant dagobert
mésopotamie: tigre euphrate sumer cunéiforme
métabolisme: réaction anabolisme catabolisme cellule
métal: conducteur malléable éclat alliage
métal alcalin: sodium lithium première
métallurgie: métal minerai forge alliage
métaphase: équatorial plaque aligner
métaphore: figure comparaison image implicite
métaphysique: être premier cause
méthane: ch4 naturel serre alcane
méthanol: toxique cécité bois méthylique
métonymie: remplacer contenant contenu contiguïté
métropole: ville grand colonie fonction
métèque: étranger athènes résident taxe
naples: vésuve campanie baie pizza
napoléon: empereur austerlitz waterloo 1804 sacre
nappe phréatique: souterrain aquifère puits infiltration
nasa: agence spatial américain 1958
naturalisme: zola hérédité expérimental
navette spatiale: réutilisable challenger columbia orbiteur
navigateur: web page firefox explorateur
nazi: hitler reich antisémitisme nsdap
nazisme: hitler antisémitisme race
nef: église fidèle central bas-côté
nehru: inde ministre non-alignement 1947
neige: flocon cristal hiver avalanche
neptune: huitième verrier triton 1846 trident
nerf optique: rétine cerveau message visuel
neumann: architecture ordinateur jeu mémoire
neuroimagerie: cerveau irm activité image
neurone: axone synapse dendrite nerveux
neurotransmetteur: synapse dopamine acétylcholine libérer
neutrino: neutre pauli interagir oscillation
neutron: neutre chadwick isotope fission
newton: gravitation principia inertie 1687 prisme pomme
noblesse: privilège titre ordre épée
nombre complexe: imaginaire module affixe
nombre de masse: nucléon neutron total
nombre irrationnel: fraction racine périodique
nombre premier: diviseur exactement divisible
nombre rationnel: quotient fraction entier
nouvelle: bref chute récit
nouvelle-angleterre: boston puritain massachusetts mayflower
noyau: proton neutron adn chromosome centre
noyau atomique: proton neutron nucléon rutherford
nuage: gouttelette cumulus condensation ciel cirrus
nuage d'oort: comète confins sphérique réservoir
nucléole: ribosomique arnr assemblage
nucléotide: base azoté phosphate sucre
numérateur: dessus haut part
numérisation: échantillonnage analogique binaire conversion
numéro atomique: proton nombre élément
nuée ardente: pyroclastique dévaler pelée brûlant
nécrose: accidentel inflammation lésion
néolithique: agriculture sédentarisation poli élevage
néologisme: nouveau mot créer sens
népal: katmandou everest himalaya sherpa
observation: regarder constater fait empirique
obsidienne: verre volcanique noir tranchant
octet: huit bit 256 mémoire
octosyllabe: huit syllabe
océan: salé étendue pacifique atlantique
océan atlantique: amérique europe gulf traversée
océanie: australie pacifique polynésie mélanésie
odorat: nez odeur olfactif sentir
oeuf: coquille pondre jaune embryon
offre: vendeur producteur proposer
ohm: résistance électrique
oiseau: plume bec aile voler nid
oligarchie: petit groupe minorité
oligodendrocyte: myéline central gaine
oligopole: quelques offreur petit
olmèques: tête colossal venta mésoamérique
omeyyades: damas califat cordoue
omnivore: viande végétal tout régime
onde gravitationnelle: ligo 2015 espace-temps fusion
onde mécanique: milieu matériel son perturbation
onde p: compression première rapide
onde radio: antenne hertzien émetteur modulation
onde s: cisaillement liquide secondaire
onde électromagnétique: vide champ lumière maxwell
onduleur: continu alternatif convertir
onu: 1945 sécurité paix conseil york
opéra: chant lyrique livret orchestre
or: précieux jaune carat lingot
orage: tonnerre éclair cumulonimbus foudre
orang-outan: bornéo sumatra roux arboricole
ordinateur: processeur mémoire programme calcul
ordinateur quantique: qubit superposition intrication shor
ordonnance: gouvernement habilitation ratification
oreille: audition tympan cochlée ouïe
organe: tissu fonction appareil corps
organigramme: hiérarchique schéma structure service
organisation scientifique du travail: taylor chronométrage tâche division
orwell: 1984 ferme brother novlangue
os: squelette calcium moelle fracture
oscillation: période va-et-vient pendule amplitude
ose: monosaccharide simple sucre hydrolysable
osmose: eau semi-perméable concentré
ostéoblaste: former synthèse matrice
ostéoclaste: résorption dégrader multinucléé
ottomans: sultan 1453 constantinople soliman
ouest: couchant occident coucher soleil
ours: plantigrade hiberner brun polaire
ouvrier: usine prolétariat manuel syndicat
ovide: métamorphoses aimer exil tomes
ovipare: œuf pondre
oxydant: capter accepteur électron
oxydation: perte électron céder
oxygène: respiration combustion lavoisier oxydation
oxymore: contradictoire obscur clarté
pacifique: vaste océan ceinture magellan
pacioli: comptabilité double proportion summa
paludisme: plasmodium anophèle moustique
paléolithique: taillé chasseur nomade cueilleur
paléozoïque: primaire cambrien permien trilobite
pancréas: insuline glucagon îlot suc
pandémie: mondial épidémie covid continent
pangée: supercontinent unique wegener
panneau solaire: photovoltaïque silicium cellule toit
panthéisme: nature spinoza identifier
pape: vatican pontife rome conclave
paquet: en-tête donnée datagramme routeur
paradigme: kuhn révolution modèle scientifique
paradoxe: contradiction contraire apparent zénon
parallèle: latitude équateur droite sécant
paralogisme: raisonnement faux involontaire erreur
parc de yellowstone: geyser wyoming 1872 national
pare-feu: filtrer trafic bloquer
paris: capitale seine eiffel louvre lutèce
parlement: loi voter député sénat
paroisse: curé église diocèse fidèle
pascal: pensées pari pression pascaline roseau
passager clandestin: profiter payer olson
pathos: émotion auditoire émouvoir
patricien: noble famille aristocratie
pausanias: périégèse description grèce voyageur
pauvreté: seuil revenu médian ressource
pays-bas: amsterdam polder haye hollande
paysan: terre cultiver serf campagne
peau: épiderme derme toucher mélanine
pendule: oscillation période fil foucault
pente: inclinaison coefficient directeur raide
perelman: poincaré conjecture rhétorique argumentation
peroxysome: catalase peroxyde oxydation
perse: cyrus darius achéménide iran
perses: darius xerxès médique cyrus
personne morale: groupement société association
personne physique: humain naissance individu
personnification: humain inanimé attribuer
peste: yersinia puce bubon
pgcd: grand diviseur euclide
ph: acidité basique neutre échelle
phagocytose: ingérer macrophage particule
philosophe: sagesse pensée penseur raison
phloème: élaboré sève criblé
phonologie: phonème distinctif opposition
phonème: son distinctif minimal
phonétique: son articulation acoustique
phospholipide: bicouche membrane amphiphile hydrophile
phosphore: allumette phosphate blanc brand
photon: lumière quantum particule énergie
photorésistance: lumière éclairement résistance varier
photosynthèse: lumière chlorophylle organique
physiocratie: quesnay terre agriculture
phéniciens: alphabet tyr pourpre sidon
phénoménologie: husserl intentionnalité conscience
pib: valeur ajouté production richesse croissance
pied-dans-la-porte: petit requête demande engagement
pieuvre: tentacule huit ventouse céphalopode
pile: volta électrode chimique zinc
pin: résine aiguille landes maritime
pindare: ode lyrique olympique thèbes
pixel: image point écran résolution
plaine: plat étendue bas alluvial
planète: orbite astre tourner étoile autour
planète naine: pluton cérès éris 2006
plasmide: circulaire extrachromosomique résistance
plateau: plat élevé encaissé altitude
platon: caverne idée république académie socrate
plomb: saturnisme lourd galène
pluie: précipitation goutte mousson averse
plutarque: vie parallèle illustre chéronée
pluviométrie: pluie millimètre précipitation annuel
plâtre: gypse moulage enduit sulfate
pléistocène: glaciation quaternaire mammouth époque
poids: newton pesanteur force dynamomètre
poincaré: conjecture topologie chaos ruhr
point chaud: panache hawaï alignement
poisson: branchie nageoire écaille aquatique
polarisation: direction champ filtre onde
pologne: varsovie vistule solidarność cracovie
polymère: monomère macromolécule chaîne répétition
polyoside: amidon cellulose polymère glycogène
polythéisme: plusieurs divinité panthéon
pomme de terre: tubercule parmentier andes mildiou
pont disulfure: cystéine soufre covalent thiol
population: habitant nombre individu recensement
port: navire quai conteneur maritime
portugal: lisbonne tage salazar œillet porto
positivisme: comte fait scientifique
positron: antiparticule électron positif annihilation
poséidon: mer trident neptune dieu
potentiel d'action: seuil dépolarisation propager
potentiel de repos: négatif millivolt polarisé
potentiomètre: résistance variable curseur réglage
poulain: petit jument cheval jeune
poule: pondre coq poussin basse-cour
poumon: alvéole respiration gazeux plèvre
poussin: poule œuf éclore duvet
poussée d'archimède: fluide déplacé immergé
pouvoir exécutif: appliquer gouvernement exécuter
pouvoir judiciaire: juger tribunal litige
pouvoir législatif: voter loi parlement
poète: vers rime poème recueil
ppcm: petit multiple commun
prairie: herbe pâturage graminée fauche
premier ministre: matignon diriger gouvernement
première guerre mondiale: 1914 1918 tranchée verdun
presbytie: âge accommodation vieillissement
pression: pascal bar surface baromètre
primate: singe pouce opposable lémurien
principauté: prince monaco andorre liechtenstein
principe d'inertie: rectiligne uniforme compenser
prisme: décomposer lumière dispersion spectre
privilège: abolition août noblesse exemption
prix d'équilibre: égaliser offre demande
probabilité: hasard événement chance aléatoire
proboscidien: trompe éléphant mammouth ordre
processeur: exécuter instruction calcul
production marchande: vendre prix marché
production non marchande: gratuit administration quasi
productivité: rapport production travail heure
profit: bénéfice recette coût différence
progrès technique: innovation productivité solow croissance
proie: prédateur chasser capturer manger
prolepse: anticipation futur annoncer
prolétariat: ouvrier vendre force
promulgation: président exécutoire attester
propagande: affiche influencer opinion endoctrinement
prophase: condensation enveloppe disparaître
protectionnisme: douane barrière quota
protocole ip: adresse paquet routage datagramme
protocole tcp: fiable connexion segment acquittement
proton: positif noyau numéro atomique
protéine: aminé peptidique ribosome repliement
proverbe: populaire sagesse formule dicton
provinces-unies: hollande 1581 stathouder utrecht
prusse: bismarck berlin frédéric hohenzollern
précipitation: pluie neige grêle tomber
prédateur: proie chasser carnivore tuer
préfet: département représentant état nommer
préfixe: avant début radical affixe
préhistoire: paléolithique néolithique silex écriture
prémisse: syllogisme conclusion majeure mineure
prévalence: total cas moment
prêtre: messe paroisse sacrement curé
psychanalyse: freud inconscient refoulement cure
psychologie: comportement mental psychisme esprit
psychologie sociale: groupe influence autrui attitude
puissance: watt énergie temps débit
pulsion: freud libido inconscient
pupille: iris dilater orifice lumière
pyramide: pharaon khéops gizeh tombeau
pyrénées: espagne aneto andorre frontière
python: indentation rossum interprété
pèlerinage: compostelle mecque saint voyage
péché: faute originel confession dieu
péninsule ibérique: espagne portugal gibraltar pyrénées
péridotite: manteau olivine
périmètre: contour longueur tour côté
pérou: lima inca cuzco machu
pétrole: baril opep raffinage brut
pêche: poisson filet chalutier halieutique
pôle nord: arctique banquise boréal polaire
pôle sud: antarctique amundsen austral 1911
quantité de mouvement: masse vitesse conservation
quartz: silice dur cristal
quatrain: quatre vers
quotient: résultat division
québec: francophone champlain saint-laurent 1608
quételet: moyen homme statistique indice
racine: absorber sol ancrer minéral
racisme: race hiérarchie discrimination haine
radar: détecter écho onde distance
radioactivité: becquerel curie désintégration instable
radiographie: rayon cliché fracture
radiotraceur: radioactif injecter isotope imagerie
radius: avant-bras latéral pouce
rage: morsure pasteur chien
rate: lymphoïde hématie destruction pulpe
ratification: traité approuver parlement vigueur
rationalisme: raison inné descartes
rationnement: ticket pénurie carte restriction
rawls: justice voile ignorance équité
rayon: centre cercle moitié diamètre
rayon gamma: énergétique pénétrant photon radioactif
rayon x: röntgen radiographie 1895
rayonnement: électromagnétique vide infrarouge
recensement: population dénombrement insee habitant
reconnaissance faciale: visage biométrie identifier caméra
reconquista: grenade 1492 musulman espagne
refoulement: inconscient repousser désir
rein: urine filtrer néphron excrétion
relativité générale: courbure espace-temps gravitation 1915
relativité restreinte: 1905 dilatation lumière lorentz
religion: croyance culte sacré foi dieu
renaissance: humanisme italie florence antiquité
renard: roux rusé goupil terrier
renforcement négatif: retrait désagréable aversif supprimer
renforcement positif: récompense ajout agréable skinner
repolarisation: potassium sortie retour
reproduction: sexué descendance gamète asexué
reptile: écaille serpent lézard ramper
revenu disponible: impôt prestation consommer
rhin: alsace rotterdam allemagne frontière
rhinocéros: corne braconnage périssodactyle nez
rhétorique: persuader discours éloquence orateur
rhône: lyon camargue léman delta
ribose: arn pentose sucre cinq
ribosome: traduction protéine synthèse
rift: fossé effondrement extension écartement
rimes croisées: abab alterner
rimes embrassées: abba encadrer
rimes plates: aabb suivre
riquet: canal midi languedoc béziers
rive: bord gauche droite fleuve
rivière: affluent jeter confluent cours
riz: rizière asie céréale inondé
robespierre: terreur incorruptible salut thermidor jacobin
roche magmatique: refroidissement magma cristallisation
roche métamorphique: pression transformation foliation
roche plutonique: profondeur lent grenu
roche sédimentaire: dépôt strate fossile
roche volcanique: basalte refroidissement lave microlitique
roi: couronne trône sacre monarque
romains: légion latin gaule césar
romantisme: sentiment moi lyrisme
rome: tibre romulus colisée 753 colline
rosetta: comète philae tchourioumov sonde
rotation: axe tourner jour nuit
rotor: tournant mobile
routage: chemin paquet table acheminer
routeur: paquet réseau acheminer table
royaume: roi monarchie couronne trône
royaume-uni: londres brexit écosse galles britannique
russie: moscou tsar sibérie kremlin oural
règle de l'octet: huit externe noble
réalisme: réalité balzac courbet
récepteur: ligand fixer signal membranaire
réducteur: céder donneur électron
réduction: gain électron capter
réfraction: déviation milieu indice
référendum: oui non consultation question
référentiel géocentrique: terre centre satellite
référentiel héliocentrique: soleil centre planète
régime parlementaire: responsable dissolution censure
régime présidentiel: stricte séparation états-unis
régime totalitaire: unique idéologie terreur
régiment: colonel bataillon unité infanterie
république: président élu régime public
résistance: ohm courant maquis clandestin moulin
résonance: fréquence propre amplitude excitation
résurrection: pâques mort christ tombeau
réticulum endoplasmique lisse: lipide détoxification calcium
réticulum endoplasmique rugueux: ribosome protéine synthèse
rétine: cône bâtonnet photorécepteur image
révolte: soulèvement contre insurgé répression
révolution: 1789 bastille renverser régime
révolution française: 1789 bastille terreur sans-culotte
révolution industrielle: vapeur charbon usine angleterre
rêve: sommeil paradoxal inconscient freud
sabot: ongulé corne pied fer
saccharose: fructose glucose betterave canne
sacrifice: offrande autel immoler dieu
saint-domingue: haïti toussaint esclave sucre
saladin: jérusalem 1187 hattin ayyoubide
salaire: rémunération employeur travail smic
salaire réel: achat inflation nominal prix
sang: globule plasma veine artère
sapin: conifère aiguille noël résineux
sarcomère: unité contractile strie
saturne: anneau titan sixième cassini
savane: herbe tropical acacia sec
scepticisme: doute suspension pyrrhon
schopenhauer: volonté représentation pessimisme souffrance
science: connaissance méthode expérience savoir
science-fiction: futur anticipation asimov genre
sclérose en plaques: myéline poussée démyélinisation
scorbut: vitamine carence marin gencive
scythes: nomade steppe cavalier kourgane
seconde guerre mondiale: 1939 1945 hitler nazi axe
secteur primaire: agriculture pêche extraction
secteur secondaire: industrie transformation construction
secteur tertiaire: service commerce administration
seigneur: fief château vassal serf
seine: paris rouen havre manche
semi-conducteur: silicium dopage germanium bande
serpent: venin ramper reptile mue vipère
sevrage: arrêt manque dépendance allaitement
sforza: milan duc ludovic condottiere
sicile: palerme etna syracuse messine
sida: vih immunodéficience lymphocyte
signifiant: signifié saussure acoustique signe
signifié: concept sens mental
silicium: semi-conducteur puce silice
simon: rationalité limité décision satisfaisant
singe: primate simien grimper arboricole
sinus: opposé hypoténuse
sirénien: lamantin dugong aquatique herbivore
siège: encercler assiéger blocus ville
slovénie: ljubljana yougoslavie 1991 karst
smartphone: téléphone tactile application mobile
smith: main invisible richesse épingle
socialisation primaire: enfance famille
socialisation secondaire: adulte professionnel conjugal
sociologie: société social comte durkheim
sodium: sel alcalin soude
sol: humus terre horizon fertile
soldat: combattre armée poilu troupe
soleil: étoile solaire fusion hélium centre
solfatare: soufre fumerolle sulfureux vapeur
solidarité mécanique: similitude traditionnel ressemblance répressif
solidarité organique: division moderne complémentarité interdépendance
solidification: liquide solide refroidir
solon: réforme dette législateur archonte
soluté: dissous dissoudre minoritaire
solvant: dissoudre soluté solution majoritaire
somme: addition total terme 1916
sommeil paradoxal: rêve oculaire atonie
sondage: échantillon opinion quota interroger
sonde spatiale: inhabité explorer survol planète
sonnet: quatorze quatrain tercet
soudan: khartoum darfour nil nubie
soufre: jaune sulfurique sulfure volcan
soumission à l'autorité: milgram obéissance choc expérience
source chaude: thermal géothermie eau température
sous-traitance: confier donneur externalisation prestataire
souveraineté: suprême pouvoir nation bodin
sparte: lacédémone hilote léonidas lycurgue
sphère: boule rayon centre surface
spin: moment intrinsèque quantique magnétique
spoutnik: 1957 satellite premier soviétique
sql: requête relationnel select
sri lanka: ceylan colombo tamoul thé
ssd: flash mobile rapide
stade sensori-moteur: permanence objet naissance
statistique: donnée moyenne échantillon médiane
stator: fixe immobile
statue: sculpter marbre bronze socle
steppe: herbe semi-aride mongolie nomade
sternum: thorax côte manubrium
stomate: gazeux transpiration ouverture
stoïcisme: dépendre épictète zénon
strabon: géographie géographe grec amasée
strasbourg: alsace parlement rhin européen
stratosphère: ozone ultraviolet couche
stratovolcan: explosif conique couche visqueux
stratège: militaire élu périclès
stroma: calvin fixation rubisco
stéroïde: cholestérol testostérone hormone noyau
subduction: plonger plaque fosse convergence
sublimation: solide gazeux directement pulsion
substantif: nom désigner genre déterminant
sucre: saccharose canne betterave sucré
suffixe: après fin radical terminaison
suisse: berne canton neutralité helvétique
suite arithmétique: ajouter raison différence
suite géométrique: multiplier raison quotient
sumériens: cunéiforme uruk mésopotamie
superficie: surface km2 hectare étendue
supraconducteur: résistance nul critique meissner
surmoi: interdit moral intérioriser
surrection: soulèvement relief montagne tectonique
surréalisme: breton inconscient automatique
suède: stockholm scandinave nobel suédois
symbole: représenter signe emblème lettre
symbolisme: mallarmé suggestion verlaine
synclinal: concave récent creux
synecdoque: partie inclusion désigner
synonyme: sens même proche mot
syntaxe: phrase ordre construction
syrie: damas alep assad palmyre
système d'exploitation: windows linux noyau matériel
système isolé: échange aucun énergie extérieur
système nerveux: influx neurone encéphale nerf
système nerveux central: encéphale moelle épinière
système nerveux périphérique: nerf ganglion crânien
système parasympathique: repos digestion ralentir vague
système sympathique: stress fuite accélérer noradrénaline
sécheresse: manque pluie aride déficit
sédiment: dépôt couche particule strate
séisme: magnitude épicentre faille richter secousse
sélection adverse: akerlof occasion qualité
sémantique: sens signification
sénat: indirect luxembourg collectivité
sénégal: dakar senghor gorée wolof
séparation des pouvoirs: montesquieu exécutif législatif judiciaire
sérotonine: humeur sommeil dépression
tangente: opposé adjacent toucher
taylor: scientifique chronométrage tâche organisation
taylorisme: chronométrage tâche division scientifique
temple: dieu sanctuaire culte colonne
tempérance: modération vertu plaisir cardinal
température: degré celsius thermomètre kelvin
tempête: vent violent rafale dépression
tendon: muscle attacher achille
tension: volt voltmètre potentiel borne dérivation
tension électrique: volt potentiel voltmètre borne
tep: positon tomographie traceur émission
tercet: trois vers
tesla: magnétique champ
thalamus: relais sensoriel diencéphale
thaïlande: bangkok siam bouddhisme roi
thermodynamique: chaleur entropie principe travail
thiers: commune versaillais 1871 président
thucydide: péloponnèse guerre historien stratège
thylakoïde: photochimique granum chlorophylle
thèbes: œdipe béotie karnak louxor
thèse: soutenir argument doctorat antithèse
théocratie: religieux dieu clergé
théophraste: botanique caractères plante lycée
théorie de la relativité: einstein espace-temps lumière 1905
théorie des jeux: nash stratégie prisonnier dilemme
théorème central limite: normal somme converger indépendant
théâtre: scène acteur pièce comédie tragédie
tibia: jambe interne genou cheville
tigre: rayure félin bengale mésopotamie
tirade: long réplique interruption
tissu: cellule épithélial conjonctif étoffe
tissu adipeux: graisse adipocyte réserve triglycéride
tissu conjonctif: matrice collagène fibroblaste soutien
tissu musculaire: contraction fibre myocyte mouvement
tissu épithélial: revêtement jointif glandulaire basal
titan: saturne méthane huygens atmosphère
toltèques: tula quetzalcoatl atlante mexique
tortue: carapace lent plastron reptile
torture: aveu souffrance infliger supplice
toulouse: garonne rose airbus capitole
traduction: ribosome codon protéine langue
tragédie: fatalité catharsis noble mort
traité: signer paix accord ratifier
transcription: arn polymérase adn noyau
transcriptome: arn ensemble expression transcrit
transept: croix nef perpendiculaire croisée
transformateur: élever abaisser tension
transformation réversible: équilibre entropie quasi-statique inverse
transistor: semi-conducteur amplifier interrupteur 1947 bell
transistor bipolaire: base collecteur émetteur npn
transistor à effet de champ: grille drain source canal
transport actif: atp gradient pompe
tremblement de terre: magnitude secousse faille épicentre
triangle isocèle: deux égal côté
triangle rectangle: droit hypoténuse pythagore
triangle équilatéral: trois égal côté
tribun de la plèbe: veto défendre inviolable
triceps: extenseur bras coude
triglycéride: glycérol trois gras adipeux
trisomie 21: chromosome surnuméraire down
troisième république: 1870 1940 ferry dreyfus
tronc: écorce arbre branche bois
tronc cérébral: bulbe pont vital respiration
troposphère: météorologique basse nuage
trou noir: horizon échapper lumière singularité
tsunami: vague séisme sous-marin côte
tuberculose: koch bcg bacille
tunisie: tunis bourguiba carthage jasmin
turbine: aube tourner alternateur vapeur
turin: piémont fiat savoie suaire
turing: enigma machine test calculabilité
turquie: ankara anatolie atatürk istanbul bosphore
tutelle: représenter tuteur protection
télescope: miroir observer astre hubble
télophase: reformer décondensation enveloppe
tétanos: toxine plaie contracture
uber: chauffeur vtc course application
ukraine: kiev tchernobyl crimée dniepr
unesco: patrimoine mondial culture éducation
unicode: universel écriture langue
union européenne: maastricht bruxelles euro commission membre
union soviétique: staline moscou 1991 communiste
uranium: fission 235 enrichi combustible
uranus: herschel septième 1781 incliné
urbanisation: ville croissance exode urbain
urine: rein vessie urée néphron
urss: staline soviétique 1922 1991 communiste
uruguay: montevideo plata 1930 gaucho
usufruit: jouir autrui substance
usus: utiliser usage servir
utilitarisme: bentham mill bonheur maximiser
utilité: satisfaction marginal consommateur préférence
utérus: endomètre embryon nidation grossesse
vache: lait bovin veau ruminant
vacuole: turgescence végétal réserve
valence: liaison électron couche externe
valeur ajoutée: intermédiaire différence richesse
vallée: creuser fond versant rivière
vandales: genséric 455 sac afrique
vapeur d'eau: gazeux évaporation humidité condenser
vaporisation: liquide gazeux ébullition
variable aléatoire: loi espérance valeur issue
variance: carré écart dispersion
variole: éradiquer jenner vaccine
vasari: vies peintre biographie offices
vassal: hommage suzerain fief fidélité
vatican: pape saint-pierre latran petit
vauban: fortification citadelle ingénieur siège
veblen: ostentatoire loisir consommation classe
vecteur: direction sens norme colinéaire
venise: doge lagune gondole sérénissime
vent: souffler air éolien rafale
verbe: action conjuguer temps infinitif
verrocchio: atelier léonard maître colleone
versailles: château louis glaces cour
versant: pente adret ubac vallée
vertu: bien vice milieu moral
vertèbre: colonne rachis disque
vertébré: colonne squelette vertèbre interne
vessie: urine stocker miction réservoir
vichy: pétain collaboration 1940 laval
vienne: autriche danube congrès 1815
viking: drakkar scandinave raid normand
vin: raisin vigne cépage vendange
vinci: joconde cène vitruve léonard amboise
viollet-le-duc: restauration carcassonne notre-dame flèche
virginie: jamestown richmond tabac 1607
virus: capside hôte obligatoire
vision: œil rétine vue lumière
vitamine: carence indispensable liposoluble scorbut
vitesse: distance temps parcourir durée
vitesse de la lumière: 300000 vide constante célérité
vivipare: placenta gestation utérus
vocabulaire: mot lexique terme langue
vodka: russie pologne distillation grain
volcan: lave magma éruption cratère
volcan bouclier: hawaï fluide pente mauna
volcanisme: magma éruption effusif explosif
volt: tension potentiel unité voltmètre
volta: pile 1800 zinc électrique
voltmètre: tension dérivation
volume: litre cube espace occuper
voyager: 1977 interstellaire sonde disque
voûte: berceau ogive clé couvrir
voûte d'ogives: gothique croisée nervure arc
végétal: photosynthèse chlorophylle autotrophe plante
vésuve: pompéi naples herculanum
washington: premier président indépendance yorktown
watt: puissance unité joule seconde
web: berners-lee hypertexte page cern
weber: bureaucratie protestant domination charismatique
western blot: protéine anticorps membrane électrophorèse
whisky: malt écosse orge distillation
winnicott: transitionnel mère suffisamment self
wisigoths: alaric 410 tolède vouillé
wyoming: cheyenne yellowstone rocheuses état
xylème: brut sève vaisseau
yellowstone: geyser wyoming 1872 supervolcan
youtube: vidéo chaîne 2005 partage
zeus: foudre olympe roi cronos
zinc: galvanisation laiton toiture
âme: immortel corps salut spirituel
âne: braire oreille bât mulet
ça: pulsion plaisir réservoir
ère tertiaire: cénozoïque mammifère alpes miocène
ébullition: bulle bouillir 100 vaporisation
écart-type: dispersion variance racine moyenne
échantillon: représentatif population prélever taille
échographie: ultrason sonde grossesse
éclair: décharge lumineux orage tonnerre
éclosion: œuf sortir incubation coquille
écluse: sas canal niveau bateau
économie: production richesse échange consommation rareté
économie d'échelle: unitaire coût baisse quantité
économie de marché: offre demande prix
économie planifiée: plan central soviétique
économétrie: statistique régression modèle estimation
écorce terrestre: croûte superficiel couche roche
écosystème: biotope biocénose interaction milieu
éducation: école enseignement élève instruction enfant
égalité: droit même devise égal
église: pape clergé catholique fidèle chrétien
égypte: nil caire pharaon pyramide suez
élasticité: variation prix demande déformation
élection: vote suffrage candidat scrutin urne
élection législative: député assemblée circonscription majorité
élection présidentielle: président quinquennat direct tour
électricité: courant électron charge circuit centrale
électrolyse: courant anode cathode décomposer
électromagnétisme: maxwell champ électrique magnétique
électron: négatif charge thomson orbitale couche
électronégativité: attirer doublet pauling
élevage: bétail troupeau bovin viande animal
élégie: plainte deuil mélancolie
éléphant: trompe défense ivoire pachyderme
émigration: quitter départ pays origine
émotion: peur joie colère affectif
énergie: joule travail conservation cinétique potentiel
énergie cinétique: vitesse mouvement carré masse
énergie d'ionisation: arracher électron gazeux
énergie fossile: charbon pétrole gaz épuisable
énergie hydraulique: barrage chute eau
énergie mécanique: somme cinétique potentiel
énergie nucléaire: fission uranium réacteur centrale
énergie potentielle: position hauteur altitude
énergie renouvelable: inépuisable reconstituer solaire
énergie éolienne: vent pale
éolienne: vent pale rotor mât
épargne: revenu consommer placement livret
épicentre: surface vertical foyer
épicurisme: plaisir ataraxie jardin
épidémie: contagion propagation peste maladie
épiphyse: extrémité spongieux mélatonine
épistémologie: science connaissance méthode
épopée: héros exploit long poème
équateur: latitude zéro hémisphère quito
équation: inconnue égalité résoudre solution
équilibre: stable compenser offre force
équilibre général: walras marché simultané arrow
équilibre partiel: marshall seul marché isolé
érosion: usure roche ruissellement vent relief
éruption: lave cendre volcan magma
éruption effusive: fluide coulée basaltique lave
éruption hawaïenne: fluide fontaine lave effusif
éruption volcanique: lave cendre magma cratère
étalon: mâle reproducteur cheval référence
état: souveraineté territoire monopole légitime
état de nature: hobbes antérieur hypothétique
état fédéral: fédéré partage autonomie
état-providence: protection social redistribution
états-unis: washington américain dollar 1776 fédéral
éthanol: alcool fermentation boisson éthylique
éthiopie: addis-abeba lucy négus abyssinie
éthique: morale bien valeur conduite
éthique déontologique: devoir kant règle intention
étoile: fusion briller astre supernova
étymologie: origine mot racine latin
évêque: diocèse cathédrale épiscopal mitre
île: entouré archipel insulaire mer
œil: vision rétine cornée iris cristallin
œsophage: estomac pharynx déglutition tube
œuf: coquille pondre jaune embryon ovipare
`;
