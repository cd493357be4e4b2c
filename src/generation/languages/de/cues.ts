import type { Cues } from '../types';
import { NUMBER_CUES } from './numberCues';

export const CUES: Cues = {
  namingBefore: `nennt man, nennt man auch, nannte man, nennt sich, heißt,
    heißen, spricht man von, spricht man vom, spricht man auch von,
    man spricht von, sogenannte, sogenannten, sogenannter, sogenanntes,
    genannte, genannten, sog., namens, genannter, genanntes`,
  namingAfter: 'genannt, nennt, heißt, heißen',
  conceptLeads: `der begriff, den begriff, die bezeichnung, das wort,
    der ausdruck`,
  paraphraseLinks: 'also, d. h., das heißt',
  attributions: `laut, zufolge, sagte, sagt, schreibt, meint, meinte, betont,
    betonte, studie, publikation, stand`,
  splitNaming: new Map([
    [
      'als',
      ['bezeichnet', 'bezeichnen', 'bezeichnete', 'bekannt', 'definiert'],
    ],
    ['unter', ['versteht', 'verstanden']],
    ['von', ['spricht', 'gesprochen']],
  ]),
  definingVerbs: `bezeichnet, beschreibt, bedeutet, besagt, besteht aus,
    bestehen aus, umfasst, misst, dient, dienen, entsteht, entstehen, gibt an,
    liegt vor, untersucht, befasst sich, beschäftigt sich, ist definiert als,
    sind definiert als, gilt als, ist teil, beschäftigen sich, behandelt,
    erforscht, fragt nach, bezeichnen, beruht auf, ist gekennzeichnet,
    tritt auf, liegen vor, meint`,
  explanations: `weil, verursacht, ursache, aufgrund, verantwortlich,
    ermöglicht, ermöglichen, verhindert, erzeugt, produziert, gebildet,
    umgewandelt, benötigt, mithilfe, mittels, durch, funktion, aufgabe, zweck,
    reguliert, steuert, bestimmt, bewirkt, schützt, transportiert, speichert,
    sorgt, vorgang, prozess, fähigkeit`,
  universals: `alle, allen, aller, jede, jeder, jedes, kein, keine, nur, immer,
    stets, nie, muss, gleich, proportional, konstant, entspricht`,
  vagueWords: `viele, vielen, einige, einigen, manche, manchen, mehrere,
    mehreren, verschiedene, verschiedenen, zahlreiche, zahlreichen,
    unterschiedliche, unterschiedlichen, vielzahl, andere, anderen, rolle,
    verbunden, zusammenhang, beziehung, beziehungen, bezug, einfluss,
    beeinflusst, auswirkungen, wirkung, aspekt, aspekte, ähnlich, variiert,
    variieren, debatte, diskussion, interesse, thema, themen, anwendung,
    anwendungen, beitrag, beiträge, heute, derzeit, heutzutage, aktuell,
    zunehmend, noch, bereits, schon, moderne, modernen, geschichte, weltweit,
    jahrzehnten, jahrhunderten, inzwischen, mittlerweile, bisher, beispiel,
    beispiele, beispielsweise, veranschaulicht, betrachtet, angenommen, zeigt,
    zeigen, berechnen, fall, falle, wichtig, wichtige, wichtigen, wichtiger,
    wichtiges, bedeutung, bedeutend, bedeutende, bedeutenden, interessant,
    nützlich, beliebt, schwierig, leicht, komplex, kompliziert, umstritten, gut,
    gute, besser, sehr, ziemlich, besonders, äußerst, erheblich, erhebliche,
    berühmt, deutlich, relativ, enorm, wesentlich, wesentliche`,
  meansLeads: `durch mittels`,
  settingLeads: `in im bei beim auf für`,
  actionSuffixes: `ung tion`,
  clauseLinks: 'und, aber, doch, denn',
  remarkLinks: `obwohl, obgleich, auch wenn, wenngleich, wobei, weshalb,
    weswegen, sodass, so dass, jedoch, allerdings, daher, deshalb, hierzu, dazu,
    dabei`,
  elaborationLinks: '',
  absoluteVerbs: '',
  restrictives: 'nur lediglich außer ausschließlich erst',
  correlatives: 'sowohl zwar entweder',
  etymologyLeads: `lateinisch lat griechisch griech altgriechisch englisch
    engl französisch plural singular siehe vgl vergleiche anhören`,
  synonymLinks: 'oder, auch, bzw., oder auch, kurz',
  exampleLinks: `wie, zum beispiel, z. b., beispielsweise, etwa, insbesondere,
    vor allem, unter anderem, u. a., darunter, sowie, auch`,
  kindNouns: 'art form typ sorte beispiel begriff bezeichnung name',
  removableOpeners: '',
  removableLeads: `aber, doch, und, auch`,
  connectiveIdioms: 'dabei sein, dabei zu',
  connectives: `jedoch aber also daher deshalb somit zudem außerdem allerdings
    dagegen hingegen ebenfalls dabei nämlich wiederum vielmehr dennoch ferner
    folglich demgegenüber`,
  dependentOpeners: `dies, diese, dieser, dieses, diesem, diesen, er, sie, es,
    sein, seine, ihr, ihre, dessen, deren, dabei, daher, damit, dadurch,
    deshalb, dort, hier, jedoch, aber, und, oder, denn, doch, außerdem,
    zum beispiel, so, auch, dann, danach, also, andere, ein anderer,
    eine andere, ein anderes, weitere, ein weiterer, eine weitere,
    ein weiteres, der zweite, die zweite, der rest, das ergebnis, der grund,
    das problem, die idee, das ziel, ziel, der begriff, das wort,
    ein beispiel, beispiele, das ist, das sind, das heißt, das war,
    das bedeutet, das hat, das führt, das kann, das gilt, das wird, später,
    nun, zudem, ebenso, ebenfalls, allerdings, dennoch, trotzdem, somit,
    dagegen, hingegen, daneben, schließlich, zunächst, gleichzeitig,
    umgekehrt, andererseits, einerseits, zum einen, zum anderen, ferner,
    weiterhin, zusätzlich, stattdessen, anschließend, folglich, hinzu,
    vielmehr, des weiteren, darüber hinaus, im gegensatz dazu, beispiel,
    insofern, letztlich, demnach, daraufhin, hierbei, hierzu, seitdem,
    seither, demgegenüber, infolgedessen, freilich, insgesamt,
    im umgekehrten fall, andernfalls, ansonsten, im gegenzug,
    im gegensatz hierzu, in der folge, die folge, als folge, in anderen,
    der dritte, die dritte, das zweite, das dritte, dazu, dafür, davon,
    daraus, darauf, darunter, fortan, seinerseits, parallel dazu,
    entsprechend, ähnlich, analog, gleichwohl, überdies, alternativ,
    jedenfalls, gegenbeispiel, ein zweites, ein zweiter, eine zweite,
    als weitere, als weiteres, als weiterer, als beispiel, das gleiche,
    dasselbe, dem entspricht, als drittes, als zweites, die übrige,
    die übrigen, das gegenteil`,
  independentOpeners: `es gibt, es existieren, der begriff, das wort,
    ein beispiel für, beispiele für, das ziel der, das ziel des, ziel der,
    ziel des, der zweite hauptsatz, das zweite gesetz`,
  summaryOpeners: `dies, diese, dieser, dieses, diesen, solche, ein solcher,
    eine solche, ein solches, einen solchen, eine derartige, das nennt man,
    man spricht dann, man spricht hier, man spricht hierbei,
    man spricht in diesem, man nennt dies, man nennt diese,
    man bezeichnet dies, man bezeichnet diese, in diesem fall`,
  semicolon: '; ',
  backReferences: `letztere, letzterer, letzteres, letzteren, erstere,
    folgende, folgenden, folgendes, oben, unten, erwähnt, erwähnten, siehe,
    vgl., hier, hierbei, hierzu, hierfür, selben jahr, gleichen jahr,
    jahre später, jahr später, tage später, die studie, der versuch,
    der autor, die autoren, die ergebnisse, dabei, daraufhin, demnach, dort,
    danach, zuvor, deswegen, der vorgang, das wort, der begriff wurde, darin,
    unabhängig davon, hiervon, hieraus, hierdurch, hiermit, hierin,
    jahr darauf, jahre zuvor, kurz darauf, wenig später, obige, obigen,
    besagte, besagten, unserem beispiel, wir gesehen, wir bereits,
    kennengelernt, nachfolgend, nachfolgende, nachfolgenden, vorstehende,
    vorstehenden, geschilderte, geschilderten, so beschriebene, die grafik,
    im bild, absatz, gezeigt, selben moment, dem zeitpunkt, jahre darauf,
    von da an, demgegenüber, gemeint ist, ersterer, ersteres, ersteren`,
  weakBackReferences: `auch, ebenfalls, dann, daher, deshalb, dadurch, damit,
    dazu, dafür, davon, daraus, darauf, darin, jedoch, aber, also, somit,
    zudem, außerdem, allerdings, dagegen, hingegen, andere, anderen, weitere,
    weiteren, nun, jetzt, später, damals, wieder, erneut, wiederum,
    zum beispiel, beispielsweise, zweite, zweiten, schließlich, zunächst,
    noch, entsprechend, vielmehr, nämlich, dennoch, trotzdem, ferner,
    weiterhin, zusätzlich, ebenso, so, inzwischen, zwischenzeitlich, dritte,
    dritten, beschriebene, beschriebenen, da bereits, nunmehr, bis dahin,
    letztlich, ähnlich, weiter, ihrerseits, seinerseits, stattdessen,
    anschließend, fortan, ähnliche, ähnlichen, ähnliches, analoge, umgekehrte`,
  contextNouns: `abkommen angriff anlage armee aufstand ausschuss autor bericht
    beschluss bewegung bündnis buch debatte dokument entscheidung entwurf
    ereignis ergebnis expedition experiment feldzug forscher forscherteam frage
    gebäude gebiet gerät gruppe hypothese idee insel kolonie kommission
    konferenz konflikt konzept krise land manöver maßnahme methode mission
    modell objekt organisation partei phänomen phase plan probe problem projekt
    provinz reform region sachverhalt schlacht situation stadt team teilnehmer
    text theorie treffen verfahren versammlung vertrag vorfall vorschlag werk`,
  comparatives: `größer höher kleiner geringer niedriger stärker schwächer
    schneller langsamer besser schlechter`,
  comparisonLeads: `als je`,
  pastVerb:
    /([^e]te|ete|[^ei]ten)$|^(war|wurde|kam|gab|ging|begann|nahm|trat|ließ|fand|blieb|stand|erhielt|schrieb|zog|fiel|starb)(e?n)?$/,
  hypotheticalVerb: /^(würden?|wären?|könnten?|hätten?|seien|sei)$/,
  objectPronouns: '',
  namingAdverbs: 'auch so',
  negations: 'nicht nie kein keine keinen ohne weder',
  distinctions: `erste erster ersten erstmals einzige größte größten kleinste
    höchste älteste wichtigste hauptstadt`,
  ideaStems: `entdeck erfand erfund gründ gegründ begründ entwick prägt geprägt
    einführ eingeführ formul bewies bewiesen nachgewies identifiz isolier
    entwarf patent postul definier unterschied zeigt schuf geschaff konzipier
    vertrat lehrt klassifiz berechn beschrieb erkannt vorgeschlag aufgestell`,
  ideaNouns: `theorie konzept gesetz modell prinzip begriff idee lehre hypothese
    experiment theorem gleichung methode entdeckung erfindung begründer gründer
    erfinder pionier schöpfer vorläufer these`,
  powerStems: `erober besieg annekt einigt stürzt gestürzt regier herrscht
    gekrönt gewählt ausgeruf verkünd abgeschaff unterzeichn befehlig ermord
    hingericht abgesetz reformier erließ kolonis befrei kapitul unterwarf
    ernannt`,
  privateLifeWords: `geboren heiratete ehe ehefrau ehemann sohn tochter mutter
    bruder schwester onkel vetter familie freund freundin freunde freundschaft
    kollege schüler studierte studium universität gymnasium professor brief
    briefe traf kennen besuchte besuch reiste wohnte lebte kindheit beerdigung
    begraben denkmal museum ehrendoktor film interview`,
  eventStems: `entdeck erfand erfund gründ gegründ entwick prägt geprägt
    unterzeichn einführ eingeführ veröffentl besieg gewählt schuf geschaff
    schrieb verfass erbaut erricht start verabschied ratifiz abgeschaff erober
    kapitul ermord hingericht gekrönt annekt unabhäng begann geboren starb
    gewann beschloss formul beschrieb bewies identifiz isolier entwarf patent
    komponier ausgeruf verkünd erklärt erließ trat`,
  topicLeads: 'bei beim',
  documentParts: `abbildung abb tabelle tab kapitel abschnitt anhang gleichung
    übung folie`,
  skippedHeadings:
    /^(literatur(verzeichnis)?|quellen|einzelnachweise|anmerkungen|weblinks|siehe auch|(übungs)?aufgaben|übungen|fragen|danksagung|inhalt(sverzeichnis)?|stichwortverzeichnis|lernziele|vorwort)$/i,
  instructionVerbs: `beschreibe beschreiben erkläre erklären nenne nennen vergleiche
    berechne berechnen betrachte betrachten stelle gib zeichne bestimme beachte`,
  numbers: NUMBER_CUES,
  yearLeads: 'jahr jahre seit bis ab von um vor nach ende anfang',
  strongYearLeads: 'jahr jahre',
  decadeLeads: '',
  approximationWords: `etwa rund ungefähr knapp fast circa ca um annähernd
    geschätzt`,
  limitLeads: 'seit bis ab um vor nach über als',
  eraMarks: 'v. chr., v. u. z., vor christus',
  decimalMark: ',',
  percentUnits: '%, prozent',
  months: `januar februar märz april mai juni juli august september oktober november
    dezember`,
  dateWords: `jahrhundert jahrhunderts jahrhunderten chr`,
  units: `million millionen milliarde milliarden km kilometer kilometern meter
    metern m cm mm nm kg kilogramm gramm g tonnen grad ° k jahre jahren tage
    tagen stunden minuten sekunden wochen monate monaten liter ml hz volt mal
    einwohner einwohnern`,
};
