import type { SubjectTaxonomy } from '../Taxonomy';

export const LAW: SubjectTaxonomy = `
droit: droit public, droit privé
droit public: droit constitutionnel, droit administratif, droit fiscal, droit international public, finances publiques
droit privé: droit civil, droit commercial, droit du travail, droit international privé, droit de la consommation, droit rural
(branche du droit): droit civil, droit pénal=droit criminel, droit administratif, droit commercial, droit constitutionnel, droit du travail, droit international, droit fiscal, droit de l'environnement
droit civil: droit des personnes, droit de la famille, droit des biens, droit des obligations, droit des successions
(sens du mot droit): droit objectif, droit subjectif
(conception du droit): droit naturel, droit positif
(tradition juridique): droit romain, common law, droit canonique=droit canon, droit musulman, droit coutumier
(théorie du droit): jusnaturalisme, positivisme juridique, normativisme, réalisme juridique
source du droit: loi, jurisprudence, coutume, doctrine, traité, règlement, Constitution
(norme juridique): Constitution, traité, loi, ordonnance, décret, arrêté, circulaire
loi: loi constitutionnelle, loi organique, loi ordinaire, loi référendaire
(acte de l'Union européenne): règlement, directive, décision, recommandation, avis
(niveau de la hiérarchie des normes): bloc de constitutionnalité, bloc de conventionnalité, bloc de légalité, bloc réglementaire
(contrôle des normes): contrôle de constitutionnalité, contrôle de conventionnalité, contrôle de légalité
(étape de la vie d'un texte): adoption, signature, ratification, promulgation, entrée en vigueur, abrogation, révision
code: Code civil=Code Napoléon, Code pénal, Code de commerce, Code du travail, Code de procédure pénale, Code de procédure civile, Code de la consommation, Code de la route, Code des obligations
(texte sur les droits): Déclaration des droits de l'homme et du citoyen=DDHC, Déclaration universelle des droits de l'homme=DUDH, Convention européenne des droits de l'homme, Charte des droits fondamentaux, Charte de l'environnement, Convention internationale des droits de l'enfant, Magna Carta=Grande Charte, Habeas Corpus, Bill of Rights, Charte canadienne des droits et libertés
(loi célèbre): loi Le Chapelier, loi Guizot, loi Falloux, lois Ferry, loi Waldeck-Rousseau, loi de 1905, loi Neuwirth, loi Veil, loi Évin, loi Taubira
liberté fondamentale=liberté publique: liberté d'expression, liberté de conscience, liberté de réunion, liberté d'association, liberté de circulation=liberté d'aller et venir, liberté de culte, liberté d'entreprendre, liberté syndicale
droit fondamental: droit de vote, droit de grève, droit de propriété, droit à la vie, droit d'asile, droit à l'éducation, droit au logement, droit à la vie privée, droit au travail
(catégorie de droits): droits civils, droits politiques, droits sociaux, droits culturels
droit subjectif: droit patrimonial, droit extrapatrimonial
droit patrimonial: droit réel, droit personnel=droit de créance, droit intellectuel
(attribut de la propriété): usus, fructus, abusus
droit réel: usufruit, nue-propriété, servitude, hypothèque, emphytéose
(mode d'acquisition): vente, donation, succession, prescription acquisitive=usucapion, accession, occupation
bien: bien meuble=meuble, bien immeuble=immeuble
bien: bien corporel, bien incorporel
(titre de propriété intellectuelle): brevet, marque, droit d'auteur, dessins et modèles, appellation d'origine
sujet de droit: personne physique, personne morale
(élément d'identification d'une personne): nom, prénom, domicile, nationalité, sexe
capacité juridique: capacité de jouissance, capacité d'exercice
(mesure de protection): tutelle, curatelle, sauvegarde de justice, habilitation familiale
(forme d'union): mariage, PACS=pacte civil de solidarité, concubinage=union libre=union de fait
(fin du mariage): divorce, séparation de corps, annulation, décès
régime matrimonial: communauté réduite aux acquêts=communauté légale, séparation de biens, communauté universelle, participation aux acquêts
adoption: adoption simple, adoption plénière
(personne dans une succession): héritier, légataire, testateur, conjoint survivant, donataire
(source d'obligation): acte juridique, fait juridique
obligation: obligation de moyens, obligation de résultat
(partie à une obligation): créancier, débiteur, caution, tiers
(partie à un contrat): vendeur, acheteur=acquéreur, bailleur, locataire=preneur, prêteur, emprunteur, mandant, mandataire, assureur, assuré
contrat: vente, bail=location, prêt, mandat, dépôt, donation, contrat de travail, contrat d'assurance, contrat d'entreprise
contrat: contrat synallagmatique=contrat bilatéral, contrat unilatéral
contrat: contrat consensuel, contrat solennel, contrat réel
contrat: contrat d'adhésion, contrat de gré à gré
(condition de validité du contrat): consentement, capacité, objet, cause
vice du consentement: erreur, dol, violence, lésion
(anéantissement du contrat): nullité, résolution, résiliation, caducité
nullité: nullité absolue, nullité relative
(extinction d'une obligation): paiement, compensation, novation, confusion, remise de dette, prescription
clause: clause pénale, clause résolutoire, clause de non-concurrence, clause compromissoire, clause de mobilité
sûreté: cautionnement, hypothèque, gage, nantissement, privilège
responsabilité: responsabilité civile, responsabilité pénale, responsabilité administrative, responsabilité disciplinaire, responsabilité politique
responsabilité civile: responsabilité contractuelle, responsabilité délictuelle=responsabilité extracontractuelle
(condition de la responsabilité): faute, dommage=préjudice, lien de causalité
dommage: dommage corporel=préjudice corporel, dommage matériel=préjudice matériel, dommage moral=préjudice moral
(cause d'exonération): force majeure, fait d'un tiers, faute de la victime
preuve: écrit, témoignage, aveu, serment, présomption, expertise
acte: acte authentique, acte sous seing privé=acte sous signature privée
infraction: contravention, délit, crime
infraction: vol, escroquerie, abus de confiance, recel, meurtre, viol, diffamation, corruption, fraude fiscale, harcèlement, blanchiment, contrefaçon
(élément de l'infraction): élément légal, élément matériel, élément moral
(cause d'irresponsabilité): légitime défense, état de nécessité, contrainte, trouble mental
peine: amende, emprisonnement, réclusion criminelle, travail d'intérêt général, peine de mort=peine capitale, confiscation, bannissement
(mesure de clémence): grâce, amnistie, sursis, libération conditionnelle, réhabilitation
(mesure d'enquête): garde à vue, perquisition, détention provisoire, contrôle judiciaire, mise en examen, audition
(phase du procès pénal): enquête, poursuite, instruction, jugement, exécution
(issue pénale): condamnation, acquittement, relaxe, non-lieu, classement sans suite
ordre de juridiction: ordre judiciaire, ordre administratif
juridiction: tribunal judiciaire=tribunal de grande instance, tribunal de commerce, conseil de prud'hommes, tribunal de police, tribunal correctionnel, cour d'assises, cour d'appel, Cour de cassation, tribunal administratif, cour administrative d'appel, Conseil d'État, Tribunal des conflits, Conseil constitutionnel
juridiction internationale: Cour pénale internationale=CPI, Cour internationale de justice=CIJ, Cour européenne des droits de l'homme=CEDH, Cour de justice de l'Union européenne=CJUE, tribunal de Nuremberg
(professionnel du droit): juge, procureur, avocat, greffier, notaire, huissier=commissaire de justice
juge: juge d'instruction, juge des enfants, juge aux affaires familiales, juge de l'application des peines, juge des libertés et de la détention, juge de paix
magistrature: siège=magistrature assise, parquet=ministère public
(personne au procès): demandeur, défendeur, prévenu, accusé, partie civile, témoin, juré, expert
décision de justice: jugement, arrêt, ordonnance, sentence arbitrale
(partie d'un arrêt): visa, motif, dispositif, moyen
voie de recours: appel, pourvoi en cassation=pourvoi, opposition, tierce opposition, révision
compétence: compétence territoriale, compétence d'attribution=compétence matérielle
(règlement amiable ou privé): médiation, conciliation, arbitrage, transaction
(principe de la justice): présomption d'innocence, principe du contradictoire, non-rétroactivité, double degré de juridiction, impartialité, publicité des débats, gratuité
recours: recours pour excès de pouvoir, recours de plein contentieux, recours gracieux, recours hiérarchique, référé
(principe du service public): continuité, égalité, mutabilité=adaptabilité, neutralité
(composante de l'ordre public): sécurité publique, tranquillité publique, salubrité publique, dignité humaine
contrat de travail: CDI=contrat à durée indéterminée, CDD=contrat à durée déterminée, intérim=contrat de travail temporaire, contrat d'apprentissage
(rupture du contrat de travail): licenciement, démission, rupture conventionnelle, retraite
faute: faute simple, faute grave, faute lourde
société: société anonyme=SA, SARL=société à responsabilité limitée, SAS=société par actions simplifiée, société en nom collectif=SNC, société en commandite, société civile, coopérative
procédure collective: sauvegarde, redressement judiciaire, liquidation judiciaire
crime international: génocide, crime contre l'humanité, crime de guerre, crime d'agression
(caractère de la règle de droit): généralité, impersonnalité, permanence, caractère obligatoire
règle: règle impérative, règle supplétive
(système de normes): droit, morale, religion, politesse
(subdivision d'un texte): livre, titre, chapitre, section, article, alinéa
interprétation: interprétation littérale, interprétation téléologique, interprétation systématique, interprétation historique
(raisonnement juridique): raisonnement par analogie, raisonnement a contrario, raisonnement a fortiori
présomption: présomption simple, présomption irréfragable, présomption mixte
prescription: prescription acquisitive=usucapion, prescription extinctive
(droit de la personnalité): droit à l'image, droit à l'honneur, droit au nom, droit au respect de la vie privée, droit à l'intégrité physique
(acte de l'état civil): acte de naissance, acte de mariage, acte de décès, acte de reconnaissance
(personne selon sa capacité): mineur, mineur émancipé, majeur, majeur protégé
(devoir des époux): fidélité, secours, assistance, respect, communauté de vie
divorce: divorce par consentement mutuel, divorce pour faute, divorce accepté, divorce pour altération définitive du lien conjugal
(effet du divorce): prestation compensatoire, pension alimentaire, droit de visite, résidence alternée, liquidation du régime matrimonial
(parent en droit): ascendant, descendant, collatéral, allié
testament: testament olographe, testament authentique, testament mystique
libéralité: donation, legs
(part d'une succession): réserve héréditaire, quotité disponible
(rapport à une chose): propriété, possession, détention
(propriété collective): indivision, copropriété, mitoyenneté
(acte de gestion): acte conservatoire, acte d'administration, acte de disposition
(étape de la formation du contrat): pourparlers, offre=pollicitation, acceptation, promesse, conclusion
(principe du droit des contrats): liberté contractuelle, force obligatoire, bonne foi, effet relatif, consensualisme
contrat: contrat à titre onéreux, contrat à titre gratuit
contrat: contrat commutatif, contrat aléatoire
contrat: contrat à exécution instantanée, contrat à exécution successive
quasi-contrat: gestion d'affaires, paiement de l'indu, enrichissement injustifié=enrichissement sans cause
(sanction de l'inexécution): exécution forcée, exception d'inexécution, résolution, réduction du prix, dommages-intérêts=dommages et intérêts
(modalité d'une obligation): terme, condition, solidarité, indivisibilité
(transmission d'obligation): cession de créance, cession de dette, subrogation, délégation
garantie: garantie des vices cachés, garantie d'éviction, garantie de conformité, garantie décennale
(fait générateur de responsabilité): fait personnel, fait des choses, fait d'autrui, produit défectueux
sûreté: sûreté réelle, sûreté personnelle
(participant à une infraction): auteur, coauteur, complice, receleur
homicide: meurtre, assassinat, homicide involontaire, empoisonnement
infraction: extorsion, chantage, abus de biens sociaux, délit d'initié, faux, trafic d'influence, injure, outrage, proxénétisme, trahison, espionnage
(fonction de la peine): rétribution, dissuasion, neutralisation, réinsertion
peine: peine principale, peine complémentaire, peine alternative
établissement pénitentiaire: maison d'arrêt, centre de détention, maison centrale, centre de semi-liberté
procédure: procédure accusatoire, procédure inquisitoire
action en justice: action publique, action civile
enquête: enquête préliminaire, enquête de flagrance
(mandat judiciaire): mandat d'arrêt, mandat de dépôt, mandat d'amener, mandat de comparution, mandat de recherche
(acte de procédure): assignation, requête, conclusions, citation, plainte, signification
(moyen de défense): défense au fond, exception de procédure, fin de non-recevoir
(degré de juridiction): première instance, appel, cassation
(formation de la Cour de cassation): chambre civile, chambre commerciale, chambre sociale, chambre criminelle, chambre mixte, assemblée plénière
arrêt: arrêt de rejet, arrêt de cassation
(grand arrêt): arrêt Blanco, arrêt Nicolo, arrêt Benjamin, arrêt Jacques Vabre, arrêt Costa, arrêt Van Gend en Loos, arrêt Jand'heur, arrêt Perruche, Marbury v. Madison
(tribunal du Québec): Cour du Québec, Cour supérieure, Cour d'appel, Cour suprême du Canada, cour municipale, Cour fédérale
acte administratif: acte réglementaire, acte individuel
(vice d'un acte administratif): incompétence, vice de forme, vice de procédure, détournement de pouvoir, erreur de droit, erreur manifeste d'appréciation
service public: service public administratif=SPA, service public industriel et commercial=SPIC
(mode de gestion d'un service public): régie, concession, affermage, marché public
police: police administrative, police judiciaire
domaine: domaine public, domaine privé
(principe budgétaire): annualité, unité, universalité, spécialité, sincérité
(élément de l'impôt): assiette, taux, liquidation, recouvrement
(élément du contrat de travail): prestation de travail, rémunération, lien de subordination
(norme du travail): convention collective, accord d'entreprise, règlement intérieur, usage, contrat de travail
licenciement: licenciement pour motif personnel, licenciement pour motif économique=licenciement économique
(sanction disciplinaire): avertissement, blâme, mise à pied, rétrogradation, mutation
apport: apport en numéraire, apport en nature, apport en industrie
(organe d'une société): assemblée générale, conseil d'administration, directoire, conseil de surveillance, gérant, commissaire aux comptes
(élément du fonds de commerce): clientèle, nom commercial, enseigne, droit au bail, matériel
(droit sur les données personnelles): droit d'accès, droit de rectification, droit à l'effacement=droit à l'oubli, droit d'opposition, droit à la portabilité
(principe du droit de l'Union): primauté, effet direct, subsidiarité, proportionnalité, attribution
(recours devant le juge de l'Union): recours en annulation, recours en manquement, recours en carence, renvoi préjudiciel=question préjudicielle
droit fondamental=liberté fondamentale: liberté d'expression, liberté de religion, liberté d'association, liberté de circulation, liberté de réunion, droit à la vie, vie privée=droit à la vie privée, droit de propriété, droit de vote, droit de grève, droit à l'éducation, procès équitable, droit d'asile
(texte juridique): Constitution, traité, loi, décret, ordonnance, arrêté, directive, circulaire, contrat, jugement, testament
infraction: homicide, vol, viol, escroquerie, corruption, diffamation, fraude fiscale, contrefaçon, harcèlement, trahison, enlèvement, abus de confiance, trafic de stupéfiants
sanction: amende, emprisonnement=peine de prison, peine de mort, confiscation, dommages-intérêts, nullité, déchéance, expulsion, avertissement, travail d'intérêt général
(acteur d'un procès): juge, avocat, procureur, greffier, témoin, expert, juré, victime, accusé, huissier
(acte d'un procès): plainte, enquête=investigation, perquisition, arrestation, audience, plaidoirie, délibéré, verdict, appel, expertise
(institution du droit civil): mariage, divorce, filiation, adoption, succession, tutelle, propriété, donation, bail, hypothèque
(principe juridique): sécurité juridique, légalité, proportionnalité, égalité, non-rétroactivité, présomption d'innocence, bonne foi, impartialité, contradictoire
(contenu d'une règle): obligation, interdiction=prohibition, autorisation=permission, dérogation, recommandation
(matière juridique): droit civil, droit pénal, droit administratif, droit constitutionnel, droit commercial, droit du travail, droit fiscal, droit international, droit de l'environnement
juridiction=tribunal: Cour de cassation, cour d'appel, cour d'assises, tribunal judiciaire, tribunal administratif, tribunal de commerce, conseil de prud'hommes, Conseil d'État, Cour suprême
propriété intellectuelle: droit d'auteur=copyright, brevet, marque, dessins et modèles
(somme due): indemnité, amende, pension, loyer, salaire, impôt, caution, intérêt, redevance, péage
(manquement): négligence, imprudence, dol, inexécution, retard, abus de droit
(atteinte à la propriété par l'État): expropriation, nationalisation, réquisition, confiscation, préemption, servitude
(sort d'un texte): adoption, promulgation, publication, modification, abrogation, annulation, transposition, codification
(attribut d'une personne): nom, domicile, nationalité, sexe, âge, patrimoine, capacité, filiation
norme juridique=règle juridique=règle de droit: loi, règlement, coutume
(ordre normatif): droit, morale, déontologie, religion, politesse
(atteinte aux droits humains): torture, esclavage, travail des enfants, discrimination, détention arbitraire, censure, mariage forcé
(opération sur des données): collecte, conservation, transfert, effacement, rectification, anonymisation, profilage
(opération juridique): vente, donation, prêt, bail=location, échange, mandat, dépôt, cautionnement, assurance, licence
(moyen de preuve): écrit, témoignage, aveu, serment, présomption, expertise, constat
(issue d'un litige): condamnation, acquittement, relaxe, non-lieu, transaction, désistement, cassation, classement sans suite
(personne protégée par le droit): mineur, salarié, consommateur, locataire, réfugié, majeur protégé, lanceur d'alerte, détenu
(étape d'un contrat): négociation, offre, acceptation, exécution, renouvellement, résiliation, cession
(motif de discrimination): sexe, origine, religion, âge, handicap, orientation sexuelle, opinion politique, état de santé
(limite d'une liberté): ordre public, sécurité nationale, santé publique, droits d'autrui, bonnes mœurs, secret professionnel
(qualité d'une règle): clarté, accessibilité, prévisibilité, stabilité, généralité, effectivité, cohérence
(autorité qui dit le droit): législateur, juge, gouvernement, constituant, doctrine, arbitre
(texte fondateur): Déclaration des droits de l'homme et du citoyen, Déclaration universelle des droits de l'homme, Convention européenne des droits de l'homme, Charte des droits fondamentaux, Convention relative aux droits de l'enfant, Code civil, Magna Carta=Grande Charte, Habeas Corpus, RGPD
(condition de travail): salaire, durée du travail, congé, sécurité, formation, repos hebdomadaire, préavis
(objet de la propriété intellectuelle): œuvre littéraire, invention, logiciel, base de données, signe distinctif, variété végétale
magistrat: juge, procureur
litige=différend=contentieux: conflit du travail, litige commercial, litige de voisinage
`;
