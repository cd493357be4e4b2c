import type { PeopleByField } from './types';

export const ARTISTS: PeopleByField = {
  literature: {
    africa: 'Achebe 1958,Soyinka 1975',
    britain:
      'Chaucer 1390,Malory 1470,Marlowe 1590,Spenser 1590,Shakespeare 1600,Ben Jonson 1610,John Donne 1615,Milton 1660,Dryden 1680,Defoe 1719,Alexander Pope 1725,Jonathan Swift 1726,Henry Fielding 1749,Samuel Johnson 1760,Laurence Sterne 1762,William Blake 1795,Coleridge 1800,Wordsworth 1805,Austen 1813,Byron 1816,Shelley 1818,Keats 1819,Walter Scott 1820,Brontë 1847,Thackeray 1848,Dickens 1850,Ruskin 1860,Tennyson 1860,George Eliot 1868,Lewis Carroll 1868,Robert Stevenson 1885,Thomas Hardy 1885,Oscar Wilde 1890,Arthur Doyle 1900,Kipling 1900,Joseph Conrad 1902,Bernard Shaw 1910,Yeats 1915,James Joyce 1922,Woolf 1927,Aldous Huxley 1932,Agatha Christie 1940,Auden 1940,Orwell 1945,Tolkien 1950,Beckett 1953,Golding 1954,Rushdie 1990,Rowling 2002',
    france:
      'Villon 1460,Marot 1535,Rabelais 1535,Bellay 1550,Ronsard 1555,Corneille 1640,Molière 1665,Rochefoucauld 1665,Racine 1672,Boileau 1674,Sévigné 1675,Perrault 1697,Fénelon 1699,Marivaux 1730,Beaumarchais 1780,Laclos 1782,Sade 1790,Chateaubriand 1810,Staël 1810,Lamartine 1825,Stendhal 1832,Musset 1835,Vigny 1835,Balzac 1838,Dumas 1845,George Sand 1845,Mérimée 1845,Nerval 1850,Victor Hugo 1850,Baudelaire 1857,Flaubert 1860,Jules Verne 1872,Rimbaud 1872,Daudet 1875,Verlaine 1875,Zola 1882,Maupassant 1884,Mallarmé 1885,Rostand 1897,Apollinaire 1913,Proust 1915,Claudel 1920,Gide 1920,Tzara 1920,Paul Valéry 1925,André Breton 1928,Cocteau 1935,Malraux 1935,Éluard 1938,Giono 1940,Louis Aragon 1940,Saint-Exupéry 1940,Anouilh 1945,Prévert 1946,Camus 1947,Césaire 1950,Vian 1950,Ionesco 1955,Queneau 1955,Yourcenar 1955,Duras 1965,Perec 1972,Ernaux 2000',
    germany:
      'Eschenbach 1205,Vogelweide 1210,Opitz 1625,Gryphius 1650,Grimmelshausen 1668,Gottsched 1735,Klopstock 1760,Lessing 1770,Wieland 1775,Schiller 1793,Goethe 1795,Novalis 1799,Hölderlin 1800,Schlegel 1800,Tieck 1805,Kleist 1808,Clemens Brentano 1810,Grimm 1825,Eichendorff 1826,Büchner 1835,Grillparzer 1835,Heine 1835,Droste-Hülshoff 1842,Mörike 1845,Gottfried Keller 1870,Theodor Storm 1875,Fontane 1888,Gerhart Hauptmann 1895,Wedekind 1900,Schnitzler 1905,Hofmannsthal 1910,Rilke 1912,Trakl 1913,Kafka 1916,Heinrich Mann 1918,Thomas Mann 1924,Hermann Hesse 1925,Tucholsky 1927,Döblin 1929,Gottfried Benn 1930,Musil 1930,Stefan Zweig 1930,Kästner 1932,Brecht 1938,Seghers 1942,Borchert 1947,Celan 1955,Dürrenmatt 1958,Max Frisch 1958,Ingeborg Bachmann 1960,Böll 1965,Günter Grass 1965,Christa Wolf 1975,Handke 1980,Jelinek 1995',
    greece:
      'Homer/Homero/Homère -750,Hesiod/Hesíodo/Hésiode -700,Sappho/Safo -600,Aesop/Esopo/Ésope/Äsop -580,Pindar/Píndaro/Pindare -480,Aeschylus/Esquilo/Eschyle/Aischylos -475,Herodotus/Heródoto/Hérodote/Herodot -440,Sophocles/Sófocles/Sophocle/Sophokles -440,Euripides/Eurípides/Euripide -430,Aristophanes/Aristófanes/Aristophane -410,Thucydides/Tucídides/Thucydide/Thukydides -410,Xenophon/Jenofonte/Xénophon -380,Menander/Menandro/Ménandre -305,Polybius/Polibio/Polybe/Polybios -150,Diodorus/Diodoro/Diodore/Diodor -40,Strabo/Estrabón/Strabon 10,Josephus/Josefo/Josèphe 85,Plutarch/Plutarco/Plutarque 100,Pausanias 160',
    india: 'Tagore 1913',
    italy:
      'Dante/Alighieri 1310,Petrarch/Petrarca/Pétrarque 1345,Boccaccio/Boccace 1350,Ariosto/Arioste 1516,Tasso 1580,Goldoni 1755,Leopardi 1825,Manzoni 1830,Pirandello 1921,Primo Levi 1960,Italo Calvino 1965,Umberto Eco 1980',
    latinAmerica:
      'Rubén Darío 1900,Horacio Quiroga 1918,Huidobro 1925,César Vallejo 1930,Gabriela Mistral 1935,Borges 1945,Neruda 1945,Miguel Asturias 1950,Carpentier 1955,Rulfo 1955,Onetti 1960,Sabato/Sábato 1961,Cortázar 1963,Octavio Paz 1965,Benedetti 1970,Carlos Fuentes 1970,Márquez 1970,Llosa 1975,Isabel Allende 1990,Bolaño 1998',
    nordic: 'Andersen 1845,Ibsen 1880,Strindberg 1890',
    portugal: 'Camões/Camoens 1572,Pessoa 1920,Saramago 1995',
    rome: 'Plautus/Plauto/Plaute -200,Catullus/Catulo/Catulle/Catull -58,Sallust/Salustio/Salluste -42,Virgil/Virgilio/Virgile/Vergil -25,Horaz -20,Livy/Livio/Tite-Live/Livius -10,Ovid/Ovidio/Ovide 5,Petronius/Petronio/Pétrone 60,Pliny/Plinio/Pline/Plinius 75,Quintilian/Quintiliano/Quintilien 85,Tacitus 100,Juvenal/Juvénal 110,Suetonius/Suetonio/Suétone/Sueton 120,Apuleius/Apuleyo/Apulée 160',
    russia:
      'Pushkin/Pouchkine/Puschkin 1830,Gogol/Gógol 1840,Turgenev/Turguénev/Tourgueniev/Turgenjew 1862,Dostoevsky/Dostoyevski/Dostoïevski/Dostojewski 1870,Tolstoy/Tolstói/Tolstoï/Tolstoi 1875,Chekhov/Chéjov/Tchekhov/Tschechow 1897,Gorky/Gorki 1905,Mayakovsky/Maïakovski 1922,Pasternak 1950,Nabokov 1955,Solzhenitsyn/Soljenitsyne/Solschenizyn 1970',
    spain:
      'Berceo 1240,Manrique 1476,Fernando Rojas 1499,Boscán 1530,Garcilaso 1532,Mateo Alemán 1599,Cervantes 1605,Góngora 1612,Lope Vega 1612,Quevedo 1625,Tirso 1625,Calderón 1640,Gracián 1648,Cadalso 1775,Jovellanos 1790,Moratín 1800,Larra 1835,Espronceda 1838,Zorrilla 1845,Bécquer 1865,Rosalía Castro 1875,Juan Valera 1880,Clarín 1885,Pereda 1885,Bazán 1887,Galdós 1887,Benavente 1910,Azorín 1912,Baroja 1912,Machado 1915,Valle-Inclán 1920,Juan Jiménez 1925,Lorca 1931,Jorge Guillén 1935,Pedro Salinas 1935,Rafael Alberti 1935,Miguel Hernández 1937,Cernuda 1940,Aleixandre 1945,Laforet 1945,Camilo Cela 1955,Matute 1960,Delibes 1965',
    unitedStates:
      'Washington Irving 1820,Poe 1842,Hawthorne 1850,Melville 1851,Stowe 1852,Longfellow 1855,Whitman 1860,Dickinson 1865,Twain 1884,Henry James 1890,Upton Sinclair 1906,Eliot 1925,Ezra Pound 1925,Fitzgerald 1925,Robert Frost 1925,Langston Hughes 1930,Faulkner 1935,Hemingway 1935,Hurston 1937,Steinbeck 1939,Arthur Miller 1950,Salinger 1951,Bradbury 1953,Asimov 1955,Kerouac 1957,James Baldwin 1962,Plath 1962,Angelou 1970,Atwood 1985,Toni Morrison 1987',
  },
  visualArt: {
    britain:
      'Christopher Wren 1690,Hogarth 1740,Gainsborough 1775,John Constable 1821,William Turner 1825,William Morris 1878,Mackintosh 1902,Chaplin 1930,Henry Moore 1950,Hitchcock 1955,Hockney 1975',
    france:
      'Poussin 1640,Mansart 1685,Watteau 1715,Chardin 1745,Fragonard 1770,Géricault 1819,Ingres 1825,Delacroix 1835,Corot 1855,Courbet 1855,Daumier 1855,Viollet-le-Duc 1860,Carpeaux 1868,Manet 1868,Charles Garnier 1870,Sisley 1878,Bartholdi 1880,Degas 1880,Morisot 1880,Pissarro 1880,Renoir 1882,Monet 1885,Seurat 1886,Cézanne 1890,Rodin 1890,Gauguin 1891,Toulouse-Lautrec 1893,Signac 1895,Guimard 1900,Méliès 1902,Derain 1908,Braque 1912,Delaunay 1915,Matisse 1915,Duchamp 1917,Brancusi 1920,Chagall 1930,Corbusier 1935,Godard 1965,Truffaut 1965',
    germany:
      'Dürer/Durero 1508,Grünewald 1515,Cranach 1525,Holbein 1532,Caspar Friedrich 1818,Schinkel 1825,Otto Wagner 1900,Olbrich 1902,Klimt 1903,Behrens 1909,Adolf Loos 1910,Franz Marc 1912,Schiele 1914,Nolde 1915,Kandinsky/Kandinski 1918,Kokoschka 1920,Kollwitz 1920,Itten 1921,Feininger 1922,Bruno Taut 1925,Gropius 1925,Otto Dix 1925,Paul Klee 1925,Schlemmer 1925,Moholy-Nagy 1926,Fritz Lang 1927,Max Ernst 1930,Albers 1935,Marcel Breuer 1935,Riefenstahl 1935,Rohe 1935,Beuys 1970',
    greece:
      'Phidias/Fidias -440,Polykleitos/Policleto/Polyclète/Polyklet -440,Praxiteles/Praxíteles/Praxitèle -350,Lysippos/Lisipo/Lysippe -330',
    italy:
      'Cimabue 1285,Giotto 1310,Brunelleschi 1425,Ghiberti 1425,Masaccio 1426,Donatello 1435,Fra Angelico 1440,Uccello 1450,Mantegna 1475,Verrocchio 1475,Botticelli 1485,Vinci 1500,Bramante 1503,Giorgione 1505,Raphael/Raffael 1512,Michelangelo/Michel-Ange 1520,Correggio 1525,Titian/Tiziano/Titien/Tizian 1540,Cellini 1545,Vasari 1555,Palladio 1562,Tintoretto/Tintoret 1570,Veronese/Véronèse 1570,Caravaggio/Caravage 1602,Gentileschi 1625,Bernini/Bernin 1645,Borromini 1645,Canaletto 1740,Tiepolo 1745,Canova 1800,Marinetti 1910,Chirico 1915,Giacometti 1950,Fellini 1962',
    latinAmerica:
      'Diego Rivera 1932,Kahlo 1940,Siqueiros 1940,Niemeyer 1958,Botero 1985',
    netherlands:
      'Eyck 1432,Weyden 1445,Hieronymus Bosch 1500,Bruegel/Brueghel 1562,Rubens 1620,Dyck 1630,Frans Hals 1635,Rembrandt 1645,Vermeer 1663,Gogh 1888,Horta 1897,Velde 1905,Rietveld 1924,Mondrian 1925,Magritte 1935,Escher 1950',
    nordic: 'Munch 1897',
    rome: 'Vitruvius/Vitruvio/Vitruve/Vitruv -25',
    russia: 'Malevich/Malevitch/Malewitsch 1915,Tatlin 1920,Eisenstein 1926',
    spain:
      'Greco 1595,Zurbarán 1635,Velázquez 1645,Murillo 1662,Goya 1802,Gaudí/Gaudi 1903,Sorolla 1905,Picasso 1925,Dalí 1940,Miró 1940,Buñuel 1950,Tàpies 1965,Chillida 1975,Almodóvar 1998',
    unitedStates:
      "Cassatt 1890,Frank Wright 1925,O'Keeffe 1930,Edward Hopper 1940,Walt Disney 1945,Pollock 1950,Kooning 1955,Rothko 1957,Lichtenstein 1965,Warhol 1965,Kubrick 1970,Basquiat 1983,Spielberg 1990,Gehry 1997",
  },
  music: {
    britain:
      'Purcell 1688,Elgar 1905,Britten 1950,Lennon 1968,McCartney 1968,Bowie 1977',
    easternEurope:
      'Chopin 1838,Liszt 1853,Smetana 1872,Dvořák 1888,Janáček 1915,Bartók 1925',
    france:
      'Machaut 1360,Lully 1675,Couperin 1715,Rameau 1740,Berlioz 1840,Gounod 1860,Offenbach 1865,Bizet 1873,Saint-Saëns 1880,Massenet 1890,Fauré 1895,Debussy 1902,Satie 1905,Ravel 1915,Poulenc 1940,Messiaen 1950,Piaf 1950,Boulez 1965',
    germany:
      'Heinrich Schütz 1640,Bach 1725,Händel/Haendel 1730,Telemann 1730,Gluck 1770,Mozart 1784,Haydn 1785,Beethoven 1808,Carl Weber 1821,Schubert 1823,Mendelssohn 1838,Meyerbeer 1840,Schumann 1842,Wagner 1862,Johann Strauss/Johann Strauß 1870,Brahms 1875,Bruckner 1880,Mahler 1900,Richard Strauss 1910,Schönberg/Schoenberg 1920,Alban Berg 1925,Webern 1925,Kurt Weill 1930,Hindemith 1935,Orff 1937,Stockhausen 1960',
    italy:
      'Palestrina 1570,Monteverdi 1615,Corelli 1700,Vivaldi 1720,Scarlatti 1725,Pergolesi 1733,Salieri 1790,Rossini 1820,Paganini 1825,Donizetti 1835,Verdi 1862,Puccini 1902',
    nordic: 'Grieg 1878,Sibelius 1905',
    russia:
      'Mussorgsky/Moussorgski/Mussorgski 1874,Tchaikovsky/Chaikovski/Tchaïkovski/Tschaikowski 1880,Rimsky-Korsakov/Rimski-Korsakov 1888,Rachmaninoff/Rachmaninov 1910,Stravinsky/Stravinski/Strawinsky 1920,Prokofiev/Prokofjew 1935,Shostakovich/Chostakovitch/Schostakowitsch 1945',
    spain: 'Albéniz 1900,Manuel Falla 1920',
    unitedStates:
      'Scott Joplin 1902,Gershwin 1928,Louis Armstrong 1935,Ellington 1940,Copland 1942,Charlie Parker 1948,John Cage 1955,Leonard Bernstein 1960,Miles Davis 1960,Presley 1960,Coltrane 1962,Bob Dylan 1966,Aretha Franklin 1968,Hendrix 1968,Michael Jackson 1985',
  },
};
