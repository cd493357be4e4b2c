import type { SubjectTaxonomy } from '../Taxonomy';

export const ANATOMY: SubjectTaxonomy = `
organ system=body system: integumentary system, skeletal system, muscular system, nervous system, endocrine system, cardiovascular system=circulatory system, lymphatic system, respiratory system, digestive system, urinary system=renal system, reproductive system, immune system
organ: heart, lung, liver, kidney, brain, stomach, pancreas, spleen, skin, intestine, bladder=urinary bladder, gallbladder=gall bladder
(body region): head, neck, thorax=chest, abdomen, pelvis, upper limb, lower limb
(part of a limb): shoulder, elbow, forearm, wrist, hand, hip, thigh, knee, ankle, foot
anatomical plane: sagittal plane, frontal plane=coronal plane, transverse plane=horizontal plane
body cavity: cranial cavity, spinal cavity=vertebral cavity, thoracic cavity, abdominal cavity, pelvic cavity
serous membrane=serosa: pleura, pericardium, peritoneum
(body membrane): mucous membrane=mucosa, serous membrane, synovial membrane, cutaneous membrane
(part of a feedback loop): stimulus, receptor=sensor, control center=control centre, effector, response
feedback: negative feedback, positive feedback
tissue: connective tissue, epithelial tissue=epithelium, muscle tissue, nervous tissue
epithelial tissue=epithelium: simple squamous epithelium, simple cuboidal epithelium, simple columnar epithelium, stratified squamous epithelium, pseudostratified columnar epithelium, transitional epithelium
connective tissue: cartilage, bone, blood, adipose tissue=fat tissue, tendon, ligament, areolar tissue, reticular tissue
cartilage: hyaline cartilage, elastic cartilage, fibrocartilage
(connective tissue fibre): collagen fiber=collagen fibre, elastic fiber=elastic fibre, reticular fiber=reticular fibre
cell: fibroblast, adipocyte=fat cell, chondrocyte, osteocyte, hepatocyte, myocyte=muscle cell=muscle fiber=muscle fibre, neuron=neurone=nerve cell, epithelial cell, blood cell
muscle tissue: skeletal muscle, cardiac muscle=heart muscle, smooth muscle
gland: endocrine gland, exocrine gland
exocrine gland: sweat gland=sudoriferous gland, sebaceous gland=oil gland, salivary gland, mammary gland, lacrimal gland
(skin layer): epidermis, dermis, hypodermis=subcutaneous layer
(epidermal layer): stratum basale, stratum spinosum, stratum granulosum, stratum lucidum, stratum corneum
skin cell: keratinocyte, melanocyte, Langerhans cell, Merkel cell
bone cell: osteoblast, osteoclast, osteocyte, osteogenic cell=osteoprogenitor cell
bone: long bone, short bone, flat bone, irregular bone, sesamoid bone
bone tissue=osseous tissue: compact bone=cortical bone, spongy bone=cancellous bone=trabecular bone
(part of a long bone): diaphysis, epiphysis, metaphysis, periosteum, endosteum, medullary cavity, epiphyseal plate=growth plate, articular cartilage
(division of the skeleton): axial skeleton, appendicular skeleton
bone: femur=thigh bone, tibia=shin bone, fibula, patella=kneecap, humerus, radius, ulna, scapula=shoulder blade, clavicle=collarbone, sternum=breastbone, rib, vertebra, carpal, metacarpal, tarsal, metatarsal, phalanx
skull bone: frontal bone, parietal bone, temporal bone, occipital bone, sphenoid bone, ethmoid bone, maxilla, mandible=lower jaw, zygomatic bone, nasal bone, vomer
(part of the vertebral column): cervical vertebra, thoracic vertebra, lumbar vertebra, sacrum, coccyx=tailbone
(part of the hip bone): ilium, ischium, pubis, acetabulum
joint=articulation: fibrous joint, cartilaginous joint, synovial joint
synovial joint: hinge joint, pivot joint, ball-and-socket joint=ball and socket joint, saddle joint, condyloid joint, plane joint=gliding joint
(joint by mobility): synarthrosis, amphiarthrosis, diarthrosis
(body movement): flexion, extension, abduction, adduction, rotation, circumduction, pronation, supination, inversion, eversion, protraction, retraction
skeletal muscle: biceps=biceps brachii, triceps=triceps brachii, deltoid, pectoralis major, trapezius, latissimus dorsi, rectus abdominis, gluteus maximus, quadriceps, hamstring, gastrocnemius, soleus, masseter, diaphragm, intercostal muscle
(muscle role): agonist=prime mover, antagonist, synergist, fixator
(muscle sheath): epimysium, perimysium, endomysium
(part of a muscle fibre): sarcolemma, sarcoplasm, sarcoplasmic reticulum, sarcomere, T-tubule=transverse tubule
muscle protein: actin, myosin, troponin, tropomyosin, titin, dystrophin
(part of a sarcomere): A band, I band, H zone, M line, Z line=Z disc
(division of the nervous system): central nervous system=CNS, peripheral nervous system=PNS
(peripheral division): somatic nervous system, autonomic nervous system=ANS
autonomic nervous system: sympathetic nervous system=sympathetic division, parasympathetic nervous system=parasympathetic division, enteric nervous system
neuron=neurone=nerve cell: sensory neuron=sensory neurone=afferent neuron, motor neuron=motor neurone=efferent neuron, interneuron=relay neuron=relay neurone
(part of a neuron): dendrite, axon, cell body=soma, myelin sheath, synapse, node of Ranvier, axon hillock
glial cell=glia=neuroglia: astrocyte, oligodendrocyte, microglia, Schwann cell, ependymal cell, satellite cell
(phase of an action potential): depolarization=depolarisation, repolarization=repolarisation, hyperpolarization=hyperpolarisation
membrane potential: resting potential=resting membrane potential, action potential=nerve impulse, graded potential
neurotransmitter: acetylcholine=ACh, dopamine, serotonin, norepinephrine=noradrenaline, GABA=gamma-aminobutyric acid, glutamate, endorphin, histamine
brain structure: cerebellum, thalamus, hypothalamus, hippocampus, amygdala, medulla oblongata=medulla, pons, midbrain, corpus callosum, basal ganglia=basal nuclei, cerebral cortex
(major brain division): cerebrum, cerebellum, brainstem=brain stem, diencephalon, spinal cord
(embryonic brain division): forebrain, midbrain, hindbrain
(lobe of the brain): frontal lobe, parietal lobe, temporal lobe, occipital lobe
(cortical area): motor cortex, somatosensory cortex, visual cortex, auditory cortex, prefrontal cortex, Broca's area, Wernicke's area
(nervous matter): gray matter=grey matter, white matter
meninges: dura mater, arachnoid mater, pia mater
cranial nerve: olfactory nerve, optic nerve, oculomotor nerve, trigeminal nerve, facial nerve, vestibulocochlear nerve, glossopharyngeal nerve, vagus nerve, hypoglossal nerve
nerve: sciatic nerve, femoral nerve, radial nerve, ulnar nerve, median nerve, phrenic nerve
sense: vision=sight, hearing=audition, smell=olfaction, taste=gustation, touch, proprioception
sensory receptor: photoreceptor, mechanoreceptor, chemoreceptor, thermoreceptor, nociceptor, osmoreceptor
photoreceptor: rod, cone
sense organ: eye, ear, nose, tongue, skin
(part of the eye): cornea, iris, pupil, lens, retina, sclera, choroid, optic nerve, ciliary body, conjunctiva, vitreous humor=vitreous humour, aqueous humor=aqueous humour
(part of the ear): pinna=auricle, ear canal=auditory canal, eardrum=tympanic membrane, ossicle, cochlea, semicircular canal, oval window, Eustachian tube=auditory tube
ossicle: malleus, incus, stapes
endocrine gland: pituitary gland=pituitary=hypophysis, thyroid gland=thyroid, parathyroid gland, adrenal gland, pineal gland, thymus, pancreas, ovary, testis=testicle
hormone: insulin, glucagon, cortisol, epinephrine=adrenaline, thyroxine=T4, aldosterone, melatonin, calcitonin, parathyroid hormone=PTH, leptin, ghrelin, erythropoietin=EPO, testosterone, estrogen=oestrogen, progesterone
hormone: growth hormone=GH=somatotropin, thyroid-stimulating hormone=TSH, adrenocorticotropic hormone=ACTH, follicle-stimulating hormone=FSH=follicle stimulating hormone, luteinizing hormone=luteinising hormone=LH, prolactin, oxytocin, antidiuretic hormone=ADH=vasopressin
hormone: gastrin, secretin, cholecystokinin=CCK, somatostatin
body fluid: blood, lymph, urine, saliva, sweat, bile, mucus, cerebrospinal fluid=CSF, synovial fluid, semen, interstitial fluid=tissue fluid, gastric juice
(blood component): plasma=blood plasma, red blood cell=erythrocyte=RBC, white blood cell=leukocyte=leucocyte=WBC, platelet=thrombocyte
white blood cell=leukocyte: neutrophil, eosinophil, basophil, lymphocyte, monocyte, macrophage, mast cell, dendritic cell
lymphocyte: B cell=B lymphocyte, T cell=T lymphocyte, natural killer cell=NK cell
T cell: helper T cell, cytotoxic T cell=killer T cell, regulatory T cell=suppressor T cell, memory T cell
antibody=immunoglobulin: IgG, IgA, IgM, IgE, IgD
(immune molecule): antibody, antigen, cytokine, complement, histamine
immunity: innate immunity, adaptive immunity=acquired immunity
immunity: active immunity, passive immunity, herd immunity
lymphoid organ: spleen, thymus, lymph node, tonsil, bone marrow
(clotting protein): fibrinogen, fibrin, prothrombin, thrombin, plasmin
blood vessel: artery, arteriole, capillary, venule, vein
artery: aorta, pulmonary artery, coronary artery, carotid artery, renal artery, femoral artery, brachial artery, subclavian artery, hepatic artery
vein: vena cava, pulmonary vein, jugular vein, hepatic portal vein, renal vein, saphenous vein
(great vessel): aorta, vena cava, pulmonary artery, pulmonary vein
heart chamber: right atrium, left atrium, right ventricle, left ventricle
heart valve: tricuspid valve, mitral valve=bicuspid valve, aortic valve, pulmonary valve
(heart wall layer): epicardium, myocardium, endocardium
(cardiac conduction structure): sinoatrial node=SA node, atrioventricular node=AV node, bundle of His=atrioventricular bundle, Purkinje fiber=Purkinje fibre
(cardiac phase): systole, diastole
(cardiovascular measure): heart rate, stroke volume, cardiac output, blood pressure, peripheral resistance, blood volume, ejection fraction
circulation: pulmonary circulation=pulmonary circuit, systemic circulation=systemic circuit
(vessel response): vasoconstriction, vasodilation
(part of the airway): nasal cavity, pharynx=throat, larynx=voice box, trachea=windpipe, bronchus, bronchiole, alveolus, epiglottis
(phase of breathing): inhalation=inspiration, exhalation=expiration
lung volume: tidal volume, residual volume, inspiratory reserve volume, expiratory reserve volume, vital capacity
digestive organ: mouth=oral cavity, esophagus=oesophagus=gullet, stomach, small intestine, large intestine, liver, pancreas, gallbladder=gall bladder
(intestinal segment): duodenum, jejunum, ileum, cecum=caecum, colon, rectum, appendix, anus
(digestive process): ingestion, digestion, absorption, assimilation, defecation=egestion, peristalsis
(gut wall layer): mucosa, submucosa, muscularis, serosa
tooth: incisor, canine, premolar, molar
(part of a tooth): enamel, dentin=dentine, pulp, cementum
urinary organ: kidney, ureter, bladder, urethra
(part of a nephron): glomerulus, Bowman's capsule=glomerular capsule, proximal convoluted tubule=PCT, loop of Henle=nephron loop, distal convoluted tubule=DCT, collecting duct
(kidney process): filtration, reabsorption, secretion, excretion
nitrogenous waste: urea, ammonia, uric acid, creatinine
reproductive organ: testis, epididymis, vas deferens=ductus deferens=sperm duct, seminal vesicle, prostate=prostate gland, penis, scrotum
reproductive organ: ovary, fallopian tube=uterine tube=oviduct, uterus=womb, cervix, vagina, vulva
gametogenesis: spermatogenesis, oogenesis
(reproductive event): ovulation, menstruation, fertilization=fertilisation, implantation, puberty, menopause, lactation, childbirth=parturition
(developmental stage): zygote, morula, blastocyst=blastula, gastrula, fetus=foetus
germ layer: ectoderm, mesoderm, endoderm
(structure supporting the embryo): placenta, umbilical cord, amnion, chorion, yolk sac, allantois
(branch of anatomy): gross anatomy, histology, cytology, embryology
(homeostatic process): thermoregulation, osmoregulation, blood glucose regulation, acid-base balance
(thermoregulatory response): sweating, shivering, vasodilation, vasoconstriction, piloerection
(fluid compartment): intracellular fluid=ICF, extracellular fluid=ECF
extracellular fluid=ECF: plasma, interstitial fluid, lymph, cerebrospinal fluid
(mode of secretion): merocrine secretion, apocrine secretion, holocrine secretion
(skin appendage): hair, nail, sweat gland, sebaceous gland
(touch receptor): Meissner corpuscle=Meissner's corpuscle, Pacinian corpuscle, Ruffini ending, Merkel disc, free nerve ending
(phase of wound healing): hemostasis=haemostasis, inflammation, proliferation, remodeling=remodelling
(microscopic bone feature): osteon, lamella, lacuna, canaliculus, central canal=Haversian canal, trabecula
(bone marking): condyle, tubercle, trochanter, foramen, fossa, crest, meatus, facet
ossification: intramembranous ossification, endochondral ossification
bone marrow: red marrow=red bone marrow, yellow marrow=yellow bone marrow
(cranial suture): coronal suture, sagittal suture, lambdoid suture, squamous suture
carpal: scaphoid, lunate, triquetrum, pisiform, trapezium, capitate, hamate
tarsal: talus, calcaneus=heel bone, navicular, cuboid
(part of a vertebra): vertebral body, spinous process, transverse process, pedicle, lamina, vertebral foramen
(part of the sternum): manubrium, xiphoid process, sternal angle
(limb girdle): pectoral girdle=shoulder girdle, pelvic girdle
(part of a synovial joint): articular cartilage, synovial membrane, joint capsule=articular capsule, ligament, bursa, meniscus
fibrous joint: suture, syndesmosis, gomphosis
(knee ligament): anterior cruciate ligament=ACL, posterior cruciate ligament=PCL, medial collateral ligament, lateral collateral ligament
(muscle attachment): origin, insertion
quadriceps: rectus femoris, vastus lateralis, vastus medialis, vastus intermedius
hamstring: biceps femoris, semitendinosus, semimembranosus
(rotator cuff muscle): supraspinatus, infraspinatus, teres minor, subscapularis
(abdominal muscle): rectus abdominis, external oblique, internal oblique, transversus abdominis
(head and neck muscle): masseter, temporalis, buccinator, orbicularis oris, orbicularis oculi, sternocleidomastoid
muscle contraction: isometric contraction, concentric contraction, eccentric contraction
muscle fiber=muscle fibre: slow-twitch fiber=slow-twitch fibre, fast-twitch fiber=fast-twitch fibre
(myofilament): thick filament, thin filament
neuron: unipolar neuron, bipolar neuron, multipolar neuron
synapse: chemical synapse, electrical synapse
(part of a synapse): presynaptic membrane, synaptic cleft, postsynaptic membrane, synaptic vesicle
(postsynaptic potential): excitatory postsynaptic potential=EPSP, inhibitory postsynaptic potential=IPSP
(cholinergic or adrenergic receptor): nicotinic receptor, muscarinic receptor, alpha receptor, beta receptor
(part of the spinal cord): dorsal horn, ventral horn, dorsal root, ventral root, central canal
nerve plexus: cervical plexus, brachial plexus, lumbar plexus, sacral plexus
(basic taste): sweetness, sourness, saltiness, bitterness, umami
(pituitary lobe): anterior pituitary=adenohypophysis, posterior pituitary=neurohypophysis
(part of the adrenal gland): adrenal cortex, adrenal medulla
hormone: steroid hormone, peptide hormone, amine hormone
(pancreatic islet cell): alpha cell, beta cell, delta cell, PP cell
(gastric gland cell): parietal cell, chief cell, mucous neck cell, G cell
(part of the stomach): cardia, fundus, pylorus
(part of the colon): ascending colon, transverse colon, descending colon, sigmoid colon
salivary gland: parotid gland, submandibular gland, sublingual gland
(digestive secretion): saliva, gastric juice, bile, pancreatic juice, intestinal juice
(gut content): bolus, chyme, feces=faeces
(vessel wall layer): tunica intima, tunica media, tunica externa=tunica adventitia
capillary: continuous capillary, fenestrated capillary, sinusoid
(ECG feature): P wave, QRS complex, T wave, ST segment, PR interval
(determinant of stroke volume): preload, afterload, contractility
(capillary pressure): hydrostatic pressure, osmotic pressure
(step of haemostasis): vascular spasm, platelet plug formation, coagulation=clotting, fibrinolysis
(part of the pharynx): nasopharynx, oropharynx, laryngopharynx
(part of the kidney): renal cortex, renal medulla, renal pelvis, renal capsule, calyx
(phase of the female cycle): follicular phase, ovulation, luteal phase, menstruation
(layer of the uterus): endometrium, myometrium, perimetrium
(gonadal cell): Sertoli cell, Leydig cell, granulosa cell, theca cell
(part of a sperm): acrosome, midpiece, flagellum, nucleus
(trimester): first trimester, second trimester, third trimester
cytokine: interleukin, interferon, chemokine, tumor necrosis factor=tumour necrosis factor=TNF
(antibody action): neutralization=neutralisation, opsonization=opsonisation, agglutination, complement activation
adaptive immunity: humoral immunity, cell-mediated immunity=cellular immunity
(abdominal region): epigastric region, umbilical region, hypogastric region, lumbar region, iliac region, hypochondriac region
(abdominal quadrant): right upper quadrant, left upper quadrant, right lower quadrant, left lower quadrant
(part of the mouth): lip, tongue, hard palate, soft palate, uvula, gum=gingiva, cheek
(laryngeal cartilage): thyroid cartilage, cricoid cartilage, epiglottis, arytenoid cartilage
(paranasal sinus): frontal sinus, maxillary sinus, sphenoid sinus, ethmoid sinus
(brain artery): anterior cerebral artery, middle cerebral artery, posterior cerebral artery, basilar artery, vertebral artery, internal carotid artery
(limb artery): axillary artery, brachial artery, radial artery, ulnar artery, femoral artery, popliteal artery, tibial artery
(brain fluid space): lateral ventricle, third ventricle, fourth ventricle, cerebral aqueduct, subarachnoid space
(basal nucleus): caudate nucleus, putamen, globus pallidus, substantia nigra, subthalamic nucleus
(eye muscle): superior rectus, inferior rectus, medial rectus, lateral rectus, superior oblique, inferior oblique
(retinal neuron): photoreceptor, bipolar cell, ganglion cell, amacrine cell, horizontal cell
(inner ear structure): cochlea, utricle, saccule, semicircular canal
(heart interior structure): interventricular septum, papillary muscle, chordae tendineae, trabeculae carneae, fossa ovalis
(fetal shunt): foramen ovale, ductus arteriosus, ductus venosus
(biliary duct): cystic duct, common hepatic duct, common bile duct, pancreatic duct
plasma protein: albumin, globulin, fibrinogen, transferrin
reflex: stretch reflex, withdrawal reflex, pupillary reflex, blink reflex, gag reflex, cough reflex
organ: heart, lung, liver, kidney, stomach, intestine=bowel, brain, skin, spleen, pancreas, thyroid gland=thyroid, bladder=urinary bladder, eye, ear, uterus=womb, testis=testicle, ovary, esophagus=oesophagus, larynx, thymus, gallbladder=gall bladder, trachea=windpipe
(anatomical structure): muscle, bone, nerve, blood vessel, tendon, joint, gland, mucous membrane=mucosa, lymph node, cartilage, ligament, lymphatic vessel=lymph vessel, duct, ganglion=ganglia
(part of the body): head, neck, chest=thorax, abdomen=belly, back, shoulder, arm, hand, leg, foot, hip, pelvis
(part of the face): mouth, nose, eye, ear, forehead, chin, cheek, jaw
digit: finger, toe
finger: thumb, index finger, middle finger, ring finger, little finger
(tract of the body): digestive tract=gastrointestinal tract=GI tract=alimentary canal=gut, respiratory tract=airway, urinary tract, reproductive tract
(body process): breathing=ventilation, digestion, circulation=blood circulation, blood clotting=coagulation, excretion, immune response, muscle contraction, thermoregulation, nerve conduction, wound healing, sleep, gas exchange, absorption, hematopoiesis=haematopoiesis
(fluid or secretion of the body): blood, lymph, urine, saliva, sweat=perspiration, bile, gastric juice, semen, tears, breast milk, cerebrospinal fluid=CSF, mucus, synovial fluid, sebum
(measure of the body): blood pressure, heart rate=pulse rate, body temperature, body weight, blood glucose=blood sugar, respiratory rate=breathing rate, blood volume, oxygen saturation, cardiac output, metabolic rate, muscle tone, blood pH
(substance in the blood): oxygen, carbon dioxide, glucose, urea, cholesterol, hemoglobin, albumin, bilirubin, sodium, potassium, calcium, bicarbonate, creatinine
hormone: insulin, glucagon, epinephrine=adrenaline, cortisol, thyroxine, testosterone, estrogen=oestrogen, progesterone, oxytocin, melatonin, growth hormone=GH, aldosterone, prolactin, parathyroid hormone=PTH, antidiuretic hormone=ADH=vasopressin, calcitriol, calcitonin, melanocyte-stimulating hormone=MSH, erythropoietin=EPO, leptin
immune cell: macrophage, neutrophil, T cell=T lymphocyte, B cell=B lymphocyte, natural killer cell=NK cell, mast cell, dendritic cell, eosinophil, basophil
phagocyte: macrophage, neutrophil, dendritic cell
stimulus=stimuli: light, sound, pressure, heat, cold, odor=odour, touch, vibration, stretch
(bodily sensation): hunger, thirst, pain, fatigue, nausea, itch, dizziness
(protective reflex): cough, sneeze, blink, vomiting, withdrawal reflex, gag reflex
(structure of the skin): epidermis, dermis, hair follicle, sweat gland, sebaceous gland, nail, hypodermis, arrector pili
(structure at the eye): cornea, retina, lens, iris, pupil, eyelid, optic nerve, conjunctiva, sclera, choroid, lacrimal gland=tear gland, vitreous humor
(region of the ear): outer ear=external ear, middle ear, inner ear
(skeletal region): skull, vertebral column=spine=backbone=spinal column, rib cage=thoracic cage, pelvis, shoulder girdle=pectoral girdle
joint: knee joint=knee, hip joint, shoulder joint, elbow joint=elbow, ankle joint=ankle, wrist joint=wrist, temporomandibular joint
(event of human reproduction): ovulation, fertilization=conception, implantation, pregnancy=gestation, birth=childbirth, lactation, menstruation, puberty, menopause
reproductive organ=sex organ: gonad, uterus, vagina, penis, prostate
gonad: ovary, testis
sensory system: visual system, auditory system, olfactory system, vestibular system, somatosensory system, gustatory system
(structure of a neuron): axon=nerve fiber=nerve fibre, dendrite, cell body=soma, axon terminal=synaptic terminal, myelin sheath, node of Ranvier, axon hillock
sphincter: pyloric sphincter, lower esophageal sphincter, anal sphincter, urethral sphincter
(supply to a tissue): innervation=nerve supply, blood supply, lymphatic drainage
(barrier to infection): skin, mucus, stomach acid, cilia, tears, normal microbiota=normal flora
`;
