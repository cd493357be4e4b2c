import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'capsid,cell membrane,cell wall,central vacuole,centriole,centrosome,chloroplast,chromoplast,cilium,contractile vacuole,crista,cytoplasm,cytoskeleton,cytosol,desmosome,endoplasmic reticulum,endosome,endospore,extracellular matrix,flagellum,gap junction,glycocalyx,golgi apparatus,golgi body,golgi complex,granum,intermediate filament,ion channel,leucoplast,lysosome,microfilament,microtubule,microvillus,mitochondria,mitochondrion,nuclear envelope,nuclear membrane,nuclear pore,nucleoid,nucleolus,nucleoplasm,nucleus,peroxisome,photosystem,pilus,plasma membrane,plasmodesma,plastid,ribosome,rough endoplasmic reticulum,rough er,smooth endoplasmic reticulum,smooth er,spindle,stroma,thylakoid,tight junction,vacuole,vesicle',
  cellType:
    'adipocyte,animal cell,astrocyte,b cell,basophil,chondrocyte,dendritic cell,egg,eosinophil,epithelial cell,erythrocyte,eukaryotic cell,fibroblast,gamete,glial cell,guard cell,helper t cell,hepatocyte,interneuron,keratinocyte,leukocyte,lymphocyte,macrophage,mast cell,melanocyte,memory cell,microglia,monocyte,motor neuron,muscle cell,natural killer cell,nerve cell,neuron,neutrophil,oligodendrocyte,oocyte,osteoblast,osteoclast,osteocyte,ovum,phagocyte,photoreceptor,plant cell,plasma cell,platelet,prokaryotic cell,red blood cell,schwann cell,sensory neuron,somatic cell,sperm,spore,stem cell,t cell,white blood cell,zygote',
  organ:
    'adrenal gland,bladder,brain,cecum,colon,duodenum,epididymis,esophagus,gallbladder,gill,heart,ileum,intestine,jejunum,kidney,large intestine,larynx,liver,lung,lymph node,mammary gland,oesophagus,ovary,pancreas,parathyroid gland,penis,pharynx,pineal gland,pituitary gland,placenta,prostate,rectum,salivary gland,skin,small intestine,spinal cord,spleen,stomach,sweat gland,testis,thymus,thyroid,thyroid gland,tonsil,trachea,ureter,urethra,uterus,vagina',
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
    'alveolus,amnion,aortic valve,atrioventricular node,atrium,axon,bile duct,bronchiole,bronchus,cervix,chorion,cochlea,collecting duct,cornea,dendrite,eardrum,endometrium,epiglottis,fallopian tube,follicle,fovea,ganglion,glomerulus,hair follicle,iris,joint,joint capsule,left atrium,left ventricle,ligament,loop of henle,meninges,meniscus,mitral valve,myelin sheath,nasal cavity,nephron,nerve,optic nerve,papillary muscle,periosteum,peritoneum,pleura,pulmonary valve,pupil,purkinje fiber,pylorus,retina,right atrium,right ventricle,sarcomere,sebaceous gland,semilunar valve,septum,sinoatrial node,sphincter,sweat gland,synapse,tricuspid valve,umbilical cord,vagus nerve,valve,ventricle,villus,yolk sac',
  organSystem:
    'autonomic nervous system,cardiovascular system,central nervous system,circulatory system,digestive system,endocrine system,immune system,lymphatic system,muscular system,nervous system,parasympathetic nervous system,peripheral nervous system,reproductive system,respiratory system,skeletal system,sympathetic nervous system,urinary system',
  plantPart:
    'anther,bark,bud,carpel,cotyledon,cuticle,flower,fruit,leaf,ovule,petal,pistil,pollen,rhizome,root,root hair,seed,sepal,stamen,stem,stoma,tuber',
  geneticElement:
    'allele,anticodon,autosome,centromere,chromatid,chromatin,chromosome,codon,enhancer,exon,gene,genome,intron,locus,nucleosome,operon,plasmid,promoter,telomere',
  microorganism:
    'alga,amoeba,archaea,bacteria,bacteriophage,bacterium,coronavirus,cyanobacterium,diatom,dinoflagellate,eukaryote,fungus,mold,mould,paramecium,phytoplankton,plankton,prion,prokaryote,protist,protozoan,retrovirus,virus,yeast,zooplankton',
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
    'aerobe,anaerobe,autotroph,carnivore,consumer,decomposer,detritivore,extremophile,herbivore,heterotroph,host,keystone species,omnivore,oviparous,parasite,pioneer species,pollinator,predator,prey,primary consumer,producer,saprophyte,scavenger,secondary consumer',
  hominin: 'australopithecine,hominid,hominin,neanderthal',
  disease:
    'allergy,anaemia,anemia,aneurysm,angina,arrhythmia,arthritis,asthma,atherosclerosis,bronchitis,cancer,cataract,chickenpox,cholera,cirrhosis,cystic fibrosis,dengue,diabetes,diphtheria,down syndrome,embolism,emphysema,epilepsy,glaucoma,goiter,gout,haemophilia,heart attack,heart failure,hemophilia,hepatitis,hypertension,hypotension,influenza,kidney failure,leprosy,leukaemia,leukemia,lymphoma,malaria,measles,melanoma,meningitis,multiple sclerosis,myocardial infarction,obesity,osteoporosis,plague,pneumonia,polio,rabies,rickets,scurvy,sepsis,sickle cell anemia,smallpox,stroke,syphilis,tetanus,thrombosis,tuberculosis,tumor,tumour,typhoid,typhus,ulcer,yellow fever',
  symptom:
    'abscess,acidosis,alkalosis,arrhythmia,atrophy,bleeding,bradycardia,constipation,cough,cyanosis,dehydration,diarrhea,diarrhoea,dislocation,dizziness,dyspnea,edema,erythema,fatigue,fever,fibrosis,fracture,haemorrhage,headache,hemorrhage,hypertrophy,hypoglycemia,hypotension,hypothermia,hypoxia,inflammation,ischemia,itching,jaundice,nausea,numbness,oedema,pain,paralysis,rash,seizure,shortness of breath,sprain,stenosis,swelling,syncope,tachycardia,tremor,ulcer,vomiting',
  mentalDisorder:
    'addiction,amnesia,anorexia,anxiety disorder,aphasia,autism,bipolar disorder,bulimia,delusion,dementia,depression,dyslexia,hallucination,insomnia,mania,narcolepsy,neurosis,panic disorder,paranoia,phobia,psychosis,schizophrenia',
  hormone:
    'acetylcholine,adrenaline,aldosterone,androgen,angiotensin,antidiuretic hormone,auxin,calcitonin,cortisol,dopamine,endorphin,epinephrine,erythropoietin,estrogen,gastrin,gibberellin,glucagon,glutamate,growth hormone,histamine,insulin,leptin,melatonin,noradrenaline,norepinephrine,oestrogen,oxytocin,parathyroid hormone,progesterone,prolactin,serotonin,testosterone,thyroid hormone,thyroxine,vasopressin',
  enzyme:
    'amylase,atp synthase,catalase,dna polymerase,helicase,kinase,lactase,ligase,lipase,lysozyme,pepsin,polymerase,protease,rna polymerase,rubisco,trypsin',
  protein:
    'actin,albumin,antibody,antigen,carrier protein,collagen,cytokine,elastin,fibrin,fibrinogen,haemoglobin,hemoglobin,histone,immunoglobulin,interferon,ion channel,keratin,lipoprotein,myoglobin,myosin,receptor,transcription factor,troponin,tubulin',
  biomolecule:
    'adenine,adenosine triphosphate,alanine,amino acid,carbohydrate,carotenoid,cellulose,chitin,chlorophyll,cholesterol,citrate,cysteine,cytosine,deoxyribose,disaccharide,enzyme,fatty acid,fructose,galactose,glucose,glycerol,glycine,glycogen,glycolipid,glycoprotein,guanine,hormone,lactate,lactic acid,lactose,lignin,lipid,lysine,maltose,melanin,messenger rna,methionine,monosaccharide,nucleic acid,nucleotide,peptide,peptidoglycan,phenylalanine,phospholipid,polypeptide,polysaccharide,protein,purine,pyrimidine,pyruvate,ribose,ribosomal rna,starch,steroid,sucrose,thymine,transfer rna,triglyceride,tryptophan,tyrosine,uracil',
  nutrient:
    'carbohydrate,fat,fiber,fibre,folic acid,mineral,protein,vitamin,vitamin a,vitamin c,vitamin d',
  bodyFluid:
    'bile,blood,cerebrospinal fluid,chyme,gastric juice,interstitial fluid,lymph,mucus,plasma,saliva,semen,serum,sweat,urine',
  drug: 'amphetamine,analgesic,anesthetic,antibiotic,anticoagulant,antidepressant,antipsychotic,aspirin,beta blocker,caffeine,cannabis,cocaine,depressant,diuretic,hallucinogen,heroin,ibuprofen,morphine,nicotine,opioid,paracetamol,penicillin,sedative,statin,stimulant,vaccine',
  food: 'apple,beef,beer,bread,butter,cheese,chocolate,flour,honey,meat,milk,pork,vegetable,wine,yogurt',
  cellularProcess:
    'active transport,aerobic respiration,anabolism,anaerobic respiration,apoptosis,autophagy,binary fission,budding,calvin cycle,carbon fixation,catabolism,cell division,cellular respiration,chemiosmosis,chemotaxis,citric acid cycle,conjugation,crossing over,denitrification,depolarization,differentiation,diffusion,dna replication,electron transport chain,endocytosis,exocytosis,facilitated diffusion,fermentation,gene expression,gene transfer,gluconeogenesis,glycolysis,krebs cycle,lactic acid fermentation,lipolysis,meiosis,metabolism,methylation,mitosis,necrosis,nitrification,nitrogen fixation,oogenesis,osmosis,oxidative phosphorylation,passive transport,phagocytosis,photorespiration,photosynthesis,phototaxis,pinocytosis,protein synthesis,replication,repolarization,signal transduction,spermatogenesis,splicing,sporulation,transcription,transduction,translation',
  cellCyclePhase:
    'anaphase,cytokinesis,interphase,metaphase,prometaphase,prophase,s phase,telophase',
  physiologicalProcess:
    'absorption,asexual reproduction,breathing,circulation,coagulation,contraction,diastole,digestion,excretion,exhalation,fertilisation,fertilization,gas exchange,gastrulation,germination,gestation,gravitropism,hatching,hematopoiesis,hemostasis,hibernation,homeostasis,immune response,implantation,incubation,ingestion,inhalation,keratinization,lactation,menstruation,metamorphosis,molting,oogenesis,osmoregulation,ossification,ovulation,parthenogenesis,perfusion,peristalsis,phototropism,pollination,pregnancy,reabsorption,regeneration,reproduction,respiration,secretion,sexual reproduction,spermatogenesis,swallowing,sweating,systole,thermoregulation,transpiration,urination,vasoconstriction,vasodilation,ventilation,wound healing',
  evolutionaryProcess:
    'adaptation,adaptive radiation,allopatric speciation,artificial selection,bottleneck effect,coevolution,convergent evolution,directional selection,disruptive selection,domestication,endosymbiosis,evolution,extinction,founder effect,gene flow,genetic drift,hybridization,inbreeding,mutation,natural selection,ontogeny,phylogeny,recombination,reproductive isolation,sexual selection,speciation,stabilizing selection,sympatric speciation',
  medicalProcedure:
    'amputation,anesthesia,angioplasty,auscultation,autopsy,biopsy,catheterization,chemotherapy,defibrillation,dialysis,disinfection,echocardiography,electrocardiogram,endoscopy,hypnosis,immunization,intubation,lumbar puncture,mammography,palpation,physiotherapy,prophylaxis,psychotherapy,quarantine,radiography,radiotherapy,rehabilitation,screening,sterilization,surgery,transfusion,transplant,ultrasound,vaccination',
  ecologicalInteraction:
    'camouflage,commensalism,competition,herbivory,mimicry,mutualism,parasitism,predation,symbiosis',
  lifeStage:
    'adolescence,adulthood,blastocyst,childhood,embryo,fetus,infancy,larva,old age,puberty,pupa',
  taxonomicRank:
    'class,domain,family,genus,kingdom,order,phylum,species,subspecies',
  ecologicalLevel:
    'biome,biosphere,community,ecosystem,food chain,food web,habitat,niche,organism,population,trophic level',
  geneticConcept:
    'allele frequency,codominance,dominance,epistasis,gene pool,genotype,heredity,heritability,heterozygote,homozygote,incomplete dominance,karyotype,linkage,penetrance,phenotype,pleiotropy,polyploidy',
  immuneDefence:
    'adaptive immunity,agglutination,autoimmunity,cellular immunity,herd immunity,humoral immunity,immunodeficiency,immunosuppression,innate immunity,opsonization',
  bodyMovement:
    'abduction,adduction,circumduction,flexion,pronation,supination',
};
