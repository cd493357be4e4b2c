import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'abholzung,artensterben,desertifikation,entwaldung,erderwärmung,eutrophierung,globale erwärmung,klimawandel,luftverschmutzung,ozonloch,saurer regen,smog,treibhauseffekt,überdüngung,überfischung,überweidung,umweltverschmutzung,versalzung,versauerung,waldsterben',
  chemicalElement:
    'aluminium,antimon,argon,arsen,barium,beryllium,bismut,blei,bor,brom,cadmium,calcium,cäsium,chlor,chrom,eisen,fluor,gallium,germanium,gold,helium,iod,jod,kalium,kalzium,kobalt,kohlenstoff,krypton,kupfer,lithium,magnesium,mangan,molybdän,natrium,neon,nickel,palladium,phosphor,platin,plutonium,polonium,quecksilber,radium,radon,rubidium,sauerstoff,schwefel,selen,silber,silicium,silizium,stickstoff,strontium,thorium,titan,uran,vanadium,wasserstoff,wolfram,xenon,zink,zinn',
  compound:
    'aceton,ammoniak,benzol,butan,calciumcarbonat,carbonat,chlorid,essigsäure,ethan,ethanol,ethen,harnstoff,kochsalz,kohlendioxid,kohlenmonoxid,kohlensäure,kohlenstoffdioxid,lachgas,methan,methanol,natriumchlorid,natriumhydroxid,natronlauge,nitrat,ozon,phosphat,propan,salpetersäure,salzsäure,sauerstoff,schwefeldioxid,schwefelsäure,schwefelwasserstoff,stickoxid,sulfat,wasser,wasserdampf,wasserstoffperoxid',
  compoundClass:
    'actinoid,aldehyd,alkalimetall,alkan,alken,alkin,alkohol,amid,amin,ampholyt,aromat,base,carbonsäure,chalkogen,duroplast,edelgas,edelmetall,elastomer,erdalkalimetall,ester,ether,halbmetall,halogen,hydrat,hydrid,hydroxid,ionenverbindung,keton,kohlenwasserstoff,lanthanoid,lauge,metall,molekülverbindung,monomer,nichtmetall,nitril,oxid,oxosäure,phenol,polymer,salz,säure,silikat,tensid,thermoplast,übergangsmetall',
  mixture:
    'aerosol,emulsion,gel,gemenge,heterogenes gemisch,homogenes gemisch,kolloid,legierung,rauch,reinstoff,schaum,suspension',
  chemicalAgent:
    'coenzym,cofaktor,dünger,edukt,elektrolyt,farbstoff,gift,hemmstoff,herbizid,indikator,inhibitor,katalysator,lösungsmittel,oxidationsmittel,pestizid,pigment,puffer,reagenz,reduktionsmittel,schadstoff,substrat,toxin',
  stateOfMatter: 'dampf,festkörper,feststoff,flüssigkeit,gas,kristall,plasma',
  material:
    'beton,bronze,elfenbein,glas,gummi,holz,kautschuk,keramik,kunststoff,leder,leinen,messing,nylon,papier,papyrus,pergament,plastik,porzellan,seide,stahl,stein,wachs,wolle,zement,ziegel',
  fuel: 'benzin,biogas,biomasse,braunkohle,diesel,erdgas,erdöl,heizöl,holzkohle,kerosin,kohle,koks,öl,steinkohle,torf',
  rock: 'andesit,basalt,bimsstein,dolomit,feuerstein,gabbro,gneis,granit,kalkstein,lava,magma,magmatit,marmor,metamorphit,obsidian,quarzit,rhyolith,sandstein,schiefer,sedimentgestein,tuff',
  mineral:
    'amphibol,apatit,bauxit,calcit,diamant,feldspat,fluorit,fulleren,gips,glimmer,granat,graphen,graphit,hämatit,korund,magnetit,olivin,pyrit,pyroxen,quarz,steinsalz,talk,zirkon',
  sediment:
    'asche,boden,geröll,humus,kies,lehm,löss,permafrost,sand,schlamm,schluff,schotter,staub,ton',
  subatomicParticle:
    'alphateilchen,außenelektron,boson,elektron,fermion,gluon,hadron,lepton,myon,neutrino,neutron,nukleon,photon,positron,proton,quark,valenzelektron',
  chemicalSpecies:
    'allotrop,anion,atom,atomkern,carbokation,diastereomer,dipol,elektrophil,enantiomer,ion,isomer,isotop,kation,ligand,molekül,nukleophil,nuklid,racemat,radikal,radionuklid,zwitterion',
  reactionType:
    'denaturierung,dissoziation,elektrolyse,eliminierung,hydrierung,hydrolyse,ionisation,katalyse,korrosion,neutralisation,oxidation,phosphorylierung,polykondensation,polymerisation,protolyse,redoxreaktion,reduktion,substitution,synthese,verbrennung,veresterung,verseifung,zersetzung',
  phaseChange:
    'abfluss,erstarren,gefrieren,kondensation,kristallisation,niederschlag,resublimation,schmelzen,sieden,sublimation,verdampfung,verdunstung,verflüssigung,versickerung',
  physicalProcess:
    'absorption,adsorption,advektion,alphazerfall,annihilation,anregung,betazerfall,beugung,brechung,dämpfung,dispersion,dopplereffekt,dotierung,elektroneneinfang,emission,fluoreszenz,freier fall,induktion,influenz,interferenz,kernfusion,kernspaltung,kettenreaktion,kompression,konvektion,magnetisierung,phosphoreszenz,photoeffekt,polarisation,radioaktivität,reflexion,relaxation,resonanz,rotation,schwingung,streuung,totalreflexion,transmutation,turbulenz,überlagerung,wärmeausdehnung,wärmeleitung,wärmestrahlung,zerfall',
  geologicalProcess:
    'ablagerung,abrasion,absenkung,abtragung,auswaschung,denudation,diagenese,erosion,faltung,fossilisation,gebirgsbildung,hebung,intrusion,isostasie,kompaktion,kontinentaldrift,metamorphose,orogenese,ozeanbodenspreizung,sedimentation,subduktion,transgression,vergletscherung,verkarstung,verwitterung,vulkanismus,zementation',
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
    'aktionspotenzial,albedo,amplitude,arbeit,atemzugvolumen,atommasse,atomradius,beschleunigung,bindungsenergie,blutdruck,brechungsindex,brennweite,dampfdruck,dichte,dipolmoment,drehimpuls,drehmoment,druck,durchfluss,elektrisches feld,energie,entfernung,enthalpie,entropie,feldstärke,frequenz,geschwindigkeit,gewicht,gleichgewichtskonstante,halbwertszeit,hämatokrit,helligkeit,herzfrequenz,herzzeitvolumen,impedanz,impuls,induktivität,intensität,kapazität,kernladungszahl,konzentration,kraft,ladung,latente wärme,leistung,leuchtkraft,lichtgeschwindigkeit,löslichkeitsprodukt,luftdruck,luftfeuchtigkeit,magnetfeld,magnetischer fluss,magnitude,masse,massenzahl,molalität,molare masse,molarität,ordnungszahl,osmolarität,osmotischer druck,oxidationszahl,partialdruck,periodendauer,ph-wert,puls,quantenzahl,reaktionsgeschwindigkeit,ruhepotenzial,salzgehalt,schlagvolumen,spannung,spezifische wärmekapazität,spezifischer widerstand,spin,stoffmenge,strom,stromstärke,temperatur,tonizität,trägheit,vitalkapazität,volumen,wärmekapazität,wellenlänge,widerstand,winkelgeschwindigkeit,wirkungsgrad',
  materialProperty:
    'acidität,adhäsion,allotropie,anisotropie,basizität,brennbarkeit,chiralität,diamagnetismus,duktilität,durchlässigkeit,elastizität,elektronegativität,elektronenaffinität,ferromagnetismus,festigkeit,flüchtigkeit,giftigkeit,glanz,härte,ionisierungsenergie,isomerie,kapillarität,kohäsion,kompressibilität,leitfähigkeit,löslichkeit,oberflächenspannung,paramagnetismus,permeabilität,polarisierbarkeit,polarität,porosität,reaktivität,schmelzpunkt,schmelztemperatur,siedepunkt,siedetemperatur,sprödigkeit,supraleitung,verformbarkeit,viskosität,wärmeleitfähigkeit',
  unit: 'ampere,becquerel,bit,byte,coulomb,dezibel,gigabyte,gramm,hektar,hertz,joule,kalorie,kelvin,kilogramm,kilometer,kilowatt,kilowattstunde,kubikmeter,lichtjahr,liter,megabyte,meile,meter,mikrometer,milligramm,milliliter,millimeter,mol,nanometer,newton,ohm,pascal,quadratkilometer,quadratmeter,tonne,volt,watt,zentimeter',
  timeUnit:
    'jahr,jahrhundert,jahrtausend,jahrzehnt,minute,monat,quartal,sekunde,stunde,tag,woche',
  instrument:
    'amperemeter,anemometer,astrolabium,barometer,becherglas,bunsenbrenner,bürette,elektronenmikroskop,erlenmeyerkolben,fernrohr,geigerzähler,hygrometer,interferometer,kalorimeter,kompass,kraftmesser,lichtmikroskop,manometer,mikroskop,oszilloskop,pipette,radar,raumsonde,reagenzglas,seismograph,sextant,sonar,spektrometer,stethoskop,teilchenbeschleuniger,teleskop,theodolit,thermometer,voltmeter,waage,zentrifuge,zyklotron',
  machine:
    'buchdruck,dampfmaschine,druckerpresse,elektromotor,flaschenzug,generator,getriebe,hebel,kolben,kühlschrank,motor,mühle,pumpe,reaktor,roboter,schiefe ebene,solarzelle,spinnmaschine,telefon,telegraf,turbine,verbrennungsmotor,wärmepumpe,webstuhl,windrad,zahnrad',
  electricalComponent:
    'akku,anode,batterie,brennstoffzelle,diode,draht,elektrode,elektromagnet,fotozelle,glühlampe,halbleiter,isolator,kabel,kathode,kondensator,leiter,magnet,relais,schalter,sensor,spule,transformator,transistor,verstärker',
  opticalComponent:
    'beugungsgitter,blende,glasfaser,laser,linse,lupe,objektiv,okular,polarisator,prisma,reflektor,sammellinse,spiegel,zerstreuungslinse',
  tool: 'axt,faustkeil,hacke,hammer,meißel,messer,nadel,pflug,säge,schaufel,sense,sichel',
  vehicle:
    'auto,automobil,boot,bus,dampfschiff,fahrrad,flugzeug,hubschrauber,karavelle,kogge,kutsche,lastwagen,lokomotive,panzer,rakete,raumschiff,schiff,straßenbahn,u-boot,zeppelin',
  landform:
    'archipel,atoll,becken,berg,caldera,delta,doline,drumlin,düne,flussaue,fumarole,gebirge,geysir,gletscher,grabenbruch,halbinsel,hochebene,hochgebirge,höhle,hügel,insel,kap,klippe,krater,küste,landenge,mäander,massiv,mittelgebirge,moräne,oase,sander,schelf,schichtstufe,schlucht,schwemmfächer,stalagmit,stalaktit,strand,tal,tiefebene,tiefland,tiefseeberg,tiefseeebene,tiefseegraben,urstromtal,verwerfung,vulkan,wasserscheide',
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
    'asteroid,exoplanet,galaxie,komet,meteorit,mond,neutronenstern,planet,pulsar,quasar,roter riese,satellit,schwarzes loch,sonne,stern,sternbild,supernova,weißer zwerg,zwergplanet',
  geologicalPeriod:
    'archaikum,devon,eozän,holozän,jura,kambrium,känozoikum,karbon,kreide,mesozoikum,miozän,ordovizium,paläozoikum,perm,pleistozän,präkambrium,proterozoikum,quartär,silur,tertiär,trias',
  atomicStructure:
    'angeregter zustand,atomhülle,bandlücke,elektronenkonfiguration,elektronenschale,elementarzelle,energieniveau,freies elektronenpaar,grundzustand,kristallgitter,leitungsband,orbital,unterschale,valenzband,valenzschale',
  chemicalNotation:
    'elementsymbol,lewis-formel,periodensystem,reaktionsgleichung,strukturformel,summenformel,verhältnisformel',
  faultFeature:
    'abschiebung,antiklinale,epizentrum,erdbebenherd,horst,hotspot,hypozentrum,kontinentalplatte,kraton,magmakammer,mittelozeanischer rücken,plattengrenze,pluton,riftzone,subduktionszone,synklinale,transformstörung,überschiebung',
  astronomicalEvent:
    'akkretion,aphel,gezeiten,mondfinsternis,parallaxe,perihel,polarlicht,präzession,rotverschiebung,sonnenfinsternis,sonnenfleck,sonnenwind,tagundnachtgleiche',
  spectrum:
    'absorptionsspektrum,elektromagnetisches spektrum,emissionsspektrum,kontinuierliches spektrum,linienspektrum,spektrallinie',
  thresholdPoint:
    'absoluter nullpunkt,äquivalenzpunkt,gefrierpunkt,isoelektrischer punkt,kritischer punkt,schmelzpunkt,siedepunkt,taupunkt,tripelpunkt',
  mapProperty:
    'azimut,deklination,geografische breite,geografische länge,meereshöhe',
};
