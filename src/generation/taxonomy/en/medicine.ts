import type { SubjectTaxonomy } from '../Taxonomy';

export const MEDICINE: SubjectTaxonomy = `
disease: infectious disease=communicable disease, genetic disorder, autoimmune disease, deficiency disease, cardiovascular disease, cancer
infectious disease: bacterial infection, viral infection, fungal infection=mycosis, parasitic infection
bacterial infection: tuberculosis=TB, cholera, typhoid=typhoid fever, tetanus, diphtheria, pertussis=whooping cough, syphilis, gonorrhea=gonorrhoea, plague, leprosy=Hansen's disease, anthrax, Lyme disease, botulism, typhus, chlamydia, scarlet fever
viral infection: influenza=flu, measles, mumps, rubella=German measles, smallpox, chickenpox=varicella, polio=poliomyelitis, rabies, AIDS, Ebola, COVID-19, dengue=dengue fever, yellow fever, common cold, herpes, Zika
parasitic infection: malaria, schistosomiasis, sleeping sickness=African trypanosomiasis, toxoplasmosis, giardiasis, leishmaniasis, Chagas disease, scabies
fungal infection: candidiasis=thrush, ringworm, aspergillosis, histoplasmosis
infectious disease: malaria, tuberculosis=TB, cholera, measles, influenza=flu, smallpox, AIDS, typhoid=typhoid fever, plague, polio=poliomyelitis
sexually transmitted infection=STI=sexually transmitted disease=STD: chlamydia, gonorrhea=gonorrhoea, syphilis, genital herpes, genital warts, trichomoniasis
hepatitis: hepatitis A, hepatitis B, hepatitis C, hepatitis D, hepatitis E
pathogen: bacterium, virus, fungus, protozoan, helminth, prion
helminth=parasitic worm: tapeworm, hookworm, pinworm, fluke, whipworm
disease vector: mosquito, tick, flea, louse, tsetse fly, sandfly
(route of transmission): direct contact, indirect contact, droplet transmission, airborne transmission, vector transmission, vertical transmission
(link in the chain of infection): infectious agent, reservoir, portal of exit, mode of transmission, portal of entry, susceptible host
(period of disease): incubation period, prodromal period, period of illness, period of decline, convalescence
(extent of disease): epidemic, pandemic, endemic disease, sporadic disease
(epidemiological measure): incidence, prevalence, mortality rate, case fatality rate, relative risk, odds ratio
(test accuracy measure): sensitivity, specificity, positive predictive value, negative predictive value
(study design in medicine): randomized controlled trial=randomised controlled trial=RCT, cohort study, case-control study, cross-sectional study, case report, meta-analysis
(aspect of a disease): etiology=aetiology, pathogenesis, diagnosis, prognosis, treatment, prevention
prevention: primary prevention, secondary prevention, tertiary prevention
chronic disease: diabetes=diabetes mellitus, cancer, heart disease, asthma, arthritis, obesity, hypertension=high blood pressure, dementia, osteoporosis, kidney disease
cardiovascular disease: myocardial infarction=heart attack, stroke=cerebrovascular accident, heart failure, hypertension=high blood pressure, atherosclerosis, angina=angina pectoris, arrhythmia=dysrhythmia, aneurysm, cardiomyopathy, deep vein thrombosis=DVT
arrhythmia: atrial fibrillation, ventricular fibrillation, tachycardia, bradycardia, heart block, atrial flutter
stroke: ischemic stroke=ischaemic stroke, hemorrhagic stroke=haemorrhagic stroke
shock: hypovolemic shock=hypovolaemic shock, cardiogenic shock, septic shock, anaphylactic shock, neurogenic shock, obstructive shock
respiratory disease: asthma, bronchitis, emphysema, pneumonia, tuberculosis=TB, lung cancer, pulmonary fibrosis, pneumothorax, pulmonary embolism, sleep apnea=sleep apnoea
chronic obstructive pulmonary disease=COPD: emphysema, chronic bronchitis
digestive disease: peptic ulcer, gastroesophageal reflux disease=GERD, Crohn's disease, ulcerative colitis, celiac disease=coeliac disease, irritable bowel syndrome=IBS, cirrhosis, gallstone, pancreatitis, appendicitis
neurological disorder: Alzheimer's disease=Alzheimer disease, Parkinson's disease=Parkinson disease, multiple sclerosis, epilepsy, migraine, amyotrophic lateral sclerosis=ALS, Huntington's disease, cerebral palsy, meningitis
dementia: Alzheimer's disease, vascular dementia, Lewy body dementia=dementia with Lewy bodies, frontotemporal dementia
endocrine disorder: diabetes=diabetes mellitus, hypothyroidism, hyperthyroidism, Cushing's syndrome, Addison's disease, acromegaly, diabetes insipidus
diabetes=diabetes mellitus: type 1 diabetes, type 2 diabetes, gestational diabetes
autoimmune disease: rheumatoid arthritis, lupus=systemic lupus erythematosus, multiple sclerosis, type 1 diabetes, Graves' disease, myasthenia gravis, psoriasis, celiac disease=coeliac disease
arthritis: osteoarthritis, rheumatoid arthritis, gout, psoriatic arthritis
bone disease: osteoporosis, rickets, osteomyelitis, osteogenesis imperfecta, Paget's disease
(spinal curvature): scoliosis, kyphosis, lordosis
skin disorder: acne, eczema, psoriasis, vitiligo, rosacea, impetigo, wart, hives=urticaria
eye disorder: myopia=nearsightedness=short-sightedness, hyperopia=farsightedness=long-sightedness, astigmatism, cataract, glaucoma, macular degeneration, conjunctivitis, color blindness=colour blindness
blood disorder: anemia=anaemia, leukemia=leukaemia, hemophilia=haemophilia, polycythemia=polycythaemia, thrombocytopenia, neutropenia
anemia=anaemia: iron deficiency anemia=iron deficiency anaemia, pernicious anemia=pernicious anaemia, aplastic anemia=aplastic anaemia, sickle cell anemia, thalassemia=thalassaemia
inflammation: hepatitis, meningitis, encephalitis, gastritis, nephritis, dermatitis, bronchitis, myocarditis, cystitis, sinusitis, tonsillitis
cancer: lung cancer, breast cancer, prostate cancer, colorectal cancer=colon cancer=bowel cancer, skin cancer, cervical cancer, ovarian cancer, pancreatic cancer, liver cancer, stomach cancer, leukemia=leukaemia
cancer: carcinoma, sarcoma, lymphoma, leukemia=leukaemia, myeloma, glioma
skin cancer: melanoma, basal cell carcinoma, squamous cell carcinoma
tumor=tumour=neoplasm: benign tumor=benign tumour, malignant tumor=malignant tumour
(cellular change): hypertrophy, hyperplasia, atrophy, metaplasia, dysplasia, necrosis
(pathological process): inflammation, ischemia=ischaemia, hemorrhage=haemorrhage=bleeding, thrombosis, embolism, edema=oedema=swelling, fibrosis, metastasis
symptom: fever=pyrexia, cough, headache, nausea, vomiting=emesis, diarrhea=diarrhoea, constipation, fatigue=tiredness, dizziness, rash, shortness of breath=dyspnea=dyspnoea, chest pain, itching=pruritus, weight loss, sore throat
clinical sign: jaundice, cyanosis, pallor, erythema=redness, edema=oedema, tremor, wheezing
(neurological deficit): aphasia, ataxia, apraxia, agnosia, amnesia, paralysis, dysphagia, dysarthria
(breathing pattern): apnea=apnoea, tachypnea=tachypnoea, bradypnea, eupnea, orthopnea
(urinary symptom): polyuria, oliguria, anuria, dysuria, hematuria=haematuria, nocturia, proteinuria, incontinence
electrolyte imbalance: hyponatremia=hyponatraemia, hypernatremia=hypernatraemia, hypokalemia=hypokalaemia, hyperkalemia=hyperkalaemia, hypocalcemia=hypocalcaemia, hypercalcemia=hypercalcaemia
(homeostatic disturbance): hypoglycemia=hypoglycaemia, hyperglycemia=hyperglycaemia, hypothermia, hyperthermia, hypotension=low blood pressure, hypoxia, dehydration, acidosis, alkalosis
(acid-base disorder): metabolic acidosis, metabolic alkalosis, respiratory acidosis, respiratory alkalosis
injury: fracture, sprain, dislocation, burn, concussion, laceration, abrasion, bruise=contusion, puncture wound
fracture: transverse fracture, spiral fracture, comminuted fracture, greenstick fracture, oblique fracture, impacted fracture
burn: first-degree burn, second-degree burn, third-degree burn, fourth-degree burn
pain: acute pain, chronic pain, neuropathic pain, referred pain, visceral pain
(pregnancy complication): miscarriage, ectopic pregnancy, preeclampsia=pre-eclampsia, stillbirth, preterm birth=premature birth, placenta previa=placenta praevia
risk factor: smoking, obesity, physical inactivity, alcohol consumption, family history, stress, poor diet, age
vital sign: body temperature, heart rate=pulse=pulse rate, respiratory rate=breathing rate, blood pressure, oxygen saturation
blood pressure: systolic pressure=systolic blood pressure, diastolic pressure=diastolic blood pressure, mean arterial pressure
(examination technique): inspection, palpation, percussion, auscultation
medical imaging: radiography=X-ray, computed tomography=CT=CT scan=CAT scan, magnetic resonance imaging=MRI, ultrasound=ultrasonography=sonography, positron emission tomography=PET=PET scan, fluoroscopy
diagnostic test: biopsy, blood test, urinalysis, endoscopy, electrocardiogram=ECG=EKG, electroencephalogram=EEG=electroencephalography, lumbar puncture=spinal tap, spirometry, amniocentesis, echocardiogram
endoscopy: colonoscopy, bronchoscopy, laparoscopy, arthroscopy, cystoscopy
medical instrument: stethoscope, thermometer, sphygmomanometer, syringe, catheter, scalpel, forceps, otoscope, pulse oximeter
medical device: pacemaker, stent, ventilator, defibrillator, prosthesis, hearing aid, insulin pump, inhaler
treatment: surgery, chemotherapy, radiotherapy=radiation therapy, immunotherapy, hormone therapy, gene therapy, physical therapy=physiotherapy, dialysis, blood transfusion
surgery: appendectomy, mastectomy, hysterectomy, amputation, organ transplant=transplantation, cesarean section=caesarean section=C-section, bypass surgery, tracheostomy, vasectomy
alternative medicine: acupuncture, homeopathy, chiropractic, herbal medicine, naturopathy, aromatherapy
contraception=birth control: condom, contraceptive pill=oral contraceptive, intrauterine device=IUD, diaphragm, spermicide, contraceptive implant, vasectomy, tubal ligation
vaccine: live attenuated vaccine, inactivated vaccine, subunit vaccine, toxoid vaccine, mRNA vaccine, viral vector vaccine
(public health measure): vaccination=immunization=immunisation, quarantine, contact tracing, screening, sanitation, hand hygiene=handwashing=hand washing, social distancing
drug=medication: antibiotic, antiviral, antifungal, analgesic=painkiller, antihistamine, antidepressant, antipsychotic, anticoagulant, diuretic, anesthetic=anaesthetic, sedative, antacid, laxative, anticonvulsant, bronchodilator, corticosteroid, antiemetic
antibiotic: penicillin, tetracycline, streptomycin, erythromycin, vancomycin, cephalosporin, ciprofloxacin, chloramphenicol, rifampicin=rifampin, metronidazole
analgesic=painkiller: acetaminophen=paracetamol, NSAID=nonsteroidal anti-inflammatory drug, opioid
NSAID: aspirin=acetylsalicylic acid, ibuprofen, naproxen, diclofenac, celecoxib
opioid: morphine, codeine, heroin, fentanyl, oxycodone, methadone, tramadol
(common medicine): aspirin, acetaminophen=paracetamol, ibuprofen, morphine, penicillin, insulin, warfarin, heparin, digoxin, metformin, quinine
cardiovascular drug: beta blocker=beta-blocker, ACE inhibitor, calcium channel blocker, statin, diuretic, angiotensin receptor blocker=ARB
antidepressant: SSRI=selective serotonin reuptake inhibitor, SNRI, tricyclic antidepressant, monoamine oxidase inhibitor=MAOI
psychoactive drug: stimulant, depressant, hallucinogen, opioid
stimulant: caffeine, nicotine, cocaine, amphetamine, methylphenidate
depressant: alcohol, barbiturate, benzodiazepine
hallucinogen: LSD, psilocybin, mescaline, ketamine, PCP
psychoactive drug: alcohol, nicotine, caffeine, cannabis=marijuana, cocaine, heroin, MDMA=ecstasy, LSD
(pharmacokinetic stage): absorption, distribution, metabolism=biotransformation, excretion=elimination
(drug property): potency, efficacy, bioavailability, half-life, therapeutic index, clearance, affinity
(ligand by action): agonist, antagonist, inverse agonist
(consequence of drug use): tolerance, dependence, withdrawal, overdose, drug interaction
(route of administration): oral administration, intravenous injection, intramuscular injection, subcutaneous injection, inhalation, topical application
dosage form: tablet, capsule, syrup, ointment, suppository, patch, lozenge
(branch of pharmacology): pharmacokinetics, pharmacodynamics, pharmacogenomics, toxicology
nutrient: carbohydrate, protein, fat, vitamin, mineral, water
nutrient: macronutrient, micronutrient
vitamin: vitamin A=retinol, vitamin C=ascorbic acid, vitamin D, vitamin E=tocopherol, vitamin K, B vitamin
B vitamin: thiamine=thiamin=vitamin B1, riboflavin=vitamin B2, niacin=vitamin B3, pantothenic acid=vitamin B5, vitamin B6=pyridoxine, biotin, folate=folic acid, vitamin B12=cobalamin
dietary mineral: calcium, iron, zinc, magnesium, potassium, sodium, phosphorus, iodine, selenium, copper
electrolyte: sodium, potassium, chloride, calcium, bicarbonate, phosphate, magnesium
fat: saturated fat, monounsaturated fat, polyunsaturated fat, trans fat
lipoprotein: LDL=low-density lipoprotein, HDL=high-density lipoprotein, VLDL=very-low-density lipoprotein, chylomicron
deficiency disease: scurvy, rickets, beriberi, pellagra, goiter=goitre, kwashiorkor, marasmus, night blindness
(food group): fruit, vegetable, grain, dairy product, meat, legume, fish, nut
(staple food): bread, rice, pasta, potato, milk, egg, cheese, butter
fruit: apple, banana, orange, grape, lemon, strawberry, mango, peach, pineapple
vegetable: carrot, spinach, broccoli, cabbage, onion, lettuce, kale
beverage: tea, coffee, milk, juice, beer, wine, soft drink=soda
(dietary reference value): Recommended Dietary Allowance=RDA, Adequate Intake, Estimated Average Requirement, Tolerable Upper Intake Level
(component of fitness): strength, endurance, flexibility, speed, agility, balance, coordination
health professional: physician=doctor, nurse, pharmacist, dentist, midwife, paramedic, dietitian, physiotherapist=physical therapist
physician: surgeon, general practitioner=GP, pediatrician=paediatrician, psychiatrist, cardiologist, neurologist, radiologist, oncologist, anesthesiologist=anaesthetist
medical specialty: cardiology, neurology, oncology, pediatrics=paediatrics, psychiatry, dermatology, obstetrics, gynecology=gynaecology, radiology, pathology, geriatrics, ophthalmology, endocrinology
(step of the nursing process): assessment, diagnosis, planning, implementation, evaluation
(patient position): supine position, prone position, lateral position, Fowler's position, Trendelenburg position, lithotomy position
personal protective equipment=PPE: glove, gown, mask, goggles, face shield
(care setting): hospital, clinic, nursing home, hospice, pharmacy
health care=healthcare: primary care, secondary care, tertiary care, palliative care, long-term care
(principle of medical ethics): autonomy, beneficence, nonmaleficence=non-maleficence, justice, veracity, fidelity
(health agency): World Health Organization=WHO, Centers for Disease Control and Prevention=CDC, Food and Drug Administration=FDA, National Institutes of Health=NIH, National Health Service=NHS, European Medicines Agency
(bodily humour): blood, phlegm, yellow bile, black bile
kidney disease: acute kidney injury, chronic kidney disease, glomerulonephritis, pyelonephritis, kidney stone=renal calculus, polycystic kidney disease, nephrotic syndrome
(reproductive disorder): endometriosis, polycystic ovary syndrome=PCOS, infertility, erectile dysfunction, uterine fibroid, pelvic inflammatory disease
birth defect=congenital disorder: spina bifida, cleft palate, clubfoot, congenital heart defect, fetal alcohol syndrome=foetal alcohol syndrome, anencephaly
(diabetic complication): retinopathy, neuropathy, nephropathy, ketoacidosis, foot ulcer
hypersensitivity: type I hypersensitivity, type II hypersensitivity, type III hypersensitivity, type IV hypersensitivity
allergen: pollen, dust mite, peanut, latex, pet dander, shellfish
(constituent of tobacco smoke): nicotine, tar, carbon monoxide, formaldehyde
carcinogen: asbestos, tobacco smoke, benzene, radon, ultraviolet radiation, aflatoxin, arsenic
(skin lesion): macule, papule, vesicle, pustule, nodule, ulcer, wheal
(breath sound): crackles=rales, wheeze, rhonchi, stridor, pleural rub
(paralysis pattern): hemiplegia, paraplegia, quadriplegia=tetraplegia, monoplegia
(blood test value): hematocrit=haematocrit, platelet count, white blood cell count, blood glucose=blood sugar, serum creatinine, prothrombin time
anesthesia=anaesthesia: general anesthesia=general anaesthesia, local anesthesia=local anaesthesia, regional anesthesia=regional anaesthesia
anesthetic=anaesthetic: ether, chloroform, nitrous oxide, propofol, lidocaine, ketamine
anticoagulant: warfarin, heparin, apixaban, rivaroxaban, dabigatran
diuretic: loop diuretic, thiazide diuretic, potassium-sparing diuretic, osmotic diuretic
antiviral: acyclovir=aciclovir, oseltamivir, zidovudine=AZT, remdesivir, ribavirin
antimalarial: quinine, chloroquine, artemisinin, mefloquine, primaquine
(psychiatric drug): fluoxetine=Prozac, lithium, diazepam=Valium, haloperidol, clozapine, chlorpromazine, sertraline
graft: autograft, allograft, xenograft, isograft
(stage of drug development): drug discovery, preclinical testing, clinical trial, approval, post-marketing surveillance
(component of energy expenditure): basal metabolic rate=BMR, physical activity, thermic effect of food
diet: vegan diet, Mediterranean diet, ketogenic diet, low-fat diet, gluten-free diet
(infection precaution): standard precautions, contact precautions, droplet precautions, airborne precautions
(activity of daily living): bathing, dressing, eating, toileting, grooming
(mobility aid): wheelchair, crutch, cane, walker
antihypertensive: lisinopril, amlodipine, losartan, metoprolol, hydrochlorothiazide, propranolol, verapamil
(antidiabetic drug): insulin, metformin, sulfonylurea=sulphonylurea, pioglitazone, semaglutide, sitagliptin
(chemotherapy drug): cisplatin, methotrexate, doxorubicin, cyclophosphamide, paclitaxel, vincristine, fluorouracil
anticonvulsant: phenytoin, carbamazepine, valproate=valproic acid, lamotrigine, levetiracetam, gabapentin
corticosteroid: prednisone, dexamethasone, hydrocortisone, budesonide, methylprednisolone
(antibiotic class): beta-lactam, aminoglycoside, macrolide, fluoroquinolone, sulfonamide=sulphonamide, glycopeptide
(antidote): naloxone, atropine, flumazenil, activated charcoal, acetylcysteine, protamine
(foodborne pathogen): Salmonella, Campylobacter, Listeria, norovirus, Shigella, Clostridium botulinum, Escherichia coli=E. coli
(ear disorder): otitis media, tinnitus, vertigo, hearing loss, Ménière's disease
(dental problem): tooth decay=dental caries, gingivitis, periodontitis, malocclusion, abscess
(environmental illness): heat stroke=heatstroke, hypothermia, frostbite, altitude sickness, sunburn, decompression sickness
(first aid measure): cardiopulmonary resuscitation=CPR, recovery position, abdominal thrusts=Heimlich maneuver, tourniquet, splint, bandage
(wound drainage): serous drainage, sanguineous drainage, serosanguineous drainage, purulent drainage
(oxygen delivery device): nasal cannula, simple face mask, non-rebreather mask, Venturi mask, bag-valve mask
disease=illness=sickness: cancer, diabetes=diabetes mellitus, tuberculosis=TB, malaria, AIDS, influenza=flu, asthma, heart attack=myocardial infarction, stroke, dementia, pneumonia, measles, cholera, plague, hepatitis, epilepsy, hypertension=high blood pressure, arthritis, osteoporosis, smallpox, syphilis, COVID-19, Parkinson's disease, polio
(kind of health problem): infection, allergy=allergic reaction, autoimmune disease=autoimmune disorder, immunodeficiency, tumor=tumour=neoplasm, injury, poisoning, birth defect, malnutrition, addiction
infection: respiratory infection, urinary tract infection=UTI, skin infection, ear infection, bloodstream infection
viral infection=virus infection: common cold, influenza, measles, chickenpox
poisoning: food poisoning, lead poisoning, carbon monoxide poisoning
addiction: alcoholism, drug addiction, gambling addiction
symptom: fever, cough, pain, nausea, vomiting, diarrhea=diarrhoea, fatigue=tiredness, shortness of breath=dyspnea, dizziness, itching, rash, weight loss, insomnia, swelling, bleeding=hemorrhage, paralysis, seizure, constipation, confusion, jaundice
(task of medicine): diagnosis, treatment=therapy, prevention=prophylaxis, rehabilitation, prognosis, palliative care
(medical intervention): vaccination=immunization=immunisation, surgery, chemotherapy, radiation therapy=radiotherapy, dialysis, blood transfusion, physical therapy=physiotherapy, psychotherapy, quarantine, mechanical ventilation, gene therapy, phage therapy
(medical investigation): blood test, skin test, X-ray=radiograph, ultrasound, biopsy, CT scan=computed tomography, MRI=magnetic resonance imaging, electrocardiogram=ECG=EKG, urinalysis, endoscopy, physical examination, autopsy
drug=medication=pharmaceutical: antibiotic, analgesic=painkiller, antihistamine, corticosteroid, antidepressant, antiviral, diuretic, anticoagulant, anesthetic=anaesthetic, beta blocker, antifungal, sedative, laxative
opioid: opiate, fentanyl, methadone
(clinical specimen): blood, urine, stool=feces=faeces, saliva, sputum, cerebrospinal fluid, pus
(measure of population health): incidence, prevalence, mortality=mortality rate=death rate, life expectancy, case fatality rate, survival rate, birth rate=birthrate
(outcome of illness): recovery=cure, relapse=recurrence, remission, disability, death, immunity
(aspect of a medicine): efficacy=effectiveness, dose=dosage, side effect=adverse effect, drug interaction, contraindication, half-life, route of administration
(harmful exposure): poison=toxin, radiation, noise, heat, air pollution, tobacco smoke, asbestos
risk factor: smoking, obesity, physical inactivity=inactivity=sedentary lifestyle, alcohol consumption, stress, family history, poor diet, high cholesterol, old age
wound: incision, laceration, abrasion, puncture, burn, bite
food: bread, meat, fish, milk, egg, cheese, fruit, vegetable, nut, rice, potato, bean, sugar, butter, honey, pasta, pizza
meal: breakfast, lunch, dinner, snack
(component of food): carbohydrate, fat, protein, vitamin, mineral, dietary fiber=dietary fibre, water, alcohol
(patient group): infant, child, adolescent=teenager=teen, pregnant woman, older adult
(party in health care): patient, physician=doctor, nurse, pharmacist, insurer, midwife, therapist, caregiver, pharmaceutical company
(goal of disease control): containment, elimination, eradication
pandemic: COVID-19 pandemic, Black Death, Spanish flu=1918 influenza pandemic
(US health body): Centers for Disease Control and Prevention=Centers for Disease Control=CDC, Food and Drug Administration=FDA, National Institutes of Health=NIH, American Medical Association=AMA
deficiency: iron deficiency, iodine deficiency, vitamin deficiency, protein deficiency
(medical supply): needle, bandage, catheter, test strip, glove, scalpel, splint
`;
