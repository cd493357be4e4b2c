import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'amyloplaste,appareil de golgi,canal ionique,capside,centriole,centrosome,chloroplaste,chromoplaste,cil,cytoplasme,cytosol,cytosquelette,dictyosome,endosome,endospore,enveloppe nucléaire,filament intermédiaire,flagelle,fuseau mitotique,glycocalyx,hyaloplasme,lysosome,matrice extracellulaire,membrane cellulaire,membrane nucléaire,membrane plasmique,microfilament,microtubule,microvillosité,mitochondrie,noyau,nucléoïde,nucléole,nucléoplasme,paroi cellulaire,peroxysome,pilus,plaste,pore nucléaire,réticulum endoplasmique,réticulum endoplasmique lisse,réticulum endoplasmique rugueux,ribosome,vacuole,vésicule',
  cellType:
    'adipocyte,astrocyte,bâtonnet,cellule animale,cellule de schwann,cellule épithéliale,cellule eucaryote,cellule germinale,cellule gliale,cellule musculaire,cellule nerveuse,cellule procaryote,cellule somatique,cellule souche,cellule végétale,cellule-œuf,chondrocyte,érythrocyte,fibroblaste,gamète,globule blanc,globule rouge,hématie,hépatocyte,interneurone,kératinocyte,leucocyte,lymphocyte,macrophage,mélanocyte,microglie,motoneurone,neurone,oligodendrocyte,ostéoblaste,ostéoclaste,ostéocyte,ovocyte,ovule,photorécepteur,plaquette,spermatozoïde,spore,zygote',
  organ:
    'amygdale,branchie,cæcum,cerveau,cœur,côlon,duodénum,encéphale,épididyme,estomac,foie,ganglion lymphatique,gros intestin,iléon,intestin,intestin grêle,jéjunum,larynx,moelle épinière,œsophage,ovaire,pancréas,peau,pénis,pharynx,placenta,poumon,prostate,rate,rectum,rein,testicule,thymus,trachée,uretère,urètre,utérus,vagin,vésicule biliaire,vessie',
  bloodVessel:
    'aorte,artère,artère coronaire,artère pulmonaire,artériole,capillaire,carotide,jugulaire,veine,veine cave,veine porte,veine pulmonaire,veinule',
  bone: 'clavicule,coccyx,colonne vertébrale,crâne,cubitus,fémur,humérus,mandibule,maxillaire,omoplate,péroné,phalange,radius,rotule,sacrum,sternum,tibia,vertèbre',
  muscle: 'biceps,deltoïde,diaphragme,masséter,quadriceps,sphincter,triceps',
  tissue:
    'cartilage,endothélium,épithélium,ligament,moelle osseuse,muscle cardiaque,muscle lisse,muscle squelettique,périoste,tendon,tissu adipeux,tissu conjonctif,tissu musculaire,tissu nerveux,tissu osseux',
  brainRegion:
    'amygdale,bulbe rachidien,cervelet,corps calleux,cortex,cortex cérébral,cortex préfrontal,hippocampe,hypothalamus,lobe frontal,lobe occipital,lobe pariétal,lobe temporal,mésencéphale,système limbique,thalamus,tronc cérébral',
  externalBodyPart:
    'abdomen,aile,bec,bouche,bras,cheville,cou,coude,cuisse,dent,doigt,dos,épaule,genou,gorge,griffe,hanche,jambe,lèvre,mâchoire,nageoire,nez,œil,oreille,orteil,patte,pied,plume,poignet,poil,poitrine,tentacule,thorax,yeux',
  anatomicalStructure:
    'articulation,cardia,follicule,follicule pileux,ganglion,ligament,nerf,nerf vague,pylore,sarcomère,sphincter,trompe de fallope,villosité,vitellus',
  organSystem:
    'appareil circulatoire,appareil digestif,appareil locomoteur,appareil reproducteur,appareil respiratoire,appareil urinaire,système cardiovasculaire,système circulatoire,système digestif,système endocrinien,système immunitaire,système lymphatique,système nerveux,système nerveux central,système nerveux périphérique,système respiratoire',
  plantPart:
    'bourgeon,cotylédon,cuticule,écorce,feuille,fleur,fruit,graine,pollen,racine,rhizome,stomate,tige,tronc,tubercule',
  geneticElement:
    "allèle,anticodon,autosome,centromère,chromatide,chromatide sœur,chromatine,chromosome,chromosome homologue,chromosome sexuel,codon,codon d'initiation,codon stop,exon,fourche de réplication,fragment d'okazaki,gène,génome,gonosome,intron,kinétochore,locus,nucléosome,oncogène,opéron,plasmide,promoteur,télomère,transposon",
  microorganism:
    'algue,amibe,archée,bactérie,bactériophage,champignon,cyanobactérie,eucaryote,levure,moisissure,paramécie,phytoplancton,plancton,prion,procaryote,protiste,protozoaire,rétrovirus,virus,zooplancton',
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
    'aérobie,anaérobie,autotrophe,carnivore,charognard,chimioautotrophe,consommateur,consommateur primaire,consommateur tertiaire,décomposeur,détritivore,espèce endémique,espèce invasive,extrêmophile,halophile,herbivore,hétérotrophe,hôte,omnivore,ovipare,ovovivipare,parasite,photoautotrophe,pollinisateur,prédateur,producteur,producteur primaire,proie,saprophyte,superprédateur,symbiote,thermophile,vivipare',
  hominin: 'australopithèque,hominidé,néandertalien',
  disease:
    'accident vasculaire cérébral,acné,acromégalie,albinisme,allergie,anémie,anévrisme,angine,appendicite,arthrite,arthrose,arythmie,asthme,athérosclérose,béribéri,botulisme,bronchite,cancer,carie,cataracte,choléra,cirrhose,coqueluche,daltonisme,dengue,diabète,diphtérie,drépanocytose,dysenterie,eczéma,embolie,embolie pulmonaire,emphysème,épilepsie,fibrillation auriculaire,fièvre jaune,gastrite,glaucome,goitre,gonorrhée,grippe,hémophilie,hépatite,herpès,hyperglycémie,hypertension,hyperthyroïdie,hypoglycémie,hypotension,hypothyroïdie,infarctus,insuffisance cardiaque,insuffisance rénale,lèpre,leucémie,lupus,lymphome,maladie cœliaque,mélanome,méningite,mucoviscidose,myopathie,obésité,oreillons,ostéomalacie,ostéoporose,paludisme,pellagre,peste,phénylcétonurie,pneumonie,poliomyélite,polyarthrite rhumatoïde,psoriasis,rachitisme,rage,rougeole,rubéole,sclérose en plaques,scoliose,scorbut,septicémie,sida,syphilis,tétanos,thalassémie,thrombose,trisomie,tuberculose,tumeur,typhus,ulcère,varicelle,variole,vitiligo',
  symptom:
    'abcès,acidose,alcalose,arythmie,atrophie,bradycardie,céphalée,constipation,convulsion,cyanose,déshydratation,diarrhée,douleur,dyspnée,entorse,érythème,fatigue,fibrose,fièvre,fracture,hémorragie,hypertrophie,hypoglycémie,hypotension,hypothermie,hypoxie,ictère,inflammation,ischémie,luxation,nausée,œdème,paralysie,rougeur,sténose,syncope,tachycardie,toux,tremblement,ulcère,vertige,vomissement',
  mentalDisorder:
    'addiction,amnésie,anorexie,aphasie,autisme,boulimie,délire,démence,dépression,dyslexie,hallucination,hystérie,insomnie,manie,névrose,paranoïa,phobie,psychose,schizophrénie,trouble bipolaire',
  hormone:
    'acide abscissique,adrénaline,aldostérone,androgène,angiotensine,auxine,calcitonine,calcitriol,cholécystokinine,cortisol,cytokinine,érythropoïétine,gastrine,ghréline,gibbérelline,glucagon,histamine,hormone antidiurétique,hormone de croissance,hormone folliculo-stimulante,hormone lutéinisante,insuline,leptine,mélatonine,noradrénaline,ocytocine,œstradiol,œstrogène,parathormone,progestérone,prolactine,sécrétine,somatostatine,testostérone,thyréostimuline,thyroxine,triiodothyronine,vasopressine',
  enzyme:
    'acétylcholinestérase,adn polymérase,amylase,anhydrase carbonique,arn polymérase,atp synthase,catalase,chymotrypsine,enzyme de restriction,hélicase,kinase,lactase,ligase,lipase,lysozyme,maltase,nucléase,pepsine,polymérase,primase,protéase,rénine,rubisco,saccharase,télomérase,thrombine,topoisomérase,transcriptase inverse,trypsine',
  protein:
    'actine,albumine,anticorps,antigène,collagène,cytokine,élastine,fibrine,fibrinogène,hémoglobine,histone,immunoglobuline,interféron,kératine,myoglobine,myosine,récepteur,tubuline',
  biomolecule:
    'acide aminé,acide gras,acide lactique,acide nucléique,acide pyruvique,arn de transfert,arn messager,arn ribosomique,base azotée,cholestérol,disaccharide,enzyme,glucide,glucose,glycérol,glycolipide,glycoprotéine,hormone,lactate,lignine,lipide,monosaccharide,nucléotide,peptide,peptidoglycane,phospholipide,polypeptide,polysaccharide,protéine,protide,purine,pyrimidine,pyruvate,stéroïde,triglycéride',
  nutrient:
    'fibre,glucide,graisse,oligoélément,protéine,sel minéral,sels minéraux,vitamine,vitamine a,vitamine c,vitamine d',
  bodyFluid:
    'bile,chyme,liquide céphalorachidien,lymphe,mucus,plasma,salive,sang,sérum,sève,sperme,suc gastrique,suc pancréatique,sueur,urine',
  drug: 'amphétamine,analgésique,anesthésique,antalgique,anti-inflammatoire,antibiotique,anticoagulant,antidépresseur,antiseptique,anxiolytique,aspirine,caféine,cannabis,cocaïne,diurétique,hallucinogène,ibuprofène,morphine,neuroleptique,nicotine,opioïde,paracétamol,pénicilline,sédatif,statine,stimulant,vaccin',
  food: 'beurre,bière,chocolat,farine,fromage,huile,lait,légume,miel,œuf,pain,pomme,viande,vin,yaourt',
  cellularProcess:
    "apoptose,autophagie,bourgeonnement,chimiotaxie,conjugaison,crossing-over,cycle cellulaire,dépolarisation,différenciation,diffusion,division cellulaire,épissage,fermentation,gamétogenèse,méiose,métabolisme,méthylation,mitose,nécrose,osmose,ovogenèse,photosynthèse,phototaxie,réparation de l'adn,réplication,respiration cellulaire,scissiparité,signalisation cellulaire,spermatogenèse,sporulation,synthèse des protéines,traduction,transcription,transcription inverse,transduction,transfert de gènes",
  cellCyclePhase:
    'anaphase,cytocinèse,cytodiérèse,interphase,métaphase,prométaphase,prophase,télophase',
  physiologicalProcess:
    'absorption,accouchement,angiogenèse,cicatrisation,circulation,coagulation,contraction,contraction musculaire,couvaison,défécation,déglutition,diastole,digestion,diurèse,éclosion,érythropoïèse,excrétion,expiration,fécondation,fibrinolyse,filtration glomérulaire,gastrulation,germination,gestation,gravitropisme,grossesse,hématopoïèse,hématose,hémostase,hibernation,homéostasie,incubation,ingestion,inspiration,kératinisation,lactation,mastication,menstruation,métamorphose,miction,mue,myélinisation,neurulation,nidation,nutrition,organogenèse,osmorégulation,ossification,ovogenèse,ovulation,parthénogenèse,perfusion,péristaltisme,phototropisme,pollinisation,ponte,réabsorption,réabsorption tubulaire,réaction inflammatoire,régénération,remodelage osseux,réponse immunitaire,reproduction,reproduction asexuée,reproduction sexuée,respiration,sécrétion,sécrétion tubulaire,spermatogenèse,sudation,systole,thermorégulation,transpiration,vasoconstriction,vasodilatation,ventilation',
  evolutionaryProcess:
    "adaptation,brassage génétique,coévolution,consanguinité,dérive génétique,domestication,effet fondateur,endosymbiose,équilibre ponctué,évolution divergente,évolution parallèle,extinction,goulot d'étranglement,gradualisme,hominisation,hybridation,isolement géographique,macroévolution,microévolution,mutation,ontogenèse,phylogénie,radiation adaptative,recombinaison,sélection artificielle,sélection de parentèle,sélection directionnelle,sélection naturelle,sélection sexuelle,sélection stabilisante,spéciation,spéciation allopatrique,spéciation sympatrique,vicariance",
  medicalProcedure:
    'amputation,anesthésie,angioplastie,cathétérisme,chimiothérapie,chirurgie,défibrillation,désinfection,dialyse,greffe,immunisation,intubation,kinésithérapie,prophylaxie,psychothérapie,quarantaine,radiothérapie,rééducation,stérilisation,transfusion,transplantation,vaccination',
  ecologicalInteraction:
    'camouflage,commensalisme,compétition,mimétisme,mutualisme,parasitisme,prédation,symbiose',
  lifeStage:
    'adolescence,âge adulte,blastocyste,embryon,enfance,fœtus,jeunesse,larve,nymphe,puberté,vieillesse',
  taxonomicRank: 'embranchement,espèce,famille,genre,ordre,règne,sous-espèce',
  ecologicalLevel:
    'biocénose,biome,biosphère,biotope,chaîne alimentaire,communauté,écosystème,habitat,niche écologique,niveau trophique,organisme,population,réseau trophique',
  geneticConcept:
    'allèle dominant,allèle récessif,caryotype,codominance,diploïdie,diversité génétique,dominance,dominance incomplète,épistasie,fréquence allélique,fréquence génotypique,génotype,haploïdie,hérédité,hérédité polygénique,héritabilité,hétérozygote,homozygote,pénétrance,phénotype,pléiotropie,polyploïdie,récessivité,variabilité génétique',
  immuneDefence:
    'agglutination,auto-immunité,immunité adaptative,immunité cellulaire,immunité collective,immunité humorale,immunité innée,immunodéficience,immunosuppression,opsonisation',
  bodyMovement:
    'abduction,adduction,circumduction,flexion,pronation,supination',
  chloroplastPart:
    'antenne collectrice,centre réactionnel,crête mitochondriale,espace intermembranaire,granum,matrice mitochondriale,membrane externe,membrane interne,photosystème,photosystème i,photosystème ii,stroma,thylakoïde',
  cellJunction:
    'desmosome,disque intercalaire,hémidesmosome,jonction adhérente,jonction communicante,jonction serrée,plasmodesme',
  gland:
    'adénohypophyse,corticosurrénale,épiphyse,glande endocrine,glande exocrine,glande lacrymale,glande mammaire,glande pinéale,glande salivaire,glande sébacée,glande sudoripare,glande surrénale,hypophyse,médullosurrénale,neurohypophyse,pancréas,parathyroïde,parotide,prostate,surrénale,thymus,thyroïde',
  heartPart:
    'faisceau de his,fibre de purkinje,muscle papillaire,nœud auriculo-ventriculaire,nœud sinusal,oreillette,oreillette droite,oreillette gauche,septum,sinus coronaire,valve,valve aortique,valve mitrale,valve pulmonaire,valve tricuspide,valvule,valvule sigmoïde,ventricule,ventricule droit,ventricule gauche',
  kidneyPart:
    'anse de henle,anse de henlé,appareil juxtaglomérulaire,bassinet,capsule de bowman,corpuscule rénal,cortex rénal,glomérule,macula densa,médulla rénale,néphron,pyramide rénale,tube collecteur,tube contourné distal,tube contourné proximal,tubule distal,tubule proximal,tubule rénal',
  eyePart:
    'choroïde,conjonctive,cornée,corps ciliaire,corps vitré,cristallin,fovéa,humeur aqueuse,iris,macula,nerf optique,paupière,pupille,rétine,sclérotique,tache aveugle',
  earPart:
    "canal semi-circulaire,cochlée,conduit auditif,enclume,étrier,fenêtre ovale,membrane basilaire,nerf auditif,oreille externe,oreille interne,oreille moyenne,organe de corti,osselet,trompe d'eustache,tympan",
  neuronPart:
    'axone,bouton synaptique,corps cellulaire,dendrite,fente synaptique,gaine de myéline,jonction neuromusculaire,nœud de ranvier,plaque motrice,soma,synapse,terminaison axonale,vésicule synaptique',
  jointType:
    'amphiarthrose,arthrodie,articulation cartilagineuse,articulation fibreuse,articulation synoviale,diarthrose,énarthrose,gomphose,suture,symphyse,synarthrose,synchondrose,syndesmose',
  jointPart:
    'bourse séreuse,capsule articulaire,cartilage,cartilage articulaire,cavité médullaire,diaphyse,disque intervertébral,ligament croisé,membrane synoviale,ménisque,os compact,os spongieux,ostéon,périoste,tendon',
  tissueLayer:
    'adventice,arachnoïde,couche basale,couche cornée,couche épineuse,couche granuleuse,derme,dure-mère,endocarde,endomètre,endothélium,épicarde,épiderme,hypoderme,intima,méninge,muqueuse,myocarde,myomètre,péricarde,péritoine,pie-mère,plèvre,sous-muqueuse',
  embryonicStructure:
    'allantoïde,amnios,blastopore,chorion,cordon ombilical,crête neurale,ectoderme,endoderme,mésoderme,notochorde,placenta,sac vitellin,somite,trophoblaste,tube neural',
  airway:
    'alvéole,alvéole pulmonaire,bronche,bronchiole,cavité nasale,corde vocale,épiglotte,fosse nasale,glotte,larynx,pharynx,trachée',
  immuneCell:
    'basophile,cellule dendritique,cellule mémoire,éosinophile,érythrocyte,globule blanc,globule rouge,granulocyte,hématie,leucocyte,lymphocyte,lymphocyte b,lymphocyte t,macrophage,mastocyte,mégacaryocyte,monocyte,neutrophile,phagocyte,plaquette,plasmocyte,thrombocyte',
  carbohydrate:
    'amidon,amylopectine,amylose,cellulose,chitine,désoxyribose,disaccharide,fructose,galactose,glucose,glycogène,lactose,maltose,monosaccharide,oligosaccharide,pectine,polysaccharide,ribose,saccharose',
  aminoAcid:
    'acide glutamique,alanine,arginine,asparagine,aspartate,cystéine,glutamine,glycine,histidine,isoleucine,leucine,lysine,méthionine,phénylalanine,proline,sérine,thréonine,tryptophane,tyrosine,valine',
  nucleobase: 'adénine,cytosine,guanine,thymine,uracile',
  pigment:
    'anthocyane,bilirubine,carotène,caroténoïde,chlorophylle,hémoglobine,mélanine,phycobiline,phytochrome,rhodopsine,xanthophylle',
  membraneTransport:
    'antiport,cotransport,diffusion,diffusion facilitée,diffusion simple,endocytose,exocytose,osmose,phagocytose,pinocytose,plasmolyse,symport,transcytose,transport actif,transport passif',
  metabolicPathway:
    "ammonification,anabolisme,bêta-oxydation,catabolisme,cétogenèse,chaîne respiratoire,chimiosmose,chimiosynthèse,cycle de calvin,cycle de krebs,cycle de l'urée,dénitrification,fermentation,fermentation alcoolique,fermentation lactique,fixation de l'azote,fixation du carbone,glycogénogenèse,glycogénolyse,glycolyse,lipogenèse,lipolyse,néoglucogenèse,nitrification,phase claire,phase sombre,phosphorylation oxydative,photophosphorylation,photorespiration,photosynthèse,respiration aérobie,respiration anaérobie,respiration cellulaire",
  mutationType:
    'aneuploïdie,délétion,duplication,monosomie,mutation faux-sens,mutation non-sens,mutation ponctuelle,mutation silencieuse,polyploïdie,translocation,trisomie',
  psychotherapy:
    'association libre,désensibilisation systématique,hypnose,hypnothérapie,psychanalyse,psychothérapie,thérapie cognitive,thérapie cognitivo-comportementale,thérapie comportementale,thérapie de groupe,thérapie familiale',
  diagnosticTest:
    'amniocentèse,angiographie,auscultation,autopsie,biopsie,bronchoscopie,coloscopie,dépistage,échocardiographie,échographie,électrocardiogramme,électroencéphalogramme,endoscopie,imagerie par résonance magnétique,mammographie,palpation,ponction lombaire,prise de sang,radiographie,scintigraphie,spirométrie,tomodensitométrie',
  neurotransmitter:
    'acétylcholine,adrénaline,dopamine,endorphine,glutamate,histamine,noradrénaline,sérotonine',
  flowerPart:
    'androcée,anthère,calice,carpelle,corolle,étamine,gynécée,pétale,pistil,pollen,sac embryonnaire,sépale,stigmate,tube pollinique',
  plantTissue:
    'albumen,cambium,collenchyme,faisceau conducteur,méristème,mésophylle,parenchyme,parenchyme lacuneux,parenchyme palissadique,péricycle,phloème,sclérenchyme,xylème',
  bacterialForm: 'bacille,spirille,spirochète,vibrion',
  proteinStructure:
    'feuillet bêta,hélice alpha,structure primaire,structure quaternaire,structure secondaire,structure tertiaire',
};
