import type { SubjectTaxonomy } from '../Taxonomy';

export const LAW: SubjectTaxonomy = `
(rama del derecho): derecho civil=Derecho civil, derecho penal=Derecho penal, derecho mercantil=derecho comercial=Derecho mercantil, derecho laboral=derecho del trabajo, derecho administrativo=Derecho administrativo, derecho constitucional=Derecho constitucional, derecho procesal, derecho tributario=derecho fiscal, derecho internacional=Derecho internacional, derecho ambiental
(gran división del derecho): derecho público=Derecho público, derecho privado=Derecho privado, derecho social
derecho público: derecho constitucional, derecho administrativo, derecho penal, derecho procesal, derecho tributario
derecho privado: derecho civil, derecho mercantil, derecho internacional privado
(acepción del derecho): derecho objetivo, derecho subjetivo, derecho natural, derecho positivo, derecho consuetudinario
(tradición jurídica): derecho romano=Derecho romano, derecho canónico, derecho germánico, derecho anglosajón=common law, derecho islámico=sharía, derecho indiano
(categoría del derecho romano): ius civile, ius gentium, ius naturale, ius honorarium
(escuela jurídica): iusnaturalismo, positivismo jurídico=iuspositivismo, realismo jurídico, escuela histórica, neoconstitucionalismo
(fuente del derecho): ley, costumbre, jurisprudencia, doctrina, principios generales del derecho, tratado internacional, equidad
norma: norma jurídica, norma moral, norma social=uso social, norma religiosa
(característica de la norma jurídica): generalidad, bilateralidad, heteronomía, coercibilidad, exterioridad, imperatividad
norma jurídica: constitución, ley orgánica, ley ordinaria, decreto ley=decreto-ley, decreto legislativo, reglamento, orden ministerial, ordenanza, estatuto de autonomía
(acto jurídico de la Unión Europea): reglamento, directiva, decisión, recomendación, dictamen
código: Código Civil=código civil, Código Penal=código penal, Código de Comercio, Código Procesal, Código del Trabajo=Estatuto de los Trabajadores
(texto jurídico histórico): Código de Hammurabi, Ley de las XII Tablas=Ley de las Doce Tablas, Corpus Iuris Civilis, Carta Magna, Siete Partidas, Fuero Juzgo, Código Napoleónico=Código de Napoleón, Leyes de Indias, Leyes de Burgos
(parte del Corpus Iuris Civilis): Digesto=Pandectas, Institutas=Instituciones, Codex, Novelas
(parte de una constitución): preámbulo, parte dogmática, parte orgánica, disposición transitoria
constitución: constitución rígida, constitución flexible, constitución otorgada, constitución consuetudinaria
(división de un texto legal): libro, título, capítulo, sección, artículo, apartado
(vicisitud de una norma): promulgación, entrada en vigor, reforma, derogación, suspensión
interpretación: interpretación literal=interpretación gramatical, interpretación sistemática, interpretación histórica, interpretación teleológica, interpretación extensiva, interpretación restrictiva
principio jurídico: principio de legalidad, seguridad jurídica, irretroactividad, jerarquía normativa, proporcionalidad, presunción de inocencia, buena fe, debido proceso, cosa juzgada, non bis in idem
derecho fundamental: derecho a la vida, libertad de expresión, libertad religiosa=libertad de culto, derecho de reunión, derecho de asociación=libertad de asociación, derecho a la intimidad=derecho a la privacidad, derecho a la educación, derecho de huelga, derecho al honor, tutela judicial efectiva, libertad de circulación, derecho de petición, derecho a la salud, derecho al trabajo
derechos humanos: derechos civiles, derechos políticos, derechos económicos, derechos sociales, derechos culturales
(característica de los derechos humanos): universalidad, inalienabilidad, indivisibilidad, interdependencia, imprescriptibilidad, progresividad
(texto de derechos): Declaración Universal de los Derechos Humanos=Declaración Universal de Derechos Humanos, Declaración de los Derechos del Hombre y del Ciudadano, Convención sobre los Derechos del Niño, Convención Americana sobre Derechos Humanos=Pacto de San José, Convenio Europeo de Derechos Humanos, Carta de las Naciones Unidas, Convenios de Ginebra, Pacto Internacional de Derechos Civiles y Políticos, Estatuto de Roma
garantía constitucional: amparo=recurso de amparo=juicio de amparo, habeas corpus=hábeas corpus, habeas data=hábeas data, recurso de inconstitucionalidad=acción de inconstitucionalidad, acción popular
(sujeto de derecho): persona física=persona natural, persona jurídica=persona moral
persona jurídica: asociación, fundación, sociedad, corporación
(atributo de la personalidad): nombre, domicilio, capacidad, nacionalidad, patrimonio, estado civil
capacidad: capacidad jurídica=capacidad de goce, capacidad de obrar=capacidad de ejercicio
(modo de adquirir la nacionalidad): ius soli, ius sanguinis, naturalización
(institución del derecho de familia): matrimonio, divorcio, filiación, adopción, patria potestad, tutela, curatela, emancipación, alimentos, concubinato=unión de hecho
parentesco: consanguinidad, afinidad, adopción
régimen económico matrimonial: sociedad de gananciales=sociedad conyugal, separación de bienes, régimen de participación
sucesión: sucesión testamentaria=sucesión testada, sucesión intestada=sucesión abintestato
(persona en una sucesión): causante, heredero, legatario, albacea
testamento: testamento abierto, testamento cerrado, testamento ológrafo
(bien según su naturaleza): bien mueble, bien inmueble, bien inmaterial
derecho real: propiedad=dominio, posesión, usufructo, servidumbre, hipoteca, prenda, enfiteusis, anticresis
(modo de adquirir la propiedad): ocupación, accesión, tradición, usucapión=prescripción adquisitiva, sucesión, donación
(derecho de propiedad intelectual o industrial): patente, marca, derecho de autor=copyright, diseño industrial, modelo de utilidad, denominación de origen
contrato: compraventa, arrendamiento=alquiler=locación, permuta, donación, préstamo, mandato, depósito, fianza, seguro, franquicia
préstamo: mutuo, comodato
(elemento del contrato): consentimiento, objeto, causa, forma, capacidad
(elemento accidental del negocio jurídico): condición, plazo=término, modo
vicio del consentimiento: error, dolo, violencia, intimidación
(ineficacia del contrato): nulidad, anulabilidad, rescisión, resolución, revocación, inexistencia
(fuente de las obligaciones): ley, contrato, cuasicontrato, delito, cuasidelito
(extinción de las obligaciones): pago, novación, compensación, confusión, condonación=remisión, prescripción, dación en pago
(parte de una relación obligatoria): acreedor, deudor, fiador=avalista, comprador, vendedor, arrendador, arrendatario=inquilino
responsabilidad: responsabilidad civil, responsabilidad penal, responsabilidad administrativa, responsabilidad política
responsabilidad civil: responsabilidad contractual, responsabilidad extracontractual
daño: daño emergente, lucro cesante, daño moral
título valor=título de crédito: letra de cambio, cheque, pagaré, acción, bono
delito: homicidio, robo, hurto, estafa, violación, secuestro, lesiones, extorsión, cohecho=soborno, malversación=peculado, prevaricación=prevaricato, calumnia, injuria, falsificación, blanqueo de capitales=lavado de dinero, narcotráfico, terrorismo
homicidio: asesinato, parricidio, infanticidio, feminicidio=femicidio, homicidio imprudente=homicidio culposo
crimen internacional: genocidio, crimen de guerra, crimen de lesa humanidad=crimen contra la humanidad, crimen de agresión
(elemento del delito): acción=conducta, tipicidad, antijuridicidad=antijuricidad, culpabilidad, punibilidad
(título de imputación): dolo, culpa=imprudencia=negligencia, caso fortuito, preterintención
(fase del delito): conspiración, preparación, tentativa, consumación
(interviniente en el delito): autor, cómplice, inductor=instigador, encubridor, víctima
(circunstancia de la responsabilidad penal): eximente, atenuante, agravante
eximente: legítima defensa, estado de necesidad, miedo insuperable, cumplimiento de un deber, trastorno mental transitorio
agravante: alevosía, ensañamiento, reincidencia, premeditación, abuso de confianza
pena: prisión, multa, inhabilitación, pena de muerte=pena capital, destierro, decomiso=comiso, trabajo comunitario
(fin de la pena): retribución, prevención general, prevención especial, reparación
(extinción de la responsabilidad penal): indulto, amnistía, prescripción, cumplimiento de la condena
medida cautelar: prisión preventiva=prisión provisional, embargo, fianza, arresto domiciliario, orden de alejamiento
(profesional del derecho): juez=magistrado, fiscal, abogado=letrado, procurador, notario=escribano, registrador, perito
(persona en un proceso): demandante, demandado, acusado=imputado, testigo, querellante, jurado
(acto procesal): demanda, contestación, reconvención, prueba, alegato, sentencia, recurso, notificación, denuncia, querella
resolución judicial: sentencia=fallo, auto, providencia
(resultado del proceso penal): condena, absolución, sobreseimiento
recurso procesal: apelación=recurso de apelación, casación=recurso de casación, reposición=recurso de reposición, queja=recurso de queja, revisión=recurso de revisión, recurso de alzada
medio de prueba: prueba documental, prueba testifical=prueba testimonial, prueba pericial, confesión, inspección judicial
tribunal: Tribunal Supremo=Corte Suprema=Suprema Corte, Tribunal Constitucional=Corte Constitucional, Audiencia Nacional, Audiencia Provincial, Tribunal Superior de Justicia, juzgado de primera instancia, juzgado de paz, Corte de Apelaciones
tribunal internacional: Corte Internacional de Justicia, Corte Penal Internacional=CPI, Tribunal Europeo de Derechos Humanos=TEDH, Corte Interamericana de Derechos Humanos, Tribunal de Núremberg
(fase de un tratado): negociación, firma, ratificación, adhesión, denuncia
(espacio marítimo): mar territorial, zona contigua, zona económica exclusiva, alta mar, aguas interiores
(condición laboral): salario=sueldo, jornada laboral, vacaciones, descanso semanal, período de prueba, horas extraordinarias=horas extras
contrato de trabajo: contrato indefinido, contrato temporal, contrato de formación, contrato en prácticas
(fin de la relación laboral): despido, dimisión=renuncia, jubilación, mutuo acuerdo
(actuación administrativa): licencia, concesión, sanción, expropiación, subvención, licitación
(parte del derecho civil): derecho de familia, derecho de sucesiones=derecho sucesorio, derecho de obligaciones, derechos reales, derecho de la persona
derecho internacional: derecho internacional público, derecho internacional privado, derecho internacional humanitario
(derecho según su contenido): derecho sustantivo=derecho material, derecho adjetivo
(norma según su fuerza): norma imperativa, norma dispositiva, norma prohibitiva, norma permisiva
(parte de la norma): supuesto de hecho, consecuencia jurídica
(dimensión de la norma): validez, eficacia, vigencia, justicia
(defecto del ordenamiento): laguna, antinomia, redundancia, ambigüedad
(ámbito de validez): ámbito espacial, ámbito temporal, ámbito material, ámbito personal
(suceso con efectos jurídicos): hecho jurídico, acto jurídico, negocio jurídico
presunción: presunción iuris tantum, presunción iuris et de iure
(máxima jurídica): pacta sunt servanda, rebus sic stantibus, in dubio pro reo, non bis in idem, iura novit curia, nullum crimen sine lege
poder constituyente: poder constituyente originario, poder constituyente derivado
control de constitucionalidad: control concentrado, control difuso, control previo
(generación de derechos): derechos de primera generación, derechos de segunda generación, derechos de tercera generación
(prerrogativa parlamentaria): inviolabilidad, inmunidad, aforamiento=fuero
(texto constitucional inglés): Carta Magna, Petición de Derechos, Acta de Habeas Corpus, Declaración de Derechos=Bill of Rights
(estado civil): soltero, casado, viudo, divorciado, separado
(pariente en derecho): ascendiente, descendiente, colateral, cónyuge
(parte de la herencia): legítima, mejora, libre disposición
(acto del heredero): aceptación, repudiación, partición, colación
(facultad del propietario): uso, goce=disfrute, disposición, reivindicación
(bien según su reemplazo): bien fungible, bien no fungible
(prestación debida): obligación de dar, obligación de hacer, obligación de no hacer
(obligación según sus sujetos): obligación solidaria, obligación mancomunada, obligación subsidiaria
(contrato según su provecho): contrato oneroso, contrato gratuito
(contrato según sus obligados): contrato unilateral, contrato bilateral=contrato sinalagmático, contrato plurilateral
(contrato según su perfección): contrato consensual, contrato real, contrato solemne=contrato formal
garantía: fianza=aval, prenda, hipoteca, cláusula penal, arras, derecho de retención
(parte de un contrato civil): donante, donatario, mandante, mandatario, comodante, comodatario, depositante, depositario
(parte del seguro): asegurador, asegurado, tomador, beneficiario
(concepto del seguro): póliza, prima, siniestro, indemnización, franquicia
(interviniente en la letra de cambio): librador, librado, tomador, endosante, endosatario, avalista
(órgano de una sociedad): junta general=asamblea de accionistas, consejo de administración, consejero delegado, auditor
(operación societaria): constitución, fusión, escisión, transformación, disolución, liquidación
registro público: Registro Civil, Registro de la Propiedad, Registro Mercantil, catastro
documento: documento público, documento privado
(delito según su forma): delito doloso, delito imprudente=delito culposo, delito preterintencional
dolo: dolo directo, dolo indirecto, dolo eventual
(delito contra el orden constitucional): rebelión, sedición, traición, espionaje, desacato
(delito patrimonial): robo, hurto, estafa, apropiación indebida, usurpación, receptación, daños
concurso de delitos: concurso real, concurso ideal, concurso medial
(bien jurídico): vida, integridad física, libertad, honor, patrimonio, intimidad, salud pública
(escuela penal): escuela clásica, escuela positiva, causalismo, finalismo, funcionalismo
(ciencia penal): criminología, criminalística, victimología, penología, medicina legal=medicina forense
(sistema procesal): sistema acusatorio, sistema inquisitivo, sistema mixto
(principio procesal): oralidad, publicidad, inmediación, contradicción, concentración, celeridad
(fase del proceso penal): instrucción=investigación, fase intermedia, juicio oral, ejecución
jurisdicción: jurisdicción civil, jurisdicción penal, jurisdicción contencioso-administrativa, jurisdicción social=jurisdicción laboral, jurisdicción militar
instancia: primera instancia, segunda instancia, única instancia
(terminación anormal del proceso): desistimiento, allanamiento, transacción, caducidad, renuncia
despido: despido procedente, despido improcedente, despido nulo
(instrumento laboral colectivo): convenio colectivo, huelga, cierre patronal, comité de empresa, sindicación
(parte de la relación laboral): empleador=empresario=patrón, trabajador=empleado
(infracción tributaria o aduanera): evasión fiscal, elusión fiscal, contrabando
(protección internacional): asilo, refugio, protección diplomática, protección subsidiaria
(acción del derecho romano): mancipatio, stipulatio, traditio, usucapio, in iure cessio
derecho fundamental: libertad de expresión, libertad religiosa, libertad de asociación, libertad de circulación, libertad de reunión, derecho a la vida, derecho a la intimidad, derecho de propiedad, derecho al voto, derecho de huelga, derecho a la educación, tutela judicial efectiva, derecho de asilo
(texto jurídico): Constitución, tratado, ley, decreto, ordenanza, orden ministerial, directiva, circular, contrato, sentencia, testamento
delito: homicidio, robo, violación, estafa, cohecho=soborno, calumnia, fraude fiscal, falsificación, acoso, traición, secuestro, malversación, tráfico de drogas, coacción
sanción: multa, prisión, pena de muerte, decomiso, inhabilitación, expulsión, amonestación, trabajo comunitario
(participante en un juicio): juez, abogado, fiscal, secretario judicial, testigo, perito, jurado, víctima, acusado, procurador
(acto de un proceso): denuncia, investigación, registro, detención, acusación, vista, alegato, deliberación, veredicto, apelación, peritaje
(institución del derecho civil): matrimonio, divorcio, filiación, adopción, sucesión, tutela, propiedad, donación, arrendamiento, hipoteca
(principio del derecho): seguridad jurídica, legalidad, proporcionalidad, igualdad, irretroactividad, presunción de inocencia, buena fe, imparcialidad, publicidad
(contenido de una norma): obligación=deber, prohibición, autorización=permiso, excepción, recomendación
(materia jurídica): derecho civil, derecho penal, derecho administrativo, derecho constitucional, derecho mercantil, derecho laboral, derecho tributario, derecho internacional, derecho procesal
tribunal: Tribunal Supremo=Corte Suprema, Tribunal Constitucional, Audiencia Nacional, Tribunal de Justicia, Audiencia Provincial, Corte Penal Internacional, Corte Interamericana, Tribunal Europeo de Derechos Humanos
propiedad intelectual: derecho de autor=copyright, patente, marca, diseño industrial
(suma debida): indemnización, multa, pensión, alquiler, salario, impuesto, fianza, interés, canon, peaje
(falta contractual o civil): negligencia=imprudencia, dolo, mora=demora, abuso de derecho, fraude de ley
(injerencia del Estado en la propiedad): expropiación, nacionalización, requisa, confiscación, embargo, servidumbre
(suerte de una ley): aprobación, promulgación, publicación, reforma, derogación, anulación, transposición, codificación
(atributo de una persona): nombre, domicilio, nacionalidad, sexo, edad, patrimonio, capacidad, estado civil
(orden normativo): derecho, moral=moralidad, deontología, religión, usos sociales
(atentado a los derechos humanos): tortura, esclavitud, trabajo infantil, discriminación, detención arbitraria, censura, desaparición forzada
propiedad: propiedad privada, propiedad pública, propiedad comunal
(negocio jurídico): compraventa, donación, préstamo, arrendamiento, permuta, mandato, depósito, fianza, seguro, licencia
(prueba en un juicio): documento, testimonio, confesión, presunción, peritaje, inspección ocular
(desenlace de un litigio): condena, absolución, sobreseimiento, transacción, desistimiento, allanamiento, caducidad
(persona protegida por el derecho): menor, trabajador, consumidor, inquilino, refugiado, detenido, contribuyente
(etapa de un contrato): negociación, oferta, aceptación, cumplimiento, incumplimiento, prórroga, resolución, cesión
(motivo de discriminación): sexo, raza, religión, edad, discapacidad, orientación sexual, opinión política, nacionalidad
(límite de una libertad): orden público, seguridad nacional, salud pública, derechos de terceros, moral pública, secreto profesional
(origen del derecho): legislación, costumbre, jurisprudencia=precedente, doctrina, principios generales del derecho, equidad
daño=perjuicio: daño moral, daño emergente, lucro cesante
ordenamiento jurídico=ordenamiento=sistema jurídico: derecho interno, derecho internacional
`;
