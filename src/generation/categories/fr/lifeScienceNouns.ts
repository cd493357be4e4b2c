import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'appareil de golgi,capside,centriole,centrosome,chloroplaste,cil,cytoplasme,cytosol,cytosquelette,desmosome,endosome,enveloppe nucléaire,filament intermédiaire,flagelle,fuseau mitotique,lysosome,membrane cellulaire,membrane nucléaire,membrane plasmique,microfilament,microtubule,microvillosité,mitochondrie,noyau,nucléoïde,nucléole,nucléoplasme,paroi cellulaire,peroxysome,plasmodesme,plaste,pore nucléaire,réticulum endoplasmique,réticulum endoplasmique lisse,réticulum endoplasmique rugueux,ribosome,stroma,thylakoïde,vacuole,vésicule',
  cellType:
    'adipocyte,astrocyte,cellule animale,cellule eucaryote,cellule gliale,cellule procaryote,cellule somatique,cellule souche,cellule végétale,cellule-œuf,érythrocyte,fibroblaste,gamète,globule blanc,globule rouge,granulocyte,hématie,hépatocyte,leucocyte,lymphocyte,lymphocyte b,lymphocyte t,macrophage,mastocyte,monocyte,neurone,neutrophile,ostéoblaste,ostéoclaste,ostéocyte,ovocyte,ovule,phagocyte,photorécepteur,plaquette,plasmocyte,spermatozoïde,spore,zygote',
  organ:
    'amygdale,branchie,cerveau,cœur,côlon,duodénum,encéphale,épiphyse,estomac,foie,ganglion lymphatique,glande salivaire,glande surrénale,gros intestin,hypophyse,iléon,intestin,intestin grêle,jéjunum,larynx,moelle épinière,œsophage,ovaire,pancréas,peau,pénis,pharynx,placenta,poumon,prostate,rate,rectum,rein,testicule,thymus,thyroïde,trachée,uretère,urètre,utérus,vagin,vésicule biliaire,vessie',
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
    'alvéole,axone,bronche,bronchiole,cochlée,cornée,cristallin,dendrite,endomètre,épiglotte,follicule,gaine de myéline,ganglion,glomérule,iris,néphron,nerf,oreillette,oreillette droite,oreillette gauche,pupille,pylore,rétine,sarcomère,septum,synapse,trompe de fallope,tympan,valve,valve mitrale,valve tricuspide,valvule,ventricule,ventricule droit,ventricule gauche,villosité',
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
    'autotrophe,carnivore,charognard,consommateur,consommateur primaire,décomposeur,détritivore,herbivore,hétérotrophe,hôte,omnivore,parasite,pollinisateur,prédateur,producteur,producteur primaire,proie',
  hominin: 'australopithèque,hominidé,néandertalien',
  disease:
    'accident vasculaire cérébral,allergie,anémie,anévrisme,arthrite,arthrose,arythmie,asthme,athérosclérose,cancer,choléra,cirrhose,daltonisme,dengue,diabète,drépanocytose,embolie,emphysème,épilepsie,grippe,hémophilie,hépatite,hypertension,infarctus,insuffisance cardiaque,insuffisance rénale,lèpre,leucémie,mucoviscidose,obésité,ostéoporose,paludisme,peste,pneumonie,poliomyélite,rachitisme,rage,rougeole,sclérose en plaques,scorbut,septicémie,sida,syphilis,tétanos,thrombose,trisomie,tuberculose,tumeur,typhus,ulcère,varicelle,variole',
  symptom:
    'bradycardie,céphalée,constipation,convulsion,déshydratation,diarrhée,douleur,dyspnée,fatigue,fièvre,hémorragie,hypoxie,ictère,inflammation,ischémie,nausée,œdème,paralysie,rougeur,tachycardie,toux,vertige,vomissement',
  mentalDisorder:
    'addiction,amnésie,anorexie,aphasie,autisme,boulimie,délire,démence,dépression,dyslexie,hallucination,hystérie,insomnie,manie,névrose,paranoïa,phobie,psychose,schizophrénie,trouble bipolaire',
  hormone:
    'acétylcholine,adrénaline,aldostérone,auxine,calcitonine,cortisol,dopamine,endorphine,gibbérelline,glucagon,glutamate,histamine,hormone de croissance,insuline,leptine,mélatonine,noradrénaline,ocytocine,œstrogène,progestérone,prolactine,sérotonine,testostérone,thyroxine,vasopressine',
  enzyme:
    'adn polymérase,amylase,arn polymérase,atp synthase,catalase,hélicase,kinase,lactase,ligase,lipase,lysozyme,pepsine,polymérase,protéase,rubisco,trypsine',
  protein:
    'actine,albumine,anticorps,antigène,collagène,cytokine,élastine,fibrine,fibrinogène,hémoglobine,histone,immunoglobuline,interféron,kératine,myoglobine,myosine,récepteur,tubuline',
  biomolecule:
    'acide aminé,acide gras,acide lactique,acide nucléique,adénine,amidon,caroténoïde,cellulose,chitine,chlorophylle,cholestérol,cytosine,désoxyribose,disaccharide,enzyme,fructose,galactose,glucide,glucose,glycérol,glycogène,glycoprotéine,guanine,hormone,lactose,lignine,lipide,maltose,mélanine,monosaccharide,nucléotide,peptide,peptidoglycane,phospholipide,polypeptide,polysaccharide,protéine,protide,pyruvate,ribose,saccharose,stéroïde,thymine,triglycéride,uracile',
  nutrient:
    'fibre,glucide,graisse,oligoélément,protéine,sel minéral,sels minéraux,vitamine,vitamine a,vitamine c,vitamine d',
  bodyFluid:
    'bile,chyme,liquide céphalorachidien,lymphe,mucus,plasma,salive,sang,sérum,sève,sperme,suc gastrique,suc pancréatique,sueur,urine',
  drug: 'amphétamine,analgésique,anesthésique,antalgique,anti-inflammatoire,antibiotique,anticoagulant,antidépresseur,antiseptique,anxiolytique,aspirine,caféine,cannabis,cocaïne,diurétique,hallucinogène,ibuprofène,morphine,neuroleptique,nicotine,opioïde,paracétamol,pénicilline,sédatif,statine,stimulant,vaccin',
  food: 'beurre,bière,chocolat,farine,fromage,huile,lait,légume,miel,œuf,pain,pomme,viande,vin,yaourt',
  cellularProcess:
    'anabolisme,apoptose,bourgeonnement,catabolisme,chaîne respiratoire,chimiosynthèse,crossing-over,cycle de calvin,cycle de krebs,dépolarisation,différenciation,diffusion,diffusion facilitée,division cellulaire,endocytose,épissage,exocytose,fermentation,fermentation alcoolique,fermentation lactique,glycolyse,méiose,métabolisme,mitose,néoglucogenèse,osmose,phagocytose,phosphorylation oxydative,photosynthèse,pinocytose,réplication,respiration cellulaire,scissiparité,traduction,transcription,transport actif,transport passif',
  cellCyclePhase:
    'anaphase,cytocinèse,cytodiérèse,interphase,métaphase,prométaphase,prophase,télophase',
  physiologicalProcess:
    'absorption,accouchement,circulation,coagulation,contraction,déglutition,diastole,digestion,excrétion,expiration,fécondation,germination,gestation,grossesse,hibernation,homéostasie,ingestion,inspiration,lactation,menstruation,métamorphose,nidation,nutrition,ovulation,péristaltisme,pollinisation,réabsorption,reproduction,reproduction asexuée,reproduction sexuée,respiration,sécrétion,systole,thermorégulation,transpiration,vasoconstriction,vasodilatation,ventilation',
  evolutionaryProcess:
    'adaptation,brassage génétique,coévolution,dérive génétique,domestication,extinction,hominisation,hybridation,mutation,radiation adaptative,recombinaison,sélection artificielle,sélection naturelle,sélection sexuelle,spéciation',
  medicalProcedure:
    'amputation,anesthésie,angioplastie,autopsie,biopsie,chimiothérapie,chirurgie,dépistage,dialyse,échographie,électrocardiogramme,endoscopie,greffe,immunisation,intubation,kinésithérapie,mammographie,psychothérapie,quarantaine,radiographie,radiothérapie,transfusion,transplantation,vaccination',
  ecologicalInteraction:
    'camouflage,commensalisme,compétition,mimétisme,mutualisme,parasitisme,prédation,symbiose',
  lifeStage:
    'adolescence,âge adulte,blastocyste,embryon,enfance,fœtus,jeunesse,larve,nymphe,puberté,vieillesse',
  taxonomicRank: 'embranchement,espèce,famille,genre,ordre,règne,sous-espèce',
  ecologicalLevel:
    'biocénose,biome,biosphère,biotope,chaîne alimentaire,communauté,écosystème,habitat,niche écologique,niveau trophique,organisme,population,réseau trophique',
  geneticConcept:
    'caryotype,codominance,dominance,épistasie,génotype,hérédité,héritabilité,hétérozygote,homozygote,phénotype,pléiotropie,polyploïdie,récessivité',
};
