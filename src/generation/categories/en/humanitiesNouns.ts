import type { TermListsByCategory } from '../types';

export const HUMANITIES_NOUNS: TermListsByCategory = {
  socialProblem:
    'antisemitism,apartheid,child labor,corruption,discrimination,exploitation,famine,homelessness,hunger,illiteracy,inequality,malnutrition,oppression,persecution,poverty,prejudice,racism,segregation,serfdom,sexism,slavery,terrorism,violence,xenophobia',
  economicCondition:
    'bankruptcy,boom,cyclical unemployment,deficit,deflation,depression,economic growth,financial crisis,frictional unemployment,full employment,hyperinflation,inflation,insolvency,market failure,recession,scarcity,shortage,stagflation,stagnation,structural unemployment,surplus,unemployment',
  commodity:
    'cotton,fur,grain,livestock,opium,ore,silk,spice,sugar,tea,textile,timber',
  socialProcess:
    'acculturation,assimilation,automation,commercialization,deindustrialization,demographic transition,emigration,gentrification,globalisation,globalization,immigration,industrialisation,industrialization,integration,mechanization,migration,modernisation,modernization,resocialization,secularization,social mobility,socialisation,socialization,specialization,stratification,suburbanization,urbanisation,urbanization,westernization',
  politicalProcess:
    'abdication,abolition,accession,annexation,appeasement,apportionment,arms race,censorship,centralization,colonisation,colonization,conscription,containment,decentralization,decolonisation,decolonization,democratization,détente,deterrence,devolution,diplomacy,disarmament,election,emancipation,enfranchisement,enlargement,filibuster,gerrymandering,impeachment,independence,lobbying,mobilization,naturalization,nullification,partition,plebiscite,promulgation,propaganda,ratification,redistricting,referendum,reunification,secession,surrender,unification,veto',
  cognitiveProcess:
    'accommodation,attention,categorization,chunking,classical conditioning,conditioning,consolidation,decision-making,declarative memory,encoding,episodic memory,explicit memory,extinction,forgetting,generalization,habituation,imagination,imitation,implicit memory,introspection,intuition,latent learning,learning,long-term memory,memory,metacognition,negative reinforcement,observational learning,operant conditioning,perception,positive reinforcement,priming,problem solving,procedural memory,reasoning,recall,recognition,recollection,rehearsal,reinforcement,relearning,retrieval,semantic memory,sensation,sensitization,sensory memory,short-term memory,working memory',
  legalProcedure:
    'acquittal,appeal,arbitration,arraignment,arrest,conviction,extradition,indictment,injunction,judicial review,lawsuit,litigation,mediation,plea bargain,prosecution,subpoena,testimony,trial,verdict',
  economicPolicy:
    'austerity,collectivization,deregulation,devaluation,embargo,expropriation,fiscal policy,free trade,liberalization,monetary policy,nationalisation,nationalization,open market operation,price ceiling,price control,price floor,privatisation,privatization,protectionism,quantitative easing,quota,rationing,redistribution,regulation,subsidy,taxation',
  businessFunction:
    'accounting,advertising,auditing,branding,budgeting,distribution,leadership,logistics,management,marketing,merger,outsourcing,planning,pricing,procurement,production,public relations,recruitment,segmentation',
  artTechnique:
    'calligraphy,chiaroscuro,collage,engraving,etching,fresco,lithography,photography,sfumato,tempera,watercolor,woodcut',
  sport:
    'athletics,baseball,basketball,boxing,chess,cricket,football,golf,gymnastics,hockey,rugby,soccer,swimming,tennis',
  economicIndicator:
    'aggregate demand,aggregate supply,balance of payments,budget deficit,concentration ratio,consumer price index,consumption,deflator,demand,disposable income,equilibrium price,equilibrium quantity,exchange rate,export,gini coefficient,government spending,gross domestic product,gross national product,import,inflation rate,interest rate,investment,market capitalization,market share,monetary base,money supply,multiplier,national debt,national income,nominal gdp,per capita income,price,price level,productivity,public debt,purchasing power,quantity demanded,quantity supplied,real gdp,real wage,saving,solvency,standard of living,supply,trade balance,trade deficit,unemployment rate,velocity of money,yield',
  demographicIndicator:
    'birth rate,carrying capacity,death rate,fertility,fertility rate,incidence,infant mortality,life expectancy,literacy rate,morbidity,mortality,population density,population growth,prevalence',
  accountingItem:
    'accounts payable,accounts receivable,amortization,asset,average cost,cash flow,cost,debt,depreciation,equity,expense,fixed cost,goodwill,gross profit,income,inventory,liability,liquidity,loss,marginal cost,marginal revenue,net income,net profit,operating income,opportunity cost,overhead,profit,retained earnings,revenue,sunk cost,total cost,total revenue,turnover,variable cost,working capital',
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
    'ambassador,attorney general,baron,caliph,chancellor,chief justice,chieftain,congressman,consul,dictator,diplomat,duke,earl,emir,emperor,empress,governor,kaiser,khan,king,legislator,magistrate,mayor,minister,monarch,pharaoh,pontiff,prefect,president,prime minister,prince,queen,regent,secretary of state,senator,sheriff,shogun,sultan,tribune,tsar,vice president,viceroy',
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
    'borrower,buyer,competitor,consumer,creditor,customer,debtor,employee,employer,entrepreneur,investor,landlord,lender,manager,producer,retailer,seller,shareholder,stakeholder,supplier,taxpayer,tenant,wholesaler',
  relative:
    'aunt,brother,cousin,daughter,father,grandfather,grandmother,husband,mother,nephew,parent,sibling,sister,son,spouse,uncle,wife',
  socialClass:
    'aristocracy,bourgeoisie,clergy,commoner,elite,freedman,gentry,indentured servant,landowner,lord,lower class,middle class,nobility,noble,patrician,peasant,peasantry,plebeian,proletariat,serf,sharecropper,slave,third estate,underclass,upper class,vassal,working class,yeoman',
  socialGroup:
    'caste,clan,colonist,counterculture,ethnic group,extended family,family,household,hunter-gatherer,immigrant,in-group,minority,nomad,nuclear family,out-group,peer group,primary group,reference group,refugee,secondary group,settler,subculture,tribe',
  politicalGroup:
    'abolitionist,anarchist,communist,conservative,fascist,federalist,liberal,loyalist,nationalist,patriot,royalist,socialist,suffragist',
  religiousGroup: 'atheist,heretic,pagan',
  militaryUnit:
    'air force,army,battalion,brigade,cavalry,fleet,garrison,infantry,legion,militia,navy,regiment',
  stateOrgan:
    'appellate court,assembly,bureaucracy,cabinet,city council,civil service,committee,congress,council,court,district court,electoral college,executive,executive branch,judicial branch,judiciary,legislative branch,legislature,ministry,parliament,senate,state legislature,supreme court,tribunal',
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
    'compatibilism,consequentialism,contractualism,deontology,determinism,dialectic,dualism,empiricism,epicureanism,existentialism,hedonism,hermeneutics,humanism,idealism,materialism,monism,nihilism,nominalism,pantheism,phenomenology,platonism,positivism,pragmatism,rationalism,reductionism,relativism,scholasticism,skepticism,solipsism,stoicism,utilitarianism,virtue ethics',
  theory:
    'atomic theory,behaviorism,big bang theory,catastrophism,cell theory,conflict theory,constructivism,creationism,darwinism,endosymbiotic theory,functionalism,game theory,general relativity,geocentrism,germ theory,heliocentrism,keynesianism,kinetic theory,labeling theory,monetarism,plate tectonics,psychoanalysis,quantum theory,relativity,social learning theory,special relativity,strain theory,string theory,structuralism,symbolic interactionism,uniformitarianism',
  governmentForm:
    'absolute monarchy,absolutism,anarchy,aristocracy,authoritarianism,autocracy,confederation,constitutional monarchy,democracy,dictatorship,direct democracy,federation,monarchy,oligarchy,representative democracy,republic,theocracy,totalitarianism,tyranny,unitary state',
  economicSystem:
    'barter,capitalism,command economy,feudalism,laissez-faire,market economy,mercantilism,mixed economy,planned economy,socialism,traditional economy',
  artMovement:
    'art nouveau,baroque,classicism,cubism,dadaism,expressionism,futurism,gothic,impressionism,mannerism,minimalism,modernism,naturalism,neoclassicism,pop art,postmodernism,realism,rococo,romanesque,romanticism,surrealism,symbolism',
  discipline:
    'aesthetics,algebra,anatomy,anthropology,archaeology,architecture,arithmetic,artificial intelligence,astronomy,astrophysics,biochemistry,bioethics,biology,biophysics,biotechnology,botany,calculus,calorimetry,cardiology,cartography,chemistry,climatology,computer science,cosmology,criminology,cryptography,cybernetics,cytology,demography,ecology,econometrics,economics,electrochemistry,embryology,engineering,epidemiology,epistemology,ethics,ethology,genetics,geodesy,geography,geology,geometry,geomorphology,geophysics,histology,history,hydrology,immunology,kinematics,kinetics,linguistics,literature,logic,machine learning,macroeconomics,mathematics,mechanics,medicine,metaethics,metaphysics,meteorology,microbiology,microeconomics,mineralogy,molecular biology,music,neurology,neuroscience,oceanography,ontology,optics,organic chemistry,paleontology,pathology,pedagogy,petrology,pharmacology,philology,philosophy,phonetics,physics,physiology,political science,psychiatry,psychology,quantum mechanics,rhetoric,robotics,seismology,semantics,semiotics,sociology,statistics,stoichiometry,stratigraphy,taxonomy,theology,thermodynamics,topography,topology,trigonometry,virology,zoology',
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
    'actus reus,breach,burden of proof,complicity,consent,damages,double jeopardy,due process,duress,duty of care,easement,estoppel,force majeure,fraudulent misrepresentation,good faith,guardianship,immunity,intent,jurisdiction,legal certainty,liability,mens rea,misrepresentation,nationality,negligence,ownership,possession,precedent,probable cause,proportionality,res judicata,rescission,retroactivity,self-defense,stare decisis,strict liability,tort',
  politicalPrinciple:
    'accountability,authority,autonomy,checks and balances,equality,federalism,freedom,hegemony,justice,legitimacy,liberty,neutrality,pluralism,popular sovereignty,rule of law,secularism,self-determination,separation of powers,social contract,solidarity,sovereignty',
  socialConcept:
    'achieved status,alienation,anomie,ascribed status,bureaucracy,civil society,counterculture,cultural capital,cultural relativism,culture,culture shock,custom,deviance,ethnicity,ethnocentrism,exogamy,folkway,gender,hierarchy,identity,kinship,marriage,material culture,meritocracy,monogamy,mores,nationality,norm,patriarchy,polygamy,prestige,public opinion,race,role conflict,role strain,sanction,social capital,social cohesion,social control,social role,social stratification,social structure,status,stereotype,stigma,taboo,tradition',
  religiousConcept:
    'covenant,dharma,faith,grace,heaven,hell,indulgence,karma,nirvana,predestination,purgatory,redemption,reincarnation,resurrection,revelation,salvation,sin,soul',
  financialInstrument:
    'annuity,banknote,bill of exchange,bond,cash,cheque,coin,credit,credit card,cryptocurrency,debit card,deposit,derivative,futures contract,insurance,loan,mortgage,mutual fund,overdraft,paper money,promissory note,share,stock,treasury bill,venture capital',
  marketForm:
    'cartel,duopoly,monopolistic competition,monopoly,monopsony,natural monopoly,oligopoly,perfect competition',
  economicConcept:
    'absolute advantage,adverse selection,arbitrage,barrier to entry,capital,collusion,comparative advantage,competitive advantage,consumer surplus,deadweight loss,diminishing returns,diversification,division of labor,dumping,economies of scale,elasticity,entrepreneurship,equilibrium,externality,free rider,human capital,incentive,inferior good,innovation,intermediation,labor,labour,land,leverage,marginal utility,merger,moral hazard,normal good,physical capital,price discrimination,private good,producer surplus,public good,securitization,speculation,sunk cost,time preference,trade-off,transaction cost,utility',
  emotion:
    'anger,anxiety,despair,disgust,envy,fear,frustration,grief,guilt,happiness,hate,hope,jealousy,joy,love,pride,sadness,shame,stress,surprise',
  trait:
    'agreeableness,altruism,compassion,conscientiousness,courage,creativity,empathy,extraversion,honesty,humility,intelligence,introversion,loyalty,neuroticism,openness,prudence,resilience,temperance,wisdom',
  sense: 'hearing,olfaction,proprioception,sight,smell,taste,touch,vision',
  psychologicalConcept:
    'aggression,archetype,arousal,attachment,attribution,circadian rhythm,cognitive dissonance,conditioned response,conditioned stimulus,confirmation bias,conformity,consciousness,coping,defense mechanism,denial,displacement,ego,egocentrism,extrinsic motivation,groupthink,halo effect,heuristic,id,inferiority complex,instinct,intrinsic motivation,learned helplessness,locus of control,metacognition,motivation,obedience,object permanence,personality,projection,rationalization,reflex,repression,schema,self-actualization,self-concept,self-determination,self-efficacy,self-esteem,self-regulation,stimulus,superego,temperament,unconditioned response,unconditioned stimulus,unconscious',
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
  colour:
    'black,blue,brown,gray,green,grey,orange,pink,purple,red,violet,white,yellow',
  massMedium: 'cinema,email,film,internet,radio,social media,television',
  defenceMechanism:
    'denial,projection,rationalization,reaction formation,regression,repression,sublimation',
  contract:
    'donation,easement,employment contract,lease,pledge,sales contract,surety,usufruct',
  intellectualProperty:
    'copyright,intellectual property,moral right,public domain,trade secret,trademark',
  votingSystem:
    'absolute majority,census suffrage,consensus,majority vote,plebiscite,proportional representation,qualified majority,simple majority,unanimity,universal suffrage',
};
