import type { SubjectTaxonomy } from '../Taxonomy';

export const TECHNOLOGY: SubjectTaxonomy = `
ingeniería: ingeniería civil, ingeniería mecánica, ingeniería eléctrica, ingeniería electrónica, ingeniería química, ingeniería industrial, ingeniería informática, ingeniería aeronáutica, ingeniería agronómica, ingeniería ambiental
fuente de energía: energía renovable, energía no renovable
energía renovable: energía solar, energía eólica, energía hidráulica=energía hidroeléctrica, energía geotérmica=geotermia, biomasa, energía mareomotriz, energía undimotriz
energía solar: energía solar fotovoltaica=energía fotovoltaica, energía solar térmica=energía termosolar
energía no renovable: combustible fósil, energía nuclear
combustible fósil: carbón, petróleo=crudo, gas natural
(recurso energético): carbón, petróleo, gas natural, uranio, leña, hidrógeno, biomasa
carbón: turba, lignito, hulla, antracita
(derivado del petróleo): gasolina=nafta, gasóleo=diésel=gasoil, queroseno, fuelóleo=fueloil, asfalto, lubricante, butano
biocombustible=biocarburante: bioetanol, biodiésel, biogás
central eléctrica: central térmica=central termoeléctrica, central nuclear, central hidroeléctrica, parque eólico, central solar, central geotérmica
(parte de una central): turbina, generador=alternador, caldera, condensador, transformador, reactor, torre de refrigeración
(parte de un reactor nuclear): combustible, moderador, refrigerante, barra de control, blindaje, reflector
(accidente nuclear): Chernóbil=Chernobyl, Fukushima, Three Mile Island
(etapa del suministro eléctrico): generación, transporte, distribución, comercialización, consumo
turbina: turbina de vapor, turbina de gas, turbina hidráulica, turbina eólica=aerogenerador
turbina hidráulica: turbina Pelton, turbina Francis, turbina Kaplan
motor: máquina de vapor, motor de combustión interna, motor eléctrico, motor a reacción=motor de reacción, motor Stirling
motor de combustión interna: motor de gasolina=motor de explosión=motor Otto, motor diésel, motor Wankel
(tiempo del motor): admisión, compresión, explosión=expansión, escape
(pieza del motor): pistón=émbolo, cilindro, biela, cigüeñal, válvula, bujía, árbol de levas, culata, cárter, carburador
(sistema del automóvil): motor, transmisión, freno, suspensión, dirección, chasis, carrocería
mecanismo: engranaje, polea, palanca, leva, biela-manivela, piñón-cremallera, tornillo sin fin, trinquete, embrague
(elemento de la palanca): potencia, resistencia, punto de apoyo=fulcro
palanca: palanca de primer grado=palanca de primer género, palanca de segundo grado=palanca de segundo género, palanca de tercer grado=palanca de tercer género
polea: polea fija, polea móvil, polipasto
esfuerzo: tracción, compresión, flexión, torsión, cizalladura=cortadura=cizallamiento
(elemento estructural): viga, pilar=columna, cimentación=cimiento, arco, tirante, muro, forjado=losa, cercha
(condición de una estructura): resistencia, rigidez, estabilidad
puente: puente colgante, puente de arco, puente atirantado, puente de vigas
(obra de infraestructura): carretera, puente, túnel, presa=represa, puerto, aeropuerto, canal, vía férrea, acueducto, oleoducto, gasoducto
material: metal, madera, plástico, cerámica, vidrio, papel, textil, piedra, cuero
material de construcción: hormigón=concreto, ladrillo, cemento, acero, madera, piedra, adobe, yeso, cal, vidrio
(propiedad mecánica): dureza, tenacidad, elasticidad, plasticidad, fragilidad, ductilidad, maleabilidad, resiliencia
(producto siderúrgico): acero, fundición=hierro fundido, arrabio, hierro dulce=hierro forjado
plástico: termoplástico, termoestable=termofijo, elastómero
(material cerámico): porcelana, loza, gres, terracota
(derivado de la madera): contrachapado, aglomerado, tablero de fibras, cartón, corcho
fibra textil: algodón, lana, seda, lino, cáñamo, nailon, poliéster, yute, rayón
tratamiento térmico: temple, revenido, recocido, normalizado
proceso de fabricación: moldeo, forja, laminación=laminado, extrusión, mecanizado, soldadura, estampación, trefilado, impresión 3D
mecanizado: torneado, fresado, taladrado, rectificado, limado
máquina herramienta: torno, fresadora, taladro=taladradora, rectificadora, prensa
herramienta: martillo, destornillador, alicates, sierra, lima, llave inglesa, cincel, hacha, tijeras
(elemento de unión): tornillo, tuerca, clavo, remache, adhesivo=pegamento, arandela, pasador
(deterioro de un material): corrosión, fatiga, desgaste, fluencia, fractura
(elemento de un circuito): generador, conductor, receptor, interruptor, fusible
componente electrónico: resistor=resistencia, condensador=capacitor, bobina=inductor, diodo, transistor, relé, potenciómetro, tiristor
diodo: led=LED=diodo emisor de luz, diodo Zener, fotodiodo, diodo rectificador
(terminal del transistor): base, emisor, colector
semiconductor: silicio, germanio, arseniuro de galio
(máquina eléctrica): dinamo=dínamo, alternador, transformador, motor eléctrico, electroimán
(circuito electrónico): amplificador, rectificador, oscilador, filtro, regulador, inversor
lámpara: lámpara incandescente, lámpara fluorescente, lámpara halógena, lámpara led
señal: señal analógica, señal digital
modulación: modulación de amplitud=AM=amplitud modulada, modulación de frecuencia=FM=frecuencia modulada, modulación de fase
(elemento de un sistema de control): sensor, actuador, controlador, comparador, realimentación=retroalimentación
sistema de control: lazo abierto, lazo cerrado
(elemento neumático o hidráulico): compresor, bomba, válvula, cilindro, tubería, depósito, filtro
(vista de un objeto): alzado, planta, perfil, sección
perspectiva: perspectiva caballera, perspectiva isométrica, perspectiva cónica
(escala de dibujo): escala natural, escala de reducción, escala de ampliación
(instalación de una vivienda): instalación eléctrica, fontanería=plomería, calefacción, saneamiento, aire acondicionado, domótica
electrodoméstico: frigorífico=refrigerador=nevera, lavadora, lavavajillas, horno, televisor, aspiradora, plancha
invento: rueda, imprenta, pólvora, brújula, máquina de vapor, telégrafo, teléfono, bombilla, telar mecánico, fonógrafo, reloj
(medio de telecomunicación): telégrafo, teléfono, radio, televisión, fax, satélite, radar
medio de transporte: automóvil=coche=auto, ferrocarril=tren, barco=buque, avión, autobús, camión, bicicleta, motocicleta, tranvía, metro, helicóptero
transporte: transporte terrestre, transporte marítimo, transporte aéreo, transporte fluvial
(fuerza del vuelo): sustentación, peso, empuje, resistencia aerodinámica=arrastre
(vehículo espacial): cohete, satélite artificial, sonda espacial, transbordador, estación espacial
industria: industria textil, siderurgia=industria siderúrgica, industria química, industria alimentaria=industria agroalimentaria, industria automotriz=industria automovilística, industria farmacéutica, industria naval, industria electrónica, industria aeronáutica, industria papelera
(industria según su producto): industria pesada=industria de base, industria ligera=industria de consumo, industria de bienes de equipo
(producto según su elaboración): materia prima, producto semielaborado, producto elaborado=producto terminado, subproducto, residuo
(sistema de producción): artesanía, manufactura, producción en serie=producción en cadena=producción en masa, producción flexible
mantenimiento: mantenimiento preventivo, mantenimiento correctivo, mantenimiento predictivo
(explotación minera): mina subterránea, mina a cielo abierto, cantera, pozo
(producto minero): cobre, hierro, oro, plata, estaño, litio, salitre, guano, bauxita, carbón
(agricultura según su rendimiento): agricultura intensiva, agricultura extensiva
(agricultura según su destino): agricultura de subsistencia, agricultura comercial=agricultura de mercado
(cultivo según el agua): secano, regadío
(cultivo según su variedad): monocultivo, policultivo
(explotación agraria): latifundio, minifundio, ejido, cooperativa, plantación
(labor agrícola): siembra, riego, cosecha, poda, labranza, abonado=fertilización, barbecho, injerto, trilla
riego: riego por goteo, riego por aspersión, riego por inundación=riego por gravedad
(insumo agrícola): fertilizante=abono, plaguicida=pesticida, semilla, maquinaria, pienso
plaguicida: insecticida, herbicida, fungicida, rodenticida, acaricida
(apero o máquina agrícola): arado, tractor, cosechadora, sembradora, azada, hoz, guadaña
cultivo: trigo, maíz, arroz, papa=patata, soja=soya, caña de azúcar, café, algodón, tabaco, cacao, vid, olivo, girasol, remolacha, yuca=mandioca, banano=plátano=banana
cereal: trigo, maíz, arroz, cebada, avena, centeno, sorgo, mijo
legumbre=leguminosa: lenteja, garbanzo, frijol=judía=alubia=poroto, guisante=arveja, haba, soja
hortaliza: tomate=jitomate, cebolla, lechuga, zanahoria, pimiento, calabaza=zapallo, ajo, col=repollo, espinaca
fruta: manzana, naranja, uva, pera, limón, melocotón=durazno, piña=ananá, mango, fresa=frutilla, aguacate=palta
ganado: ganado bovino=ganado vacuno, ganado ovino, ganado porcino, ganado caprino, ganado equino
animal doméstico: vaca, oveja, cabra, cerdo, caballo, asno=burro, gallina, perro, gato, conejo
(cría de animales): avicultura, apicultura, acuicultura, sericultura, cunicultura
pesca: pesca de bajura=pesca costera, pesca de altura, pesca de gran altura
biotecnología: biotecnología roja, biotecnología verde, biotecnología blanca, biotecnología azul
(fase del proceso tecnológico): identificación del problema, búsqueda de información, diseño, planificación, construcción, evaluación
(representación de un objeto): boceto, croquis, plano, maqueta, prototipo
(elemento de la acotación): línea de cota, línea auxiliar, cifra de cota, flecha
(herramienta informática industrial): CAD=diseño asistido por ordenador, CAM=fabricación asistida por ordenador, CNC=control numérico, PLC=autómata programable
(instrumento de taller): calibre, micrómetro, flexómetro=cinta métrica, nivel, goniómetro, polímetro=multímetro
(operación de taller): trazado, corte, taladrado, lijado, pulido, doblado, ensamblaje
soldadura: soldadura blanda, soldadura fuerte, soldadura por arco, soldadura oxiacetilénica, soldadura por puntos
(metal según su hierro): metal ferroso=metal férrico, metal no ferroso=metal no férrico
acero: acero al carbono, acero inoxidable, acero galvanizado, acero rápido
(constituyente del acero): ferrita, austenita, perlita, cementita, martensita, bainita
horno industrial: alto horno, horno eléctrico, horno de reverbero, convertidor, cubilote
(ensayo de materiales): ensayo de tracción, ensayo de dureza, ensayo de resiliencia=ensayo Charpy, ensayo de fatiga, ensayo de compresión
(escala de dureza): Brinell, Rockwell, Vickers, Mohs
(moldeo de plásticos): inyección, extrusión, soplado, termoconformado, calandrado
(material avanzado): fibra de carbono, fibra de vidrio, kevlar, grafeno, aerogel
madera: madera blanda, madera dura
(parte del tronco): corteza, líber, cámbium, albura, duramen, médula
(proceso textil): hilado, tejido, teñido, cardado, confección
hormigón: hormigón armado=concreto armado, hormigón pretensado, hormigón en masa, hormigón celular
(componente del hormigón): cemento, arena, grava, agua, aditivo
estructura: estructura masiva, estructura abovedada, estructura entramada, estructura triangulada, estructura colgante, estructura laminar
cimentación: zapata, pilote, losa de cimentación
(parte de un edificio): fachada, cubierta=tejado, tabique, escalera, ventana, puerta, sótano
presa: presa de gravedad, presa de arco=presa de bóveda, presa de contrafuertes, presa de tierra
(gran presa): Itaipú, Tres Gargantas, Asuán, Hoover, Yacyretá, Guri
(maquinaria de obra): grúa, excavadora, hormigonera, buldócer, apisonadora
(movimiento en un mecanismo): movimiento lineal, movimiento circular=movimiento giratorio, movimiento alternativo, movimiento oscilante
(transmisión mecánica): correa, cadena, engranaje, rueda de fricción, junta cardán
(elemento de máquina): eje, rodamiento=cojinete, muelle=resorte, volante de inercia, amortiguador, chaveta
freno: freno de disco, freno de tambor, freno regenerativo
(tecnología de accionamiento): neumática, hidráulica, electromecánica
(parte de un motor eléctrico): estátor=estator, rotor, escobilla, colector, devanado=bobinado
(conductor de una instalación): fase, neutro, tierra=toma de tierra
(nivel de tensión): alta tensión, media tensión, baja tensión
(protección eléctrica): fusible, interruptor magnetotérmico, interruptor diferencial, pararrayos
(fallo eléctrico): cortocircuito, sobrecarga, sobretensión, fuga, apagón
(elemento de maniobra): interruptor, pulsador, conmutador, relé, contactor
transistor: transistor bipolar=BJT, MOSFET, JFET, IGBT
(estado de un transistor): corte, zona activa, saturación
sensor: termistor, fotorresistencia=LDR, termopar, acelerómetro, giroscopio, sensor de ultrasonidos, final de carrera
filtro: filtro paso bajo, filtro paso alto, filtro paso banda, filtro de rechazo de banda
robot: robot industrial, robot móvil, androide=robot humanoide, dron
(parte de un aerogenerador): pala=aspa, buje, góndola, torre, multiplicadora
(componente de una instalación solar): panel solar=placa solar, inversor, batería=acumulador, regulador de carga
(etapa de la industria petrolera): exploración=prospección, perforación, extracción, refinación=refino, distribución
(parte de un avión): fuselaje, ala, alerón, timón, tren de aterrizaje, cabina
(parte de un barco): proa, popa, babor, estribor, casco, quilla, cubierta
aeronave: avión, helicóptero, globo aerostático, dirigible=zepelín, planeador
órbita: órbita baja, órbita media, órbita geoestacionaria, órbita polar
(sistema de navegación por satélite): GPS, Galileo, GLONASS, BeiDou
(técnica de impresión): tipografía, offset, huecograbado, serigrafía, flexografía
(método de gestión industrial): justo a tiempo=just in time, kaizen, Seis Sigma, calidad total, kanban
(nutriente de los fertilizantes): nitrógeno, fósforo, potasio, azufre, magnesio
abono: estiércol, compost, guano, humus, abono verde
(sistema de cultivo): invernadero, hidroponía, rotación de cultivos, siembra directa, agrosilvicultura
(adversidad agrícola): plaga, maleza=mala hierba, sequía, helada, granizo
(cultivo según su uso): cultivo alimentario, cultivo industrial, cultivo forrajero, cultivo ornamental, cultivo energético
(tenencia de la tierra): propiedad, arrendamiento, aparcería
ganadería: ganadería intensiva=ganadería estabulada, ganadería extensiva
(producto ganadero): carne, leche, lana, cuero, huevo, miel
(producto alimentario elaborado): pan, vino, cerveza, aceite, queso, harina, azúcar, chocolate
especia: pimienta, canela, clavo, nuez moscada, jengibre, azafrán, vainilla
fuente de energía: carbón, petróleo, gas natural, uranio, leña, viento, luz solar, geotermia, energía hidráulica, carbón vegetal
material: madera, acero, hormigón, vidrio, plástico, piedra, ladrillo, aluminio, cobre, caucho, cerámica, papel, cuero, tela, resina
(pieza de una máquina): rueda, eje, engranaje, pistón, resorte, correa, válvula, biela, hélice, rodamiento, palanca, cilindro, freno, cable, neumático, tubo
máquina: motor, bomba, turbina, compresor, generador, prensa, grúa, telar, robot, torno
vehículo: automóvil=coche=auto, camión, tren, avión, barco=embarcación=buque, bicicleta, motocicleta, autobús, tranvía, helicóptero, nave espacial
invento=invención: imprenta, máquina de vapor, teléfono, telégrafo, radio, televisión, computadora, automóvil, avión, fotografía, brújula, pólvora, transistor, láser
infraestructura: carretera, ferrocarril, puente, túnel, canal, puerto, aeropuerto, presa, oleoducto, red eléctrica, alcantarillado
(etapa industrial): diseño, extracción, fabricación, montaje=ensamblaje, control de calidad, embalaje, almacenamiento, transporte, comercialización, reparación, reciclaje
(cualidad de un producto): resistencia, ligereza, precisión, fiabilidad, rendimiento, autonomía, durabilidad, coste, comodidad, seguridad
(incidente técnico): avería, fuga, grieta, explosión, incendio, sobrecalentamiento, corrosión, desgaste, cortocircuito, colisión
cultivo: trigo, maíz, arroz, cebada, patata, vid, olivo, algodón, soja=soya, remolacha, caña de azúcar, café, cacao, tabaco, girasol
(edificio productivo): fábrica, taller, almacén, matadero, refinería, granja, laboratorio, central eléctrica, astillero, molino
(trabajador rural): agricultor, ganadero, pescador, cazador, leñador, minero
(parte de una casa): techo=tejado, muro=pared, suelo, escalera, puerta, ventana, cimiento, chimenea, sótano
(fase de un vuelo): despegue, ascenso, crucero, descenso, aterrizaje
(material de guerra): carro de combate, submarino, acorazado, bombardero, portaaviones, misil, torpedo, cañón
(representación de un proyecto): maqueta, prototipo, plano, esquema, simulación
(operación sobre un material): corte, taladrado, plegado, soldadura, moldeo, forja, laminación, pulido, revestimiento, extrusión, torneado, fresado
(uso de la energía): calefacción, iluminación, transporte, cocción, refrigeración, industria
(fuerza motriz): vapor, electricidad, viento, agua, tracción animal, aire comprimido
(característica de una máquina): potencia, rendimiento, par motor, velocidad, peso, consumo, ruido, tamaño
recipiente=contenedor: tanque, botella, barril, lata, caja, vaso, matraz, bolsa
(práctica ganadera): selección, inseminación, destete, engorde, ordeño, esquila, trashumancia, sacrificio, vacunación
(destino de un residuo): reciclaje, incineración, vertedero, compostaje, reutilización
(evolución de la industria): mecanización, electrificación, estandarización, miniaturización, informatización, robotización, deslocalización
(obra hidráulica): presa, dique, esclusa, canal, acueducto, pozo, cisterna, acequia
(parte de un robot): sensor, actuador, efector, controlador, batería, chasis
`;
