import type { Cues } from '../types';
import { NUMBER_CUES } from './numberCues';

export const CUES: Cues = {
  namingBefore: `appelle, appellent, appelé, appelée, appelés, appelées,
    appelait, nomme, nomment, nommé, nommée, nommés, nommées, dénommé, dénommée,
    baptisé, baptisée, surnommé, surnommée, le nom de, le nom d', on parle de,
    on parle d', parle alors de, parle alors d', qualifié de, qualifiée de,
    entend par, connu sous le nom, qualifie de, parlera de, parler de`,
  namingAfter: '',
  conceptLeads: `le concept de, le concept d', la notion de, la notion d',
    le terme, le terme de, le mot`,
  paraphraseLinks: `c'est-à-dire, autrement dit`,
  attributions: `selon, d'après, dit, affirme, écrit, précise, estime, déclare,
    explique, souligne, note`,
  splitNaming: new Map([
    ['définit', ['comme']],
    ['définir', ['comme']],
  ]),
  definingVerbs: `désigne, désignent, se définit comme, est défini comme,
    est définie comme, consiste à, consiste en, correspond à, décrit, signifie,
    représente, mesure, se produit lorsque, se produit quand, sert à,
    se caractérise par, regroupe, constitue, indique, étudie, énonce,
    a lieu lorsque, a lieu quand, survient lorsque, se compose de,
    est constitué de, est constituée de, est formé de, est formée de,
    est caractérisé par, est caractérisée par, renvoie à, a pour rôle,
    a pour fonction, stipule que, s'intéresse à`,
  explanations: `car, parce, cause, causé, causée, dû, due, responsable, permet,
    permettent, permettant, empêche, produit, produisent, transforme, nécessite,
    grâce, par lequel, par laquelle, à partir, fonction, but, régule, contrôle,
    détermine, provoque, protège, transporte, stocke, assure, assurent,
    processus, capacité, capable, tendance`,
  universals: `tous, toutes, tout, toute, chaque, aucun, aucune, seul, seuls,
    seule, toujours, jamais, doit, égal, égale, proportionnel, proportionnelle,
    constante`,
  vagueWords: `nombreux, nombreuses, certains, certaines, plusieurs, divers,
    diverses, différents, différentes, quelques, variété, autres, multiples,
    rôle, lié, liée, liés, liées, associé, associée, lien, liens, influence,
    influencé, impact, affecte, aspect, aspects, similaire, proche, diffère,
    varie, varient, débat, intérêt, sujet, thème, application, applications,
    contribution, contributions, aujourd'hui, actuellement, récent, récente,
    récemment, de plus en plus, encore, déjà, moderne, histoire, décennies,
    siècles, maintenant, désormais, de nos jours, exemple, exemples, illustrer,
    illustre, considérer, supposons, montre, montrent, calculer, cas, présente,
    étudier, on va, on peut, important, importante, importants, importantes,
    importance, intéressant, intéressante, crucial, utile, utiles, populaire,
    difficile, facile, facilement, complexe, compliqué, controversé, bon, bonne,
    meilleur, bien, très, assez, trop, vraiment, extrêmement, remarquable,
    célèbre, évident, étonnant, beaucoup, énorme`,
  meansLeads: `par via`,
  settingLeads: `dans en sur pour`,
  actionSuffixes: `tion ment`,
  clauseLinks: `et, mais, tandis que, alors que, tandis qu', alors qu'`,
  remarkLinks: `bien que, bien qu', même si, même s', mais, ce qui, si bien que,
    de sorte que, c'est pourquoi, d'où, et donc, comme le montre, comme nous`,
  elaborationLinks: `car, parce que, parce qu', puisque, puisqu', ainsi que,
    par exemple, notamment, en particulier, tels que, telles que,
    c'est-à-dire, permettant, entraînant, provoquant, formant, donnant,
    afin de, afin d', où, dans lequel, dans laquelle, comme, tel que,
    telle que, surtout, y compris, grâce à, en raison de, contrairement à,
    puis, créant, faisant, laissant, devenant`,
  absoluteVerbs: 'étant ayant',
  restrictives: 'seulement uniquement sauf excepté',
  correlatives: 'tant tantôt',
  etymologyLeads: `latin grec anglais allemand prononcer prononcé
    littéralement voir cf écouter`,
  synonymLinks: `ou, aussi appelé, aussi appelée, aussi appelés, aussi appelées,
    également appelé, également appelée, appelé aussi, appelée aussi, ou encore,
    dit, dite`,
  exampleLinks: `comme, par exemple, tel que, tels que, telle que, telles que, notamment,
    dont, y compris, en particulier, surtout, ainsi que, ainsi qu'`,
  kindNouns: 'type sorte forme espèce genre exemple catégorie terme nom',
  removableOpeners: `cependant, toutefois, néanmoins, pourtant, de plus,
    en outre, par ailleurs, d'autre part, en revanche, au contraire,
    à l'inverse, en effet, en fait, enfin, finalement, ainsi, par conséquent,
    en résumé, autrement dit, par exemple, de même, or, d'ailleurs,
    par contre, d'abord, de son côté, plus généralement, plus précisément,
    en particulier, de fait, de ce fait, d'un autre côté,
    parallèlement, en parallèle, inversement, à l'opposé, de surcroît,
    qui plus est, en somme, en conclusion, en définitive, en réalité, en bref,
    bref, en conséquence, donc, aussi, bien sûr, évidemment, concrètement,
    en d'autres termes, en tout cas, quoi qu'il en soit, malgré tout,
    pour autant, tout d'abord, premièrement, deuxièmement, troisièmement,
    pour résumer, comme on l'a vu`,
  removableLeads: `mais, et, cela signifie que, il faut noter que,
    il faut noter qu', il est à noter que, à noter que, notons que,
    notons qu', rappelons que, rappelons qu', on sait que, cela signifie qu',
    cependant, toutefois, néanmoins, pourtant, en effet, par ailleurs,
    en revanche, en outre, il convient de noter que, on remarque que`,
  connectiveIdioms: `aussi bien, également réparti, également répartie,
    également répartis, également réparties, également probables`,
  connectives: 'donc cependant toutefois pourtant néanmoins également aussi',
  dependentOpeners: `ce, cet, cette, ces, cela, ceci, c', celui-ci, celle-ci,
    ceux-ci, il, ils, elle, elles, son, sa, ses, leur, leurs, cependant,
    toutefois, ainsi, mais, et, ou, or, car, donc, par exemple, de plus, ici,
    là, de là, puis, ensuite, alors, aussi, un autre, une autre, d'autres,
    l'autre, les autres, le second, la seconde, le deuxième, le reste,
    le résultat, la raison, le problème, l'idée, le but, l'objectif,
    la différence, le terme, le mot, un exemple, plus tard, certains,
    certaines, tous, celui, celle, ceux, d'où, en même temps, par la suite,
    dès lors, voici, exemple, exemples, d'une part, d'un côté, peu après,
    dans le cas contraire, sinon, en réponse, en retour, en échange,
    dans d'autres, dans un autre, dorénavant, désormais, depuis lors,
    jusque-là, entre-temps, par extension, la conséquence, l'inverse,
    une première fois, une seconde fois, une deuxième fois, pour cela,
    pour ce faire, quant, comme pour, où, de même, dans les deux,
    le troisième, la troisième, par ailleurs, d'autre part, celles, autre,
    remarque,
    se, ne, n'`,
  independentOpeners: `il existe, il y a, alors que, alors qu', tous les,
    un exemple de, le but de, le but du, l'objectif de, l'objectif du,
    l'idée de, la différence entre, le problème de, le terme, le mot,
    le second principe, la seconde loi, le deuxième principe`,
  summaryOpeners: `ce, cet, cette, ces, cela, ceci, un tel, une telle,
    on parle alors, on appelle cela, on appelle ce, on appelle cette,
    on appelle ces, c'est ce qu'on, c'est ce que l'on`,
  semicolon: ' ; ',
  backReferences: `suivant, suivante, suivants, suivantes, ci-dessus,
    ci-dessous, ci-contre, précédemment, mentionné, cité, voir, ici,
    même année, le lendemain, la veille, ans plus tard, mois plus tard,
    jours plus tard, l'étude, l'expérience, l'auteur, les auteurs,
    les résultats, l'exemple, ce dernier, cette dernière, ces derniers,
    d'entre eux, d'entre elles, elle aussi, lui aussi, eux aussi, elles aussi,
    ans après, ans plus tôt, ans auparavant, en question, l'un et l'autre,
    notre exemple, avons vu, verrons, avons parlé, ci dessus, ci dessous,
    plus haut, vu plus tôt, avons étudié, on a vu, on va, nous allons,
    le graphique, l'image, la photo, de gauche, de droite, les deux cas,
    précédents, précédentes, mentionnée, mentionnés, ces dernières,
    dans un premier temps, dans un second temps, comme dit, comme indiqué,
    comme vu, de la même façon, de la même manière, les deux approches`,
  weakBackReferences: `aussi, également, alors, ensuite, donc, cependant,
    toutefois, pourtant, ainsi, autres, le même, la même, similaire, précédent,
    précédente, maintenant, désormais, là, les deux, les trois, à nouveau,
    de nouveau, par exemple, en revanche, second, seconde, deuxième, plus tard,
    quant, en effet, encore, enfin, d'ailleurs, néanmoins, par ailleurs,
    en outre, à son tour, de leur côté, de son côté, une première fois,
    troisième, l'autre, de plus, au contraire, par contre, à leur tour,
    par la suite, finalement, dès lors, un autre, une autre, respectivement`,
  contextNouns: `accident accord affaire alliance armée article attaque auteur
    bataille bâtiment campagne cité coalition colonie comité commission
    compagnie concept conférence conflit conseil crise débat décision dispositif
    document empire épisode équipe événement expédition foule groupe hypothèse
    idée île incident insurrection invasion livre manifestation méthode mission
    mobilisation modèle opération organisation ouvrage pacte participant parti
    pays période phénomène plan problème procédé procès projet proposition
    province question réforme région résultat réunion révolte royaume site
    situation soulèvement territoire texte théorie traité ultimatum vainqueur
    village ville zone`,
  comparatives: `plus moins davantage meilleur meilleure`,
  comparisonLeads: `que qu'`,
  pastVerb:
    /([^r]ait|[^r]aient|[èiu]rent)$|^(fut|eut|fit|prit|mit|devint|put|dut)$|...[^r]a$/,
  hypotheticalVerb: /[eir]r(a|ont|ait|aient)$|^(va|vont|aura|aurait|auraient)$/,
  objectPronouns: `le la les l' en lui leur`,
  namingAdverbs: 'aussi également',
  negations: `pas jamais ni sans aucun aucune ne n' non`,
  distinctions: 'premier première seul seule principal principale capitale',
  ideaStems: `découvr découvert invent fond propos développ forg introdui formul
    démontr identifi isol conçu conçoi brevet imagin postul théoris défini
    distingu prouv montr cré soutien souten défend énonc élabor class prédi
    calcul dédui établi rejet`,
  ideaNouns: `théorie concept loi modèle principe terme notion idée doctrine
    hypothèse expérience théorème équation méthode découverte invention
    fondateur inventeur pionnier créateur précurseur thèse`,
  powerStems: `conqui vain battu envahi annex unifi renvers gouvern règn régn
    couronn sacré élu proclam déclar aboli sign dirig command assassin exécut
    destitu succèd succéd réform décrèt promulg colonis libèr libér capitul
    empar`,
  privateLifeWords: `né née naît mariage épouse époux mari fils fille mère frère
    sœur oncle cousin famille ami amie amis amitié collègue élève étudie diplôme
    université lycée professeur lettre lettres rencontre visite installe voyage
    séjourne séjour enfance funérailles enterré statue musée honoris film
    entretien`,
  eventStems: `découvr découvert invent fond propos développ sign introdui publi
    établi vain élu cré écri construi lanc déclar adopt ratifi aboli conqui
    envahi captur capitul assassin couronn sacré unifi annex indépend naît naqui
    meurt mour remport vot formul décri démontr identifi isol mesur conçu conçoi
    brevet peint compos proclam promulg institu éclat inaugur adhèr adhér entr`,
  topicLeads: 'dans',
  documentParts: `figure fig tableau chapitre section annexe page équation
    exercice diapositive schéma`,
  skippedHeadings:
    /^(références|notes( et références)?|bibliographie|sources|exercices|problèmes|questions|remerciements|sommaire|table des matières|index|liens externes|voir aussi|articles connexes|objectifs( pédagogiques)?|préface|pour aller plus loin)$/i,
  instructionVerbs: `décrire décrivez expliquer expliquez définir définissez comparer
    comparez identifier calculer calculez considérons imaginons supposons prenons
    regardez lisez notez notons rappelons soit écrire déterminer montrer donner`,
  numbers: NUMBER_CUES,
  yearLeads: "en de depuis dès vers année an avant après fin début à d'",
  strongYearLeads: 'en an',
  decadeLeads: 'décennie années',
  approximationWords: `environ vers près presque approximativement autour
    quelque`,
  limitLeads: 'depuis dès vers avant après plus moins',
  eraMarks: 'av., avant j',
  decimalMark: ',',
  percentUnits: '%, pour cent',
  months: `janvier février mars avril mai juin juillet août septembre octobre novembre
    décembre`,
  dateWords: `siècle siècles`,
  units: `million millions milliard milliards km kilomètres mètres m cm mm nm kg
    kilogrammes grammes g tonnes degrés ° k ans années jours heures minutes
    secondes semaines mois litres ml hz volts fois habitants`,
};
