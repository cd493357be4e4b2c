import type { SubjectTaxonomy } from '../Taxonomy';

export const POLITICS: SubjectTaxonomy = `
poder del Estado: poder ejecutivo=Poder Ejecutivo, poder legislativo=Poder Legislativo, poder judicial=Poder Judicial, poder constituyente, poder electoral
(elemento del Estado): territorio, población, gobierno, soberanía
forma de gobierno: monarquía, república, aristocracia, oligarquía, democracia, tiranía, teocracia, plutocracia, tecnocracia
régimen político: democracia, autoritarismo, totalitarismo, absolutismo
monarquía: monarquía absoluta, monarquía constitucional, monarquía parlamentaria, monarquía feudal, monarquía autoritaria, monarquía electiva
democracia: democracia directa, democracia representativa=democracia indirecta, democracia participativa, democracia deliberativa
sistema de gobierno: presidencialismo=sistema presidencial, parlamentarismo=sistema parlamentario, semipresidencialismo
(forma territorial del Estado): Estado unitario, Estado federal=federación, confederación, Estado autonómico=Estado de las autonomías
(modelo de Estado): Estado absoluto, Estado liberal, Estado de bienestar=Estado del bienestar=Estado social, Estado socialista, Estado totalitario
(Estado según su relación con la religión): Estado laico, Estado confesional, Estado aconfesional, Estado ateo
(reparto territorial del poder): centralismo, federalismo, regionalismo, autonomismo, separatismo=independentismo
(técnica de organización administrativa): centralización, descentralización, desconcentración, delegación
soberanía: soberanía nacional, soberanía popular, soberanía compartida
ideología=ideología política: liberalismo, conservadurismo, socialismo, comunismo, anarquismo, fascismo, nacionalismo, socialdemocracia, democracia cristiana, populismo, ecologismo, feminismo, republicanismo
(corriente marxista): leninismo, trotskismo, estalinismo, maoísmo, eurocomunismo, revisionismo
anarquismo: anarcosindicalismo, anarcocomunismo, mutualismo, anarquismo individualista, anarcocolectivismo
(movimiento político latinoamericano): peronismo=justicialismo, chavismo, sandinismo, aprismo, castrismo, radicalismo, kirchnerismo, fujimorismo, varguismo
(posición política): izquierda, derecha, centro
(política exterior): imperialismo, aislacionismo, multilateralismo, unilateralismo, neutralidad, intervencionismo
(teoría de las relaciones internacionales): realismo, liberalismo, constructivismo, marxismo, funcionalismo
(vicio político): corrupción, clientelismo, caciquismo, nepotismo, caudillismo, demagogia, fraude electoral
(fuente de dominación): autoridad tradicional, autoridad carismática, autoridad racional-legal=autoridad legal
(concepto del poder político): legitimidad, legalidad, soberanía, autoridad, hegemonía, gobernabilidad, representación
valor democrático: libertad, igualdad, justicia, pluralismo, solidaridad, tolerancia, participación, fraternidad
cargo político: presidente, vicepresidente, primer ministro, ministro, diputado, senador, gobernador, alcalde, concejal=regidor, embajador, canciller
(titular del poder ejecutivo): jefe de Estado=jefe del Estado, jefe de Gobierno=jefe del Gobierno
(institución del Estado): Gobierno, Parlamento, Corona, Tribunal Constitucional, Tribunal Supremo, Defensor del Pueblo, Tribunal de Cuentas, Consejo de Estado, Consejo General del Poder Judicial=CGPJ, Ministerio Fiscal=Ministerio Público=Fiscalía
cámara legislativa: Congreso de los Diputados, Senado=Cámara de Senadores, Cámara de Diputados, Cámara de Representantes, Cámara de los Comunes, Cámara de los Lores
parlamento: Cortes Generales, Bundestag, Duma, Reichstag, Asamblea Nacional, Congreso de la Unión, Knéset
(órgano parlamentario): Pleno, Mesa, Junta de Portavoces, Diputación Permanente, comisión, grupo parlamentario
(estructura del parlamento): unicameralismo, bicameralismo
(procedimiento entre gobierno y parlamento): moción de censura, cuestión de confianza, investidura, interpelación, juicio político=impeachment, veto, disolución
(fase de la elaboración de una ley): iniciativa legislativa, debate, votación, sanción, promulgación, publicación
(entidad de gobierno territorial): ayuntamiento=municipalidad, diputación provincial, cabildo insular, gobierno autonómico, gobierno central, mancomunidad
(mecanismo de participación): elección, referéndum=referendo, iniciativa popular, revocatoria=revocación de mandato, cabildo abierto, audiencia pública
elección: elecciones generales, elecciones municipales, elecciones autonómicas, elecciones europeas, elecciones primarias
sufragio: sufragio universal, sufragio censitario
(vertiente del derecho de voto): sufragio activo, sufragio pasivo
sistema electoral: sistema mayoritario, sistema proporcional=representación proporcional, sistema mixto
mayoría: mayoría simple=mayoría relativa, mayoría absoluta, mayoría cualificada=mayoría calificada, unanimidad
(opción del elector): voto en blanco, voto nulo, abstención, voto válido
(elemento del proceso electoral): censo electoral=padrón electoral, circunscripción, candidatura, campaña electoral, escrutinio, escaño, papeleta
sistema de partidos: bipartidismo, multipartidismo=pluripartidismo, partido único=unipartidismo, partido dominante
actor político: partido político, sindicato, grupo de presión=lobby, movimiento social, organización no gubernamental=ONG, patronal, medio de comunicación
partido español: PSOE=Partido Socialista Obrero Español, Partido Popular=PP, UCD=Unión de Centro Democrático, PCE=Partido Comunista de España, Izquierda Unida=IU, Podemos, Vox, Ciudadanos, PNV=Partido Nacionalista Vasco, ERC=Esquerra Republicana, Alianza Popular
partido mexicano: PRI=Partido Revolucionario Institucional, PAN=Partido Acción Nacional, PRD=Partido de la Revolución Democrática, Morena
(partido político de América y Europa): Partido Demócrata, Partido Republicano, Partido Conservador, Partido Laborista, Partido Liberal, Partido Comunista, Partido Socialista, Unión Cívica Radical=UCR, Partido Justicialista, APRA, Partido Colorado
(organización armada): ETA, IRA, FARC, ELN, Sendero Luminoso, Montoneros, Tupamaros, EZLN, Al Qaeda, FMLN
(forma de protesta): huelga, manifestación, boicot, desobediencia civil, sabotaje
organización internacional: ONU=Naciones Unidas=Organización de las Naciones Unidas, Unión Europea=UE, OTAN=Organización del Tratado del Atlántico Norte, OEA=Organización de los Estados Americanos, Unión Africana, Liga Árabe, OCDE, OPEP, Sociedad de Naciones=Sociedad de las Naciones, Consejo de Europa, OSCE, Commonwealth
(organismo internacional especializado): OMS=Organización Mundial de la Salud, Unesco=UNESCO, Unicef=UNICEF, FAO, OIT=Organización Internacional del Trabajo, ACNUR, FMI=Fondo Monetario Internacional, Banco Mundial, OMC=Organización Mundial del Comercio, PNUD, CEPAL, OIEA
(órgano de la ONU): Asamblea General, Consejo de Seguridad, Consejo Económico y Social=ECOSOC, Secretaría General, Corte Internacional de Justicia, Consejo de Administración Fiduciaria, Consejo de Derechos Humanos
(institución de la Unión Europea): Comisión Europea, Parlamento Europeo=Eurocámara, Consejo Europeo, Consejo de la Unión Europea, Tribunal de Justicia de la Unión Europea=TJUE, Banco Central Europeo=BCE, Tribunal de Cuentas Europeo, Comité de las Regiones
tratado europeo: Tratado de Roma, Tratado de Maastricht=Tratado de la Unión Europea, Tratado de Ámsterdam, Tratado de Niza, Tratado de Lisboa, Acta Única Europea, Acuerdo de Schengen
(comunidad europea histórica): CECA=Comunidad Europea del Carbón y del Acero, CEE=Comunidad Económica Europea, Euratom, EFTA, Benelux
(bloque regional): Mercosur=MERCOSUR, Comunidad Andina=CAN, Alianza del Pacífico, Unasur=UNASUR, CELAC, ALBA, Caricom=CARICOM, TLCAN=NAFTA, T-MEC, ASEAN, APEC, ALADI
(foro de países): G7, G20, BRICS, Movimiento de Países No Alineados, G77
ONG: Cruz Roja, Amnistía Internacional, Greenpeace, Médicos Sin Fronteras, Oxfam, Human Rights Watch, WWF, Cáritas
(representación diplomática): embajada, consulado, misión permanente, nunciatura
(medio de solución de conflictos): negociación, mediación, arbitraje, conciliación, buenos oficios
(medida de presión internacional): embargo, bloqueo, intervención militar, ultimátum, ruptura de relaciones
(estado excepcional): estado de alarma, estado de excepción, estado de sitio, ley marcial
(área de política pública): educación, sanidad=salud pública, vivienda, defensa, justicia, empleo, medio ambiente, pensiones, seguridad, cultura
(cuerpo armado del Estado): ejército, policía, Guardia Civil, gendarmería, Guardia Nacional
(condición de una persona ante el Estado): ciudadano, súbdito, extranjero, refugiado, apátrida
(obra de pensamiento político): El príncipe=El Príncipe, Leviatán, El contrato social, El espíritu de las leyes, Manifiesto comunista=Manifiesto del Partido Comunista, Utopía, La democracia en América, Sobre la libertad
(comunidad política): polis, imperio, Estado-nación=Estado nación, feudo, tribu
(teoría sobre el origen del poder): derecho divino, contractualismo, teoría patriarcal, teoría de la fuerza
(principio del Estado constitucional): separación de poderes=división de poderes, imperio de la ley, soberanía popular, supremacía constitucional, pluralismo político, alternancia
(principio de buen gobierno): transparencia, rendición de cuentas, eficacia, imparcialidad, subsidiariedad
(dimensión del poder): poder político, poder económico, poder militar, poder ideológico
(poder en la política internacional): poder duro, poder blando
(orden internacional): unipolaridad, bipolaridad, multipolaridad
(Estado según su peso): superpotencia, potencia media, potencia regional, Estado satélite, Estado fallido
liberalismo: liberalismo clásico, socioliberalismo=liberalismo social, neoliberalismo, libertarismo, ordoliberalismo
socialismo: socialismo utópico, socialismo científico, socialismo democrático, socialismo de mercado, socialismo del siglo XXI
nacionalismo: nacionalismo catalán=catalanismo, nacionalismo vasco, nacionalismo gallego=galleguismo, nacionalismo español, sionismo, panarabismo, paneslavismo, pangermanismo
(actitud ante el cambio político): reformismo, radicalismo, inmovilismo, reaccionarismo, rupturismo
(rasgo de los regímenes totalitarios): culto a la personalidad=culto al líder, partido único, propaganda, censura, represión, militarismo, adoctrinamiento
(violación de derechos humanos): tortura, desaparición forzada, ejecución extrajudicial, detención arbitraria, exilio, desplazamiento forzado
(principio de la justicia transicional): verdad, justicia, reparación, garantía de no repetición
(fase de la democratización): liberalización, transición, consolidación
(característica del voto): voto secreto, voto directo, voto libre, voto obligatorio
lista electoral: lista abierta, lista cerrada, lista desbloqueada
(fórmula de reparto de escaños): sistema D'Hondt=ley D'Hondt, método Sainte-Laguë, cociente Hare, voto único transferible
(ronda electoral): primera vuelta, segunda vuelta=balotaje
(tipo de partido): partido de cuadros=partido de notables, partido de masas, partido atrapalotodo, partido cártel
(vínculo con un partido): votante, simpatizante, afiliado=militante, dirigente, candidato
(posición ante el gobierno): oficialismo, oposición
(gobierno según su apoyo): gobierno de coalición, gobierno en minoría, gobierno de concentración, gobierno provisional, gobierno en funciones
(función del parlamento): función legislativa, función de control, función presupuestaria, función representativa
ministerio: Ministerio del Interior, Ministerio de Defensa, Ministerio de Hacienda, Ministerio de Justicia, Ministerio de Educación, Ministerio de Asuntos Exteriores=Ministerio de Relaciones Exteriores, Ministerio de Sanidad=Ministerio de Salud, Ministerio de Trabajo
(alto cargo de la administración): ministro, secretario de Estado, subsecretario, director general, delegado del Gobierno
administración pública: administración central=Administración General del Estado, administración autonómica, administración local
(competencia territorial): competencia exclusiva, competencia compartida, competencia concurrente, competencia delegada
(órgano de control latinoamericano): Contraloría, Procuraduría, Defensoría del Pueblo, Auditoría General, Consejo de la Magistratura, Tribunal Electoral
(sede de gobierno): La Moncloa, Casa Blanca, Casa Rosada, Kremlin, La Moneda, Elíseo, Downing Street, Casa de Nariño
(símbolo nacional): bandera, escudo, himno, lema
(fase de una política pública): definición del problema, formulación, adopción, implementación, evaluación
(modelo de bienestar): modelo liberal, modelo conservador=modelo corporativo, modelo socialdemócrata=modelo nórdico, modelo mediterráneo
(prestación social): pensión, subsidio de desempleo, beca, renta mínima, baja por maternidad
(cultura política): cultura parroquial, cultura de súbdito, cultura participativa
sindicato: UGT=Unión General de Trabajadores, CCOO=Comisiones Obreras, CNT=Confederación Nacional del Trabajo, CGT, CTM, CUT
(partido histórico): Partido Nazi=NSDAP, PCUS, Partido Nacional Fascista, Kuomintang, Partido Comunista Chino, Congreso Nacional Africano, SPD, CDU
(servicio de inteligencia o policía): CIA, KGB, FBI, Mosad=Mossad, Stasi, Interpol, DINA
conflicto armado: guerra civil, guerra de guerrillas, guerra internacional, guerra de independencia, guerra preventiva
(cese de un conflicto): armisticio, tregua=alto el fuego, rendición=capitulación, tratado de paz
(cambio territorial): anexión, secesión, unificación, partición, cesión, ocupación
arma de destrucción masiva: arma nuclear, arma química, arma biológica
(política de la Unión Europea): Política Agrícola Común=PAC, política de cohesión, Política Exterior y de Seguridad Común=PESC, política pesquera, política de competencia
(fondo o programa europeo): FEDER, Fondo Social Europeo, Fondo de Cohesión, Erasmus
(libertad del mercado único): libre circulación de personas, libre circulación de mercancías, libre circulación de servicios, libre circulación de capitales
(lengua oficial de la ONU): inglés, francés, español, ruso, chino, árabe
(gobierno de pocos o de uno): autocracia, dictadura militar, junta militar, regencia, triunvirato, diarquía
(miembro de la casa real): rey, reina, príncipe, princesa, infante, regente
(cargo internacional): secretario general, alto comisionado, comisario, eurodiputado, relator especial
(tratado de seguridad): Tratado del Atlántico Norte, Tratado de No Proliferación Nuclear=TNP, Tratado de Tlatelolco, TIAR, Tratado Antártico, SALT, START
(acuerdo de paz): Acuerdos de Camp David, Acuerdos de Oslo, Acuerdos de Dayton, Acuerdo de Viernes Santo, Acuerdos de Chapultepec, Acuerdos de Esquipulas
(organización de Oriente Medio): OLP, Hamás, Hezbolá, Fatah, Hermanos Musulmanes, Estado Islámico=Dáesh=ISIS
(partido de Chile): Democracia Cristiana, Renovación Nacional, UDI, PPD, Partido Socialista, Partido Comunista, Partido Radical
(partido de Venezuela): Acción Democrática, COPEI, PSUV, Primero Justicia, Voluntad Popular
(partido autonómico español): PNV, EH Bildu, ERC, Convergència i Unió=CiU, Junts, BNG, Coalición Canaria, Compromís
(gobierno autonómico): Generalitat de Cataluña, Gobierno Vasco, Xunta de Galicia, Junta de Andalucía, Generalitat Valenciana
(organismo del sistema interamericano): Comisión Interamericana de Derechos Humanos=CIDH, Corte Interamericana de Derechos Humanos, Banco Interamericano de Desarrollo=BID, Organización Panamericana de la Salud=OPS
(clivaje político): centro-periferia, Iglesia-Estado, campo-ciudad, capital-trabajo
(dimensión de la ciudadanía): ciudadanía civil, ciudadanía política, ciudadanía social
(deber ciudadano): pago de impuestos, servicio militar, voto, respeto a la ley
(elemento del sistema político): demanda, apoyo, decisión, retroalimentación, entorno
(fin de un mandato): dimisión=renuncia, destitución, abdicación, derrocamiento, fallecimiento
(amenaza a la seguridad): terrorismo, narcotráfico, crimen organizado, piratería, trata de personas, proliferación nuclear
(concepto geopolítico): frontera, esfera de influencia, espacio vital, equilibrio de poder, disuasión, enclave
(órgano del Estado): Gobierno, Parlamento, jefe del Estado, Tribunal Constitucional, Tribunal Supremo, Consejo de Estado, Tribunal de Cuentas, Defensor del Pueblo, ejército, policía, banco central, Fiscalía
(titular de un cargo): presidente, ministro, diputado, senador, alcalde, concejal, gobernador, embajador, juez, fiscal
parlamentario=legislador: diputado, senador
(doctrina política): liberalismo, socialismo, conservadurismo, nacionalismo, fascismo, anarquismo, ecologismo, feminismo, populismo, islamismo, pacifismo
libertarismo=movimiento libertario: anarcocapitalismo, minarquismo, austrolibertarismo, paleolibertarismo
marxismo: marxismo-leninismo, trotskismo, luxemburguismo
(ámbito de la acción pública): defensa, educación, sanidad, justicia, diplomacia, hacienda, medio ambiente, cultura, vivienda, transporte, agricultura, empleo, inmigración
(acto político): elección, referéndum, nombramiento, dimisión=renuncia, disolución, ratificación, promulgación, veto, moción de censura, enmienda, destitución, investidura
(valor político): libertad, igualdad, solidaridad, justicia, seguridad, pluralismo, transparencia, tolerancia, dignidad, paz
(principio constitucional): separación de poderes=división de poderes, soberanía nacional, sufragio universal, laicidad, subsidiariedad, independencia judicial, jerarquía normativa, autonomía
(fuerza de la vida pública): partido político, sindicato, ONG, grupo de presión, prensa, Iglesia, ejército, patronal, opinión pública
organización internacional: ONU, OTAN, Unión Europea, Consejo de Europa, OCDE, OMC, FMI, Banco Mundial, OEA, Unión Africana, Sociedad de Naciones, UNESCO, OMS, Mercosur
(organización de Eurasia): Organización de Cooperación de Shanghái, Comunidad de Estados Independientes=CEI, Organización del Tratado de la Seguridad Colectiva=OTSC, ASEAN, Banco Asiático de Desarrollo, Banco Asiático de Inversión en Infraestructura, Unión Económica Euroasiática, Liga Árabe
(instrumento de las relaciones entre Estados): negociación, alianza, sanción, guerra, mediación, ayuda al desarrollo, espionaje, anexión, disuasión, extradición
protesta: manifestación, huelga, boicot, disturbio, desobediencia civil, sabotaje, ocupación, cacerolazo
(nivel territorial): municipio, comarca, provincia, departamento, comunidad autónoma, distrito, cantón, estado federado
(cualidad del poder): legitimidad, legalidad, eficacia, estabilidad, representatividad, independencia, neutralidad
(mal político): corrupción, censura, fraude electoral, terrorismo, propaganda, clientelismo, abstención, discriminación
(régimen según quién manda): monarquía, aristocracia, democracia, dictadura, teocracia, anarquía
(atributo del Estado): territorio, población, ejército, moneda, bandera, capital, Constitución, himno
(actor de una elección): elector=votante, candidato, militante, interventor, encuestador, observador, donante
(facultad de un jefe de Estado): indulto, veto, disolución de las cámaras, nombramiento, sanción de las leyes, mando de las fuerzas armadas
(trabajo parlamentario): debate, votación, enmienda, interpelación, comisión de investigación, dictamen, comparecencia
(iniciativa o texto de gobierno): proyecto de ley, proposición de ley, decreto ley, Presupuestos Generales del Estado, Estatuto de Autonomía, reforma constitucional
(texto de una organización internacional): convenio=convención, resolución, recomendación, declaración, dictamen, informe
(desafío mundial): cambio climático, terrorismo, migración, proliferación nuclear, pobreza, pandemia, narcotráfico, hambre
(recurso de poder): ejército, economía, demografía, diplomacia, cultura, tecnología, territorio, recursos naturales
(instrumento de una campaña): mitin, cartel, panfleto, debate, encuesta, eslogan, programa electoral
(centro de ideas): Instituto Cato, Instituto Mises, Sociedad Mont Pelerin, Fundación Heritage, Club de Roma, Sociedad Fabiana
conflicto armado=guerra: guerra civil, guerra mundial, guerra de independencia, guerra colonial
(servicio público): educación, sanidad, correos, policía, transporte público, justicia, abastecimiento de agua, Seguridad Social
`;
