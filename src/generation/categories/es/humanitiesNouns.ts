import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'analfabetismo,antisemitismo,apartheid,caciquismo,corrupción,desigualdad,desnutrición,discriminación,esclavitud,exclusión social,explotación,hambre,hambruna,machismo,marginación,opresión,persecución,pobreza,prejuicio,racismo,represión,segregación,servidumbre,sexismo,terrorismo,trabajo infantil,violencia,xenofobia',
  economicCondition:
    'bancarrota,crecimiento económico,crisis económica,déficit,deflación,depresión,desempleo,escasez,estancamiento,estanflación,excedente,hiperinflación,inflación,insolvencia,paro,pleno empleo,quiebra,recesión,superávit',
  commodity:
    'algodón,azúcar,especia,ganado,grano,guano,opio,salitre,seda,textil',
  socialProcess:
    'aculturación,alfabetización,asimilación,automatización,cristianización,desindustrialización,deslocalización,despoblación,digitalización,emigración,envejecimiento,envejecimiento demográfico,especialización,estratificación,evangelización,éxodo rural,fuga de cerebros,gentrificación,globalización,helenización,industrialización,inmigración,integración,mecanización,mestizaje,migración,modernización,movilidad social,repoblación,romanización,secularización,sedentarización,socialización,terciarización,transición demográfica,urbanización',
  politicalProcess:
    'abdicación,abolición,adhesión,ampliación,anexión,apaciguamiento,cabildeo,carrera armamentística,censura,centralización,coexistencia pacífica,colonización,contención,cuestión de confianza,democratización,desamortización,desarme,descentralización,descolonización,desestalinización,desmilitarización,desnazificación,diplomacia,distensión,disuasión,elecciones,emancipación,glásnost,independencia,investidura,juicio político,moción de censura,movilización,naturalización,obstruccionismo,perestroika,plebiscito,promulgación,propaganda,ratificación,rearme,referéndum,reforma agraria,rendición,reunificación,secesión,turnismo,unificación,veto',
  cognitiveProcess:
    'agrupamiento,almacenamiento,aprendizaje,atención,categorización,codificación,consolidación,imaginación,introspección,intuición,memoria,olvido,pensamiento,percepción,razonamiento,reaprendizaje,sensación',
  legalProcedure:
    'absolución,acusación,amnistía,apelación,arbitraje,casación,conciliación,condena,denuncia,detención,extradición,indulto,juicio,litigio,mediación,querella,recurso de amparo,sentencia,testimonio,veredicto',
  economicPolicy:
    'austeridad,autarquía,colectivización,desregulación,devaluación,embargo,expropiación,liberalización,libre comercio,librecambismo,nacionalización,política fiscal,política monetaria,privatización,proteccionismo,racionamiento,redistribución,subsidio,subvención',
  businessFunction:
    'aprovisionamiento,auditoría,comercialización,contabilidad,contratación,distribución,financiación,gestión,liderazgo,logística,marketing,mercadotecnia,planificación,producción,publicidad,segmentación,subcontratación',
  artTechnique:
    'acuarela,aguafuerte,caligrafía,claroscuro,collage,fotografía,fresco,grabado,litografía,óleo,temple,xilografía',
  sport:
    'ajedrez,atletismo,baloncesto,béisbol,boxeo,ciclismo,fútbol,gimnasia,golf,natación,rugby,tenis,voleibol',
  economicIndicator:
    'ahorro,balanza comercial,balanza de pagos,base monetaria,cantidad demandada,cantidad ofrecida,capitalización bursátil,coeficiente de caja,coeficiente de gini,competitividad,consumo,cuenta corriente,cuota de mercado,déficit público,deflactor,demanda,demanda agregada,deuda pública,exportación,gasto público,importación,índice de concentración,índice de desarrollo humano,índice de precios al consumo,inversión,multiplicador,nivel de precios,nivel de vida,oferta,oferta agregada,oferta monetaria,poder adquisitivo,precio,precio de equilibrio,prima de riesgo,productividad,producto interior bruto,producto interno bruto,renta disponible,renta nacional,renta per cápita,rentabilidad,salario real,solvencia,tasa de actividad,tasa de ahorro,tasa de crecimiento,tasa de desempleo,tasa de empleo,tasa de interés,tasa de paro,tasa de pobreza,tipo de cambio,tipo de interés,velocidad de circulación',
  demographicIndicator:
    'crecimiento natural,crecimiento vegetativo,densidad de población,esperanza de vida,fecundidad,incidencia,morbilidad,mortalidad,mortalidad infantil,natalidad,prevalencia,saldo migratorio,tasa de mortalidad,tasa de natalidad',
  accountingItem:
    'activo,activo corriente,activo fijo,amortización,beneficio,capital social,coste,costo,depreciación,deuda,existencias,flujo de caja,fondo de maniobra,fondos propios,ganancia,gasto,ingreso,inmovilizado,inventario,liquidez,margen bruto,pasivo,pasivo corriente,patrimonio,patrimonio neto,pérdida,rentabilidad,solvencia',
  tax: 'alcabala,arancel,cotización social,diezmo,impuesto de sociedades,impuesto de sucesiones,impuesto directo,impuesto indirecto,impuesto sobre el patrimonio,impuesto sobre la renta,peaje,quinto real,tributo',
  payment:
    'alquiler,dividendo,honorario,indemnización,interés,jornal,pensión,prima,regalía,remesa,renta,salario,salario mínimo,sueldo',
  currency: 'dólar,euro,libra,maravedí,peseta,rublo,rupia,yen,yuan',
  weapon:
    'ametralladora,arcabuz,artillería,ballesta,bomba,bomba atómica,cañón,catapulta,espada,flecha,fusil,granada,lanza,misil,mosquete,pistola,pólvora,torpedo',
  musicalInstrument:
    'arpa,clarinete,clavecín,flauta,guitarra,laúd,oboe,piano,saxofón,tambor,trombón,trompeta,viola,violín,violonchelo',
  clothing: 'abrigo,bota,casco,guante,sombrero,toga,túnica,velo,vestido',
  householdItem: 'alfombra,cesta,lámpara,mesa,reloj,vasija,vela',
  artwork:
    'autorretrato,bodegón,dibujo,escultura,estatua,mosaico,mural,pintura,retablo,retrato,tapiz,vidriera',
  building:
    'abadía,alcázar,almacén,anfiteatro,basílica,capilla,castillo,catedral,convento,fábrica,fortaleza,iglesia,mezquita,monasterio,palacio,pirámide,rascacielos,sinagoga,templo,torre,tumba,vivienda,zigurat',
  buildingPart:
    'ábside,arbotante,arco,bóveda,capitel,claustro,columna,contrafuerte,crucero,cúpula,fachada,friso,frontón,muralla,muro,pilar,techo',
  infrastructure:
    'acueducto,aeropuerto,alcantarillado,autopista,calzada,canal,carretera,central eléctrica,ferrocarril,oleoducto,presa,puente,puerto,túnel',
  settlement:
    'aldea,área metropolitana,barrio,ciudad,conurbación,gueto,megalópolis,metrópoli,poblado,suburbio,villa',
  territorialUnit:
    'califato,cantón,ciudad-estado,colonia,comarca,comunidad autónoma,condado,distrito,ducado,emirato,feudo,imperio,municipio,polis,principado,protectorado,provincia,reino,señorío,taifa,virreinato',
  era: 'antigüedad,modernidad,prehistoria',
  calendarPeriod:
    'abril,agosto,diciembre,enero,equinoccio,febrero,invierno,julio,junio,marzo,mayo,noviembre,octubre,otoño,primavera,septiembre,solsticio,verano',
  conflict:
    'asedio,batalla,bloqueo,bombardeo,conquista,cruzada,guerra,guerra civil,guerrilla,invasión,masacre,matanza',
  revolution:
    'boicot,golpe de estado,huelga,insurrección,levantamiento,motín,pronunciamiento,protesta,rebelión,revolución,revuelta,sublevación',
  ceremony:
    'ayuno,bautismo,boda,comunión,coronación,entierro,eucaristía,funeral,misa,peregrinación,sacrificio',
  officeOrTitle:
    'adelantado,alcalde,arconte,cacique,califa,canciller,caudillo,concejal,conde,cónsul,corregidor,cuestor,dictador,diplomático,diputado,duque,dux,edil,embajador,emir,emperador,emperatriz,faraón,gobernador,intendente,legislador,marqués,ministro,monarca,oidor,prefecto,presidente,pretor,primer ministro,príncipe,procónsul,regente,reina,rey,sátrapa,senador,sultán,tribuno,valido,vicepresidente,virrey,visir,zar',
  occupation:
    'agricultor,albañil,alfarero,aprendiz,artesano,banquero,carpintero,cirujano,comerciante,contable,dentista,enfermera,enfermero,escriba,explorador,farmacéutico,funcionario,ganadero,herrero,ingeniero,maestro,marinero,médico,mercader,minero,navegante,panadero,pastor,periodista,pescador,piloto,profesor,programador,psiquiatra,sastre,tendero,terapeuta,veterinario',
  scholar:
    'antropólogo,arqueólogo,astrónomo,biólogo,economista,filósofo,físico,geógrafo,geólogo,historiador,lingüista,matemático,psicólogo,químico,sociólogo,teólogo',
  artist:
    'actor,arquitecto,bailarín,cantante,compositor,dramaturgo,escritor,escultor,juglar,músico,novelista,pintor,poeta,trovador',
  religiousRole:
    'abad,apóstol,arzobispo,cardenal,chamán,fraile,misionero,monja,monje,obispo,papa,profeta,rabino,sacerdote',
  militaryRole:
    'almirante,arquero,caballero,capitán,comandante,conquistador,coronel,guerrero,mercenario,samurái,sargento,soldado,teniente',
  legalRole:
    'abogado,acusado,delincuente,demandado,demandante,fiscal,heredero,juez,jurado,magistrado,notario,procurador,testigo,víctima',
  economicRole:
    'accionista,acreedor,ahorrador,arrendador,arrendatario,asegurador,avalista,competidor,comprador,consumidor,contribuyente,deudor,empleado,empleador,emprendedor,empresario,exportador,fiador,franquiciado,gerente,importador,inversor,mayorista,minorista,obligacionista,prestamista,prestatario,productor,proveedor,socio,trabajador,vendedor',
  relative: 'abuela,abuelo,cónyuge,esposo,nieto,primo,sobrino,tía,tío',
  people:
    'acadios,africano,alanos,almohades,almorávides,árabe,asirio,ateniense,azteca,babilonio,bereber,bizantino,británico,burgundios,cartaginés,celta,celtíberos,egipcio,escitas,eslavo,espartano,estadounidense,etrusco,europeo,fenicio,franco,galo,germano,godo,griego,guaraní,guaraníes,huno,ibero,íbero,íberos,inca,kurdos,lombardos,magiares,mapuche,mapuches,maya,mexica,micénicos,mongol,normando,olmeca,ostrogodo,ostrogodos,otomano,persa,romano,sajón,selyúcidas,suevo,suevos,sumerio,taínos,tolteca,toltecas,tuaregs,turco,vándalo,vikingo,visigodo,zapotecas',
  socialClass:
    'alta nobleza,alto clero,aristocracia,bajo clero,burguesía,campesinado,campesino,clase alta,clase baja,clase media,clase obrera,clero,criollo,élite,encomendero,esclavo,hacendado,hidalgo,ilota,jornalero,latifundista,liberto,mestizo,meteco,mulato,noble,nobleza,obrero,patricio,peninsular,pequeña burguesía,plebeyo,proletariado,pueblo llano,señor feudal,siervo,tercer estado,terrateniente,vasallo',
  socialGroup:
    'casta,clan,colono,contracultura,etnia,familia,familia extensa,familia nuclear,grupo primario,grupo secundario,hogar,indígena,inmigrante,minoría,nómada,refugiado,subcultura,tribu',
  politicalGroup:
    'absolutista,anarquista,bolchevique,carlista,comunista,conservador,falangista,fascista,federalista,girondino,jacobino,liberal,menchevique,monárquico,nacionalista,nazi,patriota,republicano,socialista,sufragista',
  religiousGroup:
    'ateo,budista,calvinista,católico,chií,cristiano,dominico,franciscano,hereje,hindú,hugonote,jesuita,judío,luterano,morisco,mozárabe,mudéjar,musulmán,pagano,protestante,puritano,suní',
  militaryUnit:
    'armada,aviación,batallón,brigada,caballería,ejército,flota,guarnición,infantería,legión,marina,milicia,regimiento',
  stateOrgan:
    'asamblea,ayuntamiento,cabildo,comité,congreso,consejo,consejo de ministros,diputación,gabinete,gobierno,ministerio,parlamento,poder ejecutivo,poder judicial,poder legislativo,senado',
  institution:
    'banco,banco central,biblioteca,bolsa,cárcel,escuela,gremio,hospital,museo,partido político,patronal,policía,prisión,sindicato,universidad',
  businessForm:
    'cooperativa,empresario individual,filial,franquicia,holding,multinacional,pyme,sociedad anónima,sociedad colectiva,sociedad comanditaria,sociedad limitada',
  legalInstrument:
    'armisticio,bula,concordato,constitución,contrato,convenio,decreto,decreto ley,directiva,edicto,enmienda,estatuto,fuero,ley,ley orgánica,licencia,ordenanza,patente,proyecto de ley,reglamento,testamento,tratado',
  businessDocument:
    'albarán,balance,cuenta de resultados,factura,libro diario,libro mayor,nómina,plan de negocio,presupuesto,recibo',
  publication:
    'códice,diccionario,enciclopedia,manifiesto,manuscrito,panfleto,periódico,revista',
  ideology:
    'abolicionismo,aislacionismo,anarquismo,carlismo,colonialismo,comunismo,conservadurismo,ecologismo,fascismo,feminismo,franquismo,imperialismo,liberalismo,marxismo,militarismo,nacionalismo,nazismo,neoliberalismo,pacifismo,peronismo,populismo,republicanismo,sindicalismo,sionismo,socialdemocracia,socialismo',
  religion:
    'agnosticismo,anglicanismo,animismo,arrianismo,ateísmo,budismo,calvinismo,catolicismo,confucianismo,cristianismo,deísmo,hinduismo,islam,judaísmo,luteranismo,monoteísmo,paganismo,politeísmo,protestantismo,sijismo,sintoísmo,taoísmo,zoroastrismo',
  philosophy:
    'atomismo,cinismo,coherentismo,compatibilismo,consecuencialismo,contractualismo,criticismo,deontología,determinismo,dialéctica,dogmatismo,dualismo,emotivismo,empirismo,epicureísmo,escepticismo,escolástica,estoicismo,ética de la virtud,eudemonismo,existencialismo,falibilismo,fatalismo,fenomenología,fisicalismo,fundacionalismo,hedonismo,hermenéutica,humanismo,idealismo,innatismo,materialismo,mecanicismo,monismo,neoplatonismo,nihilismo,nominalismo,objetivismo,panteísmo,platonismo,positivismo,positivismo lógico,pragmatismo,racionalismo,reduccionismo,relativismo,solipsismo,subjetivismo,tomismo,utilitarismo,vitalismo',
  theory:
    'catastrofismo,cognitivismo,conductismo,constructivismo,creacionismo,darwinismo,estructuralismo,fijismo,funcionalismo,generación espontánea,geocentrismo,heliocentrismo,interaccionismo simbólico,keynesianismo,lamarckismo,monetarismo,neodarwinismo,psicoanálisis,relatividad,tectónica de placas,teoría atómica,teoría celular,teoría cinética,teoría cuántica,teoría de juegos,teoría endosimbiótica',
  governmentForm:
    'absolutismo,anarquía,aristocracia,autocracia,autoritarismo,confederación,democracia,democracia deliberativa,democracia directa,democracia liberal,democracia parlamentaria,democracia participativa,democracia representativa,despotismo,despotismo ilustrado,dictadura,dictadura militar,estado federal,federación,monarquía,monarquía absoluta,monarquía constitucional,monarquía parlamentaria,oligarquía,parlamentarismo,plutocracia,presidencialismo,república,tecnocracia,teocracia,tiranía,totalitarismo',
  economicSystem:
    'capitalismo,capitalismo de estado,corporativismo,economía de mercado,economía de subsistencia,economía mixta,economía planificada,economía social de mercado,encomienda,esclavismo,feudalismo,fisiocracia,latifundio,mercantilismo,minifundio,mita,socialismo,trueque',
  artMovement:
    'barroco,clasicismo,conceptismo,costumbrismo,cubismo,culteranismo,dadaísmo,expresionismo,expresionismo abstracto,fauvismo,futurismo,gótico,impresionismo,manierismo,minimalismo,modernismo,naturalismo,neoclasicismo,plateresco,posmodernismo,postimpresionismo,puntillismo,realismo,realismo mágico,rococó,románico,romanticismo,simbolismo,surrealismo,ultraísmo',
  discipline:
    'antropología,arqueología,arquitectura,astronomía,biología,cibernética,ciencia política,criminología,criptografía,demografía,dinámica,econometría,economía,estadística,filología,filosofía,física,geografía,geología,historia,informática,ingeniería,inteligencia artificial,lingüística,literatura,macroeconomía,matemática,matemáticas,medicina,microeconomía,música,paleontología,pedagogía,psicología,química,retórica,robótica,sociología,teología',
  legalField:
    'derecho administrativo,derecho ambiental,derecho canónico,derecho civil,derecho constitucional,derecho consuetudinario,derecho de familia,derecho internacional,derecho laboral,derecho marítimo,derecho mercantil,derecho natural,derecho penal,derecho positivo,derecho privado,derecho procesal,derecho público,derecho romano,derecho tributario',
  economicSector:
    'agricultura,artesanía,banca,comercio,construcción,educación,ganadería,industria,metalurgia,minería,pesca,sanidad,sector primario,sector privado,sector público,sector secundario,sector terciario,siderurgia,silvicultura,transporte,turismo',
  right:
    'asilo,ciudadanía,debido proceso,derecho a la educación,derecho a la vida,derecho al honor,derecho al voto,derecho de huelga,derecho de petición,derecho de propiedad,derecho de reunión,habeas corpus,intimidad,libertad de asociación,libertad de cátedra,libertad de circulación,libertad de conciencia,libertad de expresión,libertad de prensa,libertad de reunión,libertad religiosa,nacionalidad,privacidad,propiedad privada,sufragio,sufragio censitario,sufragio universal,tutela judicial efectiva',
  crime:
    'asesinato,calumnia,cohecho,contrabando,difamación,estafa,extorsión,falsificación,fraude,genocidio,herejía,homicidio,hurto,injuria,malversación,narcotráfico,piratería,prevaricación,robo,secuestro,soborno,traición',
  punishment:
    'cadena perpetua,deportación,destierro,encarcelamiento,excomunión,exilio,inhabilitación,multa,pena de muerte,tortura',
  legalConcept:
    'anulabilidad,buena fe,caducidad,capacidad jurídica,coacción,complicidad,consentimiento,cosa juzgada,custodia,debido proceso,dolo,enriquecimiento injusto,fuerza mayor,incumplimiento,inmunidad,jurisdicción,jurisprudencia,legítima defensa,mora,nacionalidad,negligencia,nuda propiedad,nulidad,patria potestad,persona física,persona jurídica,posesión,precedente,prescripción,presunción de inocencia,proporcionalidad,rescisión,responsabilidad civil,retroactividad,saneamiento,seguridad jurídica,tutela,usucapión,usufructo',
  politicalPrinciple:
    'autodeterminación,autonomía,autoridad,bicameralismo,constitucionalismo,contrato social,división de poderes,estado de derecho,estado social,federalismo,fraternidad,hegemonía,igualdad,independencia judicial,justicia,laicidad,legalidad,legitimidad,libertad,neutralidad,pluralismo,principio de legalidad,separación de poderes,soberanía,soberanía nacional,soberanía popular,solidaridad,subsidiariedad',
  socialConcept:
    'alienación,anomia,burocracia,capital cultural,choque cultural,cohesión social,contracultura,control social,costumbre,cultura,estatus,estereotipo,estigma,estratificación social,estructura social,etnocentrismo,exogamia,género,hecho social,identidad,jerarquía,matrimonio,meritocracia,monogamia,norma,opinión pública,parentesco,patriarcado,poligamia,prestigio,raza,relativismo cultural,rol,sanción,sociedad civil,tabú',
  religiousConcept:
    'alma,dharma,fe,gracia,indulgencia,infierno,karma,nirvana,paraíso,pecado,predestinación,purgatorio,redención,reencarnación,resurrección,revelación,salvación',
  financialInstrument:
    'acción ordinaria,acción preferente,acciones,billete,bono,bono del estado,capital riesgo,cheque,contrato de futuros,crédito,criptomoneda,depósito,derivado financiero,descubierto bancario,divisa,factoring,fondo de inversión,hipoteca,leasing,letra de cambio,letra del tesoro,moneda,pagaré,papel moneda,plan de pensiones,préstamo,swap,tarjeta de crédito,tarjeta de débito',
  marketForm:
    'cártel,competencia imperfecta,competencia monopolística,competencia perfecta,duopolio,monopolio,monopolio natural,monopsonio,oligopolio',
  economicConcept:
    'apalancamiento,arbitraje financiero,barrera de entrada,capital,capital humano,costo de transacción,costo hundido,diversificación,división del trabajo,economías de escala,elasticidad,equilibrio,especulación,excedente del consumidor,excedente del productor,externalidad,fusión de empresas,incentivo,innovación,intermediación,mano de obra,plusvalía,polizón,preferencia temporal,rendimientos decrecientes,riesgo moral,selección adversa,titulización,trabajo,utilidad,utilidad marginal,valor añadido,ventaja absoluta,ventaja comparativa,ventaja competitiva',
  emotion:
    'alegría,amor,angustia,ansiedad,asco,celos,culpa,envidia,esperanza,estrés,felicidad,frustración,ira,miedo,odio,orgullo,sorpresa,tristeza,vergüenza',
  trait:
    'altruismo,amabilidad,asertividad,compasión,creatividad,empatía,extraversión,honestidad,humildad,inteligencia,introversión,lealtad,neuroticismo,prudencia,resiliencia,sabiduría,templanza,tolerancia,valentía',
  sense: 'audición,gusto,oído,olfato,propiocepción,tacto,visión,vista',
  psychologicalConcept:
    'actitud,afrontamiento,agresividad,apego,arquetipo,atribución,autoconcepto,autodeterminación,autoeficacia,autoestima,autorrealización,autorregulación,complejo de inferioridad,conciencia,conformidad,disonancia cognitiva,ego,egocentrismo,estímulo,estímulo condicionado,estímulo incondicionado,heurística,inconsciente,indefensión aprendida,instinto,libido,mecanismo de defensa,metacognición,motivación,motivación extrínseca,motivación intrínseca,obediencia,pensamiento de grupo,permanencia del objeto,personalidad,proyección,pulsión,reflejo,represión,respuesta condicionada,ritmo circadiano,superyó,temperamento',
  language:
    'aimara,alemán,árabe,castellano,catalán,chino,español,euskera,francés,gallego,griego,guaraní,hebreo,hindi,inglés,italiano,japonés,latín,náhuatl,portugués,quechua,ruso,sánscrito',
  literaryGenre:
    'auto sacramental,autobiografía,biografía,cantar de gesta,comedia,copla,crónica,cuento,drama,égloga,elegía,ensayo,entremés,épica,epístola,epopeya,fábula,farsa,jarcha,leyenda,lírica,mito,narrativa,novela,novela picaresca,oda,parodia,poema,poesía,prosa,romance,sainete,sátira,soneto,teatro,tragedia,villancico',
  rhetoricalDevice:
    'alegoría,aliteración,anadiplosis,anáfora,antítesis,asíndeton,elipsis,encabalgamiento,epífora,epíteto,eufemismo,hipérbaton,hipérbole,ironía,lítote,metáfora,metonimia,onomatopeya,oxímoron,paralelismo,paronomasia,perífrasis,personificación,pleonasmo,polisíndeton,pregunta retórica,prosopopeya,quiasmo,símil,sinécdoque,sinestesia',
  narrativeElement:
    'acotación,antagonista,clímax,desenlace,diálogo,estrofa,monólogo,narrador,personaje,protagonista,rima,soliloquio,trama,verso',
  partOfSpeech:
    'adjetivo,adverbio,conjunción,determinante,gerundio,infinitivo,interjección,participio,preposición,pronombre,sustantivo,verbo',
  linguisticUnit:
    'consonante,diptongo,fonema,hiato,lexema,morfema,oración,prefijo,significante,sílaba,sintagma,sufijo,sujeto,vocal',
  grammaticalCategory:
    'acusativo,condicional,dativo,genitivo,imperativo,indicativo,nominativo,plural,pretérito,singular,subjuntivo,voz activa,voz pasiva',
  musicalForm:
    'aria,ballet,blues,cantata,concierto,flamenco,himno,jazz,obertura,ópera,oratorio,sinfonía,sonata,tango,vals,zarzuela',
  musicalElement:
    'acorde,armonía,compás,contrapunto,melodía,octava,ritmo,tempo,timbre',
  colour:
    'amarillo,azul,blanco,gris,marrón,morado,naranja,negro,rojo,verde,violeta',
  massMedium:
    'cine,correo electrónico,internet,prensa,radio,red social,televisión',
  defenceMechanism:
    'desplazamiento,formación reactiva,negación,proyección,racionalización,regresión,sublimación',
  contract:
    'arrendamiento,comodato,compraventa,contrato de obra,contrato de préstamo,contrato de seguro,contrato de servicios,contrato de trabajo,donación,fianza,permuta,prenda,servidumbre,usufructo',
  intellectualProperty:
    'derecho de autor,derecho moral,dominio público,marca registrada,propiedad intelectual,secreto comercial',
  votingSystem:
    'consenso,mayoría absoluta,mayoría cualificada,mayoría simple,plebiscito,representación proporcional,sistema mayoritario,sufragio censitario,sufragio universal,unanimidad',
  philosophyBranch:
    'axiología,bioética,epistemología,estética,ética,ética aplicada,ética normativa,filosofía de la ciencia,filosofía de la mente,filosofía del lenguaje,filosofía moral,filosofía natural,filosofía política,gnoseología,lógica,metaética,metafísica,ontología,retórica,teología,teoría del conocimiento',
  lifeScience:
    'anatomía,anatomía comparada,bacteriología,biofísica,biogeografía,biología,biología celular,biología molecular,bioquímica,biotecnología,botánica,cardiología,citología,dermatología,ecología,embriología,endocrinología,entomología,epidemiología,etología,farmacología,fisiología,genética,genómica,hematología,histología,inmunología,medicina,micología,microbiología,neurociencia,neurología,oncología,ornitología,paleontología,patología,pediatría,psiquiatría,radiología,taxonomía,toxicología,virología,zoología',
  physicalScience:
    'acústica,astrofísica,astronomía,cinemática,cinética,cosmología,electrodinámica,electroquímica,electrostática,estequiometría,física,física de partículas,física nuclear,fisicoquímica,mecánica,mecánica clásica,mecánica cuántica,mecánica de fluidos,mecánica estadística,óptica,química,química analítica,química inorgánica,química orgánica,termodinámica,termoquímica',
  earthScience:
    'cartografía,climatología,edafología,estratigrafía,geodesia,geofísica,geografía,geología,geomorfología,geoquímica,glaciología,hidrología,meteorología,mineralogía,oceanografía,petrología,sedimentología,sismología,topografía,vulcanología',
  mathematicsBranch:
    'álgebra,álgebra lineal,aritmética,cálculo diferencial,cálculo integral,combinatoria,estadística,geometría,geometría analítica,matemáticas,teoría de conjuntos,teoría de grafos,teoría de números,topología,trigonometría',
  linguisticsBranch:
    'dialectología,etimología,fonética,fonología,gramática,lexicología,lingüística,morfología,ortografía,pragmática,prosodia,psicolingüística,semántica,semiótica,sintaxis,sociolingüística',
  memoryType:
    'memoria a corto plazo,memoria a largo plazo,memoria autobiográfica,memoria de trabajo,memoria declarativa,memoria ecoica,memoria episódica,memoria explícita,memoria icónica,memoria implícita,memoria procedimental,memoria semántica,memoria sensorial',
  learningProcess:
    'aprendizaje asociativo,aprendizaje latente,aprendizaje por observación,aprendizaje significativo,aprendizaje vicario,castigo negativo,castigo positivo,condicionamiento,condicionamiento clásico,condicionamiento operante,extinción,generalización,habituación,imitación,impronta,moldeamiento,recuperación espontánea,refuerzo,refuerzo negativo,refuerzo positivo,sensibilización',
  cognitiveBias:
    'aversión a la pérdida,disonancia cognitiva,efecto de anclaje,efecto de primacía,efecto de recencia,efecto espectador,efecto halo,efecto placebo,error fundamental de atribución,heurística de disponibilidad,pensamiento grupal,polarización grupal,profecía autocumplida,sesgo de confirmación,sesgo retrospectivo',
  court:
    'audiencia nacional,audiencia provincial,corte suprema,juzgado,tribunal,tribunal constitucional,tribunal de apelación,tribunal de cuentas,tribunal de justicia,tribunal supremo',
  productionCost:
    'coste de oportunidad,coste fijo,coste hundido,coste marginal,coste medio,coste total,coste variable,costo de oportunidad,costo fijo,costo marginal,costo medio,costo total,costo variable,ingreso marginal,ingreso medio,ingreso total,margen de contribución,producto marginal',
  unemploymentType:
    'desempleo cíclico,desempleo estacional,desempleo estructural,desempleo friccional,paro estructural,pleno empleo,subempleo',
  goodType:
    'bien complementario,bien de capital,bien de consumo,bien de lujo,bien duradero,bien giffen,bien inferior,bien intermedio,bien normal,bien privado,bien público,bien sustitutivo',
  knowledgeType:
    'conocimiento declarativo,conocimiento empírico,conocimiento procedimental,conocimiento proposicional,conocimiento racional,conocimiento sensible,conocimiento tácito',
  philosophicalConcept:
    'ataraxia,cogito,cosa en sí,duda metódica,estado de naturaleza,eterno retorno,eudaimonía,idea innata,imperativo categórico,imperativo hipotético,inmanencia,intencionalidad,libre albedrío,mayéutica,mónada,noúmeno,superhombre,tabula rasa,teleología,trascendencia,velo de la ignorancia,voluntad de poder,voluntad general',
  humanNeed:
    'autorrealización,necesidad de afiliación,necesidad de estima,necesidad de logro,necesidad de poder,necesidad de seguridad,necesidad fisiológica,necesidad social',
  developmentStage:
    'etapa anal,etapa de las operaciones concretas,etapa de las operaciones formales,etapa de latencia,etapa fálica,etapa genital,etapa oral,etapa preoperacional,etapa sensoriomotora',
  businessCombination:
    'escisión,fusión horizontal,fusión vertical,integración horizontal,integración vertical,oferta pública de adquisición',
  marketPractice:
    'abuso de posición dominante,arbitraje,colusión,competencia desleal,diferenciación de productos,discriminación de precios,dumping,especulación,fijación de precios,venta atada',
  marketType:
    'mercado de bienes,mercado de capitales,mercado de divisas,mercado de trabajo,mercado de valores,mercado financiero,mercado inmobiliario,mercado laboral,mercado monetario,mercado negro,mercado primario,mercado secundario',
  legalCapacity:
    'capacidad de obrar,capacidad jurídica,imputabilidad,mayoría de edad,patria potestad,personalidad jurídica',
  meterOrRhyme:
    'alejandrino,cuarteto,endecasílabo,heptasílabo,octosílabo,pareado,redondilla,rima asonante,rima consonante,serventesio,terceto,verso libre',
  businessCyclePhase: 'auge,desaceleración,recesión,recuperación económica',
  socialInsurance:
    'seguro de desempleo,seguro de responsabilidad civil,seguro de salud,seguro de vida',
  moneyFunction:
    'depósito de valor,medio de cambio,medio de pago,reserva de valor,unidad de cuenta',
  corporateBody:
    'comité de empresa,consejo de administración,consejo de vigilancia,junta de accionistas,junta general',
  sentenceElement:
    'aposición,complemento agente,complemento circunstancial,complemento directo,complemento indirecto,oración principal,oración subordinada,predicado,sintagma nominal,sintagma preposicional,sintagma verbal',
};
