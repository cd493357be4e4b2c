import type { PeopleByField } from './types';

export const THINKERS: PeopleByField = {
  philosophy: {
    britain:
      'Erigena/Eriugena 860,Anselm/Anselmo/Anselme 1080,Roger Bacon 1265,Scotus/Escoto 1300,Ockham 1325,Thomas More/Tomás Moro/Thomas Morus 1516,Francis Bacon 1610,Hobbes 1651,Locke 1689,Samuel Clarke 1710,Shaftesbury 1710,Mandeville 1714,George Berkeley 1715,Hutcheson 1730,Hume 1750,Blackstone 1765,Adam Ferguson 1767,Thomas Reid 1770,Bentham 1790,Burke 1790,Wollstonecraft 1792,Godwin 1793,Robert Owen 1820,Whewell 1840,Mill 1860,Sidgwick 1875,Whitehead 1920,Bertrand Russell 1925,William Ross 1930,Collingwood 1935,Ayer 1940,Ryle 1949,John Austin 1955,Anscombe 1958,Toulmin 1958,Strawson 1959,Isaiah Berlin 1960,Oakeshott 1960,Iris Murdoch 1970,Lakatos 1970,Philippa Foot 1970,Bernard Williams 1980,MacIntyre 1981,Parfit 1984',
    china:
      'Confucius/Confucio/Konfuzius -500,Laozi/Laotse/Lao-Tseu -500,Mozi -430,Mencius/Mencio -320,Zhuangzi -320,Xunzi -260',
    easternEurope:
      'Comenius/Comenio 1640,Lukács/Lukacs 1923,Tarski 1935,Žižek 2000',
    france:
      'Abelard/Abelardo/Abélard 1120,Buridan 1340,Pizan 1405,Bodin 1576,Montaigne 1580,Descartes 1640,Gassendi 1640,Pascal 1655,Arnauld 1662,Malebranche 1680,Fontenelle 1686,Bayle 1695,Mettrie 1748,Montesquieu 1748,Voltaire 1750,Alembert 1755,Condillac 1755,Helvétius/Helvetius 1758,Diderot 1760,Rousseau 1762,Holbach 1770,Condorcet 1785,Gouges 1791,Babeuf 1796,Maistre 1797,Benjamin Constant 1815,Saint-Simon 1815,Charles Fourier 1820,Tocqueville 1840,Proudhon 1845,Blanqui 1848,Louis Blanc 1848,Bergson 1905,Sorel 1908,Bachelard 1940,Simone Weil 1940,Beauvoir 1950,Merleau-Ponty 1950,Sartre 1950,Canguilhem 1955,Fanon 1958,Jankélévitch 1960,Raymond Aron 1960,Althusser 1965,Barthes 1965,Levinas/Lévinas 1965,Debord 1967,Foucault 1970,Deleuze 1975,Derrida 1975,Guattari 1975,Ricœur/Ricoeur 1975,Lyotard 1979,Baudrillard 1980,Edgar Morin 1985,Latour 1990',
    germany:
      'Eckhart 1310,Cusanus/Kues 1440,Pufendorf 1675,Leibniz 1695,Thomasius 1700,Christian Wolff 1725,Baumgarten 1750,Winckelmann 1764,Moses Mendelssohn 1770,Herder 1785,Kant 1785,Fichte 1800,Pestalozzi 1800,Schelling 1805,Wilhelm Humboldt 1809,Hegel 1815,Herbart 1815,Schleiermacher 1815,Savigny 1820,Clausewitz 1825,Schopenhauer 1830,Fröbel 1835,Feuerbach 1841,Stirner 1844,Engels 1860,Marx 1860,Jhering 1870,Brentano 1880,Nietzsche 1883,Dilthey 1890,Frege 1890,Eduard Bernstein 1899,Kautsky 1900,Husserl 1913,Scheler 1920,Spengler 1920,Buber 1925,Cassirer 1925,Plessner 1928,Carl Schmitt 1930,Neurath 1930,Radbruch 1930,Schlick 1930,Walter Benjamin 1930,Wittgenstein 1930,Carnap 1935,Heidegger 1935,Kelsen 1935,Reichenbach 1935,Jaspers 1940,Horkheimer 1945,Adorno 1950,Ernst Bloch 1950,Gehlen 1950,Popper 1950,Arendt 1958,Gadamer 1960,Marcuse 1960,Feyerabend 1975,Hans Jonas 1979,Habermas 1980,Honneth 1995,Sloterdijk 1995',
    greece:
      'Thales/Thalès -585,Anaximander/Anaximandro/Anaximandre -570,Anaximenes/Anaxímenes/Anaximène -550,Pythagoras/Pitágoras/Pythagore -530,Xenophanes/Jenófanes/Xénophane -520,Heraclitus/Heráclito/Héraclite/Heraklit -500,Parmenides/Parménides/Parménide -480,Anaxagoras/Anaxágoras/Anaxagore -460,Empedocles/Empédocles/Empédocle/Empedokles -450,Leucippus/Leucipo/Leucippe/Leukipp -440,Protagoras/Protágoras -440,Gorgias -430,Democritus/Demócrito/Démocrite/Demokrit -420,Socrates/Sócrates/Socrate/Sokrates -420,Antisthenes/Antístenes/Antisthène -400,Zeno/Zenón/Zénon/Zenon -400,Aristippus/Aristipo/Aristipp -390,Isocrates/Isócrates/Isocrate/Isokrates -380,Plato/Platón/Platon -380,Diogenes/Diógenes/Diogène -360,Speusippus/Speusippos/Speusippe -345,Aristotle/Aristóteles/Aristote/Aristoteles -340,Xenocrates/Jenócrates/Xenokrates -325,Theophrastus/Teofrasto/Théophraste/Theophrast -320,Pyrrho/Pirrón/Pyrrhon -310,Epicurus/Epicuro/Épicure/Epikur -300,Chrysippus/Crisipo/Chrysippe -240,Carneades/Karneades -155,Epictetus/Epicteto/Épictète/Epiktet 100,Empiricus 190,Plotinus/Plotino/Plotin 250,Porphyry/Porfirio/Porphyrios 280,Hypatia/Hipatia/Hypatie 400,Proclus/Proclo/Proklos 460',
    india: 'Nagarjuna 200,Shankara 750',
    italy:
      'Bonaventure/Bonaventura 1260,Aquinas/Aquino/Aquin 1265,Lorenzo Valla 1440,Ficino/Ficin 1480,Mirandola/Mirandole 1486,Machiavelli/Maquiavelo/Machiavel 1513,Giordano Bruno 1590,Campanella 1602,Vico 1725,Beccaria 1764,Malatesta 1900,Croce 1920,Gramsci 1930,Bobbio 1975,Agamben 1995',
    latinAmerica: 'Mariátegui 1928,Bunge 1970,Freire 1970',
    middleEast:
      'Al-Kindi 850,Al-Farabi 920,Avicenna/Avicena/Avicenne 1020,Al-Ghazali 1095,Averroes/Averroès 1170,Maimonides/Maimónides/Maïmonide 1180',
    netherlands: 'Erasmus/Erasmo/Érasme 1510,Grotius/Grocio 1625,Spinoza 1670',
    nordic: 'Kierkegaard 1845',
    rome: 'Cicero/Cicerón/Cicéron -60,Lucretius/Lucrecio/Lucrèce/Lukrez -60,Seneca/Séneca/Sénèque 50,Aurelius/Aurelio/Aurèle/Aurel 170,Augustine/Augustinus 400,Boethius/Boecio/Boèce 510',
    russia: 'Bakunin/Bakounine 1865,Kropotkin/Kropotkine 1895',
    spain:
      'Llull/Lulio 1290,Nebrija 1492,Luis Vives 1525,Francisco Vitoria 1535,Francisco Suárez 1600,Feijoo 1735,Unamuno 1912,Gasset 1930,Zambrano 1955,Savater 1995',
    unitedStates:
      'Emerson 1845,Thoreau 1850,Peirce 1885,Emma Goldman 1910,Dewey 1915,Santayana 1915,Hempel 1950,Quine 1955,Ayn Rand 1957,Kuhn 1962,Friedan 1963,Gettier 1963,Kate Millett 1970,Rawls 1971,Nozick 1974,Angela Davis 1975,Donald Davidson 1975,Kripke 1975,Thomas Nagel 1975,Dworkin 1980,Fodor 1980,Peter Singer 1980,Putnam 1980,Rorty 1980,Searle 1980,Walzer 1983,Haraway 1988,Dennett 1990,Judith Butler 1990,Nussbaum 1995,Sandel 1995,Chalmers 1996',
  },
  psychology: {
    britain:
      'Titchener 1900,Spearman 1910,Frederic Bartlett 1932,Cyril Burt 1935,Cattell 1955,Winnicott 1955,Broadbent 1958,Bowlby 1960,Eysenck 1965,Baddeley 1974,Tajfel 1975,Baron-Cohen 1995',
    france:
      'Pinel 1800,Gustave Bon 1895,Pierre Janet 1900,Binet 1905,Freinet 1940,Wallon 1940,Piaget 1945,Lacan 1960,Dolto 1970,Moscovici 1970,Cyrulnik 2000',
    germany:
      'Mesmer 1780,Fechner 1860,Wundt 1880,Ebbinghaus 1885,Josef Breuer 1890,Kraepelin 1900,Freud 1910,Bleuler 1911,William Stern 1912,Adler 1920,Wertheimer 1920,Rorschach 1921,Jung 1925,Koffka 1925,Kretschmer 1925,Köhler 1925,Karl Bühler 1930,Melanie Klein 1935,Wilhelm Reich 1935,Anna Freud 1940,Horney 1940,Lewin 1940,Asperger 1944,Frankl 1950,Fromm 1950,Fritz Perls 1955,Heider 1958,Watzlawick 1967',
    italy: 'Montessori 1915',
    russia:
      'Pavlov/Pávlov/Pawlow 1905,Vygotsky/Vygotski/Vigotsky/Wygotski 1930,Luria 1955',
    unitedStates:
      'William James 1890,Calkins 1905,Stanley Hall 1905,Thorndike 1910,John Watson 1915,Yerkes 1915,Terman 1916,Gesell 1935,Lashley 1935,Thurstone 1935,Tolman 1935,Clark Hull 1940,Allport 1945,Wechsler 1945,Hebb 1949,Kinsey 1950,Maslow 1950,Skinner 1950,Asch 1952,Hovland 1953,Sherif 1954,Erikson 1955,Rogers 1955,Benjamin Bloom 1956,George Miller 1956,Festinger 1957,Harlow 1958,Bruner 1960,Guilford 1960,Rotter 1960,Sperling 1960,McClelland 1961,Albert Ellis 1962,Schachter 1962,Milgram 1963,Vroom 1964,Ausubel 1965,Kohlberg 1965,Baumrind 1967,Neisser 1967,Darley 1968,Latané 1968,Richard Atkinson 1968,Shiffrin 1968,Alderfer 1969,Kübler-Ross 1969,Aaron Beck 1970,Ainsworth 1970,Bandura 1970,Zajonc 1970,Zimbardo 1971,Craik 1972,Mischel 1972,Rosenhan 1973,Aronson 1975,Ekman 1975,Richard Lazarus 1975,Tulving 1975,Bronfenbrenner 1979,Loftus 1980,Tversky 1980,Gilligan 1982,Howard Gardner 1983,Cialdini 1984,Deci 1985,Kahneman 1985,Seligman 1985,Sternberg 1985,Csikszentmihalyi 1990,Salovey 1990,Goleman 1995,Pinker 1995,Schacter 1996,Dweck 2000',
  },
  economics: {
    britain:
      'Thomas Mun 1630,William Petty 1670,Cantillon 1730,Adam Smith 1776,Malthus 1798,Ricardo 1817,Jevons 1871,Alfred Marshall 1890,Edgeworth 1890,Pigou 1920,Lionel Robbins 1932,Keynes 1936,Harrod 1939,Hicks 1940,Joan Robinson 1940,Beveridge 1942,Coase 1950,Kaldor 1955,Meade 1955,Sraffa 1955',
    france:
      'Quesnay 1758,Turgot 1770,Jean-Baptiste Say 1803,Sismondi 1819,Cournot 1838,Bastiat 1848,Juglar 1862,Walras 1874,Fayol 1916,Allais 1955,Perroux 1955,Tirole 2005,Duflo 2012,Piketty 2013',
    germany:
      'Friedrich List 1841,Menger 1871,Böhm-Bawerk/Bawerk 1890,Schmoller 1890,Wieser 1890,Sombart 1910,Schmalenbach 1925,Schumpeter 1930,Mises 1935,Eucken 1940,Karl Polanyi 1944,Röpke 1945,Hayek 1950,Müller-Armack 1950,Erich Gutenberg 1955',
    india: 'Amartya Sen 1990',
    italy: 'Pareto 1900,Gini 1915,Modigliani 1958',
    latinAmerica: 'Prebisch 1950',
    nordic: 'Wicksell 1898,Heckscher 1919,Ohlin 1933,Myrdal 1950',
    russia: 'Kondratiev/Kondratieff/Kondratjew 1926',
    unitedStates:
      'Henry George 1879,Veblen 1899,Gantt 1910,Frederick Taylor 1911,Gilbreth 1912,Irving Fisher 1920,Frank Knight 1921,Follett 1925,Elton Mayo 1930,Chester Barnard 1938,Kuznets 1945,Leontief 1950,Kenneth Arrow 1955,Markowitz 1955,Samuelson 1955,Solow 1956,Herzberg 1959,Galbraith 1960,Herbert Simon 1960,McGregor 1960,Ohno 1960,Rostow 1960,Ansoff 1965,Deming 1965,Drucker 1965,Friedman 1965,Ishikawa 1965,Juran 1965,Mundell 1965,Okun 1965,Stigler 1965,Tobin 1965,Fama 1970,Gary Becker 1970,Rothbard 1970,Akerlof 1975,Kotler 1975,Robert Lucas 1976,Laffer 1978,Mintzberg 1980,Oliver Williamson 1980,Michael Porter 1982,Douglass North 1990,Ostrom 1990,Krugman 1995,Stiglitz 1995,Greenspan 1998,Thaler 2005,Bernanke 2008,Acemoglu 2012',
  },
  sociology: {
    britain:
      'Edward Gibbon 1780,Martineau 1840,Spencer 1870,Tylor 1871,Frazer 1900,Howard Carter 1922,Malinowski 1922,Radcliffe-Brown 1930,Evans-Pritchard 1940,Toynbee 1945,Mary Douglas 1966,Hobsbawm 1975,Stuart Hall 1980,Giddens 1985,Bauman 1995',
    france:
      'Champollion 1822,Comte 1840,Michelet 1850,Durkheim 1897,Gennep 1909,Saussure 1910,Mauss 1925,Halbwachs 1930,Marc Bloch 1935,Braudel 1955,Duverger 1955,Benveniste 1960,Lévi-Strauss 1960,Crozier 1970,Passeron 1970,Touraine 1975,Boudon 1978,Bourdieu 1980,Robert Castel 1995',
    germany:
      'Ranke 1845,Mommsen 1870,Schliemann 1873,Tönnies 1890,Simmel 1903,Weber 1910,Robert Michels 1911,Karl Mannheim 1930,Alfred Schütz 1935,Lazarsfeld 1945,Norbert Elias 1950,Dahrendorf 1965,Luckmann 1966,Noelle-Neumann 1975,Luhmann 1984,Ulrich Beck 1986',
    italy: 'Lombroso 1880,Gaetano Mosca 1896,Sartori 1975',
    middleEast: 'Khaldun/Jaldún/Khaldoun 1377',
    russia:
      'Propp 1928,Sorokin 1935,Bakhtin/Bajtín/Bakhtine 1940,Jakobson 1955',
    spain: 'Pidal 1930,Castells 1996',
    unitedStates:
      'Lewis Morgan 1877,Addams 1905,Cooley 1905,William Sumner 1906,Boas 1910,Bois 1910,Robert Park 1920,Sapir 1925,Kroeber 1930,Mead 1930,Bloomfield 1933,Ruth Benedict 1934,Whorf 1938,Edwin Sutherland 1939,Lasswell 1945,Murdock 1949,Merton 1950,Parsons 1950,Blumer 1955,Homans 1958,Goffman 1960,Howard Becker 1963,McLuhan 1964,Chomsky 1965,Lipset 1965,Robert Dahl 1965,Garfinkel 1967,Labov 1968,Geertz 1973,Granovetter 1975,Wallerstein 1975,Edward Said 1978,Hofstede 1980,Lakoff 1980,Hochschild 1985,Inglehart 1985,Crenshaw 1989,Fukuyama 1992,Huntington 1993,Jared Diamond 1997,Robert Putnam 1998',
  },
};
