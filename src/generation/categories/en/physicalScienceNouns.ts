import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acid rain,acidification,air pollution,climate change,deforestation,desertification,eutrophication,global warming,greenhouse effect,habitat loss,overfishing,overgrazing,ozone depletion,pollution,salinization,smog',
  chemicalElement:
    'aluminium,aluminum,argon,arsenic,barium,beryllium,boron,bromine,cadmium,calcium,carbon,cesium,chlorine,chromium,cobalt,copper,fluorine,gold,helium,hydrogen,iodine,iron,krypton,lead,lithium,magnesium,manganese,mercury,neon,nickel,nitrogen,oxygen,phosphorus,platinum,plutonium,potassium,radium,radon,silicon,silver,sodium,sulfur,sulphur,tin,titanium,tungsten,uranium,xenon,zinc',
  compound:
    'acetic acid,acetone,ammonia,benzene,bicarbonate,butane,calcium carbonate,carbon dioxide,carbon monoxide,carbonate,carbonic acid,chloride,ethane,ethanol,ethylene,hydrochloric acid,hydrogen peroxide,hydrogen sulfide,methane,methanol,nitrate,nitric acid,nitrous oxide,oxygen,ozone,phosphate,propane,silica,sodium chloride,sodium hydroxide,sulfate,sulfur dioxide,sulfuric acid,urea,water,water vapor',
  compoundClass:
    'acid,alcohol,aldehyde,alkali,alkali metal,alkane,alkene,alkyne,amide,amine,base,carboxylic acid,ester,ether,halogen,hydrocarbon,hydroxide,ketone,metal,metalloid,monomer,noble gas,nonmetal,oxide,polymer,salt,transition metal',
  mixture:
    'aerosol,alloy,colloid,compound,emulsion,foam,gel,heterogeneous mixture,homogeneous mixture,pure substance,solution,suspension',
  chemicalAgent:
    'buffer,catalyst,coenzyme,cofactor,electrolyte,electrophile,fertilizer,herbicide,inhibitor,limiting reactant,nucleophile,oxidizing agent,pesticide,pigment,pollutant,precipitate,reactant,reagent,reducing agent,solute,solvent,substrate,toxin',
  stateOfMatter: 'crystal,fluid,gas,liquid,plasma,solid,vapor',
  material:
    'brass,brick,bronze,cement,ceramic,concrete,glass,ivory,leather,linen,nylon,paper,papyrus,parchment,plastic,porcelain,rubber,silk,steel,stone,wax,wood,wool',
  fuel: 'biofuel,biomass,charcoal,coal,crude oil,diesel,gasoline,kerosene,lignite,natural gas,oil,peat,petrol,petroleum',
  rock: 'andesite,basalt,chalk,gabbro,gneiss,granite,igneous rock,lava,limestone,magma,marble,metamorphic rock,obsidian,pumice,quartzite,rhyolite,sandstone,schist,sedimentary rock,shale,slate',
  mineral:
    'bauxite,calcite,diamond,feldspar,graphite,gypsum,halite,hematite,magnetite,mica,olivine,pyrite,quartz,talc',
  sediment:
    'ash,clay,dust,gravel,humus,loam,loess,mud,permafrost,sand,silt,soil,topsoil',
  subatomicParticle:
    'alpha particle,beta particle,boson,electron,fermion,gluon,hadron,lepton,muon,neutrino,neutron,nucleon,photon,positron,proton,quark,valence electron',
  chemicalSpecies:
    'allotrope,anion,atom,cation,dipole,free radical,ion,isomer,isotope,molecule,nuclide',
  reactionType:
    'catalysis,combustion,corrosion,decomposition,dehydration synthesis,denaturation,dissociation,electrolysis,esterification,hydrogenation,hydrolysis,ionization,neutralization,oxidation,phosphorylation,polymerization,reduction,substitution,synthesis',
  phaseChange:
    'boiling,condensation,crystallization,deposition,evaporation,freezing,infiltration,melting,precipitation,runoff,solidification,sublimation,transpiration,vaporization',
  physicalProcess:
    'absorption,collision,compression,conduction,convection,diffraction,dispersion,doppler effect,emission,fission,free fall,fusion,induction,interference,nuclear fission,nuclear fusion,oscillation,photoelectric effect,polarization,radiation,radioactive decay,radioactivity,reflection,refraction,resonance,rotation,scattering,thermal expansion,vibration',
  geologicalProcess:
    'abrasion,cementation,compaction,continental drift,deposition,erosion,faulting,folding,glaciation,leaching,metamorphism,orogeny,seafloor spreading,sedimentation,subduction,uplift,volcanism,weathering',
  labTechnique:
    'calorimetry,centrifugation,chromatography,cloning,decantation,dilution,distillation,electrophoresis,filtration,mass spectrometry,microscopy,polymerase chain reaction,radiocarbon dating,sequencing,spectroscopy,staining,titration',
  industrialProcess:
    'casting,composting,crop rotation,desalination,drilling,forging,irrigation,mass production,pasteurization,printing,recycling,refining,smelting,spinning,weaving,welding',
  force:
    'air resistance,buoyancy,centripetal force,drag,electromagnetism,electrostatic force,friction,gravitation,gravity,kinetic friction,magnetic force,magnetism,net force,normal force,static friction,strong force,tension,thrust,weak force',
  energyForm:
    'activation energy,chemical energy,electrical energy,electricity,free energy,geothermal energy,heat,hydropower,internal energy,kinetic energy,light,mechanical energy,nuclear energy,potential energy,solar energy,sound,sunlight,thermal energy,wind power',
  radiation:
    'cosmic ray,gamma ray,infrared,longitudinal wave,microwave,radio wave,seismic wave,sound wave,transverse wave,ultraviolet,visible light,x-ray',
  bond: 'covalent bond,dispersion force,double bond,glycosidic bond,hydrogen bond,ionic bond,metallic bond,peptide bond,single bond,triple bond,van der waals force',
  weatherPhenomenon:
    'anticyclone,cloud,cold front,dew,fog,frost,hail,jet stream,lightning,monsoon,rain,rainfall,sleet,snow,storm,thunderstorm,trade wind,warm front,wind',
  naturalHazard:
    'avalanche,blizzard,cyclone,drought,earthquake,epidemic,eruption,flood,heat wave,hurricane,landslide,pandemic,tornado,tsunami,typhoon,volcanic eruption,wildfire',
  climate:
    'arid climate,continental climate,mediterranean climate,oceanic climate,polar climate,temperate climate,tropical climate',
  physicalQuantity:
    'acceleration,altitude,amplitude,angular momentum,atomic mass,atomic number,blood pressure,capacitance,cardiac output,charge,concentration,current,density,displacement,distance,electric charge,electric current,electric field,energy,enthalpy,entropy,force,frequency,half-life,heart rate,heat capacity,humidity,impulse,inductance,inertia,intensity,luminosity,magnetic field,mass,mass number,molar mass,molarity,momentum,ph,power,pressure,resistance,salinity,specific heat,speed,stroke volume,temperature,torque,velocity,voltage,volume,wavelength,weight,work',
  materialProperty:
    'acidity,adhesion,boiling point,cohesion,conductivity,ductility,elasticity,electronegativity,freezing point,hardness,ionization energy,luster,malleability,melting point,permeability,polarity,porosity,reactivity,solubility,surface tension,toxicity,viscosity',
  unit: 'acre,ampere,bit,byte,calorie,centimeter,coulomb,decibel,gallon,gigabyte,gram,hectare,hertz,inch,joule,kelvin,kilobyte,kilogram,kilometer,kilowatt,light-year,liter,litre,megabyte,meter,metre,micrometer,mile,milligram,milliliter,millimeter,mole,nanometer,newton,ohm,ounce,pascal,ton,tonne,volt,watt',
  timeUnit:
    'century,day,decade,hour,millennium,millisecond,minute,month,second,week,year',
  instrument:
    'ammeter,astrolabe,barometer,beaker,burette,calorimeter,centrifuge,compass,electron microscope,flask,light microscope,microscope,oscilloscope,pipette,radar,seismograph,sextant,sonar,spectrometer,stethoscope,telescope,test tube,thermometer,voltmeter',
  machine:
    'cotton gin,engine,gear,generator,inclined plane,lever,loom,motor,piston,printing press,pulley,pump,reactor,refrigerator,robot,solar panel,spinning jenny,steam engine,telegraph,telephone,turbine,windmill',
  electricalComponent:
    'amplifier,anode,battery,capacitor,cathode,coil,conductor,diode,electrode,electromagnet,fuse,inductor,insulator,magnet,resistor,semiconductor,sensor,transformer,transistor,wire',
  opticalComponent:
    'concave lens,convex lens,eyepiece,laser,lens,mirror,optical fiber,prism',
  tool: 'axe,chisel,hammer,hoe,knife,needle,plough,plow,shovel,sickle,wrench',
  vehicle:
    'aircraft,airplane,automobile,bicycle,boat,bus,canoe,car,caravel,chariot,helicopter,locomotive,rocket,ship,spacecraft,steamboat,submarine,tank,train,truck,wagon',
  landform:
    'archipelago,basin,beach,caldera,canyon,cape,cave,cliff,coast,continental shelf,crater,delta,dune,fault,floodplain,glacier,gorge,hill,island,isthmus,meander,mid-ocean ridge,moraine,mountain,peninsula,plain,plateau,rift valley,trench,valley,volcano',
  bodyOfWater:
    'aquifer,bay,estuary,fjord,groundwater,gulf,lagoon,lake,ocean,pond,reservoir,river,sea,strait,stream,tributary,waterfall',
  biome:
    'boreal forest,chaparral,coral reef,deciduous forest,desert,forest,grassland,mangrove,marsh,prairie,rainforest,savanna,steppe,swamp,taiga,tropical rainforest,tundra,wetland',
  earthLayer:
    'asthenosphere,atmosphere,biosphere,continental crust,core,crust,cryosphere,hydrosphere,inner core,lithosphere,mantle,oceanic crust,outer core',
  atmosphereLayer:
    'exosphere,ionosphere,mesosphere,ozone layer,stratosphere,thermosphere,troposphere',
  geographicLine:
    'contour line,equator,hemisphere,latitude,longitude,meridian,pole,prime meridian,tropic',
  celestialBody:
    'asteroid,black hole,comet,constellation,dwarf planet,exoplanet,galaxy,meteor,meteorite,moon,nebula,neutron star,planet,pulsar,quasar,red giant,satellite,star,sun,supernova,white dwarf',
};
