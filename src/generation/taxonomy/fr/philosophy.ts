import type { SubjectTaxonomy } from '../Taxonomy';

export const PHILOSOPHY: SubjectTaxonomy = `
(branche de la philosophie): métaphysique, éthique=philosophie morale, logique, esthétique, épistémologie, philosophie politique, philosophie du langage, philosophie de l'esprit
(école antique): stoïcisme, épicurisme, scepticisme, cynisme, platonisme, aristotélisme, pythagorisme, néoplatonisme, sophistique
(philosophes antiques): stoïciens, épicuriens, sceptiques, cyniques, sophistes, pythagoriciens, péripatéticiens
(lieu d'enseignement antique): Académie, Lycée, Portique, Jardin
(courant philosophique): rationalisme, empirisme, idéalisme, matérialisme, existentialisme, phénoménologie, positivisme, pragmatisme, structuralisme, nihilisme, scolastique, philosophie analytique, utilitarisme
(théorie de la connaissance): rationalisme, empirisme, criticisme, scepticisme, dogmatisme, relativisme
(thèse sur les substances): monisme, dualisme, pluralisme
(thèse sur les universaux): réalisme, nominalisme, conceptualisme
(thèse sur la liberté): déterminisme, fatalisme, libre arbitre=libre-arbitre, compatibilisme
(explication du vivant): mécanisme, finalisme, vitalisme
(théorie morale): conséquentialisme, déontologisme=éthique déontologique, éthique des vertus, éthique du care
(doctrine du bien): hédonisme, eudémonisme, ascétisme
(position sur Dieu): théisme, déisme, athéisme, agnosticisme, panthéisme
(forme de croyance): monothéisme, polythéisme, animisme, hénothéisme
(faculté de l'esprit): raison, entendement, sensibilité, imagination, volonté, mémoire, intuition
(composante de l'être humain): corps, âme, esprit
(degré d'assentiment): opinion=doxa, croyance, foi, savoir, certitude, doute
(mobile de l'action): désir, besoin, volonté, passion, devoir, intérêt, instinct
(valeur philosophique): vérité, liberté, justice, bonheur, beauté, égalité, dignité
(domaine de la culture): art, science, religion, technique, morale, politique, philosophie
(opposition anthropologique): nature, culture
(opposition ontologique): essence, existence
(mode de l'être): substance, accident, attribut, mode
(principe de l'hylémorphisme): matière, forme
(état de l'être): acte, puissance
(aspect du réel selon Kant): phénomène, noumène=chose en soi
(rapport au monde): immanence, transcendance
modalité: nécessité, contingence, possibilité, impossibilité
cause: cause matérielle, cause formelle, cause efficiente=cause motrice, cause finale
(monde platonicien): monde sensible, monde intelligible
jugement: jugement analytique, jugement synthétique
jugement: jugement de fait, jugement de valeur, jugement de goût
impératif: impératif catégorique, impératif hypothétique
(rapport à la loi): autonomie, hétéronomie
(fondement d'un acte): légalité, légitimité, moralité
vertu: prudence, tempérance, courage, justice, sagesse
vertu théologale: foi, espérance, charité
péché capital: orgueil, avarice, envie, colère, luxure, gourmandise, paresse
justice: justice distributive, justice commutative, justice corrective
(condition de l'homme): état de nature, état civil=état social
(niveau de la société selon Marx): infrastructure, superstructure
(moment de la dialectique): thèse, antithèse, synthèse
raisonnement: déduction, induction, abduction, analogie
(partie du syllogisme): majeure, mineure, conclusion
(principe logique): principe d'identité, principe de non-contradiction, principe du tiers exclu, principe de raison suffisante, principe de causalité
(difficulté logique): sophisme, paralogisme, paradoxe, aporie, antinomie, pétition de principe
(méthode philosophique): maïeutique, dialectique, doute méthodique, herméneutique, généalogie, déconstruction
(preuve de l'existence de Dieu): argument ontologique=preuve ontologique, argument cosmologique=preuve cosmologique, argument téléologique=preuve physico-théologique
(catégorie esthétique): beau, sublime, agréable, laid
(élément antique): eau, air, terre, feu, éther
(concept nietzschéen): volonté de puissance, éternel retour, surhomme, ressentiment, mort de Dieu
(dialogue de Platon): La République, Le Banquet, Phédon, Gorgias, Ménon, Timée, Phèdre, Théétète, Apologie de Socrate, Criton
(œuvre philosophique): Discours de la méthode, Méditations métaphysiques, Léviathan, Du contrat social, De l'esprit des lois, Critique de la raison pure, Critique de la raison pratique, Phénoménologie de l'esprit, Le Capital, Le Prince, L'Être et le Néant, Être et Temps, Éthique à Nicomaque, Ainsi parlait Zarathoustra, Le Deuxième Sexe
religion: christianisme, islam, judaïsme, hindouisme, bouddhisme, taoïsme, confucianisme, shintoïsme=shinto, sikhisme, jaïnisme, zoroastrisme, manichéisme
christianisme: catholicisme, protestantisme, orthodoxie, anglicanisme
protestantisme: luthéranisme, calvinisme, anabaptisme, méthodisme, baptisme, pentecôtisme
islam: sunnisme, chiisme, kharidjisme
bouddhisme: theravada=theravāda, mahayana=mahāyāna, vajrayana=vajrayāna
hérésie: arianisme, catharisme, nestorianisme, monophysisme, gnosticisme, pélagianisme
(fidèles d'une religion): chrétiens, musulmans, juifs, hindous, bouddhistes, païens
chrétiens: catholiques, protestants, orthodoxes, anglicans
musulmans: sunnites, chiites, kharidjites
texte sacré: Bible, Coran, Talmud, Veda, Avesta, Bhagavad-Gita
(partie de la Bible): Ancien Testament, Nouveau Testament
(livre biblique): Genèse, Exode, Lévitique, Deutéronome, Psaumes, Évangile, Actes des Apôtres, Apocalypse
lieu de culte: église, mosquée, synagogue, temple, pagode
(ministre du culte): prêtre, pasteur, imam, rabbin, brahmane, lama, druide, chaman=chamane
(membre du clergé): pape, cardinal, archevêque, évêque, curé, diacre, abbé, moine
clergé: clergé séculier, clergé régulier
(circonscription religieuse): paroisse, diocèse=évêché, patriarcat
sacrement: baptême, eucharistie=communion, confirmation, mariage, pénitence=confession, ordination, onction des malades=extrême-onction
pilier de l'islam: profession de foi=chahada, prière=salat, aumône=zakat, jeûne du ramadan=ramadan, pèlerinage=hadj
fête religieuse: Noël, Pâques, Pentecôte, Ascension, Toussaint, Épiphanie, Yom Kippour, Pessah, Hanoucca, Aïd el-Fitr, Aïd el-Kébir
(dogme chrétien): Trinité, Incarnation, Résurrection, Rédemption, péché originel, Immaculée Conception
(au-delà): paradis, enfer, purgatoire, limbes
(notion indienne): karma, dharma, samsara, nirvana, moksha, atman
dieu grec: Zeus, Héra, Poséidon, Athéna, Apollon, Artémis, Arès, Aphrodite, Hermès, Héphaïstos, Déméter, Dionysos, Hadès
dieu romain: Jupiter, Junon, Neptune, Minerve, Mars, Vénus, Mercure, Diane, Vulcain, Bacchus, Cérès
dieu égyptien: Rê=Râ, Osiris, Isis, Horus, Seth, Anubis, Amon, Thot, Aton, Hathor
dieu hindou: Brahma, Vishnou=Vishnu, Shiva, Ganesh, Indra, Kali
créature mythologique: Minotaure, Cyclope, sirène, centaure, Sphinx, Méduse, Cerbère, dragon
(période de la philosophie): philosophie antique, philosophie médiévale, philosophie moderne, philosophie contemporaine
(école présocratique): école de Milet, école d'Élée=éléatisme, pythagorisme, atomisme
(doctrine d'un philosophe): cartésianisme, spinozisme, kantisme, hégélianisme, thomisme, augustinisme, marxisme, bergsonisme, averroïsme
(école du XXe siècle): cercle de Vienne, école de Francfort, poststructuralisme, personnalisme, postmodernisme
(partie de l'âme selon Platon): raison=logos, ardeur=thumos, appétit=épithumia
(âme selon Aristote): âme végétative, âme sensitive, âme intellective=âme rationnelle
(activité selon Aristote): théôria=contemplation, praxis, poièsis
(activité selon Arendt): travail, œuvre, action
(catégorie d'Aristote): substance, quantité, qualité, relation, lieu, temps, action, passion
(idéal de sagesse): ataraxie, apathie, aponie, autarcie
(mythe philosophique): allégorie de la caverne, anneau de Gygès, mythe d'Er, mythe de l'androgyne, mythe de Prométhée, mythe de Sisyphe
(expérience de pensée): malin génie, voile d'ignorance, chambre chinoise, cerveau dans une cuve, dilemme du tramway, bateau de Thésée, âne de Buridan
substance: substance pensante=res cogitans, substance étendue=res extensa
idée: idée innée, idée adventice, idée factice
qualité: qualité première, qualité seconde
connaissance: connaissance a priori, connaissance a posteriori
(forme de la sensibilité): espace, temps
(pôle de la connaissance): sujet, objet
(point de vue): objectivité, subjectivité, intersubjectivité
(extension d'un concept): universel, particulier, singulier
(conception de la vérité): correspondance=adéquation, cohérence, évidence, consensus, utilité
(notion d'épistémologie): falsifiabilité=réfutabilité, paradigme, obstacle épistémologique, révolution scientifique, programme de recherche
science: science formelle, science de la nature, science humaine
(thèse sur l'esprit): dualisme, physicalisme, fonctionnalisme, épiphénoménisme, panpsychisme, parallélisme
(mode d'être selon Sartre): en-soi, pour-soi, pour-autrui
(notion existentialiste): angoisse, mauvaise foi, absurde, facticité, authenticité, engagement, déréliction
(stade selon Kierkegaard): stade esthétique, stade éthique, stade religieux
(principe artistique selon Nietzsche): apollinien, dionysiaque
(sentiment selon Rousseau): amour de soi, amour-propre, pitié
volonté: volonté générale, volonté particulière, volonté de tous
liberté: liberté négative, liberté positive
(forme d'amour): éros, philia, agapè
(courant de philosophie politique): contractualisme, libéralisme, communautarisme, républicanisme, libertarianisme, marxisme
(éthique de l'environnement): anthropocentrisme, biocentrisme, écocentrisme, pathocentrisme
(œuvre philosophique): Éthique, Pensées, Essais, Confessions, La Cité de Dieu, Somme théologique, Monadologie, Traité de la nature humaine, Lettre à Ménécée, De la nature, Généalogie de la morale, Le Gai Savoir, Tractatus logico-philosophicus, Théorie de la justice, Surveiller et punir, Condition de l'homme moderne
(argument fallacieux): argument ad hominem, argument d'autorité, homme de paille, faux dilemme, pente glissante, généralisation hâtive
(courant du judaïsme antique): pharisiens, sadducéens, esséniens, zélotes
judaïsme: judaïsme orthodoxe, judaïsme libéral=judaïsme réformé, judaïsme massorti, karaïsme
(communauté juive): ashkénazes, séfarades, mizrahim
(texte du judaïsme): Torah=Pentateuque, Mishna, Guemara, Midrash, Zohar
(école juridique de l'islam): hanafisme, malikisme, chaféisme, hanbalisme
(source du droit musulman): Coran, Sunna, consensus=ijma, analogie=qiyas
(partie d'une mosquée): minaret, mihrab, minbar, salle de prière, cour
(personne de la Trinité): Père, Fils, Saint-Esprit
(figure religieuse): prophète, apôtre, martyr, saint, ange, messie, ermite
(temps liturgique): avent, carême, temps pascal, temps ordinaire
(pratique religieuse): prière, jeûne, pèlerinage, aumône, méditation, sacrifice, procession
(lieu saint): Jérusalem, La Mecque, Médine, Rome, Saint-Jacques-de-Compostelle, Lourdes, Bénarès=Varanasi, Bethléem
(faute religieuse): hérésie, apostasie, blasphème, sacrilège, idolâtrie, simonie
(joyau du bouddhisme): Bouddha, Dharma, Sangha
(notion chinoise): yin, yang, tao, qi, wu wei
dieu nordique: Odin, Thor, Loki, Freyja, Baldr, Tyr
dieu mésopotamien: Marduk, Ishtar, Enlil, Enki, Anu, Shamash
héros grec: Achille, Ulysse, Héraclès=Hercule, Thésée, Persée, Jason, Œdipe, Orphée, Hector
(notion du programme de philosophie): conscience, inconscient, langage, travail, technique, nature, raison, temps, devoir, État, bonheur, vérité
conscience: conscience immédiate=conscience spontanée, conscience réfléchie=conscience réflexive, conscience morale
(rapport à l'obligation): obligation, contrainte, consentement, soumission
(réponse à une faute): punition=châtiment, vengeance, pardon, réparation, repentir
(dimension du temps): passé, présent, avenir=futur, éternité
(opération de la pensée): analyse, synthèse, abstraction, définition, démonstration, interprétation
(écart à la vérité): erreur, illusion, mensonge, ignorance, préjugé, superstition
(attribut de Dieu): omnipotence=toute-puissance, omniscience, omniprésence, éternité, bonté, immuabilité
(notion de théologie): grâce, salut, prédestination, providence, révélation, création
(branche de la théologie): christologie, eschatologie, ecclésiologie, exégèse, apologétique, patristique
(doctrine de l'eucharistie): transsubstantiation, consubstantiation, présence spirituelle
(acte pontifical): bulle, encyclique, bref, exhortation apostolique
(assemblée religieuse): concile, synode, conclave, chapitre, consistoire, sanhédrin
(vœu monastique): pauvreté, chasteté, obéissance
Église: Église catholique, Église orthodoxe, Église anglicane, Église copte, Église maronite, Église arménienne, Église réformée
(version de la Bible): Septante, Vulgate, texte massorétique, Bible de Luther
(rite juif): circoncision, bar-mitsva, shabbat=sabbat, cacherout
(titre en islam): calife, imam, ouléma, mufti, cadi, ayatollah, muezzin
(courant spirituel): mysticisme, ésotérisme, quiétisme, piétisme, millénarisme, fondamentalisme
(notion de phénoménologie): intentionnalité, épochè, noèse, noème, monde de la vie, horizon
(école de la pensée chinoise): confucianisme, taoïsme, légisme, moïsme
(attitude morale): égoïsme, altruisme, tolérance, respect, générosité, compassion, indifférence
(notion philosophique): liberté, vérité, justice, bonheur, devoir, conscience, raison, nature, temps, langage, travail, autrui, désir, mort, beauté
(doctrine philosophique): rationalisme, empirisme, idéalisme, matérialisme, scepticisme, stoïcisme, épicurisme, existentialisme, positivisme, utilitarisme, pragmatisme, nihilisme, phénoménologie
(source de connaissance): raison, expérience, intuition, révélation, tradition, témoignage, mémoire, imagination
(forme de pensée): science, philosophie, religion, art, mythe, magie, idéologie, sens commun
vertu: courage, prudence, tempérance=modération, justice, charité, humilité, générosité, honnêteté, patience, fidélité, compassion
vice: orgueil, avarice, envie, paresse, cruauté, lâcheté, hypocrisie, égoïsme, gourmandise
(élément d'un raisonnement): prémisse, conclusion, définition, objection, exemple, réfutation, distinction
(opération intellectuelle): analyse, synthèse, déduction, induction, abstraction, comparaison, interprétation, classification, vérification, prédiction
(principe du cours des choses): hasard, nécessité, destin, providence, libre arbitre, finalité
(acte religieux): prière, sacrifice, jeûne, pèlerinage, aumône, méditation, confession, baptême, prédication, procession, offrande
(être surnaturel): dieu=divinité, ange, démon, génie, fantôme, nymphe, géant, dragon
(personnage religieux): prophète, apôtre, prêtre, moine, évêque, martyr, ermite, pèlerin, théologien
(notion religieuse): péché, grâce, salut, foi, résurrection, création, incarnation, miracle, révélation, jugement dernier
église: cathédrale, basilique, chapelle, abbatiale, collégiale
divinité=dieu: Zeus, Héra, Athéna, Apollon, Artémis, Aphrodite, Arès, Hermès, Poséidon, Hadès, Dionysos, Héphaïstos, Déméter
mythologie: mythologie grecque=mythes grecs, mythologie romaine, mythologie égyptienne, mythologie nordique, mythologie celtique
(rapport à un maître): disciple, adversaire, précurseur, commentateur
(penseur ou créateur): philosophe, poète, théologien, historien, juriste, mathématicien, médecin, peintre, musicien
(catégorie métaphysique): substance, essence, existence, cause, matière, forme, espace, temps, mouvement, relation
(passion): amour, haine, désir, joie, tristesse, crainte, admiration, pitié, colère, espérance
(idéal éthique): bonheur, plaisir, vertu, sagesse, autonomie, dignité, authenticité, sainteté
(objet de la métaphysique): Dieu, âme, monde, être, infini, néant
(concept politique des philosophes): contrat social, état de nature, volonté générale, souveraineté, droit naturel, propriété, lutte des classes, bien commun
(obstacle à la vérité): préjugé, illusion, ignorance, mensonge, superstition, dogmatisme, sophisme
(attitude intellectuelle): doute, étonnement, certitude, ironie, curiosité, tolérance, indifférence
(écrit philosophique): dialogue, traité, essai, aphorisme, lettre, méditation, commentaire, confession
religion: christianisme, islam, judaïsme, hindouisme, bouddhisme, taoïsme, shintoïsme, zoroastrisme, sikhisme, jaïnisme, manichéisme
(épisode biblique): Création, Déluge, Exode, Annonciation, Nativité, Cène, Crucifixion, Résurrection, Ascension, Pentecôte
(objet sacré): relique, icône, croix, autel, calice, amulette, totem, chapelet
(changement religieux): conversion, schisme, réforme, apostasie, syncrétisme, sécularisation, persécution
(attribut d'un dieu antique): foudre, trident, caducée, lyre, arc, casque, chouette, aigle
(propriété d'un énoncé): vérité, cohérence, nécessité, universalité, évidence, probabilité, clarté
`;
