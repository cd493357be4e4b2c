import type { TermListsByCategory } from '../types';

export const FORMAL_SCIENCE_NOUNS: TermListsByCategory = {
  researchMethod:
    'case study,census,clinical trial,content analysis,ethnography,experiment,fieldwork,focus group,interview,longitudinal study,meta-analysis,naturalistic observation,observation,participant observation,questionnaire,sampling,simulation,survey',
  mathematicalOperation:
    'addition,differentiation,division,exponentiation,extrapolation,factorization,integration,interpolation,multiplication,permutation,regression,rounding,subtraction',
  computingOperation:
    'authentication,authorization,backup,batch processing,caching,circuit switching,compilation,data compression,debugging,decryption,emulation,encryption,hashing,indexing,multiplexing,multiprocessing,multiprogramming,multitasking,normalization,packet switching,paging,parsing,refactoring,routing,scheduling,serialization,streaming,time-sharing,virtualization',
  algorithm:
    'backpropagation,binary search,breadth-first search,bubble sort,clustering,decision tree,depth-first search,dynamic programming,gradient descent,insertion sort,linear regression,linear search,logistic regression,merge sort,neural network,quicksort,random forest,reinforcement learning,supervised learning,unsupervised learning',
  statistic:
    'average,confidence interval,correlation,covariance,expected value,interquartile range,margin of error,mean,median,mode,p-value,percentile,probability,quartile,range,relative frequency,skewness,standard deviation,standard error,variance,z-score',
  geometricMeasure:
    'angle,area,circumference,depth,diameter,length,perimeter,radius,slope,surface area,volume,width',
  hardware:
    'cache,central processing unit,graphics card,integrated circuit,main memory,microcontroller,microprocessor,modem,motherboard,processor,register,router,switch,vacuum tube',
  geometricShape:
    'circle,cone,cube,cylinder,ellipse,hexagon,hyperbola,parabola,parallelogram,pentagon,polygon,prism,pyramid,quadrilateral,rectangle,rhombus,sphere,square,tetrahedron,trapezoid,triangle',
  geometricElement:
    'arc,asymptote,axis,bisector,chord,diagonal,edge,hypotenuse,intercept,plane,secant,segment,tangent,vertex',
  mathematicalObject:
    'antiderivative,arithmetic sequence,binomial,coefficient,constant,cosine,cross product,definite integral,denominator,derivative,determinant,differential equation,discriminant,divisor,dot product,eigenvalue,eigenvector,equation,exponent,factorial,geometric sequence,greatest common divisor,indefinite integral,inflection point,integral,least common multiple,linear equation,local maximum,local minimum,logarithm,matrix,monomial,numerator,partial derivative,polynomial,quadratic equation,quotient,random variable,ratio,scalar,sine,square root,subset,sum,variable,vector,vector space',
  numberType:
    'complex number,decimal,fraction,integer,irrational number,natural number,prime number,rational number,real number,whole number',
  logicalConcept:
    'analogy,axiom,causality,conjecture,contradiction,corollary,counterexample,dilemma,fallacy,falsification,inference,lemma,paradox,postulate,premise,proof,proposition,syllogism,tautology,theorem,verification',
  researchConcept:
    'accuracy,alternative hypothesis,bias,confounding variable,control group,dependent variable,experimental group,hypothesis,independent variable,informed consent,null hypothesis,outlier,peer review,placebo,precision,reliability,sample,theory,validity',
  chart:
    'bar chart,bar graph,box plot,flowchart,histogram,line graph,map,pie chart,scatter plot,venn diagram',
  software:
    'assembler,browser,compiler,database,debugger,device driver,file system,firmware,hypervisor,interpreter,kernel,middleware,operating system,search engine,spreadsheet,word processor',
  dataStructure:
    'array,binary tree,boolean,graph,hash table,heap,linked list,pointer,queue,stack,string,tuple',
  programmingConcept:
    'abstraction,algorithm,bytecode,callback,closure,concurrency,conditional,constructor,deadlock,encapsulation,exception,inheritance,interface,iteration,library,loop,machine code,module,namespace,operand,operator,parameter,polymorphism,recursion,semaphore,source code,subroutine,syntax,thread,variable',
  databaseConcept:
    'attribute,candidate key,cardinality,column,composite key,entity,foreign key,functional dependency,index,normal form,primary key,query,referential integrity,row,schema,stored procedure,transaction',
  networkConcept:
    'bandwidth,domain name,gateway,ip address,latency,local area network,mac address,node,packet,protocol,socket,subnet,topology,wide area network',
  securityConcept:
    'access control,antivirus,authentication,biometrics,certificate,cipher,digital signature,encryption,firewall,password,private key,public key',
  securityThreat:
    'botnet,denial of service,malware,phishing,ransomware,rootkit,social engineering,spam,spoofing,spyware,sql injection,trojan',
  systemQuality:
    'availability,confidentiality,integrity,interoperability,maintainability,portability,reliability,scalability,usability',
  computerType:
    'abacus,calculator,computer,embedded system,laptop,mainframe,microcomputer,minicomputer,personal computer,quantum computer,server,smartphone,supercomputer,tablet,workstation',
  storageMedium:
    'cache,flash memory,floppy disk,hard disk,hard drive,magnetic drum,magnetic tape,main memory,memory card,optical disc,paper tape,punch card,punched card,solid-state drive',
  peripheral:
    'joystick,keyboard,loudspeaker,microphone,monitor,plotter,printer,scanner,teleprinter,touchscreen,trackball,webcam',
  logicalFallacy:
    'ad hominem,appeal to authority,appeal to ignorance,begging the question,circular reasoning,equivocation,false cause,false dilemma,hasty generalization,red herring,slippery slope,straw man',
  inferenceMethod:
    'abductive reasoning,analogy,conceptual analysis,deduction,deductive reasoning,induction,inductive reasoning,modus ponens,modus tollens,reductio ad absurdum,syllogism,thought experiment',
  samplingMethod:
    'cluster sampling,convenience sampling,quota sampling,random sampling,simple random sampling,snowball sampling,stratified sampling,systematic sampling',
  probabilityDistribution:
    'binomial distribution,chi-square distribution,exponential distribution,geometric distribution,hypergeometric distribution,normal distribution,poisson distribution,uniform distribution',
  functionType:
    'composite function,constant function,even function,exponential function,inverse function,linear function,logarithmic function,odd function,polynomial function,power function,quadratic function,rational function,trigonometric function',
  networkLayer:
    'application layer,data link layer,internet layer,link layer,network layer,physical layer,presentation layer,session layer,transport layer',
  programmingParadigm:
    'declarative programming,functional programming,imperative programming,logic programming,object-oriented programming,procedural programming,structured programming',
};
