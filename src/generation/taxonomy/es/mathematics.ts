import type { SubjectTaxonomy } from '../Taxonomy';

export const MATHEMATICS: SubjectTaxonomy = `
(rama de las matemáticas): aritmética, álgebra, geometría, cálculo=análisis matemático, estadística, probabilidad, trigonometría, topología, teoría de números, combinatoria, teoría de conjuntos
(conjunto numérico): número natural, número entero, número racional, número irracional, número real, número complejo, número imaginario
(número según sus divisores): número primo, número compuesto
(número según su paridad): número par, número impar
(número según su signo): número positivo, número negativo, cero
(constante matemática): pi=número pi, número e=número de Euler, número áureo=razón áurea=proporción áurea, unidad imaginaria
operación aritmética: suma=adición, resta=sustracción, multiplicación, división, potenciación, radicación
(término de la división): dividendo, divisor, cociente, resto=residuo
(término de una operación): sumando, minuendo, sustraendo, factor, multiplicando, multiplicador
(resultado de una operación): suma, diferencia, producto, cociente
(término de potencias y raíces): base, exponente, radicando, índice
(término de una fracción): numerador, denominador
fracción=quebrado: fracción propia, fracción impropia, número mixto
(expresión de una parte): fracción, número decimal, porcentaje=tanto por ciento, razón
número decimal: decimal exacto, decimal periódico puro, decimal periódico mixto
(valor posicional): unidad, decena, centena, millar, décima, centésima, milésima
(concepto de divisibilidad): múltiplo, divisor, máximo común divisor=MCD, mínimo común múltiplo=MCM=mcm
(propiedad de una operación): propiedad conmutativa=conmutatividad, propiedad asociativa=asociatividad, propiedad distributiva=distributividad, elemento neutro, elemento inverso
(método de aproximación): redondeo, truncamiento, interpolación, extrapolación
error: error absoluto, error relativo
proporcionalidad: proporcionalidad directa, proporcionalidad inversa, proporcionalidad compuesta
polinomio: monomio, binomio, trinomio
(elemento de una expresión algebraica): coeficiente, variable=incógnita, exponente, grado, término independiente
(relación entre expresiones): ecuación, inecuación, identidad
ecuación: ecuación lineal=ecuación de primer grado, ecuación cuadrática=ecuación de segundo grado, ecuación cúbica=ecuación de tercer grado, ecuación exponencial, ecuación logarítmica, ecuación diferencial, ecuación trigonométrica
(método para resolver sistemas): sustitución=método de sustitución, igualación=método de igualación, reducción=método de reducción, método de Gauss=eliminación gaussiana, regla de Cramer, método gráfico
sistema de ecuaciones: sistema compatible determinado, sistema compatible indeterminado, sistema incompatible
función: función lineal, función cuadrática, función exponencial, función logarítmica, función trigonométrica, función racional, función constante, función cúbica
(función según su correspondencia): función inyectiva, función sobreyectiva=función suprayectiva, función biyectiva
(función según su simetría): función par, función impar
(función según su monotonía): función creciente, función decreciente, función constante
(característica de una función): dominio, recorrido=imagen=rango, continuidad, monotonía, simetría, periodicidad, curvatura
(punto notable de una gráfica): máximo, mínimo, punto de inflexión, punto de corte, discontinuidad
asíntota: asíntota vertical, asíntota horizontal, asíntota oblicua
discontinuidad: discontinuidad evitable, discontinuidad de salto, discontinuidad esencial
(concepto del cálculo): límite, derivada, integral, serie, sucesión, diferencial
integral: integral definida, integral indefinida, integral impropia, integral doble, integral de línea
(regla del cálculo): regla de la cadena, regla del producto, regla del cociente, regla de L'Hôpital, regla de Barrow, integración por partes, cambio de variable
(operador vectorial): gradiente, divergencia, rotacional, laplaciano
progresión: progresión aritmética, progresión geométrica, progresión armónica
serie: serie de Taylor, serie de Fourier, serie geométrica, serie armónica
teorema: teorema de Pitágoras, teorema de Tales, teorema del seno, teorema del coseno, teorema de Bolzano, teorema de Rolle, teorema del valor medio, teorema de Bayes, teorema fundamental del cálculo, teorema del resto, teorema central del límite=teorema del límite central, último teorema de Fermat
(enunciado matemático): axioma=postulado, teorema, lema, corolario, conjetura, definición
(método de demostración): demostración directa, reducción al absurdo, inducción matemática, contraposición, contraejemplo
(operación con conjuntos): unión, intersección, diferencia, complemento=complementario, producto cartesiano
conjunto: conjunto vacío, conjunto unitario, conjunto universal, conjunto infinito
(propiedad de una relación): reflexividad, simetría, transitividad, antisimetría
intervalo: intervalo abierto, intervalo cerrado, intervalo semiabierto
estructura algebraica: grupo, anillo, cuerpo, espacio vectorial, monoide, retículo
(objeto del álgebra lineal): escalar, vector, matriz, tensor
matriz: matriz identidad, matriz inversa, matriz traspuesta=matriz transpuesta, matriz diagonal, matriz triangular, matriz simétrica, matriz nula, matriz adjunta
(valor asociado a una matriz): determinante, rango, traza, autovalor=valor propio
(producto de vectores): producto escalar=producto punto, producto vectorial=producto cruz, producto mixto
(elemento geométrico): punto, recta, plano, segmento, semirrecta, ángulo
(rectas según su posición): rectas paralelas, rectas perpendiculares, rectas oblicuas, rectas coincidentes
ángulo: ángulo agudo, ángulo recto, ángulo obtuso, ángulo llano, ángulo completo
(pareja de ángulos): ángulos complementarios, ángulos suplementarios, ángulos opuestos por el vértice, ángulos consecutivos
(unidad angular): grado, radián, minuto, segundo
polígono: triángulo, cuadrilátero, pentágono, hexágono, heptágono, octógono=octágono, decágono, dodecágono
(figura plana): triángulo, cuadrado, rectángulo, círculo, rombo, trapecio, pentágono, hexágono
cuadrilátero: cuadrado, rectángulo, rombo, romboide, trapecio, trapezoide
paralelogramo: cuadrado, rectángulo, rombo, romboide
(triángulo según sus lados): triángulo equilátero, triángulo isósceles, triángulo escaleno
(triángulo según sus ángulos): triángulo rectángulo, triángulo acutángulo, triángulo obtusángulo
(lado del triángulo rectángulo): hipotenusa, cateto opuesto, cateto adyacente=cateto contiguo
cateto: cateto opuesto, cateto adyacente
(recta notable del triángulo): altura, mediana, mediatriz, bisectriz
(punto notable del triángulo): baricentro=centroide, ortocentro, circuncentro, incentro
(elemento de un polígono o poliedro): lado, vértice, arista, cara, diagonal, apotema
(elemento de la circunferencia): radio, diámetro, cuerda, arco, tangente, secante, centro
(medida geométrica): longitud, perímetro, área=superficie, volumen
cuerpo geométrico: prisma, pirámide, cilindro, cono, esfera, toro
poliedro regular=sólido platónico: tetraedro, cubo=hexaedro, octaedro, dodecaedro, icosaedro
cónica=sección cónica: circunferencia, elipse, parábola, hipérbola
(elemento de una cónica): foco, directriz, vértice, excentricidad, eje mayor, eje menor
transformación geométrica: traslación, rotación=giro, simetría=reflexión, homotecia
(relación entre figuras): congruencia, semejanza, equivalencia
geometría: geometría euclidiana=geometría euclídea, geometría hiperbólica, geometría elíptica, geometría proyectiva, geometría diferencial
sistema de coordenadas: coordenadas cartesianas, coordenadas polares, coordenadas cilíndricas, coordenadas esféricas
(coordenada cartesiana): abscisa, ordenada, cota
razón trigonométrica=función trigonométrica: seno, coseno, tangente, cotangente, secante, cosecante
(instrumento de dibujo): regla, compás, escuadra, cartabón, transportador
(agrupación combinatoria): permutación, variación, combinación
suceso=evento: suceso seguro=evento seguro, suceso imposible=evento imposible, suceso elemental, suceso compuesto, suceso contrario=suceso complementario
probabilidad: probabilidad condicionada=probabilidad condicional, probabilidad conjunta, probabilidad marginal, probabilidad total
distribución de probabilidad: distribución normal=distribución gaussiana=campana de Gauss, distribución binomial, distribución de Poisson, distribución uniforme, distribución exponencial, t de Student, ji cuadrado=chi cuadrado, distribución de Bernoulli, distribución hipergeométrica
estadística: estadística descriptiva, estadística inferencial=inferencia estadística
(concepto de muestreo): población, muestra, individuo, parámetro, estadístico
muestreo: muestreo aleatorio simple, muestreo estratificado, muestreo sistemático, muestreo por conglomerados, muestreo por cuotas, muestreo por conveniencia
variable estadística: variable cualitativa=variable categórica, variable cuantitativa
variable cuantitativa: variable discreta, variable continua
(escala de medida): escala nominal, escala ordinal, escala de intervalo, escala de razón
frecuencia: frecuencia absoluta, frecuencia relativa, frecuencia acumulada
(medida estadística): media=media aritmética=promedio, mediana, moda, varianza, desviación típica=desviación estándar, rango, coeficiente de variación, covarianza, curtosis
medida de tendencia central=medida de centralización: media, mediana, moda
medida de dispersión: varianza, desviación típica, rango, coeficiente de variación, desviación media, rango intercuartílico
cuantil: cuartil, decil, percentil, quintil
gráfico estadístico: histograma, diagrama de barras=gráfico de barras, diagrama de sectores=gráfico circular, polígono de frecuencias, diagrama de dispersión=nube de puntos, diagrama de caja, pictograma
hipótesis: hipótesis nula, hipótesis alternativa
(error en un contraste): error de tipo I=error tipo I, error de tipo II=error tipo II
(concepto de la inferencia): nivel de significación=nivel de significancia, intervalo de confianza, valor p, potencia, grados de libertad, error estándar
(técnica estadística): regresión, correlación, análisis de varianza=ANOVA, análisis factorial, prueba t
(unidad de tiempo): segundo, minuto, hora, día, semana, mes, año, década, siglo, milenio
(numeración histórica): numeración romana=números romanos, numeración arábiga=números arábigos, numeración egipcia, numeración maya, numeración babilónica
(número según su uso): número cardinal, número ordinal
(parte de un número complejo): parte real, parte imaginaria, módulo, argumento, conjugado
(forma de un número complejo): forma binómica, forma polar, forma trigonométrica, forma exponencial
(número real según su ecuación): número algebraico, número trascendente
(número asociado a otro): opuesto, inverso=recíproco, valor absoluto, cuadrado, raíz cuadrada, factorial, logaritmo
raíz: raíz cuadrada, raíz cúbica, raíz cuarta
logaritmo: logaritmo decimal, logaritmo neperiano=logaritmo natural, logaritmo binario
(transformación de una expresión): simplificación, factorización, racionalización, amplificación, desarrollo
producto notable=identidad notable: cuadrado de una suma, cuadrado de una diferencia, suma por diferencia=diferencia de cuadrados, cubo de un binomio
(elemento de una recta): pendiente, ordenada en el origen, vector director, vector normal
(ecuación de la recta): ecuación vectorial, ecuación paramétrica, ecuación continua, ecuación general=ecuación implícita, ecuación explícita, ecuación punto-pendiente
(eje de coordenadas): eje de abscisas=eje X=eje x, eje de ordenadas=eje Y=eje y, eje Z=eje z
cuadrante: primer cuadrante, segundo cuadrante, tercer cuadrante, cuarto cuadrante
(curvatura de una función): concavidad, convexidad
(cota de un conjunto): supremo, ínfimo, máximo, mínimo
extremo: máximo relativo=máximo local, mínimo relativo=mínimo local, máximo absoluto, mínimo absoluto
(sucesión según su límite): sucesión convergente, sucesión divergente, sucesión oscilante
(criterio de convergencia): criterio del cociente=criterio de D'Alembert, criterio de la raíz, criterio de comparación, criterio de la integral, criterio de Leibniz
derivada: derivada parcial, derivada direccional, derivada total, derivada lateral
(parte del cálculo): cálculo diferencial, cálculo integral, cálculo vectorial, cálculo de variaciones
(operación del cálculo): derivación=diferenciación, integración
(teorema del cálculo vectorial): teorema de Green, teorema de Stokes, teorema de la divergencia=teorema de Gauss, teorema de Fubini
ecuación diferencial: ecuación diferencial ordinaria=EDO, ecuación en derivadas parciales=EDP
transformada: transformada de Fourier, transformada de Laplace, transformada Z
método numérico: método de Newton=método de Newton-Raphson, método de bisección, método de Euler, método de Runge-Kutta, regla de Simpson, regla del trapecio, método de Montecarlo
(función trigonométrica inversa): arcoseno, arcocoseno, arcotangente
(concepto de espacio vectorial): base, dimensión, subespacio, combinación lineal, independencia lineal, sistema generador
vector: vector nulo, vector unitario, vector opuesto, vector propio=autovector
(línea de una matriz): fila, columna, diagonal principal, diagonal secundaria
(aplicación entre estructuras): isomorfismo, homeomorfismo, difeomorfismo, isometría
espacio: espacio métrico, espacio topológico, espacio afín, espacio de Hilbert, espacio proyectivo
(propiedad topológica): compacidad, conexidad, completitud, separabilidad
relación binaria: relación de equivalencia, relación de orden
(elemento de la programación lineal): función objetivo, restricción, región factible, solución óptima
(polígono según su regularidad): polígono regular, polígono irregular
(polígono según sus ángulos): polígono convexo, polígono cóncavo
(ángulo en la circunferencia): ángulo central, ángulo inscrito, ángulo semiinscrito, ángulo interior, ángulo exterior
(región del círculo): sector circular, segmento circular, corona circular, semicírculo
cuerpo de revolución: cilindro, cono, esfera, toro
cuádrica: elipsoide, paraboloide, hiperboloide
curva: espiral, cicloide, catenaria, hélice, cardioide, lemniscata, sinusoide
(dimensión de un cuerpo): largo, ancho=anchura, alto=altura
simetría: simetría axial, simetría central, simetría rotacional
fractal: conjunto de Mandelbrot, conjunto de Cantor, triángulo de Sierpinski, curva de Koch, conjunto de Julia
(problema matemático célebre): cuadratura del círculo, duplicación del cubo, trisección del ángulo, conjetura de Goldbach, hipótesis de Riemann, conjetura de Poincaré, teorema de los cuatro colores
(unidad de superficie): metro cuadrado, hectárea, kilómetro cuadrado, centímetro cuadrado, acre
experimento: experimento aleatorio, experimento determinista
(sucesos según su relación): sucesos independientes=eventos independientes, sucesos dependientes=eventos dependientes, sucesos incompatibles=eventos mutuamente excluyentes
(función de una variable aleatoria): función de densidad, función de distribución, función de probabilidad, función generadora de momentos
(promedio): media aritmética, media geométrica, media armónica, media ponderada, media cuadrática
correlación: correlación positiva=correlación directa, correlación negativa=correlación inversa, correlación nula
(propiedad de un estimador): insesgadez, eficiencia, consistencia, suficiencia, robustez
estimación: estimación puntual, estimación por intervalos
(componente de una serie temporal): tendencia, estacionalidad, ciclo, componente irregular
(representación auxiliar): diagrama de Venn, diagrama de árbol, tabla de contingencia, tabla de verdad, recta numérica=recta real
(área de las matemáticas): álgebra, geometría, aritmética, análisis, probabilidad, estadística, topología, lógica matemática, teoría de grafos, teoría de conjuntos, combinatoria
(objeto matemático): número, función, vector, matriz, conjunto, ecuación, grafo, curva, ángulo, intervalo
figura geométrica: triángulo, cuadrado, círculo, trapecio, pentágono, hexágono, elipse, cubo, esfera, cilindro, cono, pirámide
(línea de una figura): lado, diagonal, altura, mediana, radio, diámetro, tangente, bisectriz, mediatriz, apotema
(medida de una figura): longitud, área, volumen, ángulo, curvatura, pendiente
(operación matemática): suma=adición, resta=sustracción, multiplicación, división, derivación, integración, factorización, potenciación, radicación
(resultado de un cálculo): suma, diferencia, producto, cociente, resto, raíz cuadrada, logaritmo, derivada, integral, límite, media
(parámetro estadístico): media, mediana, moda, varianza, desviación típica=desviación estándar, rango, cuartil, frecuencia, correlación, margen de error
(propiedad matemática): continuidad, derivabilidad, convergencia, simetría, linealidad, periodicidad, convexidad, paridad, monotonía, unicidad, conmutatividad
(elemento de un texto matemático): definición, axioma, teorema, demostración, conjetura, contraejemplo, notación, algoritmo
(presentación de datos): tabla, histograma, diagrama de barras, gráfico circular, diagrama de dispersión, mapa, diagrama de árbol
(símbolo en una ecuación): incógnita, coeficiente, exponente, subíndice, término independiente, signo
(dispositivo aleatorio): dado, moneda, urna, baraja, ruleta, lotería
(procedimiento cuantitativo): medición, estimación, modelización, simulación, optimización, muestreo, interpolación, conteo
función: función lineal, función cuadrática, función exponencial, función logarítmica, seno, coseno, tangente, valor absoluto, raíz cuadrada
(elemento del estudio de una función): dominio, recorrido, límite, derivada, primitiva=antiderivada, extremo, asíntota, punto de inflexión
(concepto del álgebra lineal): base, dimensión, rango, núcleo, determinante, traza, valor propio=autovalor, vector propio=autovector, norma
(concepto de teoría de grafos): vértice, arista, camino, ciclo, grado, componente conexa, coloración
(resultado célebre): teorema de Pitágoras, teorema de Tales, último teorema de Fermat, teorema de Bayes, teorema central del límite, ley de los grandes números, teorema de los cuatro colores, teorema de incompletitud, hipótesis de Riemann
(posición relativa): paralelismo, perpendicularidad, alineación, tangencia, intersección, inclusión
campo: campo escalar, campo vectorial, campo tensorial
(filosofía de las matemáticas): formalismo, logicismo, intuicionismo, platonismo
(texto matemático antiguo): Shulba Sutras, papiro de Rhind, Elementos, Almagesto, Liber Abaci, Plimpton 322
(problema clásico de construcción): cuadratura del círculo, duplicación del cubo, trisección del ángulo
conjunto: subconjunto
serie: serie infinita
cifra=dígito: cifra significativa
`;
