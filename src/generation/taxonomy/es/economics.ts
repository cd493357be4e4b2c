import type { SubjectTaxonomy } from '../Taxonomy';

export const ECONOMICS: SubjectTaxonomy = `
(rama de la economía): microeconomía, macroeconomía, econometría, economía internacional, economía del desarrollo, hacienda pública
(enfoque del análisis económico): economía positiva, economía normativa
factor de producción=factor productivo: tierra, trabajo, capital, tecnología, iniciativa empresarial
(retribución de un factor): salario=sueldo, renta de la tierra, interés, beneficio=ganancia, dividendo
capital: capital físico, capital humano, capital financiero, capital natural
agente económico: familia=hogar=economía doméstica, empresa, Estado=sector público, sector exterior
(participante en el mercado): consumidor, productor, intermediario, inversor=inversionista, trabajador, regulador
(actividad económica básica): producción, distribución, consumo, ahorro, inversión, intercambio
sector económico: sector primario, sector secundario=sector industrial, sector terciario=sector servicios, sector cuaternario
actividad económica: agricultura, ganadería, pesca, minería, silvicultura, industria, construcción, comercio, turismo, transporte, banca
sistema económico: capitalismo=economía de mercado, economía planificada=planificación centralizada, economía mixta, feudalismo, esclavismo, economía de subsistencia
escuela económica: mercantilismo, fisiocracia, escuela clásica=economía clásica, marxismo, escuela neoclásica=economía neoclásica, keynesianismo, monetarismo, escuela austríaca=escuela austriaca, institucionalismo, estructuralismo
(política comercial): proteccionismo, librecambismo=libre comercio=librecambio, autarquía, sustitución de importaciones
(bien según su demanda): bien normal, bien inferior, bien sustitutivo=bien sustituto, bien complementario, bien de Giffen
(bien según su uso): bien de consumo, bien de capital=bien de equipo, bien intermedio
(bien según su acceso): bien público, bien privado, bien común=recurso común, bien libre
(variable del mercado): oferta, demanda, precio, cantidad
(situación del mercado): equilibrio, escasez=exceso de demanda, excedente=exceso de oferta
(precio regulado o libre): precio máximo, precio mínimo, precio de equilibrio
elasticidad: elasticidad precio=elasticidad-precio, elasticidad renta=elasticidad ingreso, elasticidad cruzada
(demanda según su elasticidad): demanda elástica, demanda inelástica=demanda rígida, demanda unitaria
(curva económica): curva de demanda, curva de oferta, curva de indiferencia, curva de Phillips, curva de Lorenz, curva de Laffer, frontera de posibilidades de producción, restricción presupuestaria, isocuanta
(efecto económico): efecto renta=efecto ingreso, efecto sustitución, efecto multiplicador, efecto expulsión
(magnitud marginal): utilidad marginal, ingreso marginal, coste marginal=costo marginal, producto marginal=productividad marginal
coste=costo: coste fijo=costo fijo, coste variable=costo variable, coste marginal, coste medio=costo medio=costo promedio, coste de oportunidad=costo de oportunidad, coste hundido=costo hundido
estructura de mercado: competencia perfecta, monopolio, oligopolio, competencia monopolística, monopsonio, oligopsonio
competencia imperfecta: monopolio, oligopolio, competencia monopolística, monopsonio
mercado: mercado de bienes, mercado de trabajo=mercado laboral, mercado de capitales, mercado monetario, mercado de divisas=mercado cambiario, mercado inmobiliario
fallo de mercado=falla de mercado: externalidad, bien público, información asimétrica, poder de mercado
externalidad: externalidad positiva, externalidad negativa
(concentración empresarial): cártel=cartel, trust, holding, fusión, absorción, empresa conjunta=joint venture
(macromagnitud): producto interior bruto=PIB=producto interno bruto=PBI, producto nacional bruto=PNB, renta nacional=ingreso nacional, renta disponible=ingreso disponible, renta per cápita=ingreso per cápita, demanda agregada, oferta agregada
PIB: PIB nominal, PIB real, PIB potencial, PIB per cápita
(componente de la demanda agregada): consumo, inversión, gasto público, exportaciones netas
indicador económico: índice de precios al consumo=IPC=índice de precios al consumidor, tasa de desempleo=tasa de paro, índice de Gini=coeficiente de Gini, índice de desarrollo humano=IDH, deflactor, tipo de interés=tasa de interés, tipo de cambio=tasa de cambio, prima de riesgo
(desequilibrio macroeconómico): inflación, desempleo=paro=desocupación, déficit público=déficit fiscal, deuda externa, recesión, desigualdad
(evolución de los precios): inflación, deflación, estanflación, desinflación
inflación: inflación de demanda, inflación de costes=inflación de costos, inflación estructural, hiperinflación, inflación subyacente
desempleo: desempleo friccional=paro friccional, desempleo estructural=paro estructural, desempleo cíclico=paro cíclico, desempleo estacional=paro estacional
(población según su actividad): población ocupada, población desempleada=población parada, población inactiva
(fase del ciclo económico): expansión, auge, recesión, depresión, recuperación
crisis económica: Gran Depresión=crisis de 1929=crac del 29, crisis del petróleo=crisis de 1973, Gran Recesión=crisis de 2008, crisis de la deuda, crisis asiática, efecto tequila
política económica: política fiscal, política monetaria, política cambiaria, política comercial, política de rentas, política industrial
(orientación de la política económica): política expansiva, política contractiva=política restrictiva
(reforma económica): privatización, nacionalización=estatización, liberalización, desregulación, dolarización, reforma agraria
(instrumento monetario): operaciones de mercado abierto, coeficiente de caja=encaje, tasa de descuento, expansión cuantitativa
(función del dinero): medio de cambio=medio de pago, unidad de cuenta, depósito de valor=reserva de valor
dinero: dinero mercancía, dinero fiduciario, dinero bancario, dinero electrónico
moneda=divisa: euro, dólar, libra esterlina, yen, yuan, peso, peseta, franco, rublo, bolívar
(variación del valor de una moneda): devaluación, revaluación, depreciación, apreciación
tipo de cambio: tipo de cambio fijo, tipo de cambio flexible=tipo de cambio flotante, flotación sucia
banco central: Banco Central Europeo, Reserva Federal=Fed, Banco de España, Banco de Inglaterra, Banco de México=Banxico, Banco de Japón
entidad financiera=intermediario financiero: banco comercial, banco central, caja de ahorros, cooperativa de crédito, aseguradora=compañía de seguros, fondo de inversión, fondo de pensiones
activo financiero: acción, bono, letra del Tesoro, depósito, derivado, pagaré
derivado: futuro, opción, swap, forward
(característica de una inversión): rentabilidad, riesgo, liquidez, plazo
interés: interés simple, interés compuesto
(fuente de financiación): préstamo, ampliación de capital, autofinanciación, leasing, factoring, crédito comercial, empréstito
(criterio de selección de inversiones): valor actual neto=VAN, tasa interna de retorno=TIR, plazo de recuperación=payback
índice bursátil: IBEX 35, Dow Jones, Nasdaq, Nikkei, S&P 500, DAX
tributo: impuesto, tasa, contribución especial, cotización social
impuesto: IVA=impuesto sobre el valor añadido=impuesto al valor agregado, IRPF=impuesto sobre la renta, impuesto de sociedades=impuesto sobre sociedades, impuesto sobre el patrimonio, impuesto de sucesiones, IBI=impuesto predial, arancel
(impuesto según su objeto): impuesto directo, impuesto indirecto
(impuesto según su tipo): impuesto progresivo, impuesto proporcional, impuesto regresivo
(elemento del impuesto): hecho imponible, base imponible, tipo impositivo=tipo de gravamen, cuota tributaria, sujeto pasivo
(saldo de un presupuesto): déficit, superávit, equilibrio presupuestario
(flujo comercial): exportación, importación
(instrumento de protección comercial): arancel, cuota de importación=contingente, subsidio=subvención, embargo, barrera no arancelaria
(ventaja en el comercio): ventaja absoluta, ventaja comparativa, ventaja competitiva
(parte de la balanza de pagos): cuenta corriente, cuenta de capital, cuenta financiera, errores y omisiones
integración económica: zona de libre comercio=área de libre comercio, unión aduanera, mercado común, unión monetaria
(forma jurídica de la empresa): sociedad anónima, sociedad limitada=sociedad de responsabilidad limitada, sociedad colectiva, sociedad comanditaria, cooperativa, empresario individual=autónomo
(empresa según su tamaño): microempresa, pequeña empresa, mediana empresa, gran empresa
(empresa según su propiedad): empresa pública, empresa privada, empresa mixta
grupo de interés: accionista, cliente, proveedor, empleado, directivo, acreedor, competidor
(área de la empresa): producción, marketing=mercadotecnia=mercadeo, finanzas, recursos humanos, logística, investigación y desarrollo=I+D
(función administrativa): planificación=planeación, organización, dirección, control
(escuela de organización del trabajo): taylorismo, fordismo, toyotismo, escuela de las relaciones humanas
(elemento de la estrategia): misión, visión, objetivo, estrategia, valores
(factor del análisis DAFO): debilidad, amenaza, fortaleza, oportunidad
(variable del marketing): producto, precio, distribución=plaza, promoción
(etapa de la vida del producto): introducción, crecimiento, madurez, declive
(criterio de desempeño): eficiencia, eficacia, productividad, competitividad, equidad, calidad
(elemento contable): activo, pasivo, patrimonio neto=fondos propios=capital contable, ingreso, gasto
(masa patrimonial): activo corriente=activo circulante, activo no corriente=activo fijo=inmovilizado, pasivo corriente=pasivo circulante, pasivo no corriente, patrimonio neto
estado financiero: balance=balance general=balance de situación, cuenta de resultados=estado de resultados=cuenta de pérdidas y ganancias, estado de flujos de efectivo, memoria, estado de cambios en el patrimonio neto
libro contable: libro diario, libro mayor, libro de inventarios, libro de actas
(parte de una cuenta): debe, haber, saldo
(ratio financiera): liquidez, solvencia, rentabilidad, endeudamiento, rotación
(documento comercial): factura, albarán, recibo, pedido, nómina, presupuesto
(concepto marxista del valor): valor de uso, valor de cambio, plusvalía=plusvalor
necesidad: necesidad primaria=necesidad básica, necesidad secundaria
(objeto de intercambio): bien, servicio
(horizonte temporal): corto plazo, medio plazo=mediano plazo, largo plazo
(variable según su medición): variable de flujo, variable de stock=variable de fondo
(producto de un factor): producto total, producto medio, producto marginal
rendimientos de escala: rendimientos crecientes, rendimientos constantes, rendimientos decrecientes
(medida del bienestar): excedente del consumidor, excedente del productor, pérdida de eficiencia=peso muerto
(problema de información): riesgo moral, selección adversa, problema de agencia, problema del polizón=free rider
(concepto de la teoría de juegos): equilibrio de Nash, dilema del prisionero, estrategia dominante, juego de suma cero, óptimo de Pareto
(modelo de oligopolio): modelo de Cournot, modelo de Bertrand, modelo de Stackelberg
(práctica anticompetitiva): colusión, dumping, discriminación de precios, abuso de posición dominante, precio predatorio
(ley económica): ley de la oferta, ley de la demanda, ley de Say, ley de los rendimientos decrecientes, ley de Okun, ley de Gresham, ley de Engel
(modelo económico): modelo IS-LM, modelo de Solow, modelo de Harrod-Domar, modelo Heckscher-Ohlin, modelo de Mundell-Fleming, flujo circular de la renta
(teoría del valor): teoría del valor-trabajo, teoría de la utilidad marginal=teoría subjetiva del valor, teoría del coste de producción
(propensión marginal): propensión marginal a consumir, propensión marginal a ahorrar, propensión marginal a importar
salario: salario nominal, salario real, salario mínimo, salario bruto, salario neto
(situación laboral): pleno empleo, subempleo, desempleo, empleo informal, pluriempleo
(agregado monetario): base monetaria, M1, M2, M3
(motivo de la demanda de dinero): motivo transacción, motivo precaución, motivo especulación
(sistema monetario): patrón oro, bimetalismo, sistema de Bretton Woods, Sistema Monetario Europeo, caja de conversión
medio de pago: efectivo, cheque, tarjeta de crédito, tarjeta de débito, transferencia, criptomoneda
(producto bancario): cuenta corriente, cuenta de ahorro, depósito a plazo, préstamo personal, hipoteca=préstamo hipotecario, plan de pensiones
(mercado de valores): mercado primario, mercado secundario
(clase de inversión): renta fija, renta variable
riesgo financiero: riesgo de crédito, riesgo de mercado, riesgo de liquidez, riesgo operativo, riesgo de tipo de cambio, riesgo país
(valor de una acción): valor nominal, valor contable, valor de mercado, valor de liquidación
deuda: deuda interna, deuda externa
gasto público: gasto corriente, inversión pública, transferencia, intereses de la deuda
(función económica del Estado): asignación, redistribución, estabilización, regulación
(objetivo macroeconómico): crecimiento económico, pleno empleo, estabilidad de precios, equilibrio exterior, equidad
(parte de la cuenta corriente): balanza comercial, balanza de servicios, balanza de rentas, balanza de transferencias
(flujo financiero exterior): inversión extranjera directa=IED, inversión de cartera, remesa, ayuda al desarrollo, fuga de capitales
comercio: comercio interior, comercio exterior=comercio internacional
(comercio según su escala): comercio mayorista=comercio al por mayor, comercio minorista=comercio al por menor
(modelo económico latinoamericano): modelo agroexportador=modelo primario exportador, industrialización por sustitución de importaciones=ISI, modelo neoliberal, extractivismo
capitalismo: capitalismo comercial=capitalismo mercantil, capitalismo industrial, capitalismo financiero, capitalismo de Estado
(modelo de economía alternativa): economía circular, economía colaborativa, economía social, decrecimiento, comercio justo
(obra de economía): La riqueza de las naciones, El capital, Teoría general, Camino de servidumbre, Principios de economía política, Ensayo sobre el principio de la población
(estrategia competitiva): liderazgo en costes=liderazgo en costos, diferenciación, segmentación=enfoque
(estrategia de crecimiento): penetración de mercado, desarrollo de producto, desarrollo de mercado, diversificación
(integración empresarial): integración vertical, integración horizontal, conglomerado
(fuerza de Porter): rivalidad entre competidores, poder de los proveedores, poder de los clientes, amenaza de nuevos competidores, amenaza de sustitutos
(herramienta de análisis empresarial): DAFO=FODA=DOFA, PESTEL=PEST, matriz BCG, cadena de valor, benchmarking, cuadro de mando
estructura organizativa: estructura lineal=estructura jerárquica, estructura funcional, estructura matricial, estructura divisional
(nivel de planificación): planificación estratégica=planeación estratégica, planificación táctica, planificación operativa
liderazgo: liderazgo autocrático, liderazgo democrático=liderazgo participativo, liderazgo laissez-faire, liderazgo transformacional, liderazgo transaccional
(proceso de recursos humanos): reclutamiento, selección, contratación, formación=capacitación, evaluación del desempeño, remuneración
(herramienta de comunicación comercial): publicidad, promoción de ventas, relaciones públicas, venta personal, marketing directo, patrocinio
segmentación: segmentación geográfica, segmentación demográfica, segmentación psicográfica, segmentación conductual
(valoración de existencias): FIFO=PEPS, LIFO=UEPS, precio medio ponderado=promedio ponderado
(partida del activo): existencias=inventario, clientes=cuentas por cobrar, tesorería=caja, maquinaria, terrenos, mobiliario, fondo de comercio
(partida del patrimonio neto): capital social, reservas, resultado del ejercicio, prima de emisión
(ajuste contable): amortización, provisión, deterioro, periodificación
(principio contable): devengo, prudencia, uniformidad, empresa en funcionamiento=negocio en marcha, importancia relativa, no compensación
contabilidad: contabilidad financiera, contabilidad de costes=contabilidad de costos=contabilidad analítica, contabilidad fiscal, contabilidad nacional
(elemento del coste de producción): materia prima, mano de obra, gastos indirectos de fabricación
rentabilidad: rentabilidad económica=ROA, rentabilidad financiera=ROE
(flujo de la empresa): ingreso, gasto, cobro, pago
(variable macroeconómica): crecimiento económico, inflación, desempleo, consumo, inversión, ahorro, exportación, importación, deuda pública, déficit, tipo de interés=tasa de interés, tipo de cambio, productividad, poder adquisitivo
(importe en una empresa): ventas=facturación, beneficio=ganancia, salario, impuesto, dividendo, deuda, tesorería, amortización, subvención, alquiler, inventario
(lado de un presupuesto): ingreso, gasto
(resultado de un ejercicio): beneficio, pérdida
coste=costo: coste total=costo total, coste fijo=costo fijo, coste variable=costo variable, coste marginal=costo marginal, coste medio=costo medio, coste de oportunidad=costo de oportunidad
(actor en torno a la empresa): cliente, proveedor, accionista, empleado, directivo=gerente, competidor, acreedor, sindicato, Estado, distribuidor
(actividad de gestión): producción, marketing=mercadotecnia, financiación=financiamiento, contabilidad, contratación, aprovisionamiento, logística, investigación y desarrollo, venta, mantenimiento, auditoría
(función directiva): planificación, organización, dirección, coordinación, control, motivación, evaluación, delegación
gestión: gestión de proyectos, gestión de riesgos, gestión de la calidad, gestión de inventarios, gestión de recursos humanos
(criterio de rendimiento): eficacia, eficiencia, rentabilidad, calidad, flexibilidad, fiabilidad, trazabilidad, seguridad, liquidez, solvencia
(restricción de un proyecto): coste, plazo, calidad, alcance, riesgo
(documento de gestión): presupuesto, cronograma, organigrama, cuadro de mando, balance, cuenta de resultados, plan de negocio, informe de auditoría
(instrumento económico del Estado): impuesto, subsidio=subvención, regulación, cuota, nacionalización, privatización, devaluación, emisión de deuda, salario mínimo, control de precios
(elemento del patrimonio): acción, bono, inmueble, oro, depósito bancario, tierra, patente, divisa
(rama de actividad): agricultura, industria, construcción, comercio, transporte, banca, seguros, turismo, telecomunicaciones, energía, minería
(mal económico): inflación, desempleo, recesión, escasez, sobreproducción, quiebra=bancarrota, endeudamiento, especulación, pobreza, deflación, estancamiento
(concepto del mercado): oferta, demanda, precio, competencia, escasez, utilidad, incentivo
(operación comercial): compra, venta, alquiler, préstamo, trueque, donación, entrega, pago, devolución
(recurso productivo): mano de obra, materia prima, energía, maquinaria, tierra, información
(fuente de ingresos): salario, dividendo, interés, alquiler, pensión, subsidio, honorarios, herencia, remesa
(fuente de fondos): autofinanciación, crédito bancario, emisión de acciones, emisión de bonos, subvención, leasing, capital riesgo, micromecenazgo
(determinante de la demanda): precio, renta, gustos, publicidad, expectativas, población
(motor del crecimiento): innovación, inversión, educación, comercio exterior, demografía, instituciones, infraestructura, recursos naturales
(institución económica): FMI, Banco Mundial, OMC, OCDE, Banco Central Europeo=BCE, Reserva Federal, OPEP, CEPAL, Banco Interamericano de Desarrollo=BID, G20
(persona en la empresa): gerente, técnico, obrero, administrativo, becario, contable=contador, vendedor, consultor
(método de gestión): taylorismo, fordismo, justo a tiempo, kanban, Seis Sigma, kaizen, benchmarking, dirección por objetivos
(suceso en la vida de una empresa): constitución, fusión, adquisición, salida a bolsa, deslocalización, reestructuración, quiebra, escisión
(ventaja de un producto): precio, calidad, marca, diseño, servicio posventa, plazo de entrega, garantía
(eslabón comercial): fabricante, mayorista, minorista, transportista, consumidor
(producto básico): petróleo, trigo, oro, cobre, café, azúcar, algodón, acero, gas, soja
(problema de producción): cuello de botella, desperdicio, demora, defecto, avería, exceso de inventario
`;
