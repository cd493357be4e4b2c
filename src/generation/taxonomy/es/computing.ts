import type { SubjectTaxonomy } from '../Taxonomy';

export const COMPUTING: SubjectTaxonomy = `
(componente de un sistema informático): hardware, software=programa informático, firmware, dato, usuario
(componente del ordenador): procesador=CPU=unidad central de procesamiento=microprocesador, memoria RAM=RAM=memoria principal, disco duro=HDD, placa base=placa madre=tarjeta madre, tarjeta gráfica=tarjeta de video, fuente de alimentación=fuente de poder, tarjeta de red, tarjeta de sonido, chipset
(parte del procesador): unidad de control, unidad aritmético-lógica=ALU=unidad aritmética lógica, registro, caché=memoria caché, reloj, contador de programa
memoria: memoria RAM, memoria ROM=ROM, memoria caché, memoria flash, memoria virtual
bus: bus de datos, bus de direcciones, bus de control
(fase del ciclo de instrucción): búsqueda, decodificación, ejecución, escritura
(arquitectura de procesador): x86, ARM, MIPS, PowerPC, SPARC
(diseño del conjunto de instrucciones): RISC, CISC
periférico: teclado, ratón=mouse, monitor=pantalla, impresora, escáner, altavoz=parlante, micrófono, cámara web=webcam, auriculares, proyector
(periférico según su función): dispositivo de entrada=periférico de entrada, dispositivo de salida=periférico de salida, dispositivo de almacenamiento=periférico de almacenamiento
dispositivo de almacenamiento: disco duro, SSD=unidad de estado sólido, memoria USB=pendrive, CD, DVD, disquete, cinta magnética, tarjeta de memoria, Blu-ray
(conector): USB, HDMI, VGA, SATA, PCI, DisplayPort
ordenador=computadora=computador: supercomputadora=superordenador, mainframe=computadora central, servidor, ordenador de sobremesa=computadora de escritorio, portátil=laptop, tableta, teléfono inteligente=smartphone
(máquina de cálculo histórica): ábaco, pascalina, máquina analítica, máquina diferencial, ENIAC, UNIVAC, Colossus, Mark I, Z3
(tecnología de las generaciones de computadoras): válvula de vacío=tubo de vacío, transistor, circuito integrado=chip, relé
(unidad de información): bit, byte=octeto, kilobyte=KB, megabyte=MB, gigabyte=GB, terabyte=TB, petabyte
sistema de numeración: sistema binario=binario, sistema decimal, sistema octal=octal, sistema hexadecimal=hexadecimal, sistema sexagesimal
(código de caracteres): ASCII, Unicode, EBCDIC, código Morse
puerta lógica=compuerta lógica: AND, OR, NOT, NAND, NOR, XOR
(circuito digital): multiplexor, decodificador, codificador, sumador, biestable=flip-flop, contador, comparador
software: software de sistema, software de aplicación, software de programación
(software según su licencia): software libre, software propietario=software privativo, freeware, shareware, dominio público
(licencia abierta): GPL, licencia MIT, licencia BSD, licencia Apache, Creative Commons
sistema operativo: Windows=Microsoft Windows, Linux=GNU/Linux, macOS=Mac OS, Android, iOS, Unix=UNIX, MS-DOS, FreeBSD
Linux: Ubuntu, Debian, Fedora, Red Hat, Arch Linux, openSUSE
(parte del sistema operativo): núcleo=kernel, intérprete de comandos=shell, sistema de archivos=sistema de ficheros, controlador=driver, planificador, interfaz gráfica=GUI
(estado de un proceso): nuevo, listo, en ejecución, bloqueado, terminado
(problema de concurrencia): interbloqueo=bloqueo mutuo=deadlock, inanición, condición de carrera, inversión de prioridades
(mecanismo de sincronización): semáforo, mutex, monitor, paso de mensajes, barrera
(técnica de gestión de memoria): paginación, segmentación, intercambio=swapping, compactación
(política de planificación): FIFO, LIFO, round robin, SJF, LRU
sistema de archivos: FAT32, NTFS, ext4, exFAT, APFS
aplicación: procesador de textos=procesador de texto, hoja de cálculo=planilla de cálculo, navegador=navegador web, gestor de bases de datos, editor de imágenes, cliente de correo, antivirus, videojuego
(programa de ofimática): Word, Excel, PowerPoint, Access, Outlook, Writer, Calc
navegador: Chrome=Google Chrome, Firefox=Mozilla Firefox, Safari, Edge, Internet Explorer, Opera, Netscape, Mosaic
(empresa tecnológica): Microsoft, Apple, Google, IBM, Intel, Amazon, Oracle, Samsung, AMD, Nvidia, Xerox, Sun Microsystems
formato de archivo: PDF, JPEG=JPG, PNG, GIF, MP3, MP4, ZIP, CSV, SVG, WAV
(contenido multimedia): texto, imagen, audio, vídeo=video, animación
lenguaje de programación: Python, Java, C, C++, C#, JavaScript, PHP, Ruby, Fortran=FORTRAN, COBOL, Pascal, Lisp, BASIC, Prolog, Haskell, Rust, Kotlin, Swift, Perl, Scratch
(lenguaje según su nivel): lenguaje de máquina=lenguaje máquina=código máquina, lenguaje ensamblador, lenguaje de alto nivel
(lenguaje de marcado o de datos): HTML, CSS, XML, JSON, SQL, Markdown, YAML
(herramienta de programación): compilador, intérprete, ensamblador, enlazador, depurador, editor, máquina virtual
(forma del código): código fuente, código objeto, bytecode, ejecutable, pseudocódigo=seudocódigo
(fase de compilación): análisis léxico, análisis sintáctico, análisis semántico, optimización, generación de código
paradigma de programación: programación orientada a objetos=POO, programación funcional, programación estructurada, programación lógica, programación orientada a eventos
(principio de la orientación a objetos): herencia, polimorfismo, encapsulamiento=encapsulación, abstracción, modularidad
(elemento de la orientación a objetos): clase, objeto=instancia, método, atributo, interfaz, constructor
(elemento de un programa): variable, constante, función, operador, expresión, comentario, parámetro, puntero
estructura de control: secuencia, condicional=selección, bucle=ciclo=iteración, recursión=recursividad
tipo de dato: entero, número de coma flotante=flotante, booleano, carácter, cadena=cadena de caracteres=string
estructura de datos: arreglo=array=vector, lista enlazada, pila, cola, árbol, grafo, tabla hash, montículo
árbol: árbol binario, árbol B, trie
(recorrido de un árbol): preorden, inorden, postorden, recorrido por niveles
algoritmo de ordenamiento=algoritmo de ordenación: ordenamiento de burbuja=método de la burbuja, ordenamiento por inserción, ordenamiento por selección, quicksort=ordenamiento rápido, mergesort=ordenamiento por mezcla, heapsort
algoritmo de búsqueda: búsqueda lineal=búsqueda secuencial, búsqueda binaria, búsqueda en anchura, búsqueda en profundidad
(técnica algorítmica): divide y vencerás, programación dinámica, algoritmo voraz, vuelta atrás=backtracking, fuerza bruta
(modelo de cómputo): máquina de Turing, autómata finito, autómata de pila, cálculo lambda
error de programación: error de sintaxis, error lógico, error de ejecución
(fase del desarrollo de software): análisis, diseño, implementación=codificación, prueba, despliegue, mantenimiento
(metodología de desarrollo): modelo en cascada, modelo en espiral, Scrum, Kanban, programación extrema, prototipado
prueba de software: prueba unitaria, prueba de integración, prueba de sistema, prueba de aceptación, prueba de regresión
diagrama: diagrama de flujo, diagrama de clases, diagrama de secuencia, diagrama de casos de uso, diagrama entidad-relación, diagrama de Gantt
(calidad del software): usabilidad, portabilidad, escalabilidad, fiabilidad, mantenibilidad, rendimiento, seguridad
(elemento de una base de datos): tabla, registro=fila=tupla, campo=columna, consulta, índice, vista, formulario
clave: clave primaria=llave primaria, clave foránea=clave ajena=clave externa, clave candidata
(modelo de base de datos): modelo relacional, modelo jerárquico, modelo de red, modelo orientado a objetos, modelo documental
gestor de bases de datos=SGBD: MySQL, PostgreSQL, Oracle, SQL Server, SQLite, MongoDB, MariaDB
(propiedad de una transacción): atomicidad, consistencia, aislamiento, durabilidad
(red según su alcance): LAN=red de área local=red local, WAN=red de área amplia, MAN=red de área metropolitana, PAN=red de área personal
topología de red: topología en bus, topología en estrella, topología en anillo, topología en malla, topología en árbol
(dispositivo de red): router=enrutador=rúter, switch=conmutador, hub=concentrador, módem, repetidor, punto de acceso, puerta de enlace=gateway
medio de transmisión: par trenzado, cable coaxial, fibra óptica, onda de radio, infrarrojos
(tecnología de conexión): Ethernet, wifi=Wi-Fi=WiFi, Bluetooth, ADSL, NFC, 5G
(capa del modelo OSI): capa física, capa de enlace=capa de enlace de datos, capa de red, capa de transporte, capa de sesión, capa de presentación, capa de aplicación
protocolo: HTTP, FTP, SMTP, TCP, UDP, IP, DNS, DHCP, SSH, POP3, IMAP, Telnet, ARP, TLS
IP: IPv4, IPv6
(identificador en una red): dirección IP, dirección MAC, URL, nombre de dominio, puerto, máscara de subred
(papel en una red): cliente, servidor, proxy
(modo de transmisión): símplex, semidúplex=half-duplex, dúplex completo=full-duplex
(servicio de internet): correo electrónico=email=e-mail, World Wide Web=web=WWW, mensajería instantánea=chat, videoconferencia, foro, streaming, comercio electrónico
(servicio en la nube): SaaS=software como servicio, PaaS=plataforma como servicio, IaaS=infraestructura como servicio
malware=software malicioso: virus informático, gusano, troyano, ransomware, spyware=programa espía, adware, rootkit
ataque informático=ciberataque: phishing, denegación de servicio=DoS, inyección SQL, ataque de fuerza bruta, ataque de intermediario
(medida de seguridad informática): cortafuegos=firewall, antivirus, cifrado=encriptación, copia de seguridad=respaldo=backup, contraseña, firma digital, VPN=red privada virtual
(principio de la seguridad de la información): confidencialidad, integridad, disponibilidad, autenticidad, no repudio
criptografía: criptografía simétrica=cifrado simétrico, criptografía asimétrica=cifrado asimétrico=criptografía de clave pública
(clave criptográfica): clave pública, clave privada
(tecnología emergente): inteligencia artificial=IA, internet de las cosas=IoT, computación en la nube, macrodatos=big data, cadena de bloques=blockchain, realidad virtual, realidad aumentada, computación cuántica, robótica
aprendizaje automático=machine learning: aprendizaje supervisado, aprendizaje no supervisado, aprendizaje por refuerzo
(modelo de aprendizaje automático): red neuronal, árbol de decisión, máquina de vectores de soporte, regresión logística, red bayesiana
(operación básica de un ordenador): entrada, procesamiento, almacenamiento, salida
(nivel de la pirámide del conocimiento): dato, información, conocimiento, sabiduría
arquitectura de computadoras: arquitectura de Von Neumann=arquitectura de von Neumann, arquitectura Harvard
(memoria según su persistencia): memoria volátil, memoria no volátil
(memoria de solo lectura programable): PROM, EPROM, EEPROM
(tecnología de RAM): SRAM=RAM estática, DRAM=RAM dinámica
(parte de un disco): pista, sector, cilindro, cabezal, plato
(unidad de procesamiento): CPU, GPU, microcontrolador, FPGA, DSP
(modo de direccionamiento): direccionamiento inmediato, direccionamiento directo, direccionamiento indirecto, direccionamiento indexado
(representación de enteros): signo y magnitud, complemento a uno, complemento a dos, BCD
impresora: impresora láser, impresora de inyección de tinta, impresora matricial, impresora térmica, impresora 3D
pantalla: CRT, LCD, OLED, pantalla de plasma
(característica de una imagen digital): resolución, profundidad de color, tamaño, formato, compresión
imagen digital: mapa de bits=imagen rasterizada, imagen vectorial=gráfico vectorial
modelo de color: RGB, CMYK, HSV, escala de grises
compresión: compresión con pérdida, compresión sin pérdida
(paso de la digitalización): muestreo, cuantificación, codificación
(elemento de una interfaz): ventana, icono=ícono, menú, botón, barra de tareas, cursor, escritorio, pestaña
(objeto del sistema de archivos): archivo=fichero, carpeta=directorio, partición, acceso directo
permiso: lectura, escritura, ejecución
(elemento de una hoja de cálculo): celda, fila, columna, fórmula, gráfico, hoja
(formato de texto): negrita, cursiva, subrayado, sangría, interlineado, alineación
(unidad de ejecución): proceso, hilo=hebra=thread, corrutina
(diseño del núcleo): núcleo monolítico, micronúcleo=microkernel, núcleo híbrido, exonúcleo
(modo de procesamiento): procesamiento por lotes, tiempo compartido, tiempo real, procesamiento distribuido
(lenguaje según su ejecución): lenguaje compilado, lenguaje interpretado
tipado: tipado estático, tipado dinámico
operador: operador aritmético, operador lógico, operador relacional=operador de comparación, operador de asignación
bucle: bucle for, bucle while, bucle do-while
(variable según su ámbito): variable local, variable global
(paso de parámetros): paso por valor, paso por referencia
(clase según la herencia): superclase=clase base=clase padre, subclase=clase derivada=clase hija
(parte de un árbol o grafo): nodo=vértice, arista, raíz, hoja, camino, ciclo
grafo: grafo dirigido=dígrafo, grafo no dirigido, grafo ponderado, grafo bipartito, grafo completo
algoritmo: algoritmo de Euclides, algoritmo de Dijkstra, algoritmo de Kruskal, algoritmo de Prim, algoritmo de Floyd-Warshall, criba de Eratóstenes
complejidad: complejidad constante, complejidad logarítmica, complejidad lineal, complejidad cuadrática, complejidad exponencial
(pilar del pensamiento computacional): descomposición, reconocimiento de patrones, abstracción, diseño de algoritmos
patrón de diseño: Singleton, Observer, Factory, Adapter, Decorator, Strategy
arquitectura de software: cliente-servidor, peer-to-peer=P2P, microservicios, modelo-vista-controlador=MVC, arquitectura en capas
requisito: requisito funcional, requisito no funcional
(rol de Scrum): Product Owner=propietario del producto, Scrum Master, equipo de desarrollo
(sistema de control de versiones): Git, Subversion=SVN, Mercurial, CVS
(elemento del modelo entidad-relación): entidad, atributo, relación, cardinalidad
forma normal: primera forma normal=1FN, segunda forma normal=2FN, tercera forma normal=3FN, forma normal de Boyce-Codd
sentencia SQL: SELECT, INSERT, UPDATE, DELETE, CREATE, DROP
(unidad de datos de red): bit, trama, paquete, segmento
conmutación: conmutación de circuitos, conmutación de paquetes, conmutación de mensajes
(medida de una red): ancho de banda, latencia=retardo, atenuación, ruido, tasa de error
(red según su acceso): internet, intranet, extranet
(red precursora): ARPANET, NSFNET, Usenet, Minitel
(organismo de normalización): ISO, IEEE, W3C, IETF, ICANN, UIT=ITU, ANSI
buscador=motor de búsqueda: Google, Bing, Yahoo, DuckDuckGo, Baidu
sitio web: blog, wiki, foro, portal, red social, tienda en línea
algoritmo criptográfico: AES, DES, RSA, SHA, MD5, Diffie-Hellman, cifrado César
(campo de la inteligencia artificial): aprendizaje automático, procesamiento del lenguaje natural, visión artificial=visión por computadora, sistema experto, reconocimiento de voz
(tarea del aprendizaje automático): clasificación, regresión, agrupamiento=clustering, reducción de dimensionalidad
(capa de una red neuronal): capa de entrada, capa oculta, capa de salida
(equipo informático): procesador, memoria RAM, disco duro, placa base, tarjeta gráfica, monitor, teclado, ratón, impresora, enrutador=router, módem, cámara, batería
(aparato digital): ordenador=computadora=computador, teléfono inteligente=smartphone, tableta, consola, televisor, calculadora, reloj inteligente, robot
ordenador: ordenador personal=computadora personal=PC, supercomputadora=superordenador, mainframe, minicomputadora, sistema embebido=sistema empotrado
computadora personal: Apple Macintosh=Macintosh, Commodore Amiga, IBM PC, Apple II, Commodore 64, ZX Spectrum, Atari ST
dispositivo móvil: teléfono inteligente, tableta
software=programa informático: sistema operativo, navegador, compilador, hoja de cálculo, procesador de textos, antivirus, motor de búsqueda, videojuego, controlador, gestor de bases de datos
informática=computación=ciencias de la computación: inteligencia artificial, arquitectura de computadoras, ingeniería de software, teoría de la computación, computación gráfica, seguridad informática
(operación con la información): almacenamiento, transmisión, compresión, cifrado, ordenación, búsqueda, visualización, copia de seguridad, digitalización, indexación, enrutamiento, autenticación
(cualidad de un sistema): rendimiento, fiabilidad, seguridad, disponibilidad, portabilidad, compatibilidad, usabilidad, escalabilidad, funcionalidad
(medida de un sistema): ancho de banda, latencia, capacidad, frecuencia de reloj, resolución, consumo, tiempo de ejecución
(actividad de desarrollo): especificación, diseño, programación=codificación, compilación, prueba, depuración, documentación, despliegue, mantenimiento
(persona de la informática): usuario, programador=desarrollador, administrador, atacante, fabricante, proveedor, analista
(construcción de un lenguaje): variable, constante, función, bucle, clase, arreglo=array, puntero=apuntador, operador, comentario, excepción
(recurso que gestiona el sistema): archivo=fichero, proceso, memoria, periférico, procesador, red
(mecanismo del sistema operativo): interrupción, llamada al sistema, paginación, segmentación, planificación, cambio de contexto, multiplexación, sincronización, acceso directo a memoria=DMA
multitarea: multitarea cooperativa, multitarea apropiativa=multitarea preventiva
(modo de operación de un sistema): procesamiento por lotes, tiempo compartido, tiempo real, multiprocesamiento
(pieza de la arquitectura): registro, bus, caché, temporizador, unidad de manejo de memoria=MMU=unidad de gestión de memoria, unidad aritmético-lógica, unidad de control, controlador de interrupciones
(modo de acceso): acceso aleatorio=acceso directo, acceso secuencial, acceso indexado
(operación con un archivo): apertura, lectura, escritura, cierre, borrado, copia, creación
(lenguaje según su origen): lenguaje natural, lenguaje formal
lenguaje formal: lenguaje de programación, lenguaje de marcado
(unidad elemental): píxel, bit, carácter, paquete, muestra, registro
(amenaza informática): virus, gusano, troyano, ransomware, phishing, denegación de servicio, spam, suplantación de identidad
(protección informática): cortafuegos, antivirus, cifrado, copia de seguridad, contraseña, actualización, firma digital, VPN, biometría
(operación con una estructura): inserción, eliminación, búsqueda, ordenación, recorrido, mezcla, actualización
(mecanismo de una red): direccionamiento, enrutamiento, fragmentación, encapsulamiento, control de flujo, control de congestión, retransmisión, multiplexación
(concepto de computación cuántica): cúbit=qubit, superposición, entrelazamiento, decoherencia, puerta cuántica
(paso de un análisis de datos): recolección, limpieza, entrenamiento, validación, predicción, visualización
(soporte de información): tarjeta perforada, cinta magnética, disquete, disco duro, CD-ROM, DVD, memoria USB, SSD
(parte de una red neuronal): neurona artificial, peso, sesgo, función de activación, capa oculta
(problema de la computabilidad): Entscheidungsproblem=problema de decisión, problema de la parada, P versus NP, tesis de Church-Turing, prueba de Turing=test de Turing
`;
