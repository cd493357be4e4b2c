import type { TermListsByCategory } from '../types';

export const FORMAL_SCIENCE_NOUNS: TermListsByCategory = {
  researchMethod:
    'échantillonnage,enquête,entretien,essai clinique,ethnographie,étude de cas,étude longitudinale,expérimentation,méta-analyse,modélisation,observation,observation participante,questionnaire,recensement,simulation,sondage',
  mathematicalOperation:
    'addition,dérivation,division,extrapolation,factorisation,homothétie,intégration,interpolation,multiplication,permutation,régression,soustraction,symétrie',
  computingOperation:
    'analyse syntaxique,authentification,autorisation,chiffrement,commutation de circuits,commutation de paquets,compilation,compression de données,débogage,déchiffrement,émulation,hachage,indexation,mise en cache,multiplexage,multiprogrammation,multitraitement,normalisation,ordonnancement,pagination,refactorisation,routage,sauvegarde,sérialisation,streaming,temps partagé,traitement par lots,virtualisation',
  algorithm:
    'apprentissage non supervisé,apprentissage par renforcement,apprentissage supervisé,arbre de décision,programmation dynamique,recherche dichotomique,régression linéaire,réseau de neurones,tri fusion,tri par insertion,tri par sélection,tri rapide',
  statistic:
    "centile,corrélation,covariance,décile,écart type,écart-type,effectif,étendue,intervalle de confiance,marge d'erreur,médiane,moyenne,probabilité,quartile,variance",
  geometricMeasure:
    'aire,angle,circonférence,diamètre,largeur,longueur,pente,périmètre,profondeur,rayon,superficie,volume',
  hardware:
    'carte graphique,carte mère,circuit intégré,commutateur,mémoire cache,mémoire morte,mémoire vive,microcontrôleur,microprocesseur,modem,processeur,registre,routeur,tube à vide',
  geometricShape:
    'carré,cercle,cône,cube,cylindre,disque,ellipse,hexagone,hyperbole,losange,parabole,parallélogramme,pentagone,polyèdre,polygone,prisme,pyramide,quadrilatère,rectangle,sphère,tétraèdre,trapèze,triangle',
  geometricElement:
    'abscisse,arc,arête,asymptote,axe,bissectrice,corde,diagonale,droite,hypoténuse,médiatrice,ordonnée,sécante,segment,sommet,tangente',
  mathematicalObject:
    "antécédent,coefficient,coefficient directeur,constante,cosinus,dénominateur,dérivée,dérivée partielle,déterminant,discriminant,diviseur,ensemble de définition,équation,équation différentielle,espace vectoriel,exponentielle,exposant,extremum,factorielle,inconnue,inéquation,intégrale,intervalle,logarithme,matrice,nombre dérivé,numérateur,ordonnée à l'origine,point d'inflexion,polynôme,primitive,produit scalaire,produit vectoriel,quotient,racine carrée,scalaire,sinus,somme,sous-ensemble,suite arithmétique,suite géométrique,variable,variable aléatoire,vecteur,vecteur propre",
  numberType:
    'entier naturel,entier relatif,fraction,nombre complexe,nombre décimal,nombre entier,nombre irrationnel,nombre premier,nombre rationnel,nombre réel',
  logicalConcept:
    'analogie,axiome,causalité,conjecture,contradiction,contre-exemple,corollaire,démonstration,dilemme,inférence,lemme,paradoxe,postulat,prémisse,raisonnement abductif,réfutation,sophisme,syllogisme,tautologie,théorème,vérification',
  researchConcept:
    'biais,échantillon,exactitude,fiabilité,groupe expérimental,groupe témoin,hypothèse,hypothèse nulle,incertitude,placebo,précision,théorie,validité,variable dépendante,variable indépendante',
  chart:
    'carte,croquis,diagramme circulaire,diagramme en bâtons,histogramme,nuage de points,organigramme,pyramide des âges',
  software:
    "assembleur,base de données,compilateur,débogueur,interpréteur,moteur de recherche,navigateur,pilote,système d'exploitation,système de fichiers,tableur,traitement de texte",
  dataStructure:
    'arbre binaire,booléen,chaîne de caractères,file,graphe,liste chaînée,pile,pointeur,table de hachage,tuple',
  programmingConcept:
    'abstraction,affectation,algorithme,boucle,code source,constructeur,encapsulation,héritage,interblocage,interface,itération,langage machine,module,opérande,opérateur,paramètre,polymorphisme,récursivité,sémaphore,sous-programme,variable',
  databaseConcept:
    'attribut,cardinalité,clé candidate,clé composée,clé étrangère,clé primaire,dépendance fonctionnelle,enregistrement,entité,forme normale,index,intégrité référentielle,jointure,procédure stockée,requête,transaction',
  networkConcept:
    'adresse ip,adresse mac,bande passante,latence,nœud,nom de domaine,paquet,passerelle,protocole,réseau local,sous-réseau,topologie,trame',
  securityConcept:
    "antivirus,authentification,biométrie,certificat,chiffrement,clé privée,clé publique,contrôle d'accès,mot de passe,pare-feu,signature numérique",
  securityThreat:
    "botnet,cheval de troie,déni de service,hameçonnage,ingénierie sociale,logiciel espion,phishing,rançongiciel,spam,usurpation d'identité",
  systemQuality:
    'confidentialité,disponibilité,ergonomie,évolutivité,fiabilité,intégrité,interopérabilité,maintenabilité,portabilité,traçabilité',
  computerType:
    'boulier,calculateur,calculatrice,mainframe,micro-ordinateur,mini-ordinateur,ordinateur,ordinateur central,ordinateur personnel,ordinateur portable,serveur,smartphone,station de travail,supercalculateur,superordinateur,système embarqué,tablette',
  storageMedium:
    'bande magnétique,carte mémoire,carte perforée,clé usb,disque dur,disque optique,disquette,mémoire cache,mémoire flash,mémoire vive,ruban perforé,tambour magnétique',
  peripheral:
    'clavier,écran,écran tactile,haut-parleur,imprimante,joystick,microphone,moniteur,scanner,téléscripteur,webcam',
  logicalFallacy:
    "ad hominem,argument d'autorité,faux dilemme,généralisation hâtive,homme de paille,pente glissante,pétition de principe,raisonnement circulaire",
  inferenceMethod:
    "analogie,déduction,expérience de pensée,induction,modus ponens,modus tollens,raisonnement déductif,raisonnement inductif,raisonnement par l'absurde,raisonnement par récurrence,syllogisme",
  samplingMethod:
    'échantillonnage aléatoire,échantillonnage par grappes,échantillonnage stratifié,échantillonnage systématique,méthode des quotas',
  probabilityDistribution:
    'loi binomiale,loi de bernoulli,loi de poisson,loi exponentielle,loi géométrique,loi hypergéométrique,loi normale,loi uniforme',
  functionType:
    'fonction affine,fonction carré,fonction constante,fonction exponentielle,fonction impaire,fonction inverse,fonction linéaire,fonction logarithme,fonction paire,fonction polynôme,fonction rationnelle,fonction réciproque,fonction trigonométrique',
  networkLayer:
    'couche application,couche liaison,couche physique,couche présentation,couche réseau,couche session,couche transport',
  programmingParadigm:
    'programmation déclarative,programmation fonctionnelle,programmation impérative,programmation logique,programmation orientée objet,programmation procédurale,programmation structurée',
};
