import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'antisemitism,apartheid,child labor,corruption,discrimination,exploitation,famine,homelessness,hunger,illiteracy,inequality,malnutrition,oppression,persecution,poverty,prejudice,racism,segregation,serfdom,sexism,slavery,terrorism,violence,xenophobia',
  economicCondition:
    'bankruptcy,boom,deficit,deflation,depression,economic growth,full employment,hyperinflation,inflation,insolvency,market failure,recession,scarcity,shortage,stagflation,stagnation,surplus,unemployment',
  commodity:
    'cotton,fur,grain,livestock,opium,ore,silk,spice,sugar,tea,textile,timber',
  socialProcess:
    'acculturation,assimilation,automation,emigration,gentrification,globalization,immigration,industrialization,integration,mechanization,migration,modernization,secularization,social mobility,socialization,specialization,stratification,suburbanization,urbanization',
  politicalProcess:
    'abdication,abolition,annexation,appeasement,censorship,centralization,colonization,conscription,containment,decentralization,decolonization,democratization,détente,devolution,disarmament,election,emancipation,filibuster,gerrymandering,impeachment,independence,lobbying,partition,plebiscite,ratification,referendum,secession,unification,veto',
  cognitiveProcess:
    'attention,chunking,classical conditioning,conditioning,encoding,episodic memory,explicit memory,forgetting,habituation,imagination,imitation,implicit memory,intuition,learning,long-term memory,memory,negative reinforcement,observational learning,operant conditioning,perception,positive reinforcement,problem solving,procedural memory,reasoning,recall,recognition,rehearsal,reinforcement,retrieval,semantic memory,sensation,sensory memory,short-term memory,working memory',
  legalProcedure:
    'acquittal,appeal,arbitration,arraignment,arrest,conviction,extradition,indictment,injunction,judicial review,lawsuit,litigation,mediation,plea bargain,prosecution,subpoena,testimony,trial,verdict',
  economicPolicy:
    'austerity,collectivization,deregulation,devaluation,embargo,fiscal policy,free trade,liberalization,monetary policy,nationalization,price ceiling,price floor,privatization,protectionism,quantitative easing,quota,rationing,redistribution,regulation,subsidy',
  businessFunction:
    'accounting,advertising,auditing,branding,budgeting,distribution,leadership,logistics,management,marketing,merger,outsourcing,planning,pricing,procurement,production,public relations,recruitment,segmentation',
  artTechnique:
    'calligraphy,chiaroscuro,collage,engraving,etching,fresco,lithography,photography,sfumato,tempera,watercolor,woodcut',
  sport:
    'athletics,baseball,basketball,boxing,chess,cricket,football,golf,gymnastics,hockey,rugby,soccer,swimming,tennis',
  economicIndicator:
    'aggregate demand,aggregate supply,balance of payments,consumer price index,consumption,demand,exchange rate,export,gross domestic product,gross national product,import,inflation rate,interest rate,investment,market share,money supply,national income,price,productivity,public debt,purchasing power,saving,supply,trade balance,unemployment rate',
  demographicIndicator:
    'birth rate,carrying capacity,death rate,fertility,fertility rate,incidence,infant mortality,life expectancy,literacy rate,morbidity,mortality,population density,population growth,prevalence',
  accountingItem:
    'accounts payable,accounts receivable,amortization,asset,cash flow,cost,debt,depreciation,equity,expense,fixed cost,goodwill,gross profit,income,inventory,liability,liquidity,loss,marginal cost,marginal revenue,net income,opportunity cost,profit,retained earnings,revenue,turnover,variable cost',
  tax: 'corporation tax,customs duty,excise tax,income tax,inheritance tax,poll tax,progressive tax,property tax,regressive tax,sales tax,tariff,tithe,tribute,value-added tax',
  payment:
    'allowance,bonus,dividend,fee,interest,minimum wage,pension,premium,remittance,rent,reparation,royalty,salary,wage',
  currency: 'dollar,euro,franc,peso,pound,ruble,rupee,shilling,yen,yuan',
  weapon:
    'artillery,atomic bomb,bomb,bow,cannon,catapult,grenade,gunpowder,machine gun,missile,musket,pistol,poison gas,rifle,spear,sword,torpedo',
  musicalInstrument:
    'cello,clarinet,drum,flute,guitar,harp,harpsichord,lute,oboe,piano,saxophone,trombone,trumpet,viola,violin',
  clothing: 'boot,coat,dress,glove,hat,helmet,robe,shirt,shoe,toga,tunic,veil',
  householdItem:
    'basket,bed,bottle,bowl,candle,carpet,chair,clock,cup,desk,lamp,spoon',
  artwork:
    'altarpiece,drawing,mosaic,mural,painting,photograph,portrait,pottery,sculpture,statue,still life,tapestry',
  building:
    'abbey,amphitheater,basilica,castle,cathedral,chapel,church,factory,fort,fortress,house,monastery,mosque,palace,pyramid,skyscraper,synagogue,temple,tomb,tower,warehouse,ziggurat',
  buildingPart:
    'apse,arch,buttress,ceiling,dome,door,facade,nave,pillar,roof,transept,vault,wall,window',
  infrastructure:
    'airport,aqueduct,bridge,canal,dam,harbor,highway,pipeline,port,power plant,railroad,railway,road,sewer,tunnel',
  settlement:
    'city,ghetto,hamlet,megacity,metropolis,neighborhood,slum,suburb,town,village',
  territorialUnit:
    'caliphate,canton,city-state,colony,county,district,duchy,empire,fief,kingdom,manor,municipality,nation-state,parish,principality,protectorate,province',
  era: 'antiquity,ice age,modernity,prehistory',
  calendarPeriod: 'autumn,equinox,solstice,spring,summer,winter',
  conflict:
    'battle,blockade,civil war,conquest,crusade,guerrilla warfare,invasion,massacre,raid,siege,trench warfare,war',
  revolution:
    'boycott,coup,insurrection,mutiny,protest,rebellion,revolt,revolution,riot,strike,uprising',
  ceremony:
    'baptism,burial,communion,coronation,fasting,funeral,pilgrimage,prayer,sacrifice,wedding',
  officeOrTitle:
    'ambassador,baron,caliph,chancellor,congressman,consul,dictator,duke,emperor,empress,governor,king,mayor,minister,monarch,pharaoh,president,prime minister,prince,queen,regent,secretary of state,senator,shogun,sultan,tribune,tsar,vice president,viceroy',
  occupation:
    'accountant,artisan,banker,blacksmith,carpenter,craftsman,doctor,engineer,explorer,farmer,fisherman,journalist,merchant,miner,nurse,pharmacist,physician,programmer,sailor,scribe,surgeon,teacher,therapist,trader,weaver',
  scholar:
    'anthropologist,archaeologist,astronomer,biologist,chemist,economist,geographer,geologist,historian,linguist,mathematician,philosopher,physicist,psychologist,sociologist,theologian',
  artist:
    'actor,architect,composer,dancer,musician,novelist,painter,playwright,poet,sculptor,singer,writer',
  religiousRole:
    'abbot,apostle,archbishop,bishop,cardinal,friar,imam,missionary,monk,nun,pope,priest,prophet,rabbi,shaman',
  militaryRole:
    'admiral,archer,captain,colonel,commander,knight,lieutenant,mercenary,officer,samurai,sergeant,soldier,warrior',
  legalRole:
    'attorney,defendant,heir,judge,jury,lawyer,magistrate,notary,offender,plaintiff,prosecutor,trustee,victim,witness',
  economicRole:
    'borrower,buyer,competitor,consumer,creditor,customer,debtor,employee,employer,entrepreneur,investor,landlord,lender,manager,producer,retailer,seller,shareholder,stakeholder,supplier,taxpayer,tenant,wholesaler',
  relative:
    'aunt,brother,cousin,daughter,father,grandfather,grandmother,husband,mother,nephew,parent,sibling,sister,son,spouse,uncle,wife',
  socialClass:
    'aristocracy,bourgeoisie,clergy,commoner,elite,gentry,lord,middle class,nobility,noble,patrician,peasant,peasantry,plebeian,proletariat,serf,slave,upper class,vassal,working class',
  socialGroup:
    'caste,clan,colonist,counterculture,ethnic group,extended family,family,household,hunter-gatherer,immigrant,in-group,minority,nomad,nuclear family,out-group,peer group,primary group,reference group,refugee,secondary group,settler,subculture,tribe',
  politicalGroup:
    'abolitionist,anarchist,communist,conservative,fascist,federalist,liberal,loyalist,nationalist,patriot,royalist,socialist,suffragist',
  religiousGroup: 'atheist,heretic,pagan',
  militaryUnit:
    'air force,army,battalion,brigade,cavalry,fleet,garrison,infantry,legion,militia,navy,regiment',
  stateOrgan:
    'assembly,bureaucracy,cabinet,committee,congress,council,court,electoral college,executive,executive branch,judicial branch,judiciary,legislative branch,legislature,ministry,parliament,senate,supreme court,tribunal',
  institution:
    'bank,central bank,charity,guild,hospital,interest group,labor union,library,museum,police,political party,prison,school,stock exchange,trade union,university',
  businessForm:
    'conglomerate,cooperative,corporation,franchise,joint venture,limited liability company,multinational,partnership,sole proprietorship,startup,subsidiary',
  legalInstrument:
    'amendment,armistice,bill,charter,constitution,contract,copyright,decree,deed,directive,edict,executive order,lease,license,ordinance,patent,petition,proclamation,statute,trademark,treaty,warrant',
  businessDocument:
    'balance sheet,budget,business plan,cash flow statement,income statement,invoice,ledger,receipt,trial balance',
  publication:
    'book,diary,dictionary,encyclopedia,journal,magazine,manifesto,manuscript,newspaper,pamphlet,treatise',
  ideology:
    'abolitionism,anarchism,colonialism,communism,conservatism,environmentalism,fascism,feminism,imperialism,isolationism,liberalism,libertarianism,marxism,militarism,nationalism,nazism,neoliberalism,pacifism,populism,republicanism,social democracy,socialism,zionism',
  religion:
    'agnosticism,anglicanism,animism,atheism,buddhism,calvinism,catholicism,christianity,confucianism,deism,hinduism,islam,jainism,judaism,lutheranism,monotheism,paganism,polytheism,protestantism,shinto,sikhism,taoism,zoroastrianism',
  philosophy:
    'deontology,determinism,dualism,empiricism,epicureanism,existentialism,hedonism,humanism,idealism,materialism,nihilism,phenomenology,positivism,pragmatism,rationalism,relativism,scholasticism,skepticism,stoicism,utilitarianism',
  theory:
    'atomic theory,behaviorism,cell theory,conflict theory,constructivism,functionalism,game theory,general relativity,geocentrism,germ theory,heliocentrism,keynesianism,monetarism,plate tectonics,psychoanalysis,quantum theory,relativity,special relativity,structuralism,symbolic interactionism',
  governmentForm:
    'absolute monarchy,absolutism,anarchy,aristocracy,authoritarianism,autocracy,confederation,constitutional monarchy,democracy,dictatorship,direct democracy,federation,monarchy,oligarchy,representative democracy,republic,theocracy,totalitarianism,tyranny,unitary state',
  economicSystem:
    'barter,capitalism,command economy,feudalism,laissez-faire,market economy,mercantilism,mixed economy,planned economy,socialism,traditional economy',
  artMovement:
    'art nouveau,baroque,classicism,cubism,dadaism,expressionism,futurism,gothic,impressionism,mannerism,minimalism,modernism,naturalism,neoclassicism,pop art,postmodernism,realism,rococo,romanesque,romanticism,surrealism,symbolism',
  discipline:
    'aesthetics,algebra,anatomy,anthropology,archaeology,architecture,arithmetic,artificial intelligence,astronomy,biochemistry,biology,botany,calculus,cartography,chemistry,computer science,demography,ecology,economics,engineering,epistemology,ethics,genetics,geography,geology,geometry,history,linguistics,literature,logic,machine learning,macroeconomics,mathematics,mechanics,medicine,metaphysics,microeconomics,music,neuroscience,optics,philosophy,physics,physiology,political science,psychology,quantum mechanics,rhetoric,sociology,statistics,taxonomy,theology,thermodynamics,trigonometry,zoology',
  legalField:
    'administrative law,canon law,case law,civil law,common law,constitutional law,contract law,criminal law,international law,natural law,private law,public law',
  economicSector:
    'agriculture,banking,commerce,construction,education,farming,fishing,forestry,healthcare,manufacturing,mining,primary sector,private sector,public sector,retail,secondary sector,tertiary sector,tourism,trade,transportation',
  right:
    'asylum,citizenship,due process,equal protection,freedom of assembly,freedom of religion,freedom of speech,freedom of the press,habeas corpus,privacy,right to vote,suffrage',
  crime:
    'arson,assault,bribery,burglary,defamation,embezzlement,extortion,forgery,fraud,genocide,heresy,homicide,kidnapping,libel,manslaughter,murder,perjury,piracy,robbery,slander,smuggling,tax evasion,theft,treason',
  punishment:
    'capital punishment,community service,death penalty,deportation,excommunication,exile,imprisonment,parole,probation,torture',
  legalConcept:
    'breach,burden of proof,consent,damages,duress,duty of care,immunity,intent,jurisdiction,liability,negligence,ownership,possession,precedent,self-defense,tort',
  politicalPrinciple:
    'accountability,authority,autonomy,checks and balances,equality,federalism,freedom,hegemony,justice,legitimacy,liberty,neutrality,pluralism,popular sovereignty,rule of law,secularism,self-determination,separation of powers,social contract,solidarity,sovereignty',
  socialConcept:
    'alienation,anomie,cultural relativism,culture,custom,deviance,ethnicity,ethnocentrism,folkway,gender,identity,kinship,marriage,monogamy,mores,norm,patriarchy,polygamy,prestige,race,sanction,social control,social role,status,stereotype,stigma,taboo,tradition',
  religiousConcept:
    'covenant,dharma,faith,grace,heaven,hell,indulgence,karma,nirvana,predestination,purgatory,redemption,reincarnation,resurrection,revelation,salvation,sin,soul',
  financialInstrument:
    'annuity,banknote,bond,cash,cheque,coin,credit,credit card,debit card,deposit,insurance,loan,mortgage,mutual fund,share,stock,treasury bill',
  marketForm:
    'cartel,duopoly,monopolistic competition,monopoly,monopsony,natural monopoly,oligopoly,perfect competition',
  economicConcept:
    'absolute advantage,capital,comparative advantage,consumer surplus,division of labor,economies of scale,elasticity,entrepreneurship,equilibrium,externality,human capital,incentive,labor,labour,land,marginal utility,producer surplus,public good,trade-off,utility',
  emotion:
    'anger,anxiety,despair,disgust,envy,fear,frustration,grief,guilt,happiness,hate,hope,jealousy,joy,love,pride,sadness,shame,stress,surprise',
  trait:
    'agreeableness,altruism,compassion,conscientiousness,courage,creativity,empathy,extraversion,honesty,humility,intelligence,introversion,loyalty,neuroticism,openness,prudence,resilience,temperance,wisdom',
  sense: 'hearing,olfaction,proprioception,sight,smell,taste,touch,vision',
  psychologicalConcept:
    'attachment,attribution,cognitive dissonance,conformity,consciousness,denial,ego,heuristic,id,instinct,motivation,obedience,personality,projection,reflex,repression,schema,self-concept,self-efficacy,self-esteem,stimulus,superego,temperament,unconscious',
  language:
    'arabic,chinese,dutch,english,french,german,greek,hebrew,hindi,italian,japanese,latin,mandarin,persian,portuguese,russian,sanskrit,spanish,swahili',
  literaryGenre:
    'autobiography,ballad,biography,comedy,drama,elegy,epic,essay,fable,fairy tale,haiku,legend,memoir,myth,novel,novella,ode,parody,poem,poetry,prose,satire,science fiction,short story,sonnet,tragedy',
  rhetoricalDevice:
    'allegory,alliteration,allusion,anaphora,antithesis,assonance,euphemism,foreshadowing,hyperbole,imagery,irony,metaphor,metonymy,onomatopoeia,oxymoron,personification,pun,rhyme,simile,synecdoche',
  narrativeElement:
    'antagonist,character,climax,denouement,dialogue,exposition,monologue,motif,narrator,plot,protagonist,setting,soliloquy,stanza,theme,verse',
  partOfSpeech:
    'adjective,adverb,conjunction,determiner,gerund,infinitive,interjection,noun,participle,preposition,pronoun,verb',
  linguisticUnit:
    'clause,consonant,direct object,indirect object,morpheme,phoneme,phrase,predicate,prefix,sentence,suffix,syllable,vowel',
  grammaticalCategory:
    'accusative,active voice,dative,future tense,genitive,imperative,indicative,nominative,passive voice,past tense,plural,present tense,singular,subjunctive,tense',
  musicalForm:
    'aria,ballet,blues,cantata,concerto,fugue,hymn,jazz,opera,oratorio,overture,sonata,symphony,waltz',
  musicalElement:
    'chord,counterpoint,harmony,melody,octave,pitch,rhythm,tempo,timbre',
  colour: 'black,blue,brown,gray,green,orange,purple,red,violet,white,yellow',
  massMedium: 'cinema,email,film,internet,radio,social media,television',
};
