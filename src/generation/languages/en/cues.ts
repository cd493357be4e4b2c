import type { Cues } from '../types';
import { NUMBER_CUES } from './numberCues';

export const CUES: Cues = {
  namingBefore: `called, termed, known as, referred to as, named, dubbed,
    so-called, is labeled, classified as, refer to as, we call, what we call,
    said to have, said to be, categorized as, categorised as,
    described as, refer to it as`,
  namingAfter: '',
  conceptLeads: `the concept of, the notion of, the idea of, the term,
    an example of, the word`,
  paraphraseLinks: `that is, i.e., meaning, which means, whereby`,
  attributions: `according to, says, said, stated, writes, argues, argued,
    suggests, notes, claims, reported, concludes, told`,
  splitNaming: new Map([
    ['define', ['as']],
    ['defines', ['as']],
    ['defined', ['as']],
  ]),
  definingVerbs: `refers to, refer to, means, describes, is defined as,
    are defined as, can be defined as, occurs when, occur when, happens when,
    arises when, exists when, involves, consists of, states that, holds that,
    denotes, measures, is when, is used to, are used to, is responsible for,
    indicates, represents, holds, states, explains, happen when, arise when,
    is the term for, is characterized by, are characterized by, is made up of,
    is composed of, are composed of, is caused by, results when, occurs if,
    posits that, proposes that`,
  explanations: `because, cause, causes, caused, due to, responsible, allows,
    allow, enables, prevents, produces, produce, produced, converts, requires,
    required, by which, through which, in which, in order to, function, purpose,
    regulates, controls, determines, results in, protects, transports, stores,
    provides, process, ability, tendency`,
  universals: `all, every, each, any, no, only, always, never, must, equal,
    equals, proportional, constant`,
  vagueWords: `many, some, several, various, numerous, different, certain,
    variety, other, others, role, related, relationship, associated, linked,
    connection, connections, influence, influenced, impact, affect, affects,
    aspect, aspects, similar, differ, differs, vary, varies, debate, interest,
    topic, issue, issues, applications, contribution, contributions, today,
    currently, nowadays, recent, recently, increasingly, still, already, modern,
    history, throughout, worldwide, decades, centuries, now, no longer, example,
    examples, illustrate, illustrates, consider, suppose, imagine, assume,
    demonstrate, show, shows, calculate, discuss, case, instance, important,
    importance, interesting, significant, crucial, vital, useful, popular,
    common, familiar, difficult, easy, complex, complicated, challenging,
    controversial, good, bad, better, great, very, quite, rather, really,
    extremely, fairly, remarkable, famous, well, simply, obvious, surprising,
    valuable, convenient`,
  meansLeads: `by through via`,
  settingLeads: `in at on for`,
  actionSuffixes: `tion ment`,
  clauseLinks: 'and, but, whereas, while, yet',
  remarkLinks: `although, though, even though, but, so, so that, which is why,
    which explains, thus, thereby, and thus, and so, and therefore, as we,
    as you, as shown, as seen, as described, as discussed, as illustrated,
    as mentioned`,
  elaborationLinks: `because, since, as well as, such as, including,
    especially, particularly, for example, making, causing, resulting in,
    leading to, allowing, creating, giving, producing, leaving, where, whose,
    in which, of which, from which, many of which, some of which, like,
    notably, despite, along with, forming, providing, becoming`,
  absoluteVerbs: 'being having',
  restrictives: 'only except solely merely provided',
  correlatives: 'both either',
  etymologyLeads: `latin greek plural singular pronounced meaning literally
    see compare cf`,
  synonymLinks: `or, also called, also known as, also termed, sometimes called,
    often called, commonly called, commonly known as, also referred to as,
    known as`,
  exampleLinks: `such as, including, include, includes, included, like, e.g.,
    for example, for instance, especially, particularly, as well as, notably`,
  kindNouns: 'type kind form class sort example category term name',
  removableOpeners: `however, in addition, additionally, furthermore,
    moreover, in contrast, by contrast, on the other hand, in fact, indeed,
    finally, similarly, likewise, conversely, nevertheless, nonetheless, thus,
    therefore, consequently, as a result, in other words, in short,
    in summary, of course, interestingly, importantly, specifically, first,
    second, third, lastly, meanwhile, for example, for instance,
    unfortunately, fortunately, as the name suggests, as its name implies,
    more specifically, simply put, put simply, notably, overall,
    alternatively, hence, in particular, in essence, essentially, basically,
    in effect, in conclusion, to summarize, in sum, accordingly, even so,
    still, also, so, what is more, besides, surprisingly, not surprisingly,
    ironically, remarkably, more importantly, most importantly,
    put another way, that is, in any case, by comparison, in comparison,
    on the contrary, naturally, clearly, in simple terms, as we have seen,
    as you know, as you can see, as mentioned above, as mentioned earlier,
    as noted above, as noted earlier, as discussed earlier,
    as you have learned, as we will see, fourth, further, correspondingly,
    instead, in turn, as an example`,
  removableLeads: `but, yet, and, this means that, note that, recall that,
    remember that, it is important to note that, it should be noted that,
    it is worth noting that, keep in mind that, it turns out that,
    we know that, you may recall that, it follows that, therefore, hence,
    notice that, we now know that, it is important to remember that,
    it is important to realize that`,
  connectiveIdioms: 'thus far, however much, however many',
  connectives: `however therefore thus also nevertheless moreover furthermore
    likewise`,
  dependentOpeners: `this, these, those, that, it, its, they, their, he, his,
    she, her, such, here, however, thus, therefore, then, also, but, and, or,
    so, yet, another, other, others, both, each of, some of, one of these,
    instead, again, still, next, later, now, soon, afterward, afterwards,
    otherwise, in turn, in addition, in contrast, as a result, for example,
    for instance, the other, the first is, the second, the third, the rest,
    the result, the reason, the answer, the problem, the idea, the goal,
    the point, the difference, the term, the word, one example, an example,
    examples, eventually, ultimately, once again, which, there, we, our, you,
    to that end, after the process, at the same time, by the time,
    in response, hence, on one hand, on the one hand, previously, recall that,
    recall from, note that, notice that, notice how, in other cases, in other,
    in either case, in both, in each case, in return, in doing so, by then,
    since then, until then, from then, from there, at that, in that,
    after that, for that, by that, shortly thereafter, thereafter,
    subsequently, once there, of the remaining, neither, the same,
    the opposite, the reverse, the consequence, at other, for comparison,
    correspondingly, as an example, returning to, more broadly, related,
    additional, one potential, one possible, one solution, one way,
    one reason, one such, to demonstrate, to illustrate, to see, one was,
    one is, simultaneously, for both, a common example is, if so, if not`,
  independentOpeners: `there is, there are, there was, there were,
    there exist, there exists, instead of, in addition to, in contrast to,
    in contrast with, as a result of, in response to, those who, examples of,
    an example of, one example of, the goal of, the idea of,
    the difference between, the result of, the problem of, we call, we define,
    we use the term, the term, the word`,
  summaryOpeners: `this, these, such, we call this, we call these,
    we refer to this`,
  semicolon: '; ',
  backReferences: `the latter, the former, the following, as follows,
    mentioned, aforementioned, discussed, shown, as seen, described above,
    here, the same year, that year, that time, that day, the next day,
    the next year, years later, year later, months later, days later,
    weeks later, the study, the experiment, the author, the authors,
    the participants, the researchers, the results, the example,
    the other two, the above, below, the process, the first day,
    the two sides, the page, the text, we will, we have seen, you will,
    the previous, the preceding, the remaining, in question, do so, doing so,
    did so, that response, that way, that point, that period, that case,
    that process, see below, see above, see the, see also, so far,
    you have learned, you learned, we discussed, our example, we have just,
    just described, we defined, you have seen, the photo, the picture,
    the image, to the left, to the right, at left, at right, the remainder,
    the field, as noted, the analogy, the scenario, as indicated, one other,
    as we saw, as you saw, if so, the final, many other`,
  weakBackReferences: `also, then, again, too, instead, however, therefore,
    thus, another, the same, later, earlier, previous, now, there, the two,
    the three, the four, further, additional, next, still, in turn,
    for example, for instance, as well, remaining, third, ensuing, previously,
    subsequent, subsequently, resulting, final, the other, eventually,
    similarly, likewise, in addition, in contrast, meanwhile, as a result,
    respectively, a similar, an analogous, a comparable, a corresponding`,
  contextNouns: `accident act affair agency agreement alliance amendment area
    army article attack author battle bill book building campaign case change
    city coalition colony commission committee company concept conference
    conflict council country crisis crowd debate decision device disease dispute
    document empire episode event expedition experiment film firm group
    hypothesis idea incident institution invasion island issue kingdom letter
    measure meeting method mission model movement nation object operation
    organization participant party passage period phenomenon plan policy problem
    procedure project proposal province question rebellion reform region report
    result revolt sample ship site situation speech story strike study subject
    survey task team technique territory test theory town treaty trial uprising
    village`,
  comparatives: `more less higher lower larger smaller greater stronger weaker
    faster slower better worse`,
  comparisonLeads: `than`,
  pastVerb:
    /ed$|^(was|were|had|did|took|began|became|made|came|went|led|won|gave|wrote|fought|left|saw|built|held|sent|lost|met|fell|grew|found|rose|brought|spent|told|knew|felt|kept|sought|drew)$/,
  hypotheticalVerb: /^(will|would|could|might)$/,
  objectPronouns: '',
  namingAdverbs: 'also',
  negations: 'not no never cannot neither nor without',
  distinctions: `first only largest smallest highest lowest longest oldest most
    main primary capital deepest`,
  ideaStems: `discover invent found propos develop coin introduc formulat
    demonstrat identif isolat design patent devis pioneer postulat theoriz
    theoris defin distinguish prove proved proving show creat conceiv believ
    argu assert maintain emphasiz advocat reject classif predict calculat deduc
    credit`,
  ideaNouns: `theory concept law model principle term notion idea doctrine
    hypothesis experiment theorem equation method discovery invention founder
    inventor pioneer creator precursor thesis`,
  powerStems: `conquer defeat invad annex unif overthr seiz rule reign crown
    elect proclaim declar abolish sign led lead command assassin execut depos
    succeed reform decree coloniz liberat surrend`,
  privateLifeWords: `born married marriage wife husband son daughter mother
    brother sister uncle cousin family friend friends friendship colleague
    student pupil studied graduated university college professor letter letters
    met visited visit moved travelled traveled stayed lived childhood funeral
    buried statue museum award honorary film interview`,
  eventStems: `discover invent found propos develop coin sign introduc publish
    establish defeat elect creat form wrote written built launch declar adopt
    ratif abolish conquer invad captur surrend assassin execut crown unif annex
    independ began begun born died won passed enact formulat describ demonstrat
    identif isolat measur design patent painted composed led secede join collaps
    overthr proclaim issu`,
  topicLeads: 'in during',
  documentParts: `figure figures fig table chapter chapters section appendix
    equation exercise website slide lecture graph diagram credit`,
  skippedHeadings:
    /^(references|bibliography|works cited|further (reading|research)|(review|critical thinking|self-check|discussion) questions|exercises|problems|acknowledge?ments?|(table of )?contents|index|external links|see also|learning (objectives|outcomes)|preface|about the authors?|funding|answer key|section quiz|short answer)$/i,
  instructionVerbs: `describe explain list name define compare discuss identify
    summarize summarise calculate consider imagine suppose watch visit read click
    look think let try check find write give draw assume remember understand
    distinguish differentiate outline determine evaluate analyze apply take`,
  numbers: NUMBER_CUES,
  yearLeads: `in since until by from around of before after year early late
    the`,
  strongYearLeads: 'in year',
  decadeLeads: '',
  approximationWords: `about around approximately roughly nearly almost circa
    estimated some`,
  limitLeads: 'by before after since until around than over under',
  eraMarks: 'bc, bce, b.c.',
  decimalMark: '.',
  percentUnits: '%, percent, per cent',
  months: `january february march april may june july august september october
    november december`,
  dateWords: `century centuries bc bce ad ce`,
  units: `million billion trillion km kilometers kilometres meters metres m cm
    mm nm miles feet kg kilograms grams g tons tonnes degrees ° k years days
    hours minutes seconds weeks months liters litres ml hz volts times`,
};
