import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'amiloplasto,aparato de golgi,canal iónico,cápside,centriolo,centrosoma,cilio,citoesqueleto,citoplasma,citosol,cloroplasto,complejo de golgi,cromoplasto,desmosoma,dictiosoma,endosoma,endospora,envoltura nuclear,estroma,filamento intermedio,flagelo,fotosistema,glucocálix,grana,huso mitótico,leucoplasto,lisosoma,matriz extracelular,membrana celular,membrana nuclear,membrana plasmática,microfilamento,microtúbulo,microvellosidad,mitocondria,núcleo,nucleoide,nucleolo,nucléolo,nucleoplasma,pared celular,peroxisoma,pilus,plasmodesmo,plastidio,plasto,poro nuclear,retículo endoplasmático,retículo endoplasmático liso,retículo endoplasmático rugoso,retículo endoplásmico,retículo endoplásmico liso,retículo endoplásmico rugoso,ribosoma,tilacoide,unión comunicante,vacuola,vesícula',
  cellType:
    'adipocito,astrocito,basófilo,célula animal,célula de schwann,célula dendrítica,célula epitelial,célula eucariota,célula glial,célula madre,célula muscular,célula plasmática,célula procariota,célula somática,célula vegetal,cigoto,condrocito,eosinófilo,eritrocito,espermatozoide,espora,fagocito,fibroblasto,fotorreceptor,gameto,glóbulo blanco,glóbulo rojo,hematíe,hepatocito,interneurona,leucocito,linfocito,linfocito b,linfocito t,macrófago,mastocito,melanocito,microglía,monocito,motoneurona,neurona,neutrófilo,oligodendrocito,osteoblasto,osteocito,osteoclasto,ovocito,óvulo,plaqueta,queratinocito,trombocito',
  organ:
    'amígdala,ano,bazo,branquia,cerebro,colon,corazón,duodeno,encéfalo,epidídimo,esófago,estómago,faringe,ganglio linfático,glándula mamaria,glándula pineal,glándula salival,glándula sudorípara,glándula suprarrenal,hígado,hipófisis,íleon,intestino,intestino delgado,intestino grueso,laringe,médula espinal,ovario,páncreas,paratiroides,pene,piel,placenta,próstata,pulmón,riñón,testículo,timo,tiroides,tráquea,uréter,uretra,útero,vagina,vejiga,vesícula biliar,yeyuno',
  bloodVessel:
    'aorta,arteria,arteria coronaria,arteria pulmonar,arteriola,capilar,carótida,vena,vena cava,vena cava inferior,vena cava superior,vena porta,vena pulmonar,vénula,yugular',
  bone: 'carpo,clavícula,cóccix,columna vertebral,costilla,cráneo,cúbito,escápula,esternón,falange,fémur,húmero,mandíbula,maxilar,omóplato,pelvis,peroné,rótula,sacro,tarso,tibia,vértebra',
  muscle:
    'bíceps,cuádriceps,deltoides,diafragma,esfínter,glúteo,masetero,pectoral,tríceps',
  tissue:
    'cartílago,colénquima,dermis,ectodermo,endocardio,endodermo,endotelio,epidermis,epitelio,esclerénquima,floema,hipodermis,ligamento,médula ósea,meristemo,mesodermo,miocardio,mucosa,músculo cardíaco,músculo esquelético,músculo liso,parénquima,pericardio,periostio,peritoneo,pleura,tejido adiposo,tejido conectivo,tejido conjuntivo,tejido epitelial,tejido muscular,tejido nervioso,tejido óseo,tendón,xilema',
  brainRegion:
    'amígdala,bulbo raquídeo,cerebelo,corteza cerebral,corteza prefrontal,cuerpo calloso,diencéfalo,hipocampo,hipotálamo,lóbulo frontal,lóbulo occipital,lóbulo parietal,lóbulo temporal,mesencéfalo,sistema límbico,tálamo,tronco encefálico',
  externalBodyPart:
    'abdomen,ala,aleta,boca,brazo,cadera,codo,cuello,dedo,diente,espalda,garganta,garra,hombro,labio,muñeca,muslo,nariz,oído,ojo,oreja,pata,pecho,pelo,pie,pierna,pluma,rodilla,tentáculo,tobillo,tórax',
  anatomicalStructure:
    'alveolo,alvéolo,amnios,articulación,asa de henle,aurícula,aurícula derecha,aurícula izquierda,axón,bronquio,bronquiolo,cápsula articular,cardias,cóclea,cordón umbilical,corion,córnea,cristalino,dendrita,endometrio,epiglotis,esfínter,folículo,folículo piloso,fosa nasal,fóvea,ganglio,glándula sebácea,glándula sudorípara,glomérulo,iris,ligamento,meninge,menisco,nefrona,nervio,nervio óptico,nervio vago,nodo sinusal,periostio,peritoneo,píloro,pleura,pupila,retina,saco vitelino,sarcómero,sinapsis,tabique,tímpano,trompa de falopio,vaina de mielina,válvula,válvula aórtica,válvula mitral,válvula pulmonar,válvula tricúspide,vellosidad,ventrículo,ventrículo derecho,ventrículo izquierdo',
  organSystem:
    'aparato circulatorio,aparato digestivo,aparato excretor,aparato locomotor,aparato reproductor,aparato respiratorio,aparato urinario,sistema cardiovascular,sistema circulatorio,sistema digestivo,sistema endocrino,sistema inmune,sistema inmunitario,sistema linfático,sistema nervioso,sistema nervioso autónomo,sistema nervioso central,sistema nervioso periférico,sistema respiratorio',
  plantPart:
    'antera,cáliz,carpelo,corola,cotiledón,cutícula,estambre,estoma,flor,fruto,hoja,pétalo,pistilo,polen,raíz,rizoma,semilla,sépalo,tallo,tronco,tubérculo,yema',
  geneticElement:
    'alelo,anticodón,autosoma,centrómero,codón,cromátida,cromatina,cromosoma,exón,gen,genoma,intrón,locus,nucleosoma,operón,plásmido,promotor,telómero',
  microorganism:
    'alga,ameba,arquea,bacilo,bacteria,bacteriófago,cianobacteria,eucariota,fitoplancton,hongo,levadura,moho,paramecio,plancton,prion,procariota,protista,protozoo,retrovirus,virus,zooplancton',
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
    'aerobio,anaerobio,autótrofo,carnívoro,carroñero,consumidor,consumidor primario,consumidor secundario,depredador,descomponedor,detritívoro,extremófilo,herbívoro,heterótrofo,hospedador,huésped,omnívoro,ovíparo,ovovivíparo,parásito,polinizador,presa,productor,saprófito,vivíparo',
  hominin: 'australopiteco,homínido,neandertal',
  disease:
    'alergia,anemia,anemia falciforme,aneurisma,angina,arritmia,artritis,artrosis,asma,aterosclerosis,bocio,bronquitis,cáncer,caries,cirrosis,cólera,daltonismo,dengue,diabetes,difteria,embolia,enfisema,epilepsia,esclerosis múltiple,escorbuto,fibrosis quística,fiebre amarilla,glaucoma,gripe,hemofilia,hepatitis,hipertensión,hipotensión,ictus,infarto,infarto de miocardio,influenza,insuficiencia cardíaca,insuficiencia renal,lepra,leucemia,linfoma,malaria,melanoma,meningitis,neumonía,obesidad,osteoporosis,paludismo,peste,poliomielitis,rabia,raquitismo,rubéola,sarampión,sepsis,sida,sífilis,síndrome de down,tétanos,tifus,trombosis,tuberculosis,tumor,úlcera,varicela,viruela',
  symptom:
    'absceso,acidosis,alcalosis,arritmia,atrofia,bradicardia,cefalea,cianosis,convulsión,deshidratación,diarrea,disnea,dolor,edema,eritema,esguince,estenosis,estreñimiento,fatiga,fibrosis,fiebre,fractura,hemorragia,hinchazón,hipertrofia,hipoglucemia,hipotensión,hipotermia,hipoxia,ictericia,inflamación,isquemia,luxación,mareo,náusea,parálisis,síncope,taquicardia,temblor,tos,úlcera,vómito',
  mentalDisorder:
    'adicción,afasia,alucinación,amnesia,anorexia,autismo,bulimia,delirio,demencia,depresión,dislexia,esquizofrenia,fobia,insomnio,manía,narcolepsia,neurosis,paranoia,psicosis,trastorno bipolar',
  hormone:
    'acetilcolina,adrenalina,aldosterona,andrógeno,angiotensina,auxina,calcitonina,cortisol,dopamina,endorfina,eritropoyetina,estrógeno,gastrina,giberelina,glucagón,glutamato,histamina,hormona antidiurética,hormona del crecimiento,insulina,leptina,melatonina,noradrenalina,oxitocina,parathormona,progesterona,prolactina,serotonina,testosterona,tiroxina,vasopresina',
  enzyme:
    'adn polimerasa,amilasa,arn polimerasa,atp sintasa,catalasa,helicasa,lactasa,ligasa,lipasa,lisozima,pepsina,polimerasa,proteasa,quinasa,rubisco,tripsina',
  protein:
    'actina,albúmina,anticuerpo,antígeno,citocina,colágeno,elastina,fibrina,fibrinógeno,hemoglobina,histona,inmunoglobulina,interferón,mioglobina,miosina,queratina,receptor,tubulina',
  biomolecule:
    'ácido graso,ácido láctico,ácido nucleico,ácido pirúvico,adenina,alanina,almidón,aminoácido,arn de transferencia,arn mensajero,arn ribosómico,base nitrogenada,carbohidrato,carotenoide,celulosa,cisteína,citosina,clorofila,colesterol,desoxirribosa,disacárido,enzima,esteroide,fenilalanina,fosfolípido,fructosa,galactosa,glicerol,glicina,glúcido,glucógeno,glucolípido,glucoproteína,glucosa,guanina,hidrato de carbono,hormona,lactato,lactosa,lignina,lípido,lisina,maltosa,melanina,metionina,monosacárido,nucleótido,péptido,peptidoglicano,pirimidina,piruvato,polipéptido,polisacárido,proteína,purina,quitina,ribosa,sacarosa,timina,tirosina,triglicérido,triptófano,uracilo',
  nutrient:
    'ácido fólico,carbohidrato,fibra,grasa,proteína,sal mineral,vitamina,vitamina a,vitamina c,vitamina d',
  bodyFluid:
    'bilis,jugo gástrico,jugo pancreático,linfa,líquido cefalorraquídeo,moco,orina,plasma,quimo,saliva,sangre,savia,semen,sudor,suero',
  drug: 'alucinógeno,analgésico,anestésico,anfetamina,ansiolítico,antibiótico,anticoagulante,antidepresivo,antiinflamatorio,antipsicótico,aspirina,cafeína,cannabis,cocaína,diurético,estatina,estimulante,heroína,ibuprofeno,morfina,nicotina,opioide,paracetamol,penicilina,sedante,vacuna',
  food: 'aceite,carne,cerveza,chocolate,fruta,harina,huevo,leche,legumbre,mantequilla,manzana,miel,pan,pescado,queso,verdura,vino,yogur',
  cellularProcess:
    'anabolismo,apoptosis,autofagia,bipartición,cadena respiratoria,catabolismo,ciclo de calvin,ciclo de krebs,conjugación,desnitrificación,despolarización,diferenciación,difusión,difusión facilitada,difusión simple,división celular,endocitosis,entrecruzamiento,espermatogénesis,esporulación,exocitosis,expresión génica,fagocitosis,fase luminosa,fase oscura,fermentación,fermentación alcohólica,fermentación láctica,fijación del nitrógeno,fisión binaria,fosforilación oxidativa,fotorrespiración,fotosíntesis,fototaxis,gemación,glicólisis,glucólisis,gluconeogénesis,lipólisis,meiosis,metabolismo,metilación,mitosis,necrosis,nitrificación,ósmosis,ovogénesis,pinocitosis,quimiosíntesis,quimiosmosis,quimiotaxis,replicación,respiración aerobia,respiración anaerobia,respiración celular,síntesis de proteínas,traducción,transcripción,transducción,transducción de señales,transferencia génica,transporte activo,transporte pasivo',
  cellCyclePhase:
    'anafase,citocinesis,interfase,metafase,profase,prometafase,telofase',
  physiologicalProcess:
    'absorción,cicatrización,circulación,coagulación,contracción,deglución,diástole,digestión,eclosión,embarazo,espermatogénesis,espiración,excreción,fecundación,fototropismo,gastrulación,geotropismo,germinación,gestación,hematopoyesis,hemostasia,hibernación,homeostasis,implantación,incubación,ingestión,inspiración,intercambio gaseoso,lactancia,masticación,menstruación,metamorfosis,micción,muda,nutrición,osificación,osmorregulación,ovogénesis,ovulación,partenogénesis,parto,perfusión,peristaltismo,polinización,queratinización,reabsorción,regeneración,reproducción,reproducción asexual,reproducción sexual,respiración,respuesta inmunitaria,secreción,sístole,sudoración,termorregulación,transpiración,vasoconstricción,vasodilatación,ventilación',
  evolutionaryProcess:
    'adaptación,coevolución,cuello de botella,deriva genética,domesticación,efecto fundador,endogamia,endosimbiosis,especiación,evolución convergente,extinción,filogenia,flujo génico,hibridación,hominización,mutación,ontogenia,radiación adaptativa,recombinación,selección artificial,selección natural,selección sexual',
  medicalProcedure:
    'amputación,anestesia,angioplastia,auscultación,autopsia,biopsia,cateterismo,cirugía,cribado,cuarentena,desfibrilación,desinfección,diálisis,ecocardiografía,ecografía,electrocardiograma,endoscopia,esterilización,fisioterapia,hipnosis,inmunización,intubación,mamografía,palpación,profilaxis,psicoterapia,punción lumbar,quimioterapia,radiografía,radioterapia,rehabilitación,resonancia magnética,tomografía,transfusión,trasplante,vacunación',
  ecologicalInteraction:
    'camuflaje,comensalismo,competencia,depredación,inquilinismo,mimetismo,mutualismo,parasitismo,simbiosis',
  lifeStage:
    'adolescencia,adultez,blastocisto,embrión,feto,infancia,juventud,larva,mórula,niñez,pubertad,pupa,vejez',
  taxonomicRank: 'dominio,especie,familia,filo,género,orden,reino,subespecie',
  ecologicalLevel:
    'biocenosis,bioma,biosfera,biotopo,cadena trófica,comunidad,ecosistema,hábitat,nicho,nivel trófico,organismo,población,red trófica',
  geneticConcept:
    'cariotipo,codominancia,dominancia,epistasis,fenotipo,frecuencia alélica,genotipo,heredabilidad,herencia,heterocigoto,homocigoto,ligamiento,penetrancia,pleiotropía,poliploidía',
  immuneDefence:
    'aglutinación,autoinmunidad,inmunidad adaptativa,inmunidad celular,inmunidad de grupo,inmunidad humoral,inmunidad innata,inmunodeficiencia,inmunosupresión,opsonización',
  bodyMovement: 'abducción,aducción,circunducción,flexión,pronación,supinación',
};
