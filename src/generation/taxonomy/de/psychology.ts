import type { SubjectTaxonomy } from '../Taxonomy';

export const PSYCHOLOGY: SubjectTaxonomy = `
Psychologie: allgemeine Psychologie, Entwicklungspsychologie, Sozialpsychologie, Persönlichkeitspsychologie=differentielle Psychologie, klinische Psychologie, pädagogische Psychologie, Biopsychologie=biologische Psychologie, Arbeitspsychologie
(Schule der Psychologie): Behaviorismus, Psychoanalyse, Kognitivismus, Gestaltpsychologie, humanistische Psychologie, Konstruktivismus, Individualpsychologie, analytische Psychologie
(psychische Funktion): Wahrnehmung, Aufmerksamkeit, Gedächtnis, Denken, Lernen, Sprache, Emotion=Gefühl, Motivation
Sinn: Sehsinn, Gehör=Hörsinn, Geruchssinn, Geschmackssinn, Tastsinn, Gleichgewichtssinn
Gestaltgesetz: Gesetz der Nähe, Gesetz der Ähnlichkeit, Gesetz der Geschlossenheit, Gesetz der Prägnanz, Gesetz der Kontinuität
Gedächtnis: sensorisches Gedächtnis=Ultrakurzzeitgedächtnis=sensorisches Register, Kurzzeitgedächtnis=Arbeitsgedächtnis, Langzeitgedächtnis
Langzeitgedächtnis: episodisches Gedächtnis, semantisches Gedächtnis, prozedurales Gedächtnis, perzeptuelles Gedächtnis
Langzeitgedächtnis: deklaratives Gedächtnis=explizites Gedächtnis, implizites Gedächtnis=nondeklaratives Gedächtnis
(Gedächtnisprozess): Enkodierung=Einprägen, Speicherung, Konsolidierung, Abruf, Vergessen
(Teil des Arbeitsgedächtnisses): zentrale Exekutive, phonologische Schleife, räumlich-visueller Notizblock, episodischer Puffer
Amnesie: retrograde Amnesie, anterograde Amnesie, infantile Amnesie
Lernen: klassische Konditionierung=klassisches Konditionieren, operante Konditionierung=operantes Konditionieren=instrumentelle Konditionierung, Modelllernen=Lernen am Modell=Beobachtungslernen, Lernen durch Einsicht, Habituation=Gewöhnung, Prägung
Reiz=Stimulus: neutraler Reiz, unbedingter Reiz=unkonditionierter Reiz, bedingter Reiz=konditionierter Reiz
Reaktion: unbedingte Reaktion=unkonditionierte Reaktion, bedingte Reaktion=konditionierte Reaktion
(Vorgang der Konditionierung): Verstärkung, Bestrafung, Löschung=Extinktion, Generalisierung, Diskrimination, Spontanerholung
Verstärkung: positive Verstärkung, negative Verstärkung
Emotion: Freude, Trauer=Traurigkeit, Angst=Furcht, Wut=Ärger=Zorn, Ekel, Überraschung, Scham, Schuldgefühl, Stolz, Neid, Eifersucht, Liebe, Verachtung
Motivation: intrinsische Motivation, extrinsische Motivation
Motiv: Leistungsmotiv, Machtmotiv, Anschlussmotiv
(Stufe der Bedürfnispyramide): physiologisches Bedürfnis, Sicherheitsbedürfnis, soziales Bedürfnis, Wertschätzung, Selbstverwirklichung
Stress: Eustress, Distress=Disstress
(Phase der Stressreaktion): Alarmphase=Alarmreaktion, Widerstandsphase, Erschöpfungsphase
(psychische Instanz): Es, Ich, Über-Ich
(Schicht der Psyche): Bewusstes, Vorbewusstes, Unbewusstes
Trieb: Lebenstrieb=Eros, Todestrieb=Thanatos
Abwehrmechanismus: Verdrängung, Projektion, Regression, Sublimierung, Rationalisierung, Verleugnung, Verschiebung, Reaktionsbildung, Identifikation
(psychosexuelle Phase): orale Phase, anale Phase, phallische Phase=ödipale Phase, Latenzphase, genitale Phase
(Stadium nach Piaget): sensomotorische Phase=sensomotorisches Stadium, präoperationale Phase=präoperationales Stadium, konkret-operationale Phase, formal-operationale Phase
(Vorgang nach Piaget): Assimilation, Akkommodation, Äquilibration
(Niveau des moralischen Urteils): präkonventionelle Ebene, konventionelle Ebene, postkonventionelle Ebene
Lebensphase: Säuglingsalter, Kindheit, Jugend=Adoleszenz=Jugendalter, Erwachsenenalter, hohes Alter
(Mensch nach Alter): Säugling, Kleinkind, Schulkind, Jugendlicher, Erwachsener
(Entwicklungsfaktor): Anlage, Umwelt, Selbststeuerung
Bindungstyp: sichere Bindung, unsicher-vermeidende Bindung, unsicher-ambivalente Bindung, desorganisierte Bindung
Erziehungsstil: autoritärer Erziehungsstil, autoritativer Erziehungsstil, permissiver Erziehungsstil, vernachlässigender Erziehungsstil
Führungsstil: autoritärer Führungsstil, kooperativer Führungsstil=demokratischer Führungsstil, Laissez-faire-Führungsstil
Persönlichkeitsmerkmal: Extraversion, Neurotizismus, Gewissenhaftigkeit, Verträglichkeit, Offenheit
(Temperamentstyp): Sanguiniker, Choleriker, Melancholiker, Phlegmatiker
Intelligenz: fluide Intelligenz, kristalline Intelligenz, emotionale Intelligenz, soziale Intelligenz
(Aspekt des Selbst): Selbstkonzept=Selbstbild, Selbstwertgefühl=Selbstwert, Selbstwirksamkeit, Selbstkontrolle
psychische Störung: Depression, Schizophrenie, Angststörung, Zwangsstörung, bipolare Störung, Essstörung, Persönlichkeitsstörung, posttraumatische Belastungsstörung=PTBS, ADHS, Autismus, Sucht=Abhängigkeit, Demenz
Angststörung: Panikstörung, Agoraphobie, soziale Phobie, spezifische Phobie, generalisierte Angststörung
Essstörung: Magersucht=Anorexie=Anorexia nervosa, Bulimie=Bulimia nervosa, Binge-Eating-Störung
(psychisches Symptom): Halluzination, Wahn, Antriebslosigkeit, Manie, Panikattacke, Dissoziation, Schlaflosigkeit=Insomnie
Psychotherapie: Verhaltenstherapie, Psychoanalyse, Gesprächspsychotherapie=klientenzentrierte Therapie, systemische Therapie, Gestalttherapie, Hypnotherapie
(therapeutische Technik): freie Assoziation, Traumdeutung, systematische Desensibilisierung, Exposition=Konfrontation, kognitive Umstrukturierung, Entspannungstraining
(therapeutische Grundhaltung): Empathie=Einfühlungsvermögen, Kongruenz=Echtheit, Wertschätzung=Akzeptanz
Schlafphase: REM-Schlaf, Tiefschlaf, Leichtschlaf, Einschlafphase
(Effekt der Urteilsbildung): Halo-Effekt, Primacy-Effekt, Recency-Effekt, Bestätigungsfehler, Ankereffekt, Attributionsfehler, Rückschaufehler, Placeboeffekt=Placebo-Effekt, selbsterfüllende Prophezeiung
(Gruppenphänomen): Konformität, Gehorsam, Gruppendenken, soziales Faulenzen, Verantwortungsdiffusion, Deindividuation, Gruppenpolarisierung
Sozialverhalten: Aggression, Altruismus, Kooperation, Wettbewerb
Experiment: Milgram-Experiment, Stanford-Prison-Experiment, Asch-Experiment, Little-Albert-Experiment, Bobo-Doll-Experiment, Marshmallow-Test, Hawthorne-Studie
(Seite einer Nachricht): Sachinhalt=Sachebene, Selbstoffenbarung=Selbstkundgabe, Beziehungsebene, Appell
(nonverbales Signal): Mimik, Gestik, Körperhaltung, Blickkontakt, Tonfall
Forschungsmethode: Experiment, Beobachtung, Befragung, Test, Inhaltsanalyse, Fallstudie=Einzelfallstudie, Metaanalyse
Studie: Längsschnittstudie, Querschnittstudie=Querschnittsstudie
Experiment: Laborexperiment, Feldexperiment, Quasi-Experiment
Forschung: qualitative Forschung, quantitative Forschung
Variable: unabhängige Variable, abhängige Variable, Störvariable, Moderatorvariable
(Gruppe im Experiment): Experimentalgruppe=Versuchsgruppe, Kontrollgruppe
Gütekriterium: Objektivität, Reliabilität=Zuverlässigkeit, Validität=Gültigkeit, Normierung
Schule: Grundschule=Volksschule=Primarschule, Hauptschule, Realschule, Gymnasium, Gesamtschule, Berufsschule, Förderschule=Sonderschule
Bildungseinrichtung: Kindergarten, Schule, Universität, Fachhochschule, Volkshochschule
Bildungsabschluss: Abitur=Matura=Hochschulreife, mittlere Reife=Realschulabschluss, Hauptschulabschluss, Bachelor, Master, Promotion
Reformpädagogik: Montessoripädagogik=Montessori-Pädagogik, Waldorfpädagogik, Freinet-Pädagogik, Jenaplan, Reggio-Pädagogik
(Sozialform des Unterrichts): Frontalunterricht, Gruppenarbeit, Partnerarbeit, Einzelarbeit
Kompetenz: Fachkompetenz, Methodenkompetenz, Sozialkompetenz, Selbstkompetenz
Erziehungsmittel: Lob, Belohnung, Tadel, Strafe, Ermahnung
Aufmerksamkeit: selektive Aufmerksamkeit, geteilte Aufmerksamkeit, Daueraufmerksamkeit=Vigilanz
(Richtung der Verarbeitung): Bottom-up-Verarbeitung, Top-down-Verarbeitung
Wahrnehmungsschwelle: absolute Schwelle, Unterschiedsschwelle
Wahrnehmungskonstanz: Größenkonstanz, Formkonstanz, Farbkonstanz, Helligkeitskonstanz
Interferenz: proaktive Interferenz, retroaktive Interferenz
Lernstrategie: Wiederholung, Elaboration, Chunking, Loci-Methode, Mindmap
Heuristik: Verfügbarkeitsheuristik, Repräsentativitätsheuristik, Ankerheuristik, Rekognitionsheuristik
Denken: konvergentes Denken, divergentes Denken
Attribution: internale Attribution, externale Attribution
(Komponente einer Einstellung): kognitive Komponente, affektive Komponente, Verhaltenskomponente
Emotionstheorie: James-Lange-Theorie, Cannon-Bard-Theorie, Zwei-Faktoren-Theorie, Bewertungstheorie
(sozialpsychologische Theorie): Dissonanztheorie, Attributionstheorie, Theorie der sozialen Identität, Reaktanztheorie, Frustrations-Aggressions-Hypothese
(psychosoziale Stärke nach Erikson): Urvertrauen, Autonomie, Initiative, Werksinn, Identität, Intimität, Generativität, Integrität
Entwicklung: motorische Entwicklung, kognitive Entwicklung, Sprachentwicklung, emotionale Entwicklung, soziale Entwicklung, moralische Entwicklung
(System nach Bronfenbrenner): Mikrosystem, Mesosystem, Exosystem, Makrosystem, Chronosystem
Spiel: Funktionsspiel, Konstruktionsspiel, Rollenspiel, Regelspiel
Test: Intelligenztest, Persönlichkeitstest, Konzentrationstest, projektiver Test
Persönlichkeitsstörung: Borderline-Persönlichkeitsstörung=Borderline, narzisstische Persönlichkeitsstörung, dissoziale Persönlichkeitsstörung, paranoide Persönlichkeitsstörung, schizoide Persönlichkeitsstörung
(neuropsychologische Störung): Aphasie, Agnosie, Apraxie, Amnesie, Neglect, Legasthenie, Dyskalkulie
(Faktor der psychischen Gesundheit): Resilienz, Vulnerabilität, Stressor, soziale Unterstützung, Coping=Bewältigung
Bezugsnorm: soziale Bezugsnorm, individuelle Bezugsnorm, sachliche Bezugsnorm
(psychische Funktion): Wahrnehmung, Gedächtnis, Aufmerksamkeit, Denken, Lernen, Emotion=Gefühl, Motivation, Sprache, Wille, Vorstellungskraft=Fantasie, Bewusstsein
(Eigenschaft einer Person): Intelligenz, Kreativität, Temperament, Selbstbewusstsein=Selbstvertrauen, Empathie=Mitgefühl, Ausdauer, Ängstlichkeit, Extraversion, Gewissenhaftigkeit, Aggressivität, Neugier, Resilienz
Emotion: Angst=Furcht, Freude, Wut=Ärger=Zorn, Trauer, Ekel, Scham, Schuldgefühl, Stolz, Neid, Liebe, Frustration, Überraschung, Eifersucht
(Forschungsmethode): Experiment, Befragung=Umfrage, Beobachtung, Fallstudie, Zwillingsstudie, Simulation, Metaanalyse, Inhaltsanalyse, Längsschnittstudie, Test
Befragung: Interview, Fragebogen
Beobachtung: Verhaltensbeobachtung, Selbstbeobachtung=Introspektion
(Schritt der Forschung): Fragestellung, Hypothese, Datenerhebung, Auswertung, Interpretation, Veröffentlichung=Publikation, Replikation
psychische Störung=psychische Erkrankung: Depression, Psychose, Angststörung, Sucht=Abhängigkeit, Essstörung, Schlafstörung, Persönlichkeitsstörung, Zwangsstörung, Autismus, Demenz
(Einfluss auf die Entwicklung): Veranlagung=Erbanlage=genetischer Faktor, Erziehung, Reifung, Gleichaltrige, Schule, Medien, Ernährung
(Lebensphase): Kindheit=Kindesalter, Jugend=Adoleszenz=Jugendalter, Erwachsenenalter, Alter
(Lernform): Nachahmung=Imitation=Modelllernen, Konditionierung, Gewöhnung=Habituation, Prägung, Einsicht, Versuch und Irrtum
(Reaktion auf Belastung): Flucht, Vermeidung, Aggression, Verdrängung, erlernte Hilflosigkeit, Kompensation, Resignation
(Bildungseinrichtung): Kindergarten, Grundschule, Gymnasium, Realschule, Hauptschule, Berufsschule, Hochschule, Volkshochschule
Hochschule: Universität, Fachhochschule, Technische Hochschule=TH, Kunstakademie
(Bildungsweg): Studium, Berufsausbildung=Lehre, Schulbildung, Weiterbildung
Wissenschaft=Disziplin=Einzelwissenschaft: Psychologie, Soziologie, Philosophie, Biologie, Physik, Chemie, Medizin, Mathematik, Informatik, Linguistik=Sprachwissenschaft, Anthropologie, Pädagogik=Erziehungswissenschaft, Theologie, Geschichtswissenschaft, Rechtswissenschaft, Wirtschaftswissenschaft=Ökonomie, Politikwissenschaft, Geografie=Geographie, Astronomie, Geologie, Kybernetik, Kognitionswissenschaft
Neurowissenschaft: Neurophysiologie, Neuropsychologie, Neuroanatomie, Neuroinformatik
Wissenschaftler=Forscher=Gelehrter: Philosoph, Historiker, Psychologe, Soziologe, Ökonom, Theologe, Physiker, Chemiker, Biologe, Mathematiker, Astronom, Geologe, Jurist, Archäologe
Kommunikationsmodell: Sender-Empfänger-Modell, Vier-Seiten-Modell, Organon-Modell, Eisbergmodell
(Schulleistungsstudie): PISA-Studie=PISA, TIMSS, IGLU
(Leistung des Denkens): Problemlösen, Schlussfolgern, Entscheiden, Planen, Begriffsbildung, Urteilen
(Maß im Experiment): Reaktionszeit, Fehlerrate, Herzfrequenz, Hautleitfähigkeit, Intelligenzquotient=IQ, Blickbewegung
(Bezugsperson): Mutter, Vater, Geschwister, Lehrer, Freund, Therapeut, Partner
(seelische Belastung): Stress, Trauma, Einsamkeit, Überforderung, Mobbing, Vernachlässigung, Missbrauch
Schulfach: Mathematik, Deutsch, Englisch, Geschichte, Biologie, Physik, Chemie, Erdkunde, Musik, Sport, Latein
`;
