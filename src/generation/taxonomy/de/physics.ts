import type { SubjectTaxonomy } from '../Taxonomy';

export const PHYSICS: SubjectTaxonomy = `
Naturwissenschaft: Physik, Chemie, Biologie, Astronomie, Geologie
Physik: Mechanik, Thermodynamik=Wärmelehre, Optik, Akustik, Elektrodynamik=Elektrizitätslehre, Atomphysik, Kernphysik, Teilchenphysik, Festkörperphysik, Astrophysik
Mechanik: Kinematik, Dynamik, Statik, Strömungsmechanik=Strömungslehre
(physikalische Theorie): klassische Mechanik=newtonsche Mechanik, Relativitätstheorie, Quantenmechanik=Quantenphysik=Quantentheorie, Elektrodynamik, Standardmodell, Stringtheorie
Relativitätstheorie: spezielle Relativitätstheorie, allgemeine Relativitätstheorie
(mechanische Größe): Masse, Kraft, Geschwindigkeit, Beschleunigung, Impuls, Energie, Arbeit, Leistung, Druck, Dichte, Drehmoment, Drehimpuls, Trägheitsmoment
(Basisgröße): Länge, Masse, Zeit, Stromstärke, Temperatur, Stoffmenge, Lichtstärke
(elektrische Größe): Spannung=elektrische Spannung, Stromstärke=elektrische Stromstärke, Widerstand=elektrischer Widerstand, Ladung=elektrische Ladung, Kapazität, Induktivität, Feldstärke, Flussdichte, Leistung
(Größe einer Welle): Frequenz, Wellenlänge, Amplitude, Periodendauer=Schwingungsdauer, Phase, Auslenkung=Elongation, Ausbreitungsgeschwindigkeit, Intensität
(thermodynamische Größe): Temperatur, Druck, Volumen, Entropie, innere Energie, Wärmekapazität, Wirkungsgrad, Wärmeleitfähigkeit
Einheit=Maßeinheit: Meter, Kilogramm, Sekunde, Ampere, Kelvin, Mol, Candela
Einheit: Newton, Joule, Watt, Pascal, Hertz, Volt, Ampere, Ohm, Coulomb, Farad, Tesla, Henry, Becquerel, Sievert, Gray, Dezibel, Lumen
Energieeinheit: Joule, Kalorie, Kilowattstunde, Elektronenvolt
Temperaturskala: Celsius-Skala, Kelvin-Skala, Fahrenheit-Skala
(astronomische Längeneinheit): Lichtjahr, Parsec, Astronomische Einheit
Kraft: Gewichtskraft=Schwerkraft=Gravitationskraft, Reibungskraft, Auftriebskraft=Auftrieb, Zentripetalkraft, Zentrifugalkraft=Fliehkraft, Federkraft, Normalkraft, Hangabtriebskraft, Lorentzkraft=Lorentz-Kraft, Coulombkraft=Coulomb-Kraft, Corioliskraft
Grundkraft=fundamentale Wechselwirkung: Gravitation, elektromagnetische Wechselwirkung=Elektromagnetismus, starke Wechselwirkung=starke Kernkraft, schwache Wechselwirkung=schwache Kernkraft
Reibung: Haftreibung, Gleitreibung, Rollreibung, Luftwiderstand
Energie: kinetische Energie=Bewegungsenergie, potentielle Energie=potenzielle Energie=Lageenergie, thermische Energie=Wärmeenergie, elektrische Energie, chemische Energie, Kernenergie, Strahlungsenergie
Arbeit: Hubarbeit, Beschleunigungsarbeit, Reibungsarbeit, Spannarbeit, Volumenarbeit
Bewegung: gleichförmige Bewegung, beschleunigte Bewegung, Kreisbewegung, Schwingung
Wurf: waagerechter Wurf, senkrechter Wurf, schiefer Wurf=schräger Wurf
Geschwindigkeit: Momentangeschwindigkeit, Durchschnittsgeschwindigkeit, Anfangsgeschwindigkeit, Winkelgeschwindigkeit, Lichtgeschwindigkeit, Schallgeschwindigkeit, Fluchtgeschwindigkeit
Stoß: elastischer Stoß, unelastischer Stoß=inelastischer Stoß
einfache Maschine: Hebel, Flaschenzug, schiefe Ebene, Rolle, Keil, Wellrad
Pendel: Fadenpendel, Federpendel, Torsionspendel
Welle: Transversalwelle=Querwelle, Longitudinalwelle=Längswelle
Welle: Schallwelle, elektromagnetische Welle, Wasserwelle, Materiewelle, Gravitationswelle
(Wellenerscheinung): Reflexion, Brechung=Refraktion, Beugung=Diffraktion, Interferenz, Polarisation, Absorption, Streuung, Dispersion, Resonanz
Schall: Infraschall, Hörschall, Ultraschall
(Schallereignis): Ton, Klang, Geräusch, Knall
elektromagnetische Strahlung=elektromagnetische Welle: Radiowelle, Mikrowelle, Infrarotstrahlung=Infrarot, sichtbares Licht, Ultraviolettstrahlung=UV-Strahlung=Ultraviolett, Röntgenstrahlung, Gammastrahlung
ionisierende Strahlung: Alphastrahlung, Betastrahlung, Gammastrahlung, Neutronenstrahlung, Röntgenstrahlung
Spektrum: Emissionsspektrum, Absorptionsspektrum, kontinuierliches Spektrum
(optisches Bauteil): Linse, Spiegel, Prisma, Blende, Beugungsgitter, Filter, Lichtleiter
Linse: Sammellinse=Konvexlinse, Zerstreuungslinse=Konkavlinse
Spiegel: Hohlspiegel=Konkavspiegel, Wölbspiegel=Konvexspiegel, Planspiegel=ebener Spiegel
(optisches Gerät): Lupe, Mikroskop, Teleskop=Fernrohr, Kamera, Projektor, Brille, Spektrometer
(Größe der Abbildung): Brennweite, Bildweite, Gegenstandsweite, Bildgröße, Brechungsindex=Brechzahl, Vergrößerung
(Winkel der Optik): Einfallswinkel, Reflexionswinkel=Ausfallswinkel, Brechungswinkel, Grenzwinkel
Schatten: Kernschatten, Halbschatten
Wärmeübertragung=Wärmetransport: Wärmeleitung=Konduktion, Konvektion=Wärmeströmung, Wärmestrahlung
Zustandsänderung: isotherme Zustandsänderung, isobare Zustandsänderung, isochore Zustandsänderung, adiabatische Zustandsänderung
System: offenes System, geschlossenes System, abgeschlossenes System=isoliertes System
(Punkt im Phasendiagramm): Schmelzpunkt, Siedepunkt, Tripelpunkt, kritischer Punkt, absoluter Nullpunkt
Hauptsatz der Thermodynamik: nullter Hauptsatz, erster Hauptsatz, zweiter Hauptsatz, dritter Hauptsatz
Erhaltungssatz: Energieerhaltungssatz=Energieerhaltung, Impulserhaltungssatz=Impulserhaltung, Drehimpulserhaltung, Ladungserhaltung
newtonsches Gesetz=newtonsches Axiom: Trägheitsgesetz=Trägheitsprinzip, Aktionsprinzip=Grundgleichung der Mechanik, Wechselwirkungsgesetz=Wechselwirkungsprinzip=Reaktionsprinzip
Naturgesetz: Gravitationsgesetz, ohmsches Gesetz, coulombsches Gesetz=Coulomb-Gesetz, hookesches Gesetz, Induktionsgesetz, Brechungsgesetz, Reflexionsgesetz, Hebelgesetz, archimedisches Prinzip, Zerfallsgesetz, lenzsche Regel, keplersche Gesetze
Gleichung: Schrödingergleichung=Schrödinger-Gleichung, Maxwell-Gleichungen, Dirac-Gleichung, Bernoulli-Gleichung, Wellengleichung, Gasgleichung
Naturkonstante: Lichtgeschwindigkeit, Gravitationskonstante, plancksches Wirkungsquantum=Planck-Konstante, Elementarladung, Boltzmann-Konstante, Avogadro-Konstante, Gaskonstante
Feld: elektrisches Feld, Magnetfeld=magnetisches Feld, Gravitationsfeld=Schwerefeld
Strom=elektrischer Strom: Gleichstrom, Wechselstrom
Spannung: Gleichspannung, Wechselspannung
Schaltung: Reihenschaltung=Serienschaltung, Parallelschaltung
(Pol einer Spannungsquelle): Pluspol, Minuspol
Bauelement: Widerstand, Kondensator, Spule, Diode, Transistor, Schalter, Transformator=Trafo, Relais, Sicherung, Batterie
(Stoff nach Leitfähigkeit): Leiter, Halbleiter, Isolator=Nichtleiter, Supraleiter
Magnetismus: Ferromagnetismus, Paramagnetismus, Diamagnetismus
Magnet: Dauermagnet=Permanentmagnet, Elektromagnet
(physikalischer Effekt): Photoeffekt=Fotoeffekt=photoelektrischer Effekt, Compton-Effekt, Doppler-Effekt=Dopplereffekt, Tunneleffekt, Hall-Effekt, Zeeman-Effekt, Induktion, Influenz, Supraleitung
(relativistischer Effekt): Zeitdilatation, Längenkontraktion, Massenzunahme, Raumkrümmung
(Begriff der Quantenphysik): Superposition, Verschränkung, Unschärferelation=Unbestimmtheitsrelation, Welle-Teilchen-Dualismus, Dekohärenz, Quantisierung
Experiment=Versuch: Doppelspaltexperiment=Doppelspaltversuch, Millikan-Versuch, Franck-Hertz-Versuch, Michelson-Morley-Experiment, Stern-Gerlach-Versuch, rutherfordscher Streuversuch
Teilchen: Elektron, Proton, Neutron, Photon=Lichtquant, Neutrino, Positron, Myon, Quark, Gluon, Higgs-Boson, Alphateilchen
(Teilchenklasse): Lepton, Baryon, Meson, Eichboson
(Teilchen nach Spin): Fermion, Boson
Kernreaktion: Kernspaltung=Fission, Kernfusion=Fusion, radioaktiver Zerfall, Neutroneneinfang
radioaktiver Zerfall: Alphazerfall, Betazerfall, Gammazerfall, Elektroneneinfang
(Größe der Radioaktivität): Halbwertszeit, Aktivität, Zerfallskonstante, Energiedosis, Äquivalentdosis
Teilchenbeschleuniger: Linearbeschleuniger, Zyklotron, Synchrotron
Messgerät=Messinstrument: Thermometer, Barometer, Manometer, Waage, Kraftmesser, Voltmeter=Spannungsmesser, Amperemeter=Strommesser, Oszilloskop, Geigerzähler=Geiger-Müller-Zählrohr, Hygrometer, Stoppuhr, Seismograph=Seismometer
Himmelskörper: Stern, Planet, Mond, Zwergplanet, Asteroid=Planetoid, Komet, Meteoroid
Planet: Merkur, Venus, Erde, Mars, Jupiter, Saturn, Uranus, Neptun
Planet: Gesteinsplanet=terrestrischer Planet, Gasplanet=Gasriese, Eisriese
Zwergplanet: Pluto, Ceres, Eris, Haumea, Makemake
(Mond des Sonnensystems): Io, Ganymed, Kallisto, Titan, Enceladus, Triton, Phobos, Deimos, Charon
(Gestirn des Alltags): Sonne, Mond, Erde
Stern: Sonne, Sirius, Polarstern, Beteigeuze, Wega, Proxima Centauri, Rigel
(Stadium der Sternentwicklung): Protostern, Hauptreihenstern, Roter Riese, Weißer Zwerg, Neutronenstern, Schwarzes Loch, Supernova, planetarischer Nebel
(Schicht der Sonne): Photosphäre, Chromosphäre, Korona, Konvektionszone, Strahlungszone
(Erscheinung der Sonne): Sonnenfleck, Protuberanz, Sonnenwind, Flare=Sonneneruption, Granulation
Galaxie: Spiralgalaxie, elliptische Galaxie, irreguläre Galaxie, Zwerggalaxie
Galaxie: Milchstraße=Galaxis, Andromedagalaxie=Andromedanebel, Große Magellansche Wolke, Dreiecksnebel
(kosmische Struktur): Sonnensystem, Sternhaufen, Galaxie, Galaxienhaufen, Superhaufen
(Region des Sonnensystems): Asteroidengürtel, Kuipergürtel, Oortsche Wolke, Heliosphäre
(Bestandteil des Universums): Dunkle Materie, Dunkle Energie, baryonische Materie, Antimaterie, Hintergrundstrahlung
Sternbild: Orion, Großer Bär, Kleiner Bär, Kassiopeia, Kreuz des Südens, Andromeda
Mondphase: Neumond, Vollmond, Halbmond
Finsternis: Sonnenfinsternis, Mondfinsternis
(Bahnpunkt): Perihel, Aphel, Perigäum, Apogäum
Weltbild: geozentrisches Weltbild=ptolemäisches Weltbild, heliozentrisches Weltbild=kopernikanisches Weltbild
Raumfahrzeug: Satellit, Raumsonde, Raumstation, Raumfähre=Space Shuttle, Trägerrakete, Rover
(Raumfahrtmission): Apollo, Sputnik, Voyager, Cassini, Rosetta, Pioneer, Viking
(Art einer Größe): Skalar, Vektor, Tensor
Längeneinheit: Nanometer, Mikrometer, Millimeter, Zentimeter, Meter, Kilometer
Masseneinheit: Milligramm, Gramm, Kilogramm, Tonne
Zeiteinheit: Sekunde, Minute, Stunde, Tag, Woche, Monat, Jahr
Druckeinheit: Pascal, Bar, Torr, Hektopascal
Leistungseinheit: Watt, Kilowatt, Megawatt, Gigawatt, Pferdestärke=PS
Messfehler=Messabweichung: systematischer Fehler, zufälliger Fehler
(Grundform der Bewegung): Translation, Rotation, Schwingung
(Größe der Bewegung): Weg, Zeit, Geschwindigkeit, Beschleunigung
(Größe der Drehbewegung): Winkelgeschwindigkeit, Winkelbeschleunigung, Drehmoment, Drehimpuls, Trägheitsmoment, Umlaufzeit=Umlaufdauer
Bezugssystem: Inertialsystem, beschleunigtes Bezugssystem
Transformation: Galilei-Transformation, Lorentz-Transformation
Masse: träge Masse, schwere Masse
Gleichgewicht: stabiles Gleichgewicht, labiles Gleichgewicht, indifferentes Gleichgewicht
Verformung: elastische Verformung, plastische Verformung
(Arm des Hebels): Kraftarm, Lastarm
Druck: Luftdruck, Schweredruck=hydrostatischer Druck, Staudruck=dynamischer Druck, Dampfdruck, Partialdruck
Strömung: laminare Strömung, turbulente Strömung
(Erscheinung an Flüssigkeiten): Kohäsion, Adhäsion, Kapillarität, Oberflächenspannung, Viskosität
(Modellkörper): Massenpunkt=Punktmasse, starrer Körper, ideales Gas, schwarzer Körper=schwarzer Strahler, harmonischer Oszillator, Punktladung
Schwingung: gedämpfte Schwingung, ungedämpfte Schwingung, erzwungene Schwingung
(Stelle einer Welle): Wellenberg, Wellental, Schwingungsknoten, Schwingungsbauch, Wellenfront
Interferenz: konstruktive Interferenz, destruktive Interferenz
(Größe des Hörens): Lautstärke, Tonhöhe, Klangfarbe, Nachhall
Bild: reelles Bild, virtuelles Bild
Lichtstrahl: Parallelstrahl, Mittelpunktstrahl, Brennpunktstrahl
Farbmischung: additive Farbmischung, subtraktive Farbmischung
Abbildungsfehler: sphärische Aberration, chromatische Aberration, Astigmatismus, Verzeichnung
Lichtquelle: Sonne, Glühlampe, Laser, Leuchtdiode, Kerze, Gasentladungslampe
Lumineszenz: Fluoreszenz, Phosphoreszenz, Chemilumineszenz, Elektrolumineszenz
(Wechselwirkung von Licht und Atom): Absorption, spontane Emission, stimulierte Emission=induzierte Emission, Ionisation
(Zustand eines Atoms): Grundzustand, angeregter Zustand
Spektralserie: Lyman-Serie, Balmer-Serie, Paschen-Serie, Brackett-Serie
(Spektralverschiebung): Rotverschiebung, Blauverschiebung
Strahlungsgesetz: Stefan-Boltzmann-Gesetz, wiensches Verschiebungsgesetz, plancksches Strahlungsgesetz, Rayleigh-Jeans-Gesetz
Gasgesetz: Gesetz von Boyle-Mariotte, Gesetz von Gay-Lussac, Gesetz von Amontons, Gesetz von Avogadro
Kreisprozess: Carnot-Prozess, Stirling-Prozess, Otto-Prozess, Diesel-Prozess, Clausius-Rankine-Prozess
kirchhoffsche Regel: Knotenregel, Maschenregel
(Energieband): Valenzband, Leitungsband, Bandlücke
Ladungsträger: Elektron, Ion, Defektelektron=Loch
(Eigenschaft eines Teilchens): Masse, Ladung, Spin, Lebensdauer, Farbladung, Parität
Quark: Up-Quark, Down-Quark, Strange-Quark, Charm-Quark, Bottom-Quark, Top-Quark
Eichboson: Photon, Gluon, W-Boson, Z-Boson
Detektor: Nebelkammer, Blasenkammer, Geigerzähler, Szintillationszähler, Halbleiterdetektor
Teleskop: Linsenteleskop=Refraktor, Spiegelteleskop=Reflektor, Radioteleskop
(Kenngröße eines Sterns): Leuchtkraft, Spektralklasse, Masse, Radius, Oberflächentemperatur, scheinbare Helligkeit
(Bahnelement): große Halbachse, Exzentrizität, Bahnneigung=Inklination, Umlaufzeit
(Element der Himmelskugel): Zenit, Nadir, Horizont, Ekliptik, Himmelsäquator, Himmelspol
(Zeitpunkt im Sonnenjahr): Sommersonnenwende, Wintersonnenwende, Tagundnachtgleiche=Äquinoktium
Raumfahrtbehörde: NASA, ESA, Roskosmos, JAXA, DLR
physikalische Größe: Masse, Kraft, Energie, Geschwindigkeit, Beschleunigung, Druck, Temperatur, Volumen, Dichte, Leistung, Impuls, Zeit, Länge, Fläche, Ladung=elektrische Ladung, Spannung, Stromstärke, Widerstand, Frequenz, Drehmoment, Entropie
Länge: Abstand=Entfernung=Distanz, Wegstrecke=Weglänge, Wellenlänge, Radius, Höhe, Tiefe, Breite
Fläche=Flächeninhalt: Querschnittsfläche, Kontaktfläche, Grundfläche
Materialkonstante=Stoffkonstante: Elastizitätsmodul=E-Modul, spezifische Wärmekapazität, Dichte, Wärmeleitfähigkeit, spezifischer Widerstand, Brechungsindex=Brechzahl, Permeabilität, Permittivität, Kompressibilität, Ausdehnungskoeffizient, Viskosität
Kraft: Gewichtskraft=Schwerkraft, Reibungskraft, Federkraft=Spannkraft, Auftriebskraft=Auftrieb, Zugkraft, Schubkraft, Normalkraft, Zentripetalkraft=Radialkraft, Magnetkraft=magnetische Kraft, elektrische Kraft=Coulombkraft, Trägheitskraft=Scheinkraft, Strömungswiderstand=Luftwiderstand, Hangabtriebskraft
Trägheitskraft: Zentrifugalkraft=Fliehkraft, Corioliskraft
(Kraft in einer Zerlegung): Gesamtkraft=resultierende Kraft=Resultierende, Teilkraft=Kraftkomponente, Gegenkraft
(Bestimmungsstück einer Kraft): Betrag, Richtung, Angriffspunkt, Wirkungslinie
mechanische Spannung: Zugspannung, Druckspannung, Schubspannung=Scherspannung, Biegespannung
Verformung=Deformation: Dehnung, Stauchung=Kompression, Biegung, Scherung, Torsion=Verdrillung
Druck: Luftdruck, Schweredruck=hydrostatischer Druck, Kolbendruck, Dampfdruck, Staudruck, osmotischer Druck
Dampfdruck: Sättigungsdampfdruck
(physikalische Erscheinung): Reibung, Gravitation, Magnetismus, Reflexion, Brechung, Beugung, Interferenz=Überlagerung, Induktion, Resonanz, Dämpfung, Wärmeausdehnung=thermische Ausdehnung, Radioaktivität, Trägheit, Absorption, Streuung, Turbulenz, Konvektion
(Gegenstand im Versuch): Feder=Schraubenfeder, Pendel, Magnet, Draht, Spule, Kondensator, Kugel, Kolben, Linse, Spiegel, Batterie, Lampe, Hebel, Rohr=Röhre, Seil, Elektrode
Kondensator: Plattenkondensator
Draht: Heizdraht, Metalldraht
Messgerät=Messinstrument: Kalorimeter, Thermometer, Waage, Barometer, Kraftmesser, Voltmeter, Amperemeter, Stoppuhr, Oszilloskop, Spektrometer, Manometer
Ladungsträger=geladenes Teilchen: Elektron, Proton, Ion, Positron
Lichtquelle: Sonne, Glühlampe, Kerze, Laser, Leuchtdiode=LED, Leuchtstoffröhre
(Wärme beim Phasenwechsel): Schmelzwärme, Verdampfungswärme, Sublimationswärme
latente Wärme: Schmelzwärme, Verdampfungswärme, Kondensationswärme
(Einheit des Alltags): Meter, Kilogramm, Sekunde, Liter, Hektar, Grad Celsius, Watt, Volt, Joule, Newton, Pascal, Hertz=Hz, Ampere
Himmelskörper: Stern, Planet, Mond, Komet, Asteroid, Meteoroid, Zwergplanet
(Ebene des Kosmos): Universum=Weltall=Kosmos, Galaxie, Sonnensystem, Galaxienhaufen
(Modell der Physik): Feldlinie, Lichtstrahl, Massenpunkt, ideales Gas, starrer Körper
Energie=Energieform: kinetische Energie=Bewegungsenergie, potentielle Energie=potenzielle Energie, thermische Energie=Wärmeenergie, elektrische Energie, chemische Energie, Strahlungsenergie, Kernenergie
mechanische Energie: kinetische Energie, potentielle Energie
potentielle Energie: Lageenergie=Höhenenergie, Spannenergie
(Größe der Wärmelehre): Temperatur, Wärmemenge=Wärme, Wärmekapazität, innere Energie, Entropie, Wärmestrom, Wirkungsgrad, Druck, Volumen
(Größe des Lichts): Beleuchtungsstärke, Lichtstärke, Lichtstrom, Leuchtdichte, Wellenlänge, Frequenz
(Medium): Luft, Wasser, Glas, Vakuum, Metall, Eis, Öl
(Art von Strahlung): Licht=sichtbares Licht, Infrarotstrahlung=Infrarot, UV-Strahlung=Ultraviolettstrahlung, Röntgenstrahlung, Gammastrahlung, Mikrowelle, Radiowelle, Alphastrahlung, Betastrahlung, Neutronenstrahlung
(Teil eines Stromkreises): Spannungsquelle=Stromquelle, Schalter, Leitung=Kabel, Verbraucher, Sicherung, Messgerät
(Wirkung des Stroms): Wärmewirkung, magnetische Wirkung, chemische Wirkung, Lichtwirkung
(Bewegung eines Körpers): freier Fall, Kreisbewegung, Schwingung, waagerechter Wurf, gleichförmige Bewegung, schiefer Wurf
(Bahnform): Kreisbahn, Ellipsenbahn, Parabelbahn, Hyperbelbahn
Ladung: positive Ladung, negative Ladung
Magnetfeld=magnetisches Feld: Erdmagnetfeld
Geschwindigkeit: Umlaufgeschwindigkeit=Bahngeschwindigkeit, Sinkgeschwindigkeit, Schallgeschwindigkeit, Lichtgeschwindigkeit, Fluchtgeschwindigkeit, Strömungsgeschwindigkeit
(Änderung eines Körpers): Erwärmung, Abkühlung, Verformung, Beschleunigung, Aufladung, Magnetisierung
`;
