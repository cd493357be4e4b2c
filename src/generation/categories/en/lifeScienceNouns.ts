import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'capsid,cell membrane,cell wall,central vacuole,centriole,centrosome,chloroplast,chromoplast,cilium,contractile vacuole,cytoplasm,cytoskeleton,cytosol,endoplasmic reticulum,endosome,endospore,extracellular matrix,flagellum,glycocalyx,golgi apparatus,golgi body,golgi complex,intermediate filament,ion channel,leucoplast,lysosome,microfilament,microtubule,microvillus,mitochondria,mitochondrion,nuclear envelope,nuclear membrane,nuclear pore,nucleoid,nucleolus,nucleoplasm,nucleus,peroxisome,pilus,plasma membrane,plastid,ribosome,rough endoplasmic reticulum,rough er,smooth endoplasmic reticulum,smooth er,spindle,vacuole,vesicle',
  cellType:
    'adipocyte,animal cell,astrocyte,chondrocyte,egg,epithelial cell,erythrocyte,eukaryotic cell,fibroblast,gamete,glial cell,guard cell,hepatocyte,interneuron,keratinocyte,leukocyte,lymphocyte,macrophage,melanocyte,microglia,motor neuron,muscle cell,nerve cell,neuron,oligodendrocyte,oocyte,osteoblast,osteoclast,osteocyte,ovum,photoreceptor,plant cell,platelet,prokaryotic cell,red blood cell,schwann cell,sensory neuron,somatic cell,sperm,spore,stem cell,white blood cell,zygote',
  organ:
    'bladder,brain,cecum,colon,duodenum,epididymis,esophagus,gallbladder,gill,heart,ileum,intestine,jejunum,kidney,large intestine,larynx,liver,lung,lymph node,oesophagus,ovary,pancreas,penis,pharynx,placenta,prostate,rectum,skin,small intestine,spinal cord,spleen,stomach,testis,thymus,tonsil,trachea,ureter,urethra,uterus,vagina',
  bloodVessel:
    'aorta,arteriole,artery,capillary,carotid artery,coronary artery,inferior vena cava,jugular vein,portal vein,pulmonary artery,pulmonary trunk,pulmonary vein,superior vena cava,vein,vena cava,venule',
  bone: 'clavicle,coccyx,cranium,femur,fibula,humerus,mandible,maxilla,patella,pelvis,phalanx,rib,sacrum,scapula,skull,spine,sternum,tibia,ulna,vertebra',
  muscle:
    'biceps,deltoid,diaphragm,extensor,flexor,hamstring,quadriceps,sphincter,trapezius,triceps',
  tissue:
    'adipose tissue,bone marrow,cardiac muscle,cartilage,connective tissue,endothelium,epithelial tissue,epithelium,ligament,nervous tissue,periosteum,skeletal muscle,smooth muscle,tendon',
  brainRegion:
    'amygdala,basal ganglia,brainstem,cerebellum,cerebral cortex,cerebrum,corpus callosum,cortex,forebrain,frontal lobe,hindbrain,hippocampus,hypothalamus,limbic system,medulla,medulla oblongata,midbrain,occipital lobe,parietal lobe,pons,prefrontal cortex,temporal lobe,thalamus',
  externalBodyPart:
    'abdomen,ankle,arm,beak,chest,claw,ear,elbow,eye,feather,fin,finger,foot,hair,hip,jaw,knee,leg,lip,mouth,neck,nose,shoulder,tail,tentacle,thigh,thorax,throat,toe,tongue,tooth,wing,wrist',
  anatomicalStructure:
    'bile duct,cervix,fallopian tube,follicle,ganglion,hair follicle,joint,ligament,nerve,pylorus,sarcomere,sphincter,vagus nerve,villus',
  organSystem:
    'autonomic nervous system,cardiovascular system,central nervous system,circulatory system,digestive system,endocrine system,immune system,lymphatic system,muscular system,nervous system,parasympathetic nervous system,peripheral nervous system,reproductive system,respiratory system,skeletal system,sympathetic nervous system,urinary system',
  plantPart:
    'bark,bud,cotyledon,cuticle,flower,fruit,leaf,pollen,rhizome,root,root hair,seed,stem,stoma,tuber',
  geneticElement:
    'allele,anticodon,autosome,centromere,chromatid,chromatin,chromosome,codon,enhancer,exon,gene,genome,homologous chromosome,intron,kinetochore,lagging strand,leading strand,locus,nucleosome,okazaki fragment,oncogene,operon,origin of replication,plasmid,promoter,replication fork,sex chromosome,sister chromatid,start codon,stop codon,telomere,transposon',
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
    'aerobe,anaerobe,apex predator,autotroph,carnivore,chemoautotroph,chemoheterotroph,consumer,decomposer,detritivore,endemic species,extremophile,halophile,herbivore,heterotroph,host,indicator species,invasive species,keystone species,omnivore,oviparous,parasite,photoautotroph,pioneer species,pollinator,predator,prey,primary consumer,primary producer,producer,saprophyte,scavenger,secondary consumer,symbiont,tertiary consumer,thermophile',
  hominin: 'australopithecine,hominid,hominin,neanderthal',
  disease:
    'acne,acromegaly,albinism,allergy,anaemia,anemia,aneurysm,angina,anthrax,arrhythmia,arthritis,asthma,atherosclerosis,atrial fibrillation,basal cell carcinoma,beriberi,botulism,bronchitis,cancer,cataract,celiac disease,chickenpox,cholera,cirrhosis,coronary artery disease,cystic fibrosis,dengue,diabetes,diphtheria,down syndrome,dysentery,eczema,embolism,emphysema,epilepsy,glaucoma,goiter,gonorrhea,gout,haemophilia,heart attack,heart failure,hemophilia,hepatitis,herpes,hypertension,hyperthyroidism,hypotension,hypothyroidism,influenza,kidney failure,leprosy,leukaemia,leukemia,lupus,lymphoma,malaria,measles,melanoma,meningitis,multiple sclerosis,mumps,muscular dystrophy,myocardial infarction,obesity,osteoarthritis,osteomalacia,osteoporosis,pellagra,phenylketonuria,plague,pneumonia,polio,psoriasis,pulmonary embolism,rabies,rheumatoid arthritis,rickets,rubella,scurvy,sepsis,sickle cell anemia,smallpox,squamous cell carcinoma,stroke,syphilis,tetanus,thalassemia,thrombosis,tuberculosis,tumor,tumour,typhoid,typhus,ulcer,vitiligo,whooping cough,yellow fever',
  symptom:
    'abscess,acidosis,alkalosis,arrhythmia,atrophy,bleeding,bradycardia,constipation,cough,cyanosis,dehydration,diarrhea,diarrhoea,dislocation,dizziness,dyspnea,edema,erythema,fatigue,fever,fibrosis,fracture,haemorrhage,headache,hemorrhage,hypertrophy,hypoglycemia,hypotension,hypothermia,hypoxia,inflammation,ischemia,itching,jaundice,nausea,numbness,oedema,pain,paralysis,rash,seizure,shortness of breath,sprain,stenosis,swelling,syncope,tachycardia,tremor,ulcer,vomiting',
  mentalDisorder:
    'addiction,amnesia,anorexia,anxiety disorder,aphasia,autism,bipolar disorder,bulimia,delusion,dementia,depression,dyslexia,hallucination,insomnia,mania,narcolepsy,neurosis,panic disorder,paranoia,phobia,psychosis,schizophrenia',
  hormone:
    'abscisic acid,adrenaline,aldosterone,androgen,angiotensin,antidiuretic hormone,auxin,calcitonin,calcitriol,cholecystokinin,cortisol,cytokinin,epinephrine,erythropoietin,estradiol,estrogen,follicle-stimulating hormone,gastrin,ghrelin,gibberellin,glucagon,growth hormone,histamine,insulin,leptin,luteinizing hormone,melatonin,noradrenaline,norepinephrine,oestrogen,oxytocin,parathyroid hormone,progesterone,prolactin,secretin,somatostatin,testosterone,thyroid hormone,thyroid-stimulating hormone,thyroxine,triiodothyronine,vasopressin',
  enzyme:
    'acetylcholinesterase,amylase,atp synthase,carbonic anhydrase,catalase,chymotrypsin,dna polymerase,helicase,kinase,lactase,ligase,lipase,lysozyme,maltase,nuclease,pepsin,polymerase,primase,protease,renin,restriction enzyme,reverse transcriptase,rna polymerase,rubisco,sucrase,telomerase,thrombin,topoisomerase,trypsin',
  protein:
    'actin,albumin,antibody,antigen,carrier protein,collagen,cytokine,elastin,fibrin,fibrinogen,haemoglobin,hemoglobin,histone,immunoglobulin,interferon,ion channel,keratin,lipoprotein,myoglobin,myosin,receptor,transcription factor,troponin,tubulin',
  biomolecule:
    'adenosine triphosphate,amino acid,carbohydrate,cholesterol,citrate,disaccharide,enzyme,fatty acid,glucose,glycerol,glycolipid,glycoprotein,hormone,lactate,lactic acid,lignin,lipid,messenger rna,monosaccharide,nucleic acid,nucleotide,peptide,peptidoglycan,phospholipid,polypeptide,polysaccharide,protein,purine,pyrimidine,pyruvate,ribosomal rna,steroid,transfer rna,triglyceride',
  nutrient:
    'carbohydrate,fat,fiber,fibre,folic acid,mineral,protein,vitamin,vitamin a,vitamin c,vitamin d',
  bodyFluid:
    'bile,blood,cerebrospinal fluid,chyme,gastric juice,interstitial fluid,lymph,mucus,plasma,saliva,semen,serum,sweat,urine',
  drug: 'amphetamine,analgesic,anesthetic,antibiotic,anticoagulant,antidepressant,antipsychotic,aspirin,beta blocker,caffeine,cannabis,cocaine,depressant,diuretic,hallucinogen,heroin,ibuprofen,morphine,nicotine,opioid,paracetamol,penicillin,sedative,statin,stimulant,vaccine',
  food: 'apple,beef,beer,bread,butter,cheese,chocolate,flour,honey,meat,milk,pork,vegetable,wine,yogurt',
  cellularProcess:
    'apoptosis,autophagy,binary fission,budding,cell cycle,cell division,cell signaling,cellular respiration,chemotaxis,conjugation,crossing over,depolarization,differentiation,diffusion,dna repair,dna replication,fermentation,gametogenesis,gene expression,gene transfer,meiosis,metabolism,methylation,mitosis,necrosis,nondisjunction,oogenesis,osmosis,photosynthesis,phototaxis,protein synthesis,replication,repolarization,reverse transcription,rna processing,signal transduction,spermatogenesis,splicing,sporulation,synapsis,transcription,transduction,translation',
  cellCyclePhase:
    'anaphase,cytokinesis,interphase,metaphase,prometaphase,prophase,s phase,telophase',
  physiologicalProcess:
    'absorption,angiogenesis,asexual reproduction,bone remodeling,breathing,circulation,coagulation,contraction,defecation,diastole,digestion,diuresis,erythropoiesis,excretion,exhalation,fertilisation,fertilization,fibrinolysis,gas exchange,gastrulation,germination,gestation,glomerular filtration,gravitropism,hatching,hematopoiesis,hemostasis,hibernation,homeostasis,immune response,implantation,incubation,ingestion,inhalation,keratinization,lactation,mastication,menstruation,metamorphosis,micturition,molting,muscle contraction,myelination,neurulation,oogenesis,organogenesis,osmoregulation,ossification,ovulation,parthenogenesis,perfusion,peristalsis,phototropism,pollination,pregnancy,reabsorption,regeneration,reproduction,respiration,secretion,sexual reproduction,spermatogenesis,swallowing,sweating,systole,thermoregulation,transpiration,tubular reabsorption,tubular secretion,urination,vasoconstriction,vasodilation,ventilation,wound healing',
  evolutionaryProcess:
    'adaptation,adaptive radiation,allopatric speciation,artificial selection,assortative mating,behavioral isolation,bottleneck effect,coevolution,convergent evolution,directional selection,dispersal,disruptive selection,divergent evolution,diversifying selection,domestication,endosymbiosis,evolution,extinction,founder effect,frequency-dependent selection,gene flow,genetic drift,geographic isolation,gradualism,hybridization,inbreeding,kin selection,macroevolution,microevolution,mutation,natural selection,nonrandom mating,ontogeny,parallel evolution,phylogeny,punctuated equilibrium,recombination,reproductive isolation,sexual selection,speciation,stabilizing selection,sympatric speciation,temporal isolation,vicariance',
  medicalProcedure:
    'amputation,anesthesia,angioplasty,catheterization,chemotherapy,defibrillation,dialysis,disinfection,immunization,intubation,physiotherapy,prophylaxis,psychotherapy,quarantine,radiotherapy,rehabilitation,sterilization,surgery,transfusion,transplant,vaccination',
  ecologicalInteraction:
    'camouflage,commensalism,competition,herbivory,mimicry,mutualism,parasitism,predation,symbiosis',
  lifeStage:
    'adolescence,adulthood,blastocyst,childhood,embryo,fetus,infancy,larva,old age,puberty,pupa',
  taxonomicRank:
    'class,domain,family,genus,kingdom,order,phylum,species,subspecies',
  ecologicalLevel:
    'biome,biosphere,community,ecosystem,food chain,food web,habitat,niche,organism,population,trophic level',
  geneticConcept:
    'allele frequency,codominance,diploidy,dominance,dominant allele,epistasis,gene pool,genetic diversity,genetic variation,genomic imprinting,genotype,genotype frequency,haploidy,heredity,heritability,heterozygote,homozygote,incomplete dominance,karyotype,linkage,penetrance,phenotype,pleiotropy,polygenic inheritance,polyploidy,recessive allele,sex linkage',
  immuneDefence:
    'adaptive immunity,agglutination,autoimmunity,cellular immunity,herd immunity,humoral immunity,immunodeficiency,immunosuppression,innate immunity,opsonization',
  bodyMovement:
    'abduction,adduction,circumduction,flexion,pronation,supination',
  chloroplastPart:
    'antenna complex,crista,granum,inner membrane,intermembrane space,light-harvesting complex,mitochondrial matrix,outer membrane,photosystem,photosystem i,photosystem ii,reaction center,stroma,thylakoid,thylakoid lumen,thylakoid membrane',
  cellJunction:
    'adherens junction,anchoring junction,desmosome,gap junction,hemidesmosome,intercalated disc,plasmodesma,tight junction',
  gland:
    'adrenal cortex,adrenal gland,adrenal medulla,anterior pituitary,apocrine gland,eccrine gland,endocrine gland,exocrine gland,holocrine gland,lacrimal gland,mammary gland,merocrine gland,pancreas,parathyroid gland,parotid gland,pineal gland,pituitary gland,posterior pituitary,prostate,salivary gland,sebaceous gland,sweat gland,thymus,thyroid,thyroid gland',
  heartPart:
    'aortic valve,atrioventricular node,atrioventricular valve,atrium,bicuspid valve,bundle of his,chordae tendineae,coronary sinus,interventricular septum,left atrium,left ventricle,mitral valve,papillary muscle,pulmonary valve,purkinje fiber,right atrium,right ventricle,semilunar valve,septum,sinoatrial node,tricuspid valve,valve,ventricle',
  kidneyPart:
    "bowman's capsule,collecting duct,distal convoluted tubule,distal tubule,glomerulus,juxtaglomerular apparatus,loop of henle,macula densa,nephron,proximal convoluted tubule,proximal tubule,renal corpuscle,renal cortex,renal medulla,renal pelvis,renal pyramid,renal tubule",
  eyePart:
    'aqueous humor,blind spot,choroid,ciliary body,conjunctiva,cornea,eyelid,fovea,iris,macula,optic disc,optic nerve,pupil,retina,sclera,vitreous humor',
  earPart:
    'auditory canal,auditory nerve,basilar membrane,cochlea,eardrum,eustachian tube,incus,inner ear,malleus,middle ear,organ of corti,ossicle,outer ear,oval window,pinna,semicircular canal,stapes,tympanic membrane',
  neuronPart:
    'axon,axon hillock,axon terminal,cell body,dendrite,myelin sheath,neuromuscular junction,node of ranvier,soma,synapse,synaptic cleft,synaptic vesicle,terminal button',
  jointType:
    'amphiarthrosis,ball-and-socket joint,cartilaginous joint,condyloid joint,diarthrosis,fibrous joint,gomphosis,hinge joint,pivot joint,plane joint,saddle joint,suture,symphysis,synarthrosis,synchondrosis,syndesmosis,synovial joint',
  jointPart:
    'articular capsule,articular cartilage,bursa,cartilage,compact bone,cruciate ligament,diaphysis,epiphyseal plate,epiphysis,intervertebral disc,joint capsule,medullary cavity,meniscus,osteon,periosteum,spongy bone,synovial membrane,tendon',
  tissueLayer:
    'arachnoid mater,dermis,dura mater,endocardium,endometrium,endothelium,epicardium,epidermis,hypodermis,meninges,mucosa,myocardium,myometrium,papillary layer,pericardium,peritoneum,pia mater,pleura,reticular layer,serosa,stratum basale,stratum corneum,stratum granulosum,stratum lucidum,stratum spinosum,subcutaneous layer,submucosa,tunica externa,tunica intima,tunica media',
  embryonicStructure:
    'allantois,amnion,blastopore,chorion,ectoderm,endoderm,mesoderm,neural crest,neural tube,notochord,placenta,primitive streak,somite,trophoblast,umbilical cord,yolk sac',
  airway:
    'alveolar duct,alveolus,bronchiole,bronchus,epiglottis,glottis,larynx,nasal cavity,nasopharynx,oropharynx,pharynx,trachea,vocal cord',
  immuneCell:
    'b cell,basophil,cytotoxic t cell,dendritic cell,eosinophil,erythrocyte,granulocyte,helper t cell,leukocyte,lymphocyte,macrophage,mast cell,megakaryocyte,memory cell,monocyte,natural killer cell,neutrophil,phagocyte,plasma cell,platelet,red blood cell,regulatory t cell,t cell,thrombocyte,white blood cell',
  carbohydrate:
    'amylopectin,amylose,cellulose,chitin,deoxyribose,disaccharide,fructose,galactose,glucose,glycogen,lactose,maltose,monosaccharide,oligosaccharide,pectin,polysaccharide,ribose,starch,sucrose',
  aminoAcid:
    'alanine,arginine,asparagine,aspartate,cysteine,glutamic acid,glutamine,glycine,histidine,isoleucine,leucine,lysine,methionine,phenylalanine,proline,serine,threonine,tryptophan,tyrosine,valine',
  nucleobase: 'adenine,cytosine,guanine,thymine,uracil',
  pigment:
    'anthocyanin,bilirubin,carotene,carotenoid,chlorophyll,chlorophyll a,chlorophyll b,hemoglobin,melanin,phycobilin,phytochrome,rhodopsin,xanthophyll',
  membraneTransport:
    'active transport,antiport,cotransport,diffusion,endocytosis,exocytosis,facilitated diffusion,osmosis,passive transport,phagocytosis,pinocytosis,plasmolysis,primary active transport,receptor-mediated endocytosis,secondary active transport,simple diffusion,symport,transcytosis',
  metabolicPathway:
    'aerobic respiration,alcohol fermentation,ammonification,anabolism,anaerobic respiration,beta oxidation,calvin cycle,carbon fixation,catabolism,cellular respiration,chemiosmosis,chemosynthesis,citric acid cycle,denitrification,electron transport chain,fermentation,gluconeogenesis,glycogenesis,glycogenolysis,glycolysis,ketogenesis,krebs cycle,lactic acid fermentation,light-dependent reaction,light-independent reaction,lipogenesis,lipolysis,nitrification,nitrogen fixation,oxidative phosphorylation,pentose phosphate pathway,photophosphorylation,photorespiration,photosynthesis,substrate-level phosphorylation,urea cycle',
  mutationType:
    'aneuploidy,deletion,duplication,frameshift mutation,insertion,inversion,missense mutation,monosomy,nonsense mutation,point mutation,polyploidy,silent mutation,translocation,trisomy',
  psychotherapy:
    'behavior therapy,client-centered therapy,cognitive therapy,cognitive-behavioral therapy,exposure therapy,family therapy,free association,group therapy,hypnosis,hypnotherapy,play therapy,psychoanalysis,psychotherapy,systematic desensitization',
  diagnosticTest:
    'amniocentesis,angiography,auscultation,autopsy,biopsy,blood test,bronchoscopy,colonoscopy,computed tomography,echocardiography,electrocardiogram,electroencephalogram,endoscopy,lumbar puncture,magnetic resonance imaging,mammography,palpation,positron emission tomography,radiography,scintigraphy,screening,spirometry,ultrasound,urinalysis',
  neurotransmitter:
    'acetylcholine,adrenaline,dopamine,endorphin,epinephrine,glutamate,histamine,noradrenaline,norepinephrine,serotonin',
  flowerPart:
    'anther,calyx,carpel,corolla,embryo sac,nectary,ovule,petal,pistil,pollen,pollen tube,sepal,stamen',
  plantTissue:
    'apical meristem,cambium,collenchyma,endodermis,endosperm,meristem,mesophyll,palisade mesophyll,parenchyma,pericycle,phloem,pith,sclerenchyma,spongy mesophyll,vascular bundle,xylem',
  bacterialForm: 'bacillus,coccus,spirillum,spirochete,vibrio',
  proteinStructure:
    'alpha helix,beta sheet,primary structure,quaternary structure,secondary structure,tertiary structure',
};
