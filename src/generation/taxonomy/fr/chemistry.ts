import type { SubjectTaxonomy } from '../Taxonomy';

export const CHEMISTRY: SubjectTaxonomy = `
élément chimique=élément: métal, non-métal, métalloïde
métal: fer, cuivre, zinc, aluminium, or, argent, plomb, étain, nickel, mercure, platine, titane, chrome, cobalt, manganèse, magnésium, tungstène, cadmium, uranium, lithium, sodium
non-métal: hydrogène, carbone, azote, oxygène, phosphore, soufre, sélénium, chlore, fluor, iode, hélium
métalloïde: bore, silicium, germanium, arsenic, antimoine, tellure
(famille chimique): métal alcalin=alcalin, métal alcalino-terreux=alcalino-terreux, halogène, gaz noble=gaz rare=gaz inerte, métal de transition, lanthanide, actinide, chalcogène
métal alcalin: lithium, sodium, potassium, rubidium, césium, francium
métal alcalino-terreux: béryllium, magnésium, calcium, strontium, baryum, radium
halogène: fluor, chlore, brome, iode, astate
gaz noble: hélium, néon, argon, krypton, xénon, radon
métal de transition: fer, cuivre, nickel, cobalt, chrome, manganèse, titane, vanadium, molybdène, tungstène
métal précieux: or, argent, platine, palladium, rhodium, iridium
métal lourd: plomb, mercure, cadmium, chrome, thallium
lanthanide: lanthane, cérium, néodyme, samarium, europium, gadolinium
actinide: uranium, plutonium, thorium, actinium, neptunium, américium, curium
élément radioactif: uranium, plutonium, radium, polonium, thorium, radon
alliage: acier, fonte, bronze, laiton, duralumin, amalgame, électrum
(forme du carbone): diamant, graphite, graphène, fullerène, nanotube de carbone
(isotope de l'hydrogène): protium, deutérium, tritium
isotope: carbone 12, carbone 13, carbone 14, uranium 235, uranium 238, plutonium 239, potassium 40, iode 131, césium 137, oxygène 18
entité chimique: atome, molécule, ion, radical
(constituant de l'atome): proton, neutron, électron
(partie de l'atome): noyau=noyau atomique, nuage électronique=cortège électronique
(nombre caractérisant un atome): numéro atomique, nombre de masse, masse atomique, nombre d'oxydation=degré d'oxydation, valence
(division du tableau périodique): période, groupe=famille=colonne, bloc
(modèle de l'atome): modèle de Dalton, modèle de Thomson, modèle de Rutherford, modèle de Bohr, modèle quantique
nombre quantique: nombre quantique principal, nombre quantique secondaire=nombre quantique azimutal, nombre quantique magnétique, nombre quantique de spin
orbitale: orbitale atomique, orbitale moléculaire
électron: électron de valence, électron de cœur
doublet: doublet liant, doublet non liant=doublet libre
(règle de structure électronique): règle de l'octet, règle du duet, règle de Hund, règle de Klechkowski, principe de Pauli=principe d'exclusion de Pauli
(propriété périodique): électronégativité, énergie d'ionisation, affinité électronique, rayon atomique, polarisabilité
ion: cation=ion positif, anion=ion négatif
ion: ion monoatomique, ion polyatomique
anion: chlorure=ion chlorure, sulfate=ion sulfate, nitrate=ion nitrate, carbonate=ion carbonate, phosphate=ion phosphate, hydroxyde=ion hydroxyde, hydrogénocarbonate=bicarbonate, fluorure, bromure, iodure, sulfure, nitrite, permanganate, cyanure
cation: ion sodium, ion potassium, ion calcium, ion magnésium, ion ammonium=ammonium, ion oxonium=ion hydronium, ion cuivre, ion ferreux, ion ferrique, ion argent, ion zinc
liaison chimique: liaison covalente, liaison ionique, liaison métallique, liaison hydrogène=pont hydrogène, liaison de van der Waals=force de van der Waals=interaction de van der Waals
liaison covalente: liaison simple, double liaison=liaison double, triple liaison=liaison triple
liaison covalente: liaison sigma=liaison σ, liaison pi=liaison π
molécule: molécule polaire, molécule apolaire=molécule non polaire
(géométrie moléculaire): tétraèdre, octaèdre, pyramide trigonale, bipyramide trigonale
formule chimique: formule brute, formule développée, formule semi-développée, formule topologique, formule de Lewis=schéma de Lewis=représentation de Lewis
(représentation spatiale d'une molécule): représentation de Cram, projection de Fischer, projection de Newman, projection de Haworth
(forme de la matière): corps pur=substance pure, mélange
corps pur: corps simple, corps composé=composé
mélange: mélange homogène, mélange hétérogène
mélange: solution, suspension, émulsion, aérosol, mousse, gel
(constituant d'une solution): soluté, solvant
solution: solution acide, solution basique, solution neutre
état de la matière=état physique: solide=état solide, liquide=état liquide, gaz=état gazeux, plasma
changement d'état=transition de phase: fusion, solidification, vaporisation, liquéfaction=condensation, sublimation
vaporisation: évaporation, ébullition
(point d'un diagramme de phases): point de fusion=température de fusion, point d'ébullition=température d'ébullition, point triple, point critique
cristal: cristal ionique, cristal covalent, cristal métallique, cristal moléculaire
transformation: transformation chimique, transformation physique, transformation nucléaire
(espèce dans une réaction): réactif, produit, catalyseur, solvant, intermédiaire réactionnel, ion spectateur
réactif: réactif limitant, réactif en excès
réaction chimique: oxydoréduction=réaction d'oxydoréduction=réaction redox=oxydo-réduction, réaction acido-basique=réaction acide-base, précipitation, complexation
réaction chimique: combustion, hydrolyse, estérification, saponification, polymérisation, neutralisation, hydrogénation, déshydratation, halogénation, nitration
(demi-réaction): oxydation, réduction
(type de réaction organique): addition, substitution, élimination, réarrangement=transposition
réaction chimique: réaction exothermique, réaction endothermique, réaction athermique
combustion: combustion complète, combustion incomplète
(élément du triangle du feu): combustible, comburant, énergie d'activation
(rôle d'une espèce chimique): acide, base, oxydant, réducteur
(réactif en chimie organique): nucléophile, électrophile
intermédiaire réactionnel: carbocation, carbanion, radical, carbène
acide: acide fort, acide faible
base: base forte, base faible
acide: acide chlorhydrique, acide sulfurique, acide nitrique, acide phosphorique, acide carbonique, acide acétique=acide éthanoïque, acide citrique, acide lactique, acide formique=acide méthanoïque, acide fluorhydrique, acide benzoïque
base: soude=hydroxyde de sodium=soude caustique, potasse=hydroxyde de potassium, ammoniac, hydroxyde de calcium=chaux éteinte
sel: chlorure de sodium=sel de table, carbonate de calcium, sulfate de cuivre, nitrate d'argent, bicarbonate de sodium, permanganate de potassium, chlorure de potassium, nitrate d'ammonium, sulfate de calcium
oxyde: oxyde de fer, alumine=oxyde d'aluminium, silice=dioxyde de silicium, oxyde de calcium=chaux vive, oxyde de cuivre, dioxyde de titane, oxyde de zinc
gaz: dioxygène=oxygène=O2, diazote=azote=N2, dihydrogène=hydrogène=H2, dioxyde de carbone=CO2=gaz carbonique, monoxyde de carbone, méthane=CH4, ozone, ammoniac, dichlore, vapeur d'eau, dioxyde de soufre, hélium, argon
composé chimique: composé organique, composé inorganique=composé minéral
composé organique: hydrocarbure, alcool, aldéhyde, cétone, acide carboxylique, ester, amine, amide, éther, phénol, nitrile, thiol, halogénoalcane
hydrocarbure: alcane, alcène, alcyne, hydrocarbure aromatique=arène, cycloalcane
alcane: méthane, éthane, propane, butane, pentane, hexane, heptane, octane
alcène: éthylène=éthène, propène=propylène, butène, isobutène
hydrocarbure aromatique: benzène, toluène, xylène, naphtalène, styrène, anthracène
alcool: méthanol, éthanol=alcool éthylique, propanol, butanol, glycérol=glycérine, éthylène glycol
alcool: alcool primaire, alcool secondaire, alcool tertiaire
groupe caractéristique=groupe fonctionnel: hydroxyle=groupe hydroxyle, carbonyle=groupe carbonyle, carboxyle=groupe carboxyle, groupe amine, groupe ester, groupe amide
alkyle: méthyle, éthyle, propyle, butyle
solvant: eau, éthanol, acétone=propanone, cyclohexane, dichlorométhane, chloroforme, éther diéthylique, toluène
isomère: isomère de constitution, stéréoisomère=stéréo-isomère
stéréoisomère: énantiomère, diastéréoisomère, conformère
isomérie: isomérie de chaîne, isomérie de position, isomérie de fonction, stéréoisomérie
polymère: polyéthylène, polypropylène, polystyrène, PVC=polychlorure de vinyle, polyester, polyamide, polyuréthane, téflon=PTFE, silicone, caoutchouc
polymère: thermoplastique, thermodurcissable, élastomère
(technique de séparation): filtration, décantation, distillation, centrifugation, chromatographie, extraction, cristallisation, évaporation, tamisage
(étape d'une synthèse): chauffage à reflux, isolement, purification, identification
(opération sur une solution): dissolution, dilution, titrage=dosage
titrage: titrage colorimétrique, titrage pH-métrique, titrage conductimétrique
(méthode d'analyse): spectroscopie infrarouge, RMN=résonance magnétique nucléaire, spectrométrie de masse, spectrophotométrie, chromatographie, conductimétrie, diffraction des rayons X
(phase en chromatographie): phase mobile=éluant, phase stationnaire=phase fixe
(phase d'une extraction): phase aqueuse, phase organique
verrerie: bécher, erlenmeyer, éprouvette graduée=éprouvette=cylindre gradué, fiole jaugée, pipette, burette, tube à essai, ballon, ampoule à décanter, entonnoir, réfrigérant
indicateur coloré: phénolphtaléine, bleu de bromothymol=BBT, hélianthine=méthylorange, tournesol, rouge de méthyle
(réactif de test): eau de chaux, liqueur de Fehling, eau iodée=lugol, sulfate de cuivre anhydre, nitrate d'argent, réactif de Tollens
(grandeur en chimie): quantité de matière, masse molaire, volume molaire, concentration, masse volumique, solubilité, pH, absorbance, conductivité, avancement, rendement
concentration: concentration molaire=molarité, concentration massique=concentration en masse, molalité, fraction molaire
constante d'équilibre: constante d'acidité, produit de solubilité, produit ionique de l'eau, constante de basicité
facteur cinétique: température, concentration, catalyseur, surface de contact
catalyse: catalyse homogène, catalyse hétérogène, catalyse enzymatique
électrode: anode, cathode
(élément d'une pile): électrode, électrolyte, pont salin
(dispositif électrochimique): pile, accumulateur, électrolyseur
(loi de la chimie): loi de Hess, loi de Beer-Lambert, loi d'action de masse, principe de Le Chatelier, loi d'Arrhenius, loi de Henry, loi de Raoult, équation de Nernst, loi de Kohlrausch
(procédé industriel): procédé Haber=procédé Haber-Bosch, procédé Solvay, procédé Bayer, procédé Leblanc, procédé de contact, craquage, reformage
(branche de la chimie): chimie organique, chimie minérale=chimie inorganique, chimie analytique, biochimie, électrochimie, thermochimie, cinétique chimique, photochimie
(classe de composés minéraux): acide, base, sel, oxyde, hydrure
halogénure: fluorure, chlorure, bromure, iodure
oxoanion: hypochlorite, chlorate, perchlorate, sulfite, thiosulfate, chromate, dichromate=bichromate, borate, iodate
oxyde d'azote: monoxyde d'azote, dioxyde d'azote, protoxyde d'azote
(composé hydrogéné): chlorure d'hydrogène, fluorure d'hydrogène, sulfure d'hydrogène, cyanure d'hydrogène, ammoniac, phosphine, silane
oxydant: dioxygène, ozone, eau oxygénée=peroxyde d'hydrogène, permanganate de potassium, dichromate de potassium, eau de Javel=hypochlorite de sodium, diiode, dibrome
aldéhyde: méthanal=formaldéhyde, éthanal=acétaldéhyde, propanal, butanal, benzaldéhyde, vanilline
cétone: acétone=propanone, butanone, cyclohexanone, acétophénone, camphre
acide carboxylique: acide acétique=acide éthanoïque, acide formique=acide méthanoïque, acide propanoïque, acide butanoïque, acide oxalique, acide salicylique, acide tartrique, acide malique
(dérivé d'acide): ester, amide, anhydride d'acide=anhydride, chlorure d'acyle, nitrile
amine: amine primaire, amine secondaire, amine tertiaire
hétérocycle: pyridine, pyrrole, furane, thiophène, imidazole, indole, pyrimidine
(dérivé du benzène): phénol, aniline, nitrobenzène, toluène, chlorobenzène, acide benzoïque
(fonction organique): acétal, hémiacétal, énol, imine, époxyde, lactone, peroxyde
(réaction organique nommée): réaction de Diels-Alder, réaction de Wittig, réaction de Friedel-Crafts, réaction de Grignard, aldolisation, synthèse de Williamson, réaction de Maillard, ozonolyse
substitution: substitution nucléophile, substitution électrophile, substitution radicalaire
(mécanisme réactionnel): SN1, SN2, E1, E2
(étape d'une réaction en chaîne): amorçage=initiation, propagation, terminaison
(rupture d'une liaison): rupture homolytique, rupture hétérolytique
(effet électronique ou spatial): effet inductif, effet mésomère, encombrement stérique=effet stérique, hyperconjugaison
(sélectivité): chimiosélectivité, régiosélectivité, stéréosélectivité
conformation: conformation décalée, conformation éclipsée, conformation chaise, conformation bateau
chaîne carbonée: chaîne linéaire, chaîne ramifiée, chaîne cyclique
hybridation: hybridation sp, hybridation sp2, hybridation sp3
orbitale atomique: orbitale s, orbitale p, orbitale d, orbitale f
orbitale moléculaire: orbitale liante, orbitale antiliante, orbitale non liante
couche électronique: couche K, couche L, couche M, couche N
force de van der Waals: force de London, force de Keesom, force de Debye
(caractéristique d'une liaison): longueur de liaison, énergie de liaison, angle de liaison, ordre de liaison, moment dipolaire
(théorie de la liaison): théorie de Lewis, théorie VSEPR, théorie des orbitales moléculaires, théorie du champ cristallin
(théorie des acides et des bases): théorie d'Arrhenius, théorie de Brønsted, théorie de Lewis
système cristallin: système cubique, système hexagonal, système quadratique, système orthorhombique, système monoclinique, système triclinique, système rhomboédrique
(réseau cristallin): cubique simple, cubique centré, cubique à faces centrées, hexagonal compact
(caractéristique d'un cristal): compacité, coordinence, paramètre de maille, multiplicité
solide: solide cristallin, solide amorphe
(défaut cristallin): lacune, dislocation, joint de grains, atome interstitiel
(phase de l'acier): ferrite, austénite, martensite, cémentite, perlite
solution: solution saturée, solution insaturée, solution sursaturée
(solution d'une dilution): solution mère, solution fille
(solution d'un titrage): solution titrante, solution titrée
(produit d'une séparation): filtrat, distillat, résidu, précipité, surnageant
solvant: solvant polaire, solvant apolaire
(étape de la dissolution): dissociation, solvatation, dispersion
propriété colligative: pression osmotique, ébullioscopie, cryoscopie, tonométrie
chromatographie: chromatographie sur couche mince=CCM, chromatographie sur colonne, chromatographie en phase gazeuse=CPG, chromatographie liquide haute performance=HPLC, chromatographie sur papier
(signal de RMN): singulet, doublet, triplet, quadruplet, multiplet
(appareil de laboratoire): pH-mètre, conductimètre, spectrophotomètre, agitateur magnétique, chauffe-ballon, bec Bunsen, banc Kofler, évaporateur rotatif, étuve, hotte
(équipement de protection): blouse, gants, lunettes de protection, masque
(danger chimique): toxicité, inflammabilité, corrosivité, explosivité, écotoxicité
enthalpie: enthalpie de formation, enthalpie de combustion, enthalpie de fusion, enthalpie de vaporisation, enthalpie de dissolution
(grandeur cinétique): vitesse de réaction, constante de vitesse, temps de demi-réaction, énergie d'activation, ordre de réaction
réaction chimique: réaction totale, réaction limitée=réaction non totale
(sens d'une réaction): sens direct, sens inverse=sens indirect
(état d'un système chimique): état initial, état intermédiaire, état final
(générateur électrochimique): pile Daniell, pile de Volta=pile voltaïque, pile Leclanché, pile alcaline, pile à combustible, batterie au plomb, batterie lithium-ion
électrode: électrode standard à hydrogène, électrode au calomel, électrode de verre, électrode de platine
(protection contre la corrosion): galvanisation, anodisation, protection cathodique, chromage, peinture
(domaine d'un diagramme potentiel-pH): corrosion, immunité, passivation
polymérisation: polyaddition, polycondensation
polymère: homopolymère, copolymère
(coupe pétrolière): naphta, essence, kérosène, gazole, fioul lourd, bitume
explosif: poudre noire, dynamite, nitroglycérine, TNT=trinitrotoluène, nitrocellulose
(matière colorante): indigo, garance, pourpre, ocre, cochenille, outremer
(produit de formulation): tensioactif, épaississant, conservateur, parfum, pigment
(extraction d'une essence): hydrodistillation, macération, infusion, décoction, enfleurage, pressage
élément chimique: hydrogène, carbone, azote, oxygène, soufre, phosphore, chlore, sodium, potassium, calcium, magnésium, fer, cuivre, zinc, aluminium, silicium, hélium, plomb, mercure, or, argent, uranium
(substance courante): eau, dioxygène, dioxyde de carbone, méthane, ammoniac, éthanol, glucose, chlorure de sodium, acide sulfurique, acide chlorhydrique, soude, dihydrogène, diazote, ozone, benzène
(propriété d'une substance): masse volumique, solubilité, température de fusion, température d'ébullition, viscosité, conductivité, dureté, couleur, odeur, réactivité, toxicité, acidité, volatilité, polarité
(processus physico-chimique): combustion, dissolution, précipitation, électrolyse, hydrolyse, distillation, évaporation, fusion, polymérisation, neutralisation, fermentation, corrosion, adsorption, filtration
(grandeur mesurée en chimie): masse, volume, température, pression, concentration, quantité de matière, masse molaire, pH, absorbance, rendement, avancement, conductivité, enthalpie
(classe de substances): acide, base, sel, oxyde, métal, alcool, hydrocarbure, polymère, ester
(constituant de la matière): atome, molécule, électron, proton, neutron, photon
(rôle en réaction ou en solution): solvant, catalyseur, oxydant, réducteur, indicateur, ligand, tampon, inhibiteur
(matériel de laboratoire): bécher, burette, pipette, éprouvette, fiole jaugée, erlenmeyer, tube à essai, ballon, entonnoir, balance, thermomètre, agitateur, réfrigérant
(forme d'un produit): poudre, cristal, gel, pâte, mousse, émulsion, aérosol, vapeur
(famille de molécules organiques): alcane, alcène, alcyne, alcool, aldéhyde, cétone, acide carboxylique, ester, éther, amine, amide, phénol
(interaction entre particules): liaison covalente, liaison ionique, liaison métallique, liaison hydrogène, force de van der Waals
(caractéristique d'un élément): numéro atomique, masse atomique, électronégativité, rayon atomique, énergie d'ionisation, configuration électronique, valence, nombre d'oxydation
atome: atome d'hydrogène, atome de carbone, atome d'oxygène, atome d'azote, atome de chlore, atome de soufre
molécule: molécule d'eau, molécule de dioxygène, molécule de glucose, molécule de méthane
(propriété de la matière): propriété chimique, propriété physique
(produit de l'industrie chimique): engrais, plastique, colorant, savon, médicament, explosif, peinture, pesticide, parfum, carburant, verre, colle
transformation physique: changement d'état=changement de phase, dissolution
(élément d'un cristal): maille, motif, nœud, site interstitiel
(ion courant): ion sodium, ion chlorure, ion hydroxyde, ion oxonium=ion hydronium, ion sulfate, ion nitrate, ion carbonate, ion calcium, ion ammonium, ion cuivre, ion permanganate
(signe d'une réaction): précipité, dégagement gazeux=effervescence, changement de couleur, flamme, échauffement, odeur
(geste de laboratoire): pesée, chauffage, refroidissement, agitation, dilution, filtration, rinçage, séchage, broyage, titrage
(énergie en chimie): énergie d'activation, énergie de liaison, énergie d'ionisation, énergie réticulaire, affinité électronique, enthalpie libre, énergie interne
(grandeur d'un équilibre): constante d'équilibre, quotient de réaction, taux d'avancement, pH, potentiel d'électrode, solubilité, pression partielle
(milieu de réaction): milieu acide, milieu basique, milieu neutre
(écriture d'une espèce): formule brute, formule développée, formule semi-développée, formule topologique, schéma de Lewis, représentation de Cram
(matière première chimique): pétrole, gaz naturel, charbon, sel, soufre, calcaire, air, bois, minerai, sable
(traitement d'un métal): grillage, réduction, affinage, électrolyse, trempe, galvanisation, laminage, recuit
(unité de la chimie): mole, gramme, litre, dalton, bar, kelvin, joule, ppm
(théorie ancienne de la matière): alchimie, phlogistique, atomisme, vitalisme, théorie des quatre éléments, calorique
(propriété d'un métal): malléabilité, ductilité, éclat, conductivité électrique, conductivité thermique, densité, résistance à la corrosion, ténacité
(substance naturelle organique): glucose, saccharose, cellulose, caféine, urée, acide citrique, menthol, vanilline, cholestérol, caoutchouc
(spectre d'analyse): spectre infrarouge, spectre UV-visible, spectre de RMN, spectre de masse, diffractogramme
`;
