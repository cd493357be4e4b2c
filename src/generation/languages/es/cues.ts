import type { Cues } from '../types';

export const CUES: Cues = {
  namingBefore: `llama, llaman, llamado, llamada, llamados, llamadas, llamó,
    llamamos, denomina, denominan, denominado, denominada, denominados,
    denominadas, denominó, denominamos, conoce como, conocen como,
    conocido como, conocida como, conocidos como, conocidas como, el nombre de,
    se habla de, entiende por, clasifican como, se considera, llamaba,
    conocía como`,
  namingAfter: '',
  conceptLeads: `el concepto de, la noción de, el término, la palabra,
    un ejemplo de`,
  paraphraseLinks: `es decir, esto es, o sea`,
  attributions: `según, dice, dijo, afirma, escribe, señala, señaló, declara,
    sostiene, considera, consideró, opina`,
  splitNaming: new Map(),
  definingVerbs: `se define como, se definen como, se refiere a, consiste en,
    consisten en, designa, describe, significa, establece que, afirma que,
    se produce cuando, ocurre cuando, se da cuando, mide, se encarga de,
    hace referencia a, se caracteriza por, se caracterizan por, sirve para,
    indica, representa, estudia`,
  clauseLinks: `y, pero, mientras que`,
  etymologyLeads: `latín griego inglés francés alemán plural literalmente`,
  synonymLinks: `o, u, también llamado, también llamada, también llamados,
    también llamadas, también denominado, también denominada,
    también conocido como, también conocida como`,
  exampleLinks: `como, por ejemplo, incluyen, incluye, incluido, incluidos, incluida,
    incluyendo, especialmente, sobre todo, entre ellos, entre ellas, destacan`,
  kindNouns: 'tipo clase forma especie ejemplo categoría término nombre',
  removableOpeners: `sin embargo, no obstante, además, asimismo, por otra parte,
    por otro lado, por su parte, en cambio, por el contrario, de hecho,
    en efecto, finalmente, por último, por tanto, por lo tanto, en consecuencia,
    así, así pues, en resumen, es decir, en otras palabras, por ejemplo,
    en primer lugar, en segundo lugar, del mismo modo, igualmente, a su vez,
    más técnicamente, en general, en particular, inmediatamente, de igual forma,
    de igual manera, en definitiva, en concreto, concretamente,
    por consiguiente`,
  connectives: `también además asimismo igualmente`,
  dependentOpeners: `este, esta, estos, estas, esto, ese, esa, eso, esos, esas,
    él, ella, ellos, ellas, su, sus, dicho, dicha, sin embargo, por ejemplo,
    por tanto, por lo tanto, además, así, pero, y, o, también, tampoco, aquí,
    allí, otro, otra, otros, otras, luego, entonces, ahora, después, ambos,
    el primero, el segundo, la segunda, el resto, el resultado, la razón,
    el problema, la idea, el objetivo, la diferencia, el término, la palabra,
    un ejemplo, lo que, lo cual, se trata, posteriormente, más tarde, por eso,
    por ello, es decir, de ahí, a continuación, algunos de, algunas de,
    como podrá, como veremos, como vimos, como se, de esta, de este,
    al mismo tiempo, paralelamente, a modo de, ejemplos, un caso`,
  backReferences: `el siguiente, la siguiente, los siguientes, las siguientes,
    mencionado, mencionada, mencionados, citado, anteriormente, se muestra,
    se muestran, véase, aquí, mismo año, año siguiente, día siguiente,
    años después, años más tarde, meses después, días después, el estudio,
    el experimento, el autor, los autores, los resultados, el ejemplo,
    respectivamente, a continuación, lo anterior, veremos, vimos`,
  weakBackReferences: `también, tampoco, entonces, luego, además, sin embargo,
    por tanto, por lo tanto, así, otro, otra, otros, otras, mismo, misma,
    similar, anterior, anteriores, ahora, allí, los dos, las dos, los tres,
    de nuevo, a su vez, por ejemplo, en cambio, restante, restantes, segundo,
    segunda, posteriormente, más tarde, asimismo, igualmente, no obstante,
    nuevamente, resto, tercer, tercera`,
  hedges: `podría, podrían, quizá, quizás, tal vez, probablemente, parece, parecen,
    suponga, supongamos, imagine, si, debería, sería, dijo, importante,
    interesante, muchos, muchas, algunos, algunas, a menudo, a veces, puede, pueden`,
  negations: 'no nunca ni sin ningún ninguna',
  distinctions: `primer primero primera único única mayor menor principal
    capital`,
  eventStems: `descubr invent fund propus propuest desarroll acuñ firm introduj
    public establec derrot elegid cre escrib constru lanz declar adopt ratific
    aboli conquist invad captur rindi asesin coron unific anexi independ comenz
    naci muri gan aprob formul describi demostr identific aisl midi diseñ patent
    pint compus proclam promulg constituy estall realiz present inaugur entr`,
  topicLeads: `en`,
  documentParts: `figura figuras fig tabla cuadro capítulo sección apartado
    apéndice página ecuación ejercicio diapositiva`,
  skippedHeadings:
    /^(referencias|bibliografía|notas|ejercicios|problemas|actividades|preguntas( de .*)?|agradecimientos|índice( general)?|contenidos?|enlaces externos|véase también|objetivos( de aprendizaje)?|prefacio|prólogo|compruebe lo aprendido)$/i,
  instructionVerbs: `describa describir explique explicar enumere defina definir
    compare comparar identifique identificar calcule calcular considere imagine
    suponga supongamos vea visite lea haga observe recuerde escriba escribir
    determine utilice tenga consulte consideremos veamos`,
  yearLeads: 'en de desde hasta hacia año del para',
  months: `enero febrero marzo abril mayo junio julio agosto septiembre octubre
    noviembre diciembre`,
  units: `% por millones mil km kilómetros metros m cm mm nm kg kilogramos gramos g
    toneladas grados ° k años días horas minutos segundos semanas meses litros
    ml hz voltios veces habitantes`,
};
