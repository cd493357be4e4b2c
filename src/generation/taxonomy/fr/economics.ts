import type { SubjectTaxonomy } from '../Taxonomy';

export const ECONOMICS: SubjectTaxonomy = `
(branche de l'économie): microéconomie, macroéconomie, économétrie, économie internationale, économie publique, économie du développement
(courant économique): mercantilisme, physiocratie, école classique, marxisme, école néoclassique, keynésianisme, monétarisme, école autrichienne, institutionnalisme, école de la régulation
(économistes d'une école): mercantilistes, physiocrates, classiques, néoclassiques, keynésiens, monétaristes, marxistes
système économique: capitalisme, socialisme, féodalisme, communisme
(mode de coordination): économie de marché, économie planifiée, économie mixte, économie de subsistance
agent économique: ménage, entreprise, administration publique, banque, association, reste du monde
(rôle économique): consommateur, producteur, épargnant, investisseur, contribuable, salarié
(opération économique): production, consommation, épargne, investissement, répartition, échange
facteur de production: travail, capital, terre, progrès technique
capital: capital fixe, capital circulant
capital: capital physique, capital humain, capital naturel, capital technologique, capital institutionnel, capital financier
secteur d'activité: secteur primaire, secteur secondaire, secteur tertiaire
(activité économique): agriculture, industrie, commerce, artisanat, tourisme, construction, transport, finance
secteur: secteur public, secteur privé, économie sociale et solidaire=ESS
production: production marchande, production non marchande, production domestique
(produit économique): bien, service
bien: bien de consommation, bien de production=bien d'équipement, bien intermédiaire
bien: bien privé, bien collectif=bien public, bien commun, bien de club
bien: bien normal, bien inférieur, bien supérieur=bien de luxe, bien de Giffen
bien: bien substituable, bien complémentaire
(côté du marché): offre, demande
marché: marché du travail, marché des biens et services, marché financier, marché monétaire, marché des changes, marché immobilier
marché financier: marché primaire, marché secondaire
structure de marché: concurrence pure et parfaite=concurrence parfaite, monopole, oligopole, concurrence monopolistique, monopsone, oligopsone
monopole: monopole naturel, monopole légal=monopole institutionnel, monopole d'innovation
(condition de la concurrence parfaite): atomicité, homogénéité, transparence, libre entrée=fluidité, mobilité des facteurs
(pratique anticoncurrentielle): entente=cartel, abus de position dominante, dumping, prix prédateur
défaillance du marché: externalité=effet externe, bien collectif, asymétrie d'information, pouvoir de marché
externalité: externalité positive, externalité négative
(problème d'information): sélection adverse=antisélection, aléa moral, passager clandestin
prix: prix d'équilibre, prix plancher, prix plafond
surplus: surplus du consommateur, surplus du producteur
élasticité: élasticité-prix, élasticité-revenu, élasticité croisée
(effet en économie): effet de substitution, effet de revenu, effet d'éviction, effet de levier, effet multiplicateur, effet rebond
coût: coût fixe, coût variable, coût marginal, coût moyen, coût total, coût d'opportunité, coût de transaction
rendements d'échelle: rendements croissants, rendements décroissants, rendements constants
valeur: valeur d'usage, valeur d'échange
revenu: salaire, profit, intérêt, rente, dividende, loyer
revenu: revenu primaire, revenu de transfert, revenu disponible
salaire: salaire brut, salaire net
salaire: salaire nominal, salaire réel
agrégat: PIB=produit intérieur brut, PNB=produit national brut, revenu national=RNB, FBCF=formation brute de capital fixe, consommation finale
indicateur: PIB par habitant, IDH=indice de développement humain, coefficient de Gini=indice de Gini, empreinte écologique, indice des prix, taux de pauvreté
taux: taux de croissance, taux de chômage, taux d'inflation, taux d'intérêt, taux de change, taux d'épargne, taux d'activité, taux d'emploi, taux de marge
croissance: croissance extensive, croissance intensive
croissance: croissance endogène, croissance exogène
(phase du cycle économique): expansion, crise, récession, dépression, reprise
cycle économique: cycle de Kondratiev=cycle Kondratieff, cycle de Juglar, cycle de Kitchin, cycle de Kuznets
(évolution des prix): inflation, déflation, désinflation, stagflation
choc: choc d'offre, choc de demande
crise économique: crise de 1929=Grande Dépression, choc pétrolier, crise des subprimes=crise de 2008, crise asiatique, bulle Internet, crise de la zone euro
chômage: chômage conjoncturel=chômage keynésien, chômage structurel, chômage frictionnel, chômage saisonnier, chômage technologique
(situation face à l'emploi): actif occupé, chômeur, inactif
(statut d'emploi): salarié, travailleur indépendant=indépendant, employeur, stagiaire
(organisation du travail): taylorisme=organisation scientifique du travail=OST, fordisme, toyotisme
innovation: innovation de produit, innovation de procédé, innovation organisationnelle, innovation commerciale
politique économique: politique budgétaire, politique monétaire, politique de change, politique industrielle, politique de l'emploi, politique commerciale, politique de la concurrence
politique économique: politique conjoncturelle, politique structurelle
politique conjoncturelle: politique de relance=relance, politique de rigueur=austérité
(fonction économique de l'État): allocation, redistribution, stabilisation
(objectif du carré magique): croissance, plein emploi=plein-emploi, stabilité des prix, équilibre extérieur
(intervention sur les entreprises): nationalisation, privatisation, déréglementation, subvention, réglementation, taxation
prélèvement obligatoire: impôt, cotisation sociale
impôt: impôt direct, impôt indirect
impôt: impôt progressif, impôt proportionnel, impôt forfaitaire, impôt dégressif
impôt: impôt sur le revenu, impôt sur les sociétés, TVA=taxe sur la valeur ajoutée, CSG=contribution sociale généralisée, taxe foncière, taxe d'habitation, droits de succession, impôt sur la fortune=ISF, taxe carbone
(solde d'un budget): déficit, excédent, équilibre
(grandeur des finances publiques): dépense publique, recette publique, déficit public=déficit budgétaire, dette publique
(logique de protection sociale): assurance, assistance, protection universelle
risque social: maladie, vieillesse, chômage, accident du travail, invalidité, maternité
prestation sociale: allocations familiales, RSA=revenu de solidarité active, allocation chômage, pension de retraite, aide au logement
(système de retraite): répartition, capitalisation
monnaie: monnaie fiduciaire, monnaie scripturale, monnaie métallique, monnaie-marchandise, cryptomonnaie
(fonction de la monnaie): unité de compte, intermédiaire des échanges=moyen d'échange, réserve de valeur
moyen de paiement: espèces, chèque, carte bancaire, virement, prélèvement, lettre de change
devise: euro, dollar, yen, livre sterling, yuan, franc suisse, rouble, mark, franc CFA
(variation d'une monnaie): dévaluation, réévaluation, dépréciation, appréciation
régime de change: change fixe=changes fixes, change flottant=changes flottants
(système monétaire): étalon-or, bimétallisme, système de Bretton Woods, système monétaire européen=SME
banque: banque centrale, banque commerciale=banque de second rang=banque de dépôt, banque d'affaires=banque d'investissement
banque centrale: Banque centrale européenne=BCE, Réserve fédérale=Fed, Banque de France, Banque d'Angleterre, Bundesbank, Banque du Canada, Banque nationale suisse=BNS
(instrument de politique monétaire): taux directeur, réserves obligatoires, open market, assouplissement quantitatif
(mode de financement): autofinancement, emprunt bancaire=crédit bancaire, augmentation de capital, emprunt obligataire, crédit-bail
actif financier: action, obligation, produit dérivé, bon du Trésor
produit dérivé: option, contrat à terme, swap
indice boursier: CAC 40, Dow Jones, Nasdaq, Nikkei, DAX, S&P 500
(doctrine commerciale): libre-échange, protectionnisme, autarcie
(barrière commerciale): droit de douane, quota=contingentement, norme, subvention, embargo
(flux commercial): exportation, importation
(avantage dans l'échange): avantage absolu, avantage comparatif, dotation factorielle
compétitivité: compétitivité-prix, compétitivité hors prix=compétitivité hors-prix
(degré d'intégration): zone de libre-échange, union douanière, marché commun, union économique, union monétaire
(solde extérieur): balance commerciale, balance des services, compte de capital, compte financier
(taille d'entreprise): microentreprise=TPE, PME=petite et moyenne entreprise, ETI=entreprise de taille intermédiaire, grande entreprise
(stratégie d'entreprise): spécialisation, diversification, intégration verticale, externalisation, différenciation, domination par les coûts, internationalisation, délocalisation
concentration: concentration horizontale, concentration verticale, concentration conglomérale
partie prenante: actionnaire, salarié, client, fournisseur, dirigeant, créancier, État
(fonction de l'entreprise): production, marketing=mercatique, ressources humaines, comptabilité, logistique, recherche et développement=R&D, finance
(variable du marketing mix): produit, prix, distribution, communication
(cycle de vie du produit): lancement, croissance, maturité, déclin
(document comptable): bilan, compte de résultat, annexe, journal, grand livre, tableau de flux de trésorerie
(masse comptable): actif, passif, charge, produit
(côté d'un compte): débit, crédit
(poste du bilan): immobilisation, stock, créance, trésorerie, capitaux propres=fonds propres, dette, provision
(solde de gestion): chiffre d'affaires, valeur ajoutée, excédent brut d'exploitation=EBE, résultat net, marge commerciale, résultat d'exploitation, capacité d'autofinancement
(critère financier): rentabilité, solvabilité, liquidité, productivité
(courbe économique): courbe de Phillips, courbe de Laffer, courbe de Lorenz, courbe de Kuznets, courbe d'indifférence, courbe de Beveridge
(loi économique): loi des débouchés=loi de Say, loi d'Engel, loi d'Okun, loi de Gresham, loi de Wagner
(ouvrage d'économie): La Richesse des nations, Le Capital, Théorie générale, Tableau économique, Essai sur le principe de population, Éléments d'économie politique pure, La Route de la servitude
(modèle économique): modèle IS-LM, modèle de Solow, modèle Harrod-Domar, modèle HOS, modèle de Mundell-Fleming, modèle de Cournot, modèle de Bertrand, modèle de Stackelberg
(théorie économique): théorie des jeux, théorie du capital humain, théorie de l'agence, théorie du cycle de vie, théorie quantitative de la monnaie, théorie du salaire d'efficience, théorie des choix publics
(théorie de la valeur): valeur-travail, valeur-utilité
(grandeur marginale): utilité marginale, productivité marginale, coût marginal, recette marginale, taux marginal de substitution
(courbe de microéconomie): courbe d'offre, courbe de demande, droite de budget, isoquante, courbe d'indifférence, frontière des possibilités de production
(déséquilibre de marché): pénurie, excédent=surproduction
équilibre: équilibre partiel, équilibre général
(horizon de l'analyse): court terme, moyen terme, long terme
anticipation: anticipations rationnelles, anticipations adaptatives, anticipations extrapolatives
propension: propension à consommer, propension à épargner, propension à importer
(motif de détention de monnaie): motif de transaction, motif de précaution, motif de spéculation
(grandeur économique): flux, stock
PIB: PIB nominal=PIB en valeur, PIB réel=PIB en volume
consommation: consommation finale, consommation intermédiaire
investissement: investissement de capacité, investissement de productivité, investissement de remplacement
investissement: investissement matériel, investissement immatériel, investissement financier
(investissement international): investissement direct à l'étranger=IDE, investissement de portefeuille
productivité: productivité du travail, productivité du capital, productivité globale des facteurs=PGF
(source d'efficacité): économies d'échelle, économies de gamme, effet d'apprentissage, effet de réseau
inflation: inflation par la demande, inflation par les coûts, inflation monétaire, inflation importée
(poste du budget des ménages): alimentation, logement, transport, habillement, santé, loisirs, communication
(segment du marché du travail): marché primaire, marché secondaire
flexibilité: flexibilité quantitative, flexibilité fonctionnelle, flexibilité salariale
(durée du travail): temps plein=temps complet, temps partiel
politique de l'emploi: politique active, politique passive
(élément de la rémunération): salaire de base, prime, intéressement, participation, avantage en nature, heures supplémentaires
redistribution: redistribution horizontale, redistribution verticale
(régime d'État-providence): régime libéral, régime corporatiste=régime conservateur, régime social-démocrate
(modèle de protection sociale): modèle bismarckien=système bismarckien, modèle beveridgien=système beveridgien
soutenabilité: soutenabilité faible, soutenabilité forte
(modèle économique alternatif): économie circulaire, économie collaborative, décroissance, commerce équitable, économie de la fonctionnalité
(stratégie de développement): substitution aux importations, promotion des exportations, industries industrialisantes, ajustement structurel
(cycle de négociations commerciales): Kennedy Round, Tokyo Round, Uruguay Round=cycle d'Uruguay, cycle de Doha
commerce: commerce interbranche, commerce intrabranche, commerce intrafirme
agrégat monétaire: M1, M2, M3
(situation financière d'un agent): capacité de financement, besoin de financement
financement: financement direct=finance directe, financement indirect=finance indirecte=financement intermédié
(volet de la globalisation financière): déréglementation, désintermédiation, décloisonnement
crédit: crédit à la consommation, crédit immobilier, découvert, escompte, affacturage, microcrédit
taux d'intérêt: taux nominal, taux réel
intérêt: intérêt simple, intérêt composé
placement: livret d'épargne, assurance-vie, action, obligation, immobilier, or
(investisseur institutionnel): fonds de pension, fonds souverain, fonds spéculatif=hedge fund, compagnie d'assurance, OPCVM
risque financier: risque de crédit=risque de défaut, risque de marché, risque de liquidité, risque de change, risque de taux, risque systémique
(opération de marché): spéculation, arbitrage, couverture, titrisation
option: option d'achat=call, option de vente=put
(épisode d'une crise financière): bulle spéculative, krach, panique bancaire, faillite, resserrement du crédit
agence de notation: Moody's, Standard & Poor's, Fitch
(place financière): Wall Street, City, Francfort, Tokyo, Hong Kong, Zurich
(critère de choix d'investissement): valeur actuelle nette=VAN, taux de rentabilité interne=TRI, délai de récupération, indice de profitabilité
(grandeur du bilan fonctionnel): fonds de roulement=FRNG, besoin en fonds de roulement=BFR, trésorerie nette
rentabilité: rentabilité économique, rentabilité financière, rentabilité commerciale
immobilisation: immobilisation corporelle, immobilisation incorporelle, immobilisation financière
amortissement: amortissement linéaire, amortissement dégressif
résultat: résultat d'exploitation, résultat financier, résultat exceptionnel
(solde d'un exercice): bénéfice, perte
charge: charge directe, charge indirecte
comptabilité: comptabilité générale=comptabilité financière, comptabilité analytique=comptabilité de gestion, comptabilité nationale, comptabilité publique
(principe comptable): prudence, continuité d'exploitation, permanence des méthodes, indépendance des exercices, coût historique, non-compensation
(réduction commerciale): rabais, remise, ristourne, escompte
(document commercial): devis, bon de commande, bon de livraison, facture, avoir
(structure d'entreprise): structure fonctionnelle, structure divisionnelle, structure matricielle, structure simple, structure en réseau
(entité d'un groupe): société mère=maison mère, filiale, succursale, coentreprise
(mode de croissance d'une entreprise): croissance interne, croissance externe, croissance conjointe
(partenariat): franchise, sous-traitance, concession, licence, alliance
décision: décision stratégique, décision tactique, décision opérationnelle
(style de direction): style autoritaire=style directif, style paternaliste, style consultatif, style participatif, style délégatif
(case de l'analyse SWOT): forces, faiblesses, opportunités, menaces
(outil de diagnostic stratégique): analyse SWOT, analyse PESTEL, matrice BCG, cinq forces de Porter, chaîne de valeur
(étape de la stratégie marketing): segmentation, ciblage, positionnement
(stratégie de prix): écrémage, pénétration, alignement
(intermédiaire commercial): grossiste, détaillant, courtier, centrale d'achat, commissionnaire
(point de vente): hypermarché, supermarché, grand magasin, supérette, site marchand
(activité des ressources humaines): recrutement, formation, rémunération, évaluation, gestion des carrières
(organisme de l'économie sociale): association, coopérative, mutuelle, fondation
(grande entreprise française): Renault, Peugeot, Michelin, Total=TotalEnergies, EDF, SNCF, Airbus, Danone, L'Oréal, LVMH, Carrefour, Orange
(variable macroéconomique): croissance=croissance économique, inflation, chômage, consommation, investissement, épargne, exportation, importation, dette publique, déficit, taux d'intérêt, taux de change, productivité, pouvoir d'achat
(somme dans une entreprise): chiffre d'affaires, bénéfice=profit, salaire, impôt, dividende, dette, trésorerie, amortissement, subvention, loyer, stock
(côté d'un budget): recette, dépense
(acteur autour de l'entreprise): client, fournisseur, actionnaire, salarié, dirigeant, concurrent, créancier, syndicat, État, sous-traitant, distributeur
(activité de gestion): production, marketing, financement, comptabilité, recrutement, approvisionnement, logistique, recherche et développement, vente, maintenance, contrôle de gestion, communication
(fonction du management): planification, organisation, direction, coordination, contrôle, motivation, évaluation, délégation
management=gestion: gestion de projet, gestion des risques, gestion de la qualité, gestion des stocks, gestion des ressources humaines
(critère de performance): efficacité, efficience, rentabilité, qualité, flexibilité, fiabilité, réactivité, traçabilité, conformité, sécurité, liquidité, solvabilité
(contrainte d'un projet): coût, délai, qualité, périmètre, risque
(document de gestion): budget, planning, organigramme, tableau de bord, cahier des charges, bilan, compte de résultat, plan d'affaires, rapport d'audit
(instrument économique de l'État): impôt, subvention, réglementation, quota, nationalisation, privatisation, dévaluation, emprunt, salaire minimum, contrôle des prix
(élément de patrimoine): action, obligation, immobilier, or, dépôt bancaire, assurance-vie, terre, brevet
(branche d'activité): agriculture, industrie, construction, commerce, transport, banque, assurance, tourisme, télécommunications, énergie, santé
(mal économique): inflation, chômage, récession, pénurie, surproduction, faillite, endettement, spéculation, pauvreté, déflation
(notion du marché): offre, demande, prix, concurrence, rareté, utilité, incitation, profit
(problème de personnel): turnover=rotation du personnel, absentéisme, grève, accident du travail, démotivation
entreprise: Netflix, Uber, Amazon, Google, Apple, Microsoft, Airbnb, Toyota, Ford, Tesla, IBM
(théorie du management): théorie X, théorie Y, théorie Z
(attitude face au risque): aversion au risque, neutralité au risque, goût du risque
(opération commerciale): achat, vente, location, prêt, troc, don, livraison, paiement
marché financier: marché boursier=bourse, marché obligataire, marché des changes
(mesure du bien-être): niveau de vie, espérance de vie, niveau d'instruction, qualité de l'environnement
(ressource de production): main-d'œuvre, matière première, énergie, machine, terre, information
(source de revenu): salaire, dividende, intérêt, loyer, pension de retraite, allocation, honoraires, plus-value, héritage
(source de fonds): autofinancement, emprunt bancaire, émission d'actions, émission d'obligations, subvention, crédit-bail, capital-risque, financement participatif
(déterminant de la demande): prix, revenu, goût, publicité, anticipation, démographie, taux d'intérêt
(moteur de la croissance): innovation, investissement, éducation, commerce extérieur, démographie, institutions, infrastructure, ressources naturelles
(institution économique): FMI, Banque mondiale, OMC, OCDE, BCE, Réserve fédérale=Fed, Banque de France, OPEP, Insee=INSEE, G20
(personne dans l'entreprise): dirigeant, cadre, technicien, ouvrier, employé, stagiaire, comptable, commercial, consultant
(étape d'un projet): étude de faisabilité, conception, planification, réalisation, suivi, livraison, clôture
(méthode de gestion): taylorisme, fordisme, juste-à-temps, kanban, Six Sigma, kaizen, benchmarking, méthode agile, direction par objectifs
(événement de la vie d'une entreprise): création, fusion, rachat=acquisition, introduction en bourse, délocalisation, restructuration, faillite, scission
(avantage d'un produit): prix, qualité, marque, design, service après-vente, délai de livraison, garantie
(outil commercial): publicité, promotion, parrainage=sponsoring, relations publiques, marketing direct, fidélisation, étude de marché
(acteur de la finance): banque commerciale, banque centrale, assureur, fonds de pension, courtier, agence de notation, régulateur, épargnant
(traitement d'un risque): évitement, réduction, transfert, acceptation
(activité de vérification): audit, inspection, certification, essai, inventaire, étalonnage
(produit de base): pétrole, blé, or, cuivre, café, sucre, coton, acier, gaz, charbon
`;
