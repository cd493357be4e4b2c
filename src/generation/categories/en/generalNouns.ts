import type { TermListsByGroup } from '../types';

export const GENERAL_NOUNS: TermListsByGroup = {
  bodyPart:
    'appendage,backbone,bloodstream,bone,canal,capsule,cavity,cell,cortex,duct,enamel,fiber,filament,gland,head,limb,lobe,membrane,muscle,nail,node,organ,palate,papilla,plexus,pore,sac,sheath,shell,skeleton,strand,tissue,tract,tubule,vessel',
  organism:
    'animal,beast,clade,creature,crop,fauna,flora,life-form,lineage,livestock,microbe,offspring,organism,pathogen,plant,species,specimen',
  condition:
    'burden,damage,danger,defect,deficiency,dependence,disease,disorder,distress,disturbance,dysfunction,hardship,hazard,health,hunger,ignorance,illness,imbalance,infection,injury,instability,isolation,risk,safety,scarcity,security,shock,shortage,sleep,stability,suffering,syndrome,thirst,threat,vulnerability,welfare,wound',
  substance:
    'air,allergen,byproduct,chemical,compound,debris,droplet,dust,element,fertilizer,fluid,food,fossil,freshwater,fuel,gas,ice,ingredient,liquid,material,matter,medication,medicine,medium,metal,moisture,neurotransmitter,nutrient,paint,perfume,poison,pollutant,precursor,residue,rock,rust,sediment,smoke,soap,substance,supplement,toxin,vinegar,waste',
  particle: 'carrier,fragment,particle',
  process:
    'accumulation,activation,birth,breakdown,buildup,change,collapse,conversion,cooling,cycle,death,decay,decline,degradation,development,divergence,drift,emergence,exchange,feedback,flow,formation,generation,growth,heating,increase,inflow,influx,leakage,loss,maturation,mechanism,motion,pathway,process,recovery,release,separation,spread,survival,transfer,transmission,uptake',
  method:
    'aid,analysis,approach,assessment,calculation,care,classification,coding,control,defense,delivery,design,evaluation,examination,funding,guidance,intervention,maintenance,management,mapping,measurement,method,modeling,monitoring,oversight,plan,planning,policy,practice,procedure,processing,purchase,regulation,sale,scheme,schooling,search,strategy,support,surveillance,teaching,technique,test,testing,training,treatment',
  phenomenon:
    'airflow,beam,echo,effect,explosion,fire,flash,noise,odor,phenomenon,rainbow,ray,shadow,signal,wave,weather',
  quantity:
    'amount,capacity,cost,count,curvature,degree,depth,distance,dose,duration,effectiveness,efficacy,efficiency,estimate,expenditure,flux,gradient,height,index,indicator,intensity,interval,length,level,lifespan,lifetime,limit,load,margin,price,rate,ratio,score,share,size,spacing,spending,strength,thickness,threshold,value,wealth,width,worth,yield',
  device:
    'apparatus,cable,camera,chip,circuit,detector,device,disk,display,engine,equipment,filter,hardware,instrument,machine,machinery,motor,oven,panel,phone,pipe,pump,screen,sensor,switch,terminal,tool,tube,vehicle,weapon,wire',
  object:
    'armor,artifact,bag,ball,blade,blanket,board,box,card,coin,container,flag,furniture,garment,jewelry,mask,plate,pot,product,ring,stick',
  structure:
    'apartment,barrier,building,camp,classroom,facility,factory,farm,floor,gate,grave,hall,house,infrastructure,laboratory,monument,office,room,shelter,station,wall',
  naturalFeature:
    'coastline,cosmos,crest,earth,environment,ground,horizon,landform,landscape,orbit,shelf,shore,surface,terrain,universe',
  place:
    'area,belt,border,continent,country,district,east,frontier,homeland,mainland,north,province,realm,region,site,south,territory,tropics,west,zone',
  time: 'age,century,deadline,decade,epoch,era,period,phase,season,stage',
  event:
    'accident,attack,campaign,conflict,conspiracy,controversy,crisis,debate,defeat,disaster,divorce,event,incident,invasion,meeting,outbreak,ritual,struggle,victory,war',
  role: 'adult,agent,ally,applicant,attacker,baby,boy,child,citizen,client,contributor,customer,dealer,delegate,developer,donor,employee,employer,expert,father,female,follower,girl,hero,homeowner,hunter,individual,leader,male,man,member,mother,official,opponent,outsider,owner,participant,patient,peer,player,policymaker,proponent,representative,ruler,sender,servant,student,survivor,user,victim,voter,woman',
  peopleGroup:
    'audience,crowd,dynasty,elite,majority,minority,nation,people,society,staff,tribe',
  organisation:
    'academy,administration,agency,alliance,association,business,chamber,college,commission,committee,company,corporation,council,department,faculty,firm,government,institution,organization,party,regime,school,union',
  document:
    'act,agreement,certificate,code,contract,declaration,document,guarantee,license,record,report,statement',
  doctrine:
    'belief,cult,doctrine,framework,ideal,model,paradigm,perspective,principle,style,theory,tradition,worldview',
  field: 'art,craft,discipline,politics,science,sport,subfield',
  formalConcept:
    'argument,category,concept,coordinate,criterion,curve,definition,diagram,digit,equation,evidence,figure,formula,pattern,proof,rule,sequence,structure,symbol',
  socialConcept:
    'approval,authority,consent,custom,duty,employment,identity,legacy,liability,market,membership,norm,obligation,ownership,penalty,power,privilege,property,reputation,responsibility,reward,right,status,trust,vote',
  mentalConcept:
    'ability,attitude,awareness,behavior,certainty,choice,cognition,confidence,decision,desire,doubt,dream,expectation,experience,expertise,goal,idea,insight,intention,judgement,judgment,knowledge,mind,mindset,motive,opinion,pleasure,preference,sentiment,skill,thinking,trait,virtue,will',
  expression:
    'alphabet,discourse,message,name,news,script,signature,song,speech,story,term,text,word,writing',
  computingConcept:
    'application,cookie,data,database,directory,file,format,header,interface,log,network,packet,platform,program,server,web',
};

export const GENERAL_SUFFIXES: TermListsByGroup = {
  process: 'esis,ment,sion,tion,ysis',
  quantity: 'ance,ancy,ence,ency,ity,ness',
  role: 'ician,ist',
};
