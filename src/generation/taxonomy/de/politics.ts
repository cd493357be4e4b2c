import type { SubjectTaxonomy } from '../Taxonomy';

export const POLITICS: SubjectTaxonomy = `
Staatsform: Monarchie, Republik
Herrschaftsform=Regierungsform: Demokratie, Diktatur, Monarchie, Aristokratie, Oligarchie, Theokratie, Anarchie, Plutokratie
Monarchie: absolute Monarchie, konstitutionelle Monarchie, parlamentarische Monarchie
Monarchie: Erbmonarchie, Wahlmonarchie
Demokratie: direkte Demokratie=unmittelbare Demokratie, repräsentative Demokratie=indirekte Demokratie, Rätedemokratie, halbdirekte Demokratie
Demokratie: Konkordanzdemokratie=Konsensdemokratie, Konkurrenzdemokratie=Mehrheitsdemokratie
Regierungssystem: parlamentarisches Regierungssystem=Parlamentarismus, präsidentielles Regierungssystem=Präsidentialismus, semipräsidentielles Regierungssystem, Direktorialsystem
Diktatur: Militärdiktatur, Einparteiendiktatur=Einparteienherrschaft, Königsdiktatur
(Staatsaufbau): Bundesstaat=Föderation, Einheitsstaat=Zentralstaat, Staatenbund=Konföderation, Staatenverbund
(Element des Staates): Staatsgebiet, Staatsvolk, Staatsgewalt
Staatsgewalt: Legislative=gesetzgebende Gewalt, Exekutive=ausführende Gewalt=vollziehende Gewalt, Judikative=rechtsprechende Gewalt
(Staatsfunktion): Gesetzgebung, Verwaltung, Rechtsprechung
Verfassungsprinzip: Demokratieprinzip, Rechtsstaatsprinzip=Rechtsstaatlichkeit, Sozialstaatsprinzip, Bundesstaatsprinzip=Föderalismus, Gewaltenteilung, Volkssouveränität, Subsidiarität=Subsidiaritätsprinzip
(staatliche Ebene): Bund, Bundesland, Landkreis, Gemeinde=Kommune
Verfassungsorgan: Bundestag=Deutscher Bundestag, Bundesrat, Bundesregierung=Bundeskabinett, Bundespräsident, Bundesverfassungsgericht=BVerfG, Bundesversammlung, Gemeinsamer Ausschuss
(Staatsorgan Österreichs): Nationalrat, Bundesrat, Bundespräsident, Bundesregierung, Verfassungsgerichtshof, Rechnungshof, Volksanwaltschaft, Landtag
(Staatsorgan der Schweiz): Nationalrat, Ständerat, Bundesrat, Bundesgericht, Bundeskanzlei
(Staatsorgan der Weimarer Republik): Reichstag, Reichsrat, Reichspräsident, Reichsregierung, Reichsgericht
(Staatsorgan der USA): Senat, Repräsentantenhaus, Präsident, Supreme Court=Oberster Gerichtshof, Wahlmännerkollegium=Electoral College
Parlament=Volksvertretung: Bundestag, Landtag, Nationalrat, Reichstag, Volkskammer, Duma, Knesset, Unterhaus, Nationalversammlung, Europäisches Parlament
Parlamentskammer: Oberhaus, Unterhaus
(Organ des Parlaments): Plenum, Fraktion, Ausschuss, Präsidium, Ältestenrat
Ausschuss: Untersuchungsausschuss, Vermittlungsausschuss, Haushaltsausschuss, Petitionsausschuss, Auswärtiger Ausschuss
(politisches Amt): Bundeskanzler=Kanzler, Bundespräsident, Ministerpräsident, Bundesminister, Bundestagspräsident, Staatssekretär, Bürgermeister, Landrat, Landeshauptmann, Abgeordneter=Parlamentarier
(Spitze des Staates): Staatsoberhaupt, Regierungschef, Parlamentspräsident
Minister: Außenminister, Innenminister, Finanzminister, Verteidigungsminister, Justizminister, Wirtschaftsminister
(Lager im Parlament): Regierungsmehrheit, Opposition
Koalition: Große Koalition, Ampelkoalition, Jamaika-Koalition, sozialliberale Koalition, rot-grüne Koalition, schwarz-gelbe Koalition
(parlamentarisches Instrument): Misstrauensvotum, Vertrauensfrage, Kleine Anfrage, Große Anfrage, Aktuelle Stunde, Gesetzesinitiative, Interpellation, Motion, Postulat
(Schritt der Gesetzgebung): Gesetzesinitiative, Lesung, Schlussabstimmung, Gegenzeichnung, Ausfertigung, Verkündung, Inkrafttreten
Bundesgesetz: Zustimmungsgesetz, Einspruchsgesetz
(Schutz der Abgeordneten): Immunität, Indemnität, Zeugnisverweigerungsrecht
Mehrheit: absolute Mehrheit, relative Mehrheit=einfache Mehrheit, qualifizierte Mehrheit, Einstimmigkeit
Wahl: Bundestagswahl, Landtagswahl, Kommunalwahl, Europawahl, Präsidentschaftswahl, Nationalratswahl, Reichstagswahl
Wahlsystem: Mehrheitswahl=Mehrheitswahlrecht=Majorz, Verhältniswahl=Verhältniswahlrecht=Proporz
Wahlrecht: aktives Wahlrecht, passives Wahlrecht
Stimme: Erststimme, Zweitstimme, Vorzugsstimme
Mandat: Direktmandat, Listenmandat, Überhangmandat, Ausgleichsmandat
Mandat: freies Mandat, imperatives Mandat
(direktdemokratisches Verfahren): Volksinitiative, Volksbegehren, Volksentscheid=Volksabstimmung=Referendum=Plebiszit, Volksbefragung, Landsgemeinde
(Form der Beteiligung): Wahl, Demonstration, Petition, Bürgerinitiative, Streik, Boykott, ziviler Ungehorsam
Partei: CDU=Christlich Demokratische Union, CSU=Christlich-Soziale Union, SPD=Sozialdemokratische Partei Deutschlands, FDP=Freie Demokratische Partei, Bündnis 90/Die Grünen=Grüne, Die Linke=Linkspartei, AfD=Alternative für Deutschland, NPD
Partei: ÖVP=Österreichische Volkspartei, SPÖ=Sozialdemokratische Partei Österreichs, FPÖ=Freiheitliche Partei Österreichs, NEOS, KPÖ, BZÖ
Partei: SVP=Schweizerische Volkspartei, SP, FDP, CVP, GLP, EVP
Partei: Demokraten=Demokratische Partei, Republikaner=Republikanische Partei, Labour Party=Labour, Tories=Conservative Party
Parteiensystem: Einparteiensystem, Zweiparteiensystem, Mehrparteiensystem
(politischer Akteur): Partei, Interessenverband=Interessengruppe, Bürgerinitiative, Massenmedien, Regierung, Parlament, Nichtregierungsorganisation=NGO
Interessenverband: Gewerkschaft, Arbeitgeberverband, Bauernverband, Umweltverband, Verbraucherverband, Wohlfahrtsverband
Ideologie: Liberalismus, Konservatismus=Konservativismus, Sozialismus, Kommunismus, Anarchismus, Nationalismus, Faschismus, Nationalsozialismus
Kommunismus: Leninismus, Stalinismus, Maoismus, Trotzkismus, Eurokommunismus
Extremismus: Rechtsextremismus, Linksextremismus, Islamismus
(politische Haltung): Imperialismus, Militarismus, Pazifismus, Patriotismus, Populismus, Separatismus, Isolationismus, Pluralismus
soziale Bewegung: Arbeiterbewegung, Frauenbewegung, Friedensbewegung, Umweltbewegung, Studentenbewegung=68er-Bewegung, Bürgerrechtsbewegung, Anti-Atomkraft-Bewegung
(Dimension der Politik): Polity, Politics, Policy
Politikfeld: Außenpolitik, Wirtschaftspolitik, Sozialpolitik, Bildungspolitik, Umweltpolitik, Sicherheitspolitik, Gesundheitspolitik, Agrarpolitik, Energiepolitik, Verkehrspolitik, Entwicklungspolitik, Migrationspolitik
(politischer Grundwert): Freiheit, Gleichheit, Gerechtigkeit, Solidarität, Sicherheit, Frieden, Toleranz
Herrschaft: traditionale Herrschaft, charismatische Herrschaft, legale Herrschaft=rationale Herrschaft
internationale Organisation: Vereinte Nationen=UNO=UN, Europäische Union=EU, NATO, OSZE, Europarat, OECD, Welthandelsorganisation=WTO, Afrikanische Union, Arabische Liga, ASEAN, OPEC, Völkerbund, EFTA, Mercosur
(Organisation der Vereinten Nationen): Weltgesundheitsorganisation=WHO, UNESCO, UNICEF, UNHCR, FAO, Internationale Arbeitsorganisation=ILO, Internationaler Währungsfonds=IWF, Weltbank, UNEP
(Hauptorgan der Vereinten Nationen): Generalversammlung=Vollversammlung, Sicherheitsrat=UN-Sicherheitsrat=Weltsicherheitsrat, Sekretariat, Internationaler Gerichtshof=IGH, Wirtschafts- und Sozialrat, Treuhandrat
(Staatengruppe): G7, G20, BRICS, Commonwealth, GUS
EU-Organ: Europäisches Parlament=Europaparlament=EU-Parlament, Europäische Kommission=EU-Kommission, Europäischer Rat, Rat der Europäischen Union=Ministerrat=Rat der EU, Europäischer Gerichtshof=EuGH, Europäische Zentralbank=EZB, Europäischer Rechnungshof
(Vorläufer der EU): Europäische Gemeinschaft für Kohle und Stahl=EGKS=Montanunion, Europäische Wirtschaftsgemeinschaft=EWG, Euratom=Europäische Atomgemeinschaft, Westeuropäische Union=WEU
(europäischer Vertrag): Römische Verträge, Einheitliche Europäische Akte, Vertrag von Maastricht=Maastricht-Vertrag, Vertrag von Amsterdam, Vertrag von Nizza, Vertrag von Lissabon=Lissabon-Vertrag, Schengener Abkommen
Grundfreiheit: freier Warenverkehr=Warenverkehrsfreiheit, Personenfreizügigkeit=freier Personenverkehr, Dienstleistungsfreiheit, freier Kapitalverkehr=Kapitalverkehrsfreiheit
(Stufe der Integration): Freihandelszone, Zollunion, Binnenmarkt=gemeinsamer Markt, Währungsunion, politische Union
(internationales Dokument): UN-Charta=Charta der Vereinten Nationen, Allgemeine Erklärung der Menschenrechte=AEMR, Europäische Menschenrechtskonvention=EMRK, Genfer Flüchtlingskonvention, Kinderrechtskonvention, Atomwaffensperrvertrag, Haager Landkriegsordnung, Grundrechtecharta
Nichtregierungsorganisation: Amnesty International, Greenpeace, WWF, Ärzte ohne Grenzen, Human Rights Watch, Transparency International, Attac, Oxfam
(Mittel der Außenpolitik): Diplomatie, Sanktion, Militärintervention, Entwicklungshilfe=Entwicklungszusammenarbeit, Abschreckung, Abrüstung
(Theorie der internationalen Beziehungen): Realismus, Liberalismus, Institutionalismus, Konstruktivismus
(Ordnung der Weltpolitik): Unilateralismus, Bilateralismus, Multilateralismus
Sicherheitsbehörde: Polizei, Verfassungsschutz, Bundesnachrichtendienst=BND, Bundeskriminalamt=BKA, Zoll
Geheimdienst=Nachrichtendienst: CIA, KGB, NSA, BND, Mossad, MI6
(Status von Zugewanderten): Asylbewerber=Asylsuchender, Spätaussiedler, Gastarbeiter, anerkannter Flüchtling, Staatenloser
(Wahlgrundsatz): allgemeine Wahl, unmittelbare Wahl, freie Wahl, gleiche Wahl, geheime Wahl
Wahlrecht: Zensuswahlrecht, Dreiklassenwahlrecht, allgemeines Wahlrecht
(Prinzip der Regierungsarbeit): Kanzlerprinzip=Richtlinienkompetenz, Ressortprinzip, Kollegialprinzip=Kabinettsprinzip
(Funktion des Parlaments): Gesetzgebungsfunktion, Kontrollfunktion, Wahlfunktion, Artikulationsfunktion
Parlament: Arbeitsparlament, Redeparlament
Gesetzgebung: ausschließliche Gesetzgebung, konkurrierende Gesetzgebung, Rahmengesetzgebung
Gewaltenteilung: horizontale Gewaltenteilung, vertikale Gewaltenteilung
Partei: Volkspartei, Honoratiorenpartei, Kaderpartei, Protestpartei, Klientelpartei
Wähler: Stammwähler, Wechselwähler, Protestwähler, Erstwähler
(Organ der Gemeinde): Gemeinderat=Stadtrat, Bürgermeister, Gemeindeverwaltung, Gemeindeversammlung
(Phase des Politikzyklus): Problemdefinition, Agenda-Setting, Politikformulierung, Implementation, Evaluation
(nichtdemokratisches System): Autoritarismus, Totalitarismus, Absolutismus
Demokratietheorie: Identitätstheorie, Konkurrenztheorie, Pluralismustheorie, Elitentheorie, deliberative Demokratietheorie
(Staatsverständnis): Rechtsstaat, Sozialstaat=Wohlfahrtsstaat, Polizeistaat, Nachtwächterstaat, Obrigkeitsstaat
(Art der Zusammenarbeit): Supranationalität, Intergouvernementalismus
(Richtung der europäischen Integration): Erweiterung, Vertiefung
Konflikt: Nahostkonflikt, Ost-West-Konflikt=Kalter Krieg, Nord-Süd-Konflikt, Nordirlandkonflikt, Kaschmirkonflikt, Zypernkonflikt
Massenvernichtungswaffe: Kernwaffe=Atomwaffe=Nuklearwaffe, Chemiewaffe=chemische Waffe, Biowaffe=biologische Waffe
(globale Herausforderung): Klimawandel, Terrorismus, Armut, Migration, Pandemie, Ressourcenknappheit
(Staatsorgan): Parlament, Regierung=Kabinett, Staatsoberhaupt, Verfassungsgericht, Rechnungshof, Zentralbank, Streitkräfte, Polizei
(politischer Akteur): Partei, Gewerkschaft, Regierung, Kirche, Medien, Bürgerinitiative, Arbeitgeberverband, Militär, Nichtregierungsorganisation=NGO, Unternehmen, Wähler
(politisches Amt): Abgeordneter=Parlamentarier, Minister, Präsident, Regierungschef, Bürgermeister, Generalsekretär, Botschafter, Richter, Gouverneur, Staatssekretär
(politischer Wert): Freiheit, Gleichheit, Gerechtigkeit, Sicherheit, Frieden, Wohlstand, Solidarität, Toleranz, Nachhaltigkeit, Stabilität
Gleichheit: Gleichberechtigung, Chancengleichheit
(Prinzip eines Staates): Gewaltenteilung, Volkssouveränität, Rechtsstaatlichkeit, Föderalismus, Mehrheitsprinzip, Minderheitenschutz, Subsidiarität, Pluralismus, Neutralität, Gewaltmonopol
Ideologie=Weltanschauung: Liberalismus, Konservatismus=Konservativismus, Sozialismus, Nationalismus, Faschismus, Anarchismus, Feminismus, Imperialismus, Populismus, Pazifismus, Antiklerikalismus, Konstitutionalismus
Liberalismus: Neoliberalismus, Ordoliberalismus
Sozialismus: Realsozialismus, Frühsozialismus, demokratischer Sozialismus
Herrschaftsform=Staatsform=Regierungsform: Demokratie=Volksherrschaft, Monarchie, Aristokratie, Oligarchie, Tyrannis=Tyrannei, Theokratie, Räterepublik, Meritokratie
Demokratie: liberale Demokratie, parlamentarische Demokratie
(politische Handlung): Wahl, Volksabstimmung=Referendum, Demonstration, Petition, Streik, Boykott, Verhandlung, Rücktritt, Veto, Misstrauensvotum, Debatte
Protest: Demonstration, Streik, Boykott
Mehrheit: Zweidrittelmehrheit, absolute Mehrheit, relative Mehrheit, einfache Mehrheit
(Politikfeld): Außenpolitik, Finanzpolitik, Sozialpolitik, Umweltpolitik, Bildungspolitik, Verteidigungspolitik, Agrarpolitik, Handelspolitik, Energiepolitik, Gesundheitspolitik
(Mittel der Außenpolitik): Diplomatie, Sanktion, Bündnis=Allianz, Militärintervention, Entwicklungshilfe, Abschreckung, Abrüstung, Vermittlung
völkerrechtlicher Vertrag=Abkommen=Übereinkommen=Pakt=Konvention: Friedensvertrag, Handelsabkommen, Bündnisvertrag, Nichtangriffspakt
(Änderung einer Mitgliedschaft): Beitritt, Austritt, Ausschluss, Suspendierung
(Stellung zum Staat): Staatsbürger=Staatsangehöriger, Ausländer, Staatenloser
(Ergebnis einer Auseinandersetzung): Konsens, Kompromiss, Mehrheitsentscheidung, Eskalation, Patt
(Missstand in der Politik): Korruption, Zensur, Wahlfälschung, Folter, Propaganda, Willkür, Terrorismus, Diskriminierung
(Stellung eines Staates): Souveränität=Unabhängigkeit, Autonomie, Hegemonie=Vorherrschaft, Abhängigkeit, Neutralität
(Organ der Vereinten Nationen): Generalversammlung=UN-Generalversammlung, Sicherheitsrat, Generalsekretär=UN-Generalsekretär, Menschenrechtsrat, Internationaler Gerichtshof
(Rechtsdokument der Politik): Verfassung, Gesetz, Resolution, Koalitionsvertrag, Parteiprogramm, Haushaltsplan=Budget=Etat, Verordnung
Ministerium: Außenministerium=Auswärtiges Amt, Innenministerium, Finanzministerium, Verteidigungsministerium, Justizministerium, Wirtschaftsministerium
(Bestandteil einer Wahl): Kandidat, Wahlkreis, Stimmzettel, Wahlkampf, Wahlbeteiligung, Sperrklausel=Fünf-Prozent-Hürde, Stichwahl
(Art von Rechten): Freiheitsrecht=Abwehrrecht, politisches Recht, soziales Recht, kulturelles Recht
(Staatssymbol): Flagge, Wappen, Nationalhymne, Nationalfeiertag
(Staat nach Macht): Supermacht, Mittelmacht, Regionalmacht, Kleinstaat
`;
