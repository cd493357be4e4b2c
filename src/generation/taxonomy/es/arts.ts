import type { SubjectTaxonomy } from '../Taxonomy';

export const ARTS: SubjectTaxonomy = `
arte: pintura, escultura, arquitectura, música, literatura, danza, teatro, cine, fotografía
género literario: narrativa=género narrativo, lírica=género lírico, dramática=género dramático=teatro, didáctica=género didáctico
(forma de expresión literaria): prosa, verso
narrativa: novela, cuento, fábula, leyenda, mito, epopeya, cantar de gesta, microrrelato
lírica: oda, elegía, égloga, himno, sátira, epigrama, madrigal, villancico, jarcha
(subgénero teatral): tragedia, comedia, tragicomedia, entremés, sainete, auto sacramental, farsa, melodrama, esperpento
(texto de no ficción): ensayo, biografía, autobiografía, crónica, epístola, tratado, memorias
novela: novela picaresca, novela de caballerías=libro de caballerías, novela pastoril, novela histórica, novela policíaca=novela policial=novela policiaca, novela de ciencia ficción, novela gótica, novela bizantina, novela morisca, novela epistolar
(elemento de la narración): narrador, personaje, trama=argumento, espacio, tiempo
(parte de un relato): planteamiento=inicio, nudo, clímax, desenlace
narrador: narrador omnisciente, narrador protagonista, narrador testigo, narrador observador
personaje: protagonista, antagonista, personaje secundario
(alteración temporal del relato): analepsis=flashback=retrospección, prolepsis=anticipación, elipsis, in medias res
(modo de citar el discurso): estilo directo, estilo indirecto, estilo indirecto libre, monólogo interior
(elemento del texto teatral): acto, escena, acotación, diálogo, monólogo=soliloquio, aparte
(parte de un libro): prólogo, epílogo, capítulo, índice, dedicatoria, glosario
figura retórica=figura literaria=recurso literario: metáfora, símil=comparación, metonimia, hipérbole, personificación=prosopopeya, anáfora, aliteración, antítesis, hipérbaton, ironía, paradoja, oxímoron, epíteto, sinestesia, asíndeton, polisíndeton, paralelismo, onomatopeya, alegoría, pleonasmo
tópico literario: carpe diem, locus amoenus, beatus ille, tempus fugit, ubi sunt, memento mori
(forma métrica): soneto, romance, pareado, terceto, cuarteto, redondilla, cuarteta, lira, décima=espinela, octava real, silva, cuaderna vía, serventesio
verso: octosílabo, endecasílabo, alejandrino, heptasílabo, hexasílabo, decasílabo, dodecasílabo
rima: rima consonante, rima asonante
licencia métrica: sinalefa, diéresis, sinéresis, hiato
(escuela poética medieval): mester de juglaría, mester de clerecía, poesía trovadoresca, poesía de cancionero
(corriente barroca): culteranismo=gongorismo, conceptismo
movimiento literario: Renacimiento, Barroco=barroco, Neoclasicismo=neoclasicismo, Romanticismo=romanticismo, Realismo=realismo, Naturalismo=naturalismo, Modernismo=modernismo, simbolismo, parnasianismo, vanguardismo, realismo mágico, costumbrismo, indigenismo
generación literaria: generación del 98=Generación del 98, generación del 14=Generación del 14=novecentismo, generación del 27=Generación del 27, generación del 36, generación del 50, novísimos, boom latinoamericano
vanguardia=vanguardismo: cubismo, futurismo, dadaísmo, surrealismo, expresionismo, fauvismo=fovismo, ultraísmo, creacionismo, constructivismo, suprematismo, neoplasticismo
(obra de la literatura española): Don Quijote=Quijote=Don Quijote de la Mancha, La Celestina, Lazarillo de Tormes=Lazarillo, Cantar de mio Cid=Poema de Mio Cid=Cantar de Mio Cid, Libro de buen amor, El conde Lucanor, La vida es sueño, Fuenteovejuna, Don Juan Tenorio, La Regenta, Fortunata y Jacinta, Luces de bohemia, La casa de Bernarda Alba, Bodas de sangre, La colmena, Campos de Castilla, Niebla, Romancero gitano
(obra de la literatura hispanoamericana): Cien años de soledad, Pedro Páramo, Rayuela, Ficciones, El Aleph, Martín Fierro, La ciudad y los perros, Facundo, Doña Bárbara, La vorágine, Canto general, La Araucana, Trilce, El laberinto de la soledad, Prosas profanas, La casa de los espíritus
(obra de la literatura universal): Ilíada, Odisea, Eneida, Divina comedia=Divina Comedia, Decamerón, Hamlet, Macbeth, Romeo y Julieta, Fausto, Madame Bovary, Crimen y castigo, Guerra y paz, La metamorfosis, Edipo rey, Los miserables, Las mil y una noches
(rama de la lingüística): fonética, fonología, morfología, sintaxis, semántica, pragmática, lexicología, sociolingüística, etimología, ortografía
(unidad lingüística): fonema, sílaba, morfema, palabra, sintagma, oración, párrafo, texto
(plano del signo): significante, significado, referente
signo: icono=ícono, indicio, símbolo
(elemento de la comunicación): emisor, receptor, mensaje, código, canal, contexto
función del lenguaje: función referencial=función representativa, función expresiva=función emotiva, función apelativa=función conativa, función fática, función poética, función metalingüística
categoría gramatical=clase de palabra: sustantivo, adjetivo, verbo, adverbio, pronombre, determinante, preposición, conjunción, interjección
determinante: artículo, demostrativo, posesivo, numeral, indefinido
afijo: prefijo, sufijo, interfijo, infijo
(parte de la palabra): raíz=lexema, prefijo, sufijo, desinencia, vocal temática
(formación de palabras): derivación, composición, parasíntesis, acronimia, acortamiento
(accidente gramatical): género, número, persona, tiempo, modo, aspecto, voz, caso
modo verbal: indicativo, subjuntivo, imperativo
tiempo verbal: presente, pretérito imperfecto=copretérito, pretérito perfecto simple=pretérito indefinido, pretérito perfecto compuesto=antepresente, pretérito pluscuamperfecto, futuro, condicional=pospretérito
(forma no personal del verbo): infinitivo, gerundio, participio
(caso gramatical): nominativo, vocativo, acusativo, genitivo, dativo, ablativo
función sintáctica: sujeto, complemento directo=objeto directo, complemento indirecto=objeto indirecto, complemento circunstancial, atributo, complemento agente, complemento de régimen=suplemento, complemento predicativo, aposición
sintagma: sintagma nominal=grupo nominal, sintagma verbal=grupo verbal, sintagma adjetival, sintagma adverbial, sintagma preposicional
(relación entre oraciones): coordinación, subordinación, yuxtaposición
(oración según su modalidad): oración enunciativa, oración interrogativa, oración exclamativa, oración imperativa=oración exhortativa, oración desiderativa, oración dubitativa
relación semántica: sinonimia, antonimia, polisemia, homonimia, hiperonimia, hiponimia, paronimia
(clase de significado): denotación, connotación
(palabra según su acento): palabra aguda=oxítona, palabra llana=palabra grave, palabra esdrújula, palabra sobresdrújula
(secuencia vocálica): diptongo, triptongo, hiato
signo de puntuación: punto, coma, punto y coma, dos puntos, puntos suspensivos, comillas, paréntesis, raya
(propiedad del texto): coherencia, cohesión, adecuación, corrección
(tipo de discurso): narración=texto narrativo, descripción=texto descriptivo, exposición=texto expositivo, argumentación=texto argumentativo, diálogo, instrucción=texto instructivo
(variedad lingüística): dialecto, sociolecto, idiolecto, registro
(rasgo dialectal): seseo, ceceo, yeísmo, voseo, leísmo, laísmo, dequeísmo
préstamo lingüístico: anglicismo, galicismo, arabismo, germanismo, italianismo, helenismo, latinismo
lengua=idioma: español=castellano, inglés, francés, alemán, italiano, portugués, ruso, chino, árabe, japonés, latín, griego, hebreo, sánscrito, catalán, gallego, euskera=vasco=vascuence, neerlandés
lengua romance=lengua románica: español, francés, italiano, portugués, rumano, catalán, gallego, occitano, asturleonés, aragonés
lengua indígena: náhuatl, quechua, guaraní, aimara=aymara, maya, mapudungun, zapoteco, mixteco, otomí
(familia de lenguas): lenguas romances, lenguas germánicas, lenguas eslavas, lenguas celtas, lenguas semíticas, lenguas bantúes
estilo artístico: románico=Románico, gótico=Gótico, Renacimiento, manierismo=Manierismo, Barroco, rococó=Rococó, Neoclasicismo, Romanticismo, art nouveau, art déco
(estilo hispánico): mudéjar, mozárabe, plateresco, herreriano, churrigueresco, gótico isabelino
(período del Renacimiento italiano): Trecento, Quattrocento, Cinquecento
movimiento pictórico: impresionismo, posimpresionismo=postimpresionismo, realismo, cubismo, expresionismo, surrealismo, fauvismo, arte pop=pop art, minimalismo, arte conceptual, muralismo, hiperrealismo
técnica pictórica: óleo, fresco, acuarela, temple=témpera, acrílico, pastel, gouache=aguada, collage, encáustica
grabado: xilografía, aguafuerte, litografía, serigrafía, aguatinta
género pictórico: retrato, paisaje, bodegón=naturaleza muerta, desnudo, pintura histórica, pintura religiosa
(recurso pictórico): perspectiva, claroscuro, sfumato=esfumado, escorzo, veladura, trampantojo
(elemento visual): punto, línea, color, textura, forma, luz, volumen
color: rojo, azul, amarillo, verde, naranja, violeta, blanco, negro, cian, magenta
(cualidad del color): tono=matiz, saturación, luminosidad=brillo
(obra pictórica): La Gioconda=Mona Lisa, Las meninas=Las Meninas, Guernica, La última cena, La noche estrellada, El grito, El nacimiento de Venus, El jardín de las delicias, Las señoritas de Aviñón, La escuela de Atenas
escultura: relieve, busto, estatua ecuestre, estatua sedente, estatua yacente
(material escultórico): mármol, bronce, madera, arcilla=barro, marfil, alabastro
museo: Museo del Prado=Prado, Louvre=Museo del Louvre, Museo Británico, Uffizi, Hermitage, MoMA, Museo Reina Sofía
orden arquitectónico: dórico=orden dórico, jónico=orden jónico, corintio=orden corintio, toscano=orden toscano, orden compuesto
(parte de un orden clásico): basa, fuste, capitel, arquitrabe, friso, cornisa, frontón
arco: arco de medio punto, arco apuntado=arco ojival, arco de herradura, arco lobulado, arco conopial, arco carpanel
bóveda: bóveda de cañón, bóveda de arista, bóveda de crucería, cúpula
(elemento arquitectónico): arco, bóveda, columna, contrafuerte, arbotante, dintel, pináculo, rosetón, vidriera=vitral
(parte de una iglesia): nave, ábside, transepto, girola=deambulatorio, coro, claustro, campanario, cripta, nártex
(parte de una mezquita): minarete=alminar, mihrab, quibla, mimbar, patio, macsura
(construcción romana): anfiteatro, circo, termas, basílica, acueducto, foro, arco de triunfo, calzada, teatro
edificio: catedral, palacio, castillo, monasterio, pirámide, zigurat, rascacielos, mausoleo
monumento: Partenón, Coliseo, Panteón, Santa Sofía, Alhambra, El Escorial, Sagrada Familia, Notre Dame, Taj Mahal, torre Eiffel, basílica de San Pedro
(elemento de la música): ritmo, melodía, armonía, timbre, textura, dinámica, tempo
figura musical: redonda, blanca, negra, corchea, semicorchea, fusa, semifusa
alteración musical: sostenido, bemol, becuadro
(indicación de tempo): adagio, andante, moderato, allegro, presto
textura musical: monodia=monofonía, polifonía, homofonía, heterofonía
voz: soprano, mezzosoprano, contralto, tenor, barítono, bajo
instrumento musical: instrumento de cuerda=cordófono, instrumento de viento=aerófono, instrumento de percusión, instrumento electrónico=electrófono
instrumento de cuerda: violín, viola, violonchelo=chelo, contrabajo, guitarra, arpa, laúd, piano, clavecín=clavicémbalo, charango
instrumento de viento: flauta, oboe, clarinete, fagot, saxofón, trompeta, trompa, trombón, tuba, quena, órgano
instrumento de percusión: timbal, tambor, xilófono, platillos, bombo, castañuelas, marimba
forma musical: sinfonía, sonata, concierto, ópera, fuga, suite, cantata, oratorio, motete, zarzuela, poema sinfónico
(parte de una ópera): obertura, aria, recitativo, coro, interludio
género musical: jazz, rock, blues, pop, flamenco, tango, salsa, cumbia, bolero, samba, reggae, hip hop, reguetón, música clásica
género cinematográfico: comedia, drama, wéstern=western, terror, ciencia ficción, documental, musical, cine negro
plano cinematográfico: plano general, plano americano, plano medio, primer plano, plano detalle
(oficio del cine): director, guionista, productor, actor, montador
artista: pintor, escultor, arquitecto, músico, poeta, dramaturgo, novelista, cineasta
(etapa del Siglo de Oro y siguientes): Prerrenacimiento, Siglo de Oro, Ilustración, Edad de Plata, posguerra
(corriente de la poesía española de posguerra): poesía arraigada, poesía desarraigada, poesía social, postismo, poesía de la experiencia
(corriente de la narrativa del siglo XX): tremendismo, realismo social, novela experimental, novela existencial, criollismo, novela de la Revolución
(poesía religiosa): mística, ascética
(corriente teatral): teatro del absurdo, teatro épico, teatro de la crueldad, comedia del arte=commedia dell'arte, teatro isabelino, comedia nueva
(unidad dramática): unidad de acción, unidad de tiempo, unidad de lugar
(personaje tipo del teatro): galán, dama, gracioso, criado, villano
(elemento de la puesta en escena): escenografía=decorado, vestuario, iluminación, maquillaje, utilería=atrezo, sonido
(tema literario): amor, muerte, honor=honra, paso del tiempo, naturaleza, soledad, destino, libertad
(elemento del poema): verso, estrofa, rima, ritmo, hablante lírico=yo poético
(verso según su medida): verso de arte menor, verso de arte mayor
pie métrico: yambo, troqueo, dáctilo, anapesto, espondeo, anfíbraco
(forma de la tradición oral): refrán, adivinanza, trabalenguas, copla, corrido, nana=canción de cuna
(personaje de la literatura española): Sancho Panza, Dulcinea, Celestina, Calisto, Melibea, Segismundo, don Juan, Lázaro, Max Estrella
(poema épico): Poema de Gilgamesh=Epopeya de Gilgamesh, Ilíada, Odisea, Eneida, Mahabharata, Ramayana, Beowulf, Cantar de Roldán=Chanson de Roland, Cantar de los nibelungos, Os Lusíadas
(obra de Shakespeare): Hamlet, Macbeth, Otelo, El rey Lear, Romeo y Julieta, La tempestad, El mercader de Venecia, El sueño de una noche de verano
(tragedia griega): Edipo rey, Antígona, Medea, Electra, Orestíada, Las bacantes, Prometeo encadenado
(obra de García Lorca): Romancero gitano, Poeta en Nueva York, Bodas de sangre, Yerma, La casa de Bernarda Alba, Mariana Pineda
(obra de García Márquez): Cien años de soledad, El coronel no tiene quien le escriba, Crónica de una muerte anunciada, El amor en los tiempos del cólera, El otoño del patriarca, La hojarasca
premio: Premio Nobel=Nobel, Premio Cervantes, Premio Princesa de Asturias=Premio Príncipe de Asturias, Premio Planeta, Premio Pulitzer, Óscar, Premio Goya, Premio Pritzker
(parte del discurso retórico): exordio, narración, argumentación, peroración
(parte de un texto argumentativo): tesis, argumento, contraargumento, conclusión
(género oral): debate, conferencia, mesa redonda, entrevista, discurso, coloquio, asamblea
(destreza lingüística): lectura, escritura, escucha, habla
(dicotomía lingüística): lengua, habla, norma
(perspectiva temporal en lingüística): sincronía, diacronía
(escuela lingüística): estructuralismo, generativismo=gramática generativa, funcionalismo, lingüística cognitiva, comparatismo
(máxima conversacional): máxima de cantidad, máxima de calidad, máxima de relación=máxima de relevancia, máxima de modo
(mecanismo de cohesión): anáfora, catáfora, elipsis, deixis, conector, sustitución léxica
(sonido del habla): vocal, consonante, semivocal
(consonante según su modo): oclusiva, fricativa, africada, nasal, lateral, vibrante
(consonante según su punto): bilabial, labiodental, interdental, alveolar, palatal, velar
(cambio fonético): asimilación, disimilación, metátesis, aféresis, síncopa, apócope, epéntesis, diptongación, palatalización
(capa de contacto lingüístico): sustrato, superestrato, adstrato
(fenómeno de contacto de lenguas): bilingüismo, diglosia, pidgin, lengua criolla, alternancia de código
(palabra según su origen): palabra patrimonial, cultismo, préstamo, neologismo, arcaísmo
registro: registro formal=registro culto, registro coloquial=registro informal, registro vulgar
(variación lingüística): variación diatópica, variación diastrática, variación diafásica, variación diacrónica
(dialecto del español): andaluz, canario, extremeño, murciano, rioplatense, español caribeño, español andino, judeoespañol=ladino
sustantivo: sustantivo común, sustantivo propio
(sustantivo según su referente): sustantivo concreto, sustantivo abstracto
(género gramatical): masculino, femenino, neutro
(número gramatical): singular, plural, dual
(persona gramatical): primera persona, segunda persona, tercera persona
(grado del adjetivo): grado positivo, grado comparativo, grado superlativo
(sufijo apreciativo): diminutivo, aumentativo, despectivo
pronombre: pronombre personal, pronombre demostrativo, pronombre posesivo, pronombre relativo, pronombre interrogativo, pronombre indefinido
verbo: verbo transitivo, verbo intransitivo, verbo copulativo, verbo auxiliar, verbo impersonal
(voz verbal): voz activa, voz pasiva, voz media
(parte de la oración): sujeto, predicado
oración subordinada: subordinada sustantiva, subordinada adjetiva=subordinada de relativo, subordinada adverbial
oración coordinada: coordinada copulativa, coordinada disyuntiva, coordinada adversativa, coordinada distributiva, coordinada explicativa
alfabeto: alfabeto latino, alfabeto griego, alfabeto cirílico, alfabeto árabe, alfabeto hebreo, braille
(arte de la Antigüedad y la Edad Media): arte rupestre, arte egipcio, arte mesopotámico, arte griego, arte romano, arte paleocristiano, arte bizantino, arte islámico, arte prerrománico
(escuela pictórica): escuela flamenca, escuela veneciana, escuela florentina, escuela holandesa, escuela sevillana, escuela cuzqueña, escuela quiteña
(soporte pictórico): lienzo=tela, tabla, muro, papel
(arte decorativa): mosaico, vidriera, tapiz, orfebrería, cerámica, miniatura, esmalte, azulejo
(técnica escultórica): talla, modelado, fundición, vaciado, ensamblaje
relieve: altorrelieve, bajorrelieve, mediorrelieve, huecorrelieve
(escultura célebre): David, Piedad, Venus de Milo, Discóbolo, Doríforo, Laocoonte, Victoria de Samotracia, El pensador, Dama de Elche, Moisés
(obra de Goya o Velázquez): Las meninas, La rendición de Breda=Las lanzas, Las hilanderas, La fragua de Vulcano, La maja desnuda, La familia de Carlos IV, Los caprichos, Los desastres de la guerra, Pinturas negras
(tema iconográfico): Anunciación, Natividad, Crucifixión, Pantocrátor, Juicio Final, Inmaculada, Descendimiento
(planta de un edificio): planta basilical, planta de cruz latina, planta de cruz griega, planta circular
(parte de una portada): tímpano, arquivolta, jamba, parteluz, dintel
(corriente arquitectónica moderna): racionalismo=Movimiento Moderno, organicismo, brutalismo, deconstructivismo, eclecticismo, historicismo, high-tech
(arte contemporáneo de acción o espacio): performance, instalación, videoarte, land art, grafiti, ready-made
nota musical: do, re, mi, fa, sol, la, si
clave musical: clave de sol, clave de fa, clave de do
intervalo musical: unísono, segunda, tercera, cuarta, quinta, sexta, séptima, octava
escala musical: escala mayor, escala menor, escala cromática, escala pentatónica
(grado de la escala): tónica, supertónica, mediante, subdominante, dominante, sensible
compás: compás binario, compás ternario, compás cuaternario
(parte de la forma sonata): exposición, desarrollo, reexposición, coda
(agrupación musical): orquesta, coro, banda, cuarteto, trío, dúo
ópera: La traviata, Aida, Carmen, La flauta mágica, Don Giovanni, El barbero de Sevilla, La bohème, Tristán e Isolda, Rigoletto
danza=baile: ballet, vals, tango, minueto=minué, jota, sardana, cueca, marinera, joropo, merengue, chacarera
(ángulo o movimiento de cámara): picado, contrapicado, travelling, panorámica, zoom
(fase de una película): preproducción, rodaje, posproducción=postproducción, distribución, exhibición
(movimiento cinematográfico): neorrealismo, nouvelle vague, expresionismo alemán, Dogma 95, cinema novo
(disciplina artística): pintura, escultura, arquitectura, música, literatura, danza, teatro, cine, fotografía, grabado, cómic=historieta
artista: pintor, escultor, arquitecto, músico, escritor, bailarín, actor, fotógrafo, cineasta, grabador
escritor: poeta, novelista, dramaturgo, ensayista, cronista
músico: compositor, cantante, pianista, violinista, director de orquesta
(forma escrita): novela, poema, cuento=relato corto, fábula, ensayo, obra de teatro, carta, discurso, biografía, artículo, refrán, anécdota
(obra plástica): cuadro, estatua, fresco, mosaico, vidriera, tapiz, grabado, dibujo, relieve, retablo
(corriente de las artes y las letras): humanismo, barroco, neoclasicismo, romanticismo, realismo, naturalismo, modernismo, simbolismo, impresionismo, expresionismo, cubismo, surrealismo, futurismo
(componente de un relato): trama=argumento, personaje, narrador, ambiente, diálogo, tema, estilo, desenlace
(aspecto de una lengua): vocabulario=léxico, sintaxis, ortografía, pronunciación, conjugación, puntuación, etimología
lengua=idioma: español=castellano=lengua española, inglés, francés, alemán, italiano, latín, griego, árabe, ruso, chino, portugués, hebreo, japonés, sánscrito, hindi, persa, turco, mongol, catalán, quechua, náhuatl
(forma abreviada): abreviatura, acrónimo=sigla, símbolo, acortamiento
palabra=vocablo: neologismo, arcaísmo, tecnicismo, coloquialismo
(parte de un monumento): fachada, columna, pilar, bóveda, cúpula, torre, portada, nave, capilla, frontón, escalera, cripta, claustro
instrumento musical: piano, violín, guitarra, flauta, trompeta, órgano, arpa, violonchelo, clarinete, tambor, saxofón, corneta
(monumento de Roma): Capilla Sixtina, basílica de San Pedro, Coliseo, Panteón, Foro Romano, Fontana di Trevi
(lugar de cultura): museo, biblioteca, archivo, teatro, galería, conservatorio, cine, observatorio
color: rojo, azul, verde, amarillo, negro, blanco, gris, naranja, violeta=púrpura=morado, marrón=pardo, rosa
(operación con un texto): redacción, traducción, edición, impresión, adaptación, lectura, censura
(signo de identidad): emblema=escudo, lema, himno, sello, bandera
(elemento musical): melodía, armonía, ritmo, timbre, tempo, dinámica, tonalidad, contrapunto
(obra musical): sinfonía, sonata, concierto, ópera, cantata, misa, cuarteto, fuga, canción, ballet, zarzuela
(aspecto de un cuadro): composición, color, luz, perspectiva, dibujo, pincelada, formato, encuadre
(materia de una obra): mármol, bronce, madera, lienzo, marfil, terracota, yeso, oro, vidrio, papel
(persona del mundo del arte): mecenas, marchante, crítico, conservador, modelo, aprendiz, restaurador
(historia de un monumento): construcción, ampliación, incendio, demolición, restauración, inauguración, saqueo
(cualidad de un estilo): claridad, concisión, elegancia, originalidad, sobriedad, lirismo, humor
(elemento de una película): guion, montaje, banda sonora, encuadre, iluminación, decorado, efectos especiales, vestuario
(obra de consulta): diccionario, enciclopedia, gramática, atlas, antología, manual, catálogo
(fenómeno lingüístico): préstamo, derivación, composición, elisión, concordancia, asimilación, cambio semántico
`;
