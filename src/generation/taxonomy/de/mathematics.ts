import type { SubjectTaxonomy } from '../Taxonomy';

export const MATHEMATICS: SubjectTaxonomy = `
Mathematik: Arithmetik, Algebra, Geometrie, Analysis, Stochastik, Zahlentheorie, Topologie, Mengenlehre, Numerik, Graphentheorie
Analysis: Differentialrechnung=Differenzialrechnung, Integralrechnung, Funktionentheorie
Stochastik: Wahrscheinlichkeitsrechnung=Wahrscheinlichkeitstheorie, Statistik
Statistik: deskriptive Statistik=beschreibende Statistik, induktive Statistik=schließende Statistik=Inferenzstatistik
(Zahlenbereich): natürliche Zahl, ganze Zahl, rationale Zahl, irrationale Zahl, reelle Zahl, komplexe Zahl
Zahl: gerade Zahl, ungerade Zahl
Zahl: positive Zahl, negative Zahl
Zahl: Primzahl, Quadratzahl, Kubikzahl, Fibonacci-Zahl, vollkommene Zahl
(Schreibweise einer Zahl): Bruch=Bruchzahl, Dezimalzahl, Prozentzahl, gemischte Zahl, Zehnerpotenz
(Teil eines Bruchs): Zähler, Nenner, Bruchstrich
(Teil einer komplexen Zahl): Realteil, Imaginärteil, Betrag, Argument
(mathematische Konstante): Kreiszahl=Pi, eulersche Zahl, Goldener Schnitt, imaginäre Einheit
Rechenoperation=Rechenart: Addition, Subtraktion, Multiplikation, Division, Potenzieren, Wurzelziehen=Radizieren, Logarithmieren
(Ergebnis einer Rechnung): Summe, Differenz, Produkt, Quotient, Potenz, Wurzel, Logarithmus
(Glied einer Rechnung): Summand, Minuend, Subtrahend, Faktor, Dividend, Divisor
(Teil einer Potenz oder Wurzel): Basis=Grundzahl, Exponent=Hochzahl, Radikand
(Begriff der Teilbarkeit): Teiler, Vielfaches, Rest, Quersumme
(gemeinsamer Wert zweier Zahlen): größter gemeinsamer Teiler=ggT, kleinstes gemeinsames Vielfaches=kgV
Rechengesetz: Kommutativgesetz=Vertauschungsgesetz, Assoziativgesetz=Verbindungsgesetz, Distributivgesetz=Verteilungsgesetz
(Umformung): Kürzen, Erweitern, Ausklammern=Faktorisieren, Ausmultiplizieren, quadratische Ergänzung, Polynomdivision
(Größe der Prozentrechnung): Grundwert, Prozentwert, Prozentsatz
(Größe der Zinsrechnung): Kapital, Zinssatz, Laufzeit, Zinsen
(algebraischer Ausdruck): Term, Gleichung, Ungleichung, Gleichungssystem
(Teil eines Terms): Variable=Unbekannte, Koeffizient, Konstante, Exponent, Vorzeichen
Gleichung: lineare Gleichung, quadratische Gleichung, kubische Gleichung, Exponentialgleichung, Bruchgleichung, Wurzelgleichung, Differentialgleichung=Differenzialgleichung
Lösungsverfahren: Einsetzungsverfahren, Gleichsetzungsverfahren, Additionsverfahren, Gauß-Verfahren=Gauß-Algorithmus, cramersche Regel, Newton-Verfahren
Funktion: lineare Funktion, quadratische Funktion, Exponentialfunktion, Logarithmusfunktion, Wurzelfunktion, trigonometrische Funktion=Winkelfunktion, gebrochenrationale Funktion, Betragsfunktion
trigonometrische Funktion: Sinus=Sinusfunktion, Kosinus=Cosinus=Kosinusfunktion, Tangens=Tangensfunktion, Kotangens=Cotangens
(abgeleitete Funktion): Ableitung=Ableitungsfunktion, Stammfunktion, Umkehrfunktion
(Menge einer Funktion): Definitionsmenge=Definitionsbereich, Wertemenge=Wertebereich=Bildmenge, Lösungsmenge, Zielmenge
(Eigenschaft einer Funktion): Stetigkeit, Differenzierbarkeit, Monotonie, Symmetrie, Periodizität, Beschränktheit, Krümmung
(Eigenschaft einer Abbildung): Injektivität, Surjektivität, Bijektivität, Linearität
(besondere Stelle eines Graphen): Nullstelle, Hochpunkt, Tiefpunkt, Wendepunkt, Polstelle, y-Achsenabschnitt
(Schranke): Maximum, Minimum, Supremum, Infimum
Ableitungsregel: Produktregel, Quotientenregel, Kettenregel, Summenregel, Potenzregel, Faktorregel
Integral: bestimmtes Integral, unbestimmtes Integral, uneigentliches Integral
Integrationsmethode: partielle Integration, Substitution, Partialbruchzerlegung, numerische Integration
Wachstum: lineares Wachstum, exponentielles Wachstum, beschränktes Wachstum, logistisches Wachstum
Folge: arithmetische Folge, geometrische Folge, Fibonacci-Folge
Reihe: geometrische Reihe, harmonische Reihe, Taylorreihe=Taylor-Reihe, Fourierreihe=Fourier-Reihe
(Grenzverhalten): Konvergenz, Divergenz
(Koordinatenachse): x-Achse=Abszissenachse, y-Achse=Ordinatenachse, z-Achse
Koordinaten: kartesische Koordinaten, Polarkoordinaten, Kugelkoordinaten, Zylinderkoordinaten
(geometrisches Grundobjekt): Punkt, Gerade, Strecke, Strahl=Halbgerade, Ebene, Winkel
Figur: Dreieck, Viereck, Fünfeck, Sechseck, Achteck, Kreis
Dreieck: rechtwinkliges Dreieck, spitzwinkliges Dreieck, stumpfwinkliges Dreieck, gleichschenkliges Dreieck, gleichseitiges Dreieck
Viereck: Quadrat, Rechteck, Raute=Rhombus, Parallelogramm, Trapez, Drachenviereck=Deltoid
(Seite im rechtwinkligen Dreieck): Hypotenuse, Ankathete, Gegenkathete
(Linie im Dreieck): Höhe, Mittelsenkrechte, Winkelhalbierende, Seitenhalbierende
(Kreis am Dreieck): Umkreis, Inkreis, Ankreis
(Linie am Kreis): Radius, Durchmesser, Sehne, Tangente, Sekante, Passante, Kreisbogen
Kegelschnitt: Ellipse, Parabel, Hyperbel
Körper: Quader, Pyramide, Zylinder, Kegel, Kugel, Torus
(geometrischer Körper des Unterrichts): Würfel, Prisma, Pyramide, Zylinder, Kegel, Kugel
platonischer Körper: Tetraeder, Würfel=Hexaeder, Oktaeder, Dodekaeder, Ikosaeder
(Teil eines Körpers): Ecke, Kante, Grundfläche, Mantelfläche, Spitze
(geometrisches Maß): Länge, Umfang, Flächeninhalt, Volumen=Rauminhalt, Winkelgröße
Winkel: spitzer Winkel, rechter Winkel, stumpfer Winkel, gestreckter Winkel, überstumpfer Winkel, Vollwinkel
Winkel: Scheitelwinkel, Nebenwinkel, Stufenwinkel, Wechselwinkel
Abbildung: Spiegelung, Drehung=Rotation, Verschiebung=Parallelverschiebung, Streckung, Scherung, Projektion
Symmetrie: Achsensymmetrie=Spiegelsymmetrie, Punktsymmetrie, Drehsymmetrie
(Beziehung zwischen Figuren): Kongruenz=Deckungsgleichheit, Ähnlichkeit, Parallelität, Orthogonalität
Zeichengerät: Zirkel, Lineal, Geodreieck, Winkelmesser
Lehrsatz=Theorem: Satz des Pythagoras, Satz des Thales, Höhensatz, Kathetensatz, Strahlensatz, Sinussatz, Kosinussatz, Satz von Vieta
Lehrsatz: Hauptsatz der Differential- und Integralrechnung=Fundamentalsatz der Analysis, Fundamentalsatz der Algebra, Mittelwertsatz, Zwischenwertsatz, Satz von Rolle, Satz von Bayes, zentraler Grenzwertsatz, Gesetz der großen Zahlen, binomischer Lehrsatz
(mathematische Aussage): Axiom, Definition, Theorem, Lemma=Hilfssatz, Korollar, Vermutung
Beweis: direkter Beweis, Widerspruchsbeweis=indirekter Beweis, vollständige Induktion, Kontraposition
(logische Verknüpfung): Konjunktion, Disjunktion, Negation, Implikation, Äquivalenz
Quantor: Allquantor, Existenzquantor
Menge: Schnittmenge=Durchschnittsmenge, Vereinigungsmenge, Differenzmenge, Potenzmenge, Komplement, leere Menge, kartesisches Produkt
(Eigenschaft einer Relation): Reflexivität, Symmetrie, Transitivität, Antisymmetrie
algebraische Struktur: Gruppe, Ring, Körper, Vektorraum, Verband
(Objekt der linearen Algebra): Skalar, Vektor, Matrix, Tensor
Vektor: Ortsvektor, Richtungsvektor, Normalenvektor, Stützvektor, Einheitsvektor, Nullvektor, Eigenvektor
Produkt: Skalarprodukt, Kreuzprodukt=Vektorprodukt, Spatprodukt, Matrizenprodukt
(Kenngröße einer Matrix): Determinante, Rang, Spur, Eigenwert
Matrix: Einheitsmatrix, Nullmatrix, inverse Matrix, transponierte Matrix, Dreiecksmatrix
Ebenengleichung: Parameterform, Normalenform, Koordinatenform
(Begriff der Kombinatorik): Permutation, Kombination, Variation
(Begriff des Zufallsversuchs): Ergebnis, Ereignis, Ergebnismenge=Ergebnisraum, Zufallsvariable=Zufallsgröße, Wahrscheinlichkeit
Ereignis: sicheres Ereignis, unmögliches Ereignis, Gegenereignis, Elementarereignis
Häufigkeit: absolute Häufigkeit, relative Häufigkeit, kumulierte Häufigkeit
Wahrscheinlichkeitsverteilung=Verteilung: Normalverteilung=Gauß-Verteilung, Binomialverteilung, Poisson-Verteilung, Gleichverteilung, Exponentialverteilung, hypergeometrische Verteilung, t-Verteilung, Chi-Quadrat-Verteilung
(statistische Kenngröße): arithmetisches Mittel=Mittelwert=Durchschnitt, Median=Zentralwert, Modus=Modalwert, Varianz, Standardabweichung, Spannweite, Quartil, Schiefe, Korrelationskoeffizient
Skalenniveau: Nominalskala, Ordinalskala, Intervallskala, Verhältnisskala
(Menge der Erhebung): Grundgesamtheit, Stichprobe
Hypothese: Nullhypothese, Alternativhypothese=Gegenhypothese
(Begriff des Hypothesentests): Signifikanzniveau, p-Wert, Teststatistik=Prüfgröße, Ablehnungsbereich, Konfidenzintervall, Teststärke
(statistisches Verfahren): t-Test, Chi-Quadrat-Test, Varianzanalyse=ANOVA, Regressionsanalyse, Faktorenanalyse, Clusteranalyse
Diagramm: Säulendiagramm, Balkendiagramm, Kreisdiagramm=Tortendiagramm, Liniendiagramm, Histogramm, Streudiagramm, Boxplot, Baumdiagramm
(Stellenwert): Einer, Zehner, Hunderter, Tausender, Zehntel, Hundertstel
Bruch: echter Bruch, unechter Bruch
Zuordnung: proportionale Zuordnung=direkte Proportionalität, antiproportionale Zuordnung=indirekte Proportionalität
Intervall: offenes Intervall, abgeschlossenes Intervall, halboffenes Intervall
(Form einer quadratischen Funktion): Normalform, Scheitelpunktform=Scheitelform, faktorisierte Form=Nullstellenform
Logarithmus: natürlicher Logarithmus, dekadischer Logarithmus=Zehnerlogarithmus, binärer Logarithmus
(Quotient der Analysis): Differenzenquotient=mittlere Änderungsrate, Differentialquotient=Differenzialquotient=momentane Änderungsrate
(Gerade an einem Graphen): Tangente, Sekante, Normale, Asymptote
(Näherung des Integrals): Obersumme, Untersumme, Trapezsumme
Konvergenzkriterium: Quotientenkriterium, Wurzelkriterium, Majorantenkriterium, Leibniz-Kriterium, Cauchy-Kriterium
Differentialgleichung: gewöhnliche Differentialgleichung, partielle Differentialgleichung
Differentialoperator: Gradient, Divergenz, Rotation, Laplace-Operator
Winkelmaß: Gradmaß, Bogenmaß
Winkel: Innenwinkel, Außenwinkel
(Teil der Kreisfläche): Kreissektor=Kreisausschnitt, Kreissegment=Kreisabschnitt, Kreisring
(Punkt im Dreieck): Schwerpunkt, Umkreismittelpunkt, Inkreismittelpunkt, Höhenschnittpunkt
(Darstellung eines Körpers): Grundriss, Aufriss, Seitenriss, Schrägbild, Netz
Geometrie: euklidische Geometrie, hyperbolische Geometrie, sphärische Geometrie, projektive Geometrie
Raum: Vektorraum, metrischer Raum, topologischer Raum, Wahrscheinlichkeitsraum
Mittelwert: arithmetisches Mittel, geometrisches Mittel, harmonisches Mittel, quadratisches Mittel
(Art einer Kenngröße): Lagemaß, Streuungsmaß, Zusammenhangsmaß
Zufallsvariable: diskrete Zufallsvariable, stetige Zufallsvariable
(Funktion einer Verteilung): Dichtefunktion=Wahrscheinlichkeitsdichte, Verteilungsfunktion, Wahrscheinlichkeitsfunktion
(Fehler beim Testen): Fehler erster Art=Alpha-Fehler, Fehler zweiter Art=Beta-Fehler
Zufallsgerät: Würfel, Münze, Urne, Glücksrad
Vermutung: riemannsche Vermutung, goldbachsche Vermutung, Poincaré-Vermutung, Collatz-Vermutung
komplexe Zahl: reelle Zahl, imaginäre Zahl
reelle Zahl: rationale Zahl, irrationale Zahl
rationale Zahl: ganze Zahl, echter Bruch
ganze Zahl: natürliche Zahl, negative ganze Zahl
Trapez: Parallelogramm, gleichschenkliges Trapez
Parallelogramm: Rechteck, Raute
Rechteck: Quadrat, goldenes Rechteck
Prisma: Quader, Dreiecksprisma
(Eigenschaft eines Raums): Vollständigkeit, Kompaktheit, Zusammenhang, Separabilität
Morphismus: Isomorphismus, Endomorphismus, Homöomorphismus
Kurve: Spirale, Zykloide, Kettenlinie, Lemniskate, Klothoide
Fraktal: Mandelbrot-Menge, Koch-Kurve, Sierpinski-Dreieck, Cantor-Menge, Julia-Menge
(numerisches Verfahren): Bisektion=Intervallhalbierung, Newton-Verfahren, Regula falsi, Euler-Verfahren, Runge-Kutta-Verfahren, Simpson-Regel, Monte-Carlo-Simulation
(Schätzung von Werten): Interpolation, Extrapolation, Regression
Kongruenzsatz: SSS, SWS, WSW, SsW
(mathematisches Objekt): Zahl, Menge, Funktion, Vektor, Matrix, Gleichung, Polynom, Intervall, Graph, Gruppe, Ungleichung
(Rechenverfahren): Addition, Subtraktion, Multiplikation, Division, Potenzieren, Wurzelziehen=Radizieren, Ableiten=Differentiation, Integration, Kürzen, Runden, Ausklammern, Logarithmieren
(geometrisches Gebilde): Punkt, Gerade, Strecke, Ebene, Kreis, Dreieck, Viereck, Kugel, Würfel, Zylinder, Kegel, Pyramide, Parabel, Ellipse, Winkel
(messbare Größe einer Figur): Flächeninhalt, Umfang, Volumen=Rauminhalt, Radius, Durchmesser, Höhe, Seitenlänge, Steigung, Krümmung
(besonderer Punkt): Mittelpunkt, Schnittpunkt, Brennpunkt, Scheitelpunkt, Wendepunkt, Eckpunkt, Berührpunkt, Ursprung, Schwerpunkt
(Kennzahl der Statistik): Mittelwert=Durchschnitt, Median, Varianz, Standardabweichung, Korrelation, Häufigkeit, Spannweite, Quantil, Stichprobenumfang
(Darstellungsform): Formel, Tabelle, Diagramm, Skizze, Karte, Text
(Bestimmung eines Wertes): Messung, Berechnung, Schätzung, Zählung, Simulation
Messfehler=Messabweichung: systematischer Fehler, zufälliger Fehler
(Zahlwort): Hundert, Tausend, Million=Mio, Milliarde=Mrd, Billion
(Bruchteil): Hälfte, Drittel, Viertel, Fünftel, Zehntel
(Gebiet der Mathematik): Algebra, Geometrie, Analysis, Stochastik, Zahlentheorie, Topologie, Mengenlehre, Numerik, Logik, Kombinatorik
Funktion: lineare Funktion, quadratische Funktion, Exponentialfunktion, Logarithmusfunktion, Sinusfunktion, Kosinusfunktion=Cosinusfunktion, Wurzelfunktion, Betragsfunktion
(Eigenschaft in der Analysis): Stetigkeit, Differenzierbarkeit, Integrierbarkeit, Monotonie, Konvergenz, Beschränktheit, Symmetrie, Periodizität, Linearität
(Bestandteil einer Formel): Variable, Konstante, Koeffizient, Exponent, Vorzeichen, Klammer, Index, Bruchstrich
(Baustein einer Theorie): Definition, Axiom, Satz=Theorem, Beweis, Vermutung, Beispiel
(aus einer Funktion gewonnen): Ableitung, Stammfunktion, Grenzwert=Limes, Nullstelle, Umkehrfunktion, Extremwert=Extremum, Asymptote
`;
