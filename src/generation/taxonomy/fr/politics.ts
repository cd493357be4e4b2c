import type { SubjectTaxonomy } from '../Taxonomy';

export const POLITICS: SubjectTaxonomy = `
régime politique: démocratie, monarchie, oligarchie, aristocratie, tyrannie, théocratie, dictature, ploutocratie
(forme de l'État selon son chef): république, monarchie, empire
régime politique: régime démocratique, régime autoritaire, régime totalitaire
monarchie: monarchie absolue, monarchie constitutionnelle, monarchie élective
démocratie: démocratie directe, démocratie représentative, démocratie participative, démocratie semi-directe
régime politique: régime parlementaire, régime présidentiel, régime semi-présidentiel, régime d'assemblée, régime directorial
(forme d'État): État unitaire, État fédéral=fédération, confédération, État régional
(élément constitutif de l'État): territoire, population, gouvernement, souveraineté
(conception de l'État): État-providence=État social, État gendarme, État de droit, État-nation
pouvoir: pouvoir exécutif=exécutif, pouvoir législatif=législatif, pouvoir judiciaire=autorité judiciaire, pouvoir constituant
pouvoir: pouvoir temporel, pouvoir spirituel
souveraineté: souveraineté nationale, souveraineté populaire
(type de domination): domination traditionnelle, domination charismatique, domination légale-rationnelle
(organisation territoriale du pouvoir): centralisation, décentralisation, déconcentration, fédéralisme
(structure du parlement): monocamérisme=monocaméralisme, bicamérisme=bicaméralisme
idéologie: libéralisme, socialisme, communisme, conservatisme, anarchisme, fascisme, nationalisme, écologisme, populisme, royalisme=monarchisme, républicanisme
(idéologie totalitaire): nazisme=national-socialisme, stalinisme, fascisme italien, maoïsme
(courant marxiste): léninisme, trotskisme, stalinisme, maoïsme, luxemburgisme
(courant politique): social-démocratie, démocratie chrétienne, gaullisme, radicalisme, néolibéralisme, souverainisme, bonapartisme, altermondialisme
(position politique): gauche, droite, centre, extrême gauche, extrême droite
(camp parlementaire): majorité, opposition
(doctrine de politique étrangère): isolationnisme, interventionnisme, unilatéralisme, multilatéralisme, impérialisme, neutralité, pacifisme
(mouvement national): sionisme, panarabisme, panafricanisme, pangermanisme, panslavisme
(forme de puissance): hard power, soft power, smart power
(théorie des relations internationales): réalisme, libéralisme, constructivisme, marxisme
(institution française): président de la République, gouvernement, Assemblée nationale, Sénat, Conseil constitutionnel, Conseil d'État, Cour des comptes, Conseil économique social et environnemental=CESE, Défenseur des droits, Conseil supérieur de la magistrature=CSM
assemblée parlementaire: Assemblée nationale, Sénat, Chambre des députés, Chambre des communes, Chambre des lords, Chambre des représentants, Bundestag, Bundesrat, Douma, Knesset, Cortes
(institution suisse): Conseil fédéral, Conseil national, Conseil des États, Tribunal fédéral, Chancellerie fédérale
(institution américaine): Congrès, Cour suprême, Maison-Blanche, Pentagone, département d'État
(institution canadienne): Chambre des communes, Sénat, gouverneur général, lieutenant-gouverneur, Cour suprême, Cabinet
(entité fédérée belge): Communauté française=Fédération Wallonie-Bruxelles, Communauté flamande, Communauté germanophone, Région wallonne, Région de Bruxelles-Capitale
(fonction politique): président de la République=chef de l'État, Premier ministre=chef du gouvernement, député, sénateur, maire=bourgmestre, préfet, secrétaire d'État, ambassadeur
élu: député, sénateur, maire, conseiller municipal, conseiller départemental, conseiller régional, député européen=eurodéputé
ministère: ministère de l'Intérieur, ministère de la Justice, ministère des Affaires étrangères, ministère de la Défense=ministère des Armées, ministère de l'Éducation nationale, ministère des Finances, ministère de la Culture, ministère de la Santé
(lieu de pouvoir): Élysée, Matignon, Palais-Bourbon, palais du Luxembourg, Bercy, Quai d'Orsay, Maison-Blanche, Kremlin
collectivité territoriale=collectivité locale: commune, département, région, collectivité d'outre-mer
(division administrative): commune, canton, arrondissement, département, région, province
intercommunalité: communauté de communes, communauté d'agglomération, communauté urbaine, métropole
(assemblée locale): conseil municipal, conseil départemental=conseil général, conseil régional, conseil communautaire
fonction publique: fonction publique d'État, fonction publique territoriale, fonction publique hospitalière
élection: élection présidentielle, élection législative=élections législatives, élection municipale=élections municipales, élection régionale=élections régionales, élection européenne=élections européennes, élection sénatoriale=élections sénatoriales, primaire
mode de scrutin: scrutin majoritaire, scrutin proportionnel=représentation proportionnelle=proportionnelle, scrutin mixte
scrutin: scrutin uninominal, scrutin de liste=scrutin plurinominal
suffrage: suffrage universel, suffrage censitaire, suffrage capacitaire
suffrage: suffrage direct, suffrage indirect
majorité: majorité absolue, majorité relative=majorité simple, majorité qualifiée, unanimité
(comportement électoral): abstention, vote blanc, vote nul, vote utile, vote sanction
(consultation du peuple): élection, référendum, plébiscite, initiative populaire, sondage
(mode de désignation): élection, tirage au sort, nomination, cooptation, hérédité
(forme d'action politique): vote, manifestation, grève, pétition, boycott, désobéissance civile, lobbying, militantisme
(prise ou contestation du pouvoir): coup d'État=putsch, révolution, guerre civile, sécession, émeute
(procédure entre pouvoirs): motion de censure, dissolution, question de confiance, veto=droit de veto, destitution=impeachment, commission d'enquête
(étape de la loi): dépôt, examen en commission, navette parlementaire, vote, promulgation, publication
(texte en discussion): projet de loi, proposition de loi, amendement, résolution
(régime d'exception): état d'urgence, état de siège, pleins pouvoirs, loi martiale
(situation politique): cohabitation, alternance, coalition, fait majoritaire
(système de partis): parti unique, bipartisme, multipartisme
parti politique: parti de masse, parti de cadres, parti attrape-tout
(acteur de la vie politique): parti politique, syndicat, association, groupe de pression=lobby=groupe d'intérêt, média, think tank
parti politique: Parti socialiste=PS, Parti communiste français=PCF, SFIO, Parti radical, Rassemblement national=Front national=RN=FN, Les Républicains=LR, UMP, RPR, UDF, MRP, La France insoumise=LFI, MoDem, Les Verts
parti politique: Parti démocrate, Parti républicain, Parti travailliste, Parti conservateur, SPD, CDU
parti politique: Parti québécois=PQ, Parti libéral, Union nationale, Coalition avenir Québec=CAQ, Bloc québécois, Nouveau Parti démocratique=NPD, Québec solidaire
(coalition française): Front populaire, Cartel des gauches, Bloc national, Union sacrée, Union de la gauche, gauche plurielle
syndicat: CGT, CFDT, Force ouvrière=FO, CFTC, CFE-CGC, MEDEF, FNSEA
(valeur républicaine): liberté, égalité, fraternité, laïcité, solidarité
(symbole de la République): drapeau tricolore, Marseillaise, Marianne, devise, coq, bonnet phrygien
(mode d'acquisition de la nationalité): droit du sol, droit du sang, naturalisation, mariage
organisation internationale: ONU=Organisation des Nations unies=Nations unies, OTAN, Union européenne=UE, OMC=Organisation mondiale du commerce, FMI=Fonds monétaire international, Banque mondiale, OCDE, Conseil de l'Europe, Union africaine, Ligue arabe, OPEP, Société des Nations=SDN, OSCE, Commonwealth, Organisation internationale de la francophonie=OIF
(organe de l'ONU): Assemblée générale, Conseil de sécurité, Secrétariat, Conseil économique et social, Cour internationale de justice=CIJ, Conseil de tutelle
(agence de l'ONU): UNESCO=Unesco, UNICEF=Unicef, OMS=Organisation mondiale de la santé, FAO, OIT=Organisation internationale du travail, HCR, PNUD, AIEA, Programme alimentaire mondial=PAM
(institution de l'Union européenne): Commission européenne, Parlement européen, Conseil européen, Conseil de l'Union européenne=Conseil de l'UE, Cour de justice de l'Union européenne=CJUE, Banque centrale européenne=BCE, Cour des comptes européenne
(communauté européenne): CECA=Communauté européenne du charbon et de l'acier, CEE=Communauté économique européenne, Euratom, CED=Communauté européenne de défense, AELE
traité européen: traité de Rome, Acte unique=Acte unique européen, traité de Maastricht, traité d'Amsterdam, traité de Nice, traité de Lisbonne, accords de Schengen
(politique européenne): politique agricole commune=PAC, politique de cohésion, politique étrangère et de sécurité commune=PESC, politique de concurrence, Erasmus
(espace européen): zone euro, espace Schengen, marché unique, Espace économique européen
organisation régionale: Union européenne, ALENA=ACEUM, Mercosur, ASEAN, CEDEAO, Union africaine, APEC
(groupe d'États): G7, G8, G20, BRICS, G77
ONG=organisation non gouvernementale: Amnesty International, Greenpeace, Médecins sans frontières=MSF, Croix-Rouge, Oxfam, WWF, Human Rights Watch
(moyen de pression international): embargo, blocus, négociation, médiation, intervention militaire, dissuasion
(fin des combats): armistice, cessez-le-feu, capitulation, traité de paix
(force publique): armée, police, gendarmerie, douane, sapeurs-pompiers
(branche de l'armée): armée de terre, marine nationale, armée de l'air, gendarmerie
politique publique: politique économique, politique sociale, politique étrangère, politique culturelle, politique de la ville, politique environnementale, politique de défense
(dimension de la mission de l'État): défense, justice, police, diplomatie, monnaie, fiscalité
constitution: constitution écrite, constitution coutumière
constitution: constitution souple, constitution rigide
(texte constitutionnel français): Constitution de 1791, Constitution de l'an I, Constitution de l'an III, Constitution de l'an VIII, Charte de 1814, Constitution de 1848, lois constitutionnelles de 1875, Constitution de 1946, Constitution de 1958
(assemblée française ancienne): Conseil des Cinq-Cents, Conseil des Anciens, Tribunat, Corps législatif, Chambre des pairs, Conseil de la République
chambre: chambre haute, chambre basse
(organe d'une assemblée): bureau, commission permanente, groupe parlementaire, conférence des présidents, commission mixte paritaire, questure
session: session ordinaire, session extraordinaire
mandat: mandat impératif, mandat représentatif
(durée du mandat): septennat, quinquennat
(protection du parlementaire): irresponsabilité, inviolabilité
(fonction du Parlement): vote de la loi, contrôle du gouvernement, évaluation des politiques publiques
(titre de chef de gouvernement): Premier ministre, chancelier, président du Conseil, ministre-président
(fin d'un pouvoir): abdication, démission, destitution, révocation, renversement
(principe fédéral): superposition, autonomie, participation, subsidiarité
compétence: compétence exclusive, compétence partagée, compétence d'appui
(droit populaire suisse): initiative populaire, référendum obligatoire, référendum facultatif, Landsgemeinde
(étape d'une élection): candidature, campagne électorale, premier tour, second tour=deuxième tour, dépouillement, proclamation des résultats
(matériel de vote): urne, isoloir, bulletin de vote, liste électorale, carte électorale
(répartition des sièges): plus forte moyenne, plus fort reste, prime majoritaire
(modèle d'explication du vote): vote de classe, vote sur enjeu, identification partisane, vote rétrospectif
(degré d'engagement): électeur, sympathisant, adhérent, militant, dirigeant
(dérive du pouvoir): corruption, clientélisme, népotisme, démagogie, fraude électorale, conflit d'intérêts
(instrument totalitaire): parti unique, propagande, culte de la personnalité, police politique, embrigadement, censure
(stratégie de changement): réformisme, révolution, réaction, statu quo
(revendication territoriale): autonomisme, indépendantisme=séparatisme, irrédentisme, unionisme
(courant anarchiste): anarcho-syndicalisme, communisme libertaire, anarchisme individualiste, mutuellisme
(rapport entre État et religion): laïcité, concordat, religion d'État, théocratie
parti politique: N-VA, Vlaams Belang, CD&V, Mouvement réformateur=MR, Ecolo, PTB, Open VLD
parti politique: Union démocratique du centre=UDC, Parti libéral-radical=PLR, Parti démocrate-chrétien=PDC, Parti socialiste suisse, Vert'libéraux
parti politique: Kuomintang=Guomindang, Parti communiste chinois=PCC, parti du Congrès, ANC, Likoud, parti Baas, PCUS, Parti national fasciste
(groupe du Parlement européen): Parti populaire européen=PPE, Socialistes et démocrates, Renew Europe, Conservateurs et réformistes européens
autorité administrative indépendante: CNIL, Arcom=CSA, Autorité de la concurrence, Autorité des marchés financiers=AMF, Défenseur des droits, ARCEP, HATVP
(étape d'une politique publique): mise à l'agenda, formulation, décision, mise en œuvre, évaluation
(devoir du citoyen): respect de la loi, paiement de l'impôt, défense nationale, participation à un jury
(ordre international): unipolarité=monde unipolaire, bipolarité=monde bipolaire, multipolarité=monde multipolaire
(rang d'une puissance): superpuissance, puissance moyenne, puissance régionale, puissance émergente
conflit: conflit interétatique, conflit intraétatique
(forme de violence armée): guerre conventionnelle, guérilla, terrorisme, piraterie, cyberguerre
arme de destruction massive: arme nucléaire, arme chimique, arme biologique
(représentation diplomatique): ambassade, consulat, nonciature, légation
(modification de territoire): annexion, cession, sécession, partition, réunification, occupation
(service de renseignement): CIA, NSA, FBI, KGB, DGSE, DGSI, Mossad, MI6
(convention internationale): Charte des Nations unies, conventions de Genève, convention de Vienne, convention de Montego Bay, Statut de Rome, convention de La Haye
(dynamique européenne): élargissement, approfondissement, retrait
(attitude envers l'Europe): fédéralisme, euroscepticisme, intergouvernementalisme
(fonds européen): FEDER, Fonds social européen=FSE, FEADER, Fonds de cohésion
(agence européenne): Europol, Eurojust, Frontex, Agence européenne des médicaments, Agence européenne pour l'environnement
(siège d'institutions internationales): Bruxelles, Strasbourg, Luxembourg, Francfort, Genève, New York, La Haye, Vienne
(étiquette politique): libéraux, conservateurs, socialistes, communistes, écologistes, centristes, gaullistes, nationalistes, anarchistes
(parti britannique ancien): whigs, tories, radicaux
(symbole d'un État): drapeau, hymne, devise, armoiries, fête nationale
(exécutif local): maire, président du conseil départemental, président du conseil régional, président d'intercommunalité
(organe communal belge): bourgmestre, échevin, conseil communal, collège communal, CPAS
(organe cantonal suisse): Grand Conseil, Conseil d'État, Tribunal cantonal
(palier de gouvernement): gouvernement fédéral, gouvernement provincial, administration municipale
(branche de la Sécurité sociale): branche maladie, branche famille, branche vieillesse, branche accidents du travail, branche autonomie
(ouvrage politique): Le Prince, Léviathan, De l'esprit des lois, Du contrat social, De la démocratie en Amérique, Manifeste du parti communiste, Les Origines du totalitarisme, Le Fédéraliste, L'Utopie
(sommet sur l'environnement): conférence de Stockholm, sommet de Rio=sommet de la Terre, sommet de Johannesburg, conférence de Copenhague, COP21
(opération de paix): maintien de la paix, rétablissement de la paix, imposition de la paix, consolidation de la paix
(organisation armée islamiste): Al-Qaïda, État islamique=Daech, Hamas, Hezbollah, talibans, Boko Haram
(organe de l'État): gouvernement, Parlement, chef de l'État, Conseil constitutionnel, Conseil d'État, Cour des comptes, Cour de cassation, armée, police, banque centrale
(titulaire d'une charge): président, ministre, député, sénateur, maire, préfet, gouverneur, ambassadeur, juge, commissaire
parlementaire: député, sénateur
(doctrine politique): libéralisme, socialisme, conservatisme, nationalisme, fascisme, anarchisme, écologisme, féminisme, populisme, royalisme, pacifisme
(domaine de l'action publique): défense, éducation, santé, justice, diplomatie, fiscalité, environnement, culture, logement, transport, agriculture, emploi, immigration
(acte politique): élection, référendum, nomination, démission, dissolution, ratification, promulgation, veto, motion de censure, amendement, destitution
(valeur politique): liberté, égalité, fraternité, justice, sécurité, laïcité, pluralisme, transparence, tolérance, dignité, paix
(principe constitutionnel): séparation des pouvoirs, souveraineté nationale, suffrage universel, laïcité, subsidiarité, indépendance de la justice, responsabilité ministérielle, hiérarchie des normes
(force de la vie publique): parti, syndicat, ONG, lobby, média, Église, armée, patronat, opinion publique
organisation internationale: ONU, OTAN, Union européenne, Conseil de l'Europe, OCDE, OMC, FMI, Banque mondiale, OSCE, Union africaine, Société des Nations, UNESCO, OMS
(organe du Conseil de l'Europe): Assemblée parlementaire, Comité des ministres, Cour européenne des droits de l'homme, Congrès des pouvoirs locaux et régionaux, Commissaire aux droits de l'homme, secrétaire général
parlement: Parlement britannique, Parlement européen, Bundestag, Congrès des États-Unis, Douma, Knesset
(instrument des relations entre États): négociation, alliance, sanction, guerre, médiation, aide au développement, espionnage, annexion, dissuasion
(moyen de contestation): manifestation, grève, pétition, boycott, émeute, désobéissance civile, sabotage, occupation
(échelon territorial): commune=municipalité, intercommunalité, canton, arrondissement, département, région, province, district
(qualité du pouvoir): légitimité, légalité, efficacité, stabilité, représentativité, indépendance, neutralité
(mal politique): corruption, censure, fraude électorale, terrorisme, propagande, clientélisme, abstention, discrimination
ministère: ministère de la Guerre, ministère de l'Intérieur, ministère des Finances, ministère de la Justice, ministère des Affaires étrangères, ministère de la Marine
(étape d'une appartenance internationale): candidature, signature, ratification, adhésion, suspension, retrait
régime non démocratique: autoritarisme=régime autoritaire, totalitarisme=régime totalitaire
(forme de gouvernement): monarchie, aristocratie, démocratie, tyrannie, théocratie, anarchie
(attribut de l'État): territoire, population, armée, monnaie, impôt, drapeau, capitale, Constitution
(acteur d'une élection): électeur, candidat, militant, assesseur, sondeur, observateur, donateur
(pouvoir d'un chef d'État): droit de grâce, droit de veto, dissolution, nomination, promulgation, commandement des armées, pouvoirs exceptionnels
(travail parlementaire): débat, vote, amendement, question au gouvernement, commission d'enquête, rapport, audition, navette
(texte d'une organisation internationale): convention, résolution, recommandation, déclaration, avis, rapport, protocole additionnel
(statut dans une organisation): État membre, observateur, pays candidat, État associé, pays tiers
(enjeu mondial): réchauffement climatique, terrorisme, migration, prolifération nucléaire, pauvreté, pandémie, cybercriminalité, faim
(ressource de puissance): armée, économie, démographie, diplomatie, culture, technologie, territoire, ressources naturelles
(partisans d'une doctrine): libéraux, conservateurs, socialistes, communistes, écologistes, nationalistes, centristes, anarchistes, monarchistes
(instrument d'une campagne): meeting, affiche, tract, débat télévisé, sondage, slogan, programme, porte-à-porte
(rencontre politique): sommet, congrès, session parlementaire, conseil des ministres, primaire, conférence de presse
(lien d'une personne à un État): citoyen, étranger, apatride, binational
(bâtiment d'une institution): Palais de l'Europe, palais de l'Élysée, palais Bourbon, palais du Luxembourg, Maison-Blanche, Capitole, Kremlin, palais de Westminster, Berlaymont
(service public): école, hôpital, poste, police, transports publics, justice, distribution d'eau, voirie
`;
