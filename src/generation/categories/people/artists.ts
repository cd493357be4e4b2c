import type { PeopleByField } from './types';

export const ARTISTS: PeopleByField = {
  literature: {
    greece:
      'Homer/Homero/Homère -750,Hesiod/Hesíodo/Hésiode -700,Sappho/Safo -600,Aesop/Esopo/Ésope/Äsop -580,Pindar/Píndaro/Pindare -480,Aeschylus/Esquilo/Eschyle/Aischylos -475,Sophocles/Sófocles/Sophocle/Sophokles -440,Euripides/Eurípides/Euripide -430,Aristophanes/Aristófanes/Aristophane -410,Herodotus/Heródoto/Hérodote/Herodot -440,Thucydides/Tucídides/Thucydide/Thukydides -410,Xenophon/Jenofonte/Xénophon -380,Polybius/Polibio/Polybe/Polybios -150,Strabo/Estrabón/Strabon 10,Plutarch/Plutarco/Plutarque 100,Pausanias 160',
    rome: 'Plautus/Plauto/Plaute -200,Catullus/Catulo/Catulle/Catull -58,Virgil/Virgilio/Virgile/Vergil -25,Horaz -20,Livy/Livio/Tite-Live/Livius -10,Ovid/Ovidio/Ovide 5,Pliny/Plinio/Pline/Plinius 75,Tacitus 100,Suetonius/Suetonio/Suétone/Sueton 120',
    italy:
      'Dante/Alighieri 1310,Petrarch/Petrarca/Pétrarque 1345,Boccaccio/Boccace 1350,Ariosto/Arioste 1516,Pirandello 1921,Umberto Eco 1980',
    britain:
      'Chaucer 1390,Marlowe 1590,Shakespeare 1600,Milton 1660,Defoe 1719,Jonathan Swift 1726,William Blake 1795,Wordsworth 1805,Coleridge 1800,Austen 1813,Byron 1816,Keats 1819,Shelley 1818,Walter Scott 1820,Dickens 1850,Brontë 1847,Tennyson 1860,Oscar Wilde 1890,Kipling 1900,Yeats 1915,James Joyce 1922,Woolf 1927,Aldous Huxley 1932,Orwell 1945,Tolkien 1950,Beckett 1953',
    france:
      'Villon 1460,Rabelais 1535,Ronsard 1555,Bellay 1550,Corneille 1640,Molière 1665,Racine 1672,Boileau 1674,Perrault 1697,Marivaux 1730,Beaumarchais 1780,Chateaubriand 1810,Staël 1810,Lamartine 1825,Stendhal 1832,Musset 1835,Balzac 1838,Victor Hugo 1850,Dumas 1845,George Sand 1845,Baudelaire 1857,Flaubert 1860,Jules Verne 1872,Rimbaud 1872,Verlaine 1875,Mallarmé 1885,Zola 1882,Maupassant 1884,Apollinaire 1913,Proust 1915,Gide 1920,André Breton 1928,Éluard 1938,Malraux 1935,Saint-Exupéry 1940,Prévert 1946,Camus 1947,Ionesco 1955,Césaire 1950',
    spain:
      'Berceo 1240,Manrique 1476,Garcilaso 1532,Cervantes 1605,Góngora 1612,Lope Vega 1612,Quevedo 1625,Tirso 1625,Calderón 1640,Gracián 1648,Jovellanos 1790,Moratín 1800,Larra 1835,Espronceda 1838,Zorrilla 1845,Bécquer 1865,Galdós 1887,Clarín 1885,Bazán 1887,Baroja 1912,Azorín 1912,Valle-Inclán 1920,Machado 1915,Lorca 1931,Cernuda 1940,Delibes 1965',
    portugal: 'Camões/Camoens 1572,Pessoa 1920,Saramago 1995',
    latinAmerica:
      'Rubén Darío 1900,Gabriela Mistral 1935,Neruda 1945,Borges 1945,Rulfo 1955,Carpentier 1955,Cortázar 1963,Octavio Paz 1965,Márquez 1970,Llosa 1975',
    germany:
      'Gryphius 1650,Grimmelshausen 1668,Klopstock 1760,Lessing 1770,Wieland 1775,Goethe 1795,Schiller 1793,Hölderlin 1800,Novalis 1799,Schlegel 1800,Tieck 1805,Kleist 1808,Grimm 1825,Eichendorff 1826,Heine 1835,Büchner 1835,Fontane 1888,Gerhart Hauptmann 1895,Schnitzler 1905,Rilke 1912,Kafka 1916,Thomas Mann 1924,Hermann Hesse 1925,Döblin 1929,Musil 1930,Brecht 1938,Celan 1955,Dürrenmatt 1958,Max Frisch 1958,Böll 1965,Günter Grass 1965',
    russia:
      'Pushkin/Pouchkine/Puschkin 1830,Gogol/Gógol 1840,Dostoevsky/Dostoyevski/Dostoïevski/Dostojewski 1870,Tolstoy/Tolstói/Tolstoï/Tolstoi 1875,Chekhov/Chéjov/Tchekhov/Tschechow 1897,Solzhenitsyn/Soljenitsyne/Solschenizyn 1970',
    nordic: 'Andersen 1845,Ibsen 1880,Strindberg 1890',
    unitedStates:
      'Poe 1842,Hawthorne 1850,Melville 1851,Stowe 1852,Whitman 1860,Dickinson 1865,Twain 1884,Fitzgerald 1925,Hemingway 1935,Faulkner 1935,Steinbeck 1939,Hurston 1937,Toni Morrison 1987,Asimov 1955',
  },
  visualArt: {
    greece: 'Phidias/Fidias -440,Praxiteles/Praxíteles/Praxitèle -350',
    rome: 'Vitruvius/Vitruvio/Vitruve/Vitruv -25',
    italy:
      'Giotto 1310,Brunelleschi 1425,Ghiberti 1425,Donatello 1435,Masaccio 1426,Botticelli 1485,Verrocchio 1475,Vinci 1500,Bramante 1503,Michelangelo/Michel-Ange 1520,Raphael/Raffael 1512,Titian/Tiziano/Titien/Tizian 1540,Vasari 1555,Palladio 1562,Tintoretto/Tintoret 1570,Caravaggio/Caravage 1602,Bernini/Bernin 1645,Borromini 1645',
    netherlands:
      'Eyck 1432,Bruegel/Brueghel 1562,Rubens 1620,Rembrandt 1645,Vermeer 1663,Gogh 1888,Horta 1897,Velde 1905,Mondrian 1925,Magritte 1935',
    germany:
      'Dürer/Durero 1508,Cranach 1525,Holbein 1532,Schinkel 1825,Klimt 1903,Schiele 1914,Behrens 1909,Kandinsky/Kandinski 1918,Paul Klee 1925,Gropius 1925,Itten 1921,Moholy-Nagy 1926,Rohe 1935,Kollwitz 1920,Beuys 1970',
    spain:
      'Greco 1595,Zurbarán 1635,Velázquez 1645,Murillo 1662,Goya 1802,Sorolla 1905,Gaudí/Gaudi 1903,Picasso 1925,Miró 1940,Dalí 1940,Buñuel 1950',
    france:
      'Poussin 1640,Watteau 1715,Fragonard 1770,Ingres 1825,Géricault 1819,Delacroix 1835,Courbet 1855,Manet 1868,Degas 1880,Monet 1885,Renoir 1882,Pissarro 1880,Cézanne 1890,Seurat 1886,Gauguin 1891,Rodin 1890,Toulouse-Lautrec 1893,Matisse 1915,Braque 1912,Duchamp 1917,Chagall 1930,Corbusier 1935',
    britain:
      'Hogarth 1740,William Turner 1825,William Morris 1878,Mackintosh 1902',
    nordic: 'Munch 1897',
    latinAmerica: 'Diego Rivera 1932,Kahlo 1940',
    unitedStates:
      'Frank Wright 1925,Pollock 1950,Rothko 1957,Warhol 1965,Lichtenstein 1965',
  },
  music: {
    italy:
      'Palestrina 1570,Monteverdi 1615,Vivaldi 1720,Rossini 1820,Paganini 1825,Verdi 1862,Puccini 1902',
    germany:
      'Bach 1725,Händel/Haendel 1730,Telemann 1730,Haydn 1785,Mozart 1784,Beethoven 1808,Schubert 1823,Mendelssohn 1838,Schumann 1842,Wagner 1862,Brahms 1875,Bruckner 1880,Mahler 1900,Schönberg/Schoenberg 1920',
    france:
      'Lully 1675,Rameau 1740,Berlioz 1840,Offenbach 1865,Bizet 1873,Debussy 1902,Ravel 1915',
    britain: 'Purcell 1688,Britten 1950,Lennon 1968',
    easternEurope: 'Chopin 1838,Liszt 1853,Dvořák 1888,Bartók 1925',
    russia:
      'Tchaikovsky/Chaikovski/Tchaïkovski/Tschaikowski 1880,Stravinsky/Stravinski/Strawinsky 1920,Prokofiev/Prokofjew 1935,Shostakovich/Chostakovitch/Schostakowitsch 1945',
    unitedStates:
      'Gershwin 1928,Louis Armstrong 1935,Ellington 1940,Miles Davis 1960,Presley 1960,Bob Dylan 1966',
  },
};
