import type { KeywordTable } from './KeywordIndex';

export const KEYWORDS: KeywordTable = `
1002: almanzor muerte calatañazor medinaceli
1031: taifa califato córdoba disolución
1035: sancho mayor ramiro
1037: tamarón fernando león
1054: cisma oriente ortodoxo iglesia
1066: hastings normando guillermo inglaterra
1071: manzikert selyúcida bizantino
1077: canossa gregorio enrique
1085: toledo alfonso conquista castilla
1086: almorávide sagrajas zalaca batalla
1088: bolonia universidad fundación
1094: cid valencia conquista rodrigo
1095: cruzada urbano clermont concilio
1096: huesca alcoraz cruzada
1099: jerusalén cruzada toma godofredo
1118: zaragoza alfonso batallador
1122: worms concordato investiduras
1137: aragón petronila berenguer corona
1143: zamora portugal tratado
1147: segunda cruzada lisboa
1187: saladino hattin jerusalén
1188: león cortes alfonso parlamento
1189: tercera cruzada ricardo
1195: alarcos almohade batalla
1202: fibonacci liber abaci
1204: cuarta cruzada constantinopla
1206: gengis kan mongol
1207: cantar cid abbat manuscrito
1209: albigense cátaro franciscano
1212: navas tolosa almohade batalla
1213: muret pedro montfort
1214: bouvines felipe augusto
1215: carta magna juan inglaterra letrán concilio inocencio
1218: salamanca universidad fundación
122: adriano muro britania
1227: gengis muerte kan
1229: mallorca jaime conquista
1230: fernando castilla león unión
1236: córdoba fernando conquista
1238: valencia jaime conquista nazarí
1248: sevilla fernando conquista santo
1258: bagdad mongol saqueo
1265: montfort parlamento dante
1271: marco polo viaje
1274: qadesh ramsés hitita aquino muerte lyon
1282: vísperas sicilianas sicilia
1291: acre caída cruzado suiza confederación cantón
1302: unam sanctam bonifacio
1309: aviñón papado clemente
1321: dante muerte rávena
1324: mansa musa peregrinación
1325: tenochtitlan fundación mexica azteca
133: numancia escipión graco
1335: lucanor conde manuel
1337: cien guerra francia inglaterra
1340: salado benimerín batalla
1346: crécy batalla arquero
1347: peste negra mesina
1348: peste negra epidemia europa alcalá ordenamiento alfonso
1356: bula oro poitiers
1358: jacquerie campesino revuelta
1368: ming dinastía china
1369: montiel trastámara enrique
1378: cisma occidente aviñón
1385: aljubarrota portugal castilla
1389: kosovo serbio otomano
139: viriato lusitano asesinato
1391: pogromo judería sevilla
14: augusto muerte tiberio
1402: béthencourt canarias lanzarote
1405: zheng expedición
1412: caspe compromiso antequera trastámara
1415: azincourt ceuta hus
1417: constanza martín cisma
1429: juana arco orleans
1431: juana arco hoguera ruan
1434: bojador eanes arnolfini
1436: brunelleschi cúpula florencia
1438: pachacútec inca chanca
1440: gutenberg imprenta tipo móvil
1453: constantinopla caída otomano bizantino
1454: lodi paz italia
1455: biblia gutenberg rosas
146: cartago corinto destrucción
1462: remensa guerra catalana
1468: guisando toros tratado
1469: isabel fernando matrimonio católicos
1474: isabel castilla reina proclamación
1475: concordia segovia isabel
1476: toro hermandad beltraneja
1478: inquisición tribunal católicos bula
1479: alcazobas tratado alcáçovas
1483: torquemada inquisidor general
1485: bosworth tudor ricardo
1486: guadalupe sentencia remensa
1488: bartolomé díaz cabo esperanza
1492: colón américa granada descubrimiento judío expulsión nebrija gramática
1493: alejandrinas bula caetera
1494: tordesillas tratado portugal castilla
1496: tenerife conquista lugo
1497: caboto terranova melilla
1498: vasco gama india calicut última cena leonardo
1499: celestina rojas calisto melibea
1500: cabral brasil portugués llegada juan cosa mapa
1502: colón cuarto viaje ovando
1503: contratación casa sevilla comercio
1504: isabel católica muerte david
1507: waldseemüller mapa vespucio
1508: amadís gaula montalvo
1511: montesinos sermón encomienda erasmo elogio locura
1512: navarra burgos leyes anexión sixtina bóveda miguel ángel
1513: balboa pacífico panamá mar maquiavelo príncipe florida
1515: marignano francisco habana
1516: carlos rey utopía solís
1517: lutero tesis reforma wittenberg
1519: cortés magallanes expedición carlos panamá habana veracruz fundación
1520: noche triste comuneros estrecho
1521: tenochtitlan cortés caída villalar comuneros worms dieta lutero padilla
1522: elcano vuelta mundo circunnavegación
1524: consejo indias alvarado guatemala
1525: pavía francisco batalla
1526: mohács hungría panipat
1527: saco roma clemente
1529: viena solimán sitio
1530: augsburgo confesión bolonia
1531: guadalupe virgen tepeyac
1532: pizarro atahualpa cajamarca inca
1533: atahualpa cuzco ejecución pizarro cartagena heredia fundación
1534: anglicano enrique supremacía loyola quito benalcázar fundación
1535: lima fundación virreinato mendoza
1536: mendoza buenos aires almagro calvino institución ginebra
1537: asunción fundación salazar
1538: bogotá quesada fundación santafé
1540: jesús compañía loyola aprobación
1541: santiago valdivia fundación chile
1542: leyes nuevas virreinato perú orellana amazonas navegación
1543: copérnico heliocéntrico vesalio revolutionibus
1545: trento concilio contrarreforma potosí cerro plata
1547: mühlberg esmalcalda cervantes
1548: paz fundación alonso mendoza
1550: valladolid controversia sepúlveda
1551: marcos universidad lima
1552: casas brevísima destrucción indias
1553: tucapel lautaro valdivia
1554: lazarillo tormes picaresca anónimo
1555: augsburgo paz luterano religión
1556: felipe abdicación carlos trono
1557: quintín batalla felipe
1558: isabel tudor trono yuste
1559: cateau cambrésis paz índice libros prohibidos
1561: madrid capital corte felipe
1563: trento clausura escorial
1565: legazpi urdaneta tornaviaje
1567: caracas losada fundación
1568: alpujarras morisco flandes
1569: mercator proyección araucana
1571: lepanto batalla otomano naval manila legazpi fundación
1572: bartolomé matanza hugonote vilcabamba amaru lusiadas
1573: córdoba cabrera fundación
1579: utrecht unión arras
1580: portugal felipe garay buenos aires montaigne ensayos camões
1581: abjuración tomar cortes
1582: gregoriano calendario gregorio
1588: armada invencible inglaterra felipe
1598: nantes edicto enrique curalaba mapuche felipe
1600: bruno hoguera sekigahara gilbert magnete magnetismo
1602: compañía neerlandesa indias
1603: tokugawa shogunato jacobo
1605: quijote cervantes primera publicación
1607: jamestown virginia colonia orfeo monteverdi ópera
1608: quebec champlain fundación
1609: morisco expulsión galileo kepler telescopio comentarios reales garcilaso tregua doce años
1610: galileo júpiter satélite sidereus
1613: romanov miguel dinastía novelas ejemplares cervantes
1614: napier logaritmo neper
1615: quijote segunda parte cervantes
1616: cervantes shakespeare muerte abril
1618: treinta guerra praga defenestración
1619: kepler tercera armonía
1620: mayflower peregrino plymouth bacon novum organum
1625: breda rendición spínola
1626: buscón quevedo manhattan
1628: harvey circulación sangre corazón
1632: galileo diálogo lützen
1633: galileo juicio inquisición abjuración
1635: academia francesa richelieu vida sueño calderón
1636: harvard universidad fundación
1637: descartes discurso método geometría
1640: portugal cataluña rebelión olivares
1641: descartes meditaciones metafísicas
1642: pascalina pascal calculadora civil inglesa ronda rembrandt
1643: torricelli barómetro rocroi tercio
1644: qing manchú ming
1648: westfalia paz treinta guerra fronda mazarino münster
1649: carlos ejecución cromwell
1651: hobbes leviatán navegación
1654: guericke magdeburgo hemisferio
1656: meninas velázquez cuadro pintura
1659: pirineos paz rosellón francia
1660: restauración estuardo royal society
1662: boyle ley presión
1665: hooke célula corcho micrographia
1666: incendio londres prisma
1667: paraíso perdido milton
1668: redi espontánea lisboa
1676: rømer velocidad luz
1677: spinoza ética leeuwenhoek
1679: habeas corpus ley
1680: recopilación leyes indias
1682: versalles corte luis
1683: viena sitio sobieski
1684: leibniz cálculo diferencial
1685: nantes revocación fontainebleau
1687: newton principia gravitación movimiento
1688: gloriosa revolución inglaterra orange
1689: derechos declaración inglaterra locke
1690: locke ensayo entendimiento
1694: banco inglaterra fundación
1697: ryswick paz tratado
1700: carlos borbón felipe sucesión
1701: sucesión guerra borbón archiduque
1703: petersburgo pedro fundación
1704: gibraltar ocupación rooke
1705: halley cometa órbita
1707: almansa nueva planta fuero acta unión escocia
1709: poltava darby coque
1712: newcomen máquina vapor
1713: utrecht tratado gibraltar academia
1714: barcelona sucesión sitio septiembre
1716: nueva planta cataluña
1717: virreinato nueva granada creación
1719: robinson crusoe defoe
1721: nystad cartas persas
1726: gulliver swift autoridades
1733: lanzadera volante kay
1735: linneo systema naturae clasificación
1739: hume tratado naturaleza
1740: sucesión austriaca teresa
1741: lezo cartagena vernon
1742: celsius escala temperatura
1748: montesquieu espíritu leyes poderes
1749: ensenada catastro castilla
1750: madrid tratado límites bach
1751: enciclopedia diderot alembert ilustración
1752: franklin pararrayos cometa
1753: linneo species plantarum
1755: lisboa terremoto pombal
1756: siete años guerra
1757: plassey clive bengala
1758: quesnay tableau économique
1759: cándido voltaire quebec carlos tercero trono
1762: rousseau contrato social emilio
1763: parís tratado siete canadá
1764: beccaria delitos penas jenny
1765: timbre stamp act
1766: esquilache motín madrid capa cavendish hidrógeno descubrimiento
1767: jesuita expulsión carlos compañía
1769: watt vapor máquina patente
1770: cook australia boston
1772: polonia primer reparto
1773: motín boston
1774: priestley oxígeno werther
1775: lexington concord batalla
1776: independencia declaración colonia smith virreinato riqueza naciones río plata
1777: saratoga batalla ildefonso
1778: reglamento libre comercio
1779: crompton mule hiladora
1780: túpac amaru rebelión perú
1781: comuneros kant yorktown urano herschel crítica razón
1783: montgolfier globo versalles independencia
1784: kant ilustración qué
1785: coulomb cartwright telar
1786: fígaro mozart intendencias
1787: constitución filadelfia estados unidos
1788: sídney australia práctica kant
1789: bastilla revolución francés declaración asamblea lavoisier tratado elemental química
1790: civil clero burke
1791: haití esclavo gouges constitución enmiendas galvani varennes
1792: convención valmy república wollstonecraft
1793: luis guillotina terror robespierre whitney desmotadora louvre
1794: termidor robespierre lavoisier
1795: directorio basilea métrico
1796: jenner vacuna viruela vacunación
1797: campoformio vicente batalla
1798: malthus población ensayo egipto
1799: napoleón brumario golpe consulado rosetta piedra humboldt
1800: volta pila eléctrico batería
1801: jacquard telar ceres young rendija concordato
1802: amiens paz tratado
1803: dalton atómico luisiana teoría
1804: napoleón emperador haití código civil napoleónico trevithick
1805: trafalgar nelson austerlitz batalla
1806: invasión inglés liniers buenos bloqueo continental jena sacro niñas moratín
1807: fontainebleau tratado godoy portugal fulton vapor fenomenología hegel tilsit paz trata
1808: mayo napoleón levantamiento bayona bailén aranjuez castaños
1809: quito chuquisaca lamarck grito
1810: hidalgo dolores grito mayo junta cabildo saavedra primera florero llorente bogotá
1811: venezuela paraguay independencia acta avogadro hipótesis artigas piedras
1812: cádiz constitución pepa cortes rusia napoleón borodinó arapiles belgrano bandera éxodo
1813: morelos sentimientos asamblea chilpancingo leipzig vitoria valençay lorenzo granaderos salta
1814: fernando absolutismo apatzingán rancagua elba stephenson goya fusilamientos persas
1815: waterloo viena congreso napoleón jamaica carta santa alianza
1816: tucumán independencia congreso argentina laennec estetoscopio auscultación
1817: andes cruce chacabuco martín ricardo principios tributación
1818: maipú chile independencia higgins frankenstein shelley mary
1819: boyacá angostura bolívar colombia prado museo florida onís
1820: riego trienio liberal pronunciamiento oersted brújula corriente cepeda anarquía batalla
1821: independencia iturbide iguala perú carabobo centroamérica trigarante cúcuta constitución congreso
1822: pichincha guayaquil brasil sucre champollion jeroglífico ipiranga
1823: monroe doctrina hijos luis
1824: ayacucho junín sucre federal carnot novena beethoven
1825: bolivia independencia uruguay orientales stockton darlington ferrocarril
1826: panamá congreso anfictiónico bolívar
1827: ohm ley browniano
1828: wöhler urea síntesis montevideo convención preliminar
1829: rosas gobernador braille
1830: bolívar colombia disolución revolución bélgica independencia orleans liverpool lyell principios geología ecuador flores riobamba delacroix libertad guiando stendhal rojo negro
1831: faraday inducción beagle darwin
1832: reform act electoral
1833: carlista isabel fernando provincia portales constitución malvinas
1834: zollverein estatuto real
1835: tocqueville democracia américa
1836: mendizábal desamortización texas álamo jacinto confederación
1837: victoria reina morse telégrafo constitución progresista babbage
1838: schleiden celular cartismo
1839: vergara abrazo espartero schwann daguerrotipo daguerre opio yungay
1840: penique sello waitangi
1841: espartero regencia dinosaurio
1842: nankín hong kong doppler bello universidad chile
1843: lovelace notas joule
1844: guardia civil tenorio dominicana morse telégrafo mensaje
1845: facundo sarmiento texas hambruna constitución moderada narváez
1846: guerra méxico estadounidense neptuno galle anestesia morton
1847: chapultepec niños héroes invasión semmelweis lavado cumbres
1848: manifiesto comunista primavera guadalupe hidalgo tratado seneca falls mataró california kelvin escala absoluta
1849: fizeau luz velocidad
1851: exposición londres foucault moby concordato bravo murillo
1852: caseros rosas urquiza batalla segundo imperio napoleón
1853: constitución argentina urquiza alberdi crimea guerra perry
1854: vicalvarada ayutla bienio plan boole álgebra kanagawa
1855: madoz desamortización juárez ley ferrocarriles whitman
1856: bessemer convertidor neandertal
1857: constitución liberal méxico moyano bovary flaubert baudelaire cipayos instrucción ley
1858: virchow cellula lourdes
1859: darwin origen especie selección solferino drake reforma juárez mill libertad
1860: garibaldi mil sicilia lincoln tetuán wad ras
1861: secesión lincoln italia unificación pavón mitre servidumbre rusia pasteur espontánea broca gobierno juárez moratoria
1862: puebla batalla zaragoza francés miserables hugo bismarck
1863: emancipación gettysburg lincoln cruz roja dunant metro londres manet
1864: internacional maximiliano alianza paraguay ginebra convención herido
1865: mendel guisante lincoln esclavitud maxwell ecuaciones kekulé benceno triple alianza paraguay alicia carroll appomattox
1866: sadowa austroprusiana crimen castigo haeckel ecología callao
1867: maximiliano juárez capital marx alaska dinamita nobel austrohúngaro lister antisepsia canadá maría isaacs novela
1868: gloriosa isabel meiji yara peseta alcolea figuerola
1869: mendeléiev tabla periódico suez canal inauguración miescher guerra paz tolstói
1870: francoprusiano sedán prim amadeo vaticano infalibilidad roma
1871: alemania unificación comuna bismarck menger jevons aida rimas bécquer origen hombre
1872: martín fierro hernández impresión
1873: primera república amadeo españa cantonal cartagena margall
1874: sagunto restauración alfonso pavía impresionista exposición monet cantor conjuntos infinito
1875: metro convención pesas
1876: cánovas constitución porfiriato teléfono bell patente otto institución libre enseñanza
1877: fonógrafo edison micrófono karenina tolstói victoria
1878: zanjón paz berlín congreso
1879: pacífico guerra iquique psoe edison wundt laboratorio leipzig bombilla altamira frege conceptografía angamos
1880: roca federalización buenos aires arica tacna bolognesi
1881: pasteur carbunco finlay
1882: koch tuberculosis triple alianza sagrada familia gaudí
1883: ancón tratado perú chile krakatoa zaratustra nietzsche
1884: berlín conferencia reparto áfrica greenwich meridiano regenta clarín 1420 educación ley
1885: berlín conferencia áfrica reparto pasteur rabia vacuna benz
1886: constitución colombia núñez regeneración chicago haymarket estatua libertad
1887: michelson morley hertz esperanto fortunata jacinta holmes
1888: azul darío modernismo ugt áurea esclavitud brasil cajal neurona barcelona
1889: eiffel torre segunda internacional noche estrellada gogh
1890: sufragio masculino sagasta hollerith james principios sherman
1891: balmaceda guerra civil rerum novarum león
1892: ivanovski virus mosaico
1893: zelanda voto femenino munch
1894: dreyfus caso coubertin chinojaponesa nicolás argón
1895: röntgen rayos lumière martí baire cuba marconi alfaro liberal ecuador
1896: becquerel radiactividad olímpico atenas adua etiopía
1897: thomson electrón catódico descubrimiento durkheim suicidio sionista aspirina
1898: cuba filipinas desastre maine generación curie radio polonio fachoda
1899: mil días guerra colombia haya conferencia bóer
19: cántabras agripa astur
1900: planck cuanto cuántico freud bóxer rebelión interpretación sueños ariel rodó hilbert
1901: nobel landsteiner sanguíneo marconi australia federación victoria
1902: alfonso cuba república platt luna méliès viaje
1903: panamá separación wright vuelo bolchevique menchevique petrópolis
1904: rusojaponesa entente cordiale pavlov echegaray fifa fleming diodo válvula
1905: einstein relatividad especial fotoeléctrico domingo sangriento potemkin binet weber ética protestante
1906: cajal golgi nobel algeciras francisco terremoto cananea
1907: señoritas avignon picasso entente iquique maría matanza baquelita baekeland montessori
1908: ford modelo tunguska hardy weinberg turcos
1909: semana trágica barcelona millikan futurista marinetti sørensen peary polo norte
1910: revolución mexicana madero díaz cnt sudafricana centenario principia mathematica russell
1911: rutherford núcleo zapata ayala amundsen polo sur machu picchu bingham superconductividad taylor administración científica
1912: wegener deriva titanic sáenz protectorado marruecos balcánica yat campos castilla machado
1913: bohr modelo huerta decena ford montaje consagración watson moseley reserva federal proust swann camino
1914: sarajevo guerra mundial panamá marne tannenberg francisco fernando niebla unamuno platero
1915: relatividad general einstein gravedad lusitania galípoli armenio metamorfosis
1916: verdún somme yrigoyen batalla dadaísmo saussure sykes picot jutlandia pascua lewis
1917: revolución ruso bolchevique constitución querétaro balfour zimmermann duchamp fuente urinario
1918: armisticio fin guerra gripe brest litovsk wilson catorce reforma universitaria córdoba
1919: versalles tratado sociedad weimar bauhaus gropius oit komintern zapata chinameca eddington
1920: seca sèvres decimonovena bohemia luces obregón
1921: annual desastre insulina nep tractatus wittgenstein banting vasconcelos sep irlanda
1922: urss mussolini marcha roma tutankamón carter ulises joyce trilce vallejo baldía
1923: primo rivera golpe dictadura turquía atatürk putsch ruhr hiperinflación lausana ortega
1924: lenin muerte broglie veinte surrealista breton dawes apra haya vorágine
1925: constitución alessandri alhucemas locarno pauli gatsby potemkin eisenstein proceso
1926: cristero guerra calles televisión schrödinger ecuación baird goddard cohete plus ultra
1927: generación góngora heisenberg incertidumbre lindbergh lemaître sonoro heidegger ser tiempo metrópolis lang solvay
1928: fleming penicilina antibiótico romancero quinquenal kellogg griffith bananeras ciénaga mariátegui
1929: crac bolsa depresión wall hubble expansión letrán vaticano pnr calles andaluz
1930: plutón tombaugh sal gandhi uriburu golpe mundial uruguay rebelión masas ortega
1931: segunda república abril alfonso gödel incompletitud manchuria campoamor persistencia dalí westminster empire state edificio
1932: chadwick neutrón chaco guerra positrón anderson huxley sanjurjo estatuto cataluña agraria
1933: hitler canciller deal roosevelt falange ceda reichstag bodas sangre holodomor
1934: asturias revolución octubre marcha larga cuchillos cárdenas sandino popper artificial
1935: núremberg leyes etiopía chaco richter escala nailon schrödinger gato yukawa
1936: guerra civil sublevación franco keynes teoría general turing máquina lorca frente bernarda alba tiempos modernos
1937: guernica bombardeo picasso cóndor krebs ciclo nankín hindenburg golden gate
1938: expropiación petrolero cárdenas ebro múnich anschluss sudetes cristales fisión hahn aguirre cerda náusea
1939: polonia invasión guerra franco ribbentrop mólotov pacto corfo chillán exilio
1940: francia inglaterra hendaya trotski dunkerque vichy lascaux
1941: pearl harbor barbarroja ataque leningrado zuse kane atlántico carta azul
1942: stalingrado midway wannsee alamein fermi reactor extranjero camus río janeiro protocolo duarte pascual cela
1943: stalingrado teherán kursk rendición maslow principito colossus ser nada sartre
1944: normandía desembarco aliado bretton woods fmi avery ficciones borges hayek banco
1945: hiroshima onu rendición yalta atómico potsdam nagasaki unesco mistral neumann edvac árabe liga
1946: perón eniac núremberg presidencia unicef fulton telón
1947: marshall truman india transistor gatt pakistán kominform bardeen voto femenino argentina tiar
1948: derechos humanos declaración israel bogotazo oea gaitán oms gandhi bloqueo shannon apartheid figueres cepal
1949: otan mao china popular rfa rda comecon ginebra beauvoir sexo orwell consejo europa chile voto libby carbono datación
1950: corea guerra schuman turing laberinto paz canto neruda europeo convenio derechos
1951: ceca carbón acero univac refugiados estatuto colmena asch conformidad arendt
1952: bolivia revolución evita batista hershey chase hidrógeno bomba puerto rico asociado isabel godot beckett viejo mar
1953: adn hélice watson crick stalin everest hillary moncada miller pactos madrid concordato pinilla voto mujer méxico panmunjom investigaciones filosóficas wittgenstein
1954: árbenz guatemala stroessner indochina dien bien phu argelia cern brown vargas
1955: varsovia pacto bandung libertadora páramo rulfo salk vietnam rosa parks montgomery
1956: suez hungría granma dartmouth jiménez nobel desestalinización miller siete número
1957: sputnik roma tratado cee fortran laika ghana chomsky festinger disonancia euratom
1958: nasa kilby salto adelante puntofijo frente nacional gaulle lisp mccarthy integrado
1959: cuba castro revolución batista estabilización plan antártico ochoa cobol bid tíbet
1960: áfrica opep valdivia terremoto láser maiman congo brasilia efta píldora
1961: muro berlín gagarin cochinos girón alineados amnistía trujillo alianza progreso bandura eichmann
1962: misil crisis cuba vaticano argelia évian kuhn carson warhol campbell telstar
1963: kennedy dallas asesinato king tereshkova rayuela cortázar milgram oua ciudad perros friedan mística feminidad
1964: tonkín farc brasil golpe derechos civiles olp quark basic frei ibm
1965: moore penzias wilson leónov vaticano clausura singapur
1966: revolución cultural mao onganía fraga prensa
1967: soledad márquez che seis barnard trasplante asean púlsar asturias nobel tlatelolco margulis endosimbiosis espacio
1968: mayo tlatelolco praga estudiantil tet luther proliferación velasco guinea ecuatorial
1969: luna apolo armstrong arpanet unix woodstock stonewall cordobazo pacto andino josé
1970: allende unidad popular chile codd relacional beatles
1971: microprocesador intel cobre nacionalización neruda nobel bangladés greenpeace rawls justicia stanford nixon convertibilidad oro
1972: estocolmo ritchie singer nicolson nixon china salt múnich
1973: pinochet golpe allende petróleo kipur carrero opep ethernet bordaberry uruguay perón
1974: claveles portugal watergate lucy
1975: franco muerte juan carlos transición saigón microsoft marcha verde helsinki angola altair vigilar castigar foucault
1976: videla golpe junta suárez apple mao soweto reforma política viking dawkins
1977: elección democrático moncloa amnistía voyager torrijos carter sanger madres plaza aleixandre pce rsa galaxias rivest
1978: constitución española referéndum diciembre camp david probeta wojtyla
1979: sandinista nicaragua irán afganistán thatcher jomeini somoza europeo elecciones gernika cedaw distinción bourdieu lyotard
1980: romero sendero solidaridad constitución viruela erradicación irak irán
1981: tejero golpe febrero congreso ibm columbia sida divorcio reagan mitterrand mozote
1982: malvinas guerra gonzález psoe márquez nobel otan disco compacto deuda
1983: alfonsín democracia argentina retorno vih tcp mullis gardner inteligencias múltiples
1984: macintosh bhopal conadep beagle amistad
1985: gorbachov perestroika terremoto juntas schengen ozono armero windows juicio palacio justicia
1986: chernóbil españa adhesión cee challenger acta única mir beck riesgo sociedad
1987: montreal protocolo brundtland intifada esquipulas erasmus arias
1988: plebiscito pinochet chile ipcc lockerbie seúl
1989: muro berlín caída tiananmén berners lee web niño convención caracazo terciopelo cela nobel stroessner menem
1990: reunificación alemania aylwin hubble telescopio kuwait fujimori octavio paz nobel logse
1991: urss disolución mercosur colombia linux torvalds golfo yugoslavia python convertibilidad asunción
1992: maastricht barcelona olímpico expo río cumbre tierra chapultepec sevilla menchú autogolpe
1993: unión europea maastricht vigor oslo acuerdos checoslovaquia constitución perú escobar mosaic
1994: tlcan zapatista mandela apartheid ruanda genocidio amazon amia colosio eurotúnel
1995: omc dayton srebrenica java beijing mujer cenepa javascript goleman emocional exoplaneta
1996: dolly oveja clonación aznar guatemala acuerdos paz
1997: kioto protocolo dolly hong deep blue kaspárov ámsterdam
1998: chávez google pinochet londres viernes santo estatuto roma banco central europeo mitch estación espacial internacional
1999: canal panamá bolivariana euro kosovo macao bolonia
2000: fox alternancia pri milenio dolarización ecuador putin
2001: torres gemelas septiembre atentado corralito wikipedia niza
2002: euro circulación peseta moneda corte penal internacional lula
2003: irak invasión genoma humano columbia kirchner azores
2004: atocha atentado madrid marzo facebook tsunami ampliación índico grafeno geim novoselov
2005: youtube katrina merkel morales matrimonio homosexual kioto
2006: plutón enano twitter bachelet
2007: iphone lisboa tratado memoria
2008: crisis financiero lehman hipoteca obama android lhc unasur montecristi ecuador constitución
2009: bitcoin lisboa vigor plurinacional bolivia h1n1
2010: haití terremoto minero bicentenario vargas llosa nobel
2011: primavera árabe fukushima eta laden siria gadafi
2012: higgs bosón cern descubrimiento crispr doudna charpentier
2013: francisco papa croacia snowden
2014: crimea anexión felipe abdicación
2015: parís acuerdo agenda sostenible ligo gravitacionales ondas
2016: brexit farc paz acuerdo alphago trump referéndum
2019: notre dame wuhan estallido agujero negro imagen
202: zama escipión aníbal
2020: covid pandemia coronavirus confinamiento brexit salida reino
2021: webb telescopio capitolio kabul
2022: ucrania invasión chatgpt
206: ilipa itálica escipión
212: caracalla ciudadanía edicto
216: cannas aníbal batalla
217: trasimeno aníbal lago
218: aníbal púnica ampurias alpes
219: sagunto aníbal asedio
221: qin huang unificación china
227: cartagena asdrúbal nova
241: egadas púnica sicilia
264: púnica primera sicilia cartago
27: augusto octavio principado
284: diocleciano emperador tetrarquía
301: diocleciano edicto precios
31: accio octavio antonio cleopatra
312: milvio constantino majencio
313: milán edicto constantino tolerancia
323: alejandro magno muerte babilonia
325: nicea concilio credo arrianismo
330: constantinopla constantino bizancio
331: gaugamela alejandría alejandro
333: issos alejandro darío
335: liceo aristóteles fundación
336: filipo asesinato alejandro
338: queronea filipo macedonia
371: leuctra epaminondas tebas
378: adrianópolis valente godo
380: tesalónica teodosio oficial cristianismo
381: constantinopla concilio teodosio
387: academia platón fundación
395: división imperio teodosio oriente
399: sócrates cicuta condena
404: peloponeso rendición atenas lisandro
409: suevo vándalo alano hispania
410: alarico saqueo roma visigodo
42: filipos bruto casio
421: nicias paz tregua
43: triunvirato lépido cicerón
431: peloponeso esparta atenas éfeso concilio nestorio
44: césar asesinato idus bruto
447: partenón pericles fidias
451: cataláunicos atila calcedonia
455: vándalo genserico saqueo
476: caída romano occidente odoacro rómulo
479: platea pausanias persa
48: farsalia césar pompeyo
480: termópilas salamina jerjes leónidas
49: rubicón césar pompeyo
490: maratón milcíades darío
499: jónica revuelta mileto
507: vouillé visigodo franco toledo
508: clístenes democracia reforma
509: república romana tarquinio
52: alesia vercingétorix galia
525: cambises egipto persa
527: justiniano emperador trono
529: justiniano código montecasino
53: carras craso parto
532: niká revuelta teodora
537: sofía justiniano basílica
539: ciro babilonia persa
546: ciro lidia creso
58: galias césar helvecio
589: recaredo toledo concilio conversión
594: solón reforma arconte
60: triunvirato craso pompeyo
612: nínive caída asirio
618: tang dinastía china
621: dracón leyes atenas
622: hégira mahoma medina meca
63: catilina cicerón conjuración
632: mahoma muerte califa
64: incendio roma nerón
654: liber iudiciorum recesvinto
661: omeya damasco califato
70: templo jerusalén tito
711: musulmán guadalete tariq visigodo rodrigo witiza gibraltar
722: covadonga pelayo asturias batalla
73: espartaco esclavo rebelión
732: poitiers martel franco batalla
74: vespasiano latinidad hispania
750: abasí omeya califato
751: pipino breve talas
753: roma fundación rómulo remo
756: emirato abderramán córdoba omeya
762: bagdad fundación mansur
776: olímpico juegos olimpia primeros
778: roncesvalles roldán carlomagno
785: mezquita córdoba abderramán
79: vesubio pompeya herculano
793: lindisfarne vikingo monasterio
80: coliseo tito inauguración
800: carlomagno coronación emperador roma
814: carlomagno muerte aquisgrán cartago fundación dido
843: verdún tratado carolingio división
9: teutoburgo arminio varo
910: cluny abadía fundación
929: califato córdoba abderramán califa
936: medina azahara otón
939: simancas ramiro batalla
960: song dinastía china
962: otón sacro imperio germánico
98: trajano emperador nerva
987: hugo capeto dinastía
997: almanzor santiago campana
abducción: alejar línea media explicación
absolutismo: rey divino luis
abstracción: ocultar detalle esencial simplificar
acadios: sargón acad semita
aceleración: cambio velocidad tiempo variación
aceleración centrípeta: centro circular radio dirigido
acero: aleación hierro carbono inoxidable
acetileno: etino triple soldadura c2h2
acetona: propanona esmalte disolvente cetona
achelense: bifaz hacha erectus
aconcagua: argentina mendoza andes
acotación: indicación paréntesis escénico
actínido: radiactivo uranio plutonio
adaptación: ambiente sobrevivir rasgo evolución
adición: suma sumando total añadir
adipocito: grasa almacenar triglicérido
adjetivo: cualidad sustantivo calificar concordar
adn: genético hélice doble timina desoxirribosa
adn polimerasa: replicación nucleótido cebador
adolescencia: pubertad identidad transición adulto
adverbio: invariable modificar circunstancia
afelio: lejano sol órbita julio
afganistán: kabul talibán 1979 soviético
afinidad electrónica: captar liberar anión
agnosticismo: conocer imposible existencia dios
agricultura: cultivo tierra neolítico cosecha
agua: h2o disolvente universal hidrógeno oxígeno
agujero negro: luz escapar horizonte gravedad
ahorro: ingreso guardar futuro gastar
ahura mazda: zoroastrismo persa sabio dios
aislante: impedir conducir goma plástico
albacea: ejecutar voluntad testador
alcabala: compraventa impuesto venta
alcano: simple saturado sencillo parafina
alcohol: hidroxilo etanol grupo
aldehído: carbonilo terminal extremo cho
alejandrino: catorce hemistiquio sílaba
alejandría: biblioteca faro egipto ptolomeo
alemania: berlín rin bismarck reich weimar
alemania oriental: rda comunista stasi soviético
algoritmo: paso secuencia finito instrucción resolver
alienación: marx trabajador extrañamiento
almagro: chile pizarro expedición 1536
almidón: reserva vegetal polisacárido amilosa
alpes: suiza blanc italia
alqueno: doble enlace insaturado olefina
alquino: triple enlace acetileno insaturado
altamira: bisonte cantabria rupestre
altitud: altura nivel mar vertical
alucinación: percepción estímulo voz inexistente
aluminio: bauxita ligero lata
amalgama: mercurio aleación dental
amazonas: caudaloso brasil selva
amilasa: almidón saliva maltosa
aminoácido: amino carboxilo proteína
amnesia anterógrada: nuevo formar posterior
amnesia retrógrada: anterior pasado previo
amonio: nh4 catión poliatómico amoníaco
amoníaco: nh3 haber fertilizante base
amperio: corriente intensidad unidad culombio
amplitud: máximo desplazamiento altura cresta equilibrio
américa: colón 1492 continente nuevo vespucio
américa central: istmo guatemala panamá honduras
anabolismo: síntesis construir consumir
analepsis: pasado retrospección flashback
analgésico: dolor aliviar paracetamol morfina
anarcocapitalismo: rothbard privado estado abolición
anarquismo: abolición estado bakunin autoridad
anarquía: ausencia gobierno estado autoridad
anatomía: estructura cuerpo forma disección
anatomía comparada: homólogo análogo órgano cuvier
andalucía: sevilla guadalquivir flamenco
andes: sudamérica aconcagua cordillera
andorra: pirineos principado copríncipe catalán
android: google móvil linux
anemia: hemoglobina hierro glóbulo
anemia perniciosa: b12 intrínseco factor
anfiartrosis: semimóvil vértebra cartílago limitado
anfibio: metamorfosis húmedo renacuajo
angiosperma: flor fruto ovario
anión: negativo ganar electrón ánodo
anomia: durkheim norma ausencia
ansiedad: preocupación miedo anticipación amenaza
antagonista: oponerse rival protagonista
antera: polen estambre producir masculino
anticlinal: convexo antiguo núcleo
antidepresivo: serotonina recaptación fluoxetina ánimo
antiguo testamento: génesis hebreo pentateuco profeta
antigüedad: escritura 476 grecia roma
antihistamínico: alergia histamina bloquear somnolencia
antimateria: antipartícula aniquilar positrón opuesto
antiácido: neutralizar acidez estómago base
antracita: calorífico carbono mayor
antropología: humano cultura etnografía hombre
aparato circulatorio: sangre corazón vaso transportar
aparato digestivo: alimento nutriente digestión absorción
aparato excretor: orina desecho riñón eliminar
aparato respiratorio: oxígeno pulmón gaseoso intercambio
apogeo: lejano tierra órbita luna
apple: jobs iphone macintosh wozniak
aprendizaje: adquirir experiencia conocimiento cambio
aprendizaje automático: dato entrenar modelo patrón
aprendizaje significativo: ausubel previo relacionar
aprendizaje supervisado: etiquetado ejemplo clasificación entrenamiento
aprendizaje vicario: bandura observación imitación
apuntador: dirección memoria variable puntero
apóstol: doce discípulo jesús pedro
aquino: suma vía escolástica teológica
aragón: zaragoza huesca teruel
arenisca: arena grano cementar
argelia: argel 1962 magreb francia
argentina: buenos aires pampa perón tango
argumento ontológico: anselmo perfecto pensar
argón: noble inerte bombilla
aristóteles: liceo silogismo estagira nicómaco alejandro
aritmética: número operación suma resta
arjé: principio origen presocrático
armenia: ereván genocidio cáucaso ararat
arn polimerasa: transcripción promotor mensajero
arqueología: resto excavación material yacimiento
arsénico: veneno tóxico metaloide
articulación: unión hueso movimiento ligamento
articulación sinovial: cavidad líquido cápsula móvil
artrosis: desgaste cartílago degenerativo
arácnido: ocho quelícero araña
ascenso ebulloscópico: ebullición aumento soluto
ascii: carácter siete 128
asia: continente extenso poblado himalaya china
asia central: kazajistán uzbekistán estepa seda
asia menor: anatolia turquía península hitita
asirios: nínive asur asurbanipal
asma: bronquio sibilancia broncoespasmo
astenosfera: plástico dúctil fluir
asteroide: rocoso cinturón marte júpiter
astigmatismo: córnea curvatura irregular
astronomía: astro celeste estrella universo
asturias: oviedo principado covadonga
atacama: chile árido salitre
atapuerca: burgos antecessor sima
atenas: democracia pericles acrópolis
ateísmo: negar existencia dios ausencia
atlántico: océano américa europa dorsal
atmósfera: capa gaseoso aire rodear troposfera
atp: energía trifosfato moneda
atp sintasa: protón gradiente fosforilación
atracción dipolo-dipolo: polar permanente extremo molécula
aurícula derecha: cava recibir desoxigenado
australia: canberra canguro oceanía sídney aborigen
australopithecus: lucy bípedo afarensis
austria: viena habsburgo anschluss alpes
autarquía: autosuficiencia aislamiento franquismo
autobiografía: propio vida primera autor
ave: pluma pico ala
axioma: evidente demostración aceptar verdad
azerbaiyán: bakú caspio cáucaso petróleo
azorín: voluntad castilla martínez
azufre: amarillo volcán vulcanización
babbage: analítica diferencial máquina padre
babilonia: hammurabi mesopotamia jardín nabucodonosor
bacteria: procariota unicelular antibiótico pared
baikal: profundo siberia dulce
balanza: masa medir platillo pesar
baleares: mallorca menorca ibiza
bangladés: daca 1971 bengala delta
barcelona: cataluña gaudí condal
barión: tres quark protón neutrón
baroja: árbol ciencia busca zalacaín
barroco: xvii desengaño ornamentación contrarreforma
barómetro: presión atmosférico torricelli medir
basalto: volcánico oscuro lava
base débil: parcialmente amoníaco ionizar
base fuerte: completamente disociar hidróxido naoh
baviera: múnich alemania oktoberfest
bazán: pazos ulloa naturalismo emilia
beatus ille: campo retirado horacio
beauvoir: segundo sexo mujer 1949
benceno: aromático anillo c6h6 kekulé
berlín: muro capital alemania brandeburgo
bernoulli: fluido presión velocidad sustentación
biblia: testamento sagrado libro cristiano
bicameralismo: dos cámara senado
bicarbonato de sodio: nahco3 hornear antiácido efervescente
bielorrusia: minsk lukashenko eslavo soviético
bien complementario: conjuntamente gasolina coche
bien inferior: renta disminuir aumentar
bien inmueble: terreno edificio trasladar
bien público: rival excluible alumbrado
bien sustitutivo: reemplazar margarina mantequilla
big bang: origen universo expansión explosión
bilis: emulsionar grasa hígado
binomio: dos término newton
biogeografía: distribución especie geográfico isla
biografía: vida persona narrar tercera
biología: vida vivo ser organismo
biología molecular: adn arn proteína gen
bioquímica: vivo molécula proteína metabolismo
biosfera: vivo vida ecosistema
bit: binario dígito cero uno mínimo
bivalvo: valva mejillón almeja
bloqueo de berlín: 1948 puente aéreo soviético
bobina: espira enrollado inductancia magnético
bocio: tiroides yodo cuello deficiencia
bogotá: colombia cundinamarca sabana
bolivia: sucre paz potosí titicaca altiplano
boro: bórax metaloide bórico deficiente
bosnia: sarajevo dayton srebrenica herzegovina
bosón: espín entero portador fuerza
bosón de higgs: masa 2012 cern campo
botánica: planta vegetal flora estudio
bradicardia: lento frecuencia
brahmā: creador hindú trimurti dios
brasil: brasilia amazonas portugués janeiro
briófito: musgo vascular hepática
bromo: líquido rojizo halógeno
bronce: cobre estaño aleación
bucle: repetir iteración condición while
budismo: buda nirvana siddhartha sufrimiento
buenos aires: argentina plata porteño
bulgaria: sofía balcanes cirílico negro
bureta: titulación llave valoración
burguesía: propietario medio capital
bus de direcciones: posición memoria unidireccional
butano: c4h10 bombona cuatro encendedor
bután: timbu felicidad himalaya budista
byron: romántico poeta juan harold
byte: ocho bit carácter octeto
bélgica: bruselas flandes valonia congo
bíceps: flexionar antebrazo codo
bósforo: estambul estrecho negro mármara
cabo: saliente tierra mar costa
cabral: brasil 1500 portugués navegante
caché: rápido temporal frecuente procesador
cadera: fémur pelvis acetábulo coxal
calcio: hueso diente leche
califa: sucesor mahoma islam
caliza: carbonato calcita karst
calor: transferencia energía temperatura caloría
calor específico: gramo grado elevar unidad
calor latente: cambio fase estado
calorimetría: calor medir calorímetro transferido
calorímetro: calor medir aislado bomba
cambio químico: nuevo sustancia reacción composición
campo eléctrico: carga fuerza prueba unidad coulomb
campo magnético: imán tesla polo brújula
camus: extranjero absurdo peste sísifo
canadá: ottawa quebec toronto arce
canarias: teide archipiélago volcánico tenerife
canino: desgarrar colmillo puntiagudo
cantar de mio cid: gesta rodrigo destierro
capacidad calorífica: calor elevar grado cuerpo
capital humano: educación formación habilidad
capitalismo: privado propiedad mercado beneficio
carbohidrato: azúcar energía glucosa almidón
carbonato: co3 caliza carbónico efervescencia
carbonato de calcio: caliza mármol concha caco3 tiza
carbono: orgánico diamante grafito tetravalente cadena
carbono-14: datación 5730 orgánico radiactivo
cardias: esófago entrada esfínter
cardiología: corazón cardiovascular circulatorio
carga eléctrica: culombio positivo negativo atraer
carga negativa: electrón ganar exceso anión
carga positiva: protón perder defecto catión
caribe: antillas mar cuba isla
carpe diem: aprovechar momento juventud
carpo: muñeca ocho escafoides
carta magna: 1215 juan barón
cartago: púnico aníbal fenicio túnez
cartílago: flexible condrocito oreja tejido
cartílago elástico: oreja epiglotis pabellón
casta: india nacimiento endogamia
catabolismo: degradación liberar descomponer
catalizador: acelerar activación consumir velocidad
catalán: cataluña baleares cooficial romance
catión: positivo perder electrón cátodo
catálisis: acelerar activación catalizador velocidad
causa final: propósito finalidad telos
caída libre: gravedad aceleración resistencia soltar
cefalópodo: tentáculo pulpo calamar
cela: colmena pascual duarte tremendismo
celda galvánica: espontáneo electricidad puente salino
celo: hembra receptividad estro ovulación
celulosa: pared vegetal polisacárido papel
censo: recuento población total habitante
censura: prohibir publicación expresión suprimir
central nuclear: fisión uranio reactor
centroamérica: istmo guatemala panamá honduras
cero absoluto: kelvin 273 mínimo temperatura
cetona: carbonilo secundario acetona intermedio
cetáceo: ballena delfín marino
chadwick: neutrón 1932 berilio descubrir
chile: santiago atacama cobre allende mapuche
china: pekín muralla mao yangtsé dinastía
chipre: nicosia isla turco griego
choque elástico: cinética conservar rebotar
church: lambda cálculo tesis computable
cibernética: wiener control retroalimentación comunicación
ciclo de carnot: rendimiento isotérmico adiabático ideal
ciclotrón: acelerador espiral lawrence magnético
cien años de soledad: macondo buendía márquez
ciencia formal: lógica matemática abstracto deductivo
cigüeñal: biela giro rotación
cinemática: movimiento describir causa
circuito integrado: chip silicio tercera kilby
circunferencia: equidistar centro curva línea
cirrosis: hígado fibrosis alcohol
cisc: complejo x86 microcódigo
cistitis: vejiga infección orinar
citoplasma: citosol orgánulo medio
ciudad de méxico: tenochtitlan zócalo capital
climatología: clima largo plazo promedio
clonación: idéntico copia dolly genético
cloro: desinfectar piscina verdoso halógeno
cloroplasto: fotosíntesis clorofila tilacoide
cloruro de sodio: sal mesa nacl común
cnidario: medusa pólipo urticante
co2: invernadero fotosíntesis dióxido exhalar
cobalto: azul b12 radioterapia
cobre: cable rojizo conductor bronce
cociente: resultado división dividir divisor
coeficiente: multiplicar delante número ajustar
colesterol: esteroide fluidez ldl
coleóptero: escarabajo élitro mariquita
colisión: choque elástico inelástico momento
coloide: tyndall disperso partícula gel
colombia: bogotá café magdalena granada medellín
columna vertebral: vértebra médula lumbar cervical
colágeno: fibra conectivo triple
colón: 1492 américa carabela genovés
combustión: oxígeno quemar combustible llama calor
comedia: risa feliz humor
cometa: cola hielo halley órbita
competencia monopolística: diferenciado marca diferenciación
competencia perfecta: homogéneo aceptante muchos
compilación: traducir código fuente máquina
compilador: traducir fuente máquina completo
complejo activado: transición máximo energía inestable
compuesto: elemento combinación proporción fijo descomponer
compuesto binario: dos elemento diferente uro
compuesto covalente: compartir electrón molécula bajo
compuesto iónico: catión anión red cristalino metal
computación: cómputo algoritmo automático información
comunidad: población especie distinto biocenosis
comunidad autónoma: diecisiete estatuto autogobierno 1978
comunismo: clase marx abolición proletariado propiedad
concentración: soluto cantidad disolución proporción
concentración molar: mol litro molaridad soluto
conceptismo: quevedo ingenio gracián
condensación: gas líquido vapor enfriar nube
condensador: almacenar carga placa faradio
condicionamiento clásico: pavlov perro salivación
condicionamiento operante: skinner refuerzo consecuencia
condrocito: cartílago célula laguna matriz
conducción: contacto directo calor sólido
conductismo: watson skinner observable
conductor: permitir paso libre electrón cobre
congelación: líquido sólido hielo enfriar
conjunción: unir enlazar copulativo oración
cono: color retina fotorreceptor visión
conservación de la energía: crear destruir transformar constante
conservadurismo: tradición orden burke preservar
constantinopla: bizantino 1453 estambul otomano
constitución: ley supremo fundamental derecho magna
constitución rígida: reforma especial agravado
consumidor: heterótrofo herbívoro alimentar comprar
controlador: dispositivo driver comunicar periférico
convección: fluido corriente ascender
copérnico: heliocéntrico sol centro 1543
corazón: bombear sangre aurícula ventrículo
corea: paralelo seúl 1950
corea del sur: seúl samsung paralelo
corola: pétalo conjunto color
corpus iuris civilis: justiniano compilación digesto
correlación: relación variable causalidad coeficiente
corriente eléctrica: flujo carga amperio electrón
corrosión: deterioro metal oxidación herrumbre
cortes generales: congreso senado legislativo español
corteza: capa externo delgado continental
corteza continental: granito grueso antiguo
corteza oceánica: basalto delgado denso
cosmología: universo origen evolución bang
costa rica: josé ejército abolir centroamérica
coste fijo: alquiler independiente constante
coste marginal: adicional unidad producir
coste variable: producción depender materia
costo de oportunidad: renunciar alternativa mejor elegir
costumbre: repetición práctica consuetudinario
costumbrismo: costumbre larra cuadro mesonero
coulomb: carga fuerza torsión cuadrado
cpu: central procesamiento ejecutar instrucción cerebro
craqueo: romper petróleo gasolina cadena
crick: hélice adn watson 1953
cristianismo: jesús biblia evangelio cristo trinidad
criticismo: kant límite crítica
croacia: zagreb adriático dalmacia yugoslavia
cromatina: histona adn condensar
cromo: inoxidable cromado
cromoplasto: pigmento caroteno color
cromosoma: adn centrómero cromátida
cronología: fecha orden tiempo suceso
cronosistema: tiempo cambio histórico transición
crustáceo: cangrejo caparazón antena
cráneo: encéfalo proteger cabeza hueso
cuadrado: cuatro lado igual recto
cuarzo: sílice silicio piezoeléctrico
cuba: habana castro 1959 isla
cubismo: picasso braque geométrico
cuenca: río afluente drenar vertiente
culombio: carga unidad amperio segundo
culteranismo: góngora latinismo hipérbaton
curva de indiferencia: combinación satisfacción utilidad
curva de phillips: inflación desempleo inverso
cuzco: inca tahuantinsuyo capital
cuásar: luminoso lejano agujero activo
cálculo: derivada integral límite infinitesimal
cáliz: sépalo verde flor proteger
cáncer de pulmón: tabaco fumar tumor radón
cártel: acuerdo fijar opep
cátodo: reducción electrodo catión ganar
célula: unidad básico vida membrana citoplasma
célula eucariota: núcleo definido orgánulo
célula madre: diferenciarse indiferenciado pluripotente
célula procariota: carecer núcleo bacteria nucleoide
célula vegetal: pared cloroplasto celulosa
código de hammurabi: babilonia talión estela
cólera: vibrio diarrea agua
dadaísmo: tzara zúrich absurdo
dalton: atómico indivisible 1808 esfera parcial
danubio: viena budapest negro
dardanelos: egeo mármara galípoli estrecho
darwin: selección evolución especie beagle galápagos 1859
decantación: densidad embudo reposo
decreto ley: urgente necesidad extraordinario
deducción: general particular premisa necesario
defecto de masa: diferencia nucleón enlace núcleo
deflación: caída descenso precio
deglución: tragar bolo epiglotis
delirio: creencia falso fijo persecución
deltoides: hombro abducción brazo
demanda: consumidor comprar cantidad precio
democracia: pueblo voto elección atenas
democracia directa: asamblea atenas intermediario
democracia representativa: representante elegir delegar
demografía: población natalidad mortalidad estadístico
densidad: masa volumen cociente flotar
densidad de corriente: área sección amperio unidad
densidad de población: habitante kilómetro cuadrado superficie
deposición: gas sólido directamente escarcha
depresión: tristeza ánimo interés anhedonia
derecho administrativo: administración pública funcionario
derecho canónico: iglesia católico eclesiástico
derecho civil: particular familia contrato
derecho laboral: trabajador empleador salario
derecho mercantil: comercio comerciante sociedad
derecho penal: delito pena castigar
derecho procesal: proceso juicio procedimiento
derivada: pendiente tangente instantáneo cambio
dermis: colágeno vaso folículo intermedio
derogación: dejar efecto posterior
descartes: duda método cogito racionalismo pensar
descenso crioscópico: congelación soluto coligativo anticongelante
descolonización: independencia colonia áfrica asia
desempleo: trabajo buscar paro activo
desempleo cíclico: recesión crisis demanda
desempleo estacional: temporada época turismo
desempleo estructural: desajuste cualificación tecnológico
desempleo friccional: búsqueda cambio transitorio
desenlace: final resolver conclusión
desplazamiento: posición inicial final vector cambio
destilación: ebullición separar condensar líquido
destilación fraccionada: columna petróleo ebullición fracción
determinismo: causa inevitable predeterminado albedrío
deuterio: isótopo hidrógeno pesado neutrón
deísmo: creador intervenir razón revelación
diabetes: insulina glucosa sangre páncreas
diabetes tipo 1: autoinmune beta juvenil
diabetes tipo 2: resistencia obesidad adulto
dialecto: variedad regional lengua geográfico
diamante: duro carbono tetraédrico mohs
diartrosis: móvil sinovial rodilla amplio
dicromato: naranja cromo oxidante cr2o7
dictadura: poder concentrar autoritario golpe
diente: masticar esmalte incisivo molar
diezmo: iglesia décimo cosecha
diferencia de potencial: voltio voltaje trabajo carga
difracción: obstáculo rendija bordear abertura
difusión: concentración gradiente mayor menor pasivo
difusión facilitada: transportador canal favor
digestión: descomponer alimento enzima nutriente
dinamarca: copenhague jutlandia groenlandia danés
dinamómetro: fuerza resorte muelle
dinámica: fuerza causa movimiento newton
diodo: sentido corriente rectificar led
directorio: carpeta archivo organizar árbol
disacárido: dos sacarosa lactosa
disco duro: magnético plato almacenamiento
discontinuidad de gutenberg: manto núcleo 2900
discontinuidad de mohorovičić: corteza manto separar
disolución: homogéneo soluto disolvente mezcla
disolución saturada: máximo soluto admitir
dispersión: prisma color separar arcoíris
divina comedia: dante infierno purgatorio
división: cociente dividendo divisor repartir
diáfisis: cuerpo central medular
diámetro: centro doble radio cuerda circunferencia
dióxido de azufre: lluvia ácido so2 volcán
dióxido de carbono: invernadero fotosíntesis co2 exhalar combustión
dióxido de nitrógeno: pardo no2 esmog contaminante
dióxido de silicio: sílice cuarzo arena sio2
dma: directo memoria transferir cpu
doble enlace: dos par alqueno
dolmen: losa horizontal funerario
dominio: valor función definido entrada
don quijote: cervantes sancho hidalgo
doxa: opinión apariencia sensible
dualidad onda-partícula: broglie luz comportar rendija
dualismo: dos alma cuerpo
duero: oporto zamora soria
duodeno: primero porción bilis pancreático
déficit público: gasto superar ingreso
díptero: mosca mosquito dos
ebro: zaragoza delta caudaloso
ebullición: hervir burbuja vapor masa
eclipse: sombra ocultar luna alinear
ecología: relación ambiente ecosistema vivo
econometría: estadístico regresión modelo
economía: escaso recurso producción consumo bien
economía de mercado: oferta demanda precio privado
economía normativa: deber juicio valor recomendación
economía planificada: estado central soviético
economía positiva: describir hecho objetivo verificable
ecosistema: biótico abiótico biotopo biocenosis
ecuación: igualdad incógnita miembro resolver
ecuación de arrhenius: activación temperatura constante velocidad
ecuación de continuidad: caudal sección velocidad constante
ecuación de nernst: potencial celda concentración estándar
ecuación iónica neta: espectador eliminar omitir participar
ecuación lineal: primer grado recta incógnita
ecuador: quito galápagos guayaquil hemisferio
edad media: feudalismo 476 1453 siglo
edad moderna: 1492 1789 absolutismo descubrimiento
eficiencia: recurso mínimo aprovechar útil
egipto: nilo cairo faraón pirámide suez
einstein: relatividad fotoeléctrico 1905 mc2 luz
ejército rojo: soviético trotski bolchevique 1918
ekman: emoción facial universal expresión
el cairo: egipto nilo guiza
elasticidad: recuperar forma deformación precio
elastómero: caucho elástico goma
elcano: vuelta mundo 1522 victoria
electrolito: ion conducir disolver disociar
electronegatividad: atraer electrón pauling enlace
electroquímica: eléctrico redox celda electrodo
electrólisis: corriente descomponer eléctrico espontáneo
electrón: negativo orbital corteza thomson girar
electrón de valencia: externo capa último enlace
elegía: muerte lamento dolor
elemento: puro descomponer simple átomo tabla
elipse: foco suma órbita ovalado
ello: placer pulsión instinto
embriología: embrión desarrollo fecundación prenatal
embrión: cigoto semana desarrollo inicial
emigración: salir abandonar origen país
empirismo: experiencia locke hume
emulsión: inmiscible mayonesa aceite
endecasílabo: once sílaba italiano
endemia: permanente región habitual
endocardio: interno revestir cavidad
eneida: virgilio eneas dido
energía: capacidad trabajo julio transformar
energía cinética: movimiento velocidad masa cuadrado
energía de activación: mínimo iniciar barrera reacción
energía de ionización: arrancar electrón gaseoso
energía eólica: viento aerogenerador aspa
energía geotérmica: calor interior subsuelo
energía hidráulica: agua presa embalse
energía interna: suma cinético potencial partícula
energía nuclear: fisión uranio reactor núcleo
energía potencial: altura posición almacenado gravitatorio
energía solar fotovoltaica: panel silicio célula
energía térmica: calor temperatura agitación partícula
enfermedad de alzheimer: memoria demencia amiloide
enfermedad de chagas: trypanosoma vinchuca cruzi
enfermedad de parkinson: temblor dopamina rigidez
enlace covalente: compartir par electrón molécula
enlace de hidrógeno: intermolecular electronegativo agua puente
enlace fosfodiéster: nucleótido fosfato azúcar
enlace iónico: transferencia electrón metal catión anión
enlace metálico: mar electrón deslocalizado nube
enlace peptídico: aminoácido amino carboxilo
enlace simple: par sigma alcano compartir
ensayo: prosa opinión argumentativo montaigne
ensayo clínico: aleatorio placebo ciego
entalpía: calor presión constante exotérmico
entalpía de vaporización: líquido gas calor mol
entomología: insecto estudio artrópodo plaga
entremés: breve cómico entreacto
entropía: desorden segundo aumentar aislado
envoltura nuclear: poro doble membrana
enzima: catalizar sustrato activo proteína
epicentro: superficie vertical encima
epicureísmo: placer epicuro ataraxia
epidermis: externo queratina superficial melanocito
epigrafía: inscripción piedra lápida
epilepsia: convulsión crisis descarga
epistemología: conocimiento científico justificación validez
epífisis: extremo esponjoso articular
equilibrio: igual neto directo inverso compensar
equilibrio térmico: temperatura igual contacto cero
erosión: desgaste arrancar viento
escala de beaufort: viento fuerza velocidad
escala de mercalli: intensidad daño efecto
escala de mohs: dureza talco diamante
escala de richter: magnitud energía logarítmico
escala kelvin: absoluto cero 273 negativo
escasez: limitado recurso necesidad ilimitado
escepticismo: duda pirrón certeza suspender
esclerosis múltiple: mielina desmielinizante autoinmune
escocia: edimburgo glasgow highlands
escritura cuneiforme: arcilla cuña sumerio
escritura jeroglífica: egipto rosetta champollion
escuela austriaca: menger mises hayek subjetivo
esfera: equidistar centro radio redondo
esfigmomanómetro: arterial presión brazalete tensión
eslovaquia: bratislava 1993 checoslovaquia tatra
eslovenia: liubliana yugoslavia 1991 alpino
esmalte: duro corona recubrir
esparta: militar ilota licurgo
españa: madrid ibérico península castellano borbón
especie: fértil descendencia reproducir cruzar
espectrometría de masas: ion carga relación isótopo
espiración: salir expulsar relajar
espín: intrínseco giro angular cuántico
esqueleto apendicular: extremidad cintura brazo pierna
esqueleto axial: cráneo columna costilla esternón
estado: territorio soberanía población gobierno
estados unidos: washington 1776 colonia dólar lincoln
estadística: dato muestra media recopilar analizar
estadística descriptiva: resumir organizar tabla gráfico
estambre: masculino polen antera
estanflación: estancamiento inflación desempleo
estatus adscrito: nacimiento heredado asignado
estaño: bronce soldadura hojalata
estepa: herbáceo llanura semiárido continental
estequiometría: cuantitativo proporción reactivo producto mol
estoicismo: zenón séneca apatía
estratigrafía: estrato capa superposición
estrella: luz propio fusión plasma
estro: celo hembra receptividad ovulación
estructura cuaternaria: subunidad cadena varias
estructura primaria: secuencia aminoácido lineal
estructura secundaria: hélice lámina alfa
estructura terciaria: tridimensional plegamiento disulfuro
estática: equilibrio reposo fuerza cuerpo
estética: belleza arte gusto
estómago: gástrico pepsina clorhídrico quimo
esófago: faringe estómago bolo tubo
etano: c2h6 dos alcano carbono
etanol: bebida fermentación etílico alcohol
eteno: etileno c2h4 polietileno maduración
etilenglicol: anticongelante diol radiador tóxico
etileno: maduración fruta c2h4 polietileno
etimología: origen palabra raíz historia
etiología: causa origen agente
etiopía: adís abeba abisinia selassie
etna: sicilia catania activo
etnocentrismo: propio superior juzgar
etología: comportamiento animal lorenz instinto
europa: continente urales alpes danubio viejo
evaporación: superficie líquido vapor lento
everest: himalaya nepal alto
exactitud: verdadero real cercanía valor
excentricidad: elipse órbita achatamiento foco
exilio: abandonar país político destierro
existencialismo: sartre libertad esencia angustia
exosistema: indirecto trabajo padre bronfenbrenner
experimento: comprobar hipótesis controlado variable
exportación: vender extranjero exterior bien
externalidad: tercero contaminación efecto
extinción: desaparición especie último dinosaurio
fagocitosis: englobar sólido seudópodo
fahrenheit: 212 escala termómetro
falacia: argumento parecer válido engañoso
falla: fractura desplazamiento bloque
falla inversa: compresión cabalgar elevar
falla normal: distensión hundir extensión
faraday: inducción electrólisis jaula 1831
faraón: egipto pirámide dios
faringe: garganta común deglución
feminismo: mujer igualdad género derecho
fermentación: anaerobio levadura láctico alcohol
fermión: semientero espín pauli exclusión
feromona: señal químico especie atraer
feudalismo: feudo vasallo señor siervo
fibra óptica: luz reflexión total vidrio
fibroblasto: colágeno matriz sintetizar
fibrocartílago: disco intervertebral menisco
fifo: primero cola llegada
filipinas: manila 1898 archipiélago tagalo
filogenia: evolutivo parentesco árbol ancestro
filosofía: sabiduría amor razón existencia reflexión
filtración: filtro poroso papel
finlandia: helsinki lago laponia nórdico
fisiocracia: quesnay tierra agricultura
fisiología: función funcionamiento órgano organismo
flagelo: largo látigo espermatozoide
flexión: doblar disminuir ángulo
flor: reproductor pétalo estambre pistilo
florencia: médici renacimiento toscana
flotabilidad: empuje arquímedes desalojar fluido
fluido: líquido gas fluir recipiente
fluoruro: caries dental flúor pasta
flúor: electronegativo caries dental halógeno
folículo: ovario ovocito graaf piloso
fonema: sonido mínimo distintivo
fonología: fonema sistema distintivo
formaldehído: metanal formol conservar hcho
fosfato: po4 atp fertilizante nucleótido
fosfolípido: bicapa anfipático membrana
fotogrametría: fotografía aéreo medir estereoscópico
fotón: luz cuanto paquete electromagnético
foucault: péndulo vigilar castigar poder
fourier: serie calor falansterio transformada
fracción: numerador denominador parte entero
fracción molar: mol total componente cociente
francia: parís sena galia bastilla napoleón
frecuencia: hercio hertz ciclo segundo oscilación
fricción: oponer rozamiento superficie contacto
fructosa: fruta miel cetosa
fruto: ovario semilla maduro proteger
fuerza: newton masa aceleración dinamómetro empujar
fuerza de dispersión: london instantáneo temporal apolar
fuerza electromagnética: carga fotón atracción repulsión
fuerza normal: perpendicular superficie apoyo
fuerza nuclear débil: desintegración beta bosón neutrino
fuerza nuclear fuerte: unir núcleo gluon quark
fullereno: balón c60 esfera
función apelativa: receptor orden influir
función biyectiva: inversa inyectiva sobreyectiva
función cuadrática: parábola vértice segundo
función exponencial: exponente crecimiento base
función expresiva: emisor emoción sentimiento
función fática: canal contacto comprobar
función impar: simétrico origen opuesto
función inyectiva: distinto imagen uno
función latente: merton intencionado oculto
función lineal: recta pendiente proporcional
función par: simétrico eje ordenada
función referencial: informar objetivo contexto
fusible: fundir proteger sobrecarga circuito
fusión: sólido líquido derretir núcleo unir
futurismo: marinetti velocidad máquina
fábula: moraleja animal esopo
fémur: muslo largo cadera
física: materia energía movimiento fuerza
fórmula empírica: simple proporción mínimo entero
fórmula molecular: número real exacto átomo
fósforo: atp hueso cerilla
fósil: resto roca sedimentario pasado
galaxia: estrella millón espiral andrómeda
galaxia espiral: brazo disco láctea andrómeda
galdós: episodios fortunata jacinta realismo
gales: cardiff galés celta
galileo: telescopio júpiter inquisición caída pisa
ganadería: cría animal ganado pastoreo
gas: expandir comprimir recipiente ocupar separado
gas ideal: nrt presión volumen puntual
gas noble: inerte completo octeto
gasterópodo: caracol espiral babosa
gauss: campana flujo normal príncipe
gelifracción: hielo grieta congelar
gen: herencia segmento adn codificar
generación del 27: lorca alberti góngora
generación del 98: unamuno baroja azorín desastre
genoma: completo conjunto gen adn
genética: herencia gen mendel transmisión
geografía: superficie terrestre territorio paisaje
geología: roca tierra corteza mineral
geometría: figura espacio euclides plano ángulo
geometría euclidiana: postulado paralela plano euclides
germanio: semiconductor ekasilicio transistor metaloide
gestación: embarazo feto útero nueve
gimnosperma: desnudo conífera pino
globalización: mundial interdependencia integración mercado
glucosa: azúcar monosacárido sangre c6h12o6 glucólisis
glucógeno: reserva animal hígado
gluon: fuerte quark unir color
glándula sebácea: sebo grasa folículo
glándula sudorípara: sudor temperatura ecrino
glúcido: azúcar carbohidrato energético
gobi: mongolia china frío
gondwana: sur meridional antártida
gonorrea: neisseria gonococo secreción
gota: úrico cristal dedo
gpl: copyleft gnu stallman
gps: satélite posición localización navegación
grafeno: lámina hexagonal bidimensional
grafito: lápiz capa carbono blando
grafo dirigido: arista dirección arco vértice
gramática: regla morfología sintaxis lengua
granito: plutónico cuarzo feldespato
gravedad: atracción masa caer peso
grecia: atenas polis egeo esparta democracia
gripe: influenza estacional fiebre
groenlandia: isla hielo dinamarca inuit
guanina: citosina purina base emparejar
guatemala: maya tikal quetzal centroamérica
guerra del peloponeso: atenas esparta tucídides
guerra fría: bloque soviético tensión bipolar
guerras médicas: persa maratón salamina
guerras púnicas: cartago aníbal roma
gödel: incompletitud 1931 indecidible aritmética
h2o: agua hidrógeno oxígeno molécula
habeas corpus: detención libertad ilegal
habeas data: dato personal rectificar
habitus: bourdieu disposición esquema
habsburgo: austria dinastía carlos felipe
halógeno: flúor cloro siete sal
hardware: físico componente tangible dispositivo
hayek: servidumbre camino espontáneo austriaco
hcl: clorhídrico ácido fuerte estómago
hebreo: israel judío semítico torá
hegel: dialéctica espíritu idealismo fenomenología
helicasa: desenrollar separar hebra
helio: globo noble ligero sol alfa
hemisferio norte: boreal ártico cáncer junio
hemofilia: coagulación factor hemorragia
hemoglobina: oxígeno hierro eritrocito
hepatocito: hígado bilis lobulillo
herbívoro: planta vegetal pasto
herencia: transmitir descendiente gen subclase
hertz: onda electromagnético frecuencia radio
heurística: atajo aproximado regla práctico
hexano: seis c6h14 disolvente alcano
hibridación: orbital sp3 mezcla sp2
hidrocarburo: carbono hidrógeno petróleo únicamente
hidrocarburo aromático: benceno anillo deslocalizado resonancia
hidrolasa: hidrólisis agua romper
hidronio: h3o protón agua ácido
hidrosfera: agua océano río
hidrógeno: ligero abundante universo primero inflamable
hidróxido: base metal grupo
hidróxido de aluminio: antiácido anfótero estómago bauxita
hidróxido de magnesio: leche magnesia antiácido laxante
hidróxido de potasio: potasa koh cáustico jabón
hidróxido de sodio: sosa cáustico naoh jabón
hierro: hemoglobina acero anemia
hilbert: problema 1900 formalismo espacio
himalaya: everest cordillera nepal alto
himenóptero: abeja hormiga avispa
hinduismo: veda india karma brahma casta
hipermetropía: cerca detrás convergente
hipertensión: presión arterial elevado
hipertiroidismo: graves exceso exoftalmos
hipocentro: interior foco profundidad
hipodermis: grasa subcutáneo profundo
hipotiroidismo: hashimoto levotiroxina déficit
hipérbola: asíntota diferencia rama foco
hipérbole: exageración exagerar desmesurado
hipótesis: suposición provisional comprobar explicación
hitler: nazi führer 1933 holocausto reich
hobbes: leviatán lobo absoluto contrato
hoja: fotosíntesis estoma limbo transpiración
hoja de cálculo: celda fórmula excel
homeostasis: interno equilibrio mantener estable
homo erectus: fuego asia java
homo habilis: herramienta olduvayense piedra
honduras: tegucigalpa copán lempira morazán
hong kong: 1997 británico china opio
hongo: quitina hifa espora heterótrofo
hooke: resorte elasticidad célula corcho
hormigón: cemento grava arena
hormona: glándula endocrino mensajero sangre
humboldt: corriente naturalista cosmos chimborazo
hume: empirismo causalidad impresión escocés
humedad: vapor aire higrómetro relativo
hungría: budapest magiar 1956 danubio
hunos: atila estepa nómada
huygens: ondulatorio péndulo titán frente
hábitat: lugar vivir especie ambiente
hígado: bilis glucógeno desintoxicar hepatocito
húmero: brazo hombro codo
ilota: esparta siervo mesenia
ilíada: aquiles troya héctor
imperativo categórico: universal máxima incondicional
imperialismo: colonia dominación expansión potencia
imperio bizantino: constantinopla justiniano oriente
imperio otomano: turco sultán solimán
imperio romano: augusto 476 emperador legión
implantación: blastocisto endometrio útero adherir
imprenta: gutenberg tipo móvil libro
impresora: papel salida tinta láser
impuesto: tributo recaudar obligatorio estado
impulso: fuerza tiempo momento cambio
imán: polo atraer hierro magnético
incidencia: nuevo caso período
incisivo: cortar frontal delantero
incubación: contagio aparición intervalo
india: delhi ganges gandhi casta hinduismo
indicador: color cambiar viraje
inducción: particular general faraday flujo
inecuación: desigualdad mayor menor
infarto de miocardio: necrosis coronario obstrucción
inflación: precio aumento generalizado adquisitivo
información asimétrica: adversa selección akerlof
informática: información tratamiento automático ordenador
ingestión: boca introducir alimento entrada
inglaterra: londres támesis tudor anglicano industrial
inhibición competitiva: sitio activo competir
inmunología: anticuerpo defensa antígeno inmunitario
insecto: seis pata tórax antena
insomnio: dormir sueño conciliar dificultad
inspiración: entrar diafragma contraer
insulina: páncreas glucosa diabetes beta
integral: área curva antiderivada primitiva
integral definida: área barrow intervalo
integral indefinida: primitiva constante antiderivada
intel: microprocesador 4004 pentium x86
inteligencia artificial: máquina imitar humano aprender mccarthy
inteligencia emocional: goleman empatía emoción
intensidad: amperio corriente amperímetro decibelio
interaccionismo simbólico: mead blumer significado
interbloqueo: espera circular recurso
interfaz gráfica: ventana icono ratón menú
internet: red mundial tcp arpanet
interrupción: señal suspender atender rutina
interruptor: abrir cerrar circuito paso
intersección: común conjunto ambos elemento
interés: préstamo capital tasa porcentaje
intestino: absorción delgado grueso nutriente
intestino delgado: absorción nutriente vellosidad duodeno
intérprete: línea ejecutar traducir directamente
io: apple iphone móvil ipad
ion: carga ganar perder electrón átomo
ion negativo: anión ganar electrón ánodo
ion positivo: catión perder electrón cátodo
irak: bagdad tigris sadam
iraq: bagdad sadam tigris éufrates
iridio: meteorito dinosaurio capa denso
irlanda: dublín hambruna celta isla
irretroactividad: anterior pasado aplicar
irán: teherán persia 1979 jomeini
islam: mahoma corán alá meca mezquita
israel: 1948 judío jerusalén sionismo
istmo: franja estrecho unir panamá
isómero: fórmula mismo estructura diferente
isótopo: neutrón distinto másico mismo elemento
italia: roma bota mussolini garibaldi renacimiento
ius gentium: extranjero pueblo peregrino
ius sanguinis: sangre padre filiación
ius soli: territorio nacimiento suelo
iusnaturalismo: natural universal moral
jacquard: telar tarjeta perforado 1801
japón: tokio hiroshima meiji fuji samurái
java: máquina virtual bytecode sun
jerusalén: santo templo lamentaciones israel
jesucristo: nazaret crucifixión mesías resurrección
jesús: nazaret belén crucifixión mesías
jrushchov: desestalinización misil 1956 secreto
judaísmo: torá sinagoga abraham moisés hebreo
juicio analítico: predicado contenido sujeto
julio: energía trabajo joule
jurisprudencia: sentencia tribunal reiterado
júpiter: grande mancha gigante ganímedes
kant: crítica razón imperativo categórico
kazajistán: astaná baikonur estepa almaty
kelvin: absoluto temperatura 273 escala
kennedy: dallas 1963 misil presidente
kepler: elíptico órbita planeta ley
keynes: demanda gasto intervención 1936
kilimanjaro: tanzania áfrica volcán
kilogramo: masa unidad mil gramo
la celestina: rojas calisto melibea
lactosa: leche galactosa intolerancia
lamarck: adquirido jirafa uso herencia
lantánido: tierra raro cerio
laringe: cuerda vocal voz epiglotis
latitud: ecuador norte sur paralelo
latín: roma romance lacio vulgar
latón: cobre zinc aleación dorado
laurasia: norte eurasia norteamérica
lavoisier: conservación masa combustión oxígeno
lazarillo de tormes: picaresca anónimo ciego
leibniz: mónada cálculo binario infinitesimal
lejía: hipoclorito blanquear desinfectar cloro
lenguaje de máquina: binario directamente procesador
lenguaje de programación: instrucción sintaxis código escribir
lenguaje ensamblador: mnemónico bajo nivel
lenin: bolchevique 1917 octubre nep
lente: convergente divergente foco refractar
lepidóptero: mariposa polilla escama
lepra: hansen bacilo piel nervio
leptón: electrón muon neutrino tau
leucemia: cáncer leucocito médula
leucoplasto: incoloro almidón almacenar
levadura: hongo fermentación pan unicelular
ley cero de la termodinámica: equilibrio térmico tercero
ley de la gravitación universal: newton masa cuadrado distancia
ley orgánica: mayoría absoluto fundamental congreso
leyenda: tradición oral fantástico
liberalismo: libertad individual locke limitar
liberalismo clásico: smith locke mercado limitado
liberto: esclavo manumisión liberado
librecambismo: comercio arancel libre
lifo: último pila salir
ligamento: hueso unir articulación fibroso
ligasa: unir okazaki fragmento
lima: perú capital pizarro rímac
lingüística: lenguaje lengua saussure científico
linneo: binomial nomenclatura taxonomía clasificación
linux: torvalds núcleo libre 1991
lipasa: grasa triglicérido lípido
literatura: arte palabra obra estético
litio: batería ligero bipolar
litosfera: rígido placa corteza
llanura: plano bajo extenso altitud
llull: mallorca ars catalán blanquerna
locke: empirismo liberalismo tabula propiedad natural
locus amoenus: lugar idílico paisaje
londres: támesis capital inglaterra británico
longitud: metro distancia meridiano greenwich
longitud de onda: distancia cresta consecutivo lambda
lovelace: programadora algoritmo analítica babbage ada
luna: satélite marea fase apolo
lutero: tesis reforma 1517 indulgencia
luz visible: ojo color 400 700
lyell: geología uniformismo principios gradual
líbano: beirut cedro fenicio maronita
límite convergente: chocar subducción fosa
límite divergente: separarse dorsal rift
límite transformante: deslizar lateral andrés
lípido: insoluble grasa hidrófobo
líquido: recipiente forma adoptar volumen fluir
líquido sinovial: lubricar articulación fricción cápsula
lírica: sentimiento poeta subjetivo
lóbulo frontal: planificación decisión motor broca
lógica: razonamiento válido inferencia premisa
lógica modal: necesidad posibilidad mundo operador
lógica proposicional: conectiva tabla verdad proposición
machado: campos castilla soledades soria
macroeconomía: agregado pib inflación
madrid: capital españa prado manzanares
magallanes: estrecho 1519 filipinas circunnavegación
magnesio: clorofila alcalinotérreo
magnitud vectorial: dirección sentido módulo
malaria: plasmodium anopheles quinina
malasia: kuala lumpur malaca borneo
maltosa: malta dos glucosa
mamífero: leche pelo mama vivíparo
manchuria: 1931 japón manchukuo china
mandíbula: inferior móvil masticación hueso
manto: convección intermedio peridotita
manómetro: presión gas medir recipiente
mao: china 1949 cultural salto
mapa: representación escala plano superficie
marea alta: pleamar luna máximo nivel
marruecos: rabat casablanca atlas
marsupial: bolsa canguro marsupio
marx: capital manifiesto engels plusvalía clase
marxismo: lucha clase materialismo proletariado
masa: cantidad materia kilogramo balanza inercia
masa atómica: promedio isótopo uma ponderado
masa molar: gramo mol sustancia periódico
masa molecular: suma atómico uma molécula
matemática: número cantidad abstracto demostración
materia: masa ocupar espacio volumen
materia oscura: invisible emitir gravitatorio galaxia
matriz mitocondrial: krebs interior ciclo
maxwell: electromagnetismo ecuación unificar onda
mayéutica: sócrates parto pregunta
mccarthy: lisp artificial dartmouth 1956
mcculloch: pitts neurona 1943 modelo
meca: peregrinación kaaba mahoma saudí
mecanismo de reacción: etapa elemental secuencia intermediario
mecánica clásica: newton macroscópico movimiento ley
mecánica cuántica: planck incertidumbre schrödinger subatómico
medellín: antioquia aburrá paisa
medio hipertónico: mayor perder deshidratar
medio hipotónico: menor hincharse entrar
medio isotónico: igual concentración equilibrio
mediterráneo: mar gibraltar nostrum europa áfrica
membrana plasmática: bicapa fosfolípido selectivo
memoria a corto plazo: siete limitado segundo
memoria caché: rápido frecuente procesador intermedio
memoria ecoica: auditivo sonido eco
memoria episódica: autobiográfico vivencia evento
memoria icónica: visual sperling imagen
memoria principal: ram volátil ejecución programa
memoria procedimental: habilidad hábito bicicleta
memoria ram: volátil aleatorio temporal
memoria rom: lectura permanente bios
memoria semántica: concepto significado general
mendeleev: tabla periódico 1869 predecir
menger: austriaco marginal subjetivo 1871
menhir: vertical piedra hincado
meninge: duramadre aracnoides piamadre encéfalo
mercado: oferta demanda comprador vendedor
mercantilismo: metal precioso balanza colbert
mercurio: líquido termómetro cercano sol
meseta: llano elevado altitud planicie
mesopotamia: tigris éufrates zigurat
mester de clerecía: cuaderna berceo clérigo
mester de juglaría: juglar oral gesta
mesón: quark antiquark pion hadrón
metabolismo: reacción anabolismo catabolismo químico
metadona: heroína opioide sustitución abstinencia
metafísica: ser realidad ontología esencia
metal: conductor brillo maleable dúctil
metal alcalino: grupo sodio litio reactivo blando
metal alcalinotérreo: calcio magnesio grupo dos
metal de transición: bloque orbital central coloreado
metaloide: intermedio silicio semiconductor boro
metano: ch4 natural alcano simple pantano
meteco: extranjero residente atenas
meteorización: alteración situ descomposición
meteorología: tiempo atmósfera pronóstico fenómeno
metonimia: contigüidad causa continente
metáfora: identificar semejanza imaginario figura
mezcla: homogéneo heterogéneo separar físico componente
mezcla heterogénea: distinguir vista fases
mezcla homogénea: uniforme fase disolución
micosis: hongo tiña candidiasis
microeconomía: individual consumidor empresa
microfilamento: actina delgado contracción
microonda: horno radar calentar alimento
microsoft: gates windows office allen
microtúbulo: tubulina huso hueco
microvellosidad: absorción superficie intestino
migración: desplazamiento residencia traslado población
mill: utilitarismo libertad daño felicidad
millikan: gota aceite carga electrón
milán: lombardía sforza moda
mineral: inorgánico natural cristalino roca
minsky: marco perceptrón mit artificial
miocardio: muscular contracción capa
mioglobina: músculo oxígeno almacenar
miopía: lejos delante divergente
miriápodo: ciempiés milpiés pata
mises: praxeología acción austriaco cálculo
misisipi: misuri orleans luisiana
mito: dios relato origen héroe
mitocondria: atp respiración energía cresta
mmu: virtual físico dirección traducir
moción de censura: destituir oposición constructivo
modelo de bohr: órbita nivel cuantizado
modelo de rutherford: núcleo lámina oro
modelo de thomson: pudín pasa incrustado
moderador: neutrón frenar grafito
moisés: mandamiento éxodo sinaí egipto
mol: avogadro cantidad sustancia partícula
molalidad: mol kilogramo disolvente solvente
molar: triturar moler muela
molaridad: mol litro disolución soluto
molecularidad: elemental número molécula bimolecular
molécula: átomo unión enlace covalente agrupación
molécula de metano: tetraédrico cuatro hidrógeno 109
molécula diatómica: dos átomo
molécula polar: dipolo parcial asimétrico electronegatividad
momento angular: rotación inercia conservar giro
monarquía: rey hereditario corona vitalicio
mongoles: gengis kan estepa
monitor: pantalla salida imagen mostrar
monocotiledónea: paralelo gramínea cotiledón
monomio: solo término coeficiente
monopolio: único vendedor empresa competencia
monopsonio: único comprador demandante
monosacárido: simple glucosa hidrolizable
monoteísmo: único solo dios creencia
monotrema: huevo ornitorrinco equidna
montes urales: europa asia frontera rusia
monóxido de carbono: incompleto tóxico hemoglobina inodoro
morfema: mínimo significado gramatical
morfología: forma estructura palabra morfema
moscú: kremlin capital rusia roja
motivación extrínseca: recompensa externo premio
motor diésel: compresión gasóleo autoignición
movimiento rectilíneo uniforme: velocidad constante recta
ms-do: microsoft comando 1981 ibm
muestra: subconjunto representativo población seleccionar
municipio: alcalde ayuntamiento local concejal
musteriense: neandertal levallois lasca
musulmán: islam corán mahoma ramadán
mutación: cambio adn secuencia alteración
mutex: exclusión mutua cerrojo
máquina analítica: babbage programable lovelace tarjeta
máquina de turing: cinta cabezal infinito estado
máquina diferencial: babbage polinomio tabla calcular
mármol: metamorfismo caliza escultura
márquez: soledad macondo mágico cien
máximo común divisor: euclides mayor dividir
méxico: azteca tenochtitlan hidalgo 1910 juárez
mínimo común múltiplo: menor denominador exponente
músculo: contracción movimiento fibra tendón
músculo cardíaco: corazón miocardio intercalar
músculo esquelético: voluntario estriado hueso
músculo liso: involuntario víscera pared
nacionalismo: nación identidad patria autodeterminación
naciones unidas: 1945 paz seguridad york
nacl: sal mesa cloruro sodio
narcolepsia: somnolencia cataplejía diurno
narrador omnisciente: saber pensamiento tercera
narrativa: narrador historia relatar
navarra: pamplona foral 1512 reino
navegador: web página internet
nazismo: hitler ario antisemitismo alemania
nebulosa: nube gas polvo estrella
neoclasicismo: xviii razón ilustración
neologismo: nuevo palabra reciente incorporar
neolítico: agricultura sedentario pulido
nepotismo: pariente familiar cargo
neruda: veinte poema chileno canto
neumann: arquitectura programa almacenado edvac juego
neumonía: infección alvéolo neumococo
neurociencia: nervioso cerebro neurona sistema
neurología: nervioso cerebro ictus
neurona: axón dendrita impulso sinapsis
neutrino: neutro pauli débil masa atravesar
neutrón: neutro carga núcleo chadwick isótopo
newton: gravitación movimiento principia inercia 1687 manzana
neón: letrero luminoso noble
nicaragua: managua sandinista somoza darío
nicotina: tabaco adictivo cigarrillo estimulante
nihilismo: nada sentido nietzsche negar
nilo: egipto crecida asuán
nitrato: no3 fertilizante salitre nítrico
nitrato de plata: agno3 precipitado fotografía cloruro
nitrógeno: atmósfera abundante fijación aire
nominalismo: ockham universal nombre
norteamérica: canadá rocosas misisipi méxico
noruega: oslo fiordo escandinavo petróleo
novela: narrativo extenso prosa quijote
novela picaresca: pícaro lazarillo amo
nozick: anarquía utopía mínimo rawls
nucleótido: fosfato base pentosa monómero
nucléolo: ribosómico arnr ribosoma
nueva york: manhattan wall hudson
nueva zelanda: wellington maorí auckland
numismática: moneda medalla acuñación
níquel: moneda aleación
núcleo: adn centro protón neutrón genético
núcleo externo: líquido magnético hierro
núcleo interno: sólido hierro centro
número atómico: protón núcleo identificar elemento
número complejo: imaginario real parte
número cuántico de espín: giro sentido electrón
número cuántico magnético: orientación espacial orbital
número cuántico principal: nivel energía tamaño
número de masa: protón neutrón suma nucleón
número de oxidación: carga hipotético electrón asignar
número entero: negativo positivo cero natural
número irracional: infinito decimal periódico
número másico: protón neutrón suma
número natural: contar positivo peano
número primo: divisor divisible eratóstenes
número racional: fracción cociente entero
observación: sentido fenómeno primero método
occipital: nuca posterior magno
oceanografía: mar océano corriente
oceanía: australia polinesia isla pequeño
octosílabo: ocho sílaba menor
océano pacífico: grande profundo marianas balboa
oda: alabanza elogio exaltar
odisea: ulises ítaca penélope
odín: nórdico valhalla cuervo asgard
oferta: vendedor productor vender
ohm: resistencia voltaje corriente proporcional
ohmio: resistencia unidad omega voltio
olfato: olor nariz pituitaria bulbo
oligarquía: pocos minoría grupo
oligopolio: pocos interdependencia colusión
omaso: libro absorber agua lámina
omnipotencia: poder ilimitado todopoderoso dios
omnisciencia: saber conocer conocimiento dios
onda de radio: largo antena comunicación hertz
onda electromagnética: vacío luz maxwell campo
onda longitudinal: paralelo sonido compresión
onda p: primario longitudinal rápido
onda s: secundario transversal cizalla
onda transversal: perpendicular propagación cresta cuerda
ontología: ser ente existencia
onu: 1945 paz seguridad york
orbital: probabilidad región electrón encontrar
orbital p: lóbulo tres mancuerna seis
orellana: amazonas río 1542 navegar
organismo: vivo ser individuo célula
orinoco: venezuela llanos delta
oro: precioso amarillo quilate
osmio: denso densidad platino
osteoblasto: formar matriz sintetizar
osteocito: maduro laguna mantener
osteoclasto: resorción destruir multinucleado
osteoporosis: densidad óseo fractura
ostrogodos: teodorico italia rávena
otan: 1949 alianza militar atlántico
oviducto: óvulo fecundación trompa ovario
ovulación: óvulo liberar ovario
ovíparo: huevo poner incubar
oxidación: perder pérdida electrón aumentar ánodo
oxidante: aceptar ganar electrón reducir
oxígeno: respiración combustión fotosíntesis
ozono: ultravioleta capa estratosfera
pacto de varsovia: 1955 soviético alianza militar
pacífico: océano grande profundo marianas
paginación: marco página fijo memoria
pakistán: islamabad indo 1947 cachemira
paleografía: escritura antiguo manuscrito
paleolítico: nómada tallado cazador
paleontología: fósil extinto pasado resto
palestina: gaza cisjordania israel mandato
panamá: canal istmo 1903 1914
pandemia: mundial continente global
pangea: supercontinente wegener único
panteísmo: dios naturaleza universo spinoza
papa: vaticano obispo roma pontífice
paradoja: contradicción aparente lógica contrario
paraguay: asunción guaraní chaco itaipú
paralelo: ecuador latitud horizontal rama
pared celular: celulosa rígido vegetal
parlamentarismo: confianza ministro censura
parlamento: legislativo ley diputado cámara
parlamento europeo: estrasburgo eurodiputado elegir directo
partícula alfa: helio núcleo protón papel
partícula beta: electrón emitir neutrón aluminio
partícula α: helio núcleo protón papel
parámetro: función argumento población valor
parásito: huésped perjudicar hospedador expensas
parís: sena eiffel capital francia louvre
pascal: presión unidad newton cuadrado
patriarcado: dominación masculino varón mujer
patricio: aristocracia privilegiado fundador
patrística: padres agustín iglesia
países bajos: ámsterdam holanda pólder haya
pediatría: niño infancia lactante
pedro páramo: rulfo comala preciado
peirce: pragmatismo semiótica abducción signo
pekín: china prohibida tiananmén
pelvis: ilion isquion pubis sacro
pendiente: inclinación recta cambio vertical
península: rodeado istmo agua tierra
península ibérica: españa portugal pirineos hispania
pepsina: proteína estómago ácido
percepción: interpretar sensorial estímulo organizar
pericardio: corazón saco rodear
periférico: entrada salida externo conectar
perigeo: cercano tierra órbita luna
perihelio: cercano sol órbita enero
periodo: fila horizontal tiempo ciclo
periostio: membrana recubrir externo
peritoneo: abdominal víscera membrana
persona jurídica: entidad sociedad asociación
peróxido de hidrógeno: oxigenada h2o2 desinfectante catalasa
perú: lima inca cuzco picchu pizarro
peso: gravedad fuerza atraer newton dinamómetro
petrología: roca origen composición
pez: branquia aleta escama
ph: acidez escala neutro logaritmo
pib: valor bien servicio final país
pib nominal: corriente precio actual
pib per cápita: habitante dividir población
pib real: constante base inflación
pidal: cid filólogo romancero menéndez
piel: epidermis dermis tacto barrera
pila: volta químico lifo electrodo
pila de combustible: hidrógeno oxígeno continuo agua
pila seca: zinc pasta leclanché manganeso
pinochet: chile 1973 golpe allende
pinocitosis: líquido vesícula beber
pirineos: francia españa aneto
pistilo: femenino ovario estigma
pizarra: lámina tejado foliación
placa base: conectar zócalo chipset
placa de nazca: chile perú subducción
planeta: orbitar estrella esférico despejar
plano frontal: anterior posterior coronal
plano sagital: derecha izquierda mitad
plano transversal: superior inferior horizontal
plasma: ionizado cuarto estado sangre
plata: conductor joyería potosí
platelminto: plano tenia planaria
platino: catalizador precioso noble
pleura: pulmón membrana recubrir
plomo: saturnismo tóxico pesado
plusvalía: marx trabajador apropiar valor
población: individuo especie habitante área
poder ejecutivo: gobierno presidente administrar
poder judicial: juez tribunal justicia
poder legislativo: parlamento elaborar congreso
polarización: plano filtro oscilación transversal
polen: antera masculino grano polinización
polietileno: plástico bolsa etileno polímero
polisacárido: almidón glucógeno celulosa
politeísmo: varios dios panteón múltiple
polonia: varsovia 1939 vístula solidaridad
polonio: curie radiactivo 1898 polonia
polímero: monómero cadena repetir macromolécula
portugal: lisboa oporto luso clavel salazar
porífero: esponja poro coanocito
positivismo jurídico: kelsen vigente separación
positrón: antipartícula electrón positivo anderson
potasio: plátano alcalino intracelular
potencia: base exponente elevar multiplicar
potencia eléctrica: vatio voltaje intensidad tiempo
potencial eléctrico: voltio energía unidad carga
precio de equilibrio: igualar oferta demanda
precio máximo: tope escasez debajo
precipitación: lluvia nieve granizo pluviómetro
precipitado: insoluble sólido fondo formar
precisión: repetir cercanía medición dispersión reproducible
prefijo: delante anteponer raíz inicio
prehistoria: escritura anterior homínido
premisa: proposición argumento conclusión partir
presbicia: cansada edad cristalino
presidencialismo: presidente elegido separación
presión: fuerza área superficie pascal
presión atmosférica: aire peso barómetro altitud
presión de vapor: equilibrio líquido volátil raoult
presión manométrica: diferencia atmosférico absoluto relativo
presión osmótica: membrana semipermeable detener coligativo
presión parcial: dalton mezcla gas individual
prevalencia: existente total proporción
prevención primaria: vacunación evitar aparición
prevención secundaria: precoz cribado detección
primate: pulgar oponible mono simio
primera guerra mundial: 1914 1918 trinchera sarajevo
primera ley de kepler: elipse foco órbita
primera ley de la termodinámica: conservación energía interno
primera ley de newton: inercia reposo permanecer
primera ola: sufragio voto sufragista xix
principio de arquímedes: empuje desalojar sumergido
principio de aufbau: llenado creciente menor
principio de bernoulli: velocidad presión fluido
principio de exclusión de pauli: cuántico espín orbital opuesto
principio de pascal: prensa hidráulico transmitir
prisma: descomponer luz base paralelo
privatización: venta público empresa privado
probabilidad: favorable posible caso suceso azar
procesador: ejecutar instrucción cerebro cpu
proceso: programa ejecución instancia pid
proceso adiabático: calor intercambio aislado
proceso isobárico: presión constante expansión
proceso isocórico: volumen constante rígido
proceso isotérmico: temperatura constante boyle
productividad: producción hora trabajador unidad
progesterona: embarazo lúteo endometrio
progresión aritmética: diferencia sumar constante
progresión geométrica: razón multiplicar constante
prolepsis: futuro anticipación adelantar
proletariado: obrero vender salario
propano: c3h8 tres combustible licuado
propeno: propileno c3h6 polipropileno tres
propiedad asociativa: agrupar paréntesis agrupación
propiedad conmutativa: orden alterar factor
propiedad distributiva: multiplicación suma sumando
propiedad física: observar composición alterar densidad
propiedad química: reaccionar transformar composición inflamabilidad
proteccionismo: arancel importación barrera
proteína: aminoácido peptídico ribosoma enzima
protón: positivo núcleo atómico rutherford
pródromo: preceder inicial inespecífico
psicoanálisis: freud inconsciente represión
psicología: conducta mente comportamiento mental wundt
psicología clínica: trastorno diagnóstico tratamiento terapia
psicología del desarrollo: ciclo vital piaget etapa
psicología humanista: maslow rogers autorrealización
psicología organizacional: trabajo empresa personal laboral
psicología social: grupo influencia actitud conformidad
psiquiatría: mental trastorno psicofármaco
pteridófito: helecho espora fronde
ptolomeo: geocéntrico almagesto epiciclo tierra
pubertad: sexual maduración secundario hormona
pulmón: alvéolo oxígeno respiración pleura
punto de ebullición: hervir vapor 100 presión
punto de fusión: sólido líquido temperatura derretir
punto de inflexión: concavidad curvatura cambiar
python: rossum indentación interpretado
páncreas: insulina glucagón islote langerhans
píloro: esfínter duodeno salida
quark: protón neutrón sabor fraccionario
queratina: pelo uña piel
quimo: estómago papilla gástrico
quiróptero: murciélago volar ecolocalización
quitina: exoesqueleto artrópodo hongo
química: composición sustancia reacción transformación
química analítica: composición muestra identificar
química orgánica: carbono compuesto hidrocarburo funcional
racionalismo: razón descartes innato conocimiento
radiación: onda vacío electromagnético emitir
radiación electromagnética: onda vacío espectro fotón
radiación infrarroja: calor térmico herschel rojo
radiactividad: becquerel curie inestable desintegración
radio: centro mitad curie antebrazo
rae: 1713 diccionario norma lengua
ram: volátil temporal aleatorio apagar
rango: máximo mínimo diferencia salida
ratón: cursor puntero clic entrada
rayo gamma: penetrante energético plomo núcleo
rayuela: cortázar oliveira maga
razonamiento inductivo: particular general observación probable
raíz: absorber suelo agua fijar sales
raíz cuadrada: multiplicado radicando radical número
reacción de precipitación: insoluble sólido precipitado solubilidad
reacción redox: transferencia electrón oxidación reducción
reacción ácido-base: neutralización protón sal agua
reactivo: inicial izquierda consumir transformar
reactivo limitante: agotar primero consumir determinar
real academia española: 1713 diccionario norma lengua
receptor: recibir mensaje estímulo señal
reconquista: granada covadonga cristiano musulmán 1492
red neuronal: capa neurona peso cerebro
reducción: ganar ganancia electrón disminuir cátodo
reductor: ceder perder electrón oxidar
referéndum: consulta popular ratificar
reflexión: espejo rebotar superficie ángulo
reforma protestante: lutero 1517 indulgencia tesis
refracción: medio cambio dirección snell desviar
refuerzo negativo: retirar aversivo aumentar
registro: procesador rápido campo fila
regla de hund: multiplicidad desapareado paralelo
regla de l'hôpital: indeterminación límite cociente
regla de la cadena: compuesto composición derivar
regla del octeto: ocho valencia noble
reino unido: londres escocia gales brexit británico
relatividad general: curvatura gravedad 1915 einstein
renacimiento: humanismo italia florencia clásico
replicación: copia adn polimerasa semiconservativo
representación proporcional: escaño voto porcentaje hondt
reproducción: descendencia sexual asexual perpetuar
reptil: escama reptar ectotermo
república checa: praga bohemia moravia 1993
república popular china: 1949 mao pekín comunista
res cogitans: pensante alma mente
res extensa: cuerpo materia extensión
resistencia: ohmio oposición paso corriente
resistencia eléctrica: ohmio oposición paso corriente
resistividad: material ohmio metro rho
resistor: limitar corriente ohmio banda
respiración: oxígeno pulmón intercambio atp
retículo endoplasmático liso: lípido detoxificación calcio
retículo endoplasmático rugoso: ribosoma proteína adherido
retórica: persuadir discurso oratoria arte
revolución cubana: castro 1959 batista guevara
revolución francesa: 1789 bastilla luis guillotina
revolución industrial: vapor fábrica inglaterra máquina xviii
revolución rusa: 1917 bolchevique zar lenin
ribosa: arn pentosa azúcar
ribosoma: síntesis proteína traducción
rima asonante: vocal solo coincidir
rima consonante: todo sonido coincidir
rin: alemania róterdam basilea
risc: reducido simple ciclo
rizoma: subterráneo horizontal tallo jengibre
riñón: orina filtrar nefrona urea
roca metamórfica: presión temperatura transformación
roca sedimentaria: estrato sedimento fósil
roca ígnea: magma enfriamiento solidificación
rodilla: rótula menisco cruzado
roma: tíber rómulo coliseo italia
romance: octosílabo asonante par
romanticismo: sentimiento libertad bécquer espronceda
roosevelt: deal depresión yalta presidente
rotación: eje girar día noche
rothbard: anarcocapitalismo libertario austriaco agresión
round robin: quantum turno circular
rousseau: contrato voluntad emilio general
rozamiento: oponerse contacto deslizamiento
rubisco: calvin fijación carbono
rumania: bucarest cárpatos transilvania ceaușescu
rumen: panza fermentación microorganismo celulosa
rusia: moscú zar siberia extenso volga
russell: paradoja principia whitehead logicismo
rutherford: núcleo oro lámina alfa 1911
sacarosa: mesa caña fructosa
sahara: áfrica cálido norte
salamina: naval temístocles flota
salario: trabajo remuneración pago trabajador
saliva: boca amilasa parótida
sangre: plasma glóbulo plaqueta transportar
sarampión: koplik exantema erupción
sarcómero: unidad contráctil línea
sartre: existencialismo náusea nada esencia
saturno: anillo titán sexto densidad
satélite: orbitar planeta alrededor luna
satélite natural: luna orbitar planeta alrededor
say: oferta crear demanda ley
sector primario: agricultura ganadería pesca
sector secundario: industria transformar construcción
sector terciario: servicio comercio turismo
sedimentación: depósito acumular cuenca
segmentación: segmento variable tamaño lógico
segunda guerra mundial: 1939 1945 eje hitler polonia
segunda ley de kepler: área barrer igual
segunda ley de la termodinámica: entropía espontáneo irreversible
segunda ley de newton: aceleración masa proporcional
segunda ola: sesenta friedan sexualidad reproductivo
selección artificial: criador humano cruzar deseable
selección natural: darwin sobrevivir apto adaptado
selva: tropical lluvia biodiversidad denso
semiconductor: silicio dopaje germanio transistor
semilla: embrión germinar óvulo cotiledón
semirreacción: oxidación reducción separado electrón
semivida: mitad tiempo desintegrar muestra
semántica: significado palabra sentido signo
sena: parís francia havre
senado: cámara alto territorial senador
seno: opuesto hipotenusa cateto razón
sensor: detectar magnitud señal convertir
serotonina: ánimo neurotransmisor sueño triptófano
servidor: cliente petición servicio red
servidumbre: predio sirviente paso
sesgo de confirmación: creencia confirmar buscar
sevilla: guadalquivir giralda andalucía contratación
shang: bronce oracular dinastía anyang
shannon: información bit entropía 1948
siberia: rusia taiga baikal permafrost
sig: geográfico capa información espacial
sijismo: nanak punyab gurú turbante
silicio: semiconductor chip arena metaloide
simbolismo: verlaine mallarmé baudelaire sugerir
sinalefa: unión vocal palabra
sinartrosis: inmóvil sutura cráneo fijo
sinclinal: cóncavo moderno núcleo
sintaxis: oración orden combinar función
siria: damasco alepo asad palmira
sismología: terremoto onda sismógrafo
sistema aislado: materia energía intercambiar
sistema binario: dos cero uno
sistema compatible indeterminado: infinito solución coincidente
sistema hexadecimal: dieciséis letra
sistema incompatible: solución ninguna paralelo
sistema operativo: gestionar recurso hardware núcleo windows
smith: riqueza mano invisible 1776
soberanía: poder supremo pueblo residir
socialismo: colectivo propiedad medio producción igualdad
socialismo científico: marx engels materialismo clase
socialismo utópico: owen fourier falansterio simon
socialización primaria: infancia familia niñez
sociedad del riesgo: beck peligro modernización
sociología: sociedad comte durkheim social
sodio: alcalino sal amarillo
sofistas: retórica protágoras relativismo
software: programa lógico intangible instrucción
software libre: código stallman modificar gnu
software propietario: cerrado licencia privativo
sol: estrella centro fusión solar
solidaridad mecánica: semejanza tradicional colectivo
solidaridad orgánica: división interdependencia especialización
solidificación: líquido sólido enfriar
solubilidad: máximo disolver saturado cantidad
solución acuosa: agua disolvente disuelto soluto
soluto: disolver menor cantidad sustancia
solvente: disolver mayor cantidad agua
soneto: catorce cuarteto terceto
sonido: onda longitudinal vibración oído
ssd: sólido flash móvil
stalin: purga quinquenal gulag colectivización
stonehenge: crómlech inglaterra salisbury
subconjunto: contenido elemento pertenecer incluido
subducción: hundirse debajo fosa
subespecie: población geográfico trinomial raza
sublimación: sólido gas directamente seco
subíndice: número átomo fórmula debajo
sucesión intestada: testamento falta abintestato
sudamérica: andes amazonas brasil subcontinente
sudeste asiático: indonesia vietnam tailandia asean
sudáfrica: apartheid mandela pretoria cabo
suecia: estocolmo nobel escandinavo báltico
suevos: galicia gallaecia braga
sueño rem: ocular rápido paradójico
sufijo: final detrás raíz añadir
sufragio activo: votar derecho elector elegir
sufragio censitario: renta propiedad restringido
sufragio universal: voto adulto ciudadano distinción
suiza: berna neutralidad cantón ginebra
sulfato: so4 sulfúrico yeso anión
sulfato de cobre: azul cuso4 fungicida pentahidratado
suma: sumando total añadir adición
sumerios: cuneiforme uruk
sumo pontífice: papa roma vaticano obispo
supercomputadora: potente cálculo simulación flops
superconductor: resistencia nulo crítico meissner
supernova: explosión estrella masivo colapso
superyó: moral norma culpa
surrealismo: breton sueño inconsciente dalí
suspensión: sedimentar heterogéneo reposo partícula
sustantivo: nombrar designar objeto
sustitución de importaciones: cepal industrialización prebisch
sífilis: treponema chancro pallidum
símil: comparación nexo semejanza
síndrome: conjunto signo síntoma
síndrome de cushing: cortisol exceso luna
síntoma: subjetivo paciente referir
sólido: forma fijo rígido definido vibrar
sólido amorfo: desordenado vidrio orden carecer
sólido cristalino: ordenado red repetir regular
tacto: piel presión textura receptor
taiwán: taipéi formosa isla kuomintang
tajo: lisboa toledo largo
tallo: sostener savia transportar nudo
tanaj: hebreo biblia torá profeta
tangente: opuesto adyacente tocar punto
taquicardia: rápido 100 acelerado
tarjeta perforada: hollerith jacquard agujero censo
tarso: tobillo calcáneo astrágalo
taxonomía: clasificar linneo nombrar categoría
teclado: entrada tecla escribir qwerty
teide: tenerife canarias pico
tejido: célula conjunto similar epitelial
tejido adiposo: grasa reserva adipocito
tejido conectivo: matriz sostén unir colágeno
tejido epitelial: revestir superficie glándula cubrir
tejido muscular: contracción movimiento actina miosina
tejido nervioso: neurona impulso glía
tejido óseo: osteona calcio mineralizado
teledetección: satélite sensor distancia imagen
telescopio: lejano astro observar galileo
telón de acero: churchill dividir europa frontera
temperatura: termómetro grado kelvin celsius cinético
temperatura de ebullición: hervir vapor presión 100
temple: enfriamiento brusco dureza
tempus fugit: fugacidad tiempo pasar
tendón: unir músculo hueso aquiles
tenerife: teide canarias isla cruz
tensión superficial: cohesión superficie gota insecto
teología: dios divino revelación
teorema: demostrar proposición axioma pitágoras
teorema de incompletitud: gödel demostrar consistente aritmética
teoría: explicación comprobado evidencia fenómeno
teoría cinética: partícula movimiento choque gas
teoría de la relatividad: einstein espacio tiempo luz
tercera ley de kepler: período cuadrado cubo
tercera ley de la termodinámica: cero absoluto cristal
tercera ley de newton: acción reacción opuesto
tercera ola: noventa interseccionalidad diversidad walker
termodinámica: calor trabajo entropía energía
termoestable: baquelita fundir rígido
termoplástico: ablandar reciclar moldear
termoquímica: calor reacción entalpía hess
termómetro: temperatura medir grado mercurio
termópilas: leónidas desfiladero espartano
test de turing: máquina humano distinguir conversación
testamento ológrafo: puño letra manuscrito
testosterona: masculino testículo andrógeno
testículo: espermatozoide testosterona escroto gónada
thomson: electrón catódico pudín 1897
tibia: pierna espinilla medial
tierra: tercer vida planeta luna azul
titanio: ligero resistente prótesis
titicaca: navegable bolivia altiplano
titulación: bureta equivalencia indicador concentración
tokio: japón edo honshu
tomismo: tomás aquino escolástica
torá: pentateuco cinco moisés ley
totalitarismo: control único partido
toxoplasmosis: gato toxoplasma embarazo
trabajo: fuerza desplazamiento julio distancia
tragedia: destino catarsis funesto
transistor: amplificar 1947 semiconductor segunda
transporte activo: atp contra gradiente bomba
traslación: sol año 365 órbita
triglicérido: glicerol tres graso
trinomio: tres término cuadrado
triple enlace: tres par alquino nitrógeno
tritio: hidrógeno radiactivo isótopo dos
trotski: permanente rojo méxico ejército
truman: doctrina contención 1947 atómica
tráquea: anillo cartílago bronquio
tríceps: extender codo posterior
tsunami: ola maremoto submarino
tuberculosis: koch bacilo pulmón tos
tubérculo: subterráneo tallo patata reserva
tungsteno: filamento bombilla wolframio fusión
turco: turquía otomano túrquico anatolia
turing: máquina enigma test computabilidad 1936
turquía: ankara estambul otomano atatürk
tétanos: clostridium herida espasmo
tíbet: lhasa dalái lama meseta
tórax: costilla pecho esternón
ucrania: kiev chernóbil crimea dniéper
ue: maastricht bruselas euro miembro
unamuno: niebla nivola trágico salamanca
unicode: universal idioma utf
unidad aritmético-lógica: operación suma cálculo
unidad de control: decodificar coordinar instrucción
unix: bell thompson ritchie 1969 multiusuario
unión europea: maastricht bruselas euro 1993
unión soviética: 1922 1991 stalin moscú lenin
uranio: fisión 235 combustible
urea: orina wöhler nitrogenado hígado
urss: 1922 1991 stalin soviético moscú
uruguay: montevideo artigas oriental charrúa
usufructo: disfrutar ajeno fruto
utilidad: satisfacción consumidor marginal bien
utilidad marginal: adicional unidad decreciente satisfacción
utilitarismo: felicidad bentham mill consecuencia
valle: depresión montaña río ladera
vaporización: líquido gas ebullición evaporación
variable: valor cambiar independiente dependiente almacenar
varicela: zóster vesícula picor
vasallo: fidelidad homenaje feudo
veblen: ocioso ostentoso consumo clase
vector: magnitud dirección sentido módulo flecha
vector unitario: módulo uno dirección magnitud
velocidad: distancia tiempo desplazamiento dirección
velocidad de deriva: electrón promedio conductor lento
velocidad de escape: mínimo gravedad abandonar
velocidad de la luz: vacío 300 constante límite
velocidad de reacción: concentración tiempo cambio rapidez
venecia: canal góndola dux
venezuela: caracas petróleo orinoco bolívar
ventrículo derecho: pulmonar arteria bombear
ventrículo izquierdo: aorta bombear grueso
venus: caliente segundo invernadero lucero
verbo: acción conjugar predicado
verso: línea poema rima sílaba
vesubio: pompeya nápoles herculano
vesícula biliar: almacenar bilis concentrar
vesícula seminal: fructosa semen líquido glándula
veto: rechazar impedir permanente ley
videla: argentina 1976 junta dictadura
vidrio: amorfo sílice arena transparente
viena: austria congreso 1815 danubio
viento solar: partícula cargado corona aurora
vietnam: hanói saigón minh mekong
vikingos: escandinavia drakkar normando
vinagre: acético ácido vino agrio
virreinato de nueva españa: méxico 1535 mendoza virrey
viruela: erradicar jenner variola
virus: cápside acelular huésped
viscosidad: resistencia fluir miel fluido
visigodos: toledo recaredo leovigildo
vitalismo: fuerza vital wöhler vida
vivíparo: vientre placenta parir
volga: rusia caspio largo
voltaje: voltio diferencia potencial tensión
voltímetro: voltaje paralelo potencial medir
volumen: espacio ocupar litro cúbico
válvula de vacío: primera generación eniac
válvula mitral: izquierdo bicúspide aurícula
válvula tricúspide: derecho tres valva
vándalos: genserico áfrica saqueo
vía láctea: galaxia espiral solar nuestra
wallace: selección malayo darwin biogeografía
watson: hélice adn crick conductismo 1953
web: berners hipertexto página navegador
windows: microsoft ventana 1985 gates
wittgenstein: tractatus lenguaje juego filosóficas
wolframio: filamento tungsteno elhuyar fusión
yangtsé: china gargantas shanghái
yodo: tiroides bocio violeta antiséptico
zedong: china 1949 cultural marcha
zeus: olimpo rayo griego rey
zhúkov: mariscal berlín soviético stalingrado
zinc: galvanizar latón
zoología: animal fauna estudio vertebrado
zoroastrismo: ahura mazda persia avesta
zorrilla: tenorio juan romántico 1844
ácido: protón donar agrio tornasol
ácido acético: vinagre etanoico débil ch3cooh
ácido carboxílico: cooh carboxilo oico acético
ácido carbónico: h2co3 dióxido refresco débil
ácido clorhídrico: hcl estómago gástrico muriático
ácido fuerte: completamente disociar ionizar clorhídrico
ácido fórmico: hormiga metanoico hcooh picadura
ácido nucleico: nucleótido genético adn
ácido nítrico: hno3 ostwald explosivo nitrato
ácido sulfúrico: h2so4 batería vitriolo deshidratante
áfrica: sahara nilo continente kilimanjaro congo
álgebra: letra incógnita ecuación símbolo
ángulo: grado vértice semirrecta abertura
ángulo crítico: reflexión total interno
ángulo de incidencia: normal rayo incidente llegar
ánodo: oxidación electrodo anión perder
árabe: corán semítico islam andalus
área: superficie cuadrado base altura
átomo: unidad elemento indivisible núcleo corteza
átomo de carbono: cuatro enlace tetravalente cadena
átomo de hidrógeno: protón simple bohr electrón
átomo de oxígeno: ocho seis valencia electronegativo
égloga: pastor bucólico garcilaso
época minoica: creta cnosos minos
éster: alcohol carboxílico aroma fruta
éter: oxígeno alquilo anestésico dos
ética: moral bien deber conducta
índice de desarrollo humano: esperanza educación pnud
índice de gini: desigualdad lorenz distribución
índice de precios al consumo: cesta canasta inflación
índice de refracción: velocidad luz vacío cociente
óptica: luz lente espejo refracción
órgano: tejido conjunto función corazón
ósmosis: membrana semipermeable agua disolvente
óxido: oxígeno combinación binario metal
óxido de hierro: herrumbre rojizo hematita fe2o3
óxido nitroso: risa anestésico n2o hilarante
útero: embrión feto endometrio matriz
`;
