import type { TermListsByCategory } from '../types';

export const LIFE_SCIENCE_NOUNS: TermListsByCategory = {
  organelle:
    'amyloplast,centriol,chloroplast,chromoplast,cytoplasma,cytoskelett,cytosol,dictyosom,endoplasmatisches retikulum,endosom,endospore,extrazelluläre matrix,flagelle,geißel,glattes er,glykokalyx,golgi-apparat,ionenkanal,kapsid,kernhülle,kernkörperchen,kernmembran,kernpore,leukoplast,lysosom,mikrofilament,mikrotubuli,mikrotubulus,mikrovilli,mitochondrien,mitochondrium,nukleoid,nukleolus,nukleus,peroxisom,pilus,plasmamembran,plastid,raues er,retikulum,ribosom,spindelapparat,tonoplast,vakuole,vesikel,zellkern,zellmembran,zellplasma,zellwand,zentriol,zentrosom,zilie,zytoplasma,zytoskelett',
  cellType:
    'astrozyt,blutkörperchen,blutplättchen,eizelle,erythrozyt,fibroblast,gamet,geschlechtszelle,gliazelle,interneuron,keimzelle,körperzelle,leukozyt,lymphozyt,makrophage,melanozyt,motoneuron,muskelzelle,nervenzelle,neuron,oligodendrozyt,osteoblast,osteoklast,pflanzenzelle,rotes blutkörperchen,samenzelle,schließzelle,sinneszelle,spermien,spermium,spore,stäbchen,stammzelle,thrombozyt,tierzelle,weißes blutkörperchen,zapfen,zygote',
  organ:
    'bauchspeicheldrüse,blinddarm,darm,dickdarm,dünndarm,eierstock,eileiter,gallenblase,gebärmutter,gehirn,harnblase,harnleiter,harnröhre,haut,herz,hoden,kehlkopf,kieme,leber,luftröhre,lunge,lymphknoten,magen,mastdarm,milz,niere,pankreas,plazenta,prostata,rachen,rückenmark,scheide,speiseröhre,thymus,uterus,zwölffingerdarm',
  bloodVessel:
    'aorta,arterie,arteriole,halsschlagader,herzkranzgefäß,hohlvene,kapillare,koronararterie,lungenarterie,lungenvene,pfortader,schlagader,vene,venole',
  bone: 'brustbein,elle,kniescheibe,kreuzbein,oberarmknochen,oberkiefer,oberschenkelknochen,rippe,schädel,schienbein,schlüsselbein,schulterblatt,speiche,steißbein,unterkiefer,wadenbein,wirbel,wirbelsäule',
  muscle:
    'beuger,bizeps,deltamuskel,quadrizeps,schließmuskel,strecker,trizeps,zwerchfell',
  tissue:
    'bindegewebe,endothel,epithel,fettgewebe,herzmuskel,knochenmark,knorpel,muskelgewebe,nervengewebe,sehne,skelettmuskulatur',
  brainRegion:
    'amygdala,basalganglien,frontallappen,großhirn,großhirnrinde,hippocampus,hirnstamm,hypothalamus,kleinhirn,kortex,limbisches system,mittelhirn,okzipitallappen,parietallappen,stammhirn,temporallappen,thalamus,zwischenhirn',
  externalBodyPart:
    'arm,auge,bauch,bein,brust,brustkorb,ellenbogen,feder,finger,flosse,flügel,fuß,haar,hals,handgelenk,hüfte,knie,kralle,lippe,mund,nase,oberschenkel,ohr,rücken,schnabel,schulter,schwanz,zahn,zehe,zunge',
  anatomicalStructure:
    'darmzotte,follikel,ganglion,gelenk,haarfollikel,nerv,sarkomer',
  organSystem:
    'atmungssystem,bewegungsapparat,blutkreislauf,herz-kreislauf-system,hormonsystem,immunsystem,körperkreislauf,lungenkreislauf,lymphsystem,nervensystem,parasympathikus,skelett,sympathikus,vegetatives nervensystem,verdauungssystem,verdauungstrakt,zentralnervensystem',
  plantPart:
    'blatt,blätter,blüte,frucht,keimblatt,knolle,knospe,kutikula,leitbündel,narbe,pollen,rhizom,rinde,samen,spaltöffnung,spross,sprossachse,stängel,wurzel,wurzelhaar',
  geneticElement:
    'allel,anticodon,autosom,basentriplett,chromatid,chromatin,chromosom,codon,exon,folgestrang,gen,genom,gonosom,homologes chromosom,intron,kinetochor,leitstrang,nukleosom,okazaki-fragment,onkogen,operon,plasmid,promotor,replikationsgabel,schwesterchromatide,startcodon,stoppcodon,telomer,transposon,zentromer',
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
    'aasfresser,aerobier,allesfresser,anaerobier,autotrophe,bestäuber,beute,destruent,detritusfresser,endemit,extremophile,fleischfresser,fressfeind,heterotrophe,konsument,neophyt,neozoon,parasit,pflanzenfresser,pionierart,primärkonsument,primärproduzent,produzent,räuber,saprophyt,sekundärkonsument,spitzenprädator,symbiont,tertiärkonsument,wirt,zeigerart,zersetzer',
  hominin: 'australopithecus,hominide,neandertaler',
  disease:
    'adipositas,aids,akne,akromegalie,albinismus,allergie,anämie,aneurysma,arteriosklerose,arthritis,arthrose,asthma,beriberi,bluterkrankheit,bluthochdruck,borreliose,botulismus,bronchitis,cholera,diabetes,diphtherie,down-syndrom,ekzem,embolie,epilepsie,gelbfieber,gicht,glaukom,gonorrhö,grippe,hämophilie,hepatitis,herpes,herzinfarkt,herzinsuffizienz,hyperthyreose,hypertonie,hypothyreose,influenza,karies,keuchhusten,kinderlähmung,krebs,leberzirrhose,lepra,leukämie,lungenembolie,lungenentzündung,lupus,malaria,masern,melanom,meningitis,milzbrand,mukoviszidose,multiple sklerose,mumps,muskeldystrophie,neurodermitis,niereninsuffizienz,osteomalazie,osteoporose,pellagra,pest,phenylketonurie,pocken,rachitis,rheumatoide arthritis,röteln,schlaganfall,schuppenflechte,sepsis,sichelzellanämie,skoliose,skorbut,syphilis,tetanus,thalassämie,thrombose,tollwut,trisomie,tuberkulose,tumor,typhus,vorhofflimmern,windpocken,zöliakie',
  symptom:
    'abszess,alkalose,arrhythmie,atemnot,atrophie,ausschlag,azidose,blutung,bradykardie,dehydrierung,durchfall,entzündung,erbrechen,erythem,fibrose,fieber,gelbsucht,geschwür,husten,hypertrophie,hypoglykämie,hypotonie,hypoxie,ischämie,juckreiz,knochenbruch,kopfschmerz,krampf,lähmung,luxation,müdigkeit,ödem,rötung,schmerz,schwellung,schwindel,stenose,synkope,tachykardie,tremor,übelkeit,unterkühlung,verstauchung,verstopfung,zyanose',
  mentalDisorder:
    'amnesie,angststörung,anorexie,aphasie,autismus,bipolare störung,bulimie,demenz,depression,halluzination,hysterie,legasthenie,magersucht,manie,neurose,paranoia,phobie,psychose,schizophrenie,schlafstörung,sucht,wahn,zwangsstörung',
  hormone:
    'abscisinsäure,adrenalin,aldosteron,auxin,calcitonin,calcitriol,cholecystokinin,cortisol,cytokinin,follikelstimulierendes hormon,ghrelin,glucagon,glukagon,histamin,insulin,leptin,luteinisierendes hormon,melatonin,noradrenalin,östradiol,östrogen,oxytocin,progesteron,prolaktin,renin,sekretin,somatostatin,testosteron,thyreotropin,thyroxin,trijodthyronin,vasopressin,wachstumshormon',
  enzyme:
    'acetylcholinesterase,amylase,atp-synthase,carboanhydrase,chymotrypsin,dna-polymerase,helikase,katalase,kinase,laktase,ligase,lipase,lysozym,maltase,nuklease,pepsin,polymerase,primase,protease,restriktionsenzym,reverse transkriptase,rna-polymerase,rubisco,saccharase,telomerase,thrombin,topoisomerase,trypsin',
  protein:
    'aktin,albumin,antigen,antikörper,elastin,fibrin,fibrinogen,hämoglobin,histon,immunglobulin,interferon,keratin,kollagen,myoglobin,myosin,rezeptor,tubulin,zytokin',
  biomolecule:
    'adenosintriphosphat,aminosäure,brenztraubensäure,cholesterin,desoxyribonukleinsäure,disaccharid,eiweiß,enzym,fettsäure,glucose,glukose,glycerin,hormon,kohlenhydrat,laktat,lignin,lipid,milchsäure,monosaccharid,murein,nukleinsäure,nukleotid,peptid,phospholipid,polypeptid,polysaccharid,protein,purin,pyrimidin,pyruvat,ribonukleinsäure,steroid,triglycerid',
  nutrient:
    'ballaststoff,eiweiß,fett,folsäure,kohlenhydrat,mineralstoff,spurenelement,vitamin,vitamin a,vitamin c,vitamin d',
  bodyFluid:
    'blut,blutplasma,galle,harn,liquor,lymphe,magensaft,magensäure,schleim,schweiß,serum,speichel,sperma,urin',
  drug: 'amphetamin,analgetikum,antibiotika,antibiotikum,antidepressivum,aspirin,beruhigungsmittel,betablocker,cannabis,diuretikum,halluzinogen,heroin,ibuprofen,impfstoff,koffein,kokain,kortison,morphin,neuroleptikum,nikotin,opioid,paracetamol,penicillin,schmerzmittel,statin',
  food: 'apfel,bier,brot,butter,ei,fleisch,gemüse,honig,joghurt,käse,mehl,milch,obst,schokolade,wein,wurst',
  cellularProcess:
    'apoptose,autophagie,chemotaxis,crossing-over,depolarisation,differenzierung,diffusion,dna-reparatur,fotosynthese,gametogenese,gärung,genexpression,genregulation,gentransfer,knospung,konjugation,meiose,methylierung,mitose,nekrose,osmose,photosynthese,phototaxis,proteinbiosynthese,prozessierung,replikation,repolarisation,reverse transkription,signaltransduktion,spleißen,sporenbildung,stoffwechsel,transduktion,transkription,translation,zellatmung,zellteilung,zellzyklus,zweiteilung',
  cellCyclePhase:
    'anaphase,interphase,metaphase,prometaphase,prophase,telophase,zytokinese',
  physiologicalProcess:
    'angiogenese,atmung,ausatmung,ausscheidung,befruchtung,bestäubung,blutbildung,blutgerinnung,defäkation,diastole,diurese,durchblutung,einatmung,einnistung,eisprung,entgiftung,ernährung,erregungsleitung,erythropoese,fibrinolyse,fortpflanzung,gasaustausch,gastrulation,geburt,glomeruläre filtration,hämostase,harnbildung,häutung,homöostase,immunreaktion,keimung,knochenumbau,kontraktion,laktation,menstruation,metamorphose,miktion,muskelkontraktion,myelinisierung,neurulation,oogenese,organogenese,osmoregulation,ovulation,parthenogenese,peristaltik,phototropismus,regeneration,resorption,rückresorption,schlucken,schwangerschaft,sekretion,spermatogenese,systole,thermoregulation,transpiration,vasodilatation,vasokonstriktion,ventilation,verdauung,verhornung,verknöcherung,winterschlaf,wundheilung',
  evolutionaryProcess:
    'adaptive radiation,allopatrische artbildung,anpassung,artbildung,auslese,aussterben,disruptive selektion,divergente evolution,domestikation,endosymbiose,flaschenhalseffekt,gendrift,genfluss,geografische isolation,gerichtete selektion,gradualismus,gründereffekt,hybridisierung,inzucht,isolation,koevolution,konvergenz,makroevolution,mikroevolution,mutation,natürliche selektion,ontogenese,phylogenese,punktualismus,rekombination,selektion,sexuelle selektion,stabilisierende selektion,sympatrische artbildung,verwandtenselektion,züchtung',
  medicalProcedure:
    'amputation,anästhesie,angioplastie,chemotherapie,chirurgie,defibrillation,desinfektion,dialyse,früherkennung,immunisierung,impfung,intubation,katheterisierung,narkose,obduktion,physiotherapie,prophylaxe,psychotherapie,quarantäne,reanimation,rehabilitation,sterilisation,strahlentherapie,transfusion,transplantation',
  ecologicalInteraction:
    'kommensalismus,konkurrenz,mimese,mimikry,mutualismus,parasitismus,räuber-beute-beziehung,symbiose,tarnung',
  lifeStage:
    'adoleszenz,blastozyste,embryo,erwachsenenalter,fötus,jugend,kaulquappe,kindheit,larve,pubertät,puppe,säuglingsalter',
  taxonomicRank: 'domäne,familie,gattung,ordnung,spezies,stamm,unterart',
  ecologicalLevel:
    'biom,biosphäre,biotop,biozönose,habitat,lebensgemeinschaft,lebensraum,nahrungskette,nahrungsnetz,ökologische nische,ökosystem,organismus,population,trophieebene',
  geneticConcept:
    'allelfrequenz,diploidie,dominantes allel,dominanz,epistase,erbgang,erbgut,genetische variabilität,genetische vielfalt,genkopplung,genotyp,genpool,haploidie,heritabilität,heterozygotie,homozygotie,intermediärer erbgang,karyogramm,karyotyp,kodominanz,penetranz,phänotyp,pleiotropie,polygenie,polyploidie,rezessives allel,rezessivität,vererbung',
  immuneDefence:
    'adaptive immunabwehr,agglutination,angeborene immunabwehr,autoimmunität,herdenimmunität,humorale immunantwort,immundefekt,immunsuppression,opsonierung,zelluläre immunantwort',
  bodyMovement:
    'abduktion,adduktion,beugung,pronation,supination,zirkumduktion',
  chloroplastPart:
    'äußere membran,cristae,fotosystem,grana,granum,innere membran,intermembranraum,lichtsammelkomplex,mitochondrienmatrix,photosystem,reaktionszentrum,stroma,thylakoid,thylakoidmembran',
  cellJunction:
    'desmosom,gap junction,glanzstreifen,hemidesmosom,plasmodesmen,plasmodesmos,tight junction',
  gland:
    'adenohypophyse,bauchspeicheldrüse,epiphyse,hirnanhangdrüse,hypophyse,keimdrüse,milchdrüse,nebenniere,nebennierenmark,nebennierenrinde,nebenschilddrüse,neurohypophyse,prostata,schilddrüse,schweißdrüse,speicheldrüse,talgdrüse,thymus,tränendrüse,zirbeldrüse',
  heartPart:
    'aortenklappe,av-knoten,herzkammer,herzklappe,herzscheidewand,herzspitze,his-bündel,linke herzkammer,linker vorhof,mitralklappe,papillarmuskel,pulmonalklappe,purkinje-faser,rechte herzkammer,rechter vorhof,segelklappe,sinusknoten,taschenklappe,trikuspidalklappe,ventrikel,vorhof,vorkammer',
  kidneyPart:
    'bowman-kapsel,distaler tubulus,glomerulus,henle-schleife,juxtaglomerulärer apparat,macula densa,nephron,nierenbecken,nierenkanälchen,nierenkelch,nierenkörperchen,nierenmark,nierenrinde,proximaler tubulus,sammelrohr,tubulus',
  eyePart:
    'aderhaut,augenlid,augenlinse,bindehaut,blinder fleck,fovea,gelber fleck,glaskörper,hornhaut,iris,kammerwasser,lederhaut,netzhaut,pupille,regenbogenhaut,retina,sehnerv,ziliarkörper,ziliarmuskel',
  earPart:
    'amboss,außenohr,basilarmembran,bogengang,cochlea,corti-organ,gehörgang,gehörknöchelchen,hörnerv,hörschnecke,innenohr,mittelohr,ohrmuschel,ohrtrompete,ovales fenster,paukenhöhle,steigbügel,trommelfell',
  neuronPart:
    'axon,axonhügel,dendrit,endknöpfchen,markscheide,motorische endplatte,myelinscheide,schnürring,soma,synapse,synaptischer spalt,synaptisches vesikel,zellkörper',
  jointType:
    'amphiarthrose,diarthrose,drehgelenk,eigelenk,kugelgelenk,sattelgelenk,scharniergelenk,symphyse,synarthrose,synchondrose,syndesmose',
  jointPart:
    'bandscheibe,diaphyse,gelenkkapsel,gelenkknorpel,gelenkkopf,gelenkpfanne,gelenkspalt,knochenhaut,knorpel,kreuzband,markhöhle,meniskus,osteon,schleimbeutel,spongiosa,wachstumsfuge',
  tissueLayer:
    'adventitia,basalschicht,bauchfell,brustfell,dermis,endokard,endometrium,endothel,epidermis,epikard,herzbeutel,hirnhaut,hornschicht,intima,keimschicht,lederhaut,lungenfell,myokard,myometrium,oberhaut,perikard,pleura,rippenfell,schleimhaut,subkutis,unterhaut',
  embryonicStructure:
    'allantois,amnion,chorda,chorion,dottersack,ektoderm,endoderm,entoderm,fruchtblase,mesoderm,nabelschnur,neuralleiste,neuralrohr,plazenta,somit,trophoblast,urmund',
  airway:
    'alveole,bronchie,bronchiole,kehldeckel,kehlkopf,luftröhre,lungenbläschen,nasenhöhle,rachen,stimmband,stimmritze',
  immuneCell:
    'b-lymphozyt,b-zelle,blutplättchen,dendritische zelle,erythrozyt,fresszelle,gedächtniszelle,granulozyt,helferzelle,killerzelle,leukozyt,lymphozyt,makrophage,mastzelle,monozyt,nk-zelle,phagozyt,plasmazelle,rotes blutkörperchen,t-helferzelle,t-lymphozyt,t-zelle,thrombozyt,weißes blutkörperchen',
  carbohydrate:
    'amylopektin,amylose,cellulose,chitin,desoxyribose,disaccharid,fructose,fruktose,galactose,galaktose,glucose,glukose,glykogen,lactose,laktose,maltose,monosaccharid,pektin,polysaccharid,ribose,saccharose,stärke,traubenzucker,zellulose',
  aminoAcid:
    'alanin,arginin,asparagin,aspartat,cystein,glutamin,glutaminsäure,glycin,histidin,isoleucin,leucin,lysin,methionin,phenylalanin,prolin,serin,threonin,tryptophan,tyrosin,valin',
  nucleobase: 'adenin,cytosin,guanin,thymin,uracil',
  pigment:
    'anthocyan,bilirubin,carotin,carotinoid,chlorophyll,hämoglobin,melanin,phycobilin,phytochrom,rhodopsin,xanthophyll',
  membraneTransport:
    'aktiver transport,antiport,cotransport,diffusion,endocytose,endozytose,erleichterte diffusion,exocytose,exozytose,osmose,passiver transport,phagozytose,pinozytose,plasmolyse,symport,transzytose',
  metabolicPathway:
    'aerobe atmung,alkoholische gärung,ammonifikation,anabolismus,anaerobe atmung,assimilation,atmungskette,beta-oxidation,calvin-zyklus,chemiosmose,chemosynthese,citratzyklus,denitrifikation,dissimilation,dunkelreaktion,elektronentransportkette,fotosynthese,gärung,gluconeogenese,glukoneogenese,glykogenolyse,glykolyse,harnstoffzyklus,katabolismus,ketogenese,lichtreaktion,lipogenese,lipolyse,milchsäuregärung,nitrifikation,oxidative phosphorylierung,pentosephosphatweg,photophosphorylierung,photorespiration,photosynthese,stickstofffixierung,zellatmung,zitronensäurezyklus',
  mutationType:
    'aneuploidie,chromosomenmutation,deletion,duplikation,genmutation,genommutation,insertion,monosomie,polyploidie,punktmutation,rasterschubmutation,stumme mutation,translokation,trisomie',
  psychotherapy:
    'familientherapie,gesprächstherapie,gestalttherapie,gruppentherapie,hypnose,hypnotherapie,kognitive therapie,kognitive verhaltenstherapie,konfrontationstherapie,psychoanalyse,psychotherapie,systematische desensibilisierung,verhaltenstherapie',
  diagnosticTest:
    'amniozentese,anamnese,angiografie,auskultation,autopsie,biopsie,blutbild,bronchoskopie,computertomografie,computertomographie,echokardiografie,elektroenzephalogramm,elektrokardiogramm,endoskopie,koloskopie,lumbalpunktion,magnetresonanztomografie,magnetresonanztomographie,mammografie,palpation,röntgenuntersuchung,sonografie,sonographie,spirometrie,szintigrafie',
  neurotransmitter:
    'acetylcholin,adrenalin,dopamin,endorphin,glutamat,histamin,noradrenalin,serotonin',
  flowerPart:
    'blütenblatt,embryosack,fruchtblatt,fruchtknoten,griffel,kelchblatt,kronblatt,pollen,pollenschlauch,samenanlage,staubbeutel,staubblatt,stempel',
  plantTissue:
    'endodermis,endosperm,kambium,kollenchym,leitbündel,meristem,mesophyll,palisadengewebe,parenchym,phloem,rhizodermis,schwammgewebe,sklerenchym,xylem',
  bacterialForm:
    'bazillus,kokke,kokken,spirille,spirochäte,stäbchenbakterium,vibrio',
  proteinStructure:
    'alpha-helix,faltblatt,primärstruktur,quartärstruktur,sekundärstruktur,tertiärstruktur',
};
