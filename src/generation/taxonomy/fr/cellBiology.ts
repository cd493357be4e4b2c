import type { SubjectTaxonomy } from '../Taxonomy';

export const CELL_BIOLOGY: SubjectTaxonomy = `
cellule: cellule eucaryote, cellule procaryote
cellule eucaryote: cellule animale, cellule végétale, cellule fongique
cellule: cellule somatique, cellule germinale
cellule: cellule haploïde, cellule diploïde
organite=organelle: noyau, mitochondrie, plaste, réticulum endoplasmique, appareil de Golgi=complexe de Golgi, lysosome, peroxysome, vacuole, ribosome, centrosome, endosome
plaste: chloroplaste, chromoplaste, amyloplaste, étioplaste
réticulum endoplasmique: réticulum endoplasmique rugueux=réticulum endoplasmique granuleux=RER=REG, réticulum endoplasmique lisse=REL
(grande partie de la cellule): membrane plasmique=membrane cellulaire=membrane cytoplasmique=plasmalemme, cytoplasme, noyau, paroi cellulaire=paroi
(partie du noyau): nucléole, chromatine, enveloppe nucléaire=membrane nucléaire, pore nucléaire, nucléoplasme, lamina
(partie de la mitochondrie): matrice mitochondriale, membrane interne, membrane externe, espace intermembranaire
(partie du chloroplaste): stroma, thylakoïde=thylacoïde, enveloppe
(fibre du cytosquelette): microtubule, microfilament=filament d'actine, filament intermédiaire
(prolongement cellulaire): cil, flagelle, microvillosité, pseudopode, pilus
jonction cellulaire: jonction serrée, desmosome, jonction communicante, jonction adhérente, plasmodesme, hémidesmosome
(partie d'une bactérie): capsule, paroi, nucléoïde, plasmide, flagelle, pilus, ribosome
(niveau d'organisation du vivant): atome, molécule, organite, cellule, tissu, organe, organisme, population, écosystème
division cellulaire: mitose, méiose, scissiparité=fission binaire
(phase de la mitose): prophase, prométaphase, métaphase, anaphase, télophase, cytodiérèse=cytocinèse
(phase du cycle cellulaire): phase G1, phase S, phase G2, phase M, phase G0
(période du cycle cellulaire): interphase, mitose
(stade de la prophase I): leptotène, zygotène, pachytène, diplotène, diacinèse
mort cellulaire: apoptose=mort cellulaire programmée, nécrose, pyroptose
(devenir d'une cellule): prolifération, différenciation, migration, sénescence, apoptose, quiescence
transport membranaire: diffusion simple, diffusion facilitée, osmose, transport actif, endocytose, exocytose
endocytose: phagocytose, pinocytose
transporteur: uniport, symport, antiport
(état hydrique d'une cellule): turgescence, plasmolyse, lyse
solution: solution hypertonique, solution hypotonique, solution isotonique
biomolécule=molécule biologique: glucide=hydrate de carbone, lipide, protéine, acide nucléique
glucide: monosaccharide=ose, disaccharide=diholoside, oligosaccharide, polysaccharide=polyoside
monosaccharide: glucose, fructose, galactose, ribose, désoxyribose, mannose
disaccharide: saccharose=sucrose, lactose, maltose, cellobiose, tréhalose
polysaccharide: amidon, glycogène, cellulose, chitine, pectine, hémicellulose
lipide: triglycéride=triacylglycérol, phospholipide, stéroïde, acide gras, glycolipide, cire
acide gras: acide gras saturé, acide gras insaturé
acide gras: acide palmitique, acide stéarique, acide oléique, acide linoléique, acide arachidonique, acide butyrique
monomère: acide aminé, nucléotide, monosaccharide
acide aminé: alanine, arginine, asparagine, acide aspartique=aspartate, cystéine, acide glutamique=glutamate, glutamine, glycine, histidine, isoleucine, leucine, lysine, méthionine, phénylalanine, proline, sérine, thréonine, tryptophane, tyrosine, valine
protéine: hémoglobine, myoglobine, collagène, kératine, actine, myosine, tubuline, albumine, élastine, histone, caséine, fibrine
(protéine selon sa fonction): enzyme, anticorps=immunoglobuline, récepteur, transporteur, facteur de transcription, canal ionique
moteur moléculaire: myosine, kinésine, dynéine
(niveau de structure des protéines): structure primaire, structure secondaire, structure tertiaire, structure quaternaire
structure secondaire: hélice alpha=hélice α, feuillet bêta=feuillet β, coude
(liaison dans les biomolécules): liaison peptidique, liaison osidique=liaison glycosidique, liaison phosphodiester, pont disulfure, liaison hydrogène
acide nucléique: ADN=acide désoxyribonucléique, ARN=acide ribonucléique
ARN: ARN messager=ARNm, ARN de transfert=ARNt, ARN ribosomique=ARN ribosomal=ARNr, micro-ARN=microARN, ARN prémessager=ARN pré-messager
base azotée=base nucléique: adénine, guanine, cytosine, thymine, uracile
base azotée: purine=base purique, pyrimidine=base pyrimidique
purine: adénine, guanine
pyrimidine: cytosine, thymine, uracile
nucléotide: ATP=adénosine triphosphate, ADP=adénosine diphosphate, AMP, GTP, GDP, AMP cyclique=AMPc
coenzyme: NAD=NAD+, NADP=NADP+, FAD, coenzyme A=CoA, ubiquinone=coenzyme Q
enzyme: oxydoréductase, transférase, hydrolase, lyase, isomérase, ligase
enzyme: ADN polymérase, ARN polymérase, hélicase, primase, topoisomérase, télomérase, transcriptase inverse=rétrotranscriptase, enzyme de restriction, ADN ligase
enzyme: catalase, ATP synthase, Rubisco, kinase, phosphatase, déshydrogénase, protéase, nucléase
(acteur d'une réaction enzymatique): substrat, produit, enzyme, cofacteur, inhibiteur, activateur
(site d'une enzyme): site actif, site allostérique
métabolisme: anabolisme, catabolisme
(processus énergétique): photosynthèse, respiration cellulaire=respiration, fermentation, chimiosynthèse
voie métabolique: glycolyse, cycle de Krebs=cycle de l'acide citrique, phosphorylation oxydative, cycle de Calvin, néoglucogenèse=gluconéogenèse, bêta-oxydation, glycogénolyse, glycogénogenèse, cycle de l'urée, voie des pentoses phosphates, lipogenèse
fermentation: fermentation alcoolique, fermentation lactique, fermentation acétique, fermentation butyrique, fermentation malolactique
métabolite: pyruvate=acide pyruvique, lactate=acide lactique, acétyl-CoA, citrate, oxaloacétate, succinate, malate, fumarate, glycérol
(phase de la photosynthèse): phase claire=phase photochimique, phase sombre=phase chimique
pigment: chlorophylle, caroténoïde, anthocyane, mélanine, phycocyanine, rhodopsine
(mode trophique): autotrophie, hétérotrophie, mixotrophie
(processus de l'information génétique): réplication, transcription, traduction, épissage, transcription inverse=rétrotranscription, réparation
(étape de la traduction): initiation, élongation, terminaison
(modification d'une protéine): phosphorylation, méthylation, acétylation, glycosylation, ubiquitination
(séquence d'un gène): exon, intron, promoteur, opérateur, terminateur, amplificateur=enhancer
(triplet de nucléotides): codon, anticodon
codon: codon d'initiation=codon start, codon stop
(partie d'un chromosome): centromère, télomère, chromatide, kinétochore, nucléosome
chromatine: euchromatine, hétérochromatine
chromosome: autosome, chromosome sexuel=gonosome=hétérochromosome
chromosome sexuel: chromosome X, chromosome Y
(unité de l'information génétique): gène, chromosome, codon, nucléotide, génome
(description génétique d'un individu): génotype, phénotype, caryotype
(ensemble moléculaire): génome, transcriptome, protéome, métabolome, épigénome
allèle: allèle dominant, allèle récessif, allèle codominant
(état génotypique): homozygote, hétérozygote, hémizygote
(interaction génétique): dominance, récessivité, codominance, épistasie, pléiotropie
mutation: substitution, délétion, insertion, duplication, inversion, translocation
mutation: mutation silencieuse, mutation faux-sens, mutation non-sens
mutation: mutation somatique, mutation germinale
anomalie chromosomique: trisomie, monosomie, polyploïdie, translocation
brassage génétique: brassage interchromosomique, brassage intrachromosomique
transfert horizontal: conjugaison, transformation, transduction
(technique de biologie moléculaire): PCR=réaction de polymérisation en chaîne, électrophorèse, séquençage, clonage, transgenèse=transgénèse, hybridation, centrifugation, CRISPR-Cas9
microscope: microscope optique=microscope photonique, microscope électronique, microscope à force atomique
(partie du microscope): oculaire, objectif, platine, condenseur, diaphragme, vis micrométrique
micro-organisme=microorganisme=microbe: bactérie, virus, archée=archéobactérie, protozoaire, levure, moisissure, microalgue
(forme de bactérie): coque, bacille, spirille, vibrion, spirochète
bactérie: Escherichia coli=E. coli=colibacille, staphylocoque, streptocoque, salmonelle, Listeria, méningocoque, bacille de Koch=Mycobacterium tuberculosis, lactobacille, Helicobacter pylori, cyanobactérie, Clostridium
virus: VIH=virus de l'immunodéficience humaine, coronavirus, virus de la grippe, papillomavirus=HPV, bactériophage=phage, adénovirus, virus Ebola, poliovirus, rotavirus
(cycle viral): cycle lytique, cycle lysogénique
protozoaire: amibe, paramécie, Plasmodium, trypanosome, toxoplasme
gamète=cellule reproductrice=cellule sexuelle: spermatozoïde, ovule=ovocyte
gamétogenèse: spermatogenèse, ovogenèse
(stade du développement): zygote=cellule-œuf, morula, blastula=blastocyste, gastrula, neurula, fœtus
(étape du développement): fécondation, segmentation, nidation, gastrulation, neurulation, organogenèse
feuillet embryonnaire: ectoderme, mésoderme, endoderme
(potentiel d'une cellule souche): totipotence, pluripotence, multipotence, unipotence
organisme modèle: drosophile, souris, poisson zèbre, xénope, Arabidopsis thaliana, Caenorhabditis elegans, levure
(discipline de la biologie): génétique, biochimie, microbiologie, écologie, botanique, zoologie, physiologie, anatomie, embryologie, immunologie, biologie cellulaire=cytologie, histologie, biologie moléculaire
(constituant de la membrane): phospholipide, cholestérol, glycoprotéine, glycolipide, protéine intégrale
protéine membranaire: protéine transmembranaire, protéine périphérique, protéine ancrée
phospholipide: phosphatidylcholine=lécithine, phosphatidylsérine, phosphatidyléthanolamine, phosphatidylinositol, sphingomyéline, cardiolipine
(assemblage de lipides): micelle, liposome, bicouche lipidique=double couche lipidique, monocouche, gouttelette lipidique
(protéine de transport): aquaporine, canal sodique, canal potassique, canal calcique, pompe sodium-potassium=pompe Na/K, pompe à protons, perméase
(protéine de manteau): clathrine, cavéoline, COPI, COPII
vésicule: phagosome, autophagosome, exosome, endosome, vésicule de sécrétion, vésicule synaptique
(molécule d'adhérence): cadhérine, intégrine, sélectine, connexine, claudine, occludine
(constituant de la matrice extracellulaire): collagène, élastine, fibronectine, laminine, protéoglycane, acide hyaluronique
(constituant d'une paroi): cellulose, lignine, pectine, chitine, peptidoglycane=muréine, subérine, lipopolysaccharide=LPS
(couche de la paroi végétale): lamelle moyenne, paroi primaire, paroi secondaire
(compartiment): milieu intracellulaire, milieu extracellulaire
signalisation cellulaire: signalisation endocrine, signalisation paracrine, signalisation autocrine, signalisation juxtacrine
récepteur: récepteur couplé aux protéines G=RCPG, récepteur à activité tyrosine kinase, récepteur-canal=récepteur ionotrope, récepteur nucléaire
second messager: AMP cyclique=AMPc, GMP cyclique=GMPc, inositol triphosphate=IP3, diacylglycérol=DAG, ion calcium
(protéine régulatrice): cycline, CDK, p53, Ras, caspase, ubiquitine, calmoduline, protéine chaperon
(gène impliqué dans le cancer): oncogène, gène suppresseur de tumeur, gène de réparation
(étape du cancer): initiation, promotion, progression, angiogenèse, métastase
agent mutagène: ultraviolet=UV, rayon X, benzène, goudron, amiante, radon
(complexe macromoléculaire): ribosome, protéasome, splicéosome, nucléosome, réplisome
(structure de la mitose): fuseau mitotique=fuseau achromatique, plaque équatoriale, centriole, aster, anneau contractile
(division de la méiose): division réductionnelle=méiose I, division équationnelle=méiose II
(phase de la méiose): prophase I, métaphase I, anaphase I, télophase I, prophase II, métaphase II, anaphase II, télophase II
(événement chromosomique): crossing-over=enjambement, appariement, ségrégation, non-disjonction, condensation
(cellule d'une division): cellule mère=cellule-mère, cellule fille=cellule-fille
cellule souche: cellule souche embryonnaire, cellule souche adulte, cellule souche pluripotente induite=cellule iPS
(cellule de la lignée mâle): spermatogonie, spermatocyte, spermatide, spermatozoïde
(cellule de la lignée femelle): ovogonie, ovocyte, globule polaire
(partie du spermatozoïde): acrosome, pièce intermédiaire, flagelle, noyau
(structure embryonnaire): tube neural, notochorde=chorde, somite, crête neurale, blastopore, archentéron, trophoblaste, blastocèle
(axe de l'embryon): axe antéro-postérieur, axe dorso-ventral, axe droite-gauche
(composant d'un nucléotide): base azotée, pentose, groupement phosphate=groupe phosphate
nucléoside: adénosine, guanosine, cytidine, thymidine, uridine, inosine
ADN: ADN nucléaire, ADN mitochondrial=ADNmt, ADN chloroplastique, ADN plasmidique, ADN complémentaire=ADNc
(brin d'un gène): brin transcrit=brin matrice, brin codant=brin non transcrit
(brin en réplication): brin précoce=brin direct, brin tardif=brin retardé
réplication: réplication semi-conservative, réplication conservative, réplication dispersive
(élément d'un ARN messager): coiffe, queue poly-A, séquence codante, région non traduite=UTR
(séquence du génome): transposon=élément transposable, microsatellite, minisatellite, pseudogène, télomère
(acteur d'un opéron): répresseur, inducteur, opérateur, promoteur, gène de structure
opéron: opéron lactose, opéron tryptophane
vecteur: plasmide, cosmide, bactériophage, chromosome artificiel, rétrovirus
(étape de la PCR): dénaturation, hybridation, élongation
(technique de détection): Southern blot, Northern blot, Western blot, ELISA, immunofluorescence, cytométrie en flux, puce à ADN, autoradiographie
colorant: bleu de méthylène, éosine, hématoxyline, rouge neutre, carmin acétique, violet de gentiane, vert de méthyle
croisement: monohybridisme, dihybridisme, croisement-test=test-cross, rétrocroisement
(génération d'un croisement): génération parentale, génération F1=F1, génération F2=F2
(loi de Mendel): loi d'uniformité, loi de ségrégation=loi de pureté des gamètes, loi d'assortiment indépendant
(relation entre gènes): gènes liés, gènes indépendants
(mode de transmission): transmission autosomique dominante, transmission autosomique récessive, transmission liée à l'X, transmission mitochondriale
(homologie entre gènes): orthologue, paralogue
jumeaux: vrais jumeaux=jumeaux monozygotes, faux jumeaux=jumeaux dizygotes
(système de groupes tissulaires ou sanguins): système ABO, système Rhésus, système HLA, système Kell
inhibition enzymatique: inhibition compétitive, inhibition non compétitive, inhibition incompétitive, inhibition irréversible
(paramètre enzymatique): vitesse initiale, vitesse maximale=Vmax, constante de Michaelis=Km, constante catalytique
(spécificité d'une enzyme): spécificité de substrat, spécificité d'action
enzyme: hexokinase, glucokinase, phosphofructokinase, aldolase, pyruvate kinase, énolase, lactate déshydrogénase, citrate synthase, glycogène synthase, glycogène phosphorylase
(intermédiaire de la glycolyse): glucose-6-phosphate, fructose-6-phosphate, glycéraldéhyde-3-phosphate, dihydroxyacétone phosphate, phosphoénolpyruvate=PEP, 3-phosphoglycérate
(transporteur d'électrons): cytochrome, ubiquinone, plastoquinone, plastocyanine, ferrédoxine, NADH, NADPH, FADH2
photosystème: photosystème I, photosystème II
(plante selon sa photosynthèse): plante en C3, plante en C4, plante CAM
(condition d'oxygénation): aérobiose, anaérobiose
(type trophique): photoautotrophe, chimioautotrophe, photohétérotrophe, chimiohétérotrophe
extrêmophile: thermophile, psychrophile, halophile, acidophile, alcalophile, barophile
bactérie: bactérie à Gram positif, bactérie à Gram négatif
(phase de croissance bactérienne): phase de latence, phase exponentielle, phase stationnaire, phase de déclin
toxine: endotoxine, exotoxine, mycotoxine
(partie d'un virus): capside, enveloppe, génome, spicule
virus: virus à ADN, virus à ARN
(étape du cycle viral): attachement=adsorption, pénétration, décapsidation, réplication, assemblage, libération
(milieu d'étude): in vivo, in vitro, in silico, in situ
(science omique): génomique, transcriptomique, protéomique, métabolomique
(processus cellulaire): mitose, méiose, réplication, transcription, traduction, photosynthèse, respiration cellulaire, fermentation, apoptose, endocytose, exocytose, osmose, différenciation, fécondation
(grand processus de la cellule): division cellulaire, synthèse des protéines=synthèse protéique, réplication, glycolyse, cycle de Krebs, photosynthèse, phagocytose, transport actif, diffusion, apoptose
(structure de la cellule): noyau, mitochondrie, ribosome, chloroplaste, lysosome, vacuole, appareil de Golgi, réticulum endoplasmique, membrane plasmique, paroi, cytosquelette, centrosome, peroxysome, flagelle, cytosol
(molécule du vivant): ADN, ARN, ATP, glucose, amidon, glycogène, cellulose, cholestérol, hémoglobine, insuline, collagène, chlorophylle, actine, urée
molécule organique: protéine, glucide, lipide, acide nucléique, vitamine, alcaloïde
(molécule selon son rôle): enzyme, hormone, anticorps, neurotransmetteur, toxine, pigment, vitamine, facteur de transcription, canal ionique, antibiotique
(petite molécule du métabolisme): glucose, pyruvate, lactate, dioxygène, dioxyde de carbone, ATP, NADH, éthanol, glycérol, acétyl-CoA, ammoniac
cellule: neurone, globule rouge, globule blanc, spermatozoïde, ovule, fibre musculaire, hépatocyte, fibroblaste, adipocyte, kératinocyte, ostéocyte
(notion de génétique): gène, chromosome, génome, caryotype, phénotype, codon, mutation, plasmide, histone, nucléotide
(source de variation génétique): mutation, recombinaison, transfert horizontal, hybridation, dérive génétique, migration, transposition
(opération de laboratoire): centrifugation, électrophorèse, séquençage, clonage, coloration, microscopie, chromatographie, culture cellulaire, PCR, marquage, stérilisation, incubation
(modification d'une molécule): phosphorylation, méthylation, acétylation, glycosylation, hydrolyse, oxydation, dénaturation, repliement, polymérisation, épissage
(comportement d'une cellule): prolifération, migration, différenciation, adhérence=adhésion, sécrétion, contraction, sénescence, apoptose
(agent microscopique): bactérie, virus, levure, moisissure, protozoaire, archée, prion, microalgue
micro-organisme=microbe=microorganisme=germe: bactérie, archée, levure, protozoaire
(propriété d'une membrane ou d'une protéine): perméabilité, fluidité, affinité, spécificité, solubilité, polarité, stabilité, conformation
science=discipline scientifique: biologie, chimie, physique, mathématiques, géologie, astronomie, médecine, informatique, psychologie, sociologie, linguistique
peptide: polypeptide, dipeptide, oligopeptide
(effet sur un gène ou un récepteur): activation, inhibition, dégradation, mutation, amplification
(acteur de l'expression des gènes): ARN polymérase, ribosome, ARN messager, ARN de transfert, promoteur, facteur de transcription, spliceosome, répresseur
(protéine de la réplication): ADN polymérase, hélicase, primase, ligase, topoisomérase, télomérase
(ion de la cellule): sodium, potassium, calcium, chlorure, magnésium, phosphate, bicarbonate, proton
(condition d'une réaction enzymatique): température, pH, concentration en substrat, force ionique, pression, durée d'incubation
(fonction d'une protéine): catalyse, transport, signalisation, défense, stockage, soutien, motilité
(échantillon biologique): sang, salive, urine, cheveu, peau, sperme, liquide amniotique, moelle osseuse
(application de la génétique): thérapie génique, clonage, transgenèse, diagnostic prénatal, empreinte génétique, sélection assistée par marqueurs, édition du génome
(caractère héréditaire): groupe sanguin, couleur des yeux, couleur de la peau, taille, sexe, forme des graines
(organisme de laboratoire): drosophile=mouche du vinaigre, souris, levure, Escherichia coli=E. coli=colibacille, arabette, poisson-zèbre, nématode, pois, xénope, oursin
(agression de la cellule): stress oxydatif, choc thermique, hypoxie, irradiation, infection virale, choc osmotique, carence
(produit de fermentation): éthanol, acide lactique, acide acétique, dioxyde de carbone, méthane, hydrogène
(marque épigénétique): méthylation de l'ADN, acétylation des histones, remodelage de la chromatine, interférence par ARN
(structure d'un micro-organisme): capsule, paroi, flagelle, pilus, plasmide, spore, capside, nucléoïde
(découverte de la biologie): double hélice, code génétique, lois de Mendel, théorie cellulaire, pénicilline, sélection naturelle
protéine: enzyme, anticorps, hémoglobine, histone, collagène, tubuline
polymère biologique=biopolymère: acide nucléique, protéine, polysaccharide
`;
