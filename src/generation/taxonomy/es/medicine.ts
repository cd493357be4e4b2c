import type { SubjectTaxonomy } from '../Taxonomy';

export const MEDICINE: SubjectTaxonomy = `
especialidad médica: cardiología, neurología, pediatría, psiquiatría, dermatología, oncología, ginecología, traumatología, oftalmología, endocrinología, neumología, nefrología, urología, geriatría, radiología, hematología, reumatología, gastroenterología
profesional sanitario: médico, enfermero=enfermera, farmacéutico, fisioterapeuta, matrona=partera, dentista=odontólogo, nutricionista=dietista, psicólogo
médico: cardiólogo, neurólogo, pediatra, psiquiatra, dermatólogo, oncólogo, ginecólogo, cirujano, oftalmólogo, anestesista=anestesiólogo
(aspecto del estudio de una enfermedad): etiología, patogenia=patogénesis, epidemiología, diagnóstico, pronóstico, tratamiento, prevención=profilaxis, cuadro clínico
(manifestación clínica): signo, síntoma, síndrome, secuela, complicación
(fase de una enfermedad): incubación=período de incubación=periodo de incubación, pródromo, fase aguda, convalecencia, remisión, recaída=recidiva
(enfermedad según su duración): enfermedad aguda, enfermedad crónica
enfermedad: enfermedad infecciosa, enfermedad genética, enfermedad autoinmune=enfermedad autoinmunitaria, enfermedad cardiovascular, enfermedad respiratoria, enfermedad metabólica, enfermedad neurodegenerativa, cáncer, trastorno mental=enfermedad mental
enfermedad infecciosa=infección: enfermedad bacteriana=infección bacteriana, enfermedad vírica=enfermedad viral=infección viral, micosis=infección fúngica, parasitosis=enfermedad parasitaria
(enfermedad contagiosa de importancia mundial): tuberculosis, malaria=paludismo, cólera, viruela, sarampión, gripe=influenza, sida=síndrome de inmunodeficiencia adquirida, peste, dengue, fiebre amarilla, lepra, tifus, poliomielitis=polio, COVID-19
enfermedad bacteriana: tuberculosis, cólera, tétanos, difteria, tos ferina=tosferina, sífilis, gonorrea, lepra, peste, salmonelosis, botulismo, fiebre tifoidea, brucelosis
enfermedad vírica: gripe, sarampión, rubéola=rubeola, varicela, paperas=parotiditis, viruela, rabia, dengue, ébola, herpes, poliomielitis, sida, COVID-19, resfriado, zika, mononucleosis
parasitosis: malaria, enfermedad de Chagas=mal de Chagas, toxoplasmosis, leishmaniasis, amebiasis, teniasis, giardiasis, sarna, esquistosomiasis
infección de transmisión sexual=ITS=enfermedad de transmisión sexual=ETS: sífilis, gonorrea, clamidia=clamidiasis, herpes genital, tricomoniasis, sida
hepatitis: hepatitis A, hepatitis B, hepatitis C, hepatitis D, hepatitis E
patógeno=agente patógeno=germen: bacteria, virus, hongo, protozoo, helminto, prion
(eslabón de la cadena de infección): agente infeccioso, reservorio, vector, huésped, puerta de entrada, fómite
(vector de enfermedades): mosquito, garrapata, pulga, piojo, vinchuca, mosca tsetsé
(extensión de una enfermedad): brote, epidemia, endemia, pandemia
(indicador epidemiológico): incidencia, prevalencia, mortalidad, morbilidad, letalidad, supervivencia
(propiedad de una prueba diagnóstica): sensibilidad, especificidad, valor predictivo positivo, valor predictivo negativo
(diseño de estudio clínico): ensayo clínico, estudio de cohortes, estudio de casos y controles, estudio transversal, metaanálisis
prevención: prevención primaria, prevención secundaria, prevención terciaria
factor de riesgo: tabaquismo, obesidad, sedentarismo, hipertensión, alcoholismo, estrés, hipercolesterolemia, edad, antecedentes familiares
enfermedad cardiovascular: infarto de miocardio=ataque cardíaco=infarto agudo de miocardio, angina de pecho, insuficiencia cardíaca=insuficiencia cardiaca, arritmia, aterosclerosis=ateroesclerosis, hipertensión=hipertensión arterial=HTA, ictus=accidente cerebrovascular=ACV, aneurisma, trombosis, varices=várices
arritmia: taquicardia, bradicardia, fibrilación auricular, fibrilación ventricular, extrasístole
enfermedad respiratoria: asma, bronquitis, neumonía=pulmonía, enfisema, fibrosis pulmonar, sinusitis, faringitis, neumotórax, bronquiolitis
enfermedad digestiva: gastritis, úlcera péptica, apendicitis, cirrosis, hepatitis, pancreatitis, celiaquía=enfermedad celíaca, enfermedad de Crohn, colitis ulcerosa, gastroenteritis, peritonitis
enfermedad neurológica: enfermedad de Alzheimer=alzhéimer=Alzheimer, enfermedad de Parkinson=párkinson=Parkinson, epilepsia, esclerosis múltiple, esclerosis lateral amiotrófica=ELA, migraña=jaqueca, meningitis, encefalitis, enfermedad de Huntington
enfermedad endocrina: diabetes=diabetes mellitus, hipotiroidismo, hipertiroidismo, síndrome de Cushing, enfermedad de Addison, acromegalia, bocio, gigantismo, enanismo
diabetes: diabetes tipo 1=diabetes mellitus tipo 1, diabetes tipo 2=diabetes mellitus tipo 2, diabetes gestacional
(complicación de la diabetes): retinopatía, nefropatía, neuropatía, cetoacidosis, pie diabético, hipoglucemia
enfermedad autoinmune: lupus=lupus eritematoso sistémico, artritis reumatoide, esclerosis múltiple, psoriasis, miastenia gravis, tiroiditis de Hashimoto, vitíligo
(enfermedad del aparato locomotor): osteoporosis, artrosis=osteoartritis, artritis reumatoide, gota, escoliosis, lumbalgia, hernia discal, fibromialgia, distrofia muscular
(enfermedad de la sangre): anemia, leucemia, hemofilia, trombocitopenia, policitemia, leucopenia
anemia: anemia ferropénica, anemia perniciosa, anemia falciforme, anemia aplásica, talasemia
(enfermedad urinaria): cistitis, pielonefritis, glomerulonefritis, insuficiencia renal, cálculo renal=litiasis renal, incontinencia
(enfermedad de la piel): acné, psoriasis, dermatitis=eccema, urticaria, vitíligo, rosácea, alopecia
(trastorno de la visión): miopía, hipermetropía, astigmatismo, presbicia, catarata, glaucoma, daltonismo, estrabismo, conjuntivitis
cáncer: cáncer de pulmón, cáncer de mama, cáncer de próstata, cáncer de colon=cáncer colorrectal, cáncer de piel, cáncer de estómago=cáncer gástrico, cáncer de páncreas, cáncer de cuello uterino=cáncer de cérvix, leucemia, linfoma
tumor=neoplasia: carcinoma, sarcoma, linfoma, melanoma, mieloma, glioma, adenoma, lipoma
(cambio celular patológico): hipertrofia, atrofia, hiperplasia, metaplasia, displasia, necrosis
(proceso patológico): inflamación, isquemia, hemorragia, edema, fibrosis, embolia, metástasis, infección
síntoma: fiebre, tos, cefalea=dolor de cabeza, náusea, vómito, diarrea, fatiga=cansancio=astenia, mareo, disnea=dificultad respiratoria, estreñimiento, prurito=picor, insomnio, convulsión, escalofrío, dolor abdominal
(cambio de color de la piel): ictericia, cianosis, palidez, eritema
(alteración urinaria): poliuria, oliguria, anuria, disuria, hematuria, proteinuria, glucosuria
(alteración respiratoria): apnea, taquipnea, bradipnea, disnea, ortopnea
(desequilibrio del medio interno): acidosis, alcalosis, hiperglucemia, hipoglucemia, hiponatremia, hiperpotasemia, hipocalcemia, hipoxia, deshidratación, hipotermia
(déficit neurológico): afasia, apraxia, agnosia, ataxia, amnesia, parálisis, temblor
lesión: fractura, esguince, luxación, contusión, quemadura, herida, desgarro, tendinitis
signo vital=constante vital: presión arterial=tensión arterial, frecuencia cardíaca=frecuencia cardiaca=pulso, frecuencia respiratoria, temperatura corporal, saturación de oxígeno
presión arterial: presión sistólica, presión diastólica
(técnica de exploración clínica): anamnesis, inspección, palpación, percusión, auscultación
prueba diagnóstica: radiografía, ecografía=ultrasonografía, tomografía computarizada=TAC=TC, resonancia magnética=RM, electrocardiograma=ECG, electroencefalograma=EEG, biopsia, endoscopia, análisis de sangre, espirometría, punción lumbar, tomografía por emisión de positrones=PET
endoscopia: colonoscopia, gastroscopia, broncoscopia, laparoscopia, artroscopia
tratamiento=terapia: cirugía=intervención quirúrgica, quimioterapia, radioterapia, inmunoterapia, fisioterapia, psicoterapia, diálisis, oxigenoterapia, transfusión, hormonoterapia
cirugía: trasplante, cesárea, amputación, apendicectomía, mastectomía, histerectomía, traqueotomía, angioplastia
(instrumento sanitario): estetoscopio=fonendoscopio, termómetro, tensiómetro=esfigmomanómetro, jeringa=jeringuilla, bisturí, catéter, sonda, desfibrilador, marcapasos, respirador
(medida contra el contagio): vacunación, cuarentena, aislamiento, desinfección, esterilización, lavado de manos
fármaco=medicamento: antibiótico, analgésico, antiinflamatorio, antiviral=antivírico, antifúngico=antimicótico, antihistamínico, anticoagulante, diurético, antidepresivo, ansiolítico, antipsicótico=neuroléptico, anestésico, broncodilatador, antiácido, laxante, inmunosupresor
antibiótico: penicilina, cefalosporina, tetraciclina, macrólido, aminoglucósido, quinolona, sulfamida=sulfonamida, vancomicina, rifampicina
analgésico: paracetamol=acetaminofén, ibuprofeno, aspirina=ácido acetilsalicílico, morfina, codeína, naproxeno, diclofenaco, fentanilo, tramadol, metamizol
(fármaco de uso crónico): metformina, insulina, omeprazol, warfarina, heparina, estatina, enalapril, digoxina, salbutamol, levodopa, furosemida
(fase farmacocinética): liberación, absorción, distribución, metabolismo=biotransformación, excreción=eliminación
(rama de la farmacología): farmacocinética, farmacodinámica=farmacodinamia, toxicología, farmacovigilancia, farmacognosia
(dato de un prospecto): indicación, contraindicación, dosis=posología, efecto adverso=efecto secundario=reacción adversa, interacción, excipiente, principio activo
(ligando según su efecto): agonista, antagonista, agonista inverso, modulador
vía de administración: vía oral, vía intravenosa=vía endovenosa, vía intramuscular, vía subcutánea, vía tópica, vía rectal, vía sublingual, vía inhalatoria
forma farmacéutica: comprimido=tableta, cápsula, jarabe, pomada=ungüento, supositorio, parche, colirio, inyectable
droga: alcohol, tabaco, cocaína, heroína, cannabis=marihuana, anfetamina, LSD, éxtasis=MDMA, cafeína
(droga según su efecto): estimulante, depresor, alucinógeno
(fenómeno del consumo de drogas): tolerancia, dependencia=adicción, síndrome de abstinencia, sobredosis
método anticonceptivo=anticonceptivo: preservativo=condón, píldora anticonceptiva, DIU=dispositivo intrauterino, diafragma, vasectomía, ligadura de trompas, espermicida, implante subdérmico
(etapa de la maternidad): concepción, embarazo=gestación, parto, puerperio=posparto, lactancia
(fase del parto): dilatación, expulsión=expulsivo, alumbramiento
nutriente: carbohidrato=hidrato de carbono=glúcido, proteína, grasa=lípido, vitamina, mineral=sal mineral, agua, fibra
vitamina: vitamina A=retinol, vitamina B1=tiamina, vitamina B2=riboflavina, vitamina B3=niacina, vitamina B6=piridoxina, ácido fólico=folato=vitamina B9, vitamina B12=cobalamina, vitamina C=ácido ascórbico, vitamina D=calciferol, vitamina E=tocoferol, vitamina K, biotina
(mineral de la dieta): calcio, hierro, magnesio, potasio, sodio, fósforo, zinc=cinc, yodo, selenio, flúor
grasa: grasa saturada, grasa monoinsaturada, grasa poliinsaturada, grasa trans
lipoproteína: HDL, LDL, VLDL, quilomicrón
enfermedad carencial: escorbuto, raquitismo, beriberi, pelagra, kwashiorkor, marasmo, bocio
(trastorno de la nutrición): obesidad, desnutrición, anorexia=anorexia nerviosa, bulimia=bulimia nerviosa, trastorno por atracón
alimento: cereal, legumbre, fruta, verdura=hortaliza, carne, pescado, huevo, lácteo, fruto seco, marisco
lácteo: leche, queso, yogur, mantequilla, nata
(método de conservación de alimentos): refrigeración, congelación, pasteurización, salazón, ahumado, deshidratación, liofilización, enlatado
capacidad física: fuerza, resistencia, velocidad, flexibilidad, coordinación, equilibrio
(etapa del proceso de enfermería): valoración, diagnóstico, planificación, ejecución, evaluación
(posición del paciente): decúbito supino, decúbito prono, decúbito lateral, posición de Fowler, posición de Trendelenburg
(principio de la bioética): autonomía, beneficencia, no maleficencia, justicia
(nivel asistencial): atención primaria, atención especializada, urgencias, cuidados intensivos, cuidados paliativos
vacuna: vacuna atenuada, vacuna inactivada, toxoide, vacuna de subunidades, vacuna de ARN
(paciente según su edad): recién nacido=neonato, lactante, niño, adolescente, adulto, anciano=adulto mayor
(enfermedad según su origen): enfermedad congénita, enfermedad adquirida, enfermedad profesional, enfermedad iatrogénica, enfermedad idiopática
(vía de transmisión): transmisión aérea, transmisión sexual, transmisión vertical, transmisión fecal-oral, transmisión vectorial, transmisión sanguínea
(propiedad de un patógeno): virulencia, infectividad, transmisibilidad, inmunogenicidad, resistencia
micosis: candidiasis, tiña=dermatofitosis, aspergilosis, histoplasmosis, criptococosis
(signo de la inflamación): rubor=enrojecimiento, calor, tumefacción=hinchazón, dolor
shock=choque circulatorio: shock hipovolémico=choque hipovolémico, shock séptico=choque séptico, shock cardiogénico=choque cardiogénico, shock anafiláctico=choque anafiláctico, shock neurogénico
ictus: ictus isquémico, ictus hemorrágico
(inflamación cardiovascular): endocarditis, miocarditis, pericarditis, vasculitis, flebitis
(inflamación de las vías altas): rinitis, sinusitis, faringitis, amigdalitis, laringitis, otitis
demencia: enfermedad de Alzheimer, demencia vascular, demencia frontotemporal, demencia con cuerpos de Lewy
cefalea: migraña, cefalea tensional, cefalea en racimos
parálisis: hemiplejía=hemiplejia, paraplejía=paraplejia, tetraplejía=tetraplejia=cuadriplejía, monoplejía
(alteración de la conciencia): somnolencia, obnubilación, estupor, coma, síncope=desmayo, delirium
(lesión de la piel): mácula, pápula, vesícula, pústula, ampolla, nódulo, úlcera, costra, petequia
quemadura: quemadura de primer grado, quemadura de segundo grado, quemadura de tercer grado
herida: herida incisa, herida punzante, herida contusa, abrasión, laceración
fractura: fractura abierta, fractura cerrada
hemorragia: epistaxis, hemoptisis, hematemesis, melena, hematuria, metrorragia
dolor: dolor agudo, dolor crónico, dolor neuropático, dolor visceral, dolor referido
(síntoma digestivo): disfagia, pirosis=acidez, dispepsia, flatulencia, regurgitación, inapetencia
(síntoma de la diabetes): poliuria, polidipsia, polifagia, pérdida de peso, visión borrosa
(trastorno ginecológico): endometriosis, amenorrea, dismenorrea, mioma, síndrome de ovario poliquístico, infertilidad=esterilidad
(complicación del embarazo): aborto espontáneo, preeclampsia, embarazo ectópico, placenta previa, parto prematuro, diabetes gestacional
reproducción asistida: inseminación artificial, fecundación in vitro=FIV, inyección intracitoplasmática=ICSI, donación de óvulos
(enfermedad bucal): caries, gingivitis, periodontitis, halitosis, bruxismo
(tumor según su conducta): tumor benigno, tumor maligno
carcinógeno=cancerígeno: tabaco, amianto=asbesto, radiación ionizante, benceno, radón, arsénico, aflatoxina
leucemia: leucemia linfoblástica aguda, leucemia mieloide aguda, leucemia linfocítica crónica, leucemia mieloide crónica
trasplante=injerto: autotrasplante=autoinjerto, isotrasplante, alotrasplante=aloinjerto, xenotrasplante=xenoinjerto
diálisis: hemodiálisis, diálisis peritoneal
anestesia: anestesia general, anestesia local, anestesia epidural, anestesia raquídea
(período quirúrgico): preoperatorio, intraoperatorio, posoperatorio=postoperatorio
(prueba de laboratorio): hemograma, hemocultivo, urocultivo, serología, gasometría, citología, antibiograma
(parámetro sanguíneo): glucemia, hematocrito, hemoglobina, colesterol, creatinina, bilirrubina, transaminasa, ferritina, urea
(resultado de una prueba): verdadero positivo, falso positivo, verdadero negativo, falso negativo
antihipertensivo: betabloqueante=betabloqueador, IECA, antagonista del calcio=calcioantagonista, diurético, ARA II
psicofármaco: antidepresivo, ansiolítico, antipsicótico, hipnótico, estabilizador del ánimo, psicoestimulante
(psicofármaco concreto): diazepam, fluoxetina, sertralina, haloperidol, litio, risperidona, lorazepam, metilfenidato, clozapina
opioide: morfina, heroína, codeína, fentanilo, metadona, oxicodona
(parámetro farmacológico): biodisponibilidad, vida media=semivida, aclaramiento, volumen de distribución, índice terapéutico, afinidad
(agente antimicrobiano): antiséptico, desinfectante, antibiótico, conservante
antiséptico: alcohol, clorhexidina, povidona yodada, agua oxigenada=peróxido de hidrógeno
(maniobra de primeros auxilios): reanimación cardiopulmonar=RCP, maniobra de Heimlich, posición lateral de seguridad, torniquete, inmovilización, vendaje
(equipo de protección): guante, mascarilla=cubrebocas=barbijo, bata, gafas, casco
riesgo laboral: riesgo físico, riesgo químico, riesgo biológico, riesgo ergonómico, riesgo psicosocial
(dimensión de la salud): salud física, salud mental, salud social
(hábito saludable): dieta equilibrada, ejercicio físico=actividad física, higiene, descanso, hidratación
dieta: dieta mediterránea, dieta vegetariana, dieta cetogénica, dieta hipocalórica, dieta blanda
(nutriente según su cantidad): macronutriente, micronutriente
(vitamina según su solubilidad): vitamina hidrosoluble, vitamina liposoluble
(categoría de peso): bajo peso, normopeso=peso normal, sobrepeso, obesidad
(comida del día): desayuno, almuerzo, merienda, cena
aditivo alimentario: conservante, colorante, edulcorante, antioxidante, emulsionante, espesante
alérgeno: polen, ácaro, moho, látex, cacahuete=maní, marisco
medicina alternativa: homeopatía, acupuntura, quiropráctica, fitoterapia, naturopatía, osteopatía
(humor de la medicina antigua): sangre, flema, bilis amarilla, bilis negra
(centro sanitario): hospital, centro de salud=ambulatorio, farmacia, laboratorio, residencia geriátrica
discapacidad: discapacidad física=discapacidad motriz, discapacidad visual, discapacidad auditiva, discapacidad intelectual
(cuestión bioética): eutanasia, aborto, clonación, gestación subrogada, eugenesia, experimentación animal
enfermedad=patología=afección=dolencia: cáncer, diabetes, tuberculosis, malaria=paludismo, sida, gripe, asma, cólera, peste, viruela, sarampión, hepatitis, epilepsia, alzhéimer=enfermedad de Alzheimer, párkinson=enfermedad de Parkinson, cirrosis, artrosis, esquizofrenia, dengue, cardiopatía
(signo o síntoma): fiebre, tos, dolor, fatiga, náusea, vómito, diarrea, mareo, temblor, convulsión, edema, disnea, sangrado, parálisis, insomnio, pérdida de peso
(acto médico): diagnóstico, cribado, vacunación, anestesia, trasplante, transfusión, prescripción, hospitalización, rehabilitación, biopsia, autopsia, diálisis
(alteración patológica): infección, inflamación, hemorragia, necrosis, isquemia, intoxicación, alergia, tumor, fibrosis, deshidratación, traumatismo
(factor dañino para la salud): tabaquismo, consumo de alcohol, sedentarismo, obesidad, estrés, contaminación, desnutrición, hipertensión, falta de sueño
(técnica de exploración): radiografía, ecografía, resonancia magnética, tomografía computarizada=TAC, tomografía por emisión de positrones=PET, electroencefalograma=EEG, gammagrafía, endoscopia, electrocardiograma, análisis de sangre
alimento=comida: pan, carne, pescado, huevo, queso, arroz, pasta, verdura, fruta, mantequilla, aceite, azúcar, miel, chocolate, sándwich
bebida: agua, leche, té, café, zumo=jugo, refresco, mate, bebida alcohólica
bebida alcohólica: vino, cerveza, sidra, whisky, ron, vodka, tequila, pisco
(componente de los alimentos): proteína, carbohidrato, grasa, vitamina, fibra, mineral, agua
sustancia psicoactiva: alcohol, nicotina, cafeína, cannabis=marihuana, cocaína, heroína, morfina, anfetamina, LSD, éxtasis
fármaco=medicamento: antibiótico, antiviral, analgésico, anticoagulante, antidepresivo, diurético, corticoide, antihistamínico, anestésico
(grupo de riesgo): lactante, adolescente, embarazada, anciano, fumador, deportista, personal sanitario
(desenlace de una enfermedad): curación, remisión, recaída, secuela, muerte=fallecimiento
(característica de un fármaco): dosis, eficacia, toxicidad, vida media, biodisponibilidad, indicación, contraindicación, efecto secundario
(estado causado por una sustancia): embriaguez, euforia, somnolencia, dependencia, tolerancia, abstinencia, alucinación
(medida de salud pública): vacunación, cuarentena, cribado, saneamiento, desinfección, educación sanitaria, vigilancia epidemiológica
(categoría de enfermedades): enfermedad infecciosa, enfermedad cardiovascular, cáncer, enfermedad mental, enfermedad autoinmune, enfermedad neurodegenerativa, enfermedad metabólica
enfermedad cardiovascular: cardiopatía, ictus, hipertensión
(medio terapéutico): cirugía, quimioterapia, radioterapia, inmunoterapia, fisioterapia, psicoterapia, dieta, diálisis, oxigenoterapia
lesión: fractura, quemadura, esguince, luxación, herida, hematoma, úlcera, absceso, quiste
(urgencia médica): infarto, ictus, embolia pulmonar, sepsis, ahogamiento, intoxicación, hemorragia, anafilaxia, electrocución
(fuente de contagio): agua, alimento, aire, sangre, saliva, heces, suelo, mosquito, roedor, jeringa
(persona en la asistencia): paciente=enfermo, médico, enfermero, farmacéutico, matrona, cuidador, donante, psicólogo
(sustancia tóxica): plomo, mercurio, amianto=asbesto, arsénico, monóxido de carbono, benceno, dioxina, radón, cianuro
(medida de una enfermedad): incidencia, prevalencia, mortalidad, letalidad, supervivencia, transmisibilidad, período de incubación
(disciplina biomédica): anatomía, fisiología, farmacología, epidemiología, inmunología, genética, microbiología, toxicología, histología, neurociencia
(paso de la elaboración de un alimento): cosecha, molienda, fermentación, destilación, cocción, maduración, pasteurización, envasado, refinado
(elemento de un ensayo clínico): placebo, aleatorización, doble ciego, grupo control, consentimiento informado
`;
