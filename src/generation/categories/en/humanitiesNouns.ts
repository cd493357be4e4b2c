import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'antisemitism,apartheid,child labor,corruption,discrimination,exploitation,famine,homelessness,hunger,illiteracy,inequality,malnutrition,oppression,persecution,poverty,prejudice,racism,segregation,serfdom,sexism,slavery,terrorism,violence,xenophobia',
  economicCondition:
    'bankruptcy,boom,deficit,deflation,depression,economic growth,financial crisis,full employment,hyperinflation,inflation,insolvency,market failure,recession,scarcity,shortage,stagflation,stagnation,surplus,unemployment',
  commodity:
    'cotton,fur,grain,livestock,opium,ore,silk,spice,sugar,tea,textile,timber',
  socialProcess:
    'acculturation,assimilation,automation,brain drain,christianization,commercialization,counterurbanization,deindustrialization,demographic transition,digitalization,emigration,gentrification,globalisation,globalization,hellenization,immigration,individualization,industrialisation,industrialization,integration,mechanization,migration,modernisation,modernization,offshoring,proletarianization,resocialization,romanization,rural exodus,secularization,social mobility,socialisation,socialization,specialization,stratification,suburbanization,urbanisation,urbanization,westernization',
  politicalProcess:
    'abdication,abolition,accession,annexation,appeasement,apportionment,arms race,censorship,centralization,colonisation,colonization,conscription,containment,decentralization,decolonisation,decolonization,demilitarization,democratization,denazification,destalinization,détente,deterrence,devolution,diplomacy,disarmament,election,emancipation,enfranchisement,enlargement,filibuster,gerrymandering,glasnost,impeachment,independence,lobbying,mobilization,naturalization,non-alignment,nullification,partition,peaceful coexistence,perestroika,plebiscite,promulgation,propaganda,ratification,rearmament,redistricting,referendum,reunification,secession,surrender,unification,veto',
  cognitiveProcess:
    'accommodation,attention,chunking,consolidation,decision-making,encoding,forgetting,imagination,introspection,intuition,learning,memory,metacognition,perception,priming,problem solving,reasoning,recall,recognition,recollection,rehearsal,relearning,retrieval,sensation',
  legalProcedure:
    'acquittal,appeal,arbitration,arraignment,arrest,conviction,extradition,indictment,injunction,judicial review,lawsuit,litigation,mediation,plea bargain,prosecution,subpoena,testimony,trial,verdict',
  economicPolicy:
    'austerity,collectivization,deregulation,devaluation,embargo,expropriation,fiscal policy,free trade,liberalization,monetary policy,nationalisation,nationalization,open market operation,price ceiling,price control,price floor,privatisation,privatization,protectionism,quantitative easing,quota,rationing,redistribution,regulation,subsidy,taxation',
  businessFunction:
    'accounting,advertising,auditing,branding,budgeting,distribution,leadership,logistics,management,marketing,outsourcing,planning,pricing,procurement,production,public relations,recruitment,segmentation',
  artTechnique:
    'calligraphy,chiaroscuro,collage,engraving,etching,fresco,lithography,photography,sfumato,tempera,watercolor,woodcut',
  sport:
    'athletics,baseball,basketball,boxing,chess,cricket,football,golf,gymnastics,hockey,rugby,soccer,swimming,tennis',
  economicIndicator:
    'aggregate demand,aggregate supply,balance of payments,budget deficit,concentration ratio,consumer price index,consumption,current account,deflator,demand,discount rate,disposable income,employment rate,equilibrium price,equilibrium quantity,exchange rate,export,federal funds rate,gini coefficient,government spending,gross domestic product,gross national product,growth rate,human development index,import,inflation rate,interest rate,investment,labor force participation rate,market capitalization,market share,monetary base,money supply,multiplier,national debt,national income,nominal gdp,per capita income,poverty rate,price,price level,producer price index,productivity,public debt,purchasing power,quantity demanded,quantity supplied,real gdp,real wage,reserve requirement,saving,savings rate,solvency,standard of living,supply,terms of trade,trade balance,trade deficit,unemployment rate,velocity of money,yield',
  demographicIndicator:
    'birth rate,carrying capacity,death rate,fertility,fertility rate,incidence,infant mortality,life expectancy,literacy rate,morbidity,mortality,population density,population growth,prevalence',
  accountingItem:
    'accounts payable,accounts receivable,accrual,amortization,asset,cash flow,cost,cost of goods sold,current asset,current liability,debt,depreciation,equity,expense,fixed asset,goodwill,gross margin,gross profit,income,intangible asset,inventory,liability,liquidity,long-term debt,loss,net income,net profit,operating income,profit,retained earnings,revenue,share capital,turnover,working capital',
  tax: 'capital gains tax,carbon tax,corporation tax,customs duty,direct tax,estate tax,excise tax,income tax,indirect tax,inheritance tax,payroll tax,poll tax,progressive tax,property tax,regressive tax,sales tax,stamp duty,tariff,tithe,tribute,value-added tax,wealth tax',
  payment:
    'allowance,bonus,dividend,fee,interest,minimum wage,pension,premium,remittance,rent,reparation,royalty,salary,wage',
  currency: 'dollar,euro,franc,peso,pound,ruble,rupee,shilling,yen,yuan',
  weapon:
    'artillery,atomic bomb,bomb,bow,cannon,catapult,grenade,gunpowder,machine gun,missile,musket,pistol,poison gas,rifle,spear,sword,torpedo',
  musicalInstrument:
    'cello,clarinet,drum,flute,guitar,harp,harpsichord,lute,oboe,piano,saxophone,trombone,trumpet,viola,violin',
  clothing: 'boot,coat,dress,glove,hat,helmet,robe,toga,tunic,veil',
  householdItem: 'basket,bowl,candle,carpet,clock,lamp',
  artwork:
    'altarpiece,drawing,mosaic,mural,painting,photograph,portrait,pottery,sculpture,statue,still life,tapestry',
  building:
    'abbey,amphitheater,basilica,castle,cathedral,chapel,church,factory,fort,fortress,monastery,mosque,palace,pyramid,skyscraper,synagogue,temple,tomb,tower,warehouse,ziggurat',
  buildingPart:
    'apse,arch,buttress,ceiling,dome,facade,nave,pillar,roof,transept,vault,wall',
  infrastructure:
    'airport,aqueduct,bridge,canal,dam,harbor,highway,pipeline,port,power plant,railroad,railway,sewer,tunnel',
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
    'aedile,ambassador,archon,attorney general,baron,caliph,chancellor,chief justice,chieftain,congressman,consul,dictator,diplomat,doge,duke,earl,elector,emir,emperor,empress,governor,intendant,kaiser,khan,king,legislator,magistrate,margrave,mayor,minister,monarch,pharaoh,pontiff,praetor,prefect,president,prime minister,prince,proconsul,quaestor,queen,regent,satrap,secretary of state,senator,sheriff,shogun,stadtholder,sultan,tribune,tsar,vice president,viceroy,vizier',
  occupation:
    'accountant,apprentice,artisan,baker,banker,blacksmith,carpenter,civil servant,clerk,craftsman,dentist,doctor,engineer,explorer,farmer,fisherman,journalist,mason,merchant,midwife,miner,nurse,pharmacist,physician,pilot,planter,potter,programmer,psychiatrist,rancher,sailor,scribe,shepherd,shopkeeper,social worker,surgeon,tailor,teacher,technician,therapist,trader,veterinarian,weaver',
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
    'bondholder,borrower,broker,buyer,competitor,consumer,creditor,debtor,depositor,employee,employer,entrepreneur,exporter,franchisee,franchisor,guarantor,importer,insurer,investor,issuer,landlord,lender,lessee,lessor,manager,policyholder,producer,retailer,saver,seller,shareholder,stakeholder,supplier,taxpayer,tenant,underwriter,wholesaler',
  relative: 'aunt,cousin,grandfather,grandmother,nephew,sibling,spouse,uncle',
  socialClass:
    'aristocracy,bourgeoisie,burgher,clergy,commoner,elite,equestrian order,freedman,gentry,helot,indentured servant,intelligentsia,kulak,landowner,lord,lower class,metic,middle class,nobility,noble,patrician,peasant,peasantry,petite bourgeoisie,plebeian,proletariat,sans-culottes,serf,sharecropper,slave,third estate,underclass,upper class,vassal,villein,working class,yeoman',
  socialGroup:
    'caste,clan,colonist,counterculture,ethnic group,extended family,family,household,hunter-gatherer,immigrant,in-group,minority,nomad,nuclear family,out-group,peer group,primary group,reference group,refugee,secondary group,settler,subculture,tribe',
  politicalGroup:
    'abolitionist,anarchist,communist,conservative,fascist,federalist,liberal,loyalist,nationalist,patriot,royalist,socialist,suffragist',
  religiousGroup: 'atheist,heretic,pagan',
  militaryUnit:
    'air force,army,battalion,brigade,cavalry,fleet,garrison,infantry,legion,militia,navy,regiment',
  stateOrgan:
    'assembly,bureaucracy,cabinet,city council,civil service,committee,congress,council,electoral college,executive,executive branch,judicial branch,judiciary,legislative branch,legislature,ministry,parliament,senate,state legislature',
  institution:
    'bank,central bank,charity,guild,hospital,interest group,labor union,library,museum,police,political party,prison,stock exchange,trade union,university',
  businessForm:
    'conglomerate,cooperative,corporation,franchise,joint venture,limited liability company,multinational,partnership,sole proprietorship,startup,subsidiary',
  legalInstrument:
    'amendment,armistice,bill,charter,constitution,contract,copyright,decree,deed,directive,edict,executive order,lease,license,ordinance,patent,petition,proclamation,statute,trademark,treaty,warrant',
  businessDocument:
    'balance sheet,budget,business plan,cash flow statement,income statement,invoice,ledger,receipt,trial balance',
  publication:
    'diary,dictionary,encyclopedia,journal,magazine,manifesto,manuscript,newspaper,pamphlet,treatise',
  ideology:
    'abolitionism,anarchism,colonialism,communism,conservatism,environmentalism,fascism,feminism,imperialism,isolationism,liberalism,libertarianism,marxism,militarism,nationalism,nazism,neoliberalism,pacifism,populism,republicanism,social democracy,socialism,zionism',
  religion:
    'agnosticism,anglicanism,animism,atheism,buddhism,calvinism,catholicism,christianity,confucianism,deism,hinduism,islam,jainism,judaism,lutheranism,monotheism,paganism,polytheism,protestantism,shinto,sikhism,taoism,zoroastrianism',
  philosophy:
    'atomism,coherentism,compatibilism,consequentialism,contractualism,cynicism,deontology,determinism,dialectic,dogmatism,dualism,emotivism,empiricism,epicureanism,existentialism,fallibilism,fatalism,foundationalism,hedonism,hermeneutics,humanism,idealism,logical positivism,materialism,monism,neoplatonism,nihilism,nominalism,objectivism,pantheism,phenomenology,physicalism,platonism,positivism,pragmatism,rationalism,reductionism,relativism,reliabilism,scholasticism,skepticism,solipsism,stoicism,subjectivism,thomism,utilitarianism,virtue ethics,vitalism',
  theory:
    'atomic theory,behaviorism,big bang theory,catastrophism,cell theory,conflict theory,constructivism,creationism,darwinism,endosymbiotic theory,functionalism,game theory,general relativity,geocentrism,germ theory,heliocentrism,keynesianism,kinetic theory,labeling theory,monetarism,plate tectonics,psychoanalysis,quantum theory,relativity,social learning theory,special relativity,strain theory,string theory,structuralism,symbolic interactionism,uniformitarianism',
  governmentForm:
    'absolute monarchy,absolutism,anarchy,aristocracy,authoritarianism,autocracy,confederation,constitutional monarchy,deliberative democracy,democracy,despotism,dictatorship,direct democracy,federation,liberal democracy,military dictatorship,monarchy,oligarchy,one-party state,parliamentary democracy,parliamentary monarchy,parliamentary system,participatory democracy,plutocracy,presidential system,representative democracy,republic,technocracy,theocracy,totalitarianism,tyranny,unitary state',
  economicSystem:
    'autarky,barter,capitalism,command economy,corporatism,feudalism,laissez-faire,manorialism,market economy,mercantilism,mixed economy,physiocracy,planned economy,social market economy,socialism,state capitalism,subsistence economy,traditional economy',
  artMovement:
    'abstract expressionism,art deco,art nouveau,baroque,classicism,conceptual art,cubism,dadaism,expressionism,fauvism,futurism,gothic,impressionism,mannerism,minimalism,modernism,naturalism,neoclassicism,pointillism,pop art,post-impressionism,postmodernism,realism,rococo,romanesque,romanticism,surrealism,symbolism',
  discipline:
    'anthropology,archaeology,architecture,artificial intelligence,astronomy,biology,chemistry,computer science,criminology,cryptography,cybernetics,demography,econometrics,economics,engineering,geography,geology,history,linguistics,literature,machine learning,macroeconomics,mathematics,medicine,microeconomics,music,paleontology,pedagogy,philology,philosophy,physics,political science,psychology,rhetoric,robotics,sociology,statistics,theology',
  legalField:
    'administrative law,canon law,case law,civil law,commercial law,common law,competition law,constitutional law,contract law,criminal law,customary law,environmental law,family law,international law,labor law,maritime law,natural law,private law,procedural law,property law,public law,tax law,tort law',
  economicSector:
    'agriculture,banking,commerce,construction,education,farming,fishing,forestry,healthcare,manufacturing,mining,primary sector,private sector,public sector,retail,secondary sector,tertiary sector,tourism,trade,transportation',
  right:
    'asylum,citizenship,due process,equal protection,freedom of assembly,freedom of association,freedom of conscience,freedom of expression,freedom of movement,freedom of religion,freedom of speech,freedom of the press,habeas corpus,presumption of innocence,privacy,right to a fair trial,right to counsel,right to education,right to life,right to property,right to strike,right to vote,suffrage',
  crime:
    'arson,assault,bribery,burglary,defamation,embezzlement,extortion,forgery,fraud,genocide,heresy,homicide,kidnapping,libel,manslaughter,murder,perjury,piracy,robbery,slander,smuggling,tax evasion,theft,treason',
  punishment:
    'capital punishment,community service,death penalty,deportation,excommunication,exile,imprisonment,parole,probation,torture',
  legalConcept:
    'actus reus,breach,burden of proof,complicity,consent,damages,double jeopardy,due process,duress,duty of care,easement,estoppel,force majeure,fraudulent misrepresentation,good faith,guardianship,immunity,intent,jurisdiction,legal certainty,liability,mens rea,misrepresentation,nationality,negligence,ownership,possession,precedent,probable cause,proportionality,res judicata,rescission,retroactivity,self-defense,specific performance,stare decisis,statute of limitations,strict liability,tort,undue influence,unjust enrichment,vicarious liability',
  politicalPrinciple:
    'accountability,authority,autonomy,bicameralism,checks and balances,constitutionalism,equality,federalism,freedom,hegemony,judicial independence,justice,legitimacy,liberty,limited government,majority rule,neutrality,pluralism,popular sovereignty,rule of law,secularism,self-determination,separation of powers,social contract,solidarity,sovereignty,subsidiarity',
  socialConcept:
    'achieved status,alienation,anomie,ascribed status,bureaucracy,civil society,counterculture,cultural capital,cultural relativism,culture,culture shock,custom,deviance,ethnicity,ethnocentrism,exogamy,folkway,gender,hierarchy,identity,kinship,marriage,material culture,meritocracy,monogamy,mores,nationality,norm,patriarchy,polygamy,prestige,public opinion,race,role conflict,role strain,sanction,social capital,social cohesion,social control,social role,social stratification,social structure,status,stereotype,stigma,taboo',
  religiousConcept:
    'covenant,dharma,faith,grace,heaven,hell,indulgence,karma,nirvana,predestination,purgatory,redemption,reincarnation,resurrection,revelation,salvation,sin,soul',
  financialInstrument:
    'annuity,banknote,bill of exchange,bond,cash,certificate of deposit,cheque,coin,commercial paper,common stock,convertible bond,corporate bond,credit,credit card,cryptocurrency,debit card,deposit,derivative,exchange-traded fund,futures contract,government bond,hedge fund,insurance,loan,mortgage,mutual fund,overdraft,paper money,preferred stock,promissory note,share,stock,swap,treasury bill,venture capital',
  marketForm:
    'cartel,duopoly,monopolistic competition,monopoly,monopsony,natural monopoly,oligopoly,perfect competition',
  economicConcept:
    'absolute advantage,adverse selection,arbitrage,barrier to entry,capital,comparative advantage,competitive advantage,consumer surplus,deadweight loss,diminishing returns,diversification,division of labor,economies of scale,elasticity,entrepreneurship,equilibrium,externality,free rider,human capital,incentive,innovation,intermediation,labor,labour,land,leverage,marginal utility,moral hazard,physical capital,producer surplus,securitization,speculation,sunk cost,time preference,trade-off,transaction cost,utility',
  emotion:
    'anger,anxiety,despair,disgust,envy,fear,frustration,grief,guilt,happiness,hate,hope,jealousy,joy,love,pride,sadness,shame,stress,surprise',
  trait:
    'agreeableness,altruism,compassion,conscientiousness,courage,creativity,empathy,extraversion,honesty,humility,intelligence,introversion,loyalty,neuroticism,openness,prudence,resilience,temperance,wisdom',
  sense: 'hearing,olfaction,proprioception,sight,smell,taste,touch,vision',
  psychologicalConcept:
    'aggression,archetype,arousal,attachment,attribution,circadian rhythm,cognitive dissonance,conditioned response,conditioned stimulus,conformity,consciousness,coping,defense mechanism,denial,displacement,ego,egocentrism,extrinsic motivation,heuristic,id,inferiority complex,instinct,intrinsic motivation,learned helplessness,locus of control,metacognition,motivation,obedience,object permanence,personality,projection,rationalization,reflex,repression,schema,self-actualization,self-concept,self-determination,self-efficacy,self-esteem,self-regulation,stimulus,superego,temperament,unconditioned response,unconditioned stimulus,unconscious',
  language:
    'arabic,chinese,dutch,english,french,german,greek,hebrew,hindi,italian,japanese,latin,mandarin,persian,portuguese,russian,sanskrit,spanish,swahili',
  literaryGenre:
    'autobiography,ballad,biography,comedy,drama,elegy,epic,essay,fable,fairy tale,haiku,legend,memoir,myth,novel,novella,ode,parody,poem,poetry,prose,satire,science fiction,short story,sonnet,tragedy',
  rhetoricalDevice:
    'allegory,alliteration,allusion,anadiplosis,anaphora,antithesis,assonance,asyndeton,chiasmus,ellipsis,enjambment,epistrophe,euphemism,foreshadowing,hyperbole,imagery,irony,litotes,metaphor,metonymy,onomatopoeia,oxymoron,parallelism,personification,polysyndeton,pun,rhetorical question,rhyme,simile,synecdoche,synesthesia,understatement,zeugma',
  narrativeElement:
    'antagonist,character,climax,denouement,dialogue,exposition,monologue,motif,narrator,plot,protagonist,setting,soliloquy,stanza,theme,verse',
  partOfSpeech:
    'adjective,adverb,conjunction,determiner,gerund,infinitive,interjection,noun,participle,preposition,pronoun,verb',
  linguisticUnit:
    'clause,consonant,morpheme,phoneme,phrase,prefix,sentence,suffix,syllable,vowel',
  grammaticalCategory:
    'accusative,active voice,dative,future tense,genitive,imperative,indicative,nominative,passive voice,past tense,plural,present tense,singular,subjunctive,tense',
  musicalForm:
    'aria,ballet,blues,cantata,concerto,fugue,hymn,jazz,opera,oratorio,overture,sonata,symphony,waltz',
  musicalElement:
    'chord,counterpoint,harmony,melody,octave,pitch,rhythm,tempo,timbre',
  colour:
    'black,blue,brown,gray,green,grey,orange,pink,purple,red,violet,white,yellow',
  massMedium: 'cinema,email,film,internet,radio,social media,television',
  defenceMechanism:
    'denial,projection,rationalization,reaction formation,regression,repression,sublimation',
  contract:
    'bailment,donation,easement,employment contract,insurance contract,lease,loan agreement,mortgage deed,pledge,sales contract,service contract,surety,usufruct',
  intellectualProperty:
    'copyright,intellectual property,moral right,public domain,trade secret,trademark',
  votingSystem:
    'absolute majority,census suffrage,consensus,majority vote,plebiscite,proportional representation,qualified majority,simple majority,unanimity,universal suffrage',
  philosophyBranch:
    'aesthetics,applied ethics,axiology,bioethics,epistemology,ethics,logic,metaethics,metaphysics,moral philosophy,natural philosophy,normative ethics,ontology,philosophy of language,philosophy of mind,philosophy of religion,philosophy of science,political philosophy,rhetoric,theology',
  lifeScience:
    'anatomy,bacteriology,biochemistry,biogeography,biology,biophysics,biotechnology,botany,cardiology,cell biology,comparative anatomy,cytology,dermatology,ecology,embryology,endocrinology,entomology,epidemiology,ethology,genetics,genomics,hematology,histology,immunology,medicine,microbiology,molecular biology,mycology,neurology,neuroscience,oncology,ornithology,paleontology,pathology,pediatrics,pharmacology,physiology,psychiatry,radiology,systematics,taxonomy,toxicology,virology,zoology',
  physicalScience:
    'acoustics,analytical chemistry,astronomy,astrophysics,calorimetry,chemistry,classical mechanics,cosmology,electrochemistry,electrodynamics,electrostatics,fluid mechanics,inorganic chemistry,kinematics,kinetics,mechanics,nuclear physics,optics,organic chemistry,particle physics,physical chemistry,physics,quantum mechanics,statics,statistical mechanics,stoichiometry,thermochemistry,thermodynamics',
  earthScience:
    'cartography,climatology,geochemistry,geodesy,geography,geology,geomorphology,geophysics,glaciology,hydrology,meteorology,mineralogy,oceanography,pedology,petrology,sedimentology,seismology,stratigraphy,topography,volcanology',
  mathematicsBranch:
    'algebra,analytic geometry,arithmetic,calculus,combinatorics,geometry,graph theory,linear algebra,mathematics,number theory,numerical analysis,probability theory,set theory,statistics,topology,trigonometry',
  linguisticsBranch:
    'dialectology,etymology,grammar,lexicology,linguistics,morphology,orthography,phonetics,phonology,pragmatics,prosody,psycholinguistics,semantics,semiotics,sociolinguistics,syntax',
  memoryType:
    'autobiographical memory,declarative memory,echoic memory,episodic memory,explicit memory,flashbulb memory,iconic memory,implicit memory,long-term memory,procedural memory,prospective memory,semantic memory,sensory memory,short-term memory,working memory',
  learningProcess:
    'associative learning,classical conditioning,conditioning,continuous reinforcement,extinction,generalization,habituation,higher-order conditioning,imitation,imprinting,insight learning,latent learning,negative punishment,negative reinforcement,observational learning,operant conditioning,partial reinforcement,positive punishment,positive reinforcement,primary reinforcer,reinforcement,secondary reinforcer,sensitization,shaping,spontaneous recovery,stimulus discrimination,stimulus generalization,vicarious punishment,vicarious reinforcement',
  cognitiveBias:
    'anchoring bias,availability heuristic,bystander effect,cognitive dissonance,confirmation bias,framing effect,functional fixedness,fundamental attribution error,group polarization,groupthink,halo effect,hindsight bias,loss aversion,placebo effect,primacy effect,recency effect,representativeness heuristic,self-fulfilling prophecy,self-serving bias,social loafing',
  court:
    'appellate court,circuit court,constitutional court,court,court of appeals,district court,federal court,high court,juvenile court,state court,supreme court,trial court,tribunal',
  productionCost:
    'accounting profit,average cost,average revenue,average total cost,average variable cost,contribution margin,economic profit,explicit cost,fixed cost,implicit cost,marginal cost,marginal product,marginal revenue,opportunity cost,overhead,sunk cost,total cost,total revenue,variable cost',
  unemploymentType:
    'cyclical unemployment,frictional unemployment,full employment,hidden unemployment,long-term unemployment,natural rate of unemployment,seasonal unemployment,structural unemployment,underemployment',
  goodType:
    'capital good,club good,common resource,complementary good,consumer good,durable good,giffen good,inferior good,intermediate good,luxury good,merit good,normal good,private good,public good,substitute good',
  knowledgeType:
    'declarative knowledge,empirical knowledge,explicit knowledge,knowledge by acquaintance,procedural knowledge,propositional knowledge,tacit knowledge',
  philosophicalConcept:
    'ataraxia,categorical imperative,cogito,eudaimonia,free will,general will,hypothetical imperative,immanence,innate idea,intentionality,methodical doubt,monad,noumenon,qualia,state of nature,tabula rasa,teleology,thing in itself,transcendence,veil of ignorance,will to power',
  humanNeed:
    'esteem need,need for achievement,need for affiliation,need for power,physiological need,safety need,self-actualization,social need',
  developmentStage:
    'anal stage,concrete operational stage,formal operational stage,genital stage,latency period,oral stage,phallic stage,preoperational stage,sensorimotor stage',
  businessCombination:
    'conglomerate merger,divestiture,horizontal integration,horizontal merger,hostile takeover,joint venture,leveraged buyout,merger,takeover,vertical integration,vertical merger',
  marketPractice:
    'arbitrage,bundling,collusion,dumping,exclusive dealing,hedging,insider trading,predatory pricing,price discrimination,price fixing,product differentiation,short selling,speculation',
  marketType:
    'black market,bond market,capital market,financial market,foreign exchange market,goods market,housing market,labor market,labour market,money market,primary market,secondary market,stock market',
  legalCapacity:
    'age of majority,criminal responsibility,legal capacity,legal personality,legal standing',
  meterOrRhyme:
    'alexandrine,anapest,blank verse,couplet,dactyl,free verse,hexameter,iamb,pentameter,quatrain,spondee,tercet,tetrameter,trochee',
  businessCyclePhase:
    'boom,downturn,economic recovery,recession,trough,upswing',
  socialInsurance:
    'disability insurance,health insurance,liability insurance,life insurance,pension insurance,unemployment insurance',
  moneyFunction:
    'means of payment,medium of exchange,store of value,unit of account',
  corporateBody:
    'audit committee,board of directors,executive board,supervisory board,works council',
  sentenceElement:
    'adverbial,appositive,direct object,indirect object,main clause,noun phrase,predicate,prepositional phrase,relative clause,subject complement,subordinate clause,verb phrase',
};
