import type { Contemporaries } from './types';

/** Shared by all languages, so each name is listed in all four spellings. */
export const FAMOUS_PEOPLE: readonly Contemporaries[] = [
  {
    field: 'philosophy',
    year: -400,
    surnames:
      'Anaxagoras,Anaxágoras,Anaxagore,Anaximander,Anaximandro,Anaximandre,Anaximenes,Anaxímenes,Aristotle,Aristóteles,Aristote,Aristoteles,Confucius,Confucio,Konfuzius,Democritus,Demócrito,Démocrite,Demokrit,Diogenes,Diógenes,Diogène,Empedocles,Empédocles,Empédocle,Empedokles,Epicurus,Epicuro,Épicure,Epikur,Gorgias,Heraclitus,Heráclito,Héraclite,Heraklit,Laozi,Leucippus,Leucipo,Leucippe,Leukipp,Parmenides,Parménides,Parménide,Plato,Platón,Platon,Protagoras,Protágoras,Pythagoras,Pitágoras,Pythagore,Socrates,Sócrates,Socrate,Sokrates,Thales,Thalès,Theophrastus,Teofrasto,Théophraste,Theophrast,Zeno,Zenón,Zénon,Zenon',
  },
  {
    field: 'philosophy',
    year: 100,
    surnames:
      'Augustine,Augustinus,Boethius,Boecio,Boèce,Cicero,Cicerón,Cicéron,Epictetus,Epicteto,Épictète,Epiktet,Lucretius,Lucrecio,Lucrèce,Lukrez,Plotinus,Plotino,Plotin,Seneca,Séneca,Sénèque',
  },
  {
    field: 'philosophy',
    year: 1200,
    surnames:
      'Abelard,Abelardo,Abélard,Aquinas,Aquino,Aquin,Averroes,Averroès,Avicenna,Avicena,Avicenne,Maimonides,Maimónides,Maïmonide,Ockham,Scotus',
  },
  {
    field: 'philosophy',
    year: 1630,
    surnames:
      'Bacon,Bodin,Descartes,Erasmus,Erasmo,Érasme,Grotius,Hobbes,Leibniz,Locke,Machiavelli,Maquiavelo,Machiavel,Malebranche,Montaigne,Pascal,Pufendorf,Spinoza',
  },
  {
    field: 'philosophy',
    year: 1760,
    surnames:
      'Beccaria,Bentham,Berkeley,Burke,Condillac,Condorcet,Diderot,Herder,Hume,Kant,Montesquieu,Rousseau,Voltaire,Wollstonecraft',
  },
  {
    field: 'philosophy',
    year: 1850,
    surnames:
      'Bakunin,Bakounine,Dilthey,Engels,Feuerbach,Fichte,Frege,Hegel,Kierkegaard,Marx,Mill,Nietzsche,Peirce,Proudhon,Schelling,Schopenhauer,Tocqueville',
  },
  {
    field: 'philosophy',
    year: 1950,
    surnames:
      'Adorno,Arendt,Beauvoir,Bergson,Carnap,Deleuze,Derrida,Dewey,Foucault,Gadamer,Gettier,Gramsci,Habermas,Heidegger,Horkheimer,Husserl,Jaspers,Kripke,Kuhn,Levinas,Marcuse,Merleau-Ponty,Nozick,Popper,Quine,Rawls,Ricœur,Russell,Sartre,Searle,Unamuno,Wittgenstein',
  },
  {
    field: 'physicalScience',
    year: -200,
    surnames:
      'Archimedes,Arquímedes,Archimède,Aristarchus,Aristarco,Aristarque,Aristarch,Eratosthenes,Eratóstenes,Ératosthène,Hipparchus,Hiparco,Hipparque,Hipparch,Ptolemy,Ptolomeo,Ptolémée,Ptolemäus',
  },
  {
    field: 'physicalScience',
    year: 1640,
    surnames:
      'Boyle,Brahe,Cassini,Copernicus,Copérnico,Copernic,Kopernikus,Galileo,Galilei,Galilée,Halley,Hooke,Huygens,Kepler,Mariotte,Newton,Torricelli',
  },
  {
    field: 'physicalScience',
    year: 1800,
    surnames:
      'Ampère,Avogadro,Berzelius,Carnot,Cavendish,Coulomb,Dalton,Davy,Faraday,Fraunhofer,Fresnel,Galvani,Gay-Lussac,Herschel,Hutton,Lavoisier,Lyell,Oersted,Ørsted,Priestley,Scheele,Volta,Wöhler',
  },
  {
    field: 'physicalScience',
    year: 1880,
    surnames:
      'Arrhenius,Becquerel,Boltzmann,Clausius,Curie,Edison,Helmholtz,Hertz,Joule,Kekulé,Kelvin,Kirchhoff,Liebig,Lorentz,Maxwell,Mendeleev,Mendeléyev,Mendeleïev,Mendelejew,Michelson,Ostwald,Röntgen,Tesla,Thomson',
  },
  {
    field: 'physicalScience',
    year: 1930,
    surnames:
      'Bohr,Broglie,Brønsted,Chadwick,Dirac,Einstein,Fermi,Feynman,Hawking,Heisenberg,Higgs,Hubble,Lemaître,Meitner,Millikan,Oppenheimer,Pauli,Pauling,Planck,Rutherford,Schrödinger,Sommerfeld,Wegener',
  },
  {
    field: 'lifeScience',
    year: -100,
    surnames:
      'Galen,Galeno,Galien,Hippocrates,Hipócrates,Hippocrate,Hippokrates',
  },
  {
    field: 'lifeScience',
    year: 1650,
    surnames:
      'Harvey,Leeuwenhoek,Malpighi,Paracelsus,Paracelso,Paracelse,Redi,Vesalius,Vesalio,Vésale',
  },
  {
    field: 'lifeScience',
    year: 1780,
    surnames:
      'Buffon,Cuvier,Humboldt,Jenner,Lamarck,Linnaeus,Linneo,Linné,Spallanzani',
  },
  {
    field: 'lifeScience',
    year: 1870,
    surnames:
      'Broca,Cajal,Darwin,Golgi,Haeckel,Huxley,Koch,Lister,Mendel,Pasteur,Schleiden,Schwann,Semmelweis,Virchow,Wallace,Weismann,Wernicke',
  },
  {
    field: 'lifeScience',
    year: 1950,
    surnames:
      'Chargaff,Crick,Dawkins,Delbrück,Dobzhansky,Fleming,Landsteiner,Margulis,Mayr,McClintock,Meselson,Monod,Salk,Tinbergen,Wilkins',
  },
  {
    field: 'mathematics',
    year: -200,
    surnames: 'Diophantus,Diofanto,Diophante,Euclid,Euclides,Euclide,Euklid',
  },
  {
    field: 'mathematics',
    year: 1720,
    surnames: 'Bayes,Bernoulli,Euler,Fermat,Lagrange,Laplace,Legendre',
  },
  {
    field: 'mathematics',
    year: 1860,
    surnames:
      'Babbage,Boole,Cantor,Cauchy,Dedekind,Fourier,Galois,Gauss,Gauß,Hilbert,Lovelace,Poincaré,Riemann,Weierstrass',
  },
  {
    field: 'mathematics',
    year: 1960,
    surnames:
      'Berners-Lee,Cerf,Codd,Dijkstra,Gödel,Knuth,Kolmogorov,Mandelbrot,Noether,Ritchie,Shannon,Stallman,Torvalds,Turing,Wozniak,Zuse',
  },
  {
    field: 'psychology',
    year: 1930,
    surnames:
      'Adler,Ainsworth,Allport,Asch,Bandura,Binet,Bowlby,Bruner,Cattell,Ebbinghaus,Erikson,Eysenck,Festinger,Freud,Herzberg,Horney,Jung,Kahneman,Kohlberg,Lacan,Lewin,Loftus,Maslow,Milgram,Mischel,Pavlov,Pawlow,Piaget,Rogers,Seligman,Skinner,Thorndike,Titchener,Tolman,Vygotsky,Vygotski,Wygotski,Wertheimer,Wundt,Zimbardo',
  },
  {
    field: 'economics',
    year: 1790,
    surnames: 'Bastiat,Malthus,Quesnay,Ricardo,Smith,Turgot',
  },
  {
    field: 'economics',
    year: 1930,
    surnames:
      'Böhm-Bawerk,Coase,Friedman,Galbraith,Hayek,Jevons,Keynes,Krugman,Menger,Mises,Pareto,Pigou,Piketty,Rothbard,Samuelson,Schumpeter,Solow,Stiglitz,Veblen,Walras',
  },
  {
    field: 'sociology',
    year: 1920,
    surnames:
      'Bauman,Boas,Bourdieu,Comte,Cooley,Durkheim,Giddens,Goffman,Lévi-Strauss,Luhmann,Malinowski,Martineau,Mauss,Mead,Merton,Parsons,Simmel,Spencer,Tönnies,Weber',
  },
  {
    field: 'politics',
    year: -400,
    surnames:
      'Cleisthenes,Clístenes,Clisthène,Kleisthenes,Darius,Darío,Dareios,Hammurabi,Leonidas,Leónidas,Léonidas,Pericles,Périclès,Perikles,Ramses,Ramsés,Ramsès,Solon,Solón,Themistocles,Temístocles,Thémistocle,Themistokles,Tutankhamun,Tutankamón,Toutânkhamon,Tutanchamun,Xerxes,Jerjes,Xerxès',
  },
  {
    field: 'politics',
    year: 50,
    surnames:
      'Attila,Atila,Augustus,Caesar,César,Cäsar,Caligula,Calígula,Cleopatra,Cléopâtre,Kleopatra,Constantine,Constantino,Constantin,Konstantin,Diocletian,Diocleciano,Dioclétien,Diokletian,Hadrian,Hadrien,Hannibal,Aníbal,Nero,Nerón,Néron,Pompey,Pompeyo,Pompée,Pompeius,Spartacus,Espartaco,Sulla,Theodosius,Teodosio,Théodose,Tiberius,Tiberio,Tibère,Trajan,Trajano,Vercingetorix,Vercingétorix',
  },
  {
    field: 'politics',
    year: 900,
    surnames:
      'Barbarossa,Barbarroja,Barberousse,Charlemagne,Carlomagno,Clovis,Clodoveo,Chlodwig,Justinian,Justiniano,Justinien,Saladin,Saladino',
  },
  {
    field: 'politics',
    year: 1600,
    surnames:
      'Atahualpa,Colbert,Cromwell,Mazarin,Mazarino,Moctezuma,Montezuma,Richelieu,Wallenstein',
  },
  {
    field: 'politics',
    year: 1795,
    surnames:
      'Bolívar,Bonaparte,Danton,Desmoulins,Hamilton,Jefferson,Lafayette,Madison,Marat,Metternich,Mirabeau,Napoleon,Napoleón,Napoléon,Necker,Robespierre,Saint-Just,Sieyès,Talleyrand',
  },
  {
    field: 'politics',
    year: 1870,
    surnames:
      'Bismarck,Cavour,Disraeli,Gambetta,Garibaldi,Gladstone,Jaurès,Juárez,Lincoln,Mazzini,Thiers',
  },
  {
    field: 'politics',
    year: 1935,
    surnames:
      'Atatürk,Azaña,Chamberlain,Churchill,Clemenceau,Daladier,Ebert,Franco,Gandhi,Goebbels,Himmler,Hindenburg,Hitler,Lenin,Lénine,Mussolini,Pétain,Roosevelt,Stalin,Staline,Stresemann,Trotsky,Trotski,Trotzki,Truman',
  },
  {
    field: 'politics',
    year: 1975,
    surnames:
      'Adenauer,Allende,Brandt,Brezhnev,Brézhnev,Brejnev,Breschnew,Castro,Chirac,Eisenhower,Gorbachev,Gorbachov,Gorbatchev,Gorbatschow,Honecker,Kennedy,Khrushchev,Jrushchov,Khrouchtchev,Chruschtschow,Mandela,Mao,Merkel,Mitterrand,Nasser,Nehru,Nixon,Obama,Perón,Pinochet,Pompidou,Reagan,Thatcher,Tito,Ulbricht,Yeltsin,Eltsine,Jelzin',
  },
  {
    field: 'religion',
    year: 1500,
    surnames:
      'Calvin,Calvino,Hus,Loyola,Luther,Lutero,Melanchthon,Müntzer,Savonarola,Savonarole,Wycliffe,Wyclif,Zwingli,Zuinglio',
  },
  {
    field: 'exploration',
    year: 1520,
    surnames:
      'Almagro,Balboa,Cabot,Cabral,Cartier,Champlain,Columbus,Colón,Colomb,Kolumbus,Cortés,Elcano,Magellan,Magallanes,Pizarro,Vespucci,Vespucio',
  },
  {
    field: 'literature',
    year: -300,
    surnames:
      'Aeschylus,Esquilo,Eschyle,Aischylos,Aristophanes,Aristófanes,Aristophane,Euripides,Eurípides,Euripide,Herodotus,Heródoto,Hérodote,Herodot,Hesiod,Hesíodo,Hésiode,Homer,Homero,Homère,Ovid,Ovidio,Ovide,Plutarch,Plutarco,Plutarque,Sophocles,Sófocles,Sophocle,Sophokles,Tacitus,Thucydides,Tucídides,Thucydide,Thukydides,Virgil,Virgilio,Virgile,Vergil',
  },
  {
    field: 'literature',
    year: 1330,
    surnames: 'Boccaccio,Boccace,Chaucer,Dante,Petrarch,Petrarca,Pétrarque',
  },
  {
    field: 'literature',
    year: 1620,
    surnames:
      'Boileau,Calderón,Cervantes,Corneille,Garcilaso,Góngora,Grimmelshausen,Gryphius,Marlowe,Milton,Molière,Quevedo,Rabelais,Racine,Ronsard,Shakespeare',
  },
  {
    field: 'literature',
    year: 1800,
    surnames:
      'Austen,Beaumarchais,Büchner,Byron,Chateaubriand,Coleridge,Eichendorff,Goethe,Heine,Hölderlin,Keats,Kleist,Lamartine,Lessing,Marivaux,Novalis,Schiller,Shelley,Wordsworth',
  },
  {
    field: 'literature',
    year: 1870,
    surnames:
      'Balzac,Baudelaire,Bécquer,Chekhov,Chéjov,Tchekhov,Tschechow,Dickens,Dickinson,Dostoevsky,Dostoyevski,Dostoïevski,Dostojewski,Flaubert,Fontane,Galdós,Ibsen,Mallarmé,Maupassant,Poe,Rimbaud,Stendhal,Tolstoy,Tolstói,Tolstoï,Tolstoi,Twain,Verlaine,Whitman,Zola',
  },
  {
    field: 'literature',
    year: 1940,
    surnames:
      'Apollinaire,Beckett,Böll,Borges,Brecht,Camus,Cortázar,Dürrenmatt,Faulkner,Hemingway,Ionesco,Kafka,Lorca,Machado,Malraux,Neruda,Orwell,Rilke,Steinbeck,Woolf',
  },
  {
    field: 'visualArt',
    year: 1550,
    surnames:
      'Bernini,Botticelli,Bruegel,Brunelleschi,Caravaggio,Caravage,Cranach,Donatello,Dürer,Durero,Giotto,Holbein,Michelangelo,Michel-Ange,Murillo,Raphael,Raffael,Rembrandt,Rubens,Titian,Tiziano,Titien,Tizian,Velázquez,Vermeer,Zurbarán',
  },
  {
    field: 'visualArt',
    year: 1890,
    surnames:
      'Braque,Cézanne,Chagall,Courbet,Dalí,Degas,Delacroix,Duchamp,Gaudí,Gauguin,Goya,Gropius,Kandinsky,Klimt,Magritte,Manet,Matisse,Miró,Mondrian,Monet,Picasso,Pissarro,Pollock,Renoir,Rodin,Warhol',
  },
  {
    field: 'music',
    year: 1740,
    surnames:
      'Bach,Beethoven,Händel,Haendel,Haydn,Lully,Monteverdi,Mozart,Purcell,Telemann,Vivaldi',
  },
  {
    field: 'music',
    year: 1870,
    surnames:
      'Bartók,Berlioz,Bizet,Brahms,Bruckner,Chopin,Debussy,Liszt,Mahler,Mendelssohn,Puccini,Ravel,Rossini,Schönberg,Schubert,Schumann,Stravinsky,Strawinsky,Tchaikovsky,Tchaïkovski,Tschaikowski,Verdi,Wagner',
  },
];
