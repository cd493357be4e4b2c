import type { SubjectTaxonomy } from '../Taxonomy';

export const HISTORY: SubjectTaxonomy = `
période historique: Préhistoire, Antiquité, Moyen Âge, Temps modernes=époque moderne, époque contemporaine
(période préhistorique): Paléolithique, Mésolithique, Néolithique, Chalcolithique=âge du cuivre, âge du bronze, âge du fer
(culture paléolithique): Oldowayen, Acheuléen, Moustérien, Aurignacien, Gravettien, Solutréen, Magdalénien
(site préhistorique): Lascaux, grotte Chauvet, Altamira, Carnac, Stonehenge, Tautavel
mégalithe: dolmen, menhir, cromlech
(outil préhistorique): biface, racloir, grattoir, harpon, propulseur, sagaie, burin
(moyen de subsistance): chasse, cueillette, pêche, agriculture, élevage
(source de l'historien): source écrite, source orale, source archéologique, source iconographique
(peuple du Proche-Orient ancien): Sumériens, Akkadiens, Babyloniens, Assyriens, Hittites, Phéniciens, Hébreux, Perses, Égyptiens, Mèdes
(pays de l'Antiquité): Mésopotamie, Égypte, Grèce, Perse, Phénicie, Gaule, Macédoine, Anatolie=Asie Mineure, Judée, Germanie, Hispanie, Nubie
(cité de Mésopotamie): Ur, Uruk, Babylone, Ninive, Lagash, Mari, Assur
(période de l'Égypte antique): Ancien Empire, Moyen Empire, Nouvel Empire, Basse Époque, période ptolémaïque
(site de l'Égypte antique): Thèbes, Memphis, Gizeh, Karnak, Louxor, Saqqarah, Abou Simbel, Alexandrie
écriture: cunéiforme=écriture cunéiforme, hiéroglyphe=écriture hiéroglyphique, alphabet phénicien, linéaire B, démotique
(support d'écriture): papyrus, parchemin, papier, tablette d'argile
cité grecque: Athènes, Sparte=Lacédémone, Thèbes, Corinthe, Argos, Milet, Syracuse, Delphes, Olympie, Mycènes
(période de la Grèce antique): époque mycénienne, siècles obscurs, époque archaïque, époque classique, époque hellénistique
(institution athénienne): Ecclésia, Boulè, Héliée, Aréopage
magistrat: stratège, archonte, éphore
(statut en Grèce antique): citoyen, métèque, esclave, hilote, périèque
(régime de Rome): royauté, République romaine, Empire romain
magistrat: consul, préteur, questeur, édile, censeur, tribun de la plèbe, dictateur
(statut à Rome): patricien, plébéien, esclave, affranchi, pérégrin
(unité de l'armée romaine): légion, cohorte, centurie, manipule
(édifice antique): forum, thermes, amphithéâtre, aqueduc, cirque, temple, basilique, arc de triomphe, théâtre
(dynastie romaine): Julio-Claudiens, Flaviens, Antonins, Sévères
(peuple de l'Antiquité): Grecs, Romains, Gaulois, Étrusques, Carthaginois, Germains, Perses, Scythes, Ibères
(peuple gaulois): Arvernes, Éduens, Helvètes, Séquanes, Vénètes, Allobroges, Carnutes
(peuple des grandes invasions): Francs, Wisigoths, Ostrogoths, Vandales, Burgondes, Huns, Alamans, Lombards, Saxons, Angles, Suèves
(peuple du Moyen Âge): Vikings=Normands, Arabes, Mongols, Turcs, Hongrois=Magyars, Slaves, Byzantins, Berbères
(guerre antique): guerres médiques, guerre du Péloponnèse, guerres puniques, guerre des Gaules, guerre de Troie
(bataille antique): Marathon=bataille de Marathon, Salamine=bataille de Salamine, Thermopyles, Platées, Chéronée, Gaugamèles, Cannes, Zama, Alésia, Gergovie, Actium, Pharsale
empire: Empire romain, Empire byzantin=Empire romain d'Orient, Empire carolingien, Saint-Empire=Saint-Empire romain germanique, Empire ottoman, Empire perse, Empire mongol, Empire russe, Empire britannique, Autriche-Hongrie=Empire austro-hongrois, Empire moghol
(dynastie franque ou française): Mérovingiens, Carolingiens, Capétiens
(maison royale): Valois, Bourbons, Habsbourg, Plantagenêts, Tudors, Stuarts, Romanov, Hohenzollern, Médicis
(dynastie musulmane): Omeyyades, Abbassides, Fatimides, Almoravides, Almohades, Seldjoukides, Ayyoubides, Mamelouks, Ottomans, Séfévides
(dynastie chinoise): Shang, Zhou, Qin, Han, Tang, Song, Yuan, Ming, Qing
(peuple précolombien): Aztèques, Mayas, Incas, Olmèques, Toltèques, Zapotèques
(empire africain): empire du Mali, empire du Ghana, Empire songhaï, royaume du Kongo, Monomotapa, royaume d'Aksoum
(période du Moyen Âge): haut Moyen Âge, Moyen Âge central, bas Moyen Âge=Moyen Âge tardif
(ordre de la société): clergé, noblesse, tiers état=tiers-état
(rôle dans la féodalité): suzerain, vassal, serf, vilain, écuyer
titre de noblesse: duc, marquis, comte, vicomte, baron, prince
souverain=monarque: roi, empereur, pharaon, sultan, calife, tsar, shah, khan
(territoire féodal): royaume, duché, comté, principauté, seigneurie, marche
(terre de la seigneurie): réserve, tenure, alleu
(prélèvement d'Ancien Régime): taille, gabelle, dîme, cens, corvée, champart, banalité, capitation, vingtième
(officier royal): bailli, sénéchal, intendant, prévôt, chancelier, connétable
(partie d'un château fort): donjon, douves, pont-levis, rempart, herse, meurtrière, créneau, mâchicoulis
(rang dans une corporation): apprenti, compagnon, maître
ordre religieux: bénédictins, cisterciens, franciscains, dominicains, jésuites=Compagnie de Jésus, chartreux, Templiers, Hospitaliers, chevaliers Teutoniques
croisade: première croisade, deuxième croisade, troisième croisade, quatrième croisade, croisade des albigeois
(bataille médiévale): Poitiers=bataille de Poitiers, Hastings=bataille d'Hastings, Bouvines=bataille de Bouvines, Crécy=bataille de Crécy, Azincourt=bataille d'Azincourt, Castillon, Roncevaux, Morgarten, Sempach, Courtrai
(parti de guerre civile en France): Armagnacs, Bourguignons, huguenots, ligueurs, frondeurs
guerre: guerre de Cent Ans, guerres d'Italie, guerres de Religion, guerre de Trente Ans, guerre de Sept Ans, guerre de Succession d'Espagne, guerre de Succession d'Autriche, guerre de Hollande, guerre des Deux-Roses, guerre d'indépendance américaine
guerre: guerres napoléoniennes, guerre de Crimée, guerre de Sécession, guerre franco-prussienne=guerre de 1870=guerre franco-allemande, guerre de l'opium, guerre des Boers, guerre russo-japonaise, Première Guerre mondiale=Grande Guerre, guerre d'Espagne=guerre civile espagnole, Seconde Guerre mondiale=Deuxième Guerre mondiale
guerre: guerre d'Indochine, guerre d'Algérie, guerre de Corée, guerre du Viêt Nam=guerre du Vietnam, guerre des Six Jours, guerre du Kippour, guerre du Golfe, guerre d'Afghanistan, guerre d'Irak, guerre du Kosovo
(mouvement de l'époque moderne): humanisme, Réforme=Réforme protestante, Contre-Réforme=Réforme catholique, Lumières, jansénisme
édit: édit de Nantes, édit de Fontainebleau, édit de Milan, édit de Caracalla, ordonnance de Villers-Cotterêts
concile: concile de Nicée, concile de Trente, concile de Constance, concile de Chalcédoine, Vatican II, concile du Latran
traité: traité de Verdun, traité de Troyes, traité de Tordesillas, traités de Westphalie=paix de Westphalie, traité des Pyrénées, traité d'Utrecht, traité de Paris, traité de Francfort, traité de Versailles, traité de Brest-Litovsk, traité de Sèvres, traité de Trianon, traité de Lausanne
(conférence internationale): congrès de Vienne, conférence de Berlin, conférence de Munich, conférence de Téhéran, conférence de Yalta, conférence de Potsdam, conférence de Bandung
accord: accords de Munich, accords d'Évian, accords de Genève, accords de Camp David, accords d'Oslo, accords de Bretton Woods, accords d'Helsinki, accords de Matignon, accords de Grenelle
révolution: Révolution française, révolution américaine, Glorieuse Révolution, révolution russe, révolution de 1848, révolution de Juillet=Trois Glorieuses, révolution cubaine, révolution iranienne, révolution belge
(révolution russe de 1917): révolution de Février, révolution d'Octobre
révolte: Fronde, Jacquerie, révolte des canuts, Commune de Paris, chouannerie, révolte des Boxers, révolte des cipayes
(régime politique français): Ancien Régime, Première République=Ire République, Premier Empire, Restauration, monarchie de Juillet, Deuxième République=IIe République=Seconde République, Second Empire, Troisième République=IIIe République, régime de Vichy=État français, Quatrième République=IVe République, Cinquième République=Ve République
(phase de la Révolution): États généraux, Assemblée constituante=Constituante, Assemblée législative=Législative, Convention=Convention nationale, Directoire, Consulat
(groupe de la Révolution): Girondins, Montagnards, Feuillants, sans-culottes, hébertistes, Enragés, royalistes, thermidoriens
(épisode de la Révolution): serment du Jeu de paume, prise de la Bastille, Grande Peur, nuit du 4 août, fuite à Varennes, prise des Tuileries, massacres de Septembre, Terreur, fête de la Fédération
(organe de la Terreur): Comité de salut public, Comité de sûreté générale, Tribunal révolutionnaire
(bataille de la Révolution ou de l'Empire): Valmy, Jemappes, Fleurus, Marengo, Trafalgar, Austerlitz, Iéna, Eylau, Friedland, Wagram, Leipzig, Waterloo
(courant politique du XIXe siècle): légitimistes, orléanistes, bonapartistes, républicains, socialistes, radicaux
(crise de la IIIe République): affaire Dreyfus, boulangisme, scandale de Panama, affaire Stavisky, crise du 16 mai
(période récente): Belle Époque, Années folles, Grande Dépression, Occupation, Libération, Trente Glorieuses
(État européen du XIXe siècle): Prusse, Autriche, Russie, France, Angleterre, Piémont-Sardaigne, Bavière, Saxe, Empire ottoman
(statut colonial): colonie, protectorat, mandat, dominion, comptoir
(possession coloniale): Indochine, Algérie, Afrique-Occidentale française=AOF, Afrique-Équatoriale française=AEF, Congo belge, Indes britanniques, Nouvelle-France, Saint-Domingue, Madagascar
(alliance militaire): Triple-Entente=Entente, Triple-Alliance=Triplice, Axe, Sainte-Alliance, pacte de Varsovie, OTAN=Alliance atlantique
(bataille de 1914-1918): bataille de la Marne, bataille de Verdun=Verdun, bataille de la Somme, Chemin des Dames, bataille d'Ypres, bataille de l'Yser, bataille des Dardanelles, Tannenberg, Vimy
(forme de guerre): guerre de mouvement, guerre de position=guerre de tranchées, guerre éclair=Blitzkrieg, guérilla, guerre sous-marine
(bataille de 1939-1945): bataille d'Angleterre, bataille de Stalingrad=Stalingrad, Pearl Harbor, Midway, El-Alamein, Koursk, débarquement de Normandie, bataille des Ardennes, Bir Hakeim, Guadalcanal
(opération militaire): opération Barbarossa, opération Overlord, opération Torch, opération Dynamo
(régime allemand): Empire allemand=IIe Reich, république de Weimar, Troisième Reich=IIIe Reich=Allemagne nazie, RFA=Allemagne de l'Ouest, RDA=Allemagne de l'Est
(organisation nazie): SS, SA, Gestapo, Wehrmacht, Jeunesses hitlériennes, NSDAP=parti nazi, Einsatzgruppen
(lieu de la persécution nazie): ghetto, camp de concentration, centre de mise à mort=camp d'extermination, camp de transit
camp: Auschwitz, Treblinka, Dachau, Buchenwald, Sobibor, Mauthausen, Ravensbrück, Drancy
génocide: Shoah=Holocauste=génocide des Juifs, génocide arménien=génocide des Arméniens, génocide des Tutsis, génocide des Tsiganes
(attitude sous l'Occupation): Résistance, collaboration, attentisme
(organisation résistante): Forces françaises libres=FFL, Forces françaises de l'intérieur=FFI, Conseil national de la Résistance=CNR, Francs-tireurs et partisans=FTP, Combat
(politique soviétique): communisme de guerre, NEP, collectivisation, déstalinisation, perestroïka, glasnost
(faction de la révolution russe): bolcheviks, mencheviks, socialistes-révolutionnaires, Russes blancs
(police politique): Tchéka, NKVD, KGB, Stasi, Gestapo, OVRA
(programme politique): New Deal, plan Marshall, doctrine Truman, doctrine Jdanov, doctrine Monroe, Grand Bond en avant, Révolution culturelle, Ostpolitik
(crise de la guerre froide): blocus de Berlin, crise de Cuba=crise des missiles, crise de Suez, insurrection de Budapest, Printemps de Prague, crise des euromissiles, coup de Prague
(bloc de la guerre froide): bloc de l'Ouest=bloc occidental, bloc de l'Est=bloc soviétique, non-alignés
(État du XXe siècle): URSS=Union soviétique, États-Unis, Yougoslavie, Tchécoslovaquie, RDA, RFA, Chine, Pologne, Hongrie
(mouvement armé): FLN, OAS, Viêt-minh, Viêt-cong, OLP, IRA, ETA, Khmers rouges, Al-Qaïda
(peuple autochtone du Canada): Iroquois, Hurons=Wendats, Algonquins, Innus=Montagnais, Inuits, Cris, Micmacs, Abénaquis
(famille autochtone): Iroquoiens, Algonquiens, Inuits
(texte constitutionnel canadien): Proclamation royale, Acte de Québec, Acte constitutionnel, Acte d'Union, Acte de l'Amérique du Nord britannique=AANB, Statut de Westminster, accord du lac Meech
(colonie d'Amérique du Nord): Nouvelle-France, Acadie, Louisiane, Treize Colonies, Bas-Canada, Haut-Canada, Terre de Rupert
(autorité de la Nouvelle-France): gouverneur, intendant, évêque, Conseil souverain
(épisode de l'histoire du Québec): Conquête, rébellion des Patriotes, Confédération, crise de la conscription, Grande Noirceur, Révolution tranquille, crise d'Octobre
arme: épée, lance, arc, arbalète, canon, fusil, mousquet, mitrailleuse, grenade
(corps d'armée): infanterie, cavalerie, artillerie, marine, aviation
(grade militaire): maréchal, général, colonel, capitaine, lieutenant, sergent, caporal
(innovation du Néolithique): agriculture, élevage, sédentarisation, poterie, tissage, pierre polie
(art préhistorique): art pariétal, art mobilier
civilisation: civilisation minoenne, civilisation mycénienne, civilisation de l'Indus, civilisation égyptienne, civilisation mésopotamienne, civilisation étrusque, civilisation chinoise
(figure de la société égyptienne): pharaon, vizir, scribe, prêtre, paysan, artisan
(sépulture): pyramide, mastaba, hypogée, tumulus, mausolée, catacombes
(objet funéraire égyptien): sarcophage, vase canope, ouchebti, amulette, masque funéraire
(recueil de lois ancien): code de Hammurabi, loi des Douze Tables, Code justinien, Code théodosien, loi salique
(peuple grec): Achéens, Doriens, Ioniens, Éoliens
(habitants d'une cité): Athéniens, Spartiates=Lacédémoniens, Thébains, Corinthiens, Macédoniens, Troyens
(ligue grecque): ligue de Délos, ligue du Péloponnèse, ligue de Corinthe, ligue achéenne
(lieu d'Athènes): Acropole, Agora, Pnyx, Pirée, Céramique
(fête grecque): Panathénées, Dionysies, jeux Olympiques, jeux Pythiques, mystères d'Éleusis
(dynastie hellénistique): Lagides=Ptolémées, Séleucides, Antigonides, Attalides
(dynastie d'Iran): Achéménides, Arsacides, Sassanides, Séfévides, Kadjars, Pahlavi
(combattant de l'histoire): hoplite, légionnaire, gladiateur, chevalier, janissaire, samouraï, mousquetaire, poilu
(colline de Rome): Palatin, Capitole, Aventin, Quirinal, Esquilin, Viminal, Caelius
(assemblée romaine): Sénat, comices centuriates, comices tributes, comices curiates
(forme du pouvoir à Rome): triumvirat, principat, tétrarchie, dominat
(province de la Gaule): Narbonnaise, Lyonnaise, Aquitaine, Gaule belgique
(ville antique): Rome, Carthage, Alexandrie, Antioche, Pompéi, Ostie, Lugdunum, Lutèce, Massalia, Éphèse, Pergame, Tyr, Persépolis, Palmyre
(habitation romaine): domus, insula, villa
(monnaie ancienne): drachme, sesterce, denier, solidus, florin, ducat, écu, livre tournois, assignat
(royaume franc): Austrasie, Neustrie, Burgondie, Aquitaine
(royaume issu du partage de Verdun): Francie occidentale, Francie orientale, Lotharingie=Francie médiane
(État latin d'Orient): royaume de Jérusalem, principauté d'Antioche, comté d'Édesse, comté de Tripoli
(État italien): république de Venise, république de Gênes, duché de Milan, États pontificaux, royaume de Naples, république de Florence
(rite féodal): hommage, adoubement, investiture, serment de fidélité, sacre
(insigne royal): couronne, sceptre, main de justice, épée, globe
(équipement du chevalier): heaume, haubert=cotte de mailles, écu, lance, éperon
(machine de siège): catapulte, trébuchet, bélier, baliste, bombarde
(lieu du monastère): cloître, réfectoire, dortoir, scriptorium, salle capitulaire
abbaye: Cluny, Cîteaux, Clairvaux, Saint-Denis, Mont-Saint-Michel, Saint-Gall, Fontenay
(crise de l'Église): schisme de 1054=schisme d'Orient, Grand Schisme d'Occident, querelle des Investitures, iconoclasme, Réforme
(groupe dissident): cathares=albigeois, vaudois, hussites, lollards, anabaptistes, puritains, camisards
(art libéral): grammaire, rhétorique, dialectique, arithmétique, géométrie, astronomie, musique
(route commerciale): route de la soie, route des épices, route de l'ambre, commerce triangulaire, commerce transsaharien
(fléau): famine, épidémie, guerre
(période du Japon): époque de Nara, époque de Heian, époque de Kamakura, époque d'Edo, ère Meiji, ère Showa
(cité précolombienne): Tenochtitlan, Teotihuacan, Cuzco, Machu Picchu, Tikal, Chichén Itzá, Palenque
(peuple européen): Français, Anglais, Espagnols, Portugais, Hollandais, Allemands, Italiens, Russes, Autrichiens, Prussiens, Polonais, Belges, Suisses
(compagnie de commerce): Compagnie des Indes orientales, Compagnie de la Baie d'Hudson, Compagnie des Cent-Associés, Compagnie du Nord-Ouest, Hanse
traite négrière: traite atlantique=traite occidentale, traite orientale=traite arabe, traite intra-africaine
(travail contraint): esclavage, servage, engagisme, encomienda, corvée
(institution d'Ancien Régime): états généraux, parlement de Paris, Conseil du roi, Chambre des comptes, Ferme générale, assemblée des notables
noblesse: noblesse d'épée, noblesse de robe
clergé: haut clergé, bas clergé
(château royal): Versailles, Louvre, Tuileries, Fontainebleau, Chambord, Blois, Amboise, Vincennes
(lieu de diffusion des Lumières): salon, café, académie, loge maçonnique, cabinet de lecture
club révolutionnaire: club des Jacobins=Jacobins, club des Cordeliers=Cordeliers, club des Feuillants
(création napoléonienne): Code civil, Banque de France, Légion d'honneur, lycée, préfet, franc germinal, Concordat, cadastre
(campagne napoléonienne): campagne d'Italie, campagne d'Égypte, campagne de Russie, campagne d'Allemagne, campagne de France
(traité de l'époque napoléonienne): traité de Campo-Formio, traité de Lunéville, paix d'Amiens, traité de Presbourg, traité de Tilsit
(bataille des Temps modernes): Marignan, Pavie, Lépante, Rocroi, Fontenoy, plaines d'Abraham, Saratoga, Yorktown, Poltava
(bataille du XIXe siècle): Magenta, Solférino, Sadowa, Sedan, Gettysburg, Adoua, Alma
(camp de la guerre de Sécession): Union=nordistes, Confédération=sudistes
(camp de la guerre d'Espagne): républicains, nationalistes=franquistes
révolution industrielle: première révolution industrielle, deuxième révolution industrielle=seconde révolution industrielle, troisième révolution industrielle
(mouvement ouvrier ou utopique): luddisme, chartisme, saint-simonisme, fouriérisme, anarcho-syndicalisme, blanquisme
(acquis social): congés payés, semaine de 40 heures, droit de grève, repos hebdomadaire, Sécurité sociale, salaire minimum, convention collective
(camp d'une guerre mondiale): Alliés, Empires centraux, Axe
front: front de l'Ouest=front occidental, front de l'Est=front oriental, front d'Orient, front italien
(armement moderne): char, avion, sous-marin, gaz de combat, obus, lance-flammes, missile, bombe atomique
(annexion ou crise des années 1930): remilitarisation de la Rhénanie, Anschluss, crise des Sudètes, invasion de l'Éthiopie, invasion de la Mandchourie
pacte: pacte germano-soviétique=pacte Molotov-Ribbentrop, pacte d'Acier, pacte anti-Komintern, pacte Briand-Kellogg, accords de Locarno
(épisode du nazisme): putsch de la Brasserie, incendie du Reichstag, nuit des Longs Couteaux, lois de Nuremberg, nuit de Cristal, conférence de Wannsee
(zone de la France occupée): zone occupée=zone nord, zone libre=zone sud, zone interdite, zone annexée
(ville bombardée): Hiroshima, Nagasaki, Dresde, Coventry, Guernica, Hambourg
(ligne de séparation): ligne Maginot, ligne Siegfried, mur de l'Atlantique, ligne de démarcation, rideau de fer, mur de Berlin
(dictature du XXe siècle): franquisme, salazarisme, nazisme, fascisme italien, stalinisme, péronisme
(organisation communiste): Komintern=IIIe Internationale, Kominform, CAEM=Comecon, pacte de Varsovie, Politburo
(phase de la guerre froide): endiguement, coexistence pacifique, Détente, guerre fraîche
(traité de désarmement): SALT, START, traité de non-prolifération=TNP, traité ABM, traité FNI
(soulèvement récent): Mai 68, révolution des Œillets, révolution de Velours, révolution orange, Printemps arabe, Intifada
(groupe de la guerre d'Algérie): pieds-noirs, harkis, appelés, fellaghas
(épisode de l'histoire belge): révolution brabançonne, révolution belge, Question royale, guerre scolaire, affaire de Louvain
(épisode de l'histoire suisse): pacte fédéral, République helvétique, Acte de médiation, guerre du Sonderbund, grève générale de 1918
(discipline auxiliaire de l'histoire): archéologie, épigraphie, numismatique, paléographie, héraldique, généalogie, sigillographie
(courant historiographique): école méthodique, école des Annales, microhistoire, histoire globale, histoire marxiste
(figure de la société coloniale): colon, indigène, missionnaire, administrateur, planteur, esclave
(figure de la Nouvelle-France): seigneur, censitaire, coureur des bois, Fille du roi, engagé, missionnaire
(peuple amérindien): Sioux, Apaches, Cherokees, Navajos, Comanches, Cheyennes, Taïnos, Guaranis, Mapuches
(épisode de la révolution américaine): Stamp Act, massacre de Boston, Boston Tea Party, Congrès continental, Déclaration d'indépendance, convention de Philadelphie
(royaume de la péninsule Ibérique): Castille, Aragon, Navarre, León, Portugal, royaume de Grenade
(État bourguignon ou des Pays-Bas): duché de Bourgogne, comté de Flandre, duché de Brabant, comté de Hainaut, principauté de Liège, Provinces-Unies, Pays-Bas espagnols
(épisode des guerres de Religion): conjuration d'Amboise, massacre de Wassy, massacre de la Saint-Barthélemy=Saint-Barthélemy, journée des Barricades, siège de La Rochelle
(coup d'État français): 9 Thermidor, 18 Brumaire, coup d'État du 2 décembre, putsch des généraux
(édifice de la ville médiévale): beffroi, halle, cathédrale, hôtel de ville, hôtel-Dieu, enceinte
(navire célèbre): Santa Maria, Mayflower, Beagle, Titanic, Lusitania, Potemkine
(dispositif de Vichy): Révolution nationale, Service du travail obligatoire=STO, Milice, statut des Juifs, Chantiers de la jeunesse
(forme de colonie): colonie de peuplement, colonie d'exploitation, colonie pénitentiaire
(politique coloniale): assimilation, association, administration directe, administration indirecte
(événement historique): bataille, siège, révolte=soulèvement=insurrection=rébellion, coup d'État, invasion, massacre, couronnement=sacre, abdication, armistice, famine, épidémie, grève, attentat, expédition
(processus historique): colonisation, décolonisation, industrialisation, christianisation, urbanisation, unification, centralisation, démocratisation, romanisation, sédentarisation, laïcisation, émancipation
(mesure de répression): arrestation, exil=bannissement, déportation, torture, exécution, censure, confiscation, emprisonnement, excommunication, travail forcé
(groupe de la société ancienne): noble, paysan, marchand, artisan, prêtre, esclave, soldat, ouvrier, fonctionnaire, marin
(détenteur du pouvoir): roi, empereur, pape, sultan, calife, tsar, pharaon, président, régent, duc, doge, chancelier
souverain=monarque: roi, empereur, sultan, tsar, pharaon
(unité militaire): régiment, bataillon, brigade, division, compagnie, escadron, légion, corps d'armée
(composante d'une armée): infanterie, cavalerie, artillerie, marine=flotte, aviation, génie, blindés
(action militaire): offensive, retraite, siège, bombardement, débarquement, blocus, embuscade, capitulation, mobilisation, occupation
(construction ancienne): château, temple, église, monastère=couvent, palais, muraille=rempart, tombeau, aqueduc, amphithéâtre, pyramide, thermes, moulin
(entité politique): empire, royaume, république, principauté, duché, comté, cité-État, colonie, califat, confédération
(grand épisode de l'histoire): croisades, Reconquista, guerre de Cent Ans, Réforme, Révolution française, révolution industrielle, Première Guerre mondiale, Grande Dépression, Seconde Guerre mondiale, guerre froide, révolution russe
(époque): Préhistoire, Antiquité=monde antique, Moyen Âge=Moyen-Âge, Renaissance, Lumières, Belle Époque, entre-deux-guerres, Trente Glorieuses
(peuple ancien): Grecs, Romains, Égyptiens, Perses, Celtes, Phéniciens, Étrusques, Germains, Vikings, Arabes, Mongols, Mayas=Maya, Aztèques=Aztèque, Incas
Celtes: Gaulois
(royaume d'Europe): royaume de France, royaume d'Angleterre, Saint-Empire, royaume de Castille, royaume d'Aragon, royaume de Naples, royaume de Prusse
(marchandise ancienne): épice, soie, or, sel, blé, vin, sucre, coton, fourrure, ivoire, tabac, laine, thé, porcelaine
(objet archéologique): poterie, bijou, monnaie, arme, statue, inscription, ossement, outil, manuscrit, fresque
(acte écrit): charte, traité, édit, testament, lettre, chronique, registre, proclamation, manifeste
(voyageur historique): explorateur, missionnaire, pèlerin, marchand, colon, ambassadeur, espion, pirate
traité: traité d'Aix-la-Chapelle, traité d'Utrecht, traité de Paris, traité de Versailles, traités de Westphalie, traité de Verdun
(camp politique en conflit): nazis, communistes, royalistes, républicains, anarchistes, socialistes, libéraux
(contrainte de guerre): rationnement, réquisition, conscription, couvre-feu, censure, évacuation
(domaine d'un règne): diplomatie, finances, justice, armée, religion, commerce, arts, administration
(moyen d'acquérir un territoire): conquête, héritage, mariage, achat, échange, traité, plébiscite
(cause d'une crise): disette, impôt, défaite, dette, chômage, inflation, épidémie, querelle de succession, corruption
(personne de la cour): reine, dauphin, favorite, courtisan, chambellan, connétable, chancelier, page, bouffon
(chef militaire): général, maréchal, amiral, colonel, capitaine, lieutenant
officier: général, colonel, commandant, capitaine, lieutenant
(personne dans une guerre): soldat, civil, prisonnier, déserteur, réfugié, résistant, collaborateur, mercenaire, otage
(ouvrage militaire): forteresse, tranchée, caserne, arsenal, bunker, bastion, donjon, camp
(arme ancienne): épée, lance, arc, arbalète, hache, mousquet, canon, catapulte, fronde, baïonnette
(grande puissance historique): Empire romain, Empire byzantin, Empire ottoman, Empire perse, Empire carolingien, Saint-Empire, Empire mongol, Empire britannique, Empire russe, Autriche-Hongrie, Prusse, URSS
(berceau de civilisation): Mésopotamie, Égypte antique, Grèce antique, Rome antique, Chine, vallée de l'Indus, Mésoamérique, Perse, Phénicie
(ville de l'Antiquité): Athènes, Sparte, Rome, Carthage, Alexandrie, Babylone, Thèbes, Corinthe, Troie, Antioche, Byzance, Pompéi, Syracuse
(grande réforme): abolition de l'esclavage, suffrage universel, école obligatoire, séparation des Églises et de l'État, congés payés, droit de vote des femmes, abolition de la peine de mort, Sécurité sociale
(assemblée historique): états généraux, Assemblée constituante, Assemblée législative, Convention, Conseil des Cinq-Cents, Chambre des pairs, Chambre des députés, parlement de Paris
(fin d'un conflit ou d'un règne): victoire, défaite, trêve, abdication, déposition, assassinat, exil
(innovation technique ancienne): feu, agriculture, écriture, roue, métallurgie, poterie, tissage, irrigation, monnaie, navigation
(terre ou droit féodal): fief, alleu, apanage, tenure, bénéfice
(travail de l'historien): fouille, datation, critique des sources, déchiffrement, restauration, inventaire
`;
