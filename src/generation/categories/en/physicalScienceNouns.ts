import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acid rain,acidification,air pollution,climate change,deforestation,desertification,eutrophication,global warming,greenhouse effect,habitat loss,overfishing,overgrazing,ozone depletion,pollution,salinization,smog',
  chemicalElement:
    'aluminium,aluminum,antimony,argon,arsenic,barium,beryllium,bismuth,boron,bromine,cadmium,caesium,calcium,carbon,cesium,chlorine,chromium,cobalt,copper,fluorine,gallium,germanium,gold,helium,hydrogen,iodine,iron,krypton,lead,lithium,magnesium,manganese,mercury,molybdenum,neon,nickel,nitrogen,oxygen,palladium,phosphorus,platinum,plutonium,polonium,potassium,radium,radon,rubidium,selenium,silicon,silver,sodium,strontium,sulfur,sulphur,thorium,tin,titanium,tungsten,uranium,vanadium,xenon,zinc',
  compound:
    'acetic acid,acetone,acetylene,ammonia,ammonium,benzene,bicarbonate,butane,calcium carbonate,calcium oxide,carbon dioxide,carbon monoxide,carbonate,carbonic acid,chloride,citric acid,ethane,ethanol,ethene,ethylene,formaldehyde,hydrochloric acid,hydrogen chloride,hydrogen peroxide,hydrogen sulfide,iron oxide,methane,methanol,nitrate,nitric acid,nitric oxide,nitrogen dioxide,nitrous oxide,oxygen,ozone,phenol,phosphate,phosphoric acid,potassium chloride,propane,silica,sodium chloride,sodium hydroxide,sulfate,sulfur dioxide,sulfuric acid,sulphate,sulphur dioxide,sulphuric acid,toluene,urea,water,water vapor,water vapour',
  compoundClass:
    'acid,actinide,alcohol,aldehyde,alkali,alkali metal,alkaline earth metal,alkane,alkene,alkyne,amide,amine,ampholyte,base,carboxylic acid,chalcogen,covalent compound,elastomer,ester,ether,halide,halogen,hydrate,hydride,hydrocarbon,hydroxide,inorganic compound,ionic compound,ketone,lanthanide,metal,metalloid,monomer,nitrile,noble gas,nonmetal,organic compound,oxide,oxyacid,phenol,polymer,salt,silicate,strong acid,strong base,surfactant,thermoplastic,thermoset,transition metal,weak acid,weak base',
  mixture:
    'aerosol,alloy,colloid,compound,emulsion,foam,gel,heterogeneous mixture,homogeneous mixture,precipitate,pure substance,solute,solution,suspension',
  chemicalAgent:
    'buffer,catalyst,coenzyme,cofactor,electrolyte,electrophile,fertilizer,herbicide,inhibitor,limiting reactant,nucleophile,oxidizing agent,pesticide,pigment,pollutant,precipitate,reactant,reagent,reducing agent,solute,solvent,substrate,toxin',
  stateOfMatter: 'crystal,fluid,gas,liquid,plasma,solid,vapor',
  material:
    'brass,brick,bronze,cement,ceramic,concrete,glass,ivory,leather,linen,nylon,paper,papyrus,parchment,plastic,porcelain,rubber,silk,steel,stone,wax,wood,wool',
  fuel: 'biofuel,biomass,charcoal,coal,crude oil,diesel,gasoline,kerosene,lignite,natural gas,oil,peat,petrol,petroleum',
  rock: 'andesite,basalt,chalk,gabbro,gneiss,granite,igneous rock,lava,limestone,magma,marble,metamorphic rock,obsidian,pumice,quartzite,rhyolite,sandstone,schist,sedimentary rock,shale,slate',
  mineral:
    'amphibole,apatite,bauxite,calcite,corundum,diamond,feldspar,fluorite,fullerene,garnet,graphene,graphite,gypsum,halite,hematite,magnetite,mica,olivine,pyrite,pyroxene,quartz,talc,zircon',
  sediment:
    'ash,clay,dust,gravel,humus,loam,loess,mud,permafrost,sand,silt,soil,topsoil',
  subatomicParticle:
    'alpha particle,beta particle,boson,electron,fermion,gluon,hadron,lepton,muon,neutrino,neutron,nucleon,photon,positron,proton,quark,valence electron',
  chemicalSpecies:
    'allotrope,anion,atom,carbocation,cation,diastereomer,dipole,electrophile,enantiomer,free radical,ion,isomer,isotope,ligand,molecule,nucleophile,nuclide,racemate,radioisotope,zwitterion',
  reactionType:
    'catalysis,combustion,corrosion,decomposition,dehydration synthesis,denaturation,denitrification,dissociation,dissolution,electrolysis,endothermic reaction,esterification,exothermic reaction,hydrogenation,hydrolysis,ionization,methylation,neutralisation,neutralization,nitrification,oxidation,phosphorylation,polymerization,redox reaction,reduction,saponification,substitution,synthesis',
  phaseChange:
    'boiling,condensation,crystallization,deposition,evaporation,freezing,infiltration,liquefaction,melting,precipitation,runoff,solidification,sublimation,transpiration,vaporization',
  physicalProcess:
    'absorption,adsorption,advection,alpha decay,annihilation,attenuation,beta decay,collision,compression,conduction,convection,diffraction,dispersion,doping,doppler effect,electron capture,emission,excitation,fission,fluorescence,free fall,fusion,induction,interference,magnetization,nuclear fission,nuclear fusion,oscillation,phosphorescence,photoelectric effect,polarization,radiation,radioactive decay,radioactivity,reflection,refraction,relaxation,resonance,rotation,scattering,superposition,thermal expansion,transmutation,turbulence,vibration',
  geologicalProcess:
    'abrasion,cementation,compaction,continental drift,denudation,deposition,erosion,faulting,folding,fossilization,glaciation,intrusion,isostasy,leaching,metamorphism,orogeny,seafloor spreading,sedimentation,subduction,subsidence,transgression,uplift,volcanism,weathering',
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
    'air mass,anticyclone,breeze,cirrus,cloud,cold front,cumulonimbus,cumulus,dew,drizzle,fog,frost,hail,jet stream,lightning,mist,monsoon,occluded front,rain,rainfall,sleet,snow,storm,stratus,thunderstorm,trade wind,warm front,wind',
  naturalHazard:
    'avalanche,blizzard,cyclone,drought,earthquake,epidemic,eruption,flood,heat wave,hurricane,landslide,pandemic,tornado,tsunami,typhoon,volcanic eruption,wildfire',
  climate:
    'arid climate,continental climate,mediterranean climate,oceanic climate,polar climate,temperate climate,tropical climate',
  physicalQuantity:
    'acceleration,action potential,albedo,altitude,amplitude,angular momentum,angular velocity,atmospheric pressure,atomic mass,atomic number,atomic radius,binding energy,blood pressure,capacitance,cardiac output,charge,concentration,current,density,dipole moment,displacement,distance,efficiency,electric charge,electric current,electric field,electric potential,energy,enthalpy,entropy,equilibrium constant,flow rate,focal length,force,frequency,half-life,heart rate,heat capacity,hematocrit,humidity,impedance,impulse,inductance,inertia,intensity,latent heat,luminosity,magnetic field,magnetic flux,magnitude,mass,mass number,molality,molar mass,molarity,momentum,osmolarity,osmotic pressure,oxidation state,partial pressure,ph,potential difference,power,pressure,quantum number,reaction rate,refractive index,resistance,resistivity,resting potential,salinity,solubility product,specific heat,speed,spin,stroke volume,temperature,tidal volume,tonicity,torque,vapor pressure,velocity,vital capacity,voltage,volume,wave speed,wavelength,weight,work',
  materialProperty:
    'acidity,adhesion,allotropy,anisotropy,basicity,boiling point,brittleness,capillarity,capillary action,chirality,cohesion,compressibility,conductivity,diamagnetism,ductility,elasticity,electron affinity,electronegativity,ferromagnetism,freezing point,hardness,ionization energy,isomerism,luster,malleability,melting point,paramagnetism,permeability,polarity,polarizability,porosity,reactivity,solubility,superconductivity,surface tension,toxicity,transparency,viscosity,volatility',
  unit: 'acre,ampere,becquerel,bit,byte,calorie,centimeter,centimetre,coulomb,decibel,electronvolt,farad,gallon,gigabyte,gram,hectare,hertz,inch,joule,kelvin,kilobyte,kilogram,kilojoule,kilometer,kilometre,kilowatt,light-year,liter,litre,megabyte,meter,metre,micrometer,micrometre,mile,milligram,milliliter,millimeter,millimetre,mole,nanometer,nanometre,newton,ohm,ounce,parsec,pascal,ton,tonne,volt,watt',
  timeUnit:
    'century,day,decade,hour,millennium,millisecond,minute,month,second,week,year',
  instrument:
    'ammeter,anemometer,astrolabe,barometer,beaker,burette,calorimeter,centrifuge,compass,cyclotron,electron microscope,flask,hygrometer,interferometer,light microscope,manometer,microscope,oscilloscope,particle accelerator,pipette,radar,seismograph,sextant,sonar,space probe,spectrometer,stethoscope,telescope,test tube,theodolite,thermometer,voltmeter',
  machine:
    'boiler,compressor,cotton gin,cotton mill,dynamo,electric motor,engine,furnace,gear,generator,heat pump,inclined plane,internal combustion engine,lever,loom,motor,piston,printing press,pulley,pump,reactor,refrigerator,robot,solar panel,spinning jenny,steam engine,telegraph,telephone,turbine,waterwheel,windmill',
  electricalComponent:
    'amplifier,anode,battery,capacitor,cathode,coil,conductor,diode,electrode,electromagnet,fuse,inductor,insulator,magnet,resistor,semiconductor,sensor,transformer,transistor,wire',
  opticalComponent:
    'concave lens,convex lens,diffraction grating,eyepiece,laser,lens,mirror,optical fiber,polarizer,prism,reflector',
  tool: 'axe,chisel,hammer,hoe,knife,needle,plough,plow,shovel,sickle,wrench',
  vehicle:
    'aircraft,airplane,automobile,bicycle,boat,bus,canoe,car,caravel,chariot,helicopter,locomotive,rocket,ship,spacecraft,steamboat,submarine,tank,train,truck,wagon',
  landform:
    'abyssal plain,alluvial fan,anticline,archipelago,atoll,basin,beach,butte,caldera,canyon,cape,cave,cirque,cliff,coast,continental shelf,crater,delta,drumlin,dune,escarpment,esker,fault,floodplain,foothill,fumarole,geyser,glacier,gorge,highland,hill,island,isthmus,lowland,massif,meander,mesa,mid-ocean ridge,moraine,mountain,mountain range,oasis,peninsula,plain,plateau,ridge,rift valley,seamount,shield volcano,sinkhole,spit,stalactite,stalagmite,stratovolcano,syncline,trench,valley,volcano,watershed',
  bodyOfWater:
    'aquifer,bay,estuary,fjord,groundwater,gulf,hot spring,lagoon,lake,ocean,ocean current,pond,reservoir,river,sea,strait,stream,tributary,waterfall',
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
  atomicStructure:
    'band gap,conduction band,crystal lattice,electron cloud,electron configuration,electron shell,energy level,excited state,ground state,lone pair,orbital,subshell,unit cell,valence band,valence shell',
  chemicalNotation:
    'chemical equation,chemical symbol,empirical formula,lewis structure,molecular formula,periodic table,structural formula',
  faultFeature:
    'anticline,batholith,craton,epicenter,epicentre,horst,hot spot,hotspot,hypocenter,magma chamber,mid-ocean ridge,normal fault,plate boundary,rift,subduction zone,syncline,tectonic plate,thrust fault,transform fault',
  astronomicalEvent:
    'accretion,aphelion,aurora,eclipse,equinox,parallax,perihelion,precession,redshift,solar wind,solstice,sunspot,tide',
  spectrum:
    'absorption spectrum,continuous spectrum,electromagnetic spectrum,emission spectrum,spectral line,visible spectrum',
  thresholdPoint:
    'absolute zero,boiling point,critical point,dew point,equivalence point,freezing point,isoelectric point,melting point,triple point',
  mapProperty: 'altitude,azimuth,declination,latitude,longitude,map scale',
};
