import type { SubjectTaxonomy } from '../Taxonomy';

export const LAW: SubjectTaxonomy = `
Recht: öffentliches Recht, Privatrecht=Zivilrecht
Rechtsgebiet: Strafrecht, Verfassungsrecht=Staatsrecht, Verwaltungsrecht, bürgerliches Recht, Handelsrecht, Arbeitsrecht, Steuerrecht, Sozialrecht, Völkerrecht, Europarecht=Unionsrecht, Gesellschaftsrecht
bürgerliches Recht: Schuldrecht, Sachenrecht, Familienrecht, Erbrecht
Recht: materielles Recht, formelles Recht=Verfahrensrecht=Prozessrecht
Recht: Naturrecht, positives Recht
Recht: objektives Recht, subjektives Recht
Recht: zwingendes Recht, dispositives Recht
Recht: Bundesrecht, Landesrecht, Europarecht, Völkerrecht
Europarecht: Primärrecht, Sekundärrecht
Rechtsordnung: römisches Recht, kanonisches Recht=Kirchenrecht, Common Law, Scharia
Rechtsquelle: Verfassung, Gesetz, Verordnung=Rechtsverordnung, Satzung, Gewohnheitsrecht, Richterrecht, Staatsvertrag
(Rechtsakt der EU): Verordnung, Richtlinie, Beschluss, Empfehlung, Stellungnahme
Gesetz: Bürgerliches Gesetzbuch=BGB, Strafgesetzbuch=StGB, Handelsgesetzbuch=HGB, Grundgesetz=GG, Zivilprozessordnung=ZPO, Strafprozessordnung=StPO, Sozialgesetzbuch=SGB, Verwaltungsgerichtsordnung=VwGO, Abgabenordnung, Aktiengesetz=AktG, Insolvenzordnung
Gesetz: Allgemeines bürgerliches Gesetzbuch=ABGB, Zivilgesetzbuch=ZGB, Obligationenrecht, Bundes-Verfassungsgesetz=B-VG, Unternehmensgesetzbuch=UGB, Bürgerliches Gesetzbuch
Gesetz: Kündigungsschutzgesetz, Betriebsverfassungsgesetz, Arbeitszeitgesetz, Mutterschutzgesetz, Jugendarbeitsschutzgesetz, Tarifvertragsgesetz, Berufsbildungsgesetz, Allgemeines Gleichbehandlungsgesetz
(Gliederung eines Gesetzes): Präambel, Artikel, Paragraf=Paragraph, Absatz
Grundrecht: Menschenwürde, Meinungsfreiheit, Pressefreiheit, Religionsfreiheit=Glaubensfreiheit, Versammlungsfreiheit, Vereinigungsfreiheit, Berufsfreiheit, Freizügigkeit, Eigentumsgarantie, Briefgeheimnis, Asylrecht, Kunstfreiheit, Wissenschaftsfreiheit, Petitionsrecht, Unverletzlichkeit der Wohnung
Grundrecht: Freiheitsrecht, Gleichheitsrecht, Teilhaberecht, Verfahrensgrundrecht
(Stufe der Grundrechtsprüfung): Schutzbereich, Eingriff, Rechtfertigung
(Kriterium der Verhältnismäßigkeit): Geeignetheit=Eignung, Erforderlichkeit, Angemessenheit, legitimer Zweck
Rechtsgrundsatz: Verhältnismäßigkeit, Rechtssicherheit, Rückwirkungsverbot, Bestimmtheitsgebot, Unschuldsvermutung, rechtliches Gehör, Gesetzesvorbehalt=Vorbehalt des Gesetzes, Treu und Glauben, Analogieverbot
(Grundsatz des Privatrechts): Vertragsfreiheit, Testierfreiheit, Abstraktionsprinzip, Trennungsprinzip, Publizitätsprinzip
(Grundsatz des Verfahrens): Legalitätsprinzip, Opportunitätsprinzip, Offizialprinzip, Dispositionsmaxime, Öffentlichkeitsgrundsatz, Mündlichkeitsgrundsatz, Untersuchungsgrundsatz
Auslegung: grammatische Auslegung=Wortlautauslegung, systematische Auslegung, historische Auslegung, teleologische Auslegung
(Teil einer Rechtsnorm): Tatbestand, Rechtsfolge
Gericht: Amtsgericht, Landgericht, Oberlandesgericht=OLG, Bundesgerichtshof=BGH, Bundesverfassungsgericht=BVerfG, Verwaltungsgericht, Arbeitsgericht, Sozialgericht, Finanzgericht
Gericht: Bundesgerichtshof, Bundesverwaltungsgericht, Bundesarbeitsgericht, Bundessozialgericht, Bundesfinanzhof, Bundesverfassungsgericht
Gericht: Bezirksgericht, Landesgericht, Oberster Gerichtshof=OGH, Verfassungsgerichtshof=VfGH, Verwaltungsgerichtshof=VwGH, Kantonsgericht
Gericht: Europäischer Gerichtshof=EuGH, Europäischer Gerichtshof für Menschenrechte=EGMR, Internationaler Gerichtshof=IGH, Internationaler Strafgerichtshof=IStGH, Internationaler Seegerichtshof
Gerichtsbarkeit: ordentliche Gerichtsbarkeit, Verwaltungsgerichtsbarkeit, Arbeitsgerichtsbarkeit, Sozialgerichtsbarkeit, Finanzgerichtsbarkeit, Verfassungsgerichtsbarkeit
(Beruf der Rechtspflege): Richter, Staatsanwalt, Rechtsanwalt=Anwalt, Notar, Rechtspfleger, Gerichtsvollzieher
(Beteiligter im Strafprozess): Angeklagter, Verteidiger=Strafverteidiger, Staatsanwalt, Zeuge, Sachverständiger=Gutachter, Schöffe, Nebenkläger
(Partei im Zivilprozess): Kläger, Beklagter, Streithelfer
(Status im Strafverfahren): Verdächtiger, Beschuldigter, Angeschuldigter, Angeklagter, Verurteilter
Gerichtsverfahren: Zivilprozess=Zivilverfahren, Strafprozess=Strafverfahren, Verwaltungsprozess, Mahnverfahren, Insolvenzverfahren
(Abschnitt des Strafverfahrens): Ermittlungsverfahren=Vorverfahren, Zwischenverfahren, Hauptverfahren, Vollstreckungsverfahren
(Schritt im Prozess): Anklage, Vernehmung, Beweisaufnahme, Plädoyer, Urteilsverkündung
(Entscheidung): Urteil, Beschluss, Verfügung, Strafbefehl, Vergleich
(Ausgang des Strafverfahrens): Freispruch, Verurteilung, Einstellung
Rechtsbehelf: Berufung, Revision, Beschwerde, Widerspruch, Einspruch
Klage: Anfechtungsklage, Verpflichtungsklage, Feststellungsklage, Leistungsklage
(Verfahren vor dem Verfassungsgericht): Verfassungsbeschwerde, Normenkontrolle, Organstreit=Organstreitverfahren, Bund-Länder-Streit, Parteiverbotsverfahren
Beweismittel: Zeugenaussage, Urkunde, Augenschein, Sachverständigengutachten, Parteivernehmung
Zwangsmaßnahme: Festnahme, Durchsuchung, Beschlagnahme, Untersuchungshaft, Telefonüberwachung
(Rechtsverstoß nach Schwere): Verbrechen, Vergehen, Ordnungswidrigkeit
Straftat=Delikt: Mord, Totschlag, Körperverletzung, Diebstahl, Raub, Betrug, Erpressung, Unterschlagung, Untreue, Nötigung, Beleidigung, Sachbeschädigung, Brandstiftung, Urkundenfälschung, Hehlerei, Hausfriedensbruch, Vergewaltigung, Bestechung, Steuerhinterziehung, Meineid
Völkerrechtsverbrechen: Völkermord=Genozid, Kriegsverbrechen, Verbrechen gegen die Menschlichkeit, Angriffskrieg
(Stufe der Strafbarkeit): Tatbestandsmäßigkeit, Rechtswidrigkeit, Schuld
(Schuldform): Vorsatz, Fahrlässigkeit
Vorsatz: Absicht, direkter Vorsatz, Eventualvorsatz=bedingter Vorsatz
(Stadium einer Straftat): Vorbereitung, Versuch, Vollendung, Beendigung
(Form der Beteiligung): Mittäterschaft, mittelbare Täterschaft, Anstiftung, Beihilfe
(Beteiligter einer Straftat): Täter, Anstifter, Gehilfe, Opfer=Geschädigter
Rechtfertigungsgrund: Notwehr, rechtfertigender Notstand, Einwilligung, Festnahmerecht, Selbsthilfe
Irrtum: Tatbestandsirrtum, Verbotsirrtum, Inhaltsirrtum, Erklärungsirrtum, Motivirrtum, Eigenschaftsirrtum
Sanktion: Freiheitsstrafe=Haftstrafe=Gefängnisstrafe, Geldstrafe, Todesstrafe, Fahrverbot, Bußgeld=Geldbuße, Sicherungsverwahrung, Jugendarrest, Verwarnung
Strafzweck: Vergeltung, Generalprävention, Spezialprävention, Wiedergutmachung
Rechtsgut: Leben, körperliche Unversehrtheit, Freiheit, Eigentum, Ehre
Rechtssubjekt: natürliche Person, juristische Person
juristische Person: Verein, Stiftung, Körperschaft des öffentlichen Rechts, Anstalt, Kapitalgesellschaft, Genossenschaft
(rechtliche Fähigkeit): Rechtsfähigkeit, Geschäftsfähigkeit, Deliktsfähigkeit, Schuldfähigkeit, Testierfähigkeit, Prozessfähigkeit
Vertrag: Kaufvertrag, Mietvertrag, Pachtvertrag, Werkvertrag, Dienstvertrag, Darlehensvertrag, Leihvertrag=Leihe, Schenkung=Schenkungsvertrag, Tauschvertrag, Leasingvertrag, Versicherungsvertrag
Willenserklärung: Angebot, Annahme, Kündigung, Anfechtung, Rücktritt, Widerruf
Rechtsgeschäft: Verpflichtungsgeschäft, Verfügungsgeschäft
Formvorschrift: Schriftform, Textform, notarielle Beurkundung, öffentliche Beglaubigung, elektronische Form
(Mangel eines Rechtsgeschäfts): Nichtigkeit, Anfechtbarkeit, schwebende Unwirksamkeit
(Vertragspartei): Käufer, Verkäufer, Mieter, Vermieter, Gläubiger, Schuldner, Bürge
Leistungsstörung: Unmöglichkeit, Verzug, Schlechtleistung, Störung der Geschäftsgrundlage
Verzug: Lieferungsverzug=Lieferverzug, Zahlungsverzug, Annahmeverzug=Gläubigerverzug
(Recht bei Mängeln): Nacherfüllung, Rücktritt, Minderung, Schadensersatz=Schadenersatz, Aufwendungsersatz
Mangel: Sachmangel, Rechtsmangel
(Ende eines Anspruchs): Erfüllung, Aufrechnung, Erlass, Hinterlegung, Verjährung
Haftung: Verschuldenshaftung, Gefährdungshaftung
(Herrschaft über eine Sache): Eigentum, Besitz, Nießbrauch, Erbbaurecht, Pfandrecht
Kreditsicherheit: Bürgschaft, Hypothek, Grundschuld, Eigentumsvorbehalt, Sicherungsübereignung, Zession=Abtretung
(Eigentumserwerb): Übereignung, Ersitzung, Aneignung, Verarbeitung, Fund
Vollmacht: Prokura, Handlungsvollmacht, Vorsorgevollmacht
Register: Handelsregister, Grundbuch, Vereinsregister, Bundeszentralregister
Schutzrecht: Patent, Urheberrecht, Marke, Gebrauchsmuster, Geschmacksmuster
(Institut des Familienrechts): Ehe, Scheidung=Ehescheidung, Verlöbnis, Adoption, Vormundschaft, Unterhalt, Sorgerecht=elterliche Sorge
Güterstand: Zugewinngemeinschaft, Gütertrennung, Gütergemeinschaft
(Institut des Erbrechts): Testament, Erbvertrag, gesetzliche Erbfolge, Pflichtteil, Vermächtnis
(Regelung im Arbeitsrecht): Arbeitsvertrag, Tarifvertrag=Kollektivvertrag=Gesamtarbeitsvertrag, Betriebsvereinbarung, Weisungsrecht
Kündigung: ordentliche Kündigung, außerordentliche Kündigung=fristlose Kündigung
(Handlungsform der Verwaltung): Verwaltungsakt, Realakt, öffentlich-rechtlicher Vertrag, Verwaltungsvorschrift, Rechtsverordnung
Streitbeilegung: Mediation, Schlichtung, Schiedsverfahren, Gerichtsverfahren
(Erwerb der Staatsangehörigkeit): Abstammungsprinzip=ius sanguinis, Geburtsortsprinzip=ius soli, Einbürgerung
Tatbestand: objektiver Tatbestand, subjektiver Tatbestand
Delikt: Erfolgsdelikt, Tätigkeitsdelikt
Delikt: Begehungsdelikt, Unterlassungsdelikt
Delikt: Offizialdelikt, Antragsdelikt
Delikt: Tötungsdelikt, Vermögensdelikt, Sexualdelikt, Verkehrsdelikt, Amtsdelikt
Mordmerkmal: Mordlust, Habgier, Heimtücke, Grausamkeit, Verdeckungsabsicht
(Konkurrenz von Straftaten): Tateinheit=Idealkonkurrenz, Tatmehrheit=Realkonkurrenz, Gesetzeskonkurrenz
Fahrlässigkeit: leichte Fahrlässigkeit=einfache Fahrlässigkeit, grobe Fahrlässigkeit
(Folge einer Jugendstraftat): Erziehungsmaßregel, Zuchtmittel, Jugendstrafe
(Altersgruppe im Recht): Kind, Jugendlicher, Heranwachsender, Erwachsener
(Stufe der Geschäftsfähigkeit): Geschäftsunfähigkeit, beschränkte Geschäftsfähigkeit, volle Geschäftsfähigkeit
Anfechtungsgrund: Irrtum, arglistige Täuschung, Drohung
Nichtigkeitsgrund: Sittenwidrigkeit, Formmangel, Scheingeschäft, Geschäftsunfähigkeit, Gesetzesverstoß
Rechtsgeschäft: einseitiges Rechtsgeschäft, mehrseitiges Rechtsgeschäft
(Hilfsperson): Stellvertreter, Bote, Erfüllungsgehilfe, Verrichtungsgehilfe
Schuldverhältnis: Vertrag, unerlaubte Handlung, ungerechtfertigte Bereicherung, Geschäftsführung ohne Auftrag
Schuld: Holschuld, Bringschuld, Schickschuld
Schuld: Stückschuld, Gattungsschuld
Nacherfüllung: Nachbesserung, Ersatzlieferung=Nachlieferung
(Einstehen für ein Produkt): Gewährleistung, Garantie, Produkthaftung, Kulanz
Schaden: Personenschaden, Sachschaden, Vermögensschaden
Sache: bewegliche Sache=Mobilie, unbewegliche Sache=Immobilie
Besitz: unmittelbarer Besitz, mittelbarer Besitz
Anspruch: Herausgabeanspruch, Unterlassungsanspruch, Schadensersatzanspruch, Erfüllungsanspruch, Beseitigungsanspruch
(Person im Erbrecht): Erblasser, Erbe, Vermächtnisnehmer, Pflichtteilsberechtigter, Testamentsvollstrecker
Kündigung: personenbedingte Kündigung, verhaltensbedingte Kündigung, betriebsbedingte Kündigung
(Pflicht im Arbeitsverhältnis): Arbeitspflicht, Treuepflicht, Fürsorgepflicht, Vergütungspflicht, Verschwiegenheitspflicht
(Recht des Betriebsrats): Mitbestimmungsrecht, Informationsrecht, Anhörungsrecht, Beratungsrecht
Kaufmann: Istkaufmann, Kannkaufmann, Formkaufmann, Scheinkaufmann
Nebenbestimmung: Auflage, Bedingung, Befristung, Widerrufsvorbehalt
(Aufhebung eines Verwaltungsakts): Rücknahme, Widerruf
Zwangsmittel: Ersatzvornahme, Zwangsgeld, unmittelbarer Zwang
Zuständigkeit: örtliche Zuständigkeit, sachliche Zuständigkeit, funktionelle Zuständigkeit
(Prüfung einer Klage): Zulässigkeit, Begründetheit
(Schritt eines Staatsvertrags): Verhandlung, Paraphierung, Unterzeichnung, Ratifikation=Ratifizierung, Inkrafttreten
(Pflicht des Bürgers): Schulpflicht, Wehrpflicht, Steuerpflicht, Meldepflicht
(Grundsatz des Datenschutzes): Zweckbindung, Datenminimierung=Datensparsamkeit, Transparenz, Speicherbegrenzung
(Recht des Einzelnen): Meinungsfreiheit, Religionsfreiheit=Glaubensfreiheit, Gewissensfreiheit, Pressefreiheit, Versammlungsfreiheit, Wahlrecht, Eigentumsrecht, Persönlichkeitsrecht, Asylrecht, Freizügigkeit, Berufsfreiheit, Recht auf Leben, Recht auf Bildung, Briefgeheimnis, Streikrecht
Rechtsnorm=Rechtsvorschrift=Vorschrift: Verfassung, Gesetz, Verordnung, Satzung, Richtlinie
(Inhalt einer Norm): Gebot, Verbot, Erlaubnis, Ermächtigung
(Rechtsposition): Anspruch, Pflicht=Verpflichtung, Befugnis, Haftung, Vollmacht, Eigentum, Besitz, Obliegenheit
(Rechtsfolge): Schadensersatz=Schadenersatz=Entschädigung, Geldstrafe, Freiheitsstrafe, Bußgeld, Nichtigkeit, Unterlassung, Herausgabe, Enteignung, Ausweisung, Auslieferung
(Rechtshandlung): Kündigung, Anfechtung, Rücktritt, Widerruf, Mahnung, Klage, Angebot, Annahme, Genehmigung, Abtretung, Aufrechnung, Verzicht
(Person im Rechtsleben): Richter, Staatsanwalt, Rechtsanwalt=Anwalt, Zeuge, Angeklagter, Kläger, Notar, Vormund, Gesetzgeber, Sachverständiger, Gerichtsvollzieher
Vertragspartei=Vertragspartner: Käufer, Verkäufer, Mieter, Vermieter, Arbeitgeber, Arbeitnehmer, Pächter, Darlehensgeber
Vertrag: Kaufvertrag, Mietvertrag, Arbeitsvertrag, Ehevertrag, Werkvertrag, Erbvertrag, Darlehensvertrag, Schenkung
(geschuldete Gegenleistung): Kaufpreis, Miete, Lohn, Zins, Pacht, Honorar
Rechtsgebiet: Strafrecht, Arbeitsrecht, Steuerrecht, Baurecht, Wettbewerbsrecht, Familienrecht, Erbrecht, Verfassungsrecht, Völkerrecht, Sozialrecht, Urheberrecht, Sachenrecht, Schuldrecht
(Erscheinungsform des Rechts): Gesetzesrecht, Gewohnheitsrecht, Richterrecht, Naturrecht
Gericht=Gerichtshof: Strafgericht, Zivilgericht, Verwaltungsgericht, Verfassungsgericht, Arbeitsgericht, Schiedsgericht
(Tätigkeit des Staates): Gesetzgebung, Rechtsprechung, Verwaltung, Strafverfolgung, Steuererhebung, Landesverteidigung
Straftat=Delikt: Mord, Diebstahl, Betrug, Körperverletzung, Raub, Erpressung, Beleidigung, Bestechung, Steuerhinterziehung, Brandstiftung
(Dokument der Menschenrechte): Allgemeine Erklärung der Menschenrechte=Menschenrechtserklärung, Europäische Menschenrechtskonvention=EMRK, UN-Zivilpakt, UN-Sozialpakt, Atlantik-Charta, Magna Carta, Bill of Rights, Grundrechtecharta
(Rechtsinstitut): Ehe, Eigentum, Adoption, Vormundschaft, Erbschaft, Staatsbürgerschaft=Staatsangehörigkeit, Verjährung, Insolvenz=Konkurs
(Element eines Anspruchs): Schaden, Verschulden, Kausalität, Rechtswidrigkeit, Pflichtverletzung
(geschütztes Gut): Leben, Gesundheit, Freiheit, Eigentum, Ehre, Privatsphäre, Menschenwürde
(Schriftstück im Recht): Testament, Vertrag, Urteil, Klageschrift, Haftbefehl, Bescheid, Protokoll, Gutachten, Vollmacht
(Verfahrenshandlung): Anklage, Vernehmung=Verhör, Durchsuchung, Festnahme=Verhaftung, Beweisaufnahme, Plädoyer, Urteilsverkündung, Berufung, Revision, Vollstreckung
(Grundsatz der Rechtsordnung): Rechtssicherheit, Verhältnismäßigkeit, Rückwirkungsverbot, Unschuldsvermutung, Vertragsfreiheit, Treu und Glauben, Gleichbehandlung, rechtliches Gehör
(Verletzung der Menschenrechte): Folter, Sklaverei, Völkermord=Genozid, Zensur, Vertreibung, Menschenhandel, Kinderarbeit
Rechtsordnung=Rechtssystem: deutsches Recht, römisches Recht, Common Law, islamisches Recht, französisches Recht
`;
