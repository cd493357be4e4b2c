import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acid rain,acidification,air pollution,climate change,deforestation,desertification,eutrophication,global warming,greenhouse effect,habitat loss,overfishing,overgrazing,ozone depletion,pollution,salinization,smog',
  chemicalElement:
    'aluminium,aluminum,antimony,argon,arsenic,barium,beryllium,bismuth,boron,bromine,cadmium,caesium,calcium,carbon,cesium,chlorine,chromium,cobalt,copper,fluorine,gallium,germanium,gold,helium,hydrogen,iodine,iron,krypton,lead,lithium,magnesium,manganese,mercury,molybdenum,neon,nickel,nitrogen,oxygen,palladium,phosphorus,platinum,plutonium,polonium,potassium,radium,radon,rubidium,selenium,silicon,silver,sodium,strontium,sulfur,sulphur,thorium,tin,titanium,tungsten,uranium,vanadium,xenon,zinc',
  compound:
    'acetic acid,acetone,acetylene,ammonia,ammonium,benzene,bicarbonate,butane,calcium carbonate,calcium oxide,carbon dioxide,carbon monoxide,carbonate,carbonic acid,chloride,citric acid,ethane,ethanol,ethene,ethylene,formaldehyde,hydrochloric acid,hydrogen chloride,hydrogen peroxide,hydrogen sulfide,iron oxide,methane,methanol,nitrate,nitric acid,nitric oxide,nitrogen dioxide,nitrous oxide,oxygen,ozone,phenol,phosphate,phosphoric acid,potassium chloride,propane,silica,sodium chloride,sodium hydroxide,sulfate,sulfur dioxide,sulfuric acid,sulphate,sulphur dioxide,sulphuric acid,toluene,urea,water,water vapor,water vapour',
  compoundClass:
    'acid,alkali,ampholyte,base,covalent compound,elastomer,halide,hydrate,hydride,hydrocarbon,hydroxide,inorganic compound,ionic compound,monomer,organic compound,oxide,oxyacid,polymer,salt,silicate,strong acid,strong base,surfactant,thermoplastic,thermoset,weak acid,weak base',
  mixture:
    'aerosol,alloy,colloid,compound,emulsion,foam,gel,heterogeneous mixture,homogeneous mixture,precipitate,pure substance,solute,solution,suspension',
  chemicalAgent:
    'buffer,catalyst,coenzyme,cofactor,electrolyte,electrophile,fertilizer,herbicide,inhibitor,limiting reactant,nucleophile,oxidizing agent,pesticide,pigment,pollutant,precipitate,reactant,reagent,reducing agent,solute,solvent,substrate,toxin',
  stateOfMatter: 'crystal,fluid,gas,liquid,plasma,solid,vapor',
  material:
    'brass,brick,bronze,cement,ceramic,concrete,glass,ivory,leather,linen,paper,papyrus,parchment,plastic,porcelain,rubber,silk,steel,stone,wax,wood,wool',
  fuel: 'biofuel,biomass,charcoal,coal,crude oil,diesel,gasoline,kerosene,lignite,natural gas,oil,peat,petrol,petroleum',
  rock: 'andesite,basalt,chalk,gabbro,gneiss,granite,igneous rock,lava,limestone,magma,marble,metamorphic rock,obsidian,pumice,quartzite,rhyolite,sandstone,schist,sedimentary rock,shale,slate',
  mineral:
    'amphibole,apatite,bauxite,calcite,corundum,diamond,feldspar,fluorite,garnet,graphite,gypsum,halite,hematite,magnetite,mica,olivine,pyrite,pyroxene,quartz,talc,zircon',
  sediment:
    'ash,clay,dust,gravel,humus,loam,loess,mud,permafrost,sand,silt,soil,topsoil',
  subatomicParticle:
    'alpha particle,beta particle,boson,electron,fermion,gluon,hadron,lepton,muon,neutrino,neutron,nucleon,photon,positron,proton,quark,valence electron',
  chemicalSpecies:
    'allotrope,anion,atom,carbocation,cation,diastereomer,dipole,electrophile,enantiomer,free radical,ion,isomer,isotope,ligand,molecule,nucleophile,nuclide,racemate,radioisotope,zwitterion',
  reactionType:
    'acid-base reaction,addition reaction,catalysis,combustion,condensation reaction,corrosion,deamination,decarboxylation,decomposition,dehydration synthesis,denaturation,denitrification,disproportionation,dissociation,dissolution,double replacement,electrolysis,elimination reaction,endothermic reaction,esterification,exothermic reaction,halogenation,hydrogenation,hydrolysis,ionization,isomerization,methylation,neutralisation,neutralization,nitration,nitrification,oxidation,phosphorylation,photolysis,polymerization,precipitation reaction,pyrolysis,redox reaction,reduction,saponification,single replacement,substitution,synthesis',
  phaseChange:
    'boiling,condensation,crystallization,deposition,evaporation,freezing,infiltration,liquefaction,melting,precipitation,runoff,solidification,sublimation,transpiration,vaporization',
  physicalProcess:
    'absorption,adsorption,advection,collision,compression,conduction,convection,doping,emission,excitation,free fall,induction,magnetization,oscillation,radiation,relaxation,resonance,rotation,thermal expansion,turbulence,vibration',
  geologicalProcess:
    'abrasion,cementation,chemical weathering,compaction,continental drift,denudation,deposition,diagenesis,erosion,faulting,folding,fossilization,frost wedging,glaciation,intrusion,isostasy,karstification,leaching,lithification,mass wasting,metamorphism,orogeny,physical weathering,ridge push,rifting,seafloor spreading,sedimentation,slab pull,solifluction,subduction,subsidence,transgression,uplift,volcanism,weathering',
  labTechnique:
    'calorimetry,centrifugation,chromatography,cloning,decantation,dilution,distillation,electrophoresis,filtration,mass spectrometry,microscopy,polymerase chain reaction,radiocarbon dating,sequencing,spectroscopy,staining,titration',
  industrialProcess:
    'annealing,assembly line,casting,composting,crop rotation,desalination,drilling,electroplating,extrusion,forging,fracking,haber process,injection molding,irrigation,mass production,monoculture,pasteurization,printing,recycling,refining,slash-and-burn,smelting,spinning,terracing,three-field system,weaving,welding',
  force:
    'air resistance,buoyancy,centripetal force,drag,electromagnetism,electrostatic force,friction,gravitation,gravity,kinetic friction,magnetic force,magnetism,net force,normal force,static friction,strong force,tension,thrust,weak force',
  energyForm:
    'activation energy,chemical energy,electrical energy,electricity,free energy,geothermal energy,heat,hydropower,internal energy,kinetic energy,light,mechanical energy,nuclear energy,potential energy,solar energy,sound,sunlight,thermal energy,wind power',
  radiation:
    'cosmic ray,gamma ray,infrared,longitudinal wave,microwave,radio wave,seismic wave,sound wave,transverse wave,ultraviolet,visible light,x-ray',
  bond: 'covalent bond,dispersion force,double bond,glycosidic bond,hydrogen bond,ionic bond,metallic bond,peptide bond,single bond,triple bond,van der waals force',
  weatherPhenomenon:
    'breeze,cloud,dew,drizzle,fog,frost,hail,lightning,mist,monsoon,rain,rainfall,sleet,snow,storm,thunderstorm,wind',
  naturalHazard:
    'avalanche,blizzard,cyclone,drought,epidemic,flood,heat wave,hurricane,pandemic,tornado,tsunami,typhoon,wildfire',
  climate:
    'arid climate,continental climate,mediterranean climate,oceanic climate,polar climate,temperate climate,tropical climate',
  physicalQuantity:
    'albedo,altitude,atmospheric pressure,concentration,density,efficiency,energy,equilibrium constant,flow rate,force,humidity,intensity,luminosity,magnitude,mass,molality,molar mass,molarity,osmolarity,osmotic pressure,partial pressure,ph,power,pressure,reaction rate,salinity,solubility product,temperature,tonicity,vapor pressure,volume,weight',
  materialProperty:
    'acidity,adhesion,allotropy,anisotropy,basicity,boiling point,brittleness,capillarity,capillary action,chirality,cohesion,compressibility,conductivity,diamagnetism,ductility,elasticity,ferromagnetism,freezing point,hardness,isomerism,luster,malleability,melting point,paramagnetism,permeability,polarity,polarizability,porosity,reactivity,solubility,superconductivity,surface tension,toxicity,transparency,viscosity,volatility',
  unit: 'acre,ampere,becquerel,calorie,coulomb,decibel,electronvolt,farad,gallon,gram,hectare,hertz,joule,kelvin,kilogram,kilojoule,kilowatt,liter,litre,milligram,milliliter,mole,newton,ohm,ounce,pascal,ton,tonne,volt,watt',
  timeUnit:
    'century,day,decade,hour,millennium,millisecond,minute,month,second,week,year',
  instrument:
    'ammeter,anemometer,astrolabe,barometer,calorimeter,centrifuge,compass,electron microscope,hygrometer,interferometer,light microscope,manometer,microscope,oscilloscope,radar,seismograph,sextant,sonar,space probe,spectrometer,stethoscope,telescope,theodolite,thermometer,voltmeter',
  machine:
    'boiler,compressor,cotton gin,cotton mill,dynamo,electric motor,engine,furnace,gear,generator,heat pump,inclined plane,internal combustion engine,lever,loom,motor,piston,printing press,pulley,pump,reactor,refrigerator,robot,solar panel,spinning jenny,steam engine,telegraph,telephone,turbine,waterwheel,windmill',
  electricalComponent:
    'amplifier,anode,battery,capacitor,cathode,coil,conductor,diode,electrode,electromagnet,fuse,inductor,insulator,magnet,resistor,semiconductor,sensor,transformer,transistor,wire',
  opticalComponent:
    'concave lens,convex lens,diffraction grating,eyepiece,laser,lens,mirror,optical fiber,polarizer,prism,reflector',
  tool: 'axe,chisel,hammer,hoe,knife,needle,plough,plow,shovel,sickle,wrench',
  vehicle:
    'aircraft,airplane,automobile,bicycle,boat,bus,canoe,caravel,chariot,helicopter,locomotive,rocket,ship,spacecraft,steamboat,submarine,tank,train,truck,wagon',
  landform:
    'abyssal plain,anticline,archipelago,basin,butte,canyon,cape,cave,cliff,coast,continental shelf,delta,dune,escarpment,fault,floodplain,foothill,glacier,gorge,highland,hill,island,isthmus,lowland,massif,meander,mesa,mountain,mountain range,oasis,peninsula,plain,plateau,ridge,rift valley,sinkhole,stalactite,stalagmite,syncline,trench,valley,volcano',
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
    'asteroid,black hole,comet,constellation,dwarf planet,exoplanet,galaxy,meteor,meteorite,moon,nebula,planet,quasar,satellite,star,sun,supernova',
  atomicStructure:
    'band gap,conduction band,crystal lattice,electron cloud,electron configuration,electron shell,energy level,excited state,ground state,lone pair,orbital,subshell,unit cell,valence band,valence shell',
  chemicalNotation:
    'chemical equation,chemical symbol,empirical formula,lewis structure,molecular formula,periodic table,structural formula',
  faultFeature:
    'batholith,craton,epicenter,epicentre,hot spot,hotspot,hypocenter,magma chamber,mid-ocean ridge,plate boundary,rift,subduction zone,tectonic plate',
  astronomicalEvent:
    'accretion,aphelion,aurora,eclipse,equinox,parallax,perihelion,precession,redshift,solar wind,solstice,sunspot,tide',
  spectrum:
    'absorption spectrum,continuous spectrum,electromagnetic spectrum,emission spectrum,spectral line,visible spectrum',
  thresholdPoint:
    'absolute zero,boiling point,critical point,dew point,equivalence point,freezing point,isoelectric point,melting point,triple point',
  mapProperty: 'altitude,azimuth,declination,latitude,longitude,map scale',
  lengthUnit:
    'angstrom,astronomical unit,centimeter,centimetre,decimeter,inch,kilometer,kilometre,light-year,meter,metre,micrometer,micrometre,mile,millimeter,millimetre,nanometer,nanometre,nautical mile,parsec,picometer',
  dataUnit:
    'bit,byte,gigabit,gigabyte,kilobit,kilobyte,megabit,megabyte,nibble,petabyte,terabyte',
  mechanicalQuantity:
    'acceleration,angular acceleration,angular momentum,angular velocity,average velocity,centripetal acceleration,coefficient of friction,displacement,energy,escape velocity,force,impulse,inertia,instantaneous velocity,mass,moment of inertia,momentum,power,speed,spring constant,terminal velocity,torque,velocity,weight,work',
  electricalQuantity:
    'capacitance,charge,charge density,conductance,current,current density,electric charge,electric current,electric field,electric flux,electric potential,electric power,electromotive force,impedance,inductance,magnetic field,magnetic flux,permittivity,potential difference,reactance,resistance,resistivity,voltage',
  waveQuantity:
    'amplitude,angular frequency,focal length,frequency,index of refraction,intensity,loudness,magnification,phase shift,phase velocity,refractive index,resonant frequency,speed of light,speed of sound,wave speed,wavelength,wavenumber',
  atomicQuantity:
    'angular momentum quantum number,atomic mass,atomic number,atomic radius,binding energy,bond length,bond order,covalent radius,dipole moment,effective nuclear charge,electron affinity,electronegativity,formal charge,half-life,ionic radius,ionization energy,magnetic quantum number,mass defect,mass number,molar mass,molecular mass,oxidation number,oxidation state,principal quantum number,quantum number,spin,spin quantum number',
  physiologicalQuantity:
    'action potential,afterload,basal metabolic rate,blood pressure,blood volume,body mass index,body temperature,cardiac output,contractility,diastolic pressure,ejection fraction,glomerular filtration rate,heart rate,hematocrit,mean arterial pressure,membrane potential,oxygen saturation,peripheral resistance,preload,pulse pressure,residual volume,respiratory rate,resting potential,stroke volume,systolic pressure,tidal volume,total lung capacity,vital capacity',
  opticalPhenomenon:
    'attenuation,birefringence,chromatic aberration,compton effect,constructive interference,destructive interference,diffraction,diffuse reflection,dispersion,doppler effect,emission,fluorescence,interference,luminescence,phosphorescence,photoelectric effect,polarization,reflection,refraction,resonance,scattering,specular reflection,superposition,total internal reflection',
  nuclearProcess:
    'alpha decay,annihilation,beta decay,chain reaction,electron capture,fission,fusion,gamma decay,gamma emission,neutron capture,nuclear fission,nuclear fusion,nucleosynthesis,pair production,positron emission,radioactive decay,radioactivity,spontaneous fission,transmutation',
  deformation:
    'bending,buckling,compression,creep,elastic deformation,elongation,plastic deformation,shear,torsion',
  organicClass:
    'alcohol,aldehyde,alkane,alkene,alkyne,amide,amine,arene,aromatic compound,carboxylic acid,cycloalkane,ester,ether,haloalkane,hydrocarbon,ketone,nitrile,phenol,thiol',
  elementGroup:
    'actinide,alkali metal,alkaline earth metal,chalcogen,halogen,inner transition metal,lanthanide,main-group element,metal,metalloid,noble gas,nonmetal,pnictogen,rare earth,transition metal',
  volcanicLandform:
    'caldera,cinder cone,crater,fumarole,geyser,hot spring,lava dome,lava flow,maar,shield volcano,solfatara,stratovolcano,volcano',
  glacialLandform:
    'arête,cirque,crevasse,drumlin,esker,fjord,glacier,ground moraine,hanging valley,ice cap,ice sheet,ice shelf,iceberg,kame,lateral moraine,moraine,outwash plain,sea ice,terminal moraine,u-shaped valley',
  faultType:
    'anticline,convergent boundary,divergent boundary,graben,horst,monocline,normal fault,reverse fault,rift,strike-slip fault,subduction zone,syncline,thrust fault,transform boundary,transform fault',
  geologicalHazard:
    'aftershock,avalanche,earthquake,eruption,foreshock,lahar,landslide,mudflow,pyroclastic flow,rockfall,tsunami,volcanic eruption',
  acceleratorOrDetector:
    'betatron,bubble chamber,cloud chamber,collider,cyclotron,geiger counter,linear accelerator,particle accelerator,scintillation counter,synchrotron',
  labware:
    'beaker,bunsen burner,burette,crucible,erlenmeyer flask,flask,funnel,graduated cylinder,petri dish,pipette,test tube,volumetric flask',
  thermalQuantity:
    'activation energy,enthalpy,enthalpy of formation,enthalpy of fusion,enthalpy of vaporization,entropy,gibbs free energy,heat capacity,heat of fusion,heat of vaporization,internal energy,latent heat,lattice energy,specific heat,temperature,thermal conductivity',
  mechanicalStress:
    "bulk modulus,compressive stress,elastic limit,elastic modulus,shear modulus,shear strain,shear stress,tensile strain,tensile strength,tensile stress,yield strength,young's modulus",
  thermodynamicProcess:
    'adiabatic process,carnot cycle,irreversible process,isobaric process,isochoric process,isothermal process,otto cycle,reversible process',
  solidType:
    'amorphous solid,covalent network solid,crystalline solid,ionic solid,metallic solid,molecular solid',
  naturalCycle:
    'carbon cycle,hydrologic cycle,nitrogen cycle,oxygen cycle,phosphorus cycle,rock cycle,sulfur cycle,water cycle',
  mapProjection:
    'azimuthal projection,conformal projection,conic projection,cylindrical projection,equal-area projection,equidistant projection',
  carbonAllotrope:
    'activated carbon,amorphous carbon,buckminsterfullerene,carbon nanotube,diamond,fullerene,graphene,graphite,soot',
  plastic:
    'bakelite,nylon,polyamide,polycarbonate,polyester,polyethylene,polypropylene,polystyrene,polyurethane,polyvinyl chloride,silicone',
  functionalGroup:
    'acetyl group,alkyl group,amino group,carbonyl group,carboxyl group,hydroxyl group,methyl group,phosphate group,sulfhydryl group',
  cloudType:
    'altocumulus,altostratus,cirrocumulus,cirrostratus,cirrus,cumulonimbus,cumulus,nimbostratus,stratocumulus,stratus',
  windType:
    'chinook,foehn,jet stream,land breeze,mistral,monsoon,polar easterlies,sea breeze,sirocco,trade wind,westerlies',
  airMassFeature:
    'air mass,anticyclone,cold front,hadley cell,intertropical convergence zone,occluded front,polar front,polar vortex,stationary front,warm front',
  coastalLandform:
    'archipelago,atoll,barrier island,bay,beach,cape,cliff,delta,dune,estuary,headland,isthmus,lagoon,peninsula,sandbar,spit,tidal flat,tombolo',
  seafloorFeature:
    'abyssal plain,continental rise,continental shelf,continental slope,guyot,hydrothermal vent,island arc,mid-ocean ridge,ocean trench,seamount,submarine canyon,trench',
  riverFeature:
    'alluvial fan,confluence,drainage basin,floodplain,gorge,headwater,levee,meander,oxbow lake,riverbed,tributary,waterfall,watershed',
  soilType: 'chernozem,humus,laterite,loam,loess,permafrost,podzol',
  starType:
    'binary star,black hole,brown dwarf,cepheid,main-sequence star,neutron star,protostar,pulsar,quasar,red dwarf,red giant,red supergiant,supergiant,supernova,white dwarf',
  seismicWave:
    'body wave,longitudinal wave,love wave,p wave,p-wave,rayleigh wave,s wave,s-wave,surface wave,transverse wave',
};
