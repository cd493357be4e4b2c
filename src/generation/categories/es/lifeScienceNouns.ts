import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'amiloplasto,aparato de golgi,canal iónico,cápside,centriolo,centrosoma,cilio,citoesqueleto,citoplasma,citosol,cloroplasto,complejo de golgi,cromoplasto,dictiosoma,endosoma,endospora,envoltura nuclear,filamento intermedio,flagelo,glucocálix,huso mitótico,leucoplasto,lisosoma,matriz extracelular,membrana celular,membrana nuclear,membrana plasmática,microfilamento,microtúbulo,microvellosidad,mitocondria,núcleo,nucleoide,nucleolo,nucléolo,nucleoplasma,pared celular,peroxisoma,pilus,plastidio,plasto,poro nuclear,retículo endoplasmático,retículo endoplasmático liso,retículo endoplasmático rugoso,retículo endoplásmico,retículo endoplásmico liso,retículo endoplásmico rugoso,ribosoma,vacuola,vesícula',
  cellType:
    'adipocito,astrocito,célula animal,célula de schwann,célula epitelial,célula eucariota,célula glial,célula madre,célula muscular,célula procariota,célula somática,célula vegetal,cigoto,condrocito,eritrocito,espermatozoide,espora,fibroblasto,fotorreceptor,gameto,glóbulo blanco,glóbulo rojo,hematíe,hepatocito,interneurona,leucocito,linfocito,macrófago,melanocito,microglía,motoneurona,neurona,oligodendrocito,osteoblasto,osteocito,osteoclasto,ovocito,óvulo,plaqueta,queratinocito',
  organ:
    'amígdala,ano,bazo,branquia,cerebro,colon,corazón,duodeno,encéfalo,epidídimo,esófago,estómago,faringe,ganglio linfático,hígado,íleon,intestino,intestino delgado,intestino grueso,laringe,médula espinal,ovario,páncreas,pene,piel,placenta,próstata,pulmón,riñón,testículo,timo,tráquea,uréter,uretra,útero,vagina,vejiga,vesícula biliar,yeyuno',
  bloodVessel:
    'aorta,arteria,arteria coronaria,arteria pulmonar,arteriola,capilar,carótida,vena,vena cava,vena cava inferior,vena cava superior,vena porta,vena pulmonar,vénula,yugular',
  bone: 'carpo,clavícula,cóccix,columna vertebral,costilla,cráneo,cúbito,escápula,esternón,falange,fémur,húmero,mandíbula,maxilar,omóplato,pelvis,peroné,rótula,sacro,tarso,tibia,vértebra',
  muscle:
    'bíceps,cuádriceps,deltoides,diafragma,esfínter,glúteo,masetero,pectoral,tríceps',
  tissue:
    'cartílago,endotelio,epitelio,ligamento,médula ósea,músculo cardíaco,músculo esquelético,músculo liso,periostio,tejido adiposo,tejido conectivo,tejido conjuntivo,tejido epitelial,tejido muscular,tejido nervioso,tejido óseo,tendón',
  brainRegion:
    'amígdala,bulbo raquídeo,cerebelo,corteza cerebral,corteza prefrontal,cuerpo calloso,diencéfalo,hipocampo,hipotálamo,lóbulo frontal,lóbulo occipital,lóbulo parietal,lóbulo temporal,mesencéfalo,sistema límbico,tálamo,tronco encefálico',
  externalBodyPart:
    'abdomen,ala,aleta,boca,brazo,cadera,codo,cuello,dedo,diente,espalda,garganta,garra,hombro,labio,muñeca,muslo,nariz,oído,ojo,oreja,pata,pecho,pelo,pie,pierna,pluma,rodilla,tentáculo,tobillo,tórax',
  anatomicalStructure:
    'articulación,cardias,esfínter,folículo,folículo piloso,ganglio,ligamento,nervio,nervio vago,píloro,sarcómero,tabique,trompa de falopio,vellosidad',
  organSystem:
    'aparato circulatorio,aparato digestivo,aparato excretor,aparato locomotor,aparato reproductor,aparato respiratorio,aparato urinario,sistema cardiovascular,sistema circulatorio,sistema digestivo,sistema endocrino,sistema inmune,sistema inmunitario,sistema linfático,sistema nervioso,sistema nervioso autónomo,sistema nervioso central,sistema nervioso periférico,sistema respiratorio',
  plantPart:
    'cotiledón,cutícula,estoma,flor,fruto,hoja,polen,raíz,rizoma,semilla,tallo,tronco,tubérculo,yema',
  geneticElement:
    'alelo,anticodón,autosoma,centrómero,cinetocoro,codón,codón de inicio,codón de terminación,cromátida,cromátida hermana,cromatina,cromosoma,cromosoma homólogo,cromosoma sexual,exón,fragmento de okazaki,gen,genoma,horquilla de replicación,intrón,locus,nucleosoma,oncogén,operón,plásmido,promotor,telómero,transposón',
  microorganism:
    'alga,ameba,arquea,bacteria,bacteriófago,cianobacteria,eucariota,fitoplancton,hongo,levadura,moho,paramecio,plancton,prion,procariota,protista,protozoo,retrovirus,virus,zooplancton',
  mammal:
    'alpaca,ardilla,bisonte,buey,caballo,cabra,camello,canguro,cerdo,chimpancé,ciervo,conejo,elefante,gato,gorila,jabalí,jaguar,jirafa,león,lince,lobo,mono,murciélago,oso,oveja,perro,puma,rata,ratón,simio,tigre,toro,vaca,zorro',
  bird: 'águila,avestruz,búho,buitre,cigüeña,cóndor,cuervo,gallina,ganso,gorrión,halcón,loro,paloma,pato,pingüino,pinzón',
  aquaticAnimal:
    'anguila,arenque,atún,bacalao,ballena,delfín,foca,merluza,nutria,salmón,sardina,tiburón,trucha',
  reptileOrAmphibian:
    'caimán,cocodrilo,dinosaurio,iguana,lagarto,rana,salamandra,sapo,serpiente,tortuga',
  invertebrate:
    'abeja,araña,avispa,calamar,cangrejo,caracol,coral,escarabajo,esponja,gusano,hormiga,langosta,lombriz,mariposa,medusa,mejillón,mosca,mosquito,ostra,polilla,pulga,pulpo,termita',
  animalGroup:
    'anélido,anfibio,arácnido,artrópodo,ave,cnidario,crustáceo,equinodermo,insecto,invertebrado,mamífero,marsupial,molusco,pez,primate,reptil,roedor,vertebrado',
  plant:
    'abeto,alcornoque,angiosperma,árbol,arbusto,briofita,cactus,conífera,dicotiledónea,encina,eucalipto,gimnosperma,haya,helecho,hierba,liquen,monocotiledónea,musgo,orquídea,palmera,pino,roble',
  crop: 'algodón,arroz,avena,cacao,café,caña de azúcar,cebada,centeno,frijol,girasol,guisante,lino,maíz,mijo,olivo,patata,plátano,quinua,remolacha,soja,sorgo,tabaco,té,tomate,trigo,uva,vid,yuca',
  ecologicalRole:
    'aerobio,anaerobio,autótrofo,carnívoro,carroñero,consumidor,consumidor primario,consumidor secundario,consumidor terciario,depredador,descomponedor,detritívoro,especie endémica,especie invasora,extremófilo,fotoautótrofo,halófilo,herbívoro,heterótrofo,hospedador,huésped,omnívoro,ovíparo,ovovivíparo,parásito,polinizador,presa,productor,productor primario,quimioautótrofo,saprófito,simbionte,superdepredador,termófilo,vivíparo',
  hominin: 'australopiteco,homínido,neandertal',
  disease:
    'acné,acromegalia,albinismo,alergia,anemia,anemia falciforme,aneurisma,angina,arritmia,artritis,artritis reumatoide,artrosis,asma,aterosclerosis,beriberi,bocio,botulismo,bronquitis,cáncer,caries,celiaquía,cirrosis,cólera,daltonismo,dengue,diabetes,difteria,disentería,distrofia muscular,eccema,embolia,embolia pulmonar,enfisema,epilepsia,esclerosis múltiple,escoliosis,escorbuto,fenilcetonuria,fibrilación auricular,fibrosis quística,fiebre amarilla,glaucoma,gonorrea,gripe,hemofilia,hepatitis,herpes,hipertensión,hipertiroidismo,hipotensión,hipotiroidismo,ictus,infarto,infarto de miocardio,influenza,insuficiencia cardíaca,insuficiencia renal,lepra,leucemia,linfoma,lupus,malaria,melanoma,meningitis,neumonía,obesidad,osteoartrosis,osteomalacia,osteoporosis,paludismo,paperas,pelagra,peste,poliomielitis,psoriasis,rabia,raquitismo,rubéola,sarampión,sepsis,sida,sífilis,síndrome de down,talasemia,tétanos,tifus,tos ferina,trombosis,tuberculosis,tumor,úlcera,varicela,viruela,vitíligo',
  symptom:
    'absceso,acidosis,alcalosis,arritmia,atrofia,bradicardia,cefalea,cianosis,convulsión,deshidratación,diarrea,disnea,dolor,edema,eritema,esguince,estenosis,estreñimiento,fatiga,fibrosis,fiebre,fractura,hemorragia,hinchazón,hipertrofia,hipoglucemia,hipotensión,hipotermia,hipoxia,ictericia,inflamación,isquemia,luxación,mareo,náusea,parálisis,síncope,taquicardia,temblor,tos,úlcera,vómito',
  mentalDisorder:
    'adicción,afasia,alucinación,amnesia,anorexia,autismo,bulimia,delirio,demencia,depresión,dislexia,esquizofrenia,fobia,insomnio,manía,narcolepsia,neurosis,paranoia,psicosis,trastorno bipolar',
  hormone:
    'ácido abscísico,adrenalina,aldosterona,andrógeno,angiotensina,auxina,calcitonina,calcitriol,citoquinina,colecistoquinina,cortisol,eritropoyetina,estradiol,estrógeno,gastrina,giberelina,glucagón,grelina,histamina,hormona antidiurética,hormona del crecimiento,hormona foliculoestimulante,hormona luteinizante,insulina,leptina,melatonina,noradrenalina,oxitocina,parathormona,progesterona,prolactina,secretina,somatostatina,testosterona,tirotropina,tiroxina,triyodotironina,vasopresina',
  enzyme:
    'acetilcolinesterasa,adn polimerasa,amilasa,anhidrasa carbónica,arn polimerasa,atp sintasa,catalasa,enzima de restricción,helicasa,lactasa,ligasa,lipasa,lisozima,maltasa,nucleasa,pepsina,polimerasa,primasa,proteasa,quimotripsina,quinasa,renina,rubisco,sacarasa,telomerasa,topoisomerasa,transcriptasa inversa,tripsina,trombina',
  protein:
    'actina,albúmina,anticuerpo,antígeno,citocina,colágeno,elastina,fibrina,fibrinógeno,hemoglobina,histona,inmunoglobulina,interferón,mioglobina,miosina,queratina,receptor,tubulina',
  biomolecule:
    'ácido graso,ácido láctico,ácido nucleico,ácido pirúvico,aminoácido,arn de transferencia,arn mensajero,arn ribosómico,base nitrogenada,carbohidrato,colesterol,disacárido,enzima,esteroide,fosfolípido,glicerol,glúcido,glucolípido,glucoproteína,glucosa,hidrato de carbono,hormona,lactato,lignina,lípido,monosacárido,nucleótido,péptido,peptidoglicano,pirimidina,piruvato,polipéptido,polisacárido,proteína,purina,triglicérido',
  nutrient:
    'ácido fólico,carbohidrato,fibra,grasa,proteína,sal mineral,vitamina,vitamina a,vitamina c,vitamina d',
  bodyFluid:
    'bilis,jugo gástrico,jugo pancreático,linfa,líquido cefalorraquídeo,moco,orina,plasma,quimo,saliva,sangre,savia,semen,sudor,suero',
  drug: 'alucinógeno,analgésico,anestésico,anfetamina,ansiolítico,antibiótico,anticoagulante,antidepresivo,antiinflamatorio,antipsicótico,aspirina,cafeína,cannabis,cocaína,diurético,estatina,estimulante,heroína,ibuprofeno,morfina,nicotina,opioide,paracetamol,penicilina,sedante,vacuna',
  food: 'aceite,carne,cerveza,chocolate,fruta,harina,huevo,leche,legumbre,mantequilla,manzana,miel,pan,pescado,queso,verdura,vino,yogur',
  cellularProcess:
    'apoptosis,autofagia,bipartición,ciclo celular,conjugación,despolarización,diferenciación,difusión,división celular,entrecruzamiento,espermatogénesis,esporulación,expresión génica,fermentación,fisión binaria,fotosíntesis,fototaxis,gametogénesis,gemación,meiosis,metabolismo,metilación,mitosis,necrosis,ósmosis,ovogénesis,quimiotaxis,reparación del adn,replicación,respiración celular,señalización celular,síntesis de proteínas,traducción,transcripción,transcripción inversa,transducción,transducción de señales,transferencia génica',
  cellCyclePhase:
    'anafase,citocinesis,interfase,metafase,profase,prometafase,telofase',
  physiologicalProcess:
    'absorción,angiogénesis,cicatrización,circulación,coagulación,contracción,contracción muscular,defecación,deglución,diástole,digestión,diuresis,eclosión,embarazo,eritropoyesis,espermatogénesis,espiración,excreción,fecundación,fibrinólisis,filtración glomerular,fototropismo,gastrulación,geotropismo,germinación,gestación,hematopoyesis,hematosis,hemostasia,hibernación,homeostasis,implantación,incubación,ingestión,inspiración,intercambio gaseoso,lactancia,masticación,menstruación,metamorfosis,micción,mielinización,muda,neurulación,nutrición,organogénesis,osificación,osmorregulación,ovogénesis,ovulación,partenogénesis,parto,perfusión,peristaltismo,polinización,queratinización,reabsorción,reabsorción tubular,regeneración,remodelación ósea,reproducción,reproducción asexual,reproducción sexual,respiración,respuesta inmunitaria,secreción,secreción tubular,sístole,sudoración,termorregulación,transpiración,vasoconstricción,vasodilatación,ventilación',
  evolutionaryProcess:
    'adaptación,aislamiento geográfico,coevolución,cuello de botella,deriva genética,domesticación,efecto fundador,endogamia,endosimbiosis,equilibrio puntuado,especiación,especiación alopátrica,especiación simpátrica,evolución convergente,evolución divergente,evolución paralela,extinción,filogenia,flujo génico,gradualismo,hibridación,hominización,macroevolución,microevolución,mutación,ontogenia,radiación adaptativa,recombinación,selección artificial,selección de parentesco,selección direccional,selección disruptiva,selección estabilizadora,selección natural,selección sexual,vicarianza',
  medicalProcedure:
    'amputación,anestesia,angioplastia,cateterismo,cirugía,cribado,cuarentena,desfibrilación,desinfección,diálisis,esterilización,fisioterapia,inmunización,intubación,profilaxis,psicoterapia,quimioterapia,radioterapia,rehabilitación,transfusión,trasplante,vacunación',
  ecologicalInteraction:
    'camuflaje,comensalismo,competencia,depredación,inquilinismo,mimetismo,mutualismo,parasitismo,simbiosis',
  lifeStage:
    'adolescencia,adultez,blastocisto,embrión,feto,infancia,juventud,larva,mórula,niñez,pubertad,pupa,vejez',
  taxonomicRank: 'dominio,especie,familia,filo,género,orden,reino,subespecie',
  ecologicalLevel:
    'biocenosis,bioma,biosfera,biotopo,cadena trófica,comunidad,ecosistema,hábitat,nicho,nivel trófico,organismo,población,red trófica',
  geneticConcept:
    'alelo dominante,alelo recesivo,cariotipo,codominancia,diploidía,diversidad genética,dominancia,dominancia incompleta,epistasis,fenotipo,frecuencia alélica,frecuencia genotípica,genotipo,haploidía,heredabilidad,herencia,herencia poligénica,heterocigoto,homocigoto,ligamiento,penetrancia,pleiotropía,poliploidía,variabilidad genética',
  immuneDefence:
    'aglutinación,autoinmunidad,inmunidad adaptativa,inmunidad celular,inmunidad de grupo,inmunidad humoral,inmunidad innata,inmunodeficiencia,inmunosupresión,opsonización',
  bodyMovement: 'abducción,aducción,circunducción,flexión,pronación,supinación',
  chloroplastPart:
    'centro de reacción,complejo antena,cresta mitocondrial,espacio intermembrana,estroma,fotosistema,fotosistema i,fotosistema ii,grana,granum,matriz mitocondrial,membrana externa,membrana interna,membrana tilacoidal,tilacoide',
  cellJunction:
    'desmosoma,disco intercalar,hemidesmosoma,plasmodesmo,unión adherente,unión comunicante,unión estrecha,unión gap',
  gland:
    'adenohipófisis,corteza suprarrenal,glándula endocrina,glándula exocrina,glándula lagrimal,glándula mamaria,glándula pineal,glándula salival,glándula sebácea,glándula sudorípara,glándula suprarrenal,glándula tiroides,hipófisis,neurohipófisis,páncreas,paratiroides,parótida,próstata,timo,tiroides',
  heartPart:
    'aurícula,aurícula derecha,aurícula izquierda,fibra de purkinje,haz de his,músculo papilar,nodo auriculoventricular,nodo sinoauricular,nodo sinusal,nódulo auriculoventricular,nódulo sinusal,seno coronario,tabique interventricular,válvula,válvula aórtica,válvula mitral,válvula pulmonar,válvula semilunar,válvula tricúspide,ventrículo,ventrículo derecho,ventrículo izquierdo',
  kidneyPart:
    'aparato yuxtaglomerular,asa de henle,cápsula de bowman,conducto colector,corpúsculo renal,corteza renal,glomérulo,mácula densa,médula renal,nefrona,pelvis renal,pirámide renal,túbulo colector,túbulo contorneado distal,túbulo contorneado proximal,túbulo distal,túbulo proximal,túbulo renal',
  eyePart:
    'conjuntiva,córnea,coroides,cristalino,cuerpo ciliar,esclerótica,fóvea,humor acuoso,humor vítreo,iris,mácula,nervio óptico,párpado,punto ciego,pupila,retina',
  earPart:
    'canal semicircular,cóclea,conducto auditivo,estribo,huesecillo,membrana basilar,nervio auditivo,oído externo,oído interno,oído medio,órgano de corti,pabellón auricular,tímpano,trompa de eustaquio,ventana oval,yunque',
  neuronPart:
    'axón,botón sináptico,cono axónico,cuerpo celular,dendrita,hendidura sináptica,nódulo de ranvier,placa motora,sinapsis,soma,terminal axónico,vaina de mielina,vesícula sináptica',
  jointType:
    'anfiartrosis,articulación cartilaginosa,articulación fibrosa,articulación sinovial,artrodia,diartrosis,enartrosis,gonfosis,sinartrosis,sincondrosis,sindesmosis,sínfisis,sutura,tróclea',
  jointPart:
    'bolsa sinovial,cápsula articular,cartílago,cartílago articular,cavidad medular,diáfisis,disco intervertebral,epífisis,hueso compacto,hueso esponjoso,ligamento cruzado,membrana sinovial,menisco,osteona,periostio,tendón',
  tissueLayer:
    'aracnoides,dermis,duramadre,endocardio,endometrio,endotelio,epicardio,epidermis,estrato basal,estrato córneo,estrato espinoso,estrato granuloso,hipodermis,meninge,miocardio,miometrio,mucosa,pericardio,peritoneo,piamadre,pleura,submucosa,túnica íntima,túnica media',
  embryonicStructure:
    'alantoides,amnios,blastoporo,cordón umbilical,corion,cresta neural,ectodermo,endodermo,mesodermo,notocorda,placenta,saco vitelino,somita,trofoblasto,tubo neural',
  airway:
    'alveolo,alvéolo,bronquio,bronquiolo,cavidad nasal,cuerda vocal,epiglotis,faringe,fosa nasal,glotis,laringe,nasofaringe,tráquea',
  immuneCell:
    'basófilo,célula de memoria,célula dendrítica,célula plasmática,eosinófilo,eritrocito,fagocito,glóbulo blanco,glóbulo rojo,granulocito,leucocito,linfocito,linfocito b,linfocito t,macrófago,mastocito,megacariocito,monocito,neutrófilo,plaqueta,trombocito',
  carbohydrate:
    'almidón,amilopectina,amilosa,celulosa,desoxirribosa,disacárido,fructosa,galactosa,glucógeno,glucosa,lactosa,maltosa,monosacárido,oligosacárido,pectina,polisacárido,quitina,ribosa,sacarosa',
  aminoAcid:
    'ácido glutámico,alanina,arginina,asparagina,aspartato,cisteína,fenilalanina,glicina,glutamina,histidina,isoleucina,leucina,lisina,metionina,prolina,serina,tirosina,treonina,triptófano,valina',
  nucleobase: 'adenina,citosina,guanina,timina,uracilo',
  pigment:
    'antocianina,bilirrubina,caroteno,carotenoide,clorofila,ficobilina,fitocromo,hemoglobina,melanina,rodopsina,xantofila',
  membraneTransport:
    'antiporte,cotransporte,difusión,difusión facilitada,difusión simple,endocitosis,exocitosis,fagocitosis,ósmosis,pinocitosis,plasmólisis,simporte,transcitosis,transporte activo,transporte pasivo',
  metabolicPathway:
    'amonificación,anabolismo,cadena de transporte de electrones,cadena respiratoria,catabolismo,cetogénesis,ciclo de calvin,ciclo de krebs,ciclo de la urea,ciclo del ácido cítrico,desnitrificación,fase luminosa,fase oscura,fermentación,fermentación alcohólica,fermentación láctica,fijación del carbono,fijación del nitrógeno,fosforilación oxidativa,fotofosforilación,fotorrespiración,fotosíntesis,glicólisis,glucogenólisis,glucólisis,gluconeogénesis,lipogénesis,lipólisis,nitrificación,quimiosíntesis,quimiosmosis,respiración aerobia,respiración aeróbica,respiración anaerobia,respiración anaeróbica,respiración celular',
  mutationType:
    'aneuploidía,deleción,duplicación,monosomía,mutación cromosómica,mutación génica,mutación puntual,mutación silenciosa,poliploidía,translocación,trisomía',
  psychotherapy:
    'asociación libre,desensibilización sistemática,hipnosis,hipnoterapia,psicoanálisis,psicoterapia,terapia cognitiva,terapia cognitivo-conductual,terapia conductual,terapia de exposición,terapia de grupo,terapia familiar',
  diagnosticTest:
    'amniocentesis,análisis de sangre,angiografía,auscultación,autopsia,biopsia,broncoscopia,colonoscopia,ecocardiografía,ecografía,electrocardiograma,electroencefalograma,endoscopia,espirometría,gammagrafía,mamografía,palpación,punción lumbar,radiografía,resonancia magnética,tomografía,tomografía computarizada',
  neurotransmitter:
    'acetilcolina,adrenalina,dopamina,endorfina,glutamato,histamina,noradrenalina,serotonina',
  flowerPart:
    'androceo,antera,cáliz,carpelo,corola,estambre,gineceo,pétalo,pistilo,polen,saco embrionario,sépalo,tubo polínico',
  plantTissue:
    'cámbium,colénquima,endodermis,endospermo,esclerénquima,floema,haz vascular,meristemo,mesófilo,parénquima,periciclo,xilema',
  bacterialForm: 'bacilo,coco,espirilo,espiroqueta,vibrión',
  proteinStructure:
    'estructura cuaternaria,estructura primaria,estructura secundaria,estructura terciaria,hélice alfa,lámina beta',
};
