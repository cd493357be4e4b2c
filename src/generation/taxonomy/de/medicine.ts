import type { SubjectTaxonomy } from '../Taxonomy';

export const MEDICINE: SubjectTaxonomy = `
Krankheit=Erkrankung: Infektionskrankheit, Krebs=Krebserkrankung, Herz-Kreislauf-Erkrankung, Stoffwechselkrankheit=Stoffwechselerkrankung, Autoimmunerkrankung=Autoimmunkrankheit, Erbkrankheit, psychische Störung, Allergie
Infektionskrankheit: Grippe=Influenza, Masern, Mumps, Röteln, Windpocken=Varizellen, Pocken, Kinderlähmung=Poliomyelitis=Polio, Aids, COVID-19, Tollwut, Gelbfieber, Ebola, Denguefieber, Hepatitis, FSME
Infektionskrankheit: Tuberkulose=Schwindsucht, Pest, Cholera, Typhus, Diphtherie, Tetanus=Wundstarrkrampf, Keuchhusten=Pertussis, Scharlach, Syphilis, Gonorrhö=Tripper, Borreliose, Lepra, Malaria, Toxoplasmose, Grippe, Masern, Pocken, Aids
Krankheitserreger=Erreger=Pathogen: Bakterium=Bakterie, Virus, Pilz, Parasit, Prion
(Übertragungsweg): Tröpfcheninfektion, Schmierinfektion=Kontaktinfektion, Lebensmittelinfektion, Wundinfektion
(Ausbreitung einer Krankheit): Epidemie, Pandemie, Endemie
(epidemiologische Kennzahl): Inzidenz, Prävalenz, Mortalität=Sterblichkeit, Letalität, Morbidität, Reproduktionszahl
(Gütemaß eines Tests): Sensitivität, Spezifität, Vorhersagewert
Herz-Kreislauf-Erkrankung: Herzinfarkt=Myokardinfarkt, Schlaganfall=Apoplex, Bluthochdruck=Hypertonie, Herzinsuffizienz=Herzschwäche, Arteriosklerose=Atherosklerose, Herzrhythmusstörung=Arrhythmie, Thrombose, Embolie, Aneurysma, Angina pectoris
Herzrhythmusstörung: Tachykardie, Bradykardie, Vorhofflimmern, Kammerflimmern, Extrasystole
Atemwegserkrankung: Asthma=Asthma bronchiale, COPD, Lungenentzündung=Pneumonie, Erkältung=grippaler Infekt, Lungenfibrose, Lungenödem
Stoffwechselkrankheit: Diabetes mellitus=Diabetes=Zuckerkrankheit, Gicht, Adipositas=Fettleibigkeit, Hypercholesterinämie, Phenylketonurie
Diabetes mellitus: Typ-1-Diabetes, Typ-2-Diabetes, Schwangerschaftsdiabetes=Gestationsdiabetes
(Hormonstörung): Hyperthyreose=Schilddrüsenüberfunktion, Hypothyreose=Schilddrüsenunterfunktion, Cushing-Syndrom, Morbus Addison, Akromegalie
(Entgleisung eines Blutwerts): Hypoglykämie=Unterzuckerung, Hyperglykämie=Überzuckerung, Azidose, Alkalose, Hypoxie, Hyperkaliämie
(Erkrankung des Nervensystems): Alzheimer-Krankheit=Alzheimer=Morbus Alzheimer, Parkinson-Krankheit=Parkinson=Morbus Parkinson, Multiple Sklerose, Epilepsie, Migräne, Chorea Huntington, Polyneuropathie
(Erkrankung der Verdauungsorgane): Magengeschwür, Gastritis, Morbus Crohn, Colitis ulcerosa, Zöliakie, Leberzirrhose, Gallenstein, Reizdarmsyndrom
(Erkrankung des Bewegungsapparats): Arthrose, rheumatoide Arthritis, Osteoporose, Bandscheibenvorfall, Skoliose, Gicht
Entzündung: Hirnhautentzündung=Meningitis, Enzephalitis=Gehirnentzündung, Blinddarmentzündung=Appendizitis, Bronchitis, Hepatitis=Leberentzündung, Pankreatitis, Myokarditis=Herzmuskelentzündung, Mittelohrentzündung, Blasenentzündung=Zystitis
Hautkrankheit: Neurodermitis, Schuppenflechte=Psoriasis, Akne, Nesselsucht=Urtikaria
(Störung des Sehens): Kurzsichtigkeit=Myopie, Weitsichtigkeit=Hyperopie, Astigmatismus, Grauer Star=Katarakt, Grüner Star=Glaukom, Makuladegeneration
(genetisch bedingte Erkrankung): Down-Syndrom=Trisomie 21, Mukoviszidose=zystische Fibrose, Hämophilie=Bluterkrankheit, Sichelzellanämie=Sichelzellenanämie, Turner-Syndrom, Klinefelter-Syndrom, Phenylketonurie, Albinismus, Rot-Grün-Sehschwäche, Chorea Huntington
Krebs: Brustkrebs=Mammakarzinom, Lungenkrebs=Bronchialkarzinom, Darmkrebs, Prostatakrebs=Prostatakarzinom, Hautkrebs, Leukämie=Blutkrebs, Magenkrebs, Gebärmutterhalskrebs=Zervixkarzinom, Leberkrebs
Tumor=Geschwulst: Karzinom, Sarkom, Lymphom, Melanom, Adenom, Myom
Mangelkrankheit: Skorbut, Rachitis, Beriberi, Pellagra, Eisenmangelanämie
(Volkskrankheit): Diabetes, Bluthochdruck, Krebs, Demenz, Depression, Asthma, Osteoporose, Karies, Adipositas
Symptom: Fieber, Husten, Schnupfen, Kopfschmerz=Kopfschmerzen, Übelkeit, Erbrechen, Durchfall=Diarrhö, Verstopfung=Obstipation, Schwindel, Müdigkeit, Atemnot=Dyspnoe, Hautausschlag=Exanthem, Juckreiz, Krampf, Lähmung, Gelbsucht=Ikterus, Ödem, Gewichtsverlust
(Zeichen einer Entzündung): Rötung, Schwellung, Schmerz, Überwärmung, Funktionseinschränkung
Verletzung: Knochenbruch=Fraktur, Prellung, Verstauchung=Distorsion, Verrenkung=Luxation, Zerrung, Verbrennung, Schnittwunde, Gehirnerschütterung, Bänderriss
Notfall: Schock, Herzstillstand=Kreislaufstillstand, Atemstillstand, Vergiftung=Intoxikation, Sepsis=Blutvergiftung, Bewusstlosigkeit, Unterkühlung=Hypothermie, Hitzschlag
(Veränderung des Gewebes): Atrophie, Hypertrophie, Hyperplasie, Metaplasie, Dysplasie, Nekrose, Fibrose, Ischämie
(Aspekt einer Krankheit): Ätiologie, Pathogenese, Symptomatik, Diagnose, Therapie=Behandlung, Prognose, Prävention=Vorbeugung=Prophylaxe
(Krankheitsverlauf): Inkubationszeit, Remission, Rezidiv=Rückfall, Rekonvaleszenz=Genesung, Chronifizierung
Prävention: Primärprävention, Sekundärprävention, Tertiärprävention
Risikofaktor: Rauchen=Tabakkonsum, Übergewicht, Bewegungsmangel, Alkoholkonsum, Stress, Fehlernährung
(körperliche Untersuchung): Inspektion, Palpation=Abtasten, Perkussion=Abklopfen, Auskultation=Abhören
Diagnoseverfahren: Röntgen=Röntgenuntersuchung, Computertomographie=Computertomografie=CT, Magnetresonanztomographie=Magnetresonanztomografie=MRT=Kernspintomographie, Sonographie=Sonografie=Ultraschalluntersuchung, Szintigraphie=Szintigrafie, Positronen-Emissions-Tomographie, Endoskopie, Biopsie, EKG=Elektrokardiogramm, EEG=Elektroenzephalografie, Blutuntersuchung, Anamnese
Pränataldiagnostik: Amniozentese=Fruchtwasseruntersuchung, Chorionzottenbiopsie, Nackentransparenzmessung
Vitalparameter=Vitalzeichen: Puls=Herzfrequenz, Blutdruck, Körpertemperatur, Atemfrequenz, Sauerstoffsättigung
Laborwert: Blutzucker=Blutzuckerspiegel, Hämatokrit, Cholesterinspiegel, Kreatinin, Bilirubin, HbA1c, CRP
Therapie: Operation=chirurgischer Eingriff, Chemotherapie, Strahlentherapie=Bestrahlung, Immuntherapie, Hormontherapie, Physiotherapie=Krankengymnastik, Ergotherapie, Psychotherapie, Dialyse, Gentherapie
(medizinischer Eingriff): Transplantation, Amputation, Transfusion=Bluttransfusion, Kaiserschnitt, Bypass, Punktion, Intubation
Alternativmedizin: Homöopathie, Akupunktur, Osteopathie, Ayurveda
Immunisierung: aktive Immunisierung, passive Immunisierung
Impfstoff=Vakzin: Lebendimpfstoff, Totimpfstoff, mRNA-Impfstoff, Vektorimpfstoff
Arzneimittel=Medikament=Arzneistoff: Antibiotikum, Schmerzmittel=Analgetikum, Virostatikum, Antimykotikum, Zytostatikum, Antihistaminikum, Diuretikum, Betablocker, ACE-Hemmer, Statin, Gerinnungshemmer=Antikoagulans, Immunsuppressivum, Psychopharmakon, Narkosemittel=Anästhetikum
Psychopharmakon: Antidepressivum, Neuroleptikum=Antipsychotikum, Beruhigungsmittel=Sedativum, Stimulans, Stimmungsstabilisierer
Schmerzmittel: Acetylsalicylsäure=Aspirin=ASS, Ibuprofen, Paracetamol, Diclofenac, Morphin=Morphium, Fentanyl, Metamizol
Antibiotikum: Penicillin=Penizillin, Cephalosporin, Tetracyclin, Makrolid, Streptomycin, Sulfonamid, Vancomycin
Droge=Rauschmittel=Suchtmittel: Alkohol, Nikotin, Cannabis=Marihuana, Kokain, Heroin, Amphetamin, Ecstasy=MDMA, LSD, Koffein=Coffein
Darreichungsform=Arzneiform: Tablette, Kapsel, Salbe, Zäpfchen, Tropfen, Spray, Pflaster
(Verabreichung): Injektion, Infusion, Inhalation, orale Einnahme
(Phase der Pharmakokinetik): Freisetzung=Liberation, Resorption, Verteilung=Distribution, Metabolisierung=Biotransformation, Ausscheidung
(Angabe zu einem Arzneimittel): Indikation, Kontraindikation=Gegenanzeige, Nebenwirkung, Wechselwirkung, Dosierung
(Wirkstoff am Rezeptor): Agonist, Antagonist
Verhütungsmittel: Kondom=Präservativ, Antibabypille=Pille, Spirale, Diaphragma, Vaginalring
Nährstoff: Kohlenhydrat, Fett, Eiweiß=Protein, Vitamin, Mineralstoff, Ballaststoff
Vitamin: Vitamin A=Retinol, Vitamin B1=Thiamin, Vitamin B2=Riboflavin, Vitamin B6, Vitamin B12=Cobalamin, Vitamin C=Ascorbinsäure, Vitamin D, Vitamin E=Tocopherol, Vitamin K, Folsäure, Niacin, Biotin
Mineralstoff: Calcium=Kalzium, Magnesium, Kalium, Natrium, Eisen, Iod=Jod, Zink, Selen, Fluorid
Lipoprotein: LDL, HDL, VLDL, Chylomikron
Lebensmittel=Nahrungsmittel: Obst, Gemüse, Getreide, Fleisch, Fisch, Milch, Käse, Ei, Brot, Nuss, Zucker, Butter
Ernährungsform: Vegetarismus, Veganismus, Mischkost, Rohkost, Vollwerternährung
Energieumsatz: Grundumsatz, Leistungsumsatz
(Konservierung): Pasteurisieren=Pasteurisierung, Trocknen, Räuchern, Pökeln, Tiefkühlen, Einkochen
(Hygienemaßnahme): Desinfektion, Sterilisation, Quarantäne, Händewaschen, Impfung=Schutzimpfung
(Pflegeproblem): Dekubitus=Druckgeschwür, Kontraktur, Sturz, Inkontinenz, Mangelernährung, Dehydratation=Exsikkose
(Erste-Hilfe-Maßnahme): Herzdruckmassage, Beatmung, stabile Seitenlage, Druckverband, Defibrillation, Notruf
(medizinisches Hilfsmittel): Prothese, Herzschrittmacher, Stent, Katheter, Hörgerät, Rollstuhl, Stethoskop, Spritze, Skalpell
Medizin: Chirurgie, Kardiologie, Neurologie, Psychiatrie, Pädiatrie=Kinderheilkunde, Gynäkologie=Frauenheilkunde, Dermatologie, Orthopädie, Onkologie, Radiologie, Urologie, Anästhesiologie, Geriatrie, Pathologie
Gesundheitsberuf: Arzt, Pflegekraft=Pflegefachkraft, Apotheker, Hebamme, Physiotherapeut, Rettungssanitäter, Psychotherapeut
(Einrichtung des Gesundheitswesens): Krankenhaus=Klinik=Spital, Arztpraxis, Apotheke, Pflegeheim, Hospiz, Krankenkasse, Gesundheitsamt
(motorische Fähigkeit): Ausdauer, Kraft, Schnelligkeit, Beweglichkeit, Koordination
(Erkrankung der Harnorgane): Niereninsuffizienz=Nierenversagen, Nierenstein, Harnwegsinfekt, Glomerulonephritis, Prostatahyperplasie
(Störung des Blutes): Anämie=Blutarmut, Leukämie, Thrombozytopenie, Leukopenie, Hämophilie
Autoimmunerkrankung: Typ-1-Diabetes, Multiple Sklerose, rheumatoide Arthritis, Lupus erythematodes, Hashimoto-Thyreoiditis, Morbus Basedow
Demenz: Alzheimer-Demenz, vaskuläre Demenz, Lewy-Körper-Demenz, frontotemporale Demenz
Schlaganfall: Hirninfarkt=ischämischer Schlaganfall, Hirnblutung
Hepatitis: Hepatitis A, Hepatitis B, Hepatitis C, Hepatitis E
Schock: Volumenmangelschock=hypovolämischer Schock, kardiogener Schock, septischer Schock, anaphylaktischer Schock, neurogener Schock
Tumor: gutartiger Tumor=benigner Tumor, bösartiger Tumor=maligner Tumor
(Herd einer Krebserkrankung): Primärtumor, Metastase=Tochtergeschwulst
Schmerz: Kopfschmerz, Bauchschmerz, Rückenschmerz, Brustschmerz, Gelenkschmerz, Muskelschmerz
Schmerz: akuter Schmerz, chronischer Schmerz
(Blutdruckstörung): Hypertonie, Hypotonie=niedriger Blutdruck
(Gewichtsklasse): Untergewicht, Normalgewicht, Übergewicht
(Veränderung eines Hohlorgans): Stenose=Verengung, Verschluss, Perforation, Ruptur, Dilatation
(krankhafter Befund): Abszess, Zyste, Geschwür=Ulkus, Hämatom=Bluterguss, Narbe, Polyp, Fistel
(Phase der Wundheilung): Exsudationsphase, Granulationsphase=Proliferationsphase, Epithelisierungsphase
Allergen: Pollen, Hausstaubmilbe, Tierhaar, Insektengift, Nickel, Erdnuss
Unverträglichkeit: Laktoseintoleranz, Fruktoseintoleranz, Zöliakie, Histaminintoleranz
Krankheitsüberträger: Stechmücke, Zecke, Floh, Laus, Tsetsefliege, Ratte
Zahnerkrankung: Karies, Parodontitis, Gingivitis=Zahnfleischentzündung, Zahnstein
Endoskopie: Magenspiegelung=Gastroskopie, Darmspiegelung=Koloskopie, Bronchoskopie, Arthroskopie, Bauchspiegelung=Laparoskopie
Anästhesie: Vollnarkose=Allgemeinanästhesie, Lokalanästhesie=örtliche Betäubung, Spinalanästhesie, Periduralanästhesie
Injektion: intravenöse Injektion, intramuskuläre Injektion, subkutane Injektion, intrakutane Injektion
Therapie: kausale Therapie, symptomatische Therapie, palliative Therapie
Studie: Kohortenstudie, Fall-Kontroll-Studie, randomisierte kontrollierte Studie, Querschnittstudie, Metaanalyse
(Mittel einer Studie): Placebo, Verum
(Schritt des Pflegeprozesses): Informationssammlung, Pflegediagnose, Pflegeplanung, Durchführung, Evaluation
Pflege: ambulante Pflege, stationäre Pflege
(Sicht auf Gesundheit): Salutogenese, Pathogenese
(Komponente des Kohärenzgefühls): Verstehbarkeit, Handhabbarkeit, Sinnhaftigkeit=Bedeutsamkeit
(Körpersaft der Viersäftelehre): Blut, Schleim, gelbe Galle, schwarze Galle
(Merkmal einer Sucht): Toleranzentwicklung, Entzugserscheinung, Kontrollverlust, Craving=Suchtdruck
Milchprodukt: Käse, Joghurt, Quark=Topfen, Butter, Sahne=Rahm, Kefir
Getränk: Wasser, Milch, Saft, Tee, Kaffee, Bier, Wein, Limonade
Mineralstoff: Mengenelement, Spurenelement
Training: Ausdauertraining, Krafttraining, Schnelligkeitstraining, Koordinationstraining
Krankheitserreger: Staphylococcus aureus, Streptococcus pneumoniae=Pneumokokken, Mycobacterium tuberculosis, Helicobacter pylori, Yersinia pestis, Vibrio cholerae, Clostridium botulinum, Pseudomonas aeruginosa, Borrelia burgdorferi, Candida albicans, Plasmodium falciparum
Virus: Rhinovirus, Norovirus, Rotavirus, Poliovirus, Papillomvirus=HPV, Epstein-Barr-Virus, Ebolavirus, Tollwutvirus, Hepatitis-B-Virus
Arzneistoff: Metformin, Insulin, Heparin, Cortison=Kortison, Furosemid, Digitoxin, Omeprazol, Salbutamol, Levodopa=L-Dopa, Diazepam, Haloperidol, Methylphenidat, Methotrexat, Aciclovir, Lidocain
Arzneimittel: Protonenpumpenhemmer, Calciumantagonist=Kalziumantagonist, Glucocorticoid=Glukokortikoid, Antidiabetikum, Antiepileptikum, Abführmittel=Laxans, Antiemetikum, Muskelrelaxans, Bronchodilatator
Symptom: Schüttelfrost, Appetitlosigkeit, Nachtschweiß, Herzrasen, Zittern=Tremor, Blässe, Zyanose, Verwirrtheit, Sehstörung, Taubheitsgefühl, Sodbrennen, Auswurf, Durst
(Störung des Bewusstseins): Benommenheit, Somnolenz, Sopor, Koma
Krankheit=Erkrankung: Krebs=Krebserkrankung, Diabetes mellitus=Diabetes=Zuckerkrankheit, Tuberkulose=Tbc, Malaria, Aids=AIDS, Grippe=Influenza, Asthma, Herzinfarkt, Schlaganfall, Depression, Demenz, Lungenentzündung=Pneumonie, Masern, Cholera, Pest, Hepatitis, Epilepsie, Bluthochdruck=Hypertonie, Rheuma, Osteoporose, Pocken, Syphilis
(Art einer Gesundheitsstörung): Infektion, Allergie, Autoimmunerkrankung=Autoimmunkrankheit, Immundefekt=Immunschwäche, Tumor, Verletzung, Vergiftung, Fehlbildung, Stoffwechselstörung, Mangelerscheinung
Symptom=Krankheitszeichen: Fieber, Husten, Schmerz, Übelkeit, Erbrechen, Durchfall, Müdigkeit, Atemnot, Schwindel, Juckreiz, Ausschlag=Hautausschlag, Gewichtsverlust, Schlafstörung, Schwellung, Blutung, Lähmung, Krampf, Ausfluss, Appetitlosigkeit
(ärztliche Aufgabe): Diagnostik=Diagnose, Therapie=Behandlung, Prävention=Vorbeugung=Prophylaxe, Rehabilitation, Nachsorge, Pflege, Prognose
(medizinische Maßnahme): Impfung, Operation, Chemotherapie, Bestrahlung=Strahlentherapie, Transplantation, Dialyse, Bluttransfusion, Physiotherapie, Psychotherapie, Diät, Quarantäne, Beatmung
(Untersuchung): Bluttest=Blutuntersuchung, Hauttest, Röntgen=Röntgenuntersuchung, Ultraschall=Sonografie, Biopsie, Computertomografie=CT, Magnetresonanztomografie=MRT, EKG, Anamnese, Abstrich, Endoskopie, Provokationstest
Arzneimittel=Medikament=Arznei=Präparat=Arzneistoff: Antibiotikum, Impfstoff=Vakzin, Schmerzmittel, Antihistaminikum, Kortison=Cortison, Insulin, Antidepressivum, Zytostatikum, Virostatikum, Betablocker
Krankheitserreger=Erreger=Pathogen=Keim: Virus, Bakterium, Pilz, Parasit, Prion
Infektion=Ansteckung: Erstinfektion=Primärinfektion, Reinfektion, Superinfektion, Sekundärinfektion
Tuberkulose: Lungentuberkulose, Hauttuberkulose, Kehlkopftuberkulose, Knochentuberkulose, Darmtuberkulose, Miliartuberkulose
(Erkrankung nach zeitlicher Folge): Vorerkrankung, Folgeerkrankung, Begleiterkrankung=Komorbidität, Rückfall=Rezidiv
(Personengruppe in der Medizin): Säugling, Kleinkind, Schulkind, Jugendlicher, Schwangere, Senior
Säugling: Neugeborenes
Risikofaktor: Rauchen, Übergewicht, Bewegungsmangel, Alkoholkonsum, Stress, Bluthochdruck, Veranlagung=genetische Disposition, Unterernährung, Drogenkonsum, Luftverschmutzung
Mangel: Jodmangel=Iodmangel, Eisenmangel, Vitaminmangel, Sauerstoffmangel, Eiweißmangel, Flüssigkeitsmangel
Lebensmittel=Nahrungsmittel: Brot, Fleisch, Fisch, Milch, Ei, Käse, Obst, Gemüse, Nuss, Reis, Kartoffel, Mehl, Zucker, Butter, Honig, Hülsenfrucht
Milch: Kuhmilch, Muttermilch, Ziegenmilch
Arzt=Mediziner: Chirurg, Internist, Hausarzt, Psychiater, Kinderarzt, Zahnarzt, Radiologe, Neurologe
(Klassifikation von Krankheiten): ICD-10, ICD-11, DSM-5, DSM-IV
Infektionskrankheit: Viruserkrankung=Virusinfektion, bakterielle Infektion, Pilzinfektion=Mykose, Parasitenbefall=Parasitose
Seuche=Epidemie: Pandemie
(Kennzahl einer Krankheit): Inzidenz=Neuerkrankungsrate, Prävalenz, Mortalität=Sterblichkeit, Letalität, Inkubationszeit, Überlebensrate, Schweregrad
(Material einer Untersuchung): Blut, Urin, Stuhl, Speichel, Sputum=Auswurf, Liquor, Gewebeprobe
(Bestandteil der Nahrung): Kohlenhydrat, Fett, Eiweiß=Protein, Vitamin, Mineralstoff, Ballaststoff, Wasser, Alkohol
(Auslöser einer Allergie): Pollen=Blütenstaub, Hausstaubmilbe, Tierhaar, Insektengift, Nickel, Erdnuss, Latex, Schimmelpilz, Penicillin
(Folge einer Erkrankung): Heilung=Genesung, Rückfall, Chronifizierung, Behinderung, Tod, Immunität
(Beteiligter im Gesundheitswesen): Patient=Erkrankter, Arzt, Pflegekraft, Apotheker, Krankenkasse, Hebamme, Angehöriger
(Eigenschaft einer Therapie): Wirksamkeit, Verträglichkeit, Dosierung=Dosis, Nebenwirkung, Wechselwirkung, Kontraindikation
Therapie: Kombinationstherapie, Monotherapie
(schädliche Einwirkung): Gift=Toxin, Strahlung, Lärm, Hitze, Kälte, Feinstaub, Tabakrauch
Suchtmittel=Droge: Alkohol, Nikotin, Cannabis, Kokain, Heroin, Koffein, Amphetamin, LSD, Morphin
`;
