import type { SubjectTaxonomy } from '../Taxonomy';

export const ARTS: SubjectTaxonomy = `
Kunst: Literatur, Musik, Malerei, Bildhauerei, Architektur=Baukunst, Theater, Tanz, Film, Fotografie=Photographie
(literarische Gattung): Epik, Lyrik, Dramatik
Epik: Roman, Novelle, Kurzgeschichte, Märchen, Fabel, Sage, Legende, Epos, Parabel, Anekdote
Roman: Bildungsroman=Entwicklungsroman, Briefroman, Kriminalroman=Krimi, historischer Roman, Schelmenroman, Gesellschaftsroman, Abenteuerroman
Gedicht: Ballade, Sonett, Ode, Hymne, Elegie, Epigramm, Haiku
Drama=Theaterstück: Tragödie=Trauerspiel, Komödie=Lustspiel, Tragikomödie
(Theaterform): episches Theater, absurdes Theater, Dokumentartheater, aristotelisches Theater, Commedia dell'arte
(Teil des Dramenaufbaus): Exposition, erregendes Moment, Peripetie=Wendepunkt, retardierendes Moment, Katastrophe
(Gliederung eines Dramas): Akt=Aufzug, Szene=Auftritt, Prolog, Epilog
(Rede im Drama): Monolog, Dialog, Botenbericht, Mauerschau=Teichoskopie, Regieanweisung
(Figur): Protagonist=Hauptfigur, Antagonist=Gegenspieler, Nebenfigur, Erzähler
Erzähler: auktorialer Erzähler=allwissender Erzähler, personaler Erzähler, neutraler Erzähler, Ich-Erzähler
(Redewiedergabe): direkte Rede=wörtliche Rede, indirekte Rede, erlebte Rede, innerer Monolog, Bewusstseinsstrom
(Zeitgestaltung): Zeitraffung, Zeitdehnung, Zeitdeckung, Rückblende=Analepse, Vorausdeutung=Prolepse
Versfuß: Jambus, Trochäus, Daktylus, Anapäst, Spondeus
Versmaß=Metrum: Hexameter, Pentameter, Alexandriner, Blankvers, Knittelvers
Reim: Paarreim, Kreuzreim, umarmender Reim, Schweifreim, Binnenreim, Haufenreim
(Einheit eines Gedichts): Vers, Strophe, Refrain=Kehrreim, Silbe
Stilmittel=rhetorische Figur=Stilfigur: Metapher, Vergleich, Personifikation, Allegorie, Metonymie, Synekdoche, Hyperbel=Übertreibung, Ironie, Euphemismus, Litotes, Oxymoron, Alliteration, Anapher, Epipher, Parallelismus, Chiasmus, Antithese, Klimax, Ellipse, rhetorische Frage, Enjambement=Zeilensprung
Literaturepoche: Barock, Aufklärung, Empfindsamkeit, Sturm und Drang, Weimarer Klassik=Klassik, Romantik, Biedermeier, Vormärz, Realismus, Naturalismus, Symbolismus, Expressionismus, Neue Sachlichkeit, Exilliteratur, Trümmerliteratur, Postmoderne
Drama: Faust, Nathan der Weise, Emilia Galotti, Die Räuber, Kabale und Liebe, Wilhelm Tell, Maria Stuart, Iphigenie auf Tauris, Woyzeck, Der zerbrochne Krug, Mutter Courage, Die Physiker, Der Besuch der alten Dame, Andorra
Drama: Hamlet, Macbeth, Romeo und Julia, Othello, König Lear, Antigone, König Ödipus, Warten auf Godot
Roman: Die Leiden des jungen Werthers=Werther, Effi Briest, Buddenbrooks, Der Zauberberg, Der Process, Berlin Alexanderplatz, Die Blechtrommel, Homo faber, Im Westen nichts Neues, Der Steppenwolf, Don Quijote, Ulysses
Epos: Ilias, Odyssee, Aeneis, Nibelungenlied, Gilgamesch-Epos, Parzival, Göttliche Komödie, Beowulf
Sachtext: Bericht, Essay, Erörterung, Protokoll, Inhaltsangabe, Rede, Biografie=Biographie, Brief
(Teil eines Aufsatzes): Einleitung, Hauptteil, Schluss
(Teil einer Argumentation): These=Behauptung, Argument=Begründung, Beispiel, Beleg, Fazit
Sprachwissenschaft=Linguistik: Phonetik, Phonologie, Morphologie, Syntax, Semantik, Pragmatik, Lexikologie, Etymologie, Soziolinguistik
(sprachliche Einheit): Phonem, Graphem, Morphem, Silbe, Wort, Phrase, Satz, Text
Wortart: Substantiv=Nomen=Hauptwort, Verb=Zeitwort, Adjektiv=Eigenschaftswort, Adverb, Pronomen=Fürwort, Artikel, Präposition, Konjunktion=Bindewort, Numerale=Zahlwort, Interjektion
Pronomen: Personalpronomen, Possessivpronomen, Relativpronomen, Demonstrativpronomen, Reflexivpronomen, Interrogativpronomen, Indefinitpronomen
Verb: Vollverb, Hilfsverb, Modalverb
Satzglied: Subjekt, Prädikat, Objekt, Adverbial=adverbiale Bestimmung, Prädikativ
Kasus: Nominativ, Genitiv, Dativ, Akkusativ, Ablativ, Vokativ
Tempus=Zeitform: Präsens, Präteritum=Imperfekt, Perfekt, Plusquamperfekt, Futur
(Modus des Verbs): Indikativ, Konjunktiv, Imperativ
(Handlungsrichtung des Verbs): Aktiv, Passiv
Numerus: Singular=Einzahl, Plural=Mehrzahl
Genus: Maskulinum, Femininum, Neutrum
(grammatische Kategorie): Kasus, Numerus, Genus, Tempus, Modus, Aspekt
Flexion: Deklination, Konjugation, Komparation
(Steigerungsstufe): Positiv, Komparativ, Superlativ
Satz: Hauptsatz, Nebensatz
Nebensatz: Relativsatz, Kausalsatz, Temporalsatz, Konditionalsatz, Finalsatz, Konzessivsatz, Konsekutivsatz
Satz: Aussagesatz, Fragesatz, Aufforderungssatz, Ausrufesatz
Satzzeichen: Punkt, Komma=Beistrich, Semikolon, Doppelpunkt, Fragezeichen, Ausrufezeichen, Gedankenstrich
Wortbildung: Komposition=Zusammensetzung, Derivation, Konversion, Kürzung
Affix: Präfix=Vorsilbe, Suffix=Nachsilbe, Infix, Zirkumfix
Laut: Vokal=Selbstlaut, Konsonant=Mitlaut, Diphthong
Konsonant: Plosiv=Verschlusslaut, Frikativ=Reibelaut, Nasal, Affrikate, Lateral
(Bedeutungsbeziehung): Synonym, Antonym, Homonym, Hyperonym=Oberbegriff, Hyponym=Unterbegriff
(Wort nach Herkunft): Erbwort, Lehnwort, Fremdwort, Neologismus, Archaismus
Varietät: Standardsprache=Hochsprache, Dialekt=Mundart, Umgangssprache, Fachsprache, Jugendsprache
Dialekt: Bairisch, Alemannisch, Niederdeutsch=Plattdeutsch, Sächsisch, Hessisch, Fränkisch
(Sprachstufe des Deutschen): Althochdeutsch, Mittelhochdeutsch, Frühneuhochdeutsch, Neuhochdeutsch
Sprache: Deutsch, Englisch, Französisch, Italienisch, Spanisch, Portugiesisch, Russisch, Polnisch, Niederländisch, Latein=Lateinisch, Griechisch, Arabisch, Hebräisch, Türkisch, Chinesisch, Japanisch, Hindi, Sanskrit, Ungarisch, Rätoromanisch, Schwedisch, Tschechisch
Sprachgruppe: germanische Sprachen, romanische Sprachen, slawische Sprachen, keltische Sprachen, baltische Sprachen, semitische Sprachen, Turksprachen
Musikinstrument=Instrument: Streichinstrument, Holzblasinstrument, Blechblasinstrument, Schlaginstrument, Tasteninstrument, Zupfinstrument
Streichinstrument: Violine=Geige, Viola=Bratsche, Violoncello=Cello, Kontrabass, Gambe
Holzblasinstrument: Flöte, Oboe, Klarinette, Fagott, Saxophon=Saxofon
Blechblasinstrument: Trompete, Posaune, Horn=Waldhorn, Tuba
Tasteninstrument: Klavier=Piano, Orgel, Cembalo, Akkordeon, Synthesizer
Zupfinstrument: Gitarre, Harfe, Laute, Mandoline, Zither
Schlaginstrument: Pauke, Trommel, Xylophon, Triangel, Gong
Musikinstrument: Klavier, Violine, Flöte, Trompete, Gitarre, Orgel, Schlagzeug, Harfe, Cello, Klarinette
Stimmlage: Sopran, Mezzosopran, Alt, Tenor, Bariton, Bass
(musikalischer Parameter): Melodie, Rhythmus, Harmonik=Harmonie, Dynamik, Tempo, Klangfarbe, Artikulation
Intervall: Prime, Sekunde, Terz, Quarte, Quinte, Sexte, Septime, Oktave, Tritonus
Tongeschlecht: Dur, Moll
(harmonische Funktion): Tonika, Dominante, Subdominante
Tempobezeichnung: Largo, Adagio, Andante, Moderato, Allegro, Presto
(musikalische Gattung): Sinfonie=Symphonie, Sonate, Oper, Operette, Oratorium, Kantate, Messe, Motette, Fuge, Suite, Streichquartett, Kunstlied, Musical, Solokonzert
(Teil der Sonatenform): Exposition, Durchführung, Reprise, Coda
(Teil einer Oper): Ouvertüre, Arie, Rezitativ, Duett, Finale
Oper: Die Zauberflöte=Zauberflöte, Don Giovanni, Fidelio, Der Freischütz, Carmen, Aida, La Traviata, Tristan und Isolde
Musikstil: Jazz, Blues, Rock=Rockmusik, Pop=Popmusik, Hip-Hop, Reggae, Techno, Soul, Country, Gospel, Schlager
Jazz: Dixieland, Swing, Bebop, Cool Jazz, Free Jazz
Tanz: Walzer, Menuett, Tango, Polka, Sarabande, Ballett
Stilepoche: Romanik, Gotik, Renaissance, Manierismus, Barock, Rokoko, Klassizismus, Romantik, Historismus, Jugendstil=Art nouveau
Kunstrichtung: Realismus, Impressionismus, Expressionismus, Kubismus, Futurismus, Dadaismus=Dada, Surrealismus, Fauvismus, Konstruktivismus, Pop-Art=Pop Art, Minimalismus, Symbolismus, Konzeptkunst
Künstlergruppe: Brücke, Der Blaue Reiter=Blauer Reiter, Bauhaus, De Stijl, Wiener Secession, Nazarener
Kunstwerk: Gemälde, Skulptur, Zeichnung, Druckgrafik, Relief, Mosaik, Collage, Installation
Bildgattung: Porträt=Portrait=Bildnis, Stillleben, Landschaftsbild, Historienbild, Genrebild, Akt
Maltechnik: Ölmalerei, Aquarell, Fresko, Tempera, Gouache, Acrylmalerei, Pastell
Drucktechnik: Holzschnitt, Kupferstich, Radierung, Lithografie=Lithographie, Siebdruck, Linolschnitt
Gemälde: Mona Lisa, Guernica, Der Schrei, Die Nachtwache, Sternennacht, Die Geburt der Venus
Farbe: Rot, Gelb, Blau, Grün, Orange, Violett, Schwarz, Weiß
Farbkontrast: Komplementärkontrast, Hell-Dunkel-Kontrast, Kalt-Warm-Kontrast, Qualitätskontrast, Quantitätskontrast, Simultankontrast
Perspektive: Zentralperspektive, Vogelperspektive, Froschperspektive, Luftperspektive, Bedeutungsperspektive
(Bildebene): Vordergrund, Mittelgrund, Hintergrund
Säulenordnung: dorische Ordnung, ionische Ordnung, korinthische Ordnung, toskanische Ordnung
(Bauglied): Säule, Pfeiler, Kapitell, Architrav, Fries, Giebel, Gewölbe, Kuppel, Portal, Strebewerk, Maßwerk
Bogen: Rundbogen, Spitzbogen, Hufeisenbogen, Korbbogen
Gewölbe: Tonnengewölbe, Kreuzgratgewölbe, Kreuzrippengewölbe, Netzgewölbe
(Teil einer Kirche): Mittelschiff, Seitenschiff, Querhaus=Querschiff, Chor, Apsis, Krypta, Vierung, Westwerk
Gebäude: Kirche, Kloster, Burg, Schloss, Rathaus, Tempel, Theater, Museum, Bibliothek
Bauwerk: Parthenon, Kolosseum, Pantheon, Hagia Sophia, Petersdom, Kölner Dom, Stephansdom, Notre-Dame, Schloss Versailles, Eiffelturm, Brandenburger Tor, Cheops-Pyramide
(Einstellungsgröße im Film): Totale, Halbtotale, Nahaufnahme, Großaufnahme, Detailaufnahme
(Beruf der Kunst): Maler, Bildhauer, Architekt, Komponist, Schriftsteller, Regisseur, Schauspieler, Dirigent
(mittelalterliche Dichtung): Minnesang, Heldenepos, höfischer Roman, Spruchdichtung, Meistersang
(Motiv des Barock): Vanitas, Memento mori, Carpe diem
(Einheit im Drama): Einheit des Ortes, Einheit der Zeit, Einheit der Handlung
Kadenz: männliche Kadenz, weibliche Kadenz
(Zeit der Erzählung): Erzählzeit, erzählte Zeit
(Form des Komischen): Satire, Parodie, Travestie, Groteske, Karikatur
(Seite des Zeichens): Signifikant=Bezeichnendes, Signifikat=Bezeichnetes, Referent
Zeichen: Ikon, Index, Symbol
(Teil der Bedeutung): Denotation, Konnotation
(Teil eines Sprechakts): Lokution, Illokution, Perlokution, Proposition
(Funktion im Organon-Modell): Darstellung, Ausdruck, Appell
Bedeutungswandel: Bedeutungserweiterung, Bedeutungsverengung, Bedeutungsverschiebung, Bedeutungsverbesserung, Bedeutungsverschlechterung
Objekt: Akkusativobjekt, Dativobjekt, Genitivobjekt, Präpositionalobjekt
Verb: starkes Verb, schwaches Verb
(infinite Verbform): Infinitiv, Partizip, Gerundium
Schriftsystem: Alphabetschrift=Buchstabenschrift, Silbenschrift, Wortschrift=Logografie
Sprachfamilie: indogermanische Sprachen=indoeuropäische Sprachen, uralische Sprachen, afroasiatische Sprachen, sinotibetische Sprachen, austronesische Sprachen
Notenwert: ganze Note, halbe Note, Viertelnote, Achtelnote, Sechzehntelnote
Notenschlüssel: Violinschlüssel, Bassschlüssel, Altschlüssel, Tenorschlüssel
(Satzweise): Homophonie, Polyphonie, Monodie
(Kompositionsweise der Moderne): Zwölftonmusik=Dodekaphonie, serielle Musik, Aleatorik, Minimal Music, elektronische Musik
Ensemble: Orchester, Chor, Quartett, Trio, Big Band
(Gestaltungsmittel eines Bildes): Farbe, Form, Linie, Licht, Raum, Komposition
(Material der Bildhauerei): Marmor, Bronze, Holz, Ton, Gips, Elfenbein
Gotik: Frühgotik, Hochgotik, Spätgotik
Renaissance: Frührenaissance, Hochrenaissance, Spätrenaissance
(Bautyp einer Kirche): Basilika, Hallenkirche, Saalkirche, Zentralbau
Museum: Louvre, Prado, Uffizien, Eremitage, British Museum, Pergamonmuseum, Albertina, Alte Pinakothek
Filmgenre: Western, Komödie, Thriller, Horrorfilm, Science-Fiction-Film, Melodram, Dokumentarfilm
Kunstwerk: Gemälde, Skulptur=Plastik, Gedicht, Roman, Drama=Theaterstück, Oper, Lied, Film, Sinfonie=Symphonie, Zeichnung, Fotografie
Künstler: Maler, Bildhauer, Dichter, Komponist, Architekt, Schauspieler, Sänger, Regisseur, Tänzer, Fotograf
(Kunstgattung): Malerei, Bildhauerei, Architektur=Baukunst, Musik, Literatur, Theater, Tanz, Film, Fotografie
(Element eines Erzählwerks): Handlung, Figur, Erzähler, Schauplatz, Motiv, Dialog, Stil, Titel
Figur: Held=Protagonist=Hauptfigur, Gegenspieler=Antagonist, Nebenfigur
(Form der Sprache): Prosa, Vers
(Textsorte): Erzählung, Gedicht, Drama, Brief, Rede, Tagebuch, Essay, Biografie=Biographie, Chronik, Bericht
(Ebene der Sprache): Grammatik, Wortschatz=Lexik, Aussprache, Rechtschreibung=Orthografie, Bedeutung
(Schriftzeichen): Buchstabe, Ziffer, Satzzeichen, Hieroglyphe, Rune
(Sprache nach Funktion): Amtssprache, Arbeitssprache, Muttersprache, Fremdsprache, Fachsprache, Umgangssprache, Verkehrssprache
(Überlieferungsform): Handschrift=Manuskript, Druck, Inschrift, mündliche Überlieferung
Handschrift: Codex=Kodex, Schriftrolle
(Fach der Geisteswissenschaften): Germanistik, Kunstgeschichte, Musikwissenschaft, Rhetorik, Semiotik, Romanistik, Anglistik, Archäologie, Philosophiegeschichte
(Stilrichtung): Romanik, Gotik, Renaissance, Barock, Rokoko, Klassizismus, Romantik, Realismus, Naturalismus, Impressionismus, Expressionismus, Jugendstil, Kubismus, Surrealismus, Postmoderne
(Ort der Kultur): Museum, Theater, Bibliothek, Salon, Akademie, Kino, Konzertsaal, Verlag, Galerie
Bauwerk=Gebäude: Kapelle, Kathedrale=Dom, Schloss, Tempel, Turm, Rathaus, Moschee, Burg, Villa, Pyramide
(Teil eines Gebäudes): Fassade, Dach, Mauer=Wand, Säule, Fenster, Portal, Kuppel, Treppe, Fundament, Gewölbe
(Umgang mit einem Werk): Entstehung, Aufführung, Veröffentlichung, Übersetzung, Rezeption, Verfilmung, Restaurierung
Musikinstrument: Klavier, Violine=Geige, Cello=Violoncello, Flöte, Oboe, Klarinette, Trompete, Horn, Posaune, Gitarre, Harfe, Orgel, Pauke, Cembalo, Saxophon, Laute
(Thema der Dichtung): Liebe, Tod, Natur, Krieg, Schuld, Vergänglichkeit, Heimat, Einsamkeit, Sehnsucht, Freiheit
(Mitwirkender an einem Buch): Autor=Verfasser=Schriftsteller, Verleger, Übersetzer, Herausgeber, Illustrator, Leser, Kritiker
(Werkstoff der Kunst): Marmor, Bronze, Holz, Leinwand, Papier, Ton, Elfenbein, Glas, Gold, Pergament
(Teil einer Aufführung): Bühnenbild, Kostüm, Maske, Beleuchtung, Requisit, Chor, Orchester
(Kreis von Künstlern): Florentiner Camerata=florentiner Camerata, Gruppe 47, Göttinger Hainbund, Blauer Reiter, Wiener Secession
`;
