import type { SubjectTaxonomy } from '../Taxonomy';

export const ARTS: SubjectTaxonomy = `
art: peinture, sculpture, architecture, musique, littérature, danse, théâtre, cinéma, photographie, bande dessinée
genre littéraire: roman, poésie, théâtre, essai, nouvelle, conte, fable, épopée, autobiographie
roman: roman policier, roman historique, roman d'aventures, roman épistolaire, roman d'apprentissage, roman picaresque, roman de chevalerie
(genre de l'imaginaire): science-fiction, fantastique, fantasy, merveilleux
(récit de vie): autobiographie, biographie, mémoires, journal intime, autofiction
(genre médiéval): chanson de geste, fabliau, lai, roman courtois, mystère, farce
(genre argumentatif): essai, pamphlet, apologue, plaidoyer, réquisitoire, manifeste, maxime
genre théâtral=genre dramatique: tragédie, comédie, drame, tragi-comédie, farce, vaudeville, mélodrame
poème: sonnet, ode, ballade, rondeau, élégie, haïku, calligramme, poème en prose, épigramme, pantoum
(forme du texte): vers, prose
vers: alexandrin=dodécasyllabe, décasyllabe, octosyllabe, hexasyllabe, heptasyllabe, vers libre
strophe: distique, tercet, quatrain, quintil, sizain, dizain
(disposition des rimes): rimes plates=rimes suivies, rimes croisées, rimes embrassées
rime: rime pauvre, rime suffisante, rime riche
(procédé de versification): enjambement, rejet, contre-rejet, césure, diérèse, synérèse
figure de style: métaphore, comparaison, métonymie, synecdoque, personnification, allégorie, hyperbole, litote, euphémisme, antithèse, oxymore, anaphore, chiasme, gradation, périphrase, antiphrase, ellipse, énumération, allitération, assonance, pléonasme, prétérition
registre=tonalité: registre comique, registre tragique, registre lyrique, registre épique, registre pathétique, registre polémique, registre satirique, registre didactique
comique: comique de mots, comique de gestes, comique de situation, comique de caractère, comique de répétition
(parole au théâtre): monologue, dialogue, tirade, aparté, stichomythie, didascalie
(moment d'une pièce): exposition, nœud, péripétie, dénouement
(division d'une œuvre): acte, scène, chapitre, prologue, épilogue, préface
(règle du théâtre classique): unité de temps, unité de lieu, unité d'action, bienséance, vraisemblance
(instance du récit): auteur, narrateur, personnage, lecteur
focalisation=point de vue: focalisation interne=point de vue interne, focalisation externe=point de vue externe, focalisation zéro=point de vue omniscient
(étape du schéma narratif): situation initiale, élément perturbateur=élément déclencheur, péripétie, dénouement, situation finale
(rôle du schéma actantiel): sujet, objet, adjuvant, opposant, destinateur, destinataire
(procédé temporel du récit): analepse=retour en arrière, prolepse=anticipation, ellipse, sommaire, pause
discours rapporté: discours direct, discours indirect, discours indirect libre, discours narrativisé
(type de texte): narration, description, argumentation, explication, dialogue
(moyen de persuasion): ethos, pathos, logos
(forme de réécriture): parodie, pastiche, plagiat, citation, adaptation
mouvement littéraire: humanisme, Pléiade, baroque, classicisme, Lumières, romantisme, réalisme, naturalisme, Parnasse, symbolisme, surréalisme, existentialisme, Nouveau Roman, théâtre de l'absurde, négritude, Oulipo
roman: Les Misérables, Notre-Dame de Paris, Madame Bovary, L'Éducation sentimentale, Le Rouge et le Noir, La Chartreuse de Parme, Le Père Goriot, Eugénie Grandet, Germinal, L'Assommoir, Bel-Ami, L'Étranger, La Peste, La Princesse de Clèves, Les Liaisons dangereuses, Manon Lescaut, Gargantua, Pantagruel, À la recherche du temps perdu, Don Quichotte
pièce de théâtre: Le Cid, Horace, Phèdre, Andromaque, Britannicus, Bérénice, Tartuffe=Le Tartuffe, Dom Juan, Le Misanthrope, L'Avare, Le Malade imaginaire, Le Bourgeois gentilhomme, L'École des femmes, Le Mariage de Figaro, Hernani, Ruy Blas, Lorenzaccio, Cyrano de Bergerac, Antigone, En attendant Godot, Hamlet, Macbeth, Roméo et Juliette
(recueil de poèmes): Les Fleurs du mal, Les Contemplations, Les Châtiments, Alcools, Calligrammes, Illuminations, Poèmes saturniens, Méditations poétiques, Les Regrets, Le Spleen de Paris
épopée: Iliade, Odyssée, Énéide, Épopée de Gilgamesh, Chanson de Roland, Mahabharata, Ramayana
prix littéraire: prix Goncourt, prix Renaudot, prix Femina, prix Médicis, prix Nobel de littérature, prix Pulitzer
(branche de la linguistique): phonétique, phonologie, morphologie, syntaxe, sémantique, pragmatique, lexicologie, sociolinguistique, étymologie
(unité linguistique): phonème, morphème, syllabe, mot, syntagme, phrase, graphème
(face du signe): signifiant, signifié, référent
(opposition saussurienne): langue, parole
(axe d'étude): synchronie, diachronie
(niveau de sens): dénotation, connotation
fonction du langage: fonction référentielle, fonction expressive=fonction émotive, fonction conative, fonction phatique, fonction métalinguistique, fonction poétique
(son du langage): voyelle, consonne, semi-voyelle=semi-consonne
consonne: occlusive, fricative, nasale, liquide, affriquée
classe grammaticale=partie du discours: nom=substantif, verbe, adjectif, adverbe, pronom, déterminant, préposition, conjonction, interjection
pronom: pronom personnel, pronom relatif, pronom démonstratif, pronom possessif, pronom interrogatif, pronom indéfini
article: article défini, article indéfini, article partitif
fonction grammaticale: sujet, complément d'objet direct=COD=complément direct, complément d'objet indirect=COI=complément indirect, attribut, épithète, complément circonstanciel=complément de phrase, complément du nom, apposition, complément d'agent
(catégorie grammaticale): genre, nombre, personne, temps, mode, aspect, voix, cas
genre grammatical: masculin, féminin, neutre
nombre grammatical: singulier, pluriel, duel
mode: indicatif, subjonctif, conditionnel, impératif, infinitif, participe, gérondif
temps verbal: présent, imparfait, passé simple, passé composé, plus-que-parfait, futur simple, futur antérieur, passé antérieur
cas: nominatif, accusatif, génitif, datif, ablatif, vocatif, locatif
proposition: proposition indépendante, proposition principale, proposition subordonnée
proposition subordonnée: subordonnée relative, subordonnée complétive, subordonnée circonstancielle, subordonnée infinitive, subordonnée participiale
phrase: phrase déclarative, phrase interrogative, phrase exclamative, phrase impérative=phrase injonctive
(partie du mot): radical, préfixe, suffixe, désinence=terminaison
(formation des mots): dérivation, composition, emprunt, troncation, siglaison
(relation lexicale): synonyme, antonyme, homonyme, paronyme, hyperonyme, hyponyme
(signe diacritique): accent aigu, accent grave, accent circonflexe, tréma, cédille
(variété de langue): dialecte, créole, pidgin, argot, jargon, langue standard
famille de langues: langues indo-européennes, langues afro-asiatiques, langues sino-tibétaines, langues ouraliennes, langues austronésiennes, langues nigéro-congolaises
langues indo-européennes: langues romanes, langues germaniques, langues slaves, langues celtiques, langues baltes, langues indo-iraniennes
langue: français, anglais, allemand, espagnol, italien, portugais, néerlandais, russe, arabe, chinois=mandarin, japonais, hindi, turc, persan, latin, grec, hébreu, sanskrit, swahili
langue régionale: breton, basque, occitan, catalan, corse, alsacien, picard, wallon, francoprovençal
alphabet: alphabet latin, alphabet grec, alphabet cyrillique, alphabet arabe, alphabet hébreu
(élément de la musique): mélodie, harmonie, rythme, timbre, tempo, nuance
(figure de note): ronde, blanche, noire, croche, double croche
intervalle: seconde, tierce, quarte, quinte, sixte, septième, octave
altération: dièse, bémol, bécarre
(degré de la gamme): tonique, médiante, sous-dominante, dominante, sensible
tempo: largo, adagio, andante, moderato, allegro, presto
(tessiture vocale): soprano, mezzo-soprano, alto=contralto, ténor, baryton, basse
instrument de musique: instrument à cordes, instrument à vent, percussion=instrument à percussion
instrument à cordes: violon, alto, violoncelle, contrebasse, guitare, harpe, luth, piano, clavecin
instrument à vent: flûte, hautbois, clarinette, basson, saxophone, trompette, cor, trombone, tuba, orgue
percussion: timbale, tambour, cymbale, xylophone, triangle, grosse caisse
forme musicale: symphonie, concerto, sonate, opéra, fugue, cantate, oratorio, messe, lied, prélude, motet, poème symphonique
(texture musicale): monodie, polyphonie, homophonie
genre musical: jazz, blues, rock, rap, reggae, pop, soul, funk, musique classique, musique électronique, country, gospel
(style de jazz): ragtime, swing, bebop, cool jazz, free jazz, hard bop
danse: valse, tango, menuet, polka, gavotte, sarabande, flamenco, samba
mouvement artistique: Renaissance, maniérisme, baroque, classicisme, rococo, néoclassicisme, romantisme, réalisme, impressionnisme, symbolisme, fauvisme, expressionnisme, cubisme, futurisme, dadaïsme=Dada, surréalisme, art abstrait, pop art, minimalisme, art conceptuel
(genre pictural): portrait, paysage, nature morte, peinture d'histoire, scène de genre, nu
(technique picturale): peinture à l'huile, aquarelle, gouache, fresque, tempera, acrylique, pastel, lavis
(technique des arts plastiques): dessin, peinture, gravure, sculpture, collage, mosaïque, vitrail, tapisserie, enluminure, céramique
estampe: eau-forte, lithographie, xylographie=gravure sur bois, sérigraphie, aquatinte
(procédé pictural): perspective, clair-obscur, sfumato, trompe-l'œil, glacis, aplat
couleur: rouge, bleu, jaune, vert, orange, violet, noir, blanc, cyan, magenta
sculpture: ronde-bosse, bas-relief, haut-relief
(matériau de sculpture): marbre, bronze, bois, terre cuite, ivoire, plâtre
tableau: La Joconde, Guernica, Les Demoiselles d'Avignon, Le Radeau de la Méduse, La Liberté guidant le peuple, Le Déjeuner sur l'herbe, Olympia, La Nuit étoilée, Les Ménines, Le Cri, La Naissance de Vénus
musée: Louvre=musée du Louvre, musée d'Orsay, Centre Pompidou, British Museum, Prado, galerie des Offices, Ermitage, MoMA
style architectural: art roman=architecture romane=style roman, art gothique=architecture gothique=gothique, architecture baroque, architecture classique, art byzantin, Art nouveau, Art déco, Bauhaus, brutalisme
ordre architectural: ordre dorique=dorique, ordre ionique=ionique, ordre corinthien=corinthien, ordre toscan, ordre composite
(partie d'une église): nef, chœur, transept, abside, déambulatoire, bas-côté=collatéral, narthex, clocher, crypte, portail
(élément d'architecture): colonne, chapiteau, fronton, frise, voûte, coupole=dôme, arc-boutant, contrefort, linteau, corniche
voûte: voûte en berceau, voûte d'arêtes, voûte d'ogives=croisée d'ogives
arc: arc en plein cintre, arc brisé, arc outrepassé
édifice: cathédrale, château, palais, abbaye, temple, mosquée, pyramide, beffroi, gratte-ciel
monument: Parthénon, Colisée, Panthéon, tour Eiffel, Notre-Dame de Paris, château de Versailles, Sainte-Sophie, Taj Mahal, Alhambra, Arc de triomphe
(plan de cinéma): gros plan, plan rapproché, plan américain, plan moyen, plan d'ensemble
(prise de vue): travelling, panoramique, zoom, plongée, contre-plongée
(étape d'un film): scénario, tournage, montage, mixage, distribution
(genre de film): western, comédie musicale, documentaire, film d'animation, film noir, film d'horreur, péplum
(métier du spectacle): réalisateur, acteur=comédien, scénariste, producteur, metteur en scène, chorégraphe, compositeur, chef d'orchestre
(œuvre des Lumières): Candide, Zadig, Micromégas, Lettres persanes, Encyclopédie, Jacques le Fataliste, Le Neveu de Rameau, Émile, La Nouvelle Héloïse, Supplément au voyage de Bougainville
roman: Le Comte de Monte-Cristo, Les Trois Mousquetaires, Illusions perdues, La Peau de chagrin, Nana, Au Bonheur des Dames, Thérèse Raquin, Une vie, Voyage au bout de la nuit, La Nausée, La Condition humaine, Les Faux-monnayeurs, Guerre et Paix, Crime et Châtiment, Le Procès, Maria Chapdelaine, Bonheur d'occasion
(œuvre médiévale): Roman de Renart, Roman de la Rose, Tristan et Iseut, Perceval, Lancelot, Divine Comédie, Décaméron
conte: Cendrillon, Le Petit Chaperon rouge, Barbe bleue, Le Chat botté, La Belle au bois dormant, Le Petit Poucet, Blanche-Neige
(récit traditionnel): mythe, légende, conte, fable, parabole, saga
(personnage selon son rôle): héros=protagoniste, antagoniste, personnage secondaire, confident
(personnage de la commedia dell'arte): Arlequin, Pantalon, Colombine, Polichinelle, Pierrot, Matamore
(ressort dramatique): quiproquo, coup de théâtre, deus ex machina, dilemme, reconnaissance, mise en abyme
(élément de mise en scène): décor, costume, éclairage, accessoire, bruitage
(partie de la rhétorique): invention, disposition, élocution, mémoire, action
(partie du discours oratoire): exorde, narration, confirmation, réfutation, péroraison
(élément d'une argumentation): thème, thèse, argument, exemple, concession
(relation logique): cause, conséquence, but, opposition, condition, concession, addition
(exercice scolaire): dissertation, commentaire, résumé, explication de texte, synthèse
figure de style: anacoluthe, zeugma, hypallage, asyndète, épiphore, paronomase, antonomase, prosopopée, apostrophe, hypotypose, parallélisme, question rhétorique
registre de langue=niveau de langue: registre familier=langage familier, registre courant=langage courant, registre soutenu=langage soutenu
(signe de ponctuation): point, virgule, point-virgule, deux-points, point d'interrogation, point d'exclamation, guillemets, parenthèses, tiret
déterminant: article, déterminant possessif, déterminant démonstratif, déterminant numéral, déterminant indéfini, déterminant interrogatif
conjonction: conjonction de coordination, conjonction de subordination
nom: nom commun, nom propre
verbe: verbe transitif, verbe intransitif, verbe pronominal, verbe impersonnel, verbe d'état=verbe attributif, auxiliaire
voix: voix active, voix passive, voix pronominale
syntagme: groupe nominal=syntagme nominal, groupe verbal=syntagme verbal, groupe adjectival, groupe prépositionnel, groupe adverbial
(lien entre propositions): juxtaposition, coordination, subordination
phrase: phrase simple, phrase complexe
(degré de l'adjectif): comparatif, superlatif
(sens d'un mot): sens propre, sens figuré
(mot selon son origine): néologisme, archaïsme, anglicisme, régionalisme, mot-valise, calque
acte de langage: acte locutoire, acte illocutoire, acte perlocutoire
(lieu d'articulation): bilabiale, labiodentale, dentale, alvéolaire, palatale, vélaire, uvulaire, glottale
(phénomène phonétique): assimilation, dissimilation, élision, liaison, palatalisation, nasalisation, diphtongaison, métathèse
(élément prosodique): accent, intonation, ton, rythme, pause
(type de langue): langue isolante, langue agglutinante, langue flexionnelle, langue polysynthétique
(état du français): gallo-roman, ancien français, moyen français, français classique, français moderne
(domaine gallo-roman): langue d'oïl, langue d'oc, francoprovençal
langues romanes: français, espagnol, italien, portugais, roumain, catalan, occitan, romanche
langues germaniques: anglais, allemand, néerlandais, suédois, danois, norvégien, islandais
langues slaves: russe, polonais, tchèque, ukrainien, bulgare, serbo-croate, slovaque
(strate linguistique): substrat, superstrat, adstrat
(système d'écriture): alphabet, syllabaire, écriture logographique, abjad
(période de la musique): musique médiévale, musique de la Renaissance, musique baroque, période classique, musique romantique, musique contemporaine
(langage musical): tonalité, modalité, atonalité, polytonalité
gamme: gamme majeure, gamme mineure, gamme pentatonique, gamme chromatique, gamme par tons
clé: clé de sol, clé de fa, clé d'ut
silence: pause, demi-pause, soupir, demi-soupir
nuance: pianissimo, piano, mezzo forte, forte, fortissimo, crescendo, decrescendo
cadence: cadence parfaite, cadence imparfaite, demi-cadence, cadence plagale, cadence rompue
(famille de l'orchestre): cordes, bois, cuivres, percussions
(formation musicale): duo, trio, quatuor, quintette, orchestre, chœur, fanfare
(partie d'un opéra): ouverture, air=aria, récitatif, chœur, finale
(partie d'une chanson): couplet, refrain, pont, introduction, coda
(partie de la forme sonate): exposition, développement, réexposition, coda
opéra: Carmen, Don Giovanni, La Flûte enchantée, Les Noces de Figaro, La Traviata, Aïda, Tosca, Tristan et Isolde, Pelléas et Mélisande, L'Orfeo
ballet: Le Lac des cygnes, Casse-Noisette, Giselle, Le Sacre du printemps, L'Oiseau de feu, Coppélia
mouvement artistique: pointillisme=néo-impressionnisme, nabis, préraphaélisme, orientalisme, constructivisme, suprématisme, De Stijl, expressionnisme abstrait, Nouveau Réalisme, land art, art brut, op art, hyperréalisme, street art=art urbain
(période de l'art italien): Trecento, Quattrocento, Cinquecento
(élément plastique): ligne, forme, couleur, lumière, matière, composition
(plan d'un tableau): premier plan, second plan, arrière-plan
(attribut d'une couleur): teinte, saturation, luminosité
(support de peinture): toile, panneau de bois, papier, mur, cuivre
(outil de dessin): fusain, crayon, sanguine, plume, pinceau, encre de Chine
(forme contemporaine): installation, performance, ready-made, art vidéo, assemblage
(thème de l'art chrétien): Annonciation, Nativité, Cène, Crucifixion, Pietà, Jugement dernier, Vierge à l'Enfant
(sculpture célèbre): Vénus de Milo, Victoire de Samothrace, Le Penseur, Discobole, Laocoon, statue de la Liberté
(phase du gothique): gothique primitif, gothique classique, gothique rayonnant, gothique flamboyant
(partie d'une colonne): base, fût, chapiteau
(partie de l'entablement): architrave, frise, corniche
(partie d'un temple grec): pronaos, naos=cella, opisthodome, péristyle
(partie d'un portail): tympan, linteau, trumeau, voussure, piédroit
(style décoratif): style Louis XIII, style Louis XIV, style Louis XV, style Louis XVI, style Empire
jardin: jardin à la française, jardin à l'anglaise, jardin à l'italienne, jardin japonais
(courant du cinéma): Nouvelle Vague, néoréalisme, expressionnisme allemand, réalisme poétique, Nouvel Hollywood
(élément de bande dessinée): planche, case=vignette, bulle=phylactère, cartouche, onomatopée
(domaine artistique): peinture, sculpture, architecture, musique, littérature, danse, théâtre, cinéma, photographie, gravure, bande dessinée
artiste: peintre, sculpteur, architecte, musicien, écrivain, danseur, acteur, photographe, cinéaste, graveur
écrivain: poète, romancier, dramaturge, essayiste
musicien: compositeur, chanteur, pianiste, violoniste, chef d'orchestre
(forme écrite): roman, poème, nouvelle, conte, fable, essai, pièce de théâtre, lettre, discours, biographie, article, proverbe
(œuvre plastique): tableau, statue, fresque, mosaïque, vitrail, tapisserie, gravure, dessin, bas-relief, enluminure
(courant des arts et des lettres): humanisme, baroque, classicisme, romantisme, réalisme, naturalisme, symbolisme, impressionnisme, expressionnisme, cubisme, surréalisme, futurisme
(composante d'un récit): intrigue, personnage, narrateur, décor, dialogue, thème, style, dénouement
(procédé d'écriture): métaphore, comparaison, ironie, hyperbole, allusion, anaphore, antithèse, métonymie, ellipse, personnification, parodie
(aspect d'une langue): vocabulaire=lexique, syntaxe, orthographe, prononciation, conjugaison, ponctuation, étymologie
langue: français, anglais, allemand, espagnol, italien, latin, grec, arabe, russe, chinois, portugais, hébreu, néerlandais, japonais, sanskrit
grec: grec ancien, grec moderne
(partie d'un monument): façade, colonne, pilier, voûte, coupole=dôme, tour, flèche, portail, nef, chœur, fronton, escalier, crypte
(mobilier d'église): autel, chaire, orgue, fonts baptismaux, stalle, retable
instrument de musique: piano, violon, guitare, flûte, trompette, orgue, harpe, violoncelle, clarinette, tambour, saxophone, clavecin
(monument de Rome): chapelle Sixtine, basilique Saint-Pierre, Colisée, Panthéon, Villa Médicis, château Saint-Ange, fontaine de Trevi
(institution savante française): Académie française, Sorbonne, Collège de France, Académie des sciences, École polytechnique, École normale supérieure, CNRS
(lieu de culture): musée, bibliothèque, archives, théâtre, opéra, galerie, conservatoire, cinéma
(thème littéraire): amour, mort, guerre, nature, exil, voyage, enfance, solitude, vengeance, quête
couleur: rouge, bleu, vert, jaune, noir, blanc, gris, orange, violet, brun=marron, rose
(opération sur un texte): rédaction, traduction, édition, impression, adaptation, lecture, censure
(signe d'identité): emblème, devise, hymne, sceau
(élément musical): mélodie, harmonie, rythme, timbre, tempo, nuance, tonalité, contrepoint
(œuvre musicale): symphonie, sonate, concerto, opéra, cantate, messe, quatuor, fugue, chanson, ballet, prélude, oratorio
(aspect d'un tableau): composition, couleur, lumière, perspective, dessin, touche, format, cadrage
(matière d'une œuvre): marbre, bronze, bois, toile, ivoire, terre cuite, plâtre, or, verre, papier
(personne du monde de l'art): mécène, commanditaire, marchand d'art, critique, conservateur, modèle, apprenti, restaurateur
(édifice remarquable): cathédrale, palais, château, villa, théâtre, hôtel particulier, mausolée, baptistère, arc de triomphe, beffroi, gratte-ciel
(histoire d'un monument): construction, agrandissement, incendie, démolition, restauration, classement, inauguration, pillage
(élément d'un poème): vers, strophe, rime, refrain, césure, enjambement, allitération
(élément du théâtre): acte, réplique, didascalie, décor, costume, chœur, masque, coulisses
(personnage de conte): roi, princesse, fée, ogre, sorcière, chevalier, géant, nain, loup
(qualité d'un style): clarté, concision, élégance, originalité, sobriété, lyrisme, réalisme, humour
(élément d'un film): scénario, montage, bande-son, cadrage, éclairage, décor, effets spéciaux, générique
(phénomène linguistique): emprunt, dérivation, composition, élision, liaison, accord, assimilation, glissement de sens
(foyer de la Renaissance): Renaissance italienne, Renaissance française, Renaissance flamande, Renaissance allemande, Renaissance anglaise
(ouvrage de référence): dictionnaire, encyclopédie, grammaire, atlas, anthologie, manuel, catalogue
`;
