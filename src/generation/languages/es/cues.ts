import type { Cues } from '../types';
import { NUMBER_CUES } from './numberCues';

export const CUES: Cues = {
  namingBefore: `llama, llaman, llamado, llamada, llamados, llamadas, llamó,
    llamamos, denomina, denominan, denominado, denominada, denominados,
    denominadas, denominó, denominamos, conoce como, conocen como,
    conocido como, conocida como, conocidos como, conocidas como, el nombre de,
    se habla de, entiende por, clasifican como, denominarse, llamaba,
    conocía como, bautizó como, designa como`,
  namingAfter: '',
  conceptLeads: `el concepto de, la noción de, el término, la palabra,
    un ejemplo de`,
  paraphraseLinks: 'es decir, esto es, o sea',
  attributions: `según, dice, dijo, afirma, escribe, señala, señaló, declara,
    sostiene, considera, consideró, opina`,
  splitNaming: new Map([
    ['define', ['como']],
    ['definió', ['como']],
    ['definimos', ['como']],
    ['definir', ['como']],
  ]),
  definingVerbs: `se define como, se definen como, se refiere a, consiste en,
    consisten en, designa, describe, significa, establece que, afirma que,
    se produce cuando, ocurre cuando, se da cuando, mide, se encarga de,
    hace referencia a, se caracteriza por, se caracterizan por, sirve para,
    indica, representa, estudia, se produce si, tiene lugar cuando,
    se refieren a, está formado por, está formada por, se compone de,
    se producen cuando, se origina cuando, sostiene que, postula que`,
  explanations: `porque, causa, causan, causado, causada, debido, responsable,
    permite, permiten, impide, produce, producen, convierte, transforma,
    requiere, mediante, gracias a, a través, a partir, por el cual, por la cual,
    función, finalidad, regula, controla, determina, provoca, protege,
    transporta, almacena, proporciona, proceso, capacidad, tendencia`,
  universals: `todos, todas, todo, toda, cada, cualquier, ningún, ninguna, solo,
    sólo, siempre, nunca, debe, igual, proporcional, constante`,
  vagueWords: `muchos, muchas, algunos, algunas, varios, varias, diversos,
    diversas, numerosos, numerosas, diferentes, distintos, distintas, ciertos,
    ciertas, variedad, otros, otras, múltiples, papel, rol, relacionado,
    relacionada, relacionados, relacionadas, asociado, asociada, vinculado,
    vinculada, conexión, conexiones, influencia, influye, influyó, impacto,
    afecta, aspecto, aspectos, similar, similares, difiere, varía, varían,
    debate, interés, tema, temas, aplicación, aplicaciones, contribución,
    contribuciones, hoy, actualmente, actualidad, reciente, recientes,
    recientemente, cada vez, todavía, aún, moderno, moderna, historia, décadas,
    siglos, ahora, ya no, ejemplo, ejemplos, ilustrar, ilustra, considerar,
    considere, supongamos, suponga, muestra, muestran, calcular, caso, presenta,
    veremos`,
  meansLeads: `por mediante`,
  settingLeads: `en para`,
  actionSuffixes: `ción miento`,
  clauseLinks: 'y, pero, mientras que',
  remarkLinks: `aunque, si bien, pero, por lo que, por lo cual, de modo que,
    de manera que, de forma que, así que, de ahí que, y por tanto,
    y por lo tanto, y por eso, como se muestra, como se ve, como veremos,
    como vimos`,
  elaborationLinks: `ya que, pues, puesto que, porque, dado que, debido a,
    lo que, lo cual, así como, por ejemplo, tales como, incluyendo,
    especialmente, sobre todo, es decir, siendo, dando, permitiendo,
    produciendo, provocando, haciendo, generando, con el fin de,
    con el objetivo de, entre ellos, entre ellas, entre los que, entre las que`,
  absoluteVerbs: 'siendo habiendo',
  correlatives: 'tanto',
  etymologyLeads: `latín griego inglés francés alemán plural literalmente
    véase ver mostrado mostrados mostrada mostradas`,
  synonymLinks: `o, u, también llamado, también llamada, también llamados,
    también llamadas, también denominado, también denominada,
    también conocido como, también conocida como`,
  exampleLinks: `como, por ejemplo, incluyen, incluye, incluido, incluidos, incluida,
    incluyendo, especialmente, sobre todo, entre ellos, entre ellas, destacan`,
  kindNouns: 'tipo clase forma especie ejemplo categoría término nombre',
  removableOpeners: `sin embargo, no obstante, además, asimismo,
    por otra parte, por otro lado, por su parte, en cambio, por el contrario,
    de hecho, en efecto, finalmente, por último, por tanto, por lo tanto,
    en consecuencia, así, así pues, en resumen, es decir, en otras palabras,
    por ejemplo, en primer lugar, en segundo lugar, del mismo modo,
    igualmente, a su vez, más técnicamente, en general, en particular,
    inmediatamente, de igual forma, de igual manera, en definitiva,
    en concreto, concretamente, por consiguiente, mientras, mientras tanto,
    entretanto, paralelamente, en contraste, en contrapartida,
    por el otro lado, por supuesto, desde luego, ahora bien, pues bien,
    en realidad, en suma, en síntesis, en conclusión, en esencia, básicamente,
    en tercer lugar, adicionalmente, análogamente, de manera similar,
    de forma similar, aun así, con todo, en cualquier caso, en todo caso,
    por ende, por eso, por ello, como resultado, como consecuencia,
    dicho de otro modo, como hemos visto, como vimos, como ya se ha dicho,
    curiosamente, también, así mismo, de modo similar, en tanto`,
  removableLeads: `pero, y, esto significa que, recuerde que,
    cabe destacar que, cabe señalar que, cabe mencionar que,
    hay que señalar que, es importante señalar que,
    es importante destacar que, tenga en cuenta que, sabemos que,
    recordemos que, sin embargo, no obstante, asimismo, así mismo,
    observe que, obsérvese que, nótese que, es importante tener en cuenta que,
    hay que tener en cuenta que`,
  connectives: 'también además asimismo igualmente',
  dependentOpeners: `este, esta, estos, estas, esto, ese, esa, eso, esos,
    esas, él, ella, ellos, ellas, su, sus, dicho, dicha, sin embargo,
    por ejemplo, por tanto, por lo tanto, además, así, pero, y, o, también,
    tampoco, aquí, allí, otro, otra, otros, otras, luego, entonces, ahora,
    después, ambos, el primero, el segundo, la segunda, el resto,
    el resultado, la razón, el problema, la idea, el objetivo, la diferencia,
    el término, la palabra, un ejemplo, lo que, lo cual, se trata,
    posteriormente, más tarde, por eso, por ello, es decir, de ahí,
    a continuación, algunos de, algunas de, como podrá, como veremos,
    como vimos, como se, de esta, de este, al mismo tiempo, paralelamente,
    a modo de, ejemplos, un caso, por un lado, por una parte, poco después,
    en caso contrario, de lo contrario, en respuesta, en otro, en otra,
    en otros, en otras, igualmente, asimismo, a cambio, desde entonces,
    hasta entonces, para entonces, a partir de entonces, seguidamente,
    tras ello, para ello, con ello, por extensión, la consecuencia, lo mismo,
    lo contrario, más adelante, más probable, al día, al año, donde, primero,
    para empezar, en el mismo, del mismo modo, de modo similar, algo similar,
    por otra, por otro, en tal, en ambos, aquellos, aquellas,
    algunos ejemplos, ejemplo`,
  independentOpeners: `hay, existe, existen, después de, además de,
    un ejemplo de, ejemplos de, el objetivo de, la idea de,
    la diferencia entre, el resultado de, el problema de, el término,
    la palabra, la segunda ley, el segundo principio, algunos ejemplos de`,
  summaryOpeners: `este, esta, estos, estas, esto, a este, a esta, a estos,
    a estas, a esto, tal, tales, dicho, dicha, es lo que`,
  semicolon: '; ',
  backReferences: `el siguiente, la siguiente, los siguientes, las siguientes,
    mencionado, mencionada, mencionados, citado, anteriormente, se muestra,
    se muestran, véase, aquí, mismo año, año siguiente, día siguiente,
    años después, años más tarde, meses después, días después, el estudio,
    el experimento, el autor, los autores, los resultados, el ejemplo,
    a continuación, lo anterior, veremos, vimos, las otras dos, los otros dos,
    tiempo más tarde, tiempo después, poco después, semanas después,
    año después, año anterior, años antes, en cuestión, el anterior,
    la anterior, los anteriores, las anteriores, el primero de ellos,
    hemos visto, nuestro ejemplo, nuestro caso, hemos hablado, ha aprendido,
    hemos estudiado, hasta ahora, mostrado, mostrada, mostrados, mostradas,
    descrito, descrita, descritos, descritas, la imagen, la gráfica,
    el gráfico, de las tres, de los tres, de los dos, de las dos,
    presente texto, ya conocida, ya conocido, la ecuación donde, citada,
    citados, mencionadas`,
  weakBackReferences: `también, tampoco, entonces, luego, además, sin embargo,
    por tanto, por lo tanto, así, otros, otras, anterior, anteriores, ahora,
    allí, los dos, las dos, los tres, de nuevo, a su vez, por ejemplo,
    en cambio, restante, restantes, segundo, segunda, posteriormente,
    más tarde, asimismo, igualmente, no obstante, nuevamente, resto, tercer,
    tercera, el otro, la otra, el mismo, la misma, otra de, otro de,
    finalmente, por su parte, por otra parte, por otro lado, por el contrario,
    en consecuencia, otro, otra, respectivamente, las tres, algo parecido,
    algo similar`,
  contextNouns: `accidente acontecimiento acuerdo alianza artículo asunto ataque
    autor batalla campaña caso ciudad coalición colonia comisión comité compañía
    concepto conferencia conflicto consejo crisis cuestión debate decisión
    dispositivo documento edificio ejército enmienda episodio equipo expedición
    experimento fenómeno grupo hipótesis idea imperio incidente informe
    institución invasión isla levantamiento libro medida método misión modelo
    monarca muestra obra operación organización pacto país participante partido
    pasaje período periodo plan problema procedimiento propuesta provincia
    proyecto rebelión reforma región reino resultado reunión revuelta situación
    suceso teoría territorio texto tratado ultimátum vencedor zona`,
  pastVerb:
    /(ó|[ae]ron|aban?)$|^(fue|eran?|habían?|tenían?|tuvo|hubo|hizo|dio|pudo|estuvo)$/,
  hypotheticalVerb: /r(án?|emos|ían?)$/,
  objectPronouns: 'lo la los las le les',
  namingAdverbs: 'también',
  hedges: `podría, podrían, quizá, quizás, tal vez, probablemente, parece, parecen,
    suponga, supongamos, imagine, si, debería, sería, dijo, importante,
    interesante, muchos, muchas, algunos, algunas, a menudo, a veces, puede, pueden`,
  negations: 'no nunca ni sin ningún ninguna',
  distinctions: `primer primero primera único única mayor menor principal
    capital`,
  ideaStems: `descubr invent fund propus propon propuest desarroll acuñ introduj
    introduc formul demostr identific aisl diseñ patent ideó idead postul defin
    distingu prob cre concib sost sostuv defend defiend plante enunci clasific
    predij calcul deduj establec rechaz`,
  ideaNouns: `teoría concepto ley modelo principio término noción idea doctrina
    hipótesis experimento teorema ecuación método descubrimiento invención
    invento fundador inventor pionero creador precursor tesis`,
  powerStems: `conquist derrot venci invad anexi unific derroc gobern rein coron
    elegid proclam declar aboli firm lider dirig encabez asesin ejecut depus
    sucedi reform decret promulg coloniz liber rindi`,
  privateLifeWords: `nació nacido nacida casó matrimonio esposa esposo marido
    hijo hija hijos madre hermano hermana tío primo familia amigo amiga amigos
    amistad colega alumno estudió graduó universidad colegio profesor carta
    cartas conoció visitó visita trasladó mudó viajó vivió infancia funeral
    enterrado estatua museo honoris película entrevista`,
  eventStems: `descubr invent fund propus propuest desarroll acuñ firm introduj
    public establec derrot elegid cre escrib constru lanz declar adopt ratific
    aboli conquist invad captur rindi asesin coron unific anexi independ comenz
    naci muri gan aprob formul describi demostr identific aisl midi diseñ patent
    pint compus proclam promulg constituy estall realiz present inaugur entr`,
  topicLeads: 'en',
  documentParts: `figura figuras fig tabla cuadro capítulo sección apartado
    apéndice página ecuación ejercicio diapositiva`,
  skippedHeadings:
    /^(referencias|bibliografía|notas|ejercicios|problemas|actividades|preguntas( de .*)?|agradecimientos|índice( general)?|contenidos?|enlaces externos|véase también|objetivos( de aprendizaje)?|prefacio|prólogo|compruebe lo aprendido)$/i,
  instructionVerbs: `describa describir explique explicar enumere defina definir
    compare comparar identifique identificar calcule calcular considere imagine
    suponga supongamos vea visite lea haga observe recuerde escriba escribir
    determine utilice tenga consulte consideremos veamos`,
  numbers: NUMBER_CUES,
  yearLeads: 'en de desde hasta hacia año del para',
  strongYearLeads: 'en año',
  decadeLeads: 'década años',
  approximationWords: `aproximadamente alrededor unos unas casi cerca hacia
    torno`,
  limitLeads: 'desde hasta hacia más menos',
  eraMarks: 'a. c., a. de c., a. n. e.',
  percentUnits: '%, por ciento',
  months: `enero febrero marzo abril mayo junio julio agosto septiembre octubre
    noviembre diciembre`,
  dateWords: `siglo siglos`,
  units: `millones mil km kilómetros metros m cm mm nm kg kilogramos gramos g
    toneladas grados ° k años días horas minutos segundos semanas meses litros
    ml hz voltios veces habitantes`,
};
