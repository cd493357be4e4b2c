import type { SubjectTaxonomy } from '../Taxonomy';

export const PHILOSOPHY: SubjectTaxonomy = `
(rama de la filosofía): metafísica, ética=filosofía moral, lógica, estética, epistemología=teoría del conocimiento=gnoseología, filosofía política, antropología filosófica, filosofía del lenguaje, filosofía de la mente
metafísica: ontología, teología natural=teodicea, cosmología
(forma de saber): filosofía, ciencia, mito, religión, arte, sentido común, técnica
(período de la filosofía): filosofía antigua, filosofía medieval, filosofía renacentista, filosofía moderna, filosofía contemporánea
(escuela filosófica antigua): platonismo, aristotelismo, estoicismo, epicureísmo, escepticismo, cinismo, pitagorismo, neoplatonismo, sofística, atomismo
(grupo de filósofos antiguos): sofistas, pitagóricos, estoicos, epicúreos, cínicos, escépticos, atomistas, milesios, eleatas, peripatéticos
(centro de enseñanza filosófica): Academia, Liceo, Jardín, Stoa
(elemento de la filosofía antigua): agua, aire, fuego, tierra, éter, ápeiron
(concepto griego): arjé=arché, logos, physis, nomos, areté, eudaimonía, ataraxia, nous, hybris
(grado de conocimiento griego): doxa, episteme, techné, phrónesis, noesis, dianoia
(momento del método socrático): ironía, mayéutica, definición
(mundo platónico): mundo sensible, mundo inteligible=mundo de las ideas
(parte del alma platónica): alma racional, alma irascible, alma concupiscible
(alma aristotélica): alma vegetativa, alma sensitiva, alma racional
(clase del Estado platónico): gobernante, guardián, productor
(causa aristotélica): causa material, causa formal, causa eficiente, causa final
(concepto metafísico): sustancia=substancia, accidente, materia, forma, acto, potencia, esencia, existencia
(categoría aristotélica): sustancia, cantidad, cualidad, relación, lugar, tiempo, acción, pasión
virtud: prudencia, justicia, fortaleza=valentía, templanza=moderación, sabiduría, generosidad, humildad
virtud teologal: fe, esperanza, caridad
(virtud aristotélica): virtud ética, virtud dianoética=virtud intelectual
(corriente medieval): patrística, tomismo, agustinismo, averroísmo, nominalismo, escotismo
(postura sobre los universales): realismo, nominalismo, conceptualismo
(ley según Tomás de Aquino): ley eterna, ley natural, ley positiva=ley humana, ley divina
(argumento sobre Dios): argumento ontológico, argumento cosmológico, argumento teleológico, argumento moral
(teoría del conocimiento): racionalismo, empirismo, criticismo, escepticismo, dogmatismo, relativismo, perspectivismo
(postura metafísica): materialismo, idealismo, realismo, espiritualismo, solipsismo
(postura sobre el número de sustancias): monismo, dualismo, pluralismo
(postura sobre la libertad): determinismo, indeterminismo, compatibilismo, fatalismo
(concepción de la naturaleza): mecanicismo, organicismo, finalismo=teleología, vitalismo
(facultad humana): razón, entendimiento, sensibilidad, voluntad, imaginación, memoria
(fuente del conocimiento): razón, experiencia, intuición, fe, autoridad, revelación
(grado de asentimiento): certeza, duda, opinión, creencia, ignorancia
(regla del método cartesiano): evidencia, análisis, síntesis, enumeración
(sustancia cartesiana): res cogitans=sustancia pensante, res extensa=sustancia extensa, res infinita=sustancia infinita
(idea cartesiana): idea innata, idea adventicia, idea facticia
(cualidad según Locke): cualidad primaria, cualidad secundaria
(percepción según Hume): impresión, idea
juicio: juicio analítico, juicio sintético
imperativo: imperativo categórico, imperativo hipotético
(objeto según Kant): fenómeno, noúmeno=cosa en sí
(uso de la razón): razón teórica, razón práctica, razón instrumental, razón vital
(momento dialéctico): tesis, antítesis, síntesis
(concepto de Nietzsche): superhombre, voluntad de poder, eterno retorno, nihilismo, muerte de Dios, transvaloración
(moral según Nietzsche): moral de señores, moral de esclavos
corriente filosófica: existencialismo, fenomenología, positivismo, marxismo, pragmatismo, estructuralismo, hermenéutica, filosofía analítica, vitalismo, idealismo alemán, historicismo, personalismo, posestructuralismo=postestructuralismo
(círculo filosófico): Círculo de Viena, Escuela de Fráncfort=Escuela de Frankfurt, Escuela de Salamanca, Escuela de Madrid, Escuela de Mileto
teoría ética: utilitarismo, deontología=ética del deber, ética de la virtud, hedonismo, emotivismo, intelectualismo moral, contractualismo, ética del discurso=ética dialógica
(parte de la ética): metaética, ética normativa, ética aplicada
(concepto moral): deber, virtud, felicidad, libertad, responsabilidad, dignidad, conciencia, placer
(origen de la norma moral): autonomía, heteronomía
justicia: justicia distributiva, justicia conmutativa, justicia retributiva, justicia restaurativa
(concepto del contractualismo): estado de naturaleza, contrato social=pacto social, voluntad general, velo de la ignorancia, sociedad civil
(ideal filosófico): verdad, bien, belleza, justicia
(teoría de la verdad): correspondencia=adecuación, coherencia, consenso, utilidad
razonamiento=inferencia: deducción=razonamiento deductivo, inducción=razonamiento inductivo, abducción, analogía
(forma del pensamiento): concepto, juicio, razonamiento
(parte de un silogismo): premisa mayor, premisa menor, conclusión, término medio
(principio lógico): principio de identidad, principio de no contradicción, principio del tercero excluido, principio de razón suficiente
conectiva lógica: negación, conjunción, disyunción, condicional=implicación, bicondicional
(fórmula según su verdad): tautología, contradicción, contingencia
regla de inferencia: modus ponens, modus tollens, silogismo hipotético, silogismo disyuntivo, reducción al absurdo
falacia: ad hominem, ad populum, ad verecundiam, ad baculum, ad ignorantiam, petición de principio, hombre de paja, falso dilema, generalización apresurada
(filosofía de la ciencia): inductivismo, falsacionismo, verificacionismo, instrumentalismo, convencionalismo, realismo científico
(fase de la ciencia según Kuhn): preciencia, ciencia normal, crisis, revolución científica
ciencia: ciencia formal, ciencia natural, ciencia social
(construcción científica): hipótesis, ley, teoría, modelo, paradigma
diálogo platónico: La República=República, Fedón, El banquete=Banquete, Apología de Sócrates, Menón, Timeo, Fedro, Gorgias, Teeteto
obra filosófica: Ética a Nicómaco=Ética nicomáquea, Discurso del método, Meditaciones metafísicas, Crítica de la razón pura, Crítica de la razón práctica, Fenomenología del espíritu, Así habló Zaratustra, Ser y tiempo, El ser y la nada, Suma teológica=Summa Theologiae, La ciudad de Dios, Tractatus, Tratado de la naturaleza humana, La rebelión de las masas, Novum organum
religión: cristianismo, islam=Islam, judaísmo, hinduismo, budismo, taoísmo, confucianismo, sintoísmo, sijismo, zoroastrismo=mazdeísmo, jainismo
cristianismo: catolicismo, protestantismo, Iglesia ortodoxa=cristianismo ortodoxo
protestantismo: luteranismo, calvinismo, anglicanismo, anabaptismo, metodismo, pentecostalismo
islam: sunismo=sunnismo, chiismo=chiísmo, jariyismo
budismo: theravada, mahayana, vajrayana
(creyente): cristiano, musulmán, judío, budista, hindú, pagano
cristiano: católico, protestante, ortodoxo
(postura sobre la divinidad): monoteísmo, politeísmo, panteísmo, ateísmo, agnosticismo, deísmo
herejía: arrianismo, nestorianismo, monofisismo, gnosticismo, catarismo, pelagianismo, donatismo
texto sagrado=libro sagrado: Biblia, Corán, Torá, Talmud, Vedas, Avesta, Bhagavad-gita, Popol Vuh
(parte de la Biblia): Antiguo Testamento, Nuevo Testamento
(libro de la Biblia): Génesis, Éxodo, Levítico, Deuteronomio, Salmos, Apocalipsis, Hechos de los Apóstoles, Eclesiastés
(lugar de culto): iglesia, mezquita, sinagoga, pagoda, monasterio, ermita
(ministro religioso): sacerdote, rabino, imán, pastor, lama, chamán
(jerarquía católica): papa=sumo pontífice, cardenal, arzobispo, obispo, presbítero, diácono, abad
sacramento: bautismo, confirmación, eucaristía=comunión, penitencia=confesión, matrimonio, orden sacerdotal, unción de los enfermos
(práctica religiosa): oración, ayuno, limosna, peregrinación, profesión de fe, sacrificio, meditación
(fiesta religiosa): Navidad, Pascua, Pentecostés, Cuaresma, Ramadán, Yom Kipur, Janucá
(concepto de las religiones de la India): karma, dharma, samsara, nirvana, moksha, atman
(destino tras la muerte): cielo=paraíso, infierno, purgatorio, limbo, reencarnación
pecado capital: soberbia, avaricia, lujuria, ira, gula, envidia, pereza
dios griego: Zeus, Hera, Poseidón, Atenea, Apolo, Artemisa, Afrodita, Ares, Hermes, Hefesto, Deméter, Dioniso=Dionisio, Hades, Crono=Cronos
dios romano: Júpiter, Juno, Neptuno, Minerva, Marte, Venus, Mercurio, Diana, Vulcano, Baco, Ceres
dios egipcio: Ra, Amón, Osiris, Isis, Horus, Anubis, Seth, Atón, Thot
dios prehispánico: Quetzalcóatl, Huitzilopochtli, Tláloc, Tezcatlipoca, Inti, Viracocha, Pachamama, Chaac
dios hindú: Brahma, Visnú=Vishnu, Shiva=Siva, Ganesha, Indra
(etapa de la filosofía griega): período presocrático=período cosmológico, período antropológico=período socrático, período sistemático, período helenístico
(parte de la filosofía helenística): lógica, física, ética
(hipóstasis de Plotino): Uno, Inteligencia, Alma del mundo
(relato platónico): mito de la caverna=alegoría de la caverna, mito del carro alado, símil de la línea, mito de Er, anillo de Giges
(concepto platónico): reminiscencia=anamnesis, participación, demiurgo, dialéctica, idea del Bien, imitación=mímesis
(régimen según Platón): aristocracia, timocracia, oligarquía, democracia, tiranía
(concepto aristotélico): hilemorfismo, motor inmóvil=primer motor, entelequia, término medio, silogismo, catarsis
(actividad según Aristóteles): teoría=theoría, praxis, poiesis
(medio de persuasión): ethos, pathos, logos
(ideal helenístico): ataraxia, apatheia, autarquía, epojé, aponía
(arte liberal): gramática, retórica, dialéctica, aritmética, geometría, astronomía, música
(grupo de artes liberales): trivium, quadrivium
(polo del debate medieval): fe, razón
(atributo divino): omnipotencia, omnisciencia, omnipresencia, eternidad, inmutabilidad, bondad
(constituyente del ser humano): cuerpo, alma, mente, espíritu
(modalidad): necesidad, posibilidad, contingencia, imposibilidad
(relación con el mundo): inmanencia, trascendencia
(polo del conocimiento): sujeto, objeto
conocimiento: conocimiento a priori, conocimiento a posteriori
(ídolo de Bacon): ídolos de la tribu, ídolos de la caverna, ídolos del foro, ídolos del teatro
(concepto racionalista): duda metódica, cogito, genio maligno, mónada, armonía preestablecida, conatus, innatismo
(ley de asociación de ideas): semejanza, contigüidad, causalidad
(forma de la sensibilidad): espacio, tiempo
(parte de la Crítica de la razón pura): estética trascendental, analítica trascendental, dialéctica trascendental
(idea de la razón): alma, mundo, Dios
(espíritu según Hegel): espíritu subjetivo, espíritu objetivo, espíritu absoluto
idealismo: idealismo trascendental, idealismo absoluto, idealismo subjetivo, idealismo objetivo
materialismo: materialismo histórico, materialismo dialéctico, materialismo mecanicista, materialismo eliminativo
alienación: alienación económica, alienación religiosa, alienación política, alienación social
(transformación del espíritu): camello, león, niño
(estadio de Kierkegaard): estadio estético, estadio ético, estadio religioso
(concepto existencialista): angustia, absurdo, mala fe, autenticidad, facticidad, Dasein, náusea
(concepto fenomenológico): intencionalidad, epojé, reducción eidética, noema, intersubjetividad
(concepto de Ortega): raciovitalismo, perspectivismo, circunstancia, razón histórica, hombre-masa
(actividad según Arendt): labor, trabajo, acción
(concepto de libertad): libertad positiva, libertad negativa
acto de habla: acto locutivo, acto ilocutivo, acto perlocutivo
(teoría de la mente): dualismo, fisicalismo, funcionalismo, emergentismo, epifenomenalismo, panpsiquismo
lógica: lógica proposicional=lógica de enunciados, lógica de predicados=lógica de primer orden, lógica modal, lógica difusa, lógica silogística
(propiedad de un sistema formal): consistencia, completitud, decidibilidad, corrección
cuantificador: cuantificador universal, cuantificador existencial
(categoría estética): lo bello, lo sublime, lo feo, lo trágico, lo cómico, lo grotesco
(centro de la consideración moral): teocentrismo, antropocentrismo, biocentrismo, ecocentrismo
(escuela de pensamiento chino): confucianismo, taoísmo, legalismo, moísmo
(persona de la Trinidad): Padre, Hijo, Espíritu Santo
evangelio: Evangelio de Mateo, Evangelio de Marcos, Evangelio de Lucas, Evangelio de Juan
(grupo judío antiguo): fariseos, saduceos, esenios, zelotes, samaritanos
(doctrina cristiana): encarnación, resurrección, redención, predestinación, pecado original, transubstanciación, gracia
(figura religiosa): profeta, apóstol, mártir, santo, ángel, patriarca, mesías
(concepto islámico): hégira, yihad, umma, sharía, sunna, zakat, hach=hajj
(ciudad santa): Jerusalén, La Meca, Medina, Roma, Benarés=Varanasi, Belén, Lhasa
(disciplina esotérica): astrología, alquimia, cábala, magia, espiritismo
(héroe mitológico): Heracles=Hércules, Aquiles, Odiseo=Ulises, Teseo, Perseo, Jasón, Eneas, Prometeo, Orfeo
(criatura mitológica): centauro, minotauro, sirena, cíclope, esfinge, dragón, quimera, ninfa
dios nórdico: Odín, Thor, Loki, Freya, Balder
dios mesopotámico: Marduk, Ishtar=Inanna, Enlil, Enki, Anu, Shamash
(obra de Aristóteles): Metafísica, Física, Política, Poética, Retórica, Órganon, Ética a Nicómaco, Acerca del alma
(obra de Kant): Crítica de la razón pura, Crítica de la razón práctica, Crítica del juicio, Fundamentación de la metafísica de las costumbres, La paz perpetua
(obra de Nietzsche): Así habló Zaratustra, El nacimiento de la tragedia, La genealogía de la moral, Más allá del bien y del mal, La gaya ciencia, El Anticristo, Ecce homo
(obra de la Ilustración): Enciclopedia, Cándido, Emilio, Cartas persas, El contrato social, El espíritu de las leyes, Ensayo sobre el entendimiento humano
(obra científica clásica): El origen de las especies, Principia=Principia Mathematica, Elementos, Almagesto, De revolutionibus, La estructura de las revoluciones científicas
(corriente del pensamiento hispano): krausismo, regeneracionismo, erasmismo, filosofía de la liberación, teología de la liberación, arielismo
(proposición categórica): universal afirmativa, universal negativa, particular afirmativa, particular negativa
(condición lógica): condición necesaria, condición suficiente
(experimento mental): habitación china, cerebro en una cubeta, dilema del tranvía, barco de Teseo, test de Turing, asno de Buridán
(origen de la actitud filosófica): asombro=admiración, duda, situación límite, curiosidad
(rito judío): circuncisión, bar mitzvá, sabbat=shabat, Pésaj
(bien religioso del budismo): Buda, dharma, sangha
(hora canónica): maitines, laudes, prima, tercia, sexta, nona, vísperas, completas
(forma de vida religiosa): monacato, eremitismo, sacerdocio, laicado
(noción filosófica): libertad, verdad, justicia, felicidad, deber, conciencia, razón, naturaleza, tiempo, lenguaje, trabajo, deseo, muerte, belleza
(doctrina filosófica): racionalismo, empirismo, idealismo, materialismo, escepticismo, estoicismo, epicureísmo, existencialismo, positivismo, utilitarismo, pragmatismo, nihilismo, fenomenología, esencialismo, humanismo
(vía de conocimiento): razón, experiencia, intuición, revelación, tradición, testimonio, memoria, imaginación
(forma de pensamiento): ciencia, filosofía, religión, arte, mito, magia, ideología, sentido común
virtud: valentía, prudencia, templanza, justicia, caridad, humildad, generosidad, honestidad, paciencia, lealtad, compasión
vicio: soberbia, avaricia, envidia, pereza, crueldad, cobardía, hipocresía, egoísmo, gula
(elemento de un razonamiento): premisa, conclusión, definición, objeción, ejemplo, refutación, distinción
(operación intelectual): análisis, síntesis, deducción, inducción, abstracción, comparación, interpretación, clasificación, verificación, predicción
(principio del curso de las cosas): azar, necesidad, destino, providencia, libre albedrío, finalidad
(acto religioso): oración, sacrificio, ayuno, peregrinación, limosna, meditación, confesión, bautismo, sermón=predicación, procesión
(ser sobrenatural): dios=deidad=divinidad, ángel, demonio, fantasma, ninfa, gigante, dragón
(personaje religioso): profeta, apóstol, sacerdote, monje, obispo, mártir, ermitaño, peregrino, teólogo, hereje
(noción religiosa): pecado, gracia, salvación, fe, resurrección, creación, encarnación, milagro, profecía, juicio final, Reino de los Cielos=Reino de Dios, infalibilidad
deidad: Yahveh=Jehová=Yahvé, Ahura Mazda, Brahma=Brahmā, Visnú, Shiva, Zeus, Ra, Odín, Marduk, Quetzalcóatl
Iglesia cristiana: Iglesia católica, Iglesia ortodoxa, Iglesia copta, Iglesia anglicana, Iglesia luterana, Iglesia armenia
texto sagrado: Biblia=Sagradas Escrituras, Corán, Vedas, Avesta, Talmud, Canon Pali
Biblia: Tanaj=Biblia hebrea, Nuevo Testamento
(postura ante la doctrina): ortodoxia, herejía, apostasía, cisma, misticismo
(persona según su fe): creyente, ateo, agnóstico
(pensador o creador): filósofo, poeta, teólogo, historiador, jurista, matemático, médico, pintor, músico, naturalista
(saber antiguo): filosofía natural, historia natural, alquimia, astrología, teología, retórica
(categoría metafísica): sustancia, esencia, existencia, causa, materia, forma, espacio, tiempo, movimiento, relación
(pasión): amor, odio, deseo, alegría, tristeza, temor, admiración, piedad, ira, esperanza
(ideal ético): felicidad, placer, virtud, sabiduría, autonomía, dignidad, autenticidad, santidad
(objeto de la metafísica): Dios, alma, mundo, ser, infinito, nada
(concepto de filosofía política): contrato social, estado de naturaleza, voluntad general, soberanía, derecho natural, propiedad, lucha de clases, bien común
(obstáculo para la verdad): prejuicio, ilusión, ignorancia, mentira, superstición, dogmatismo, falacia
(escrito filosófico): diálogo, tratado, ensayo, aforismo, carta, comentario, compendio
(episodio bíblico): Creación, Diluvio, Éxodo, Anunciación, Natividad, Última Cena, Crucifixión, Resurrección, Ascensión, Pentecostés
(herramienta del pensamiento científico): experimento mental, modelo matemático, observación, medición, simulación, analogía
proposición=enunciado: premisa, conclusión
`;
