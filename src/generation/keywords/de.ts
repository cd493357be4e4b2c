import type { KeywordTable } from './KeywordIndex';

export const KEYWORDS: KeywordTable = `
1024: konrad salier königswahl
1054: schisma orthodox kirchenspaltung ostkirche
1066: hastings wilhelm normanne eroberung
1076: worms gregor bann
1077: canossa heinrich gregor bußgang
1088: bologna universität gründung
1095: urban clermont kreuzzug aufruf
1096: kreuzzug erster aufbruch judenpogrom
1098: zisterzienser cîteaux gründung
1099: jerusalem eroberung kreuzfahrer gottfried
1122: wormser konkordat investiturstreit ende
1147: zweiter kreuzzug bernhard
1152: barbarossa königswahl staufer
1156: privilegium minus herzogtum babenberger
117: trajan ausdehnung hadrian
1180: heinrich löwe gelnhausen
1187: saladin hattin jerusalem
1189: dritter kreuzzug löwenherz
1190: barbarossa ertrinken kreuzzug saleph
1204: konstantinopel plünderung vierter kreuzzug
1206: dschingis khan mongolen
1212: kinderkreuzzug nikolaus stephan
1214: bouvines philipp otto
1215: magna carta johann baron
122: hadrianswall britannien hadrian
1226: rimini orden bulle
1241: liegnitz mongolen schlesien
1248: kölner dom grundsteinlegung
1250: friedrich staufer tod interregnum
1254: interregnum konrad beginn
1258: bagdad mongolen abbasiden
1268: konradin hinrichtung neapel
1271: marco polo reise
1273: rudolf habsburg königswahl interregnum
1274: kadesch ramses hethiter
1278: marchfeld ottokar rudolf
1291: rütlischwur bundesbrief eidgenossenschaft uri akkon mamluken fall
1302: unam sanctam bonifaz
1309: avignon papst clemens
1315: morgarten schlacht eidgenosse habsburger
133: tiberius gracchus ackergesetz
1337: hundertjähriger eduard beginn
1346: crécy langbogen eduard
1347: pest schwarz tod seuche
1348: pest prag universität seuche
1356: golden bulle kurfürst königswahl
1358: jacquerie bauernaufstand frankreich
1365: universität wien rudolf
1368: ming dynastie hongwu
1370: stralsund frieden hanse
1378: abendländisches schisma gegenpapst
1386: sempach winkelried heidelberg universität
1389: amselfeld serben osmanen
1397: kalmarer union margarethe
14: augustus tod tiberius
1410: tannenberg orden polen
1414: konstanz konzil schisma sigismund
1415: hus verbrennung konstanz azincourt heinrich langbogen
1417: martin papstwahl konstanz
1419: hussitenkriege fenstersturz prag
1429: orléans jeanne belagerung
1431: jeanne rouen scheiterhaufen
1450: gutenberg buchdruck letter mainz
1453: konstantinopel eroberung osmane byzanz
1455: gutenberg bibel mainz rosenkriege york lancaster
146: karthago zerstörung korinth punisch
1469: isabella ferdinand heirat
1477: nancy kühne burgund
1479: kastilien aragon vereinigung
1485: bosworth tudor richard
1488: dias kap hoffnung
149: dritter punischer karthago
1492: kolumbus amerika entdeckung granada reconquista alhambra
1494: tordesillas vertrag spanien portugal
1495: reichsreform landfriede reichskammergericht worms
1497: cabot neufundland england
1498: vasco gama seeweg indien
1499: schwabenkrieg dornach basel
1500: cabral brasilien portugal
1504: david michelangelo florenz
1507: waldseemüller weltkarte amerika
1509: heinrich thronbesteigung tudor
1512: sixtinische michelangelo deckenfresko
1513: machiavelli fürst principe balboa pazifik panama
1515: marignano schlacht eidgenosse niederlage
1516: utopia morus thomas
1517: luther these wittenberg reformation
1519: magellan weltumsegelung karl cortés aufbruch
1520: bannandrohungsbulle luther christenmenschen
1521: worms reichstag luther reichsacht cortés tenochtitlan azteken
1522: septembertestament bibelübersetzung wartburg weltumsegelung
1523: zwingli zürich disputation
1524: bauernkrieg stühlingen beginn
1525: bauernkrieg müntzer artikel frankenhausen
1526: mohács süleyman ungarn
1527: sacco roma plünderung
1529: wien türkenbelagerung speyer protestation reichstag
1530: augsburger bekenntnis confessio melanchthon
1531: schmalkaldischer bund gründung
1532: carolina halsgerichtsordnung karl
1533: pizarro atahualpa inka
1534: anglikanisch suprematsakte heinrich lutherbibel übersetzung gesamtausgabe
1535: täuferreich münster ende
1540: jesuiten loyola orden
1541: calvin genf kirchenordnung
1543: kopernikus heliozentrisch weltbild vesalius anatomie fabrica
1545: trient konzil gegenreformation katholisch
1547: mühlberg schmalkaldischer karl iwan schreckliche zar
1555: augsburger religionsfriede cuius regio
1556: abdankung karl philipp
1558: elisabeth thronbesteigung england
1559: cateau-cambrésis frieden habsburg
1563: trient konzil abschluss
1564: shakespeare galilei geburt
1568: achtzigjähriger oranien aufstand
1569: mercator weltkarte projektion
1571: lepanto seeschlacht liga
1572: bartholomäusnacht hugenotte paris massaker
1579: utrechter union provinzen
1581: niederlande unabhängigkeit generalstaaten
1582: gregorianisch kalender kalenderreform papst
1587: maria stuart hinrichtung
1588: armada spanisch england elisabeth
1589: bourbonen heinrich navarra
1598: nantes edikt hugenotte heinrich
1600: giordano bruno scheiterhaufen east india company
1602: ostindien kompanie voc
1603: tokugawa shogunat edo
1605: quijote cervantes roman pulververschwörung fawkes parlament
1607: jamestown virginia kolonie
1608: protestantische union auhausen
1609: kepler planetengesetz fernrohr galilei
1610: galilei jupitermonde sidereus
1613: romanow michael zar
1614: napier logarithmen tafel
1616: shakespeare tod cervantes
1618: prager fenstersturz dreißigjährig beginn
1619: kepler harmonices planetengesetz
1620: mayflower pilgervater weiß berg pilgerväter plymouth bacon novum organum
1624: richelieu minister kardinal
1628: harvey blutkreislauf herz petition right parlament
1629: restitutionsedikt ferdinand kirchengut
1630: gustav adolf landung
1631: magdeburg tilly zerstörung
1632: lützen gustav adolf schlacht
1633: galilei prozess inquisition widerruf
1634: wallenstein eger ermordung
1635: prager frieden sachsen
1637: descartes discours methode
1641: descartes meditationen meditationes
1642: bürgerkrieg england cromwell rembrandt nachtwache gemälde
1643: torricelli barometer quecksilber
1644: qing mandschu peking
1648: westfälisch friede münster osnabrück
1649: karl hinrichtung cromwell commonwealth
1651: leviathan hobbes navigationsakte cromwell schifffahrt
1652: kapstadt riebeeck kapkolonie
1654: guericke halbkugeln vakuum
1659: pyrenäenfrieden spanien frankreich
1660: restauration stuart karl royal society gründung
1661: ludwig alleinherrschaft absolutismus mazarin
1665: hooke micrographia zelle
1666: brand london feuer
1675: fehrbellin kurfürst schweden
1676: rømer lichtgeschwindigkeit jupitermond
1679: habeas corpus akte
1682: versailles residenz hof
1683: wien türkenbelagerung kahlenberg sobieski
1685: potsdam edikt hugenotte fontainebleau toleranzedikt hugenotten
1687: newton principia gravitation axiom
1688: glorreich revolution oranien england
1689: bill rights parlament england
1694: bank england gründung
1697: zenta eugen osmanen
1699: karlowitz frieden osmanen
1700: nordischer krieg narva
1701: preußen königskrönung königsberg erbfolgekrieg
1703: petersburg peter gründung
1704: höchstädt marlborough eugen
1707: union schottland großbritannien
1709: poltawa peter schweden
1712: newcomen dampfmaschine bergwerk
1713: pragmatisch sanktion utrecht friede frieden erbfolgekrieg pragmatische erbfolge
1715: sonnenkönig ludwig tod
1717: schulpflicht preußen soldatenkönig
1719: robinson crusoe defoe
1721: nystad frieden russland
1724: kant geburt königsberg
1726: gulliver swift reisen
1735: linné systema naturae
1740: friedrich maria theresia schlesien
1742: celsius temperaturskala thermometer
1748: montesquieu geist gesetz gewaltenteilung
1749: goethe geburt frankfurt
1750: bach tod leipzig
1751: enzyklopädie diderot alembert
1752: franklin blitzableiter drachen
1755: lissabon erdbeben tsunami johnson wörterbuch dictionary
1756: siebenjährig krieg beginn preußen mozart geburt salzburg
1757: leuthen roßbach friedrich plassey clive bengalen
1759: schiller geburt marbach candide voltaire roman
1762: rousseau gesellschaftsvertrag katharina émile zarin thronbesteigung
1763: hubertusburg friede siebenjährig ende
1764: spinning jenny hargreaves
1765: stempelgesetz stamp kolonien
1766: cavendish wasserstoff entdeckung
1769: watt dampfmaschine patent arkwright napoleon geburt ajaccio
1770: cook australien botany beethoven geburt bonn
1772: polen teilung erste westpreußen emilia galotti lessing
1773: boston tea party tee
1774: werther goethe schulpflicht theresia priestley sauerstoff entdeckung schulordnung
1775: lexington concord unabhängigkeitskrieg
1776: unabhängigkeitserklärung usa jefferson kolonie smith wohlstand nationen
1777: saratoga burgoyne kapitulation
1779: nathan lessing ringparabel
1781: kant kritik vernunft toleranzpatent yorktown cornwallis kapitulation joseph österreich uranus herschel entdeckung
1782: räuber schiller mannheim
1783: paris friede unabhängigkeit montgolfier heißluftballon ballonfahrt
1784: kant aufklärung unmündigkeit beantwortung kabale liebe schiller
1785: cartwright webstuhl mechanischer coulomb drehwaage gesetz
1786: friedrich tod sanssouci goethe italienreise italien
1787: verfassung usa philadelphia konvent
1788: sydney sträflingskolonie australien kritik praktischen vernunft
1789: bastille revolution menschenrecht generalstände ballhausschwur washington präsident erster
1791: verfassung konstitutionell varennes gouges zauberflöte mozart tod frau bürgerin bill rights zusatzartikel flucht ludwig
1792: republik valmy koalitionskrieg nationalkonvent kanonade
1793: ludwig hinrichtung schreckensherrschaft jakobiner whitney egreniermaschine baumwolle
1794: robespierre sturz thermidor landrecht preußen allgemeines
1795: direktorium direktorialverfassung frankreich polen dritte teilung ewigen frieden kant
1796: jenner pockenimpfung kuhpocken impfung
1797: campo formio frieden
1798: helvetisch republik ägyptenfeldzug malthus helvetische schweiz bevölkerungsgesetz essay
1799: napoleon staatsstreich brumaire konsul rosette stein ägypten humboldt südamerika bonpland
1800: volta batterie säule
1801: lunéville frieden rheinufer
1803: reichsdeputationshauptschluss säkularisation mediatisierung mediation louisiana kauf jefferson
1804: napoleon kaiserkrönung code civil haiti unabhängigkeit dessalines tell schiller drama trevithick dampflokomotive schiene
1805: austerlitz trafalgar dreikaiserschlacht nelson seeschlacht schiller tod weimar
1806: rheinbund jena auerstedt reichsende kontinentalsperre
1807: oktoberedikt bauernbefreiung stein tilsit frieden preußen hegel phänomenologie geist fulton dampfschiff clermont
1808: faust städteordnung dalton goethe atomtheorie atommodell
1809: hofer tirol bergisel lamarck evolutionstheorie zoologique
1810: humboldt universität berlin
1811: abgb gesetzbuch österreich avogadro hypothese gase
1812: russlandfeldzug napoleon moskau beresina grimm hausmärchen märchen tauroggen yorck konvention
1813: völkerschlacht leipzig befreiungskrieg napoleon
1814: wiener kongress elba abdankung
1815: waterloo wiener kongress bund tambora vulkanausbruch sumbawa
1816: argentinien unabhängigkeit tucumán
1817: wartburgfest burschenschaft student draisine drais laufmaschine mannheim ricardo komparativ kostenvorteil
1818: frankenstein shelley roman marx geburt trier
1819: karlsbader beschluss zensur metternich bolívar großkolumbien boyacá
1820: ørsted elektromagnetismus kompassnadel
1821: helena napoleon tod griechenland aufstand unabhängigkeitskrieg mexiko unabhängigkeit iturbide
1822: champollion hieroglyphen entzifferung brasilien unabhängigkeit pedro
1823: monroe doktrin amerika
1824: beethoven neunte sinfonie carnot kreisprozess wärmekraftmaschine
1825: stockton darlington stephenson dekabristen aufstand russland braille blindenschrift punktschrift
1826: ohm gesetz widerstand
1827: brown molekularbewegung pollen beethoven tod wien
1828: wöhler harnstoff synthese organisch
1829: rocket stephenson rainhill
1830: julirevolution paris belgien bürgerkönig unabhängigkeit revolution
1831: faraday induktion beagle darwin reise
1832: hambacher fest goethe schloss tod faust
1833: sklaverei abschaffung empire
1834: zollverein deutsch landbote büchner hessische
1835: eisenbahn nürnberg fürth adler
1837: göttinger sieben viktoria protest victoria thronbesteigung königin morse telegraf schreibtelegraf
1838: schleiden zelltheorie pflanzen
1839: daguerre fotografie daguerreotypie goodyear vulkanisation kautschuk opiumkrieg china beginn
1840: briefmarke penny black waitangi maori vertrag
1841: deutschlandlied fallersleben helgoland
1842: nanking opiumkrieg hongkong mayer energieerhaltung wärmeäquivalent doppler effekt frequenz
1844: weberaufstand schlesisch weber heine
1845: hungersnot irland kartoffelfäule
1846: neptun galle entdeckung äthernarkose morton boston
1847: sonderbundskrieg schweiz dufour kanton kantone semmelweis kindbettfieber händedesinfektion
1848: märzrevolution paulskirche nationalversammlung manifest bundesverfassung marx engels bundesstaat schweiz goldrausch kalifornien sutter
1849: reichsverfassung kaiserkrone ablehnung rastatt
1850: olmütz punktation preußen
1851: weltausstellung london kristallpalast foucault pendel erdrotation
1852: napoleon kaiserreich zweites
1853: krimkrieg russland osmanen perry japan öffnung
1855: bessemer stahl konverter
1856: neandertaler fuhlrott fund
1857: sepoy aufstand indien bovary flaubert roman
1858: virchow zellularpathologie zelle
1859: darwin entstehung art solferino dunant schlacht
1860: garibaldi tausend sizilien
1861: sezessionskrieg bürgerkrieg italien lincoln leibeigenschaft russland alexander reis telefon friedrichsdorf
1862: bismarck ministerpräsident verfassungskonflikt eisen
1863: rotes kreuz lassalle gettysburg lincoln emanzipationsproklamation arbeiterverein adav london u-bahn untergrundbahn
1864: dänisch krieg schleswig genfer konvention verwundete internationale arbeiterassoziation london maxwell gleichungen elektromagnetismus
1865: mendel vererbung sklaverei lincoln kekulé benzol ringformel ermordung booth
1866: königgrätz preußen österreich dynamo siemens generator
1867: norddeutsch bund ausgleich ungarn kapital marx band nobel dynamit patent alaska kauf russland kanada dominion konföderation doppelmonarchie
1868: meiji restauration japan
1869: periodensystem mendelejew suezkanal meyer eröffnung lesseps miescher nuklein entdeckung eisenach bebel liebknecht
1870: sedan emser depesche französisch unfehlbarkeit vatikanisches konzil
1871: reichsgründung versailles kaiserproklamation kaiserreich pariser kommune aufstand
1873: gründerkrach börsenkrach gründerkrise dreikaiserabkommen schliemann priamos troja
1874: impressionisten ausstellung monet weltpostverein bern gründung
1875: gotha arbeiterpartei vereinigung meterkonvention paris urmeter
1876: telefon bell ottomotor viertakt otto viertaktmotor bayreuth festspiele ring little bighorn custer
1877: edison phonograph tonaufnahme
1878: sozialistengesetz berliner kongress bismarck balkan
1879: zweibund glühlampe edison wundt labor leipzig österreich bismarck
1880: kölner dom vollendung
1881: straßenbahn lichterfelde siemens
1882: koch tuberkulose dreibund erreger italien bündnis gotthardtunnel gotthardbahn eröffnung
1883: krankenversicherung sozialgesetzgebung bismarck arbeiter krakatau vulkanausbruch sundastraße zarathustra nietzsche sprach
1884: kongokonferenz kolonie unfallversicherung südwestafrika nullmeridian greenwich meridiankonferenz
1885: pasteur tollwut impfung
1886: benz automobil patent motorwagen freiheitsstatue einweihung york
1887: rückversicherungsvertrag bismarck russland michelson morley äther
1888: dreikaiserjahr wilhelm friedrich thronbesteigung brasilien sklaverei abschaffung
1889: rentenversicherung eiffelturm invalidität weltausstellung paris bismarck
1890: bismarck entlassung lotse kurs helgoland sansibar vertrag wounded knee sioux
1891: lilienthal gleitflug flugapparat rerum novarum leo erfurter programm spd
1892: cholera hamburg epidemie
1893: neuseeland frauenwahlrecht erstes schrei munch gemälde
1894: dreyfus affäre verurteilung
1895: röntgen strahlen kino lumière kinematograph effi briest fontane
1896: becquerel radioaktivität olympisch athen olympische coubertin herzl judenstaat zionismus adua äthiopien menelik
1897: thomson elektron platz sonne zionistenkongress basel herzl aspirin hoffmann bayer
1898: curie radium polonium flottengesetz faschoda sudan krise spanisch-amerikanischer kuba philippinen
1899: haager friedenskonferenz landkriegsordnung burenkrieg südafrika transvaal
1900: bgb planck quantenhypothese boxeraufstand china peking freud traumdeutung psychoanalyse zeppelin luftschiff bodensee
1901: nobelpreis blutgruppe landsteiner buddenbrooks blutgruppen entdeckung mann roman verleihung erstmals marconi funk atlantik australien commonwealth bund
1903: wright motorflug flugzeug bruder tour france radrennen bolschewiki menschewiki spaltung
1904: herero entente cordiale völkermord waterberg trotha frankreich russisch-japanischer port arthur
1905: einstein relativitätstheorie photoeffekt marokkokrise blutsonntag petersburg revolution brücke dresden kirchner norwegen unabhängigkeit union binet simon intelligenztest
1906: francisco erdbeben kalifornien algeciras konferenz marokko finnland frauenwahlrecht europa
1907: picasso demoiselles kubismus triple entente russland bakelit baekeland kunststoff
1908: bosnien annexion annexionskrise ford modell lizzie
1909: haber ammoniak synthese blériot ärmelkanal flug sørensen ph-wert skala
1910: mexikanische revolution madero
1911: rutherford atomkern amundsen südpol scott panthersprung agadir marokkokrise blauer reiter kandinsky supraleitung kamerlingh onnes xinhai china yat-sen
1912: titanic wegener kontinentalverschiebung balkankrieg eisberg untergang theorie balkanbund osmanisches
1913: bohr atommodell fließband ford montage federal reserve notenbank sacre strawinsky uraufführung
1914: sarajevo attentat weltkrieg julikrise panamakanal eröffnung kanal marne tannenberg hindenburg
1915: allgemein relativitätstheorie giftgas lusitania armenier völkermord osmanisches versenkung u-boot verwandlung kafka samsa ypern chlorgas
1916: verdun somme materialschlacht skagerrak sykes picot abkommen dada voltaire zürich osteraufstand dublin irland schlacht
1917: oktoberrevolution lenin kriegseintritt usa balfour deklaration heimstätte finnland unabhängigkeit russland
1918: novemberrevolution waffenstillstand abdankung frauenwahlrecht brest-litowsk frieden russland wilson vierzehn punkte spanische grippe pandemie tschechoslowakei masaryk gründung
1919: versailler vertrag weimarer verfassung spartakusaufstand bauhaus gropius weimar luxemburg liebknecht saint-germain österreich amritsar massaker indien ilo arbeitsorganisation gründung
1920: kapp putsch völkerbund generalstreik trianon ungarn vertrag prohibition alkoholverbot usa kelsen bundes-verfassungsgesetz österreich
1921: insulin banting best kronstadt nep lenin tractatus wittgenstein logico-philosophicus
1922: rapallo sowjetunion mussolini rathenau vertrag tutanchamun carter grab udssr gründung ulysses joyce roman irland freistaat
1923: hyperinflation hitlerputsch ruhrbesetzung rentenmark türkei atatürk lausanne rundfunk vox-haus radio
1924: dawesplan lenin reichsmark reparation tod stalin zauberberg mann roman surrealismus manifest breton broglie materiewellen dissertation
1925: locarno hindenburg stresemann reichspräsident pauli ausschließungsprinzip prinzip
1926: völkerbund beitritt schrödinger friedensnobelpreis wellengleichung wellenmechanik
1927: heisenberg unschärferelation arbeitslosenversicherung lindbergh atlantik alleinflug heidegger sein zeit metropolis lang film lemaître urknall expansion justizpalastbrand wien schattendorf
1928: penicillin fleming kellogg dreigroschenoper briand pakt brecht weill fünfjahresplan stalin industrialisierung
1929: weltwirtschaftskrise börsenkrach schwarz youngplan hubble expansion rotverschiebung lateranverträge vatikan mussolini remarque westen neues döblin alexanderplatz roman
1930: präsidialkabinett brüning notverordnung koalition salzmarsch gandhi indien pluto tombaugh entdeckung fußball weltmeisterschaft uruguay
1931: gödel unvollständigkeitssatz logik mandschurei japan mukden creditanstalt bankenkrise danatbank elektronenmikroskop ruska knoll
1932: neutron chadwick preußenschlag papen holodomor ukraine hungersnot huxley schöne welt positron anderson entdeckung
1933: machtergreifung hitler ermächtigungsgesetz reichstagsbrand roosevelt new deal
1934: röhm hindenburg führer dollfuß langer marsch mao februarkämpfe juliputsch popper logik forschung
1935: nürnberger rassengesetz wehrpflicht saarabstimmung nylon carothers dupont abessinien mussolini äthiopien richter magnitude erdbebenskala
1936: olympisch berlin rheinland spanisch keynes allgemeine theorie turing turingmaschine entscheidungsproblem
1937: guernica picasso condor hindenburg lakehurst luftschiff nanking massaker japan krebs citratzyklus entdeckung
1938: anschluss reichspogromnacht münchner abkommen kernspaltung hahn straßmann
1939: polen überfall weltkrieg nichtangriffspakt franco sieg bürgerkrieg
1940: westfeldzug frankreich luftschlacht vichy katyn massaker offiziere lascaux höhle entdeckung
1941: barbarossa sowjetunion pearl harbor zuse rechner japan atlantik-charta roosevelt churchill
1942: wannseekonferenz endlösung heydrich midway fermi kernreaktor chicago seeschlacht pazifik alamein rommel montgomery
1943: stalingrad weiße rose scholl flugblatt teheran konferenz stalin warschauer ghetto aufstand
1944: stauffenberg attentat normandie landung bretton woods währungssystem avery dna transformation
1945: kapitulation kriegsende hiroshima potsdamer uno nagasaki atombombe jalta konferenz krim charta francisco auschwitz befreiung januar arabische liga kairo
1946: nürnberger urteil sed zwangsvereinigung eniac röhrenrechner computer churchill eiserner vorhang unicef kinderhilfswerk gründung
1947: marshallplan truman doktrin bizone indien pakistan unabhängigkeit transistor bell bardeen gatt zollabkommen genf tagebuch anne frank
1948: währungsreform luftbrücke blockade menschenrecht israel staatsgründung gurion menschenrechte erklärung generalversammlung who weltgesundheitsorganisation gründung gandhi ermordung godse apartheid südafrika einführung shannon informationstheorie kommunikation
1949: grundgesetz bundesrepublik ddr gründung nato volksrepublik china mao europarat straßburg orwell roman 1984 beauvoir andere geschlecht rgw comecon wirtschaftshilfe
1950: koreakrieg schuman plan menschenrechtskonvention emrk europarat turing-test imitation intelligenz
1951: montanunion egks kohle stahl flüchtlingskonvention genfer flüchtling
1952: stalinnote lastenausgleich wiedergutmachung wasserstoffbombe elisabeth thronbesteigung königin eniwetok mike
1953: volksaufstand juni watson crick doppelhelix everest hillary norgay stalin tod moskau miller urey ursuppe panmunjom waffenstillstand korea
1954: bern wunder weltmeister pariser dien bien phu cern genf gründung
1955: bundeswehr warschauer pakt staatsvertrag neutralität österreich bandung konferenz blockfreie rosa parks montgomery salk polio impfstoff
1956: ungarn aufstand suezkrise entstalinisierung nasser verstaatlichung dartmouth intelligenz mccarthy chruschtschow geheimrede parteitag
1957: römisch vertrag ewg sputnik ghana nkrumah unabhängigkeit fortran backus ibm
1958: nasa raumfahrtbehörde gründung gaulle fünfte republik großer sprung mao schaltkreis kilby integrierter
1959: godesberger programm kuba castro revolution spd blechtrommel grass roman antarktisvertrag antarktis friedlich dalai lama tibet
1960: afrikanisch unabhängigkeit opec laser bagdad gründung maiman rubin afrikanisches jahr antibabypille pille zulassung efta freihandelsassoziation stockholm
1961: mauerbau berlin gagarin august wostok weltraum amnesty benenson gründung eichmann prozess jerusalem schweinebucht invasion kuba anwerbeabkommen türkei gastarbeiter
1962: kubakrise rakete kennedy spiegelaffäre algerien évian unabhängigkeit spiegel-affäre strauß augstein vatikanisches konzil johannes carson stummer frühling sturmflut hamburg schmidt
1963: élysée vertrag kennedy berliner king dream washington dallas attentat tereschkowa frau weltraum
1964: civil rights rassentrennung plo palästinensische gründung tonkin zwischenfall vietnam quarks gell-mann zweig
1965: hintergrundstrahlung penzias wilson moore gesetz transistoren
1966: große koalition kiesinger kulturrevolution mao garden
1967: sechstagekrieg ohnesorg herztransplantation stabilitätsgesetz israel sinai barnard kapstadt asean bangkok gründung magisches viereck
1968: studentenbewegung prager frühling notstandsgesetz zollunion binnenzölle ewg atomwaffensperrvertrag nichtverbreitung kernwaffen tet offensive vietnam king memphis ermordung
1969: mondlandung armstrong brandt arpanet vernetzung internet woodstock festival hippie unix thompson ritchie
1970: kniefall warschau ostvertrag brandt codd relationales datenbankmodell
1971: frauenstimmrecht honecker viermächteabkommen mikroprozessor intel 4004 schweiz abstimmung greenpeace vancouver gründung rawls theorie gerechtigkeit bangladesch unabhängigkeit pakistan nixon goldbindung dollar
1972: grundlagenvertrag olympia münchen misstrauensvotum club rome grenzen salt abm rüstungsbegrenzung
1973: ölkrise kippur fahrverbot bretton pinochet allende putsch jom krieg norderweiterung großbritannien dänemark
1974: guillaume rücktritt schmidt watergate nelkenrevolution portugal diktatur nixon lucy australopithecus äthiopien terrakottaarmee xian entdeckung
1975: ksze helsinki schlussakte vietnamkrieg saigon ende microsoft gates allen franco tod carlos
1976: apple jobs wozniak soweto schüler aufstand mao tod viererbande seveso dioxin unfall biermann ausbürgerung ddr
1977: raf herbst schleyer landshut voyager raumsonde start rsa rivest shamir charta havel tschechoslowakei
1978: camp david sadat louise brown retortenbaby wojtyła papst johannes deng reform öffnung
1979: doppelbeschluss afghanistan iran europawahl chomeini revolution direktwahl parlament thatcher premierministerin großbritannien harrisburg three mile
1980: solidarność grüne danzig streik pocken ausrottung who golfkrieg iran irak
1981: ibm ms-dos shuttle columbia erstflug griechenland beitritt
1982: kohl misstrauensvotum kanzler falklandkrieg argentinien thatcher
1983: volkszählungsurteil informationelle selbstbestimmung mullis pcr polymerase-kettenreaktion hiv montagnier entdeckung
1984: bhopal chemieunfall indien macintosh apple maus
1985: gorbatschow glasnost perestroika schengen ozonloch antarktis farman
1986: tschernobyl reaktor katastrophe challenger explosion raumfähre süderweiterung spanien portugal
1987: inf vertrag montreal protokoll fckw brundtland bericht nachhaltigkeit mittelstreckenraketen reagan intifada palästinenser gaza
1988: ipcc weltklimarat gründung
1989: mauerfall november montagsdemonstration friedlich berners-lee web cern tiananmen peking massaker kinderrechtskonvention kinderrechte uno exxon valdez alaska samtene revolution havel
1990: wiedervereinigung einheit oktober währungsunion hubble weltraumteleskop start mandela freilassung klerk kuwait irak einmarsch namibia unabhängigkeit nujoma
1991: sowjetunion auflösung golfkrieg hauptstadtbeschluss linux torvalds kernel ötzi gletschermumie fund slowenien kroatien unabhängigkeit
1992: maastricht vertrag rio agenda umweltkonferenz
1993: binnenmarkt union maastricht tschechoslowakei oslo rabin arafat teilung slowakei
1994: mandela apartheid ruanda völkermord tutsi nafta freihandelsabkommen mexiko eurotunnel ärmelkanal eröffnung
1995: srebrenica dayton wto beitritt österreich bosnien welthandelsorganisation gründung java sun programmiersprache
1996: dolly klonschaf rechtschreibreform klonen
1997: kyoto protokoll hongkong amsterdam rückgabe china asienkrise thailand baht deep blue kasparow vertrag
1998: schröder ezb rot grün karfreitagsabkommen nordirland belfast google page brin iss raumstation sarja zentralbank gründung
1999: euro buchgeld kosovokrieg einführung
2000: dotcom blase platzen grundrechtecharta nizza proklamation
2001: september terroranschlag trade center wikipedia wales enzyklopädie
2002: euro bargeld einführung elbehochwasser strafgerichtshof haag statut afrikanische union durban
2003: irakkrieg agenda humangenomprojekt saddam genom abschluss
2004: osterweiterung tsunami facebook sumatra seebeben zuckerberg gründung
2005: merkel kanzlerin hartz benedikt katrina hurrikan orleans
2006: pluto zwergplanet iau
2007: iphone lissabon bulgarien rumänien apple smartphone beitritt
2008: finanzkrise lehman obama bankenkrise wahl präsident kosovo unabhängigkeit serbien
2009: lissabon vertrag schuldenbremse inkrafttreten bitcoin nakamoto blockchain
2010: griechenland eurokrise rettungsschirm deepwater horizon ölpest haiti erdbeben port-au-prince
2011: fukushima atomausstieg arabisch frühling südsudan unabhängigkeit juba arabischer mubarak
2012: higgs boson cern crispr charpentier doudna
2013: snowden nsa überwachung kroatien beitritt franziskus papst benedikt
2014: krim annexion maidan weltmeister
2015: pariser klimaabkommen flüchtlingskrise mindestlohn gravitationswellen ligo nachweis agenda nachhaltigkeitsziele sdg
2016: brexit referendum trump austritt alphago sedol
2018: dsgvo datenschutz grundverordnung
2019: notre-dame brand paris
202: zama scipio hannibal
2020: corona pandemie lockdown brexit
2021: ahrtal flut hochwasser
2022: ukraine angriffskrieg russland zeitenwende chatgpt openai chatbot
2023: finnland nato beitritt atomausstieg kernkraftwerke abschaltung
2024: schweden nato beitritt
212: caracalla bürgerrecht antoniniana
216: cannae hannibal schlacht niederlage
218: hannibal alpen elefant punisch
221: qin shihuangdi reichseinigung
241: punischer sizilien ägatische
264: punisch krieg karthago sizilien
27: augustus prinzipat octavian kaiserzeit
284: diokletian kaiser dominat
287: hortensia ständekämpfe plebiszit
30: kleopatra tod ägypten
303: christenverfolgung diokletian edikt
31: actium octavian antonius
312: milvische brücke konstantin
313: konstantin mailand toleranz christentum
322: aristoteles tod chalkis
323: alexander tod babylon diadoche
325: nicäa konzil glaubensbekenntnis arianismus
330: konstantinopel hauptstadt konstantin
331: gaugamela dareios alexandria
333: issos alexander dareios schlacht
336: alexander thronbesteigung philipp
338: chaironeia philipp makedonien
356: alexander geburt pella
371: leuktra theben epaminondas
375: hunne völkerwanderung beginn gote
378: adrianopel valens goten
380: theodosius staatsreligion christentum edikt
387: platon akademie gründung
395: reichsteilung westrom ostrom theodosius
399: sokrates tod prozess schierlingsbecher
404: kapitulation athen peloponnesischer
410: alarich westgote plünderung rom
415: sizilienexpedition alkibiades syrakus
42: philippi brutus cassius
429: perikles tod seuche
43: triumvirat lepidus octavian claudius britannien eroberung
431: peloponnesisch krieg sparta athen
44: caesar ermordung iden brutus
447: parthenon baubeginn akropolis
450: zwölftafelgesetz rom decemvirn
451: katalaunische attila aetius chalkedon konzil naturen
455: vandalen geiserich plünderung
46: julianischer kalender caesar
476: weströmisch untergang odoaker romulus
478: attischer seebund delos
479: plataiai pausanias perser
48: pharsalos pompeius caesar
480: salamis thermopylen xerxes seeschlacht
49: rubikon caesar bürgerkrieg
490: marathon perser schlacht miltiades
493: theoderich ravenna odoaker
496: chlodwig zülpich alemannen
500: ionischer aufstand milet
508: kleisthenes reformen phylen
509: römisch republik könig vertreibung
52: alesia vercingetorix caesar
525: kambyses ägypten perser
527: justinian kaiser byzanz
529: benedikt montecassino kloster akademie
537: hagia sophia justinian
539: kyros babylon eroberung
568: langobarden italien alboin
58: gallischer caesar helvetier
587: nebukadnezar jerusalem exil
594: solon reformen athen
60: triumvirat pompeius crassus
612: ninive assyrer fall
618: tang dynastie china
621: drakon gesetze athen
622: hidschra mohammed medina mekka
63: catilina verschwörung cicero
632: mohammed tod kalif bakr
64: brand rom nero
661: umayyaden damaskus kalifat
70: tempel jerusalem titus
711: maure gibraltar spanien westgote
73: spartacus sklavenaufstand capua
732: tours poitiers martell araber
750: abbasiden kalifat umayyaden
751: pippin karolinger könig merowinger
753: rom gründung romulus remus
754: bonifatius tod friesen
768: karl könig franken
772: sachsenkriege irminsul karl
774: langobardenreich karl pavia
776: olympisch spiel olympia erste
79: vesuv pompeji ausbruch herculaneum
793: lindisfarne wikinger überfall
80: kolosseum einweihung titus
800: karl kaiserkrönung rom leo
814: karl tod aachen ludwig karthago gründung phönizier
82: sulla diktatur proskriptionen
842: straßburger eide ludwig
843: verdun vertrag teilung frankenreich
9: varusschlacht arminius teutoburger legion
910: cluny kloster gründung
911: konrad königswahl forchheim
919: heinrich könig sachse ottone
933: riade heinrich ungarn
936: otto aachen krönung
955: lechfeld otto ungarn schlacht
962: otto kaiserkrönung heilig reich
987: hugo capet kapetinger
996: ostarrichi urkunde österreich erwähnung
abgb: österreich 1811 1812 zivilrecht
ablass: sündenstrafe tetzel fegefeuer erlass
ableitung: steigung tangente änderungsrate
absolut armut: existenzminimum dollar grundbedürfnis tag
absolut mehrheit: hälfte mehr
absolut monarchie: uneingeschränkt ludwig gottesgnadentum
absolut nullpunkt: 273 kelvin tiefste temperatur
absolutismus: ludwig versailles uneingeschränkt sonnenkönig
abstraktionsprinzip: verpflichtungsgeschäft verfügungsgeschäft unabhängig
acetylcholin: endplatte muskel parasympathikus
actinoid: radioaktiv uran plutonium
adaptiv immunabwehr: spezifisch erworben lymphozyt gedächtnis
addition: summe plus doppelbindung anlagerung
adel: zweiter stand privileg geburt
adenin: thymin purin atp uracil
adenosintriphosphat: energieträger phosphat adp energiewährung
adjektiv: eigenschaft steigern komparativ wiewort
adrenalin: nebennierenmark stress flucht
aerosol: schwebeteilchen rauch nebel
afghanistan: kabul taliban hindukusch paschtune
afrika: sahara nil kilimandscharo kongo
aids: hiv immunschwäche erworben opportunistisch
akkommodation: schema anpassen linse
akku: wiederaufladbar sekundärzelle laden lithium
akkusativ: wen vierter direkt
aktie: anteil dividende börse grundkapital
aktiengesellschaft: vorstand aufsichtsrat hauptversammlung grundkapital
aktionspotential: schwelle alles nichts
aktiv transport: atp gegen pumpe
aktiv wahlrecht: wählen stimme abgeben
aktiv zentrum: substrat binden schlüssel schloss
aktivierungsenergie: starten katalysator barriere übergangszustand
akustik: schall ton hören
albedo: rückstrahlvermögen reflexion schnee reflektieren
aldehyd: fehling tollens endständig alkanal
aldosteron: natrium rückresorption nebennierenrinde
alge: wasser tang phytoplankton thallus
algebra: gleichung variable struktur
alkalimetall: natrium kalium lithium erste
alkohol: hydroxygruppe ethanol alkanol
alkoholisch gärung: hefe ethanol anaerob kohlenstoffdioxid
alkylierung: alkylgruppe friedel crafts halogenalkan
allgemein relativitätstheorie: gravitation krümmung raumzeit 1915
alliierte: siegermacht verbündete besatzungszone usa
alliteration: anlaut anfangsbuchstabe gleich
alpen: hochgebirge blanc zugspitze faltengebirge
alphastrahlung: heliumkern papier reichweite
altsteinzeit: jäger sammler faustkeil
aluminium: bauxit leichtmetall schmelzflusselektrolyse eloxal
alzheimer-krankheit: amyloid demenz plaque
amalgam: quecksilber zahnfüllung plombe
aminogruppe: nh2 basisch stickstoff amin
aminosäure: baustein protein aminogruppe carboxygruppe
ammoniak: haber bosch nh3 stechend
ampere: stromstärke strom basiseinheit
amphibie: kaulquappe laich feucht
ampholyt: säure base sowohl wasser
amplitude: maximal auslenkung lautstärke
amtsgericht: unterste einzelrichter streitwert
amygdala: angst emotion furcht
amylase: stärke speichel maltose
amylopektin: verzweigt stärke verzweigung unlöslich
amylose: unverzweigt helix iod spirale
anabolismus: aufbau körpereigen synthese
analysis: grenzwert ableitung integral
anaphase: chromatide trennen pol
anapher: wiederholung satzanfang versanfang
android: google linux smartphone betriebssystem
anekdote: pointe persönlichkeit begebenheit kurz
angebot: verkäufer anbieter produzent verkaufen
angemessenheit: abwägung zumutbar verhältnis
angststörung: phobie panik furcht vermeidung
anilin: aminobenzol farbstoff nitrobenzol amin
anion: negativ anode aufnahme elektronenüberschuss
anleihe: festverzinslich schuldverschreibung kupon fremdkapital
anode: oxidation anion pluspol abgeben
antagonist: gegenspieler gegner held
antarktis: südpol pinguin eisschild amundsen
anthropologie: mensch menschenkunde wesen menschwerdung
antibiotikum: bakterium penicillin resistenz fleming
antigen: körperfremd epitop oberfläche auslösen
antike: grieche römer altertum polis
antikörper: immunglobulin plasmazelle binden antigen
antisemitismus: jude judenfeindschaft hass
antwerpen: schelde diamant hafen rubens
anämie: blutarmut hämoglobin eisenmangel blässe
aorta: größte linke körperkreislauf
apoptose: programmiert caspase zelltod
apple: iphone jobs ios macintosh
aquin: scholastik summa gottesbeweis dominikaner
arbeit: kraft weg joule verrichten
arbeitslosigkeit: friktionell strukturell konjunkturell saisonal
arbeitsrecht: arbeitnehmer arbeitgeber kündigung tarifvertrag
arbeitsspeicher: ram flüchtig temporär hauptspeicher
arbeitsteilung: spezialisierung produktivität stecknadel smith
archaeen: extremophil methanbildner domäne prokaryot
archaeopteryx: urvogel solnhofen brückentier
archäologie: ausgrabung fund überrest schliemann
argentinien: buenos aires pampa patagonien
argon: schutzgas luft häufigste
aristokratie: adel beste herrschaft wenige
aristoteles: nikomachisch syllogismus alexander lykeion mitte
arithmetisch folge: differenz konstant addieren
aromat: benzol delokalisiert hückel ring
arpanet: vorläufer 1969 internet verteidigungsministerium
array: index fest element
art: fruchtbar nachkomme fortpflanzungsgemeinschaft
arterie: herz weg schlagader sauerstoffreich
arteriosklerose: plaque ablagerung gefäßwand
arthrose: knorpel verschleiß gelenk
ascii: 128 sieben zeichen
asien: himalaya größte china bevölkerungsreich
assoziativgesetz: klammer verbindungsgesetz gruppieren
asthenosphäre: plastisch zähflüssig gleiten
asthma: anfall atemnot allergisch
astronomie: stern himmelskörper planet teleskop
astronomisch einheit: abstand erde sonne
athen: akropolis demokratie perikles attika
atlantik: golfstrom amerika zweitgrößte mittelatlantisch
atmosphäre: lufthülle gashülle stickstoff troposphäre
atmungskette: elektronentransport nadh protonengradient atp
atom: kern hülle unteilbar element
atomhülle: elektron negativ schale leer
atomkern: proton neutron positiv rutherford
atp: energieträger phosphat adp energiewährung
atp-synthase: protonengradient rotor adp
aufklärung: vernunft kant unmündigkeit verstand
auftrieb: archimedes verdrängt schwimmen flüssigkeit
auftriebskraft: archimedes verdrängt oben flüssigkeit
augsburg: fugger religionsfrieden 1555 bekenntnis
auktorial erzähler: allwissend kommentieren überblick
australien: canberra aborigine outback sydney
australopithecus: lucy aufrecht vormensch
autoimmunerkrankung: körpereigen angreifen fehlgeleitet rheuma
autonomie: selbstbestimmung selbstgesetzgebung wille
axon: weiterleiten lang aktionspotential
azidose: übersäuerung blut absinken
azteken: tenochtitlan cortés montezuma
b-lymphozyt: antikörper plasmazelle knochenmark humoral
b-zelle: antikörper plasmazelle knochenmark humoral
baden-württemberg: stuttgart schwarzwald neckar
bakterie: prokaryot einzellig murein antibiotikum
bakterienchromosom: ringförmig nukleoid frei dna
bakteriophage: virus bakterium befallen lytisch
bakterium: prokaryot einzellig murein antibiotikum
ballade: erzählgedicht dramatisch erlkönig
bangladesch: dhaka gangesdelta bengalisch
bank: kredit einlage konto zins
barock: prunk vanitas bach rubens
basalt: dunkel lava säule
base: protonenakzeptor proton aufnehmen hydroxidion
basel: rhein pharma konzil dreiländereck
bauchspeicheldrüse: insulin langerhans verdauungsenzym
bauxit: aluminium erz tonerde
bayern: münchen freistaat wittelsbacher csu
beaufortskala: windstärke orkan zwölf
beck: risikogesellschaft individualisierung kognitiv triade
bedürfnis: mangel wunsch maslow befriedigung
behaviorismus: watson reiz beobachtbar
belarus: minsk lukaschenko weißrussisch
belgien: brüssel flandern wallonien antwerpen
bentham: utilitarismus glück panoptikum kalkül
benzol: aromat ring kekulé c6h6
berlin: hauptstadt mauer spree reichstag
bernoulli-gleichung: strömung druck geschwindigkeit statisch
berufung: tatsache rechtsmittel instanz beweisaufnahme
beschleunigung: geschwindigkeitsänderung änderung geschwindigkeit zeit
besitz: tatsächlich herrschaft sache 854
betastrahlung: elektron aluminium neutron
beton: zement kies sand druckfest
betrag: abstand null vorzeichen absolut
betriebsrat: mitbestimmung belegschaft betrieb
betriebssystem: windows linux ressource verwalten
betriebswirtschaftslehre: unternehmen rechnungswesen marketing management
beugung: spalt hindernis huygens gitter
beuteltier: känguru australien beutel
bewegungsenergie: kinetisch geschwindigkeit quadrat masse
bgb: 1900 zivilrecht schuldrecht sachenrecht
biber: damm burg fällen
biedermeier: häuslich idylle rückzug
bildungsenthalpie: element mol standardbedingung null
bildungsroman: entwicklung wilhelm meister
billion: zwölf tausend milliarde null
binärsystem: zwei null eins
biologie: lebewesen leben botanik zoologie
biom: großlebensraum klimazone vegetation tundra
biosphäre: gesamtheit ökosystem belebt leben
biotop: lebensraum abiotisch unbelebt standort
biozönose: lebensgemeinschaft gesamtheit lebewesen biotisch
bip: wert inland ware dienstleistung
bip-deflator: nominal real preisindex quotient
bit: kleinste null eins
biuret-reaktion: protein violett peptidbindung
blankvers: reimlos fünfhebig jambus
blei: schwermetall giftig abschirmung
bleiakku: autobatterie schwefelsäure bleidioxid starterbatterie
blutdruck: systolisch diastolisch mmhg hypertonie
bluthochdruck: 140 mmhg erhöht
blutkreislauf: herz arterie vene harvey
blutplasma: flüssig zellfrei albumin fibrinogen
blutplättchen: gerinnung wundverschluss blutstillung
blüte: staubblatt stempel bestäubung fruchtknoten
bohr: atommodell schale bahn 1913
bolivien: sucre paz titicacasee altiplano
boolean: wahr falsch zwei
bourdieu: habitus kapital kulturell unterschied
bourgeoisie: besitzbürgertum produktionsmittel kapitalist herrschend
bradykardie: langsam herzschlag
brandenburg: potsdam spreewald havel mark
brasilien: brasília amazonas portugiesisch rio
braunkohle: tagebau lausitz tertiär
brechung: grenzfläche lot medium
breitengrad: äquator parallel nördlich südlich
bremen: weser stadtstaat roland stadtmusikant
brennpunkt: parallel strahl schneiden fokus
brennstoffzelle: wasserstoff sauerstoff strom membran
brennweite: abstand linse brennpunkt dioptrie
brennwert: kondensationswärme kondensation wasserdampf oberer
brom: flüssig braun rotbraun entfärbung
bronze: kupfer zinn glocke
bronzezeit: zinn nebra himmelsscheibe
bruch: zähler nenner kürzen erweitern
bruttoinlandsprodukt: wert inland ware dienstleistung
brüssel: belgien kommission nato
buchdruck: gutenberg letter beweglich mainz
buddhismus: nirwana siddhartha achtfach erleuchtung
bulgarien: sofia balkan kyrillisch
bundesarbeitsgericht: erfurt arbeitsrecht oberste
bundesgerichtshof: karlsruhe revision ordentlich
bundeskanzler: richtlinienkompetenz regierungschef richtlinie
bundespräsident: staatsoberhaupt bundesversammlung repräsentativ
bundesrat: länder landesregierung zustimmung
bundesregierung: kanzler minister kabinett richtlinienkompetenz
bundesrepublik deutschland: 1949 grundgesetz bonn adenauer
bundesstaat: gliedstaat föderal gesamtstaat
bundestag: abgeordnete kanzlerwahl zweitstimme gesetz
bundesverfassungsgericht: karlsruhe verfassungsbeschwerde hüter normenkontrolle
bundesverwaltungsgericht: leipzig verwaltungsgerichtsbarkeit oberste
byte: acht 256 zeichen
byzantinisch reich: konstantinopel oströmisch justinian 1453
byzanz: konstantinopel oströmisch justinian 1453
böhmen: prag tschechien hussit moldau
börse: wertpapier kurs aktie handel
cache: zwischenspeicher schnell puffer
calcium: knochen kalk
caldera: einsturz kessel magmakammer
candela: lichtstärke basiseinheit kerze
carbonsäure: carboxygruppe cooh essigsäure alkansäure
cassirer: symbolisch form neukantianismus symbol
cellulose: zellwand pflanzlich faser papier
chalkogen: erzbildner sauerstoff schwefel sechste
chatelier: zwang gleichgewicht prinzip ausweichen
chemie: stoff reaktion stoffumwandlung element
chemisch element: reinstoff atomsorte zerlegbar protonenzahl
chemisch gleichgewicht: hinreaktion rückreaktion dynamisch reversibel
chemotaxi: konzentrationsgefälle lockstoff bewegung chemisch
chile: santiago atacama kupfer
china: peking jangtse mauer mao
chitin: exoskelett insekt pilz panzer
chlor: gelbgrün desinfektion kochsalz bleichen
chlorophyll: grün blattfarbstoff absorbieren magnesium
chloroplast: photosynthese chlorophyll thylakoid grün
cholera: trinkwasser durchfall vibrio
cholesterin: steroid ldl arteriosklerose
christentum: jesus bibel kreuz auferstehung
chromatin: histon dna verpackt
chromatisch aberration: farbsaum dispersion wellenlänge farbfehler
chromatographie: stationär mobil phase trennverfahren
chromoplast: carotinoid blüte farbe
chromosom: chromatid centromer histon
cicero: redner catilina konsul republik
cirrus: federwolke eiskristall hoch faserig
citratzyklus: acetyl-coa oxalacetat matrix
co: giftig unvollständig hämoglobin geruchlos
co2: treibhausgas kalkwasser ausatmen emission
codon: triplett drei mrna aminosäure
common law: präzedenzfall england fallrecht
compiler: übersetzen quellcode maschinencode programmiersprache
copd: rauchen chronisch emphysem
corioliskraft: erdrotation ablenkung rechts nordhalbkugel
cortisol: nebennierenrinde stress entzündungshemmend
coulomb: ladung amperesekunde elektrizitätsmenge
cranach: maler wittenberg lutherporträt hofmaler
crossing-over: stückaustausch homolog prophase chiasma
css: gestaltung layout stylesheet
cumulus: haufenwolke quellwolke schönwetter thermik
cyanobakterie: blaualge photosynthese sauerstoff stromatolith
cystein: schwefel disulfidbrücke thiol
cytoplasma: grundsubstanz cytosol zellplasma organell
cytosin: guanin pyrimidin drei paaren
dampfmaschine: watt kolben kessel
darm: zotte resorption verdauung nährstoff
darwin: evolution selektion galapagos 1859
dateisystem: verzeichnis datei ntfs
datenbank: tabelle sql abfrage datensatz
dativ: wem dritter indirekt
ddr: sed mauer stasi honecker
debugger: fehler haltepunkt schrittweise
deduktion: allgemein ableiten zwingend
definitionsmenge: einsetzen zulässig x-wert
deflation: sinken preisniveau rückgang fallend
dekantieren: abgießen bodensatz überstand
demokratie: volk wahl volksherrschaft mehrheit
denaturierung: hitze protein struktur gerinnen
dendrit: empfangen verzweigt aufnehmen
depolarisation: natrium einstrom positiv
depression: niedergeschlagenheit antrieb stimmung interessenverlust
descartes: cogito zweifel dualismus denken
desoxyribonukleinsäure: doppelhelix erbinformation thymin watson
desoxyribose: dna zucker pentose fehlen
destillation: siedetemperatur verdampfen kühler
destruent: zersetzer abbauen tot mineralisieren
determinismus: vorherbestimmt ursache festgelegt
deuterium: schwer neutron wasser
deutsch bund: 1815 staatenbund frankfurt
deutschland: berlin bundestag bundesland wiedervereinigung
diabetes: insulin blutzucker zuckerkrankheit bauchspeicheldrüse
diagnose: feststellung krankheit befund symptom
dialektik: these antithese synthese hegel
diamant: hart tetraeder härte schmuck
diastereomer: stereoisomer spiegelbild epimer stereozentrum
diastole: erschlaffung füllung entspannung
dichte: masse volumen kubikzentimeter quotient
dickdarm: wasser eindicken darmflora
diderot: enzyklopädie encyclopédie alembert herausgeber
dienstleistung: immateriell tertiär sektor lagerbar
dieselmotor: selbstzündung verdichtung einspritzen
differenz: subtraktion minuend subtrahend minus
diffusion: konzentrationsgefälle ausgleich eigenbewegung
diktatur: alleinherrschaft unterdrückung zensur uneingeschränkt
direkt demokratie: volksabstimmung referendum schweiz unmittelbar
disaccharid: zweifachzucker saccharose lactose maltose
disinflation: verlangsamung inflationsrate rückgang langsamer
diskriminierung: benachteiligung ungleichbehandlung herkunft geschlecht
diskursethik: habermas apel konsens
dispersion: prisma wellenlänge brechung spektralfarbe
dispositiv recht: abdingbar abweichen vereinbarung
disproportionierung: gleichzeitig oxidiert reduziert mittlere
distributivgesetz: ausmultiplizieren ausklammern verteilungsgesetz
disulfidbrücke: cystein schwefel kovalent tertiärstruktur
dividende: gewinnausschüttung aktionär gewinnanteil ausschütten
division: teilen quotient divisor
divisor: teilen durch null
dna: doppelhelix erbinformation thymin desoxyribose
dna-polymerase: nukleotid primer replikation
dns: doppelhelix erbinformation domain namensauflösung
doline: trichter einsturz karst
domäne: höchste archaee bakterium eukaryot
dopamin: belohnung parkinson antrieb
doppelbindung: alken ungesättigt ethen addition
doppelhelix: watson crick strang gewunden
down-syndrom: trisomie dreifach
drama: bühne akt dialog tragödie
drehimpuls: pirouette trägheitsmoment erhaltung drall
drehmoment: hebelarm newtonmeter kraft drehachse
dreifachbindung: alkin ethin drei
dreifelderwirtschaft: brache wintergetreide sommergetreide
dresden: frauenkirche elbe zwinger sachsen
druck: pascal kraft fläche bar
dsm-5: amerikanisch apa psychisch manual
dualismus: zwei körper geist
durchmesser: doppelt radius sehne mittelpunkt
durchschnitt: summe anzahl arithmetisch mittel
duroplast: engmaschig vernetzt hart zersetzen
dänemark: kopenhagen jütland grönland seeland
dünndarm: zotte resorption nährstoff
e-mail: elektronisch post smtp postfach
ebbe: sinken ablaufend niedrigwasser fallen
edelgas: reaktionsträge helium neon argon
edukt: ausgangsstoff links reaktionspfeil reaktant
eierstock: follikel eisprung östrogen
eigenkapital: vermögen schuld eigentümer reinvermögen
eigentum: rechtlich herrschaft sache 903
eileiter: befruchtung flimmerhärchen transport
einheitsstaat: zentralistisch frankreich zentralregierung
einkommensteuer: progressiv direkt grundfreibetrag lohnsteuer
einstein: relativitätstheorie photoeffekt 1905 raumzeit
einzeller: pantoffeltierchen amöbe einzig protist
eisberg: kalben schwimmen titanic abbrechen
eisen: rost stahl hochofen hämoglobin
eisenzeit: kelten hallstatt latène
eiszeit: gletscher pleistozän vergletscherung mammut
eiweiß: aminosäure protein baustoff gerinnen
eizelle: weiblich eierstock eisprung befruchtung
elastisch stoß: kinetisch erhalten billard
elastisch verformung: zurückkehren ursprünglich hooke reversibel
elastizitätsmodul: spannung dehnung steifigkeit hooke
elastomer: weitmaschig elastisch gummi dehnbar
elbe: hamburg dresden riesengebirge cuxhaven
elegie: klage distichon trauer
elektrisch feld: ladung feldstärke kondensator probeladung
elektrisch ladung: coulomb positiv negativ elektroskop
elektrisch leitfähigkeit: siemens strom ladungsträger kehrwert
elektrisch spannung: volt potentialdifferenz voltmeter pol
elektrolyse: strom zerlegung erzwungen elektrode
elektromagnet: spule eisenkern strom abschaltbar
elektromagnetisch welle: hertz maxwell lichtgeschwindigkeit vakuum
elektron: negativ hülle schale thomson
elektronegativität: anziehen bindungselektron pauling fluor
elektronenaffinität: aufnahme elektron energie anion
elektronenhülle: negativ schale orbital kern
elektrophil: elektronenmangel elektronenliebend positiv angreifen
elektrophil substitution: aromat benzol ersetzen sigmakomplex
elementarladung: kleinste millikan coulomb elektron
embryo: keim frühstadium organanlage woche
emotion: gefühl freude wut angst
empirismus: erfahrung locke hume
emulsion: milch tröpfchen
enantiomer: spiegelbild chiral bild optisch
endemie: dauerhaft gebiet ständig
endmoräne: wall vorstoß eisrand
endogamie: heirat innerhalb gruppe kaste
endoplasmatisch retikulum: rau glatt kanalsystem
endozytose: aufnahme einstülpung vesikel
energie: joule erhaltung arbeit fähigkeit
england: london themse tudor anglikanisch
eniac: röhre eckert mauchly
enteignung: entzug entschädigung allgemeinwohl eigentum
entfremdung: marx arbeit arbeiter produkt
enthalpie: wärme konstant druck reaktionswärme
entropie: unordnung hauptsatz zunehmen irreversibel
entwicklungsland: armut niedrig analphabetismus unterernährung
entwicklungspsychologie: lebensspanne piaget kindheit veränderung
enzym: biokatalysator substrat aktivierungsenergie katalysieren
epidemie: örtlich zeitlich häufung
epidermis: oberhaut äußerste cuticula abschlussgewebe
epik: erzählend erzähler prosa
epikureismus: lust seelenruhe garten
epilepsie: anfall krampf entladung
episch theater: brecht verfremdung distanz
episodisch gedächtnis: erlebnis persönlich autobiografisch
epithelgewebe: oberfläche auskleiden basalmembran
epizentrum: erdoberfläche senkrecht oberhalb herd
epos: vers held homer
erasmus: rotterdam torheit humanist lob
erbrecht: nachlass testament erblasser
erdalkalimetall: magnesium calcium zweite barium
erdatmosphäre: lufthülle gashülle stickstoff troposphäre
erdbeben: erschütterung seismograph richterskala platte
erdbebenherd: hypozentrum tiefe ausgangspunkt bruch
erde: planet dritte mond blau
erdgas: methan pipeline fossil gasförmig
erdkern: eisen nickel magnetfeld
erdkruste: äußerste ozeanisch kontinental dünn
erdmantel: konvektion 2900 asthenosphäre zähflüssig
erdöl: raffinerie benzin destillation opec
erforderlichkeit: milder mittel gleich
erhard: marktwirtschaft sozial wirtschaftswunder wohlstand
erkenntnistheorie: wissen epistemologie erkennen gewissheit
erlernt hilflosigkeit: seligman unkontrollierbar passivität kontrollverlust
erosion: abtragung wind wasser boden
erstarren: flüssig fest gefrieren abkühlen
erststimme: wahlkreis direktkandidat direktmandat
erweitern: multiplizieren hauptnenner gleichnamig
estland: tallinn baltisch tartu digital
ethik: moral handeln gut sittlich
etymologie: herkunft wort ursprung wortgeschichte
eu: maastricht brüssel binnenmarkt mitgliedstaat
eukaryot: zellkern organell kernhülle mitochondrium
euler: zahl brückenproblem polyedersatz königsberg
eulersch zahl: basis logarithmus exponentialfunktion
euphemismus: beschönigung verhüllen unangenehm
euro: währung 2002 1999 ezb
europa: ural alpen abendland mittelmeer
europäisch gerichtshof: luxemburg unionsrecht auslegung vorabentscheidung
europäisch kommission: initiativrecht hüterin exekutive kommissar
europäisch union: maastricht brüssel binnenmarkt mitgliedstaat
europäisch zentralbank: frankfurt leitzins preisstabilität euro
exekutive: ausführend vollziehend regierung verwaltung polizei
exozytose: abgabe verschmelzen sekretion
experiment: versuch variable kontrolliert wiederholbar
exponent: hochzahl basis oft
exponentialfunktion: wachstum exponent zerfall
exponentiell wachstum: faktor verdopplungszeit prozentual
export: ausfuhr ausland verkauf ware
exposition: einführung ausgangslage erster
extern effekt: dritte unbeteiligt umweltverschmutzung
extraktion: lösungsmittel herauslösen löslichkeit
extraversion: gesellig gesprächig außen
extrinsisch motivation: belohnung äußere anreiz
fabel: tier moral äsop
facettenauge: insekt ommatidium einzelauge komplexauge
falsifikation: widerlegen popper gegenbeispiel
familienrecht: ehe scheidung unterhalt
farad: kapazität kondensator ladung
faraday: induktion käfig elektrolyse feldlinie
fayette: nationalgarde marquis unabhängigkeitskrieg menschenrechtserklärung
fehling-probe: aldehyd ziegelrot kupfer
festkörper: form kristallgitter starr amorph
festplatte: magnetisch scheibe dauerhaft
feststoff: form gitter starr volumen
festwertspeicher: lesen nichtflüchtig bios
fett: glycerin fettsäure triglycerid ester
fieber: körpertemperatur erhöht pyrogen
filtration: filter rückstand teilchengröße
finnland: helsinki see lappland sauna
fisch: kieme flosse schwimmblase schuppe
fjord: norwegen gletscher meeresarm trogtal
flaschenzug: rolle seil lose
flechte: symbiose pilz alge bioindikator
fledermaus: echoortung ultraschall flughaut
flipflop: speichern bistabil bit
fluid intelligenz: problemlösen neuartig abnehmen
fluor: elektronegativität zahnpasta reaktiv flusssäure
flut: steigen auflaufend hochwasser ansteigen
fläche: quadratmeter hektar zweidimensional quadrat
flüchtling: verfolgung asyl genfer fliehen
flüssigkeit: fließen gefäß volumen inkompressibel
forderung: anspruch gläubiger aktiva kunde
fossil: versteinerung überrest paläontologie abdruck
fraktion: abgeordnete partei zusammenschluss
franken: chlodwig merowinger gallien
frankfurt: paulskirche main börse ezb
franklin: blitzableiter röntgenbeugung dna drachen
frankreich: paris seine loire bastille élysée
französisch revolution: 1789 bastille jakobiner guillotine
frei mandat: gewissen weisung ungebunden
freiheitsrecht: abwehrrecht meinungsfreiheit eingriff staat
frequenz: hertz schwingung sekunde anzahl
fresszelle: phagozytose makrophage verdauen unspezifisch
freud: psychoanalyse unbewusst traumdeutung ödipuskomplex
friktionell arbeitslosigkeit: wechsel kurzfristig suche
frondienst: bauer grundherr unentgeltlich spanndienst
frontallappen: planung persönlichkeit broca
fruchtzucker: fructose obst honig ketose
fructose: fruchtzucker ketose obst honig
früh neuzeit: 1500 1789 reformation absolutismus
frühmittelalter: merowinger karolinger franke 500
fugger: augsburg kaufmann bankier kredit
fulleren: c60 fußball käfig kugelförmig
fusion: verschmelzung selbstständigkeit zusammenschluss
gaba: hemmend chlorid inhibitorisch
galilei: fernrohr jupitermond inquisition fallgesetz
galle: emulgieren fett leber
gallenblase: galle speichern eindicken
galton: eugenik zwillingsforschung regression fingerabdruck
gamet: haploid eizelle spermium geschlechtszelle
gametophyt: haploid keimzelle geschlechtlich prothallium
gammastrahlung: blei elektromagnetisch durchdringend
ganz zahl: negativ null gegenzahl
gas: komprimierbar ausfüllen frei teilchen
gattung: art familie genus taxonomie
gebirge: gipfel faltung berg hebung
gebrauchsgut: mehrmals langlebig möbel
gebärmutter: einnistung schleimhaut schwangerschaft
gedicht: vers strophe reim lyrisch
gedächtniszelle: zweitinfektion erneut immunität langlebig
gehirn: großhirn kleinhirn denken schädel
geißel: fortbewegung flagelle fadenförmig antrieb
gemeinde: kommune bürgermeister selbstverwaltung kleinste
gemisch: homogen heterogen trennen reinstoff
gen: abschnitt dna erbanlage codieren
generalstände: klerus adel 1789 einberufung
generator: induktion mechanisch strom
genetik: vererbung mendel gen erbanlage
genf: calvin konvention völkerbund rotkreuz
genitiv: wessen besitz zweiter
genom: gesamtheit erbinformation gen sequenzierung
genua: ligurien seerepublik kolumbus hafen
geometrie: figur euklid winkel dreieck
geometrisch folge: quotient konstant faktor
geothermie: erdwärme bohrung tiefe
gesamtkraft: resultierend kräfteparallelogramm vektorsumme ersatzkraft
geschichte: vergangenheit quelle historiker überlieferung
geschwindigkeit: weg zeit strecke tachometer
geschäftsfähigkeit: rechtsgeschäft wirksam beschränkt volljährig
gesetz: parlament verbindlich allgemein rechtsnorm
gesetzgebung: legislative parlament lesung verabschieden
gestaltpsychologie: ganze wertheimer wahrnehmung
gewaltenteilung: legislative exekutive judikative montesquieu
gewebe: zellverband gleichartig zelle histologie
gewerkschaft: arbeitnehmer streik tarifvertrag lohn
gewichtskraft: ortsfaktor masse erdanziehung fallbeschleunigung
gewinn: erlös kosten überschuss differenz
gewitter: blitz donner cumulonimbus entladung
gewohnheitsrecht: ungeschrieben übung lang rechtsüberzeugung
geysir: fontäne heiß island
gezeit: ebbe flut mond anziehung
gicht: harnsäure kristall gelenk
gini-koeffizient: ungleichheit verteilung lorenzkurve
glaskörper: gallertartig augapfel durchsichtig füllen
glatt muskulatur: unwillkürlich eingeweide hohlorgan
gleichförmig bewegung: konstant geschwindigkeit geradlinig
gleichgewichtskonstante: massenwirkungsgesetz quotient konzentration temperaturabhängig
gleichgewichtspreis: schnittpunkt angebot nachfrage
gleichspannung: batterie konstant polarität
gleichung: gleichheitszeichen term unbekannte lösen
gletscher: eis firn moräne zunge
gliederfüßer: außenskelett chitin insekt spinne
glimmspanprobe: sauerstoff aufflammen holzspan
global erwärmung: treibhausgas anstieg durchschnittstemperatur anthropogen
globalisierung: weltweit verflechtung welthandel vernetzung
glomerulus: primärharn filtration knäuel
glucagon: erhöhen blutzucker alphazelle glykogenabbau
gluconeogenese: neubildung glucose leber pyruvat
glucose: traubenzucker blutzucker aldohexose glykolyse
glukose: traubenzucker blutzucker aldohexose glykolyse
glycin: einfachste achiral kleinste
glycogen: leber muskel tierisch speicherform
glykogen: leber muskel speicher
glykolyse: pyruvat glucose cytoplasma
gläubiger: forderung schuldner verlangen leistung
goethe: faust werther weimar erlkönig iphigenie
gold: gelb königswasser karat
golgi-apparat: dictyosom verpacken vesikel
gondwana: süden afrika antarktis
google: suchmaschine android page alphabet
gotik: spitzbogen kathedrale strebewerk kreuzrippengewölbe
grammatisch auslegung: wortlaut wortsinn sprachgebrauch
granit: feldspat quarz tiefengestein
graph: einlagig zweidimensional wabe
graphit: schicht bleistift weich leitfähig
grau star: linse trübung katarakt
gravitation: anziehung masse schwerkraft newton
griechenland: athen ägäis olymp peloponnes
grippe: influenzavirus saisonal gliederschmerz
grotius: völkerrecht meer naturrecht krieg
großbritannien: london insel empire unterhaus
großhirn: denken bewusstsein hemisphäre
großrechner: mainframe rechenzentrum ibm terminal
grundgesetz: 1949 verfassung parlamentarisch grundrecht
grundherr: abgabe frondienst hörige land
grundwert: ganze 100 bezugsgröße
grün star: augeninnendruck sehnerv glaukom
guanin: cytosin purin drei paaren
gusseisen: spröde kohlenstoffgehalt gießen graphit
gutenberg: buchdruck letter mainz bibel 1450
gärung: anaerob hefe ethanol milchsäure
habermas: diskursethik kommunikativ öffentlichkeit frankfurter
habitus: bourdieu geschmack verinnerlicht
habsburger: österreich dynastie wien heiratspolitik
haftreibung: ruhend überwinden haften
haiku: japanisch silbe dreizeilig
halbmetall: silicium germanium halbleiter bor
halbwertszeit: hälfte zerfall radioaktiv zerfallen
halbäquivalenzpunkt: pks hälfte puffer
halogen: salzbildner fluor chlor siebte
halogenierung: chlor brom halogenalkan einführung
hamburg: hafen elbe alster hansestadt
handelsgesetzbuch: kaufmann firma buchführung
hanse: lübeck kogge kaufleute kontor
hardware: physisch gerät bauteil anfassen
harnleiter: nierenbecken harnblase paarig
harnröhre: ausscheiden außen blase
harnstoff: wöhler leber urin stickstoff
hashtabelle: schlüssel hashfunktion kollision
hauptgruppe: spalte senkrecht valenzelektron außenelektron
hauptplatine: verbinden steckplatz sockel
hauptquantenzahl: schale energieniveau größe kernabstand
hebel: drehpunkt kraftarm lastarm
hefe: gärung einzellig sprossung teig
heidegger: sein zeit dasein 1927
heisenberg: unschärferelation ort impuls 1927
heizwert: unterer nutzbar brennstoff kondensation
helgoland: hochseeinsel buntsandstein anna nordsee
helikase: entwinden doppelstrang öffnen
helium: edelgas ballon sonne alphateilchen
hellenismus: alexander diadochen griechisch
helot: sparta unfrei messenien
herder: volkslied humanität sprache ursprung
hertz: frequenz schwingung sekunde
herz: pumpen hohlmuskel kammer
herzinfarkt: herzkranzgefäß verschluss brustschmerz
hessen: wiesbaden frankfurt kassel taunus
hexadezimalsystem: sechzehn buchstabe
hinduismus: kaste karma vishnu shiva
hinreaktion: edukt produkt rechts bilden
hippocampus: gedächtnis lernen langzeitgedächtnis
histamin: allergie mastzelle juckreiz
histon: nukleosom wickeln dna
historisch auslegung: entstehungsgeschichte gesetzgeber wille
hiv: retrovirus aids helferzelle transkriptase
hobbes: leviathan naturzustand wolf krieg
hochkonjunktur: vollbeschäftigung ausgelastet überhitzung
hochkultur: schrift ägypten mesopotamien verwaltung
hochmittelalter: staufer kreuzzug 1250 investiturstreit
hochofen: roheisen koks eisenerz schlacke
hochpunkt: maximum negativ lokal
hochrenaissance: leonardo michelangelo raffael 1500
hoden: spermium testosteron leydig
holozän: nacheiszeit gegenwart 11700 warmzeit
homo erectus: feuer auswandern asien
hormon: botenstoff drüse blut zielzelle
hotspot: hawaii ortsfest plume
html: webseite auszeichnungssprache tag
huffman-code: häufigkeit kompression präfixfrei
human development index: lebenserwartung bildung einkommen
humanismus: erasmus bildung antike petrarca
humboldt: bildungsideal universität südamerika kosmos
hume: kausalität gewohnheit empirismus induktionsproblem
hunnen: attila reitervolk völkerwanderung
hydrid: wasserstoff negativ anion metall
hydrierung: wasserstoff addition fetthärtung doppelbindung
hydrolyse: spaltung wasser verseifung spalten
hydrosphäre: wasser ozean gewässer
hydroxygruppe: alkohol polar alkanol
hyperbel: übertreibung übersteigert asymptote
hyperinflation: 1923 extrem geldentwertung monatlich
hyphe: fadenförmig pilz myzel zellfaden
hypophyse: hirnanhangsdrüse wachstumshormon hypothalamus vorderlappen
hypothalamus: körpertemperatur hunger hypophyse
hypothese: vermutung annahme überprüfen falsifizieren
hämoglobin: sauerstofftransport rot eisen erythrozyt
hämophilie: gerinnung bluter x-chromosomal
höchstpreis: unterhalb nachfrageüberhang verbraucher
höhlengleichnis: schatten platon gefangene
icd-10: who klassifikation krankheit international
idealismus: geist hegel idee
ilias: troja achill zorn
immunität: unempfindlichkeit schutz abgeordnete erreger
immunsystem: abwehr krankheitserreger antikörper leukozyt
imperativ: befehl aufforderung bitte
impfstoff: abgeschwächt abgetötet immunisierung vakzin
impfung: immunisierung vorbeugung abgeschwächt jenner
impuls: masse geschwindigkeit stoß erhaltung
indien: delhi ganges gandhi kaste
indisch ozean: madagaskar monsun malediven drittgrößte
indonesien: jakarta java inselstaat
induktion: einzelfall verallgemeinern magnetfeld
induktivität: henry spule selbstinduktion
industrialisierung: fabrik dampfmaschine eisenbahn urbanisierung
industrie: sekundär fabrik massenproduktion maschinell
industriell revolution: dampfmaschine england fabrik webstuhl
inertialsystem: trägheitsgesetz unbeschleunigt kräftefrei gleichförmig
infektion: eindringen erreger ansteckung vermehrung
infektionskrankheit: erreger ansteckung übertragung inkubationszeit
inferior gut: einkommen sinken steigend
inflation: preisniveau geldentwertung anstieg kaufkraft
inflationsrate: verbraucherpreisindex warenkorb prozentual vorjahr
informatik: computer algorithmus information verarbeitung
infrarot: wärmestrahlung langwellig fernbedienung herschel
inka: anden cusco pizarro
inkubationszeit: ansteckung ausbruch zwischen
inlandeis: grönland antarktis eisschild kontinental
insekt: sechs bein tracheen thorax
insulin: senken blutzucker betazelle bauchspeicheldrüse
intelligenz: kognitiv problemlösen fähigkeit
interferenz: überlagerung auslöschung verstärkung gangunterschied
international gerichtshof: haag streitigkeit staat völkerrecht
internet: weltweit netzwerk arpanet tcp
interphase: zwischen verdopplung wachstum
interpreter: zeilenweise laufzeit ausführen
interregnum: kaiserlos 1250 1273 zwischenzeit
intrinsisch motivation: interesse freude selbst
investition: anschaffung anlage langfristig sachkapital
investitionsgut: maschine produktion unternehmen
inzidenz: neuerkrankung neu zeitraum 100000
iod: schilddrüse violett stärkenachweis sublimieren
ion: geladen ladung kation anion
ionenbindung: metall nichtmetall elektrostatisch gitter
ionisierungsenergie: entfernen elektron abspalten energie
iq: 100 intelligenztest stern standardabweichung
irak: bagdad euphrat tigris saddam
iran: teheran persisch schiitisch
irland: dublin hungersnot insel gälisch
ironie: gegenteil meinen spott
irrational zahl: unendlich nichtperiodisch wurzel
islam: koran mohammed mekka allah
island: reykjavík geysir vulkan insel
israel: jerusalem 1948 knesset jüdisch
italien: rom stiefel apennin
jambus: unbetont betont steigend
japan: tokio fuji yen hiroshima
java: bytecode jvm sun
javascript: browser webseite interaktiv
jefferson: unabhängigkeitserklärung 1776 verfasser louisiana
jena: zeiss 1806 auerstedt frühromantik
joule: energie arbeit newtonmeter wattsekunde
judentum: tora synagoge sabbat talmud
judikative: rechtsprechend gericht richter unabhängig
jugendstil: floral ornament klimt geschwungen
jugoslawien: tito belgrad balkan zerfall
jungsteinzeit: sesshaft ackerbau viehzucht
juristisch person: rechtsfähig verein gmbh körperschaft
k-schale: innerste zwei kernnah erste
kafka: verwandlung prozess prag samsa schloss
kalif: nachfolger mohammed islam
kalilauge: kaliumhydroxid koh lösung schmierseife
kalium: violett alkalimetall flammenfärbung dünger
kalkstein: calciumcarbonat sediment karst calcit
kalkwasserprobe: kohlenstoffdioxid trübung calciumcarbonat
kalorimeter: wärmemenge messen reaktionswärme isoliert
kambrium: explosion trilobit 541 paläozoikum
kanada: ottawa québec ahorn toronto
kant: imperativ kritik vernunft königsberg unmündigkeit
kapazität: farad kondensator ladung speichern
kapillare: haargefäß stoffaustausch feinste dünnwandig
kapital: produktionsfaktor maschine geld investition
kapitalgesellschaft: gmbh beschränkt haftung
kapitalismus: privateigentum produktionsmittel profit markt
karlsruhe: bundesverfassungsgericht bundesgerichtshof baden fächerstadt
karolinger: karl pippin hausmeier
kartell: absprache wettbewerb preis selbstständig
karthago: hannibal punisch phönizier
kaste: indien geburt hinduismus
katabolismus: abbau energiegewinnung zerlegen
katalase: wasserstoffperoxid sauerstoff zersetzen
katalysator: aktivierungsenergie beschleunigen unverbraucht senken
kategorisch imperativ: kant maxime allgemein gesetz
kathode: reduktion kation minuspol aufnehmen
kation: positiv kathode abgabe elektronenmangel
kaufkraft: geldwert gütermenge kaufen real
kaufvertrag: 433 verkäufer kaufpreis übergabe
kehlkopf: stimmband stimme kehldeckel
kelvin: temperatur absolut nullpunkt
kenia: nairobi massai mombasa
keratin: haar nagel horn
kern-hülle-modell: rutherford streuversuch goldfolie
kernel: kern betriebssystem hardware speicherverwaltung
kernfamilie: eltern kind zwei
kerosin: flugzeug triebwerk treibstoff
keton: aceton sekundär alkanon carbonylgruppe
kettenregel: innere äußere verkettung
keynes: nachfrage antizyklisch staatsausgabe beschäftigung
keynesianismus: nachfrage antizyklisch staatsausgaben
kieme: wasser atmen fisch
kierkegaard: angst existenz dänisch sprung
kinderlähmung: poliovirus schluckimpfung lähmung
kinematik: bewegung beschreibung bahn
kinetisch energie: bewegung geschwindigkeit quadrat bewegungsenergie
klassisch konditionierung: pawlow hund glocke
kleinhirn: koordination gleichgewicht bewegung
klerus: geistliche erster stand priester
kliff: steilküste brandung abrasion hohlkehle
klima: langjährig durchschnittlich wetter
klimawandel: erwärmung treibhausgas anthropogen meeresspiegelanstieg
kloakentier: schnabeltier eierlegend ameisenigel
klopstock: messias ode empfindsamkeit frühlingsfeier
kloster: mönch nonne abt benedikt
kläger: klage erheben anspruch
knallgasreaktion: wasserstoff sauerstoff explosion wasser
knochenmark: blutbildung stammzelle blutzelle rot
knorpel: gelenk druckelastisch chondrozyt
knorpelfisch: hai rochen knorpel
kohlendioxid: treibhausgas kalkwasser ausatmen co2
kohlenhydrat: zucker stärke glucose saccharid
kohlenstoff: diamant graphit organisch vierbindig
kohlenstoffdioxid: treibhausgas kalkwasser ausatmen co2
kohlenstoffmonoxid: giftig unvollständig hämoglobin geruchlos
kohlensäure: h2co3 sprudel carbonat unbeständig
kokke: kugelförmig rund streptokokke staphylokokke
kollagen: bindegewebe tripelhelix zugfest
kolumbien: bogotá kaffee medellín
komet: schweif eis halley koma
kommunikation: sender empfänger nachricht austausch
kommutativgesetz: vertauschen reihenfolge vertauschungsgesetz
komplementsystem: plasmaprotein kaskade lyse opsonierung
komplementärgut: ergänzen gemeinsam benzin
komplexitätstheorie: laufzeit aufwand algorithmus
komödie: heiter lachen glücklich
kondensation: gasförmig flüssig taupunkt tröpfchen
kondensator: kapazität platte ladung dielektrikum
kondensieren: gasförmig flüssig abkühlen taupunkt
konjunktiv: möglichkeit indirekt irreal
konjunkturell arbeitslosigkeit: rezession abschwung nachfrage
konklusion: schlussfolgerung folgen prämisse
konstantinopel: 1453 bosporus byzanz istanbul
konstanz: konzil bodensee hus 1414
konstitutionell monarchie: verfassung beschränkt monarch gebunden
konsul: höchste zwei oberbefehl
konsum: verbrauch haushalt gut privat
konsument: verbraucher heterotroph pflanzenfresser fressen
konsumentenrente: zahlungsbereitschaft differenz käufer
kontinental kruste: granit dick älter
konzentration: stoffmenge mol liter lösung
konzern: tochtergesellschaft leitung muttergesellschaft
kopenhagen: dänemark meerjungfrau öresund seeland
korrelation: zusammenhang variable koeffizient kausalität
korrespondenztheorie: übereinstimmung wirklichkeit tatsache
korrosion: rost metall zerstörung lokalelement
kosinus: ankathete hypotenuse x-koordinate
kosovo: pristina albaner 2008 serbien
kovalent bindung: elektronenpaar gemeinsam nichtmetall atombindung
kraft: newton masse beschleunigung verformung
kreide: dinosaurier aussterben mesozoikum
kreidezeit: dinosaurier aussterben mesozoikum
kreis: radius mittelpunkt abstand
kreiszahl: umfang durchmesser
kreuzreim: abab abwechselnd übernächst
kreuzzug: jerusalem papst heilig 1095
kristallin intelligenz: wissen erfahrung wortschatz
kroatien: zagreb adria dalmatien
kryosphäre: eis schnee gefroren
kulturell kapital: bildung titel inkorporiert
kunststoff: polymer synthetisch plastik erdöl
kupfer: rötlich leiter bronze messing
kurfürst: königswahl sieben bulle wählen
kurzgeschichte: offen ende unvermittelt alltag
kurzsichtigkeit: zerstreuungslinse lang ferne
kurzzeitgedächtnis: sieben sekunde begrenzt
kybernetik: regelung steuerung rückkopplung wiener
kynismus: diogenes bedürfnislosigkeit tonne
känozoikum: erdneuzeit säugetier quartär
köln: dom rhein karneval colonia
königsberg: kant ostpreußen kaliningrad brückenproblem
körperkreislauf: linke aorta organ
künstlich intelligenz: maschinell lernen neuronal turing
kürzen: dividieren teiler vereinfachen
lactose: milchzucker galactose milch laktase
ladung: coulomb positiv negativ elektroskop
laffer-kurve: steuersatz steuereinnahmen aufkommen
laminar strömung: schicht wirbelfrei geordnet reynolds
landwirtschaft: ackerbau viehzucht primär bauer
langzeitgedächtnis: dauerhaft unbegrenzt jahr
lanthanoid: seltene erde cer
lauge: alkalisch hydroxidion seifig blau
lavoisier: massenerhaltung verbrennung sauerstoff phlogiston
lebensraum: biotop habitat abiotisch vorkommen
leber: galle entgiftung glykogen harnstoff
lebewesen: stoffwechsel fortpflanzung reizbarkeit wachstum
legalitätsprinzip: staatsanwaltschaft verpflichtet anfangsverdacht
legende: heilige wunder religiös
legierung: metall gemisch bronze messing
legislative: gesetzgebend parlament gesetz bundestag
lehnswesen: vasall treue lehnsherr
leibeigenschaft: unfrei bauer leibherr scholle
leibniz: monade theodizee infinitesimalrechnung dualsystem
leipzig: völkerschlacht montagsdemonstration messe nikolaikirche
leistung: watt arbeit zeit energie
letalität: erkrankte tödlich anteil
lettland: riga baltisch düna kurland
leukoplast: farblos stärke speichern
leukozyt: weiß blutkörperchen abwehr immunsystem
leukämie: blutkrebs knochenmark leukozyt
libanon: beirut zeder hisbollah phönizier
liberalismus: freiheit individuum markt bürgertum
lichtgeschwindigkeit: 300000 vakuum konstant 299792458
lichtjahr: strecke licht jahr
ligase: verknüpfen okazaki lücke
lignin: holz verholzung druckfestigkeit phenolisch
lincoln: sklaverei bürgerkrieg gettysburg 1865
linear funktion: gerade steigung achsenabschnitt
linguistik: sprache syntax phonologie saussure
linse: brechung konvex konkav brennweite
linux: torvalds quelloffen distribution
linux-kernel: torvalds 1991 quelloffen gpl
lipase: fett fettsäure glycerin
lipid: fett hydrophob fettsäure wasserunlöslich
liquidität: zahlungsfähigkeit flüssig fällig mittel
litauen: vilnius baltisch memel kaunas
lithium: akku leichteste karminrot
lithosphäre: gesteinshülle platte kruste starr
locke: eigentum tabula rasa empirismus widerstandsrecht
logarithmus: exponent basis umkehrung
logik: schluss gültig argument folgerichtig
london: themse england westminster tower
longitudinalwelle: schall verdichtung längs
lorentz-kraft: magnetfeld bewegt ladung senkrecht
lorenz-kurve: einkommensverteilung ungleichheit diagonale
luftdruck: barometer hektopascal luftsäule torricelli
luftfeuchtigkeit: wasserdampf hygrometer relativ taupunkt
luftröhre: knorpelspange bronchie kehlkopf
luftwiderstand: stirnfläche stromlinienform bremsen
luhmann: systemtheorie autopoiesis system kommunikation
lunge: gasaustausch alveole atmung bronchie
lungenbläschen: gasaustausch surfactant kapillare
lungenentzündung: pneumonie pneumokokke lungenbläschen husten
lungenkreislauf: rechte lunge anreichern
luther: these 1517 wittenberg bibelübersetzung ablass
luv: windzugewandt steigungsregen wind seite
luxemburg: großherzogtum benelux gerichtshof schengen
lymphknoten: lymphe filter anschwellen lymphozyt
lyrik: gedicht vers strophe
lysosom: verdauung abbau sauer
länge: meter strecke lineal zentimeter
löslichkeit: gesättigt lösungsmittel maximal bodenkörper
löss: wind fruchtbar börde
lübeck: hanse holstentor trave buddenbrooks
machiavelli: fürst principe macht staatsräson
magdeburg: elbe otto halbkugel anhalt
magen: salzsäure pepsin speisebrei pförtner
magmatit: erstarren magma abkühlung
magnesium: grell chlorophyll leichtmetall
magnetfeld: tesla feldlinie nordpol flussdichte
magnetquantenzahl: orientierung räumlich ausrichtung orbital
magnetresonanztomographie: magnetfeld weichteil kernspin
mailand: lombardei scala sforza dom
main: frankfurt würzburg nebenfluss franken
mainz: gutenberg rheinland pfalz erzbischof
makrophage: fresszelle phagozytose monozyt präsentieren
makroökonomie: gesamtwirtschaftlich aggregat beschäftigung
malaria: anopheles plasmodium mücke wechselfieber
malta: valletta johanniter insel mittelmeer
malthus: bevölkerung geometrisch nahrung bevölkerungsgesetz
maltose: malzzucker glucose stärkeabbau bier
malzzucker: maltose stärkeabbau bier gerste
manierismus: spätrenaissance greco gestreckt übersteigert
manometer: druck messen überdruck bar
marktgleichgewicht: schnittpunkt angebot nachfrage gleichgewichtspreis
marktwirtschaft: angebot nachfrage wettbewerb preisbildung
marmor: kalkstein metamorph carrara
marokko: rabat atlas casablanca maghreb
marx: kapital manifest klassenkampf engels mehrwert
masern: koplik ausschlag morbillivirus
masse: kilogramm waage trägheit ortsunabhängig
massenanteil: gesamtmasse quotient prozent gemisch
massenwirkungsgesetz: gleichgewichtskonstante guldberg waage quotient
massenzahl: nukleon summe neutron
mastzelle: histamin allergie ige
materialismus: materie stofflich feuerbach
mathematik: zahl beweis algebra geometrie
maximalprinzip: gegeben größtmöglich ertrag
maya: yucatán kalender tikal
maßlösung: bekannt konzentration bürette titrator
mechanik: bewegung kraft körper kinematik
mecklenburg-vorpommern: schwerin rügen müritz
meeresströmung: golfstrom thermohalin humboldtstrom wassermasse
mehrheitswahlrecht: wahlkreis meiste kandidat großbritannien
meinungsfreiheit: äußern wort schrift
meiose: haploid keimzelle reduktionsteilung halbieren
melanin: haut bräunung
melatonin: zirbeldrüse schlaf dunkelheit
mendelssohn: haskala phädon jüdisch sommernachtstraum
menschenrechte: universell unveräußerlich angeboren 1948
menschenwürde: unantastbar artikel achten schützen
merkantilismus: colbert export manufaktur schutzzoll
merowinger: chlodwig childerich taufe
mesopotamien: euphrat tigris zweistromland keilschrift
mesozoikum: erdmittelalter dinosaurier trias jura
messing: kupfer zink goldgelb
metaanalyse: studie zusammenfassung effektstärke statistisch
metaethik: moralisch urteil bedeutung status
metall: glanz leitfähigkeit verformbar elektronengas
metallbindung: elektronengas atomrumpf beweglich
metamorphit: druck umwandlung gneis
metamorphose: larve puppe verwandlung kaulquappe
metaphase: äquatorialebene anordnen mitte
metapher: bild übertragen bedeutung
metaphysik: sein wirklichkeit ontologie übersinnlich
meteorologie: wetter atmosphäre wettervorhersage wetterkunde
methan: erdgas ch4 alkan biogas
methanal: formaldehyd formalin aldehyd stechend
methionin: startcodon aug schwefel
methylphenidat: ritalin adhs stimulans dopamin
metöke: fremd athen bürgerrecht
mexiko: azteke maya yucatán tenochtitlan
microsoft: windows gates office redmond
migration: wohnsitz wanderung push pull
mikrotubulus: tubulin spindel röhre
mikroökonomie: einzeln haushalt unternehmen
milchsäuregärung: lactat joghurt muskel
milchzucker: lactose galactose laktase glucose
mill: utilitarismus freiheit nutzen schadensprinzip
milz: abbau erythrozyt lymphatisch oberbauch
mindestpreis: oberhalb angebotsüberhang erzeuger
minimalprinzip: ziel geringst mitteleinsatz
misstrauensvotum: konstruktiv nachfolger abwählen
mitochondrie: kraftwerk atp zellatmung cristae
mitose: identisch tochterzelle körperzelle
mitralklappe: linke vorhof zweizipflig
mittelalter: ritter lehnswesen burg 500 1500
mittelozeanisch rücken: auseinander neu spreizung
mittelwert: summe anzahl arithmetisch durchschnitt
modalverb: können müssen dürfen
modelllernen: bandura beobachtung nachahmung
moderator: neutron abbremsen graphit
mohs-skala: härte ritzen mineral
mol: stoffmenge avogadro teilchen
molekül: atom verbindung bindung mehratomig
monarchie: könig erblich krone alleinherrschaft
monetarismus: friedman geldmenge chicago
mongolen: dschingis khan steppe
monogamie: einehe partner ein
monolog: selbstgespräch allein figur
monomer: baustein einzeln grundeinheit niedermolekular
monopol: einzig anbieter marktmacht alleinig
monopson: einzig nachfrager käufer
monosaccharid: einfachzucker glucose fructose baustein
monsun: indien jahreszeitlich regenzeit richtungswechsel
montesquieu: gewaltenteilung geist gesetz 1748
moos: rhizoid sporenkapsel polster wurzellos
morphem: bedeutungstragend kleinste stamm
morphologie: wortbildung flexion morphem
mortalität: todesfall bevölkerung sterblichkeit
moräne: schutt ablagerung geröll gletscher
motivation: antrieb intrinsisch extrinsisch ziel
mukoviszidose: schleim cftr zäh
multipl sklerose: myelin schub autoimmun
multiplikation: faktor produkt mal
mutarotation: drehwinkel anomer gleichgewicht ringöffnung
mutation: veränderung erbgut zufällig mutagen
myelinscheide: isolieren saltatorisch schwann
mykorrhiza: pilz wurzel symbiose baum
myoglobin: muskel sauerstoff speichern
myon: lepton höhenstrahlung schwer zeitdilatation
myosin: köpfchen dick motorprotein
märchen: grimm wunderbar zauber
münchen: bayern isar oktoberfest hitlerputsch
münster: westfälisch friede täufer 1648
nachfrage: käufer kaufen konsument bedarf
nachhaltigkeit: generation künftig ressource brundtland
nahrungskette: produzent konsument fressen trophieebene
nationalsozialismus: hitler nsdap 1933 holocaust
nationalversammlung: paulskirche 1848 verfassunggebend 1789
nato: militärbündnis 1949 bündnisfall nordatlantik
natrium: kochsalz gelb
natriumhydroxid: naoh ätznatron natronlauge rohrreiniger
natronlauge: naoh natriumhydroxid brezel kernseife
naturalismus: hauptmann milieu sekundenstil
naturalistisch fehlschluss: sein sollen moore
naturrecht: überpositiv vernunft angeboren vorstaatlich
natürlich zahl: zählen nachfolger peano
nebel: sichtweite bodennah wassertröpfchen kondensation
nebenniere: adrenalin cortisol rinde
nebenquantenzahl: form orbital unterschale bahndrehimpuls
nebenschilddrüse: parathormon calcium epithelkörperchen
necker: finanzminister entlassung ludwig bankier
negativ verstärkung: unangenehm entfernen wegfall
nekrose: absterben zelltod gewebe schädigung
nenner: unten bruchstrich unter hauptnenner
neoliberalismus: deregulierung privatisierung hayek friedman
neon: leuchtreklame rot leuchtröhre
nervenzelle: axon dendrit synapse neuron
nesseltier: polyp qualle nesselkapsel
nestflüchter: sofort laufen entwickelt
nesthocker: nackt blind hilflos
netzhaut: retina stäbchen zapfen sinneszelle
neurotizismus: labil ängstlich nervös
neuseeland: wellington maori kiwi
neutron: neutral ungeladen isotop chadwick
neuzeit: 1500 1492 entdeckung reformation
newton: gravitation axiom principia trägheit 1687
nibelungenlied: siegfried kriemhild hagen
nichtmetall: isolator elektronegativität spröde molekül
niederlande: amsterdam polder deich oranien
niedersachsen: hannover heide wolfsburg
niederschlag: regen schnee hagel millimeter
niere: harn nephron filtern ausscheidung
nierenmark: henle schleife sammelrohr pyramide
nietzsche: übermensch zarathustra nihilismus macht tot
nigeria: abuja lagos bevölkerungsreichste
nitrierung: nitriersäure nitrogruppe nitrobenzol salpetersäure
nk-zelle: angeboren tumorzelle virusinfiziert perforin
nominalismus: name ockham universalien
nominativ: wer subjekt erster
nordamerika: kanada usa rocky mississippi
norddeutsch bund: 1867 bismarck mainlinie
nordkorea: pjöngjang kim juche
nordpol: arktis arktisch meereis peary
nordrhein-westfalen: düsseldorf ruhrgebiet bevölkerungsreichste
nordsee: wattenmeer gezeiten helgoland hallig
normaldruck: 1013 hektopascal meereshöhe 101325
norwegen: oslo fjord erdöl bergen
notar: beurkunden beglaubigen urkunde
novelle: unerhört begebenheit wendepunkt dingsymbol
nukleinsäure: nukleotid dna rna erbinformation
nukleolus: rrna ribosom untereinheit
nukleotid: phosphat zucker base baustein
nullstelle: x-achse schneiden null
nürnberg: kriegsverbrecherprozess rassengesetz dürer reichsparteitag
oberflächenspannung: wasserläufer tropfen kohäsion grenzfläche
objektorientiert programmierung: klasse vererbung kapselung
obsidian: glas schwarz vulkanisch
oder-gatter: mindestens disjunktion eingang
odyssee: irrfahrt ithaka heimkehr
ohm: widerstand omega resistanz
okazaki-fragment: folgestrang diskontinuierlich ligase primer
okular: auge linse zwischenbild lupe
okzipitallappen: sehrinde visuell sehen
oligarchie: wenige herrschaft reich
oligopol: wenige anbieter groß
ontologie: sein seiend existenz entität
operant konditionierung: skinner verstärkung konsequenz
opferanode: unedel korrosionsschutz magnesium zink
opposition: kontrolle kritik minderheit alternative
optik: licht brechung linse reflexion
orbitalmodell: aufenthaltswahrscheinlichkeit quantenzahl schrödinger wellenfunktion
ordnungszahl: protonenzahl proton kernladung periodensystem
ordoliberalismus: eucken freiburger ordnungsrahmen
organ: gewebe funktion körperteil einheit
organisch chemie: kohlenstoff kohlenstoffverbindung wöhler kohlenwasserstoff
orogenese: gebirgsbildung faltung kollision platte
osmanisch reich: sultan istanbul 1453 janitschar
osmose: semipermeabel wasser membran
osteoblast: aufbau knochenbildung osteoid
osteoklast: abbau resorption mehrkernig
osteoporose: knochendichte bruch knochenschwund
ostgoten: theoderich ravenna italien
ostsee: brackwasser binnenmeer rügen baltisch
ottomotor: zündkerze benzin fremdzündung
ottonen: otto sächsisch reichskirche
oxid: sauerstoff verbindung verbrennung oxidation
oxidation: elektronenabgabe abgabe elektron sauerstoff
oxidationsmittel: elektronenakzeptor aufnehmen reduziert elektron
oxidationsstufe: fiktiv ladung römisch elektronegativität
oxidationszahl: fiktiv ladung römisch elektronegativität
oxymoron: widerspruch gegensätzlich verbindung
oxytocin: wehen bindung stillen
ozean: weltmeer pazifik atlantik salzwasser
ozeanisch kruste: basalt dünn dichter
ozon: stratosphäre fckw
p-orbital: hantelförmig drei achse
p-welle: schnellste longitudinal zuerst
paarreim: aabb aufeinanderfolgend zwei
packeis: meereis scholle zusammengeschoben treibeis
pakistan: islamabad indus karatschi
palästina: gaza westjordanland nahostkonflikt mandat
pandemie: weltweit kontinent länderübergreifend
pangaea: superkontinent wegener perm
papst: rom vatikan oberhaupt konklave
parabel: gleichnis lehrhaft bildebene
paraguay: asunción guaraní binnenstaat chaco
parallelschaltung: verzweigung teilstrom nebeneinander kehrwert
parasit: wirt schädigen schmarotzer bandwurm
parasympathikus: ruhe verdauung vagus
paris: frankreich seine eiffelturm louvre
parkinson-krankheit: dopamin tremor nigra
parlament: abgeordnete volksvertretung gesetz gewählt
parlamentarisch monarchie: repräsentativ großbritannien könig parlament
parmenides: sein elea unveränderlich vorsokratiker
partei: willensbildung programm wahl mitglied
pascal: druck quadratmeter newton einheit
passat: äquator nordost beständig konvergenzzone
passiv wahlrecht: kandidieren wählbar gewählt
patent: erfindung schutzrecht technisch anmeldung
patriarchat: mann vater herrschaft
patrizier: adel oberschicht geschlecht
pazifik: größte marianengraben feuerring still
pedosphäre: boden humus verwitterung
peergroup: gleichaltrig jugendliche clique
peirce: pragmatismus semiotik abduktion zeichen
pentose: fünf ribose kohlenstoffatom desoxyribose
pepsin: magen eiweiß sauer
peptidbindung: aminosäure carboxygruppe aminogruppe wasserabspaltung
periode: zeile waagerecht schale periodensystem
periodendauer: kehrwert frequenz schwingung zeit
peripetie: umschwung höhepunkt dritter
perm: pangäa massenaussterben zechstein 252
permafrost: gefroren ganzjährig sibirien
peroxisom: katalase wasserstoffperoxid entgiftung
persien: iran kyros dareios schah
personengesellschaft: ohg persönlich haften
personifikation: vermenschlichung menschlich leblos
peru: lima inka machu
pest: floh ratte yersinia
pflanze: photosynthese autotroph chlorophyll produzent
pflichtethik: kant pflicht maxime
pfortader: leber darm nährstoffreich
phagozytose: fest partikel fresszelle
phanerozoikum: äon sichtbar 541 fossil
pharao: ägypten pyramide gottkönig
phenol: hydroxybenzol karbolsäure sauer benzolring
phillips-kurve: inflation arbeitslosigkeit zusammenhang
philosophie: weisheit liebe denken grundfrage
phonem: bedeutungsunterscheidend laut minimalpaar
phospholipid: doppelschicht membran kopf
phosphor: weiß rot streichholz phosphat
photon: lichtquant licht masselos photoeffekt
photosynthese: licht chlorophyll glucose sauerstoff chloroplast
phototaxi: licht bewegung lichtreiz euglena
photovoltaik: solarzelle strom silizium
physik: kraft energie mechanik unbelebt
physiokratie: quesnay boden landwirtschaft
phönizier: alphabet purpur seefahrer
pilz: myzel hyphe chitin fruchtkörper
pinozytose: flüssigkeit tröpfchen aufnahme
planwirtschaft: zentral staatlich fünfjahresplan
plasma: ionisiert vierter stern
plasmazelle: antikörper produzieren b-zelle
plasmid: ringförmig vektor resistenzgen zusätzlich
plastid: chloroplast chromoplast leukoplast pflanzenzelle
plastisch verformung: bleibend dauerhaft irreversibel knete
platin: edelmetall katalysator inert
platon: ideenlehre höhlengleichnis politeia akademie
plazenta: mutterkuchen nabelschnur fetus versorgung
plebejer: volk ständekampf volkstribun
pleistozän: eiszeitalter kaltzeit mammut quartär
plusquamperfekt: vorvergangenheit vorzeitigkeit hatte
pocken: ausgerottet jenner variola
polarisation: schwingungsebene filter transversal
polen: warschau weichsel krakau solidarność
polis: stadtstaat griechisch agora sparta
polyaddition: polyurethan isocyanat umlagerung epoxidharz
polykondensation: abspaltung wasser polyester nylon
polymer: makromolekül kette monomer wiederholen
polymerase-kettenreaktion: vervielfältigung primer taq mullis
polymerisation: doppelbindung radikalisch kettenreaktion polyethylen
polypol: viele anbieter konkurrenz
polysaccharid: vielfachzucker stärke cellulose glykogen
polyurethan: schaumstoff isocyanat polyaddition diol
pompeji: vesuv asche verschütten
popper: falsifikation kritisch rationalismus offen
population: art gebiet fortpflanzungsgemeinschaft individuum
populismus: volk elite einfach stimmung
portugal: lissabon algarve nelkenrevolution porto
positiv recht: gesetzt gesetzgeber geltend
positivismus: comte tatsache beobachtbar
potentiell energie: lage höhe lageenergie anheben
potenz: exponent basis hochzahl quadrat
prag: moldau fenstersturz tschechien frühling
pragmatik: kontext sprechakt sprachgebrauch
praktisch informatik: programmiersprache betriebssystem softwaretechnik compiler
pressefreiheit: zensur medien journalist berichterstattung
preußen: hohenzollern friedrich bismarck berlin
primase: primer rna startpunkt
primat: affe greifhand daumen
primzahl: teilbar selbst eins
primärgruppe: familie eng persönlich
primärsektor: landwirtschaft rohstoff urproduktion
primärstruktur: aminosäuresequenz reihenfolge abfolge sequenz
prion: fehlgefaltet protein bse
prisma: spektralfarbe zerlegen dispersion
privatrecht: gleichordnung bürger bgb zivilrecht
probelösung: unbekannt konzentration erlenmeyerkolben analyt
produkt: multiplikation faktor endstoff mal
progesteron: gelbkörper schwangerschaft schleimhaut
prognose: vorhersage verlauf voraussichtlich
projektion: zuschreiben andere eigene
prokaryot: kernlos bakterium archaee zellkern
proletariat: arbeiterklasse lohnarbeiter besitzlos arbeitskraft
pronomen: stellvertreter ersetzen nomen
prophase: kondensieren kernhülle sichtbar
prosa: ungebunden roman reimlos erzählend
protagonist: hauptfigur held handlung antagonist
protease: protein spalten peptidbindung pepsin
protein: aminosäure peptidbindung faltung eiweiß
proteinbiosynthese: transkription translation ribosom mrna
proton: positiv kern ordnungszahl kernladung
prozedural gedächtnis: fertigkeit radfahren automatisiert
prozessor: cpu rechenwerk steuerwerk befehl
präambel: einleitung vorwort vorspruch verfassung
prägung: lorenz sensibel phase irreversibel
prämisse: voraussetzung schluss konklusion annahme
präoperational phase: egozentrismus symbolisch vorschulalter
prätor: rechtsprechung gericht edikt
prävalenz: anteil erkrankt zeitpunkt bestand
psychoanalyse: freud unbewusst verdrängung traumdeutung
psychologie: erleben verhalten psyche wundt
psychotherapie: behandlung gespräch psychisch verhaltenstherapie
pufendorf: naturrecht völkerrecht pflicht monstrum
pufferlösung: konstant korrespondierend abfangen
pupille: öffnung sehloch lichteinfall verengen
puppe: ruhestadium kokon verwandlung
purin: adenin guanin doppelring harnsäure
pyrimidin: cytosin thymin uracil sechsring
pyruvat: glykolyse endprodukt brenztraubensäure
python: rossum einrückung interpretiert
pädagogik: erziehung bildung unterricht lernen
quadratisch funktion: parabel scheitelpunkt zweiter
quadratisch gleichung: diskriminante pq-formel mitternachtsformel
quartär: pleistozän holozän jüngste eiszeit
quartärstruktur: untereinheit mehrere hämoglobin
quecksilber: flüssig amalgam
quotient: division dividend divisor teilen
quästor: staatskasse finanzen niedrigste
rachitis: knochen kind sonnenlicht
radialkraft: kreisbahn mittelpunkt gerichtet zentripetalkraft
radikal: ungepaart elektron reaktiv homolytisch
radius: mittelpunkt halb durchmesser kreis
rational zahl: bruch quotient periodisch
rationalismus: vernunft descartes angeboren denken
rawls: gerechtigkeit schleier nichtwissen fairness
reaktionsenthalpie: exotherm endotherm hess differenz
reallohn: kaufkraft preisbereinigt nominallohn inflation
rechenwerk: arithmetisch logisch operation
rechtsprechung: gericht richter urteil judikative
rechtsstaat: gesetz bindung willkür gericht
redoxpotential: spannungsreihe wasserstoffelektrode nernst volt
redoxreaktion: elektronenübergang oxidation reduktion elektronenübertragung
reduktion: elektronenaufnahme aufnahme elektron sinken
reduktionsmittel: elektronendonator abgeben oxidiert elektron
reell zahl: zahlengerade rational irrational
reflexion: spiegel zurückwerfen einfallswinkel
reformation: luther 1517 these protestantisch
refraktärzeit: unerregbar inaktiviert natriumkanal
regenbogenhaut: iris augenfarbe blende pupille
register: prozessor schnellste operand
regression: rückfall kindlich früher
reibung: haften gleiten bremsen oberfläche
reibungskraft: haften gleiten bremsen normalkraft
reichsacht: vogelfrei ächtung rechtlos wormser
reichsstadt: reichsunmittelbar kaiser frei unterstehen
reichstag: brand 1933 parlament regensburg
reihenschaltung: hintereinander stromstärke addieren teilspannung
rekombination: neukombination crossing meiose neuverteilung
relativ armut: median einkommen durchschnitt
relativ mehrheit: meiste stimme kandidat
relativitätstheorie: einstein raumzeit lichtgeschwindigkeit zeitdilatation
religionsfreiheit: glaube bekenntnis ausübung
renaissance: wiedergeburt antike florenz leonardo
reparation: entschädigung versailler kriegsschaden zahlung
replikation: verdopplung semikonservativ helikase polymerase
repolarisation: kalium ausstrom rückkehr
repräsentativ demokratie: vertreter abgeordnete gewählt mittelbar
reptil: hornschuppe wechselwarm echse schlange
republik: staatsoberhaupt gewählt präsident staatsform
resistenz: widerstandsfähigkeit antibiotikum unwirksam mrsa
restauration: metternich wiederherstellung 1815 kongress
restriktionsenzym: schneiden erkennungssequenz palindrom
resublimation: gasförmig fest reif
revers transkriptase: retrovirus umschreiben cdna
revision: rechtsfehler rechtsmittel bundesgerichtshof überprüfung
revolution: umsturz grundlegend gewaltsam umwälzung
rhein: loreley köln basel rotterdam
rheinbund: napoleon 1806 protektor
rheinland-pfalz: mainz mosel wein
rhetorik: redekunst rede überzeugen stilmittel
rhodopsin: stäbchen retinal sehpurpur
ribose: rna zucker pentose atp
ribosom: translation proteinbiosynthese mrna untereinheit
ricardo: komparativ kostenvorteil freihandel grundrente
richterskala: magnitude logarithmisch erdbeben
richtlinie: umsetzung national frist ziel
rilke: panther duineser elegie dinggedicht
ringelwurm: segment regenwurm borste
risikogesellschaft: beck gefahr modernisierung
rna: uracil ribose einzelsträngig transkription
rna-polymerase: transkription promotor mrna ablesen
rom: tiber kolosseum romulus italien
roman: umfangreich episch prosa langform
romantik: sehnsucht novalis eichendorff blume
rosinenkuchenmodell: thomson eingebettet positiv
rot blutkörperchen: hämoglobin sauerstoff kernlos
rotterdam: hafen niederlande rheinmündung maas
rousseau: gesellschaftsvertrag gemeinwille émile volkssouveränität
router: weiterleiten paket netzwerk
rubisco: calvin fixierung kohlenstoffdioxid
ruhepotential: unerregt kalium
rumänien: bukarest karpaten siebenbürgen
russland: moskau zar sibirien wolga
römisch reich: augustus legion imperium 476
römisch republik: senat konsul 509 volkstribun
röteln: schwangerschaft embryopathie rubella
rückreaktion: produkt edukt links zurück
rückwirkungsverbot: nachträglich tatzeit vertrauensschutz
s-orbital: kugelförmig kugelsymmetrisch zwei
s-phase: replikation verdopplung dna
s-welle: transversal scherwelle flüssigkeit
saccharose: rohrzucker haushaltszucker fructose zuckerrübe
sachenrecht: eigentum besitz dinglich
sachsen: dresden leipzig erzgebirge wettiner
sahara: wüste nordafrika größte tuareg
saisonal arbeitslosigkeit: jahreszeit winter baugewerbe
salier: speyer investiturstreit konrad
salpetersäure: hno3 nitrat ostwald scheidewasser
salz: ion ionengitter neutralisation natriumchlorid
salzsäure: hcl chlorwasserstoff magen chlorid
sammellinse: konvex bündeln brennpunkt lupe
sander: schmelzwasser sand kies
sanktion: bestrafung belohnung reaktion
satire: spott übertreibung kritik ironie
satzung: körperschaft gemeinde autonom
saudi-arabien: riad mekka erdöl medina
sauerstoff: atmung verbrennung photosynthese glimmspanprobe
schalenmodell: bohr elektron schale energiestufe
scheduler: rechenzeit zuteilen prozess
scheidemann: ausrufung republik 1918 spd
scheinkraft: beschleunigt bezugssystem trägheit beobachter
schelfeis: schwimmend eisplatte ross verbunden
scherbengericht: verbannung tonscherbe zehn
schichtvulkan: explosiv kegel vesuv
schilddrüse: thyroxin jod kropf
schildvulkan: dünnflüssig flach hawaii
schiller: räuber tell glocke wallenstein freude
schlaganfall: gehirn lähmung sprachstörung
schlauchpilz: ascus hefe trüffel morchel
schlei d nichtwissens: rawls urzustand position
schleife: wiederholen abbruchbedingung durchlauf
schleswig-holstein: kiel nördlichste lübeck sylt
schmelzflusselektrolyse: aluminium kryolith schmelze tonerde
schmelzpunkt: fest flüssig temperatur übergang
schmelztemperatur: fest flüssig übergang schmelzen
schopenhauer: wille vorstellung pessimismus mitleid
schottland: edinburgh highlands glasgow stuart
schuldrecht: gläubiger schuldner vertrag
schwach base: ammoniak unvollständig teilweise protolyse
schwach säure: unvollständig essigsäure teilweise dissoziieren
schweden: stockholm nobelpreis wasa göteborg
schwefel: gelb sulfid sulfat vulkanisation
schwefelsäure: h2so4 sulfat kontaktverfahren hygroskopisch
schwefelwasserstoff: faul h2s geruch
schweiz: bern kanton eidgenossenschaft neutralität
schweredruck: tiefe hydrostatisch flüssigkeitssäule dichte
schöffe: ehrenamtlich laie richter
sedimentgestein: ablagerung schicht fossil
segregation: räumlich trennung wohnviertel
sehne: muskel knochen zugkraft
sehnerv: blind fleck gehirn weiterleiten
seismologie: erdbeben welle seismograph erdinneres
sekundärsektor: industrie verarbeitung handwerk
sekundärstruktur: helix faltblatt wasserstoffbrücke lokal
selbstwirksamkeit: bandura überzeugung bewältigen
selektion: auslese angepasst fortpflanzungserfolg darwin
seligman: hilflosigkeit erlernt positiv hund
semantik: bedeutung wort sinn zeichen
semantisch gedächtnis: fakten weltwissen bedeutung
semiotik: zeichen zeichensystem peirce saussure
sensitivität: krank positiv erkennen
sensomotorisch phase: objektpermanenz säugling greifen
sepsis: blutvergiftung organversagen lebensbedrohlich infektion
serbien: belgrad donau vojvodina
serotonin: stimmung depression tryptophan
server: client dienst bereitstellen anfrage
shannon: informationstheorie bit entropie kanal
sichelzellanämie: hämoglobin malaria punktmutation
sicherheitsrat: veto ständig fünf resolution
siedepunkt: flüssig gasförmig dampfdruck verdampfen
silber: edelmetall leitfähigkeit anlaufen
silberspiegelprobe: tollens aldehyd silbernitrat nachweis
silicium: halbleiter quarz sand solarzelle
sinus: gegenkathete hypotenuse y-koordinate
sinusknoten: schrittmacher taktgeber vorhof
sizilien: palermo ätna insel mafia
skandinavien: norwegen schweden dänemark wikinger
skelettmuskulatur: willkürlich quergestreift sehne
skeptizismus: zweifel pyrrhon gewissheit urteilsenthaltung
skorbut: ascorbinsäure zahnfleisch seefahrer
slowakei: bratislava tatra 1993 pressburg
slowenien: ljubljana triglav karst
smith: wohlstand unsichtbar hand arbeitsteilung 1776
sms: kurznachricht 160 zeichen mobilfunk
software: programm immateriell anwendung code
sokrates: mäeutik schierlingsbecher nichtwissen hebammenkunst
solarthermie: kollektor wärme warmwasser
sonett: quartett terzett vierzehn
sonne: stern kernfusion zentralgestirn photosphäre
sonographie: ultraschall echo schallkopf
souveränität: höchste gewalt unabhängigkeit bodin
sowjetunion: stalin lenin moskau 1922 1991
sozial kapital: beziehung netzwerk kontakt
sozial marktwirtschaft: erhard ausgleich müller-armack
sozialismus: vergesellschaftung gleichheit produktionsmittel planwirtschaft
soziologie: gesellschaft sozial zusammenleben comte
spaltöffnung: schließzelle gasaustausch transpiration stoma
spam: unerwünscht werbung massenhaft filter
spanien: madrid iberisch reconquista franco
spannung: volt potentialdifferenz voltmeter pol
sparta: heloten peloponnes krieger
speichel: amylase mund stärke gleitfähig
speiseröhre: schlucken schlauch rachen
speziell relativitätstheorie: 1905 zeitdilatation lichtgeschwindigkeit längenkontraktion
spezifisch wärmekapazität: kilogramm kelvin erwärmen energie
spezifität: gesund negativ erkennen
sphärisch aberration: randstrahl öffnungsfehler kugelförmig achsenfern
spin: eigendrehimpuls halbzahlig pauli gerlach
spinnentier: acht cheliceren milbe
spinquantenzahl: eigendrehimpuls eigenrotation entgegengesetzt pauli
spore: ungeschlechtlich farn pilz verbreitung
sporophyt: diploid spore meiose ungeschlechtlich
spule: induktivität windung induktion draht
spätantike: konstantin diokletian völkerwanderung 476
spätmittelalter: pest hanse 1250 1500
sql: datenbank abfrage select
ssd: flash beweglich halbleiter
staat: staatsgebiet staatsvolk staatsgewalt jellinek
staatenbund: souverän lose vertrag
staatsanwalt: anklage ermittlung strafverfolgung
stadtstaat: berlin hamburg bremen polis
stagflation: stagnation inflation gleichzeitig
stahl: eisen legierung kohlenstoff konverter
stalagmit: boden emporwachsen oben
stalaktit: decke hängen herab
stammfunktion: integral konstante integrieren
stapel: lifo push pop
stark base: vollständig natronlauge hydroxid dissoziieren
stark säure: vollständig salzsäure dissoziieren protolyse
statik: gleichgewicht ruhend kraft
statistik: daten stichprobe auswertung erhebung
staufer: barbarossa friedrich schwaben
steinkohle: karbon ruhrgebiet untertage
steinzeit: faustkeil jäger sammler feuerstein
stetigkeit: sprung absetzen epsilon
steuer: abgabe gegenleistung finanzamt staat
steuerstab: neutron absorbieren kettenreaktion
steuerwerk: befehl dekodieren ablauf
stickstoff: luft ammoniak
stoa: zenon seneca gelassenheit apatheia
stochastik: zufall wahrscheinlichkeit statistik
stoffmenge: mol avogadro teilchenzahl molar
stoffwechsel: metabolismus anabolismus katabolismus umwandlung
strafrecht: straftat strafe stgb
stratosphäre: ozonschicht ozon
stress: cortisol adrenalin belastung selye
stromstärke: ampere ladung zeit amperemeter
strukturell arbeitslosigkeit: strukturwandel qualifikation branche
sturm und drang: genie werther gefühl
stuttgart: württemberg neckar daimler landeshauptstadt
stäbchen: dämmerung hell dunkel rhodopsin
ständerat: kanton kammer
ständerpilz: basidie champignon hut lamelle
stärke: amylose amylopektin iod speicherstoff kartoffel
subduktion: abtauchen ozeanisch tiefseegraben
subjekt: nominativ wer satzglied satzgegenstand
sublimation: fest gasförmig trockeneis
substantiv: nomen hauptwort artikel großschreibung
substitution: ersetzen austausch abgangsgruppe ersatz
substitutionsgut: ersetzen butter margarine
substrat: enzym umsetzen aktiv zentrum
subtraktion: minus differenz abziehen
sukzession: abfolge pionierart klimax lebensgemeinschaft
sulfonierung: schwefelsäure sulfogruppe schwefeltrioxid sulfonsäure
sumerer: keilschrift uruk mesopotamien
summe: addition summand plus addieren
summenformel: anzahl atom index elementsymbol
suspension: feststoff flüssigkeit aufschlämmung
symbiose: gegenseitig nutzen vorteil zusammenleben
sympathikus: flucht kampf leistung
synapse: spalt transmitter kontaktstelle
synonym: gleichbedeutend sinnverwandt bedeutung wort
syntax: satzbau regel satzglied
synthese: aufbau herstellung verbindung antithese
syrakus: archimedes sizilien dionysios korinth
syrien: damaskus aleppo assad
systematik: taxonomie linné einteilung verwandtschaft
systemtheorie: luhmann autopoiesis kommunikation
systole: kontraktion austreibung anspannung
säkularisation: kirchengut enteignung 1803 verweltlichung
säkularisierung: religion verweltlichung bedeutungsverlust
säugetier: milch fell säugen lebendgebärend
säure: protonendonator proton abgeben oxoniumion
säure-base-reaktion: protonenübergang protolyse brønsted neutralisation
südafrika: apartheid mandela kapstadt pretoria
südamerika: anden amazonas brasilien inka
südkorea: seoul samsung tigerstaat
südpol: amundsen antarktis 1911 scott
t-helferzelle: cd4 aktivieren zytokin
t-killerzelle: cd8 perforin infiziert
t-lymphozyt: thymus zellulär helferzelle killerzelle
t-zelle: thymus zellulär helferzelle killerzelle
tachykardie: schnell 100 herzrasen
talleyrand: außenminister kongress diplomat frankreich
tangens: gegenkathete ankathete steigung
tansania: kilimandscharo serengeti dodoma
tatbestand: voraussetzung merkmal erfüllen
tcp: verbindungsorientiert zuverlässig transportschicht handshake
technisch informatik: hardware rechnerarchitektur schaltung mikroprozessor
telomerase: chromosomenende telomer verlängern
telophase: kernhülle neu entspiralisieren
temperatur: kelvin celsius thermometer grad
temporallappen: hören wernicke hörrinde
tensid: seife micelle oberflächenspannung waschmittel
tertiärsektor: dienstleistung handel verkehr
tertiärstruktur: räumlich faltung disulfidbrücke dreidimensional
testament: letzter wille erbe erblasser
testosteron: männlich hoden bartwuchs
tetanus: wunde krampf clostridium
thailand: bangkok siam könig
thalamus: tor bewusstsein filtern
themse: london england oxford tower
theokratie: gott religiös priester
theologie: gott glaube offenbarung religion
theoretisch informatik: automat berechenbarkeit formal komplexität
thermodynamik: wärme hauptsatz entropie wärmelehre
thermometer: temperatur celsius quecksilber ausdehnung
thermoplast: verformbar erwärmen unvernetzt schmelzen
these: behauptung antithese argument begründen
thread: leichtgewichtig adressraum nebenläufig
thymin: adenin uracil pyrimidin ersetzen
thymus: reifung t-zelle brustbein
thyroxin: schilddrüse jod grundumsatz
thüringen: erfurt wartburg weimar eisenach
tidenhub: höhenunterschied hochwasser niedrigwasser differenz
tiefpunkt: minimum positiv lokal
tiefseegraben: subduktion marianengraben tiefste
tier: heterotroph fauna fortbewegung zoologie
titration: bürette maßlösung indikator äquivalenzpunkt
torsion: verdrehung verdrillung drehmoment längsachse
trachee: insekt röhre stigma
tragödie: untergang katharsis schicksal
transformator: windungszahl spule spannung
transformstörung: vorbeigleiten andreas horizontal
transkription: mrna umschreiben polymerase promotor
translation: ribosom trna übersetzung codon
transversalwelle: senkrecht ausbreitungsrichtung polarisierbar
traubenzucker: glucose dextrose blutzucker einfachzucker
treiber: gerät ansteuern hardware betriebssystem
treibhauseffekt: wärmestrahlung absorbieren kohlendioxid gegenstrahlung
trier: porta nigra mosel marx
triglycerid: glycerin drei fettsäure
trikuspidalklappe: rechte vorhof dreizipflig
tripelpunkt: drei phase gleichgewicht phasendiagramm
tritium: überschwer radioaktiv neutron
trochäus: betont unbetont fallend
trogtal: gletscher förmig ausschürfen steil
tropen: äquator wendekreis tageszeitenklima zenit
tropisch regenwald: immergrün stockwerkbau artenreich amazonas
troposphäre: wetter unterste wolke tropopause
trägheit: beharren bewegungszustand masse ruhe
trägheitsmoment: massenverteilung drehachse rotation widerstand
tröpfcheninfektion: husten niesen sprechen luft
tschechien: prag böhmen mähren moldau
tsunami: seebeben flutwelle küste welle
tuberkulose: koch mykobakterium schwindsucht lunge
tugendethik: aristoteles charakter mitte
turin: piemont fiat savoyen grabtuch
turing: maschine enigma test berechenbarkeit
typ-1-diabetes: autoimmun betazelle insulinmangel absolut
typ-2-diabetes: insulinresistenz übergewicht altersdiabetes bewegungsmangel
türkei: ankara istanbul atatürk bosporus
ukraine: kiew dnepr krim tschernobyl
ultraschall: oberhalb fledermaus kilohertz
umfang: rand seitenlänge begrenzungslinie
umkehrfunktion: spiegelung winkelhalbierende vertauschen
umsatz: erlös preis absatzmenge verkauf
un: 1945 weltfrieden york sicherheitsrat
un-generalversammlung: mitgliedstaat stimme empfehlung 193
un-sicherheitsrat: veto ständig fünf resolution
und-gatter: beide alle konjunktion
unelastisch stoß: verformung gemeinsam wärme
ungarn: budapest magyar balaton 1956
unicode: schriftsystem utf-8 weltweit
uno: 1945 weltfrieden york sicherheitsrat
unterart: subspezies rasse geografisch kreuzbar
uran: kernspaltung 235 anreicherung
urheberrecht: werk schöpfer geistig
urstromtal: schmelzwasser abfluss eisrand
us-dollar: leitwährung fed amerikanisch bretton
usa: washington kongress dollar 1776
utilitarismus: nutzen glück bentham
vakuole: zellsaft turgor tonoplast
vakuum: luftleer leer guericke unterdruck
valenzelektron: außenschale äußerste bindung hauptgruppe
van-der-waals-kraft: temporär dipol unpolar schwach
vandalen: geiserich nordafrika karthago
vasall: lehen treueid gefolgschaft
vektor: richtung betrag pfeil komponente
vene: zurück klappe sauerstoffarm
venedig: lagune doge kanal markusplatz
venezuela: caracas orinoco erdöl chávez
verb: tätigkeit konjugieren zeitwort prädikat
verbindlichkeit: schuld passiva fremdkapital zahlungsverpflichtung
verbraucherpreisindex: warenkorb inflation preisentwicklung
verbrauchsgut: einmalig lebensmittel verbrauchen
verbrennung: sauerstoff flamme exotherm brennstoff
verdampfungswärme: flüssig gasförmig energie sieden
verdauung: nahrung zerlegung enzym darm
verdrängung: unbewusst fernhalten erinnerung
verdunstung: unterhalb siedepunkt gasförmig evaporation
vereinigt königreich: london nordirland brexit schottland
veresterung: alkohol carbonsäure ester wasserabspaltung
verfassung: grundordnung grundrecht grundgesetz staatsaufbau
verhältnismäßigkeit: geeignet erforderlich angemessen
verhältniswahlrecht: stimmenanteil liste proportional sitz
vermittlungsausschuss: kompromiss bundesrat bundestag
verordnung: unmittelbar gelten exekutive verbindlich
verschlüsselung: schlüssel klartext geheimtext kryptografie
vertikal mobilität: aufstieg abstieg schicht
vertragsfreiheit: privatautonomie abschluss inhalt
vertrauensfrage: kanzler auflösung neuwahl
verwaltung: behörde vollzug beamte exekutive
verwaltungsrecht: behörde verwaltungsakt bürger
verwitterung: zerfall frostsprengung zersetzung
veto: einspruch blockieren verhindern volkstribun
vietnam: hanoi mekong saigon
virus: wirtszelle kapsid stoffwechsel vermehrung
viskosität: zähigkeit zähflüssig reibung fließen
vitamin: essenziell mangel fettlöslich skorbut
vogel: feder schnabel flügel
volkseinkommen: arbeitnehmerentgelt vermögenseinkommen faktorkosten inländer
volkssouveränität: staatsgewalt volk ausgehen rousseau
volkstribun: veto plebejer unverletzlich
volkswirtschaftslehre: makroökonomie mikroökonomie gesamtwirtschaftlich knappheit
volt: spannung potentialdifferenz batterie
volumen: rauminhalt kubikmeter liter verdrängung
vormärz: büchner heine politisch
vulkan: magma lava krater ausbruch
völkerbund: 1920 genf wilson vorläufer
völkerrecht: zwischenstaatlich staat international vertrag
wagner: bayreuth ring nibelung oper leitmotiv
wahlrecht: aktiv passiv stimme
wahrnehmung: sinn reiz sinnesorgan verarbeitung
wahrscheinlichkeit: zufall ereignis laplace günstig
wal: cardiff walisisch keltisch snowdon
wallenstein: feldherr dreißigjährig eger 1634
warteschlange: fifo zuerst hinten
washington: erster präsident oberbefehlshaber unabhängigkeitskrieg
wasser: h2o dipol anomalie lösungsmittel
wasserdampf: gasförmig unsichtbar luftfeuchtigkeit verdunsten
wasserstoff: leicht knallgas proton
wasserstoffbrücke: zwischenmolekular elektronegativ polar siedetemperatur
wasserstoffbrückenbindung: zwischenmolekular elektronegativ polar siedetemperatur
wasserstoffperoxid: h2o2 bleichmittel katalase blondieren
watt: leistung joule sekunde dampfmaschine
wattenmeer: schlick priel trockenfallen nordsee
watzlawick: axiom kommunizieren beziehungsaspekt inhaltsaspekt
wechselspannung: periodisch sinusförmig steckdose transformator
weichmacher: pvc phthalat biegsam zusatz
weichtier: mantel schnecke muschel
weimar: goethe klassik nationalversammlung bauhaus
weimar klassik: goethe schiller humanität
weitsichtigkeit: sammellinse kurz nähe
welle: schwingung ausbreitung amplitude frequenz
wellenlänge: abstand wellenberg lambda nanometer
weltbank: entwicklungsland kredit washington wiederaufbau
weltwirtschaftskrise: 1929 börsenkrach schwarz massenarbeitslosigkeit
wendepunkt: krümmung ableitung zweite vorzeichenwechsel
wertemenge: funktionswert annehmen y-wert
wertigkeit: valenz bindung anzahl wasserstoffatom
westgoten: alarich toledo spanien
who: gesundheit genf weltgesundheitsorganisation pandemie
widerstand: ohm spannung stromstärke leiter
wiedervereinigung: 1990 oktober beitritt kohl
wien: österreich donau kongress hofburg
wikinger: skandinavien langschiff raubzug
wilkins: röntgenbeugung dna franklin nobelpreis
wind: luftbewegung druckunterschied beaufort hoch
windpocken: varizellen bläschen gürtelrose
winkel: grad schenkel scheitel bogenmaß
winkelgeschwindigkeit: omega drehwinkel radiant rotation
winterruhe: eichhörnchen bär aufwachen
winterschlaf: körpertemperatur igel murmeltier
winterstarre: wechselwarm frosch kälte
wirbeltier: wirbelsäule innenskelett amphibie schädel
wirt: parasit befallen beherbergen schädigen
wirtschaftswachstum: zunahme bruttoinlandsprodukt real steigerung
wlan: drahtlos funk wifi router
wolfram: glühdraht schmelzpunkt höchste
wolke: kondensation tröpfchen eiskristall himmel
wurzel: boden aufnahme verankerung mineralstoff
wärme: thermisch temperaturunterschied übertragen joule
wärmeleitfähigkeit: lambda dämmstoff wärmestrom metall
wärmeleitung: kontakt metall teilchen konduktion
wärmestrahlung: infrarot vakuum elektromagnetisch sonne
wärmeströmung: konvektion aufsteigen stofftransport zirkulation
xor-gatter: genau exklusiv unterschiedlich
z3: zuse relais 1941
zar: russland iwan romanow
zehnt: abgabe kirche ernte
zeiger: adresse verweisen speicher
zellatmung: mitochondrium sauerstoff atp
zelle: kleinste einheit leben hooke
zellkern: erbinformation chromosom steuerung nukleus
zellmembran: doppelschicht phospholipid semipermeabel abgrenzen
zellteilung: mitose tochterzelle cytokinese wachstum
zellulose: zellwand pflanzlich faser papier
zellwand: cellulose stabilität pflanzenzelle festigkeit
zentral nervensystem: gehirn rückenmark verarbeitung zns
zentralbank: leitzins geldpolitik geldmenge notenbank
zentrifugalkraft: außen fliehkraft scheinkraft rotierend
zentrifugation: schleudern fliehkraft rotation
zentripetalkraft: mittelpunkt innen kreisbahn gerichtet
zerstreuungslinse: konkav kurzsichtigkeit dünner
zeuge: aussage wahrnehmung wahrheit
zink: verzinken messing opferanode
zinn: bronze weißblech lot
zins: kredit preis prozent geliehen
zirbeldrüse: melatonin rhythmus schlaf
zoll: einfuhr abgabe grenze import
zunft: handwerker meister geselle zusammenschluss
zweitstimme: landesliste partei sitzverteilung
zwillingsstudie: eineiig zweieiig erblichkeit umwelt
zwitterion: positiv negativ isoelektrisch aminosäure
zwölffingerdarm: magen galle erster
zygote: befruchtet eizelle verschmelzung diploid
zypern: nikosia geteilt insel türkisch
zytokin: botenstoff interleukin interferon signal
zytokinese: cytoplasma durchschnürung zellplatte
zytoskelett: stabilität filament form
zähler: oben bruchstrich anzahl
zöliakie: gluten dünndarm getreide
zölibat: ehelosigkeit priester enthaltsamkeit katholisch
ägypten: nil kairo pharao pyramide
ämterkauf: simonie geld kirchlich käuflich
äquator: breitengrad null halbkugel 40000
äquivalenzpunkt: stoffmenge neutralisiert umschlag titration
ästhetik: schön kunst geschmack schönheit
ästuar: trichtermündung gezeiten elbe brackwasser
äthiopien: addis abeba hochland
ätiologie: ursache lehre auslöser
öffentlich gut: ausschließbarkeit rivalität trittbrettfahrer
öffentlich recht: staat hoheitlich unterordnung
ökologie: umwelt wechselbeziehung haeckel lebewesen
ökosystem: biotop biozönose lebensgemeinschaft wechselwirkung
österreich: wien habsburger nationalrat donau
österreich-ungarn: doppelmonarchie ausgleich vielvölkerstaat
östrogen: weiblich follikel eierstock
über-ich: gewissen moral norm
übergangsmetall: nebengruppe orbital komplex oxidationsstufe
übergewicht: bmi adipositas körperfett
`;
