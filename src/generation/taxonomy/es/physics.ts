import type { SubjectTaxonomy } from '../Taxonomy';

export const PHYSICS: SubjectTaxonomy = `
(rama de la física): mecánica, termodinámica, electromagnetismo, óptica, acústica, física nuclear, astrofísica, física de partículas
(parte de la mecánica): cinemática, dinámica, estática, hidrostática, hidrodinámica
teoría física: mecánica clásica=mecánica newtoniana, mecánica cuántica=física cuántica, relatividad especial=relatividad restringida, relatividad general, teoría de cuerdas, modelo estándar, teoría cinética
magnitud=magnitud física: masa, longitud, tiempo, temperatura, volumen, densidad, presión, fuerza, energía, velocidad, aceleración, potencia, carga eléctrica
(magnitud según su carácter): magnitud escalar, magnitud vectorial
(característica de un vector): módulo, dirección, sentido, punto de aplicación
(magnitud cinemática): posición, desplazamiento, distancia, velocidad, aceleración, tiempo
(magnitud dinámica): fuerza, masa, trabajo, potencia, impulso, momento lineal=cantidad de movimiento, momento angular, momento de inercia, torque=momento de fuerza
velocidad: velocidad media, velocidad instantánea, velocidad angular, velocidad inicial, velocidad final, velocidad de escape
aceleración: aceleración centrípeta=aceleración normal, aceleración tangencial, aceleración angular
movimiento: movimiento rectilíneo uniforme=MRU, movimiento rectilíneo uniformemente acelerado=MRUA=movimiento uniformemente acelerado, movimiento circular, movimiento parabólico=tiro parabólico, movimiento armónico simple, movimiento ondulatorio
fuerza: peso, fuerza normal, rozamiento=fricción=fuerza de rozamiento=fuerza de fricción, tensión, empuje, fuerza elástica, fuerza centrípeta
interacción fundamental=fuerza fundamental: gravedad=gravitación=fuerza gravitatoria=interacción gravitatoria, fuerza electromagnética=interacción electromagnética, fuerza nuclear fuerte=interacción fuerte=interacción nuclear fuerte, fuerza nuclear débil=interacción débil=interacción nuclear débil
(ley de la mecánica): primera ley de Newton=ley de la inercia=principio de inercia, segunda ley de Newton=ley fundamental de la dinámica, tercera ley de Newton=principio de acción y reacción, ley de gravitación universal=ley de la gravitación universal, ley de Hooke
ley de Kepler: primera ley de Kepler, segunda ley de Kepler, tercera ley de Kepler
(principio de los fluidos): principio de Arquímedes, principio de Pascal, principio de Bernoulli=ecuación de Bernoulli, ecuación de continuidad, efecto Venturi, teorema de Torricelli
presión: presión atmosférica, presión hidrostática, presión manométrica, presión de vapor
flujo: flujo laminar, flujo turbulento
choque=colisión: choque elástico=colisión elástica, choque inelástico=colisión inelástica
energía: energía cinética, energía potencial, energía térmica=energía calorífica, energía eléctrica, energía química, energía nuclear, energía radiante=energía luminosa, energía sonora
energía mecánica: energía cinética, energía potencial
energía potencial: energía potencial gravitatoria, energía potencial elástica, energía potencial eléctrica
máquina simple: palanca, polea, plano inclinado, torno, cuña, tornillo, rueda
unidad de medida: metro, kilogramo, segundo, amperio=ampere, kelvin, mol, candela, newton, julio=joule, vatio=watt, pascal, voltio=volt, ohmio=ohm, culombio=coulomb, hercio=hertz, tesla, faradio, weber, henrio
(unidad de longitud): metro, kilómetro, centímetro, milímetro, micrómetro=micra, nanómetro, milla, pulgada, año luz, pársec, unidad astronómica
(unidad de energía): julio, caloría, kilovatio hora=kWh, electronvoltio=eV, ergio
(unidad de presión): pascal, atmósfera, bar, milímetro de mercurio=mmHg
escala de temperatura: escala Celsius=Celsius=escala centígrada, escala Fahrenheit=Fahrenheit, escala Kelvin=Kelvin=escala absoluta, escala Rankine
instrumento de medida: termómetro, barómetro, manómetro, dinamómetro, balanza, cronómetro, amperímetro, voltímetro, galvanómetro, calorímetro, osciloscopio, calibre=pie de rey
(cualidad de una medida): exactitud, precisión, sensibilidad, incertidumbre
(transferencia de calor): conducción, convección, radiación
(variable termodinámica): presión, volumen, temperatura, calor, trabajo, entropía, energía interna
(propiedad térmica): calor específico, calor latente, conductividad térmica, coeficiente de dilatación
proceso termodinámico: proceso isotérmico=proceso isotermo, proceso isobárico, proceso isocórico=proceso isócoro, proceso adiabático
sistema termodinámico: sistema abierto, sistema cerrado, sistema aislado
(ley de la termodinámica): ley cero de la termodinámica=principio cero, primera ley de la termodinámica=primer principio de la termodinámica, segunda ley de la termodinámica=segundo principio de la termodinámica, tercera ley de la termodinámica=tercer principio de la termodinámica
ciclo termodinámico: ciclo de Carnot, ciclo Otto, ciclo diésel, ciclo de Rankine, ciclo Brayton
onda: onda mecánica, onda electromagnética=radiación electromagnética, onda gravitacional
(onda según su vibración): onda longitudinal, onda transversal
(magnitud de una onda): amplitud, frecuencia, longitud de onda, período=periodo, fase, velocidad de propagación
(punto de una onda): cresta, valle, nodo, vientre=antinodo
fenómeno ondulatorio: reflexión, refracción, difracción, interferencia, polarización, dispersión, absorción, resonancia, efecto Doppler
(cualidad del sonido): intensidad, tono=altura, timbre, duración
(sonido según su frecuencia): infrasonido, sonido audible, ultrasonido
onda electromagnética: onda de radio, microondas, infrarrojo=radiación infrarroja, luz visible, ultravioleta=radiación ultravioleta=rayos ultravioleta, rayos X, rayos gamma=radiación gamma
(elemento óptico): lente, espejo, prisma, red de difracción, fibra óptica, polarizador
lente: lente convergente, lente divergente
espejo: espejo plano, espejo cóncavo, espejo convexo
instrumento óptico: telescopio, microscopio, lupa, cámara fotográfica, periscopio, prismáticos, espectroscopio
(ángulo en óptica): ángulo de incidencia, ángulo de reflexión, ángulo de refracción, ángulo límite=ángulo crítico
(imagen óptica): imagen real, imagen virtual
(magnitud eléctrica): voltaje=tensión eléctrica=diferencia de potencial, intensidad de corriente=corriente eléctrica=corriente, resistencia=resistencia eléctrica, carga eléctrica, potencia eléctrica, capacitancia=capacidad eléctrica, inductancia, impedancia, resistividad
corriente eléctrica: corriente continua=corriente directa, corriente alterna
campo: campo eléctrico, campo magnético, campo gravitatorio=campo gravitacional
(material según su conducción): conductor, aislante=dieléctrico, semiconductor, superconductor
(comportamiento magnético): ferromagnetismo, paramagnetismo, diamagnetismo, antiferromagnetismo
(ley del electromagnetismo): ley de Coulomb, ley de Ohm, ley de Gauss, ley de Faraday, ley de Lenz, ley de Ampère, ley de Biot-Savart, ley de Joule, leyes de Kirchhoff
circuito eléctrico: circuito en serie, circuito en paralelo, circuito mixto
(efecto físico): efecto fotoeléctrico, efecto Compton, efecto Doppler, efecto Joule, efecto túnel, efecto Hall, efecto Zeeman
(concepto cuántico): dualidad onda-partícula=dualidad onda-corpúsculo, principio de incertidumbre=principio de indeterminación, entrelazamiento, superposición, cuantización, decoherencia
constante física: velocidad de la luz, constante de Planck, constante de gravitación universal=constante gravitacional, constante de Boltzmann, carga elemental, constante de Hubble
partícula: electrón, protón, neutrón, fotón, neutrino, quark, gluon=gluón, muon=muón, positrón, bosón de Higgs, gravitón
(familia de partículas): leptón, quark, barión, mesón, bosón de gauge
(partícula según su espín): fermión, bosón
(emisión radiactiva): radiación alfa=partícula alfa=rayos alfa, radiación beta=partícula beta=rayos beta, radiación gamma
reacción nuclear: fisión=fisión nuclear, fusión nuclear, desintegración radiactiva, captura electrónica
astro=cuerpo celeste: estrella, planeta, satélite=satélite natural, asteroide, cometa, meteoroide, planeta enano, agujero negro
planeta: Mercurio, Venus, Tierra, Marte, Júpiter, Saturno, Urano, Neptuno
planeta enano: Plutón, Ceres, Eris, Makemake, Haumea
satélite: Luna, Ío, Europa, Ganímedes, Calisto, Titán, Encélado, Tritón, Fobos, Deimos, Caronte
estrella: Sol, Sirio, Betelgeuse, Próxima Centauri, Vega, Rigel, Estrella Polar, Antares
(etapa de la evolución estelar): protoestrella, secuencia principal, gigante roja, supergigante, enana blanca, estrella de neutrones, supernova, agujero negro, nebulosa planetaria
(estructura del universo): galaxia, nebulosa, cúmulo, supercúmulo, sistema planetario, cuásar
galaxia: galaxia espiral, galaxia elíptica, galaxia irregular, galaxia lenticular
(galaxia cercana): Vía Láctea, Andrómeda, Gran Nube de Magallanes, Pequeña Nube de Magallanes
(capa del Sol): núcleo, zona radiativa, zona convectiva, fotosfera=fotósfera, cromosfera=cromósfera, corona
(región del sistema solar): cinturón de asteroides, cinturón de Kuiper, nube de Oort, heliosfera, disco disperso
(movimiento de la Tierra): rotación, traslación, precesión, nutación
(punto de la órbita): perihelio, afelio, perigeo, apogeo
(acontecimiento astronómico): solsticio, equinoccio, eclipse, conjunción, tránsito
eclipse: eclipse solar=eclipse de Sol, eclipse lunar=eclipse de Luna
fase lunar: luna nueva=novilunio, cuarto creciente, luna llena=plenilunio, cuarto menguante
modelo cosmológico: geocentrismo=modelo geocéntrico=teoría geocéntrica, heliocentrismo=modelo heliocéntrico=teoría heliocéntrica, Big Bang=Gran Explosión, teoría del estado estacionario
(componente del universo): materia oscura, energía oscura, materia bariónica=materia ordinaria, antimateria
(misión espacial): Apolo, Sputnik, Voyager, Hubble, Cassini, Pioneer, Viking, Vostok, Estación Espacial Internacional
sistema de unidades: Sistema Internacional=SI=Sistema Internacional de Unidades, sistema cegesimal=CGS, sistema anglosajón=sistema inglés, sistema técnico
(magnitud según su definición): magnitud fundamental, magnitud derivada
(prefijo de unidades): kilo, mega, giga, tera, mili, micro, nano, pico, centi
(unidad de masa): gramo, kilogramo, tonelada, miligramo, libra, onza
(unidad de volumen): litro, mililitro, metro cúbico, centímetro cúbico, galón, barril
(unidad de radiación): becquerel=bequerel, curio, gray, sievert, roentgen
(magnitud fotométrica): intensidad luminosa, flujo luminoso, iluminancia, luminancia
(error de medida): error sistemático, error aleatorio=error accidental
sistema de referencia: sistema inercial=sistema de referencia inercial, sistema no inercial=sistema de referencia no inercial
(movimiento de un cuerpo): traslación, rotación, vibración=oscilación, rodadura
trayectoria: trayectoria rectilínea, trayectoria circular, trayectoria parabólica, trayectoria elíptica
(magnitud del tiro): alcance, altura máxima, tiempo de vuelo, ángulo de lanzamiento
rozamiento: rozamiento estático=fricción estática, rozamiento dinámico=rozamiento cinético=fricción cinética, rozamiento por rodadura
(fuerza según su trabajo): fuerza conservativa, fuerza no conservativa=fuerza disipativa
fuerza ficticia: fuerza centrífuga, fuerza de Coriolis, fuerza de Euler
equilibrio: equilibrio estable, equilibrio inestable, equilibrio indiferente
ley de conservación: conservación de la energía, conservación del momento lineal=conservación de la cantidad de movimiento, conservación del momento angular, conservación de la carga, conservación de la masa
(formulación de la mecánica): mecánica newtoniana, mecánica lagrangiana, mecánica hamiltoniana
(modelo de cuerpo): partícula=masa puntual, sólido rígido=cuerpo rígido, sólido deformable, fluido
deformación: deformación elástica, deformación plástica
(constante elástica): módulo de Young, módulo de cizalla, módulo de compresibilidad, coeficiente de Poisson
(propiedad de un fluido): densidad, viscosidad, compresibilidad, tensión superficial, capilaridad
(número adimensional): número de Reynolds, número de Mach, número de Prandtl, número de Froude, número de Nusselt
oscilación: oscilación libre, oscilación amortiguada, oscilación forzada
péndulo: péndulo simple, péndulo físico=péndulo compuesto, péndulo de torsión, péndulo de Foucault
interferencia: interferencia constructiva, interferencia destructiva
(onda según su propagación): onda estacionaria, onda viajera=onda progresiva
(fenómeno acústico): eco, reverberación, resonancia, pulsación=batido, onda de choque
dilatación: dilatación lineal, dilatación superficial, dilatación volumétrica=dilatación cúbica
máquina térmica: motor térmico, refrigerador=máquina frigorífica, bomba de calor
(teoría sobre la luz): teoría corpuscular, teoría ondulatoria, teoría cuántica
(rama de la óptica): óptica geométrica, óptica física=óptica ondulatoria, óptica cuántica
rayo: rayo incidente, rayo reflejado, rayo refractado
(elemento de un sistema óptico): foco, eje óptico, centro de curvatura, distancia focal, vértice, aumento
aberración: aberración cromática, aberración esférica, astigmatismo, distorsión
(emisión de luz): incandescencia, fluorescencia, fosforescencia, bioluminiscencia, electroluminiscencia
(ley de la radiación y la óptica): ley de Snell, principio de Huygens, principio de Fermat, ley de Planck, ley de Wien, ley de Stefan-Boltzmann, ley de Bragg, ley de Malus
carga eléctrica: carga positiva, carga negativa
(forma de electrización): frotamiento, contacto, inducción
(efecto entre cargas o imanes): atracción, repulsión
(polo de un imán): polo norte, polo sur
(fuente de campo magnético): imán permanente, electroimán, solenoide, espira, toroide
(magnitud electromagnética): flujo magnético, flujo eléctrico, fuerza electromotriz=fem, potencial eléctrico, permeabilidad, permitividad, momento magnético
(potencia en corriente alterna): potencia activa, potencia reactiva, potencia aparente
(ecuación fundamental): ecuaciones de Maxwell, ecuación de Schrödinger, ecuación de Dirac, ecuaciones de Navier-Stokes, transformación de Lorentz, transformación de Galileo
(efecto relativista): dilatación del tiempo=dilatación temporal, contracción de la longitud=contracción de Lorentz, relatividad de la simultaneidad, equivalencia masa-energía, lente gravitacional
(experimento histórico): experimento de Michelson-Morley, experimento de Young=experimento de la doble rendija, experimento de Rutherford, experimento de Millikan, experimento de Cavendish, experimento de Oersted, experimento de Stern-Gerlach
(concepto nuclear): defecto de masa, energía de enlace, período de semidesintegración=periodo de semidesintegración, masa crítica, reacción en cadena, actividad
nucleón: protón, neutrón
leptón: electrón, muon, tau=tauón, neutrino
quark: quark arriba=quark up, quark abajo=quark down, quark encanto, quark extraño, quark cima=quark top, quark fondo
bosón: fotón, gluon, bosón W, bosón Z, bosón de Higgs
acelerador de partículas: acelerador lineal, ciclotrón, sincrotrón, betatrón
telescopio: telescopio refractor, telescopio reflector, radiotelescopio, telescopio espacial
(planeta según su composición): planeta rocoso=planeta terrestre=planeta telúrico, gigante gaseoso, gigante helado
constelación: Orión, Osa Mayor, Osa Menor, Casiopea, Cruz del Sur, Escorpio, Tauro, Sagitario, Centauro
(propiedad de una estrella): luminosidad, magnitud aparente, magnitud absoluta, tipo espectral, masa, metalicidad
(actividad solar): mancha solar, fulguración=llamarada solar, protuberancia, viento solar, eyección de masa coronal
(punto o línea de la esfera celeste): cenit=cénit, nadir, eclíptica, ecuador celeste, horizonte, polo celeste
(parte de un cometa): núcleo, coma=cabellera, cola
(parte de una galaxia): bulbo, disco, halo, brazo espiral
(etapa del universo temprano): época de Planck, inflación cósmica, nucleosíntesis, recombinación, reionización
(agencia espacial): NASA, ESA=Agencia Espacial Europea, Roscosmos, JAXA
calendario: calendario juliano, calendario gregoriano, calendario maya, calendario hebreo, calendario musulmán
magnitud física=magnitud: masa, velocidad, aceleración, fuerza, energía, potencia, presión, temperatura, volumen, longitud, tiempo, frecuencia, carga eléctrica, voltaje, corriente, resistencia, momento lineal, entropía, densidad
(fenómeno físico): gravedad, electricidad, magnetismo, radiactividad, fricción, refracción, difracción, resonancia, convección, dilatación, superconductividad, capilaridad, inercia, flotabilidad, turbulencia
propiedad física: densidad, elasticidad, viscosidad, conductividad, dureza, transparencia, calor específico, permeabilidad, resistividad, compresibilidad, índice de refracción
(campo de la física): mecánica clásica, termodinámica, electromagnetismo, óptica, acústica, relatividad=teoría de la relatividad, mecánica cuántica, física nuclear, cosmología, mecánica de fluidos
astro=cuerpo celeste=objeto astronómico: estrella, planeta, cometa, asteroide, satélite natural, agujero negro, planeta enano, meteoroide
(cuerpo del sistema solar): Sol, Luna, Tierra, Mercurio, Venus, Marte, Júpiter, Saturno, Urano, Neptuno, Plutón, Titán, Ío=Io
radiación: luz visible=espectro visible, infrarrojo, ultravioleta=luz ultravioleta=UV, rayos X, rayos gamma, microondas, onda de radio, rayos cósmicos
(objeto de un experimento): resorte=muelle, péndulo, imán, bobina, lente, espejo, prisma, polea, pistón, esfera, láser, batería, alambre=cable, varilla, cuerda, bloque, rendija, placa
(aparato eléctrico): generador, transformador, batería, motor, lámpara=bombilla, condensador=capacitor, resistor, interruptor, electroimán, antena, inductor
(forma de movimiento): traslación, rotación, oscilación=vibración, caída libre, deslizamiento, rodadura, precesión
(forma de una trayectoria): línea recta, circunferencia, elipse, parábola, hipérbola, espiral, hélice
(interacción de ondas y materia): emisión, absorción, reflexión, refracción, difracción, dispersión, polarización, interferencia
unidad de medida: metro, kilogramo=kg, segundo, amperio, kelvin, newton, julio, vatio, voltio, ohmio, pascal, hercio, culombio, tesla, mol
(medio de propagación): vacío, aire, agua, vidrio, metal, plasma, hielo
(parámetro de un astro): masa, radio, luminosidad, temperatura, edad, distancia, período orbital, excentricidad, inclinación, albedo
deformación: alargamiento=elongación, compresión, torsión, flexión, cizalladura
(proceso según su reversibilidad): proceso reversible, proceso irreversible
(condición de un proceso): presión constante, volumen constante, temperatura constante
(temperatura de referencia): cero absoluto, punto triple, punto crítico, punto de fusión, punto de ebullición, temperatura ambiente
científico: físico, químico, biólogo, matemático, astrónomo, geólogo, geógrafo, meteorólogo, economista, sociólogo, antropólogo, lingüista
fuerza: fuerza gravitacional=fuerza gravitatoria=fuerza de gravedad, fuerza eléctrica=fuerza electrostática=fuerza de Coulomb, fuerza magnética, fuerza normal, fricción=rozamiento, tensión, empuje=fuerza de flotación, fuerza elástica, fuerza nuclear
interacción fundamental=fuerza fundamental: gravedad, electromagnetismo, fuerza nuclear fuerte, fuerza nuclear débil
(ley o principio de la física): ley de Ohm, ley de Coulomb, ley de Hooke, ley de Faraday, ley de Gauss, ley de Ampère, gravitación universal=ley de la gravitación universal, segunda ley de Newton, leyes de Kepler, principio de Arquímedes, conservación de la energía, principio de incertidumbre
ley de Newton: primera ley de Newton, segunda ley de Newton, tercera ley de Newton
(forma de energía): energía cinética, energía potencial, energía térmica, energía eléctrica, energía química, energía nuclear, energía radiante
partícula subatómica: electrón, protón, neutrón, neutrino, quark, muon, positrón, antiprotón, gluon, bosón de Higgs, pion
(radiación nuclear): partícula alfa=partícula α, partícula beta=partícula β, rayo gamma=rayo γ, neutrón, positrón
(proceso nuclear): fisión, fusión, desintegración=decaimiento, captura electrónica, aniquilación, creación de pares
(característica de una onda): amplitud, frecuencia, período, fase, longitud de onda, número de onda, frecuencia angular, velocidad de propagación, intensidad
(magnitud de la electricidad): voltaje=diferencia de potencial, corriente, resistencia, capacitancia, inductancia, carga, potencia, campo eléctrico, flujo magnético, densidad de corriente, densidad de carga, velocidad de deriva, resistividad
(magnitud térmica): temperatura, calor, trabajo, entropía, entalpía, energía interna, capacidad calorífica, eficiencia
(velocidad característica): velocidad del sonido, velocidad de la luz, velocidad de escape, velocidad terminal, velocidad de deriva
(suceso cósmico): Big Bang, supernova, eclipse, erupción solar, colapso gravitatorio, acreción, impacto, tránsito
(dimensión de un objeto): longitud, anchura, altura, espesor, diámetro, sección transversal, volumen, profundidad
equilibrio: equilibrio estático, equilibrio térmico, equilibrio químico, equilibrio hidrostático
(escala del cosmos): sistema solar, Vía Láctea, Grupo Local, supercúmulo de Virgo, universo observable
universo=cosmos: universo observable
medio interestelar=materia interestelar: gas interestelar, polvo interestelar
(gran instrumento científico): Gran Colisionador de Hadrones=Large Hadron Collider=LHC, telescopio espacial Hubble, telescopio James Webb, LIGO, Estación Espacial Internacional
(efecto eléctrico): atracción electrostática, repulsión electrostática
`;
