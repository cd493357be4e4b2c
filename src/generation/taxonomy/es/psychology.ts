import type { SubjectTaxonomy } from '../Taxonomy';

export const PSYCHOLOGY: SubjectTaxonomy = `
corriente psicológica=escuela psicológica: conductismo=behaviorismo, psicoanálisis, cognitivismo=psicología cognitiva, psicología humanista, Gestalt=psicología de la Gestalt, estructuralismo, funcionalismo, constructivismo
(rama de la psicología): psicología clínica, psicología social, psicología educativa=psicología de la educación, psicología del desarrollo=psicología evolutiva, psicología organizacional=psicología del trabajo, neuropsicología, psicología forense, psicometría, psicología experimental
proceso psicológico: percepción, atención, memoria, aprendizaje, pensamiento, lenguaje, motivación, emoción, sensación, imaginación
(dimensión del comportamiento): cognición, afecto, conducta=comportamiento, volición
memoria: memoria sensorial, memoria a corto plazo=memoria de corto plazo, memoria a largo plazo=memoria de largo plazo
memoria a largo plazo: memoria episódica, memoria semántica, memoria procedimental
(memoria según la conciencia): memoria explícita=memoria declarativa, memoria implícita=memoria no declarativa
memoria sensorial: memoria icónica, memoria ecoica, memoria háptica
(componente de la memoria de trabajo): bucle fonológico, agenda visoespacial, ejecutivo central, búfer episódico
(fase de la memoria): codificación, almacenamiento, consolidación, recuperación=evocación, olvido
amnesia: amnesia anterógrada, amnesia retrógrada, amnesia infantil, amnesia disociativa
atención: atención selectiva, atención dividida, atención sostenida, atención alternante
(ley de la Gestalt): proximidad, semejanza, cierre, continuidad, figura-fondo, pregnancia
umbral: umbral absoluto, umbral diferencial
(alteración de la percepción y el juicio): ilusión, alucinación, delirio, sinestesia, obsesión
(estado de conciencia): vigilia, sueño, hipnosis, meditación, coma
(fase del sueño): sueño REM=sueño paradójico=sueño MOR, sueño ligero, sueño profundo=sueño de ondas lentas
trastorno del sueño: insomnio, narcolepsia, sonambulismo, apnea del sueño, terror nocturno, hipersomnia
aprendizaje: condicionamiento clásico=condicionamiento pavloviano, condicionamiento operante=condicionamiento instrumental, aprendizaje vicario=aprendizaje por observación=aprendizaje observacional, habituación, sensibilización, impronta, aprendizaje latente
(aprendizaje escolar): aprendizaje significativo, aprendizaje memorístico=aprendizaje mecánico, aprendizaje por descubrimiento, aprendizaje cooperativo=aprendizaje colaborativo, aprendizaje basado en problemas, aprendizaje basado en proyectos
(elemento del condicionamiento clásico): estímulo incondicionado, estímulo condicionado, estímulo neutro, respuesta incondicionada, respuesta condicionada
(fenómeno del condicionamiento): adquisición, extinción, generalización, discriminación, recuperación espontánea, moldeamiento
(consecuencia de la conducta): refuerzo positivo=reforzamiento positivo, refuerzo negativo=reforzamiento negativo, castigo positivo, castigo negativo
refuerzo=reforzamiento: refuerzo positivo, refuerzo negativo
(programa de refuerzo): razón fija, razón variable, intervalo fijo, intervalo variable
emoción: alegría, tristeza, miedo=temor, ira=enojo=enfado, asco, sorpresa, vergüenza, culpa, orgullo, envidia, celos, amor
(estado afectivo): emoción, sentimiento, estado de ánimo, pasión
motivación: motivación intrínseca, motivación extrínseca
(nivel de la pirámide de Maslow): necesidades fisiológicas, seguridad, afiliación=pertenencia, reconocimiento=estima, autorrealización
(fase del estrés): alarma, resistencia, agotamiento
(etapa del duelo): negación, ira, negociación, depresión, aceptación
inteligencia: inteligencia lingüística, inteligencia lógico-matemática, inteligencia espacial, inteligencia musical, inteligencia corporal=inteligencia cinestésica, inteligencia interpersonal, inteligencia intrapersonal, inteligencia naturalista
(factor de la inteligencia): inteligencia fluida, inteligencia cristalizada, inteligencia emocional, inteligencia práctica
pensamiento: pensamiento convergente, pensamiento divergente=pensamiento lateral, pensamiento crítico, pensamiento abstracto, pensamiento mágico
sesgo cognitivo: sesgo de confirmación, efecto halo, anclaje, sesgo retrospectivo, error fundamental de atribución, heurístico de disponibilidad, efecto Dunning-Kruger
(instancia psíquica): ello, yo, superyó
(nivel de la mente): consciente, preconsciente, inconsciente
(etapa psicosexual): fase oral=etapa oral, fase anal=etapa anal, fase fálica=etapa fálica, latencia=período de latencia, fase genital=etapa genital
mecanismo de defensa: represión, proyección, negación, racionalización, sublimación, regresión, desplazamiento, formación reactiva, identificación
(pulsión freudiana): pulsión de vida=Eros, pulsión de muerte=Tánatos
(estructura clínica): neurosis, psicosis, perversión
rasgo de personalidad: extraversión=extroversión, introversión, neuroticismo, amabilidad, responsabilidad, apertura a la experiencia, psicoticismo
(componente de la individualidad): temperamento, carácter, inteligencia, aptitud, actitud
(concepto sobre uno mismo): autoestima, autoconcepto, autoeficacia, autocontrol, autoconocimiento
(habilidad socioemocional): empatía, asertividad, resiliencia, autorregulación, escucha activa
(etapa de la vida): infancia=niñez, adolescencia, juventud, adultez=edad adulta, vejez=senectud=tercera edad
desarrollo humano: desarrollo cognitivo, desarrollo motor=desarrollo psicomotor, desarrollo afectivo=desarrollo emocional, desarrollo social, desarrollo moral, desarrollo físico
(estadio de Piaget): etapa sensoriomotora=estadio sensoriomotor=etapa sensoriomotriz, etapa preoperacional=estadio preoperatorio=etapa preoperatoria, operaciones concretas, operaciones formales
(mecanismo piagetiano): asimilación, acomodación, equilibración, maduración
(rasgo del pensamiento infantil): egocentrismo, animismo, centración, conservación, permanencia del objeto, reversibilidad
(nivel moral de Kohlberg): nivel preconvencional, nivel convencional, nivel posconvencional=nivel postconvencional
apego: apego seguro, apego evitativo, apego ambivalente=apego ansioso, apego desorganizado
(estilo de crianza o liderazgo): estilo autoritario, estilo democrático, estilo permisivo, estilo negligente
(sistema del modelo ecológico): microsistema, mesosistema, exosistema, macrosistema, cronosistema
trastorno mental: depresión=trastorno depresivo, esquizofrenia, trastorno bipolar, trastorno de ansiedad, trastorno obsesivo-compulsivo=TOC=trastorno obsesivo compulsivo, trastorno de estrés postraumático=TEPT, demencia, trastorno de la personalidad, anorexia, bulimia
trastorno de ansiedad: trastorno de pánico, agorafobia, fobia social=ansiedad social, fobia específica, ansiedad generalizada
trastorno de la personalidad: trastorno límite, trastorno antisocial, trastorno narcisista, trastorno paranoide, trastorno esquizoide, trastorno histriónico
trastorno del neurodesarrollo: autismo=trastorno del espectro autista=TEA, TDAH=trastorno por déficit de atención e hiperactividad, dislexia, discalculia, disgrafía, discapacidad intelectual, síndrome de Tourette
psicoterapia: terapia cognitivo-conductual=terapia cognitivo conductual=TCC, terapia psicodinámica, terapia sistémica=terapia familiar, terapia Gestalt, terapia centrada en el cliente, logoterapia, psicodrama
(técnica terapéutica): asociación libre, desensibilización sistemática, reestructuración cognitiva, exposición, relajación, economía de fichas, modelado
(fenómeno de influencia social): conformidad=conformismo, obediencia, persuasión, facilitación social, polarización grupal, pensamiento grupal, efecto espectador, desindividuación
(componente del rechazo a un grupo): estereotipo, prejuicio, discriminación, estigma
(conducta social): altruismo, agresión, cooperación, competición, sumisión
(técnica de recogida de datos): observación, entrevista, encuesta, experimento, test, estudio de caso, grupo focal=grupo de discusión, análisis de contenido
(enfoque de investigación): investigación cuantitativa, investigación cualitativa, investigación mixta
(alcance de la investigación): investigación exploratoria, investigación descriptiva, investigación correlacional, investigación explicativa
(diseño temporal): estudio longitudinal, estudio transversal
variable: variable independiente, variable dependiente, variable extraña=variable de confusión, variable de control
(grupo de un experimento): grupo experimental, grupo de control=grupo control
(paso del método científico): observación, hipótesis, experimentación, análisis, conclusión
(cualidad de un test): validez, fiabilidad=confiabilidad, objetividad, estandarización
(parte de un informe científico): resumen, introducción, marco teórico, metodología, resultados, discusión, bibliografía
(nivel educativo): educación infantil=educación preescolar=educación inicial, educación primaria, educación secundaria, bachillerato, formación profesional, educación superior
(modalidad educativa): educación formal, educación no formal, educación informal
evaluación: evaluación diagnóstica=evaluación inicial, evaluación formativa, evaluación sumativa
(evaluación según el agente): autoevaluación, coevaluación, heteroevaluación
(elemento del currículo): objetivo, contenido, competencia, metodología, criterio de evaluación
(corriente pedagógica): escuela tradicional, Escuela Nueva=escuela activa, método Montessori, pedagogía Waldorf, pedagogía crítica
(miembro de la comunidad educativa): alumno=estudiante, docente=profesor=maestro, director, orientador, familia
(factor del desarrollo): herencia, ambiente, maduración, experiencia
función ejecutiva: inhibición=control inhibitorio, flexibilidad cognitiva, planificación, memoria de trabajo=memoria operativa, toma de decisiones
procesamiento: procesamiento ascendente, procesamiento descendente
(efecto de la memoria): efecto de primacía, efecto de recencia, priming=facilitación, interferencia
interferencia: interferencia proactiva, interferencia retroactiva
(prueba de memoria): recuerdo libre, recuerdo con claves, reconocimiento, reaprendizaje
(técnica de estudio): subrayado, resumen, esquema, mapa conceptual, repaso, regla mnemotécnica
(estrategia de resolución de problemas): ensayo y error, algoritmo, heurístico=heurística, insight, análisis medios-fines
constancia perceptiva: constancia de tamaño, constancia de forma, constancia de color, constancia de brillo
(clave de profundidad): disparidad binocular, convergencia, perspectiva lineal, interposición, gradiente de textura, paralaje de movimiento
(sentido corporal): propiocepción, interocepción, nocicepción, termocepción, sentido vestibular
onda cerebral: onda alfa, onda beta, onda theta, onda delta, onda gamma
(etapa del lenguaje infantil): arrullo, balbuceo, holofrase, habla telegráfica
(reflejo del recién nacido): reflejo de succión, reflejo de Moro, reflejo de prensión, reflejo de Babinski, reflejo de búsqueda
motricidad: motricidad fina, motricidad gruesa
juego: juego simbólico, juego de reglas, juego funcional, juego de construcción
(logro psicosocial de Erikson): confianza, autonomía, iniciativa, laboriosidad, identidad, intimidad, generatividad, integridad
(concepto sociocultural del aprendizaje): zona de desarrollo próximo, andamiaje, mediación, interiorización=internalización, habla privada
(teoría de la emoción): teoría de James-Lange, teoría de Cannon-Bard, teoría de Schachter-Singer, teoría de la valoración cognitiva
(motivo social): logro, afiliación, poder
(fuerza motivadora): instinto, impulso=pulsión, incentivo, necesidad, expectativa
estrés: eustrés, distrés
afrontamiento: afrontamiento centrado en el problema, afrontamiento centrado en la emoción, evitación
locus de control: locus de control interno, locus de control externo
atribución: atribución interna=atribución disposicional, atribución externa=atribución situacional
(componente de la actitud): componente cognitivo, componente afectivo, componente conductual
(componente del amor): intimidad, pasión, compromiso
(estilo de comunicación): estilo asertivo, estilo pasivo, estilo agresivo
(fenómeno psicológico): disonancia cognitiva, indefensión aprendida, efecto placebo, efecto Pigmalión, efecto Hawthorne, efecto Stroop
(experimento psicológico): experimento de Milgram, experimento de Asch, experimento de la cárcel de Stanford, experimento del muñeco Bobo, pequeño Albert, caja de Skinner, situación extraña
temperamento: temperamento sanguíneo, temperamento colérico, temperamento melancólico, temperamento flemático
(biotipo): pícnico, leptosómico, atlético, displásico
arquetipo: sombra, ánima, ánimus, persona, sí-mismo
(concepto del psicoanálisis): transferencia, contratransferencia, resistencia, catarsis, fijación, libido, complejo de Edipo, acto fallido, narcisismo
(mecanismo del sueño freudiano): condensación, desplazamiento, simbolización, elaboración secundaria
(principio freudiano): principio del placer=principio de placer, principio de realidad
(actitud del terapeuta): empatía, congruencia=autenticidad, aceptación incondicional
test psicológico: test de Rorschach, MMPI, WAIS, WISC, Stanford-Binet, TAT=test de apercepción temática, 16PF, test de Raven
(clasificación diagnóstica): DSM, CIE
(síntoma psicopatológico): anhedonia, apatía, abulia, manía, compulsión, despersonalización, catatonia, ansiedad=angustia, irritabilidad, impulsividad
(síntoma de la esquizofrenia): síntoma positivo, síntoma negativo, síntoma cognitivo
(trastorno del ánimo): depresión mayor, distimia, trastorno bipolar, ciclotimia
(distorsión cognitiva): sobregeneralización, pensamiento dicotómico, catastrofismo, personalización, abstracción selectiva, inferencia arbitraria
afasia: afasia de Broca, afasia de Wernicke, afasia de conducción, afasia global
(trastorno del habla): dislalia, tartamudez=disfemia, disartria, disfonía, mutismo
validez: validez de contenido, validez de constructo, validez de criterio, validez interna, validez externa
(diseño de investigación): diseño experimental, diseño cuasiexperimental, diseño preexperimental, diseño no experimental
entrevista: entrevista estructurada, entrevista semiestructurada, entrevista abierta=entrevista no estructurada
(método cualitativo): etnografía, teoría fundamentada, investigación-acción, historia de vida, fenomenología
(norma ética de la investigación): consentimiento informado, confidencialidad, anonimato, participación voluntaria
(nivel de la taxonomía de Bloom): conocimiento, comprensión, aplicación, análisis, síntesis, evaluación
(contenido educativo): contenido conceptual, contenido procedimental, contenido actitudinal
(pilar de la educación): aprender a conocer, aprender a hacer, aprender a convivir=aprender a vivir juntos, aprender a ser
(modalidad de enseñanza): educación presencial, educación a distancia, educación semipresencial
(instrumento de evaluación): examen, rúbrica, portafolio, lista de cotejo, diario de clase
(problema educativo): fracaso escolar, abandono escolar=deserción escolar, absentismo=ausentismo, acoso escolar, analfabetismo
ley educativa: Ley Moyano, LGE=Ley General de Educación, LODE, LOGSE, LOE, LOMCE, LOMLOE
(título académico): grado=licenciatura, máster=maestría, doctorado, diplomatura
proceso cognitivo=función cognitiva: percepción, atención, memoria, lenguaje, razonamiento, aprendizaje, toma de decisiones, imaginación, planificación, resolución de problemas, categorización
(estado emocional): miedo, ira=enojo, alegría, tristeza, asco, sorpresa, vergüenza, culpa, celos, orgullo, amor, odio, aburrimiento, esperanza, frustración
(característica individual): inteligencia, creatividad, agresividad, empatía, impulsividad, autoestima, curiosidad, timidez, ambición, optimismo, perseverancia, liderazgo
(trastorno psíquico): depresión, esquizofrenia, autismo, trastorno bipolar, trastorno de ansiedad, anorexia, adicción, demencia, dislexia, insomnio, TDAH
(método de investigación): observación, experimento, cuestionario, entrevista, test, estudio de caso, simulación, metaanálisis, neuroimagen, introspección
(elemento de una investigación): hipótesis, protocolo, muestra, variable, resultado, conclusión, teoría, sesgo
(contenido mental): creencia=convicción, deseo, recuerdo, emoción, intención, sensación, sueño, imagen mental, actitud
(conducta hacia otros): cooperación, competición, agresión, imitación, obediencia, altruismo, persuasión, evitación, conformidad
(medio educativo): recompensa=premio, castigo, repetición, explicación, ejemplo, juego, evaluación, tutoría
(factor de la conducta): herencia, educación, cultura, edad, sexo, personalidad, motivación, estrés, fatiga
(ciencia de la mente): psicología, neurociencia, lingüística, inteligencia artificial, filosofía, antropología, psiquiatría, cibernética
(actividad escolar): lectura, escritura, cálculo, memorización, expresión oral, dibujo
(ámbito del desarrollo): motricidad, lenguaje, cognición, afectividad, socialización, moralidad, sexualidad
(medida en psicología): tiempo de reacción, tasa de error, cociente intelectual=CI, conductancia de la piel, movimiento ocular, frecuencia cardíaca
(fenómeno de la memoria): codificación, consolidación, recuperación, olvido, priming, interferencia
(concepto freudiano): inconsciente, represión, pulsión, transferencia, complejo de Edipo, narcisismo, sublimación, superyó
(dificultad psíquica): ansiedad=angustia, alucinación, paranoia, obsesión, apatía, insomnio, irritabilidad, fobia, ideación suicida
(experiencia vital difícil): duelo, divorcio, maltrato, acoso, desempleo, accidente, aislamiento, abandono
(necesidad humana): seguridad, pertenencia, estima, autonomía, autorrealización, sueño, alimento
(modo de pensar): intuición, deducción, analogía, inducción, ensayo y error
(señal social): mirada, sonrisa, gesto, postura, entonación, llanto, risa
(exigencia científica): validez, fiabilidad=confiabilidad, reproducibilidad, objetividad, falsabilidad, representatividad, parsimonia
conciencia=consciencia: autoconciencia
`;
