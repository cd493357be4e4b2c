import type { PeopleByField } from './types';

export const SCIENTISTS: PeopleByField = {
  physics: {
    britain:
      'William Gilbert 1600,Hooke 1670,Flamsteed 1690,Newton 1690,Halley 1705,James Bradley 1729,Michell 1783,Cavendish 1785,Herschel 1790,Thomas Young 1805,Brewster 1820,Faraday 1835,Wheatstone 1840,Joule 1845,Rankine 1855,Stokes 1855,Kelvin 1865,Maxwell 1865,Tyndall 1865,Crookes 1880,Reynolds 1883,Poynting 1884,Heaviside 1890,Rayleigh 1890,Thomson 1897,Rutherford 1911,Bragg 1913,Aston 1919,Eddington 1920,Dirac 1930,Chadwick 1932,Hoyle 1955,Higgs 1964,Burnell 1967,Penrose 1970,Hawking 1980',
    easternEurope: 'Copernicus/Copérnico/Copernic/Kopernikus 1530',
    france:
      'Mariotte 1676,Réaumur 1730,Maupertuis 1740,Nollet 1750,Messier 1775,Coulomb 1785,Biot 1820,Fresnel 1820,Savart 1820,Ampère 1822,Navier 1822,Carnot 1824,Arago 1825,Clapeyron 1834,Coriolis 1835,Verrier 1846,Fizeau 1849,Léon Foucault 1851,Becquerel 1896,Curie 1903,Langevin 1915,Broglie 1924,Joliot-Curie 1934,Alain Aspect 1982',
    germany:
      'Kepler 1610,Guericke 1654,Fahrenheit 1724,Olbers 1810,Fraunhofer 1814,Ohm 1827,Bessel 1838,Doppler 1842,Julius Mayer 1842,Wilhelm Weber 1850,Clausius 1855,Helmholtz 1860,Kirchhoff 1860,Josef Stefan 1879,Boltzmann 1880,Balmer 1885,Ernst Mach 1885,Hertz 1888,Röntgen/Roentgen 1895,Wilhelm Wien 1896,Lenard 1905,Planck 1905,Minkowski 1908,Geiger 1912,Laue 1912,Ehrenfest 1915,Einstein 1915,Johannes Stark 1915,Schwarzschild 1916,Sommerfeld 1916,Gerlach 1922,Hermann Weyl 1925,Max Born 1926,Schrödinger 1926,Heisenberg 1927,Pauli 1927,Zwicky 1935,Meitner 1938,Strassmann/Straßmann 1938,Bethe 1940,Weizsäcker 1945',
    greece:
      'Eudoxus/Eudoxo/Eudoxe/Eudoxos -360,Aristarchus/Aristarco/Aristarque/Aristarch -270,Archimedes/Arquímedes/Archimède -240,Eratosthenes/Eratóstenes/Ératosthène -230,Hipparchus/Hiparco/Hipparque/Hipparch -140,Posidonius/Posidonio/Poseidonios -90,Herón 60,Ptolemy/Ptolomeo/Ptolémée/Ptolemäus 140',
    india: 'Satyendra Bose 1924,Raman 1928,Chandrasekhar 1935',
    italy:
      'Galileo/Galilei/Galilée 1615,Torricelli 1643,Cassini 1675,Galvani 1785,Venturi 1797,Volta 1800,Piazzi 1801,Schiaparelli 1877,Fermi 1938',
    middleEast: 'Alhazen 1015',
    netherlands:
      'Stevin 1586,Snell 1621,Huygens 1670,Waals 1880,Zeeman 1896,Lorentz 1900,Onnes 1911,Debye 1920,Lemaître 1930,Oort 1950,Kuiper 1951',
    nordic:
      'Brahe 1585,Rømer/Roemer/Römer 1676,Celsius 1742,Oersted/Ørsted 1820,Ångström 1862,Rydberg 1888,Hertzsprung 1911,Bohr 1920,Alfvén 1950',
    russia:
      'Lenz 1834,Friedmann 1922,Cherenkov/Tscherenkow 1935,Kapitsa 1938,Landau 1945,Sakharov/Sájarov/Sacharow 1960',
    unitedStates:
      'Joseph Henry 1832,Gibbs 1878,Michelson 1887,Morley 1887,Percival Lowell 1900,Annie Cannon 1910,Millikan 1910,Leavitt 1912,Henry Russell 1914,Slipher 1915,Shapley 1920,Compton 1923,Davisson 1927,Hubble 1929,Tombaugh 1930,Jansky 1932,Ernest Lawrence 1935,Szilard/Szilárd 1939,Oppenheimer 1943,Wigner 1945,Gamow 1948,Edward Teller 1950,Shockley 1950,Bohm 1952,Bardeen 1955,Feynman 1960,John Wheeler 1960,Gell-Mann 1964,Penzias 1965,Steven Weinberg 1970,Vera Rubin 1975,Sagan 1980,Alan Guth 1981,Kip Thorne 1990',
  },
  chemistry: {
    britain:
      'Boyle 1662,Joseph Black 1760,Priestley 1774,William Henry 1803,Dalton 1808,Davy 1810,Thomas Graham 1835,Perkin 1856,Newlands 1865,Dewar 1898,Ramsay 1898,Moseley 1913,Soddy 1913,Lowry 1923',
    france:
      'Lavoisier 1783,Jacques Charles 1787,Berthollet 1795,Joseph Proust 1799,Gay-Lussac 1808,Chevreul 1825,Berthelot 1870,Chatelier/Châtelier 1885,Héroult 1886,Raoult 1887,Moissan 1890,Grignard 1905',
    germany:
      'Glauber 1650,Georg Stahl 1710,Wöhler/Wohler 1828,Döbereiner 1829,Liebig 1840,Bunsen 1860,Erlenmeyer 1865,Kekulé 1865,Lothar Meyer 1870,Baeyer 1885,Emil Fischer 1895,Ostwald 1895,Nernst 1900,Fritz Haber 1910,Carl Bosch 1913,Staudinger 1925,Hund 1927,Hückel 1931,Otto Hahn 1938',
    italy: 'Avogadro 1811,Cannizzaro 1860',
    netherlands: 'Solvay 1865,Hoff 1885,Baekeland 1909,Prigogine 1970',
    nordic:
      'Scheele 1772,Berzelius 1820,Alfred Nobel 1875,Arrhenius 1890,Sørensen 1909,Brønsted/Bronsted 1923',
    russia:
      'Lomonosov/Lomonossow 1750,Germain Hess 1840,Mendeleev/Mendeléyev/Mendeleïev/Mendelejew 1869,Markovnikov/Markownikow 1870',
    unitedStates:
      'Gilbert Lewis 1916,Langmuir 1920,Carothers 1935,Mulliken 1935,Pauling 1945,Seaborg 1945,Urey 1945,Willard Libby 1949',
  },
  earthScience: {
    britain:
      'Hadley 1735,Hutton 1788,Beaufort 1805,William Smith 1815,Anning 1825,Lyell 1833,Sedgwick 1835,Murchison 1840,Mackinder 1904,Arthur Holmes 1930,Lovelock 1975',
    easternEurope: 'Mohorovičić 1909,Milankovitch/Milanković 1930',
    france: 'Reclus 1880,Blache 1905,Cousteau 1965',
    germany:
      'Abraham Werner 1790,Humboldt 1810,Mohs 1812,Thünen 1826,Agassiz 1845,Eduard Suess 1890,Ratzel 1890,Wegener 1915,Köppen 1918,Christaller 1933',
    italy: 'Mercalli 1902',
    netherlands: 'Mercator 1569',
    nordic: 'Steno/Sténon 1669,Bjerknes 1920,Inge Lehmann 1936',
    unitedStates:
      'Charles Richter 1935,Tharp 1957,Keeling 1960,Harry Hess 1962',
  },
  lifeScience: {
    britain:
      'William Harvey 1628,John Ray 1686,Needham 1748,Jenner 1796,Robert Brown 1830,Richard Owen 1850,John Snow 1854,Nightingale 1858,Wallace 1858,Darwin 1859,Lister 1867,Huxley 1870,Galton 1885,Ronald Ross 1897,Bateson 1905,Sherrington 1906,Godfrey Hardy 1908,Punnett 1910,Fleming 1928,Frederick Griffith 1928,Charles Elton 1930,Haldane 1930,Tansley 1935,Ernst Chain 1941,Florey 1941,Rosalind Franklin 1952,Crick 1953,Medawar 1953,Wilkins 1953,Hodgkin 1955,Perutz 1960,Peter Mitchell 1961,Leakey 1962,Sanger 1965,Goodall 1970,Dawkins 1976,Wilmut 1996',
    easternEurope: 'Purkinje/Purkyně 1837,Selye 1950',
    france:
      'Ambroise Paré 1560,Buffon 1765,Jussieu 1789,Bichat 1800,Lamarck 1809,Cuvier 1810,Laennec/Laënnec 1816,Magendie 1825,Saint-Hilaire 1825,Claude Bernard 1860,Broca 1861,Pasteur 1870,Charcot 1880,Laveran 1880,Yersin 1894,Calmette 1921,François Jacob 1961,Monod 1961,Coppens 1980,Montagnier 1983',
    germany:
      'Paracelsus/Paracelso/Paracelse 1530,Blumenbach 1790,Franz Gall 1805,Hahnemann 1805,Schleiden 1838,Schwann 1839,Semmelweis 1850,Virchow 1858,Mendel 1865,Miescher 1869,Haeckel 1870,Ferdinand Cohn 1872,Wernicke 1874,Koch 1882,Walther Flemming 1882,Weismann 1890,Behring 1895,Eduard Buchner 1897,Correns 1900,Boveri 1902,Landsteiner 1905,Paul Ehrlich 1905,Alois Alzheimer 1906,Brodmann 1909,Uexküll 1920,Meyerhof 1922,Spemann 1924,Otto Warburg 1925,Domagk 1935,Hans Krebs 1937,Delbrück 1945,Karl Frisch 1945,Chargaff 1950,Hennig 1950,Konrad Lorenz 1950,Mayr 1950',
    greece:
      'Hippocrates/Hipócrates/Hippocrate/Hippokrates -410,Herophilus/Herófilo/Hérophile -290,Erasistratus/Erasístrato -270,Dioscorides/Dioscórides/Dioscoride 60,Galen/Galeno/Galien 170',
    italy:
      'Fracastoro 1546,Malpighi 1665,Redi 1668,Morgagni 1761,Spallanzani 1770,Golgi 1890,Levi-Montalcini 1955',
    netherlands:
      'Vesalius/Vesalio/Vésale 1543,Helmont 1630,Swammerdam 1670,Leeuwenhoek 1680,Boerhaave 1720,Ingenhousz 1779,Beijerinck 1898,Vries 1900,Tinbergen 1951',
    nordic:
      'Linnaeus/Linneo/Linné 1753,Christian Gram 1884,Johannsen 1909,Pääbo 2005',
    russia:
      'Metchnikoff/Metschnikow 1890,Ivanovsky/Ivanovski/Iwanowski 1892,Oparin/Oparine 1924',
    spain: 'Servet/Servetus 1550,Cajal 1900,Ochoa 1959',
    unitedStates:
      'Thomas Morgan 1910,Sturtevant 1913,Banting 1921,Walter Cannon 1925,Sewall Wright 1931,Dobzhansky 1940,Beadle 1941,Lindeman 1942,Waksman 1943,Oswald Avery 1944,Aldo Leopold 1945,Penfield 1945,Tatum 1945,Lederberg 1950,McClintock 1950,Melvin Calvin 1950,Hershey 1952,James Watson 1953,Odum 1953,Stanley Miller 1953,Salk 1955,Kornberg 1957,Meselson 1958,Sabin 1960,Nirenberg 1961,Hubel 1962,Rachel Carson 1962,Sperry 1965,Whittaker 1969,Margulis 1970,Eldredge 1972,Fossey 1975,Kandel 1975,Maturana 1975,Woese 1977,Stephen Gould 1980,Prusiner 1982,Barry Marshall 1984,Mullis 1985,Damasio 1994,Venter 2000,Doudna 2012',
  },
  mathematics: {
    britain:
      'Napier 1614,John Wallis 1656,Isaac Barrow 1670,Maclaurin 1735,Bayes 1760,Boole 1854,Cayley 1860,Venn 1880,Karl Pearson 1900,Gosset 1908,Ronald Fisher 1925,John Conway 1975,Wiles 1994',
    easternEurope: 'Bolyai 1832,Banach 1930,Pólya 1945,Erdős 1960',
    france:
      'Viète 1590,Mersenne 1635,Desargues 1640,Fermat 1640,Moivre 1720,Lagrange 1785,Monge 1795,Laplace 1800,Legendre 1800,Sophie Germain 1815,Fourier 1820,Cauchy 1825,Galois 1831,Liouville 1845,Hermite 1870,Hadamard 1900,Poincaré 1900,Borel 1905,Lebesgue 1905,Bourbaki 1950,Grothendieck 1962,Mandelbrot 1975',
    germany:
      'Bernoulli 1720,Goldbach 1742,Euler 1750,Gauss/Gauß 1815,Bolzano 1820,Dirichlet 1840,Möbius 1845,Riemann 1857,Weierstrass/Weierstraß 1865,Kronecker 1870,Cantor 1880,Dedekind 1880,Felix Klein 1885,Hilbert 1905,Zermelo 1908,Hausdorff 1914,Noether 1920,Gödel 1931',
    greece:
      'Euclid/Euclides/Euclide/Euklid -300,Apollonius/Apolonio/Apollonios -210,Diophantus/Diofanto/Diophante 250,Pappus/Pappos 320',
    india: 'Aryabhata 500,Brahmagupta 630,Ramanujan 1915',
    italy:
      'Fibonacci 1202,Pacioli 1494,Tartaglia 1540,Cardano/Cardan 1545,Bombelli 1572,Cavalieri 1635,Peano 1890,Volterra 1920',
    middleEast: 'Al-Khwarizmi/Al-Juarismi/Al-Chwarizmi 820,Khayyam/Jayam 1080',
    netherlands: 'Quetelet/Quételet 1840,Brouwer 1915',
    russia:
      'Lobachevsky/Lobachevski/Lobatchevski 1830,Chebyshev/Tchebychev 1865,Kovalevskaya 1885,Markov/Markow 1906,Kolmogorov/Kolmogorow 1940,Perelman 2003',
    unitedStates:
      'Alonzo Church 1936,Dantzig 1950,John Nash 1950,Zadeh 1965,Tukey 1970',
  },
  computing: {
    britain:
      'Babbage 1835,Lovelace 1843,Turing 1942,Codd 1970,Hoare 1970,Berners-Lee 1990',
    germany: 'Zuse 1941,Wirth 1972',
    netherlands: 'Dijkstra 1968,Tanenbaum 1987,Rossum 1991',
    nordic: 'Stroustrup 1985,Torvalds 1991',
    unitedStates:
      'Hollerith 1890,Atanasoff 1940,McCulloch 1943,Howard Aiken 1944,Neumann 1945,Vannevar Bush 1945,Eckert 1946,Mauchly 1946,Norbert Wiener 1948,Shannon 1948,Hamming 1950,Huffman 1952,Grace Hopper 1955,Backus 1957,John McCarthy 1958,Kilby 1958,Newell 1958,Rosenblatt 1958,Licklider 1962,Noyce 1962,Paul Baran 1964,Gordon Moore 1965,Minsky 1965,Weizenbaum 1966,Amdahl 1967,Engelbart 1968,Kleinrock 1969,Tomlinson 1971,Ken Thompson 1972,Knuth 1972,Ritchie 1972,Metcalfe 1973,Cerf 1974,Robert Kahn 1974,Alan Kay 1975,Diffie 1976,Hellman 1976,Rivest 1977,Wozniak 1977,Kernighan 1978,Stallman 1985,Bill Gates 1990,Steve Jobs 1990,Andreessen 1994,James Gosling 1995,Larry Page 2000,Bezos 2005,Kurzweil 2005,Zuckerberg 2008,Hinton 2010,Elon Musk 2015',
  },
  engineering: {
    britain:
      'Savery 1698,Newcomen 1712,Hargreaves 1765,Arkwright 1770,James Watt 1775,Crompton 1779,Boulton 1780,Cartwright 1785,Trevithick 1804,Telford 1815,Stephenson 1825,Brunel 1845,Bessemer 1856,Baird 1926,Whittle 1937',
    france:
      'Riquet 1670,Vauban 1680,Papin 1690,Cugnot 1770,Montgolfier 1783,Chappe 1794,Jacquard 1804,Niépce 1826,Daguerre 1839,Lesseps 1865,Gustave Eiffel 1887,Blériot 1909',
    germany:
      'Gutenberg 1450,Jakob Fugger 1510,Alfred Krupp 1860,Philipp Reis 1861,Werner Siemens 1866,Nikolaus Otto 1876,Carl Benz/Karl Benz 1886,Daimler 1886,Lilienthal 1893,Rudolf Diesel 1895,Ferdinand Zeppelin 1900,Robert Bosch 1905,Oberth 1925,Wernher Braun 1955',
    italy: 'Marconi 1901',
    russia:
      'Tsiolkovsky/Tsiolkovski/Ziolkowski 1903,Korolev/Koroliov/Koroljow 1958',
    unitedStates:
      'Samuel Slater 1793,Eli Whitney 1794,Fulton 1807,McCormick 1835,Samuel Morse 1840,Vanderbilt 1860,Alexander Bell/Graham Bell 1876,Edison 1882,Westinghouse 1888,Andrew Carnegie 1890,George Eastman 1890,Rockefeller 1890,Tesla 1890,Orville Wright/Wilbur Wright 1903,Henry Ford 1913,Goddard 1926',
  },
};
