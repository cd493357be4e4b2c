import type { SubjectTaxonomy } from '../Taxonomy';

export const CHEMISTRY: SubjectTaxonomy = `
(rama de la química): química orgánica, química inorgánica, química analítica, fisicoquímica=química física, bioquímica, química nuclear
estado de agregación=estado de la materia: sólido=estado sólido, líquido=estado líquido, gas=estado gaseoso, plasma
cambio de estado=cambio de fase: fusión, solidificación=congelación, vaporización, condensación, sublimación, deposición=sublimación inversa
vaporización: evaporación, ebullición
(clase de materia): elemento=elemento químico, compuesto=compuesto químico, mezcla homogénea, mezcla heterogénea
mezcla: disolución=solución, coloide, suspensión
coloide: emulsión, aerosol, gel, espuma
(componente de una disolución): soluto, disolvente=solvente
disolución: disolución diluida=solución diluida, disolución concentrada=solución concentrada, disolución saturada=solución saturada, disolución sobresaturada=solución sobresaturada
(medida de la concentración): molaridad, molalidad, normalidad, fracción molar, porcentaje en masa, partes por millón=ppm
propiedad coligativa: presión osmótica, descenso crioscópico, ascenso ebulloscópico, descenso de la presión de vapor
método de separación: filtración, destilación, decantación, cristalización, cromatografía, centrifugación, evaporación, tamizado, extracción, separación magnética=imantación
(propiedad de los materiales): densidad, dureza, punto de fusión=temperatura de fusión, punto de ebullición=temperatura de ebullición, solubilidad, viscosidad, conductividad, maleabilidad, ductilidad, tensión superficial, volatilidad
(material de laboratorio): probeta, pipeta, bureta, matraz, vaso de precipitados, tubo de ensayo, embudo, mortero, crisol, mechero Bunsen, balanza
(especie química): átomo, molécula, ion=ión, radical libre
partícula subatómica: protón, neutrón, electrón, positrón, neutrino
ion: catión, anión
(número que caracteriza al átomo): número atómico, número másico=número de masa, masa atómica=peso atómico, número de oxidación=estado de oxidación, carga nuclear
(relación entre especies químicas): isótopo, isóbaro, isótono, isómero, alótropo
(isótopo del hidrógeno): protio, deuterio, tritio
modelo atómico: modelo de Dalton=modelo atómico de Dalton, modelo de Thomson=modelo atómico de Thomson, modelo de Rutherford=modelo atómico de Rutherford, modelo de Bohr=modelo atómico de Bohr, modelo de Sommerfeld, modelo de Schrödinger=modelo mecanocuántico
número cuántico: número cuántico principal, número cuántico secundario=número cuántico azimutal, número cuántico magnético, número cuántico de espín
orbital: orbital s, orbital p, orbital d, orbital f
(regla de la estructura electrónica): principio de exclusión de Pauli=principio de Pauli, regla de Hund, principio de Aufbau, regla del octeto, principio de incertidumbre
propiedad periódica: electronegatividad, energía de ionización=potencial de ionización, afinidad electrónica=electroafinidad, radio atómico, radio iónico, carácter metálico
(división de la tabla periódica): grupo, período=periodo, bloque
elemento químico: metal, no metal, metaloide=semimetal
(familia de elementos): metal alcalino, metal alcalinotérreo=alcalinotérreo, metal de transición, halógeno, gas noble, lantánido, actínido, calcógeno=anfígeno
metal: hierro=Fe, cobre=Cu, aluminio, oro=Au, plata=Ag, plomo=Pb, zinc=cinc=Zn, estaño=Sn, mercurio=Hg, níquel, platino, titanio, cromo, cobalto, manganeso, wolframio=tungsteno, sodio, potasio, calcio, magnesio, litio, uranio, cadmio, molibdeno
metal alcalino: litio, sodio, potasio, rubidio, cesio, francio
metal alcalinotérreo: berilio, magnesio, calcio, estroncio, bario, radio
no metal: hidrógeno, carbono, nitrógeno, oxígeno, fósforo, azufre, selenio, cloro, flúor, yodo, bromo, helio
halógeno: flúor, cloro, bromo, yodo=iodo, astato=ástato
gas noble: helio, neón, argón, kriptón=criptón, xenón, radón
metaloide: boro, silicio, germanio, arsénico, antimonio, telurio
(elemento radiactivo): uranio, plutonio, torio, radio, polonio, actinio, americio
(alótropo del carbono): diamante, grafito, grafeno, fullereno=fulereno, nanotubo
aleación: acero, bronce, latón, amalgama, duraluminio, peltre
gas: oxígeno=O2, nitrógeno=N2, hidrógeno=H2, dióxido de carbono=CO2=anhídrido carbónico, monóxido de carbono, metano=CH4, ozono=O3, amoníaco=amoniaco=NH3, vapor de agua, helio, argón, dióxido de azufre=SO2, óxido nitroso
enlace químico: enlace iónico, enlace covalente, enlace metálico, enlace de hidrógeno=puente de hidrógeno
(enlace según su orden): enlace simple=enlace sencillo, enlace doble=doble enlace, enlace triple=triple enlace
(enlace según el solapamiento): enlace sigma, enlace pi
fuerza intermolecular: puente de hidrógeno, fuerza de London=fuerza de dispersión, interacción dipolo-dipolo, interacción ion-dipolo
hibridación: hibridación sp, hibridación sp2, hibridación sp3
geometría molecular: geometría lineal, geometría angular, geometría trigonal plana, geometría tetraédrica, geometría piramidal, geometría octaédrica
fórmula química: fórmula empírica, fórmula molecular, fórmula semidesarrollada, fórmula desarrollada
nomenclatura: nomenclatura sistemática, nomenclatura de Stock, nomenclatura tradicional
compuesto inorgánico: óxido, hidróxido, hidruro, oxoácido=oxácido, hidrácido, sal, peróxido
(sustancia según su comportamiento ácido-base): ácido, base=álcali, sal, anfótero
(electrolito según su fuerza): ácido fuerte, ácido débil, base fuerte, base débil
ácido: ácido clorhídrico=HCl, ácido sulfúrico=H2SO4, ácido nítrico=HNO3, ácido fosfórico, ácido carbónico, ácido acético=ácido etanoico, ácido fluorhídrico, ácido cítrico, ácido fórmico, ácido sulfhídrico
base: hidróxido de sodio=sosa cáustica=NaOH=hidróxido sódico, hidróxido de potasio=KOH, hidróxido de calcio=cal apagada, amoníaco, hidróxido de magnesio, hidróxido de aluminio
sal: cloruro de sodio=sal común=NaCl=cloruro sódico, carbonato de calcio=carbonato cálcico, bicarbonato de sodio=bicarbonato sódico, sulfato de cobre, nitrato de plata, nitrato de potasio, permanganato de potasio, cloruro de potasio
anión: cloruro, sulfato, nitrato, carbonato, fosfato, sulfuro, nitrito, sulfito, bicarbonato, fluoruro, bromuro, yoduro, cianuro, acetato, silicato
indicador: fenolftaleína, tornasol, naranja de metilo, azul de bromotimol
reacción química: síntesis, descomposición, combustión, neutralización, precipitación, hidrólisis, sustitución=desplazamiento, polimerización
(reacción según su energía): reacción exotérmica, reacción endotérmica
(reacción según su sentido): reacción reversible, reacción irreversible
(semirreacción redox): oxidación, reducción
(papel en una reacción): reactivo=reactante, producto, catalizador, inhibidor, intermediario, disolvente
(agente de una reacción): oxidante=agente oxidante, reductor=agente reductor, nucleófilo, electrófilo
(parte de una celda electroquímica): ánodo, cátodo, electrolito=electrólito, puente salino
celda electroquímica: celda galvánica=pila galvánica=celda voltaica, celda electrolítica=cuba electrolítica
(magnitud termodinámica): entalpía, entropía, energía libre de Gibbs=energía libre=energía de Gibbs, energía interna, energía de activación, capacidad calorífica
(constante química): constante de equilibrio, constante de acidez, constante de velocidad, producto de solubilidad, número de Avogadro=constante de Avogadro, constante de Faraday, constante de los gases
ley de los gases: ley de Boyle=ley de Boyle-Mariotte, ley de Charles, ley de Gay-Lussac, ley de Avogadro, ley de Dalton, ley de Graham, ley de Henry
(ley de las reacciones químicas): ley de conservación de la masa=ley de Lavoisier, ley de las proporciones definidas=ley de Proust, ley de las proporciones múltiples, ley de Hess, ley de acción de masas, principio de Le Chatelier
compuesto orgánico: hidrocarburo, alcohol, aldehído, cetona, ácido carboxílico, éster, éter, amina, amida, nitrilo, fenol
hidrocarburo: alcano=parafina, alqueno=olefina, alquino, cicloalcano, hidrocarburo aromático=areno
alcano: metano, etano, propano, butano, pentano, hexano, heptano, octano
(hidrocarburo insaturado o aromático): eteno=etileno, propeno=propileno, etino=acetileno, benceno, tolueno, naftaleno, estireno
alcohol: metanol=alcohol metílico, etanol=alcohol etílico, propanol, butanol, glicerol=glicerina, etilenglicol
disolvente: agua, etanol, acetona=propanona, benceno, cloroformo, éter etílico, hexano
grupo funcional: grupo hidroxilo=hidroxilo, grupo carbonilo=carbonilo, grupo carboxilo=carboxilo, grupo amino, grupo fosfato, grupo nitro, grupo sulfhidrilo=tiol
grupo alquilo: metilo, etilo, propilo, butilo
isomería: isomería de cadena, isomería de posición, isomería de función, isomería geométrica=isomería cis-trans, isomería óptica
reacción orgánica: adición, sustitución, eliminación, condensación, esterificación, saponificación, transposición
polímero: polietileno, polipropileno, poliestireno, PVC=policloruro de vinilo, nailon=nylon, poliéster, teflón, caucho, baquelita, poliuretano, silicona
(técnica analítica): espectroscopia=espectroscopía, espectrometría de masas, cromatografía, valoración=titulación=volumetría, gravimetría, calorimetría, difracción de rayos X
(proceso químico industrial): electrólisis=electrolisis, craqueo, proceso Haber=proceso de Haber-Bosch, galvanización, vulcanización, calcinación, hidrogenación
(cambio de la materia): cambio físico, cambio químico, cambio nuclear
(propiedad según la cantidad): propiedad intensiva, propiedad extensiva
sustancia pura: elemento, compuesto
(punto de un diagrama de fases): punto triple, punto crítico, punto eutéctico, punto de fusión, punto de ebullición
(sólido según su orden): sólido cristalino, sólido amorfo
sólido cristalino: sólido iónico=cristal iónico, sólido covalente=cristal covalente, sólido molecular=cristal molecular, sólido metálico=cristal metálico
sistema cristalino: sistema cúbico, sistema tetragonal, sistema hexagonal, sistema ortorrómbico, sistema monoclínico, sistema triclínico
(gas según su modelo): gas ideal=gas perfecto, gas real
(parte del átomo): núcleo, corteza=nube electrónica
(concepto de la estructura electrónica): nivel de energía, subnivel, orbital, espín, configuración electrónica
(estado energético del átomo): estado fundamental=estado basal, estado excitado, estado ionizado
espectro: espectro de emisión, espectro de absorción, espectro continuo
serie espectral: serie de Lyman, serie de Balmer, serie de Paschen, serie de Brackett, serie de Pfund
(haz descubierto en tubos de descarga): rayos catódicos, rayos canales=rayos anódicos, rayos X
radioisótopo=isótopo radiactivo: carbono-14=carbono 14, uranio-235=uranio 235, uranio-238=uranio 238, plutonio-239, yodo-131, cobalto-60, cesio-137, potasio-40
metal de transición: hierro, cobre, níquel, cobalto, cromo, manganeso, titanio, vanadio, molibdeno, paladio, iridio, osmio
lantánido: lantano, cerio, praseodimio, neodimio, samario, europio, gadolinio, iterbio
calcógeno: oxígeno, azufre, selenio, telurio, polonio
metal pesado: plomo, mercurio, cadmio, cromo, talio
enlace covalente: enlace covalente polar, enlace covalente apolar=enlace covalente no polar, enlace covalente coordinado=enlace dativo
(molécula según su polaridad): molécula polar, molécula apolar=molécula no polar, molécula anfipática
(parámetro de un enlace): longitud de enlace, energía de enlace, ángulo de enlace, orden de enlace, momento dipolar
(teoría del enlace): teoría de Lewis, teoría del enlace de valencia, teoría de orbitales moleculares, teoría de bandas, teoría RPECV=TRPECV
orbital molecular: orbital enlazante, orbital antienlazante, orbital no enlazante
(teoría de ácidos y bases): teoría de Arrhenius, teoría de Brønsted-Lowry=teoría de Brönsted-Lowry, teoría de Lewis
(especie de un equilibrio ácido-base): ácido conjugado, base conjugada, ion hidronio=hidronio=oxonio, ion hidróxido
(disolución según su pH): disolución ácida=solución ácida, disolución neutra=solución neutra, disolución básica=solución básica=solución alcalina
(escala logarítmica química): pH, pOH, pKa, pKb
óxido: óxido de calcio=cal viva, óxido de hierro, óxido de aluminio=alúmina, dióxido de silicio=sílice, dióxido de carbono, dióxido de azufre, dióxido de nitrógeno, óxido de magnesio, óxido de zinc
(óxido según su carácter): óxido básico=óxido metálico, óxido ácido=anhídrido, óxido anfótero
(oxoanión del cloro): hipoclorito, clorito, clorato, perclorato
(compuesto según sus elementos): compuesto binario, compuesto ternario, compuesto cuaternario
(reactivo según su cantidad): reactivo limitante, reactivo en exceso
(cantidad estequiométrica): mol, masa molar, volumen molar, coeficiente estequiométrico, rendimiento, pureza
combustión: combustión completa, combustión incompleta
(elemento del fuego): combustible, comburente, calor
(factor de la velocidad de reacción): temperatura, concentración, catalizador, superficie de contacto, presión
catálisis: catálisis homogénea, catálisis heterogénea, catálisis enzimática
(concepto de la cinética): velocidad de reacción, orden de reacción, molecularidad, energía de activación, complejo activado=estado de transición, mecanismo de reacción
entalpía: entalpía de formación, entalpía de combustión, entalpía de enlace, entalpía de disolución, entalpía de vaporización
(rama de la fisicoquímica): termoquímica, cinética química, electroquímica, química cuántica, fotoquímica
(ecuación de la fisicoquímica): ecuación de Arrhenius, ecuación de Nernst, ecuación de Van der Waals, ecuación de Henderson-Hasselbalch, ecuación de Clausius-Clapeyron, ley de Raoult, ley de Beer-Lambert
pila=batería: pila Daniell, pila seca=pila Leclanché, pila alcalina, batería de plomo, batería de litio, pila de combustible
(proceso en disolución): solvatación, disociación, dilución, precipitación, difusión, floculación
(fenómeno de superficie): adsorción, absorción, capilaridad, cohesión, adhesión
destilación: destilación simple, destilación fraccionada, destilación al vacío, destilación por arrastre de vapor
cromatografía: cromatografía de gases, cromatografía líquida=HPLC, cromatografía en papel, cromatografía en capa fina
(fase de un sistema de separación): fase móvil, fase estacionaria, fase dispersa, fase continua
(carbono según sus enlaces): carbono primario, carbono secundario, carbono terciario, carbono cuaternario
(cadena carbonada): cadena lineal, cadena ramificada, cadena cíclica
(intermedio de reacción): carbocatión, carbanión, radical libre, carbeno
estereoisómero: enantiómero, diastereoisómero=diastereómero, confórmero
aldehído: formaldehído=metanal, acetaldehído=etanal, propanal, benzaldehído
ácido carboxílico: ácido fórmico=ácido metanoico, ácido acético, ácido butírico=ácido butanoico, ácido benzoico, ácido oxálico, ácido láctico, ácido tartárico
(reacción de los compuestos aromáticos): nitración, sulfonación, halogenación, alquilación, acilación
heterociclo: piridina, pirrol, furano, tiofeno, imidazol, indol
alcaloide: cafeína, nicotina, morfina, quinina, cocaína, atropina, estricnina
(peligro de una sustancia): toxicidad, inflamabilidad, corrosividad, explosividad, radiactividad
(producto químico de uso común): jabón, detergente, lejía, fertilizante, explosivo, colorante, pintura, vinagre
elemento químico: hidrógeno, carbono, nitrógeno, oxígeno, azufre, fósforo, cloro, sodio, potasio, calcio, magnesio, hierro, cobre, zinc, aluminio, silicio, helio, plomo, mercurio, oro, plata, uranio, galio, circonio, rutenio, platino, estroncio
(sustancia común): agua=H2O, oxígeno, dióxido de carbono=CO2, metano, amoníaco, etanol, glucosa, cloruro de sodio=sal de mesa=sal común=NaCl, ácido sulfúrico, ácido clorhídrico, hidróxido de sodio, hidrógeno, nitrógeno, ozono, benceno, monóxido de carbono, dióxido de nitrógeno=NO2
(propiedad de una sustancia): densidad, solubilidad, punto de fusión=punto de congelación, punto de ebullición, viscosidad, conductividad, dureza, color, olor, reactividad, toxicidad, acidez, volatilidad, polaridad, presión de vapor, tensión superficial
(proceso fisicoquímico): combustión, disolución, precipitación, electrólisis, hidrólisis, destilación, evaporación, fusión, polimerización, neutralización, fermentación, corrosión, adsorción, filtración, ionización
(magnitud medida en química): masa, volumen, temperatura, presión, concentración, cantidad de sustancia=cantidad molar, masa molar, pH, absorbancia, rendimiento, densidad, entalpía
(clase de sustancias): ácido, base, sal, óxido, metal, alcohol, hidrocarburo, polímero, éster
(constituyente de la materia): átomo, molécula, electrón, protón, neutrón, fotón
(papel en una reacción o disolución): disolvente, catalizador, oxidante, reductor, indicador, ligando, tampón, inhibidor, precipitado
(forma de un producto): polvo, cristal, gel, pasta, espuma, emulsión, aerosol, vapor, lámina
(familia de compuestos orgánicos): alcano, alqueno, alquino, alcohol, aldehído, cetona, ácido carboxílico, éster, éter, amina, amida, fenol
(interacción entre partículas): enlace covalente, enlace iónico, enlace metálico, enlace de hidrógeno=puente de hidrógeno, fuerza de dispersión, atracción dipolo-dipolo
(característica de un elemento): número atómico, masa atómica, electronegatividad, radio atómico, energía de ionización, configuración electrónica, afinidad electrónica, número de oxidación=estado de oxidación
átomo: átomo de hidrógeno=átomo de H, átomo de carbono, átomo de oxígeno, átomo de nitrógeno, átomo de cloro, átomo de sodio, átomo de azufre
molécula: molécula de agua, molécula de oxígeno, molécula de hidrógeno, molécula de metano, molécula de glucosa
(molécula según sus átomos): molécula diatómica, molécula poliatómica
(propiedad de la materia): propiedad química, propiedad física
compuesto químico=compuesto: compuesto iónico, compuesto covalente=compuesto molecular
ecuación química: ecuación molecular, ecuación iónica completa, ecuación iónica neta
reacción química=proceso químico: reacción redox=proceso redox=reacción de oxidación-reducción, reacción ácido-base, reacción de precipitación
(reacción en un mecanismo): reacción directa, reacción inversa, reacción global, semirreacción
(proceso según su calor): proceso endotérmico, proceso exotérmico
fase: fase sólida, fase líquida, fase gaseosa
estado de agregación=estado físico=estado de la materia: sólido, líquido, gas, plasma
cambio de estado=cambio de fase=transición de fase: fusión, vaporización, condensación, sublimación, solidificación=congelación, deposición
electrón: electrón de valencia, electrón interno=electrón del núcleo
(ion común): amonio, hidróxido=ion hidróxido=ion de hidróxido, hidronio, cloruro, sulfato, nitrato, carbonato, fosfato, acetato, dicromato, permanganato, bicarbonato
oxianión=oxoanión: sulfato, sulfito, nitrato, nitrito, fosfato, carbonato, dicromato, perclorato
ion: catión=ion positivo, anión=ion negativo
ácido: ácido sulfuroso, ácido sulfúrico, ácido nítrico, ácido nitroso, ácido fosfórico, ácido carbónico, ácido acético, ácido clorhídrico
(óxido según sus oxígenos): monóxido, dióxido, trióxido, pentóxido
(calor característico): calor de vaporización=entalpía de vaporización, calor de fusión, calor de sublimación, calor de combustión, calor específico, entalpía de formación
(parte de una ecuación química): reactivo, producto, coeficiente, subíndice, flecha
(tema de la química): estequiometría, nomenclatura, cinética, termoquímica, equilibrio químico, electroquímica, estructura atómica, enlace químico
(masa de una especie): masa atómica, masa molecular, masa fórmula
metal de transición interna: lantánido, actínido
(señal de una reacción): precipitado, burbuja, cambio de color, llama, calentamiento, olor
(manipulación de laboratorio): pesada, calentamiento, enfriamiento, agitación, dilución, filtración, lavado, secado, titulación=valoración
(energía en química): energía de activación, energía de enlace, energía de ionización, energía de red=energía reticular, afinidad electrónica, energía libre, energía interna
(magnitud de un equilibrio): constante de equilibrio, cociente de reacción, pH, potencial de electrodo, solubilidad, presión parcial, concentración molar=molaridad
(producto de la industria química): fertilizante, plástico, colorante, jabón, medicamento, explosivo, pintura, plaguicida, perfume, combustible, vidrio
(propiedad de un metal): maleabilidad, ductilidad, brillo, conductividad eléctrica, conductividad térmica, densidad, tenacidad
disolución=solución: disolución acuosa=solución acuosa
`;
