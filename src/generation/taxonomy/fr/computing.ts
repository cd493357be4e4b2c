import type { SubjectTaxonomy } from '../Taxonomy';

export const COMPUTING: SubjectTaxonomy = `
(partie d'un système informatique): matériel=hardware, logiciel=software
(appareil informatique): ordinateur de bureau, ordinateur portable, tablette, smartphone, serveur, superordinateur=supercalculateur, console de jeux
(machine historique): pascaline, machine analytique, ENIAC, Colossus, Enigma, UNIVAC, Apple II, Macintosh, Minitel
(composant d'un ordinateur): processeur=microprocesseur=CPU=unité centrale de traitement, mémoire vive=RAM, carte mère, carte graphique, disque dur, alimentation, carte réseau, carte son
(partie du processeur): unité arithmétique et logique=UAL, unité de commande=unité de contrôle, registre, horloge, cache=mémoire cache
(cycle d'une instruction): chargement, décodage, exécution
bus: bus de données, bus d'adresses, bus de contrôle
(architecture de processeur): x86, ARM, MIPS, PowerPC, RISC-V, SPARC
(type de jeu d'instructions): RISC, CISC
mémoire: mémoire vive=RAM, mémoire morte=ROM, mémoire cache, mémoire de masse, registre
support de stockage: disque dur, SSD, clé USB, disquette, CD-ROM=CD, DVD, bande magnétique, carte mémoire, carte perforée
périphérique: périphérique d'entrée, périphérique de sortie, périphérique de stockage
périphérique d'entrée: clavier, souris, scanner=numériseur, microphone=micro, webcam, manette
périphérique de sortie: écran=moniteur, imprimante, haut-parleur, vidéoprojecteur, casque
(interface de connexion): USB, HDMI, VGA, SATA, PCI Express
(unité d'information): bit, octet=byte, kilooctet=ko, mégaoctet=Mo, gigaoctet=Go, téraoctet=To
système de numération: binaire=système binaire=base 2, décimal=système décimal=base 10, hexadécimal=base 16, octal=base 8
(codage de caractères): ASCII, Unicode, ISO 8859-1=Latin-1, EBCDIC
(codage Unicode): UTF-8, UTF-16, UTF-32
porte logique: porte ET=AND, porte OU=OR, porte NON=NOT, OU exclusif=XOR, NON-ET=NAND, NON-OU=NOR
circuit logique: additionneur, multiplexeur, décodeur, bascule, compteur, comparateur
logiciel: système d'exploitation=OS, application=logiciel applicatif, pilote, micrologiciel=firmware
application: traitement de texte, tableur, navigateur=navigateur web, logiciel de messagerie, jeu vidéo, lecteur multimédia, antivirus
logiciel: logiciel libre, logiciel propriétaire
licence: GPL, licence MIT, licence BSD, licence Apache, Creative Commons
système d'exploitation: Windows, Linux=GNU/Linux, macOS=Mac OS, Android, iOS, Unix, MS-DOS, FreeBSD
distribution Linux: Debian, Ubuntu, Fedora, Red Hat, Arch Linux
(partie d'un système d'exploitation): noyau=kernel, ordonnanceur, système de fichiers, interpréteur de commandes=shell, pilote, interface graphique
(unité d'exécution): processus, thread=fil d'exécution
(mécanisme de synchronisation): sémaphore, mutex=verrou, moniteur, barrière
(problème de concurrence): interblocage=deadlock, famine, situation de compétition
système de fichiers: FAT32, NTFS, ext4, APFS, ZFS
(droit sur un fichier): lecture, écriture, exécution
(élément d'interface graphique): fenêtre, icône, menu, bouton, onglet, barre d'outils, curseur
navigateur: Firefox, Chrome, Safari, Edge, Internet Explorer, Opera, Netscape, Mosaic
moteur de recherche: Google, Bing, Qwant, Yahoo, DuckDuckGo, Baidu
(entreprise informatique): Microsoft, Apple, Google, IBM, Intel, Amazon, Meta=Facebook, Oracle, AMD, Nvidia, Samsung
langage de programmation: Python, Java, C, C++, C#, JavaScript, PHP, Ruby, Rust, Fortran, COBOL, Lisp, Pascal, BASIC, OCaml, Haskell, Prolog, Ada, Perl, Scratch
(langage du Web): HTML, CSS, JavaScript, PHP, SQL, XML
(niveau de langage): langage machine, langage d'assemblage=assembleur, langage de haut niveau
langage de programmation: langage compilé, langage interprété
paradigme de programmation: programmation impérative, programmation fonctionnelle, programmation orientée objet=POO, programmation logique, programmation événementielle, programmation concurrente
(outil de développement): compilateur, interpréteur, débogueur, éditeur de liens, éditeur de texte, gestionnaire de versions
(forme d'un programme): code source, code objet, bytecode, exécutable, pseudo-code=pseudocode
(phase de compilation): analyse lexicale, analyse syntaxique, analyse sémantique, optimisation, génération de code
type de données: entier, flottant=nombre à virgule flottante, booléen, chaîne de caractères, caractère, pointeur
structure de données: tableau, liste chaînée, pile, file, arbre, graphe, dictionnaire=tableau associatif, tas, ensemble, tuple=p-uplet=n-uplet
(élément d'un programme): variable, constante, fonction, opérateur, commentaire, boucle, condition
instruction: affectation, boucle, instruction conditionnelle, appel de fonction
boucle: boucle for=boucle bornée=boucle pour, boucle while=boucle non bornée=boucle tant que
variable: variable locale, variable globale
typage: typage statique, typage dynamique
(notion de programmation objet): classe, objet=instance, méthode, attribut, interface
(principe de programmation objet): héritage, encapsulation, polymorphisme, abstraction
(élément d'un arbre): racine, feuille, nœud interne, branche
(mesure d'un arbre): hauteur, taille, arité
parcours: parcours en largeur, parcours en profondeur
parcours en profondeur: parcours préfixe, parcours infixe, parcours suffixe=parcours postfixe
algorithme de tri=tri: tri par insertion, tri par sélection, tri à bulles, tri fusion, tri rapide=quicksort, tri par tas
algorithme de recherche: recherche séquentielle=recherche linéaire, recherche dichotomique=dichotomie
algorithme: algorithme de Dijkstra, algorithme de Bellman-Ford, algorithme de Kruskal, algorithme de Prim, algorithme d'Euclide, algorithme de Boyer-Moore
(méthode algorithmique): diviser pour régner, programmation dynamique, algorithme glouton, force brute, retour sur trace=backtracking
(propriété d'un algorithme): terminaison, correction, complexité
complexité: complexité constante, complexité logarithmique, complexité linéaire, complexité quadratique, complexité exponentielle
(modèle de calcul): machine de Turing, automate fini, automate à pile, lambda-calcul, automate cellulaire
(étape du développement logiciel): spécification, conception, implémentation, test, déploiement, maintenance
test: test unitaire, test d'intégration, test de non-régression, test d'acceptation
(méthode de développement): cycle en V, modèle en cascade, méthode agile, modèle en spirale
(élément d'une base de données): table=relation, attribut=colonne=champ, enregistrement=ligne, index, vue, requête
clé: clé primaire, clé étrangère
(opération relationnelle): sélection, projection, jointure, union, produit cartésien
système de gestion de base de données=SGBD: MySQL, PostgreSQL, Oracle, SQLite, MongoDB, Access
(propriété ACID): atomicité, cohérence, isolation, durabilité
format de données: CSV, JSON, XML, YAML
format de fichier: JPEG, PNG, GIF, SVG, PDF, MP3, MP4, WAV, ZIP
image numérique: image matricielle=bitmap, image vectorielle
(caractéristique d'une image): définition, résolution, profondeur de couleur
compression: compression sans perte, compression avec perte
(étape de la numérisation): échantillonnage, quantification, codage
réseau informatique: réseau local=LAN, réseau métropolitain=MAN, réseau étendu=WAN, réseau personnel=PAN
(réseau célèbre): Internet, ARPANET=Arpanet, Cyclades, Minitel, Usenet
(service d'Internet): Web=World Wide Web, courrier électronique=courriel=e-mail, messagerie instantanée, transfert de fichiers, visioconférence, streaming
topologie: topologie en étoile, topologie en bus, topologie en anneau, topologie maillée
(équipement réseau): routeur, commutateur=switch, concentrateur=hub, modem, pare-feu=firewall, répéteur, point d'accès
(rôle dans un réseau): client, serveur, proxy
(architecture réseau): client-serveur, pair-à-pair=pair à pair=P2P
protocole: TCP, UDP, IP, HTTP, FTP, SMTP, DNS, DHCP, SSH, IMAP, ARP, TLS
(version du protocole IP): IPv4, IPv6
protocole de routage: RIP, OSPF, BGP
(couche réseau): couche physique, couche liaison, couche réseau, couche transport, couche session, couche présentation, couche application
(unité de données réseau): trame, paquet, segment
(identifiant sur un réseau): adresse IP, adresse MAC, URL, nom de domaine, numéro de port
(technologie de connexion): Ethernet, Wi-Fi=wifi, Bluetooth, ADSL, fibre optique, 4G, 5G, NFC
(mesure d'un réseau): débit, latence, gigue
(système de positionnement): GPS, Galileo, GLONASS, Beidou
logiciel malveillant=malware: virus, ver, cheval de Troie, rançongiciel=ransomware, logiciel espion=spyware
cyberattaque: hameçonnage=phishing, déni de service, injection SQL, attaque par force brute, usurpation d'identité
(objectif de sécurité): confidentialité, intégrité, disponibilité, authentification, non-répudiation
chiffrement: chiffrement symétrique=cryptographie symétrique, chiffrement asymétrique=cryptographie asymétrique
clé: clé publique, clé privée
(méthode de chiffrement): chiffre de César, chiffre de Vigenère, RSA, AES, DES, masque jetable
apprentissage automatique=machine learning: apprentissage supervisé, apprentissage non supervisé, apprentissage par renforcement
(modèle d'apprentissage): réseau de neurones, arbre de décision, k plus proches voisins, machine à vecteurs de support, régression logistique
(tâche d'apprentissage): classification, régression, partitionnement=clustering
(domaine de l'informatique): intelligence artificielle=IA, algorithmique, cryptographie, robotique, génie logiciel, infographie, bureautique
(offre de cloud): IaaS, PaaS, SaaS
(technologie d'une génération d'ordinateurs): tube à vide, transistor, circuit intégré, microprocesseur
(architecture d'ordinateur): architecture de von Neumann, architecture Harvard
mémoire vive: SRAM, DRAM
mémoire morte: PROM, EPROM, EEPROM
(partie d'un disque dur): plateau, tête de lecture, piste, secteur, cylindre
registre: accumulateur, compteur ordinal, registre d'instruction, pointeur de pile, registre d'état
(mode d'adressage): adressage immédiat, adressage direct, adressage indirect, adressage indexé
(champ d'un flottant): signe, exposant, mantisse
(codage des entiers signés): complément à un, complément à deux, signe et valeur absolue
(gestion de la mémoire): pagination, segmentation, ramasse-miettes, swap
(zone mémoire d'un processus): pile, tas, segment de code, segment de données
ordonnancement: tourniquet=round-robin, premier arrivé premier servi, plus court d'abord, ordonnancement par priorité
(discipline d'accès): FIFO, LIFO
noyau: noyau monolithique, micro-noyau, noyau hybride
(communication entre processus): tube=pipe, signal, socket, mémoire partagée, file de messages
(commande Unix): ls, cd, mkdir, rm, cp, mv, chmod, grep, cat, pwd
chemin: chemin absolu, chemin relatif
(environnement isolé): machine virtuelle, conteneur, émulateur, bac à sable
(logiciel de bureautique): Word, Excel, PowerPoint, Outlook, Writer, Calc
(élément d'un tableur): cellule, ligne, colonne, feuille, classeur, formule
(élément du HTML): balise, attribut, lien hypertexte=hyperlien, formulaire, en-tête
(méthode HTTP): GET, POST, PUT, DELETE, HEAD
(couche d'une application web): front-end, back-end, base de données
(étape d'un moteur de recherche): exploration, indexation, classement
(type de site): blog, forum, wiki, réseau social, site marchand, portail
(organisme de normalisation): W3C, IETF, ICANN, IEEE, ISO, UIT
(protocole de courrier): SMTP, POP=POP3, IMAP
(mode de diffusion): unicast, multicast, broadcast, anycast
(sens d'une liaison): simplex, half-duplex, full-duplex
commutation: commutation de circuits, commutation de paquets
(paramètre IP): adresse IP, masque de sous-réseau, passerelle, serveur DNS
(instruction SQL): SELECT, INSERT, UPDATE, DELETE, CREATE, DROP
(clause SQL): WHERE, FROM, ORDER BY, GROUP BY, HAVING, JOIN
(modèle de base de données): modèle relationnel, modèle hiérarchique, modèle réseau, modèle orienté objet, modèle orienté documents
(niveau de modélisation): modèle conceptuel=MCD, modèle logique=MLD, modèle physique=MPD
forme normale: première forme normale, deuxième forme normale, troisième forme normale, forme normale de Boyce-Codd
contrainte d'intégrité: contrainte de domaine, contrainte d'unicité, contrainte de référence=intégrité référentielle
diagramme UML: diagramme de classes, diagramme de séquence, diagramme de cas d'utilisation, diagramme d'activité, diagramme d'états, diagramme de déploiement
(relation entre classes): association, agrégation, composition, héritage, dépendance
méthode: constructeur, destructeur, accesseur=getter, mutateur=setter
patron de conception=design pattern: singleton, fabrique, observateur, décorateur, adaptateur, itérateur, façade, visiteur
(composant MVC): modèle, vue, contrôleur
(passage de paramètre): passage par valeur, passage par référence
(mode de répétition): itération, récursivité=récursion
(assertion sur un programme): précondition, postcondition, invariant, variant
erreur: erreur de syntaxe, erreur d'exécution, erreur de logique
(opération sur une pile ou une file): empilement, dépilement, enfilement, défilement
arbre: arbre binaire de recherche=ABR, arbre B, trie, tas
graphe: graphe orienté, graphe non orienté
(représentation d'un graphe): matrice d'adjacence, liste d'adjacence, matrice d'incidence
(problème algorithmique): voyageur de commerce, sac à dos, rendu de monnaie, plus court chemin, coloration de graphe, problème de l'arrêt, tours de Hanoï
(qualité d'un logiciel): fiabilité, portabilité, maintenabilité, ergonomie, performance, interopérabilité
(gestionnaire de versions): Git, Subversion=SVN, Mercurial, CVS
(facteur d'authentification): mot de passe, empreinte digitale, carte à puce, reconnaissance faciale, code à usage unique
fonction de hachage: MD5, SHA-1, SHA-256, bcrypt
(jeu de données): jeu d'entraînement, jeu de validation, jeu de test
(défaut d'un modèle): surapprentissage, sous-apprentissage
(couche d'un réseau de neurones): couche d'entrée, couche cachée, couche de sortie
(domaine de l'intelligence artificielle): vision par ordinateur, traitement automatique des langues, reconnaissance vocale, système expert, planification
(codage des couleurs): RVB=RGB, CMJN, TSL, niveaux de gris
(matériel informatique): processeur, mémoire vive, disque dur, carte mère, carte graphique, écran, clavier, souris, imprimante, routeur, modem, caméra, batterie
(appareil numérique): ordinateur, smartphone, tablette, console, téléviseur, appareil photo, montre connectée, robot, liseuse
logiciel=programme informatique: système d'exploitation, navigateur, compilateur, tableur, traitement de texte, antivirus, moteur de recherche, jeu vidéo, pilote, messagerie
(opération sur l'information): stockage, transmission, compression, chiffrement, tri, recherche, affichage, sauvegarde, numérisation, indexation, routage, authentification
(contenu numérique): texte, image, son, vidéo, animation, carte
(qualité d'un système): performance, fiabilité, sécurité, disponibilité, portabilité, compatibilité, ergonomie, extensibilité, interopérabilité
(mesure d'un système): débit, latence, capacité, fréquence, résolution, consommation, temps de calcul
(technologie numérique): intelligence artificielle, cloud=informatique en nuage, blockchain, réalité virtuelle, Internet des objets, big data=mégadonnées, robotique, informatique quantique, impression 3D
intelligence artificielle: apprentissage automatique, système expert
ordinateur=calculateur: ordinateur quantique, supercalculateur, ordinateur personnel, ordinateur central
(activité de développement): spécification, conception, programmation=codage, test, débogage, documentation, déploiement, maintenance
(personne de l'informatique): utilisateur, développeur=programmeur, administrateur, pirate, hébergeur, fournisseur d'accès, éditeur
(construction d'un langage): variable, constante, fonction, boucle, classe, tableau, pointeur, opérateur, commentaire, exception
(trace numérique): cookie, adresse IP, historique, géolocalisation, mot de passe, identifiant
protocole: TCP=protocole TCP, IP=protocole IP, UDP, HTTP, FTP, SMTP, DNS, DHCP, SSH, TLS
(unité élémentaire): pixel, bit, caractère, paquet, échantillon, enregistrement
(service en ligne): courriel, réseau social, moteur de recherche, forum, blog, streaming, commerce électronique, visioconférence
(ressource gérée par le système): fichier, processus, mémoire, périphérique, processeur, réseau
(menace informatique): virus, ver, cheval de Troie, rançongiciel=ransomware, hameçonnage=phishing, déni de service, spam=pourriel, usurpation d'identité, fuite de données
(protection informatique): pare-feu, antivirus, chiffrement, sauvegarde, mot de passe, mise à jour, signature numérique, VPN, biométrie
(façon d'organiser des données): tableau, liste chaînée, pile, file, arbre, graphe, table de hachage, tuple
(opération sur une structure): insertion, suppression, recherche, tri, parcours, fusion, copie, mise à jour
(mécanisme d'un réseau): adressage, routage, fragmentation, encapsulation, acquittement, contrôle de flux, contrôle de congestion, retransmission, multiplexage
(champ d'un paquet): adresse source, adresse de destination, numéro de port, numéro de séquence, somme de contrôle, durée de vie, fenêtre, drapeau
(notion d'informatique quantique): qubit, superposition, intrication, décohérence, porte quantique, correction d'erreurs
(application de l'intelligence artificielle): traduction automatique, reconnaissance vocale, reconnaissance faciale, recommandation, conduite autonome, diagnostic médical, génération de texte
(étape d'une analyse de données): collecte, nettoyage, entraînement, validation, prédiction, visualisation
(composant d'un circuit): transistor, diode, condensateur, résistance, tube à vide, relais, bobine
(support d'information): carte perforée, bande magnétique, disquette, disque dur, CD-ROM, DVD, clé USB, SSD, papier
(traitement d'une image): filtrage, recadrage, compression, segmentation, seuillage, rotation, détection de contours
(enjeu du numérique): vie privée, fracture numérique, neutralité du net, cybersécurité, droit d'auteur, consommation énergétique, désinformation
`;
