import type { PeopleByField } from './types';

export const LEADERS: PeopleByField = {
  politics: {
    middleEast:
      'Sargon/Sargón -2300,Hammurabi/Hammourabi -1770,Nebuchadnezzar/Nabucodonosor/Nebukadnezar -585,Ashurbanipal/Asurbanipal/Assurbanipal -650,Sennacherib/Senaquerib/Sanherib -695,Cyrus/Ciro/Kyros -540,Darius/Darío/Dareios -500,Xerxes/Jerjes/Xerxès -480,Narmer -3100,Djoser -2660,Khufu/Keops/Khéops/Cheops -2570,Hatshepsut/Hatchepsout/Hatschepsut -1470,Thutmose/Tutmosis/Thoutmôsis/Thutmosis -1450,Akhenaten/Akenatón/Akhenaton/Echnaton -1345,Nefertiti/Néfertiti/Nofretete -1345,Tutankhamun/Tutankamón/Toutânkhamon/Tutanchamun -1328,Ramses/Ramesses/Ramsés/Ramsès -1250,Cleopatra/Cléopâtre/Kleopatra -40,Hannibal/Aníbal -216,Saladin/Saladino 1187,Suleiman/Solimán/Soliman/Süleyman 1540,Atatürk 1925,Nasser 1958,Sadat/Sadate 1977,Khomeini/Jomeini/Chomeini 1980,Arafat 1985,Saddam Hussein 1990,Ben-Gurion 1950,Bourguiba 1965',
    greece:
      'Solon/Solón -594,Pisistratus/Pisístrato/Pisistrate/Peisistratos -545,Cleisthenes/Clístenes/Clisthène/Kleisthenes -508,Leonidas/Leónidas/Léonidas -480,Themistocles/Temístocles/Thémistocle/Themistokles -480,Pericles/Périclès/Perikles -445,Alcibiades/Alcibíades/Alcibiade/Alkibiades -415,Demosthenes/Demóstenes/Démosthène -345,Alejandro Magno -330',
    rome: 'Scipio/Escipión/Scipion -202,Sulla/Sylla -82,Spartacus/Espartaco -72,Crassus/Craso -60,Pompey/Pompeyo/Pompée/Pompeius -60,Caesar/César/Cäsar -50,Brutus -44,Vercingetorix/Vercingétorix -52,Octavian/Octaviano/Octavien -30,Augustus -10,Tiberius/Tiberio/Tibère 25,Caligula/Calígula 39,Nero/Nerón/Néron 60,Vespasian/Vespasiano/Vespasien 75,Trajan/Trajano 107,Hadrian/Hadrien 127,Diocletian/Diocleciano/Dioclétien/Diokletian 295,Constantine/Constantino/Constantin/Konstantin 320,Theodosius/Teodosio/Théodose 385,Alaric/Alarico/Alarich 410,Attila/Atila 450,Justinian/Justiniano/Justinien 540',
    france:
      'Clovis/Clodoveo/Chlodwig 496,Charles Martel/Carlos Martel/Karl Martell 732,Charlemagne/Carlomagno 800,Capet/Capeto 987,Philippe Auguste 1205,Richelieu 1632,Mazarin/Mazarino 1650,Colbert 1672,Louis XIII/Luis XIII/Ludwig XIII 1630,Louis XIV/Luis XIV/Ludwig XIV 1685,Louis XV/Luis XV/Ludwig XV 1750,Louis XVI/Luis XVI/Ludwig XVI 1785,Marie-Antoinette/Marie Antoinette/María Antonieta 1785,Necker 1785,Lafayette/Fayette 1789,Mirabeau 1790,Sieyès 1792,Danton 1792,Desmoulins 1791,Marat 1792,Robespierre 1793,Saint-Just 1793,Bonaparte/Napoleon/Napoleón/Napoléon 1805,Talleyrand 1810,Louis XVIII/Luis XVIII/Ludwig XVIII 1818,Louis-Philippe 1838,Guizot 1842,Napoleon III/Napoleón III/Napoléon III 1860,Haussmann 1860,Thiers 1865,Gambetta 1875,Jules Ferry 1882,Jaurès 1905,Clemenceau 1915,Foch 1918,Briand 1925,Léon Blum 1936,Daladier 1938,Pétain 1935,Jean Moulin 1942,Gaulle 1955,Monnet 1950,Schuman 1950,Pompidou 1970,Mitterrand 1985,Delors 1990,Chirac 1998,Sarkozy 2009,Macron 2020',
    germany:
      'Barbarossa/Barbarroja/Barberousse 1170,Wallenstein 1628,Tilly 1625,Metternich 1820,Hardenberg 1812,Lassalle 1863,Bismarck 1875,Moltke 1868,Bebel 1890,Wilhelm II/Guillermo II/Guillaume II 1905,Ludendorff 1917,Liebknecht 1915,Rosa Luxemburg/Rosa Luxemburgo 1915,Ebert 1921,Scheidemann 1919,Rathenau 1921,Stresemann 1925,Hindenburg 1925,Brüning 1931,Papen 1932,Hitler 1937,Goebbels 1938,Göring/Goering 1938,Himmler 1940,Ribbentrop 1939,Rommel 1942,Stauffenberg 1944,Adenauer 1955,Erhard 1958,Ulbricht 1960,Brandt 1970,Helmut Schmidt 1978,Honecker 1980,Helmut Kohl 1990,Merkel 2012',
    britain:
      'Henry VIII/Enrique VIII/Henri VIII/Heinrich VIII 1530,Elizabeth I 1580,Cromwell 1650,Walpole 1730,George III/Jorge III/Georg III 1785,Cornwallis 1781,Burgoyne 1777,Disraeli 1870,Gladstone 1878,Pankhurst 1910,Chamberlain 1938,Churchill 1942,Attlee 1947,Thatcher 1984,Tony Blair 2002,Gordon Brown 2008,David Cameron 2013',
    spain:
      'Almanzor 990,Carlos V/Charles Quint/Karl V 1535,Felipe II 1575,Olivares 1630,Felipe V 1720,Carlos III 1775,Godoy 1800,Fernando VII/Ferdinand VII 1820,Espartero 1842,Cánovas 1880,Sagasta 1885,Alfonso XIII 1915,Azaña 1934,Franco 1950,Adolfo Suárez 1978,Felipe González 1988,Aznar 2000',
    portugal: 'Pombal 1760,Salazar 1950',
    italy:
      'Cavour 1858,Garibaldi 1860,Mazzini 1848,Mussolini 1932,Berlusconi 2002',
    russia:
      'Lenin/Lénine 1917,Kerensky/Kerenski/Kérenski 1917,Trotsky/Trotski/Trotzki 1922,Stalin/Staline 1940,Molotov/Mólotov/Molotow 1940,Zhukov/Zhúkov/Joukov/Schukow 1944,Beria 1945,Khrushchev/Jrushchov/Kruschev/Khrouchtchev/Chruschtschow 1959,Brezhnev/Brézhnev/Brejnev/Breschnew 1973,Gorbachev/Gorbachov/Gorbatchev/Gorbatschow 1988,Yeltsin/Eltsine/Jelzin 1994,Putin/Poutine 2012',
    easternEurope:
      'Tito 1960,Dubček 1968,Ceaușescu 1978,Wałęsa/Walesa 1985,Havel 1990,Milošević 1994',
    unitedStates:
      'George Washington 1785,Benjamin Franklin 1770,Thomas Paine 1780,John Adams 1790,Jefferson 1795,Hamilton 1790,Madison 1800,James Monroe 1820,Andrew Jackson 1830,Henry Clay 1830,Calhoun 1835,Polk 1846,Douglass 1860,Tubman 1858,Lincoln 1862,Jefferson Davis 1862,Robert Lee 1863,Ulysses Grant 1867,McClellan 1862,William Sherman 1864,Andrew Johnson 1866,McKinley 1899,Theodore Roosevelt/Teddy Roosevelt 1905,Taft 1910,Woodrow Wilson 1917,Coolidge 1926,Herbert Hoover 1930,Roosevelt 1938,Truman 1948,MacArthur 1946,Joseph McCarthy 1952,Eisenhower 1953,Kennedy 1962,Lyndon Johnson 1965,Martin King 1963,Rosa Parks 1955,Nixon 1971,Kissinger 1973,Jimmy Carter 1978,Reagan 1984,George Bush 1998,Clinton 1996,Obama 2012,Donald Trump 2018,Biden 2021',
    latinAmerica:
      "Moctezuma/Montezuma 1515,Cuauhtémoc 1521,Atahualpa 1532,Louverture 1798,Miguel Hidalgo 1810,Morelos 1813,Bolívar 1820,O'Higgins 1818,Iturbide 1821,Juárez 1862,Porfirio Díaz 1895,José Martí 1892,Madero 1911,Emiliano Zapata 1914,Pancho Villa 1914,Lázaro Cárdenas 1937,Perón 1950,Árbenz/Arbenz 1953,Castro 1970,Guevara 1962,Allende 1971,Pinochet 1978,Videla 1978,Hugo Chávez 2005",
    china:
      'Genghis Khan/Gengis Kan/Gengis Khan/Dschingis Khan 1210,Kublai/Kubilai 1275,Yat-sen 1912,Kai-shek 1938,Mao/Zedong 1955,Xiaoping 1984,Jinping 2018',
    india:
      'Ashoka/Asoka -250,Akbar 1580,Gandhi 1935,Nehru 1952,Jinnah 1945,Indira Gandhi 1975',
    africa: 'Nkrumah 1958,Lumumba 1960,Senghor 1965,Mandela 1990',
  },
  religion: {
    middleEast:
      'Moses/Moisés/Moïse -1250,Zoroaster/Zoroastro/Zoroastre/Zarathustra -1000,Jesus/Jesús/Jésus/Jesucristo/Jésus-Christ 30,Muhammad/Mahoma/Mahomet/Mohammed 620',
    india: 'Buddha/Buda/Bouddha -480,Mahavira -520',
    germany:
      'Luther/Lutero 1525,Melanchthon 1530,Müntzer 1524,Zwingli/Zuinglio 1525,Tetzel 1517,Bonhoeffer 1940',
    france: 'Calvin/Calvino 1545,Bossuet 1680',
    britain:
      'Wycliffe/Wyclif 1378,John Knox 1560,Cranmer 1540,John Wesley 1760',
    easternEurope: 'Hus 1410',
    italy: 'Savonarola/Savonarole 1495',
    spain: 'Loyola 1540,Torquemada 1485',
  },
  exploration: {
    italy:
      'Marco Polo 1285,Vespucci/Vespucio 1501,Cabot/Caboto 1497,Verrazzano 1524',
    spain:
      'Columbus/Colón/Colomb/Kolumbus 1495,Balboa 1513,Cortés 1521,Elcano 1522,Pizarro 1532,Almagro 1535,Orellana 1542,Pedro Valdivia 1545,Coronado 1540',
    portugal:
      'Vasco Gama 1498,Cabral 1500,Magellan/Magallanes 1520,Bartolomeu Dias 1488',
    france: 'Cartier 1535,Champlain 1610,Bougainville 1768',
    britain:
      'Francis Drake 1580,Raleigh 1590,James Cook 1772,Livingstone 1858,Shackleton 1912,Robert Scott 1911',
    nordic: 'Amundsen 1911,Nansen 1895',
    middleEast: 'Battuta/Battûta 1340',
    russia: 'Gagarin/Gagarine 1961,Tereshkova/Terechkova/Tereschkowa 1963',
    unitedStates:
      'Lindbergh 1927,Neil Armstrong 1969,Aldrin 1969,Alan Shepard 1961,John Glenn 1962',
  },
};
