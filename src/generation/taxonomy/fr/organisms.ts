import type { SubjectTaxonomy } from '../Taxonomy';

export const ORGANISMS: SubjectTaxonomy = `
être vivant=organisme: animal, végétal=plante, champignon=mycète, bactérie, protiste, archée
(domaine du vivant): bactérie, archée, eucaryote
rang taxonomique: règne, embranchement=phylum, classe, ordre, famille, genre, espèce
animal: vertébré, invertébré
vertébré: mammifère, oiseau, reptile, amphibien=batracien, poisson
invertébré: arthropode, mollusque, annélide, échinoderme, cnidaire, éponge=spongiaire, nématode, plathelminthe=ver plat
arthropode: insecte, arachnide, crustacé, myriapode, trilobite
mollusque: gastéropode, bivalve, céphalopode
mollusque: escargot, limace, moule, huître, pieuvre=poulpe, calmar, seiche
crustacé: crabe, crevette, homard, écrevisse, cloporte, daphnie, krill
arachnide: araignée, scorpion, acarien
cnidaire: méduse, corail, anémone de mer, hydre
insecte: coléoptère, lépidoptère, diptère, hyménoptère, orthoptère, hémiptère, odonate
insecte: abeille, fourmi, guêpe, papillon, mouche, moustique, criquet, coccinelle, puceron, termite, libellule
mammifère: primate, rongeur, cétacé, marsupial, ongulé, chiroptère=chauve-souris, monotrème, félin=félidé, canidé
mammifère: loup, renard, ours, lynx, cerf, sanglier, lapin, éléphant, girafe, lion, tigre, castor, caribou=renne, phoque
primate: chimpanzé, gorille, orang-outan, bonobo, gibbon, macaque, babouin, lémurien
cétacé: baleine, dauphin, orque, cachalot, béluga
rongeur: souris, rat, écureuil, castor, marmotte, campagnol, hamster
oiseau: aigle, faucon, chouette, pinson, mésange, pigeon, corbeau, canard, autruche, manchot, hirondelle, poule
reptile: serpent, lézard, tortue, crocodile, dinosaure
amphibien: grenouille, crapaud, salamandre, triton
poisson: requin, raie, saumon, truite, thon, morue=cabillaud, sardine, hareng, anguille, carpe, brochet
dinosaure: tyrannosaure, diplodocus, tricératops, stégosaure, vélociraptor
(animal selon son régime): herbivore=phytophage, carnivore, omnivore, détritivore
(animal selon sa reproduction): ovipare, vivipare, ovovivipare
(animal selon sa température): endotherme=homéotherme, ectotherme=poïkilotherme
(stade de développement animal): œuf, larve, nymphe=chrysalide, imago=adulte
(partie du corps d'un insecte): tête, thorax, abdomen, antenne, aile, patte, mandibule
(revêtement du corps): poil, plume, écaille, carapace, coquille, cuticule
(organe respiratoire): poumon, branchie, trachée, peau
(mode de locomotion): marche, course, saut, vol, nage, reptation
(adaptation saisonnière): hibernation, migration, estivation, dormance, mue
végétal: angiosperme=plante à fleurs, gymnosperme, ptéridophyte=fougère, bryophyte=mousse, algue
angiosperme: monocotylédone, dicotylédone
algue: algue verte, algue rouge, algue brune, diatomée
(famille de plantes): graminée=poacée, légumineuse=fabacée, rosacée, astéracée, solanacée, brassicacée=crucifère, orchidée
arbre: feuillu, conifère=résineux
feuillu: chêne, hêtre, érable, bouleau, châtaignier, peuplier, frêne, saule, tilleul
conifère: pin, sapin, épicéa=épinette, mélèze, cèdre, séquoia, if
(organe végétal): racine, tige, feuille, fleur, fruit, graine, bourgeon
(pièce florale): sépale, pétale, étamine, pistil=gynécée, réceptacle
(partie reproductrice de la fleur): stigmate, style, ovaire, anthère, filet
(partie de la feuille): limbe, pétiole, nervure, stomate, cuticule
(partie de la graine): tégument, cotylédon, albumen, radicule, tigelle, gemmule
(organe de multiplication végétative): bulbe, tubercule, rhizome, stolon, drageon
fruit: baie, drupe, akène, gousse, capsule, caryopse
tissu végétal: xylème, phloème, parenchyme, méristème, épiderme, collenchyme, sclérenchyme, liège=suber
sève: sève brute, sève élaborée
hormone végétale=phytohormone: auxine, gibbérelline, cytokinine, éthylène, acide abscissique
tropisme: phototropisme, gravitropisme=géotropisme, thigmotropisme, hydrotropisme
(étape de la vie d'une plante): germination, croissance, floraison, pollinisation, fécondation, fructification, dissémination
(fonction de la plante): photosynthèse, respiration, transpiration, absorption
(génération végétale): gamétophyte, sporophyte
reproduction: reproduction sexuée, reproduction asexuée
reproduction asexuée: bouturage, marcottage, bourgeonnement, scissiparité, parthénogenèse, fragmentation
fécondation: fécondation interne, fécondation externe
champignon: ascomycète, basidiomycète, zygomycète, gloméromycète
(partie d'un champignon): mycélium, chapeau, pied, lamelle, spore
(fonction du vivant): nutrition, reproduction, respiration, excrétion, locomotion, croissance
(force évolutive): sélection naturelle, dérive génétique, mutation, migration=flux de gènes
sélection: sélection naturelle, sélection artificielle
spéciation: spéciation allopatrique, spéciation sympatrique, spéciation parapatrique
(phénomène évolutif): spéciation, extinction, adaptation, coévolution, convergence évolutive, radiation évolutive=radiation adaptative, hybridation
(théorie sur l'origine des espèces): fixisme, lamarckisme=transformisme, darwinisme, créationnisme, catastrophisme, génération spontanée
(ressemblance entre caractères): homologie, analogie
(groupe en phylogénie): groupe monophylétique=clade, groupe paraphylétique, groupe polyphylétique
homininé: australopithèque, Homo habilis, Homo erectus, Homo ergaster, homme de Néandertal=Néandertal=Néandertalien, Homo sapiens=homme moderne, paranthrope, Dénisovien
(niveau écologique): individu, population, communauté, écosystème, biome, biosphère
(composante d'un écosystème): biotope, biocénose
(niveau trophique): producteur=producteur primaire, consommateur primaire, consommateur secondaire, consommateur tertiaire, décomposeur
interaction biologique=relation interspécifique: prédation, compétition, parasitisme, mutualisme, commensalisme, amensalisme, neutralisme
(rôle dans une interaction): prédateur, proie, parasite, hôte, pollinisateur, symbiote
facteur écologique: facteur biotique, facteur abiotique
facteur abiotique: température, lumière, humidité, salinité, pH, vent
biome: toundra, taïga=forêt boréale, savane, steppe, désert, forêt tropicale, forêt tempérée, prairie, mangrove
(milieu naturel): forêt, prairie, marais, tourbière, lande, récif corallien, étang, estuaire, dune
plancton: phytoplancton, zooplancton
(organismes aquatiques): plancton, necton, benthos
cycle biogéochimique: cycle du carbone, cycle de l'azote, cycle de l'eau=cycle hydrologique, cycle du phosphore, cycle du soufre
(étape du cycle de l'azote): fixation, nitrification, dénitrification, ammonification, assimilation
biodiversité=diversité biologique: diversité génétique, diversité spécifique, diversité écosystémique
espèce: espèce endémique, espèce invasive=espèce envahissante, espèce menacée, espèce pionnière, espèce parapluie
aire protégée: parc national, réserve naturelle, parc naturel régional, réserve de biosphère
(caste d'insectes sociaux): reine, ouvrière, faux bourdon, soldat
chordé: vertébré, urochordé=tunicier, céphalochordé
bilatérien: protostomien, deutérostomien
amniote: sauropside, synapside
poisson: poisson osseux=ostéichtyen, poisson cartilagineux=chondrichtyen, agnathe
amphibien: anoure, urodèle, gymnophione
mammifère: placentaire=euthérien, marsupial, monotrème
félin: lion, tigre, léopard, guépard, jaguar, puma=cougar, lynx, chat
canidé: loup, renard, chien, chacal, coyote, fennec
ongulé: cheval, zèbre, rhinocéros, hippopotame, bison, antilope, gazelle, chevreuil, chamois, bouquetin, élan=orignal, dromadaire, lama
mustélidé: belette, hermine, loutre, blaireau, martre, fouine, vison, putois
marsupial: kangourou, koala, opossum, wombat, diable de Tasmanie
(animal disparu): mammouth, dodo, aurochs, thylacine, ours des cavernes, rhinocéros laineux, smilodon, archéoptéryx
(reptile du Mésozoïque): dinosaure, ptérosaure, ichtyosaure, plésiosaure, mosasaure
(groupe d'oiseaux): rapace, passereau, échassier, palmipède, gallinacé, ratite
rapace: aigle, faucon, buse, vautour, épervier, milan, chouette, hibou
passereau: moineau, merle, mésange, pinson, rouge-gorge, étourneau, hirondelle, alouette
(oiseau marin): goéland, mouette, albatros, cormoran, macareux, fou de Bassan, sterne
serpent: vipère, couleuvre, cobra, python, boa, crotale
échinoderme: oursin, étoile de mer, holothurie=concombre de mer, ophiure, crinoïde
ver: lombric=ver de terre, sangsue, ténia, ascaris, planaire, douve, arénicole
(animal du sol): lombric, collembole, cloporte, acarien, mille-pattes, taupe
parasite: ectoparasite, endoparasite
hôte: hôte définitif, hôte intermédiaire
(plan de symétrie): symétrie bilatérale, symétrie radiaire=symétrie radiale
squelette: endosquelette, exosquelette, squelette hydrostatique
métamorphose: métamorphose complète, métamorphose incomplète
(régime spécialisé): granivore, frugivore, insectivore, piscivore, nectarivore, nécrophage=charognard, hématophage
(poche de l'estomac des ruminants): panse=rumen, bonnet, feuillet, caillette
(organe digestif des oiseaux): bec, jabot, gésier, proventricule, cloaque
nageoire: nageoire dorsale, nageoire caudale, nageoire pectorale, nageoire pelvienne, nageoire anale
(appui au sol): plantigrade, digitigrade, onguligrade
(moyen de défense): camouflage, mimétisme, aposématisme, venin, autotomie, fuite
(comportement animal): parade nuptiale, territorialité, soins parentaux, toilettage, nidification, grégarisme
(communication animale): communication chimique, communication sonore, communication visuelle, communication tactile
(groupe d'animaux): meute, troupeau, colonie, essaim, banc, harde
(produit de la ruche): miel, cire, propolis, gelée royale
(port d'une plante): arbre, arbuste, arbrisseau, herbe=plante herbacée, liane, épiphyte
plante: plante annuelle, plante bisannuelle, plante vivace
(plante selon son milieu): xérophyte, hydrophyte, halophyte, mésophyte, hygrophyte
strate: strate arborée=strate arborescente, strate arbustive, strate herbacée, strate muscinale
(partie du tronc): écorce, liber, cambium, aubier, duramen, moelle
(partie de la racine): coiffe, poil absorbant, zone d'élongation, endoderme, péricycle, cylindre central
racine: racine pivotante, racine fasciculée, racine adventive
(partie de la tige): nœud, entre-nœud, bourgeon terminal=bourgeon apical, bourgeon axillaire
parenchyme: parenchyme palissadique, parenchyme lacuneux, parenchyme de réserve
(cellule végétale spécialisée): cellule de garde, trachéide, tube criblé, cellule compagne, fibre
inflorescence: grappe, épi, ombelle, capitule, corymbe, cyme, chaton
(verticille floral): calice, corolle, androcée, gynécée
(couche du fruit): épicarpe, mésocarpe, endocarpe
pollinisation: anémogamie=anémophilie, entomogamie=entomophilie, hydrogamie, ornithogamie
dissémination: anémochorie, zoochorie, hydrochorie, barochorie, autochorie
(mode de fécondation des plantes): autogamie=autofécondation, allogamie=fécondation croisée
(métabolite secondaire): tanin, alcaloïde, terpène, flavonoïde, anthocyane
(plante à fleurs commune): rose, tulipe, lys, marguerite, pissenlit, coquelicot, renoncule, primevère, violette
(arbre des pays chauds): palmier, baobab, eucalyptus, acacia, palétuvier, teck, olivier
(champignon commun): amanite, bolet, truffe, morille, girolle=chanterelle, agaric, pleurote
(association symbiotique): lichen, mycorhize, nodosité, corail, microbiote
(formation végétale): maquis, garrigue, lande, pelouse, futaie, taillis, ripisylve
(étage de végétation): étage collinéen, étage montagnard, étage subalpin, étage alpin, étage nival
succession écologique: succession primaire, succession secondaire
(stratégie démographique): stratégie r, stratégie K
pyramide écologique: pyramide des nombres, pyramide des biomasses, pyramide des énergies
(paramètre d'une population): effectif, densité, natalité, mortalité, sex-ratio, capacité de charge
(indice de diversité): richesse spécifique, abondance, équitabilité, indice de Shannon, indice de Simpson
service écosystémique: service d'approvisionnement, service de régulation, service culturel, service de soutien
(menace sur la biodiversité): destruction des habitats, fragmentation, surexploitation, pollution, invasion biologique, changement climatique
(mesure de conservation): réintroduction, restauration écologique, corridor écologique, banque de graines, quota de pêche
(état trophique d'un lac): oligotrophie, mésotrophie, eutrophie
sélection naturelle: sélection directionnelle, sélection stabilisante, sélection disruptive=sélection diversifiante
(rythme de l'évolution): gradualisme, équilibres ponctués, saltationnisme
(échelle de l'évolution): microévolution, macroévolution
isolement: isolement géographique, isolement écologique, isolement comportemental, isolement temporel, isolement mécanique
(état d'un caractère): caractère ancestral=plésiomorphie, caractère dérivé=apomorphie
(histoire du vivant): ontogenèse, phylogenèse
(méthode de classification): cladistique, phénétique, classification linnéenne
(discipline zoologique): entomologie, ornithologie, ichtyologie, herpétologie, mammalogie, éthologie, primatologie, malacologie
(ordre de mammifères): primates, rongeurs, carnivores, chiroptères, lagomorphes, périssodactyles, artiodactyles, proboscidiens, siréniens
ours: ours brun, ours polaire=ours blanc, ours noir, panda géant
pinnipède: phoque, otarie, morse
(caractère partagé): colonne vertébrale, mâchoire, amnios, placenta, plume, poil, pouce opposable, gésier
(caractère de la lignée humaine): bipédie, volume crânien, réduction de la face, langage articulé, fabrication d'outils
(fossile humain): Lucy, Toumaï, Orrorin, Ardi, homme de Tautavel, homme de Florès, Cro-Magnon
(pièce buccale d'insecte): labre, mandibule, maxille, labium
(appendice d'arthropode): antenne, chélicère, pédipalpe, pince, patte, filière
(partie de l'œuf): coquille, albumen=blanc, vitellus=jaune, chalaze, chambre à air
(cri d'animal): aboiement, miaulement, hennissement, brame, rugissement, hurlement, chant
(milieu de vie): milieu terrestre, milieu aquatique, milieu aérien, milieu souterrain
(plante aromatique): thym, romarin, lavande, menthe, basilic, persil, sauge, laurier
(plante aquatique): nénuphar, roseau, élodée, lentille d'eau, posidonie, jonc
(tissu du périderme): suber=liège, phellogène, phelloderme
(type biologique): phanérophyte, chaméphyte, hémicryptophyte, géophyte, thérophyte
(voie de l'eau dans la racine): voie apoplasmique, voie symplasmique, voie transmembranaire
(trouble d'une plante): chlorose, nécrose, flétrissement, étiolement, galle
(processus biologique): respiration, photosynthèse, digestion, reproduction, croissance, excrétion, locomotion, transpiration, décomposition, fermentation, hibernation
(étape de la reproduction animale): parade nuptiale, accouplement, fécondation, gestation, ponte, incubation=couvaison, éclosion, mise bas, allaitement, sevrage, mue
(partie du corps d'un animal): patte, aile, queue, bec, griffe, sabot, corne, museau, nageoire, antenne, crinière, carapace, tentacule, oreille, dent
mammifère: chien, chat, cheval, vache, mouton, chèvre, porc=cochon, loup, renard, ours, lion, tigre, éléphant, singe, cerf, sanglier, lapin, rat, souris, baleine, dauphin, chauve-souris, bison
(grand groupe d'animaux): mammifère, oiseau, reptile, amphibien, poisson, insecte, mollusque, crustacé, araignée, ver, méduse, éponge
(partie d'une plante): racine, tige, feuille, fleur, fruit, graine, bourgeon, écorce, épine, tubercule, bulbe, pollen
(partie d'un arbre): tronc, branche, racine, feuillage, cime, souche
(milieu de vie): forêt, prairie, savane, désert, toundra, steppe, marais, mangrove, récif, lac, rivière, mare, tourbière, lande, estuaire
(individu selon le sexe): mâle, femelle, hermaphrodite
cheval: jument, étalon, poulain, hongre
bovin: vache, taureau, bœuf, veau, génisse
(ensemble d'êtres vivants d'un lieu): faune, flore=végétation, microbiote, fonge
(source de nourriture animale): herbe, graine, fruit, nectar, insecte, plancton, charogne, poisson, feuille
(pression sur les espèces): chasse, pêche, déforestation, pollution, urbanisation, réchauffement climatique, incendie, sécheresse, prédation, maladie
(mécanisme de l'évolution): sélection naturelle, dérive génétique, mutation, migration, hybridation, domestication, extinction, isolement reproductif
(caractère d'une espèce): taille, masse, couleur, longévité, régime alimentaire, habitat, aire de répartition, comportement, fécondité
(aspect étudié d'un organisme): morphologie, physiologie, comportement, écologie, génétique, taxonomie, phylogénie
(rang de classification): sous-espèce, espèce, genre, famille, ordre, classe, embranchement, règne
singe: chimpanzé, gorille, orang-outan, bonobo, gibbon, macaque, babouin
primate: singe, lémurien, tarsier
(produit animal): lait, viande, laine, cuir, fourrure, œuf=oeuf, miel, ivoire, soie, cire, graisse
(abri animal): nid, terrier, ruche, tanière, fourmilière, cocon
(théorie de la biologie): théorie de l'évolution, théorie cellulaire, théorie microbienne, génération spontanée, théorie chromosomique
(élément nécessaire aux plantes): eau, lumière, dioxyde de carbone, sels minéraux, chaleur, oxygène
oiseau: aigle, faucon, hibou, corbeau, pigeon, moineau, canard, poule, cigogne, manchot, autruche, perroquet, hirondelle, mésange, pinson, cygne
(petit animal): abeille, fourmi, papillon, mouche, moustique, araignée, escargot, ver de terre, criquet, puceron, coccinelle, guêpe, termite, tique
(animal marin): baleine, dauphin, requin, thon, phoque, tortue, pieuvre, méduse, corail, crabe, huître, moule, oursin, sardine, morue
arbre: chêne, hêtre, pin, sapin, épicéa, bouleau, érable, peuplier, saule, châtaignier, olivier, palmier, eucalyptus, mélèze
(groupe d'organismes photosynthétiques): algue, mousse, fougère, conifère, plante à fleurs, lichen, cyanobactérie
(activité d'un animal): chasse, migration, nidification, toilettage, jeu, repos, marquage du territoire, hibernation, recherche de nourriture
(sens d'un animal): vue=vision, ouïe=audition, odorat, toucher, goût, écholocation, électroréception
(petit d'un animal): poulain, veau, agneau, chiot, chaton, poussin, louveteau, têtard, chenille, alevin, faon
(relation entre espèces): prédation, compétition, parasitisme, mutualisme, commensalisme, amensalisme
(propriété d'un écosystème): biomasse, productivité, richesse spécifique, résilience, stabilité, connectivité
(matière du sol vivant): litière, humus, bois mort, cadavre, excrément
(protection de la nature): réintroduction, élevage en captivité, reboisement, réserve naturelle, corridor écologique, quota de pêche, banque de graines
(lignée humaine): australopithèque, Homo habilis, Homo erectus, Néandertalien=homme de Néandertal, Homo sapiens=homme moderne, Dénisovien, paranthrope
hominidé: être humain, chimpanzé, gorille, orang-outan
(indice du passé du vivant): fossile, empreinte, pollen, ADN ancien, organe vestigial
(usage d'une plante): alimentation, médecine, ornement, construction, chauffage, teinture, fourrage
`;
