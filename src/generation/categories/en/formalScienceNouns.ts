import type { TermListsByCategory } from '../types';

export const FORMAL_SCIENCE_NOUNS: TermListsByCategory = {
  researchMethod:
    'case study,census,clinical trial,cluster sampling,content analysis,ethnography,experiment,fieldwork,focus group,interview,longitudinal study,meta-analysis,naturalistic observation,observation,participant observation,questionnaire,random sampling,sampling,simulation,stratified sampling,survey',
  mathematicalOperation:
    'addition,differentiation,division,exponentiation,extrapolation,factorization,integration,interpolation,multiplication,permutation,regression,rounding,subtraction',
  computingOperation:
    'authentication,authorization,backup,batch processing,caching,circuit switching,compilation,data compression,debugging,decryption,emulation,encryption,hashing,indexing,multiplexing,multiprocessing,multiprogramming,multitasking,normalization,packet switching,paging,parsing,refactoring,routing,scheduling,serialization,streaming,time-sharing,virtualization',
  algorithm:
    'backpropagation,binary search,breadth-first search,bubble sort,clustering,decision tree,depth-first search,dynamic programming,gradient descent,insertion sort,linear regression,linear search,logistic regression,merge sort,neural network,quicksort,random forest,reinforcement learning,supervised learning,unsupervised learning',
  statistic:
    'average,confidence interval,correlation,covariance,expected value,interquartile range,margin of error,mean,median,mode,p-value,percentile,probability,quartile,range,relative frequency,skewness,standard deviation,standard error,variance,z-score',
  geometricMeasure:
    'angle,area,circumference,depth,diameter,height,length,perimeter,radius,slope,surface area,volume,width',
  hardware:
    'abacus,cache,calculator,central processing unit,computer,floppy disk,graphics card,hard disk,hard drive,integrated circuit,keyboard,laptop,magnetic tape,main memory,mainframe,microcomputer,microcontroller,microprocessor,modem,monitor,motherboard,printer,processor,punched card,register,router,scanner,server,smartphone,supercomputer,switch,tablet,vacuum tube',
  geometricShape:
    'circle,cone,cube,cylinder,ellipse,hexagon,hyperbola,parabola,parallelogram,pentagon,polygon,prism,pyramid,quadrilateral,rectangle,rhombus,sphere,square,tetrahedron,trapezoid,triangle',
  geometricElement:
    'arc,asymptote,axis,bisector,chord,diagonal,edge,hypotenuse,intercept,plane,secant,segment,tangent,vertex',
  mathematicalObject:
    'antiderivative,binomial,binomial distribution,coefficient,constant,cosine,denominator,derivative,determinant,differential equation,discriminant,divisor,eigenvalue,equation,exponent,exponential function,factorial,integral,linear equation,linear function,logarithm,matrix,monomial,normal distribution,numerator,polynomial,quadratic equation,quadratic function,quotient,random variable,ratio,scalar,sine,square root,subset,sum,variable,vector',
  numberType:
    'complex number,decimal,fraction,integer,irrational number,natural number,prime number,rational number,real number,whole number',
  logicalConcept:
    'abductive reasoning,analogy,axiom,causality,conjecture,contradiction,corollary,counterexample,deduction,dilemma,fallacy,falsification,induction,inference,lemma,paradox,postulate,premise,proof,proposition,syllogism,tautology,theorem,thought experiment,verification',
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
    'attribute,column,entity,foreign key,index,primary key,query,row,schema,transaction',
  networkConcept:
    'application layer,bandwidth,domain name,gateway,ip address,latency,local area network,mac address,network layer,node,packet,physical layer,protocol,socket,subnet,topology,transport layer,wide area network',
  securityConcept:
    'access control,antivirus,authentication,biometrics,certificate,cipher,digital signature,encryption,firewall,password,private key,public key',
  securityThreat:
    'botnet,denial of service,malware,phishing,ransomware,rootkit,social engineering,spam,spoofing,spyware,sql injection,trojan',
  systemQuality:
    'availability,confidentiality,integrity,interoperability,maintainability,portability,reliability,scalability,usability',
};
