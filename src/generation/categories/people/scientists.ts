import type { PeopleByField } from './types';

export const SCIENTISTS: PeopleByField = {
  physics: {
    greece:
      'Archimedes/Arquímedes/Archimède -240,Aristarchus/Aristarco/Aristarque/Aristarch -270,Eratosthenes/Eratóstenes/Ératosthène -230,Hipparchus/Hiparco/Hipparque/Hipparch -140,Ptolemy/Ptolomeo/Ptolémée/Ptolemäus 140,Eudoxus/Eudoxo/Eudoxe/Eudoxos -360',
    middleEast: 'Alhazen 1015',
    easternEurope: 'Copernicus/Copérnico/Copernic/Kopernikus 1530',
    italy:
      'Galileo/Galilei/Galilée 1615,Torricelli 1643,Cassini 1675,Galvani 1785,Volta 1800,Fermi 1938',
    nordic:
      'Brahe 1585,Rømer/Roemer/Römer 1676,Oersted/Ørsted 1820,Celsius 1742,Bohr 1920,Rydberg 1888,Hertzsprung 1911',
    netherlands:
      'Huygens 1670,Snell 1621,Lorentz 1900,Waals 1880,Zeeman 1896,Oort 1950,Kuiper 1951,Lemaître 1930',
    britain:
      'Halley 1705,Hooke 1670,Newton 1690,Cavendish 1785,Faraday 1835,Herschel 1790,Thomas Young 1805,Joule 1845,Kelvin 1865,Maxwell 1865,Thomson 1897,Rayleigh 1890,Stokes 1855,Crookes 1880,Rutherford 1911,Chadwick 1932,Dirac 1930,Eddington 1920,Hawking 1980,Higgs 1964,Hoyle 1955,Penrose 1970,Bragg 1913,William Gilbert 1600,Tyndall 1865,Rankine 1855',
    france:
      'Mariotte 1676,Ampère 1822,Carnot 1824,Coulomb 1785,Fresnel 1820,Fizeau 1849,Léon Foucault 1851,Becquerel 1896,Curie 1903,Broglie 1924,Clapeyron 1834,Coriolis 1835,Arago 1825,Biot 1820,Messier 1775,Verrier 1846,Langevin 1915,Joliot-Curie 1934',
    germany:
      'Kepler 1610,Guericke 1654,Fahrenheit 1724,Fraunhofer 1814,Ohm 1827,Doppler 1842,Boltzmann 1880,Clausius 1855,Helmholtz 1860,Hertz 1888,Kirchhoff 1860,Röntgen/Roentgen 1895,Ernst Mach 1885,Einstein 1915,Heisenberg 1927,Meitner 1938,Pauli 1927,Planck 1905,Schrödinger 1926,Sommerfeld 1916,Max Born 1926,Schwarzschild 1916,Lenard 1905,Geiger 1912,Minkowski 1908,Balmer 1885,Bethe 1940,Zwicky 1935',
    russia:
      'Friedmann 1922,Landau 1945,Lenz 1834,Sakharov/Sájarov/Sacharow 1960',
    india: 'Chandrasekhar 1935,Raman 1928',
    unitedStates:
      'Michelson 1887,Morley 1887,Millikan 1910,Compton 1923,Gibbs 1878,Feynman 1960,Hubble 1929,Oppenheimer 1943,Gamow 1948,Penzias 1965,Gell-Mann 1964,John Wheeler 1960,Leavitt 1912,Sagan 1980,Shapley 1920,Slipher 1915,Tombaugh 1930,Bardeen 1955',
  },
  chemistry: {
    britain:
      'Boyle 1662,Dalton 1808,Davy 1810,Priestley 1774,Joseph Black 1760,Moseley 1913,Newlands 1865,Ramsay 1898,Soddy 1913,Thomas Graham 1835',
    france:
      'Lavoisier 1783,Gay-Lussac 1808,Joseph Proust 1799,Berthollet 1795,Berthelot 1870,Chatelier/Châtelier 1885,Raoult 1887,Jacques Charles 1787',
    italy: 'Avogadro 1811,Cannizzaro 1860',
    nordic:
      'Berzelius 1820,Scheele 1772,Arrhenius 1890,Brønsted/Bronsted 1923,Sørensen 1909,Alfred Nobel 1875',
    germany:
      'Wöhler/Wohler 1828,Kekulé 1865,Liebig 1840,Ostwald 1895,Bunsen 1860,Döbereiner 1829,Fritz Haber 1910,Nernst 1900,Otto Hahn 1938,Emil Fischer 1895,Lothar Meyer 1870,Hund 1927',
    russia:
      'Mendeleev/Mendeléyev/Mendeleïev/Mendelejew 1869,Lomonosov/Lomonossow 1750',
    unitedStates:
      'Pauling 1945,Gilbert Lewis 1916,Urey 1945,Seaborg 1945,Langmuir 1920',
  },
  earthScience: {
    britain: 'Hutton 1788,Lyell 1833,Lovelock 1975,Anning 1825,Hadley 1735',
    germany: 'Wegener 1915,Humboldt 1810,Köppen 1918,Agassiz 1845,Mohs 1812',
    nordic: 'Steno/Sténon 1669',
    netherlands: 'Mercator 1569',
    easternEurope: 'Milankovitch/Milanković 1930,Mohorovičić 1909',
    unitedStates: 'Charles Richter 1935,Harry Hess 1962',
  },
  lifeScience: {
    greece:
      'Galen/Galeno/Galien 170,Hippocrates/Hipócrates/Hippocrate/Hippokrates -410,Dioscorides/Dioscórides/Dioscoride 60',
    netherlands:
      'Leeuwenhoek 1680,Vesalius/Vesalio/Vésale 1543,Vries 1900,Beijerinck 1898,Tinbergen 1951,Ingenhousz 1779,Helmont 1630',
    italy: 'Malpighi 1665,Redi 1668,Spallanzani 1770,Golgi 1890',
    nordic: 'Linnaeus/Linneo/Linné 1753',
    france:
      'Buffon 1765,Cuvier 1810,Lamarck 1809,Broca 1861,Pasteur 1870,Monod 1961,Claude Bernard 1860,Charcot 1880,Laennec/Laënnec 1816,Yersin 1894,Calmette 1921,Ambroise Paré 1560,Montagnier 1983',
    spain: 'Cajal 1900,Servet/Servetus 1550,Ochoa 1959',
    germany:
      'Paracelsus/Paracelso/Paracelse 1530,Haeckel 1870,Koch 1882,Mendel 1865,Schleiden 1838,Schwann 1839,Semmelweis 1850,Virchow 1858,Weismann 1890,Wernicke 1874,Miescher 1869,Paul Ehrlich 1905,Behring 1895,Landsteiner 1905,Konrad Lorenz 1950,Hans Krebs 1937,Domagk 1935,Boveri 1902,Delbrück 1945,Chargaff 1950,Mayr 1950',
    russia:
      'Oparin/Oparine 1924,Ivanovsky/Ivanovski/Iwanowski 1892,Metchnikoff/Metschnikow 1890',
    britain:
      'William Harvey 1628,Jenner 1796,Darwin 1859,Wallace 1858,Huxley 1870,Lister 1867,Galton 1885,John Snow 1854,Nightingale 1858,Robert Brown 1830,Bateson 1905,Punnett 1910,Crick 1953,Rosalind Franklin 1952,Wilkins 1953,Fleming 1928,Florey 1941,Haldane 1930,Dawkins 1976,Goodall 1970,Sanger 1965,Tansley 1935,Frederick Griffith 1928,Hodgkin 1955,Sherrington 1906',
    unitedStates:
      'James Watson 1953,Thomas Morgan 1910,Oswald Avery 1944,Hershey 1952,Dobzhansky 1940,Margulis 1970,McClintock 1950,Meselson 1958,Salk 1955,Sabin 1960,Woese 1977,Whittaker 1969,Rachel Carson 1962,Stephen Gould 1980,Odum 1953,Melvin Calvin 1950,Stanley Miller 1953,Mullis 1985,Nirenberg 1961,Waksman 1943,Doudna 2012',
  },
  mathematics: {
    greece:
      'Diophantus/Diofanto/Diophante 250,Euclid/Euclides/Euclide/Euklid -300,Apollonius/Apolonio/Apollonios -210',
    middleEast: 'Al-Khwarizmi/Al-Juarismi/Al-Chwarizmi 820',
    india: 'Aryabhata 500,Brahmagupta 630,Ramanujan 1915',
    italy: 'Fibonacci 1202,Cardano/Cardan 1545,Tartaglia 1540,Peano 1890',
    france:
      'Fermat 1640,Viète 1590,Lagrange 1785,Laplace 1800,Legendre 1800,Moivre 1720,Monge 1795,Cauchy 1825,Fourier 1820,Galois 1831,Poincaré 1900,Lebesgue 1905,Mandelbrot 1975,Grothendieck 1962',
    germany:
      'Bernoulli 1720,Euler 1750,Gauss/Gauß 1815,Cantor 1880,Dedekind 1880,Hilbert 1905,Riemann 1857,Weierstrass/Weierstraß 1865,Dirichlet 1840,Gödel 1931,Noether 1920,Zermelo 1908',
    britain:
      'Napier 1614,Bayes 1760,Boole 1854,Venn 1880,Karl Pearson 1900,Ronald Fisher 1925,Wiles 1994',
    russia:
      'Kolmogorov/Kolmogorow 1940,Lobachevsky/Lobachevski/Lobatchevski 1830,Markov/Markow 1906',
    unitedStates: 'John Nash 1950',
  },
  computing: {
    britain:
      'Babbage 1835,Lovelace 1843,Turing 1942,Berners-Lee 1990,Codd 1970,Hoare 1970',
    germany: 'Zuse 1941,Wirth 1972',
    netherlands: 'Dijkstra 1968,Rossum 1991,Tanenbaum 1987',
    nordic: 'Torvalds 1991,Stroustrup 1985',
    unitedStates:
      'Neumann 1945,Shannon 1948,Norbert Wiener 1948,Hollerith 1890,Grace Hopper 1955,Backus 1957,John McCarthy 1958,Minsky 1965,Newell 1958,Engelbart 1968,Cerf 1974,Robert Kahn 1974,Tomlinson 1971,Knuth 1972,Ritchie 1972,Ken Thompson 1972,Gordon Moore 1965,Amdahl 1967,Stallman 1985,Wozniak 1977,Steve Jobs 1990,Bill Gates 1990,Zuckerberg 2008',
  },
  engineering: {
    germany:
      'Gutenberg 1450,Daimler 1886,Carl Benz/Karl Benz 1886,Rudolf Diesel 1895,Wernher Braun 1955,Oberth 1925,Lilienthal 1893',
    britain:
      'Newcomen 1712,James Watt 1775,Arkwright 1770,Hargreaves 1765,Stephenson 1825,Trevithick 1804,Bessemer 1856,Brunel 1845',
    france:
      'Vauban 1680,Papin 1690,Jacquard 1804,Montgolfier 1783,Daguerre 1839,Niépce 1826,Gustave Eiffel 1887,Lesseps 1865,Blériot 1909',
    italy: 'Marconi 1901',
    russia:
      'Korolev/Koroliov/Koroljow 1958,Tsiolkovsky/Tsiolkovski/Ziolkowski 1903',
    unitedStates:
      'Eli Whitney 1794,Fulton 1807,Samuel Morse 1840,Alexander Bell/Graham Bell 1876,Edison 1882,Tesla 1890,Westinghouse 1888,Henry Ford 1913,Goddard 1926',
  },
};
