import type { PeopleByField } from './types';

export const THINKERS: PeopleByField = {
  philosophy: {
    greece:
      'Anaxagoras/Anaxágoras/Anaxagore -460,Anaximander/Anaximandro/Anaximandre -570,Anaximenes/Anaxímenes/Anaximène -550,Aristotle/Aristóteles/Aristote/Aristoteles -340,Democritus/Demócrito/Démocrite/Demokrit -420,Diogenes/Diógenes/Diogène -360,Empedocles/Empédocles/Empédocle/Empedokles -450,Epicurus/Epicuro/Épicure/Epikur -300,Gorgias -430,Heraclitus/Heráclito/Héraclite/Heraklit -500,Leucippus/Leucipo/Leucippe/Leukipp -440,Parmenides/Parménides/Parménide -480,Plato/Platón/Platon -380,Protagoras/Protágoras -440,Pythagoras/Pitágoras/Pythagore -530,Socrates/Sócrates/Socrate/Sokrates -420,Thales/Thalès -585,Theophrastus/Teofrasto/Théophraste/Theophrast -320,Zeno/Zenón/Zénon/Zenon -400,Xenophanes/Jenófanes/Xénophane -520,Chrysippus/Crisipo/Chrysippe -240,Pyrrho/Pirrón/Pyrrhon -310,Antisthenes/Antístenes/Antisthène -400,Epictetus/Epicteto/Épictète/Epiktet 100,Plotinus/Plotino/Plotin 250,Porphyry/Porfirio/Porphyrios 280,Hypatia/Hipatia/Hypatie 400',
    rome: 'Augustine/Augustinus 400,Boethius/Boecio/Boèce 510,Cicero/Cicerón/Cicéron -60,Lucretius/Lucrecio/Lucrèce/Lukrez -60,Seneca/Séneca/Sénèque 50,Aurelius/Aurelio/Aurèle/Aurel 170',
    china:
      'Confucius/Confucio/Konfuzius -500,Laozi/Laotse/Lao-Tseu -500,Mencius/Mencio -320,Mozi -430,Zhuangzi -320,Xunzi -260',
    middleEast:
      'Averroes/Averroès 1170,Avicenna/Avicena/Avicenne 1020,Maimonides/Maimónides/Maïmonide 1180,Al-Farabi 920,Al-Ghazali 1095,Al-Kindi 850',
    italy:
      'Aquinas/Aquino/Aquin 1265,Machiavelli/Maquiavelo/Machiavel 1513,Beccaria 1764,Gramsci 1930,Vico 1725,Giordano Bruno 1590,Ficino/Ficin 1480,Mirandola/Mirandole 1486,Croce 1920,Bobbio 1975,Agamben 1995,Malatesta 1900',
    britain:
      'Ockham 1325,Scotus/Escoto 1300,Anselm/Anselmo/Anselme 1080,Francis Bacon 1610,Roger Bacon 1265,Hobbes 1651,Locke 1689,Bentham 1790,George Berkeley 1715,Burke 1790,Hume 1750,Wollstonecraft 1792,Godwin 1793,Mill 1860,Bertrand Russell 1925,Whitehead 1920,Thomas More/Tomás Moro/Thomas Morus 1516,Thomas Reid 1770,Sidgwick 1875,Ryle 1949,Ayer 1940,Anscombe 1958,Isaiah Berlin 1960,Parfit 1984,Philippa Foot 1970,MacIntyre 1981,Robert Owen 1820,Shaftesbury 1710,Hutcheson 1730,Lakatos 1970',
    france:
      'Abelard/Abelardo/Abélard 1120,Bodin 1576,Descartes 1640,Malebranche 1680,Montaigne 1580,Pascal 1655,Bayle 1695,Gassendi 1640,Condillac 1755,Condorcet 1785,Diderot 1760,Montesquieu 1748,Rousseau 1762,Voltaire 1750,Alembert 1755,Holbach 1770,Proudhon 1845,Tocqueville 1840,Saint-Simon 1815,Charles Fourier 1820,Beauvoir 1950,Bergson 1905,Deleuze 1975,Derrida 1975,Foucault 1970,Levinas/Lévinas 1965,Merleau-Ponty 1950,Ricœur/Ricoeur 1975,Sartre 1950,Bachelard 1940,Althusser 1965,Lyotard 1979,Baudrillard 1980,Barthes 1965,Fanon 1958,Gouges 1791',
    netherlands: 'Erasmus/Erasmo/Érasme 1510,Grotius/Grocio 1625,Spinoza 1670',
    germany:
      'Leibniz 1695,Pufendorf 1675,Herder 1785,Kant 1785,Dilthey 1890,Engels 1860,Feuerbach 1841,Fichte 1800,Frege 1890,Hegel 1815,Marx 1860,Nietzsche 1883,Schelling 1805,Schopenhauer 1830,Stirner 1844,Schleiermacher 1815,Brentano 1880,Baumgarten 1750,Adorno 1950,Arendt 1958,Carnap 1935,Gadamer 1960,Habermas 1980,Heidegger 1935,Horkheimer 1945,Husserl 1913,Jaspers 1940,Marcuse 1960,Popper 1950,Wittgenstein 1930,Walter Benjamin 1930,Cassirer 1925,Scheler 1920,Buber 1925,Hans Jonas 1979,Feyerabend 1975,Kelsen 1935,Carl Schmitt 1930,Savigny 1820',
    nordic: 'Kierkegaard 1845',
    russia: 'Bakunin/Bakounine 1865,Kropotkin/Kropotkine 1895',
    spain: 'Unamuno 1912,Gasset 1930,Zambrano 1955,Llull/Lulio 1290',
    unitedStates:
      'Peirce 1885,Dewey 1915,Gettier 1963,Kripke 1975,Kuhn 1962,Nozick 1974,Quine 1955,Rawls 1971,Searle 1980,Emerson 1845,Thoreau 1850,Ayn Rand 1957,Rorty 1980,Dennett 1990,Nussbaum 1995,Judith Butler 1990,Peter Singer 1980,Dworkin 1980,Putnam 1980,Friedan 1963',
  },
  psychology: {
    germany:
      'Wundt 1880,Fechner 1860,Ebbinghaus 1885,Freud 1910,Adler 1920,Jung 1925,Wertheimer 1920,Köhler 1925,Koffka 1925,Lewin 1940,Horney 1940,Fromm 1950,Frankl 1950,Rorschach 1921,Kraepelin 1900,Watzlawick 1967,Melanie Klein 1935',
    france: 'Binet 1905,Piaget 1945,Lacan 1960,Pinel 1800,Wallon 1940',
    russia:
      'Pavlov/Pávlov/Pawlow 1905,Vygotsky/Vygotski/Vigotsky/Wygotski 1930,Luria 1955',
    italy: 'Montessori 1915',
    britain:
      'Titchener 1900,Spearman 1910,Bowlby 1960,Eysenck 1965,Cattell 1955,Winnicott 1955,Baddeley 1974,Tajfel 1975',
    unitedStates:
      'William James 1890,John Watson 1915,Thorndike 1910,Terman 1916,Thurstone 1935,Wechsler 1945,Tolman 1935,Allport 1945,Skinner 1950,Maslow 1950,Rogers 1955,Erikson 1955,Asch 1952,Harlow 1958,Festinger 1957,Bruner 1960,George Miller 1956,Milgram 1963,Bandura 1970,Ainsworth 1970,Kohlberg 1965,Gilligan 1982,Bronfenbrenner 1979,Rotter 1960,Mischel 1972,Zimbardo 1971,Seligman 1985,Ekman 1975,Loftus 1980,Tulving 1975,Kahneman 1985,Tversky 1980,Howard Gardner 1983,Sternberg 1985,Goleman 1995,Aaron Beck 1970,Albert Ellis 1962,Kübler-Ross 1969,Schachter 1962,Lashley 1935,Hebb 1949,Csikszentmihalyi 1990',
  },
  economics: {
    britain:
      'Adam Smith 1776,Malthus 1798,Ricardo 1817,Jevons 1871,Alfred Marshall 1890,Pigou 1920,Keynes 1936,Hicks 1940,Coase 1950,Beveridge 1942,Cantillon 1730',
    france:
      'Quesnay 1758,Turgot 1770,Jean-Baptiste Say 1803,Bastiat 1848,Cournot 1838,Walras 1874,Fayol 1916,Piketty 2013',
    germany:
      'Menger 1871,Böhm-Bawerk/Bawerk 1890,Wieser 1890,Mises 1935,Hayek 1950,Schumpeter 1930,Eucken 1940',
    italy: 'Pareto 1900',
    russia: 'Kondratiev/Kondratieff/Kondratjew 1926',
    india: 'Amartya Sen 1990',
    unitedStates:
      'Veblen 1899,Frederick Taylor 1911,Elton Mayo 1930,Irving Fisher 1920,Kuznets 1945,Samuelson 1955,Friedman 1965,Galbraith 1960,Solow 1956,Rothbard 1970,Herzberg 1959,McGregor 1960,Drucker 1965,Mintzberg 1980,Michael Porter 1982,Herbert Simon 1960,Kotler 1975,Laffer 1978,Akerlof 1975,Ostrom 1990,Stiglitz 1995,Krugman 1995',
  },
  sociology: {
    middleEast: 'Khaldun/Jaldún/Khaldoun 1377',
    france:
      'Comte 1840,Durkheim 1897,Mauss 1925,Lévi-Strauss 1960,Bourdieu 1980,Saussure 1910,Boudon 1978,Touraine 1975,Crozier 1970',
    germany:
      'Weber 1910,Simmel 1903,Tönnies 1890,Norbert Elias 1950,Dahrendorf 1965,Luhmann 1984,Ulrich Beck 1986',
    britain:
      'Martineau 1840,Spencer 1870,Tylor 1871,Malinowski 1922,Radcliffe-Brown 1930,Giddens 1985,Bauman 1995',
    unitedStates:
      'Boas 1910,Bois 1910,Cooley 1905,Mead 1930,Sapir 1925,Whorf 1938,Parsons 1950,Merton 1950,Blumer 1955,Goffman 1960,Geertz 1973,Wallerstein 1975,Chomsky 1965,Hofstede 1980,McLuhan 1964,Huntington 1993,Fukuyama 1992',
  },
};
