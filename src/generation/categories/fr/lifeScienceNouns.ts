import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'amyloplaste,appareil de golgi,canal ionique,capside,centriole,centrosome,chloroplaste,chromoplaste,cil,cytoplasme,cytosol,cytosquelette,desmosome,dictyosome,endosome,endospore,enveloppe nucléaire,filament intermédiaire,flagelle,fuseau mitotique,glycocalyx,granum,hyaloplasme,jonction communicante,lysosome,matrice extracellulaire,membrane cellulaire,membrane nucléaire,membrane plasmique,microfilament,microtubule,microvillosité,mitochondrie,noyau,nucléoïde,nucléole,nucléoplasme,paroi cellulaire,peroxysome,photosystème,pilus,plasmodesme,plaste,pore nucléaire,réticulum endoplasmique,réticulum endoplasmique lisse,réticulum endoplasmique rugueux,ribosome,stroma,thylakoïde,vacuole,vésicule',
  cellType:
    'adipocyte,astrocyte,bâtonnet,cellule animale,cellule de schwann,cellule dendritique,cellule épithéliale,cellule eucaryote,cellule germinale,cellule gliale,cellule musculaire,cellule nerveuse,cellule procaryote,cellule somatique,cellule souche,cellule végétale,cellule-œuf,chondrocyte,érythrocyte,fibroblaste,gamète,globule blanc,globule rouge,granulocyte,hématie,hépatocyte,interneurone,kératinocyte,leucocyte,lymphocyte,lymphocyte b,lymphocyte t,macrophage,mastocyte,mélanocyte,microglie,monocyte,motoneurone,neurone,neutrophile,oligodendrocyte,ostéoblaste,ostéoclaste,ostéocyte,ovocyte,ovule,phagocyte,photorécepteur,plaquette,plasmocyte,spermatozoïde,spore,thrombocyte,zygote',
  organ:
    'amygdale,branchie,cæcum,cerveau,cœur,côlon,duodénum,encéphale,épididyme,épiphyse,estomac,foie,ganglion lymphatique,glande mammaire,glande salivaire,glande sudoripare,glande surrénale,gros intestin,hypophyse,iléon,intestin,intestin grêle,jéjunum,larynx,moelle épinière,œsophage,ovaire,pancréas,parathyroïde,peau,pénis,pharynx,placenta,poumon,prostate,rate,rectum,rein,testicule,thymus,thyroïde,trachée,uretère,urètre,utérus,vagin,vésicule biliaire,vessie',
  bloodVessel:
    'aorte,artère,artère coronaire,artère pulmonaire,artériole,capillaire,carotide,jugulaire,veine,veine cave,veine porte,veine pulmonaire,veinule',
  bone: 'clavicule,coccyx,colonne vertébrale,crâne,cubitus,fémur,humérus,mandibule,maxillaire,omoplate,péroné,phalange,radius,rotule,sacrum,sternum,tibia,vertèbre',
  muscle: 'biceps,deltoïde,diaphragme,masséter,quadriceps,sphincter,triceps',
  tissue:
    'cartilage,derme,ectoderme,endocarde,endoderme,endothélium,épiderme,épithélium,hypoderme,ligament,méristème,mésoderme,moelle osseuse,muqueuse,muscle cardiaque,muscle lisse,muscle squelettique,myocarde,parenchyme,péricarde,périoste,péritoine,phloème,plèvre,tendon,tissu adipeux,tissu conjonctif,tissu musculaire,tissu nerveux,tissu osseux,xylème',
  brainRegion:
    'amygdale,bulbe rachidien,cervelet,corps calleux,cortex,cortex cérébral,cortex préfrontal,hippocampe,hypothalamus,lobe frontal,lobe occipital,lobe pariétal,lobe temporal,mésencéphale,système limbique,thalamus,tronc cérébral',
  externalBodyPart:
    'abdomen,aile,bec,bouche,bras,cheville,cou,coude,cuisse,dent,doigt,dos,épaule,genou,gorge,griffe,hanche,jambe,lèvre,mâchoire,nageoire,nez,œil,oreille,orteil,patte,pied,plume,poignet,poil,poitrine,tentacule,thorax,yeux',
  anatomicalStructure:
    'alvéole,amnios,anse de henlé,articulation,axone,bronche,bronchiole,capsule articulaire,cardia,chorion,cochlée,cordon ombilical,cornée,cristallin,dendrite,endomètre,épiglotte,follicule,follicule pileux,fosse nasale,fovéa,gaine de myéline,ganglion,glande sébacée,glande sudoripare,glomérule,iris,ligament,méninge,ménisque,néphron,nerf,nerf optique,nerf vague,nœud sinusal,oreillette,oreillette droite,oreillette gauche,périoste,péritoine,plèvre,pupille,pylore,rétine,sarcomère,septum,sphincter,synapse,trompe de fallope,tympan,valve,valve aortique,valve mitrale,valve pulmonaire,valve tricuspide,valvule,ventricule,ventricule droit,ventricule gauche,villosité,vitellus',
  organSystem:
    'appareil circulatoire,appareil digestif,appareil locomoteur,appareil reproducteur,appareil respiratoire,appareil urinaire,système cardiovasculaire,système circulatoire,système digestif,système endocrinien,système immunitaire,système lymphatique,système nerveux,système nerveux central,système nerveux périphérique,système respiratoire',
  plantPart:
    'anthère,bourgeon,carpelle,corolle,cotylédon,cuticule,écorce,étamine,feuille,fleur,fruit,graine,pétale,pistil,pollen,racine,rhizome,sépale,stomate,tige,tronc,tubercule',
  geneticElement:
    'allèle,anticodon,autosome,centromère,chromatide,chromatine,chromosome,codon,exon,gène,génome,intron,locus,nucléosome,opéron,plasmide,promoteur,télomère',
  microorganism:
    'algue,amibe,archée,bacille,bactérie,bactériophage,champignon,cyanobactérie,eucaryote,levure,moisissure,paramécie,phytoplancton,plancton,prion,procaryote,protiste,protozoaire,rétrovirus,virus,zooplancton',
  mammal:
    'bison,bœuf,cerf,chameau,chat,chauve-souris,cheval,chèvre,chien,chimpanzé,écureuil,éléphant,girafe,gorille,kangourou,lapin,lion,loup,lynx,mammouth,mouton,ours,porc,rat,renard,sanglier,singe,souris,taureau,tigre,vache',
  bird: 'aigle,autruche,canard,cigogne,corbeau,faucon,hibou,manchot,moineau,oie,perroquet,pigeon,pinson,poule,vautour',
  aquaticAnimal:
    'anguille,baleine,dauphin,hareng,loutre,morue,phoque,requin,sardine,saumon,thon,truite',
  reptileOrAmphibian:
    'crapaud,crocodile,dinosaure,grenouille,lézard,salamandre,serpent,tortue',
  invertebrate:
    'abeille,araignée,calmar,corail,crabe,crevette,drosophile,éponge,escargot,fourmi,guêpe,homard,huître,lombric,méduse,mouche,moustique,papillon,pieuvre,puce,scarabée,termite,ver',
  animalGroup:
    'amphibien,annélide,arachnide,arthropode,cnidaire,crustacé,échinoderme,insecte,invertébré,mammifère,marsupial,mollusque,oiseau,poisson,primate,reptile,rongeur,vertébré',
  plant:
    'angiosperme,arbre,arbuste,bouleau,bryophyte,cactus,chêne,conifère,dicotylédone,fougère,gymnosperme,herbe,hêtre,lichen,monocotylédone,mousse,orchidée,palmier,pin,sapin',
  crop: 'arachide,avoine,banane,betterave,blé,cacao,café,canne à sucre,colza,coton,haricot,lin,maïs,manioc,mil,olivier,orge,pois,pomme de terre,raisin,riz,seigle,soja,sorgho,tabac,thé,tomate,tournesol,vigne',
  ecologicalRole:
    'aérobie,anaérobie,autotrophe,carnivore,charognard,consommateur,consommateur primaire,décomposeur,détritivore,extrêmophile,herbivore,hétérotrophe,hôte,omnivore,ovipare,ovovivipare,parasite,pollinisateur,prédateur,producteur,producteur primaire,proie,saprophyte,vivipare',
  hominin: 'australopithèque,hominidé,néandertalien',
  disease:
    'accident vasculaire cérébral,allergie,anémie,anévrisme,angine,appendicite,arthrite,arthrose,arythmie,asthme,athérosclérose,bronchite,cancer,carie,cataracte,choléra,cirrhose,coqueluche,daltonisme,dengue,diabète,diphtérie,drépanocytose,embolie,emphysème,épilepsie,fièvre jaune,gastrite,glaucome,goitre,grippe,hémophilie,hépatite,hyperglycémie,hypertension,hypoglycémie,hypotension,infarctus,insuffisance cardiaque,insuffisance rénale,lèpre,leucémie,lymphome,mélanome,méningite,mucoviscidose,myopathie,obésité,ostéoporose,paludisme,peste,pneumonie,poliomyélite,rachitisme,rage,rougeole,rubéole,sclérose en plaques,scorbut,septicémie,sida,syphilis,tétanos,thrombose,trisomie,tuberculose,tumeur,typhus,ulcère,varicelle,variole',
  symptom:
    'abcès,acidose,alcalose,arythmie,atrophie,bradycardie,céphalée,constipation,convulsion,cyanose,œdème,déshydratation,diarrhée,douleur,dyspnée,entorse,érythème,fatigue,fibrose,fièvre,fracture,hémorragie,hypertrophie,hypoglycémie,hypotension,hypothermie,hypoxie,ictère,inflammation,ischémie,luxation,nausée,paralysie,rougeur,sténose,syncope,tachycardie,toux,tremblement,ulcère,vertige,vomissement',
  mentalDisorder:
    'addiction,amnésie,anorexie,aphasie,autisme,boulimie,délire,démence,dépression,dyslexie,hallucination,hystérie,insomnie,manie,névrose,paranoïa,phobie,psychose,schizophrénie,trouble bipolaire',
  hormone:
    'acétylcholine,adrénaline,aldostérone,androgène,angiotensine,auxine,calcitonine,cortisol,dopamine,endorphine,érythropoïétine,gastrine,gibbérelline,glucagon,glutamate,histamine,hormone antidiurétique,hormone de croissance,insuline,leptine,mélatonine,noradrénaline,ocytocine,œstradiol,œstrogène,parathormone,progestérone,prolactine,sérotonine,testostérone,thyroxine,vasopressine',
  enzyme:
    'adn polymérase,amylase,arn polymérase,atp synthase,catalase,hélicase,kinase,lactase,ligase,lipase,lysozyme,pepsine,polymérase,protéase,rubisco,trypsine',
  protein:
    'actine,albumine,anticorps,antigène,collagène,cytokine,élastine,fibrine,fibrinogène,hémoglobine,histone,immunoglobuline,interféron,kératine,myoglobine,myosine,récepteur,tubuline',
  biomolecule:
    'acide aminé,acide gras,acide lactique,acide nucléique,acide pyruvique,adénine,alanine,amidon,arn de transfert,arn messager,arn ribosomique,base azotée,caroténoïde,cellulose,chitine,chlorophylle,cholestérol,cystéine,cytosine,désoxyribose,disaccharide,enzyme,fructose,galactose,glucide,glucose,glycérol,glycine,glycogène,glycolipide,glycoprotéine,guanine,hormone,lactate,lactose,lignine,lipide,lysine,maltose,mélanine,méthionine,monosaccharide,nucléotide,peptide,peptidoglycane,phénylalanine,phospholipide,polypeptide,polysaccharide,protéine,protide,purine,pyrimidine,pyruvate,ribose,saccharose,stéroïde,thymine,triglycéride,tryptophane,tyrosine,uracile',
  nutrient:
    'fibre,glucide,graisse,oligoélément,protéine,sel minéral,sels minéraux,vitamine,vitamine a,vitamine c,vitamine d',
  bodyFluid:
    'bile,chyme,liquide céphalorachidien,lymphe,mucus,plasma,salive,sang,sérum,sève,sperme,suc gastrique,suc pancréatique,sueur,urine',
  drug: 'amphétamine,analgésique,anesthésique,antalgique,anti-inflammatoire,antibiotique,anticoagulant,antidépresseur,antiseptique,anxiolytique,aspirine,caféine,cannabis,cocaïne,diurétique,hallucinogène,ibuprofène,morphine,neuroleptique,nicotine,opioïde,paracétamol,pénicilline,sédatif,statine,stimulant,vaccin',
  food: 'beurre,bière,chocolat,farine,fromage,huile,lait,légume,miel,œuf,pain,pomme,viande,vin,yaourt',
  cellularProcess:
    "anabolisme,apoptose,autophagie,bourgeonnement,catabolisme,chaîne respiratoire,chimiosmose,chimiosynthèse,chimiotaxie,conjugaison,crossing-over,cycle de calvin,cycle de krebs,dénitrification,dépolarisation,différenciation,diffusion,diffusion facilitée,division cellulaire,endocytose,épissage,exocytose,fermentation,fermentation alcoolique,fermentation lactique,fixation de l'azote,gamétogenèse,glycogénolyse,glycolyse,lipolyse,méiose,métabolisme,méthylation,mitose,nécrose,néoglucogenèse,nitrification,osmose,ovogenèse,phagocytose,phosphorylation oxydative,photorespiration,photosynthèse,phototaxie,pinocytose,plasmolyse,réplication,respiration cellulaire,scissiparité,signalisation cellulaire,spermatogenèse,sporulation,traduction,transcription,transduction,transfert de gènes,transport actif,transport passif",
  cellCyclePhase:
    'anaphase,cytocinèse,cytodiérèse,interphase,métaphase,prométaphase,prophase,télophase',
  physiologicalProcess:
    'absorption,accouchement,cicatrisation,circulation,coagulation,contraction,déglutition,diastole,digestion,éclosion,excrétion,expiration,fécondation,gastrulation,germination,gestation,gravitropisme,grossesse,hématopoïèse,hémostase,hibernation,homéostasie,incubation,ingestion,inspiration,kératinisation,lactation,mastication,menstruation,métamorphose,miction,mue,nidation,nutrition,osmorégulation,ossification,ovogenèse,ovulation,parthénogenèse,perfusion,péristaltisme,phototropisme,pollinisation,réabsorption,réaction inflammatoire,régénération,réponse immunitaire,reproduction,reproduction asexuée,reproduction sexuée,respiration,sécrétion,spermatogenèse,sudation,systole,thermorégulation,transpiration,vasoconstriction,vasodilatation,ventilation',
  evolutionaryProcess:
    "adaptation,brassage génétique,coévolution,consanguinité,dérive génétique,domestication,effet fondateur,endosymbiose,extinction,goulot d'étranglement,hominisation,hybridation,mutation,ontogenèse,phylogénie,radiation adaptative,recombinaison,sélection artificielle,sélection naturelle,sélection sexuelle,spéciation",
  medicalProcedure:
    'amputation,anesthésie,angioplastie,auscultation,autopsie,biopsie,cathétérisme,chimiothérapie,chirurgie,défibrillation,dépistage,désinfection,dialyse,échocardiographie,échographie,électrocardiogramme,endoscopie,greffe,hypnose,immunisation,intubation,kinésithérapie,mammographie,palpation,ponction lombaire,prophylaxie,psychothérapie,quarantaine,radiographie,radiothérapie,rééducation,stérilisation,transfusion,transplantation,vaccination',
  ecologicalInteraction:
    'camouflage,commensalisme,compétition,mimétisme,mutualisme,parasitisme,prédation,symbiose',
  lifeStage:
    'adolescence,âge adulte,blastocyste,embryon,enfance,fœtus,jeunesse,larve,nymphe,puberté,vieillesse',
  taxonomicRank: 'embranchement,espèce,famille,genre,ordre,règne,sous-espèce',
  ecologicalLevel:
    'biocénose,biome,biosphère,biotope,chaîne alimentaire,communauté,écosystème,habitat,niche écologique,niveau trophique,organisme,population,réseau trophique',
  geneticConcept:
    'caryotype,codominance,dominance,épistasie,fréquence allélique,génotype,hérédité,héritabilité,hétérozygote,homozygote,pénétrance,phénotype,pléiotropie,polyploïdie,récessivité',
  immuneDefence:
    'agglutination,auto-immunité,immunité adaptative,immunité cellulaire,immunité collective,immunité humorale,immunité innée,immunodéficience,immunosuppression,opsonisation',
  bodyMovement:
    'abduction,adduction,circumduction,flexion,pronation,supination',
};
