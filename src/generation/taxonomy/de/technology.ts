import type { SubjectTaxonomy } from '../Taxonomy';

export const TECHNOLOGY: SubjectTaxonomy = `
Ingenieurwissenschaft: Maschinenbau, Elektrotechnik, Bauingenieurwesen, Verfahrenstechnik, Werkstofftechnik, Nachrichtentechnik, Mechatronik
Energieträger=Energiequelle: fossiler Brennstoff=fossiler Energieträger, erneuerbare Energie=regenerative Energie, Kernenergie=Atomenergie=Kernkraft=Atomkraft
fossiler Brennstoff: Steinkohle, Braunkohle, Erdöl=Rohöl, Erdgas, Torf
erneuerbare Energie: Sonnenenergie=Solarenergie, Windenergie=Windkraft, Wasserkraft, Biomasse=Bioenergie, Geothermie=Erdwärme, Gezeitenenergie
Energieträger: Kohle, Erdöl, Erdgas, Kernenergie, Wasserkraft, Windenergie, Sonnenenergie, Biomasse, Wasserstoff
Sonnenenergie: Photovoltaik=Fotovoltaik, Solarthermie
(Stufe der Energieumwandlung): Primärenergie, Sekundärenergie, Endenergie, Nutzenergie
Kraftstoff=Treibstoff: Benzin=Ottokraftstoff, Diesel=Dieselkraftstoff, Kerosin, Biodiesel, Bioethanol, Wasserstoff, Autogas
Brennstoff: Holz, Holzkohle, Koks, Heizöl, Erdgas, Biogas, Kohle
Kraftwerk: Kohlekraftwerk, Gaskraftwerk, Kernkraftwerk=Atomkraftwerk=AKW, Wasserkraftwerk, Windkraftanlage=Windenergieanlage=Windrad, Solarkraftwerk, Geothermiekraftwerk, Blockheizkraftwerk
Wasserkraftwerk: Laufwasserkraftwerk, Speicherkraftwerk, Pumpspeicherkraftwerk, Gezeitenkraftwerk
(Teil eines Kraftwerks): Turbine, Generator, Kessel=Dampferzeuger, Kondensator, Kühlturm, Transformator
Kernreaktor=Atomreaktor: Druckwasserreaktor, Siedewasserreaktor, Brutreaktor, Schwerwasserreaktor, Hochtemperaturreaktor
(Teil eines Kernreaktors): Brennstab, Steuerstab=Regelstab, Moderator, Kühlmittel, Reaktordruckbehälter, Sicherheitsbehälter
(Ort eines Reaktorunfalls): Tschernobyl, Fukushima, Three Mile Island, Sellafield
(Lastbereich): Grundlast, Mittellast, Spitzenlast
(Spannungsebene): Niederspannung, Mittelspannung, Hochspannung, Höchstspannung
Energiespeicher: Akkumulator=Akku, Pumpspeicher, Schwungrad, Druckluftspeicher, Wärmespeicher, Kondensator
Kraftmaschine: Dampfmaschine, Verbrennungsmotor, Elektromotor, Turbine, Stirlingmotor, Strahltriebwerk
Verbrennungsmotor: Ottomotor=Benzinmotor, Dieselmotor, Wankelmotor
(Takt des Viertaktmotors): Ansaugtakt, Verdichtungstakt, Arbeitstakt, Ausstoßtakt
(Teil eines Motors): Kolben, Zylinder, Kurbelwelle, Nockenwelle, Pleuel, Ventil, Zündkerze, Vergaser, Turbolader
Elektromotor: Gleichstrommotor, Synchronmotor, Asynchronmotor, Schrittmotor
(Teil eines Elektromotors): Stator=Ständer, Rotor=Läufer=Anker, Kommutator=Polwender, Bürste
Turbine: Dampfturbine, Gasturbine, Wasserturbine, Windturbine
Wasserturbine: Pelton-Turbine, Francis-Turbine, Kaplan-Turbine
Arbeitsmaschine: Pumpe, Verdichter=Kompressor, Ventilator, Kran, Bagger
Maschinenelement: Schraube, Niet, Feder, Welle, Achse, Lager, Zahnrad, Kupplung, Riemen, Dichtung
(Teil eines Fahrzeugs): Motor, Getriebe, Bremse, Lenkung, Karosserie, Fahrwerk, Reifen, Auspuff
(Teil eines Flugzeugs): Rumpf, Tragfläche, Leitwerk, Triebwerk, Fahrwerk, Cockpit
Verkehrsmittel=Transportmittel: Auto=Automobil=Pkw, Lastwagen=Lkw, Bus, Eisenbahn=Bahn, Straßenbahn, U-Bahn, Fahrrad, Motorrad, Schiff, Flugzeug, Kutsche
Luftfahrzeug: Flugzeug, Hubschrauber, Luftschiff=Zeppelin, Ballon
Schiff: Segelschiff, Dampfschiff=Dampfer, Containerschiff, Tanker, Fähre, U-Boot, Galeere
Lokomotive: Dampflokomotive, Diesellokomotive, Elektrolokomotive
Verkehr: Straßenverkehr, Schienenverkehr, Luftverkehr=Flugverkehr, Binnenschifffahrt, Seeschifffahrt
Verkehr: Personenverkehr, Güterverkehr
Bauwerk: Brücke, Tunnel, Staudamm=Talsperre, Kanal, Straße, Hafen, Flughafen, Deich, Schleuse, Turm
Brücke: Balkenbrücke, Bogenbrücke, Hängebrücke, Schrägseilbrücke, Fachwerkbrücke
Baustoff=Baumaterial: Beton, Ziegel=Backstein, Holz, Stahl, Glas, Naturstein, Lehm, Mörtel, Asphalt
Werkstoff: Metall, Keramik, Kunststoff, Glas, Holz, Verbundwerkstoff
(Werkstoffeigenschaft): Festigkeit, Härte, Elastizität, Plastizität, Sprödigkeit, Steifigkeit, Korrosionsbeständigkeit
Beanspruchung: Zugbeanspruchung, Druckbeanspruchung, Biegung, Scherung, Torsion, Knickung
Fertigungsverfahren: Urformen, Umformen, Trennen, Fügen, Beschichten
Fügen: Schweißen, Löten, Kleben, Nieten, Schrauben
Trennen: Bohren, Drehen, Fräsen, Sägen, Schleifen, Feilen, Stanzen
Umformen: Schmieden, Walzen, Tiefziehen, Biegen, Strangpressen
Urformen: Gießen, Sintern, Spritzgießen, 3D-Druck
Wärmebehandlung: Härten, Glühen, Anlassen
(Stoff im Hochofen): Eisenerz, Koks, Roheisen, Schlacke, Gichtgas, Kalk
Werkzeug: Hammer, Zange, Säge, Feile, Bohrer, Meißel, Schraubendreher=Schraubenzieher, Hobel, Axt
(Teil eines Regelkreises): Regler, Regelstrecke, Sensor=Messfühler, Aktor=Stellglied
(Größe der Regelung): Sollwert=Führungsgröße, Istwert, Stellgröße, Störgröße, Regelabweichung
Halbleiterbauelement: Diode, Transistor, Thyristor, Solarzelle, integrierter Schaltkreis=Mikrochip
Leuchtmittel: Glühlampe=Glühbirne, Leuchtdiode=LED, Leuchtstofflampe, Halogenlampe
Signal: analoges Signal=Analogsignal, digitales Signal=Digitalsignal
Modulation: Amplitudenmodulation, Frequenzmodulation, Phasenmodulation
Mobilfunkstandard: GSM, UMTS, LTE, 5G
Haushaltsgerät: Kühlschrank, Waschmaschine, Herd, Staubsauger, Geschirrspüler, Fernseher
Industrie: Automobilindustrie, chemische Industrie=Chemieindustrie, Stahlindustrie, Textilindustrie, Elektroindustrie, Maschinenbau, Lebensmittelindustrie, Pharmaindustrie, Rüstungsindustrie, Schiffbau
Industrie: Schwerindustrie, Leichtindustrie
(Produktionsform): Handwerk, Verlagssystem, Manufaktur, Fabrik
Bergbau: Tagebau, Untertagebau=Tiefbau
Faser: Baumwolle, Wolle, Seide, Flachs=Leinen, Hanf, Jute, Polyester, Viskose
(Zweig der Urproduktion): Ackerbau, Viehzucht=Viehhaltung=Tierhaltung, Forstwirtschaft, Fischerei, Weinbau, Obstbau, Gartenbau
Landwirtschaft: konventionelle Landwirtschaft, ökologische Landwirtschaft=Ökolandbau=biologische Landwirtschaft
Landwirtschaft: intensive Landwirtschaft, extensive Landwirtschaft
(Anbauform): Monokultur, Mischkultur, Fruchtfolge=Fruchtwechsel, Wanderfeldbau, Plantagenwirtschaft, Terrassenfeldbau, Bewässerungsfeldbau
Getreide: Weizen, Roggen, Gerste, Hafer, Mais, Reis, Hirse, Dinkel
Nutzpflanze=Kulturpflanze: Weizen, Mais, Reis, Kartoffel=Erdapfel, Zuckerrübe, Zuckerrohr, Raps, Soja=Sojabohne, Baumwolle, Kaffee, Kakao, Tee, Tabak, Ölpalme, Maniok, Hopfen
Obst: Apfel, Birne, Kirsche, Pflaume, Weintraube, Banane, Orange, Zitrone, Erdbeere, Ananas, Dattel
Gemüse: Tomate, Gurke, Karotte=Möhre, Kohl, Zwiebel, Spinat, Paprika, Bohne, Erbse, Spargel
Nutztier=Vieh: Rind, Schwein, Schaf, Ziege, Geflügel, Pferd
Dünger=Düngemittel: Mineraldünger=Kunstdünger, Gülle, Mist, Kompost, Guano
Pflanzenschutzmittel=Pestizid: Herbizid, Insektizid, Fungizid
Landmaschine: Traktor, Pflug, Egge, Mähdrescher, Sämaschine
(Stufe der Kläranlage): Rechen, Sandfang, Vorklärbecken, Belebungsbecken, Nachklärbecken, Faulturm
Getriebe: Zahnradgetriebe, Riemengetriebe=Riementrieb, Kettengetriebe, Reibradgetriebe
Lager: Gleitlager, Wälzlager, Magnetlager
Bremse: Scheibenbremse, Trommelbremse, Wirbelstrombremse
(Antriebstechnik): Hydraulik, Pneumatik, Elektroantrieb
Heizung: Ölheizung, Gasheizung, Wärmepumpe, Fernwärme, Pelletheizung
(Teil einer Wärmepumpe): Verdampfer, Verdichter, Verflüssiger, Expansionsventil
(Teil eines Gebäudes): Fundament, Keller, Wand, Decke, Dach, Fassade, Treppe, Fenster
Dach: Satteldach, Flachdach, Walmdach, Pultdach
Bindemittel: Zement, Kalk, Gips, Bitumen
Dämmstoff: Mineralwolle, Polystyrol=Styropor, Holzfaser, Kork
(Leiter im Stromnetz): Außenleiter, Neutralleiter, Schutzleiter
(elektrische Leistung): Wirkleistung, Blindleistung, Scheinleistung
(Anschluss eines Transistors): Basis, Emitter, Kollektor
Dotierung: n-Dotierung, p-Dotierung
(Spule des Transformators): Primärspule=Primärwicklung, Sekundärspule=Sekundärwicklung
(Ortungstechnik): Radar, Sonar=Echolot, Lidar, GPS
Werkzeugmaschine: Drehmaschine, Fräsmaschine, Bohrmaschine, Schleifmaschine, Presse
Prüfmittel: Messschieber, Bügelmessschraube, Messuhr, Lehre
Werkstoffprüfung: Zugversuch, Härteprüfung, Kerbschlagbiegeversuch, Ultraschallprüfung
(Stufe der Technisierung): Mechanisierung, Elektrifizierung, Automatisierung, Digitalisierung
Wertstoff: Altpapier, Altglas, Schrott=Altmetall, Biomüll=Bioabfall, Kunststoffabfall
Tierhaltung: Käfighaltung, Bodenhaltung, Freilandhaltung, Weidehaltung
Bewässerung: Tröpfchenbewässerung, Beregnung, Furchenbewässerung
Werkstoff=Material: Stahl, Holz, Glas, Beton, Kunststoff=Plastik, Gummi, Keramik, Aluminium, Kupfer, Papier, Leder, Stein, Baumwolle, Wolle
Energieträger=Energiequelle: Kohle, Erdöl=Öl, Erdgas, Uran, Holz, Wasserkraft, Windenergie=Windkraft, Sonnenenergie=Solarenergie, Erdwärme=Geothermie, Wasserstoff, Biogas
Kraftstoff=Treibstoff: Benzin, Diesel, Kerosin, Bioethanol
Energiespeicher: Batterie, Pumpspeicherkraftwerk, Kondensator, Schwungrad, Wärmespeicher
Maschine: Dampfmaschine, Verbrennungsmotor, Elektromotor, Turbine, Generator, Pumpe, Kompressor=Verdichter, Webstuhl, Druckerpresse, Kran
(Maschinenteil): Kolben, Zylinder, Welle, Zahnrad, Ventil, Lager, Feder, Schraube, Gehäuse, Kupplung, Bremse, Achse, Dichtung
Bauelement=Bauteil: Transistor, Diode, Widerstand, Kondensator, Spule, Schalter, Relais, Sensor, Sicherung, Transformator
Transistor: Feldeffekttransistor=FET, Bipolartransistor
Fahrzeug=Verkehrsmittel: Auto=Automobil=Pkw, Lastwagen=Lkw, Eisenbahn=Zug, Schiff, Flugzeug, Fahrrad, Bus, Straßenbahn, Kutsche, Motorrad
(technisches Verfahren): Gießen, Schmieden, Schweißen, Walzen, Bohren, Fräsen, Löten, Kleben, Härten, Schleifen
(technische Kenngröße): Wirkungsgrad, Leistung, Lebensdauer, Energiedichte, Drehzahl, Gewicht, Festigkeit, Genauigkeit=Präzision, Kapazität
(Arbeit in der Landwirtschaft): Bewässerung, Düngung, Aussaat, Ernte, Pflügen, Züchtung, Schädlingsbekämpfung, Fruchtwechsel
(Betriebsmittel der Landwirtschaft): Düngemittel=Dünger, Saatgut, Pflanzenschutzmittel=Pestizid, Futtermittel
Nutzpflanze=Kulturpflanze: Weizen, Mais, Reis, Kartoffel, Gerste, Roggen, Soja, Baumwolle, Zuckerrohr, Kaffee, Tabak, Raps, Kakao, Tee
(Werkzeug): Sense, Pflug, Axt, Hammer, Säge, Sichel, Messer, Spaten, Zange
(technische Anlage): Kraftwerk, Raffinerie, Hochofen, Kläranlage, Staudamm, Bergwerk, Deich, Schleuse, Brücke, Tunnel
(Weg eines Rohstoffs): Erkundung=Exploration, Gewinnung=Förderung, Aufbereitung, Verarbeitung, Transport, Recycling, Entsorgung
Erfindung: Dampfmaschine, Telefon, Glühlampe, Automobil, Flugzeug, Radio, Fernsehen, Computer, Transistor, Laser, Buchdruck, Fotografie, Dynamo
(unerwünschter Effekt in der Technik): Verschleiß, Korrosion, Reibung, Überhitzung, Kurzschluss, Materialermüdung, Vibration, Leckage
(Betriebsstoff): Kraftstoff, Schmieröl, Kühlwasser, Druckluft, Kältemittel
(tierisches Erzeugnis): Fleisch, Milch, Ei, Wolle, Leder, Honig, Seide
(Phase eines Produkts): Entwicklung, Konstruktion, Fertigung, Montage, Betrieb, Wartung, Entsorgung
`;
