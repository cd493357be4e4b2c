import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'analphabétisme,antisémitisme,apartheid,corruption,discrimination,disette,esclavage,exclusion,exploitation,faim,famine,inégalité,malnutrition,misère,oppression,pauvreté,persécution,précarité,préjugé,racisme,répression,ségrégation,servage,sexisme,terrorisme,travail des enfants,violence,xénophobie',
  economicCondition:
    'banqueroute,chômage,crise économique,croissance économique,déficit,déflation,dépression,désinflation,excédent,faillite,hyperinflation,inflation,insolvabilité,krach,pénurie,plein emploi,rareté,récession,stagflation,stagnation',
  commodity:
    'bétail,coton,épice,fourrure,grain,minerai,opium,soie,sucre,textile',
  socialProcess:
    'acculturation,alphabétisation,assimilation,automatisation,christianisation,déclassement,dépeuplement,désindustrialisation,émigration,étalement urbain,évangélisation,exode rural,fuite des cerveaux,gentrification,hellénisation,immigration,individualisation,industrialisation,intégration,littoralisation,massification,mécanisation,métissage,métropolisation,migration,mobilité sociale,modernisation,mondialisation,moyennisation,numérisation,périurbanisation,précarisation,reproduction sociale,romanisation,sécularisation,sédentarisation,socialisation,socialisation primaire,socialisation secondaire,spécialisation,stratification,tertiarisation,transition démographique,urbanisation,vieillissement',
  politicalProcess:
    'abdication,abolition,abstention,adhésion,alternance,annexion,apaisement,capitulation,censure,centralisation,coexistence pacifique,cohabitation,collaboration,colonisation,conscription,course aux armements,décentralisation,décolonisation,déconcentration,démilitarisation,démocratisation,dénazification,désarmement,déstalinisation,destitution,détente,diplomatie,dissuasion,élargissement,élection,émancipation,endiguement,épuration,glasnost,indépendance,lobbying,mobilisation,motion de censure,naturalisation,obstruction parlementaire,perestroïka,plébiscite,promulgation,propagande,question de confiance,ratification,réarmement,référendum,réunification,sécession,unification,veto',
  cognitiveProcess:
    'apprentissage,attention,catégorisation,consolidation,encodage,imagination,introspection,intuition,mémoire,oubli,pensée,perception,raisonnement,réapprentissage,sensation',
  legalProcedure:
    'accusation,acquittement,amnistie,arbitrage,arrestation,cassation,conciliation,condamnation,extradition,garde à vue,jugement,litige,médiation,perquisition,plainte,pourvoi,procès,témoignage,verdict',
  economicPolicy:
    'austérité,autarcie,collectivisation,déréglementation,dévaluation,embargo,expropriation,libéralisation,libre-échange,nationalisation,politique budgétaire,politique monétaire,privatisation,protectionnisme,quota,rationnement,redistribution,relance,subvention',
  businessFunction:
    'approvisionnement,audit,commercialisation,comptabilité,délocalisation,distribution,financement,gestion,logistique,management,marketing,mercatique,planification,production,publicité,recrutement,segmentation,sous-traitance',
  artTechnique:
    'aquarelle,calligraphie,clair-obscur,collage,eau-forte,enluminure,estampe,fresque,gouache,gravure,lithographie,pastel,photographie',
  sport:
    'athlétisme,basket-ball,boxe,cyclisme,escrime,football,golf,gymnastique,handball,natation,rugby,ski,tennis',
  economicIndicator:
    "balance commerciale,balance courante,balance des paiements,base monétaire,capitalisation boursière,coefficient de gini,compétitivité,consommation,déficit public,déflateur,demande,demande globale,dépense publique,dette publique,épargne,exportation,importation,indice de développement humain,indice des prix,investissement,masse monétaire,multiplicateur,niveau de vie,offre,offre globale,part de marché,pouvoir d'achat,prix,prix d'équilibre,productivité,produit intérieur brut,rendement,revenu disponible,revenu national,salaire réel,solvabilité,taux d'activité,taux d'emploi,taux d'épargne,taux d'inflation,taux d'intérêt,taux de change,taux de chômage,taux de concentration,taux de croissance,taux de marge,taux de pauvreté,taux directeur,termes de l'échange,vitesse de circulation",
  demographicIndicator:
    'accroissement naturel,densité de population,espérance de vie,fécondité,incidence,morbidité,mortalité,mortalité infantile,natalité,prévalence,solde migratoire,solde naturel,taux de mortalité,taux de natalité',
  accountingItem:
    "actif,actif circulant,actif immobilisé,amortissement,autofinancement,bénéfice,capitaux propres,chiffre d'affaires,consommation intermédiaire,coût,créance,dépense,dette,excédent brut d'exploitation,fonds de roulement,immobilisation,liquidité,marge brute,passif,patrimoine,perte,profit,recette,rentabilité,résultat net,revenu,solvabilité,stock,trésorerie,valeur ajoutée",
  tax: "capitation,cens,champart,corvée,cotisation sociale,dîme,droit de douane,droit de succession,gabelle,impôt direct,impôt indirect,impôt sur le revenu,impôt sur les sociétés,péage,taxe d'habitation,taxe foncière,tribut,vingtième",
  payment:
    'allocation,dividende,honoraires,indemnité,intérêt,loyer,pension,prime,redevance,rente,salaire,salaire minimum',
  currency: 'assignat,dollar,écu,euro,livre sterling,rouble,roupie,yen,yuan',
  weapon:
    'arbalète,arquebuse,artillerie,baïonnette,bombe,bombe atomique,canon,catapulte,épée,flèche,fusil,grenade,lance,missile,mitrailleuse,mousquet,obus,pistolet,torpille',
  musicalInstrument:
    'alto,clarinette,clavecin,flûte,guitare,harpe,hautbois,luth,orgue,piano,saxophone,tambour,trombone,trompette,violon,violoncelle',
  clothing: 'botte,casque,chapeau,gant,robe,toge,tunique',
  householdItem: 'amphore,bougie,horloge,lampe,panier,tapis',
  artwork:
    'autoportrait,bas-relief,dessin,mosaïque,nature morte,peinture,portrait,retable,sculpture,statue,tapisserie,vitrail',
  building:
    'abbaye,amphithéâtre,basilique,cathédrale,chapelle,château,couvent,donjon,église,entrepôt,forteresse,gratte-ciel,immeuble,manufacture,monastère,mosquée,palais,pyramide,synagogue,temple,tombeau,usine,ziggourat',
  buildingPart:
    'abside,arc-boutant,chapiteau,chœur,clocher,cloître,colonne,contrefort,coupole,dôme,façade,frise,fronton,mur,nef,pilier,rempart,toit,transept,voûte',
  infrastructure:
    'aéroport,aqueduc,autoroute,barrage,canal,centrale nucléaire,chemin de fer,digue,égout,gare,oléoduc,pont,port,route,tunnel,voie ferrée',
  settlement:
    'agglomération,aire urbaine,banlieue,bidonville,bourg,faubourg,ghetto,hameau,mégalopole,mégapole,métropole,quartier,village,ville',
  territorialUnit:
    'arrondissement,califat,canton,cité,cité-état,colonie,commune,comté,département,diocèse,duché,empire,fief,paroisse,principauté,protectorat,province,région,royaume,seigneurie',
  era: 'antiquité,entre-deux-guerres,modernité,préhistoire',
  calendarPeriod:
    'août,automne,avril,décembre,équinoxe,été,février,hiver,janvier,juillet,juin,mai,mars,novembre,octobre,printemps,septembre,solstice',
  conflict:
    'bataille,blocus,bombardement,conquête,croisade,débarquement,guérilla,guerre,guerre civile,invasion,massacre,offensive,siège',
  revolution:
    "boycott,coup d'état,émeute,grève,insurrection,jacquerie,mutinerie,putsch,rébellion,révolte,révolution,soulèvement",
  ceremony:
    'adoubement,baptême,communion,couronnement,eucharistie,funérailles,jeûne,messe,pèlerinage,prière,sacre,sacrifice',
  officeOrTitle:
    'ambassadeur,archonte,bailli,calife,chancelier,comte,connétable,consul,député,dictateur,diplomate,doge,duc,édile,émir,empereur,garde des sceaux,gouverneur,impératrice,intendant,législateur,maire,maire du palais,marquis,ministre,monarque,pharaon,préfet,premier ministre,président,président de la république,préteur,prince,proconsul,questeur,régent,reine,roi,satrape,sénateur,sénéchal,stratège,sultan,tribun,tsar,vice-roi,vizir',
  occupation:
    'agriculteur,apprenti,artisan,banquier,berger,boulanger,charpentier,chirurgien,commerçant,comptable,dentiste,éleveur,enseignant,explorateur,fonctionnaire,forgeron,infirmier,infirmière,ingénieur,instituteur,journaliste,laboureur,maçon,marchand,marin,médecin,mineur,négociant,pêcheur,pharmacien,potier,professeur,programmeur,psychiatre,sage-femme,scribe,tailleur,technicien,thérapeute,tisserand,vétérinaire,vigneron',
  scholar:
    'anthropologue,archéologue,astronome,biologiste,chimiste,économiste,géographe,géologue,historien,linguiste,mathématicien,philosophe,physicien,psychologue,sociologue,théologien',
  artist:
    'architecte,chanteur,comédien,compositeur,danseur,dramaturge,écrivain,musicien,peintre,poète,romancier,sculpteur,troubadour',
  religiousRole:
    'abbé,apôtre,archevêque,cardinal,curé,druide,évêque,imam,missionnaire,moine,pape,pasteur,prêtre,prophète,rabbin',
  militaryRole:
    'amiral,archer,capitaine,chevalier,colonel,commandant,guerrier,hoplite,légionnaire,lieutenant,maréchal,mercenaire,officier,samouraï,sergent,soldat',
  legalRole:
    'accusé,avocat,défendeur,délinquant,demandeur,greffier,héritier,huissier,juge,juré,jury,magistrat,notaire,prévenu,procureur,témoin,victime',
  economicRole:
    'acheteur,actionnaire,associé,assureur,bailleur,concurrent,consommateur,contribuable,courtier,créancier,débiteur,déposant,détaillant,employé,employeur,emprunteur,entrepreneur,épargnant,exportateur,fournisseur,franchisé,franchiseur,grossiste,importateur,investisseur,locataire,mandataire,ménage,prêteur,producteur,propriétaire,salarié,sous-traitant,souscripteur,travailleur,vendeur',
  relative:
    'conjoint,cousin,époux,grand-mère,grand-père,neveu,oncle,petit-fils,tante',
  people:
    'amérindien,athénien,aztèque,celte,gaulois,germain,inca,maya,romain,spartiate,viking',
  socialClass:
    "affranchi,aristocrate,aristocratie,bas clergé,bourgeois,bourgeoisie,classe moyenne,classe ouvrière,classe populaire,clergé,élite,esclave,haut clergé,haute bourgeoisie,hilote,koulak,métayer,métèque,noble,noblesse,noblesse d'épée,noblesse de robe,notable,ouvrier,patricien,paysan,paysannerie,petite bourgeoisie,plébéien,prolétaire,prolétariat,roturier,seigneur,serf,suzerain,tiers état,tiers-état,vassal,vilain",
  socialGroup:
    'caste,clan,colon,contre-culture,diaspora,ethnie,famille,famille élargie,famille nucléaire,groupe de pairs,groupe de référence,groupe primaire,immigré,indigène,migrant,minorité,nomade,réfugié,sous-culture,tribu',
  politicalGroup:
    'anarchiste,bolchevik,bonapartiste,communiste,conservateur,dreyfusard,fasciste,gaulliste,girondin,jacobin,libéral,menchevik,monarchiste,montagnard,nationaliste,nazi,patriote,républicain,résistant,royaliste,sans-culotte,socialiste,suffragette',
  religiousGroup:
    'athée,bouddhiste,calviniste,cathare,catholique,chiite,chrétien,dominicain,franciscain,hérétique,hindou,huguenot,jésuite,juif,luthérien,musulman,orthodoxe,païen,protestant,puritain,sunnite',
  militaryUnit:
    'armée,aviation,bataillon,brigade,cavalerie,flotte,garnison,infanterie,légion,marine,milice,régiment',
  stateOrgan:
    'assemblée,comité,congrès,conseil,conseil des ministres,conseil municipal,gouvernement,ministère,parlement,pouvoir exécutif,pouvoir judiciaire,pouvoir législatif,préfecture,sénat',
  institution:
    'association,banque,banque centrale,bibliothèque,bourse,corporation,école,hôpital,lycée,musée,parti politique,patronat,police,prison,syndicat,université',
  businessForm:
    'coopérative,entreprise individuelle,filiale,firme transnationale,franchise,holding,multinationale,mutuelle,société à responsabilité limitée,société anonyme,start-up',
  legalInstrument:
    'amendement,armistice,arrêté,bail,brevet,charte,circulaire,concordat,constitution,contrat,convention,décret,directive,édit,licence,loi,loi organique,ordonnance,projet de loi,proposition de loi,règlement,testament,traité',
  businessDocument:
    'bilan,bon de commande,budget,bulletin de paie,compte de résultat,devis,facture,grand livre',
  publication:
    'dictionnaire,encyclopédie,journal,manifeste,manuscrit,pamphlet,revue',
  ideology:
    'abolitionnisme,anarchisme,bonapartisme,colonialisme,communisme,conservatisme,écologisme,fascisme,féminisme,gaullisme,impérialisme,isolationnisme,libéralisme,marxisme,militarisme,nationalisme,nazisme,néolibéralisme,pacifisme,populisme,républicanisme,sionisme,social-démocratie,socialisme,stalinisme,syndicalisme',
  religion:
    'agnosticisme,anglicanisme,animisme,athéisme,bouddhisme,calvinisme,catholicisme,christianisme,confucianisme,déisme,hindouisme,islam,jansénisme,judaïsme,luthéranisme,monothéisme,paganisme,polythéisme,protestantisme,shintoïsme,sikhisme,taoïsme,zoroastrisme',
  philosophy:
    'atomisme,cartésianisme,cohérentisme,compatibilisme,conséquentialisme,contractualisme,criticisme,cynisme,déontologie,déterminisme,dialectique,dogmatisme,dualisme,émotivisme,empirisme,épicurisme,éthique de la vertu,eudémonisme,existentialisme,faillibilisme,fatalisme,finalisme,fondationnalisme,hédonisme,herméneutique,humanisme,idéalisme,innéisme,kantisme,matérialisme,monisme,néoplatonisme,nihilisme,nominalisme,objectivisme,panthéisme,phénoménologie,physicalisme,platonisme,positivisme,positivisme logique,pragmatisme,rationalisme,réductionnisme,relativisme,scepticisme,scolastique,solipsisme,stoïcisme,subjectivisme,thomisme,utilitarisme,vitalisme',
  theory:
    "béhaviorisme,catastrophisme,cognitivisme,constructivisme,créationnisme,darwinisme,fixisme,fonctionnalisme,génération spontanée,géocentrisme,héliocentrisme,holisme,individualisme méthodologique,interactionnisme,keynésianisme,lamarckisme,monétarisme,psychanalyse,relativité,relativité générale,relativité restreinte,structuralisme,tectonique des plaques,théorie cellulaire,théorie de l'évolution,théorie des jeux",
  governmentForm:
    'absolutisme,anarchie,aristocratie,autocratie,autoritarisme,confédération,démocratie,démocratie délibérative,démocratie directe,démocratie libérale,démocratie parlementaire,démocratie participative,démocratie représentative,despotisme,despotisme éclairé,dictature,dictature militaire,état fédéral,fédération,monarchie,monarchie absolue,monarchie constitutionnelle,monarchie parlementaire,oligarchie,ploutocratie,régime parlementaire,régime présidentiel,régime semi-présidentiel,république,technocratie,théocratie,totalitarisme,tyrannie',
  economicSystem:
    "capitalisme,capitalisme d'état,colbertisme,corporatisme,dirigisme,économie de marché,économie de subsistance,économie mixte,économie planifiée,économie sociale de marché,féodalité,fordisme,mercantilisme,physiocratie,socialisme,taylorisme,toyotisme,troc",
  artMovement:
    "art déco,art gothique,art nouveau,art roman,baroque,classicisme,cubisme,dadaïsme,expressionnisme,expressionnisme abstrait,fauvisme,futurisme,gothique,impressionnisme,maniérisme,minimalisme,modernisme,naturalisme,négritude,néoclassicisme,nouveau roman,pointillisme,postimpressionnisme,préciosité,réalisme,rococo,romantisme,surréalisme,symbolisme,théâtre de l'absurde",
  discipline:
    'anthropologie,archéologie,architecture,astronomie,biologie,chimie,criminologie,cryptographie,cybernétique,démographie,économétrie,économie,ethnologie,géographie,géologie,géopolitique,histoire,informatique,ingénierie,intelligence artificielle,linguistique,littérature,macroéconomie,mathématiques,médecine,microéconomie,musique,paléontologie,pédagogie,philologie,philosophie,physique,psychologie,rhétorique,robotique,science politique,sociologie,statistique,théologie',
  legalField:
    "droit administratif,droit canon,droit civil,droit commercial,droit constitutionnel,droit coutumier,droit de l'environnement,droit de la concurrence,droit de la famille,droit des affaires,droit des obligations,droit du travail,droit fiscal,droit international,droit maritime,droit naturel,droit pénal,droit positif,droit privé,droit public,droit romain",
  economicSector:
    'aéronautique,agriculture,agroalimentaire,artisanat,commerce,éducation,élevage,finance,industrie,métallurgie,pêche,secteur primaire,secteur privé,secteur public,secteur secondaire,secteur tertiaire,sidérurgie,sylviculture,tourisme,transport',
  right:
    "asile,citoyenneté,droit à l'éducation,droit à la vie,droit d'asile,droit de grève,droit de pétition,droit de propriété,droit de vote,habeas corpus,liberté d'association,liberté d'expression,liberté de circulation,liberté de conscience,liberté de culte,liberté de la presse,liberté de réunion,liberté syndicale,nationalité,suffrage,suffrage censitaire,suffrage universel,sûreté,vie privée",
  crime:
    "abus de confiance,assassinat,calomnie,contrebande,contrefaçon,crime contre l'humanité,diffamation,enlèvement,escroquerie,extorsion,fraude,génocide,harcèlement,hérésie,homicide,injure,meurtre,piraterie,recel,trahison,viol,vol",
  punishment:
    'amende,bagne,bannissement,déportation,emprisonnement,excommunication,exil,ostracisme,peine de mort,réclusion,sursis,torture',
  legalConcept:
    "autorité parentale,bonne foi,caducité,capacité juridique,chose jugée,complicité,consentement,contrainte,dol,dommage,dommages-intérêts,enrichissement sans cause,faute,force majeure,immunité,inexécution,juridiction,jurisprudence,légitime défense,mise en demeure,nationalité,négligence,nue-propriété,nullité,personne morale,personne physique,possession,précédent judiciaire,préjudice,prescription,présomption d'innocence,procès équitable,proportionnalité,résiliation,responsabilité civile,responsabilité contractuelle,responsabilité délictuelle,responsabilité pénale,rétroactivité,sécurité juridique,servitude,tutelle,usufruit,vice caché,vice du consentement",
  politicalPrinciple:
    'autodétermination,autonomie,autorité,bicamérisme,constitutionnalisme,contrat social,égalité,état de droit,état-providence,fédéralisme,fraternité,hégémonie,indépendance de la justice,indivisibilité,justice,laïcité,légalité,légitimité,liberté,neutralité,pluralisme,principe de légalité,séparation des pouvoirs,solidarité,souveraineté,souveraineté nationale,souveraineté populaire,subsidiarité,volonté générale',
  socialConcept:
    'aliénation,anomie,bureaucratie,capital culturel,capital économique,capital social,cohésion sociale,contre-culture,contrôle social,coutume,culture,déviance,ethnocentrisme,exogamie,fait social,habitus,hiérarchie,homogamie,identité,lien social,mariage,méritocratie,monogamie,norme,opinion publique,parenté,patriarcat,polygamie,prestige,race,relativisme culturel,rôle social,sanction,société civile,solidarité mécanique,solidarité organique,statut,stéréotype,stigmatisation,stratification sociale,structure sociale,tabou',
  religiousConcept:
    'âme,dharma,enfer,foi,grâce,indulgence,karma,nirvana,paradis,péché,prédestination,purgatoire,rédemption,réincarnation,résurrection,révélation,salut',
  financialInstrument:
    "action ordinaire,affacturage,assurance,billet,billet à ordre,billet de trésorerie,bon du trésor,capital-risque,carte bancaire,carte de débit,chèque,contrat à terme,crédit,crédit-bail,cryptomonnaie,découvert bancaire,dépôt,devise,emprunt,fonds de placement,hypothèque,lettre de change,livret d'épargne,monnaie,obligation,obligation convertible,papier-monnaie,prêt,produit dérivé,swap,virement",
  marketForm:
    'cartel,concurrence imparfaite,concurrence monopolistique,concurrence parfaite,concurrence pure et parfaite,duopole,monopole,monopole naturel,monopsone,oligopole',
  economicConcept:
    "aléa moral,antisélection,arbitrage financier,asymétrie d'information,avantage absolu,avantage comparatif,avantage concurrentiel,barrière à l'entrée,bien commun,capital,capital humain,concurrence,coût de transaction,coût irrécupérable,destruction créatrice,diversification,division du travail,économie d'échelle,effet de levier,élasticité,équilibre,externalité,incitation,innovation,intermédiation,main-d'œuvre,passager clandestin,plus-value,préférence temporelle,progrès technique,rendements décroissants,sélection adverse,spéculation,surplus du consommateur,surplus du producteur,titrisation,travail,utilité,utilité marginale",
  emotion:
    'amour,angoisse,anxiété,bonheur,colère,culpabilité,dégoût,désespoir,désir,envie,espoir,fierté,frustration,haine,honte,jalousie,joie,mélancolie,peur,stress,surprise,tristesse',
  trait:
    'altruisme,compassion,courage,créativité,empathie,extraversion,générosité,honnêteté,humilité,intelligence,introversion,loyauté,névrosisme,prudence,résilience,sagesse,tempérance,tolérance',
  sense: 'audition,goût,odorat,ouïe,proprioception,toucher,vision,vue',
  psychologicalConcept:
    "agressivité,archétype,attachement,attitude,attribution,autodétermination,autorégulation,biais cognitif,complexe d'infériorité,conformisme,conscience,coping,déni,dissonance cognitive,égocentrisme,estime de soi,heuristique,impuissance apprise,inconscient,instinct,libido,mécanisme de défense,métacognition,motivation,motivation extrinsèque,motivation intrinsèque,narcissisme,obéissance,permanence de l'objet,personnalité,projection,pulsion,réflexe,refoulement,rythme circadien,stimulus,stimulus conditionnel,surmoi,tempérament",
  language:
    'allemand,anglais,arabe,basque,breton,catalan,chinois,créole,espagnol,français,grec,hébreu,hindi,italien,japonais,latin,mandarin,néerlandais,occitan,portugais,russe,sanskrit',
  literaryGenre:
    'apologue,autobiographie,ballade,biographie,chanson de geste,chronique,comédie,conte,drame,élégie,épître,épopée,essai,fable,fabliau,farce,lai,légende,maxime,mémoires,mythe,nouvelle,ode,parodie,poème,poésie,prose,roman,roman épistolaire,rondeau,satire,science-fiction,sonnet,théâtre,tragédie,tragi-comédie,vaudeville',
  rhetoricalDevice:
    'allégorie,allitération,anadiplose,anaphore,antiphrase,antithèse,assonance,asyndète,chiasme,ellipse,enjambement,épiphore,euphémisme,gradation,hypallage,hyperbole,ironie,litote,métaphore,métonymie,onomatopée,oxymore,parallélisme,paronomase,périphrase,personnification,pléonasme,prétérition,prosopopée,question rhétorique,synecdoque,zeugma',
  narrativeElement:
    'alexandrin,aparté,dénouement,dialogue,didascalie,héros,incipit,intrigue,monologue,narrateur,péripétie,personnage,protagoniste,quatrain,rime,strophe,tercet,tirade',
  partOfSpeech:
    'adjectif,adverbe,conjonction,déterminant,gérondif,infinitif,interjection,participe,préposition,pronom,substantif,verbe',
  linguisticUnit:
    'consonne,morphème,phonème,phrase,préfixe,radical,signifiant,signifié,suffixe,syllabe,syntagme,voyelle',
  grammaticalCategory:
    'accusatif,conditionnel,datif,génitif,imparfait,impératif,indicatif,nominatif,passé composé,passé simple,pluriel,plus-que-parfait,singulier,subjonctif,voix active,voix passive',
  musicalForm:
    'ballet,blues,cantate,chanson,concerto,fugue,hymne,jazz,opéra,opérette,oratorio,sonate,symphonie,valse',
  musicalElement:
    'contrepoint,gamme,harmonie,mélodie,octave,rythme,tempo,timbre,tonalité',
  colour: 'blanc,bleu,gris,jaune,marron,noir,orange,rouge,vert,violet',
  massMedium: 'cinéma,courriel,internet,presse,radio,réseau social,télévision',
  defenceMechanism:
    'déni,déplacement,formation réactionnelle,projection,rationalisation,refoulement,régression,sublimation',
  contract:
    "bail,cautionnement,contrat d'adhésion,contrat d'assurance,contrat d'entreprise,contrat de bail,contrat de gré à gré,contrat de prêt,contrat de travail,contrat de vente,contrat synallagmatique,contrat unilatéral,donation,gage,nantissement,servitude,usufruit",
  intellectualProperty:
    "domaine public,droit d'auteur,droit moral,marque déposée,propriété intellectuelle,secret des affaires",
  votingSystem:
    'consensus,majorité absolue,majorité qualifiée,majorité simple,plébiscite,scrutin majoritaire,scrutin proportionnel,suffrage censitaire,suffrage universel,unanimité',
  philosophyBranch:
    "axiologie,bioéthique,épistémologie,esthétique,éthique,éthique appliquée,éthique normative,logique,méta-éthique,métaphysique,ontologie,philosophie de l'esprit,philosophie des sciences,philosophie du langage,philosophie morale,philosophie politique,rhétorique,théologie,théorie de la connaissance",
  lifeScience:
    'anatomie,anatomie comparée,bactériologie,biochimie,biogéographie,biologie,biologie cellulaire,biologie moléculaire,biophysique,biotechnologie,botanique,cardiologie,cytologie,dermatologie,écologie,embryologie,endocrinologie,entomologie,épidémiologie,éthologie,génétique,génomique,hématologie,histologie,immunologie,médecine,microbiologie,mycologie,neurologie,neurosciences,oncologie,ornithologie,paléontologie,pathologie,pédiatrie,pharmacologie,physiologie,psychiatrie,radiologie,taxonomie,toxicologie,virologie,zoologie',
  physicalScience:
    'acoustique,astronomie,astrophysique,chimie,chimie analytique,chimie minérale,chimie organique,chimie physique,cinématique,cinétique,cosmologie,électrochimie,électrodynamique,électrostatique,mécanique,mécanique classique,mécanique des fluides,mécanique quantique,optique,physique,physique des particules,physique nucléaire,physique statistique,stœchiométrie,thermochimie,thermodynamique',
  earthScience:
    'cartographie,climatologie,géochimie,géodésie,géographie,géologie,géomorphologie,géophysique,glaciologie,hydrologie,météorologie,minéralogie,océanographie,pédologie,pétrologie,sédimentologie,sismologie,stratigraphie,topographie,volcanologie',
  mathematicsBranch:
    'algèbre,algèbre linéaire,arithmétique,calcul différentiel,calcul intégral,combinatoire,géométrie,géométrie analytique,mathématiques,statistique,théorie des ensembles,théorie des graphes,théorie des nombres,topologie,trigonométrie',
  linguisticsBranch:
    'dialectologie,étymologie,grammaire,lexicologie,linguistique,morphologie,orthographe,phonétique,phonologie,prosodie,psycholinguistique,sémantique,sémiotique,sociolinguistique,stylistique,syntaxe',
  memoryType:
    'mémoire à court terme,mémoire à long terme,mémoire autobiographique,mémoire de travail,mémoire déclarative,mémoire épisodique,mémoire explicite,mémoire iconique,mémoire implicite,mémoire procédurale,mémoire sémantique,mémoire sensorielle',
  learningProcess:
    'apprentissage associatif,apprentissage latent,apprentissage par observation,apprentissage vicariant,conditionnement,conditionnement classique,conditionnement opérant,extinction,généralisation,habituation,imitation,punition négative,punition positive,récupération spontanée,renforcement,renforcement négatif,renforcement positif,sensibilisation',
  cognitiveBias:
    "aversion à la perte,biais d'ancrage,biais de confirmation,biais rétrospectif,dissonance cognitive,effet de cadrage,effet de halo,effet de primauté,effet de récence,effet du témoin,effet placebo,erreur fondamentale d'attribution,heuristique de disponibilité,paresse sociale,pensée de groupe,prophétie autoréalisatrice",
  court:
    "conseil constitutionnel,conseil d'état,conseil de prud'hommes,cour constitutionnelle,cour d'appel,cour d'assises,cour de cassation,cour des comptes,cour suprême,tribunal,tribunal administratif,tribunal correctionnel,tribunal de commerce,tribunal judiciaire",
  productionCost:
    "coût d'opportunité,coût de revient,coût fixe,coût irrécupérable,coût marginal,coût moyen,coût total,coût variable,productivité marginale,recette marginale,recette moyenne,recette totale,seuil de rentabilité",
  unemploymentType:
    'chômage conjoncturel,chômage de longue durée,chômage frictionnel,chômage saisonnier,chômage structurel,chômage technique,plein emploi,sous-emploi',
  goodType:
    "bien collectif,bien complémentaire,bien d'équipement,bien de club,bien de consommation,bien de giffen,bien de luxe,bien durable,bien inférieur,bien intermédiaire,bien normal,bien privé,bien public,bien substituable",
  knowledgeType:
    'connaissance déclarative,connaissance empirique,connaissance procédurale,connaissance propositionnelle,connaissance sensible,connaissance tacite',
  philosophicalConcept:
    "ataraxie,chose en soi,cogito,conatus,contingence,doute méthodique,état de nature,éternel retour,idée innée,immanence,impératif catégorique,impératif hypothétique,intentionnalité,libre arbitre,maïeutique,monade,noumène,surhomme,téléologie,transcendance,voile d'ignorance,volonté de puissance,volonté générale",
  humanNeed:
    "besoin d'accomplissement,besoin d'affiliation,besoin d'appartenance,besoin d'estime,besoin de pouvoir,besoin de sécurité,besoin physiologique",
  developmentStage:
    'période de latence,stade anal,stade des opérations concrètes,stade des opérations formelles,stade génital,stade oral,stade phallique,stade préopératoire,stade sensori-moteur',
  businessCombination:
    "concentration horizontale,concentration verticale,fusion-acquisition,intégration horizontale,intégration verticale,offre publique d'achat",
  marketPractice:
    "abus de position dominante,arbitrage,collusion,concurrence déloyale,délit d'initié,différenciation des produits,discrimination par les prix,dumping,spéculation,vente à découvert,vente liée",
  marketType:
    'marché boursier,marché des capitaux,marché des changes,marché du travail,marché financier,marché immobilier,marché monétaire,marché noir,marché obligataire,marché primaire,marché secondaire',
  legalCapacity:
    "autorité parentale,capacité d'exercice,capacité de jouissance,capacité juridique,curatelle,personnalité juridique,tutelle",
  meterOrRhyme:
    'alexandrin,césure,décasyllabe,distique,hémistiche,octosyllabe,quatrain,rime croisée,rime embrassée,rime plate,tercet,vers libre',
  businessCyclePhase:
    'ralentissement économique,récession,reprise économique,surchauffe',
  socialInsurance:
    'allocations familiales,assurance chômage,assurance maladie,assurance vie,assurance vieillesse',
  moneyFunction:
    'intermédiaire des échanges,moyen de paiement,réserve de valeur,unité de compte',
  corporateBody:
    "assemblée des actionnaires,comité d'entreprise,conseil d'administration,conseil de surveillance,directoire",
  sentenceElement:
    "apposition,attribut du sujet,complément circonstanciel,complément d'agent,complément d'objet direct,complément d'objet indirect,complément du nom,épithète,groupe nominal,groupe verbal,prédicat,proposition principale,proposition relative,proposition subordonnée",
};
