import type { SubjectTaxonomy } from '../Taxonomy';

export const TECHNOLOGY: SubjectTaxonomy = `
source d'énergie: énergie fossile=combustible fossile, énergie renouvelable, énergie nucléaire=nucléaire
énergie fossile: charbon, pétrole, gaz naturel
énergie renouvelable: énergie solaire=solaire, énergie éolienne=éolien, énergie hydraulique=hydroélectricité, géothermie=énergie géothermique, biomasse, énergie marémotrice
(stade de l'énergie): énergie primaire, énergie secondaire, énergie finale, énergie utile
charbon: tourbe, lignite, houille, anthracite
combustible: bois, charbon, pétrole, gaz naturel, hydrogène, uranium, biogaz
carburant: essence, gazole=diesel=gasoil, kérosène, GPL, bioéthanol, biodiesel, fioul=mazout
centrale électrique: centrale nucléaire, centrale hydroélectrique=centrale hydraulique, centrale à charbon, centrale à gaz, centrale solaire, parc éolien, centrale géothermique
(partie d'une centrale): turbine, alternateur, condenseur, chaudière, générateur de vapeur, tour de refroidissement, transformateur, réacteur
(élément d'un réacteur nucléaire): combustible, modérateur, caloporteur=fluide caloporteur, barre de contrôle, cuve, enceinte de confinement
réacteur nucléaire: réacteur à eau pressurisée=REP, réacteur à eau bouillante, réacteur à neutrons rapides, RBMK, CANDU
(partie d'une éolienne): pale, mât, nacelle, moyeu, génératrice
barrage: barrage-poids, barrage-voûte, barrage à contreforts, barrage en remblai
turbine: turbine à vapeur, turbine à gaz, turbine hydraulique
(étape de la filière électrique): production, transport, distribution, stockage, consommation
(dispositif de stockage d'énergie): batterie=accumulateur, supercondensateur, volant d'inertie, station de pompage, ressort
(convertisseur électrique): transformateur, onduleur, redresseur, hacheur, gradateur
(partie d'une machine électrique): rotor, stator, collecteur, balai
moteur: moteur électrique, moteur à combustion interne, machine à vapeur, moteur Stirling
moteur électrique: moteur à courant continu, moteur synchrone, moteur asynchrone, moteur pas à pas
(pièce d'un moteur): piston, cylindre, bielle, vilebrequin, soupape, bougie, arbre à cames, culasse, injecteur
(temps d'un moteur): admission, compression, combustion=explosion, détente, échappement
(organe d'une automobile): moteur, embrayage, boîte de vitesses, différentiel, frein, suspension, châssis, carrosserie
machine simple: levier, poulie, plan incliné, treuil, coin, vis, roue
(mécanisme de transmission): engrenage, courroie, chaîne, roue de friction, vis sans fin
(mécanisme de transformation du mouvement): bielle-manivelle, pignon-crémaillère, came, vis-écrou
liaison mécanique: liaison pivot, liaison glissière, liaison rotule, liaison hélicoïdale, encastrement, appui plan
sollicitation=contrainte mécanique: traction, compression, flexion, torsion, cisaillement
déformation: déformation élastique, déformation plastique, rupture
propriété mécanique: dureté, ductilité, malléabilité, élasticité, ténacité, rigidité, résilience, fragilité
matériau: métal, céramique, matière plastique=plastique, matériau composite=composite, bois, verre
matériau de construction: béton, brique, pierre, bois, acier, verre, plâtre, torchis, ardoise
(constituant du béton): ciment, sable, gravier, eau, adjuvant
isolant thermique: laine de verre, laine de roche, polystyrène expansé, liège, ouate de cellulose
fibre textile: coton, laine, soie, lin, chanvre, polyester, nylon, viscose, jute
(opération textile): filage=filature, tissage, teinture, cardage, tricotage
procédé de fabrication: usinage, moulage, forgeage, laminage, emboutissage, extrusion, pliage, impression 3D=fabrication additive, thermoformage, frittage
usinage: tournage, fraisage, perçage, alésage, rectification, taraudage
assemblage: soudage=soudure, collage, vissage, rivetage, brasage, boulonnage
traitement thermique: trempe, recuit, revenu, cémentation
(organe de fixation): vis, écrou, clou, rivet, rondelle, goupille
outil: marteau, tournevis, scie, pince, lime, perceuse, rabot, hache
(élément d'un bâtiment): fondation, mur, poutre, poteau, dalle, charpente, toiture, cloison
(ouvrage de génie civil): pont, tunnel, barrage, canal, digue, écluse, route, aqueduc
pont: pont à poutres, pont en arc, pont suspendu, pont à haubans
(partie d'un pont): tablier, pile, culée, pylône, hauban
composant électronique: résistance, condensateur, diode, transistor, bobine, circuit intégré, relais, tube à vide
(borne d'un transistor): base, émetteur, collecteur, grille, drain, source
(élément d'un système automatisé): capteur, actionneur, microcontrôleur, préactionneur, effecteur
(chaîne fonctionnelle): chaîne d'énergie, chaîne d'information
actionneur: moteur, vérin, électroaimant, électrovanne, résistance chauffante
(dispositif de protection électrique): fusible, disjoncteur, prise de terre, paratonnerre
signal: signal analogique, signal numérique
modulation: modulation d'amplitude=AM, modulation de fréquence=FM, modulation de phase
(support de transmission): fibre optique, câble coaxial, paire torsadée, onde radio
(moyen de télécommunication): télégraphe, téléphone, radio, télévision, Internet, télécopieur=fax
(source d'éclairage): lampe à incandescence, lampe halogène, tube fluorescent, LED=DEL=diode électroluminescente, bougie
(appareil ménager): réfrigérateur, lave-linge=machine à laver, lave-vaisselle, four, aspirateur, chauffe-eau
(invention ancienne): imprimerie, boussole, poudre à canon, papier, roue, moulin, horloge, machine à vapeur, métier à tisser
(instrument de navigation): boussole, astrolabe, sextant, portulan, chronomètre, radar, sonar
mode de transport: transport routier, transport ferroviaire, transport maritime, transport aérien, transport fluvial
moyen de transport: voiture=automobile, train, avion, bateau=navire, vélo=bicyclette, autobus=bus, tramway, métro, camion, moto
navire: porte-conteneurs, pétrolier, paquebot, vraquier, méthanier, ferry=traversier, chalutier, porte-avions
(navire ancien): caravelle, galion, galère, drakkar, trière, caraque, frégate
aéronef: avion, hélicoptère, dirigeable, montgolfière, planeur, drone
(partie d'un avion): fuselage, aile, empennage, train d'atterrissage, cockpit, réacteur
(partie d'un navire): coque, proue, poupe, quille, mât, gouvernail
(infrastructure de transport): autoroute, voie ferrée=chemin de fer, port, aéroport, canal, gare, oléoduc, gazoduc
industrie: sidérurgie, industrie textile=textile, industrie automobile, industrie chimique, aéronautique, agroalimentaire=industrie agroalimentaire, industrie pharmaceutique, construction navale, électronique
(lieu de production): atelier, manufacture, usine, mine, carrière, chantier, ferme, raffinerie
(installation sidérurgique): haut fourneau=haut-fourneau, convertisseur, laminoir, cokerie, four électrique
(cycle de vie d'un objet): extraction, fabrication, transport, utilisation, fin de vie
(fonction d'un objet technique): fonction d'usage, fonction d'estime, fonction technique
maintenance: maintenance préventive, maintenance corrective
(activité primaire): agriculture, élevage, pêche, sylviculture, aquaculture, extraction minière
agriculture: agriculture intensive, agriculture extensive
agriculture: agriculture vivrière, agriculture commerciale
agriculture: agriculture biologique, agriculture conventionnelle, agriculture raisonnée
(système de culture): monoculture, polyculture, agroforesterie, culture sur brûlis
(filière agricole): céréaliculture, viticulture, maraîchage, arboriculture, horticulture, apiculture, riziculture, élevage
céréale: blé=froment, riz, maïs, orge, avoine, seigle, mil=millet, sorgho
(culture commerciale): café, cacao, thé, coton, canne à sucre, tabac, hévéa, palmier à huile, banane, soja
oléagineux: colza, tournesol, soja, arachide, olivier, sésame
légumineuse: haricot, pois, lentille, fève, pois chiche, luzerne, trèfle, soja
(plante à tubercule ou racine): pomme de terre, manioc, igname, patate douce, betterave, carotte
fruit: pomme, poire, raisin, orange, banane, pêche, cerise, citron, fraise, olive
épice: poivre, cannelle, muscade, clou de girofle, gingembre, safran, vanille
bétail: bovin, ovin, caprin, porcin, équidé
animal domestique: vache, mouton, chèvre, porc=cochon, cheval, âne, poule, chien, chat, chameau
(travail agricole): labour, semis=semailles, irrigation, désherbage, récolte, fertilisation, drainage, défrichement
(outil agricole): charrue, araire, houe, faucille, faux, herse, tracteur, moissonneuse-batteuse, semoir
intrant: engrais, pesticide=produit phytosanitaire, semence
pesticide: herbicide, insecticide, fongicide, rodenticide
engrais organique: fumier, lisier, compost, guano
(mode de faire-valoir): fermage, métayage, faire-valoir direct
(traitement de l'eau): dégrillage, floculation, décantation, filtration, désinfection, dessalement
(hydrocarbure non conventionnel): gaz de schiste, pétrole de schiste, sables bitumineux, gaz de houille
(étape de la filière pétrolière): prospection=exploration, forage, extraction, transport, raffinage, distribution
(étape du cycle du combustible nucléaire): extraction, conversion, enrichissement, retraitement, stockage
énergie solaire: solaire photovoltaïque=photovoltaïque, solaire thermique, solaire thermodynamique
turbine hydraulique: turbine Pelton, turbine Francis, turbine Kaplan
(niveau de tension): basse tension, moyenne tension, haute tension, très haute tension
(appareil de chauffage): chaudière, pompe à chaleur, poêle, radiateur, cheminée, plancher chauffant
(machine à fluide): pompe, compresseur, ventilateur, turbine, vérin
(moteur d'aéronef): turboréacteur, turbopropulseur, statoréacteur, moteur-fusée, moteur à pistons
(mouvement d'un véhicule): roulis, tangage, lacet
(gouverne): aileron, gouverne de profondeur, gouverne de direction, volet
(partie d'une fusée): étage, coiffe, tuyère, réservoir, propulseur d'appoint
lanceur: Ariane, Saturn V, Soyouz, Falcon 9, Vega, Longue Marche
(pièce d'un vélo): cadre, guidon, pédalier, dérailleur, selle, fourche, jante, pignon
(matériel ferroviaire): locomotive, wagon, rail, traverse, caténaire, aiguillage, bogie
(pièce mécanique): arbre, roulement, palier, ressort, clavette, joint, pignon, poulie
(fonction mécanique): liaison, guidage, étanchéité, lubrification
frein: frein à disque, frein à tambour, frein à patins
(dégradation d'un matériau): corrosion, usure, fatigue, fluage, flambage, fissuration
(essai de matériau): essai de traction, essai de dureté, essai de résilience, essai de fatigue, essai de flexion
métal: métal ferreux, métal non ferreux
(dérivé du bois): contreplaqué, aggloméré, lamellé-collé, MDF, papier, carton
céramique: faïence, porcelaine, grès, terre cuite
(constituant d'un composite): matrice, renfort
béton: béton armé, béton précontraint, béton cellulaire, béton fibré
liant: ciment, chaux, plâtre, bitume
(métier du bâtiment): maçon, charpentier, couvreur, plombier, électricien, menuisier, plâtrier, architecte
(métier artisanal): forgeron, potier, tisserand, tanneur, meunier, orfèvre, cordonnier, tonnelier, verrier
(engin de chantier): grue, pelleteuse, bulldozer, bétonnière, tunnelier, compacteur
machine-outil: tour, fraiseuse, perceuse, rectifieuse, presse, découpeuse laser
(instrument de métrologie): pied à coulisse, micromètre, comparateur, réglet, niveau, rapporteur
(dessin technique): croquis, schéma de principe, dessin d'ensemble, dessin de définition, vue éclatée
vue: vue de face, vue de dessus, vue de droite, vue de gauche, vue en coupe
(étape d'un projet technique): analyse du besoin, cahier des charges, conception, prototypage, validation, industrialisation
(outil de gestion de projet): diagramme de Gantt, PERT, diagramme d'Ishikawa, diagramme de Pareto, AMDEC
(fonction de la chaîne d'énergie): alimentation, distribution, conversion, transmission
(partie d'un automatisme): partie commande, partie opérative, pupitre
(mode de commande): boucle ouverte, boucle fermée
(performance d'un asservissement): stabilité, précision, rapidité, amortissement
(élément d'un Grafcet): étape, transition, action, réceptivité
capteur: thermistance, photorésistance, thermocouple, accéléromètre, gyroscope, jauge de contrainte, photodiode, codeur
transistor: transistor bipolaire, transistor à effet de champ
(fonction électronique): amplification, filtrage, redressement, modulation, commutation, régulation
écran: tube cathodique, écran à cristaux liquides=LCD, écran à plasma, OLED
(support sonore): cylindre, disque vinyle=microsillon, cassette, disque compact=CD
(partie d'un appareil photo): objectif, diaphragme, obturateur, capteur, viseur
(procédé d'impression): typographie, offset, héliogravure, sérigraphie, jet d'encre, flexographie
(mode de production): production unitaire, production en série, production en continu, production par lots
mine: mine à ciel ouvert, mine souterraine
(amendement du sol): chaux, marne, compost, tourbe
(élément fertilisant): azote, phosphore, potassium, soufre, magnésium
irrigation: irrigation gravitaire, aspersion, goutte-à-goutte
(pratique agronomique): jachère, assolement, rotation des cultures, semis direct, paillage, lutte biologique
élevage: élevage intensif, élevage extensif, élevage nomade
(bâtiment agricole): étable, écurie, bergerie, porcherie, grange, silo, serre, poulailler
(aliment du bétail): foin, ensilage, tourteau, paille, herbe
race bovine: charolaise, limousine, normande, holstein, montbéliarde, salers
(ennemi des cultures): mildiou, oïdium, phylloxéra, doryphore, pyrale, rouille, puceron
légume: tomate, carotte, chou, oignon, poireau, laitue, courgette, épinard, navet, aubergine
boisson: vin, bière, cidre, café, thé, jus de fruits, lait
(étape de la vinification): vendange, foulage, pressurage, fermentation, élevage, embouteillage
(engin de pêche): chalut, senne, palangre, filet maillant, casier, drague
aquaculture: pisciculture, ostréiculture, mytiliculture, algoculture
(signe de qualité): AOC=AOP=appellation d'origine contrôlée, IGP, Label rouge, label AB
(machine textile ancienne): navette volante, spinning jenny, mule-jenny, water frame, métier Jacquard, rouet
moulin: moulin à eau, moulin à vent, moulin à marée, moulin à bras
(procédé sidérurgique): puddlage, procédé Bessemer, procédé Thomas, procédé Martin, coulée continue
(défaut électrique): court-circuit, surcharge, surtension, fuite de courant
soudage: soudage à l'arc, soudage au chalumeau, soudage par points, soudage laser, soudage par friction
moulage: moulage en sable, moulage en coquille, moulage à la cire perdue, moulage par injection, rotomoulage
(protection d'une idée technique): brevet, secret de fabrication, dessin et modèle, marque
(génération de téléphonie mobile): 2G=GSM, 3G=UMTS, 4G=LTE, 5G
(partie d'un satellite): plateforme, charge utile, panneau solaire, antenne, propulseur
(branche du génie): génie civil, génie mécanique, génie électrique, génie chimique=génie des procédés, génie industriel, génie biomédical
source d'énergie: charbon, pétrole, gaz naturel, uranium, bois, vent, soleil, géothermie, énergie hydraulique
matériau: bois, acier, béton, verre, plastique, pierre, brique, aluminium, cuivre, caoutchouc, céramique, papier, cuir, textile
(pièce de machine): roue, axe, engrenage, piston, ressort, courroie, soupape, bielle, hélice, roulement, levier, cylindre, frein, câble, robinet
machine: moteur, pompe, turbine, compresseur, alternateur, presse, grue, métier à tisser, robot, éolienne
véhicule: automobile=voiture, camion, train, avion, navire=bateau, vélo=bicyclette, moto, autobus, tramway, hélicoptère, fusée
invention: imprimerie, machine à vapeur, téléphone, télégraphe, radio, télévision, ordinateur, automobile, avion, photographie, boussole, poudre à canon, transistor, laser
infrastructure: route, voie ferrée, pont, tunnel, canal, port, aéroport, barrage, oléoduc, réseau électrique, égout
(étape industrielle): conception, extraction, fabrication, assemblage, contrôle, emballage, stockage, transport, commercialisation, réparation, recyclage
(qualité d'un produit): solidité=robustesse, légèreté, précision, fiabilité, rendement, autonomie, durée de vie, coût, confort, sécurité
(incident technique): panne, fuite, fissure, explosion, incendie, surchauffe, corrosion, usure, court-circuit, collision
(plante cultivée): blé, maïs, riz, orge, pomme de terre, vigne, olivier, coton, soja, betterave, canne à sucre, café, cacao, tabac, tournesol
(bâtiment productif): usine, atelier, entrepôt, abattoir, raffinerie, ferme, laboratoire, centrale, chantier naval, moulin
(industrie): métallurgie, textile, chimie, agroalimentaire, électronique, aéronautique, automobile, armement, pharmacie
métallurgie: sidérurgie
(travailleur rural): agriculteur=cultivateur, éleveur, pêcheur, chasseur, bûcheron, vigneron
éleveur: berger
(partie d'une maison): toit, mur, plafond, plancher, escalier, porte, fenêtre, fondation, cheminée, cave
(phase d'un vol): décollage, montée, croisière, descente, atterrissage
(personne à bord): pilote, passager, mécanicien, navigateur, commandant
(matériel de guerre): fusil, canon, bombe, missile, char, mine, torpille, grenade, mitrailleuse
(représentation d'un projet): maquette, prototype, plan, schéma, simulation
(opération sur un matériau): découpe, perçage, pliage, soudage, moulage, forgeage, laminage, polissage, collage, peinture, extrusion, tournage, fraisage
(usage de l'énergie): chauffage, éclairage, transport, cuisson, climatisation, industrie, réfrigération
(installation de production électrique): centrale nucléaire, centrale à charbon, barrage, éolienne, panneau solaire, centrale à gaz, usine marémotrice, centrale géothermique
(force motrice): vapeur, électricité, vent, eau, traction animale, air comprimé, force humaine
(élément d'un circuit électronique): résistance, condensateur, bobine, diode, transistor, potentiomètre, relais, fusible, interrupteur, microcontrôleur, amplificateur opérationnel
(caractéristique d'une machine): puissance, rendement, couple, vitesse, masse, consommation, bruit, encombrement
(organe d'un robot): capteur, actionneur, effecteur, contrôleur, batterie, châssis, bras
(pratique de l'agriculture): labour, semis, irrigation, fertilisation, désherbage, taille, greffe, récolte, jachère, rotation des cultures
(pratique de l'élevage): sélection, insémination, sevrage, engraissement, traite, tonte, transhumance, abattage, vaccination
(devenir d'un déchet): recyclage, incinération, mise en décharge=enfouissement, compostage, méthanisation, réemploi
(évolution de l'industrie): mécanisation, électrification, standardisation, miniaturisation, informatisation, robotisation, délocalisation
(ouvrage hydraulique): barrage, digue, écluse, canal, aqueduc, puits, citerne, fontaine, château d'eau
(objet du quotidien): montre, lampe, lunettes, stylo, bouteille, clé, miroir, aiguille, ciseaux
`;
