import type { SubjectTaxonomy } from '../Taxonomy';

export const SOCIOLOGY: SubjectTaxonomy = `
ciencia social: sociología, antropología, economía, ciencia política=politología, psicología, historia, geografía, demografía, lingüística, pedagogía
(teoría sociológica): funcionalismo=estructural-funcionalismo, teoría del conflicto, interaccionismo simbólico, estructuralismo, etnometodología, teoría crítica, teoría de sistemas, teoría de la elección racional, positivismo, fenomenología
(rama de la sociología): sociología urbana, sociología rural, sociología política, sociología de la educación, sociología del trabajo, sociología de la religión, sociología del conocimiento
(nivel de análisis sociológico): macrosociología, microsociología
(concepto de la sociología clásica): anomia, alienación=enajenación, hecho social, acción social, tipo ideal, división del trabajo, conciencia colectiva, lucha de clases, racionalización, burocracia
solidaridad: solidaridad mecánica, solidaridad orgánica
suicidio: suicidio egoísta, suicidio altruista, suicidio anómico, suicidio fatalista
acción social: acción racional, acción afectiva, acción tradicional
(estadio de Comte): estadio teológico=estado teológico, estadio metafísico=estado metafísico, estadio positivo=estado positivo
(concepto del materialismo histórico): infraestructura=base económica, superestructura, fuerzas productivas, relaciones de producción, modo de producción, conciencia de clase, plusvalía
modo de producción: comunismo primitivo, esclavismo, feudalismo, capitalismo, socialismo, modo de producción asiático
(capital según Bourdieu): capital económico, capital cultural, capital social, capital simbólico
(concepto de Bourdieu): habitus, campo, violencia simbólica, distinción, reproducción social
(función de una institución): función manifiesta, función latente, disfunción
(adaptación según Merton): conformidad, innovación, ritualismo, retraimiento, rebelión
sociedad: sociedad de cazadores-recolectores, sociedad agraria=sociedad agrícola, sociedad industrial, sociedad posindustrial=sociedad postindustrial, sociedad pastoril
(caracterización de la sociedad actual): sociedad de consumo, sociedad de la información, sociedad del riesgo, sociedad de masas, modernidad líquida, sociedad red
(época cultural): modernidad, posmodernidad=postmodernidad, premodernidad
institución social: familia, escuela, Iglesia, Estado, mercado, ejército
agente de socialización: familia, escuela, grupo de pares=grupo de iguales, medios de comunicación, religión, trabajo
socialización: socialización primaria, socialización secundaria, resocialización, socialización anticipada
grupo social: grupo primario, grupo secundario, grupo de referencia
(grupo según la pertenencia): endogrupo, exogrupo
(colectivo humano): multitud=muchedumbre, público, comunidad, organización, red social
(elemento de la estructura social): rol=papel social, estatus=status=posición social, norma, institución, grupo
estatus: estatus adscrito, estatus adquirido
(elemento de la cultura): valor, norma, creencia, símbolo, lengua, costumbre, rito=ritual, tecnología
cultura: cultura material, cultura inmaterial
(cultura según su público): alta cultura, cultura popular, cultura de masas, subcultura, contracultura
(actitud ante otras culturas): etnocentrismo, relativismo cultural, multiculturalismo, interculturalidad=interculturalismo, universalismo
(proceso cultural): aculturación, enculturación=endoculturación, asimilación, transculturación, sincretismo, difusión cultural, mestizaje
(sistema de estratificación): esclavitud, casta, estamento, clase social
clase social: clase alta, clase media, clase baja
(clase de la sociedad industrial): burguesía, proletariado=clase obrera=clase trabajadora, campesinado, aristocracia, lumpemproletariado=lumpenproletariado
burguesía: alta burguesía=gran burguesía, pequeña burguesía
(casta de la India): brahmán, chatria=kshatriya, vaishia=vaisya, shudra=sudra, intocable=paria=dalit
(dimensión de la estratificación): riqueza, poder, prestigio, educación, ocupación
movilidad social: movilidad ascendente, movilidad descendente, movilidad horizontal
(movilidad según las generaciones): movilidad intergeneracional, movilidad intrageneracional
pobreza: pobreza absoluta, pobreza relativa, pobreza multidimensional, pobreza energética
problema social: pobreza, desempleo, delincuencia=criminalidad, drogadicción, analfabetismo, violencia, corrupción, hambre, trabajo infantil, exclusión social=marginación
(eje de desigualdad): género, clase, etnia, edad, raza, religión, discapacidad, orientación sexual, nacionalidad
discriminación: racismo, sexismo, xenofobia, homofobia, clasismo, edadismo, antisemitismo, islamofobia, transfobia, aporofobia
(trato a las minorías): segregación, asimilación, integración, expulsión, genocidio, pluralismo
violencia: violencia física, violencia psicológica, violencia sexual, violencia económica, violencia simbólica, violencia estructural
acoso: acoso escolar=bullying, acoso laboral=mobbing, acoso sexual, ciberacoso=ciberbullying
(dimensión de la sexualidad): sexo biológico, identidad de género, orientación sexual, expresión de género, rol de género
orientación sexual: heterosexualidad, homosexualidad, bisexualidad, asexualidad
(desigualdad laboral de género): brecha salarial, techo de cristal, doble jornada, segregación ocupacional
(sistema de autoridad familiar): patriarcado, matriarcado
feminismo: feminismo liberal, feminismo radical, feminismo socialista, feminismo de la diferencia, ecofeminismo
movimiento social: movimiento obrero, feminismo=movimiento feminista, ecologismo=movimiento ecologista, pacifismo, movimiento estudiantil, movimiento indígena, movimiento LGBT, abolicionismo, movimiento antiglobalización
familia: familia nuclear, familia extensa=familia extendida, familia monoparental, familia reconstituida=familia ensamblada, familia homoparental, familia adoptiva
matrimonio: monogamia, poligamia
poligamia: poliginia, poliandria
(regla matrimonial): endogamia, exogamia, levirato, sororato
(regla de filiación): filiación patrilineal, filiación matrilineal, filiación bilateral
(regla de residencia): patrilocalidad, matrilocalidad, neolocalidad
(pariente): padre, madre, hijo, hermano, abuelo, nieto, tío, sobrino, primo, cónyuge
(organización política según la antropología): banda, tribu, jefatura=cacicazgo, Estado
(grupo de parentesco): linaje, clan, fratría, familia, ayllu
(modo de vida): nomadismo, sedentarismo, trashumancia
(forma de intercambio): reciprocidad, redistribución, mercado, trueque
(rama de la antropología): antropología física=antropología biológica, antropología social=antropología cultural, arqueología, antropología lingüística
(escuela antropológica): evolucionismo, difusionismo, particularismo histórico, funcionalismo, estructuralismo, materialismo cultural, antropología simbólica
(nivel de estudio antropológico): etnografía, etnología, antropología
(creencia tradicional): animismo, totemismo, chamanismo, fetichismo, brujería, culto a los antepasados
(fase del rito de paso): separación, liminalidad, agregación
pueblo indígena=pueblo originario: quechuas, aimaras, mapuches, guaraníes, nahuas, mayas, wayuu=wayú, yanomamis, inuit, tarahumaras=rarámuris, otomíes, huicholes, tobas=qom, navajos, siux
(proceso de cambio social): modernización, industrialización, urbanización, secularización, globalización=mundialización, democratización, individualización, digitalización
(posición en el sistema-mundo): centro, periferia, semiperiferia
(teoría del desarrollo): teoría de la modernización, teoría de la dependencia, teoría del sistema-mundo
control social: control social formal=control formal, control social informal=control informal
(teoría de la desviación): teoría del etiquetado=teoría del etiquetamiento, teoría de la anomia, asociación diferencial, teoría del control
(forma de interacción social): cooperación, conflicto, competencia, intercambio, coerción
generación: baby boomers, generación X, millennials=generación Y, generación Z
(tribu urbana): hippie, punk, skinhead, gótico, rapero, emo
medio de comunicación: prensa, radio, televisión, internet=Internet, cine
(publicación): periódico=diario, revista, libro, folleto, cartel
(función de los medios): información, entretenimiento, educación, persuasión
(comunicación persuasiva): publicidad, propaganda, relaciones públicas
género periodístico: noticia, reportaje, crónica, entrevista, editorial, columna, artículo de opinión, crítica=reseña
(parte de una noticia): titular, entradilla=copete=lead, cuerpo, antetítulo, subtítulo, pie de foto
(teoría de la comunicación): aguja hipodérmica, agenda setting=fijación de la agenda, espiral del silencio, usos y gratificaciones, teoría del cultivo, teoría del encuadre=framing
(distorsión informativa): censura, desinformación, sensacionalismo=amarillismo, manipulación, rumor
red social: Facebook, Twitter, Instagram, YouTube, TikTok, LinkedIn, WhatsApp
comunicación: comunicación verbal, comunicación no verbal
(ámbito de la comunicación no verbal): kinésica=cinésica, proxémica, paralenguaje, cronémica
(obra de sociología): El suicidio, La división del trabajo social, Economía y sociedad, La ética protestante y el espíritu del capitalismo, El capital, Las reglas del método sociológico, Vigilar y castigar, El segundo sexo
deporte: fútbol, baloncesto=básquetbol, atletismo, natación, tenis, ciclismo, voleibol, balonmano, béisbol, boxeo, gimnasia, rugby
(polo del análisis social): individuo, sociedad, cultura, naturaleza
(par de Tönnies): comunidad=Gemeinschaft, asociación=Gesellschaft
(polo de la explicación social): estructura, agencia
(rasgo de la burocracia): jerarquía, especialización, impersonalidad, meritocracia, formalización
(función del esquema de Parsons): adaptación, logro de metas, integración, latencia
(concepto de Goffman): fachada, estigma, institución total, marco, actuación
(concepto de Foucault): biopolítica, panóptico, disciplina, dispositivo, gubernamentalidad, episteme
(momento de la construcción social): externalización, objetivación, internalización
(concepto de la teoría crítica): industria cultural, razón instrumental, acción comunicativa, esfera pública, cosificación=reificación, mundo de la vida
(escuela de sociología): Escuela de Chicago, Escuela de Fráncfort, Escuela de Birmingham, Escuela de Palo Alto
institución total: cárcel=prisión, hospital psiquiátrico=manicomio, cuartel, convento, internado
(organización religiosa): iglesia, secta, denominación, culto
(ámbito de lo religioso): lo sagrado, lo profano
(esfera de la vida social): esfera pública, esfera privada
(estadio del evolucionismo cultural): salvajismo, barbarie, civilización
(perspectiva antropológica): emic, etic
(institución estudiada por la antropología): potlatch, kula, tabú, tótem, dote, precio de la novia
(rito del ciclo vital): bautizo, iniciación, boda, funeral
patrimonio: patrimonio material, patrimonio inmaterial, patrimonio natural
fiesta: carnaval, Semana Santa, Día de Muertos, Fallas, Sanfermines, Inti Raymi, Navidad
identidad: identidad personal, identidad nacional, identidad étnica, identidad de género, identidad religiosa, identidad de clase
(minoría o grupo étnico): gitanos=romaníes, afrodescendientes, judíos, kurdos, armenios, bereberes, samis=lapones, maoríes, tuaregs
(pueblo africano): zulúes, masáis, yorubas, hutus, tutsis, bosquimanos, pigmeos, nuer
(colectivo vulnerable): inmigrante, refugiado, persona sin hogar, persona con discapacidad, anciano, menor
(persona que se desplaza): emigrante, inmigrante, refugiado, desplazado interno, turista, exiliado
(cambio demográfico): envejecimiento, explosión demográfica, despoblación, baby boom, fuga de cerebros
(cambio familiar): matrimonio, divorcio, cohabitación, viudez, emancipación
trabajo: trabajo asalariado, trabajo autónomo, trabajo doméstico, trabajo voluntario=voluntariado, trabajo forzoso
(transformación del trabajo): automatización, precarización, flexibilización, deslocalización, externalización=subcontratación, teletrabajo
(oficio o categoría social): obrero, campesino, empresario, funcionario, comerciante, artesano, terrateniente, jornalero, intelectual
élite=elite: élite política, élite económica, élite militar, élite intelectual, élite religiosa
(forma de igualdad): igualdad formal=igualdad ante la ley, igualdad de oportunidades, igualdad de resultados
(ola del feminismo): primera ola, segunda ola, tercera ola, cuarta ola
(actitud de la sociedad moderna): individualismo, consumismo, materialismo, hedonismo, conformismo, colectivismo
(comportamiento colectivo): pánico, moda, rumor, disturbio, histeria colectiva
(movilización histórica): Mayo del 68=Mayo francés, 15-M=movimiento de los indignados, Primavera Árabe, Cordobazo, Caracazo, Bogotazo, Occupy Wall Street
globalización: globalización económica, globalización cultural, globalización política, globalización tecnológica
(dimensión del desarrollo humano): salud, educación, ingreso
(necesidad básica): alimentación, vivienda, vestido, salud, educación, agua potable
(servicio urbano): alcantarillado, alumbrado, transporte público, recogida de basuras, abastecimiento de agua
periódico: El País, ABC, El Mundo, La Vanguardia, Clarín, La Nación, El Universal, El Mercurio, El Tiempo, The New York Times
agencia de noticias: EFE, Reuters, Associated Press, France-Presse=AFP, Europa Press
(cadena de radiotelevisión): BBC, CNN, TVE=Televisión Española, Televisa, Telesur, Al Jazeera
(programa de televisión): informativo=noticiero, telenovela, concurso, documental, serie, reality show, tertulia
(profesional de los medios): periodista, fotógrafo, locutor, editor, publicista, camarógrafo
(elemento de un anuncio): eslogan, logotipo, imagen, marca, titular
periodismo: periodismo de investigación, periodismo deportivo, periodismo científico, periodismo ciudadano, periodismo económico
(nivel de comunicación): comunicación intrapersonal, comunicación interpersonal, comunicación grupal, comunicación de masas
(prenda de vestir): túnica, manto, poncho, falda, pantalón, sombrero, camisa, huipil, velo
(vivienda tradicional): choza, cabaña, palafito, iglú, tipi, yurta, ruca, maloca
(figura rural americana): gaucho, huaso, llanero, charro, vaquero
(competición deportiva): Juegos Olímpicos, Copa Mundial de Fútbol, Copa América, Eurocopa, Juegos Panamericanos, Tour de Francia, Copa Libertadores
(uso del tiempo): trabajo, ocio, descanso, estudio, cuidados
(valor de convivencia): respeto, tolerancia, honestidad, responsabilidad, solidaridad, lealtad, diálogo
(sanción social): multa, ridículo, ostracismo, reproche, elogio
(institución cultural): museo, biblioteca, archivo, universidad, academia, teatro
universidad: Universidad de Salamanca, Universidad de Bolonia, Sorbona, Universidad de Oxford, Harvard, UNAM, Universidad de San Marcos, Universidad de Buenos Aires=UBA, Universidad Complutense
(día de la semana): lunes, martes, miércoles, jueves, viernes, sábado, domingo
institución=institución social: familia, escuela, Estado, religión, ejército, empresa, medios de comunicación, mercado, cárcel, hospital
(proceso social): socialización, integración, exclusión, segregación, movilidad social, urbanización, secularización, individualización, aculturación, estigmatización, globalización
problema social: pobreza, desempleo, delincuencia, racismo, suicidio, alcoholismo, analfabetismo, prostitución, fracaso escolar, soledad, violencia de género
(variable social): edad, sexo, ocupación, ingresos, nivel educativo, religión, nacionalidad, etnia, lugar de residencia, estado civil
(rasgo cultural): lengua, religión, gastronomía=cocina, vestimenta, música, danza, vivienda, fiesta, mito, artesanía
pariente: padre, madre, hermano, hijo, tío, sobrino, primo, abuelo, nieto, cónyuge, suegro, cuñado
profesión=oficio: médico, abogado, profesor, ingeniero, periodista, agricultor, obrero, comerciante, militar, arquitecto, enfermero, pescador, programador
(colectividad humana): familia, clan, tribu, casta, clase social, nación, diáspora, secta, gremio, multitud
(relación social): dominación, cooperación, conflicto, competencia, intercambio, amistad, parentesco, vecindad
(recurso social): riqueza, poder, prestigio, conocimiento, contactos, tiempo libre
(medio informativo): prensa escrita, radio, televisión, cine, internet, libro, cartel
ceremonia: boda, funeral=entierro, bautizo, coronación, inauguración, conmemoración, iniciación, procesión
(regla colectiva): ley, costumbre, rito, tabú, moda, etiqueta
(categoría de la población): jóvenes, jubilados, desempleados, inmigrantes, obreros, campesinos, estudiantes, empresarios
(ámbito de desigualdad): renta, patrimonio, salud, vivienda, educación, empleo, representación política
(hito de la vida social): nacimiento, escolarización, matrimonio, divorcio, jubilación, viudez, muerte
(hostilidad hacia un grupo): sexismo, antisemitismo, homofobia, islamofobia, edadismo, aporofobia
(ocio): lectura, deporte, videojuego, cine, viaje, música, televisión, baile
juego: ajedrez, damas, go, póquer, dominó, dados
deporte: fútbol, baloncesto, tenis, ciclismo, natación, atletismo, béisbol, boxeo, buceo, rugby
(actor de la información): periodista, fuente, lector, anunciante, editor, censor
universidad: Universidad de Cambridge, Universidad de Oxford, Universidad de Harvard, Universidad de Edimburgo, Universidad de Glasgow, Instituto Tecnológico de Massachusetts=MIT, Universidad de Stanford, Universidad de Princeton, Universidad de Chicago, Universidad de Salamanca
revista: Science=revista Science, Nature, Time=revista Time, The Lancet, The Economist, National Geographic
(sociedad científica o académica): Royal Society, Real Academia Española=RAE, Unión Astronómica Internacional=UAI, Unión Internacional de Química Pura y Aplicada=IUPAC, Academia de Ciencias de Francia, Instituto Cervantes
premio: Premio Nobel de Física, Premio Nobel de Química, Premio Nobel de Literatura, Premio Nobel de la Paz, Medalla Fields, Premio Turing, Premio Abel, Premio Cervantes
`;
