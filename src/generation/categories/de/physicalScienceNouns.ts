import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'abholzung,artensterben,desertifikation,entwaldung,erderwärmung,eutrophierung,globale erwärmung,klimawandel,luftverschmutzung,ozonloch,saurer regen,smog,treibhauseffekt,überdüngung,überfischung,überweidung,umweltverschmutzung,versalzung,versauerung,waldsterben',
  chemicalElement:
    'aluminium,antimon,argon,arsen,barium,beryllium,bismut,blei,bor,brom,cadmium,calcium,cäsium,chlor,chrom,eisen,fluor,gallium,germanium,gold,helium,iod,jod,kalium,kalzium,kobalt,kohlenstoff,krypton,kupfer,lithium,magnesium,mangan,molybdän,natrium,neon,nickel,palladium,phosphor,platin,plutonium,polonium,quecksilber,radium,radon,rubidium,sauerstoff,schwefel,selen,silber,silicium,silizium,stickstoff,strontium,thorium,titan,uran,vanadium,wasserstoff,wolfram,xenon,zink,zinn',
  compound:
    'aceton,ammoniak,benzol,butan,calciumcarbonat,carbonat,chlorid,essigsäure,ethan,ethanol,ethen,harnstoff,kochsalz,kohlendioxid,kohlenmonoxid,kohlensäure,kohlenstoffdioxid,lachgas,methan,methanol,natriumchlorid,natriumhydroxid,natronlauge,nitrat,ozon,phosphat,propan,salpetersäure,salzsäure,sauerstoff,schwefeldioxid,schwefelsäure,schwefelwasserstoff,stickoxid,sulfat,wasser,wasserdampf,wasserstoffperoxid',
  compoundClass:
    'aldehyd,alkalimetall,alkan,alken,alkin,alkohol,amid,amin,aromat,base,carbonsäure,edelgas,edelmetall,erdalkalimetall,ester,ether,halbmetall,halogen,hydroxid,keton,kohlenwasserstoff,lauge,metall,monomer,nichtmetall,oxid,polymer,salz,säure,übergangsmetall',
  mixture:
    'aerosol,emulsion,gel,gemenge,kolloid,legierung,rauch,reinstoff,schaum,suspension',
  chemicalAgent:
    'coenzym,cofaktor,dünger,edukt,elektrolyt,farbstoff,gift,hemmstoff,herbizid,indikator,inhibitor,katalysator,lösungsmittel,oxidationsmittel,pestizid,pigment,puffer,reagenz,reduktionsmittel,schadstoff,substrat,toxin',
  stateOfMatter: 'dampf,festkörper,feststoff,flüssigkeit,gas,kristall,plasma',
  material:
    'beton,bronze,elfenbein,glas,gummi,holz,kautschuk,keramik,kunststoff,leder,leinen,messing,nylon,papier,papyrus,pergament,plastik,porzellan,seide,stahl,stein,wachs,wolle,zement,ziegel',
  fuel: 'benzin,biogas,biomasse,braunkohle,diesel,erdgas,erdöl,heizöl,holzkohle,kerosin,kohle,koks,öl,steinkohle,torf',
  rock: 'andesit,basalt,bimsstein,dolomit,feuerstein,gabbro,gneis,granit,kalkstein,lava,magma,magmatit,marmor,metamorphit,obsidian,quarzit,rhyolith,sandstein,schiefer,sedimentgestein,tuff',
  mineral:
    'bauxit,calcit,diamant,feldspat,gips,glimmer,graphit,hämatit,magnetit,olivin,pyrit,quarz,steinsalz,talk',
  sediment:
    'asche,boden,geröll,humus,kies,lehm,löss,permafrost,sand,schlamm,schluff,schotter,staub,ton',
  subatomicParticle:
    'alphateilchen,außenelektron,boson,elektron,fermion,gluon,hadron,lepton,myon,neutrino,neutron,nukleon,photon,positron,proton,quark,valenzelektron',
  chemicalSpecies:
    'anion,atom,atomkern,dipol,ion,isomer,isotop,kation,molekül,nuklid,radikal',
  reactionType:
    'denaturierung,dissoziation,elektrolyse,eliminierung,hydrierung,hydrolyse,ionisation,katalyse,korrosion,neutralisation,oxidation,phosphorylierung,polykondensation,polymerisation,protolyse,redoxreaktion,reduktion,substitution,synthese,verbrennung,veresterung,verseifung,zersetzung',
  phaseChange:
    'abfluss,erstarren,gefrieren,kondensation,kristallisation,niederschlag,resublimation,schmelzen,sieden,sublimation,verdampfung,verdunstung,versickerung',
  physicalProcess:
    'absorption,beugung,brechung,dispersion,dopplereffekt,emission,freier fall,induktion,influenz,interferenz,kernfusion,kernspaltung,kettenreaktion,kompression,konvektion,photoeffekt,polarisation,radioaktivität,reflexion,resonanz,rotation,schwingung,streuung,totalreflexion,wärmeleitung,wärmestrahlung,zerfall',
  geologicalProcess:
    'ablagerung,abtragung,diagenese,erosion,faltung,gebirgsbildung,hebung,kontinentaldrift,metamorphose,sedimentation,subduktion,vergletscherung,verkarstung,verwitterung,vulkanismus',
  labTechnique:
    'chromatografie,chromatographie,dekantieren,destillation,elektrophorese,extraktion,färbung,filtration,kalorimetrie,klonierung,massenspektrometrie,mikroskopie,polymerase-kettenreaktion,radiokarbonmethode,sequenzierung,spektroskopie,titration,verdünnung,zentrifugation',
  industrialProcess:
    'bewässerung,dreifelderwirtschaft,düngung,entsalzung,fließbandarbeit,fruchtfolge,gießen,kompostierung,massenproduktion,pasteurisierung,raffination,recycling,rodung,schmieden,schweißen,verhüttung',
  force:
    'anziehungskraft,auftrieb,corioliskraft,elektromagnetismus,federkraft,fliehkraft,gewichtskraft,gleitreibung,gravitation,haftreibung,kernkraft,lorentzkraft,luftwiderstand,magnetismus,normalkraft,reibung,reibungskraft,schwerkraft,zentrifugalkraft,zentripetalkraft',
  energyForm:
    'aktivierungsenergie,bewegungsenergie,chemische energie,elektrische energie,elektrizität,geothermie,innere energie,kernenergie,kinetische energie,lageenergie,licht,lichtenergie,mechanische energie,potenzielle energie,schall,solarenergie,sonnenenergie,sonnenlicht,thermische energie,wärme,wärmeenergie,wasserkraft,windenergie,windkraft',
  radiation:
    'alphastrahlung,betastrahlung,gammastrahlung,infrarotstrahlung,longitudinalwelle,mikrowelle,radiowelle,röntgenstrahlung,schallwelle,sichtbares licht,transversalwelle,ultraschall,uv-strahlung',
  bond: 'atombindung,disulfidbrücke,doppelbindung,dreifachbindung,einfachbindung,elektronenpaarbindung,ionenbindung,kovalente bindung,metallbindung,peptidbindung,van-der-waals-kraft,wasserstoffbrücke,wasserstoffbrückenbindung',
  weatherPhenomenon:
    'blitz,föhn,frost,gewitter,hagel,hochdruckgebiet,jetstream,kaltfront,monsun,nebel,passat,regen,schnee,sturm,tau,tiefdruckgebiet,warmfront,wind,wolke',
  naturalHazard:
    'dürre,epidemie,erdbeben,erdrutsch,hitzewelle,hochwasser,hurrikan,lawine,orkan,pandemie,seuche,sturmflut,taifun,tornado,tsunami,überschwemmung,vulkanausbruch,waldbrand,wirbelsturm',
  climate:
    'gemäßigte zone,kontinentalklima,mittelmeerklima,polarzone,seeklima,subtropen,tropen,wüstenklima',
  physicalQuantity:
    'aktionspotenzial,albedo,amplitude,arbeit,atommasse,atomradius,beschleunigung,blutdruck,brechungsindex,brennweite,dichte,drehimpuls,drehmoment,druck,elektrisches feld,energie,entfernung,enthalpie,entropie,feldstärke,frequenz,geschwindigkeit,gewicht,halbwertszeit,helligkeit,herzfrequenz,impuls,induktivität,intensität,kapazität,konzentration,kraft,ladung,leistung,lichtgeschwindigkeit,luftdruck,luftfeuchtigkeit,magnetfeld,masse,massenzahl,molare masse,ordnungszahl,oxidationszahl,periodendauer,ph-wert,puls,reaktionsgeschwindigkeit,ruhepotenzial,salzgehalt,spannung,stoffmenge,strom,stromstärke,temperatur,trägheit,volumen,wärmekapazität,wellenlänge,widerstand,winkelgeschwindigkeit,wirkungsgrad',
  materialProperty:
    'adhäsion,brennbarkeit,durchlässigkeit,elastizität,elektronegativität,festigkeit,giftigkeit,glanz,härte,ionisierungsenergie,kohäsion,leitfähigkeit,löslichkeit,oberflächenspannung,permeabilität,polarität,porosität,reaktivität,schmelzpunkt,schmelztemperatur,siedepunkt,siedetemperatur,verformbarkeit,viskosität,wärmeleitfähigkeit',
  unit: 'ampere,becquerel,bit,byte,coulomb,dezibel,gigabyte,gramm,hektar,hertz,joule,kalorie,kelvin,kilogramm,kilometer,kilowatt,kilowattstunde,kubikmeter,lichtjahr,liter,megabyte,meile,meter,mikrometer,milligramm,milliliter,millimeter,mol,nanometer,newton,ohm,pascal,quadratkilometer,quadratmeter,tonne,volt,watt,zentimeter',
  timeUnit:
    'jahr,jahrhundert,jahrtausend,jahrzehnt,minute,monat,quartal,sekunde,stunde,tag,woche',
  instrument:
    'amperemeter,barometer,becherglas,bunsenbrenner,bürette,elektronenmikroskop,erlenmeyerkolben,fernrohr,geigerzähler,kalorimeter,kompass,kraftmesser,lichtmikroskop,mikroskop,oszilloskop,pipette,radar,reagenzglas,seismograph,sextant,stethoskop,teleskop,thermometer,voltmeter,waage,zentrifuge',
  machine:
    'buchdruck,dampfmaschine,druckerpresse,elektromotor,flaschenzug,generator,getriebe,hebel,kolben,kühlschrank,motor,mühle,pumpe,reaktor,roboter,schiefe ebene,solarzelle,spinnmaschine,telefon,telegraf,turbine,verbrennungsmotor,wärmepumpe,webstuhl,windrad,zahnrad',
  electricalComponent:
    'akku,anode,batterie,brennstoffzelle,diode,draht,elektrode,elektromagnet,fotozelle,glühlampe,halbleiter,isolator,kabel,kathode,kondensator,leiter,magnet,relais,schalter,sensor,spule,transformator,transistor,verstärker',
  opticalComponent:
    'blende,glasfaser,laser,linse,lupe,objektiv,okular,prisma,sammellinse,spiegel,zerstreuungslinse',
  tool: 'axt,faustkeil,hacke,hammer,meißel,messer,nadel,pflug,säge,schaufel,sense,sichel',
  vehicle:
    'auto,automobil,boot,bus,dampfschiff,fahrrad,flugzeug,hubschrauber,karavelle,kogge,kutsche,lastwagen,lokomotive,panzer,rakete,raumschiff,schiff,straßenbahn,u-boot,zeppelin',
  landform:
    'archipel,becken,berg,caldera,delta,doline,düne,gebirge,gletscher,grabenbruch,halbinsel,hochebene,hochgebirge,höhle,hügel,insel,kap,klippe,krater,küste,landenge,mäander,mittelgebirge,moräne,sander,schelf,schlucht,strand,tal,tiefebene,tiefland,tiefseegraben,urstromtal,verwerfung,vulkan',
  bodyOfWater:
    'ästuar,bach,bucht,fjord,fluss,golf,grundwasser,lagune,meer,meerenge,nebenfluss,ozean,see,stausee,teich,wasserfall',
  biome:
    'aue,feuchtgebiet,halbwüste,heide,korallenriff,laubwald,mangrove,mischwald,moor,nadelwald,prärie,regenwald,savanne,steppe,sumpf,taiga,tropischer regenwald,tundra,wald,wattenmeer,wiese,wüste',
  earthLayer:
    'asthenosphäre,atmosphäre,äußerer kern,biosphäre,erdkern,erdkruste,erdmantel,hydrosphäre,innerer kern,kontinentale kruste,kruste,kryosphäre,lithosphäre,mantel,ozeanische kruste,pedosphäre',
  atmosphereLayer:
    'exosphäre,ionosphäre,mesosphäre,ozonschicht,stratosphäre,thermosphäre,troposphäre',
  geographicLine:
    'äquator,breitengrad,höhenlinie,längengrad,meridian,nordhalbkugel,nordpol,nullmeridian,polarkreis,südhalbkugel,südpol,wendekreis,zeitzone',
  celestialBody:
    'asteroid,exoplanet,galaxie,komet,meteorit,mond,neutronenstern,planet,pulsar,quasar,roter riese,satellit,schwarzes loch,sonne,stern,sternbild,supernova,weißer zwerg,zwergplanet',
  geologicalPeriod:
    'archaikum,devon,eozän,holozän,jura,kambrium,känozoikum,karbon,kreide,mesozoikum,miozän,ordovizium,paläozoikum,perm,pleistozän,präkambrium,proterozoikum,quartär,silur,tertiär,trias',
};
