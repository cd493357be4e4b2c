import type { SubjectTaxonomy } from '../Taxonomy';

export const ANATOMY: SubjectTaxonomy = `
(sistema del cuerpo): aparato digestivo=sistema digestivo, aparato respiratorio=sistema respiratorio, aparato circulatorio=sistema circulatorio=sistema cardiovascular, aparato excretor=sistema excretor=sistema urinario=aparato urinario, aparato reproductor=sistema reproductor, sistema nervioso, sistema endocrino, sistema inmunitario=sistema inmune=sistema inmunológico, sistema linfático, sistema muscular, sistema óseo=sistema esquelético
órgano: corazón, pulmón, hígado, riñón, estómago, cerebro, páncreas, bazo, intestino, piel, vejiga, útero
(región del cuerpo): cabeza, cuello, tórax, abdomen, pelvis, brazo, antebrazo, mano, muslo, pierna, pie, espalda
plano anatómico: plano sagital, plano frontal=plano coronal, plano transversal=plano horizontal
tejido: tejido epitelial=epitelio, tejido conectivo=tejido conjuntivo, tejido muscular, tejido nervioso
tejido conectivo: tejido óseo, tejido cartilaginoso=cartílago, tejido adiposo, sangre
tejido muscular: músculo liso, músculo esquelético, músculo cardíaco=músculo cardiaco
cartílago: cartílago hialino, cartílago elástico, fibrocartílago=cartílago fibroso
(elemento del aparato locomotor): hueso, músculo, tendón, ligamento, articulación, cartílago, menisco
célula: neurona, hepatocito, adipocito, fibroblasto, condrocito, osteocito, miocito=fibra muscular, melanocito, queratinocito, eritrocito
célula ósea: osteoblasto, osteoclasto, osteocito, célula osteoprogenitora
hueso: fémur, tibia, peroné=fíbula, húmero, radio, cúbito=ulna, clavícula, escápula=omóplato, esternón, costilla, vértebra, rótula=patela, coxal, sacro, cóccix=coxis
(hueso de la cabeza): hueso frontal, parietal, hueso temporal, occipital, esfenoides, etmoides, maxilar, mandíbula, vómer
(grupo de huesos de manos y pies): carpo, metacarpo, tarso, metatarso, falange
(parte de un hueso largo): diáfisis, epífisis, metáfisis, periostio, endostio, médula ósea
articulación: rodilla, codo, hombro, cadera, tobillo, muñeca
(articulación según su movilidad): sinartrosis, anfiartrosis, diartrosis=articulación sinovial
(movimiento articular): flexión, extensión, abducción, aducción, rotación, pronación, supinación, circunducción
músculo: bíceps, tríceps, deltoides, trapecio, pectoral, cuádriceps, glúteo, gemelo=gastrocnemio, sóleo, diafragma, masetero, esternocleidomastoideo, dorsal ancho, sartorio
(estructura de la fibra muscular): sarcómero, sarcolema, sarcoplasma, miofibrilla, retículo sarcoplásmico
(capa de la piel): epidermis, dermis, hipodermis=tejido subcutáneo
(anejo cutáneo): pelo, uña, glándula sudorípara, glándula sebácea
(tramo del tubo digestivo): boca=cavidad bucal, faringe, esófago, estómago, intestino delgado, intestino grueso, ano
(porción del intestino): duodeno, yeyuno, íleon, ciego, colon, recto, apéndice
(glándula o anejo digestivo): hígado, páncreas, glándula salival, vesícula biliar
(región del estómago): cardias, fundus, antro, píloro
(secreción digestiva): saliva, jugo gástrico, bilis, jugo pancreático, jugo intestinal
(contenido del tubo digestivo): bolo alimenticio, quimo, quilo, heces
enzima digestiva: amilasa, pepsina, tripsina, lipasa, quimotripsina, lactasa, maltasa, sacarasa
(proceso de la nutrición): ingestión, masticación, deglución, digestión, absorción, defecación=egestión
diente: incisivo, canino=colmillo, premolar, molar
(tejido dental): esmalte, dentina, pulpa, cemento
(vía respiratoria): fosa nasal=cavidad nasal, faringe, laringe, tráquea, bronquio, bronquiolo=bronquíolo, alvéolo=alveolo
(movimiento respiratorio): inspiración=inhalación, espiración=exhalación
(membrana que envuelve órganos): pleura, pericardio, peritoneo, meninge, periostio
cavidad cardíaca: aurícula derecha, aurícula izquierda, ventrículo derecho, ventrículo izquierdo
aurícula=atrio: aurícula derecha, aurícula izquierda
ventrículo: ventrículo derecho, ventrículo izquierdo
válvula cardíaca: válvula mitral=válvula bicúspide, válvula tricúspide, válvula aórtica, válvula pulmonar
(capa del corazón): endocardio, miocardio, epicardio, pericardio
(sistema de conducción cardíaca): nodo sinusal=nódulo sinusal=nodo sinoauricular, nodo auriculoventricular=nódulo auriculoventricular, haz de His, fibra de Purkinje
(fase del ciclo cardíaco): sístole, diástole
vaso sanguíneo: arteria, vena, capilar, arteriola, vénula
arteria: aorta=arteria aorta, arteria pulmonar, carótida=arteria carótida, arteria coronaria, arteria renal, arteria femoral, arteria subclavia, arteria hepática
vena: vena cava, vena pulmonar, vena porta, yugular=vena yugular, vena renal, safena
circulación: circulación mayor=circulación sistémica, circulación menor=circulación pulmonar
(componente de la sangre): glóbulo rojo=eritrocito=hematíe, glóbulo blanco=leucocito, plaqueta=trombocito, plasma
leucocito: neutrófilo, eosinófilo, basófilo, linfocito, monocito, macrófago
linfocito: linfocito B=célula B, linfocito T=célula T, célula NK
(líquido corporal): sangre, linfa, orina, sudor, saliva, líquido cefalorraquídeo, líquido sinovial, líquido amniótico, semen
órgano linfoide: timo, bazo, ganglio linfático, amígdala, médula ósea
inmunoglobulina=anticuerpo: IgG, IgM, IgA, IgE, IgD
(molécula de la respuesta inmune): antígeno, anticuerpo, citocina=citoquina, histamina, complemento, lisozima
inmunidad: inmunidad innata=inmunidad inespecífica, inmunidad adaptativa=inmunidad adquirida=inmunidad específica
(órgano urinario): riñón, uréter, vejiga=vejiga urinaria, uretra
(parte de la nefrona): glomérulo, cápsula de Bowman, túbulo proximal=túbulo contorneado proximal, asa de Henle, túbulo distal=túbulo contorneado distal, túbulo colector
(proceso renal): filtración, reabsorción, secreción, micción
(producto de excreción): urea, ácido úrico, amoníaco=amoniaco, creatinina, bilirrubina
(órgano reproductor femenino): ovario, trompa de Falopio=oviducto, útero=matriz, vagina, vulva
(órgano reproductor masculino): testículo, epidídimo, conducto deferente, vesícula seminal, próstata, pene, escroto
(fase del ciclo menstrual): menstruación, fase folicular, ovulación, fase lútea
(anejo embrionario): placenta, cordón umbilical, amnios, corion, saco vitelino, alantoides
glándula endocrina: hipófisis=glándula pituitaria, tiroides=glándula tiroides, paratiroides, glándula suprarrenal, páncreas, glándula pineal, ovario, testículo, timo, hipotálamo
hormona: insulina, glucagón, adrenalina=epinefrina, cortisol, tiroxina=T4, testosterona, estrógeno, progesterona, oxitocina, prolactina, hormona del crecimiento=somatotropina=GH, vasopresina=hormona antidiurética=ADH, melatonina, aldosterona, calcitonina, parathormona=PTH, hormona luteinizante=LH, hormona foliculoestimulante=FSH, tirotropina=TSH, leptina
sistema nervioso: sistema nervioso central=SNC, sistema nervioso periférico=SNP
(división funcional del sistema nervioso): sistema nervioso simpático=sistema simpático, sistema nervioso parasimpático=sistema parasimpático, sistema nervioso somático, sistema nervioso entérico
sistema nervioso autónomo=sistema nervioso vegetativo: sistema nervioso simpático, sistema nervioso parasimpático, sistema nervioso entérico
(estructura del sistema nervioso central): corteza cerebral=córtex cerebral, cerebelo, bulbo raquídeo, tálamo, hipotálamo, hipocampo, amígdala, cuerpo calloso, mesencéfalo, protuberancia=puente de Varolio, médula espinal, ganglios basales
lóbulo cerebral: lóbulo frontal, lóbulo parietal, lóbulo temporal, lóbulo occipital, ínsula
meninge: duramadre, aracnoides, piamadre
(parte de la neurona): axón, dendrita, soma=cuerpo celular, vaina de mielina, nódulo de Ranvier, botón sináptico
neurona: neurona sensitiva=neurona sensorial=neurona aferente, neurona motora=motoneurona=neurona eferente, interneurona
célula glial=neuroglía=glía: astrocito, oligodendrocito, microglía, célula de Schwann, ependimocito
neurotransmisor: dopamina, serotonina, acetilcolina, noradrenalina=norepinefrina, GABA, glutamato, endorfina
(fase del impulso nervioso): despolarización, repolarización, hiperpolarización, período refractario=periodo refractario
nervio: nervio óptico, nervio vago, nervio trigémino, nervio facial, nervio olfatorio, nervio ciático, nervio auditivo
sentido: vista=visión, oído=audición, olfato, gusto, tacto
receptor sensorial: fotorreceptor, mecanorreceptor, quimiorreceptor, termorreceptor, nociceptor
(parte del ojo): córnea, iris, pupila, cristalino, retina, esclerótica, coroides, humor vítreo, humor acuoso, conjuntiva
fotorreceptor: cono, bastón
(parte del oído): tímpano, martillo, yunque, estribo, cóclea=caracol, trompa de Eustaquio, canal semicircular=conducto semicircular, pabellón auricular
cavidad corporal: cavidad craneal, cavidad torácica, cavidad abdominal, cavidad pélvica, cavidad vertebral
(región del abdomen): epigastrio, hipogastrio, hipocondrio, mesogastrio, flanco, fosa ilíaca
extremidad: extremidad superior=miembro superior, extremidad inferior=miembro inferior
dedo: pulgar, índice, dedo medio, anular, meñique
(epitelio según sus células): epitelio plano=epitelio escamoso, epitelio cúbico, epitelio cilíndrico, epitelio de transición=urotelio
(epitelio según sus capas): epitelio simple, epitelio estratificado, epitelio seudoestratificado=epitelio pseudoestratificado
glándula: glándula endocrina, glándula exocrina, glándula mixta
glándula exocrina: glándula salival, glándula sudorípara, glándula sebácea, glándula mamaria, glándula lagrimal
glándula salival: parótida, glándula submandibular=submaxilar, glándula sublingual
(fibra del tejido conectivo): fibra de colágeno, fibra elástica, fibra reticular
(estrato de la epidermis): estrato basal=estrato germinativo, estrato espinoso, estrato granuloso, estrato lúcido, estrato córneo
(célula de la piel): queratinocito, melanocito, célula de Langerhans, célula de Merkel, fibroblasto
(receptor de la piel): corpúsculo de Meissner, corpúsculo de Pacini, corpúsculo de Ruffini, corpúsculo de Krause, disco de Merkel, terminación nerviosa libre
tejido óseo: hueso compacto=hueso cortical, hueso esponjoso=hueso trabecular
(hueso según su forma): hueso largo, hueso corto, hueso plano, hueso irregular, hueso sesamoideo
(estructura microscópica del hueso): osteona=sistema de Havers, conducto de Havers, conducto de Volkmann, laguna, trabécula, canalículo
osificación: osificación endocondral, osificación intramembranosa
médula ósea: médula roja=médula ósea roja, médula amarilla=médula ósea amarilla
(división del esqueleto): esqueleto axial, esqueleto apendicular
(conjunto óseo): cráneo, columna vertebral, caja torácica, cintura escapular, cintura pélvica
vértebra: vértebra cervical, vértebra torácica=vértebra dorsal, vértebra lumbar, vértebra sacra
(curvatura de la columna): cifosis, lordosis, escoliosis
(parte del coxal): ilion, isquion, pubis
(hueso del carpo o del tarso): escafoides, semilunar, piramidal, pisiforme, trapezoide, ganchoso, astrágalo, calcáneo, cuboides
(accidente óseo): apófisis, cóndilo, tuberosidad, trocánter, fosa, foramen=agujero, cresta
articulación sinovial: enartrosis, tróclea=articulación en bisagra, trocoide, condílea, artrodia, articulación en silla de montar
(músculo según su papel): agonista, antagonista, sinergista, fijador
(envoltura del músculo): epimisio, perimisio, endomisio, fascia
contracción muscular: contracción isométrica, contracción concéntrica, contracción excéntrica
(zona del sarcómero): banda A, banda I, zona H, línea Z=disco Z, línea M
(capa del tubo digestivo): mucosa, submucosa, capa muscular, serosa
(parte de la boca): lengua, diente, paladar, encía, úvula=campanilla, labio
(parte del diente): corona, cuello, raíz
(célula del aparato digestivo): célula parietal, célula principal, célula caliciforme, enterocito, célula de Paneth, célula de Kupffer
colon: colon ascendente, colon transverso, colon descendente, colon sigmoide=colon sigmoideo
hormona digestiva: gastrina, secretina, colecistoquinina=colecistocinina, grelina, somatostatina
(célula de los islotes pancreáticos): célula alfa, célula beta, célula delta
(porción de la faringe): nasofaringe=rinofaringe, orofaringe=bucofaringe, laringofaringe=hipofaringe
(parte de la laringe): epiglotis, glotis, cuerda vocal, cartílago tiroides, cartílago cricoides
(medida pulmonar): volumen corriente, volumen residual, volumen de reserva inspiratoria, volumen de reserva espiratoria, capacidad vital, capacidad pulmonar total
(proceso respiratorio): ventilación, intercambio gaseoso=hematosis, perfusión, transporte de gases
(capa de un vaso): túnica íntima, túnica media, túnica adventicia=túnica externa
(parámetro hemodinámico): gasto cardíaco=gasto cardiaco, volumen sistólico, frecuencia cardíaca, precarga, poscarga, resistencia periférica, retorno venoso
(trazo del electrocardiograma): onda P, complejo QRS, onda T, segmento ST, intervalo PR
(cambio de calibre): vasoconstricción, vasodilatación, broncoconstricción, broncodilatación
(proteína de la coagulación): fibrinógeno, fibrina, protrombina, trombina, plasmina, tromboplastina
(proceso de la sangre): hematopoyesis, coagulación, fibrinólisis, hemólisis, aglutinación, diapédesis
linfocito T: linfocito T colaborador=linfocito T CD4, linfocito T citotóxico=linfocito T CD8, linfocito T regulador, linfocito T de memoria
(célula inmunitaria): macrófago, célula dendrítica, mastocito, célula plasmática, neutrófilo, linfocito T
inmunidad adaptativa: inmunidad humoral, inmunidad celular
(inmunidad según su origen): inmunidad activa, inmunidad pasiva
(alteración inmunitaria): alergia=hipersensibilidad, autoinmunidad, inmunodeficiencia, rechazo
(parte del riñón): corteza renal, médula renal, pelvis renal, cáliz renal, hilio, cápsula renal
(regulador del equilibrio hídrico): renina, angiotensina, aldosterona, vasopresina, péptido natriurético
(compartimento líquido): líquido intracelular, líquido intersticial, plasma
retroalimentación: retroalimentación negativa, retroalimentación positiva
(lóbulo de la hipófisis): adenohipófisis=hipófisis anterior, neurohipófisis=hipófisis posterior
hormona esteroidea: glucocorticoide, mineralocorticoide, andrógeno, estrógeno, progestágeno
(capa del útero): endometrio, miometrio, perimetrio
(parte del espermatozoide): cabeza, acrosoma, pieza intermedia, cola
(célula de las gónadas): célula de Sertoli, célula de Leydig, célula de la granulosa, célula de la teca
(hito de la vida reproductiva): pubertad, menarquia=menarca, embarazo, menopausia, andropausia
(vesícula encefálica): telencéfalo, diencéfalo, mesencéfalo, metencéfalo, mielencéfalo
(gran parte del encéfalo): cerebro, cerebelo, tronco encefálico=tronco del encéfalo=tallo cerebral, diencéfalo
(sustancia del sistema nervioso): sustancia gris=materia gris, sustancia blanca=materia blanca
hemisferio cerebral: hemisferio izquierdo, hemisferio derecho
(área cortical): área de Broca, área de Wernicke, corteza motora, corteza somatosensorial, corteza visual, corteza auditiva, corteza prefrontal
plexo nervioso: plexo cervical, plexo braquial, plexo lumbar, plexo sacro
sinapsis: sinapsis química, sinapsis eléctrica
(potencial de membrana): potencial de reposo, potencial de acción, potencial graduado, potencial umbral
(elemento del arco reflejo): receptor, neurona sensitiva, centro integrador, neurona motora, efector
(porción del oído): oído externo, oído medio, oído interno
sabor: dulce, salado, ácido, amargo, umami
órgano: corazón, pulmón, hígado, riñón, cerebro, estómago, intestino, páncreas, bazo, piel, vejiga, útero, tiroides, esófago, ojo, médula espinal, ovario, testículo
(parte del cuerpo): cabeza, cuello, hombro, brazo, mano, pecho=tórax, espalda, abdomen=vientre, cadera, muslo, rodilla, pierna, pie
(parte de la cara): frente, ojo, nariz, mejilla, labio, mentón, oreja, ceja
(estructura anatómica): hueso, músculo, nervio, tendón, ligamento, cartílago, arteria, vena, glándula, ganglio, mucosa
(función del organismo): respiración, digestión, circulación, excreción, reproducción, locomoción, inmunidad, termorregulación, sueño, crecimiento, visión, audición
(proceso fisiológico): absorción, secreción, filtración, contracción, coagulación, ventilación, deglución, micción, sudoración, ovulación, cicatrización, lactancia
(sustancia producida por el cuerpo): sangre, linfa, orina, saliva, bilis, sudor, lágrima, moco, semen, leche, jugo gástrico, sebo, líquido cefalorraquídeo
(mensajero químico): insulina, glucagón, adrenalina, cortisol, dopamina, serotonina, acetilcolina, testosterona, estrógeno, progesterona, oxitocina, melatonina, glutamato, GABA, tiroxina
(medida del cuerpo): frecuencia cardíaca, presión arterial=presión sanguínea=tensión arterial, temperatura corporal, glucemia, flujo sanguíneo, frecuencia respiratoria, peso, estatura, saturación de oxígeno
(región del sistema nervioso): corteza cerebral, cerebelo, tronco encefálico, tálamo, hipotálamo, hipocampo, amígdala, cuerpo calloso, ganglios basales, médula espinal, bulbo olfatorio
(célula del cuerpo): neurona, astrocito, eritrocito, linfocito, macrófago, plaqueta, osteoblasto, miocito, adipocito, melanocito
(conducto del cuerpo): tráquea, bronquio, esófago, uréter, uretra, aorta, vena cava, colédoco, trompa de Falopio, conducto deferente
(sensación corporal): hambre, sed, dolor, fatiga=cansancio, frío, náusea, picor, saciedad
(fase de la vida): cigoto, embrión, feto, lactante=bebé, niño, adolescente, adulto
(respuesta de un tejido): contracción, relajación, dilatación, secreción, inflamación, atrofia, hipertrofia
(acción sobre una neurona): excitación, inhibición
estímulo: luz, sonido, olor, sabor, presión, calor, vibración
(sustancia que transporta la sangre): oxígeno, dióxido de carbono, glucosa, urea, hormona, aminoácido, anticuerpo, sodio, calcio
hueso: fémur, tibia, peroné, húmero, radio, cúbito, clavícula, omóplato=escápula, esternón, costilla, vértebra, mandíbula, rótula, sacro
articulación: hombro, codo, muñeca, cadera, rodilla, tobillo
(órgano del tórax o del cuello): corazón, pulmón, tráquea, esófago, laringe, timo, diafragma, tiroides, faringe=garganta
(órgano del abdomen): estómago, hígado, bazo, páncreas, riñón, colon, intestino delgado, vesícula biliar, vejiga, apéndice
(unidad microscópica de un órgano): nefrona, alvéolo, vellosidad, sarcómero, osteona, folículo, lobulillo, acino, islote de Langerhans
(defensa del organismo): fagocitosis, inflamación, fiebre, barrera cutánea, producción de anticuerpos, tos, coagulación
(acto reflejo): tos, estornudo, bostezo, vómito, escalofrío, hipo, parpadeo, salivación
(estado del organismo): reposo, ejercicio, sueño, ayuno, embarazo, estrés
(suceso de la reproducción): ovulación, fecundación, implantación, parto, menstruación, pubertad, menopausia, lactancia
(papel de un órgano): protección, sostén, almacenamiento, transporte, filtración, absorción, secreción
(cambio del cerebro): neurogénesis, mielinización, sinaptogénesis, poda sináptica, neurodegeneración
`;
