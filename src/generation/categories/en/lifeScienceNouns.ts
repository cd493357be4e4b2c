import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'capsid,cell membrane,cell wall,central vacuole,centriole,centrosome,chloroplast,cilium,crista,cytoplasm,cytoskeleton,cytosol,desmosome,endoplasmic reticulum,endosome,flagellum,gap junction,golgi apparatus,golgi body,granum,intermediate filament,lysosome,microfilament,microtubule,microvillus,mitochondria,mitochondrion,nuclear envelope,nuclear pore,nucleoid,nucleolus,nucleoplasm,nucleus,peroxisome,pilus,plasma membrane,plasmodesma,plastid,ribosome,rough endoplasmic reticulum,smooth endoplasmic reticulum,spindle,stroma,thylakoid,tight junction,vacuole,vesicle',
  cellType:
    'adipocyte,astrocyte,b cell,basophil,egg,eosinophil,erythrocyte,fibroblast,gamete,glial cell,guard cell,hepatocyte,leukocyte,lymphocyte,macrophage,mast cell,monocyte,neuron,neutrophil,oocyte,osteoblast,osteoclast,osteocyte,ovum,phagocyte,photoreceptor,platelet,red blood cell,somatic cell,sperm,spore,stem cell,t cell,white blood cell,zygote',
  organ:
    'adrenal gland,bladder,brain,colon,duodenum,esophagus,gallbladder,gill,heart,ileum,intestine,jejunum,kidney,large intestine,larynx,liver,lung,lymph node,oesophagus,ovary,pancreas,pharynx,pineal gland,pituitary gland,placenta,prostate,rectum,salivary gland,skin,small intestine,spinal cord,spleen,stomach,testis,thymus,thyroid,tonsil,trachea,ureter,urethra,uterus,vagina',
  bloodVessel:
    'aorta,arteriole,artery,capillary,carotid artery,coronary artery,inferior vena cava,jugular vein,portal vein,pulmonary artery,pulmonary trunk,pulmonary vein,superior vena cava,vein,vena cava,venule',
  bone: 'clavicle,coccyx,cranium,femur,fibula,humerus,mandible,maxilla,patella,pelvis,phalanx,rib,sacrum,scapula,skull,spine,sternum,tibia,ulna,vertebra',
  muscle:
    'biceps,deltoid,diaphragm,extensor,flexor,hamstring,quadriceps,sphincter,trapezius,triceps',
  tissue:
    'adipose tissue,bone marrow,cambium,cardiac muscle,cartilage,connective tissue,dermis,ectoderm,endocardium,endoderm,endothelium,epicardium,epidermis,epithelial tissue,epithelium,hypodermis,ligament,meristem,mesoderm,mesophyll,mucosa,myocardium,nervous tissue,parenchyma,pericardium,periosteum,phloem,pleura,skeletal muscle,smooth muscle,tendon,xylem',
  brainRegion:
    'amygdala,basal ganglia,brainstem,cerebellum,cerebral cortex,cerebrum,corpus callosum,cortex,forebrain,frontal lobe,hindbrain,hippocampus,hypothalamus,limbic system,medulla,medulla oblongata,midbrain,occipital lobe,parietal lobe,pons,prefrontal cortex,temporal lobe,thalamus',
  externalBodyPart:
    'abdomen,ankle,arm,beak,chest,claw,ear,elbow,eye,feather,fin,finger,foot,hair,hip,jaw,knee,leg,lip,mouth,neck,nose,shoulder,tail,tentacle,thigh,thorax,throat,toe,tongue,tooth,wing,wrist',
  anatomicalStructure:
    'alveolus,aortic valve,atrioventricular node,atrium,axon,bronchiole,bronchus,cervix,cochlea,cornea,dendrite,eardrum,epiglottis,fallopian tube,follicle,ganglion,glomerulus,iris,left atrium,left ventricle,mitral valve,myelin sheath,nephron,nerve,pupil,retina,right atrium,right ventricle,sarcomere,septum,sinoatrial node,synapse,tricuspid valve,valve,ventricle,villus',
  organSystem:
    'autonomic nervous system,cardiovascular system,central nervous system,circulatory system,digestive system,endocrine system,immune system,lymphatic system,muscular system,nervous system,parasympathetic nervous system,peripheral nervous system,reproductive system,respiratory system,skeletal system,sympathetic nervous system,urinary system',
  plantPart:
    'anther,bark,bud,carpel,cotyledon,cuticle,flower,fruit,leaf,ovule,petal,pistil,pollen,rhizome,root,root hair,seed,sepal,stamen,stem,stoma,tuber',
  geneticElement:
    'allele,anticodon,autosome,centromere,chromatid,chromatin,chromosome,codon,enhancer,exon,gene,genome,intron,locus,nucleosome,operon,plasmid,promoter,telomere',
  microorganism:
    'alga,amoeba,archaea,bacteria,bacteriophage,bacterium,cyanobacterium,eukaryote,fungus,mold,paramecium,phytoplankton,plankton,prion,prokaryote,protist,protozoan,retrovirus,virus,yeast,zooplankton',
  mammal:
    'ape,bat,bear,bison,camel,cat,cattle,chimpanzee,cow,deer,dog,elephant,fox,giraffe,goat,gorilla,horse,kangaroo,lion,llama,monkey,mouse,ox,pig,rabbit,rat,sheep,squirrel,tiger,wolf',
  bird: 'chicken,crow,duck,eagle,finch,goose,hawk,ostrich,owl,parrot,penguin,pigeon,sparrow',
  aquaticAnimal:
    'cod,dolphin,eel,herring,otter,salmon,sardine,shark,trout,tuna,whale',
  reptileOrAmphibian:
    'crocodile,dinosaur,frog,lizard,salamander,snake,toad,tortoise,turtle',
  invertebrate:
    'ant,bee,beetle,butterfly,coral,crab,earthworm,flea,jellyfish,lobster,mosquito,moth,octopus,oyster,shrimp,snail,spider,sponge,squid,termite,wasp,worm',
  animalGroup:
    'amphibian,annelid,arachnid,arthropod,bird,cnidarian,crustacean,echinoderm,fish,insect,invertebrate,mammal,marsupial,mollusk,primate,reptile,rodent,vertebrate',
  plant:
    'angiosperm,beech,bryophyte,cactus,conifer,dicot,fern,grass,gymnosperm,lichen,monocot,moss,oak,orchid,palm,pine,shrub,tree',
  crop: 'banana,barley,bean,cassava,cocoa,coffee,corn,cotton,flax,grape,maize,millet,oat,olive,pea,potato,rice,rye,sorghum,soybean,sugarcane,tea,tobacco,tomato,wheat',
  ecologicalRole:
    'autotroph,carnivore,consumer,decomposer,detritivore,herbivore,heterotroph,host,keystone species,omnivore,parasite,pioneer species,pollinator,predator,prey,primary consumer,producer,scavenger,secondary consumer',
  hominin: 'australopithecine,hominid,hominin,neanderthal',
  disease:
    'allergy,anaemia,anemia,aneurysm,arrhythmia,arthritis,asthma,atherosclerosis,cancer,cholera,cirrhosis,cystic fibrosis,diabetes,down syndrome,embolism,emphysema,epilepsy,gout,heart attack,heart failure,hemophilia,hepatitis,hypertension,influenza,leukemia,malaria,measles,multiple sclerosis,myocardial infarction,obesity,osteoporosis,plague,pneumonia,polio,rabies,rickets,scurvy,sepsis,smallpox,stroke,syphilis,tetanus,thrombosis,tuberculosis,tumor,typhoid,typhus,ulcer',
  symptom:
    'bleeding,bradycardia,constipation,cough,dehydration,diarrhea,dizziness,dyspnea,edema,fatigue,fever,headache,hemorrhage,hypoxia,inflammation,ischemia,jaundice,nausea,pain,paralysis,rash,seizure,swelling,tachycardia,tremor,vomiting',
  mentalDisorder:
    'addiction,amnesia,anorexia,anxiety disorder,aphasia,autism,bipolar disorder,bulimia,delusion,dementia,depression,dyslexia,hallucination,insomnia,mania,narcolepsy,neurosis,panic disorder,paranoia,phobia,psychosis,schizophrenia',
  hormone:
    'acetylcholine,adrenaline,aldosterone,auxin,calcitonin,cortisol,dopamine,endorphin,epinephrine,estrogen,gibberellin,glucagon,glutamate,growth hormone,histamine,insulin,leptin,melatonin,norepinephrine,oxytocin,progesterone,prolactin,serotonin,testosterone,thyroxine,vasopressin',
  enzyme:
    'amylase,atp synthase,catalase,dna polymerase,helicase,kinase,lactase,ligase,lipase,lysozyme,pepsin,polymerase,protease,rna polymerase,rubisco,trypsin',
  protein:
    'actin,albumin,antibody,antigen,collagen,cytokine,elastin,fibrin,fibrinogen,haemoglobin,hemoglobin,histone,interferon,keratin,myoglobin,myosin,receptor,troponin,tubulin',
  biomolecule:
    'adenine,amino acid,carbohydrate,carotenoid,cellulose,chitin,chlorophyll,cholesterol,cytosine,deoxyribose,disaccharide,enzyme,fatty acid,fructose,galactose,glucose,glycerol,glycogen,glycoprotein,guanine,hormone,lactic acid,lactose,lipid,maltose,melanin,monosaccharide,nucleic acid,nucleotide,peptide,peptidoglycan,phospholipid,polypeptide,polysaccharide,protein,pyruvate,ribose,starch,steroid,sucrose,thymine,triglyceride,uracil',
  nutrient:
    'carbohydrate,fat,fiber,folic acid,mineral,protein,vitamin,vitamin a,vitamin c,vitamin d',
  bodyFluid:
    'bile,blood,cerebrospinal fluid,chyme,gastric juice,interstitial fluid,lymph,mucus,plasma,saliva,semen,serum,sweat,urine',
  drug: 'amphetamine,analgesic,anesthetic,antibiotic,anticoagulant,antidepressant,antipsychotic,aspirin,beta blocker,caffeine,cannabis,cocaine,depressant,diuretic,hallucinogen,heroin,ibuprofen,morphine,nicotine,opioid,paracetamol,penicillin,sedative,statin,stimulant,vaccine',
  food: 'apple,beef,beer,bread,butter,cheese,chocolate,flour,honey,meat,milk,pork,vegetable,wine,yogurt',
  cellularProcess:
    'active transport,aerobic respiration,anabolism,anaerobic respiration,apoptosis,binary fission,calvin cycle,carbon fixation,catabolism,cell division,cellular respiration,chemiosmosis,citric acid cycle,crossing over,depolarization,differentiation,diffusion,electron transport chain,endocytosis,exocytosis,facilitated diffusion,fermentation,gene expression,glycolysis,krebs cycle,meiosis,metabolism,mitosis,nitrogen fixation,osmosis,oxidative phosphorylation,passive transport,phagocytosis,photosynthesis,pinocytosis,protein synthesis,replication,repolarization,splicing,transcription,translation',
  cellCyclePhase:
    'anaphase,cytokinesis,interphase,metaphase,prometaphase,prophase,s phase,telophase',
  physiologicalProcess:
    'absorption,asexual reproduction,breathing,circulation,coagulation,contraction,diastole,digestion,excretion,exhalation,fertilization,gas exchange,germination,hibernation,homeostasis,ingestion,inhalation,lactation,menstruation,metamorphosis,osmoregulation,ovulation,peristalsis,pollination,pregnancy,reabsorption,reproduction,respiration,secretion,sexual reproduction,systole,thermoregulation,transpiration,vasoconstriction,vasodilation,ventilation',
  evolutionaryProcess:
    'adaptation,adaptive radiation,artificial selection,coevolution,convergent evolution,domestication,evolution,extinction,founder effect,gene flow,genetic drift,hybridization,mutation,natural selection,recombination,sexual selection,speciation',
  medicalProcedure:
    'amputation,anesthesia,angioplasty,autopsy,biopsy,chemotherapy,dialysis,electrocardiogram,endoscopy,immunization,intubation,mammography,physiotherapy,psychotherapy,quarantine,radiotherapy,screening,surgery,transfusion,transplant,ultrasound,vaccination',
  ecologicalInteraction:
    'camouflage,commensalism,competition,herbivory,mimicry,mutualism,parasitism,predation,symbiosis',
  lifeStage:
    'adolescence,adulthood,blastocyst,childhood,embryo,fetus,infancy,larva,old age,puberty,pupa',
  taxonomicRank:
    'class,domain,family,genus,kingdom,order,phylum,species,subspecies',
  ecologicalLevel:
    'biome,biosphere,community,ecosystem,food chain,food web,habitat,niche,organism,population,trophic level',
  geneticConcept:
    'codominance,dominance,epistasis,gene pool,genotype,heredity,heritability,heterozygote,homozygote,incomplete dominance,karyotype,linkage,phenotype,pleiotropy,polyploidy',
};
