import type { SubjectTaxonomy } from '../Taxonomy';

export const MEDICINE: SubjectTaxonomy = `
maladie=pathologie=affection: maladie infectieuse, maladie génétique=maladie héréditaire, maladie auto-immune, maladie cardiovasculaire, maladie neurodégénérative, maladie métabolique, cancer
maladie infectieuse=infection: maladie virale=infection virale, maladie bactérienne=infection bactérienne, parasitose=maladie parasitaire, mycose
maladie virale: grippe, rougeole, variole, varicelle, sida, rage, poliomyélite=polio, rubéole, oreillons, Covid-19, dengue, fièvre jaune, herpès, hépatite B, hépatite C, chikungunya
maladie bactérienne: tuberculose, peste, choléra, tétanos, diphtérie, coqueluche, syphilis, lèpre, typhoïde=fièvre typhoïde, typhus, maladie de Lyme, listériose, botulisme
parasitose: paludisme=malaria, toxoplasmose, bilharziose, maladie du sommeil, gale, leishmaniose
infection sexuellement transmissible=IST=MST=ITSS: syphilis, gonorrhée=blennorragie, chlamydiose, herpès génital, sida, hépatite B
maladie génétique: mucoviscidose=fibrose kystique, drépanocytose=anémie falciforme, hémophilie, myopathie de Duchenne, maladie de Huntington, phénylcétonurie, trisomie 21=syndrome de Down, thalassémie, albinisme, syndrome de Turner, syndrome de Klinefelter
maladie auto-immune: sclérose en plaques, lupus, polyarthrite rhumatoïde, diabète de type 1, maladie de Basedow, myasthénie, maladie cœliaque
maladie cardiovasculaire: infarctus du myocarde=infarctus=crise cardiaque, accident vasculaire cérébral=AVC, hypertension=hypertension artérielle=HTA, athérosclérose, insuffisance cardiaque, angine de poitrine=angor, arythmie, embolie pulmonaire, phlébite, anévrisme
maladie neurodégénérative: maladie d'Alzheimer=Alzheimer, maladie de Parkinson, maladie de Huntington, sclérose latérale amyotrophique=maladie de Charcot, maladie de Creutzfeldt-Jakob
maladie chronique: diabète, asthme, obésité, hypertension, arthrose, épilepsie, ostéoporose, cirrhose, insuffisance rénale, migraine
maladie respiratoire: asthme, bronchite, pneumonie, emphysème, bronchiolite, tuberculose, silicose
diabète: diabète de type 1=diabète insulinodépendant, diabète de type 2=diabète non insulinodépendant, diabète gestationnel
cancer: cancer du sein, cancer du poumon, cancer de la prostate, cancer colorectal=cancer du côlon, leucémie, mélanome, lymphome, cancer du foie, cancer du col de l'utérus, cancer du pancréas
tumeur: tumeur bénigne, tumeur maligne
inflammation: hépatite, méningite, encéphalite, gastrite, appendicite, pancréatite, otite, sinusite, cystite, arthrite, conjonctivite, péritonite
(trouble de la vision): myopie, hypermétropie, astigmatisme, presbytie, daltonisme, cataracte, glaucome, strabisme
(maladie de peau): eczéma, psoriasis, acné, urticaire, vitiligo
(maladie de carence): scorbut, rachitisme, béribéri, pellagre, kwashiorkor, goitre, anémie
symptôme: fièvre, toux, fatigue=asthénie, céphalée=mal de tête, nausée, vomissement, diarrhée, constipation, vertige, dyspnée=essoufflement, démangeaison=prurit, œdème, convulsion, ictère=jaunisse
(signe de l'inflammation): rougeur, chaleur, gonflement, douleur
(trouble métabolique): hyperglycémie, hypoglycémie, acidose, alcalose, hyperkaliémie, hyponatrémie, déshydratation, hypoxie, hypercholestérolémie
arythmie: tachycardie, bradycardie, fibrillation, extrasystole
(trouble vasculaire): thrombose, embolie, hémorragie, ischémie, sténose
blessure=traumatisme: fracture, entorse, luxation, brûlure, plaie, contusion, déchirure musculaire
(trouble neurologique): aphasie, amnésie, apraxie, agnosie, ataxie, paralysie
agent pathogène=agent infectieux: virus, bactérie, champignon, parasite, prion
vecteur: moustique, tique, puce, pou, mouche tsé-tsé
(étendue d'une maladie): épidémie, pandémie, endémie
(indicateur épidémiologique): incidence, prévalence, mortalité, morbidité, létalité
(phase d'une maladie): contamination, incubation, invasion, convalescence, rémission, rechute, guérison
(étape de la prise en charge): prévention, dépistage, diagnostic, pronostic, traitement, rééducation
prévention: prévention primaire, prévention secondaire, prévention tertiaire
(mesure contre l'infection): asepsie, antisepsie, vaccination, quarantaine, stérilisation, antibiothérapie, sérothérapie
facteur de risque: tabagisme, alcoolisme, sédentarité, obésité, stress, âge, hérédité
traitement: chirurgie, chimiothérapie, radiothérapie, immunothérapie, hormonothérapie, thérapie génique, dialyse, kinésithérapie=physiothérapie, transfusion
(intervention chirurgicale): greffe=transplantation, amputation, pontage, césarienne, angioplastie, appendicectomie
imagerie médicale: radiographie, échographie, IRM=imagerie par résonance magnétique, scanner=tomodensitométrie, scintigraphie, TEP=tomographie par émission de positons
(examen médical): biopsie, électrocardiogramme=ECG, électroencéphalogramme=EEG, endoscopie, prise de sang, ponction lombaire, amniocentèse, frottis
(geste de l'examen clinique): anamnèse=interrogatoire, inspection, palpation, percussion, auscultation
(matériel médical): stéthoscope, tensiomètre, thermomètre, seringue, cathéter, scalpel=bistouri, sonde, défibrillateur
médicament: antibiotique, antiviral, antifongique, antalgique=analgésique, anti-inflammatoire, anticoagulant, antihistaminique, diurétique, anesthésique, psychotrope, bêtabloquant, immunosuppresseur
psychotrope: antidépresseur, anxiolytique, neuroleptique=antipsychotique, hypnotique=somnifère, thymorégulateur, psychostimulant
antalgique: paracétamol=acétaminophène, aspirine=acide acétylsalicylique, ibuprofène, morphine, codéine, tramadol
antibiotique: pénicilline, céphalosporine, tétracycline, macrolide, streptomycine, quinolone, sulfamide, vancomycine
drogue: alcool, tabac, cannabis, cocaïne, héroïne, amphétamine, LSD, ecstasy=MDMA, opium
alcaloïde: nicotine, caféine, morphine, quinine, atropine, cocaïne
(phénomène lié aux drogues): dépendance=addiction, tolérance=accoutumance, sevrage, surdose=overdose
voie d'administration: voie orale, voie intraveineuse, voie intramusculaire, voie sous-cutanée, voie rectale, voie cutanée, voie sublinguale
forme galénique: comprimé, gélule, sirop, suppositoire, pommade, collyre, patch
(étape de la pharmacocinétique): absorption, distribution, métabolisme=biotransformation, élimination
(composant d'un médicament): principe actif=substance active, excipient, adjuvant
(ligand d'un récepteur): agoniste, antagoniste
(rubrique d'une notice): indication, contre-indication, posologie, effet indésirable=effet secondaire, interaction médicamenteuse
vaccin: vaccin vivant atténué, vaccin inactivé, vaccin à ARN=vaccin à ARN messager, vaccin sous-unitaire
contraceptif=moyen de contraception: pilule, préservatif=condom, stérilet=dispositif intra-utérin=DIU, implant, spermicide, anneau vaginal
nutriment: glucide, lipide, protéine=protide, vitamine, sel minéral, fibre alimentaire
vitamine: vitamine A=rétinol, vitamine B1=thiamine, vitamine B6, vitamine B9=acide folique, vitamine B12=cobalamine, vitamine C=acide ascorbique, vitamine D, vitamine E=tocophérol, vitamine K
sel minéral: calcium, fer, magnésium, potassium, sodium, phosphore, iode, zinc, fluor
lipoprotéine: HDL, LDL, VLDL, chylomicron
aliment: viande, poisson, œuf, produit laitier, céréale, fruit, légume, matière grasse
produit laitier: lait, fromage, yaourt=yogourt, beurre, crème
(procédé de conservation): pasteurisation, appertisation, congélation, réfrigération, salaison, fumage, lyophilisation, séchage
spécialité médicale: cardiologie, neurologie, pédiatrie, psychiatrie, dermatologie, gynécologie, oncologie=cancérologie, ophtalmologie, radiologie, gériatrie, pneumologie, endocrinologie
professionnel de santé=soignant: médecin, infirmier=infirmière, pharmacien, sage-femme, dentiste, kinésithérapeute, aide-soignant, orthophoniste
(type d'étude médicale): essai clinique, étude de cohorte, étude cas-témoins, méta-analyse, étude transversale
(qualité d'un test): sensibilité, spécificité, valeur prédictive
(médecine non conventionnelle): homéopathie, acupuncture, ostéopathie, phytothérapie, naturopathie
(évolution d'une maladie): maladie aiguë, maladie chronique
(rubrique de la description d'une maladie): étiologie, physiopathologie, épidémiologie, symptomatologie, diagnostic, pronostic
(mode de contagion): transmission aérienne, transmission sexuelle, transmission sanguine, transmission vectorielle, transmission oro-fécale, transmission materno-fœtale
(pandémie historique): peste noire, grippe espagnole, peste de Justinien, grippe asiatique, grippe de Hong Kong
(infection courante): rhume, angine, bronchite, otite, gastro-entérite, sinusite, cystite, laryngite
zoonose: rage, brucellose, leptospirose, grippe aviaire, maladie du charbon, psittacose
mycose: candidose, aspergillose, teigne, cryptococcose
maladie digestive: ulcère, reflux gastro-œsophagien=RGO, maladie de Crohn, rectocolite hémorragique, syndrome de l'intestin irritable, occlusion intestinale, diverticulite, calcul biliaire
maladie endocrinienne: hyperthyroïdie, hypothyroïdie, syndrome de Cushing, maladie d'Addison, acromégalie, diabète insipide
maladie rénale: insuffisance rénale, pyélonéphrite, glomérulonéphrite, calcul rénal=lithiase urinaire, syndrome néphrotique, polykystose rénale
(maladie ostéo-articulaire): arthrose, ostéoporose, goutte, spondylarthrite, tendinite, hernie discale, lombalgie, ostéomalacie
(maladie cardiaque): péricardite, myocardite, endocardite, cardiomyopathie, valvulopathie, coronaropathie
(atteinte thoracique): pneumothorax, pleurésie, œdème pulmonaire, BPCO, fibrose pulmonaire, atélectasie
(anomalie sanguine): anémie, leucopénie, thrombopénie, polyglobulie, hyperleucocytose, thrombocytose
anémie: anémie ferriprive, anémie hémolytique, anémie pernicieuse=maladie de Biermer, anémie aplasique
tumeur maligne: carcinome, sarcome, lymphome, mélanome, myélome, glioblastome
tumeur bénigne: adénome, lipome, fibrome, angiome, papillome
(modification d'un tissu): hypertrophie, atrophie, hyperplasie, métaplasie, dysplasie, fibrose, nécrose
paralysie: hémiplégie, paraplégie, tétraplégie, monoplégie
accident vasculaire cérébral: AVC ischémique, AVC hémorragique
état de choc: choc septique, choc anaphylactique, choc cardiogénique, choc hypovolémique
(trouble urinaire): polyurie, oligurie, anurie, dysurie, hématurie, protéinurie, glycosurie, incontinence
(trouble respiratoire): apnée, tachypnée, bradypnée, orthopnée, hyperventilation
(saignement): épistaxis, hémoptysie, hématémèse, méléna, métrorragie
(lésion cutanée): macule, papule, vésicule, pustule, nodule, érythème, escarre, purpura
(trouble de la température): hypothermie, hyperthermie
(trouble de la tension): hypertension, hypotension
(trouble électrolytique): hypokaliémie, hyperkaliémie, hyponatrémie, hypernatrémie, hypocalcémie, hypercalcémie
(complication du diabète): rétinopathie, néphropathie, neuropathie, acidocétose, artériopathie
(complication de la grossesse): fausse couche, prééclampsie, grossesse extra-utérine, prématurité, placenta prævia
(affection gynécologique): endométriose, fibrome utérin, kyste ovarien, salpingite, aménorrhée
procréation médicalement assistée=PMA=AMP: insémination artificielle, fécondation in vitro=FIV, don d'ovocytes, don de sperme
(dérèglement immunitaire): allergie, auto-immunité, immunodéficience, rejet de greffe
allergène: pollen, acarien, arachide, latex, venin, poil de chat
greffe: autogreffe, allogreffe, xénogreffe, isogreffe
anesthésie: anesthésie générale, anesthésie locale, anesthésie locorégionale
endoscopie: coloscopie, gastroscopie, bronchoscopie, arthroscopie, cœlioscopie=laparoscopie, cystoscopie
(dosage sanguin): glycémie, créatininémie, cholestérolémie, hématocrite, hémoglobine glyquée=HbA1c, protéine C réactive=CRP, ferritine, troponine, transaminases
(examen de laboratoire): hémogramme=numération formule sanguine=NFS, ionogramme, hémoculture, antibiogramme, sérologie, gaz du sang, ECBU
(résultat d'un test): vrai positif, faux positif, vrai négatif, faux négatif
(phase d'un essai clinique): phase I, phase II, phase III, phase IV
(biais d'une étude): biais de sélection, biais de mesure, biais de confusion, biais de publication
soins: soins curatifs, soins préventifs, soins palliatifs
douleur: douleur nociceptive, douleur neuropathique, douleur psychogène
(geste de secours): massage cardiaque, bouche-à-bouche, position latérale de sécurité=PLS, défibrillation, garrot, manœuvre de Heimlich
(soin infirmier): injection, perfusion, pansement, prélèvement, sondage, toilette
(position du patient): décubitus dorsal, décubitus ventral, décubitus latéral, position demi-assise
(service hospitalier): urgences, réanimation, maternité, bloc opératoire, pharmacie, laboratoire
(principe de bioéthique): autonomie, bienfaisance, non-malfaisance, justice
antiseptique: chlorhexidine, povidone iodée, eau oxygénée, alcool, Dakin
antihypertenseur: bêtabloquant, diurétique, inhibiteur calcique, inhibiteur de l'enzyme de conversion=IEC, sartan
(médicament antithrombotique): héparine, warfarine, aspirine, clopidogrel, rivaroxaban
anti-inflammatoire: anti-inflammatoire non stéroïdien=AINS, corticoïde=corticostéroïde
(médicament courant): metformine, insuline, salbutamol, oméprazole, amoxicilline, furosémide, digoxine, lévothyroxine, diazépam, lithium
(médicament symptomatique): antipyrétique, antitussif, antiémétique, laxatif, antispasmodique, antiacide, bronchodilatateur
(paramètre pharmacocinétique): biodisponibilité, demi-vie, clairance, volume de distribution
(branche de la pharmacologie): pharmacocinétique, pharmacodynamie, pharmacovigilance, toxicologie, galénique
poison: arsenic, cyanure, curare, strychnine, ciguë, toxine botulique, ricine
(état nutritionnel): dénutrition, maigreur, surpoids, obésité
(dépense d'énergie): métabolisme de base, thermogenèse, activité physique
(régime alimentaire): végétarisme, végétalisme, régime méditerranéen, régime cétogène, jeûne
vitamine: vitamine hydrosoluble, vitamine liposoluble
acide gras insaturé: oméga-3, oméga-6, oméga-9
additif alimentaire: colorant, conservateur, édulcorant, émulsifiant, antioxydant, exhausteur de goût
humeur: sang, flegme=phlegme, bile jaune, bile noire=atrabile
(professionnel spécialiste): cardiologue, neurologue, pédiatre, chirurgien, radiologue, anesthésiste, gynécologue, dermatologue, médecin généraliste
(structure de soins): hôpital, clinique, cabinet médical, dispensaire, EHPAD, CLSC, sanatorium
(organisme de santé): OMS=Organisation mondiale de la santé, Haute Autorité de santé=HAS, ANSM, Inserm, Institut Pasteur, Santé publique France, Santé Canada
(déterminant de la santé): hérédité, mode de vie, environnement, revenu, éducation, accès aux soins
(affection dentaire): carie, gingivite, parodontite, abcès dentaire, malocclusion
(trouble de l'audition): surdité, acouphène, presbyacousie, hyperacousie
(malformation congénitale): spina bifida, fente labiale=bec-de-lièvre, pied bot, anencéphalie, microcéphalie, polydactylie
(dispositif implanté): stimulateur cardiaque=pacemaker, stent, prothèse de hanche, implant cochléaire, valve artificielle
(produit sanguin): concentré de globules rouges, concentré de plaquettes, plasma frais congelé
(état de conscience altéré): confusion, somnolence, stupeur, coma, syncope
(score clinique): score de Glasgow, score d'Apgar, indice de masse corporelle=IMC, échelle visuelle analogique=EVA
(repas de la journée): petit-déjeuner, déjeuner, goûter, dîner
(mode de cuisson): friture, cuisson à la vapeur, grillade, rôtissage, pochage
(pratique médicale ancienne): saignée, purge, trépanation, variolisation, cautérisation, ventouse
maladie=pathologie=affection: cancer, diabète, tuberculose, paludisme, sida, grippe, asthme, choléra, peste, variole, rougeole, hépatite, épilepsie, maladie d'Alzheimer, maladie de Parkinson, cirrhose, arthrose, schizophrénie
(signe clinique): fièvre, toux, douleur, fatigue, nausée, vomissement, diarrhée, vertige, tremblement, convulsion, œdème, essoufflement, saignement, paralysie, insomnie, amaigrissement
(acte médical): diagnostic, dépistage, vaccination, anesthésie, greffe, transfusion, prescription, hospitalisation, rééducation, biopsie, autopsie, dialyse
(processus pathologique): infection, inflammation, hémorragie, nécrose, ischémie, intoxication, allergie, tumeur, fibrose, déshydratation, carence, traumatisme
(facteur nuisible à la santé): tabagisme, consommation d'alcool, sédentarité, obésité, stress, pollution, malnutrition, hypertension, hérédité, manque de sommeil
(technique d'exploration): radiographie, échographie, IRM=imagerie par résonance magnétique, scanner=tomodensitométrie, TEP=tomographie par émission de positons, EEG=électroencéphalographie, MEG=magnétoencéphalographie, scintigraphie, endoscopie, électrocardiogramme
imagerie=imagerie médicale: neuroimagerie=imagerie cérébrale
tomographie: tomodensitométrie, tomographie par émission de positons
traceur: radiotraceur=traceur radioactif
radiotraceur: FDG=fluorodésoxyglucose
aliment=nourriture=denrée: pain, viande, poisson, œuf, fromage, riz, pâtes, légume, fruit, beurre, huile, sucre, miel, chocolat, pâtisserie
boisson: eau, lait, thé, café, jus de fruits, soda, boisson alcoolisée=boisson alcoolique
boisson alcoolisée: vin, bière, cidre, whisky, rhum, vodka, cognac
(constituant des aliments): protéine, glucide, lipide=graisse=matière grasse, vitamine, fibre, sel minéral, eau
substance psychoactive: alcool, nicotine, caféine, cannabis, cocaïne, héroïne, morphine, amphétamine, LSD, ecstasy
psychotrope: stimulant, sédatif, hallucinogène
(produit de soin): vaccin, antibiotique, antiviral, antalgique, anticoagulant, antidépresseur, diurétique, corticoïde, insuline, antiseptique, anesthésique
(population à risque): nourrisson, adolescent, femme enceinte, personne âgée, fumeur, sportif, soignant
(issue d'une maladie): guérison, rémission, rechute, séquelle, décès=mort
(caractéristique d'un médicament): dose, efficacité, toxicité, demi-vie, biodisponibilité, indication, contre-indication, effet secondaire
(état dû à une substance): ivresse, euphorie, somnolence, dépendance, tolérance, sevrage, hallucination
(mesure de santé publique): vaccination, quarantaine, dépistage, assainissement, désinfection, éducation à la santé, surveillance épidémiologique
déficience intellectuelle=retard mental: trisomie 21
(catégorie de maladies): maladie infectieuse, maladie cardiovasculaire, cancer, maladie mentale, maladie auto-immune, maladie neurodégénérative, maladie métabolique
(moyen thérapeutique): chirurgie, chimiothérapie, radiothérapie, immunothérapie, kinésithérapie, psychothérapie, régime, antibiothérapie, dialyse, oxygénothérapie
(lésion): fracture, brûlure, entorse, luxation, plaie, hématome, ulcère, abcès, kyste
(urgence médicale): infarctus, accident vasculaire cérébral=AVC, embolie pulmonaire, septicémie, noyade, intoxication, hémorragie, choc anaphylactique, électrocution=choc électrique
(source de contamination): eau, aliment, air, sang, salive, selles, sol, moustique, rongeur, seringue
(personne dans le soin): patient=malade, médecin, infirmier, pharmacien, sage-femme, aidant, donneur, psychologue
(substance toxique): plomb, mercure, amiante, arsenic, monoxyde de carbone, benzène, pesticide, dioxine, radon, cyanure
(mesure d'une maladie): incidence, prévalence, mortalité, létalité, taux de survie, contagiosité, durée d'incubation
(habitude de vie): alimentation, activité physique, sommeil, hygiène, tabagisme, consommation d'alcool
(discipline biomédicale): anatomie, physiologie, pharmacologie, épidémiologie, immunologie, génétique, microbiologie, toxicologie, histologie
(fléau social): faim=famine, guerre, épidémie, pauvreté, sécheresse
(étape de fabrication d'un aliment): récolte, broyage, maltage, fermentation, distillation, cuisson, affinage, pasteurisation, conditionnement
(tricherie ou excès sportif): dopage, surentraînement, corruption, violence
(élément d'un essai clinique): placebo, randomisation, double aveugle, groupe témoin, consentement éclairé, critère de jugement
`;
