import type { TermListsByGroup } from '../types';

export const GENERAL_NOUNS: TermListsByGroup = {
  bodyPart:
    'cavidad,conducto,corteza,cápsula,célula,esqueleto,exoesqueleto,extremidad,fibra,filamento,glándula,hueso,lóbulo,membrana,músculo,nervio,pata,pulgar,tejido,vaso,órgano',
  organism:
    'ancestro,animal,antepasado,criatura,cultivo,descendencia,especie,fauna,flora,ganado,germen,hembra,macho,organismo,patógeno,planta,rebaño',
  condition:
    'aislamiento,amenaza,bienestar,carencia,daño,defecto,dependencia,desequilibrio,deterioro,déficit,enfermedad,escasez,estabilidad,herida,ignorancia,infección,lesión,paz,peligro,reposo,riesgo,salud,seguridad,sueño,síndrome,síntoma,trastorno',
  substance:
    'aire,alimento,bebida,biomolécula,combustible,comida,compuesto,contaminante,droga,elemento,fluido,fármaco,fósil,gas,hielo,humo,impureza,lejía,líquido,materia,material,medicamento,metal,mezcla,nutriente,perfume,polvo,precursor,residuo,roca,sustancia,toxina,vinagre,zumo',
  particle: 'antipartícula,fragmento,partícula,portador',
  process:
    'ascenso,auge,aumento,cambio,captura,ciclo,convergencia,crecimiento,declive,desarrollo,descenso,divergencia,escape,flujo,intercambio,mecanismo,muerte,nacimiento,proceso,pérdida,transferencia,transporte',
  method:
    'ajuste,análisis,asistencia,ayuda,búsqueda,compra,control,cómputo,defensa,diseño,enfoque,enseñanza,envío,estrategia,examen,gestión,lectura,limpieza,manejo,mapeo,medición,método,plan,política,procedimiento,prueba,suministro,tratamiento,técnica,venta,vigilancia',
  phenomenon:
    'clima,eco,efecto,explosión,fenómeno,fuego,haz,ola,olor,onda,rayo,ruido,ráfaga,sabor,señal,sombra',
  quantity:
    'altura,ancho,cifra,cuota,curvatura,distancia,dosis,duración,eficacia,eficiencia,espesor,gasto,gradiente,grado,indicador,intervalo,longitud,límite,margen,nivel,potencial,precio,profundidad,pureza,rendimiento,riqueza,tamaño,tasa,umbral,valor,índice',
  device:
    'acelerador,alambre,aparato,arma,bomba,cable,circuito,computador,detector,disco,dispositivo,equipo,filtro,freno,hardware,herramienta,instrumento,maquinaria,motor,máquina,ordenador,pantalla,periférico,refrigerador,resorte,sensor,televisor,terminal,tubo,vehículo',
  object:
    'anillo,artefacto,bandera,caja,cinta,contenedor,corona,cuaderno,envase,globo,llave,lámina,moneda,placa,plato,producto,recipiente,tela,tesoro,varilla',
  structure:
    'barrera,casa,edificio,estadio,fábrica,infraestructura,instalación,laboratorio,monumento,muro,oficina,pared,puerta,sala,sede,vivienda',
  naturalFeature:
    'cima,costa,entorno,paisaje,relieve,superficie,terreno,tierra,universo,órbita',
  place:
    'continente,distrito,este,franja,frontera,noroeste,norte,oeste,país,provincia,región,sitio,sur,suroeste,territorio,zona,área',
  time: 'década,edad,entreguerras,era,etapa,fase,jornada,periodo,período,plazo,posguerra,siglo,temporada,época',
  event:
    'accidente,ataque,brote,campaña,concilio,concurso,conferencia,conflicto,controversia,crisis,debate,derrota,golpe,guerra,homenaje,invasión,lucha,reunión,rito,tregua,triunfo,victoria',
  role: 'activista,administrador,adulto,agente,aliado,artista,atacante,ciudadano,cliente,compañero,creador,creyente,dama,desarrollador,descendiente,director,dirigente,disidente,donante,empleado,experto,fabricante,funcionario,gobernante,hombre,insurgente,integrante,interlocutor,jefe,líder,mentor,miembro,mujer,niña,niño,opositor,paciente,pariente,profesional,propietario,rebelde,representante,seguidor,señor,usuario,varón,viajero,víctima',
  peopleGroup:
    'audiencia,bando,civilización,dinastía,mayoría,minoría,nación,pueblo,sociedad,tribu,tropa,élite',
  organisation:
    'administración,agencia,alianza,asociación,comisión,comité,compañía,consejo,cámara,empresa,estado,facultad,foro,fundación,gobierno,institución,organización,partido,presidencia,régimen',
  document:
    'acuerdo,carta,certificado,contrato,convención,código,declaración,directriz,documento,escrito,informe,licencia,publicación,solicitud',
  doctrine:
    'corriente,creencia,culto,doctrina,dogma,estilo,modelo,moral,ortodoxia,paradigma,principio,teoría,tesis,tradición',
  field: 'arte,ciencia,deporte,disciplina,oficio,subcampo,subdisciplina',
  formalConcept:
    'argumento,concepto,coordenada,criterio,curva,diagrama,dígito,ecuación,enunciado,equivalencia,estructura,fórmula,gráfico,notación,patrón,regla,secuencia,subíndice,símbolo',
  socialConcept:
    'amistad,autoridad,cargo,consentimiento,convivencia,costumbre,deber,derecho,garantía,honor,identidad,impuesto,legado,mercado,norma,obligación,pena,poder,premio,primacía,privilegio,responsabilidad,voto',
  mentalConcept:
    'actitud,asombro,certeza,comportamiento,conducta,confianza,conocimiento,consciencia,deseo,desprecio,entusiasmo,habilidad,hábito,idea,indiferencia,intención,juicio,mente,opinión,pasión,pensamiento,placer,razón,sentimiento,sospecha,virtud,voluntad',
  expression:
    'abreviatura,alfabeto,dialecto,discurso,escritura,habla,idioma,lengua,lenguaje,letra,mensaje,nombre,noticia,palabra,refrán,relato,sigla,texto,término,vocablo',
  computingConcept:
    'aplicación,archivo,dato,directorio,fichero,formato,identificador,interfaz,metadato,paquete,plataforma,programa,red,servidor,web',
};

export const GENERAL_SUFFIXES: TermListsByGroup = {
  process: 'aje,ción,lisis,miento,sión,énesis',
  quantity: 'dad,eza,itud,ncia',
  role: 'ario,dor,ero,ista',
};
