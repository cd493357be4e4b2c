import type { SubjectTaxonomy } from '../Taxonomy';

export const PHYSICS: SubjectTaxonomy = `
(branche de la physique): mécanique, thermodynamique, optique, électromagnétisme, acoustique, physique nucléaire, astrophysique, physique des particules
(partie de la mécanique): cinématique, dynamique, statique
(théorie physique): mécanique classique=mécanique newtonienne, mécanique quantique=physique quantique, relativité restreinte, relativité générale, théorie des cordes, modèle standard
grandeur physique: masse, longueur, temps, température, pression, volume, vitesse, force, énergie, puissance, fréquence, charge électrique
(grandeur cinématique): position, vitesse, accélération, déplacement, vitesse angulaire
(grandeur dynamique): force, quantité de mouvement, moment cinétique=moment angulaire, moment d'inertie, travail, puissance, couple
(propriété d'un matériau): masse volumique, viscosité, conductivité thermique, conductivité électrique, capacité thermique, élasticité, dureté, indice de réfraction
unité: mètre, kilogramme, seconde, ampère, kelvin, mole, candela
unité: newton, joule, watt, pascal, hertz, volt, ohm, coulomb, farad, tesla, henry, weber, ampère
unité d'énergie: joule, calorie, électronvolt=électron-volt, kilowattheure=kWh, tonne d'équivalent pétrole=tep
unité de pression: pascal, bar, atmosphère, millimètre de mercure
unité de température: kelvin, degré Celsius, degré Fahrenheit
unité de longueur: mètre, kilomètre, centimètre, millimètre, micromètre, nanomètre, ångström
(unité de distance astronomique): année-lumière, parsec, unité astronomique
(unité de radioactivité): becquerel, gray, sievert, curie
instrument de mesure: thermomètre, baromètre, manomètre, dynamomètre, balance, chronomètre, voltmètre, ampèremètre, ohmmètre, oscilloscope, sonomètre, calorimètre, spectromètre
erreur de mesure: erreur systématique, erreur aléatoire
(qualité d'une mesure): justesse, fidélité, sensibilité, résolution
référentiel: référentiel terrestre, référentiel géocentrique, référentiel héliocentrique
mouvement: mouvement rectiligne, mouvement circulaire, mouvement curviligne, mouvement parabolique
mouvement: mouvement uniforme, mouvement accéléré, mouvement ralenti=mouvement décéléré
mouvement: translation, rotation, oscillation
(caractéristique d'une force): direction, sens, norme=intensité, point d'application
force: poids, force de frottement=frottement, poussée d'Archimède, réaction normale=force normale, tension, force de rappel, force électrostatique=force électrique, force magnétique, force centrifuge, force de Coriolis
force aérodynamique: portance, traînée
interaction fondamentale: gravitation=interaction gravitationnelle=gravité, interaction électromagnétique=force électromagnétique, interaction forte, interaction faible
(loi de Newton): principe d'inertie=première loi de Newton, principe fondamental de la dynamique=deuxième loi de Newton, principe des actions réciproques=troisième loi de Newton=principe d'action-réaction
(loi de Kepler): loi des orbites, loi des aires, loi des périodes
loi physique: loi d'Ohm, loi de Coulomb, loi de Hooke, loi de Faraday, loi de Lenz, loi de Snell-Descartes, loi de Wien, loi de Planck, loi de Stefan-Boltzmann, loi de Fourier, loi de Hubble
(loi des gaz): loi de Boyle-Mariotte=loi de Mariotte, loi de Charles, loi de Gay-Lussac, loi d'Avogadro, loi de Dalton
(équation de la physique): équations de Maxwell, équation de Schrödinger, équation de Dirac, équations de Navier-Stokes, équation de Bernoulli, équation d'Einstein
constante physique: constante de Planck, constante de Boltzmann, constante gravitationnelle, constante d'Avogadro=nombre d'Avogadro, vitesse de la lumière, charge élémentaire, constante des gaz parfaits
énergie: énergie mécanique, énergie thermique, énergie électrique, énergie chimique, énergie nucléaire, énergie lumineuse=énergie rayonnante
énergie mécanique: énergie cinétique, énergie potentielle
énergie potentielle: énergie potentielle de pesanteur=énergie potentielle gravitationnelle, énergie potentielle élastique, énergie potentielle électrique
(mode de transfert d'énergie): travail, chaleur=transfert thermique
transfert thermique: conduction, convection, rayonnement
fonction d'état: énergie interne, enthalpie, entropie, enthalpie libre=énergie de Gibbs, énergie libre
variable d'état: pression, volume, température, quantité de matière
système: système ouvert, système fermé, système isolé
transformation: transformation isotherme, transformation isobare, transformation isochore, transformation adiabatique
(principe de la thermodynamique): premier principe, deuxième principe=second principe, troisième principe, principe zéro
(thermostat d'une machine): source chaude, source froide
(cycle thermodynamique): cycle de Carnot, cycle de Rankine, cycle de Stirling, cycle de Beau de Rochas=cycle d'Otto, cycle Diesel
écoulement: écoulement laminaire, écoulement turbulent
(grandeur électrique): tension=tension électrique=différence de potentiel, intensité=intensité du courant, résistance, puissance, charge électrique, capacité, inductance, impédance
courant électrique: courant continu, courant alternatif
circuit: circuit en série, circuit en dérivation=circuit en parallèle
dipôle: générateur, résistance=conducteur ohmique=résistor, condensateur, bobine, diode, interrupteur, lampe=ampoule, moteur, fusible
(matériau selon sa conduction): conducteur, isolant, semi-conducteur, supraconducteur
(loi des circuits): loi des nœuds, loi des mailles, loi d'Ohm, loi de Joule
(fil d'une installation): phase, neutre, terre
champ: champ électrique, champ magnétique, champ gravitationnel=champ de gravitation
magnétisme: ferromagnétisme, paramagnétisme, diamagnétisme, antiferromagnétisme
onde: onde mécanique, onde électromagnétique=rayonnement électromagnétique, onde gravitationnelle
onde: onde transversale, onde longitudinale
onde: onde progressive, onde stationnaire
(grandeur d'une onde): fréquence, période, longueur d'onde, amplitude, célérité, phase, pulsation
onde électromagnétique: onde radio=onde hertzienne, micro-onde, infrarouge=rayonnement infrarouge, lumière visible, ultraviolet=UV=rayonnement ultraviolet, rayon X=rayons X, rayon gamma=rayonnement gamma
onde sonore=onde acoustique: infrason, son audible, ultrason
(qualité d'un son): hauteur, timbre, intensité, durée
(phénomène ondulatoire): réflexion, réfraction, diffraction, interférence, dispersion, diffusion, absorption, polarisation
(effet physique): effet Doppler, effet photoélectrique, effet Joule, effet Compton, effet tunnel, effet Hall, effet Zeeman, effet Venturi
rayon lumineux: rayon incident, rayon réfléchi, rayon réfracté
angle: angle d'incidence, angle de réflexion, angle de réfraction
(élément optique): lentille, miroir, prisme, réseau, diaphragme, filtre, fibre optique
lentille: lentille convergente, lentille divergente
miroir: miroir plan, miroir concave, miroir convexe
(point d'une lentille): centre optique, foyer objet, foyer image
image: image réelle, image virtuelle
instrument d'optique: loupe, microscope, lunette astronomique, télescope, jumelles, appareil photographique=appareil photo
spectre: spectre d'émission, spectre d'absorption
(synthèse des couleurs): synthèse additive, synthèse soustractive
(émission de lumière): incandescence, fluorescence, phosphorescence, émission stimulée
particule: électron, proton, neutron, photon, neutrino, positon=positron, muon, quark, gluon, boson de Higgs
particule: fermion, boson
fermion: quark, lepton
lepton: électron, muon, tau, neutrino
hadron: baryon, méson
nucléon: proton, neutron
réaction nucléaire: fission=fission nucléaire, fusion=fusion nucléaire, désintégration=désintégration radioactive
radioactivité: radioactivité alpha=désintégration alpha, radioactivité bêta=désintégration bêta, radioactivité gamma
(état d'un atome): état fondamental, état excité
(notion quantique): intrication, superposition, décohérence, dualité onde-corpuscule=dualité onde-particule, principe d'incertitude=principe d'indétermination
astre=corps céleste: étoile, planète, satellite naturel, comète, astéroïde, planète naine, trou noir
planète: Mercure, Vénus, Terre, Mars, Jupiter, Saturne, Uranus, Neptune
planète: planète tellurique=planète rocheuse, planète géante
planète tellurique: Mercure, Vénus, Terre, Mars
planète géante: Jupiter, Saturne, Uranus, Neptune
planète naine: Pluton, Cérès, Éris, Makémaké, Hauméa
satellite naturel: Lune, Io, Europe, Ganymède, Callisto, Titan, Encelade, Triton, Phobos, Déimos, Charon
(astre proche): Soleil, Lune, Terre, Mars, Vénus, Jupiter
(région du Système solaire): ceinture d'astéroïdes, ceinture de Kuiper, nuage d'Oort, héliosphère
(stade de la vie d'une étoile): protoétoile, séquence principale, géante rouge, supergéante, naine blanche, étoile à neutrons, supernova, trou noir
étoile: Soleil, Sirius, Proxima du Centaure, Bételgeuse, Véga, étoile Polaire, Rigel
(couche du Soleil): noyau, zone radiative, zone convective, photosphère, chromosphère, couronne
(structure de l'Univers): système planétaire, nébuleuse, amas globulaire, galaxie, amas de galaxies, superamas
galaxie: galaxie spirale, galaxie elliptique, galaxie irrégulière, galaxie lenticulaire
galaxie: Voie lactée, galaxie d'Andromède, Grand Nuage de Magellan, galaxie du Triangle
constellation: Grande Ourse, Petite Ourse, Orion, Cassiopée, Sagittaire, Croix du Sud
(contenu de l'Univers): matière noire=matière sombre, énergie noire=énergie sombre, matière baryonique=matière ordinaire, antimatière
phase de la Lune: nouvelle lune, premier quartier, pleine lune, dernier quartier
éclipse: éclipse solaire=éclipse de Soleil, éclipse lunaire=éclipse de Lune
(mouvement de la Terre): rotation, révolution, précession, nutation
(point d'une orbite): périhélie, aphélie, périgée, apogée
(repère de l'année): équinoxe, solstice
(modèle du monde): géocentrisme, héliocentrisme
(mission spatiale): Apollo, Spoutnik, Voyager, Cassini, Rosetta, Pioneer, Viking, Curiosity, Vostok
engin spatial: fusée=lanceur, satellite artificiel, sonde spatiale, navette spatiale, station spatiale
agence spatiale: NASA, ESA=Agence spatiale européenne, CNES, Roscosmos, JAXA
grandeur: grandeur scalaire, grandeur vectorielle
grandeur: grandeur intensive, grandeur extensive
vitesse: vitesse moyenne, vitesse instantanée
accélération: accélération tangentielle, accélération normale=accélération centripète
(repère du mouvement): référentiel galiléen=référentiel inertiel, référentiel non galiléen
force: force de contact, force à distance
force: force conservative, force non conservative
frottement: frottement statique, frottement cinétique=frottement dynamique, frottement fluide=frottement visqueux
travail: travail moteur, travail résistant
collision=choc: choc élastique=collision élastique, choc inélastique=collision inélastique
équilibre: équilibre stable, équilibre instable, équilibre indifférent
(loi de conservation): conservation de l'énergie, conservation de la quantité de mouvement, conservation du moment cinétique, conservation de la charge, conservation de la masse
(formulation de la mécanique): mécanique newtonienne, mécanique lagrangienne, mécanique hamiltonienne
oscillateur: pendule simple, pendule pesant, pendule de torsion, système masse-ressort, circuit LC
oscillation: oscillation libre, oscillation forcée, oscillation entretenue
(régime d'un oscillateur): régime périodique, régime pseudo-périodique, régime apériodique, régime critique
(régime d'un circuit): régime transitoire, régime permanent
(module d'élasticité): module de Young, module de cisaillement, coefficient de Poisson, module de compressibilité
(nombre sans dimension): nombre de Reynolds, nombre de Mach, nombre de Prandtl, nombre de Froude, nombre de Nusselt, nombre de Rayleigh
fluide: liquide, gaz
pression: pression statique, pression dynamique
débit: débit massique, débit volumique
(loi des fluides): principe d'Archimède, principe de Pascal, théorème de Bernoulli, loi de Poiseuille, loi de Torricelli, loi de Stokes
(modèle de gaz): gaz parfait, gaz réel
chaleur: chaleur latente, chaleur sensible
machine thermique: moteur thermique, réfrigérateur, pompe à chaleur, climatiseur
(organe d'une machine frigorifique): compresseur, condenseur, détendeur, évaporateur
(statistique de particules): statistique de Maxwell-Boltzmann, statistique de Fermi-Dirac, statistique de Bose-Einstein
(ensemble statistique): ensemble microcanonique, ensemble canonique, ensemble grand-canonique
électrisation: électrisation par frottement, électrisation par contact, électrisation par influence
charge électrique: charge positive, charge négative
(pôle d'un aimant): pôle nord, pôle sud
(source de champ magnétique): aimant permanent, électroaimant, solénoïde, spire, fil rectiligne
(force en électromagnétisme): force de Lorentz, force de Laplace, force de Coulomb
(loi de l'électromagnétisme): théorème de Gauss, théorème d'Ampère, loi de Biot et Savart, loi de Faraday, loi de Lenz, loi de Coulomb
(propriété d'un milieu): permittivité, perméabilité, résistivité, susceptibilité
puissance: puissance active, puissance réactive, puissance apparente
filtre: filtre passe-bas, filtre passe-haut, filtre passe-bande, filtre coupe-bande
circuit: circuit RC, circuit RL, circuit RLC
(théorème des circuits): théorème de Thévenin, théorème de Norton, théorème de Millman, théorème de superposition
(bande d'énergie): bande de valence, bande de conduction, bande interdite=gap
(porteur de charge): électron, trou, ion
(point d'une onde stationnaire): nœud, ventre
interférence: interférence constructive, interférence destructive
(composante d'un son): fondamental, harmonique
(phénomène acoustique): écho, réverbération, résonance, battement
(modèle de la lumière): modèle ondulatoire=théorie ondulatoire, modèle corpusculaire=théorie corpusculaire
lumière: lumière monochromatique, lumière polychromatique
source lumineuse: source primaire, source secondaire=objet diffusant
(zone d'ombre): ombre propre, ombre portée, pénombre
(grandeur d'un système optique): distance focale, vergence, grandissement, grossissement, pouvoir de résolution
aberration: aberration chromatique, aberration sphérique, astigmatisme, coma, distorsion
(unité photométrique): lumen, lux, candela
(expérience historique): fentes de Young, expérience de Michelson-Morley, expérience de Rutherford, expérience de Millikan, expérience de Stern et Gerlach, expérience de Cavendish, pendule de Foucault, expérience d'Aspect
(série spectrale): série de Lyman, série de Balmer, série de Paschen, série de Brackett
(effet relativiste): dilatation du temps, contraction des longueurs, lentille gravitationnelle, décalage gravitationnel
(transformation de coordonnées): transformation de Galilée, transformation de Lorentz
quark: quark up, quark down, quark étrange, quark charmé, quark top, quark bottom
boson: photon, gluon, boson W, boson Z, boson de Higgs, graviton
(propriété d'une particule): masse, charge, spin, saveur, durée de vie
accélérateur de particules: cyclotron, synchrotron, accélérateur linéaire
(détecteur de particules): compteur Geiger, chambre à bulles, chambre à brouillard, scintillateur, chambre à fils
(noyau d'une désintégration): noyau père, noyau fils
(grandeur de la radioactivité): activité, demi-vie=période radioactive, constante radioactive, dose absorbée
(arme nucléaire): bombe A=bombe à fission, bombe H=bombe à hydrogène=bombe thermonucléaire
(scénario cosmologique): Big Bang, Big Crunch, Big Rip, état stationnaire
(étape de l'Univers primordial): ère de Planck, inflation, nucléosynthèse primordiale, recombinaison, réionisation
(caractéristique d'une étoile): luminosité, magnitude, type spectral, métallicité, température de surface, masse
(étoile naine): naine rouge, naine jaune, naine blanche, naine brune
(activité solaire): tache solaire, éruption solaire, protubérance, vent solaire, éjection de masse coronale
(partie d'une comète): noyau, chevelure=coma, queue
(partie d'une galaxie): bulbe, disque, halo, bras spiral
(détection des exoplanètes): transit, vitesse radiale, microlentille, imagerie directe, astrométrie
télescope spatial: Hubble, James Webb, Kepler, Spitzer, Gaia, Planck, Chandra
orbite: orbite basse, orbite géostationnaire, orbite polaire, orbite de transfert
(repère céleste): zénith, nadir, horizon, écliptique, équateur céleste
(coordonnée céleste): ascension droite, déclinaison, azimut, hauteur
calendrier: calendrier julien, calendrier grégorien, calendrier républicain, calendrier hégirien, calendrier hébraïque
(instrument de mesure du temps): cadran solaire, clepsydre, sablier, horloge à pendule, montre à quartz, horloge atomique
grandeur physique=grandeur: masse, vitesse, accélération, force, énergie, puissance, pression, température, volume, longueur, durée, fréquence, charge électrique, tension, intensité, résistance, quantité de mouvement, entropie
(phénomène physique): gravitation, électricité, magnétisme, radioactivité, frottement, réfraction, diffraction, résonance, convection, dilatation, supraconductivité, capillarité, inertie, fluorescence
(propriété physique): densité, élasticité, viscosité, conductivité, dureté, transparence, capacité thermique, perméabilité, résistivité, compressibilité, indice de réfraction
(domaine de la physique): mécanique classique, thermodynamique, électromagnétisme, optique, acoustique, relativité=théorie de la relativité, mécanique quantique, physique nucléaire, cosmologie
relativité: relativité restreinte, relativité générale
astre=corps céleste=objet céleste: étoile, planète, comète, astéroïde, satellite naturel, trou noir, planète naine
(corps du Système solaire): Soleil, Lune, Terre, Mercure, Vénus, Mars, Jupiter, Saturne, Uranus, Neptune, Pluton, Titan
rayonnement=radiation: lumière visible, infrarouge, ultraviolet, rayons X, rayons gamma, micro-onde, onde radio, rayons cosmiques
(objet d'une expérience): ressort, pendule, aimant, bobine, lentille, miroir, prisme, poulie, piston, bille, laser, pile, fil, écran
(appareil électrique): dynamo, alternateur, transformateur, pile, moteur, lampe, condensateur, potentiomètre, interrupteur, électroaimant, antenne
(forme de mouvement): translation, rotation, oscillation=vibration, chute libre, écoulement, glissement, roulement, précession
(forme de trajectoire): ligne droite, cercle, ellipse, parabole, hyperbole, spirale, hélice
(interaction d'une onde et de la matière): émission, absorption, réflexion, réfraction, diffusion, diffraction, dispersion, polarisation, interférence
unité: mètre, kilogramme=kg, seconde, ampère, kelvin, newton, joule, watt, volt, ohm, pascal, hertz, coulomb, tesla
unité de longueur: kilomètre=km, centimètre=cm, millimètre=mm, micromètre, nanomètre=nm
(milieu de propagation): vide, air, eau, verre, métal, plasma
(manifestation électrique): foudre, étincelle, arc électrique, court-circuit, électrisation, aurore polaire
(paramètre d'un astre): masse, rayon, luminosité, température, âge, distance, période de révolution, excentricité, inclinaison, albédo
(changement de forme): allongement=élongation, compression, torsion, flexion, cisaillement
transformation: transformation réversible, transformation irréversible
engin spatial: vaisseau spatial, sonde spatiale, satellite artificiel, station spatiale
(température repère): zéro absolu, point triple, point critique, point de fusion, point d'ébullition
scientifique=savant: physicien, chimiste, biologiste, mathématicien, astronome, géologue, géographe, historien, économiste, sociologue, archéologue, linguiste
(loi ou principe de la physique): loi d'Ohm, loi de Coulomb, loi de Hooke, loi de Faraday, loi de la gravitation universelle, principe d'inertie, principe d'Archimède, conservation de l'énergie, principe d'incertitude, principe d'équivalence, principe de superposition
(théorie de la gravitation): théorie de Newton=gravitation newtonienne, relativité générale, gravité quantique à boucles, théorie des cordes
(forme d'énergie): énergie cinétique, énergie potentielle, énergie thermique, énergie électrique, énergie chimique, énergie nucléaire, énergie lumineuse=énergie rayonnante
(force courante): poids, frottement, tension, réaction normale, poussée d'Archimède, force électrostatique, force magnétique, portance, force de rappel
particule: électron, proton, neutron, photon, neutrino, quark, muon, positon=positron, gluon, boson de Higgs, pion
(entité fondamentale): matière, énergie, espace, temps, champ, vide
(caractéristique d'un signal): amplitude, fréquence, période, phase, longueur d'onde, célérité, polarisation, durée
(appareil de mesure): balance, chronomètre, thermomètre, voltmètre, ampèremètre, oscilloscope, dynamomètre, manomètre, spectromètre, interféromètre, compteur Geiger
(grandeur de l'électricité): tension=différence de potentiel, intensité, résistance, capacité, inductance, charge, puissance, impédance, champ électrique, flux magnétique
(grandeur thermique): température, chaleur, travail, entropie, enthalpie, énergie interne, capacité thermique, rendement
(événement cosmique): Big Bang, supernova, éclipse, éruption solaire, sursaut gamma, impact, effondrement gravitationnel, transit
(étape d'une mission spatiale): lancement, mise en orbite, amarrage, sortie extravéhiculaire, survol, alunissage, rentrée atmosphérique
(dimension d'un corps): longueur, largeur, hauteur, épaisseur, diamètre, section, volume
(évolution d'un gaz): compression, détente=décompression, chauffage, refroidissement, liquéfaction, ionisation
onde: onde sonore, onde électromagnétique, onde sismique, onde gravitationnelle, vague
`;
