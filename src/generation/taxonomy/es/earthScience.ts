import type { SubjectTaxonomy } from '../Taxonomy';

export const EARTH_SCIENCE: SubjectTaxonomy = `
(ciencia de la Tierra): geología, meteorología, climatología, oceanografía, hidrología, paleontología, edafología, geofísica, geodesia
(rama de la geología): mineralogía, petrología, estratigrafía, sismología, vulcanología, geomorfología, tectónica, cristalografía
(subsistema terrestre): atmósfera, hidrosfera=hidrósfera, geosfera=geósfera, biosfera=biósfera, criosfera=criósfera
(capa de la Tierra): corteza=corteza terrestre, manto, núcleo externo, núcleo interno
(capa dinámica de la Tierra): litosfera=litósfera, astenosfera=astenósfera, mesosfera=mesósfera, endosfera
corteza: corteza continental, corteza oceánica
discontinuidad sísmica: discontinuidad de Mohorovičić=Moho=discontinuidad de Mohorovicic, discontinuidad de Gutenberg, discontinuidad de Lehmann, discontinuidad de Repetti, discontinuidad de Conrad
placa tectónica=placa litosférica: placa de Nazca, placa Sudamericana=placa sudamericana, placa del Pacífico=placa pacífica, placa Euroasiática=placa euroasiática, placa Africana=placa africana, placa Norteamericana=placa norteamericana, placa de Cocos, placa del Caribe, placa Antártica=placa antártica, placa Indoaustraliana
límite de placas=borde de placa: límite convergente=borde convergente=borde destructivo, límite divergente=borde divergente=borde constructivo, límite transformante=borde transformante
(proceso tectónico): subducción, colisión, expansión del fondo oceánico, orogénesis=orogenia, isostasia, subsidencia, obducción
(continente antiguo): Pangea, Gondwana, Laurasia, Rodinia, Laurentia
orogenia: orogenia caledoniana, orogenia herciniana=orogenia hercínica=orogenia varisca, orogenia alpina, orogenia andina
(estructura tectónica): falla, pliegue, diaclasa, manto de corrimiento, horst, graben=fosa tectónica
falla: falla normal=falla directa, falla inversa, falla de desgarre, falla transformante
pliegue: anticlinal, sinclinal, monoclinal
onda sísmica: onda P=onda primaria, onda S=onda secundaria, onda Love, onda Rayleigh
(punto de un terremoto): hipocentro=foco sísmico, epicentro
(escala de fenómenos naturales): escala de Richter, escala de Mercalli, escala de Mohs, escala de Beaufort, escala de Saffir-Simpson, escala de Fujita
desastre natural=catástrofe natural: terremoto=sismo=seísmo, tsunami=maremoto, erupción volcánica, inundación, sequía, huracán=tifón=ciclón tropical, tornado, deslizamiento, alud=avalancha, incendio forestal
(parte de un volcán): cráter, chimenea, cámara magmática, cono volcánico, caldera
(producto volcánico): lava, ceniza, lapilli, bomba volcánica, gas volcánico
erupción volcánica: erupción hawaiana, erupción estromboliana, erupción vulcaniana, erupción pliniana, erupción peleana
volcán: Vesubio, Etna, Teide, Krakatoa, Popocatépetl, Cotopaxi, Kilauea, Fuji, Nevado del Ruiz, Pinatubo
(cuerpo intrusivo): batolito, lacolito, dique, sill, lopolito
roca: roca ígnea=roca magmática, roca sedimentaria, roca metamórfica
roca ígnea: granito, basalto, gabro, diorita, andesita, riolita, obsidiana, pumita=piedra pómez, peridotita, sienita
roca sedimentaria: caliza, arenisca, conglomerado, arcilla, lutita, marga, dolomía, yeso, carbón
roca metamórfica: mármol, pizarra, gneis, esquisto, cuarcita, filita, migmatita
(roca común): granito, basalto, caliza, arenisca, mármol, pizarra, arcilla, gneis
metamorfismo: metamorfismo de contacto, metamorfismo regional, metamorfismo dinámico, metamorfismo de impacto
mineral: cuarzo, feldespato, mica, calcita, olivino, pirita, galena, magnetita, hematites=hematita, halita, talco, fluorita, corindón, diamante, cinabrio, piroxeno, anfíbol, apatito, topacio
(propiedad de los minerales): dureza, brillo, color, raya, exfoliación, fractura, densidad, hábito
(clase de minerales): silicato, carbonato, sulfato, sulfuro, óxido, haluro, fosfato, elemento nativo
piedra preciosa=gema: diamante, rubí, esmeralda, zafiro, ópalo, jade, turquesa, amatista
sedimento: grava, arena, limo, arcilla
(proceso geológico externo): meteorización=intemperismo, erosión, transporte, sedimentación, diagénesis=litificación
meteorización: meteorización física=meteorización mecánica, meteorización química, meteorización biológica
(mecanismo de meteorización): gelifracción=crioclastia, termoclastia, haloclastia, hidrólisis, carbonatación, oxidación, disolución
erosión: erosión eólica, erosión fluvial, erosión glaciar, erosión marina
agente geológico: viento, río, glaciar, oleaje, agua subterránea, torrente
(forma fluvial): meandro, delta, estuario, terraza fluvial, llanura aluvial=llanura de inundación, cascada=catarata, cañón, abanico aluvial=cono de deyección
(tramo de un río): curso alto, curso medio, curso bajo, nacimiento, desembocadura
(característica de un río): caudal, cauce=lecho, cuenca=cuenca hidrográfica, régimen, longitud, pendiente
(forma glaciar): circo, morrena, lengua glaciar, fiordo, drumlin, horn, valle en U
(forma kárstica): dolina, sima, lapiaz, poljé, estalactita, estalagmita, cueva=gruta, cenote
(forma litoral): acantilado, playa, tómbolo, albufera, marisma, flecha litoral, ría, arrecife, duna
(relieve submarino): plataforma continental, talud continental, llanura abisal, dorsal oceánica, fosa oceánica=fosa marina, guyot
(movimiento del mar): ola, marea, corriente marina, afloramiento=surgencia
(estado de la marea): pleamar=marea alta, bajamar=marea baja, marea viva, marea muerta
corriente marina=corriente oceánica: corriente del Golfo, corriente de Humboldt=corriente del Perú, corriente de Labrador, corriente de Canarias, corriente de Benguela, corriente de Kuroshio, corriente de California, corriente de las Malvinas
(masa de agua): océano, mar, río, lago, laguna, glaciar, acuífero, humedal, embalse, arroyo
(agua según su salinidad): agua dulce, agua salada, agua salobre
(fase del ciclo del agua): evaporación, condensación, precipitación, infiltración, escorrentía, transpiración
(capa de la atmósfera): troposfera=tropósfera, estratosfera=estratósfera, mesosfera, termosfera=termósfera, exosfera=exósfera
(límite atmosférico): tropopausa, estratopausa, mesopausa, termopausa
(elemento del clima): temperatura, precipitación, humedad, presión atmosférica, viento, nubosidad, insolación
(factor del clima): latitud, altitud, continentalidad, relieve, corriente marina, vegetación
precipitación: lluvia, nieve, granizo, llovizna, aguanieve
(fenómeno meteorológico): niebla, rocío, escarcha, tormenta, helada, lluvia, ola de calor, arcoíris=arco iris
nube: cirro, cúmulo, estrato, cumulonimbo, nimboestrato, altocúmulo, estratocúmulo, cirroestrato
(centro de acción atmosférico): anticiclón=alta presión, borrasca=baja presión, vaguada, gota fría=DANA
frente: frente frío, frente cálido, frente ocluido, frente estacionario
viento: alisio=viento alisio, monzón, brisa, cierzo, tramontana, siroco, pampero, zonda, viento del oeste
instrumento meteorológico: termómetro, barómetro, pluviómetro, anemómetro, higrómetro, veleta, heliógrafo
(isolínea): isobara, isoterma, isoyeta, curva de nivel=isohipsa, isóbata
clima: clima ecuatorial, clima tropical, clima desértico=clima árido, clima mediterráneo, clima oceánico=clima atlántico, clima continental, clima polar, clima de montaña=clima de alta montaña, clima subtropical
zona climática: zona cálida=zona intertropical=zona tórrida, zona templada, zona fría=zona polar
estación del año: primavera, verano, otoño, invierno
(oscilación climática): El Niño, La Niña, oscilación del Atlántico Norte, ciclos de Milankovitch
eón: Hádico, Arcaico=Arqueano, Proterozoico, Fanerozoico
(gran división del tiempo geológico): Precámbrico, Paleozoico=era Primaria=era paleozoica, Mesozoico=era Secundaria=era mesozoica, Cenozoico=era cenozoica
período geológico=periodo geológico: Cámbrico, Ordovícico, Silúrico, Devónico, Carbonífero, Pérmico, Triásico, Jurásico, Cretácico, Paleógeno, Neógeno, Cuaternario
época geológica: Paleoceno, Eoceno, Oligoceno, Mioceno, Plioceno, Pleistoceno, Holoceno
(unidad de tiempo geológico): eón, era, período, época, edad
(organismo fósil): trilobites, ammonites=amonites, dinosaurio, mamut, estromatolito, graptolito, pterosaurio
(principio geológico): principio de superposición, principio de horizontalidad, actualismo=uniformismo, principio de sucesión faunística, catastrofismo
horizonte del suelo: horizonte A, horizonte B, horizonte C, roca madre
(propiedad del suelo): textura, estructura, porosidad, permeabilidad, fertilidad, acidez
problema ambiental: contaminación=polución, deforestación, desertificación=desertización, cambio climático=calentamiento global, lluvia ácida, pérdida de biodiversidad, eutrofización, sobrepesca, agujero de ozono
contaminación: contaminación atmosférica=contaminación del aire, contaminación del agua=contaminación hídrica, contaminación del suelo, contaminación acústica, contaminación lumínica, contaminación radiactiva
gas de efecto invernadero=GEI: dióxido de carbono, metano, óxido nitroso, vapor de agua, ozono, clorofluorocarbono=CFC
contaminante: dióxido de azufre, óxido de nitrógeno, monóxido de carbono, metal pesado, pesticida=plaguicida, microplástico, dioxina, hollín
recurso natural: recurso renovable, recurso no renovable
(gestión de residuos): reciclaje=reciclado, reutilización, compostaje, incineración, vertido
(tratamiento del agua): potabilización, depuración, desalinización=desalación
(respuesta al cambio climático): mitigación, adaptación
acuerdo ambiental: Protocolo de Kioto=Protocolo de Kyoto, Acuerdo de París, Protocolo de Montreal, Cumbre de la Tierra=Cumbre de Río, Agenda 2030, Convenio de Ramsar
espacio protegido=área protegida: parque nacional, parque natural, reserva de la biosfera, monumento natural, reserva natural
(factor del riesgo): peligrosidad, vulnerabilidad, exposición
(teoría de la dinámica terrestre): deriva continental, tectónica de placas, contraccionismo, neptunismo, plutonismo
(método de estudio del interior terrestre): método sísmico, método gravimétrico, método magnético, método geotérmico, sondeo
(método de datación): datación radiométrica, dendrocronología, termoluminiscencia, paleomagnetismo, bioestratigrafía
datación: datación absoluta, datación relativa
(unidad de la corteza): cratón, orógeno, cuenca sedimentaria, rift, arco insular=arco de islas, punto caliente
(océano antiguo): Tetis, Panthalassa=Pantalasa, Jápeto, Reico
(parte de un pliegue): charnela, flanco, plano axial, núcleo
(parte de una falla): plano de falla, labio levantado, labio hundido, salto de falla, escarpe
(discontinuidad estratigráfica): discordancia angular, disconformidad, paraconformidad, inconformidad
(cambio del nivel del mar): transgresión, regresión
magma: magma basáltico=magma básico, magma andesítico=magma intermedio, magma granítico=magma ácido
(forma de volcán): volcán en escudo, estratovolcán, cono de escoria=cono de ceniza, domo, maar
(manifestación volcánica secundaria): géiser, fumarola, solfatara, fuente termal, lahar
(estado de un volcán): volcán activo, volcán inactivo=volcán dormido, volcán extinto
(roca ígnea según su origen): roca plutónica=roca intrusiva, roca volcánica=roca extrusiva=roca efusiva, roca filoniana
roca plutónica: granito, gabro, diorita, sienita, peridotita
roca volcánica: basalto, andesita, riolita, obsidiana, pumita, traquita
(roca sedimentaria según su origen): roca detrítica=roca clástica, roca carbonatada, roca evaporítica=evaporita, roca organógena
(textura de una roca): textura granular, textura porfídica, textura vítrea, textura afanítica, textura foliada
(proceso de la diagénesis): compactación, cementación, recristalización, disolución
silicato: nesosilicato, sorosilicato, ciclosilicato, inosilicato, filosilicato, tectosilicato
(mena metálica): bauxita, galena, cinabrio, calcopirita, casiterita, blenda=esfalerita, hematites, magnetita, uraninita
(transporte de sedimentos): suspensión, saltación, rodadura, reptación, disolución
(movimiento de ladera): deslizamiento, desprendimiento, solifluxión, reptación, colada de barro
(acción erosiva): abrasión, deflación, corrosión, arranque
(forma del desierto): duna, erg, reg, hamada, uadi=wadi, oasis, loess
ambiente sedimentario: ambiente fluvial, ambiente lacustre, ambiente glaciar, ambiente eólico, ambiente deltaico, ambiente marino
(modelado del relieve): modelado kárstico, modelado glaciar, modelado fluvial, modelado eólico, modelado litoral, modelado periglaciar
(masa de hielo): glaciar alpino=glaciar de valle, casquete polar=inlandsis, banquisa, iceberg, permafrost
glaciación: Günz, Mindel, Riss, Würm
(fase climática del pasado): glaciación, período interglaciar=interglaciar, Pequeña Edad de Hielo, Óptimo Climático Medieval
acuífero: acuífero libre, acuífero confinado=acuífero cautivo, acuífero colgado
(agua continental): agua superficial, agua subterránea, hielo glaciar
régimen fluvial: régimen pluvial, régimen nival, régimen glaciar, régimen mixto
(variación del caudal): crecida=avenida, estiaje
cuenca hidrográfica: cuenca exorreica, cuenca endorreica, cuenca arreica
vertiente hidrográfica: vertiente atlántica, vertiente mediterránea, vertiente cantábrica, vertiente del Pacífico
(propiedad del agua de mar): salinidad, temperatura, densidad, presión, transparencia
(capa de transición oceánica): termoclina, haloclina, picnoclina
(célula de circulación atmosférica): célula de Hadley, célula de Ferrel, célula polar, circulación de Walker
masa de aire: aire polar, aire tropical, aire ártico, aire ecuatorial
(lluvia según su origen): lluvia convectiva=precipitación convectiva, lluvia orográfica=precipitación orográfica, lluvia frontal=precipitación frontal
humedad: humedad absoluta, humedad relativa, humedad específica
(dato térmico): temperatura media, temperatura máxima, temperatura mínima, amplitud térmica=oscilación térmica
(efecto atmosférico): efecto invernadero, efecto Coriolis, efecto Foehn=efecto Föhn, inversión térmica, isla de calor, albedo
(manifestación de una tormenta): rayo, relámpago, trueno, granizo
(fase de un ciclón): perturbación tropical, depresión tropical, tormenta tropical, huracán
suelo: podzol=podsol, chernozem, laterita, tierra parda, terra rossa, vertisol, andosol
(suelo según su textura): suelo arenoso, suelo arcilloso, suelo limoso, suelo franco
(degradación del suelo): erosión, salinización, compactación, acidificación, lixiviación, sellado
(consecuencia del cambio climático): deshielo, subida del nivel del mar=aumento del nivel del mar, acidificación de los océanos, sequía, blanqueamiento de corales, ola de calor
residuo: residuo urbano=residuo sólido urbano, residuo industrial, residuo agrícola, residuo sanitario, residuo radiactivo, residuo electrónico
(indicador ambiental): huella ecológica, huella de carbono, huella hídrica, biocapacidad
(etapa del tratamiento del agua): coagulación, floculación, decantación, filtración, cloración
servicio ecosistémico: servicio de aprovisionamiento, servicio de regulación, servicio cultural, servicio de soporte
parque nacional: Doñana, Picos de Europa, Ordesa, Timanfaya, Garajonay, Yellowstone, Iguazú, Torres del Paine, Canaima, Manu
(proceso de la Tierra): erosión, sedimentación, vulcanismo, metamorfismo, subducción, plegamiento, glaciación, levantamiento, subsidencia, meteorización, acreción, fusión parcial, cristalización
(fenómeno natural peligroso): terremoto=sismo=seísmo, erupción, tsunami, inundación, sequía, huracán, avalancha=alud, deslizamiento, incendio, ola de calor, tornado
(fenómeno del tiempo): lluvia, nieve, granizo, viento, niebla, tormenta, helada, rocío
roca: granito, basalto, caliza, arenisca, pizarra, esquisto, gneis, mármol, gabro, andesita, peridotita, sílex, marga, cuarcita
(material natural): arena, grava, arcilla, limo, barro=lodo, ceniza, lava, hielo, humus, turba, polvo
(estructura geológica): falla, pliegue, volcán, dorsal, fosa, rift, cuenca sedimentaria, plutón, morrena, filón, cratón
(dato del clima): temperatura, precipitación, humedad, insolación, presión atmosférica, amplitud térmica, nubosidad, velocidad del viento
(componente del medio físico): relieve=topografía, clima, suelo, vegetación, hidrografía, fauna, geología
(daño ambiental): deforestación, desertificación, contaminación, sobrepesca, calentamiento global, erosión del suelo, acidificación, pérdida de biodiversidad
(gas de la atmósfera): nitrógeno, oxígeno, argón, dióxido de carbono, vapor de agua, metano, ozono, óxido nitroso, dióxido de azufre
(recurso del subsuelo): petróleo, gas natural, carbón, hierro, cobre, oro, plata, uranio, bauxita, sal, fosfato, diamante, litio, estaño
(medida de un relieve o un río): altitud=elevación, profundidad, pendiente, superficie, longitud, anchura, caudal, espesor
piedra preciosa=gema: diamante, rubí, zafiro, esmeralda
(fuente de emisiones): transporte, industria, agricultura, calefacción, deforestación, generación eléctrica, residuos
(movimiento del agua): ola, marea, corriente, crecida, escorrentía, infiltración, afloramiento
(zona del globo): polo, trópico, ecuador, latitudes medias
mineral: cuarzo, feldespato, mica, calcita, olivino, piroxeno, anfíbol, granate, pirita, halita, magnetita, talco, circón
(cuerpo de agua): océano, mar, lago, río, acuífero, glaciar, laguna, embalse, manantial, pantano
(indicio geológico): fósil, estrato, anomalía magnética, onda sísmica, testigo de hielo, cráter, meteorito
(causa de variación del clima): actividad solar, vulcanismo, efecto invernadero, ciclos de Milankovitch, albedo, aerosol, circulación oceánica, deriva continental
(depósito de carbono): atmósfera, océano, suelo, bosque, caliza, combustible fósil, permafrost
(trabajo de campo): perforación, cartografía=mapeo, muestreo, prospección sísmica, datación, teledetección
(medio contaminado): aire, agua dulce, suelo, océano, sedimento
(roca espacial): meteoroide, meteoro, meteorito, asteroide, cometa
(pilar del desarrollo sostenible): economía, sociedad, medio ambiente
`;
