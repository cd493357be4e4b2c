import type { SubjectTaxonomy } from '../Taxonomy';

export const SOCIOLOGY: SubjectTaxonomy = `
science humaine=science sociale: sociologie, anthropologie, psychologie, économie, histoire, géographie, science politique, démographie, linguistique, archéologie
(courant sociologique): fonctionnalisme, structuralisme, interactionnisme=interactionnisme symbolique, marxisme, individualisme méthodologique, ethnométhodologie, culturalisme, positivisme, école de Chicago
(approche du social): holisme, individualisme méthodologique
(courant anthropologique): évolutionnisme, diffusionnisme, culturalisme, fonctionnalisme, structuralisme
(niveau de l'étude des peuples): ethnographie, ethnologie, anthropologie
(méthode d'enquête): questionnaire, entretien, observation participante, sondage, recensement, analyse de contenu, récit de vie
socialisation: socialisation primaire, socialisation secondaire, socialisation anticipatrice
instance de socialisation=agent de socialisation: famille, école, groupe de pairs, médias, travail, religion
(mécanisme de socialisation): inculcation, imitation, imprégnation, interaction, injonction
(élément de la culture): norme, valeur, croyance, rite, symbole, coutume
(attribut social): statut, rôle, identité, habitus
norme: norme sociale, norme juridique
contrôle social: contrôle social formel, contrôle social informel
(écart à la norme): déviance, anomie, marginalité
déviance: déviance primaire, déviance secondaire
(mode d'adaptation selon Merton): conformisme, innovation, ritualisme, évasion, rébellion
suicide: suicide égoïste, suicide altruiste, suicide anomique, suicide fataliste
solidarité: solidarité mécanique, solidarité organique
(type d'action selon Weber): action traditionnelle, action affective, action rationnelle en valeur, action rationnelle en finalité
lien social: lien de filiation, lien de participation élective, lien de participation organique, lien de citoyenneté
(lien dans un réseau): lien fort, lien faible
groupe social: groupe primaire, groupe secondaire
groupe social: groupe d'appartenance, groupe de référence
(rupture du lien social): désaffiliation, disqualification sociale, ségrégation, isolement, précarité, stigmatisation
capital: capital économique, capital culturel, capital social, capital symbolique
(système de stratification): caste, ordre, classe sociale, esclavage
classe sociale: bourgeoisie, prolétariat=classe ouvrière, classe moyenne=classes moyennes, aristocratie=noblesse, paysannerie
(position dans la hiérarchie): classes populaires, classes moyennes, classes supérieures
catégorie socioprofessionnelle=PCS=CSP: agriculteur=agriculteur exploitant, artisan, commerçant, cadre, profession intermédiaire, employé, ouvrier, chef d'entreprise
(critère de différenciation sociale): âge, sexe=genre, revenu, diplôme, profession, lieu de résidence, origine sociale, patrimoine
mobilité sociale: mobilité intergénérationnelle, mobilité intragénérationnelle
mobilité sociale: mobilité ascendante=ascension sociale, mobilité descendante=déclassement, mobilité horizontale
mobilité sociale: mobilité structurelle, mobilité nette
égalité: égalité des droits, égalité des chances, égalité des situations
inégalité: inégalité économique, inégalité scolaire, inégalité de genre, inégalité territoriale, inégalité de santé
pauvreté: pauvreté absolue, pauvreté relative
(conception de la justice sociale): utilitarisme, libertarisme=libertarianisme, égalitarisme libéral, égalitarisme strict
discrimination: racisme, sexisme, homophobie, xénophobie, âgisme, validisme
famille: famille nucléaire=famille conjugale, famille élargie=famille étendue, famille monoparentale, famille recomposée, famille homoparentale, famille souche
(forme de mariage): monogamie, polygamie
polygamie: polygynie, polyandrie
(choix du conjoint): endogamie, exogamie
(proximité sociale des conjoints): homogamie, hétérogamie
filiation: filiation patrilinéaire, filiation matrilinéaire, filiation indifférenciée=filiation cognatique
(lien de parenté): filiation, alliance, germanité
(domination selon le sexe): patriarcat, matriarcat
(groupe de parenté ou politique): famille, lignage, clan, tribu, chefferie, bande
(mode de vie): nomadisme, sédentarité
société: société traditionnelle, société industrielle, société postindustrielle=société post-industrielle, société de chasseurs-cueilleurs, société féodale
(forme d'échange): don, troc, redistribution, échange marchand
(phase du rite de passage): séparation, marge=liminalité, agrégation
(ontologie): animisme, totémisme, naturalisme, analogisme
(pratique du sacré): rite, mythe, magie, sacrifice, tabou, sorcellerie
(domaine de la vie religieuse): sacré, profane
culture: culture savante=culture légitime, culture populaire, culture de masse, contre-culture, sous-culture
(contact entre cultures): acculturation, assimilation, intégration, métissage, ségrégation, multiculturalisme
(regard sur les cultures): ethnocentrisme, relativisme culturel, universalisme
(transformation sociale): industrialisation, urbanisation, sécularisation, individualisation, rationalisation, démocratisation, massification, moyennisation, tertiarisation, féminisation, bureaucratisation
mouvement social: mouvement ouvrier, féminisme=mouvement féministe, écologisme=mouvement écologiste, mouvement étudiant, altermondialisme, mouvement des droits civiques, Gilets jaunes, pacifisme
(réaction au mécontentement): défection=exit, prise de parole=voice, loyauté
génération: baby-boomers, génération X, génération Y=milléniaux, génération Z
(sphère de la vie): sphère privée, sphère publique
média: presse=presse écrite, radio, télévision, Internet, cinéma, affichage
réseau social: Facebook, Twitter, Instagram, TikTok, YouTube, Snapchat, LinkedIn
journal: Le Monde, Le Figaro, Libération, L'Humanité, La Croix, Ouest-France, Le Soir, Le Devoir, Le Temps, La Presse
(périodicité d'un journal): quotidien, hebdomadaire, mensuel
genre journalistique: reportage, éditorial, interview, enquête, chronique, brève, portrait, critique
(action sur l'information): propagande, censure, désinformation, publicité, rumeur
(élément de la communication): émetteur=destinateur, récepteur=destinataire, message, canal, code, contexte=référent
communication: communication verbale, communication non verbale
(ouvrage de sciences sociales): Le Suicide, De la division du travail social, Les Règles de la méthode sociologique, La Distinction, Les Héritiers, La Reproduction, Essai sur le don, Tristes Tropiques, Économie et Société, Outsiders
(institut d'études): INSEE=Insee, INED=Ined, CNRS, Eurostat, Statistique Canada, IFOP
(branche de la sociologie): sociologie du travail, sociologie de l'éducation, sociologie de la famille, sociologie urbaine, sociologie des religions, sociologie politique, sociologie des organisations, sociologie de la déviance
(échelle d'analyse): microsociologie, macrosociologie
(démarche des sciences sociales): explication, compréhension, description, comparaison
(concept de Bourdieu): habitus, champ, capital, violence symbolique, distinction, illusio
(concept de Weber): idéal-type=type idéal, neutralité axiologique, désenchantement du monde, bureaucratie, charisme
(concept de Durkheim): fait social, conscience collective, anomie, prénotion, densité morale
(concept de Marx): lutte des classes, plus-value, aliénation, mode de production, fétichisme de la marchandise, conscience de classe
(concept de Goffman): stigmate, face, institution totale, cadre, coulisses
(classe selon Marx): classe en soi, classe pour soi
(mode de production): mode de production asiatique, esclavagisme, féodalisme, capitalisme
(ordre de stratification selon Weber): classe, groupe de statut, parti
(forme de lien selon Tönnies): communauté, société
(état selon Comte): état théologique, état métaphysique, état positif
(éthique selon Weber): éthique de conviction, éthique de responsabilité
fonction: fonction manifeste, fonction latente
statut: statut assigné, statut acquis
(dimension de la cohésion): intégration, régulation
sanction: sanction positive, sanction négative
(source sur la délinquance): statistiques policières, statistiques judiciaires, enquête de victimation, enquête de délinquance autodéclarée
(table de mobilité): table de destinée, table de recrutement
(explication des inégalités scolaires): capital culturel, stratégie familiale, effet établissement, effet maître, autocensure
(division de la bourgeoisie): haute bourgeoisie=grande bourgeoisie, moyenne bourgeoisie, petite bourgeoisie
(travailleur selon la tâche): col blanc, col bleu
(varna): brahmane, kshatriya, vaishya, shudra
(état matrimonial): célibat, mariage, divorce, veuvage
(résidence après le mariage): résidence patrilocale, résidence matrilocale, résidence néolocale, résidence avunculocale
(prestation matrimoniale): dot, prix de la fiancée, douaire
(remariage coutumier): lévirat, sororat
(obligation ou institution du don): potlatch, kula, moka
(rite de la vie): baptême, initiation, mariage, funérailles
(pratique funéraire): inhumation, crémation=incinération, momification, exposition
(marquage du corps): tatouage, scarification, circoncision, perçage
(peuple étudié par les ethnologues): Trobriandais, Nuer, Dogons, Bororos, Nambikwara, Kwakiutl, Achuar, Yanomami, Baruya, Inuits
(type de groupe religieux): Église, secte, dénomination
(dimension de l'identité): sexe, genre, orientation sexuelle, origine ethnique, classe sociale, religion, nationalité
orientation sexuelle: hétérosexualité, homosexualité, bisexualité, asexualité
féminisme: féminisme libéral, féminisme radical, féminisme matérialiste, écoféminisme, féminisme intersectionnel, féminisme différentialiste
discrimination: discrimination directe, discrimination indirecte, discrimination systémique
violence: violence physique, violence verbale, violence psychologique, violence symbolique, violence sexuelle
(temps social): travail professionnel, travail domestique, temps physiologique, loisir=temps libre
(pratique culturelle): lecture, cinéma, théâtre, concert, musée, télévision, jeu vidéo
(explication de l'engagement): incitation sélective, rétribution symbolique, structure des opportunités politiques, frustration relative, mobilisation des ressources
(théorie des effets des médias): seringue hypodermique, communication à deux étages, mise à l'agenda=agenda setting, spirale du silence, usages et gratifications
presse: presse nationale, presse régionale, presse spécialisée, presse gratuite
agence de presse: AFP=Agence France-Presse, Reuters, Associated Press, Belga, Havas, TASS
(chaîne de télévision): TF1, France 2, France 3, Arte, M6, Canal+, RTBF, RTS, Radio-Canada, BBC, CNN
(partie d'un article de presse): titre, chapeau=chapô, attaque, intertitre, chute, légende
(métier de la presse): rédacteur en chef, reporter, pigiste, correspondant, éditorialiste, photographe
(financement des médias): publicité, abonnement, redevance, vente au numéro, subvention
(patrimoine): patrimoine matériel, patrimoine immatériel, patrimoine naturel
sport: football, rugby, tennis, basket-ball, cyclisme, natation, athlétisme, hockey, ski, judo, boxe
(personne aux marges): sans-abri=SDF, chômeur de longue durée, travailleur pauvre, sans-papiers, détenu
(statut de la population): citoyen, étranger, apatride, binational
(membre de la famille): père, mère, frère, sœur, oncle, tante, cousin, grand-parent, conjoint
(étape de l'entrée dans la vie adulte): fin des études, premier emploi, décohabitation, mise en couple, premier enfant
(dimension de la qualité de l'emploi): conditions de travail, salaire, sécurité économique, horizon de carrière, potentiel de formation, variété des tâches
(transformation de l'emploi): salarisation, précarisation, ubérisation, automatisation, polarisation, flexibilisation
division du travail: division horizontale, division verticale
(école de la théorie des organisations): école classique, école des relations humaines, théorie de la contingence, analyse stratégique, école sociotechnique
(forme de conflit du travail): grève, débrayage, occupation d'usine, sabotage, lock-out, absentéisme
(évolution du système scolaire): massification scolaire, démocratisation scolaire, inflation des diplômes, ségrégation scolaire, décrochage scolaire
(branche de l'anthropologie): anthropologie sociale=anthropologie culturelle, anthropologie physique=anthropologie biologique, anthropologie linguistique, archéologie
(critère d'un réseau social): densité, centralité, taille, homophilie, réciprocité
(principe de classement social): mérite, naissance, richesse, prestige, pouvoir
(trouble de l'espace numérique): cyberharcèlement, infox=fake news, bulle de filtres, fracture numérique, complotisme, cyberdépendance
industrie culturelle: édition, cinéma, industrie musicale, jeu vidéo, audiovisuel
(émission de télévision): journal télévisé, série, téléréalité, documentaire, débat, jeu télévisé
(compétition sportive): Jeux olympiques, Coupe du monde, Tour de France, Roland-Garros, Ligue des champions
(mouvement de jeunesse): hippies, punks, beatniks, skinheads, zazous, yéyés
institution=institution sociale: famille, école, État, religion, armée, entreprise, justice, médias, marché, prison, hôpital
(processus social): socialisation, intégration, exclusion, ségrégation, mobilité sociale, urbanisation, sécularisation, individualisation, acculturation, stigmatisation, mondialisation, reproduction sociale
(problème social): pauvreté=misère, chômage, délinquance, racisme, suicide, alcoolisme, illettrisme, prostitution, échec scolaire, solitude, mal-logement
(variable sociale): âge, sexe, profession, revenu, diplôme, religion, nationalité, origine sociale, lieu de résidence, situation familiale
(trait culturel): langue, religion, cuisine=gastronomie, vêtement, musique, danse, habitat, fête, mythe, artisanat
(parent): père, mère, frère, sœur, fils, fille, oncle, tante, neveu, nièce, cousin, grand-père, grand-mère, époux=mari, épouse
profession=métier: médecin, avocat, enseignant, ingénieur, journaliste, agriculteur, ouvrier, commerçant, militaire, technicien, architecte, infirmier, pêcheur
(collectivité humaine): famille, clan, tribu, caste, classe sociale, nation, diaspora, secte, génération, foule
(relation sociale): domination, coopération, conflit, concurrence, échange, amitié, parenté, voisinage
(ressource sociale): richesse, pouvoir, prestige, savoir, relations, temps libre
(moyen d'information): presse écrite, radio, télévision, cinéma, Internet, livre, affiche
réseau social=média social: Facebook, Twitter, Instagram, YouTube, TikTok, LinkedIn
cérémonie: mariage, funérailles, baptême, couronnement, inauguration, commémoration, initiation, procession
(usage du temps): travail, loisir, sommeil, repas, trajet, tâches domestiques, études
(groupe selon sa position): élite, classe moyenne, classes populaires, marginaux
(règle collective): loi, coutume=usage, rite, tabou=interdit, mode, étiquette
publication: journal, revue, livre, brochure, rapport, tract
(catégorie de la population): jeunes=jeunesse, retraités, chômeurs, immigrés, cadres, ouvriers, agriculteurs, étudiants, femmes au foyer
(domaine d'inégalité): revenu, patrimoine, santé, logement, éducation, emploi, accès à la culture, représentation politique
(étape de la vie sociale): naissance, scolarité, mariage, divorce, retraite, veuvage, décès
(cause collective): féminisme, écologisme, antiracisme, pacifisme, altermondialisme, syndicalisme, régionalisme
(hostilité envers un groupe): sexisme, antisémitisme, homophobie, islamophobie, âgisme, validisme
(loisir): lecture, sport, jeu vidéo, jardinage, bricolage, cinéma, voyage, musique, télévision
sport: football, rugby, tennis, cyclisme, natation, athlétisme, basket-ball, boxe, ski, judo, hockey
(personne dans le sport): joueur, entraîneur, arbitre, supporter, dirigeant, sponsor
(acteur de l'information): journaliste, source, lecteur, annonceur, éditeur, censeur, influenceur
(matériau du sociologue): recensement, sondage, entretien, observation participante, archives, journal de terrain
(parure): vêtement, bijou, tatouage, coiffure, maquillage, masque, parfum
(évolution de la famille): baisse de la fécondité, union libre, divorce, recomposition familiale, monoparentalité, célibat
(pratique interdite): inceste, cannibalisme=anthropophagie, adultère, blasphème, infanticide, sorcellerie
(effet des médias): information, divertissement, persuasion, désinformation, socialisation, surveillance
`;
