import type { PeopleByField } from './types';

export const LEADERS: PeopleByField = {
  politics: {
    africa:
      'Mansa Musa 1324,Shaka 1820,Selassie 1945,Nkrumah 1958,Lumumba 1960,Kenyatta 1965,Senghor 1965,Nyerere 1970,Mobutu 1980,Desmond Tutu 1985,Mandela 1990,Mugabe 1995,Kofi Annan 2002',
    britain:
      'Thomas Becket 1165,Wolsey 1520,Henry VIII/Enrique VIII/Henri VIII/Heinrich VIII 1530,Mary Stuart/Maria Stuart/Marie Stuart 1565,Elizabeth I 1580,Cromwell 1650,Marlborough 1705,Walpole 1730,Burgoyne 1777,Cornwallis 1781,George III/Jorge III/Georg III 1785,William Pitt 1790,Wilberforce 1800,Horatio Nelson 1802,Castlereagh 1815,Robert Peel 1840,Palmerston 1855,Disraeli 1870,Gladstone 1878,Cecil Rhodes 1890,Pankhurst 1910,Asquith 1912,Balfour 1915,Chamberlain 1938,Churchill 1942,Attlee 1947,Harold Wilson 1968,Thatcher 1984,Tony Blair 2002,Gordon Brown 2008,David Cameron 2013,Boris Johnson 2020',
    china:
      'Huangdi -220,Genghis Khan/Gengis Kan/Gengis Khan/Dschingis Khan 1210,Kublai/Kubilai 1275,Cixi 1890,Puyi 1912,Yat-sen 1912,Kai-shek 1938,Hirohito 1940,Mao/Zedong 1955,Enlai 1960,Pol Pot 1977,Xiaoping 1984,Jinping 2018',
    easternEurope:
      'Kossuth 1848,Masaryk 1925,Piłsudski 1925,Imre Nagy 1956,Tito 1960,Dubček 1968,Ceaușescu 1978,Jaruzelski 1983,Wałęsa/Walesa 1985,Havel 1990,Milošević 1994,Orbán 2018',
    france:
      'Clovis/Clodoveo/Chlodwig 496,Dagobert 630,Charles Martel/Carlos Martel/Karl Martell 732,Charlemagne/Carlomagno 800,Capet/Capeto 987,Philippe Auguste 1205,Louis IX/Luis IX/Ludwig IX 1250,Jeanne Arc/Juana Arco/Joan Arc 1429,Louis XI/Luis XI/Ludwig XI 1472,Louis XII/Luis XII/Ludwig XII 1505,François Ier 1530,Sully 1600,Louis XIII/Luis XIII/Ludwig XIII 1630,Richelieu 1632,Mazarin/Mazarino 1650,Fouquet 1655,Colbert 1672,Louis XIV/Luis XIV/Ludwig XIV 1685,Louis XV/Luis XV/Ludwig XV 1750,Louis XVI/Luis XVI/Ludwig XVI 1785,Marie-Antoinette/Marie Antoinette/María Antonieta 1785,Necker 1785,Lafayette/Fayette 1789,Mirabeau 1790,Desmoulins 1791,Brissot 1792,Danton 1792,Marat 1792,Sieyès 1792,Robespierre 1793,Saint-Just 1793,Barras 1797,Bonaparte/Napoleon/Napoleón/Napoléon 1805,Fouché 1805,Talleyrand 1810,Louis XVIII/Luis XVIII/Ludwig XVIII 1818,Charles X 1827,Louis-Philippe 1838,Guizot 1842,Schœlcher/Schoelcher 1848,Haussmann 1860,Napoleon III/Napoleón III/Napoléon III 1860,Thiers 1865,Gambetta 1875,Mac-Mahon 1875,Jules Ferry 1882,Dreyfus 1898,Jaurès 1905,Clemenceau 1915,Joffre 1915,Foch 1918,Raymond Poincaré 1918,Briand 1925,Pétain 1935,Léon Blum 1936,Daladier 1938,Pierre Laval 1940,Jean Moulin 1942,Monnet 1950,Schuman 1950,Gaulle 1955,Pompidou 1970,Simone Veil 1975,Estaing 1977,Mitterrand 1985,Delors 1990,Chirac 1998,Jospin 1999,Sarkozy 2009,François Hollande 2014,Macron 2020',
    germany:
      'Arminius 9,Widukind 780,Barbarossa/Barbarroja/Barberousse 1170,Tilly 1625,Wallenstein 1628,Maria Theresia/Maria Theresa 1760,Hardenberg 1812,Blücher 1814,Metternich 1820,Dunant 1863,Lassalle 1863,Moltke 1868,Bismarck 1875,Windthorst 1875,Bebel 1890,Wilhelm II/Guillermo II/Guillaume II 1905,Tirpitz 1910,Zetkin 1910,Hollweg 1913,Liebknecht 1915,Rosa Luxemburg/Rosa Luxemburgo 1915,Ludendorff 1917,Erzberger 1919,Noske 1919,Scheidemann 1919,Ebert 1921,Rathenau 1921,Hindenburg 1925,Stresemann 1925,Thälmann 1928,Brüning 1931,Papen 1932,Schleicher 1932,Dollfuß/Dollfuss 1933,Hitler 1937,Goebbels 1938,Göring/Goering 1938,Ribbentrop 1939,Heydrich 1940,Himmler 1940,Albert Speer 1942,Eichmann 1942,Rommel 1942,Sophie Scholl 1943,Stauffenberg 1944,Kurt Schumacher 1949,Heuss 1954,Adenauer 1955,Erhard 1958,Ulbricht 1960,Kiesinger 1967,Brandt 1970,Kreisky 1975,Helmut Schmidt 1978,Honecker 1980,Genscher 1985,Helmut Kohl 1990,Gerhard Schröder 2002,Merkel 2012',
    greece:
      'Lycurgus/Licurgo/Lycurgue/Lykurg -700,Dracon/Dracón/Drakon -621,Solon/Solón -594,Pisistratus/Pisístrato/Pisistrate/Peisistratos -545,Cleisthenes/Clístenes/Clisthène/Kleisthenes -508,Miltiades/Milcíades/Miltiade -490,Leonidas/Leónidas/Léonidas -480,Themistocles/Temístocles/Thémistocle/Themistokles -480,Pericles/Périclès/Perikles -445,Alcibiades/Alcibíades/Alcibiade/Alkibiades -415,Epaminondas -370,Demosthenes/Demóstenes/Démosthène -345,Alexander Great/Alejandro Magno/Alexandre Grand -330,Seleucus/Seleuco/Seleukos -300,Pyrrhus/Pirro/Pyrrhos -280',
    india:
      'Ashoka/Asoka -250,Akbar 1580,Gandhi 1935,Jinnah 1945,Nehru 1952,Indira Gandhi 1975',
    italy:
      'Sforza 1490,Borgia 1500,Mazzini 1848,Cavour 1858,Garibaldi 1860,Giolitti 1908,Mussolini 1932,Gasperi 1950,Berlusconi 2002',
    latinAmerica:
      "Moctezuma/Montezuma 1515,Cuauhtémoc 1521,Atahualpa 1532,Amaru 1780,Louverture 1798,Dessalines 1804,Miguel Hidalgo 1810,Belgrano 1813,Morelos 1813,Artigas 1815,O'Higgins 1818,Bolívar 1820,Iturbide 1821,Juárez 1862,José Martí 1892,Porfirio Díaz 1895,Madero 1911,Emiliano Zapata 1914,Pancho Villa 1914,Venustiano Carranza 1916,Yrigoyen 1920,Obregón 1922,Sandino 1930,Lázaro Cárdenas 1937,Getúlio Vargas 1940,Perón 1950,Árbenz/Arbenz 1953,Batista 1955,Guevara 1962,Somoza 1965,Castro 1970,Stroessner 1970,Allende 1971,Pinochet 1978,Videla 1978,Menem 1994,Fujimori 1995,Hugo Chávez 2005,Kirchner 2007,Evo Morales 2010,Bolsonaro 2020",
    middleEast:
      'Menes/Ménès -3100,Narmer -3100,Djoser -2660,Khufu/Keops/Khéops/Cheops -2570,Sargon/Sargón -2300,Hammurabi/Hammourabi -1770,Ahmose -1540,Hatshepsut/Hatchepsout/Hatschepsut -1470,Thutmose/Tutmosis/Thoutmôsis/Thutmosis -1450,Amenhotep/Aménophis -1380,Akhenaten/Akenatón/Akhenaton/Echnaton -1345,Nefertiti/Néfertiti/Nofretete -1345,Tutankhamun/Tutankamón/Toutânkhamon/Tutanchamun -1328,Ramses/Ramesses/Ramsés/Ramsès -1250,Sennacherib/Senaquerib/Sanherib -695,Ashurbanipal/Asurbanipal/Assurbanipal -650,Nebuchadnezzar/Nabucodonosor/Nebukadnezar -585,Cyrus/Ciro/Kyros -540,Cambyses/Cambises/Cambyse -525,Darius/Darío/Dareios -500,Xerxes/Jerjes/Xerxès -480,Artaxerxes/Artajerjes/Artaxerxès -440,Hannibal/Aníbal -216,Cleopatra/Cléopâtre/Kleopatra -40,Herod/Herodes/Hérode -20,Abu Bakr 633,Muawiya 670,Saladin/Saladino 1187,Tamerlane/Tamerlán/Tamerlan/Timur 1390,Mehmed/Mehmet 1460,Suleiman/Solimán/Soliman/Süleyman 1540,Atatürk 1925,Ben-Gurion 1950,Nasser 1958,Bourguiba 1965,Sadat/Sadate 1977,Khomeini/Jomeini/Chomeini 1980,Arafat 1985,Gaddafi/Gadafi/Kadhafi 1990,Saddam Hussein 1990,Rabin 1993,Mubarak/Moubarak 1995,Erdoğan/Erdogan 2015',
    portugal: 'Pombal 1760,Salazar 1950',
    rome: 'Romulus/Rómulo -750,Scipio/Escipión/Scipion -202,Gracchus/Graco -128,Catón/Caton -120,Sulla/Sylla -82,Spartacus/Espartaco -72,Catiline/Catilina -63,Crassus/Craso -60,Pompey/Pompeyo/Pompée/Pompeius -60,Vercingetorix/Vercingétorix -52,Caesar/César/Cäsar -50,Brutus -44,Mark Antony/Marco Antonio/Marc Antoine/Marcus Antonius -40,Octavian/Octaviano/Octavien -30,Agrippa/Agripa -25,Augustus -10,Tiberius/Tiberio/Tibère 25,Caligula/Calígula 39,Nero/Nerón/Néron 60,Vespasian/Vespasiano/Vespasien 75,Domitian/Domiciano/Domitien 88,Trajan/Trajano 107,Hadrian/Hadrien 127,Commodus 185,Caracalla 213,Aurelian/Aureliano 272,Diocletian/Diocleciano/Dioclétien/Diokletian 295,Constantine/Constantino/Constantin/Konstantin 320,Theodosius/Teodosio/Théodose 385,Alaric/Alarico/Alarich 410,Attila/Atila 450,Odoacer/Odoacro/Odoacre/Odoaker 476,Theodoric/Teodorico/Théodoric/Theoderich 505,Belisarius/Belisario/Bélisaire/Belisar 540,Justinian/Justiniano/Justinien 540,Heraclius/Heraclio/Herakleios 625',
    russia:
      'Stolypin 1908,Rasputin/Rasputín/Raspoutine 1912,Kerensky/Kerenski/Kérenski 1917,Lenin/Lénine 1917,Trotsky/Trotski/Trotzki 1922,Zinoviev/Sinowjew 1922,Bukharin/Bujarin/Boukharine/Bucharin 1925,Tukhachevsky/Tujachevski 1930,Molotov/Mólotov/Molotow 1940,Stalin/Staline 1940,Zhukov/Zhúkov/Joukov/Schukow 1944,Beria 1945,Khrushchev/Jrushchov/Kruschev/Khrouchtchev/Chruschtschow 1959,Brezhnev/Brézhnev/Brejnev/Breschnew 1973,Andropov/Andropow 1983,Gorbachev/Gorbachov/Gorbatchev/Gorbatschow 1988,Yeltsin/Eltsine/Jelzin 1994,Putin/Poutine 2012,Zelensky/Zelenski 2022',
    spain:
      'Viriato/Viriathus -145,Leovigildo 578,Recaredo 589,Pelayo 722,Abderramán 930,Almanzor 990,Alfonso X 1268,Boabdil 1490,Cisneros 1505,Carlos V/Charles Quint/Karl V 1535,Felipe II 1575,Felipe III 1610,Olivares 1630,Felipe IV 1640,Felipe V 1720,Carlos III 1775,Floridablanca 1785,Carlos IV 1798,Godoy 1800,Fernando VII/Ferdinand VII 1820,Mendizábal 1836,Espartero 1842,Narváez 1850,Alfonso XII 1880,Cánovas 1880,Sagasta 1885,Canalejas 1911,Alfonso XIII 1915,Campoamor 1931,Alcalá-Zamora 1933,Azaña 1934,Negrín 1938,Franco 1950,Adolfo Suárez 1978,Felipe González 1988,Aznar 2000,Rajoy 2015',
    unitedStates:
      'Winthrop 1635,William Penn 1682,Benjamin Franklin 1770,Samuel Adams 1773,Patrick Henry 1775,Benedict Arnold 1778,Thomas Paine 1780,George Washington 1785,Hamilton 1790,John Adams 1790,John Jay 1790,Jefferson 1795,Madison 1800,Aaron Burr 1802,Tecumseh 1811,John Marshall 1815,James Monroe 1820,Andrew Jackson 1830,Henry Clay 1830,Nat Turner 1831,Calhoun 1835,Daniel Webster 1835,Buren 1838,William Garrison 1845,Polk 1846,Stephen Douglas 1856,James Buchanan 1858,Tubman 1858,John Brown 1859,Douglass 1860,Elizabeth Stanton 1860,Jefferson Davis 1862,Lincoln 1862,McClellan 1862,Farragut 1863,Robert Lee 1863,Seward 1864,William Sherman 1864,Andrew Johnson 1866,Ulysses Grant 1867,Custer 1875,Susan Anthony 1875,Rutherford Hayes 1878,Grover Cleveland 1890,Ida Wells 1895,McKinley 1899,Booker Washington 1900,Gompers 1900,William Bryan 1900,Theodore Roosevelt/Teddy Roosevelt 1905,Debs 1910,Taft 1910,Woodrow Wilson 1917,Pershing 1918,Garvey 1922,Harding 1922,Coolidge 1926,Herbert Hoover 1930,Huey Long 1933,Roosevelt 1938,Patton 1944,MacArthur 1946,George Marshall 1947,Kennan 1947,Truman 1948,Joseph McCarthy 1952,Eisenhower 1953,Dulles 1955,Rosa Parks 1955,Earl Warren 1958,Kennedy 1962,Martin King 1963,Goldwater 1964,Lyndon Johnson 1965,McNamara 1965,Thurgood Marshall 1965,Nixon 1971,Kissinger 1973,Gerald Ford 1975,Jimmy Carter 1978,Reagan 1984,Trudeau 1990,Clinton 1996,George Bush 1998,Ginsburg 2000,Obama 2012,Donald Trump 2018,Biden 2021',
  },
  religion: {
    britain:
      'Bede/Beda/Bède 720,Wycliffe/Wyclif 1378,Tyndale 1526,Cranmer 1540,John Knox 1560,Whitefield 1745,John Wesley 1760',
    easternEurope: 'Hus 1410',
    france: 'Calvin/Calvino 1545,Bossuet 1680',
    germany:
      'Tetzel 1517,Johannes Eck 1519,Karlstadt 1521,Müntzer 1524,Luther/Lutero 1525,Zwingli/Zuinglio 1525,Melanchthon 1530,Bucer 1535,Karl Barth 1935,Bonhoeffer 1940,Ratzinger 2005,Benedict XVI/Benedicto XVI/Benoît XVI/Benedikt XVI 2009',
    india: 'Mahavira -520,Buddha/Buda/Bouddha -480',
    italy:
      'Gregory VII/Gregorio VII/Grégoire VII/Gregor VII 1077,Urban II/Urbano II/Urbain II 1095,Innocent III/Inocencio III/Innozenz III 1208,Savonarola/Savonarole 1495,Leo X/León X/Léon X 1517,Pius IX/Pío IX/Pie IX 1865,Leo XIII/León XIII/Léon XIII 1891,Pius XII/Pío XII/Pie XII 1948',
    middleEast:
      'Moses/Moisés/Moïse -1250,Zoroaster/Zoroastro/Zoroastre/Zarathustra -1000,Jesus/Jesús/Jésus/Jesucristo/Jésus-Christ 30,Muhammad/Mahoma/Mahomet/Mohammed 620',
    rome: 'Irenaeus/Ireneo/Irénée 180,Tertullian/Tertuliano/Tertullien 205,Origène/Origenes 235,Arius/Arrio 320,Athanasius/Atanasio/Athanase 340,Chrysostom/Crisóstomo/Chrysostome 395,Pelagius/Pélage 410',
    spain: 'Torquemada 1485,Loyola 1540',
  },
  exploration: {
    britain:
      'Francis Drake 1580,Raleigh 1590,Henry Hudson 1609,James Cook 1772,Weddell 1823,Livingstone 1858,Robert Scott 1911,Shackleton 1912,Edmund Hillary 1953',
    france: 'Cartier 1535,Champlain 1610,Bougainville 1768,Urville 1835',
    italy:
      'Marco Polo 1285,Cabot/Caboto 1497,Vespucci/Vespucio 1501,Verrazzano 1524',
    middleEast: 'Battuta/Battûta 1340',
    netherlands: 'Barents 1596,Tasman 1642',
    nordic: 'Bering 1735,Nansen 1895,Amundsen 1911,Heyerdahl 1950',
    portugal:
      'Bartolomeu Dias 1488,Vasco Gama 1498,Cabral 1500,Magellan/Magallanes 1520',
    russia: 'Gagarin/Gagarine 1961,Tereshkova/Terechkova/Tereschkowa 1963',
    spain:
      'Columbus/Colón/Colomb/Kolumbus 1495,Balboa 1513,Cortés 1521,Elcano 1522,Pizarro 1532,Almagro 1535,Coronado 1540,Orellana 1542,Pedro Valdivia 1545',
    unitedStates:
      'Meriwether Lewis 1805,Peary 1909,Lindbergh 1927,Richard Byrd 1929,Earhart 1932,Alan Shepard 1961,John Glenn 1962,Aldrin 1969,Neil Armstrong 1969',
  },
};
