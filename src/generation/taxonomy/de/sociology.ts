import type { SubjectTaxonomy } from '../Taxonomy';

export const SOCIOLOGY: SubjectTaxonomy = `
Wissenschaft: Naturwissenschaft, Geisteswissenschaft, Sozialwissenschaft, Ingenieurwissenschaft, Formalwissenschaft
(wissenschaftliches Fach): Soziologie, Psychologie, Politikwissenschaft=Politologie, Wirtschaftswissenschaft, Ethnologie=Völkerkunde, Pädagogik=Erziehungswissenschaft, Geschichtswissenschaft, Philosophie, Theologie, Rechtswissenschaft, Archäologie, Medizin, Mathematik, Biologie
(soziologische Theorie): Strukturfunktionalismus, Systemtheorie, symbolischer Interaktionismus, Kritische Theorie=Frankfurter Schule, Konflikttheorie, Rational-Choice-Theorie, Ethnomethodologie, Strukturalismus
(Ebene der Analyse): Mikroebene, Mesoebene, Makroebene
Gesellschaft: Jäger-und-Sammler-Gesellschaft, Agrargesellschaft, Industriegesellschaft, Dienstleistungsgesellschaft, Informationsgesellschaft=Wissensgesellschaft
(Gesellschaftsdiagnose): Risikogesellschaft, Erlebnisgesellschaft, Konsumgesellschaft, Leistungsgesellschaft, nivellierte Mittelstandsgesellschaft
Gesellschaftsformation: Urgesellschaft, Sklavenhaltergesellschaft, Feudalismus, Kapitalismus, Sozialismus
(Einheit der Sozialstruktur): Stand, Kaste, Klasse, Schicht, Milieu
Schicht: Oberschicht, Mittelschicht, Unterschicht
Klasse: Bourgeoisie=Kapitalistenklasse, Proletariat=Arbeiterklasse=Arbeiterschaft, Kleinbürgertum, Adel=Aristokratie, Bauernschaft
(Stellung im Beruf): Arbeiter, Angestellter, Beamter, Selbstständiger, Auszubildender=Lehrling
Kaste: Brahmane, Kshatriya, Vaishya, Shudra
(Kapital nach Bourdieu): ökonomisches Kapital, kulturelles Kapital, soziales Kapital=Sozialkapital, symbolisches Kapital
(Dimension sozialer Ungleichheit): Einkommen, Vermögen, Bildung, Macht, Prestige=Ansehen, Beruf
(soziales Merkmal): Geschlecht, Alter, Herkunft, Religion, Hautfarbe, Behinderung, sexuelle Orientierung, Staatsangehörigkeit
Armut: absolute Armut, relative Armut
soziale Mobilität: vertikale Mobilität, horizontale Mobilität
vertikale Mobilität: sozialer Aufstieg, sozialer Abstieg
Status: zugeschriebener Status, erworbener Status
(Grundbegriff der Soziologie): Norm, Wert, Rolle, Status, Sanktion, Institution, Habitus
Norm: Gesetz, Sitte, Brauch, Tabu, Konvention
Rollenkonflikt: Intrarollenkonflikt, Interrollenkonflikt
soziales Handeln: zweckrationales Handeln, wertrationales Handeln, affektuelles Handeln, traditionales Handeln
Solidarität: mechanische Solidarität, organische Solidarität
(soziales Gebilde): Gruppe, Organisation, Netzwerk, Masse, Gemeinschaft
Gruppe: Primärgruppe, Sekundärgruppe
Gruppe: Eigengruppe=Ingroup, Fremdgruppe=Outgroup
Gruppe: formelle Gruppe, informelle Gruppe
Sozialisation: primäre Sozialisation, sekundäre Sozialisation, tertiäre Sozialisation
Sozialisationsinstanz: Familie, Schule, Peergroup=Gleichaltrigengruppe, Massenmedien, Arbeitsplatz, Kirche, Verein
(gesellschaftliches Teilsystem): Wirtschaft, Politik, Recht, Wissenschaft, Religion, Kunst, Erziehung
Familie: Kernfamilie=Kleinfamilie, Großfamilie, Patchworkfamilie=Stieffamilie, Einelternfamilie, Regenbogenfamilie, Pflegefamilie
Eheform: Monogamie=Einehe, Polygynie, Polyandrie, Gruppenehe
Heiratsregel: Endogamie, Exogamie
(Abstammungsregel): Patrilinearität, Matrilinearität
(Geschlechterordnung): Patriarchat, Matriarchat
sexuelle Orientierung: Heterosexualität, Homosexualität, Bisexualität, Asexualität
sozialer Wandel: Modernisierung, Individualisierung, Globalisierung, Säkularisierung, Urbanisierung=Verstädterung, Industrialisierung, Digitalisierung, Rationalisierung, Bürokratisierung, Wertewandel, demografischer Wandel=demographischer Wandel, Bildungsexpansion
(Umgang mit Minderheiten): Integration, Assimilation, Segregation, Marginalisierung, Inklusion, Exklusion
(Menschenfeindlichkeit): Rassismus, Antisemitismus=Judenfeindlichkeit, Sexismus, Homophobie, Antiziganismus, Islamfeindlichkeit
(Abwertung einer Gruppe): Vorurteil, Stereotyp=Klischee, Diskriminierung, Stigmatisierung
(Sicht auf Kulturen): Ethnozentrismus, Kulturrelativismus, Universalismus, Multikulturalismus
Kultur: Hochkultur, Popkultur=Populärkultur, Subkultur, Volkskultur
(Element der Kultur): Sprache, Symbol, Ritual=Ritus, Mythos, Wert, Norm
(Theorie abweichenden Verhaltens): Anomietheorie, Etikettierungsansatz=Labeling Approach, Subkulturtheorie, Kontrolltheorie
Gewalt: physische Gewalt=körperliche Gewalt, psychische Gewalt, strukturelle Gewalt, symbolische Gewalt
(soziales Problem): Armut, Arbeitslosigkeit, Kriminalität, Obdachlosigkeit, Sucht, Diskriminierung, Analphabetismus
(Lebensweise): Jäger und Sammler=Wildbeuter, Hirtennomade, Ackerbauer
(indigenes Volk): Inuit, Aborigines, Maori, Samen, Massai, Tuareg, San, Yanomami, Sioux, Navajo, Cherokee, Irokesen
(nationale Minderheit): Sorben, Friesen, Dänen, Sinti und Roma, Kärntner Slowenen, Burgenlandkroaten
Generation: Babyboomer, Generation X, Generation Y=Millennials, Generation Z
Massenmedium: Zeitung, Zeitschrift, Hörfunk=Radio, Fernsehen, Internet, Buch, Film
(soziales Medium): Facebook, Instagram, Twitter, YouTube, TikTok, WhatsApp
Rundfunk: öffentlich-rechtlicher Rundfunk, privater Rundfunk=Privatrundfunk
Sender: ARD, ZDF, ORF, SRF, RTL, BBC, CNN
(Funktion der Medien): Information, Meinungsbildung, Kontrolle, Unterhaltung, Bildung
(Theorie der Medienwirkung): Agenda-Setting, Framing, Schweigespirale, Wissenskluft, Nutzenansatz, Kultivierungshypothese
(journalistische Textsorte): Nachricht=Meldung, Bericht, Reportage, Kommentar, Glosse, Interview, Rezension, Leserbrief
(Element der Kommunikation): Sender, Empfänger, Botschaft, Kanal, Code, Rückmeldung=Feedback
Kommunikation: verbale Kommunikation, nonverbale Kommunikation, paraverbale Kommunikation
Interview: narratives Interview, Leitfadeninterview, standardisiertes Interview
Stichprobe: Zufallsstichprobe, Quotenstichprobe, Gelegenheitsstichprobe
Soziologie: Familiensoziologie, Bildungssoziologie, Religionssoziologie, Arbeitssoziologie, Stadtsoziologie, Organisationssoziologie, Kultursoziologie
(Sozialform nach Tönnies): Gemeinschaft, Gesellschaft
(Funktion im AGIL-Schema): Anpassung, Zielerreichung, Integration, Strukturerhaltung
(Anpassungstyp nach Merton): Konformität, Innovation, Ritualismus, Rückzug, Rebellion
(Rollenerwartung): Muss-Erwartung, Soll-Erwartung, Kann-Erwartung
(Fähigkeit des Rollenhandelns): Rollendistanz, Empathie, Ambiguitätstoleranz, Identitätsdarstellung
Sanktion: positive Sanktion, negative Sanktion
(Begriff bei Marx): Produktivkraft, Produktionsverhältnis, Mehrwert, Entfremdung, Klassenkampf, Überbau
Wert: Gebrauchswert, Tauschwert
(Einfluss auf andere): Macht, Herrschaft, Autorität, Zwang, Überzeugung
(Merkmal der Bürokratie): Hierarchie, Arbeitsteilung, Aktenmäßigkeit, Regelgebundenheit, Unpersönlichkeit
Differenzierung: segmentäre Differenzierung, stratifikatorische Differenzierung, funktionale Differenzierung
(Wertorientierung): Individualismus, Kollektivismus, Materialismus, Postmaterialismus, Hedonismus, Traditionalismus
Lebensform: Ehe, nichteheliche Lebensgemeinschaft, Wohngemeinschaft, Einpersonenhaushalt=Singlehaushalt
Verwandter: Mutter, Vater, Sohn, Tochter, Bruder, Schwester, Onkel, Tante, Großvater, Großmutter, Neffe, Enkel
(Verwandtschaftsverband): Familie, Sippe, Clan=Klan, Stamm
Arbeit: Erwerbsarbeit, Hausarbeit, Ehrenamt, Sorgearbeit=Care-Arbeit
Elite: Machtelite, Wirtschaftselite, Bildungselite
Wohlfahrtsstaat: liberaler Wohlfahrtsstaat, konservativer Wohlfahrtsstaat, sozialdemokratischer Wohlfahrtsstaat
(demografischer Vorgang): Fertilität, Mortalität, Migration, Alterung
(Fluchtursache): Krieg, Verfolgung, Armut, Hunger, Naturkatastrophe
(kulturelles Lernen): Enkulturation, Akkulturation, Sozialisation, Personalisation
(Phase der Gruppenbildung): Forming, Storming, Norming, Performing
Zeitung: Frankfurter Allgemeine Zeitung=FAZ, Süddeutsche Zeitung, Neue Zürcher Zeitung=NZZ, Kronen Zeitung, Bild-Zeitung, taz
(Eingriff in die Meinungsbildung): Zensur, Propaganda, Desinformation=Fake News, Werbung, Lobbyismus
Frage: offene Frage, geschlossene Frage, Filterfrage, Suggestivfrage
(Schritt der Forschung): Hypothesenbildung, Operationalisierung, Datenerhebung, Auswertung, Interpretation
Sportart: Fußball, Handball, Tennis, Schwimmen, Leichtathletik, Turnen, Skifahren, Eishockey, Basketball
(Bereich der Gesellschaft): Politik, Wirtschaft, Religion, Wissenschaft, Kunst, Recht, Familie, Bildungswesen=Bildungssystem, Medien, Sport, Militär, Gesundheitswesen
(soziales Merkmal): Alter=Lebensalter, Geschlecht, Einkommen, Beruf, Bildung, Herkunft, Religion, Nationalität, Hautfarbe, Wohnort, Vermögen, Familienstand, Sprache
(soziales Problem): Armut, Arbeitslosigkeit, Kriminalität, Diskriminierung, Obdachlosigkeit, Ausbeutung, Korruption, Analphabetismus, Drogenkonsum, Suizid=Selbstmord, Hunger
Diskriminierung=Benachteiligung: Rassismus=Rassendiskriminierung, Sexismus, Fremdenfeindlichkeit=Xenophobie, Antisemitismus, Homophobie
(sozialer Prozess): Sozialisation, Integration, Ausgrenzung=Exklusion, Migration, Individualisierung, Emanzipation, Urbanisierung, Säkularisierung, Globalisierung, Rationalisierung, Segregation
(soziale Beziehung): Kooperation=Zusammenarbeit, Konflikt, Konkurrenz, Tausch, Herrschaft, Freundschaft, Verwandtschaft, Nachbarschaft
(Element der Kultur): Sprache, Norm, Wert, Symbol, Ritual, Brauch=Sitte, Mythos, Kleidung, Technik
(soziales Gebilde): Familie, Stamm, Nation, Klasse, Verein, Gemeinde, Partei, Betrieb, soziale Bewegung, Kaste
Verwandter=Angehöriger: Eltern, Geschwister, Großeltern, Enkel, Onkel, Tante, Ehepartner
(Ereignis im Lebenslauf): Geburt, Einschulung, Hochzeit=Heirat=Eheschließung, Scheidung, Ruhestand, Tod
Massenmedium: Zeitung, Fernsehen, Radio=Hörfunk, Internet, Buch, Kino=Film, Zeitschrift, Plakat
Rundfunk: Fernsehen, Hörfunk
(Bevölkerungsgruppe nach Herkunft): Ureinwohner=Indigene, Siedler, Flüchtling, Gastarbeiter, Sklave
(Datenquelle der Sozialforschung): Volkszählung=Zensus, Umfrage, Melderegister, Mikrozensus, Tagebuch
Gesellschaftsformation=Gesellschaftsordnung: Urgesellschaft, Sklavenhaltergesellschaft, Feudalismus, Kapitalismus, Sozialismus
(soziale Ressource): Macht, Reichtum, Prestige=Ansehen, Wissen, Grundbesitz=Landbesitz
(Beruf): Lehrer, Arzt, Ingenieur, Journalist, Landwirt, Handwerker, Anwalt, Polizist, Verkäufer, Pfarrer, Politiker
(Grundbedürfnis): Nahrung, Kleidung, Wohnung=Unterkunft, Gesundheit, Bildung, Sicherheit
(Ort des sozialen Lebens): Arbeitsplatz, Schule, Haushalt, Kirche, Verein, Gefängnis, Krankenhaus, Nachbarschaft
(Merkmal der Lebensführung): Ernährung, Konsum, Freizeit, Kleidung, Wohnen, Mediennutzung
`;
