import type { SubjectTaxonomy } from '../Taxonomy';

export const ANATOMY: SubjectTaxonomy = `
(système du corps): système nerveux, appareil digestif=système digestif, appareil respiratoire=système respiratoire, appareil circulatoire=système circulatoire=système cardiovasculaire, système endocrinien, système immunitaire, appareil urinaire=système urinaire, appareil reproducteur=système reproducteur=appareil génital, appareil locomoteur, système lymphatique
organe: cœur=coeur, poumon, foie, rein, cerveau, estomac, intestin, pancréas, rate, peau, vessie, utérus
tissu: tissu épithélial=épithélium, tissu conjonctif, tissu musculaire, tissu nerveux
tissu conjonctif: cartilage, tissu osseux, tissu adipeux, sang
(région du corps): tête, cou, thorax, abdomen, bassin, membre supérieur, membre inférieur
(segment de membre): bras, avant-bras, main, cuisse, jambe, pied
(plan anatomique): plan sagittal, plan frontal=plan coronal, plan transversal
os: fémur, tibia, fibula=péroné, humérus, radius, ulna=cubitus, clavicule, scapula=omoplate, sternum, côte, vertèbre, patella=rotule, os coxal=os iliaque, mandibule
os: os long, os court, os plat, os irrégulier
os: os frontal, os pariétal, os temporal, os occipital, sphénoïde, ethmoïde, maxillaire
vertèbre: vertèbre cervicale, vertèbre thoracique=vertèbre dorsale, vertèbre lombaire, sacrum, coccyx
(partie d'un os long): diaphyse, épiphyse, métaphyse, périoste, moelle osseuse, cartilage de conjugaison
cellule osseuse: ostéoblaste, ostéoclaste, ostéocyte
articulation: épaule, coude, poignet, hanche, genou, cheville
(élément de l'appareil locomoteur): os, muscle, tendon, ligament, cartilage, ménisque
mouvement: flexion, extension, abduction, adduction, rotation, pronation, supination
muscle: muscle squelettique=muscle strié squelettique, muscle lisse, muscle cardiaque=myocarde
muscle squelettique: biceps, triceps, quadriceps, deltoïde, trapèze, grand pectoral, diaphragme, soléaire, grand fessier, masséter
(protéine contractile): actine, myosine, troponine, tropomyosine, titine
(partie de la fibre musculaire): sarcomère, sarcolemme, sarcoplasme, réticulum sarcoplasmique
système nerveux: système nerveux central=SNC, système nerveux périphérique=SNP
(division du système nerveux autonome): système sympathique=système nerveux sympathique, système parasympathique=système nerveux parasympathique, système nerveux entérique
centre nerveux: cerveau, cervelet, tronc cérébral, moelle épinière=moelle spinale
(structure cérébrale): cortex=cortex cérébral, thalamus, hypothalamus, hippocampe, amygdale, corps calleux, striatum, cervelet, bulbe rachidien
lobe: lobe frontal, lobe pariétal, lobe temporal, lobe occipital, insula
(aire du cortex): cortex moteur, cortex visuel, cortex auditif, cortex préfrontal, aire de Broca, aire de Wernicke
(substance nerveuse): substance grise=matière grise, substance blanche
méninge: dure-mère, arachnoïde, pie-mère
(partie du neurone): axone, dendrite, corps cellulaire=soma=péricaryon, gaine de myéline, bouton synaptique=terminaison axonale, nœud de Ranvier
neurone=cellule nerveuse: neurone sensitif=neurone sensoriel, motoneurone=neurone moteur, interneurone
cellule gliale: astrocyte, oligodendrocyte, microglie, cellule de Schwann, épendymocyte
neurotransmetteur=neuromédiateur: acétylcholine, dopamine, sérotonine, noradrénaline, GABA, glutamate, endorphine
(potentiel électrique): potentiel de repos, potentiel d'action, potentiel postsynaptique
(phase du potentiel d'action): dépolarisation, repolarisation, hyperpolarisation, période réfractaire
nerf: nerf optique, nerf auditif, nerf vague, nerf facial, nerf trijumeau, nerf olfactif, nerf sciatique
sens: vue=vision, ouïe=audition, odorat=olfaction, goût=gustation, toucher, proprioception
organe sensoriel=organe des sens: œil, oreille, nez, langue, peau
récepteur sensoriel: photorécepteur, mécanorécepteur, thermorécepteur, chimiorécepteur=chémorécepteur, nocicepteur
photorécepteur: cône, bâtonnet
(partie de l'œil): cornée, iris, pupille, cristallin, rétine, choroïde, sclère=sclérotique, humeur aqueuse, corps vitré=humeur vitrée
(partie de l'oreille): pavillon, conduit auditif, tympan, cochlée=limaçon, vestibule, trompe d'Eustache, osselet
osselet: marteau, enclume, étrier
(couche de la peau): épiderme, derme, hypoderme
(cavité du cœur): oreillette droite, oreillette gauche, ventricule droit, ventricule gauche
(type de cavité cardiaque): oreillette=atrium, ventricule
(tunique du cœur): endocarde, myocarde, péricarde
valve=valvule: valve mitrale, valve tricuspide, valve aortique, valve pulmonaire
(tissu nodal): nœud sinusal, nœud auriculo-ventriculaire, faisceau de His, réseau de Purkinje
(phase du cycle cardiaque): systole, diastole
vaisseau sanguin: artère, veine, capillaire, artériole, veinule
artère: aorte, artère pulmonaire, carotide, artère coronaire, artère fémorale, artère rénale
veine: veine cave, veine pulmonaire, veine porte, veine jugulaire, veine saphène
circulation: circulation pulmonaire=petite circulation, circulation systémique=grande circulation=circulation générale
(constituant du sang): globule rouge=hématie=érythrocyte, globule blanc=leucocyte, plaquette=thrombocyte, plasma
leucocyte: lymphocyte, monocyte, granulocyte=polynucléaire, macrophage, cellule dendritique, mastocyte
granulocyte: neutrophile, éosinophile, basophile
lymphocyte: lymphocyte B, lymphocyte T, cellule NK=lymphocyte NK
immunoglobuline=anticorps: IgG, IgA, IgM, IgE, IgD
immunité: immunité innée, immunité adaptative=immunité acquise
(molécule de la réaction immunitaire): anticorps, antigène, cytokine, complément, histamine, prostaglandine
organe lymphoïde: thymus, rate, ganglion lymphatique, moelle osseuse, amygdale
(liquide du corps): sang, lymphe, urine, salive, sueur, bile, liquide céphalo-rachidien=liquide cérébrospinal, sperme
(voie respiratoire): fosse nasale, pharynx, larynx, trachée, bronche, bronchiole, alvéole pulmonaire=alvéole
(phase de la ventilation): inspiration, expiration
(membrane séreuse): plèvre, péritoine, péricarde
(partie du tube digestif): bouche=cavité buccale, pharynx, œsophage, estomac, intestin grêle, gros intestin, anus
(segment de l'intestin): duodénum, jéjunum, iléon, cæcum, côlon, rectum
glande digestive: foie, pancréas, glande salivaire, glande gastrique
(sécrétion digestive): salive, suc gastrique, bile, suc pancréatique, suc intestinal
enzyme digestive: amylase, pepsine, trypsine, lipase, lactase, maltase, chymotrypsine
(étape de la nutrition): ingestion, mastication, déglutition, digestion, absorption, défécation
dent: incisive, canine, prémolaire, molaire
(tissu de la dent): émail, dentine, pulpe, cément
(organe urinaire): rein, uretère, vessie, urètre
(partie du néphron): glomérule, capsule de Bowman, tubule proximal, anse de Henle, tubule distal, tube collecteur
(étape de la formation de l'urine): filtration, réabsorption, sécrétion, miction
déchet azoté: urée, acide urique, créatinine, ammoniac
glande: glande endocrine, glande exocrine
glande endocrine: hypophyse=glande pituitaire, thyroïde=glande thyroïde, parathyroïde, glande surrénale=surrénale, glande pinéale, pancréas, ovaire, testicule
glande exocrine: glande sudoripare, glande sébacée, glande salivaire, glande mammaire, glande lacrymale
hormone: insuline, glucagon, adrénaline, cortisol, testostérone, œstrogène=estrogène, progestérone, thyroxine, ocytocine, prolactine, mélatonine, aldostérone, vasopressine=ADH=hormone antidiurétique, hormone de croissance=GH, FSH, LH=hormone lutéinisante, TSH, ACTH, GnRH, leptine
(organe génital féminin): ovaire, trompe de Fallope=trompe utérine=trompe=oviducte, utérus, vagin, vulve, clitoris
(organe génital masculin): testicule, épididyme, canal déférent=spermiducte, prostate, vésicule séminale, pénis=verge, scrotum
(phase du cycle féminin): menstruation=règles, phase folliculaire, ovulation, phase lutéale
annexe embryonnaire: placenta, cordon ombilical, amnios, chorion, allantoïde
(paramètre physiologique): glycémie, pression artérielle=tension artérielle, fréquence cardiaque=rythme cardiaque, fréquence respiratoire, température corporelle, débit cardiaque, volémie
(réaction des vaisseaux): vasodilatation, vasoconstriction
cellule: neurone, hépatocyte, adipocyte, myocyte=fibre musculaire, fibroblaste, kératinocyte, mélanocyte, entérocyte, chondrocyte
épithélium: épithélium pavimenteux, épithélium cubique, épithélium prismatique=épithélium cylindrique
épithélium: épithélium simple=épithélium unistratifié, épithélium stratifié=épithélium pluristratifié, épithélium pseudostratifié
cartilage: cartilage hyalin, cartilage élastique, fibrocartilage=cartilage fibreux
tissu osseux: os compact=os cortical, os spongieux=os trabéculaire
moelle osseuse: moelle rouge, moelle jaune
ossification: ossification endochondrale, ossification membranaire
(division du squelette): squelette axial, squelette appendiculaire
(ensemble osseux): crâne, colonne vertébrale=rachis, cage thoracique, ceinture scapulaire, ceinture pelvienne
(segment du squelette des extrémités): carpe, métacarpe, tarse, métatarse, phalange
(os du carpe): scaphoïde, lunatum=semi-lunaire, triquetrum, pisiforme, trapèze, trapézoïde, capitatum, hamatum
(os du tarse): talus=astragale, calcanéus=calcanéum, cuboïde, os naviculaire, os cunéiforme
(partie de l'os coxal): ilion=ilium, ischion=ischium, pubis
(relief osseux): condyle, tubérosité, apophyse=processus, trochanter, malléole, foramen, crête
(courbure du rachis): lordose, cyphose, scoliose
articulation: diarthrose=articulation synoviale, amphiarthrose, synarthrose
(élément d'une articulation): capsule articulaire, membrane synoviale, synovie=liquide synovial, cartilage articulaire, ligament, bourse séreuse
doigt: pouce, index, majeur, annulaire, auriculaire
(enveloppe du muscle): épimysium, périmysium, endomysium
(muscle selon son rôle): agoniste, antagoniste, synergique
(muscle selon son action): fléchisseur, extenseur, abducteur, adducteur, rotateur
contraction: contraction isométrique, contraction concentrique, contraction excentrique
fibre musculaire: fibre lente=fibre de type I, fibre rapide=fibre de type II
muscle squelettique: grand dorsal, grand droit, gastrocnémien, ischio-jambiers, sartorius=couturier, psoas, sterno-cléido-mastoïdien, tibial antérieur, muscle intercostal
(cavité du corps): cavité thoracique, cavité abdominale, cavité pelvienne, cavité crânienne, canal vertébral
(vésicule de l'encéphale): télencéphale, diencéphale, mésencéphale, métencéphale, myélencéphale
(partie du tronc cérébral): mésencéphale, pont=protubérance annulaire, bulbe rachidien=moelle allongée
(noyau gris): noyau caudé, putamen, pallidum=globus pallidus, substance noire, noyau accumbens, noyau subthalamique
hémisphère cérébral: hémisphère gauche, hémisphère droit
nerf: nerf crânien, nerf rachidien=nerf spinal
nerf: nerf sensitif, nerf moteur, nerf mixte
nerf: nerf radial, nerf médian, nerf ulnaire=nerf cubital, nerf fémoral, nerf phrénique, nerf tibial
plexus: plexus cervical, plexus brachial, plexus lombaire, plexus sacré, plexus solaire
(partie de la moelle épinière): corne dorsale, corne ventrale, racine dorsale, racine ventrale, ganglion rachidien=ganglion spinal, canal de l'épendyme
(élément de l'arc réflexe): récepteur, voie afférente, centre nerveux, voie efférente, effecteur
réflexe: réflexe myotatique, réflexe de flexion=réflexe de retrait, réflexe pupillaire, baroréflexe
synapse: synapse chimique, synapse électrique
synapse: synapse excitatrice, synapse inhibitrice
(partie d'une synapse): membrane présynaptique, fente synaptique, membrane postsynaptique, vésicule synaptique
sommation: sommation spatiale, sommation temporelle
(récepteur de la peau ou du muscle): corpuscule de Pacini, corpuscule de Meissner, disque de Merkel, corpuscule de Ruffini, fuseau neuromusculaire, organe tendineux de Golgi
(zone de la rétine): fovéa, point aveugle=tache aveugle, rétine périphérique
(cellule de la rétine): photorécepteur, cellule bipolaire, cellule ganglionnaire, cellule amacrine, cellule horizontale
(division de l'oreille): oreille externe, oreille moyenne, oreille interne
(organe de l'oreille interne): utricule, saccule, canal semi-circulaire, organe de Corti
saveur: sucré, salé, acide, amer, umami
(couche de l'épiderme): couche cornée, couche granuleuse, couche épineuse, couche basale
phanère: poil, ongle, cheveu
(tunique d'un vaisseau): intima, média, adventice
(couche de la paroi digestive): muqueuse, sous-muqueuse, musculeuse, séreuse
pression artérielle: pression systolique, pression diastolique
(tracé de l'électrocardiogramme): onde P, complexe QRS, onde T, segment ST
artère: artère sous-clavière, artère iliaque, artère radiale, artère brachiale, artère mésentérique, artère hépatique, artère poplitée, tronc cœliaque
protéine plasmatique: albumine, globuline, fibrinogène, transferrine, prothrombine
(étape de l'hémostase): vasoconstriction, agrégation plaquettaire, coagulation, fibrinolyse
(facteur de l'hémostase): fibrine, thrombine, plasmine, facteur VIII, facteur de von Willebrand
groupe sanguin: groupe A, groupe B, groupe AB, groupe O
lymphocyte T: lymphocyte T auxiliaire=lymphocyte T4=lymphocyte T CD4=LT4, lymphocyte T cytotoxique=lymphocyte T8=lymphocyte T CD8=LT8, lymphocyte T régulateur
immunité adaptative: immunité humorale, immunité cellulaire
réponse immunitaire: réponse primaire, réponse secondaire
cytokine: interleukine, interféron, TNF, chimiokine
(mécanisme immunitaire): phagocytose, diapédèse, opsonisation, neutralisation, chimiotactisme, sélection clonale, cytolyse
(partie d'un anticorps): chaîne lourde, chaîne légère, région variable, région constante
(volume pulmonaire): volume courant, volume résiduel, volume de réserve inspiratoire, volume de réserve expiratoire, capacité vitale
(partie du pharynx): nasopharynx=rhinopharynx, oropharynx, laryngopharynx
(structure du larynx): épiglotte, glotte, corde vocale, cartilage thyroïde, cartilage cricoïde
(partie de l'estomac): cardia, fundus, antre, pylore
(partie du côlon): côlon ascendant, côlon transverse, côlon descendant, côlon sigmoïde
glande salivaire: parotide, glande submandibulaire=glande sous-maxillaire, glande sublinguale
(contenu digestif): bol alimentaire, chyme, chyle, fèces=selles
hormone digestive: gastrine, sécrétine, cholécystokinine=CCK, ghréline, somatostatine
(partie du rein): cortex rénal, médulla, bassinet, calice, hile, pyramide de Malpighi
(partie de la surrénale): corticosurrénale, médullosurrénale
(lobe de l'hypophyse): adénohypophyse=antéhypophyse, neurohypophyse=posthypophyse
hormone: parathormone=PTH, calcitonine, érythropoïétine=EPO, angiotensine, hCG, inhibine, triiodothyronine=T3
hormone: hormone stéroïde, hormone peptidique
rétrocontrôle=rétroaction: rétrocontrôle négatif=rétroaction négative, rétrocontrôle positif=rétroaction positive
(cellule sécrétrice): cellule de Leydig, cellule de Sertoli, cellule alpha, cellule bêta, cellule caliciforme, cellule pariétale
(structure de l'ovaire): follicule primordial, follicule primaire, follicule secondaire, follicule de De Graaf=follicule mûr, corps jaune
(partie de l'utérus): endomètre=muqueuse utérine, myomètre, col de l'utérus
(étape de la vie reproductive): puberté, grossesse, accouchement, allaitement, ménopause
(régulation du milieu intérieur): thermorégulation, osmorégulation, régulation de la glycémie, équilibre acido-basique
organe: cœur, poumon, foie, rein, cerveau, estomac, intestin, pancréas, rate, peau, vessie, utérus, thyroïde, œsophage, œil=yeux, moelle épinière, ovaire, testicule
(partie du corps): tête, cou, épaule, bras, main, poitrine=thorax, dos, ventre=abdomen, hanche, cuisse, genou, jambe, pied
(partie du visage): front, œil=yeux, nez, joue, lèvre, menton, oreille, sourcil
(structure anatomique): os, muscle, nerf, tendon, ligament, cartilage, artère, veine, glande, ganglion, muqueuse
(fonction de l'organisme): respiration, digestion, circulation, excrétion, reproduction, locomotion, immunité, thermorégulation, sommeil, croissance, vision, audition
(processus physiologique): absorption, sécrétion, filtration, contraction, coagulation, ventilation, déglutition, miction, sudation, ovulation, cicatrisation, lactation
(substance produite par le corps): sang, lymphe, urine, salive, bile, sueur, larme, mucus, sperme, lait, suc gastrique, sébum, liquide cérébrospinal
(messager chimique): insuline, glucagon, adrénaline, cortisol, dopamine, sérotonine, acétylcholine, testostérone, œstrogène, progestérone, ocytocine, mélatonine, glutamate, GABA, thyroxine
(mesure du corps): fréquence cardiaque, pression artérielle, température corporelle, glycémie, débit sanguin, fréquence respiratoire, poids, taille, pH, saturation en oxygène
(région du système nerveux): cortex, cervelet, tronc cérébral, thalamus, hypothalamus, hippocampe, amygdale, corps calleux, striatum, moelle épinière, bulbe olfactif
(substance nerveuse): substance blanche=matière blanche, substance grise=matière grise
(cellule du corps): neurone, astrocyte, hématie, lymphocyte, macrophage, plaquette, ostéoblaste, myocyte, adipocyte, mélanocyte
(conduit du corps): trachée, bronche, œsophage, uretère, urètre, aorte, veine cave, canal cholédoque, trompe de Fallope, canal déférent
(sensation du corps): faim, soif, douleur, fatigue, froid, nausée, démangeaison, satiété
(stade de la vie): zygote, embryon, fœtus, nourrisson=bébé, enfant, adolescent, adulte
(réponse d'un tissu): contraction, relâchement, dilatation, sécrétion, inflammation, atrophie, hypertrophie
(action sur un neurone): excitation, inhibition
vaisseau=vaisseau sanguin: artère, veine, capillaire
(stimulus sensoriel): lumière, son, odeur, saveur, pression, chaleur, vibration
(substance transportée par le sang): oxygène, dioxyde de carbone, glucose, urée, hormone, acide aminé, anticorps, sodium, calcium
os: fémur, tibia, péroné=fibula, humérus, radius, cubitus=ulna, clavicule, omoplate=scapula, sternum, côte, vertèbre, mandibule, rotule=patella, sacrum
(organe du thorax ou du cou): cœur, poumon, trachée, œsophage, larynx, thymus, diaphragme, thyroïde, aorte
(organe de l'abdomen): estomac, foie, rate, pancréas, rein, côlon, intestin grêle, vésicule biliaire, vessie, appendice
(partie de la bouche): langue, dent, gencive, palais, lèvre, luette, joue
(unité microscopique d'un organe): néphron, alvéole, villosité, sarcomère, ostéon, follicule, lobule, acinus, îlot de Langerhans
(défense de l'organisme): phagocytose, inflammation, fièvre, barrière cutanée, production d'anticorps, toux, coagulation
(acteur cellulaire de l'immunité): macrophage, neutrophile, lymphocyte B, lymphocyte T, cellule dendritique, mastocyte, cellule NK, éosinophile
(manifestation réflexe): toux, éternuement, bâillement, vomissement, frisson, hoquet, clignement, salivation
(qualité physique): force, endurance, souplesse, vitesse, équilibre, coordination
(état de l'organisme): repos, effort, sommeil, jeûne, grossesse, stress, digestion
(signal de l'activité cérébrale): potentiel électrique, champ magnétique, débit sanguin, consommation de glucose, signal BOLD
(événement de la reproduction): ovulation, fécondation, nidation, accouchement, menstruation=règles, puberté, ménopause, allaitement
(rôle d'un organe): protection, soutien, stockage, transport, filtration, absorption, sécrétion
(enveloppe anatomique): plèvre, péricarde, péritoine, méninge, périoste, fascia, capsule articulaire
(changement du cerveau): neurogenèse, myélinisation, synaptogenèse, élagage synaptique, neurodégénérescence
`;
