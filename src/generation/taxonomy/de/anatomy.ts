import type { SubjectTaxonomy } from '../Taxonomy';

export const ANATOMY: SubjectTaxonomy = `
Gewebe: Epithelgewebe=Epithel, Bindegewebe, Muskelgewebe, Nervengewebe
Bindegewebe: Knorpel=Knorpelgewebe, Knochen=Knochengewebe, Fettgewebe, Sehne, Faszie, Band=Ligament
Knorpel: hyaliner Knorpel, elastischer Knorpel, Faserknorpel
Muskelgewebe: Skelettmuskulatur=Skelettmuskel, glatte Muskulatur, Herzmuskulatur=Herzmuskel=Myokard
Organsystem: Nervensystem, Herz-Kreislauf-System=Kreislaufsystem, Verdauungssystem, Atmungssystem, Immunsystem, Hormonsystem=endokrines System, Bewegungsapparat, Harnsystem
Organ: Herz, Lunge, Leber, Niere, Magen, Darm, Milz, Gehirn=Hirn, Haut, Bauchspeicheldrüse=Pankreas, Gallenblase, Harnblase
(Abschnitt des Verdauungstrakts): Mundhöhle, Speiseröhre=Ösophagus, Magen, Dünndarm, Dickdarm, After=Anus
(Darmabschnitt): Zwölffingerdarm=Duodenum, Leerdarm=Jejunum, Krummdarm=Ileum, Blinddarm=Caecum, Grimmdarm=Colon=Kolon, Mastdarm=Rektum
(Teil der Atemwege): Nasenhöhle, Rachen=Pharynx, Kehlkopf=Larynx, Luftröhre=Trachea, Bronchie=Bronchus, Bronchiole, Lungenbläschen=Alveole
(Teil der Harnwege): Nierenbecken, Harnleiter=Ureter, Harnblase, Harnröhre=Urethra
(Teil des Nephrons): Glomerulus, Bowman-Kapsel, Henle-Schleife, Sammelrohr, proximaler Tubulus, distaler Tubulus
Geschlechtsorgan: Eierstock=Ovar, Eileiter, Gebärmutter=Uterus, Scheide=Vagina, Hoden, Nebenhoden, Prostata=Vorsteherdrüse, Samenleiter, Penis
Blutgefäß: Arterie=Schlagader, Vene, Kapillare=Haargefäß, Arteriole, Venole
(großes Blutgefäß): Aorta=Hauptschlagader, Hohlvene=Vena cava, Lungenarterie, Lungenvene, Pfortader, Halsschlagader=Karotis, Koronararterie=Herzkranzarterie
(Teil des Herzens): Vorhof=Atrium, Herzkammer=Ventrikel, Herzklappe, Herzscheidewand=Septum, Herzbeutel=Perikard, Endokard, Myokard, Epikard
Herzklappe: Mitralklappe, Trikuspidalklappe, Aortenklappe, Pulmonalklappe
(Erregungsleitung des Herzens): Sinusknoten, AV-Knoten=Atrioventrikularknoten, His-Bündel, Purkinje-Faser, Tawara-Schenkel
(Phase der Herzaktion): Systole, Diastole
Blutkreislauf: Lungenkreislauf=kleiner Kreislauf, Körperkreislauf=großer Kreislauf
(Blutbestandteil): rotes Blutkörperchen=Erythrozyt, weißes Blutkörperchen=Leukozyt, Blutplättchen=Thrombozyt, Blutplasma
Leukozyt: Granulozyt, Lymphozyt, Monozyt, Makrophage, Mastzelle, dendritische Zelle
Lymphozyt: B-Zelle=B-Lymphozyt, T-Zelle=T-Lymphozyt, natürliche Killerzelle=NK-Zelle
(Zelle der Immunantwort): T-Helferzelle, T-Killerzelle=zytotoxische T-Zelle, Plasmazelle, Gedächtniszelle, Makrophage
(Molekül der Immunantwort): Antikörper=Immunglobulin, Antigen, Zytokin, Histamin, Komplementfaktor
lymphatisches Organ: Milz, Thymus, Lymphknoten, Knochenmark, Tonsille=Mandel
Körperflüssigkeit: Blut, Lymphe, Urin=Harn, Speichel, Schweiß, Galle, Magensaft, Liquor
Hormondrüse=endokrine Drüse: Hypophyse=Hirnanhangsdrüse=Hirnanhangdrüse, Schilddrüse, Nebenschilddrüse, Nebenniere, Zirbeldrüse, Bauchspeicheldrüse, Keimdrüse=Gonade
Hormon: Insulin, Glucagon=Glukagon, Adrenalin=Epinephrin, Cortisol=Kortisol, Thyroxin, Testosteron, Östrogen=Estrogen, Progesteron, Oxytocin, Melatonin, Aldosteron, Prolaktin, Somatotropin=Wachstumshormon, ADH=Vasopressin, Parathormon, Calcitonin, FSH, LH, ACTH, TSH
Neurotransmitter=Transmitter: Acetylcholin, Dopamin, Serotonin, Noradrenalin, GABA, Glutamat, Endorphin
(Teil der Nervenzelle): Axon=Neurit, Dendrit, Soma=Zellkörper=Perikaryon, Synapse, Myelinscheide=Markscheide, Axonhügel, Schnürring
Gliazelle: Astrozyt, Oligodendrozyt, Schwann-Zelle, Mikroglia
Körperzelle: Nervenzelle=Neuron, Muskelzelle=Muskelfaser, Gliazelle, Epithelzelle, Fettzelle=Adipozyt, Blutzelle, Knochenzelle, Stammzelle
Knochenzelle: Osteoblast, Osteoklast, Osteozyt
(Phase des Aktionspotentials): Depolarisation, Repolarisation, Hyperpolarisation, Refraktärzeit
Membranpotential=Membranpotenzial: Ruhepotential=Ruhepotenzial, Aktionspotential=Aktionspotenzial, Rezeptorpotential, Schwellenpotential
(Teil des Nervensystems): Sympathikus, Parasympathikus, Zentralnervensystem=ZNS=zentrales Nervensystem, somatisches Nervensystem, enterisches Nervensystem
(Abschnitt des Zentralnervensystems): Großhirn=Telencephalon=Endhirn, Kleinhirn=Cerebellum, Zwischenhirn=Diencephalon, Mittelhirn=Mesencephalon, Medulla oblongata=verlängertes Mark, Pons, Rückenmark
Hirnregion: Thalamus, Hypothalamus, Hippocampus, Amygdala=Mandelkern, Basalganglien, Großhirnrinde=Kortex=Cortex, Hirnstamm
Hirnlappen: Frontallappen=Stirnlappen, Parietallappen=Scheitellappen, Temporallappen=Schläfenlappen, Okzipitallappen=Hinterhauptslappen
Sinnesorgan: Auge, Ohr, Nase, Zunge, Haut
(Teil des Auges): Hornhaut=Cornea, Linse, Iris=Regenbogenhaut, Netzhaut=Retina, Glaskörper, Aderhaut, Pupille, Sehnerv, Ziliarmuskel
Sinneszelle: Stäbchen, Zapfen, Haarzelle, Riechzelle
(Teil des Ohrs): Ohrmuschel, Gehörgang, Trommelfell, Gehörknöchelchen, Hörschnecke=Cochlea, Bogengang, Ohrtrompete=Eustachi-Röhre
Gehörknöchelchen: Hammer, Amboss, Steigbügel
Hautschicht: Oberhaut=Epidermis, Lederhaut=Dermis, Unterhaut=Subkutis
Knochen: Oberschenkelknochen=Femur, Schienbein=Tibia, Wadenbein=Fibula, Oberarmknochen=Humerus, Elle=Ulna, Speiche, Schlüsselbein=Clavicula, Schulterblatt=Scapula, Brustbein=Sternum, Rippe, Wirbel, Kniescheibe=Patella, Unterkiefer
(Teil des Knochens): Diaphyse, Epiphyse, Knochenhaut=Periost, Spongiosa, Kompakta, Markhöhle
(Abschnitt der Wirbelsäule): Halswirbelsäule, Brustwirbelsäule, Lendenwirbelsäule, Kreuzbein, Steißbein
Gelenk: Kugelgelenk, Scharniergelenk, Sattelgelenk, Drehgelenk, Eigelenk
Gelenk: Kniegelenk, Hüftgelenk, Schultergelenk, Ellenbogengelenk, Handgelenk, Sprunggelenk
Muskel: Bizeps, Trizeps, Quadrizeps, Deltamuskel, Zwerchfell=Diaphragma, Wadenmuskel
(Gelenkbewegung): Beugung=Flexion, Streckung=Extension, Abduktion, Adduktion, Pronation, Supination
(Entwicklungsstadium): Zygote, Morula, Blastozyste, Embryo, Fötus=Fetus
Keimblatt: Ektoderm, Mesoderm, Entoderm=Endoderm
(Vorgang der Fortpflanzung): Eisprung=Ovulation, Befruchtung, Einnistung=Nidation, Menstruation=Regelblutung, Geburt
Körperfunktion: Atmung, Verdauung, Ausscheidung=Exkretion, Blutgerinnung, Thermoregulation, Fortpflanzung
Körperteil: Kopf, Hals, Rumpf, Arm, Bein, Hand, Fuß, Schulter, Rücken, Bauch, Knie
Körperhöhle: Brusthöhle, Bauchhöhle, Beckenhöhle, Schädelhöhle
Körperebene: Sagittalebene, Frontalebene, Transversalebene
Epithel: Plattenepithel, Zylinderepithel, Flimmerepithel, Übergangsepithel=Urothel, Drüsenepithel
Drüse: exokrine Drüse, endokrine Drüse
exokrine Drüse: Speicheldrüse, Schweißdrüse, Talgdrüse, Tränendrüse, Milchdrüse=Brustdrüse
(Hautanhangsgebilde): Haar, Nagel, Schweißdrüse, Talgdrüse
(Hautzelle): Keratinozyt, Melanozyt, Langerhans-Zelle, Merkel-Zelle, Fibroblast
(seröse Haut): Brustfell=Pleura, Bauchfell=Peritoneum, Herzbeutel
(Teil des Skeletts): Schädel, Wirbelsäule, Brustkorb=Thorax, Schultergürtel, Becken=Beckengürtel, Gliedmaßen=Extremitäten
Schädelknochen: Stirnbein, Scheitelbein, Schläfenbein, Hinterhauptbein, Keilbein, Siebbein, Jochbein, Oberkiefer, Unterkiefer
(Teil des Hüftbeins): Darmbein, Sitzbein, Schambein
(Teil eines Gelenks): Gelenkkopf, Gelenkpfanne, Gelenkkapsel, Gelenkknorpel, Gelenkspalt, Gelenkflüssigkeit=Synovia=Gelenkschmiere, Meniskus, Schleimbeutel
(Bauebene des Muskels): Muskelfaserbündel, Muskelfaser, Myofibrille, Sarkomer, Myofilament
Muskelprotein: Aktin, Myosin, Troponin, Tropomyosin, Titin
(Rolle eines Muskels): Agonist, Antagonist=Gegenspieler, Synergist
(Muskel nach Bewegung): Beuger=Flexor, Strecker=Extensor, Schließmuskel=Sphinkter, Adduktor, Abduktor
Zahn: Schneidezahn, Eckzahn, Prämolar=Vorbackenzahn, Molar=Mahlzahn
(Substanz des Zahns): Zahnschmelz, Dentin=Zahnbein, Zahnzement, Pulpa=Zahnmark
(Abschnitt des Magens): Kardia=Mageneingang, Fundus, Korpus, Antrum, Pylorus=Pförtner
(Zelle des Verdauungstrakts): Belegzelle, Hauptzelle, Nebenzelle, Becherzelle, Enterozyt, Hepatozyt=Leberzelle
(Schicht der Darmwand): Mukosa=Schleimhaut, Submukosa, Muskularis, Serosa
Verdauungssaft: Speichel, Magensaft, Galle=Gallenflüssigkeit, Bauchspeichel=Pankreassaft, Darmsaft
Hormon: Gastrin, Sekretin, Cholecystokinin, Leptin, Ghrelin, Somatostatin, Erythropoetin=EPO, Angiotensin
Hormon: Steroidhormon, Peptidhormon, Aminhormon
(Zone der Nebenniere und Hypophyse): Nebennierenrinde, Nebennierenmark, Adenohypophyse=Hypophysenvorderlappen, Neurohypophyse=Hypophysenhinterlappen
Rückkopplung: negative Rückkopplung, positive Rückkopplung
(Schritt der Harnbildung): Filtration, Rückresorption=Reabsorption, Sekretion
Harn: Primärharn, Endharn=Sekundärharn
(harnpflichtiger Stoff): Harnstoff, Harnsäure, Kreatinin, Ammoniak
(Zone der Niere): Nierenrinde, Nierenmark, Nierenbecken, Nierenkapsel
(Atemphase): Einatmung=Inspiration, Ausatmung=Exspiration
Atmung: Brustatmung, Bauchatmung=Zwerchfellatmung
Lungenvolumen: Atemzugvolumen, Residualvolumen, Vitalkapazität, Reservevolumen, Totalkapazität
(Herzhöhle): rechter Vorhof, linker Vorhof, rechte Herzkammer=rechte Kammer, linke Herzkammer=linke Kammer
(Kreislaufgröße): Herzfrequenz, Schlagvolumen, Herzzeitvolumen=Herzminutenvolumen, Blutdruck, Gefäßwiderstand
(Schicht der Gefäßwand): Intima, Media, Adventitia
(Reaktion der Gefäße): Vasokonstriktion=Gefäßverengung, Vasodilatation=Gefäßerweiterung
Gerinnungsfaktor: Fibrinogen, Fibrin, Prothrombin, Thrombin
Blutgruppe: Blutgruppe A, Blutgruppe B, Blutgruppe AB, Blutgruppe 0
Granulozyt: neutrophiler Granulozyt, eosinophiler Granulozyt, basophiler Granulozyt
Antikörper: IgG, IgM, IgA, IgE, IgD
Immunabwehr: angeborene Immunabwehr=unspezifische Abwehr, erworbene Immunabwehr=spezifische Abwehr=adaptive Immunabwehr
Immunantwort: humorale Immunantwort, zelluläre Immunantwort
Nervensystem: Zentralnervensystem, peripheres Nervensystem=PNS
Nervenzelle: sensorisches Neuron, Motoneuron=motorisches Neuron, Interneuron
(Teil der Synapse): präsynaptische Membran, postsynaptische Membran, synaptischer Spalt, synaptisches Vesikel
Erregungsleitung: saltatorische Erregungsleitung, kontinuierliche Erregungsleitung
(Substanz des Gehirns): graue Substanz, weiße Substanz
Hirnhaut: Dura mater=harte Hirnhaut, Arachnoidea=Spinnwebenhaut, Pia mater
Nerv: Sehnerv=Nervus opticus, Riechnerv, Hörnerv, Vagusnerv=Nervus vagus, Trigeminus, Ischiasnerv, Gesichtsnerv=Nervus facialis
Rindenfeld: Broca-Areal=Broca-Zentrum, Wernicke-Areal=Wernicke-Zentrum, motorischer Kortex, Sehrinde=visueller Kortex, Hörrinde, präfrontaler Kortex
Reflex: Kniesehnenreflex=Patellarsehnenreflex, Lidschlussreflex, Pupillenreflex, Hustenreflex, Saugreflex, Greifreflex
Rezeptor: Mechanorezeptor, Chemorezeptor, Thermorezeptor, Photorezeptor=Fotorezeptor, Nozizeptor=Schmerzrezeptor
(Anpassung des Auges): Akkommodation, Adaptation
(Abschnitt des Ohrs): Außenohr, Mittelohr, Innenohr
(Phase des Menstruationszyklus): Follikelphase, Ovulation, Lutealphase=Gelbkörperphase, Menstruation
(Struktur der Schwangerschaft): Plazenta=Mutterkuchen, Nabelschnur, Fruchtblase, Fruchtwasser, Dottersack
Muskel: Trapezmuskel=Musculus trapezius, großer Brustmuskel=Musculus pectoralis major, breiter Rückenmuskel=Musculus latissimus dorsi, großer Gesäßmuskel=Musculus gluteus maximus, gerader Bauchmuskel=Musculus rectus abdominis, Kaumuskel=Musculus masseter, Schneidermuskel=Musculus sartorius
(Knochen von Hand und Fuß): Handwurzelknochen, Mittelhandknochen, Fingerknochen, Fersenbein=Calcaneus, Sprungbein=Talus, Mittelfußknochen, Zehenknochen
Wirbel: Halswirbel, Brustwirbel, Lendenwirbel
(Teil eines Wirbels): Wirbelkörper, Wirbelbogen, Dornfortsatz, Querfortsatz, Wirbelloch
Speicheldrüse: Ohrspeicheldrüse=Parotis, Unterkieferspeicheldrüse, Unterzungenspeicheldrüse
(Teil des Kehlkopfs): Schildknorpel, Ringknorpel, Stellknorpel, Kehldeckel=Epiglottis, Stimmband=Stimmlippe
Nasennebenhöhle: Kieferhöhle, Stirnhöhle, Keilbeinhöhle, Siebbeinzelle
(Teil des Mundes): Lippe, Zunge, Gaumen, Zahn, Zahnfleisch, Zäpfchen
(Teil des Rückenmarks): Vorderhorn, Hinterhorn, Seitenhorn, Zentralkanal
(Kerngebiet des Gehirns): Striatum, Pallidum, Substantia nigra, Nucleus subthalamicus, Formatio reticularis, Locus coeruleus
(Stelle der Netzhaut): gelber Fleck=Makula, blinder Fleck=Papille
Organ: Herz, Lunge, Leber, Niere, Magen, Darm, Gehirn=Hirn, Haut, Milz, Bauchspeicheldrüse=Pankreas, Schilddrüse, Harnblase, Auge, Ohr, Gebärmutter=Uterus, Hoden, Eierstock, Speiseröhre, Kehlkopf, Thymus
(anatomische Struktur): Muskel, Knochen, Nerv, Blutgefäß, Sehne, Gelenk, Drüse, Schleimhaut, Lymphknoten, Knorpel, Band, Lymphgefäß
Körperteil: Kopf, Hals, Brust, Bauch, Rücken, Schulter, Arm, Hand, Bein, Fuß, Knie, Hüfte, Becken
(Teil des Gesichts): Mund, Nase, Auge, Ohr, Stirn, Kinn, Wange
(System des Körpers): Nervensystem, Immunsystem=Abwehrsystem, Blutkreislauf=Herz-Kreislauf-System=Kreislaufsystem, Verdauungstrakt=Magen-Darm-Trakt=Verdauungssystem, Atemwege=Atemweg=Atmungssystem, Skelett, Muskulatur, Hormonsystem, Harnwege
(Vorgang im Körper): Atmung, Verdauung, Durchblutung, Blutbildung=Hämatopoese, Blutgerinnung, Ausscheidung, Immunantwort=Immunreaktion=Abwehrreaktion, Muskelkontraktion, Wärmeregulation=Thermoregulation, Erregungsleitung, Wundheilung, Schlaf
(Flüssigkeit des Körpers): Blut, Lymphe, Urin=Harn, Speichel, Schweiß, Galle, Magensaft, Sperma, Tränenflüssigkeit, Muttermilch, Liquor, Schleim
Immunzelle=Abwehrzelle: Fresszelle=Phagozyt, T-Zelle=T-Lymphozyt, B-Zelle=B-Lymphozyt, natürliche Killerzelle=NK-Zelle, Mastzelle
Fresszelle: Makrophage, neutrophiler Granulozyt, dendritische Zelle, Monozyt
(löslicher Teil der Abwehr): Antikörper=Immunglobulin, Komplementsystem, Interferon, Lysozym, Histamin, Interleukin
(Struktur am Auge): Bindehaut, Hornhaut, Netzhaut=Retina, Linse, Iris=Regenbogenhaut, Pupille, Augenlid=Lid, Sehnerv, Glaskörper, Tränendrüse, Lederhaut, Aderhaut
Reiz=Stimulus=Stimuli: Licht, Schall, Druck, Wärme, Kälte, Geruch, Geschmack, Berührung
(Messgröße des Körpers): Blutdruck, Herzfrequenz=Puls=Herzschlag, Körpertemperatur, Körpergewicht, Körpergröße, Blutzucker=Blutzuckerspiegel, Atemfrequenz, Blutvolumen, Sauerstoffsättigung
(Abschnitt der Fortpflanzung): Eisprung=Ovulation, Befruchtung, Einnistung, Schwangerschaft, Geburt, Stillzeit, Menstruation, Pubertät, Wechseljahre=Menopause
Gewebe: Lebergewebe, Lungengewebe, Fettgewebe, Nervengewebe, Muskelgewebe, Knochengewebe, Drüsengewebe
(Protein des Körpers): Hämoglobin=Blutfarbstoff, Kollagen, Insulin, Myosin, Aktin, Albumin, Keratin, Fibrin, Antikörper
Blutgefäß=Gefäß: Arterie=Arteria=Schlagader, Vene=Vena, Kapillare
Hormon: Insulin, Glucagon=Glukagon, Adrenalin=Epinephrin, Cortisol=Kortisol, Thyroxin, Testosteron, Östrogen=Estrogen, Progesteron, Oxytocin, Melatonin, Wachstumshormon=Somatotropin, Aldosteron, Prolaktin, Parathormon, ADH=Vasopressin
Knochen: Schädel, Wirbel, Rippe, Brustbein, Schlüsselbein, Schulterblatt, Oberarmknochen=Humerus, Elle=Ulna, Speiche, Hüftbein, Oberschenkelknochen=Femur, Kniescheibe=Patella, Schienbein=Tibia, Wadenbein=Fibula
(Teil des Gehirns und Rückenmarks): Großhirn, Kleinhirn=Cerebellum, Hirnstamm, Thalamus, Hypothalamus, Hypophyse=Hirnanhangdrüse, Rückenmark
(Stoff im Blut): Sauerstoff, Kohlenstoffdioxid, Glucose, Harnstoff, Cholesterin, Hämoglobin, Albumin, Bilirubin, Natrium, Kalium, Calcium
(Körperöffnung): Mund, Nasenloch, After=Anus, Gehörgang, Harnröhrenmündung
(Empfindung des Körpers): Hunger, Durst, Schmerz, Müdigkeit, Übelkeit, Juckreiz, Schwindel
(Schutzreflex): Husten, Niesen, Lidschluss, Erbrechen
(Barriere gegen Erreger): Haut, Schleimhaut, Magensäure, Darmflora, Tränenflüssigkeit, Flimmerepithel
(Teil der Gliedmaßen): Oberarm, Unterarm, Handgelenk, Finger, Oberschenkel, Unterschenkel, Ferse, Zehe, Ellenbogen=Ellbogen
Finger: Daumen, Zeigefinger, Mittelfinger, Ringfinger
Nervensystem: vegetatives Nervensystem=autonomes Nervensystem, somatisches Nervensystem=willkürliches Nervensystem
`;
