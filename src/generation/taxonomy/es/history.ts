import type { SubjectTaxonomy } from '../Taxonomy';

export const HISTORY: SubjectTaxonomy = `
(edad histórica): Prehistoria=prehistoria, Edad Antigua=Antigüedad, Edad Media=Medievo=Medioevo, Edad Moderna, Edad Contemporánea
(período prehistórico): Paleolítico, Mesolítico=Epipaleolítico, Neolítico, Edad del Cobre=Calcolítico, Edad del Bronce=Edad de Bronce, Edad del Hierro=Edad de Hierro
Edad de Piedra: Paleolítico, Mesolítico, Neolítico
Edad de los Metales: Edad del Cobre, Edad del Bronce, Edad del Hierro
Paleolítico: Paleolítico inferior=Paleolítico Inferior, Paleolítico medio=Paleolítico Medio, Paleolítico superior=Paleolítico Superior
(industria lítica): Olduvayense, Achelense, Musteriense, Auriñaciense, Gravetiense, Solutrense, Magdaleniense
megalito=monumento megalítico: menhir, dolmen, crómlech, alineamiento
(yacimiento prehistórico): Altamira, Atapuerca, Lascaux, Stonehenge, Olduvai, Çatalhöyük, Los Millares, Monte Verde
(modo de subsistencia): caza, recolección, pesca, agricultura, ganadería, comercio, artesanía
(disciplina auxiliar de la historia): arqueología, paleografía, epigrafía, numismática, heráldica, genealogía, cronología
fuente histórica: fuente primaria, fuente secundaria
(civilización antigua): Egipto=Antiguo Egipto, Mesopotamia, Grecia=Antigua Grecia, Roma=Antigua Roma, Persia, Fenicia, China, India, Cartago
(pueblo del Próximo Oriente antiguo): sumerios, acadios, babilonios, asirios, hititas, persas, fenicios, hebreos=israelitas, egipcios, medos, hicsos
(ciudad del Próximo Oriente antiguo): Ur, Uruk, Babilonia, Nínive, Lagash, Menfis, Tebas, Tiro, Sidón, Biblos, Persépolis, Jericó
(período del Egipto faraónico): Imperio Antiguo, Imperio Medio, Imperio Nuevo, Baja Época
escritura: escritura cuneiforme, escritura jeroglífica, escritura hierática, escritura demótica, alfabeto fenicio, lineal B
(soporte de escritura): papiro, pergamino, tablilla, papel
polis: Atenas, Esparta, Corinto, Tebas, Mileto, Argos, Siracusa, Éfeso, Delfos, Olimpia
(período de la Grecia antigua): época minoica, época micénica, Edad Oscura, época arcaica, época clásica, época helenística=helenismo=período helenístico
(pueblo griego): aqueos, dorios, jonios, eolios, macedonios
(institución de la polis): Ekklesía=Ecclesia, Bulé, Areópago, Heliea, Gerusía, Apella
(grupo social griego): ciudadano, meteco, esclavo, ilota, perieco
(grupo social romano): patricio, plebeyo, esclavo, liberto, cliente, équite
(etapa de Roma): Monarquía romana, República romana, Alto Imperio=Principado, Bajo Imperio=Dominado
magistrado romano: cónsul, pretor, censor, edil, cuestor, tribuno de la plebe, dictador
provincia romana: Hispania, Galia, Britania, Germania, Dacia, Judea, Panonia, Tracia
(provincia de Hispania): Bética, Lusitania, Tarraconense, Cartaginense, Gallaecia
(pueblo de la península ibérica antigua): íberos=iberos, celtas, celtíberos, tartesios, fenicios, griegos, cartagineses, romanos, lusitanos, vascones, cántabros
pueblo germánico: visigodos, ostrogodos, vándalos, suevos, francos, sajones, anglos, lombardos, burgundios
(pueblo invasor medieval): hunos, vikingos=normandos, magiares, mongoles, eslavos, árabes, turcos, bereberes, alanos
guerra antigua: guerras médicas=Guerras Médicas, guerra del Peloponeso, guerras púnicas=Guerras Púnicas, guerra de Troya, guerra de las Galias, guerras cántabras
(batalla de la Antigüedad): Maratón, Termópilas, Salamina, Platea, Queronea, Gaugamela, Cannas, Zama, Accio, Farsalia, Qadesh
imperio: Imperio romano=Imperio Romano, Imperio bizantino=Imperio romano de Oriente=Bizancio, Imperio persa, Imperio otomano=Imperio turco, Imperio carolingio, Sacro Imperio Romano Germánico=Sacro Imperio, Imperio mongol, Imperio español, Imperio británico, Imperio austrohúngaro=Austria-Hungría, Imperio ruso, Imperio alemán, Imperio portugués, Imperio inca=Tahuantinsuyo=Imperio incaico, Imperio azteca=Imperio mexica
(etapa medieval): Antigüedad tardía, Alta Edad Media, Plena Edad Media, Baja Edad Media
estamento: nobleza, clero, tercer estado=estado llano=pueblo llano
(figura de la sociedad feudal): rey, señor feudal, vasallo, caballero, siervo, monje, artesano, mercader
título nobiliario: duque, marqués, conde, vizconde, barón
soberano=gobernante: rey, emperador, faraón, califa, sultán, emir, zar, káiser, virrey, kan, sogún=shogun, tlatoani
(territorio según su gobernante): reino, imperio, condado, ducado, principado, califato, emirato, virreinato, marca
(tributo del Antiguo Régimen): diezmo, alcabala, quinto real, portazgo, corvea, parias, almojarifazgo
(etapa de al-Ándalus): emirato dependiente, emirato de Córdoba=emirato independiente, califato de Córdoba=Califato de Córdoba, reinos de taifas=taifas, reino nazarí=reino de Granada
dinastía musulmana: omeyas, abasíes=abasidas, fatimíes, almorávides, almohades, nazaríes, selyúcidas, benimerines
(grupo de la España medieval): mozárabe, muladí, mudéjar, morisco, judío, converso, cristiano viejo
(reino cristiano peninsular): Castilla, León, Aragón, Navarra, Portugal, Asturias
dinastía europea: Habsburgo=Austrias=Casa de Austria, Borbón=Borbones, Trastámara, Tudor, Estuardo, Valois, Capetos, Romanov=Románov, Hohenzollern, Saboya, Braganza, Plantagenet, carolingios, merovingios, Médici
dinastía china: Shang, Zhou, Qin, Han, Tang, Song, Yuan, Ming, Qing
orden religiosa: benedictinos, cistercienses=Císter, franciscanos, dominicos, jesuitas=Compañía de Jesús, agustinos, carmelitas, mercedarios
orden militar: templarios=Orden del Temple, hospitalarios, Orden Teutónica, Orden de Santiago, Orden de Calatrava, Orden de Alcántara
cruzada: primera cruzada=Primera Cruzada, segunda cruzada=Segunda Cruzada, tercera cruzada=Tercera Cruzada, cuarta cruzada=Cuarta Cruzada
(batalla medieval): Guadalete, Covadonga, Poitiers, Las Navas de Tolosa=Navas de Tolosa, Hastings, Alarcos, Azincourt, Aljubarrota, Manzikert
(pueblo precolombino): mayas, aztecas=mexicas, incas, olmecas, toltecas, zapotecas, mixtecas, teotihuacanos, purépechas=tarascos, tlaxcaltecas, muiscas=chibchas, taínos, caribes, mapuches=araucanos, guaraníes, aimaras=aymaras, diaguitas, charrúas
cultura andina: Caral, Chavín, Paracas, Nazca=Nasca, Moche=Mochica, Tiahuanaco=Tiwanaku, Huari=Wari, Chimú
(ciudad prehispánica): Tenochtitlan=Tenochtitlán, Teotihuacán=Teotihuacan, Tikal, Palenque, Chichén Itzá, Copán, Monte Albán, Tula, Machu Picchu, Texcoco, Tlatelolco, Cholula, Uxmal
(período mesoamericano): Preclásico, Clásico, Epiclásico, Posclásico=Postclásico
(área cultural americana): Mesoamérica, Aridoamérica, Oasisamérica, área andina
(región del Tahuantinsuyo): Chinchaysuyo, Collasuyo, Antisuyo, Contisuyo
virreinato: Nueva España=Virreinato de Nueva España, Virreinato del Perú=virreinato del Perú, Nueva Granada=Virreinato de Nueva Granada, Virreinato del Río de la Plata=virreinato del Río de la Plata
(institución colonial): Consejo de Indias, Casa de Contratación=Casa de la Contratación, Real Audiencia=audiencia, cabildo, capitanía general, intendencia, corregimiento, Inquisición=Santo Oficio
(sistema de trabajo colonial): encomienda, mita, repartimiento, esclavitud, yanaconazgo, peonaje
(grupo de la sociedad colonial): peninsular, criollo, mestizo, indígena=indio, mulato, zambo, esclavo
(embarcación histórica): carabela, nao, galeón, galera, fragata, trirreme, bergantín
(instrumento de navegación): brújula, astrolabio, cuadrante, sextante, portulano
(mercancía colonial): oro, plata, especias, seda, azúcar, tabaco, cacao, algodón, marfil, té
(movimiento de la Edad Moderna): Renacimiento, Reforma protestante=Reforma, Contrarreforma, Barroco, Ilustración=Siglo de las Luces, revolución científica
concilio: Concilio de Nicea, Concilio de Trento, Concilio de Calcedonia, Concilio de Constanza, Concilio Vaticano II, Concilio de Éfeso
guerra europea: guerra de los Cien Años=Guerra de los Cien Años, guerra de los Treinta Años=Guerra de los Treinta Años, guerra de los Siete Años=Guerra de los Siete Años, guerra de Sucesión española=Guerra de Sucesión, guerra de los Ochenta Años=guerra de Flandes, guerras napoleónicas, guerra de Crimea, guerra franco-prusiana, guerras carlistas, guerra de las Dos Rosas
(batalla de la Edad Moderna y napoleónica): Lepanto, Pavía, Mühlberg, San Quintín, Rocroi, Almansa, Trafalgar, Austerlitz, Bailén, Waterloo, Leipzig, Jena, Valmy
tratado: Tratado de Tordesillas, Paz de Westfalia=Tratado de Westfalia, Tratado de Utrecht=Paz de Utrecht, Tratado de Versalles, Tratado de París, Tratado de Verdún, Paz de los Pirineos=Tratado de los Pirineos, Tratado de Fontainebleau, Tratado de Brest-Litovsk, Tratado de Guadalupe Hidalgo, Paz de Augsburgo, Tratado de Ancón, Tratado de Alcáçovas
(conferencia internacional): Congreso de Viena, Conferencia de Berlín, Conferencia de Yalta, Conferencia de Potsdam, Conferencia de Teherán, Conferencia de Bandung, Conferencia de Múnich, Conferencia de Algeciras
revolución: Revolución francesa=Revolución Francesa, Revolución rusa=Revolución Rusa, Revolución Industrial=revolución industrial, Revolución mexicana=Revolución Mexicana, Revolución cubana=Revolución Cubana, Revolución estadounidense=Revolución americana, Revolución china, Revolución haitiana, Revolución Gloriosa, Revolución de Mayo, Revolución sandinista
(régimen de la Francia revolucionaria): Estados Generales, Asamblea Nacional, Asamblea Legislativa, Convención=Convención Nacional, Directorio, Consulado, Comité de Salvación Pública
(facción de la Revolución francesa): jacobinos, girondinos, sans-culottes, cordeleros, realistas, termidorianos
(corriente del movimiento obrero): ludismo, cartismo, socialismo utópico, marxismo, anarquismo, sindicalismo
(batalla de la independencia americana): Ayacucho, Junín, Boyacá, Carabobo, Pichincha, Chacabuco, Maipú, San Lorenzo, Rancagua, Yorktown, Saratoga
(bando político del siglo XIX): liberales, conservadores, absolutistas, carlistas, moderados, progresistas, republicanos, unitarios, federales
(bando de las independencias): patriotas=independentistas=insurgentes, realistas
guerra americana: guerra del Pacífico=Guerra del Pacífico, guerra de la Triple Alianza, guerra del Chaco, guerra de Secesión=guerra civil estadounidense, guerra de Reforma, guerra de las Malvinas, guerra hispano-estadounidense, guerra de los Mil Días, guerra cristera=Cristiada, guerra de Arauco
(plan político mexicano): Plan de Iguala, Plan de Ayutla, Plan de San Luis, Plan de Ayala, Plan de Guadalupe, Plan de Agua Prieta, Plan de Tuxtepec
(etapa de la historia de México): Primer Imperio, Segundo Imperio, República Restaurada, Porfiriato=porfiriato, Maximato, cardenismo
(corriente de la Revolución mexicana): maderismo, zapatismo, villismo, carrancismo=constitucionalismo, magonismo
(gobierno rioplatense): Primera Junta, Junta Grande, Primer Triunvirato, Segundo Triunvirato, Directorio
(etapa de la independencia de Chile): Patria Vieja, Reconquista, Patria Nueva
(etapa de la España contemporánea): Trienio Liberal, Década Ominosa, Década Moderada, Bienio Progresista, Sexenio Democrático=Sexenio Revolucionario, Primera República=I República, Restauración, Segunda República=II República, franquismo=dictadura franquista=régimen franquista, Transición
constitución española: Constitución de 1812=Constitución de Cádiz=La Pepa, Constitución de 1837, Constitución de 1845, Constitución de 1869, Constitución de 1876, Constitución de 1931, Constitución de 1978, Estatuto de Bayona
(organización de la Segunda República): CEDA, PSOE, CNT, UGT, Falange, POUM, PCE, FAI, Izquierda Republicana, Partido Radical
(batalla de la guerra civil española): batalla del Ebro, batalla del Jarama, batalla de Guadalajara, batalla de Brunete, batalla de Teruel, batalla de Belchite, batalla de Madrid
(guerra del siglo XX): Primera Guerra Mundial=Gran Guerra=I Guerra Mundial, Segunda Guerra Mundial=II Guerra Mundial, Guerra Fría=guerra fría, guerra civil española=Guerra Civil Española, guerra de Corea, guerra de Vietnam, guerra del Golfo, guerra de los Seis Días, guerra de Yom Kipur, guerra ruso-japonesa, guerra de Argelia
(alianza militar): Triple Alianza, Triple Entente=Entente, Potencias Centrales=Imperios Centrales, Eje=potencias del Eje, Aliados, OTAN, Pacto de Varsovia, Santa Alianza
(batalla de las guerras mundiales): Marne, Verdún, Somme, Tannenberg, Galípoli, Stalingrado, Kursk, El Alamein, Midway, Pearl Harbor, Dunkerque, Guadalcanal, Ardenas, Iwo Jima
(potencia de los siglos XIX y XX): Prusia, Austria, Francia, Gran Bretaña, Unión Soviética=URSS, Estados Unidos, Japón, Italia
totalitarismo: fascismo, nazismo=nacionalsocialismo, estalinismo
(organización nazi): SS, SA, Gestapo, Wehrmacht, Luftwaffe, Juventudes Hitlerianas
(campo nazi): Auschwitz, Treblinka, Dachau, Mauthausen, Buchenwald, Sobibor
(facción de la Revolución rusa): bolcheviques, mencheviques, socialrevolucionarios=eseristas, kadetes
(política comunista): comunismo de guerra, Nueva Política Económica=NEP, plan quinquenal, colectivización, perestroika, glásnost=glasnost, Gran Salto Adelante, Revolución Cultural
(política de Estados Unidos): Doctrina Monroe=doctrina Monroe, Doctrina Truman=doctrina Truman, Plan Marshall, New Deal, Alianza para el Progreso, Destino Manifiesto, Plan Dawes
(crisis de la Guerra Fría): bloqueo de Berlín, crisis de los misiles, Primavera de Praga, crisis de Suez, invasión de bahía de Cochinos, revolución húngara
(territorio dependiente): colonia, protectorado, mandato, dominio, concesión
(proceso histórico): romanización, Reconquista, repoblación, colonización, evangelización, industrialización, descolonización, unificación, desamortización
(ruptura del orden político): revolución, golpe de Estado, pronunciamiento, motín, guerra civil, huelga general
(rama militar): infantería, caballería, artillería, armada=marina de guerra, aviación=fuerza aérea
arma: espada, lanza, arco, ballesta, arcabuz, mosquete, cañón, fusil, ametralladora, misil, bomba atómica
grado militar: general, coronel, comandante, capitán, teniente, sargento, almirante, mariscal
(útil prehistórico): bifaz=hacha de mano, raedera, buril, arpón, raspador, punta de flecha, propulsor
(innovación neolítica): agricultura, ganadería, cerámica, tejido, sedentarización, pulimento de la piedra
(tumba egipcia): mastaba, pirámide, hipogeo
(lugar del Antiguo Egipto): Guiza=Giza, Karnak, Luxor, Abu Simbel, Valle de los Reyes, Saqqara, Amarna
(grupo de la sociedad antigua oriental): sacerdote, escriba, soldado, artesano, comerciante, campesino, esclavo, noble
(región de la Grecia antigua): Ática, Peloponeso, Beocia, Tesalia, Jonia, Macedonia, Magna Grecia, Epiro
(liga de ciudades): Liga de Delos, Liga del Peloponeso, Liga de Corinto, Liga Aquea, Liga Hanseática=Hansa, Liga Santa
(espacio de la ciudad griega): acrópolis, ágora, teatro, gimnasio, estadio, necrópolis
(pueblo de la Italia antigua): etruscos, latinos, sabinos, samnitas, galos, ligures
(institución romana): Senado, comicios, magistratura, triunvirato, guardia pretoriana
(unidad militar histórica): legión, cohorte, centuria, manípulo, falange, tercio
(dinastía romana): dinastía Julio-Claudia, dinastía Flavia, dinastía Antonina, dinastía Severa
guerras púnicas: primera guerra púnica=Primera Guerra Púnica, segunda guerra púnica=Segunda Guerra Púnica, tercera guerra púnica=Tercera Guerra Púnica
(ciudad antigua de Hispania): Numancia, Sagunto, Tarraco, Emerita Augusta=Emérita Augusta, Itálica, Gadir=Gades, Cartago Nova, Ampurias=Emporion, Hispalis, Caesaraugusta
(vivienda romana): domus, ínsula, villa
edicto: Edicto de Milán, Edicto de Tesalónica, Edicto de Caracalla, Edicto de Nantes, Edicto de Worms
(imperio de Asia antigua): Imperio acadio, Imperio asirio, Imperio babilónico, Imperio hitita, Imperio aqueménida, Imperio seléucida, Imperio parto, Imperio sasánida, Imperio maurya, Imperio gupta
(parte del señorío): reserva señorial, manso, tierra comunal
(institución feudal): vasallaje, servidumbre, señorío, mayorazgo, homenaje
(grado del gremio): aprendiz, oficial, maestro
clero: clero regular, clero secular
(parte de la ciudad andalusí): medina, alcazaba, zoco, arrabal, judería, alhóndiga
(parte de un castillo): torre del homenaje, muralla, foso, almena, puente levadizo, patio de armas
(forma de repoblación): presura, repoblación concejil, repartimiento, encomienda militar
(institución de la monarquía hispánica): Cortes, Consejo de Castilla=Consejo Real, Santa Hermandad, Chancillería, Mesta, Generalitat, Consejo de Aragón
(cargo de la monarquía hispánica): virrey, corregidor, valido, intendente, adelantado, oidor, capitán general, encomendero
(conflicto religioso medieval): Cisma de Oriente, Cisma de Occidente, querella de las investiduras, querella iconoclasta, cruzada albigense
(ruta histórica): Ruta de la Seda=ruta de la seda, Camino de Santiago, ruta de las especias, Carrera de Indias, Galeón de Manila, comercio triangular, Qhapaq Ñan=Camino del Inca
(Estado italiano histórico): Venecia, Génova, Florencia, Milán, Estados Pontificios, Nápoles, Piamonte-Cerdeña, Dos Sicilias
(nave de Colón): Santa María, Pinta, Niña
(rebelión en la monarquía hispánica): revuelta de las Comunidades=rebelión de los comuneros, Germanías, rebelión de las Alpujarras, motín de Esquilache, motín de Aranjuez, rebelión de Túpac Amaru
(norma de la monarquía española): Leyes Nuevas, Leyes de Burgos, Decretos de Nueva Planta, Pragmática Sanción, Ley Sálica=ley sálica, Capitulaciones de Santa Fe, Estatuto Real
(autoridad prehispánica): inca=Sapa Inca, curaca, cacique, tlatoani, halach uinic, lonco=lonko
(grupo social mexica): pipiltin, macehualtin=macehuales, pochteca, tlacotin
(trabajo andino): ayni, minka=minga, mita
(técnica agrícola prehispánica): chinampa, andén, milpa, camellón, roza y quema
(pueblo originario del Cono Sur): mapuches, tehuelches, selknam=onas, yaganes=yámanas, kawésqar=alacalufes, atacameños, changos, huarpes, querandíes, comechingones
(pueblo prehispánico de Colombia): muiscas, taironas=tayronas, quimbayas, calimas, zenúes=sinúes, pijaos
(etapa de la historia americana): época prehispánica=época precolombina, Conquista, Colonia=época colonial, Independencia, época republicana
(potencia colonial): España, Portugal, Inglaterra, Francia, Holanda, Bélgica
(Estado americano desaparecido): Gran Colombia, Provincias Unidas del Río de la Plata, Confederación Perú-Boliviana, República Federal de Centroamérica, Confederación Argentina, Imperio del Brasil
(congreso americano): Congreso de Tucumán, Congreso de Angostura, Congreso de Cúcuta, Congreso de Panamá, Congreso de Chilpancingo=Congreso de Anáhuac, Asamblea del Año XIII
(proclama de independencia): Grito de Dolores, Grito de Yara, Grito de Lares, Grito de Ipiranga, Grito de Asencio, Carta de Jamaica, Sentimientos de la Nación
(constitución de México): Constitución de Apatzingán, Constitución de 1824, Siete Leyes, Constitución de 1857, Constitución de 1917
(batalla argentina): Cepeda, Caseros, Pavón, Vuelta de Obligado, Suipacha, Vilcapugio, Ayohuma
(combate de la guerra del Pacífico): combate naval de Iquique, combate de Angamos, batalla de Tarapacá, batalla de Arica, batalla de Tacna, batalla de Miraflores, batalla de Chorrillos
(etapa de la Argentina del siglo XX): Década Infame, peronismo, Revolución Libertadora, Revolución Argentina, Proceso de Reorganización Nacional
(etapa de la historia de Chile): República Conservadora, República Liberal, República Parlamentaria, Unidad Popular, dictadura militar=régimen militar
(etapa de la historia de Colombia): Patria Boba, Regeneración, Hegemonía Conservadora, República Liberal, La Violencia, Frente Nacional
(etapa de la historia del Perú): era del guano, Reconstrucción Nacional, República Aristocrática, Oncenio, Ochenio
(invento de la Revolución Industrial): máquina de vapor, lanzadera volante, telar mecánico, hiladora Jenny=spinning jenny, locomotora, convertidor Bessemer, barco de vapor
Revolución Industrial: Primera Revolución Industrial=primera revolución industrial, Segunda Revolución Industrial=segunda revolución industrial, Tercera Revolución Industrial, Cuarta Revolución Industrial
(revolución del siglo XIX): revolución de 1820, revolución de 1830, revolución de 1848=Primavera de los Pueblos, Comuna de París, revolución de 1868
(organización obrera internacional): Primera Internacional=AIT=I Internacional, Segunda Internacional=II Internacional, Tercera Internacional=Komintern=III Internacional, Cuarta Internacional
(conflicto colonial): guerras del Opio, guerra de los bóeres, rebelión de los cipayos, rebelión de los bóxers, guerra del Rif, guerra de Cuba, incidente de Fachoda
(régimen de Alemania): Confederación Germánica, Segundo Reich=II Reich, República de Weimar, Tercer Reich=III Reich=Alemania nazi, República Federal de Alemania=RFA, República Democrática Alemana=RDA
(fase de la Primera Guerra Mundial): guerra de movimientos, guerra de trincheras=guerra de posiciones, crisis de 1917, ofensiva final
(tratado de la Paz de París): Tratado de Versalles, Tratado de Saint-Germain, Tratado de Trianón, Tratado de Neuilly, Tratado de Sèvres
(episodio del ascenso fascista): Marcha sobre Roma, Putsch de Múnich, incendio del Reichstag, Noche de los Cuchillos Largos, Noche de los Cristales Rotos, Anschluss
(operación de la Segunda Guerra Mundial): Operación Barbarroja, desembarco de Normandía=Día D=Operación Overlord, Operación León Marino, Proyecto Manhattan, batalla de Inglaterra
(bando de la guerra civil española): bando republicano, bando sublevado=bando nacional
(fuerza voluntaria o expedicionaria): Brigadas Internacionales, Legión Cóndor, División Azul, Corpo Truppe Volontarie, requetés
(ley fundamental del franquismo): Fuero del Trabajo, Fuero de los Españoles, Ley de Cortes, Ley de Sucesión, Ley Orgánica del Estado, Ley de Referéndum
(etapa del franquismo): autarquía, desarrollismo, tardofranquismo
(hito de la Transición): Ley para la Reforma Política, Pactos de la Moncloa, 23-F, legalización del PCE, Ley de Amnistía
(bloque de la Guerra Fría): bloque occidental=bloque capitalista, bloque oriental=bloque comunista=bloque soviético, países no alineados
(fase de la Guerra Fría): contención, coexistencia pacífica, distensión, rebrote
(período de Japón): período Heian, período Kamakura, período Edo=shogunato Tokugawa, era Meiji, era Showa
(corriente historiográfica): positivismo, historicismo, escuela de los Annales, materialismo histórico, microhistoria, historia cultural
(acontecimiento histórico): batalla, asedio, revuelta=levantamiento=insurrección=rebelión=sublevación, golpe de Estado, invasión, masacre=matanza, coronación, abdicación, armisticio, hambruna, epidemia, huelga, atentado, expedición
(proceso de la historia): colonización, descolonización, industrialización, evangelización=cristianización, urbanización, unificación, centralización, democratización, romanización, sedentarización, secularización, mestizaje
(medida de represión): detención=arresto, exilio=destierro, deportación, tortura, ejecución, censura, confiscación, encarcelamiento, excomunión, trabajo forzado
(grupo de la sociedad antigua): noble, campesino, comerciante=mercader, artesano, sacerdote, esclavo, soldado, obrero, funcionario, marinero, banquero
(titular del poder): rey, emperador, papa, sultán, califa, zar, faraón, presidente, regente, virrey, duque, canciller
soberano=monarca: rey, emperador, sultán, zar, faraón
(unidad militar): regimiento, batallón, brigada, división, compañía, escuadrón, legión, tercio
(fuerza armada): infantería, caballería, artillería, marina=armada=flota, aviación, milicia, guerrilla
(acción militar): ofensiva, retirada, asedio, bombardeo, desembarco, bloqueo, emboscada, rendición, movilización, ocupación, rearme
(construcción antigua): castillo, templo, iglesia, monasterio=abadía, palacio, muralla, tumba, acueducto, anfiteatro, pirámide, termas, molino
(entidad política): imperio, reino, república, principado, ducado, condado, ciudad-Estado, virreinato, califato, confederación
(gran episodio histórico): cruzadas, Reconquista, conquista de América, Reforma, Revolución francesa, Revolución Industrial, Primera Guerra Mundial, Gran Depresión, Segunda Guerra Mundial, Guerra Fría, Revolución rusa, guerra civil española
guerra civil: guerra civil española, guerra civil rusa, guerra civil china, guerra de Secesión, guerra civil inglesa
(época): Prehistoria, Antigüedad=Edad Antigua, Edad Media, Renacimiento, Ilustración, período de entreguerras, posguerra
Antigüedad: Antigüedad clásica
(pueblo antiguo): griegos, romanos, egipcios, persas, celtas, fenicios, íberos, visigodos, vikingos, árabes, mongoles, mayas, aztecas=mexicas, incas, cartagineses
(mercancía antigua): especia, seda, oro, plata, sal, trigo, vino, azúcar, algodón, marfil, tabaco, lana, té, porcelana, cacao
(objeto arqueológico): cerámica, joya, moneda, arma, estatua, inscripción, hueso, herramienta, manuscrito, mural
(escrito histórico): tratado, edicto, testamento, carta, crónica, acta, manifiesto, panfleto, telegrama, bula
(viajero histórico): explorador, misionero, peregrino, comerciante, colono, embajador, espía, pirata, conquistador
(bando político): nazis, comunistas, monárquicos, republicanos, anarquistas, socialistas, liberales, conservadores, carlistas
(fuerza de la guerra civil rusa): Ejército Rojo, Movimiento Blanco=Ejército Blanco, Ejército Negro, Ejército Verde, Legión Checoslovaca
dinastía china: dinastía Xia, dinastía Shang, dinastía Zhou, dinastía Qin, dinastía Han, dinastía Tang, dinastía Song, dinastía Yuan, dinastía Ming, dinastía Qing
(cuna de civilización): Mesopotamia, Antiguo Egipto, Antigua Grecia, Antigua Roma, China, valle del Indo, Mesoamérica, Persia, Fenicia
Mesopotamia: Asiria, Babilonia, Sumeria, Acad
(gran potencia histórica): Imperio romano, Imperio bizantino, Imperio otomano, Imperio persa, Imperio carolingio, Sacro Imperio Romano Germánico=Sacro Imperio, Imperio mongol, Imperio británico, Imperio español, Imperio ruso, Prusia, Unión Soviética=URSS
(Estado dividido): Alemania Oriental=RDA=República Democrática Alemana, Alemania Occidental=RFA, Corea del Norte, Corea del Sur, Vietnam del Norte, Vietnam del Sur
(pacto del siglo XX): Pacto germano-soviético=Pacto Ribbentrop-Mólotov, Pacto de Varsovia, Pacto Antikomintern, Pacto de Acero, Acuerdos de Múnich, Tratado de Versalles
(barrera histórica): Telón de Acero=Cortina de Hierro, Muro de Berlín, Línea Maginot, Gran Muralla, Muro de Adriano
concilio: Concilio de Nicea, Concilio de Calcedonia, Concilio de Trento, Concilio Vaticano I, Concilio Vaticano II
(modo de adquirir un territorio): conquista, herencia, matrimonio, compra, cesión, plebiscito
(causa de una crisis): hambre, impuesto, derrota, deuda, desempleo, inflación, epidemia, disputa sucesoria, corrupción
(persona en una guerra): soldado, civil, prisionero, desertor, refugiado, guerrillero, mercenario, rehén
(obra militar): fortaleza, trinchera, cuartel, arsenal, búnker, baluarte, campamento
arma: espada, lanza, arco, ballesta, hacha, arcabuz, cañón, catapulta, fusil, ametralladora, bomba, misil
(ciudad de la Antigüedad): Atenas, Esparta, Roma, Cartago, Alejandría, Babilonia, Tebas, Corinto, Troya, Antioquía, Bizancio, Pompeya
(gran reforma): abolición de la esclavitud, sufragio universal, reforma agraria, desamortización, voto femenino, enseñanza obligatoria, jornada de ocho horas
(innovación antigua): fuego, agricultura, escritura, rueda, metalurgia, cerámica, tejido, riego, moneda, calendario, domesticación
`;
