import type { SubjectTaxonomy } from '../Taxonomy';

export const CELL_BIOLOGY: SubjectTaxonomy = `
(nivel de organización biológica): átomo, molécula, orgánulo=organelo=organela, célula, tejido, órgano, organismo, población, comunidad, ecosistema, biosfera=biósfera
(función vital): nutrición, relación, reproducción
célula: célula procariota=procariota=procarionte=célula procarionte, célula eucariota=eucariota=eucarionte=célula eucarionte
célula eucariota: célula animal, célula vegetal, célula fúngica
(célula según su función reproductora): célula somática, célula germinal, célula madre=célula troncal
orgánulo=organelo=organela: núcleo=núcleo celular, mitocondria, cloroplasto, ribosoma, retículo endoplasmático=retículo endoplásmico, aparato de Golgi=complejo de Golgi, lisosoma, peroxisoma, vacuola, centrosoma, endosoma, glioxisoma
retículo endoplasmático: retículo endoplasmático rugoso=retículo endoplásmico rugoso=RER, retículo endoplasmático liso=retículo endoplásmico liso=REL
plasto=plastidio=plástido: cloroplasto, cromoplasto, leucoplasto, proplasto
(parte de la célula): membrana plasmática=membrana celular=membrana citoplasmática=plasmalema, citoplasma, núcleo, pared celular, citoesqueleto, glucocálix=glicocálix
(parte del núcleo): nucléolo=nucleolo, cromatina, envoltura nuclear=membrana nuclear=carioteca, nucleoplasma=carioplasma, poro nuclear, lámina nuclear
(compartimento de mitocondrias y cloroplastos): matriz mitocondrial, cresta mitocondrial, espacio intermembrana=espacio intermembranoso, membrana externa, estroma, tilacoide
(filamento del citoesqueleto): microtúbulo, microfilamento=filamento de actina, filamento intermedio
(prolongación celular): cilio, flagelo, seudópodo=pseudópodo, microvellosidad, fimbria, pili
unión celular: desmosoma, hemidesmosoma, unión estrecha=unión oclusiva, unión comunicante=unión gap, unión adherente, plasmodesmo
(transporte a través de la membrana): difusión simple, difusión facilitada, ósmosis=osmosis, transporte activo, endocitosis, exocitosis
transporte pasivo: difusión simple, difusión facilitada, ósmosis
endocitosis: fagocitosis, pinocitosis, endocitosis mediada por receptor
(medio según su tonicidad): medio hipertónico=solución hipertónica, medio hipotónico=solución hipotónica, medio isotónico=solución isotónica
(efecto osmótico): plasmólisis, turgencia, crenación, hemólisis
biomolécula: glúcido=carbohidrato=hidrato de carbono=sacárido, lípido, proteína=prótido, ácido nucleico, vitamina
(monómero biológico): aminoácido, nucleótido, monosacárido, ácido graso
glúcido: monosacárido, disacárido, oligosacárido, polisacárido
monosacárido: glucosa=dextrosa, fructosa=levulosa, galactosa, ribosa, desoxirribosa, manosa, ribulosa, gliceraldehído
(monosacárido según sus carbonos): triosa, tetrosa, pentosa, hexosa, heptosa
disacárido: sacarosa, lactosa, maltosa, celobiosa, trehalosa
polisacárido: almidón, glucógeno, celulosa, quitina, pectina, hemicelulosa, agar
lípido: triglicérido=triacilglicérido=triacilglicerol, fosfolípido, esteroide, cera=cérido, glucolípido=glicolípido, terpeno, prostaglandina
ácido graso: ácido palmítico, ácido esteárico, ácido oleico, ácido linoleico, ácido linolénico, ácido araquidónico
esteroide: colesterol, testosterona, estradiol, progesterona, cortisol, aldosterona
aminoácido: glicina, alanina, valina, leucina, isoleucina, prolina, fenilalanina, triptófano, metionina, serina, treonina, cisteína, tirosina, asparagina, glutamina, lisina, arginina, histidina, ácido aspártico=aspartato, ácido glutámico=glutamato
proteína: hemoglobina, mioglobina, colágeno, queratina, elastina, actina, miosina, albúmina, tubulina, histona, caseína, fibrinógeno, troponina, tropomiosina, ferritina
(nivel estructural de la proteína): estructura primaria, estructura secundaria, estructura terciaria, estructura cuaternaria
(enlace en las biomoléculas): enlace peptídico, enlace glucosídico=enlace glicosídico, enlace fosfodiéster, enlace éster, puente disulfuro, puente de hidrógeno=enlace de hidrógeno
(participante en la catálisis): enzima, sustrato, producto, cofactor, inhibidor, activador
enzima: oxidorreductasa, transferasa, hidrolasa, liasa, isomerasa, ligasa
(enzima que actúa sobre el ADN): ADN polimerasa, ARN polimerasa, helicasa, ligasa=ADN ligasa, primasa, topoisomerasa, telomerasa, transcriptasa inversa=retrotranscriptasa, enzima de restricción
(enzima del metabolismo): hexoquinasa, fosfofructoquinasa, ATP sintasa=ATP sintetasa, rubisco, catalasa, piruvato deshidrogenasa, citrato sintasa
inhibición enzimática: inhibición competitiva, inhibición no competitiva, inhibición acompetitiva, inhibición irreversible
(molécula transportadora del metabolismo): ATP=adenosín trifosfato=trifosfato de adenosina, ADP=adenosín difosfato, AMP, GTP, NADH, NADPH, FADH2, coenzima A=CoA
metabolismo: anabolismo, catabolismo
ruta metabólica=vía metabólica: glucólisis=glicólisis, ciclo de Krebs=ciclo del ácido cítrico=ciclo de los ácidos tricarboxílicos, fosforilación oxidativa, ciclo de Calvin, gluconeogénesis, glucogenólisis, glucogenogénesis=glucogénesis, betaoxidación=beta oxidación, ciclo de la urea, lipogénesis, lipólisis
(proceso energético celular): fotosíntesis, respiración celular, fermentación, quimiosíntesis
fermentación: fermentación alcohólica, fermentación láctica, fermentación acética, fermentación butírica
metabolito: piruvato=ácido pirúvico, lactato=ácido láctico, acetil-CoA=acetil coenzima A, citrato=ácido cítrico, oxalacetato=oxaloacetato, malato, succinato, fumarato
(fase de la fotosíntesis): fase luminosa=fase lumínica=fase fotoquímica, fase oscura=fase biosintética
(transportador fotosintético): fotosistema I, fotosistema II, plastoquinona, plastocianina, ferredoxina, citocromo
pigmento: clorofila, caroteno, xantofila, antocianina, melanina, ficocianina, ficoeritrina
(modificación química): fosforilación, metilación, acetilación, glucosilación=glicosilación, desaminación, transaminación, descarboxilación
ácido nucleico: ADN=ácido desoxirribonucleico=DNA, ARN=ácido ribonucleico=RNA
ARN: ARN mensajero=ARNm, ARN de transferencia=ARNt=ARN transferente, ARN ribosómico=ARNr=ARN ribosomal, ARN de interferencia=ARNi
base nitrogenada: adenina, guanina, citosina, timina, uracilo
purina=base púrica: adenina, guanina
pirimidina=base pirimidínica: citosina, timina, uracilo
(componente del nucleótido): base nitrogenada, pentosa, grupo fosfato
(proceso de la información genética): replicación=duplicación del ADN, transcripción, traducción, retrotranscripción=transcripción inversa, splicing=corte y empalme
(etapa de la traducción): iniciación, elongación, terminación
(secuencia genética): exón, intrón, promotor, operador, terminador, potenciador, codón, anticodón
(parte del cromosoma): centrómero, telómero, cromátida, cinetocoro, nucleosoma
(cromosoma según el centrómero): cromosoma metacéntrico, cromosoma submetacéntrico, cromosoma acrocéntrico, cromosoma telocéntrico
cromosoma: autosoma, cromosoma sexual=heterocromosoma=gonosoma
cromosoma sexual: cromosoma X, cromosoma Y
cromatina: eucromatina, heterocromatina
división celular: mitosis, meiosis, fisión binaria=bipartición
(fase de la división celular): interfase, profase, prometafase, metafase, anafase, telofase, citocinesis=citoquinesis
(fase del ciclo celular): fase G1, fase S, fase G2, fase M, fase G0
(fase de la meiosis): profase I, metafase I, anafase I, telofase I, profase II, metafase II, anafase II, telofase II
(etapa de la profase I): leptoteno, cigoteno=zigoteno, paquiteno, diploteno, diacinesis
(destino celular): apoptosis=muerte celular programada, necrosis, autofagia, senescencia, diferenciación, proliferación
(conjunto de caracteres de un organismo): genotipo, fenotipo, cariotipo, proteoma, transcriptoma
(unidad de la herencia): gen, cromosoma, genoma, locus, codón
(individuo según sus alelos): homocigoto=homocigótico, heterocigoto=heterocigótico, hemicigoto
(patrón de herencia): dominancia completa, dominancia incompleta=herencia intermedia, codominancia, epistasis=epistasia, pleiotropía, herencia ligada al sexo, herencia poligénica
ley de Mendel: ley de la uniformidad=primera ley de Mendel, ley de la segregación=segunda ley de Mendel, ley de la transmisión independiente=tercera ley de Mendel
mutación: mutación génica=mutación puntual, mutación cromosómica, mutación genómica
(alteración de la secuencia): deleción, inserción, duplicación, inversión, translocación, sustitución
(alteración del número de cromosomas): trisomía, monosomía, nulisomía, poliploidía, haploidía
enfermedad genética=enfermedad hereditaria: síndrome de Down=trisomía 21, síndrome de Turner, síndrome de Klinefelter, síndrome de Edwards, síndrome de Patau, hemofilia, daltonismo, fibrosis quística, albinismo, fenilcetonuria, anemia falciforme=drepanocitosis, enfermedad de Huntington
(técnica de biología molecular): PCR=reacción en cadena de la polimerasa, electroforesis, secuenciación, clonación, hibridación, CRISPR, transgénesis, terapia génica
(agente microscópico): bacteria, virus, hongo, protozoo=protozoario, arquea=arqueobacteria, prion=prión, viroide
(bacteria según su forma): coco, bacilo, espirilo, vibrio=vibrión, espiroqueta
bacteria: Escherichia coli=E. coli, Salmonella=salmonela, Staphylococcus=estafilococo, Streptococcus=estreptococo, Clostridium, Mycobacterium, Lactobacillus=lactobacilo, Helicobacter pylori, Pseudomonas, Rhizobium
(estructura bacteriana): nucleoide, plásmido, cápsula, pared celular, flagelo, mesosoma, endospora
(transferencia genética bacteriana): conjugación, transformación, transducción
virus: VIH=virus de la inmunodeficiencia humana, coronavirus, adenovirus, rotavirus, herpesvirus, bacteriófago=fago, virus del papiloma humano=VPH, virus de la gripe, rinovirus
(ciclo viral): ciclo lítico, ciclo lisogénico
(fase de la infección viral): adsorción, penetración, replicación, ensamblaje, liberación
microscopio: microscopio óptico, microscopio electrónico, microscopio de fuerza atómica
(parte del microscopio): ocular, objetivo, platina, condensador, diafragma, revólver
(etapa embrionaria): cigoto=zigoto, mórula, blástula, gástrula, néurula, feto
(proceso del desarrollo): fecundación=fertilización, segmentación, implantación=nidación, gastrulación, neurulación, organogénesis
hoja embrionaria=capa germinal: ectodermo, mesodermo, endodermo
gameto=célula sexual: óvulo, espermatozoide
gametogénesis: espermatogénesis, ovogénesis=oogénesis
(célula de la gametogénesis): espermatogonia, espermatocito, espermátida, ovogonia, ovocito=oocito, corpúsculo polar
(rama de la biología): botánica, zoología, genética, ecología, microbiología, citología=biología celular, histología, bioquímica, fisiología, anatomía, embriología, taxonomía, etología, inmunología
bioelemento: carbono, hidrógeno, oxígeno, nitrógeno, fósforo, azufre, calcio, sodio, potasio, magnesio
(bioelemento según su abundancia): bioelemento primario, bioelemento secundario, oligoelemento
(organismo según sus células): organismo unicelular, organismo pluricelular=organismo multicelular, organismo colonial
(teoría fundamental de la biología): teoría celular, teoría endosimbiótica=endosimbiosis seriada, teoría cromosómica de la herencia, teoría de la evolución, teoría quimiosmótica, teoría germinal
(propiedad de los seres vivos): homeostasis, metabolismo, irritabilidad, crecimiento, reproducción, adaptación, movimiento
(componente de la membrana): fosfolípido, colesterol, proteína integral=proteína intrínseca, proteína periférica=proteína extrínseca, glucolípido
proteína de membrana: canal iónico, bomba de sodio-potasio=bomba de sodio y potasio, acuaporina, receptor de membrana, integrina, cadherina, permeasa
(transporte según su sentido): uniporte, simporte, antiporte
fosfolípido: fosfatidilcolina=lecitina, fosfatidilserina, fosfatidiletanolamina, fosfatidilinositol, esfingomielina, cardiolipina
(agregado de lípidos): micela, bicapa lipídica, liposoma, monocapa
(lípido según su hidrólisis): lípido saponificable, lípido insaponificable
(ácido graso según sus enlaces): ácido graso saturado, ácido graso insaturado
(componente del almidón): amilosa, amilopectina
(monosacárido según su grupo): aldosa, cetosa
(conformación de las proteínas): hélice alfa=alfa hélice, lámina beta=hoja plegada, giro beta, hélice de colágeno
(proteína según su forma): proteína globular, proteína fibrosa
heteroproteína=proteína conjugada: glucoproteína=glicoproteína, lipoproteína, nucleoproteína, fosfoproteína, cromoproteína
péptido: dipéptido, tripéptido, oligopéptido, polipéptido
(cambio en una proteína): plegamiento, desnaturalización, renaturalización, proteólisis, agregación
proteína motora: miosina, quinesina=cinesina=kinesina, dineína
(componente de la matriz extracelular): colágeno, elastina, fibronectina, laminina, proteoglucano=proteoglicano, ácido hialurónico
(componente de las paredes celulares): celulosa, lignina, quitina, peptidoglucano=peptidoglicano=mureína, pectina, suberina, cutina
(capa de la pared vegetal): lámina media, pared primaria, pared secundaria
(vesícula celular): fagosoma, endosoma, autofagosoma, exosoma, lisosoma, vesícula de secreción
(complejo molecular de la célula): ribosoma, proteasoma, espliceosoma, nucleosoma, replisoma
(estructura de la división celular): huso mitótico=huso acromático, centriolo=centríolo, áster, placa ecuatorial, fragmoplasto, anillo contráctil
(regulador del ciclo celular): ciclina, quinasa dependiente de ciclina=CDK, p53, proteína del retinoblastoma, factor de crecimiento
(forma de una enzima): apoenzima, holoenzima, zimógeno=proenzima, isoenzima
cofactor: coenzima, grupo prostético, ion metálico
(región de una enzima): centro activo=sitio activo, centro alostérico=sitio alostérico
(enzima según su sustrato): proteasa, lipasa, nucleasa, amilasa, celulasa, fosfatasa, quinasa=cinasa, deshidrogenasa
(modelo de acción enzimática): modelo de llave-cerradura, ajuste inducido
respiración celular: respiración aerobia=respiración aeróbica, respiración anaerobia=respiración anaeróbica
(organismo según su uso del oxígeno): aerobio estricto, anaerobio estricto, anaerobio facultativo, microaerófilo
(organismo según su fuente de energía y carbono): fotoautótrofo, quimioautótrofo, fotoheterótrofo, quimioheterótrofo
(planta según su fotosíntesis): planta C3, planta C4, planta CAM
señalización celular: señalización autocrina, señalización paracrina, señalización endocrina, señalización yuxtacrina
segundo mensajero: AMP cíclico=AMPc, GMP cíclico=GMPc, diacilglicerol, inositol trifosfato=IP3, ion calcio
nucleósido: adenosina, guanosina, citidina, timidina, uridina
(hipótesis sobre la replicación): replicación semiconservativa, replicación conservativa, replicación dispersiva
(elemento de la replicación): hebra conductora=cadena adelantada, hebra retardada=cadena retrasada, fragmento de Okazaki, cebador=primer, horquilla de replicación, origen de replicación
(etapa de la PCR): desnaturalización, hibridación=alineamiento, extensión
(ADN según su origen): ADN nuclear, ADN mitocondrial, ADN plasmídico, ADN recombinante, ADN complementario=ADNc
vector de clonación: plásmido, cósmido, bacteriófago, cromosoma artificial
gen: gen estructural, gen regulador, oncogén, gen supresor de tumores, pseudogén, gen homeótico
alelo: alelo dominante, alelo recesivo, alelo codominante
(herencia de una enfermedad): herencia autosómica dominante, herencia autosómica recesiva, herencia ligada al cromosoma X, herencia mitocondrial
(generación de un cruce): generación parental, primera generación filial=F1, segunda generación filial=F2
cruzamiento: cruce monohíbrido, cruce dihíbrido, retrocruzamiento, autofecundación
(célula según su dotación): célula haploide, célula diploide, célula triploide, célula tetraploide
(mutación según su efecto): mutación silenciosa, mutación sin sentido, mutación de cambio de sentido, mutación de marco de lectura
(suceso de la meiosis): sinapsis, entrecruzamiento=sobrecruzamiento=crossing over, segregación, no disyunción
célula madre: célula totipotente, célula pluripotente, célula multipotente, célula unipotente
(ciencia ómica): genómica, proteómica, transcriptómica, metabolómica, epigenómica
organismo modelo: Drosophila=mosca de la fruta=Drosophila melanogaster, Escherichia coli, Caenorhabditis elegans, Arabidopsis, Saccharomyces cerevisiae, pez cebra, ratón
(bacteria según su tinción): bacteria grampositiva=bacteria Gram positiva, bacteria gramnegativa=bacteria Gram negativa
extremófilo: termófilo, halófilo, acidófilo, psicrófilo, alcalófilo
(parte de un virus): cápside=cápsida, envoltura, material genético, espícula
(fase del crecimiento microbiano): fase de latencia, fase exponencial, fase estacionaria, fase de muerte
(grupo sanguíneo): grupo A, grupo B, grupo AB, grupo O=grupo 0
proceso biológico: mitosis, meiosis, replicación, transcripción, traducción, fotosíntesis, respiración celular, fermentación, apoptosis, endocitosis, exocitosis, diferenciación, fecundación, morfogénesis
(gran proceso de la célula): división celular, síntesis de proteínas=síntesis proteica, replicación, glucólisis, ciclo de Krebs, fotosíntesis, fagocitosis, transporte activo, difusión, apoptosis
(estructura celular): núcleo, mitocondria, ribosoma, cloroplasto, lisosoma, vacuola, aparato de Golgi, retículo endoplasmático, membrana plasmática=membrana celular, pared celular, citoesqueleto, centrosoma, peroxisoma, flagelo, citosol
(molécula de los seres vivos): ADN, ARN, ATP, glucosa, almidón, glucógeno, celulosa, colesterol, hemoglobina, insulina, colágeno, clorofila, actina, urea
(molécula según su papel): enzima, hormona, anticuerpo, neurotransmisor, toxina, pigmento, vitamina, factor de transcripción, canal iónico, feromona
(molécula pequeña del metabolismo): glucosa, piruvato, lactato, oxígeno, dióxido de carbono, ATP, NADH, etanol, glicerol, acetil-CoA, amoníaco
célula: neurona, glóbulo rojo, glóbulo blanco, espermatozoide, óvulo, fibra muscular, hepatocito, fibroblasto, adipocito, queratinocito, osteocito
(concepto de genética): gen, cromosoma, genoma, cariotipo, fenotipo, codón, mutación, plásmido, histona, nucleótido
(fuente de variación genética): mutación, recombinación, transferencia horizontal, hibridación, deriva genética, flujo génico, transposición
(operación de laboratorio): centrifugación, electroforesis, secuenciación, clonación, tinción, microscopía, cromatografía, cultivo celular, PCR, esterilización, incubación
(modificación de una molécula): fosforilación, metilación, acetilación, glucosilación, hidrólisis, oxidación, desnaturalización, plegamiento, polimerización
(comportamiento de una célula): proliferación, migración, diferenciación, adhesión, secreción, contracción, senescencia, apoptosis
microorganismo=microbio=germen: bacteria, arquea, levadura, protozoo, microalga, moho
(propiedad de membranas y proteínas): permeabilidad, fluidez, afinidad, especificidad, solubilidad, polaridad, estabilidad, conformación
ciencia=disciplina científica: biología, química, física, matemáticas=matemática, geología, astronomía, medicina, informática, psicología, sociología, lingüística
(efecto sobre un gen o receptor): activación, inhibición, degradación, mutación, amplificación
(participante en la expresión génica): ARN polimerasa, ribosoma, ARN mensajero, ARN de transferencia, promotor, factor de transcripción, espliceosoma, represor
(ion de la célula): sodio, potasio, calcio, cloruro, magnesio, fosfato, bicarbonato, protón
(condición de una reacción enzimática): temperatura, pH, concentración de sustrato, fuerza iónica, presión
(función de una proteína): catálisis, transporte, señalización, defensa, reserva, sostén, movimiento
(muestra biológica): sangre, saliva, orina, cabello, piel, semen, líquido amniótico, médula ósea
(aplicación de la genética): terapia génica, clonación, transgénesis, diagnóstico prenatal, huella genética, edición genética, mejora vegetal
(carácter hereditario): grupo sanguíneo, color de ojos, color de piel, estatura, sexo, forma de la semilla
(agresión a la célula): estrés oxidativo, choque térmico, hipoxia, radiación, infección viral, choque osmótico
(producto de fermentación): etanol, ácido láctico, ácido acético, dióxido de carbono, metano, hidrógeno
(marca epigenética): metilación del ADN, acetilación de histonas, remodelación de la cromatina, interferencia por ARN
(hito de la biología): doble hélice, código genético, leyes de Mendel, teoría celular, penicilina, selección natural, Proyecto Genoma Humano
(relación entre alelos): dominancia, recesividad, codominancia, epistasis, ligamiento, pleiotropía
(rama cuantitativa de la biología): biología matemática, biofísica, bioquímica, bioestadística, bioinformática
proteína: enzima, anticuerpo, hemoglobina, histona, colágeno, tubulina
biopolímero: ácido nucleico, proteína, polisacárido
`;
