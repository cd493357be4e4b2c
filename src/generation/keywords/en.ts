import type { KeywordTable } from './KeywordIndex';

export const KEYWORDS: KeywordTable = `
1000: leif erikson vinland
1014: clontarf brian boru
1016: cnut canute danish
105: cai lun paper
1054: schism orthodox catholic split
1055: seljuk baghdad tughril
1066: hastings norman william conquest harold
1071: manzikert seljuk byzantine
1077: canossa henry gregory
1086: domesday survey book william
1088: bologna university law
1095: crusade urban clermont pope
1098: cistercian cîteaux order
1099: jerusalem crusader capture first
1122: worms concordat investiture
1139: afonso portugal king
1147: second crusade bernard
1154: henry plantagenet angevin
117: trajan hadrian extent
1170: becket canterbury murder archbishop
1187: saladin hattin jerusalem recapture
1189: third crusade richard
1192: yoritomo kamakura shogun
1198: innocent pope elect
1204: fourth crusade sack constantinople
1206: genghis khan mongol temujin
1209: albigensian crusade cathar
1212: navas tolosa almohad
1214: bouvines philip john
1215: magna carta john runnymede baron
122: hadrian wall britain frontier
1227: genghis khan death
1235: sundiata mali kirina
1240: kiev mongol batu
1258: mongol baghdad sack abbasid
1260: jalut mamluk mongol
1265: montfort parliament simon
1271: marco polo kublai yuan
1274: kadesh ramesses hittite
1279: kublai yuan song
1281: kamikaze mongol japan
1291: acre crusader mamluk swiss confederation canton
1295: model parliament edward commons
1297: stirling wallace bridge
1299: osman ottoman found
1302: unam sanctam boniface
1307: templar arrest philip
1309: avignon papacy clement
1314: bannockburn bruce scotland edward
132: bar kokhba revolt
1320: arbroath declaration scottish
1324: mansa musa pilgrimage mali
1325: tenochtitlan aztec mexica
133: tiberius gracchus tribune
1337: hundred war edward france
1346: crécy longbow edward
1347: black death plague sicily
1348: black death plague england
1356: golden bull elector poitiers black prince
1358: jacquerie peasant france
1368: ming dynasty hongwu yuan
1378: schism avignon pope
1381: peasant revolt tyler poll
1389: kosovo serb ottoman
1392: joseon korea dynasty
1397: kalmar union margaret
1398: timur delhi sack
1399: bolingbroke richard depose
14: augustus tiberius death
1402: ankara timur bayezid
1405: zheng voyage treasure fleet
1410: grunwald tannenberg teutonic
1414: constance council schism
1415: agincourt henry longbow hus burn constance
1420: troyes treaty henry
1429: joan orléans siege
1431: joan arc burn rouen
1436: brunelleschi dome florence
1440: gutenberg printing press
1453: constantinople ottoman byzantine mehmed
1454: lodi peace milan
1455: gutenberg bible printing roses
146: carthage destruction corinth punic
1469: ferdinand isabella marriage
1476: caxton printing westminster
1478: spanish inquisition ferdinand
1480: ivan ugra horde
1485: bosworth tudor richard henry
1488: dias cape hope portuguese
1492: columbus voyage america granada
1494: tordesillas treaty spain portugal
1497: cabot newfoundland voyage gama
1498: gama india calicut route
1500: cabral brazil portuguese
1501: safavid ismail persia
1504: michelangelo david statue
1507: waldseemüller map america
1509: henry throne catherine aragon
1511: malacca albuquerque portuguese
1512: sistine ceiling michelangelo
1513: machiavelli prince treatise balboa pacific panama
1514: chaldiran selim safavid
1516: more utopia thomas
1517: luther theses reformation wittenberg
1519: cortés magellan expedition mexico
1520: suleiman magnificent sultan
1521: tenochtitlan aztec cortés worms diet luther
1522: circumnavigation magellan elcano victoria
1524: peasant german revolt
1525: pavia francis charles
1526: babur mughal panipat india mohács hungary suleiman
1527: sack rome charles
1529: vienna siege suleiman
1530: augsburg confession melanchthon
1532: pizarro inca atahualpa cajamarca
1533: boleyn henry marry atahualpa pizarro cuzco
1534: supremacy henry church england cartier lawrence canada
1536: monastery dissolution boleyn calvin institutes geneva
1540: jesuit loyola society
1543: copernicus heliocentric vesalius revolutions fabrica anatomy
1545: trent council counter reformation
1547: ivan terrible tsar
1549: prayer book cranmer
1553: mary tudor queen
1555: augsburg peace lutheran prince
1556: akbar mughal emperor
1558: elizabeth queen throne accession
1559: elizabethan settlement uniformity
1564: shakespeare born stratford galileo
1565: augustine florida spanish
1568: dutch revolt orange
1569: mercator projection map
1571: lepanto ottoman naval league
1572: bartholomew massacre huguenot
1577: drake circumnavigation hind
1579: utrecht union dutch
1582: gregorian calendar gregory
1585: roanoke raleigh colony
1587: mary scots execution roanoke
1588: armada spanish defeat drake
1591: songhai moroccan tondibi
1598: nantes edict huguenot toleration
1599: globe theatre shakespeare
1600: east india company sekigahara tokugawa ieyasu
1602: dutch voc company
1603: james stuart elizabeth tokugawa shogunate edo
1604: hampton court conference
1605: gunpowder plot fawkes parliament cervantes quixote novel
1607: jamestown virginia settlement colony
1608: quebec champlain found france
1609: kepler telescope hudson orbit
1610: galileo jupiter moon telescope
1611: king james bible authorized
1613: romanov michael tsar
1614: napier logarithm table
1616: shakespeare death stratford cervantes
1618: thirty war defenestration prague
1619: african virginia burgesses enslaved
1620: mayflower pilgrim plymouth compact bacon novum organum
1621: thanksgiving wampanoag pilgrim
1623: folio shakespeare play
1628: harvey circulation petition right blood
1629: charles personal rule
1630: puritan winthrop massachusetts bay
1632: galileo dialogue system
1633: galileo trial inquisition heresy
1636: harvard college found
1637: descartes discourse method tulip mania bubble
1640: long parliament charles
1641: descartes meditations philosophy
1642: civil charles parliament cavalier tasman zealand tasmania
1643: torricelli barometer mercury
1644: qing manchu ming marston
1645: naseby model army
1648: westphalia peace thirty sovereignty
1649: charles execution commonwealth cromwell
1651: hobbes leviathan navigation act
1652: riebeeck cape dutch
1653: cromwell protector protectorate
1654: pascal fermat probability
1660: restoration charles monarchy royal society london
1661: louis mazarin personal
1662: boyle pressure volume
1664: amsterdam york english
1665: hooke cell micrographia plague cork
1666: fire london pudding bakery
1667: milton paradise lost
1670: hudson bay company
1673: test act catholic
1676: bacon rebellion virginia berkeley
1679: habeas corpus act
1681: penn pennsylvania charter
1682: versailles louis court
1683: vienna siege sobieski
1684: leibniz calculus publish
1685: nantes revocation huguenot
1687: newton principia gravitation motion
1688: glorious revolution william james
1689: bill rights english mary nerchinsk russia qing
1690: boyne locke essay understanding william james
1692: salem witch trial massachusetts
1694: bank england found
1699: karlowitz treaty ottoman
1701: settlement act protestant spanish succession war
1703: petersburg peter found
1704: blenheim marlborough battle newton opticks light
1707: union scotland england act
1709: poltava peter sweden darby coke smelting
1712: newcomen steam engine pump
1713: utrecht treaty gibraltar
1714: george hanoverian anne
1715: jacobite rising pretender
1719: defoe robinson crusoe
1720: south sea bubble
1721: walpole prime minister
1726: swift gulliver travels
1733: kay flying shuttle georgia oglethorpe colony
1735: linnaeus systema classification zenger
1739: stono rebellion slave
1740: austrian succession theresa
1746: culloden jacobite charlie battle
1748: montesquieu spirit laws
1751: diderot encyclopédie alembert
1752: franklin kite lightning
1753: linnaeus species plantarum
1754: french indian albany war hammurabi code babylon
1755: lisbon earthquake portugal johnson dictionary english
1756: seven war prussia britain
1757: plassey clive bengal company
1759: quebec wolfe abraham montcalm voltaire candide satire
1762: rousseau social contract catherine
1763: paris treaty proclamation seven
1764: spinning jenny hargreaves sugar beccaria crimes punishments
1765: stamp act tax colonist
1766: cavendish hydrogen inflammable
1767: townshend duty tea glass act
1769: watt steam engine patent
1770: boston massacre cook botany australia
1772: partition poland prussia
1773: boston tea party harbor pugachev rebellion cossack
1774: intolerable continental congress coercive priestley oxygen discover
1775: lexington concord bunker revere
1776: declaration independence jefferson smith wealth nations paine common sense
1777: saratoga turning burgoyne articles
1778: french alliance valley forge
1779: crompton mule spinning
1781: yorktown cornwallis surrender articles herschel uranus discover kant critique pure
1783: paris treaty independence recognize montgolfier balloon flight
1785: cartwright power loom coulomb torsion balance
1786: shays rebellion massachusetts farmer
1787: constitutional convention philadelphia northwest ordinance territory
1788: fleet sydney convict ratify
1789: bastille revolution declaration estates washington lavoisier chemistry elementary
1790: burke reflections revolution
1791: bill rights amendment haitian domingue slave
1792: republic wollstonecraft vindication france
1793: louis guillotine terror cotton gin whitney
1794: whiskey rebellion robespierre thermidor pennsylvania
1795: directory france constitution hutton theory earth
1796: jenner smallpox vaccine farewell
1798: alien sedition malthus population essay wordsworth coleridge ballads acts
1799: napoleon coup brumaire rosetta stone egypt
180: marcus aurelius commodus
1800: volta battery jefferson election
1801: union ireland kingdom piazzi ceres asteroid jacquard loom punched
1802: amiens treaty peace
1803: louisiana purchase marbury dalton madison review
1804: napoleon emperor haiti lewis clark independence dessalines expedition trevithick steam locomotive
1805: trafalgar nelson austerlitz battle napoleon austria
1806: holy roman dissolve
1807: slave trade abolition embargo fulton steamboat clermont hegel phenomenology spirit
1808: dalton atomic theory
1809: lamarck zoologique inheritance
1810: hidalgo dolores mexico
1811: luddite machine frame avogadro gas molecule
1812: war britain napoleon russia
1813: leipzig napoleon nations austen pride prejudice
1814: ghent treaty washington elba
1815: waterloo napoleon vienna wellington tambora eruption volcano
1816: argentina independence tucumán
1817: ricardo comparative advantage
1818: shelley frankenstein novel
1819: peterloo mcculloch florida singapore maryland bank raffles found
1820: missouri compromise maine slavery oersted compass electromagnetism
1821: mexico independence greek revolt
1822: brazil independence pedro champollion hieroglyph decipher
1823: monroe doctrine hemisphere colonization
1824: ayacucho sucre peru beethoven ninth symphony carnot heat engine
1825: erie canal stockton darlington decembrist revolt nicholas
1827: ohm resistance law
1828: wöhler urea synthesis
1829: catholic emancipation connell peel metropolitan police rainhill rocket stephenson
1830: indian removal jackson july belgium independence revolution lyell principles geology
1831: turner rebellion beagle faraday induction electromagnetic nat
1832: reform act rotten nullification
1833: abolition slavery empire factory act child
1834: poor law workhouse tolpuddle zollverein customs union
1835: tocqueville democracy america
1836: alamo texas independence jacinto
1837: victoria queen throne panic morse telegraph patent
1838: trail tears cherokee chartist
1839: opium war daguerreotype schwann daguerre photography schleiden cell
1840: waitangi treaty maori penny black stamp
1842: nanking treaty hong kong
1844: morse telegraph message polk
1845: potato famine texas annexation
1846: mexican war corn neptune galle verrier repeal peel ether anesthesia morton
1847: liberia independence republic semmelweis handwashing puerperal
1848: revolution manifesto seneca guadalupe gold marx engels falls convention hidalgo treaty
1849: gold rush california miner
1850: compromise fugitive california taiping rebellion hong
1851: great exhibition crystal palace melville moby dick foucault pendulum rotation
1852: uncle tom cabin stowe
1853: perry japan crimean gadsden ship
1854: kansas nebraska crimean snow cholera pump balaclava charge brigade
1856: bessemer steel converter neanderthal fossil valley
1857: dred scott sepoy mutiny taney
1858: raj crown india virchow cellular pathology
1859: darwin origin species harpers brown ferry mill liberty essay
1860: lincoln election secede carolina
1861: sumter civil serf italy emancipation alexander unification emmanuel
1862: homestead antietam shiloh act land
1863: emancipation proclamation gettysburg vicksburg red cross dunant
1864: geneva convention wounded first international workingmen
1865: appomattox lincoln assassination thirteenth mendel pea inheritance maxwell electromagnetic equation
1866: austro prussian königgrätz
1867: canada confederation alaska dominion purchase seward marx kapital capital nobel dynamite patent lister antiseptic carbolic
1868: meiji restoration fourteenth amendment japan
1869: mendeleev periodic suez transcontinental table canal lesseps miescher nuclein dna
1870: fifteenth amendment franco prussian forster education act
1871: german unification bismarck commune paris communard darwin descent man
1872: yellowstone national park
1873: panic depression crash remington typewriter sholes
1874: impressionist exhibition monet
1876: telephone bell bighorn custer sioux
1877: reconstruction end compromise hayes edison phonograph invent
1878: berlin congress balkan
1879: edison bulb wundt laboratory leipzig zulu isandlwana rorke
1881: alexander tsar assassinate
1882: chinese exclusion koch tuberculosis bacillus triple alliance italy act
1883: krakatoa eruption volcano pendleton civil service
1884: berlin conference africa scramble greenwich meridian
1885: benz automobile rabies riel pasteur vaccine indian national congress
1886: haymarket statue liberty labor benz automobile patent chicago
1887: dawes interstate commerce michelson morley ether allotment act hertz radio wave
1888: brazil slavery abolish
1889: eiffel tower paris gogh starry night
1890: wounded knee sherman antitrust act
1891: rerum novarum leo
1892: ellis island immigrant
1893: zealand woman vote suffrage women
1894: dreyfus affair treason sino japanese war pullman strike debs
1895: röntgen ray lumière cinema film shimonoseki treaty taiwan
1896: plessy ferguson radioactivity olympics adwa ethiopia menelik olympic athens coubertin becquerel uranium
1897: thomson electron cathode discover durkheim suicide study herzl zionist basel
1898: spanish american maine radium curie polonium fashoda sudan kitchener
1899: boer war open door hague convention peace
1900: planck quantum boxer dreams blackbody freud interpretation
1901: australia federation victoria nobel marconi transatlantic radio landsteiner blood group commonwealth
1902: vereeniging boer treaty
1903: wright flight kitty hawk pankhurst suffragette wspu
1904: russo japanese entente corollary cordiale france
1905: einstein relativity special russian bloody sunday petersburg tsushima japan russia binet simon intelligence
1906: francisco earthquake food drug fire dreadnought battleship launch sinclair jungle meat
1907: picasso demoiselles avignon triple entente russia bakelite baekeland plastic
1908: ford model car turks young turk revolution
1909: naacp peary pole millikan bois found oil drop
1910: mexican revolution union korea madero annex japan
1911: rutherford nucleus triangle amundsen south pole foil shirtwaist fire onnes superconductivity mercury taylor scientific management
1912: titanic iceberg wegener drift continental
1913: bohr reserve assembly income atom orbit stravinsky rite spring federal act ford line
1914: sarajevo ferdinand assassination outbreak panama canal open marne schlieffen battle
1915: gallipoli lusitania anzac armenian genocide ottoman einstein general relativity
1916: somme verdun easter rising dublin sykes picot agreement jutland naval battle
1917: russian bolshevik revolution zimmermann balfour declaration palestine telegram mexico passchendaele ypres battle
1918: armistice november influenza fourteen brest litovsk treaty spanish pandemic wilson points
1919: versailles treaty amritsar weimar massacre dyer constitution republic bauhaus gropius school eddington eclipse relativity
1920: nineteenth suffrage prohibition league nations geneva kapp putsch berlin watson albert rayner
1921: insulin banting irish nep best lenin kronstadt
1922: mussolini ussr tutankhamun march carter tomb joyce ulysses novel irish free state rome
1923: hyperinflation putsch munich ruhr turkey atatürk lausanne beer hall
1924: lenin death dawes quota plan reparation breton surrealist manifesto broglie matter wave
1925: scopes trial evolution locarno treaty stresemann fitzgerald gatsby novel
1926: general strike television baird schrödinger wave equation goddard liquid rocket demonstrate
1927: lindbergh heisenberg uncertainty flight principle lemaître expanding universe
1928: fleming penicillin mold kellogg briand pact griffith transformation pneumococcus
1929: crash wall stock depression hubble redshift expand lateran vatican treaty
1930: salt march gandhi pluto tombaugh discover smoot hawley tariff
1931: manchuria japan westminster statute gödel incompleteness theorem dominion
1932: chadwick neutron roosevelt election discover huxley brave world holodomor famine ukraine saudi arabia kingdom
1933: hitler chancellor deal reichstag fire enabling
1934: long march knives führer mao
1935: nuremberg social security ethiopia richter magnitude scale abyssinia mussolini wagner act union
1936: spanish civil rhineland abdication keynes general theory turing machine computable
1937: nanjing guernica hindenburg massacre picasso bombing airship disaster japanese
1938: munich anschluss kristallnacht appeasement hahn fission strassmann pogrom synagogue
1939: poland invasion outbreak pact molotov ribbentrop
1940: dunkirk blitz churchill britain katyn massacre polish
1941: pearl harbor barbarossa japan soviet invasion atlantic charter churchill
1942: midway stalingrad alamein internment wannsee conference solution fermi reactor chicago beveridge report welfare montgomery rommel
1943: stalingrad kursk tehran italy tank battle conference stalin maslow hierarchy need warsaw ghetto uprising
1944: normandy landing overlord bretton woods imf avery dna transforming
1945: hiroshima surrender atomic nations yalta potsdam conference united charter indonesia sukarno independence arab league cairo
1946: iron curtain nuremberg eniac computer electronic philippines independence manila unicef children fund
1947: india partition truman marshall transistor bardeen shockley doctrine gatt tariff trade
1948: israel universal airlift apartheid nhs declaration rights bevan health national party shannon information theory world organization
1949: nato mao china communist orwell eighty novel beauvoir second sex basic law germany council europe strasbourg
1950: korean war invade mccarthy schuman declaration coal turing test imitation india constitution republic european convention rights
1951: coal steel community refugee convention status asch conformity line
1952: elizabeth hershey chase hydrogen bacteriophage mau kenya uprising
1953: dna watson crick helix everest hillary tenzing miller urey experiment mossadegh iran coup
1954: brown board education dien bien phu cern geneva laboratory
1955: montgomery parks boycott warsaw pact soviet bandung conference aligned salk polio vaccine
1956: suez crisis hungarian uprising dartmouth artificial intelligence nagy
1957: sputnik satellite little rock rome treaty eec ghana nkrumah independence fortran backus ibm
1958: nasa space agency leap forward mao gaulle fifth republic kilby integrated circuit meselson stahl replication
1959: castro cuban revolution hawaii antarctic treaty sign dalai lama tibet
1960: greensboro sharpeville kennedy laser opec oil baghdad massacre pass maiman ruby nigeria congo independence
1961: berlin wall gagarin pigs vostok orbit bay invasion milgram obedience shock bandura bobo doll
1962: cuban missile crisis carson silent spring algeria independence evian kuhn structure paradigm vatican council second
1963: kennedy assassination dream march tereshkova woman space friedan feminine mystique kenya kenyatta independence gideon wainwright counsel
1964: civil rights act tonkin gulf resolution
1965: voting selma medicare malcolm penzias wilson microwave moore law transistor medicaid johnson singapore independence malaysia
1966: cultural revolution mao miranda arizona silent
1967: six day israel referendum barnard heart transplant asean bangkok southeast bell pulsar discover biafra nigeria secession
1968: tet king assassination prague spring dubček nonproliferation nuclear treaty offensive vietnam
1969: moon apollo armstrong landing arpanet network message stonewall riot gay woodstock festival music
1970: kent earth day epa codd relational database
1971: bangladesh independence pakistan intel microprocessor 4004 zimbardo stanford prison rawls theory justice nixon gold convertibility
1972: watergate nixon china bloody sunday derry salt arms limitation stockholm environment conference
1973: oil embargo roe wade pinochet allende coup yom kippur war britain eec join cohen boyer recombinant
1974: nixon resign watergate lucy carnation portugal revolution australopithecus johanson
1975: saigon fall vietnam khmer helsinki accords final microsoft gates allen franco death spain rouge cambodia
1976: soweto uprising student apple jobs wozniak mao death gang viking mars lander
1977: voyager probe launch sanger sequencing dna
1978: camp david accord ivf deng xiaoping reform louise brown accords
1979: iranian revolution thatcher afghanistan three mile island soviet invasion
1980: solidarity wałęsa gdańsk smallpox eradicate declare helens eruption volcano zimbabwe mugabe independence
1981: reagan aids shuttle ibm personal computer columbia launch
1982: falklands argentina charter canada patriation
1983: mullis pcr polymerase
1984: bhopal gas carbide macintosh apple graphical
1985: gorbachev perestroika glasnost schengen agreement border
1986: chernobyl challenger disaster reactor shuttle explode single european act
1987: montreal protocol ozone brundtland sustainable development inf missile treaty black monday crash
1988: ipcc climate panel
1989: berlin wall fall tiananmen square protest berners lee web exxon valdez spill velvet revolution havel
1990: reunification mandela release kuwait hubble telescope launch prison
1991: soviet collapse dissolution gulf linux torvalds kernel pinatubo eruption philippines
1992: maastricht european rio summit earth
1993: oslo accords rabin czechoslovakia slovakia split
1994: mandela election rwanda nafta genocide tutsi trade mexico
1995: wto trade organization srebrenica dayton bosnia mayor queloz exoplanet
1996: dolly sheep clone welfare
1997: hong kong handover kyoto protocol emission asian financial baht kasparov deep blue
1998: good friday agreement impeachment google page brin rome statute criminal
1999: euro currency introduce kosovo nato bombing
2000: millennium development goals
2001: september terrorist attack tower wikipedia encyclopedia wales
2002: euro banknote coin african union durban
2003: iraq invasion genome saddam human project
2004: tsunami indian sumatra enlargement european poland facebook zuckerberg harvard
2005: katrina hurricane orleans levee
2006: pluto dwarf planet
2007: iphone apple smartphone
2008: financial crisis obama lehman
2009: lisbon treaty european bitcoin nakamoto blockchain
2010: deepwater horizon spill haiti earthquake prince affordable care act
2011: arab spring fukushima laden tsunami nuclear south sudan independence
2012: higgs boson cern collider crispr doudna charpentier
2014: crimea annex russia
2015: paris climate obergefell gravitational ligo wave hodges marriage
2016: brexit referendum trump election
2018: gdpr data protection
202: zama scipio hannibal
2020: covid pandemic lockdown coronavirus
2021: webb telescope launch
2022: ukraine russia invasion
206: han dynasty liu
212: caracalla citizenship edict
216: cannae hannibal carthaginian
218: hannibal alps elephant punic
220: han dynasty collapse
221: qin unify china emperor
2334: sargon akkad akkadian
241: punic sicily carthage
2560: giza pyramid khufu
261: ashoka kalinga maurya
264: punic carthage rome sicily
27: augustus octavian emperor principate
284: diocletian emperor tetrarchy
30: cleopatra antony egypt
303: diocletian persecution christian
31: actium octavian antony cleopatra
3100: egypt unification narmer menes
312: milvian constantine maxentius appian way road
313: milan edict constantine toleration
320: gupta chandragupta empire
321: chandragupta maurya empire
323: alexander death babylon hellenistic
325: nicaea council creed arian
326: hydaspes porus alexander
330: constantinople constantine capital byzantium
331: gaugamela alexander darius alexandria
333: issus alexander darius
335: aristotle lyceum school
336: alexander philip assassinate
338: chaeronea philip macedon
371: leuctra thebes epaminondas
378: adrianople valens goth
380: theodosius thessalonica christianity
387: plato academy athens
390: gaul brennus sack
395: empire division theodosius eastern
399: socrates trial hemlock death
404: sparta athens surrender
410: visigoth sack rome alaric
415: sicilian expedition syracuse
42: philippi brutus cassius
421: nicias peace sparta
43: claudius invasion britain roman
430: plague athens pericles
431: peloponnesian athens sparta pericles ephesus council nestorius
44: caesar assassination ides brutus
447: parthenon pericles acropolis
451: chalcedon council monophysite
455: vandal sack rome
476: fall western rome odoacer
478: delian league athens
479: plataea mycale persian
48: pharsalus pompey caesar
480: thermopylae salamis xerxes leonidas
49: caesar rubicon cross pompey
490: marathon persian darius athens
493: theodoric ostrogoth ravenna
496: clovis baptism frank
499: ionian revolt miletus
508: cleisthenes democracy athens reform
509: roman republic tarquin consul
52: alesia vercingetorix gaul
525: cambyses egypt persian
527: justinian emperor byzantine
529: justinian code codex
532: nika riot constantinople
537: hagia sophia justinian
539: cyrus babylon persian
541: justinian plague constantinople
570: muhammad birth mecca prophet
58: caesar gallic war
581: sui dynasty reunify
586: nebuchadnezzar jerusalem temple
590: gregory great pope
594: solon athens reform
597: augustine canterbury mission kent
60: triumvirate pompey crassus boudica iceni revolt
610: muhammad revelation gabriel
612: nineveh assyrian mede
618: tang dynasty china
621: draco athens code
622: hijra muhammad medina mecca
63: cicero catiline conspiracy
630: mecca muhammad conquer
632: muhammad death caliph bakr
636: yarmouk arab byzantine
64: fire rome nero christian
645: taika reform japan
661: umayyad muawiya damascus
664: whitby synod easter
680: karbala husayn shia
69: four emperors vespasian
70: temple jerusalem destruction titus
710: nara capital japan
711: muslim conquest iberia tariq
722: assyrian israel samaria
73: spartacus slave revolt
732: tours martel frank poitiers
750: abbasid umayyad caliphate
751: talas tang abbasid
753: rome founding romulus remus
755: lushan rebellion tang
762: baghdad mansur capital
768: charlemagne king frank
776: olympic games olympia first
787: nicaea icon council
79: vesuvius pompeii eruption herculaneum
793: lindisfarne viking raid monastery
794: heian kyoto capital
80: colosseum titus amphitheater
800: charlemagne crown emperor pope
814: carthage phoenician dido
843: verdun treaty carolingian divide
871: alfred wessex king
878: alfred edington viking danelaw
9: teutoburg varus arminius
907: tang dynasty fall
910: cluny abbey monastery
911: rollo normandy viking
955: lechfeld otto magyar
960: song dynasty china
962: otto holy roman emperor
987: hugh capet capetian
988: vladimir kiev baptism
abduction: away midline lateral
abscisic acid: dormancy stomata drought
absentmindedness: lapse attention distracted forget
absolute advantage: fewer resource productive
absolute monarchy: divine louis unlimited king
absolute poverty: basic necessity survival lack
absorption: nutrient villus uptake bloodstream intestine
absorption spectrum: dark line wavelength cool
acceleration: change velocity rate squared
accuracy: close true value accepted
acetylcholine: neuromuscular junction muscle cholinergic
achieved status: earn effort
acid: donate proton sour litmus hydrogen
acid rain: sulfur dioxide nitrogen
acoustic encoding: sound rhyme hear auditory
acth: adrenal cortex cortisol stimulate
actin: thin filament
actin filament: thin microfilament myosin contraction
action potential: depolarization threshold sodium impulse
activation energy: minimum barrier start
active transport: against gradient atp pump
actus reus: guilty act
acute angle: less
ad hominem: attack person
adaptation: trait survive environment heritable suited
adduction: toward midline medial
adenine: thymine pair purine
adenosine triphosphate: energy currency phosphate adp
adipocyte: fat store triglyceride lipid
adipose tissue: fat store insulate cushion
adjective: describe noun
adler: inferiority complex birth order
adolescence: teenage puberty identity transition
adrenal gland: kidney cortisol adrenaline
adrenocorticotropic hormone: adrenal cortex cortisol stimulate
adverb: modify verb
adverse selection: hidden information lemon
aeschylus: tragedy oresteia playwright persians
aesthetics: beauty art taste sublime
afghanistan: kabul taliban soviet kush
africa: sahara nile continent kilimanjaro savanna
ageism: age elderly discrimination old
agonist: mimic activate receptor prime
alabama: montgomery birmingham selma boycott
alaska: juneau 1867 denali largest
albedo: reflect surface sunlight fraction
alcohol: hydroxyl ethanol depressant
aldehyde: carbonyl terminal cho
aldosterone: sodium reabsorption mineralocorticoid
alexandria: library lighthouse ptolemy egypt
algae: aquatic photosynthetic seaweed protist bloom
algorithm: step procedure instruction solve guarantee
alienation: worker isolation estranged product labor
alkali metal: soft reactive water
alkaline earth metal: magnesium calcium
alkane: single bond saturated cnh2n
alkene: double bond unsaturated bromine
alkyne: triple bond acetylene unsaturated
allele: version gene alternative form variant
alliteration: initial consonant repetition
allopatric speciation: geographic barrier separation isolated
allotrope: form element diamond graphite
allusion: indirect reference
alpha particle: helium nucleus paper
alps: switzerland blanc
alternating current: reverse direction periodically
aluminum: bauxite lightweight foil
alveolus: sac gas exchange surfactant
alzheimer's disease: amyloid dementia memory
amalgamation: melting pot combine intermarriage
amazon: rainforest brazil river discharge
amendment: change constitution ratify addition
amide: carbonyl nitrogen peptide linkage
amine: nitrogen ammonia nh2 basic
amino acid: protein building block peptide twenty
ammeter: current series
ammonia: nh3 haber fertilizer pungent
amnesia: loss memory trauma forget
ampere: current coulomb second
amphibian: frog moist tadpole salamander
amplitude: height maximum displacement loudness
amygdala: fear emotion almond limbic
amylase: starch saliva maltose
analogy: comparison similarity alike resemble
anaphase: separate opposite pole pull
anaphora: beginning successive clause
anarchism: abolish state voluntary authority
anarchy: absence government lawless disorder
anatomy: study structure body dissection
and gate: both true
andes: south america longest
anemia: iron hemoglobin red
angiosperm: flower fruit ovary enclosed
angular momentum: rotation spin conserved inertia
animal: multicellular heterotroph move ingest
animal cell: centriole lack wall lysosome
anion: negative gain electron nonmetal
annelid: segmented earthworm leech seta
anode: oxidation electrode lose anion
anomie: normlessness durkheim
antagonist: block receptor inhibit oppose
antarctica: south pole ice coldest penguin
anterior pituitary: adenohypophysis tropic prolactin growth
anterograde amnesia: new memory form after
anthropology: study human culture origin
antibiotic: kill bacterium infection resistance penicillin
antibody: antigen immunoglobulin bind immune plasma
anticipatory socialization: prepare future role rehearse
anticline: arch upward oldest
antidiuretic hormone: water reabsorption kidney vasopressin
antigen: foreign trigger immune antibody
aorta: largest artery left ventricle
apical meristem: tip growth shoot root
apoptosis: programmed death caspase
appendicular skeleton: limb girdle pelvic
arachnid: eight leg spider
archaea: extremophile prokaryote methanogen domain
archaeology: excavation artifact remains past
arctic ocean: smallest north ice
area: square surface length width
argentina: buenos aires pampas perón
argon: noble inert bulb third
aristocracy: noble hereditary elite land
aristotle: virtue syllogism lyceum nicomachean alexander mean
arithmetic logic unit: calculation comparison
arizona: phoenix grand canyon sonoran
arkansas: little rock nine ozark
aromatic hydrocarbon: benzene ring delocalized resonance
array: index element contiguous fixed
arrector pili: goose bump hair erect
artery: away heart thick oxygenated
arthropod: jointed exoskeleton appendage segmented chitin
articular cartilage: joint friction cover shock
artifact: object human made tool excavate
ascii: seven 128 english
ascribed status: birth involuntary
asexual reproduction: one parent identical clone budding
asia: largest continent china himalayas populous
assembler: assembly mnemonic
assimilation: adopt dominant culture existing schema
assonance: vowel repetition
assyrians: nineveh ashurbanipal iron siege
asteroid: rocky belt mars jupiter ceres
asthenosphere: plastic flow weak
asthma: airway wheeze constrict inhaler
astronomy: study star celestial planet telescope
athens: democracy acropolis parthenon pericles
atlantic ocean: europe america second gulf ridge
atmosphere: air gas layer surround nitrogen
atom: smallest unit element matter indivisible
atomic number: proton identify
atomic radius: size distance half
atp: energy currency phosphate adp
atp synthase: proton gradient chemiosmosis adp
australia: canberra aboriginal marsupial outback sydney
authentication: verify identity password login
authorization: permission access privilege grant
autonomy: self govern independent choice
autotroph: own food producer make
auxin: elongation phototropism apical
availability heuristic: easily mind recall
avogadro's law: equal mole volume
axial skeleton: skull vertebral rib
axon: away impulse myelin terminal long
b cell: antibody plasma humoral
bacteriophage: virus infect bacterium tail
bacterium: prokaryote peptidoglycan unicellular fission antibiotic
balance sheet: asset liability equity
ball-and-socket joint: hip shoulder range
barometer: atmospheric pressure
basalt: extrusive dark oceanic lava
base: accept proton hydroxide bitter
battery: cell electrical chemical harmful contact
bauhaus: gropius design school weimar dessau
behaviorism: observable watson skinner
belgium: brussels flanders congo leopold
bentham: utilitarianism greatest calculus panopticon
benzene: c6h6 ring aromatic kekulé
berlin: wall germany airlift brandenburg
beta particle: electron aluminum
bias: systematic distort favor error
big bang: origin universe expansion billion
bile: emulsify fat liver gallbladder
binary: two zero one bit base
binary search: sorted half middle
biodiversity: variety species richness ecosystem
biology: study life living organism
biosphere: life living ecosystem
bipolar disorder: mania manic depression
bird: feather beak hollow wing
bit: binary digit smallest
black hole: escape light horizon collapse
bladder: store urine detrusor
blank verse: unrhymed iambic pentameter
blood vessel: artery vein capillary carry
boas: relativism anthropology particularism american
bohr model: orbit level fixed
boiling point: vapor pressure atmospheric
bois: double consciousness naacp souls black
bolsheviks: lenin october 1917 red
bone: skeleton calcium marrow support
bone marrow: blood hematopoiesis red stem
botany: study plant flora vegetation
bottleneck effect: drastic reduction disaster
bourdieu: habitus cultural capital field
bourgeoisie: owner means production capitalist factory
boyle's law: pressure volume inversely
brain: cerebrum cortex cerebellum control skull
brass: copper zinc
brazil: brasilia amazon portuguese rio
breach of contract: failure perform promise agreement
breuer: anna hysteria talking chair
britain: london empire island parliament industrial
bromine: liquid brown
bronchiole: small branch airway alveolus
bronchus: branch trachea lung left right
bronze: copper tin
bryophyte: moss nonvascular liverwort moist
bubble sort: adjacent swap
buddhism: siddhartha nirvana eightfold
bureaucracy: hierarchy rule impersonal formal official
burglary: break enter
burke: conservatism reflections tradition revolution
butane: c4h10 four carbon lighter
bystander effect: help responsibility diffusion
byte: eight bit character unit
cache: fast frequently small
calcitonin: lower calcium thyroid inhibit osteoclast
calcitriol: vitamin active calcium absorption
calcium: bone tooth milk parathyroid clotting
calcium carbonate: limestone caco3 shell chalk
calculus: derivative integral leibniz limit
california: sacramento gold angeles andreas
calorimetry: measure heat transfer reaction
calvin cycle: fixation rubisco stroma independent
cambrian: explosion trilobite
canada: ottawa province quebec maple toronto
capacitor: store charge plate
capillary: smallest exchange thin wall
capitalism: private ownership profit market competition
capsid: protein coat virus capsomere
carbohydrate: sugar starch energy monosaccharide glucose
carbon: organic four bond diamond graphite
carbon dioxide: co2 greenhouse exhale limewater photosynthesis
carbon monoxide: incomplete poisonous odorless hemoglobin
carbon-14: dating radiocarbon 5730
carboniferous: coal swamp
carboxylic acid: cooh carboxyl acetic vinegar
cardiac muscle: heart intercalated involuntary striated
carnivore: meat eat animal
carrying capacity: maximum population sustain environment
cartilage: flexible chondrocyte joint hyaline avascular
case study: depth single individual detailed
caste: born closed hereditary india
catalyst: speed activation lower consumed rate
categorical imperative: kant universal maxim duty unconditional
catharsis: purge pity fear
cathode: reduction electrode gain cation
cation: positive lose electron cathode
cell: basic unit life smallest hooke
cell membrane: phospholipid bilayer selectively permeable barrier
cell wall: rigid cellulose support plant
cellular respiration: atp glucose mitochondrion glycolysis krebs
cellulose: plant wall fiber polysaccharide
cenozoic: mammal recent
central nervous system: brain spinal cord
centripetal force: center circular inward
centrosome: centriole microtubule organizing spindle
cephalopod: octopus squid tentacle jet
cerebellum: balance coordination movement posture
cerebrum: largest hemisphere thought cortex
charles's law: volume temperature directly
chattel slavery: property owned bought sold
chemical change: new substance reaction
chemical property: flammability reactivity change react
chemistry: study matter reaction composition substance
chicago: illinois michigan windy hull
chickenpox: varicella shingles itchy rash
china: beijing dynasty yangtze mao wall
chitin: exoskeleton fungus wall polysaccharide
chlorine: halogen green disinfect bleach
chlorofluorocarbon: ozone depletion refrigerant montreal
chlorophyll: green pigment absorb light
chloroplast: photosynthesis chlorophyll thylakoid light green
cholera: vibrio water diarrhea snow
cholesterol: steroid fluidity ldl precursor
chondrocyte: cartilage lacuna cell matrix
christianity: jesus bible church resurrection trinity
chromatin: dna histone uncondensed nucleosome
chromatography: stationary mobile phase
chromosome: dna pair histone threadlike
chunking: group unit manageable organize
chyme: semifluid stomach gastric partially
cilium: hairlike short sweep beat mucus
cinder cone: small scoria fragment
circadian rhythm: hour clock daily
circulation: blood heart flow vessel
circumference: around distance
cirrus: wispy high ice
citric acid cycle: acetyl matrix citrate
civil war: union confederacy 1861 slavery secession
class consciousness: awareness shared position worker
classical conditioning: pavlov association stimulus salivate
classical liberalism: limited government laissez individual market
climax: turning peak tension
clinton: impeachment nafta arkansas lewinsky 1992
club moss: lycophyte microphyll strobilus seedless
cnidarian: stinging nematocyst polyp medusa
co2: greenhouse exhale emission photosynthesis
cochlea: spiral inner ear hair
codominance: both expressed roan
codon: three nucleotide triplet amino
cognition: thinking mental process knowledge
collagen: fibrous tensile abundant connective
collective bargaining: union negotiate employer wage
collective conscience: durkheim shared moral belief
collective unconscious: jung archetype inherited universal
colloid: dispersed tyndall particle settle
columbus: 1492 voyage caribbean isabella
combination: selection regardless order
combustion: burn oxygen fuel heat flame
comet: ice tail coma halley oort
command economy: government central plan
commensalism: benefit unaffected neither
common law: judge precedent
communism: classless common ownership marx abolish
compact bone: dense osteon cortical outer
comparative advantage: lower opportunity ricardo
competition: limited resource same
compiler: translate source machine code
compound: element chemically combined fixed ratio
comte: positivism father sociology coin
concentration: amount solute molarity per solution
conception: sperm egg fertilize zygote
concrete operational stage: conservation reversibility
condensation: gas liquid cool droplet
conditioned stimulus: previously neutral paired bell
conduction: direct contact solid collision
conductor: flow easily metal electricity
cone: color bright fovea photoreceptor
confederacy: southern secede davis richmond
confederation: loose alliance sovereign weak
confidentiality: secret private disclosure unauthorized
confirmation bias: seek existing belief
conflict theory: competition inequality power resource marx
conformity: group pressure asch majority
confucius: analects filial piety china
congress: senate house representative legislative bill
conifer: cone needle pine evergreen
connective tissue: matrix support bind collagen fiber
consciousness: awareness internal external self
consequentialism: outcome result consequence judge
conservatism: tradition burke
consideration: exchange value bargain
constitution: supreme law 1787 amendment framer
consumer surplus: willing pay difference
continental crust: granite thick older buoyant
continental shelf: shallow submerged edge coast
continuous reinforcement: every time reward quickest
contributory negligence: plaintiff own fault bar
control theory: bond hirschi attachment disconnection
control unit: decode direct coordinate
convection: fluid rise current warm sink
convergent boundary: collide subduction toward
copper: wire reddish bronze
copyright: author original expression
core: center iron nickel innermost
cornea: transparent front refract
corporation: shareholder limited entity
corpus callosum: connect hemisphere band
correlation: relationship variable coefficient causation
corrosion: metal rust oxidation deteriorate
cortisol: stress glucocorticoid adrenal
cosine: adjacent hypotenuse
cosmic microwave background radiation: afterglow bang penzias wilson remnant
coulomb: unit charge ampere electric
coulomb's law: charge force square
counterculture: reject oppose mainstream hippie
counterexample: disprove false claim case
couplet: two line
covalent bond: share pair nonmetal
covid-19 pandemic: coronavirus 2020 lockdown wuhan
cpu: processor execute instruction brain
cracking: break long hydrocarbon shorter
creativity: original novel idea divergent
crest: highest point wave peak
cretaceous: dinosaur extinction chalk
critical theory: frankfurt emancipation ideology domination
crust: outermost thin oceanic continental
cryosphere: ice frozen
css: style layout
cubism: picasso braque geometric
cultural capital: bourdieu knowledge taste advantage
cultural relativism: own standard context understand judge
culture: shared belief value practice learned
cumulonimbus: thunderstorm anvil
cumulus: puffy fair
current: ampere flow charge rate
cuticle: waxy waterproof coating loss nail
cyanobacteria: photosynthetic oxygen blue stromatolite
cyclical unemployment: recession downturn
cycloalkane: ring saturated cyclohexane single
cystic fibrosis: mucus cftr
cytokinesis: cytoplasm cleavage furrow
cytoplasm: jelly organelle fluid between cytosol
cytosine: guanine pair pyrimidine
cytoskeleton: shape microtubule filament framework
cytosol: fluid gel aqueous intracellular
danube: vienna budapest black
darwin: evolution selection galapagos beagle origin 1859
de facto segregation: practice without law residential
deadweight loss: inefficiency lost surplus
debt bondage: loan repay servant pledge
decomposer: dead break recycle
decomposition: break down simpler decay
deduction: general specific premise certain
defamation: false reputation libel slander
defendant: accused sued charged trial
deflation: fall price level
dehydration: water loss remove thirst
deindustrialization: loss manufacturing decline job
delta: sediment mouth river deposit
demand: willing buy consumer
demand curve: downward slope
democracy: people vote election citizen
dendrite: receive branch toward signal
denial: refuse accept reality defense
denmark: copenhagen jutland danish greenland
denominator: bottom below fraction divisor
density: mass volume per cubic float
deontology: duty rule kant obligation
dependency theory: core peripheral exploitation poor
dependent variable: measure outcome effect respond
deposition: sediment drop settle frost
depression: sadness mood hopelessness interest
derivative: rate slope instantaneous
dermis: beneath papillary reticular collagen follicle
desert: arid dry rainfall
desmosome: junction anchor cadherin weld
determinism: cause prior inevitable
deuterium: heavy one neutron
diabetes: insulin blood sugar glucose
dialectic: thesis antithesis synthesis contradiction
diameter: across center twice radius circle
diamond: hardest tetrahedral four
diaphragm: dome breathing contract flatten
diaphysis: shaft tubular long medullary
diarrhea: watery stool loose dehydration
diastole: relaxation fill
dictatorship: single ruler absolute force
diffraction: spread gap slit obstacle
diffusion: high low concentration passive spread
digestion: break food enzyme nutrient
diode: one direction rectify
direct current: one direction battery
directional selection: one extreme shift
disaccharide: two sucrose lactose
discovery: find existing unknown reveal
discrimination: action unequal treatment behavior
displacement: position direction redirect target
disruptive selection: both extreme intermediate
distillation: boiling condense separate
divergent boundary: apart ridge rift
dna: double helix genetic deoxyribose thymine
dna ligase: join okazaki seal
dna polymerase: nucleotide add replication proofread
dns: domain name address
dominant allele: mask expressed heterozygous uppercase
dopamine: reward pleasure parkinson schizophrenia
doppler effect: frequency shift moving source
down syndrome: trisomy
drainage basin: area watershed river catchment
dramatic irony: audience know character
dualism: mind body descartes
ductility: wire draw
duodenum: first bile chyme
durkheim: suicide anomie solidarity fact
dyad: two member group pair
dysfunction: undesirable consequence disrupt society
earth: third life liquid water home
ebola: hemorrhagic fever africa outbreak
echinoderm: spiny tube vascular starfish
ecliptic: path sun plane zodiac
ecology: interaction organism environment study
economic growth: increase real gdp output
economics: scarcity resource choice production study
ecosystem: community abiotic biotic environment interact
ecuador: quito galapagos equator andes
efficiency: useful output input ratio
egg: female gamete ovary yolk lay
ego: reality principle mediate rational
egypt: nile cairo pharaoh pyramid suez
egyptians: pharaoh pyramid hieroglyph mummy
einstein: relativity photoelectric mc2 1905
elaborative rehearsal: meaning link existing knowledge
elastic cartilage: ear epiglottis flexible
elastic collision: kinetic conserve
electrochemical gradient: charge concentration membrane ion
electrolysis: current decompose electrode split
electromagnetic radiation: wave photon spectrum light speed
electromagnetism: electric magnetic maxwell force
electron: negative orbital shell thomson charge
electron affinity: add gain electron
electron microscope: beam resolution scanning transmission
electronegativity: attract shared pauling
elegy: mourn death lament
element: one type atom simpler
ellipse: foci sum oval
embezzlement: entrusted fund misappropriate employee
emigration: leave exit homeland depart
emotion: feeling arousal subjective expression
empathy: understand share feeling perspective
empirical formula: simplest ratio
empiricism: experience sense observation knowledge
emulsion: liquid oil immiscible
encapsulation: hide private bundle
encoding: input information convert memory
encryption: key ciphertext plaintext scramble
endochondral ossification: hyaline cartilage replace model
endocrine gland: ductless hormone bloodstream secrete
endocytosis: engulf vesicle inward uptake
endoplasmic reticulum: rough smooth network membrane ribosome
endorphin: pain natural opioid relief
endosteum: line inner medullary membrane
endothermic reaction: absorb heat positive
energy: capacity work joule kinetic potential
engels: manifesto marx condition working manchester
england: london thames tudor anglican magna
enlightenment: reason eighteenth voltaire philosophe
enthalpy: heat constant pressure exothermic
entropy: disorder second randomness increase
enzyme: catalyst substrate activation speed active
epic: long hero narrative
epicenter: surface directly above
epidemic: outbreak region spread disease
epidermis: outer layer keratinocyte avascular outermost
epiglottis: flap swallow cover trachea
epinephrine: adrenaline fight flight medulla
epiphyseal plate: growth length cartilage hyaline
epiphysis: end spongy wide bone
episodic memory: event personal experience autobiographical
epistasis: gene mask another coat
epistemology: knowledge justified belief know
epithelial tissue: cover line surface avascular
epithelium: line cover surface squamous
equator: zero latitude hemisphere divide
equilateral triangle: three equal
equilibrium: forward reverse rate equal balance
erikson: psychosocial eight stage identity crisis
erosion: wear carry soil wind sediment
esophagus: tube stomach peristalsis swallow
ester: fruity alcohol carboxylic smell
estrogen: female ovary secondary estradiol
estuary: river sea brackish mouth
ethane: c2h6 two carbon alkane
ethanol: fermentation drink c2h5oh yeast biofuel
ether: oxygen between alkyl anesthetic
ethics: moral right wrong conduct
ethiopia: addis ababa selassie horn adwa
ethnicity: shared culture heritage language ancestry
ethnocentrism: judge own culture superior standard
ethnography: fieldwork immersion description culture observe
ethos: credibility character
ethylene: ripening fruit c2h4 double
etymology: origin word history derive
eukaryote: nucleus membrane bound organelle
eukaryotic cell: nucleus membrane bound organelle
euphemism: mild polite offensive
europe: continent alps urals danube western
evaporation: liquid gas vapor surface
event horizon: boundary escape black hole
excretion: remove metabolic waste urine
executive branch: president enforce veto cabinet
existentialism: sartre existence essence freedom
exocrine gland: duct surface sweat secrete
exocytosis: release vesicle fuse expel
exon: coding express join
exosphere: outermost space
exothermic reaction: release heat negative
experiment: test variable control manipulate cause
expiration: exhale relax diaphragm recoil
explicit memory: conscious declarative fact event
exploitation: unfair surplus labor advantage
extension: increase angle straighten
extensive property: depend amount mass
extinction: species die disappear conditioned decrease
extracellular matrix: collagen outside proteoglycan network
eye: retina vision cornea pupil
fable: animal moral aesop
facilitated diffusion: channel carrier passive
false consciousness: ideology interest mistaken worker
famine: starvation food shortage crop
farad: capacitance
faraday's law: induce emf flux
fascism: mussolini nationalist totalitarian dictator
fatty acid: chain saturated glycerol tail carboxyl
fault: fracture earthquake slip crust
fauna: animal region wildlife native
feces: rectum undigested solid waste
federalism: national state divide
felony: serious prison year
feminist theory: gender woman patriarchy inequality
femur: thigh longest strongest
fermentation: anaerobic lactic ethanol yeast
fern: frond spore seedless vascular sorus
fertilization: sperm egg fuse zygote
fetus: ninth week unborn womb
feudalism: lord vassal fief
fibroblast: collagen secrete fiber
fibrocartilage: intervertebral disc meniscus
fifth amendment: incrimination jeopardy
filibuster: senate delay debate cloture
filtration: separate insoluble filter glomerulus
finland: helsinki lake nordic sauna
firewall: block traffic filter
first amendment: speech religion press
first law of thermodynamics: conservation energy internal
fiscal policy: tax spending government
fish: gill fin scale aquatic
fitness: reproductive success offspring survive
fixed cost: rent regardless output
flagellum: whip tail long propel
flashback: earlier past interrupt
flat bone: skull sternum rib thin
flatworm: platyhelminthes acoelomate tapeworm planarian
flexion: decrease angle bend
flora: plant region vegetation native
florida: tallahassee miami everglades peninsula
flower: petal stamen pistil reproductive
fluorine: electronegative reactive halogen tooth
folkway: everyday custom informal etiquette
follicle-stimulating hormone: egg sperm maturation gamete
force: push pull newton
foreign key: reference another table
foreshadowing: hint future
formal operational stage: abstract hypothetical
formal sanction: official law fine arrest
fossil: preserved remains sedimentary ancient
fossil fuel: coal oil nonrenewable ancient
foucault: discipline power discourse surveillance
founder effect: small colonize new
fourth amendment: search seizure warrant
fraction: numerator denominator part whole
fractional distillation: boiling crude separate column
frameshift mutation: insertion deletion reading
france: paris seine bastille louis napoleon
franklin: lightning kite diffraction rosalind
free verse: without regular meter
freezing: liquid solid ice cool
freire: pedagogy oppressed banking education
french revolution: 1789 bastille louis
frequency: hertz cycle second pitch number
freud: psychoanalysis unconscious ego dream psychosexual
friction: oppose motion surface rub contact
frictional unemployment: between search temporary
friedman: monetarism money chicago shareholder
frontal lobe: planning decision personality motor
frontal plane: anterior posterior front back
fructose: fruit sweet honey
fsh: follicle egg sperm maturation
functional fixedness: object use intended inability
functionalism: stability interrelated part function durkheim
fungus: chitin hypha spore decomposer mushroom
fusion: nucleus combine helium star
gaba: inhibitory anxiety
galaxy: billion star milky spiral elliptical
gallbladder: store bile concentrate
galvanic cell: spontaneous redox voltaic bridge
gamete: haploid sperm egg sex meiosis
gametophyte: haploid gamete generation produce
gamma ray: shortest highest penetrating radioactive
ganges: india sacred hindu
gap junction: channel connexin communication
gas: compressible expand fill container
gatekeeping: media select filter message
gdp: total value final goods services
gender: masculine feminine social role constructed
gender identity: internal sense male female
gene: heredity unit segment dna code
gene flow: migration allele between population
general relativity: einstein gravity spacetime curvature
genetic drift: random chance bottleneck founder
genetics: study heredity gene inheritance
genocide: deliberate annihilation extermination holocaust
genome: entire complete genetic set sequence
genotype: genetic makeup allele combination homozygous
genus: species binomial first capitalized
geology: study rock earth mineral
geometry: shape angle euclid line
georgia: atlanta savannah tbilisi caucasus
geriatrics: elderly medical specialty old
germany: berlin nazi rhine bismarck reunification
gibberellin: germination stem elongation
gilligan: care moral girl voice
gini coefficient: inequality income lorenz measure
glacier: ice moraine slow valley
gland: secrete hormone duct produce
glass ceiling: invisible barrier woman promotion
globalization: worldwide integration trade international
globular cluster: old spherical halo star
glomerulus: capillary filtration bowman
glucagon: raise glucose alpha glycogen
glucose: sugar blood c6h12o6 monosaccharide glycolysis
glutamate: excitatory neurotransmitter learning umami
glycogen: storage liver glucose animal
glycolysis: glucose pyruvate cytoplasm split
glycoprotein: carbohydrate attached protein recognition
gobi: mongolia china
gold: precious unreactive
golgi apparatus: package modify sort ship vesicle
gramsci: hegemony prison notebook italian
granite: intrusive igneous coarse quartz
graphene: single layer thick
graphite: layer pencil lubricant
gravity: attraction mass pull fall weight
great britain: england scotland wales island london
great depression: 1929 crash unemployment 1930s
greece: athens aegean sparta olympic democracy
greeks: polis athens olympic zeus homer
greenhouse effect: trap heat infrared warm
greenland: largest island denmark ice nuuk
gropius: bauhaus founder architect dessau
groupthink: consensus cohesive dissent
growth hormone: somatotropin gigantism dwarfism acromegaly
guanine: cytosine pair purine
gymnosperm: naked seed cone conifer
habermas: public sphere communicative discourse
habitat: place live natural home
haemoglobin: oxygen iron red carry
haiku: japanese syllable seventeen
hajj: pilgrimage mecca pillar kaaba
halogen: fluorine chlorine seven
hash table: key bucket collision
hawaii: honolulu pearl volcanic hotspot
hawking: black hole radiation brief
hayek: serfdom austrian price spontaneous
heart: pump blood chamber beat
heat: transfer thermal hot cold flow
hegel: dialectic spirit idealism phenomenology
hegemony: dominance consent gramsci ruling
helicase: unwind unzip helix
helium: noble balloon second alpha fusion
hematopoiesis: blood production marrow red
hemophilia: clotting bleeding
hepatitis: liver inflammation jaundice viral
herbivore: eat plant primary consumer
hertz: unit frequency cycle second
heterogeneous mixture: nonuniform visible distinct phase
heterotroph: consume other consumer food
heterozygote: two different allele carrier
heuristic: shortcut rule thumb mental
hexadecimal: sixteen base
hexagon: six side
hexane: six carbon c6h14 alkane
hidden curriculum: informal school unwritten teach
hierarchy: rank level authority chain command
himalayas: everest nepal highest
hindsight bias: knew along predictable afterward
hinduism: veda brahman vishnu
hinge joint: elbow knee flexion
hippocampus: memory formation spatial limbic
histology: study tissue microscopic stain
hitler: nazi führer kampf holocaust 1933
hittites: anatolia iron kadesh chariot
hiv: aids retrovirus immune helper cd4
hobbes: leviathan nasty brutish sovereign
homeostasis: stable internal maintain feedback balance
homer: iliad odyssey epic trojan
homo erectus: upright fire acheulean africa
homogeneous mixture: uniform throughout solution
homophobia: fear gay aversion hostility
hooke's law: spring extension proportional
hormone: chemical messenger endocrine bloodstream target
horney: anxiety womb envy neurotic
horsetail: equisetum silica jointed whorl
hospice: dying terminal comfort palliative
html: markup structure tag
http: web request page
human capital: skill education knowledge
humanism: potential dignity maslow rogers renaissance
hume: induction skepticism impression causation
humerus: upper arm shoulder
humidity: water vapor air moisture
hunter-gatherer: forage nomadic wild band
hyaline cartilage: glassy common articular trachea
hydrocarbon: only carbon hydrogen fuel
hydrochloric acid: hcl stomach
hydrogen: lightest proton abundant first fuel
hydrogen bond: intermolecular water electronegative
hydrogen ion: proton acid donate
hydrogen peroxide: h2o2 catalase bleach decompose
hydrosphere: water ocean
hyksos: chariot avaris invade egypt
hyperbole: exaggeration
hypertension: high blood pressure
hypnosis: trance suggestion focus relaxed
hypodermis: subcutaneous fat below adipose
hypotenuse: longest opposite right
hypothalamus: homeostasis pituitary hunger thirst temperature
hypothesis: testable explanation prediction tentative falsifiable
hypoxia: low oxygen deficiency tissue
id: pleasure principle primitive impulse
igneous rock: magma cool lava
illinois: springfield chicago lincoln prairie
implicit memory: unconscious procedural skill automatic
impressionism: monet light brushstroke
impulse: change momentum time
in-group: belong identify member loyalty
incidence: new case period rate
income: earn wage salary money
income statement: revenue expense profit
incomplete dominance: intermediate pink heterozygote blend
independent variable: manipulate change cause experimenter
india: delhi ganges gandhi hindu caste
indian ocean: third monsoon warmest
individualism: self independence personal autonomy
indonesia: jakarta java archipelago sumatra
induction: specific general observation probable
inductor: coil magnetic
industrial revolution: steam factory britain textile machine
industrialization: factory machine manufacturing shift
inelastic collision: stick kinetic lose
inference: conclusion draw evidence premise
inferior good: income fall decrease
inflammation: redness swelling heat histamine
inflation: rise price level purchasing
influenza: flu respiratory 1918 seasonal
informal sanction: disapproval ridicule frown gossip
infrared: heat thermal longer remote
infrared radiation: heat thermal longer remote
infringement: copyright patent trademark unauthorized
ingestion: food mouth intake eat
inheritance: subclass parent derive
injunction: order stop court
inner core: solid center
innovation: new idea introduce technology
insect: six leg thorax wing metamorphosis
insight: sudden realization solution aha
insomnia: difficulty falling staying asleep
inspiration: inhale diaphragm contract air
instinct: innate unlearned behavior inborn
insulator: poor conductor rubber resist
insulin: lower glucose beta pancreas
integer: whole negative
integral: area under curve
integrity: unaltered modification accurate honesty
intensive property: independent amount density
interest: loan borrow principal percent
interference: constructive destructive overlap wave
intergenerational mobility: parent child generation class
interneuron: between connect relay
interphase: grow replicate longest
interpreter: line execute
intragenerational mobility: lifetime career own within
intramembranous ossification: flat skull mesenchymal directly
intron: noncoding remove splice
invention: create new device combine patent
invertebrate: lack backbone without spine
iodine: thyroid purple starch
ion: charge gain lose electron
ionic bond: transfer electrostatic oppositely
ionization energy: remove electron gaseous
ionosphere: charged radio aurora upper
iran: tehran persia shah ayatollah 1979
iraq: baghdad saddam tigris 2003
ireland: dublin potato famine celtic
iris: colored pupil size
iron: hemoglobin rust steel anemia
irrational number: nonrepeating cannot
irregular bone: vertebra complex shape facial
islam: muhammad quran mecca pillar allah
isomer: same formula different arrangement
isosceles triangle: two equal
isotope: neutron different same
israel: jerusalem jewish 1948 zionism hebrew
israelites: hebrew canaan moses monotheism
italy: rome peninsula mussolini renaissance venice
japan: tokyo meiji samurai hiroshima shogun
jefferson: declaration independence louisiana monticello third
jerusalem: holy temple crusade israel
jesus: nazareth crucifixion christianity messiah
johnson: great society vietnam reconstruction
joule: unit energy work newton
judaism: torah covenant synagogue hebrew
judicial branch: court interpret supreme judge
jung: archetype collective unconscious analytical introvert
jupiter: largest red spot giant galilean
jurassic: dinosaur middle mesozoic
jurisdiction: authority court hear case
kant: categorical imperative duty critique reason
kelvin: absolute zero temperature 273 scale
kennedy: assassination dallas cuban missile 1963
keratin: hair nail tough waterproof
keratinocyte: keratin epidermis abundant produce
kernel: core privileged
ketone: carbonyl two carbon acetone middle
keynesian economics: aggregate demand spending
kidney: filter urine nephron waste renal
kilogram: unit mass thousand
kinetic energy: motion speed moving
kinetic friction: sliding moving
kinship: family blood marriage descent
koch: postulate tuberculosis anthrax germ
kohlberg: moral development preconventional dilemma
lactose: milk galactose
laffer curve: tax rate revenue
lake baikal: deepest siberia
lamarck: acquired characteristic giraffe disuse
language: word grammar communication symbolic
larceny: taking property deprive theft
large intestine: water colon feces absorb
larynx: voice box vocal cord
latent function: unintended unrecognized consequence hidden
latitude: north south equator parallel degree
lead: poisoning dense
leaf: photosynthesis blade stoma mesophyll
learning: permanent change behavior experience
lebanon: beirut cedar hezbollah phoenician
left ventricle: aorta thick systemic
legislative branch: make law congress senate
lemaître: primeval atom priest expanding
length: meter distance long ruler
lenin: bolshevik 1917 october vanguard soviet
lens: focus refract convex accommodation
leukemia: cancer white marrow
lh: ovulation surge luteum testosterone
liability: legal responsibility debt owe
libel: written defamation published print
liberalism: individual rights liberty consent
libertarianism: minimal state liberty free
libya: tripoli gaddafi benghazi oil
life expectancy: average year live birth
ligament: connect bone joint
light microscope: lens visible living magnify
limestone: calcium carbonate sedimentary karst
lincoln: emancipation gettysburg civil union booth
linear search: each sequential
linguistics: study language grammar phonology
linkage: gene chromosome together close
linked list: node pointer next
lipase: fat fatty glycerol
lipid: fat hydrophobic oil insoluble nonpolar
liquid: definite volume shape container flow
liter: unit volume milliliter cubic
lithium: battery lightest
lithosphere: rigid plate crust
liver: bile detoxify glycogen hepatic urea
locke: natural rights tabula property treatise
locus of control: internal external rotter outcome
logic: reasoning argument valid inference
logos: logic reason
london: thames england westminster britain
long bone: femur shaft lever humerus
long-term memory: unlimited permanent storage lifetime
longitude: east west meridian greenwich
longitudinal wave: parallel compression rarefaction
lorenz curve: inequality income cumulative
lossless compression: original exactly restore
lossy compression: discard quality jpeg
louisiana: baton rouge purchase orleans
lumen: hollow interior space tube
luminosity: total energy star brightness
lunar eclipse: earth shadow moon
lung: breathe alveolus gas lobe
lyell: uniformitarianism geology principles gradual
lymphocyte: adaptive antibody immune killer
lysosome: digest enzyme waste hydrolytic
lytic cycle: burst lyse host release
macroeconomics: whole aggregate inflation
macroevolution: large scale species above
macrophage: engulf phagocytosis monocyte debris
madison: constitution federalist father faction
magna carta: 1215 john baron
magnesium: chlorophyll ribbon white alkaline
magnetism: pole attract iron field
magnetosphere: magnetic solar wind deflect
malaria: plasmodium mosquito anopheles quinine
malleability: hammer sheet
maltose: two glucose malt
mammal: milk hair fur mammary gland
manifest function: intended recognized consequence anticipated
mantle: between crust core convection thickest
mao: china leap cultural 1949 communist
marble: limestone metamorphose
marginal cost: additional unit extra produce
marginal revenue: additional unit sell
marginal utility: additional satisfaction
market economy: private price decentralize
mars: red fourth olympus rover phobos
marsupial: pouch kangaroo
marx: communist manifesto class capital proletariat
marxism: class struggle capitalism materialism
maryland: annapolis baltimore chesapeake catholic
mass: amount matter kilogram inertia
mass number: proton neutron sum
massachusetts: boston plymouth puritan salem
material culture: physical object artifact tangible
mead: self generalized other play game
mean: average sum divide
mecca: kaaba pilgrimage muhammad birthplace
median: middle ordered
medulla oblongata: breathing heart rate brainstem
medullary cavity: yellow marrow hollow diaphysis
meiosis: haploid gamete four crossing half
meissner corpuscle: light touch tactile papilla
melanocyte: melanin pigment ultraviolet color
melanocyte-stimulating hormone: melanin pigmentation skin darken
melatonin: sleep pineal darkness circadian
melting: solid liquid fusion ice
melting point: solid liquid
memory: encode store retrieve remember
mendel: pea inheritance monk segregation genetics
mens rea: guilty mind intent
mercantilism: export gold colony
mercury: closest smallest liquid metal
merge sort: divide half combine
meridian: longitude pole prime greenwich
meritocracy: merit effort ability achievement talent
merton: strain manifest latent anomie
mesopotamia: tigris euphrates sumer cuneiform
mesosphere: meteor coldest
mesozoic: dinosaur reptile
metabolism: chemical reaction sum anabolism catabolism
metallic bond: sea delocalized
metalloid: intermediate semiconductor silicon
metamorphic rock: heat pressure change
metaphase: align equator plate middle
metaphor: comparison figure speech implied
metaphysics: reality existence nature being
meteor: streak shooting burn atmosphere
meteorite: land ground survive surface rock
meter: unit length distance
methane: ch4 simplest natural gas greenhouse
metonymy: associated substitute crown
mexico: aztec maya yucatan tenochtitlan grande
microeconomics: individual household firm
microevolution: allele frequency population small
microfilament: actin thinnest movement contraction
microscope: magnify small lens specimen
microsoft: windows gates software office
microtubule: tubulin hollow spindle thickest
microvillus: surface area absorption
microwave: oven radar cook
migration: movement move place seasonal
mill: utilitarianism liberty harm higher pleasure
mineral: inorganic crystalline naturally solid
minimum wage: lowest legal pay floor
misattribution: source memory confuse wrong
mischel: marshmallow gratification delay situation
misdemeanor: minor less jail
missense mutation: different amino substitute
mitochondrion: atp respiration energy powerhouse cristae
mitosis: identical two daughter growth diploid
mixed economy: combine both
mixture: physically combined separate substance
mode: frequent often common value
modernization theory: industrialize stage traditional rostow
molality: mole kilogram solvent
molarity: mole liter solution
mole: avogadro amount substance
molecular formula: actual number atom
molecule: atom bond smallest compound covalent
mollusk: mantle foot shell soft radula
momentum: mass velocity product
monarchy: king queen hereditary crown
monetarism: friedman money supply
monetary policy: central bank interest
money laundering: illegal disguise origin legitimate
monocot: one cotyledon parallel
monomer: subunit building block polymer
monopolistic competition: differentiated many
monopoly: single seller barrier substitute
monopsony: single buyer
monosaccharide: single simple glucose
monotreme: egg platypus echidna
moon: satellite tide lunar phase crater
moraine: glacier debris ridge
moral hazard: risk insured behavior
mores: moral norm serious violation
morpheme: smallest meaning
mortality: death rate die number
moscow: kremlin russia red square
moses: exodus commandment sinai israelite
mosquito: malaria vector bite dengue
motor neuron: muscle effector efferent
mrna: messenger carry transcription ribosome codon
mucus: sticky trap goblet lubricate
muhammad: prophet islam mecca medina quran
muscle: contract movement actin myosin
muscle tissue: contract movement excitable
mutation: change dna sequence random error
mutualism: both benefit symbiosis partner
myelin sheath: insulate axon fatty speed
myosin: thick filament head
myth: story god traditional sacred
napoleon: waterloo emperor code 1804 elba
narcolepsy: sudden asleep cataplexy daytime
nasa: space agency apollo shuttle
nasal cavity: warm filter air concha nose
nationalism: nation pride loyalty independence
natural selection: darwin survive reproduce fittest favorable
neap tide: quarter right angle
nebula: cloud gas dust interstellar
negative feedback: reverse counteract set point
negative punishment: remove decrease
negative reinforcement: remove unpleasant increase aversive
negligence: duty reasonable care failure breach
nematode: roundworm pseudocoelom unsegmented cuticle
neon: sign glow
neptune: farthest eighth triton wind
nerve: bundle axon peripheral signal
nervous system: brain spinal neuron impulse
nervous tissue: neuron impulse glia
neuron: nerve impulse axon dendrite signal
neurotransmitter: chemical synapse messenger release neuron
neutral stimulus: initially elicit response before
neutralization: acid base salt
neutron: neutral isotope chadwick uncharged
neutron star: pulsar dense supernova
neutrophil: abundant phagocyte first pus
new england: puritan massachusetts boston northeast
new orleans: louisiana katrina jazz mississippi
new york: albany manhattan hudson ellis
new zealand: wellington maori waitangi kiwi
newton: gravitation motion principia calculus prism
newton's first law: inertia rest remain
newton's second law: acceleration mass net
newton's third law: equal opposite reaction
nile: egypt longest flood
nitrogen: fixation air legume
noble gas: unreactive inert full
nomenclature: naming name system binomial
nonmetal: brittle poor dull
nonsense mutation: premature stop codon
norm: rule behavior expectation acceptable
normal distribution: bell symmetric
normal fault: tension hanging down
normal force: perpendicular surface
normal good: income rise increase
normative statement: should ought value
north america: canada mexico rockies continent mississippi
north korea: pyongyang kim nuclear juche
norway: oslo fjord oil viking
not gate: invert opposite
noun: person place thing
nuclear envelope: double membrane pore surround
nuclear fission: split heavy uranium
nuclear fusion: combine light sun
nucleic acid: dna rna nucleotide genetic
nucleoid: region prokaryote dna circular
nucleolus: ribosome rrna assemble dense
nucleotide: sugar phosphate base monomer
nucleus: dna control genetic center proton
null hypothesis: difference effect
numerator: top above
nurture: environment upbringing experience learned
obama: 2008 african affordable care first
obedience: authority milgram order shock
object permanence: exist sight hidden sensorimotor
observational learning: watch imitate model bandura
obsidian: glass volcanic
obtuse angle: greater
occipital lobe: vision visual back
oceanic crust: basalt dense thin
octal: eight base
ohm: resistance
ohm's law: voltage current resistance
oligarchy: few elite small rule
oligopoly: few firm interdependent cartel
omnivore: both plant animal
onomatopoeia: imitate sound buzz
ontology: being existence exist category
operant conditioning: skinner reinforcement punishment consequence
operating system: manage hardware resource
opportunity cost: next best alternative
optics: light lens refraction study
or gate: either least
organ: tissue structure several function
organelle: specialized structure compartment cell
organic solidarity: interdependence division labor specialized
organism: living individual thing life
orwell: 1984 farm brother totalitarian
osmolarity: solute concentration liter osmole
osmosis: water semipermeable membrane solute
ossicle: malleus incus stapes middle
osteoblast: form build bone matrix
osteoclast: resorption break bone multinucleated
osteocyte: mature lacuna maintain bone
osteon: haversian concentric compact unit
osteoporosis: bone density fracture brittle
out-group: outsider disdain compete belong
outer core: liquid magnetic
ovary: egg estrogen progesterone female
ovum: egg female gamete ovary
oxbow lake: meander cut
oxidation: loss lose electron anode rust
oxidative phosphorylation: electron chain chemiosmosis oxygen
oxidizing agent: accept gain reduced
oxygen: breathe aerobic combustion acceptor
oxymoron: contradictory combine
oxytocin: uterine contraction bonding milk
ozone: stratosphere ultraviolet smog
ozone layer: stratosphere ultraviolet absorb cfc
p wave: fastest compressional first
pacific ocean: largest deepest mariana ring
panama canal: atlantic pacific lock
pancreas: insulin glucagon islet digestive
pandemic: worldwide global spread continent
pangaea: supercontinent wegener single drift
parabola: quadratic directrix vertex
parallel circuit: branch same voltage
parasite: host harm benefit live
parasitism: host harm benefit
parasympathetic nervous system: rest digest calm
parathyroid gland: raise calcium pth four
parietal lobe: touch somatosensory spatial
paris: france seine eiffel louvre bastille
parkinson's disease: dopamine tremor
parotid gland: largest salivary ear mumps
parthenogenesis: unfertilized egg develop asexual
participant observation: join immerse researcher routine
pascal: pressure square meter
pasteur: germ pasteurization rabies spontaneous
patella: knee sesamoid quadriceps
patent: invention twenty
pathos: emotion feeling
patriarchy: male dominance father power
penicillin: fleming mold antibiotic 1928
pentagon: five side
pentane: five carbon c5h12 alkane
pepsin: stomach protein acidic
peptide bond: amino carboxyl link
perception: interpret organize sensory conscious
perfect competition: identical taker many
pericardium: heart sac surround
periosteum: outer membrane cover bone
peripheral nervous system: outside nerve ganglion
peristalsis: wave contraction propel muscle
peritoneum: abdominal serous lining cavity
permutation: order arrangement
peroxisome: peroxide catalase detoxify fatty
persia: iran cyrus darius achaemenid
persians: cyrus darius xerxes satrap zoroastrianism
persistence: unwanted memory intrusive traumatic
personification: human quality nonhuman
peru: lima inca andes machu cusco
petal: colorful attract pollinator
ph: acidity scale hydrogen neutral logarithm
phage: virus infect bacterium lytic
phagocytosis: engulf eating particle solid
pharynx: throat passage food air
phenol: hydroxyl benzene aromatic ring
phenomenology: husserl experience consciousness intentionality
phenotype: observable trait physical appearance expressed
phenylketonuria: phenylalanine pku diet recessive
philadelphia: pennsylvania convention independence bell
phillips curve: inflation unemployment
philosophy: love wisdom fundamental question existence
phishing: email trick fake
phloem: sugar sieve translocation sucrose
phoenicians: alphabet tyre purple carthage
phoneme: smallest sound unit speech
phospholipid: bilayer hydrophilic head tail phosphate
phosphorus: phosphate match white
photon: particle light quantum packet massless
photosynthesis: light chlorophyll glucose sunlight chloroplast
phototropism: light toward bend
phylum: below kingdom above class
physical change: reversible form composition
physical property: observed without changing density
physics: matter energy force motion
pi bond: side overlap double
piaget: cognitive stage sensorimotor operational
pineal gland: melatonin sleep circadian darkness
pinocytosis: drinking fluid droplet vesicle
pituitary gland: master hypothalamus anterior posterior base
pivot joint: rotation atlas axis
placenta: fetus nutrient umbilical
plague: yersinia flea bubonic black rat
plaintiff: sue bring lawsuit complaint
planet: orbit sun star eight clear
planetary nebula: shell dying giant dwarf eject
plant: photosynthesis cellulose multicellular autotroph
plasma: liquid blood ionized fourth
plasma membrane: phospholipid bilayer selectively permeable mosaic
plasmid: small circular dna
plasmodesma: plant channel wall
plate tectonics: lithosphere boundary drift subduction
plateau: flat elevated high tableland
platelet: clot thrombocyte fragment bleeding
plato: republic form cave academy dialogue
pleura: lung surround visceral
plum pudding model: thomson embed positive
pluralism: salad bowl retain diverse group
poland: warsaw 1939 solidarity vistula partition
political party: candidate election platform nominate
pollen: male grain anther gametophyte
pollination: pollen transfer anther stigma
polygenic inheritance: multiple gene height continuous
polymer: monomer repeating chain long
polymorphism: override many interface
polypeptide: chain amino acid peptide
polysaccharide: starch glycogen cellulose chain
polytheism: many god multiple deity
population: same species area individual group
population density: per square area number
portugal: lisbon gama navigator iberian
positive feedback: amplify intensify childbirth clotting
positive punishment: add unpleasant decrease
positive reinforcement: add reward increase desirable
positive statement: fact test describe
positron: antiparticle positive electron antimatter
posterior pituitary: oxytocin adh store neurohypophysis
potassium: intracellular banana lilac pump
potential energy: stored position height
power: watt rate work will impose
power elite: mills military corporate political
pragmatics: context use
precedent: earlier decision court case
precipitation: rain snow hail fall insoluble
precision: repeated close agreement reproducible
predation: prey kill eat hunt
predator: hunt prey kill eat
prefix: beginning before word root
prejudice: attitude feeling negative preconceived
premise: statement support conclusion argument
preoperational stage: egocentrism symbolic
pressure: force area pascal per
prestige: respect esteem status occupation
prevalence: total existing case proportion
price ceiling: maximum rent shortage
price floor: minimum wage surplus
primary deviance: initial minor violation image
primary key: uniquely identify record
primary sector: extract raw farming
primary structure: sequence amino order
primase: primer rna
prime number: divisible itself two
proactive interference: old hinder new earlier
procedural memory: skill bike
producer surplus: seller receive above
productivity: output per worker hour input
progesterone: pregnancy luteum lining maintain
program counter: address next instruction
progressive tax: higher rate rich
projection: attribute own other
prokaryote: lack nucleus bacterium archaea
prokaryotic cell: lack nucleus nucleoid bacterium
prolactin: milk production mammary lactation
proletariat: worker labor sell wage exploited
promissory estoppel: reliance promise detriment consideration
pronoun: replace noun
propane: c3h8 three carbon fuel
prophase: condense visible spindle
proportional representation: seat share vote
protagonist: main central character
protein: amino acid peptide polypeptide fold
protein kinase: phosphorylate phosphate add cascade
protein synthesis: ribosome translation transcription amino
protist: eukaryote unicellular amoeba paramecium
proton: positive charge atomic number nucleus
proudhon: property theft mutualism anarchist
psychoanalysis: freud unconscious dream association
psychology: study mind behavior mental
puberty: sexual maturity secondary characteristic
public good: nonexcludable nonrival rider
pulmonary artery: deoxygenated lung right
pulmonary vein: oxygenated lung left atrium
pumice: float porous
punishment: decrease behavior penalty consequence
pupil: opening iris light dilate
quantum mechanics: subatomic uncertainty wave schrödinger
quark: proton down flavor
quartz: silica silicon
quaternary structure: subunit multiple polypeptide
quatrain: four line
queue: fifo first enqueue
quicksort: pivot partition
quota: limit quantity import
rabies: bite dog hydrophobia virus
race: physical skin color category
racial segregation: jim crow separate apartheid
racism: race superior inferior belief prejudice
radiation: wave emit vacuum ray transfer
radio wave: longest lowest broadcast antenna
radius: center half
radon: radioactive basement lung
radula: rasp tongue scrape mollusk
ram: volatile temporary
random sample: equal chance selected member
range: difference highest lowest spread
ransomware: encrypt payment demand
rational number: fraction ratio integer
rationalism: reason innate descartes priori
rationalization: justify excuse efficiency logical
reactant: starting left consumed substance
rebellion: overthrow authority replace goal armed
recall: retrieve without cue essay
receptor: bind ligand signal detect stimulus
recession: decline gdp quarter downturn
recessive allele: masked homozygous two copy lowercase
recognition: identify previously learned choice familiar
recombination: crossing exchange homologous combination
recursion: call itself base
red blood cell: hemoglobin oxygen erythrocyte biconcave
red giant: expand cool swell
reducing agent: donate lose oxidized
reduction: gain electron oxidation decrease cathode
reflection: bounce mirror angle incidence
reflex: automatic involuntary response arc rapid
reformation: luther protestant 1517 indulgence
refraction: bend medium speed snell
regression: earlier immature return defense
regressive tax: poor larger share
rehearsal: repetition repeat conscious memory
relative poverty: compared average standard median
reliability: consistent repeat same result
religion: sacred belief worship ritual faith
remedy: court relief damages injunction
renaissance: rebirth italy humanism florence leonardo
repression: unconscious painful memory defense block
reproduction: offspring produce parent new
reptile: scale ectothermic amniotic lizard snake
resistance: ohm oppose current flow
resistor: limit current ohm
resocialization: old replace total institution new
respiration: oxygen glucose release energy
restitution: restore repay victim unjust
retina: rod cone photoreceptor back
retrieval: recall access stored cue
retroactive interference: new hinder old recent
retrograde amnesia: past before prior loss
reverse fault: compression hanging
rhetoric: persuasion speech art ethos
rhombus: four equal side
ribosome: protein synthesis translation rrna subunit
rickets: vitamin bone
right angle: exactly
right atrium: vena cava deoxygenated
right ventricle: pulmonary lung deoxygenated
rna: uracil ribose single strand
rna polymerase: transcription promoter mrna
robbery: force threat theft
rod: dim night peripheral rhodopsin
role conflict: two status incompatible
role strain: single role demand stress
rom: permanent nonvolatile boot
roman empire: augustus 476 pax legion
romanticism: emotion nature imagination
rome: tiber italy caesar senate colosseum
roosevelt: deal depression fireside 1933 president
root: anchor absorb soil water underground
rotation: spin axis day night
rough endoplasmic reticulum: ribosome studded protein
rousseau: general will contract emile chain
router: packet forward network
rrna: ribosome structural subunit
rule of law: equally above accountable nobody
russell: paradox principia analytic logic
russia: moscow tsar siberia largest volga
rust: iron oxide corrosion reddish
s wave: shear liquid cannot
sagittal plane: left right divide
sahara: africa largest hot
salinity: salt dissolved seawater thousand
saliva: amylase mouth starch moisten
salivary gland: saliva amylase parotid sublingual
sample: subset population representative selected
san francisco: golden gate earthquake bay
sanction: reward punishment enforce norm
sandstone: sand grain cement
sarcomere: contractile unit
satire: ridicule criticize vice
saturated hydrocarbon: single bond alkane maximum
saturated solution: maximum dissolve
saturn: ring titan sixth cassini
saudi arabia: riyadh mecca oil medina
savanna: tropical grassland scattered
scalene triangle: different
schema: mental framework organize concept
schizophrenia: hallucination delusion
scotland: edinburgh highlands glasgow loch
scurvy: vitamin gum
seafloor spreading: ridge new hess
sebaceous gland: sebum oil acne follicle
second law of thermodynamics: entropy increase
secondary deviance: label self concept master
secondary reinforcer: money token learned praise
secondary sector: manufacturing factory
secondary structure: helix sheet hydrogen
secretion: release gland substance produce
sedimentary rock: layer compaction fossil
seed: embryo coat germinate endosperm
segmentation: mix contraction repeated intestine
segregation: separation physical residence race group
self-efficacy: confidence ability bandura belief
self-fulfilling prophecy: expectation true become belief
semantic encoding: meaning word deep process
semantic memory: fact concept knowledge word
semantics: meaning word morpheme interpret
sensation: detect receptor stimulus sensory
sensorimotor stage: permanence infant birth
sensory memory: brief iconic echoic second
sensory neuron: afferent receptor toward central
sepal: protect bud green
separation of powers: montesquieu branch
series circuit: single path same current
serotonin: mood sleep appetite depression
sesamoid bone: patella tendon small round
sex: biological male female chromosome
sexism: sex woman superior prejudice
sexual orientation: attraction romantic heterosexual gay
sexual reproduction: two parent gamete variation fertilization
sexual selection: mate peacock dimorphism display
shaping: successive approximation reward target
shield volcano: gentle broad basaltic
short-term memory: seven temporary second working
shortage: demanded exceed below
siberia: russia taiga permafrost baikal
sigma bond: head overlap axis
silent mutation: same amino unchanged
silicon: semiconductor chip metalloid sand
silver: conductor tarnish
simile: like comparison
simmel: dyad triad stranger metropolis
sine: opposite hypotenuse
singularity: infinite density point hole
skeletal muscle: voluntary striated tendon bone
skin: largest organ epidermis dermis integumentary
skinner: operant reinforcement box behaviorism
skull: cranium protect brain facial
slander: spoken defamation oral false
slate: shale roofing
slavery: owned property forced labor abolition
sleep: rem rest dream stage
sleep apnea: breathing stop snoring cpap
sleepwalking: somnambulism slow wave wander
small intestine: absorption villus duodenum jejunum ileum
smallpox: variola eradicate jenner cowpox
smell: olfactory odor nose olfaction
smooth endoplasmic reticulum: lipid detoxification calcium lack
smooth muscle: involuntary nonstriated wall hollow
smtp: send email
snell's law: refraction index angle
social capital: network connection trust relationship
social loafing: effort less group
social mobility: move position class change upward
social stratification: ranking layer hierarchy wealth unequal
socialism: collective public ownership production
socialization: learn norm value internalize society
socioeconomic status: income education occupation position
sociological imagination: mills personal trouble history
sociology: study society social group interaction
socrates: hemlock questioning unexamined trial method
sodium: salt alkali extracellular
sodium chloride: table salt nacl ionic
soil: humus horizon weathered clay
solar eclipse: moon block sun
sole proprietorship: one owner unlimited
solid: definite shape fixed rigid
soliloquy: alone thought stage
solubility: maximum dissolve saturated amount
solute: dissolved smaller substance solvent
solution: homogeneous solute solvent dissolve
solvent: dissolve larger medium solute
somalia: mogadishu horn piracy famine
somatostatin: inhibit growth delta hormone
sonnet: fourteen line
south africa: apartheid mandela pretoria cape
south america: andes amazon brazil continent argentina
south korea: seoul peninsula samsung 38th
sovereignty: supreme authority territory govern
soviet union: ussr stalin 1991 communist
spain: madrid iberian franco armada castile
special relativity: 1905 light constant dilation
speciation: new species formation isolation
species: interbreed fertile offspring group
specific heat: raise gram degree temperature
speed: distance time scalar fast
spencer: survival fittest social darwinism
sperm: male gamete testis flagellum swim
spinal cord: vertebral reflex brain column
spleen: filter old blood lymphoid
sponge: porifera pore choanocyte spicule
spongy bone: trabecula porous marrow
spore: haploid dormant resistant disperse
sporophyte: diploid spore generation meiosis
spring tide: align full new
sql: query relational database
sql injection: query database input malicious
stabilizing selection: average intermediate favor
stack: push pop last lifo
stagflation: inflation unemployment stagnation
stalin: purge gulag collectivization soviet plan
stamen: male anther filament
standard deviation: spread root variance
star: fusion luminous hydrogen shine
starch: plant storage amylose iodine
stare decisis: precedent stand decided follow
static friction: rest prevent start
statute: law written enacted legislature
steel: iron carbon
stereotype: oversimplified generalization belief group
steroid hormone: cholesterol lipid intracellular diffuse
stigma: sticky pollen receive
stimulus: trigger response change environment
stimulus generalization: similar respond conditioned resemble
stoichiometry: mole ratio balanced quantity
stoicism: zeno virtue control
stoma: pore guard leaf transpiration
stomach: gastric acid pepsin chyme
storage: retain maintain information permanent record
strain theory: merton goal means legitimate
stratosphere: ozone layer
stratovolcano: steep layer explosive
stratum basale: deepest stem mitosis melanocyte
stratum corneum: outermost dead shed superficial
stratum granulosum: granule keratohyalin grainy flatten
stratum lucidum: clear thick palm sole
stratum spinosum: spiny desmosome langerhans prickle
stratus: low sheet gray
straw man: misrepresent distort
stress: cortisol threat cope demand
strict liability: without fault regardless dangerous
strike-slip fault: horizontal lateral shear
stroke: brain clot
stroma: fluid calvin chloroplast surround
strong acid: completely ionize dissociate
structural isomer: same formula connectivity different
structural mobility: societal change whole group
structural unemployment: skill mismatch
subculture: smaller group within distinct larger
subduction: sink beneath trench
sublimation: solid gas directly dry acceptable
subsidy: payment government encourage
substrate: enzyme active site reactant
sucrose: table glucose fructose
suez canal: egypt red mediterranean
suffix: end after word root
suggestibility: misinformation false memory leading
sulfur: yellow brimstone volcanic disulfide
sulfur dioxide: so2 acid rain coal volcanic
sulfuric acid: h2so4 contact battery strong
sun: star solar center fusion corona
sunk cost: past recover
superego: conscience moral guilt ideal
supernova: explosion massive
supersaturated solution: more unstable crystallize
supervised learning: labeled training
supply: producer sell quantity price
supply curve: upward slope
surplus: excess exceed supply extra
surrealism: dream dalí unconscious
survey: questionnaire respondent question sample
suspension: settle large particle
sweat gland: eccrine apocrine cool sudoriferous
sweden: stockholm nobel scandinavian welfare
switzerland: bern alps neutral geneva
symbol: represent meaning sign stand
symbolic interactionism: meaning micro symbol face everyday
sympathetic nervous system: fight flight arousal
sympatric speciation: same area polyploidy without
synapse: junction gap neuron neurotransmitter
synaptic cleft: gap neurotransmitter presynaptic postsynaptic
syncline: trough downward youngest
synecdoche: part whole
syntax: sentence order rule structure
synthesis: combine build simpler form
syphilis: treponema chancre tuskegee sexually
syria: damascus assad aleppo levant
systemic circulation: body aorta left oxygenated
systole: contraction eject
t cell: thymus mediated cytotoxic helper
taiga: coniferous boreal
tariff: tax import
taste: gustation bud tongue umami
taxonomy: classify naming linnaeus rank
tcp: reliable connection handshake
telescope: distant lens mirror star
telophase: envelope reform decondense
temperament: innate infant easy difficult
temperature: average kinetic thermometer degree hot
temporal lobe: hearing auditory wernicke
tendon: attach muscle bone
tension: rope string pull
tertiary sector: service retail
tertiary structure: dimensional fold overall
testis: sperm testosterone scrotum seminiferous
testosterone: male testis androgen leydig
tetanus: lockjaw clostridium spasm wound
texas: austin alamo houston lone
thalamus: relay sensory cortex station
thebes: luxor karnak amun oedipus
theocracy: religious clergy rule
theory: explanation evidence supported broad tested
thermodynamics: heat energy entropy law
thermometer: measure temperature mercury degree
thermosphere: aurora hottest
thylakoid: granum disc stack chlorophyll
thymine: adenine dna pyrimidine
thymus: mature lymphocyte
thyroid gland: thyroxine iodine neck metabolism butterfly
thyroid-stimulating hormone: thyrotropin tsh thyroxine trh
thyroxine: thyroid iodine metabolic
tibia: shin medial weight
tight junction: seal leak watertight
tissue: group similar cell function
titan: saturn moon methane huygens
titration: burette indicator endpoint
tolerance: dose drug more effect
tornado: funnel rotating column
torque: rotation lever turning
tort: civil wrong injury damages
total revenue: price quantity sold multiply
trachea: windpipe cartilage ring air
trade deficit: import exceed export negative
trade surplus: export exceed import positive
trademark: brand logo
tragedy: downfall hero flaw
transcription: dna mrna polymerase copy
transduction: convert signal neural phage
transform boundary: slide past andreas
transformer: step voltage coil
transience: fade time decay forget
transistor: semiconductor switch amplify bell
transition metal: colored variable
translation: ribosome mrna protein trna codon
transpiration: water loss leaf stomata
transverse plane: superior inferior horizontal
transverse wave: perpendicular crest
treaty of versailles: 1919 reparation germany
triad: three member group coalition
tributary: flow larger river join
triglyceride: glycerol three fatty
triple point: three phase coexist
tritium: radioactive two neutron
trna: anticodon amino carry
troponin: calcium bind tropomyosin
troposphere: lowest weather layer cloud
trough: lowest point wave bottom
tsunami: wave undersea earthquake
tuberculosis: mycobacterium lung cough koch
tundra: permafrost treeless cold lichen
tunisia: tunis carthage arab spring
type i error: reject true positive
type ii error: fail false negative
typhus: louse rickettsia rash fever
udp: connectionless unreliable datagram
ukraine: kyiv crimea chernobyl dnieper
ultraviolet: sunburn ozone shorter tan
ultraviolet radiation: sunburn ozone skin cancer
unconditioned stimulus: naturally reflexive food automatic
unemployment: jobless seek work labor
unicode: language utf emoji
united kingdom: london england scotland wales brexit
united states: washington 1776 fifty president congress
unsaturated hydrocarbon: double triple bond alkene
unsupervised learning: unlabeled cluster
uracil: rna replace thymine
uranium: fission fuel radioactive
uranus: tilt side seventh herschel
urbanization: city rural growth move
urea: nitrogenous waste liver urine
ureter: kidney bladder tube
urethra: bladder outside urine
urine: kidney bladder urea excrete
uterus: womb implant endometrium fetus
utilitarianism: greatest happiness number bentham
vaccination: immunity weakened jenner antigen
vacuole: storage sap turgor central
valence electron: outermost shell bonding outer
validity: measure intended accurately conclusion follow
vaporization: liquid gas boil
variable cost: vary output material
variance: squared deviation
vasopressin: antidiuretic water kidney reabsorption
vector: magnitude direction transmit carrier
vein: toward heart valve return
velocity: direction displacement vector speed
venezuela: caracas oil chávez orinoco
venus: hottest second greenhouse sulfuric morning
verb: action state
verbal irony: say opposite sarcasm
vertebrate: backbone spine column chordate
vesicle: small sac transport membrane
vietnam: hanoi saigon minh mekong
virginia: richmond jamestown tobacco burgesses
virtue ethics: character aristotle flourishing
virus: capsid host replicate acellular
viscosity: resistance flow thick
visible light: color eye 400 700 see
visual encoding: image picture imagery see
vitamin: organic deficiency soluble diet micronutrient
vitamin a: vision night retinol
vitamin c: scurvy ascorbic citrus
vitamin d: sunlight calcium rickets
vitamin k: clotting
volcano: magma lava erupt vent
volt: potential difference
voltage: potential difference volt charge
voltmeter: voltage parallel
volume: space occupy liter cubic
wage: pay hourly labor worker
wagner: opera ring leitmotif bayreuth
wallace: selection malay independently biogeography
water: h2o solvent polar universal boil
water molecule: polar bent h2o hydrogen oxygen
water vapor: gas humidity evaporate condense
watt: power joule second
wavelength: distance crest consecutive peak lambda
weak acid: partially dissociate ionize acetic
wealth: asset net worth property accumulated
weber: protestant ethic bureaucracy verstehen rationalization
wegener: continental drift pangaea 1912
weight: force gravity newton pull
wetland: marsh swamp saturated bog
white dwarf: remnant dense chandrasekhar
white privilege: unearned benefit advantage race
whorf: linguistic relativity language hopi
work: force distance joule displacement
world war i: 1914 1918 trench versailles ferdinand
world war ii: 1939 1945 hitler axis holocaust
x-ray: bone medical roentgen
xenocentrism: foreign culture superior another
xml: markup tag extensible element
xor gate: differ exactly
xylem: water mineral upward tracheid
yangtze: china longest gorges
yeast: unicellular fungus budding fermentation bread
zedong: china leap cultural 1949
zinc: galvanize brass sacrificial
zygote: fertilized egg diploid single
`;
