import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'amyloplast,centriol,chloroplast,chromoplast,cytoplasma,cytoskelett,cytosol,desmosom,dictyosom,endoplasmatisches retikulum,endosom,endospore,extrazelluläre matrix,flagelle,geißel,glattes er,glykokalyx,golgi-apparat,granum,ionenkanal,kapsid,kernhülle,kernkörperchen,kernmembran,kernpore,leukoplast,lysosom,mikrofilament,mikrotubuli,mikrotubulus,mikrovilli,mitochondrien,mitochondrium,nukleoid,nukleolus,nukleus,peroxisom,photosystem,pilus,plasmamembran,plasmodesmen,plastid,raues er,retikulum,ribosom,spindelapparat,stroma,thylakoid,tonoplast,vakuole,vesikel,zellkern,zellmembran,zellplasma,zellwand,zentriol,zentrosom,zilie,zytoplasma,zytoskelett',
  cellType:
    'astrozyt,b-zelle,blutkörperchen,blutplättchen,eizelle,erythrozyt,fibroblast,fresszelle,gamet,gedächtniszelle,geschlechtszelle,gliazelle,granulozyt,helferzelle,interneuron,keimzelle,killerzelle,körperzelle,leukozyt,lymphozyt,makrophage,mastzelle,melanozyt,monozyt,motoneuron,muskelzelle,nervenzelle,neuron,oligodendrozyt,osteoblast,osteoklast,pflanzenzelle,plasmazelle,rotes blutkörperchen,samenzelle,schließzelle,sinneszelle,spermien,spermium,spore,stäbchen,stammzelle,t-zelle,thrombozyt,tierzelle,weißes blutkörperchen,zapfen,zygote',
  organ:
    'bauchspeicheldrüse,blinddarm,darm,dickdarm,dünndarm,eierstock,eileiter,gallenblase,gebärmutter,gehirn,harnblase,harnleiter,harnröhre,haut,herz,hoden,hypophyse,kehlkopf,kieme,leber,luftröhre,lunge,lymphknoten,magen,mastdarm,milz,nebenniere,niere,pankreas,plazenta,prostata,rachen,rückenmark,scheide,schilddrüse,speicheldrüse,speiseröhre,thymus,uterus,zirbeldrüse,zwölffingerdarm',
  bloodVessel:
    'aorta,arterie,arteriole,halsschlagader,herzkranzgefäß,hohlvene,kapillare,koronararterie,lungenarterie,lungenvene,pfortader,schlagader,vene,venole',
  bone: 'brustbein,elle,kniescheibe,kreuzbein,oberarmknochen,oberkiefer,oberschenkelknochen,rippe,schädel,schienbein,schlüsselbein,schulterblatt,speiche,steißbein,unterkiefer,wadenbein,wirbel,wirbelsäule',
  muscle:
    'beuger,bizeps,deltamuskel,quadrizeps,schließmuskel,strecker,trizeps,zwerchfell',
  tissue:
    'bindegewebe,ektoderm,endokard,endothel,entoderm,epidermis,epithel,fettgewebe,herzbeutel,herzmuskel,kambium,knochenmark,knorpel,lederhaut,meristem,mesoderm,muskelgewebe,myokard,nervengewebe,oberhaut,palisadengewebe,parenchym,perikard,phloem,schleimhaut,schwammgewebe,sehne,skelettmuskulatur,unterhaut,xylem',
  brainRegion:
    'amygdala,basalganglien,frontallappen,großhirn,großhirnrinde,hippocampus,hirnstamm,hypothalamus,kleinhirn,kortex,limbisches system,mittelhirn,okzipitallappen,parietallappen,stammhirn,temporallappen,thalamus,zwischenhirn',
  externalBodyPart:
    'arm,auge,bauch,bein,brust,brustkorb,ellenbogen,feder,finger,flosse,flügel,fuß,haar,hals,handgelenk,hüfte,knie,kralle,lippe,mund,nase,oberschenkel,ohr,rücken,schnabel,schulter,schwanz,zahn,zehe,zunge',
  anatomicalStructure:
    'alveole,amnion,aortenklappe,av-knoten,axon,bandscheibe,bauchfell,bronchie,bronchiole,brustfell,chorion,darmzotte,dendrit,dottersack,endknöpfchen,follikel,ganglion,gehörgang,gelenk,gelenkkapsel,glomerulus,haarfollikel,herzkammer,herzklappe,herzscheidewand,hirnhaut,hornhaut,hörschnecke,iris,kehldeckel,knochenhaut,lungenbläschen,meniskus,mitralklappe,myelinscheide,nabelschnur,nephron,nerv,netzhaut,nierenkörperchen,pupille,sarkomer,schweißdrüse,segelklappe,sehnerv,sinusknoten,synapse,synaptischer spalt,talgdrüse,taschenklappe,trikuspidalklappe,trommelfell,ventrikel,vorhof',
  organSystem:
    'atmungssystem,bewegungsapparat,blutkreislauf,herz-kreislauf-system,hormonsystem,immunsystem,körperkreislauf,lungenkreislauf,lymphsystem,nervensystem,parasympathikus,skelett,sympathikus,vegetatives nervensystem,verdauungssystem,verdauungstrakt,zentralnervensystem',
  plantPart:
    'blatt,blätter,blüte,frucht,fruchtblatt,fruchtknoten,keimblatt,kelchblatt,knolle,knospe,kronblatt,kutikula,leitbündel,narbe,pollen,rhizom,rinde,samen,spaltöffnung,spross,sprossachse,stängel,staubblatt,stempel,wurzel,wurzelhaar',
  geneticElement:
    'allel,anticodon,autosom,basentriplett,chromatid,chromatin,chromosom,codon,exon,gen,genom,gonosom,intron,nukleosom,operon,plasmid,promotor,telomer,zentromer',
  microorganism:
    'alge,amöbe,archaee,bakterie,bakteriophage,bakterium,cyanobakterium,einzeller,eukaryot,hefe,pantoffeltierchen,phytoplankton,pilz,plankton,prion,prokaryot,protist,retrovirus,schimmelpilz,viren,virus,zooplankton',
  mammal:
    'affe,bär,biber,eichhörnchen,eisbär,elefant,fledermaus,fuchs,giraffe,gorilla,hase,hirsch,hund,igel,kamel,känguru,kaninchen,katze,kuh,löwe,luchs,mammut,maus,pferd,ratte,reh,rind,schaf,schimpanse,schwein,tiger,wildschwein,wolf,ziege',
  bird: 'adler,amsel,ente,eule,falke,fink,gans,huhn,meise,papagei,pinguin,rabe,specht,sperling,storch,taube',
  aquaticAnimal:
    'aal,delfin,forelle,hai,hecht,hering,kabeljau,karpfen,lachs,robbe,thunfisch,wal',
  reptileOrAmphibian:
    'dinosaurier,eidechse,frosch,krokodil,kröte,molch,salamander,schildkröte,schlange',
  invertebrate:
    'ameise,biene,blattlaus,fliege,floh,käfer,koralle,krabbe,mücke,muschel,qualle,regenwurm,schmetterling,schnecke,schwamm,spinne,termite,tintenfisch,wespe,wurm,zecke',
  animalGroup:
    'amphibie,beuteltier,fisch,gliederfüßer,insekt,krebstier,nagetier,nesseltier,primat,reptil,reptilien,ringelwurm,säugetier,spinnentier,stachelhäuter,vogel,weichtier,wirbellose,wirbeltier',
  plant:
    'ahorn,baum,bedecktsamer,birke,buche,eiche,farn,fichte,flechte,gras,kaktus,kiefer,laubbaum,moos,nacktsamer,nadelbaum,orchidee,palme,samenpflanze,strauch,tanne',
  crop: 'banane,baumwolle,bohne,erbse,flachs,gerste,hafer,hirse,hopfen,kaffee,kakao,kartoffel,mais,maniok,olive,raps,reis,roggen,soja,sonnenblume,tabak,tee,tomate,weinrebe,weizen,zuckerrohr,zuckerrübe',
  ecologicalRole:
    'aasfresser,aerobier,allesfresser,anaerobier,autotrophe,bestäuber,beute,destruent,detritusfresser,extremophile,fleischfresser,fressfeind,heterotrophe,konsument,parasit,pflanzenfresser,primärkonsument,produzent,räuber,saprophyt,sekundärkonsument,symbiont,wirt,zersetzer',
  hominin: 'australopithecus,hominide,neandertaler',
  disease:
    'adipositas,aids,allergie,anämie,aneurysma,arteriosklerose,arthritis,arthrose,asthma,bluterkrankheit,bluthochdruck,borreliose,bronchitis,cholera,diabetes,diphtherie,down-syndrom,embolie,epilepsie,gelbfieber,gicht,glaukom,grippe,hämophilie,hepatitis,herzinfarkt,herzinsuffizienz,hypertonie,influenza,karies,keuchhusten,kinderlähmung,krebs,leberzirrhose,lepra,leukämie,lungenentzündung,malaria,masern,melanom,meningitis,mukoviszidose,multiple sklerose,mumps,niereninsuffizienz,osteoporose,pest,pocken,rachitis,röteln,schlaganfall,sepsis,sichelzellanämie,skorbut,syphilis,tetanus,thrombose,tollwut,trisomie,tuberkulose,tumor,typhus,windpocken',
  symptom:
    'abszess,alkalose,arrhythmie,atemnot,atrophie,ausschlag,azidose,blutung,bradykardie,dehydrierung,durchfall,entzündung,erbrechen,erythem,fibrose,fieber,gelbsucht,geschwür,husten,hypertrophie,hypoglykämie,hypotonie,hypoxie,ischämie,juckreiz,knochenbruch,kopfschmerz,krampf,lähmung,luxation,müdigkeit,ödem,rötung,schmerz,schwellung,schwindel,stenose,synkope,tachykardie,tremor,übelkeit,unterkühlung,verstauchung,verstopfung,zyanose',
  mentalDisorder:
    'amnesie,angststörung,anorexie,aphasie,autismus,bipolare störung,bulimie,demenz,depression,halluzination,hysterie,legasthenie,magersucht,manie,neurose,paranoia,phobie,psychose,schizophrenie,schlafstörung,sucht,wahn,zwangsstörung',
  hormone:
    'acetylcholin,adrenalin,aldosteron,auxin,calcitonin,cortisol,dopamin,endorphin,glucagon,glukagon,glutamat,histamin,insulin,leptin,melatonin,noradrenalin,östrogen,oxytocin,progesteron,prolaktin,serotonin,testosteron,thyroxin,vasopressin,wachstumshormon',
  enzyme:
    'amylase,atp-synthase,dna-polymerase,helikase,katalase,kinase,laktase,ligase,lipase,lysozym,pepsin,polymerase,protease,rna-polymerase,rubisco,trypsin',
  protein:
    'aktin,albumin,antigen,antikörper,elastin,fibrin,fibrinogen,hämoglobin,histon,immunglobulin,interferon,keratin,kollagen,myoglobin,myosin,rezeptor,tubulin,zytokin',
  biomolecule:
    'adenin,adenosintriphosphat,alanin,aminosäure,brenztraubensäure,carotinoid,cellulose,chitin,chlorophyll,cholesterin,cystein,cytosin,desoxyribonukleinsäure,desoxyribose,disaccharid,eiweiß,enzym,fettsäure,fructose,fruktose,galaktose,glucose,glukose,glycerin,glycin,glykogen,guanin,hormon,kohlenhydrat,laktat,laktose,lignin,lipid,lysin,maltose,melanin,methionin,milchsäure,monosaccharid,murein,nukleinsäure,nukleotid,peptid,phenylalanin,phospholipid,polypeptid,polysaccharid,protein,purin,pyrimidin,pyruvat,ribonukleinsäure,ribose,saccharose,stärke,steroid,thymin,traubenzucker,triglycerid,tryptophan,tyrosin,uracil,zellulose',
  nutrient:
    'ballaststoff,eiweiß,fett,folsäure,kohlenhydrat,mineralstoff,spurenelement,vitamin,vitamin a,vitamin c,vitamin d',
  bodyFluid:
    'blut,blutplasma,galle,harn,liquor,lymphe,magensaft,magensäure,schleim,schweiß,serum,speichel,sperma,urin',
  drug: 'amphetamin,analgetikum,antibiotika,antibiotikum,antidepressivum,aspirin,beruhigungsmittel,betablocker,cannabis,diuretikum,halluzinogen,heroin,ibuprofen,impfstoff,koffein,kokain,kortison,morphin,neuroleptikum,nikotin,opioid,paracetamol,penicillin,schmerzmittel,statin',
  food: 'apfel,bier,brot,butter,ei,fleisch,gemüse,honig,joghurt,käse,mehl,milch,obst,schokolade,wein,wurst',
  cellularProcess:
    'aktiver transport,alkoholische gärung,anabolismus,apoptose,assimilation,atmungskette,autophagie,calvin-zyklus,chemiosmose,chemosynthese,chemotaxis,citratzyklus,crossing-over,denitrifikation,depolarisation,differenzierung,diffusion,dissimilation,dunkelreaktion,endozytose,erleichterte diffusion,exozytose,fotosynthese,gärung,genexpression,gentransfer,gluconeogenese,glykolyse,katabolismus,knospung,konjugation,lichtreaktion,lipolyse,meiose,methylierung,milchsäuregärung,mitose,nekrose,nitrifikation,osmose,passiver transport,phagozytose,photorespiration,photosynthese,phototaxis,pinozytose,plasmolyse,proteinbiosynthese,replikation,repolarisation,signaltransduktion,spleißen,sporenbildung,stickstofffixierung,stoffwechsel,transduktion,transkription,translation,zellatmung,zellteilung,zweiteilung',
  cellCyclePhase:
    'anaphase,interphase,metaphase,prometaphase,prophase,telophase,zytokinese',
  physiologicalProcess:
    'atmung,ausatmung,ausscheidung,befruchtung,bestäubung,blutbildung,blutgerinnung,diastole,durchblutung,einatmung,einnistung,eisprung,ernährung,fortpflanzung,gasaustausch,gastrulation,geburt,hämostase,häutung,homöostase,immunreaktion,keimung,kontraktion,laktation,menstruation,metamorphose,oogenese,osmoregulation,ovulation,parthenogenese,peristaltik,phototropismus,regeneration,resorption,rückresorption,schlucken,schwangerschaft,sekretion,spermatogenese,systole,thermoregulation,transpiration,vasodilatation,vasokonstriktion,ventilation,verdauung,verhornung,verknöcherung,winterschlaf,wundheilung',
  evolutionaryProcess:
    'adaptive radiation,anpassung,artbildung,auslese,aussterben,domestikation,endosymbiose,flaschenhalseffekt,gendrift,genfluss,gründereffekt,hybridisierung,inzucht,isolation,koevolution,konvergenz,mutation,natürliche selektion,ontogenese,phylogenese,rekombination,selektion,sexuelle selektion,züchtung',
  medicalProcedure:
    'amputation,anästhesie,angioplastie,auskultation,biopsie,chemotherapie,chirurgie,computertomografie,defibrillation,desinfektion,dialyse,echokardiografie,elektrokardiogramm,endoskopie,früherkennung,hypnose,immunisierung,impfung,intubation,katheterisierung,lumbalpunktion,mammografie,narkose,obduktion,palpation,physiotherapie,prophylaxe,psychotherapie,quarantäne,reanimation,rehabilitation,röntgenuntersuchung,sonografie,sterilisation,strahlentherapie,transfusion,transplantation,verhaltenstherapie',
  ecologicalInteraction:
    'kommensalismus,konkurrenz,mimese,mimikry,mutualismus,parasitismus,räuber-beute-beziehung,symbiose,tarnung',
  lifeStage:
    'adoleszenz,blastozyste,embryo,erwachsenenalter,fötus,jugend,kaulquappe,kindheit,larve,pubertät,puppe,säuglingsalter',
  taxonomicRank: 'domäne,familie,gattung,ordnung,spezies,stamm,unterart',
  ecologicalLevel:
    'biom,biosphäre,biotop,biozönose,habitat,lebensgemeinschaft,lebensraum,nahrungskette,nahrungsnetz,ökologische nische,ökosystem,organismus,population,trophieebene',
  geneticConcept:
    'allelfrequenz,dominanz,epistase,erbgang,erbgut,genkopplung,genotyp,genpool,heritabilität,heterozygotie,homozygotie,karyogramm,karyotyp,kodominanz,penetranz,phänotyp,pleiotropie,polyploidie,vererbung',
  immuneDefence:
    'adaptive immunabwehr,agglutination,angeborene immunabwehr,autoimmunität,herdenimmunität,humorale immunantwort,immundefekt,immunsuppression,opsonierung,zelluläre immunantwort',
  bodyMovement:
    'abduktion,adduktion,beugung,pronation,supination,zirkumduktion',
};
