import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acidification,changement climatique,déforestation,désertification,effet de serre,eutrophisation,marée noire,pluie acide,pollution,réchauffement climatique,salinisation,surexploitation,surpâturage,surpêche',
  chemicalElement:
    'aluminium,antimoine,argent,argon,arsenic,azote,baryum,béryllium,bismuth,bore,brome,cadmium,calcium,carbone,césium,chlore,chrome,cobalt,cuivre,étain,fer,fluor,gallium,germanium,hélium,hydrogène,iode,krypton,lithium,magnésium,manganèse,mercure,molybdène,néon,nickel,or,oxygène,palladium,phosphore,platine,plomb,plutonium,polonium,potassium,radium,radon,rubidium,sélénium,silicium,sodium,soufre,strontium,thorium,titane,tungstène,uranium,vanadium,xénon,zinc',
  compound:
    "acétone,acétylène,acide acétique,acide chlorhydrique,acide citrique,acide éthanoïque,acide nitrique,acide phosphorique,acide sulfurique,ammoniac,ammonium,benzène,bicarbonate,butane,carbonate,carbonate de calcium,chaux,chlorure,chlorure de sodium,diazote,dichlore,dihydrogène,dioxyde d'azote,dioxyde de carbone,dioxyde de soufre,dioxygène,eau,éthane,éthanol,éthylène,gaz carbonique,hydroxyde de sodium,méthane,méthanol,monoxyde de carbone,nitrate,oxygène,ozone,peroxyde d'hydrogène,phénol,phosphate,propane,protoxyde d'azote,silice,soude,sulfate,sulfate de cuivre,sulfure d'hydrogène,toluène,urée,vapeur d'eau",
  compoundClass:
    'acide,acide faible,acide fort,ampholyte,anhydride,base faible,base forte,composé covalent,composé ionique,composé organique,élastomère,hydrate,hydrocarbure,hydroxyde,hydrure,monomère,oxoacide,oxyde,polymère,sel,silicate,tensioactif,thermodurcissable,thermoplastique',
  mixture:
    'aérosol,alliage,colloïde,corps pur,émulsion,gel,mélange hétérogène,mélange homogène,précipité,soluté,solution aqueuse,suspension',
  chemicalAgent:
    'catalyseur,coenzyme,cofacteur,comburant,électrolyte,engrais,herbicide,inhibiteur,oxydant,pesticide,pigment,polluant,précipité,réactif,réactif limitant,réducteur,soluté,solvant,substrat,tampon,toxine',
  stateOfMatter: 'cristal,fluide,gaz,liquide,plasma,solide,vapeur',
  material:
    'acier,béton,bois,brique,bronze,caoutchouc,carton,céramique,ciment,cire,cuir,ivoire,laine,laiton,papier,papyrus,parchemin,pierre,plastique,porcelaine,soie,verre',
  fuel: 'biocarburant,biomasse,charbon,essence,fioul,gaz naturel,gazole,houille,kérosène,lignite,pétrole,tourbe',
  rock: 'andésite,ardoise,basalte,calcaire,craie,gabbro,gneiss,granit,granite,grès,lave,magma,marbre,obsidienne,péridotite,quartzite,rhyolite,roche magmatique,roche métamorphique,roche sédimentaire,roche volcanique,schiste,silex',
  mineral:
    'amphibole,apatite,bauxite,calcite,corindon,diamant,feldspath,fluorine,graphite,grenat,gypse,halite,hématite,magnétite,mica,olivine,pyrite,pyroxène,quartz,talc,zircon',
  sediment:
    'alluvion,argile,boue,cendre,gravier,humus,limon,lœss,pergélisol,poussière,sable,sol',
  subatomicParticle:
    'boson,électron,électron de valence,fermion,gluon,hadron,lepton,muon,neutrino,neutron,nucléon,particule alpha,photon,positon,proton,quark',
  chemicalSpecies:
    'allotrope,anion,atome,carbocation,cation,diastéréoisomère,dipôle,électrophile,énantiomère,ion,isomère,isotope,ligand,molécule,nucléophile,racémique,radical libre,radio-isotope,zwitterion',
  reactionType:
    "catalyse,combustion,corrosion,craquage,décarboxylation,décomposition,dénaturation,dénitrification,désamination,dismutation,dissociation,dissolution,électrolyse,estérification,halogénation,hydrogénation,hydrolyse,ionisation,isomérisation,méthylation,minéralisation,neutralisation,nitration,nitrification,oxydation,oxydoréduction,phosphorylation,photolyse,polyaddition,polycondensation,polymérisation,pyrolyse,réaction acido-basique,réaction d'addition,réaction d'élimination,réaction endothermique,réaction exothermique,réduction,saponification,substitution,synthèse",
  phaseChange:
    'condensation,congélation,cristallisation,ébullition,évaporation,évapotranspiration,fusion,infiltration,liquéfaction,précipitation,ruissellement,solidification,sublimation,vaporisation',
  physicalProcess:
    'absorption,adsorption,advection,aimantation,chute libre,collision,compression,conduction,convection,désintégration,dilatation,dilatation thermique,dopage,émission,excitation,induction,oscillation,rayonnement,relaxation,résonance,rotation,translation,turbulence,vibration',
  geologicalProcess:
    'abrasion,accrétion,accrétion océanique,altération,cimentation,compaction,dénudation,dérive des continents,diagenèse,érosion,expansion océanique,fossilisation,fusion partielle,gélifraction,glaciation,intrusion,isostasie,karstification,lessivage,magmatisme,métamorphisme,obduction,orogenèse,plissement,sédimentation,solifluxion,subduction,subsidence,transgression marine,volcanisme',
  labTechnique:
    'calorimétrie,centrifugation,chromatographie,clonage,coloration,datation,décantation,dilution,distillation,dosage,électrophorèse,filtration,microscopie,séquençage,spectrométrie,spectroscopie,tamisage,titrage',
  industrialProcess:
    'assolement,compostage,culture sur brûlis,défrichement,dessalement,extrusion,filage,forage,forgeage,galvanisation,irrigation,jachère,monoculture,moulage,pasteurisation,polyculture,raffinage,recyclage,soudage,tissage,transhumance,travail à la chaîne',
  force:
    "électromagnétisme,force centrifuge,force centripète,force électrique,force magnétique,frottement,gravitation,gravité,interaction faible,interaction forte,magnétisme,pesanteur,portance,poussée,poussée d'archimède,traînée",
  energyForm:
    "chaleur,électricité,énergie chimique,énergie cinétique,énergie d'activation,énergie électrique,énergie éolienne,énergie hydraulique,énergie interne,énergie lumineuse,énergie mécanique,énergie nucléaire,énergie potentielle,énergie solaire,énergie thermique,géothermie,hydroélectricité,lumière",
  radiation:
    'infrarouge,lumière visible,micro-onde,onde longitudinale,onde radio,onde sismique,onde sonore,onde transversale,rayon gamma,rayon x,ultrason,ultraviolet',
  bond: 'double liaison,liaison covalente,liaison hydrogène,liaison ionique,liaison métallique,liaison peptidique,liaison simple,pont disulfure,triple liaison',
  weatherPhenomenon:
    'brise,brouillard,bruine,brume,foudre,givre,grêle,mousson,neige,nuage,orage,pluie,rosée,tempête,vent,verglas',
  naturalHazard:
    'avalanche,canicule,crue,cyclone,épidémie,incendie,inondation,ouragan,pandémie,raz-de-marée,sécheresse,tornade,tsunami,typhon',
  climate:
    'climat aride,climat continental,climat désertique,climat équatorial,climat méditerranéen,climat montagnard,climat océanique,climat polaire,climat tempéré,climat tropical',
  physicalQuantity:
    "absorbance,albédo,altitude,amplitude thermique,concentration,constante d'équilibre,débit,densité,énergie,force,humidité,intensité,luminosité,magnitude,masse,masse molaire,masse volumique,molalité,molarité,osmolarité,ph,poids,pression,pression atmosphérique,pression de vapeur,pression osmotique,pression partielle,produit de solubilité,puissance,quantité de matière,rendement,salinité,température,tonicité,vitesse de réaction,volume,volume molaire",
  materialProperty:
    "acidité,adhérence,allotropie,anisotropie,basicité,capillarité,chiralité,cohésion,compressibilité,conductivité,diamagnétisme,ductilité,dureté,élasticité,ferromagnétisme,fragilité,isomérie,malléabilité,miscibilité,opacité,paramagnétisme,perméabilité,point d'ébullition,point de fusion,polarisabilité,polarité,porosité,réactivité,rigidité,solubilité,supraconductivité,tension superficielle,toxicité,viscosité,volatilité",
  unit: 'ampère,becquerel,calorie,coulomb,décibel,gramme,hectare,hertz,joule,kelvin,kilogramme,kilowatt,litre,milligramme,millilitre,mole,newton,ohm,pascal,tonne,volt,watt',
  timeUnit:
    'an,année,décennie,heure,jour,millénaire,minute,mois,seconde,semaine,siècle,trimestre',
  instrument:
    'ampèremètre,anémomètre,astrolabe,balance,baromètre,boussole,calorimètre,dynamomètre,hygromètre,interféromètre,manomètre,microscope,microscope électronique,microscope optique,oscilloscope,pluviomètre,radar,sextant,sismographe,sonar,sonde spatiale,spectromètre,stéthoscope,télescope,théodolite,thermomètre,voltmètre',
  machine:
    'alternateur,chaudière,compresseur,dynamo,engrenage,éolienne,générateur,haut fourneau,imprimerie,levier,machine à vapeur,métier à tisser,moteur,moteur à explosion,moteur électrique,moulin,panneau solaire,piston,plan incliné,pompe,pompe à chaleur,poulie,réacteur,robot,télégraphe,téléphone,turbine',
  electricalComponent:
    'aimant,amplificateur,ampoule,anode,batterie,bobine,câble,capteur,cathode,condensateur,conducteur,diode,électroaimant,électrode,fusible,interrupteur,isolant,pile,résistor,semi-conducteur,transformateur,transistor',
  opticalComponent:
    'fibre optique,laser,lentille,lentille convergente,lentille divergente,loupe,miroir,oculaire,polariseur,prisme,réflecteur,réseau de diffraction',
  tool: 'aiguille,araire,biface,burin,charrue,couteau,faucille,hache,houe,marteau,pelle',
  vehicle:
    'autobus,automobile,avion,bateau,camion,caravelle,char,charrette,fusée,hélicoptère,locomotive,navire,pirogue,porte-conteneurs,sous-marin,train,tramway,vélo',
  landform:
    'anticlinal,archipel,bassin,bassin sédimentaire,butte,canyon,cap,chaîne de montagnes,col,colline,côte,crête,delta,doline,dorsale,dune,escarpement,faille,falaise,fosse,glacier,grotte,île,isthme,littoral,massif,méandre,montagne,oasis,péninsule,plaine,plaine abyssale,plateau,plateau continental,pli,ravin,rift,stalactite,stalagmite,synclinal,talus,vallée,versant,volcan',
  bodyOfWater:
    'affluent,aquifère,baie,cascade,courant marin,détroit,estuaire,étang,fjord,fleuve,golfe,lac,lagune,mer,nappe phréatique,océan,rivière,ruisseau,source chaude,torrent',
  biome:
    'bocage,désert,forêt,forêt boréale,forêt équatoriale,forêt tempérée,forêt tropicale,garrigue,lande,mangrove,maquis,marais,prairie,récif corallien,savane,steppe,taïga,toundra,tourbière,zone humide',
  earthLayer:
    'asthénosphère,atmosphère,biosphère,croûte,croûte continentale,croûte océanique,croûte terrestre,cryosphère,hydrosphère,lithosphère,manteau,noyau,noyau externe,noyau interne',
  atmosphereLayer:
    "couche d'ozone,exosphère,ionosphère,mésosphère,stratosphère,thermosphère,troposphère",
  geographicLine:
    'cercle polaire,courbe de niveau,équateur,fuseau horaire,hémisphère,latitude,longitude,méridien,parallèle,pôle,tropique',
  celestialBody:
    'astéroïde,comète,constellation,étoile,exoplanète,galaxie,lune,météorite,nébuleuse,planète,planète naine,quasar,satellite,soleil,supernova,trou noir',
  atomicStructure:
    "bande de conduction,bande de valence,bande interdite,configuration électronique,couche de valence,couche électronique,doublet non liant,état excité,état fondamental,maille,niveau d'énergie,nuage électronique,orbitale,réseau cristallin,sous-couche",
  chemicalNotation:
    'équation chimique,formule brute,formule développée,formule empirique,schéma de lewis,symbole chimique,tableau périodique',
  faultFeature:
    'batholite,chambre magmatique,craton,dorsale,épicentre,frontière de plaques,hypocentre,plaque tectonique,point chaud,rift,zone de subduction',
  astronomicalEvent:
    'accrétion,aphélie,aurore boréale,décalage vers le rouge,éclipse,équinoxe,marée,parallaxe,périhélie,précession,solstice,tache solaire,vent solaire',
  spectrum:
    "raie spectrale,spectre continu,spectre d'absorption,spectre d'émission,spectre électromagnétique,spectre visible",
  thresholdPoint:
    "point critique,point d'ébullition,point d'équivalence,point de congélation,point de fusion,point de rosée,point isoélectrique,point triple,zéro absolu",
  mapProperty:
    'altitude,azimut,déclinaison,échelle cartographique,latitude,longitude',
  lengthUnit:
    'ångström,année-lumière,centimètre,décimètre,kilomètre,mètre,micromètre,mille marin,millimètre,nanomètre,parsec,picomètre,unité astronomique',
  dataUnit: 'bit,gigaoctet,kilooctet,mégabit,mégaoctet,octet,téraoctet',
  mechanicalQuantity:
    "accélération,accélération angulaire,coefficient de frottement,constante de raideur,déplacement,énergie,force,impulsion,inertie,masse,moment cinétique,moment d'inertie,poids,puissance,quantité de mouvement,travail,vitesse,vitesse angulaire,vitesse de libération,vitesse instantanée,vitesse moyenne",
  electricalQuantity:
    'capacité électrique,champ électrique,champ magnétique,charge,charge électrique,conductance,courant,courant électrique,densité de courant,différence de potentiel,flux magnétique,force électromotrice,impédance,inductance,intensité du courant,permittivité,potentiel électrique,puissance électrique,réactance,résistance,résistivité,tension,tension électrique',
  waveQuantity:
    "amplitude,célérité,déphasage,distance focale,fréquence,fréquence de résonance,grossissement,indice de réfraction,intensité,longueur d'onde,nombre d'onde,pulsation,vergence,vitesse de la lumière,vitesse du son",
  atomicQuantity:
    "affinité électronique,charge formelle,défaut de masse,degré d'oxydation,demi-vie,électronégativité,énergie d'ionisation,énergie de liaison,longueur de liaison,masse atomique,masse molaire,masse moléculaire,moment dipolaire,nombre d'oxydation,nombre de masse,nombre quantique,nombre quantique magnétique,nombre quantique principal,numéro atomique,rayon atomique,rayon ionique,spin",
  physiologicalQuantity:
    "capacité vitale,contractilité,débit cardiaque,débit de filtration glomérulaire,fraction d'éjection,fréquence cardiaque,fréquence respiratoire,glycémie,hématocrite,indice de masse corporelle,métabolisme de base,postcharge,potentiel d'action,potentiel de membrane,potentiel de repos,pouls,précharge,pression artérielle,pression diastolique,pression systolique,saturation en oxygène,température corporelle,tension artérielle,volémie,volume courant,volume d'éjection,volume résiduel",
  opticalPhenomenon:
    'aberration chromatique,atténuation,biréfringence,diffraction,dispersion,effet compton,effet doppler,effet photoélectrique,émission,fluorescence,interférence,interférence constructive,interférence destructive,luminescence,phosphorescence,polarisation,réflexion,réflexion totale,réfraction,résonance,superposition',
  nuclearProcess:
    'annihilation,capture électronique,capture neutronique,désintégration alpha,désintégration bêta,désintégration radioactive,émission gamma,fission,fission nucléaire,fusion nucléaire,nucléosynthèse,radioactivité,radioactivité alpha,radioactivité bêta,réaction en chaîne,transmutation',
  deformation:
    'allongement,cisaillement,compression,déformation élastique,déformation plastique,flambage,fluage,torsion,traction',
  organicClass:
    'acide carboxylique,alcane,alcène,alcool,alcyne,aldéhyde,amide,amine,cétone,composé aromatique,cycloalcane,ester,éther,halogénoalcane,hydrocarbure,nitrile,phénol,thiol',
  elementGroup:
    'actinide,chalcogène,gaz noble,gaz rare,halogène,lanthanide,métal,métal alcalin,métal alcalino-terreux,métal de transition,métalloïde,non-métal,terre rare',
  volcanicLandform:
    'caldeira,cône volcanique,coulée de lave,cratère,dôme de lave,fumerolle,geyser,maar,solfatare,source chaude,stratovolcan,volcan,volcan bouclier',
  glacialLandform:
    'banquise,calotte glaciaire,cirque glaciaire,crevasse,drumlin,esker,fjord,glacier,iceberg,inlandsis,moraine,moraine frontale,moraine latérale,sérac,vallée glaciaire,vallée suspendue',
  faultType:
    'anticlinal,chevauchement,décrochement,faille inverse,faille normale,faille transformante,graben,horst,nappe de charriage,synclinal,zone de subduction',
  geologicalHazard:
    'avalanche,coulée de boue,éboulement,éruption,éruption volcanique,glissement de terrain,lahar,nuée ardente,séisme,tremblement de terre,tsunami',
  acceleratorOrDetector:
    'accélérateur de particules,accélérateur linéaire,bêtatron,chambre à brouillard,chambre à bulles,collisionneur,compteur geiger,cyclotron,synchrotron',
  labware:
    'ampoule à décanter,bec bunsen,bécher,boîte de petri,burette,creuset,entonnoir,éprouvette,erlenmeyer,fiole,fiole jaugée,pipette,tube à essai',
  thermalQuantity:
    "capacité thermique,chaleur latente,chaleur massique,conductivité thermique,énergie d'activation,énergie interne,énergie réticulaire,enthalpie,enthalpie de formation,enthalpie de fusion,enthalpie de vaporisation,enthalpie libre,entropie,température",
  mechanicalStress:
    "contrainte de cisaillement,contrainte de compression,contrainte de traction,limite d'élasticité,module d'élasticité,module de cisaillement,module de compressibilité,module de young,résistance à la traction",
  thermodynamicProcess:
    'cycle de carnot,transformation adiabatique,transformation irréversible,transformation isobare,transformation isochore,transformation isotherme,transformation réversible',
  solidType:
    'cristal covalent,cristal ionique,cristal métallique,cristal moléculaire,solide amorphe,solide cristallin',
  naturalCycle:
    "cycle de l'azote,cycle de l'eau,cycle de l'oxygène,cycle des roches,cycle du carbone,cycle du phosphore,cycle du soufre",
  mapProjection:
    'projection azimutale,projection conforme,projection conique,projection cylindrique,projection équidistante,projection équivalente',
  carbonAllotrope:
    'carbone amorphe,charbon actif,diamant,fullerène,graphène,graphite,nanotube,suie',
  plastic:
    'bakélite,nylon,polyamide,polycarbonate,polychlorure de vinyle,polyester,polyéthylène,polypropylène,polystyrène,polyuréthane,silicone',
  functionalGroup:
    'groupe acétyle,groupe alkyle,groupe amine,groupe carbonyle,groupe carboxyle,groupe hydroxyle,groupe méthyle,groupe phosphate',
  cloudType:
    'altocumulus,altostratus,cirrocumulus,cirrostratus,cirrus,cumulonimbus,cumulus,nimbostratus,stratocumulus,stratus',
  windType:
    'alizé,brise de mer,brise de terre,courant-jet,foehn,harmattan,jet-stream,mistral,mousson,sirocco,tramontane',
  airMassFeature:
    "anticyclone,cellule de hadley,front chaud,front froid,front occlus,front polaire,masse d'air,vortex polaire,zone de convergence intertropicale",
  coastalLandform:
    "archipel,atoll,baie,calanque,cap,cordon littoral,delta,dune,estran,estuaire,falaise,flèche littorale,isthme,lagune,péninsule,plage,presqu'île,ria,tombolo",
  seafloorFeature:
    'arc insulaire,canyon sous-marin,dorsale océanique,fosse océanique,mont sous-marin,plaine abyssale,plateau continental,source hydrothermale,talus continental',
  riverFeature:
    'affluent,bassin versant,bras mort,cascade,cône de déjection,confluent,embouchure,lit majeur,lit mineur,méandre,plaine alluviale,terrasse alluviale',
  soilType:
    'humus,latérite,lœss,pergélisol,podzol,rendzine,sol brun,tchernoziom',
  starType:
    'céphéide,étoile à neutrons,étoile binaire,géante rouge,naine blanche,naine brune,naine rouge,protoétoile,pulsar,quasar,supergéante,supernova,trou noir',
  seismicWave:
    'onde de love,onde de rayleigh,onde de surface,onde de volume,onde longitudinale,onde p,onde s,onde transversale',
};
