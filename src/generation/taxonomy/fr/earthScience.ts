import type { SubjectTaxonomy } from '../Taxonomy';

export const EARTH_SCIENCE: SubjectTaxonomy = `
(enveloppe terrestre): atmosphère, hydrosphère, lithosphère, biosphère, cryosphère
(couche de la Terre): croûte=croûte terrestre=écorce terrestre, manteau, noyau
(couche profonde): manteau supérieur, manteau inférieur, noyau externe, noyau interne=graine
(couche mécanique): lithosphère, asthénosphère
croûte: croûte océanique, croûte continentale
lithosphère: lithosphère océanique, lithosphère continentale
discontinuité: Moho=discontinuité de Mohorovičić, discontinuité de Gutenberg, discontinuité de Lehmann
roche: roche magmatique=roche ignée, roche sédimentaire, roche métamorphique
roche magmatique: roche volcanique=roche extrusive, roche plutonique=roche intrusive
roche volcanique: basalte, andésite, rhyolite, obsidienne, trachyte, pierre ponce, dacite
roche plutonique: granite=granit, gabbro, diorite, granodiorite, syénite
roche sédimentaire: calcaire, grès, argile, marne, conglomérat, gypse, dolomie, sel gemme, houille
roche métamorphique: gneiss, schiste, marbre, ardoise, quartzite, éclogite, amphibolite, migmatite
roche: granite, basalte, calcaire, grès, schiste, gneiss, gabbro, péridotite, argile, marbre, andésite
(texture d'une roche): texture grenue, texture microlitique, texture vitreuse
minéral: quartz, feldspath, mica, olivine, pyroxène, amphibole, calcite, grenat, pyrite, talc, halite, magnétite, zircon
(famille de minéraux): silicate, carbonate, oxyde, sulfure, sulfate, halogénure, phosphate
(propriété d'un minéral): dureté, éclat, clivage, couleur, densité, magnétisme
gemme=pierre précieuse: diamant, rubis, saphir, émeraude, topaze, améthyste
minerai: bauxite, hématite, galène, chalcopyrite, cassitérite, pechblende
sédiment: argile, limon, sable, gravier, galet
(étape du cycle sédimentaire): altération, érosion, transport, sédimentation=dépôt, diagenèse
(processus géologique): magmatisme, métamorphisme, érosion, sédimentation, orogenèse, subsidence
(agent d'érosion): eau, vent, glace, gel, gravité
(processus d'altération): hydrolyse, dissolution, oxydation, gélifraction=cryoclastie, thermoclastie
métamorphisme: métamorphisme de contact, métamorphisme régional, métamorphisme hydrothermal
(processus magmatique): fusion partielle, cristallisation fractionnée, contamination
(mouvement des plaques): divergence, convergence, coulissage=coulissement
(phénomène tectonique): subduction, collision, accrétion, obduction, rifting
(structure tectonique): dorsale=dorsale océanique, fosse océanique, rift, faille transformante, point chaud, arc insulaire, chaîne de montagnes, prisme d'accrétion
marge continentale: marge passive, marge active
plaque tectonique=plaque lithosphérique: plaque pacifique, plaque eurasienne=plaque eurasiatique, plaque africaine, plaque nord-américaine, plaque sud-américaine, plaque de Nazca, plaque antarctique, plaque indienne
faille: faille normale, faille inverse, décrochement=faille décrochante
pli: anticlinal, synclinal
(compartiment faillé): horst, graben=fossé d'effondrement
paléocontinent: Pangée, Gondwana, Laurasie, Rodinia, Laurentia
orogenèse: orogenèse alpine, orogenèse hercynienne=orogenèse varisque, orogenèse calédonienne
(lieu d'un séisme): foyer=hypocentre, épicentre
(mesure d'un séisme): magnitude, intensité
onde sismique: onde P, onde S, onde de surface
(échelle de mesure): échelle de Richter, échelle de Mercalli, échelle de Beaufort, échelle de Mohs, échelle de Saffir-Simpson, échelle de Fujita
(partie d'un volcan): cratère, cheminée, chambre magmatique=réservoir magmatique, cône, dôme, caldeira
éruption: éruption effusive, éruption explosive
volcan: volcan bouclier, stratovolcan, cône de scories, maar
(produit volcanique): lave, cendre, bombe volcanique, lapilli, nuée ardente, gaz volcanique, lahar
volcan: Etna, Vésuve, Stromboli, piton de la Fournaise, montagne Pelée, Soufrière, Krakatoa, Pinatubo, mont Saint Helens, Kilauea, mont Fuji
catastrophe naturelle: séisme=tremblement de terre, tsunami=raz-de-marée, éruption volcanique, inondation, sécheresse, cyclone=ouragan=typhon, glissement de terrain, avalanche, incendie de forêt=feu de forêt, canicule, tornade
(notion de gestion des risques): aléa, enjeu, vulnérabilité, résilience
risque: risque naturel, risque technologique, risque sanitaire
(division des temps géologiques): éon, ère, période, époque, étage
éon: Hadéen, Archéen, Protérozoïque, Phanérozoïque
(grande ère géologique): Précambrien, Paléozoïque=ère primaire, Mésozoïque=ère secondaire, Cénozoïque
période géologique: Cambrien, Ordovicien, Silurien, Dévonien, Carbonifère, Permien, Trias, Jurassique, Crétacé, Paléogène, Néogène, Quaternaire
époque géologique: Paléocène, Éocène, Oligocène, Miocène, Pliocène, Pléistocène, Holocène
glaciation: Günz, Mindel, Riss, Würm
datation: datation relative, datation absolue
(principe de stratigraphie): principe de superposition, principe de continuité, principe de recoupement, principe d'inclusion, principe d'identité paléontologique
fossile: ammonite, trilobite, bélemnite, foraminifère, stromatolithe, rudiste
(variation du rivage): transgression, régression
(couche de l'atmosphère): troposphère, stratosphère, mésosphère, thermosphère, exosphère
(limite atmosphérique): tropopause, stratopause, mésopause
(paramètre météorologique): température, pression atmosphérique, humidité, précipitations, vent, ensoleillement, nébulosité
précipitations=précipitation: pluie, neige, grêle, bruine, grésil
(phénomène de condensation): brouillard, rosée, givre, nuage
nuage: cirrus, cumulus, stratus, cumulonimbus, nimbostratus, altostratus, altocumulus, stratocumulus
(centre d'action): anticyclone, dépression
front: front chaud, front froid, front occlus
vent: alizé, mousson, mistral, tramontane, sirocco, foehn=fœhn, harmattan, bise, courant-jet=jet-stream
(cellule de circulation): cellule de Hadley, cellule de Ferrel, cellule polaire, cellule de Walker
(instrument météorologique): thermomètre, baromètre, pluviomètre, anémomètre, hygromètre, girouette
climat: climat équatorial, climat tropical, climat désertique=climat aride, climat méditerranéen, climat océanique, climat continental, climat polaire, climat montagnard, climat subarctique
zone climatique: zone chaude=zone intertropicale, zone tempérée, zone froide=zone polaire
saison: printemps, été, automne, hiver
saison: saison sèche, saison des pluies=saison humide
(facteur du climat): latitude, altitude, continentalité, relief, courant marin
(paramètre orbital): excentricité, obliquité, précession
(épisode climatique): période glaciaire=glaciation, période interglaciaire, petit âge glaciaire, optimum climatique
(oscillation climatique): El Niño, La Niña, oscillation nord-atlantique
rétroaction: rétroaction positive, rétroaction négative
gaz à effet de serre=GES: dioxyde de carbone=CO2=gaz carbonique, méthane=CH4, protoxyde d'azote=oxyde nitreux=N2O, vapeur d'eau, ozone, chlorofluorocarbure=CFC
(réponse au changement climatique): atténuation, adaptation, géo-ingénierie
(étape du cycle de l'eau): évaporation, condensation, précipitations, ruissellement, infiltration, transpiration
(réservoir d'eau): océan, glacier, nappe phréatique, lac, cours d'eau, atmosphère
eau: eau douce, eau salée, eau saumâtre
(masse de glace): banquise, calotte glaciaire=calotte polaire=inlandsis, iceberg, glacier de montagne, pergélisol=permafrost
(forme glaciaire): moraine, cirque, fjord, drumlin, esker, verrou, auge glaciaire
(forme karstique): doline, lapiaz, aven=gouffre, grotte, poljé, résurgence
concrétion: stalactite, stalagmite
(relief sous-marin): plateau continental, talus continental, plaine abyssale, dorsale, fosse océanique, mont sous-marin
(mouvement de la mer): marée, houle, courant marin, upwelling
courant marin: Gulf Stream, courant du Labrador, courant de Humboldt, Kuroshio, courant de Benguela, courant des Canaries
(état de la marée): marée haute=pleine mer, marée basse=basse mer
(niveau d'un cours d'eau): crue, étiage
(couche du sol): litière, humus, horizon minéral, roche mère=roche-mère
sol: podzol, tchernoziom, sol brun, latérite, rendzine
(problème environnemental): réchauffement climatique=changement climatique=dérèglement climatique, déforestation, désertification, pollution, surpêche, acidification des océans, érosion des sols, artificialisation des sols
pollution: pollution atmosphérique=pollution de l'air, pollution de l'eau, pollution des sols, pollution sonore, pollution lumineuse
polluant: particules fines, oxyde d'azote, dioxyde de soufre, monoxyde de carbone, pesticide, nitrate, métal lourd, microplastique, dioxine
(effet de la pollution): pluie acide, smog, eutrophisation, marée noire, bioaccumulation
ressource naturelle: ressource renouvelable, ressource non renouvelable
(traitement des déchets): recyclage, incinération, compostage, enfouissement=mise en décharge, méthanisation, réemploi
(accord sur l'environnement): protocole de Kyoto, accord de Paris, protocole de Montréal, convention de Ramsar, Convention sur la diversité biologique, Agenda 21
(catastrophe industrielle): Tchernobyl, Fukushima, Bhopal, Seveso, Three Mile Island, AZF
(science de la Terre): géologie, météorologie, climatologie, océanographie, sismologie, volcanologie, hydrologie, paléontologie, minéralogie, pédologie, géomorphologie, glaciologie
feldspath: orthose, plagioclase, microcline
mica: biotite, muscovite
(minéral du métamorphisme): glaucophane, jadéite, chlorite, actinote, andalousite, sillimanite, disthène, staurotide, coésite, serpentine
(minéral argileux): kaolinite, illite, smectite, vermiculite
faciès métamorphique: schiste vert, schiste bleu, amphibolite, granulite, éclogite
roche sédimentaire: roche détritique, roche carbonatée, évaporite, roche carbonée, roche siliceuse
(roche d'un gisement pétrolier): roche mère, roche réservoir=roche magasin, roche couverture
(corps intrusif): batholite, dyke, sill, laccolite, neck
magma: magma basaltique, magma andésitique, magma rhyolitique=magma granitique
(type d'éruption): éruption hawaïenne, éruption strombolienne, éruption vulcanienne, éruption péléenne, éruption plinienne
(manifestation hydrothermale): geyser, fumerolle, source chaude, solfatare, fumeur noir
(courbe d'un diagramme pression-température): géotherme, solidus, liquidus
(structure d'une roche): stratification, schistosité, foliation, linéation, diaclase
(structure de compression): pli, faille inverse, chevauchement, nappe de charriage
(théorie géologique): dérive des continents, tectonique des plaques, actualisme=uniformitarisme, catastrophisme, neptunisme, plutonisme
(océan disparu): Téthys, Panthalassa, Iapétus, océan Rhéique
(méthode géophysique): sismique réflexion, tomographie sismique, gravimétrie, paléomagnétisme, altimétrie
(instrument du géologue): sismographe=sismomètre, magnétomètre, gravimètre, inclinomètre, microscope polarisant
(méthode de datation): carbone 14=radiocarbone, potassium-argon, uranium-plomb, rubidium-strontium, dendrochronologie, thermoluminescence
(archive du climat): carotte de glace, pollen, cerne, sédiment marin, corail, spéléothème
(étage du Jurassique ou du Crétacé): Toarcien, Bajocien, Bathonien, Oxfordien, Kimméridgien, Aptien, Albien, Cénomanien, Turonien, Maastrichtien
(crise biologique): crise Crétacé-Paléocène=crise Crétacé-Tertiaire, crise Permien-Trias, crise Trias-Jurassique, extinction du Dévonien, extinction de l'Ordovicien
(dépôt superficiel): alluvions, colluvions, lœss, till, éboulis
(mouvement de terrain): glissement, éboulement, coulée de boue, effondrement, solifluxion, reptation
(forme fluviale): méandre, terrasse alluviale, cône de déjection, gorge=canyon, plaine alluviale, bras mort, cascade
(forme désertique): erg, reg, hamada, oued, oasis, chott, inselberg
(forme d'accumulation littorale): plage, dune, tombolo, flèche littorale, cordon littoral, vasière
récif corallien: récif frangeant, récif barrière, atoll
(relief structural): cuesta, butte-témoin, cluse, combe, crêt, val
(lit d'un cours d'eau): lit mineur, lit majeur
(régime d'un cours d'eau): régime pluvial, régime nival, régime glaciaire
nappe: nappe libre, nappe captive, nappe perchée
(propriété d'un sol): porosité, perméabilité, texture, structure, fertilité, acidité
(dégradation des sols): érosion, salinisation, tassement, acidification, lessivage, imperméabilisation
(paramètre de l'eau): salinité, turbidité, dureté, température, oxygène dissous, pH
(couche de transition océanique): thermocline, halocline, pycnocline
(zone océanique): zone littorale, zone néritique, zone bathyale, zone abyssale, zone hadale
marée: vive-eau=marée de vive-eau, morte-eau=marée de morte-eau
(ligne d'égale valeur): isobare, isotherme, isohyète, courbe de niveau, isobathe
masse d'air: air polaire, air tropical, air arctique, air équatorial
brise: brise de mer, brise de terre, brise de vallée, brise de montagne
(phénomène lumineux du ciel): arc-en-ciel, aurore polaire=aurore boréale, halo, mirage, éclair
(intempérie): orage, tempête, blizzard, tornade, verglas, vague de froid, canicule
(terme du bilan radiatif): albédo, effet de serre, rayonnement solaire, rayonnement infrarouge, évapotranspiration
(rôle dans le cycle du carbone): puits de carbone, source de carbone
(effet du réchauffement): élévation du niveau de la mer, fonte des glaciers, dégel du pergélisol, blanchissement des coraux, sécheresse, submersion marine
empreinte: empreinte carbone, empreinte écologique, empreinte eau
(instrument de politique climatique): taxe carbone, marché du carbone=marché de quotas, réglementation, subvention
(principe du droit de l'environnement): principe de précaution, principe de prévention, principe pollueur-payeur, principe de participation
(organisme environnemental): GIEC, IPBES, PNUE, UICN, ADEME, Organisation météorologique mondiale=OMM
déchet: déchet ménager=ordures ménagères, déchet industriel, déchet agricole, déchet radioactif, déchet électronique
(processus de fossilisation): minéralisation, moulage, carbonisation, inclusion dans l'ambre, congélation
(milieu de sédimentation): milieu fluviatile, milieu lacustre, milieu deltaïque, milieu lagunaire, milieu marin profond, milieu éolien
(figure sédimentaire): stratification entrecroisée, granoclassement, ride de courant, fente de dessiccation, bioturbation
(mode de transport des particules): suspension, saltation, roulement, dissolution
(étape de la diagenèse): compaction, cimentation, recristallisation, déshydratation
(ensemble d'une ophiolite): basalte en coussins=pillow lava, complexe filonien, gabbro, péridotite, radiolarite
dorsale: dorsale lente, dorsale rapide
(grand domaine continental): craton, bassin sédimentaire, chaîne de collision, marge passive
(séisme d'une séquence): précurseur, choc principal, réplique
(faille célèbre): faille de San Andreas, faille nord-anatolienne, faille du Levant, faille alpine
fosse océanique: fosse des Mariannes, fosse des Tonga, fosse du Japon, fosse de Porto Rico, fosse du Pérou-Chili
(étape de la gestion des risques): prévision, prévention, protection, alerte, secours, reconstruction
(ouvrage de défense du littoral): digue, épi, brise-lames, enrochement
(partie d'un glacier): névé, langue glaciaire, front, crevasse, sérac, rimaye
météorite: chondrite, achondrite, sidérite, pallasite
(processus de la Terre): érosion, sédimentation, volcanisme, métamorphisme, subduction, plissement, glaciation, surrection=soulèvement, subsidence, altération, accrétion, fusion partielle, cristallisation
(phénomène naturel dangereux): séisme=tremblement de terre, éruption, tsunami, inondation, sécheresse, cyclone, avalanche, glissement de terrain, incendie, canicule, tornade
(phénomène météorologique): pluie, neige, grêle, vent, brouillard, orage, gel, rosée, canicule, verglas
(manifestation de l'orage): éclair=foudre, tonnerre, rafale, averse
roche: granite, basalte, calcaire, grès, argile, schiste, gneiss, marbre, gabbro, andésite, péridotite, silex, marne, gypse
(matériau naturel): sable, gravier, argile, limon, boue, galet, cendre, lave, glace, humus, tourbe
(objet géologique): faille, pli, volcan, dorsale, fosse, rift, bassin sédimentaire, pluton, moraine, filon, craton
(donnée du climat): température, pluviométrie=pluviosité, humidité, ensoleillement, pression atmosphérique, amplitude thermique, nébulosité, enneigement, vitesse du vent
(composante d'un milieu physique): relief=topographie, climat, sol, végétation, hydrographie, faune, géologie
(atteinte à l'environnement): déforestation, désertification, pollution, surpêche, réchauffement climatique, érosion des sols, acidification, artificialisation, perte de biodiversité
(gaz de l'atmosphère): azote, oxygène, argon, dioxyde de carbone, vapeur d'eau, méthane, ozone, protoxyde d'azote, dioxyde de soufre
(ressource du sous-sol): pétrole, gaz naturel, charbon, fer, cuivre, or, uranium, bauxite, sel, phosphate, diamant, lithium
(mesure d'un relief ou d'un cours d'eau): altitude, profondeur, pente, superficie, longueur, largeur, débit, épaisseur
(rejet volcanique): coulée de lave=coulée, cendre, bombe volcanique, nuée ardente, lapilli, fumerolle, lahar
(période de la Terre): Cambrien, Ordovicien, Silurien, Dévonien, Carbonifère, Permien, Trias, Jurassique, Crétacé, Tertiaire=ère tertiaire, Quaternaire
pierre précieuse=gemme: diamant, rubis, saphir, émeraude
(source d'émissions): transport, industrie, agriculture, chauffage, déforestation, production d'électricité, déchets
(mouvement de l'eau): vague, marée, courant, crue, ruissellement, infiltration, remontée d'eau
(zone du globe): pôle, tropiques, équateur, moyennes latitudes
parc national: parc de Yellowstone=Yellowstone, Yosemite, Grand Canyon
minéral: quartz, feldspath, mica, calcite, olivine, pyroxène, amphibole, grenat, pyrite, halite, magnétite, talc
(facteur d'une transformation des roches): pression, température, eau, temps, composition chimique, contrainte
(masse d'eau): océan, mer, lac, fleuve, nappe phréatique, glacier, lagune, étang, source
(indice géologique): fossile, strate, anomalie magnétique, onde sismique, carotte de glace, cerne, cratère, strie glaciaire
(cause de variation du climat): activité solaire, volcanisme, gaz à effet de serre, cycles de Milankovitch, albédo, aérosol, circulation océanique, dérive des continents
(conséquence du réchauffement): élévation du niveau de la mer, fonte des glaces, sécheresse, canicule, blanchissement des coraux, dégel du pergélisol, migration des espèces
(réservoir de carbone): atmosphère, océan, sol, forêt, roche calcaire, combustible fossile, pergélisol
polluant: particules fines, ozone, oxyde d'azote, dioxyde de soufre, nitrate, pesticide, plastique, métal lourd, hydrocarbure, CFC
(signe de l'activité volcanique): geyser, fumerolle, source chaude, mare de boue, séisme, déformation du sol
(travail de terrain): forage, cartographie, échantillonnage, sondage sismique, datation, télédétection, prospection
(milieu touché par la pollution): air, eau douce, sol, océan, sédiment
(pilier du développement durable): économie, société, environnement
(mouvement vertical ou horizontal du sol): surrection, subsidence, rebond isostatique, coulissage, chevauchement, effondrement
(partie d'un édifice volcanique): cratère, caldeira, cheminée, chambre magmatique, flanc, dôme, fissure
`;
