import type { SubjectTaxonomy } from '../Taxonomy';

export const PSYCHOLOGY: SubjectTaxonomy = `
(branche de la psychologie): psychologie clinique, psychologie sociale, psychologie cognitive, psychologie du développement, psychologie différentielle, psychologie du travail, neuropsychologie, psychopathologie
(courant de la psychologie): béhaviorisme=behaviorisme=comportementalisme, cognitivisme, psychanalyse, gestaltisme=psychologie de la forme=Gestalt, psychologie humaniste, structuralisme, fonctionnalisme, constructivisme, connexionnisme
fonction cognitive=processus cognitif: perception, attention, mémoire, langage, raisonnement, apprentissage, imagination, prise de décision
(composante psychique): cognition, émotion, motivation, comportement
mémoire: mémoire sensorielle, mémoire à court terme=mémoire de travail, mémoire à long terme
mémoire à long terme: mémoire épisodique, mémoire sémantique, mémoire procédurale
mémoire à long terme: mémoire explicite=mémoire déclarative, mémoire implicite=mémoire non déclarative
(étape de la mémorisation): encodage, stockage, consolidation, récupération
(tâche de mémoire): rappel libre, rappel indicé, reconnaissance
(composante de la mémoire de travail): boucle phonologique, calepin visuo-spatial, administrateur central, tampon épisodique
amnésie: amnésie antérograde, amnésie rétrograde, amnésie infantile
attention: attention sélective, attention soutenue, attention partagée=attention divisée
fonction exécutive: inhibition, flexibilité, planification, mise à jour
(loi de la forme): proximité, similarité, continuité, clôture, symétrie
(expérience perceptive): sensation, perception, illusion, hallucination
apprentissage: conditionnement, habituation, sensibilisation, imitation=apprentissage vicariant=apprentissage par observation, empreinte, insight
conditionnement: conditionnement classique=conditionnement pavlovien=conditionnement répondant, conditionnement opérant=conditionnement instrumental
stimulus: stimulus conditionnel=stimulus conditionné, stimulus inconditionnel=stimulus inconditionné, stimulus neutre
(conséquence d'un comportement): renforcement positif, renforcement négatif, punition
(phénomène du conditionnement): acquisition, extinction, généralisation, discrimination, récupération spontanée
émotion: joie, tristesse, peur, colère, dégoût, surprise, honte, culpabilité, fierté, jalousie, mépris
sentiment: amour, haine, amitié, pitié, admiration, envie, espoir, nostalgie
(état affectif): émotion, humeur, sentiment, passion
motivation: motivation intrinsèque, motivation extrinsèque, amotivation
besoin: besoin physiologique, besoin de sécurité, besoin d'appartenance, besoin d'estime, besoin d'accomplissement
(phase du stress): alarme, résistance, épuisement
(état de vigilance): veille=éveil, sommeil, hypnose, coma, méditation
sommeil: sommeil lent, sommeil paradoxal
(trouble du sommeil): insomnie, narcolepsie, somnambulisme, apnée du sommeil, hypersomnie
(instance psychique): ça, moi, surmoi
(système de la première topique): conscient, préconscient, inconscient
(stade psychosexuel): stade oral, stade anal, stade phallique, période de latence, stade génital
pulsion: pulsion de vie=Éros, pulsion de mort=Thanatos
(principe psychique): principe de plaisir, principe de réalité
mécanisme de défense: refoulement, déni, projection, sublimation, régression, rationalisation, déplacement, clivage, formation réactionnelle, identification
(formation de l'inconscient): rêve, lapsus, acte manqué, symptôme, mot d'esprit
(phénomène de la cure): transfert, contre-transfert, résistance, association libre, catharsis
(structure psychique): névrose, psychose, perversion, état limite
(stade de Piaget): stade sensori-moteur=stade sensorimoteur, stade préopératoire, stade des opérations concrètes=stade opératoire concret, stade des opérations formelles=stade formel
(processus d'adaptation): assimilation, accommodation, équilibration
(âge de la vie): enfance, adolescence, âge adulte, vieillesse
(individu selon l'âge): nouveau-né, nourrisson, enfant, adolescent, adulte, personne âgée
attachement: attachement sécure=attachement sécurisant, attachement évitant, attachement ambivalent=attachement anxieux, attachement désorganisé
développement: développement cognitif, développement affectif, développement moteur, développement social, développement moral
(origine d'un caractère): inné, acquis
trait de personnalité: extraversion, névrosisme=neuroticisme, agréabilité, ouverture, conscienciosité, introversion
intelligence: intelligence fluide, intelligence cristallisée, intelligence émotionnelle
test psychologique: test de Rorschach, échelle de Wechsler=WAIS, test de Binet-Simon, TAT, MMPI, matrices de Raven, test de Stroop
trouble mental=trouble psychique=maladie mentale: dépression, schizophrénie, trouble bipolaire, trouble anxieux, trouble obsessionnel compulsif=TOC, stress post-traumatique, anorexie, boulimie, paranoïa, hystérie, addiction
trouble anxieux: phobie, trouble panique, anxiété généralisée
phobie: agoraphobie, claustrophobie, phobie sociale, arachnophobie
trouble du neurodéveloppement: autisme=trouble du spectre de l'autisme=TSA, TDAH, dyslexie, dyspraxie, dyscalculie, dysphasie, déficience intellectuelle
(symptôme psychiatrique): hallucination, délire, obsession, compulsion, angoisse, apathie, dissociation
psychothérapie: psychanalyse, thérapie cognitivo-comportementale=TCC, thérapie familiale=thérapie systémique, hypnothérapie, EMDR, Gestalt-thérapie, psychodrame
(professionnel du psychisme): psychologue, psychiatre, psychanalyste, neurologue
biais cognitif: biais de confirmation, biais d'ancrage, effet de halo, biais de disponibilité, erreur fondamentale d'attribution, effet Dunning-Kruger, biais rétrospectif, effet de cadrage
(effet psychologique): effet placebo, effet Pygmalion, effet Hawthorne, effet Barnum, effet du témoin, effet de primauté, effet de récence
influence sociale: conformisme, obéissance=soumission à l'autorité, normalisation, persuasion, influence minoritaire, polarisation
(attitude envers un groupe): stéréotype, préjugé, discrimination
(groupe social perçu): endogroupe, exogroupe
(conduite sociale): altruisme, agression, coopération, compétition
(expérience célèbre): expérience de Milgram, expérience de Asch, expérience de Stanford, expérience de la poupée Bobo
méthode de recherche: expérimentation, observation, entretien, questionnaire, étude de cas, test, introspection
(étape de la démarche scientifique): observation, problématique, hypothèse, expérience, résultat, interprétation, conclusion
variable: variable indépendante, variable dépendante, variable parasite=variable confondante, variable contrôlée
(groupe d'une expérience): groupe expérimental, groupe témoin=groupe contrôle
étude: étude longitudinale, étude transversale
méthode: méthode qualitative, méthode quantitative
entretien: entretien directif, entretien semi-directif, entretien non directif
(qualité d'un test psychométrique): validité, fidélité=fiabilité, sensibilité, standardisation
(théorie de l'apprentissage): béhaviorisme, cognitivisme, constructivisme, socioconstructivisme
pédagogie: pédagogie Montessori, pédagogie Freinet, pédagogie Steiner, pédagogie de projet, pédagogie différenciée, enseignement explicite, classe inversée
évaluation: évaluation diagnostique, évaluation formative, évaluation sommative
(type d'acquis): savoir, savoir-faire, savoir-être
(établissement d'enseignement): école maternelle, école primaire=école élémentaire, collège, lycée, université, cégep, grande école
enseignement: enseignement primaire, enseignement secondaire, enseignement supérieur
diplôme: brevet, CAP, baccalauréat=bac, BTS, licence, master, doctorat
(courant de la psychanalyse): freudisme, lacanisme, psychologie analytique, psychologie individuelle, kleinisme, psychologie du moi
(registre lacanien): réel, symbolique, imaginaire
archétype: persona, ombre, anima, animus, Soi
complexe: complexe d'Œdipe, complexe de castration, complexe d'Électre, complexe d'infériorité
(travail du rêve): condensation, déplacement, figuration, élaboration secondaire
(contenu du rêve): contenu manifeste, contenu latent
(caractéristique de la pulsion): source, poussée, but, objet
(ouvrage de Freud): L'Interprétation des rêves, Totem et Tabou, Malaise dans la civilisation, Trois essais sur la théorie sexuelle, Au-delà du principe de plaisir, L'Avenir d'une illusion
(acquisition cognitive de l'enfant): permanence de l'objet, conservation, réversibilité, sériation, fonction symbolique, théorie de l'esprit, décentration
(étape du langage): gazouillis, babillage, holophrase, langage télégraphique
réflexe archaïque: réflexe de Moro, réflexe de succion, réflexe d'agrippement=grasping, marche automatique, réflexe de Babinski
jeu: jeu d'exercice, jeu symbolique, jeu de règles, jeu de construction
(niveau du jugement moral): niveau préconventionnel, niveau conventionnel, niveau postconventionnel
(style parental): style autoritaire, style démocratique, style permissif, style négligent
(étape du deuil): déni, colère, marchandage, dépression, acceptation
(représentation de soi): estime de soi, image du corps, sentiment d'efficacité personnelle=auto-efficacité, identité sociale
attribution: attribution interne=attribution dispositionnelle, attribution externe=attribution situationnelle
(technique de persuasion): pied-dans-la-porte, porte-au-nez, amorçage, leurre, étiquetage
(phénomène de groupe): facilitation sociale, paresse sociale, pensée de groupe, désindividuation, polarisation de groupe, diffusion de la responsabilité
(théorie de psychologie sociale): dissonance cognitive, comparaison sociale, identité sociale, réactance, apprentissage social
(théorie de l'émotion): théorie de James-Lange, théorie de Cannon-Bard, théorie de Schachter-Singer, théorie de l'évaluation cognitive
(dimension de l'émotion): valence, activation
(face au stress): coping centré sur le problème, coping centré sur l'émotion, recherche de soutien social, évitement
(intelligence selon Gardner): intelligence linguistique, intelligence logico-mathématique, intelligence spatiale, intelligence musicale, intelligence kinesthésique, intelligence interpersonnelle, intelligence intrapersonnelle, intelligence naturaliste
pensée: pensée convergente, pensée divergente
(stratégie de résolution): algorithme, heuristique, essai-erreur, analogie
traitement: traitement ascendant, traitement descendant
processus: processus automatique, processus contrôlé
(représentation mentale): concept, image mentale, schéma, script, prototype
interférence: interférence proactive, interférence rétroactive
seuil: seuil absolu, seuil différentiel
(indice de profondeur): disparité rétinienne, convergence, perspective linéaire, gradient de texture, parallaxe, occlusion
illusion d'optique: illusion de Müller-Lyer, illusion de Ponzo, illusion d'Ebbinghaus, triangle de Kanizsa, cube de Necker
(onde cérébrale): onde alpha, onde bêta, onde thêta, onde delta, onde gamma
aphasie: aphasie de Broca, aphasie de Wernicke, aphasie de conduction, aphasie globale
trouble de la personnalité: personnalité borderline, personnalité narcissique, personnalité antisociale, personnalité paranoïaque, personnalité schizoïde, personnalité histrionique, personnalité évitante, personnalité dépendante
(épisode de l'humeur): manie, hypomanie, dépression, état mixte
(classification des maladies): DSM, CIM
(risque psychosocial): stress, épuisement professionnel=burn-out, harcèlement moral, violence au travail
(attitude du thérapeute): empathie, congruence, regard positif inconditionnel, neutralité bienveillante
(technique comportementale): exposition, désensibilisation systématique, relaxation, restructuration cognitive, affirmation de soi
validité: validité interne, validité externe, validité de construit, validité de contenu, validité prédictive
échelle de mesure: échelle nominale, échelle ordinale, échelle d'intervalles, échelle de rapport
question: question ouverte, question fermée
(partie d'un article scientifique): résumé, introduction, méthode, résultats, discussion, bibliographie
(pôle du triangle pédagogique): enseignant, élève=apprenant, savoir
(niveau de la taxonomie de Bloom): connaissance, compréhension, application, analyse, synthèse, évaluation
formation: formation initiale, formation continue
(voie du lycée): voie générale, voie technologique, voie professionnelle
(forme de cours): cours magistral, travaux dirigés, travaux pratiques, séminaire, tutorat, stage
(mesure d'une performance): temps de réaction, taux d'erreur, score, temps de fixation
(tâche expérimentale): décision lexicale, amorçage, écoute dichotique, rotation mentale, recherche visuelle, double tâche, empan de chiffres
(moyen mnémotechnique): répétition, regroupement=chunking, méthode des lieux, imagerie mentale, acronyme
(cause de l'oubli): déclin de la trace, interférence, échec de récupération, refoulement
(voie de lecture): voie phonologique=voie d'assemblage, voie lexicale=voie d'adressage
(méthode de lecture): méthode syllabique, méthode globale, méthode mixte
(apprentissage fondamental): lecture, écriture, calcul, expression orale
(discipline scolaire): français, mathématiques, histoire-géographie, sciences, langues vivantes, éducation physique, arts plastiques, philosophie
(concept de Vygotski ou de Bruner): zone proximale de développement, étayage, médiation, langage intérieur, intériorisation
(concept de Winnicott): objet transitionnel, holding, handling, faux self, mère suffisamment bonne
(concept de didactique): transposition didactique, contrat didactique, situation-problème, obstacle didactique, dévolution, institutionnalisation
(besoin selon l'autodétermination): autonomie, compétence, appartenance sociale
(niveau du modèle écologique): microsystème, mésosystème, exosystème, macrosystème, chronosystème
handicap: handicap moteur, handicap sensoriel, handicap mental, handicap psychique
démence: maladie d'Alzheimer, démence vasculaire, démence à corps de Lewy, démence fronto-temporale
(conduite addictive): alcoolisme, tabagisme, toxicomanie, jeu pathologique, cyberdépendance
(indice non verbal): expression faciale, regard, geste, posture, intonation, distance interpersonnelle
(règle d'éthique de la recherche): consentement éclairé, confidentialité, anonymat, débriefing, droit de retrait
fonction cognitive=processus cognitif=fonction mentale: perception, attention, mémoire, langage, raisonnement, apprentissage, prise de décision, imagination, planification, résolution de problèmes
(état émotionnel): peur, colère, joie, tristesse, dégoût, surprise, honte, culpabilité, jalousie, fierté, amour, haine, ennui, espoir, frustration
(caractéristique individuelle): intelligence, créativité, agressivité, empathie, impulsivité, estime de soi, curiosité, timidité, ambition, optimisme, pessimisme, persévérance
(trouble psychique): dépression, schizophrénie, autisme, trouble bipolaire, trouble anxieux, anorexie, addiction, démence, dyslexie, insomnie, TDAH
(façon de recueillir des données): observation, expérimentation, questionnaire, entretien, test, étude de cas, simulation, méta-analyse, neuroimagerie, introspection
(élément d'une recherche): hypothèse, protocole, échantillon, variable, résultat, conclusion, théorie, biais
(contenu mental): croyance, désir, souvenir, émotion, intention, sensation, rêve, image mentale, attitude
(conduite envers autrui): coopération, compétition, agression, imitation, obéissance, altruisme, persuasion, évitement, conformisme, moquerie
(moyen éducatif): récompense, punition, répétition, explication, exemple, jeu, évaluation, tutorat
(acteur de l'éducation): élève, enseignant=professeur, parent, directeur, inspecteur, psychologue scolaire
(facteur du comportement): hérédité, éducation, culture, âge, sexe, personnalité, motivation, stress, fatigue
(science de l'esprit): psychologie, neurosciences, linguistique, intelligence artificielle, philosophie, anthropologie, psychiatrie
neurosciences: neuroscience cognitive, neuroanatomie, neurophysiologie, neurobiologie moléculaire
(composante de la personne): tempérament, caractère, aptitude, valeur, habitude
(apprentissage animal): dressage, habituation, empreinte, imitation
(activité mentale scolaire): lecture, écriture, calcul, mémorisation, compréhension, expression orale, dessin
(domaine du développement): motricité, langage, cognition, affectivité, socialisation, moralité
(mesure en psychologie): temps de réaction, taux d'erreur, score, QI=quotient intellectuel, conductance cutanée, mouvement oculaire, fréquence cardiaque
(phénomène de la mémoire): encodage, consolidation, rappel, oubli, amorçage, interférence, reconnaissance
(concept freudien): inconscient, refoulement, pulsion, transfert, complexe d'Œdipe, narcissisme, sublimation, surmoi, fantasme
(difficulté psychique): anxiété=angoisse, hallucination, délire, obsession, apathie, insomnie, irritabilité, phobie, idée suicidaire
(expérience de vie difficile): deuil, divorce, maltraitance, harcèlement, chômage, accident, isolement, abandon
(jugement sur autrui): stéréotype, préjugé, attribution, première impression, catégorisation
(besoin humain): sécurité, appartenance, estime, autonomie, accomplissement, sommeil, nourriture
(mode de pensée): intuition, déduction, analogie, induction, essai-erreur, heuristique
(état modifié): rêve, hypnose, méditation, coma, ivresse, transe, anesthésie
(signal social): regard, sourire, geste, posture, intonation, pleurs, rire
(lieu de formation): crèche, école primaire, collège, lycée, université, centre d'apprentissage, grande école
(exigence scientifique): validité, fidélité, reproductibilité, objectivité, réfutabilité, représentativité, parcimonie
(support d'une expérience): mot, image, visage, son, chiffre, forme, couleur
`;
