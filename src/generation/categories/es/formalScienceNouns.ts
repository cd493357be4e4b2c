import type { TermListsByCategory } from '../types';

export const FORMAL_SCIENCE_NOUNS: TermListsByCategory = {
  researchMethod:
    'censo,cuestionario,encuesta,ensayo clínico,entrevista,estudio de caso,estudio longitudinal,etnografía,experimentación,experimento,grupo focal,metaanálisis,muestreo,observación,observación participante,simulación,trabajo de campo',
  mathematicalOperation:
    'adición,derivación,división,extrapolación,factorización,integración,interpolación,multiplicación,permutación,potenciación,radicación,redondeo,regresión,resta,suma,sustracción',
  computingOperation:
    'almacenamiento en caché,análisis sintáctico,autenticación,autorización,cifrado,compilación,compresión de datos,conmutación de circuitos,conmutación de paquetes,copia de seguridad,depuración,descifrado,emulación,enrutamiento,indexación,multiplexación,multiprocesamiento,multiprogramación,multitarea,normalización,paginación,procesamiento por lotes,refactorización,serialización,streaming,tiempo compartido,virtualización',
  algorithm:
    'aprendizaje no supervisado,aprendizaje por refuerzo,aprendizaje supervisado,árbol de decisión,búsqueda binaria,búsqueda lineal,programación dinámica,red neuronal,regresión lineal,regresión logística',
  statistic:
    'asimetría,correlación,covarianza,cuartil,desviación estándar,desviación típica,error estándar,frecuencia absoluta,frecuencia relativa,intervalo de confianza,margen de error,media,mediana,moda,percentil,probabilidad,promedio,rango,valor esperado,varianza',
  geometricMeasure:
    'anchura,ángulo,apotema,área,diámetro,longitud,pendiente,perímetro,profundidad,radio,superficie,volumen',
  hardware:
    'caché,circuito integrado,conmutador,enrutador,memoria principal,microcontrolador,microprocesador,módem,placa base,procesador,router,tarjeta gráfica,tubo de vacío',
  geometricShape:
    'cilindro,círculo,circunferencia,cono,cuadrado,cuadrilátero,cubo,elipse,esfera,hexágono,hipérbola,parábola,paralelogramo,pentágono,pirámide,poliedro,polígono,prisma,rectángulo,rombo,tetraedro,trapecio,triángulo',
  geometricElement:
    'abscisa,arista,asíntota,bisectriz,cateto,cuerda,diagonal,eje,hipotenusa,mediatriz,ordenada,plano,recta,secante,segmento,tangente,vértice',
  mathematicalObject:
    'binomio,cociente,coeficiente,constante,coseno,denominador,derivada,derivada parcial,determinante,discriminante,divisor,ecuación,ecuación diferencial,ecuación lineal,escalar,espacio vectorial,exponente,factorial,incógnita,inecuación,integral,integral definida,integral indefinida,logaritmo,matriz,máximo común divisor,máximo relativo,mínimo común múltiplo,mínimo relativo,monomio,múltiplo,numerador,polinomio,primitiva,producto escalar,producto vectorial,progresión aritmética,progresión geométrica,punto de inflexión,raíz cuadrada,seno,subconjunto,variable,variable aleatoria,vector',
  numberType:
    'decimal,fracción,número complejo,número entero,número irracional,número natural,número primo,número racional,número real',
  logicalConcept:
    'analogía,axioma,causalidad,conjetura,contradicción,contraejemplo,corolario,demostración,dilema,falacia,falsación,inferencia,paradoja,postulado,premisa,proposición,silogismo,tautología,teorema,verificación',
  researchConcept:
    'consentimiento informado,exactitud,fiabilidad,grupo de control,grupo experimental,hipótesis,hipótesis alternativa,hipótesis nula,muestra,placebo,precisión,sesgo,teoría,validez,variable dependiente,variable independiente',
  chart:
    'climograma,diagrama de barras,diagrama de dispersión,diagrama de flujo,diagrama de sectores,histograma,mapa,organigrama,pirámide de población',
  software:
    'base de datos,buscador,compilador,controlador,depurador,ensamblador,firmware,hoja de cálculo,intérprete,kernel,navegador,procesador de textos,sistema de archivos,sistema operativo',
  dataStructure:
    'árbol binario,array,arreglo,booleano,cola,grafo,lista enlazada,pila,puntero,tabla hash,tupla',
  programmingConcept:
    'abstracción,algoritmo,bucle,código fuente,código máquina,concurrencia,constructor,encapsulamiento,herencia,hilo,interbloqueo,interfaz,iteración,módulo,operador,operando,parámetro,polimorfismo,recursividad,semáforo,subrutina,variable',
  databaseConcept:
    'atributo,cardinalidad,clave candidata,clave compuesta,clave foránea,clave primaria,consulta,dependencia funcional,entidad,fila,forma normal,integridad referencial,procedimiento almacenado,registro,transacción',
  networkConcept:
    'ancho de banda,dirección ip,dirección mac,latencia,nodo,paquete,protocolo,puerta de enlace,red de área local,subred,topología',
  securityConcept:
    'antivirus,autenticación,biometría,certificado,cifrado,clave privada,clave pública,contraseña,control de acceso,cortafuegos,firma digital',
  securityThreat:
    'botnet,denegación de servicio,ingeniería social,malware,phishing,ransomware,spam,spyware,suplantación,troyano',
  systemQuality:
    'confidencialidad,disponibilidad,escalabilidad,fiabilidad,integridad,interoperabilidad,mantenibilidad,portabilidad,usabilidad',
  computerType:
    'ábaco,calculadora,computadora,computadora personal,dispositivo móvil,estación de trabajo,mainframe,microcomputadora,minicomputadora,ordenador,servidor,sistema embebido,smartphone,supercomputadora,superordenador,tableta,teléfono inteligente',
  storageMedium:
    'cinta magnética,cinta perforada,disco duro,disco óptico,disquete,memoria caché,memoria flash,memoria principal,tarjeta de memoria,tarjeta perforada,unidad de estado sólido',
  peripheral:
    'altavoz,cámara web,escáner,impresora,joystick,micrófono,monitor,pantalla,pantalla táctil,teclado,teletipo',
  logicalFallacy:
    'ad hominem,argumento de autoridad,falso dilema,generalización apresurada,hombre de paja,pendiente resbaladiza,petición de principio,razonamiento circular',
  inferenceMethod:
    'analogía,deducción,experimento mental,inducción,modus ponens,modus tollens,razonamiento abductivo,razonamiento deductivo,razonamiento inductivo,reducción al absurdo,silogismo',
  samplingMethod:
    'muestreo aleatorio,muestreo aleatorio simple,muestreo estratificado,muestreo por conglomerados,muestreo por conveniencia,muestreo por cuotas,muestreo sistemático',
  probabilityDistribution:
    'distribución binomial,distribución de poisson,distribución exponencial,distribución geométrica,distribución hipergeométrica,distribución normal,distribución uniforme',
  functionType:
    'función afín,función compuesta,función constante,función cuadrática,función exponencial,función impar,función inversa,función lineal,función logarítmica,función par,función polinómica,función racional,función trigonométrica',
  networkLayer:
    'capa de aplicación,capa de enlace,capa de enlace de datos,capa de presentación,capa de red,capa de sesión,capa de transporte,capa física',
  programmingParadigm:
    'programación declarativa,programación estructurada,programación funcional,programación imperativa,programación lógica,programación orientada a objetos',
};
