import type { SubjectTaxonomy } from '../Taxonomy';

export const MATHEMATICS: SubjectTaxonomy = `
(branche des mathématiques): algèbre, analyse, géométrie, arithmétique=théorie des nombres, probabilités, statistique, topologie, logique, combinatoire
géométrie: géométrie euclidienne, géométrie hyperbolique, géométrie sphérique, géométrie projective
(ensemble de nombres): entier naturel, entier relatif, nombre décimal, nombre rationnel, nombre réel, nombre complexe
nombre réel: nombre rationnel, nombre irrationnel
nombre: nombre algébrique, nombre transcendant
entier=nombre entier: nombre pair, nombre impair
entier: nombre premier, nombre composé
nombre: nombre positif, nombre négatif
(constante mathématique): pi=π, nombre d'or, nombre e, racine carrée de deux
(rang d'un chiffre): unité, dizaine, centaine, millier, dixième, centième, millième
(écriture d'un nombre): fraction, écriture décimale, pourcentage, notation scientifique=écriture scientifique
opération: addition, soustraction, multiplication, division, exponentiation
(résultat d'une opération): somme, différence, produit, quotient
(nombre dans une division): dividende, diviseur, quotient, reste
(partie d'une fraction): numérateur, dénominateur
(nombre associé à un autre): opposé, inverse, carré, cube, racine carrée, valeur absolue
(relation de divisibilité): multiple, diviseur
(nombre commun à deux entiers): PGCD=plus grand commun diviseur, PPCM=plus petit commun multiple
(valeur approchée): arrondi, troncature, encadrement, ordre de grandeur
(propriété d'une opération): commutativité, associativité, distributivité, idempotence
(propriété d'une relation): réflexivité, symétrie, antisymétrie, transitivité
relation binaire: relation d'équivalence, relation d'ordre
(transformation d'une expression): développement, factorisation, réduction
(élément d'une expression): variable, constante, coefficient, exposant, paramètre
(relation entre expressions): équation, inéquation, identité
équation: équation du premier degré, équation du second degré, équation du troisième degré, équation différentielle, équation diophantienne
(méthode de résolution d'un système): substitution, combinaison linéaire, pivot de Gauss, règle de Cramer
polynôme: monôme, binôme, trinôme
(forme d'un trinôme): forme canonique, forme développée, forme factorisée
(forme d'un nombre complexe): forme algébrique, forme trigonométrique, forme exponentielle
(caractéristique d'un nombre complexe): partie réelle, partie imaginaire, module, argument, conjugué
fonction: fonction affine, fonction carré, fonction inverse, fonction racine carrée, fonction cube, fonction exponentielle=exponentielle, fonction logarithme=logarithme, fonction trigonométrique, fonction valeur absolue
fonction trigonométrique: sinus, cosinus, tangente, cotangente
logarithme: logarithme népérien=logarithme naturel, logarithme décimal, logarithme binaire
fonction: fonction croissante, fonction décroissante, fonction constante
fonction: fonction paire, fonction impaire
fonction: fonction convexe, fonction concave
(propriété d'une fonction): continuité, dérivabilité, parité, périodicité, monotonie, convexité
(nombre lié par une fonction): image, antécédent
(paramètre d'une droite): coefficient directeur=pente, ordonnée à l'origine
extremum: maximum, minimum
(borne d'un ensemble): majorant, minorant
(notion d'analyse): limite, dérivée, primitive, intégrale
(opération d'analyse): dérivation, intégration
(droite liée à une courbe): tangente, asymptote, sécante, normale
asymptote: asymptote horizontale, asymptote verticale, asymptote oblique
(opérateur différentiel): gradient, divergence, rotationnel, laplacien
intervalle: intervalle ouvert, intervalle fermé, intervalle semi-ouvert
suite: suite arithmétique, suite géométrique, suite de Fibonacci
suite: suite convergente, suite divergente
série: série géométrique, série harmonique, série de Fourier, série de Taylor, série de Riemann
application: injection, surjection, bijection
(opération sur les ensembles): union=réunion, intersection, complémentaire, différence, produit cartésien
connecteur logique: conjonction, disjonction, négation, implication, équivalence
quantificateur: quantificateur universel, quantificateur existentiel
(énoncé mathématique): axiome=postulat, théorème, conjecture, définition
(énoncé dérivé): réciproque, contraposée, négation, corollaire
raisonnement: raisonnement par récurrence=récurrence, raisonnement par l'absurde, contraposition, disjonction de cas, analyse-synthèse
(étape d'une récurrence): initialisation, hérédité, conclusion
condition: condition nécessaire, condition suffisante
théorème: théorème de Pythagore, théorème de Thalès, théorème d'Al-Kashi=loi des cosinus, théorème de Bézout, théorème de Gauss, théorème de Fermat, théorème de Rolle, théorème des valeurs intermédiaires, théorème des accroissements finis, théorème des gendarmes, théorème de Bayes, théorème central limite, loi des grands nombres
structure algébrique: groupe, anneau, corps, espace vectoriel, monoïde
(objet de l'algèbre linéaire): scalaire, vecteur, matrice, tenseur
(invariant d'une matrice): déterminant, trace, rang, valeur propre, polynôme caractéristique
matrice: matrice diagonale, matrice triangulaire, matrice symétrique, matrice orthogonale, matrice nilpotente
(sous-espace associé): noyau, image, sous-espace propre
(famille de vecteurs): famille libre, famille liée, famille génératrice
(produit de vecteurs): produit scalaire, produit vectoriel, produit mixte
(caractéristique d'un vecteur): direction, sens, norme
coordonnée: abscisse, ordonnée, cote
(système de coordonnées): coordonnées cartésiennes, coordonnées polaires, coordonnées cylindriques, coordonnées sphériques
(objet géométrique): point, droite, segment, demi-droite, plan, cercle, angle
(position de deux droites): droites parallèles, droites sécantes, droites confondues
angle: angle aigu, angle droit, angle obtus, angle plat, angle nul, angle rentrant
(paire d'angles): angles complémentaires, angles supplémentaires, angles alternes-internes, angles correspondants, angles opposés par le sommet, angles adjacents
(unité d'angle): degré, radian, grade
polygone: triangle, quadrilatère, pentagone, hexagone, heptagone, octogone, décagone
triangle: triangle équilatéral, triangle isocèle, triangle rectangle, triangle scalène=triangle quelconque
quadrilatère: parallélogramme, trapèze, cerf-volant
parallélogramme: rectangle, losange, carré
(figure plane): triangle, carré, rectangle, losange, trapèze, cercle
(droite remarquable): médiane, médiatrice, hauteur, bissectrice
(point remarquable du triangle): centre de gravité, orthocentre, centre du cercle circonscrit, centre du cercle inscrit
(côté du triangle rectangle): hypoténuse, côté adjacent, côté opposé
(élément du cercle): rayon, diamètre, corde, arc, centre
conique: ellipse, parabole, hyperbole
solide: prisme, pyramide, cylindre, cône, sphère=boule
prisme: cube, pavé droit=parallélépipède rectangle
polyèdre: tétraèdre, cube, octaèdre, dodécaèdre, icosaèdre
(élément d'un polyèdre): sommet, arête, face
(mesure d'une figure): périmètre, aire=superficie, volume
(dimension d'un objet): longueur, largeur, hauteur
transformation géométrique: translation, rotation, homothétie, symétrie axiale=réflexion, symétrie centrale, projection
(instrument de géométrie): règle, compas, équerre, rapporteur
(élément d'un graphe): sommet, arête, chemin, cycle
(dénombrement): permutation, arrangement, combinaison
(notion de probabilité): univers, événement=évènement, issue=éventualité, expérience aléatoire, variable aléatoire
événement: événement certain, événement impossible, événement élémentaire, événement contraire
variable aléatoire: variable aléatoire discrète, variable aléatoire continue
loi de probabilité: loi normale=loi de Gauss=loi gaussienne, loi binomiale, loi de Bernoulli, loi de Poisson, loi uniforme, loi exponentielle, loi géométrique, loi de Student, loi du khi-deux
(fonction décrivant une loi): densité de probabilité, fonction de répartition, fonction caractéristique, fonction génératrice
indicateur de position: moyenne, médiane, mode, quartile, décile
indicateur de dispersion: variance, écart type=écart-type, étendue, écart interquartile, coefficient de variation
(paramètre d'une variable aléatoire): espérance, variance, écart type, covariance
moyenne: moyenne arithmétique, moyenne géométrique, moyenne harmonique, moyenne quadratique
(vocabulaire statistique): population, échantillon, individu, caractère, modalité
(décompte statistique): effectif, fréquence, effectif cumulé, fréquence cumulée
variable statistique: variable qualitative, variable quantitative
graphique: histogramme, diagramme en bâtons=diagramme en barres, diagramme circulaire=camembert, nuage de points, boîte à moustaches=diagramme en boîte
échantillonnage: échantillonnage aléatoire simple, échantillonnage stratifié, échantillonnage par grappes, méthode des quotas
hypothèse: hypothèse nulle, hypothèse alternative
test statistique: test de Student=test t, test du khi-deux, analyse de la variance=ANOVA, test de Wilcoxon, test de Kolmogorov-Smirnov
(lien entre variables): corrélation, causalité, indépendance
(système de numération ancien): numération romaine=chiffres romains, numération babylonienne, numération égyptienne, numération maya, numération indo-arabe=chiffres arabes
(outil de calcul): boulier, abaque, règle à calcul, calculatrice, table de logarithmes
(nombre remarquable): nombre parfait, nombre de Mersenne, nombre de Fermat, nombre triangulaire, nombre de Carmichael
conjecture: conjecture de Goldbach, hypothèse de Riemann, conjecture de Poincaré, conjecture de Syracuse, conjecture des nombres premiers jumeaux
(problème antique): quadrature du cercle, duplication du cube, trisection de l'angle
(méthode de proportionnalité): règle de trois, produit en croix, passage à l'unité, coefficient de proportionnalité
(mesure d'une évolution): variation absolue, taux d'évolution=variation relative, coefficient multiplicateur, indice
(unité d'aire): mètre carré, are, hectare, kilomètre carré
(unité de volume): litre, millilitre, mètre cube, hectolitre
(unité de masse): gramme, kilogramme, tonne, milligramme, quintal
(unité de durée): seconde, minute, heure, jour, semaine, mois, année, siècle
(caractéristique d'un polynôme): degré, racine, coefficient dominant, discriminant, terme constant
(représentation d'une fonction): tableau de valeurs, tableau de variations, tableau de signes, courbe représentative, expression algébrique
(ensemble lié à une fonction): ensemble de définition=domaine de définition, ensemble d'arrivée, ensemble image
(point d'une courbe): point d'inflexion, point anguleux, point de rebroussement, extremum local, point d'intersection
(axe d'un repère): axe des abscisses, axe des ordonnées
fonction hyperbolique: sinus hyperbolique, cosinus hyperbolique, tangente hyperbolique
(fonction trigonométrique réciproque): arc sinus, arc cosinus, arc tangente
(technique d'intégration): intégration par parties, changement de variable, décomposition en éléments simples
intégrale: intégrale de Riemann, intégrale de Lebesgue
intégrale: intégrale simple, intégrale double, intégrale triple, intégrale curviligne
(méthode numérique): méthode de Newton, méthode d'Euler, méthode des rectangles, méthode des trapèzes, méthode de Simpson, méthode de Monte-Carlo, méthode de Runge-Kutta, dichotomie
convergence: convergence simple, convergence uniforme, convergence normale, convergence absolue
transformée: transformée de Fourier, transformée de Laplace, transformée en Z
(solution d'une équation différentielle): solution générale, solution particulière
formule: formule d'Euler, formule de Moivre, formule du binôme=binôme de Newton, formule de Taylor, formule de Héron, formule de Stirling, formule des probabilités totales, relation de Chasles
inégalité: inégalité triangulaire, inégalité de Cauchy-Schwarz, inégalité de Bienaymé-Tchebychev, inégalité de Markov, inégalité de Bernoulli, inégalité de Jensen
théorème: théorème de Bolzano-Weierstrass, théorème de Lagrange, théorème de Cayley-Hamilton, théorème du rang, théorème de d'Alembert-Gauss, théorème des restes chinois, théorème de Gödel, théorème de Cantor, théorème des quatre couleurs
(notion de topologie): ouvert, fermé, voisinage, adhérence, intérieur, frontière
(propriété topologique): compacité, connexité, complétude, séparation
espace: espace de Hilbert, espace affine, espace projectif, espace de probabilité
(élément remarquable d'une loi): élément neutre, élément absorbant, élément symétrique
groupe: groupe cyclique, groupe symétrique, groupe diédral, groupe linéaire, groupe alterné
(opération sur une matrice): transposition, inversion, diagonalisation, trigonalisation
(taille d'un ensemble): ensemble fini, ensemble dénombrable, ensemble non dénombrable
(relation ensembliste): appartenance, inclusion, égalité
(relation géométrique): parallélisme, perpendicularité=orthogonalité, alignement, tangence, coplanarité
(relation entre triangles): triangles isométriques=triangles égaux, triangles semblables
(cercle lié à un triangle): cercle inscrit, cercle circonscrit, cercle exinscrit, cercle d'Euler
(angle dans un cercle): angle inscrit, angle au centre
(élément d'une conique): foyer, directrice, excentricité, grand axe, petit axe
(courbe remarquable): cycloïde, spirale, sinusoïde, hélice, cardioïde, chaînette, lemniscate
surface: sphère, tore, ellipsoïde, paraboloïde, hyperboloïde, ruban de Möbius
fractale: ensemble de Mandelbrot, ensemble de Julia, flocon de Koch, triangle de Sierpiński, ensemble de Cantor
(représentation d'un solide): perspective cavalière, patron, section, vue de dessus
(équation d'une droite): équation cartésienne, équation réduite, représentation paramétrique
graphe: graphe complet, graphe biparti, graphe planaire, graphe eulérien, graphe hamiltonien
tirage: tirage avec remise, tirage sans remise, tirage simultané
(relation entre événements): événements indépendants, événements incompatibles
(issue d'une épreuve de Bernoulli): succès, échec
(outil de dénombrement): arbre pondéré=arbre de probabilités, tableau à double entrée, diagramme de Venn, triangle de Pascal
processus stochastique: chaîne de Markov, mouvement brownien, processus de Poisson, martingale
(branche de la statistique): statistique descriptive, statistique inférentielle
intervalle: intervalle de confiance, intervalle de fluctuation
(erreur d'un test): erreur de première espèce, erreur de deuxième espèce
(qualité d'un estimateur): biais, convergence, efficacité, robustesse
(composante d'une série chronologique): tendance, saisonnalité, cycle, résidu
(domaine mathématique): algèbre, géométrie, arithmétique, analyse, probabilités, statistique, topologie, logique, théorie des graphes, théorie des ensembles, combinatoire
analyse: calcul intégral, calcul différentiel
géométrie: trigonométrie
(objet mathématique): nombre, fonction, vecteur, matrice, ensemble, équation, graphe, courbe, angle, intervalle
figure géométrique: triangle, carré, cercle, trapèze, pentagone, hexagone, ellipse, cube, sphère, cylindre, cône, pyramide
(ligne d'une figure): côté, diagonale, hauteur, médiane, rayon, diamètre, tangente, bissectrice, médiatrice
(mesure géométrique): longueur, aire, volume, angle, courbure, pente
(calcul): addition, soustraction, multiplication, division, dérivation, intégration, factorisation, exponentiation, extraction de racine
(résultat d'un calcul): somme, différence, produit, quotient, reste, racine carrée, logarithme, dérivée, intégrale, limite, moyenne
(paramètre statistique): moyenne, médiane, mode, variance, écart type, étendue, quartile, fréquence, effectif, corrélation
(propriété mathématique): continuité, dérivabilité, convergence, symétrie, linéarité, périodicité, convexité, parité, monotonie, unicité, commutativité
(élément d'un texte mathématique): définition, axiome, théorème, démonstration=preuve, conjecture, contre-exemple, notation, algorithme
(présentation de données): tableau, courbe, histogramme, diagramme circulaire, nuage de points, carte, arbre
(symbole dans une équation): inconnue, coefficient, exposant, indice, terme constant, signe
(dispositif aléatoire): dé, pièce de monnaie, urne, jeu de cartes, roulette, loterie
dérivée: dérivée partielle, dérivée seconde, dérivée directionnelle
(démarche quantitative): mesure, estimation, modélisation, simulation, optimisation, échantillonnage, interpolation, dénombrement
ensemble: sous-ensemble
mathématicien: géomètre, algébriste, statisticien, logicien
(sorte de nombre): nombre premier, fraction, nombre irrationnel, nombre négatif, nombre imaginaire, zéro
fonction: fonction affine, fonction carré, fonction inverse, exponentielle=fonction exponentielle, logarithme, sinus, cosinus, tangente, valeur absolue, racine carrée
(élément d'une étude de fonction): ensemble de définition, limite, dérivée, signe, sens de variation, extremum, asymptote, point d'inflexion
(notion d'algèbre linéaire): base, dimension, rang, noyau, image, déterminant, trace, valeur propre, vecteur propre, norme
(notion de théorie des graphes): sommet, arête, chemin, cycle, degré, composante connexe, clique, coloration
(problème sur un graphe): plus court chemin, arbre couvrant, flot maximal, voyageur de commerce, couplage, coloration, cycle eulérien
(notion de l'inférence): échantillon, estimateur, intervalle de confiance, hypothèse nulle, valeur p, seuil de signification, puissance, biais
(résultat célèbre): théorème de Pythagore, théorème de Thalès, dernier théorème de Fermat, théorème de Bayes, théorème central limite, loi des grands nombres, théorème des quatre couleurs, théorème d'incomplétude, hypothèse de Riemann
(position relative): parallélisme, perpendicularité=orthogonalité, alignement, tangence, intersection, inclusion
(discipline d'application): astronomie, physique, économie, cryptographie, navigation, architecture, informatique, musique
(distinction mathématique): médaille Fields, prix Abel, prix Wolf, prix Turing
(comportement d'une suite): convergence, divergence, oscillation
(notion d'arithmétique): diviseur, multiple, reste, congruence, PGCD, PPCM, nombre premier, factorielle
`;
