import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'abholzung,artensterben,desertifikation,entwaldung,erderwärmung,eutrophierung,globale erwärmung,klimawandel,luftverschmutzung,ozonloch,saurer regen,smog,treibhauseffekt,überdüngung,überfischung,überweidung,umweltverschmutzung,versalzung,versauerung,waldsterben',
  chemicalElement:
    'aluminium,antimon,argon,arsen,barium,beryllium,bismut,blei,bor,brom,cadmium,calcium,cäsium,chlor,chrom,eisen,fluor,gallium,germanium,gold,helium,iod,jod,kalium,kalzium,kobalt,kohlenstoff,krypton,kupfer,lithium,magnesium,mangan,molybdän,natrium,neon,nickel,palladium,phosphor,platin,plutonium,polonium,quecksilber,radium,radon,rubidium,sauerstoff,schwefel,selen,silber,silicium,silizium,stickstoff,strontium,thorium,titan,uran,vanadium,wasserstoff,wolfram,xenon,zink,zinn',
  compound:
    'aceton,ammoniak,benzol,butan,calciumcarbonat,carbonat,chlorid,essigsäure,ethan,ethanol,ethen,harnstoff,kochsalz,kohlendioxid,kohlenmonoxid,kohlensäure,kohlenstoffdioxid,lachgas,methan,methanol,natriumchlorid,natriumhydroxid,natronlauge,nitrat,ozon,phosphat,propan,salpetersäure,salzsäure,sauerstoff,schwefeldioxid,schwefelsäure,schwefelwasserstoff,stickoxid,sulfat,wasser,wasserdampf,wasserstoffperoxid',
  compoundClass:
    'ampholyt,base,duroplast,elastomer,hydrat,hydrid,hydroxid,ionenverbindung,kohlenwasserstoff,lauge,molekülverbindung,monomer,oxid,oxosäure,polymer,salz,säure,silikat,tensid,thermoplast',
  mixture:
    'aerosol,emulsion,gel,gemenge,heterogenes gemisch,homogenes gemisch,kolloid,legierung,rauch,reinstoff,schaum,suspension',
  chemicalAgent:
    'coenzym,cofaktor,dünger,edukt,elektrolyt,farbstoff,gift,hemmstoff,herbizid,indikator,inhibitor,katalysator,lösungsmittel,oxidationsmittel,pestizid,pigment,puffer,reagenz,reduktionsmittel,schadstoff,substrat,toxin',
  stateOfMatter: 'dampf,festkörper,feststoff,flüssigkeit,gas,kristall,plasma',
  material:
    'beton,bronze,elfenbein,glas,gummi,holz,kautschuk,keramik,kunststoff,leder,leinen,messing,papier,papyrus,pergament,plastik,porzellan,seide,stahl,stein,wachs,wolle,zement,ziegel',
  fuel: 'benzin,biogas,biomasse,braunkohle,diesel,erdgas,erdöl,heizöl,holzkohle,kerosin,kohle,koks,öl,steinkohle,torf',
  rock: 'andesit,basalt,bimsstein,dolomit,feuerstein,gabbro,gneis,granit,kalkstein,lava,magma,magmatit,marmor,metamorphit,obsidian,quarzit,rhyolith,sandstein,schiefer,sedimentgestein,tuff',
  mineral:
    'amphibol,apatit,bauxit,calcit,diamant,feldspat,fluorit,gips,glimmer,granat,graphit,hämatit,korund,magnetit,olivin,pyrit,pyroxen,quarz,steinsalz,talk,zirkon',
  sediment:
    'asche,boden,geröll,humus,kies,lehm,löss,permafrost,sand,schlamm,schluff,schotter,staub,ton',
  subatomicParticle:
    'alphateilchen,außenelektron,boson,elektron,fermion,gluon,hadron,lepton,myon,neutrino,neutron,nukleon,photon,positron,proton,quark,valenzelektron',
  chemicalSpecies:
    'allotrop,anion,atom,atomkern,carbokation,diastereomer,dipol,elektrophil,enantiomer,ion,isomer,isotop,kation,ligand,molekül,nukleophil,nuklid,racemat,radikal,radionuklid,zwitterion',
  reactionType:
    'autoprotolyse,cracken,decarboxylierung,denaturierung,desaminierung,disproportionierung,dissoziation,elektrolyse,eliminierung,fällung,fotolyse,halogenierung,hydrierung,hydrolyse,ionisation,isomerisierung,katalyse,korrosion,neutralisation,nitrierung,oxidation,phosphorylierung,photolyse,polyaddition,polykondensation,polymerisation,protolyse,pyrolyse,redoxreaktion,reduktion,substitution,synthese,verbrennung,veresterung,verseifung,zersetzung',
  phaseChange:
    'abfluss,erstarren,gefrieren,kondensation,kristallisation,niederschlag,resublimation,schmelzen,sieden,sublimation,verdampfung,verdunstung,verflüssigung,versickerung',
  physicalProcess:
    'absorption,adsorption,advektion,anregung,dotierung,emission,freier fall,induktion,influenz,kompression,konvektion,magnetisierung,relaxation,resonanz,rotation,schwingung,turbulenz,wärmeausdehnung,wärmeleitung,wärmestrahlung,zerfall',
  geologicalProcess:
    'ablagerung,abrasion,absenkung,abtragung,akkumulation,auswaschung,denudation,diagenese,erosion,faltung,fossilisation,frostsprengung,gebirgsbildung,hebung,intrusion,isostasie,kompaktion,kontinentaldrift,magmatismus,metamorphose,orogenese,ozeanbodenspreizung,plutonismus,sedimentation,solifluktion,subduktion,transgression,vergletscherung,verkarstung,verwitterung,vulkanismus,zementation',
  labTechnique:
    'chromatografie,chromatographie,dekantieren,destillation,elektrophorese,extraktion,färbung,filtration,kalorimetrie,klonierung,massenspektrometrie,mikroskopie,polymerase-kettenreaktion,radiokarbonmethode,sequenzierung,spektroskopie,titration,verdünnung,zentrifugation',
  industrialProcess:
    'bewässerung,brandrodung,dreifelderwirtschaft,düngung,entsalzung,extrusion,fließbandarbeit,fordismus,fruchtfolge,galvanisierung,gießen,haber-bosch-verfahren,kompostierung,massenproduktion,mischkultur,monokultur,pasteurisierung,raffination,recycling,rodung,schmieden,schweißen,spritzguss,taylorismus,terrassenfeldbau,verhüttung',
  force:
    'anziehungskraft,auftrieb,corioliskraft,elektromagnetismus,federkraft,fliehkraft,gewichtskraft,gleitreibung,gravitation,haftreibung,kernkraft,lorentzkraft,luftwiderstand,magnetismus,normalkraft,reibung,reibungskraft,schwerkraft,zentrifugalkraft,zentripetalkraft',
  energyForm:
    'aktivierungsenergie,bewegungsenergie,chemische energie,elektrische energie,elektrizität,geothermie,innere energie,kernenergie,kinetische energie,lageenergie,licht,lichtenergie,mechanische energie,potenzielle energie,schall,solarenergie,sonnenenergie,sonnenlicht,thermische energie,wärme,wärmeenergie,wasserkraft,windenergie,windkraft',
  radiation:
    'alphastrahlung,betastrahlung,gammastrahlung,infrarotstrahlung,longitudinalwelle,mikrowelle,radiowelle,röntgenstrahlung,schallwelle,sichtbares licht,transversalwelle,ultraschall,uv-strahlung',
  bond: 'atombindung,disulfidbrücke,doppelbindung,dreifachbindung,einfachbindung,elektronenpaarbindung,ionenbindung,kovalente bindung,metallbindung,peptidbindung,van-der-waals-kraft,wasserstoffbrücke,wasserstoffbrückenbindung',
  weatherPhenomenon:
    'blitz,frost,gewitter,hagel,monsun,nebel,regen,schnee,sturm,tau,wind,wolke',
  naturalHazard:
    'dürre,epidemie,hitzewelle,hochwasser,hurrikan,lawine,orkan,pandemie,seuche,sturmflut,taifun,tornado,tsunami,überschwemmung,waldbrand,wirbelsturm',
  climate:
    'gemäßigte zone,kontinentalklima,mittelmeerklima,polarzone,seeklima,subtropen,tropen,wüstenklima',
  physicalQuantity:
    'albedo,dampfdruck,dichte,druck,durchfluss,energie,gewicht,gleichgewichtskonstante,helligkeit,intensität,konzentration,kraft,leistung,leuchtkraft,löslichkeitsprodukt,luftdruck,luftfeuchtigkeit,magnitude,masse,molalität,molare masse,molarität,osmolarität,osmotischer druck,partialdruck,ph-wert,reaktionsgeschwindigkeit,salzgehalt,stoffmenge,temperatur,tonizität,volumen,wirkungsgrad',
  materialProperty:
    'acidität,adhäsion,allotropie,anisotropie,basizität,brennbarkeit,chiralität,diamagnetismus,duktilität,durchlässigkeit,elastizität,ferromagnetismus,festigkeit,flüchtigkeit,giftigkeit,glanz,härte,isomerie,kapillarität,kohäsion,kompressibilität,leitfähigkeit,löslichkeit,oberflächenspannung,paramagnetismus,permeabilität,polarisierbarkeit,polarität,porosität,reaktivität,schmelzpunkt,schmelztemperatur,siedepunkt,siedetemperatur,sprödigkeit,supraleitung,verformbarkeit,viskosität,wärmeleitfähigkeit',
  unit: 'ampere,becquerel,coulomb,dezibel,gramm,hektar,hertz,joule,kalorie,kelvin,kilogramm,kilowatt,kilowattstunde,kubikmeter,liter,milligramm,milliliter,mol,newton,ohm,pascal,quadratkilometer,quadratmeter,tonne,volt,watt',
  timeUnit:
    'jahr,jahrhundert,jahrtausend,jahrzehnt,minute,monat,quartal,sekunde,stunde,tag,woche',
  instrument:
    'amperemeter,anemometer,astrolabium,barometer,elektronenmikroskop,fernrohr,hygrometer,interferometer,kalorimeter,kompass,kraftmesser,lichtmikroskop,manometer,mikroskop,oszilloskop,radar,raumsonde,seismograph,sextant,sonar,spektrometer,stethoskop,teleskop,theodolit,thermometer,voltmeter,waage,zentrifuge',
  machine:
    'buchdruck,dampfmaschine,druckerpresse,elektromotor,flaschenzug,generator,getriebe,hebel,kolben,kühlschrank,motor,mühle,pumpe,reaktor,roboter,schiefe ebene,solarzelle,spinnmaschine,telefon,telegraf,turbine,verbrennungsmotor,wärmepumpe,webstuhl,windrad,zahnrad',
  electricalComponent:
    'akku,anode,batterie,brennstoffzelle,diode,draht,elektrode,elektromagnet,fotozelle,glühlampe,halbleiter,isolator,kabel,kathode,kondensator,leiter,magnet,relais,schalter,sensor,spule,transformator,transistor,verstärker',
  opticalComponent:
    'beugungsgitter,blende,glasfaser,laser,linse,lupe,objektiv,okular,polarisator,prisma,reflektor,sammellinse,spiegel,zerstreuungslinse',
  tool: 'axt,faustkeil,hacke,hammer,meißel,messer,nadel,pflug,säge,schaufel,sense,sichel',
  vehicle:
    'automobil,boot,bus,dampfschiff,fahrrad,flugzeug,hubschrauber,karavelle,kogge,kutsche,lastwagen,lokomotive,panzer,rakete,raumschiff,schiff,straßenbahn,u-boot,zeppelin',
  landform:
    'archipel,becken,berg,delta,doline,düne,flussaue,gebirge,gletscher,grabenbruch,halbinsel,hochebene,hochgebirge,höhle,hügel,insel,kap,klippe,küste,landenge,mäander,massiv,mittelgebirge,oase,schelf,schichtstufe,schlucht,stalagmit,stalaktit,tal,tiefebene,tiefland,tiefseegraben,verwerfung,vulkan',
  bodyOfWater:
    'ästuar,bach,bucht,fjord,fluss,golf,grundwasser,grundwasserleiter,lagune,meer,meerenge,meeresströmung,nebenfluss,ozean,see,stausee,teich,thermalquelle,wasserfall',
  biome:
    'aue,feuchtgebiet,halbwüste,heide,korallenriff,laubwald,mangrove,mischwald,moor,nadelwald,prärie,regenwald,savanne,steppe,sumpf,taiga,tropischer regenwald,tundra,wald,wattenmeer,wiese,wüste',
  earthLayer:
    'asthenosphäre,atmosphäre,äußerer kern,biosphäre,erdkern,erdkruste,erdmantel,hydrosphäre,innerer kern,kontinentale kruste,kruste,kryosphäre,lithosphäre,mantel,ozeanische kruste,pedosphäre',
  atmosphereLayer:
    'exosphäre,ionosphäre,mesosphäre,ozonschicht,stratosphäre,thermosphäre,troposphäre',
  geographicLine:
    'äquator,breitengrad,höhenlinie,längengrad,meridian,nordhalbkugel,nordpol,nullmeridian,polarkreis,südhalbkugel,südpol,wendekreis,zeitzone',
  celestialBody:
    'asteroid,exoplanet,galaxie,komet,meteorit,mond,planet,quasar,satellit,schwarzes loch,sonne,stern,sternbild,supernova,zwergplanet',
  geologicalPeriod:
    'archaikum,devon,eozän,holozän,jura,kambrium,känozoikum,karbon,kreide,mesozoikum,miozän,ordovizium,paläozoikum,perm,pleistozän,präkambrium,proterozoikum,quartär,silur,tertiär,trias',
  atomicStructure:
    'angeregter zustand,atomhülle,bandlücke,elektronenkonfiguration,elektronenschale,elementarzelle,energieniveau,freies elektronenpaar,grundzustand,kristallgitter,leitungsband,orbital,unterschale,valenzband,valenzschale',
  chemicalNotation:
    'elementsymbol,lewis-formel,periodensystem,reaktionsgleichung,strukturformel,summenformel,verhältnisformel',
  faultFeature:
    'epizentrum,erdbebenherd,hotspot,hypozentrum,kontinentalplatte,kraton,magmakammer,mittelozeanischer rücken,plattengrenze,pluton,riftzone,subduktionszone',
  astronomicalEvent:
    'akkretion,aphel,gezeiten,mondfinsternis,parallaxe,perihel,polarlicht,präzession,rotverschiebung,sonnenfinsternis,sonnenfleck,sonnenwind,tagundnachtgleiche',
  spectrum:
    'absorptionsspektrum,elektromagnetisches spektrum,emissionsspektrum,kontinuierliches spektrum,linienspektrum,spektrallinie',
  thresholdPoint:
    'absoluter nullpunkt,äquivalenzpunkt,gefrierpunkt,isoelektrischer punkt,kritischer punkt,schmelzpunkt,siedepunkt,taupunkt,tripelpunkt',
  mapProperty:
    'azimut,deklination,geografische breite,geografische länge,meereshöhe',
  lengthUnit:
    'ångström,astronomische einheit,dezimeter,kilometer,lichtjahr,meile,meter,mikrometer,millimeter,nanometer,parsec,pikometer,seemeile,zentimeter',
  dataUnit: 'bit,byte,gigabyte,kilobyte,megabit,megabyte,petabyte,terabyte',
  mechanicalQuantity:
    'arbeit,bahngeschwindigkeit,beschleunigung,drehimpuls,drehmoment,durchschnittsgeschwindigkeit,energie,fallbeschleunigung,federkonstante,geschwindigkeit,gewicht,impuls,kraft,kraftstoß,leistung,masse,momentangeschwindigkeit,reibungskoeffizient,trägheit,trägheitsmoment,winkelbeschleunigung,winkelgeschwindigkeit',
  electricalQuantity:
    'blindwiderstand,elektrische leistung,elektrisches feld,elektrisches potential,feldstärke,flussdichte,gleichspannung,impedanz,induktivität,kapazität,ladung,leitwert,magnetfeld,magnetischer fluss,permittivität,potentialdifferenz,spannung,spezifischer widerstand,strom,stromdichte,stromstärke,wechselspannung,widerstand',
  waveQuantity:
    'amplitude,brechkraft,brechungsindex,brennweite,eigenfrequenz,frequenz,intensität,kreisfrequenz,lautstärke,lichtgeschwindigkeit,periodendauer,phasenverschiebung,schallgeschwindigkeit,schwingungsdauer,wellenlänge,wellenzahl',
  atomicQuantity:
    'atommasse,atomradius,bindungsenergie,bindungslänge,dipolmoment,elektronegativität,elektronenaffinität,formalladung,halbwertszeit,hauptquantenzahl,ionenradius,ionisierungsenergie,kernladungszahl,magnetquantenzahl,massendefekt,massenzahl,molare masse,molekülmasse,nebenquantenzahl,neutronenzahl,ordnungszahl,oxidationszahl,protonenzahl,quantenzahl,spin,spinquantenzahl,wertigkeit',
  physiologicalQuantity:
    'aktionspotential,aktionspotenzial,atemfrequenz,atemzugvolumen,blutdruck,blutvolumen,blutzuckerspiegel,body-mass-index,ejektionsfraktion,glomeruläre filtrationsrate,grundumsatz,hämatokrit,herzfrequenz,herzminutenvolumen,herzzeitvolumen,kontraktilität,körpertemperatur,membranpotential,nachlast,puls,residualvolumen,ruhepotential,ruhepotenzial,sauerstoffsättigung,schlagvolumen,vitalkapazität,vorlast',
  opticalPhenomenon:
    'absorption,beugung,brechung,compton-effekt,dämpfung,destruktive interferenz,dispersion,doppelbrechung,doppler-effekt,dopplereffekt,emission,fluoreszenz,fotoeffekt,interferenz,konstruktive interferenz,lumineszenz,phosphoreszenz,photoeffekt,polarisation,reflexion,resonanz,schwebung,streuung,totalreflexion,überlagerung',
  nuclearProcess:
    'alpha-zerfall,alphazerfall,annihilation,beta-zerfall,betazerfall,elektroneneinfang,gammazerfall,kernfusion,kernspaltung,kettenreaktion,neutroneneinfang,nukleosynthese,paarbildung,paarvernichtung,radioaktiver zerfall,radioaktivität,transmutation',
  deformation:
    'biegung,dehnung,elastische verformung,knickung,kompression,plastische verformung,scherung,stauchung,torsion',
  organicClass:
    'aldehyd,alkan,alkanal,alkanol,alken,alkin,alkohol,amid,amin,aromat,carbonsäure,cycloalkan,ester,ether,halogenalkan,keton,kohlenwasserstoff,nitril,phenol,thiol',
  elementGroup:
    'actinoid,alkalimetall,chalkogen,edelgas,edelmetall,erdalkalimetall,halbmetall,halogen,hauptgruppenelement,lanthanoid,metall,nebengruppenelement,nichtmetall,seltene erden,übergangsmetall',
  volcanicLandform:
    'caldera,fumarole,geysir,krater,lavadom,lavastrom,maar,schichtvulkan,schildvulkan,schlackenkegel,solfatare,stratovulkan,thermalquelle,vulkan',
  glacialLandform:
    'drumlin,eisberg,endmoräne,findling,fjord,gletscher,gletscherspalte,grundmoräne,hängetal,inlandeis,kar,moräne,packeis,sander,schelfeis,seitenmoräne,trogtal,urstromtal',
  faultType:
    'abschiebung,antiklinale,aufschiebung,blattverschiebung,grabenbruch,horst,subduktionszone,synklinale,transformstörung,überschiebung',
  geologicalHazard:
    'bergsturz,erdbeben,erdrutsch,eruption,lahar,lawine,mure,nachbeben,pyroklastischer strom,seebeben,tsunami,vorbeben,vulkanausbruch',
  acceleratorOrDetector:
    'betatron,blasenkammer,geigerzähler,linearbeschleuniger,nebelkammer,speicherring,synchrotron,teilchenbeschleuniger,zählrohr,zyklotron',
  labware:
    'becherglas,bunsenbrenner,bürette,erlenmeyerkolben,messkolben,messzylinder,petrischale,pipette,reagenzglas,scheidetrichter,tiegel,trichter',
  thermalQuantity:
    'aktivierungsenergie,bildungsenthalpie,enthalpie,entropie,freie enthalpie,gitterenergie,innere energie,latente wärme,schmelzwärme,spezifische wärmekapazität,temperatur,verdampfungswärme,wärmekapazität,wärmeleitfähigkeit,wärmemenge',
  mechanicalStress:
    'biegespannung,druckspannung,elastizitätsgrenze,elastizitätsmodul,kompressionsmodul,scherspannung,schubmodul,schubspannung,streckgrenze,zugfestigkeit,zugspannung',
  thermodynamicProcess:
    'adiabatische zustandsänderung,carnot-prozess,isobare zustandsänderung,isochore zustandsänderung,isotherme zustandsänderung,kreisprozess',
  solidType:
    'amorpher festkörper,atomgitter,ionengitter,ionenkristall,kristalliner festkörper,metallgitter,molekülgitter,molekülkristall',
  naturalCycle:
    'gesteinskreislauf,kohlenstoffkreislauf,phosphorkreislauf,sauerstoffkreislauf,schwefelkreislauf,stickstoffkreislauf,wasserkreislauf',
  mapProjection:
    'azimutalprojektion,kegelprojektion,mercator-projektion,zylinderprojektion',
  carbonAllotrope:
    'aktivkohle,amorpher kohlenstoff,diamant,fulleren,graphen,graphit,nanoröhre,ruß',
  plastic:
    'bakelit,nylon,polyamid,polycarbonat,polyester,polyethylen,polypropylen,polystyrol,polyurethan,polyvinylchlorid,silikon',
  functionalGroup:
    'aldehydgruppe,alkylgruppe,aminogruppe,carbonylgruppe,carboxygruppe,carboxylgruppe,estergruppe,hydroxygruppe,hydroxylgruppe,ketogruppe,methylgruppe,phosphatgruppe',
  cloudType:
    'altocumulus,altostratus,cirrostratus,cirrus,cumulonimbus,cumulus,kumulus,nimbostratus,stratocumulus,stratus,zirrus',
  windType:
    'bora,fallwind,föhn,jetstream,landwind,mistral,monsun,passat,passatwind,schirokko,seewind,westwind',
  airMassFeature:
    'antizyklone,hadley-zelle,hochdruckgebiet,innertropische konvergenzzone,kaltfront,luftmasse,okklusion,polarfront,polarwirbel,tiefdruckgebiet,warmfront,zyklone',
  coastalLandform:
    'archipel,atoll,bodden,bucht,delta,düne,flachküste,förde,haff,halbinsel,kap,kliff,lagune,landenge,nehrung,sandbank,schäre,steilküste,strand,wattenmeer',
  seafloorFeature:
    'inselbogen,kontinentalhang,kontinentalschelf,mittelozeanischer rücken,schelf,schwarzer raucher,tiefseeberg,tiefseeebene,tiefseegraben,tiefseerinne',
  riverFeature:
    'altarm,aue,einzugsgebiet,flussbett,gleithang,kerbtal,mäander,mittellauf,mündung,nebenfluss,oberlauf,prallhang,schwemmfächer,unterlauf,wasserfall,wasserscheide',
  soilType:
    'braunerde,gley,humus,laterit,löss,parabraunerde,permafrost,podsol,rendzina,schwarzerde',
  starType:
    'brauner zwerg,cepheide,doppelstern,hauptreihenstern,neutronenstern,protostern,pulsar,quasar,roter riese,roter zwerg,schwarzes loch,supernova,überriese,weißer zwerg',
  seismicWave:
    'longitudinalwelle,love-welle,oberflächenwelle,p-welle,primärwelle,raumwelle,rayleigh-welle,s-welle,sekundärwelle,transversalwelle',
};
