import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acidification,changement climatique,déforestation,désertification,effet de serre,eutrophisation,marée noire,pluie acide,pollution,réchauffement climatique,salinisation,surexploitation,surpâturage,surpêche',
  chemicalElement:
    'aluminium,antimoine,argent,argon,arsenic,azote,baryum,béryllium,bismuth,bore,brome,cadmium,calcium,carbone,césium,chlore,chrome,cobalt,cuivre,étain,fer,fluor,gallium,germanium,hélium,hydrogène,iode,krypton,lithium,magnésium,manganèse,mercure,molybdène,néon,nickel,or,oxygène,palladium,phosphore,platine,plomb,plutonium,polonium,potassium,radium,radon,rubidium,sélénium,silicium,sodium,soufre,strontium,thorium,titane,tungstène,uranium,vanadium,xénon,zinc',
  compound:
    "acétone,acétylène,acide acétique,acide chlorhydrique,acide citrique,acide éthanoïque,acide nitrique,acide phosphorique,acide sulfurique,ammoniac,ammonium,benzène,bicarbonate,butane,carbonate,carbonate de calcium,chaux,chlorure,chlorure de sodium,diazote,dichlore,dihydrogène,dioxyde d'azote,dioxyde de carbone,dioxyde de soufre,dioxygène,eau,éthane,éthanol,éthylène,gaz carbonique,hydroxyde de sodium,méthane,méthanol,monoxyde de carbone,nitrate,oxygène,ozone,peroxyde d'hydrogène,phénol,phosphate,propane,protoxyde d'azote,silice,soude,sulfate,sulfate de cuivre,sulfure d'hydrogène,toluène,urée,vapeur d'eau",
  compoundClass:
    'acide,acide carboxylique,acide faible,acide fort,actinide,alcane,alcène,alcool,alcyne,aldéhyde,amide,amine,ampholyte,anhydride,base faible,base forte,cétone,chalcogène,composé covalent,composé ionique,composé organique,élastomère,ester,éther,gaz noble,halogène,hydrate,hydrocarbure,hydroxyde,hydrure,lanthanide,métal,métal alcalin,métal de transition,métalloïde,monomère,nitrile,non-métal,oxoacide,oxyde,phénol,polymère,sel,silicate,tensioactif,terre rare,thermodurcissable,thermoplastique',
  mixture:
    'aérosol,alliage,colloïde,corps pur,émulsion,gel,mélange hétérogène,mélange homogène,précipité,soluté,solution aqueuse,suspension',
  chemicalAgent:
    'catalyseur,coenzyme,cofacteur,comburant,électrolyte,engrais,herbicide,inhibiteur,oxydant,pesticide,pigment,polluant,précipité,réactif,réactif limitant,réducteur,soluté,solvant,substrat,tampon,toxine',
  stateOfMatter: 'cristal,fluide,gaz,liquide,plasma,solide,vapeur',
  material:
    'acier,béton,bois,brique,bronze,caoutchouc,carton,céramique,ciment,cire,cuir,ivoire,laine,laiton,nylon,papier,papyrus,parchemin,pierre,plastique,porcelaine,soie,verre',
  fuel: 'biocarburant,biomasse,charbon,essence,fioul,gaz naturel,gazole,houille,kérosène,lignite,pétrole,tourbe',
  rock: 'andésite,ardoise,basalte,calcaire,craie,gabbro,gneiss,granit,granite,grès,lave,magma,marbre,obsidienne,péridotite,quartzite,rhyolite,roche magmatique,roche métamorphique,roche sédimentaire,roche volcanique,schiste,silex',
  mineral:
    'amphibole,apatite,bauxite,calcite,corindon,diamant,feldspath,fluorine,fullerène,graphène,graphite,grenat,gypse,halite,hématite,magnétite,mica,olivine,pyrite,pyroxène,quartz,talc,zircon',
  sediment:
    'alluvion,argile,boue,cendre,gravier,humus,limon,lœss,pergélisol,poussière,sable,sol',
  subatomicParticle:
    'boson,électron,électron de valence,fermion,gluon,hadron,lepton,muon,neutrino,neutron,nucléon,particule alpha,photon,positon,proton,quark',
  chemicalSpecies:
    'allotrope,anion,atome,carbocation,cation,diastéréoisomère,dipôle,électrophile,énantiomère,ion,isomère,isotope,ligand,molécule,nucléophile,racémique,radical libre,radio-isotope,zwitterion',
  reactionType:
    'catalyse,combustion,corrosion,décomposition,dénaturation,dénitrification,dissociation,dissolution,électrolyse,estérification,hydrogénation,hydrolyse,ionisation,méthylation,minéralisation,neutralisation,nitrification,oxydation,oxydoréduction,phosphorylation,polymérisation,réaction acido-basique,réaction endothermique,réaction exothermique,réduction,saponification,substitution,synthèse',
  phaseChange:
    'condensation,congélation,cristallisation,ébullition,évaporation,évapotranspiration,fusion,infiltration,liquéfaction,précipitation,ruissellement,solidification,sublimation,vaporisation',
  physicalProcess:
    'absorption,adsorption,advection,aimantation,annihilation,atténuation,capture électronique,chute libre,collision,compression,conduction,convection,désintégration,désintégration alpha,désintégration bêta,diffraction,dilatation,dilatation thermique,dispersion,dopage,effet doppler,effet photoélectrique,émission,excitation,fission,fission nucléaire,fluorescence,fusion nucléaire,induction,interférence,oscillation,phosphorescence,polarisation,radioactivité,rayonnement,réflexion,réfraction,relaxation,résonance,rotation,superposition,translation,transmutation,turbulence,vibration',
  geologicalProcess:
    'abrasion,accrétion,altération,cimentation,compaction,dénudation,dérive des continents,diagenèse,érosion,expansion océanique,fossilisation,glaciation,intrusion,isostasie,lessivage,magmatisme,métamorphisme,orogenèse,plissement,sédimentation,subduction,subsidence,transgression marine,volcanisme',
  labTechnique:
    'calorimétrie,centrifugation,chromatographie,clonage,coloration,datation,décantation,dilution,distillation,dosage,électrophorèse,filtration,microscopie,séquençage,spectrométrie,spectroscopie,tamisage,titrage',
  industrialProcess:
    'assolement,compostage,défrichement,dessalement,filage,forage,forgeage,irrigation,jachère,moulage,pasteurisation,raffinage,recyclage,soudage,tissage,travail à la chaîne',
  force:
    "électromagnétisme,force centrifuge,force centripète,force électrique,force magnétique,frottement,gravitation,gravité,interaction faible,interaction forte,magnétisme,pesanteur,portance,poussée,poussée d'archimède,traînée",
  energyForm:
    "chaleur,électricité,énergie chimique,énergie cinétique,énergie d'activation,énergie électrique,énergie éolienne,énergie hydraulique,énergie interne,énergie lumineuse,énergie mécanique,énergie nucléaire,énergie potentielle,énergie solaire,énergie thermique,géothermie,hydroélectricité,lumière",
  radiation:
    'infrarouge,lumière visible,micro-onde,onde longitudinale,onde radio,onde sismique,onde sonore,onde transversale,rayon gamma,rayon x,ultrason,ultraviolet',
  bond: 'double liaison,liaison covalente,liaison hydrogène,liaison ionique,liaison métallique,liaison peptidique,liaison simple,pont disulfure,triple liaison',
  weatherPhenomenon:
    "alizé,anticyclone,brise,brouillard,bruine,brume,cirrus,cumulonimbus,cumulus,foudre,front chaud,front froid,givre,grêle,masse d'air,mistral,mousson,neige,nuage,orage,pluie,rosée,stratus,tempête,vent,verglas",
  naturalHazard:
    'avalanche,canicule,crue,cyclone,épidémie,éruption,éruption volcanique,glissement de terrain,incendie,inondation,ouragan,pandémie,raz-de-marée,sécheresse,séisme,tornade,tremblement de terre,tsunami,typhon',
  climate:
    'climat aride,climat continental,climat désertique,climat équatorial,climat méditerranéen,climat montagnard,climat océanique,climat polaire,climat tempéré,climat tropical',
  physicalQuantity:
    "absorbance,accélération,albédo,altitude,amplitude,amplitude thermique,capacité thermique,capacité vitale,célérité,chaleur latente,chaleur massique,champ électrique,champ magnétique,charge,charge électrique,concentration,constante d'équilibre,courant,courant électrique,débit,débit cardiaque,demi-vie,densité,distance,distance focale,énergie,énergie de liaison,enthalpie,entropie,flux magnétique,force,fréquence,fréquence cardiaque,glycémie,hématocrite,humidité,impédance,indice de réfraction,inductance,inertie,intensité,longueur d'onde,luminosité,magnitude,masse,masse atomique,masse molaire,masse volumique,molalité,molarité,moment cinétique,moment dipolaire,nombre d'oxydation,nombre de masse,nombre quantique,numéro atomique,osmolarité,ph,poids,potentiel d'action,potentiel de repos,potentiel électrique,pression,pression artérielle,pression atmosphérique,pression de vapeur,pression osmotique,pression partielle,produit de solubilité,puissance,quantité de matière,quantité de mouvement,rayon atomique,rendement,résistance,résistivité,salinité,spin,température,tension,tonicité,travail,vitesse,vitesse angulaire,vitesse de réaction,volume,volume courant,volume d'éjection,volume molaire",
  materialProperty:
    "acidité,adhérence,affinité électronique,allotropie,anisotropie,basicité,capillarité,chiralité,cohésion,compressibilité,conductivité,diamagnétisme,ductilité,dureté,élasticité,électronégativité,ferromagnétisme,fragilité,isomérie,malléabilité,miscibilité,opacité,paramagnétisme,perméabilité,point d'ébullition,point de fusion,polarisabilité,polarité,porosité,réactivité,rigidité,solubilité,supraconductivité,tension superficielle,toxicité,viscosité,volatilité",
  unit: 'ampère,année-lumière,becquerel,bit,calorie,centimètre,coulomb,décibel,gigaoctet,gramme,hectare,hertz,joule,kelvin,kilogramme,kilomètre,kilowatt,litre,mégaoctet,mètre,micromètre,milligramme,millilitre,millimètre,mole,nanomètre,newton,octet,ohm,pascal,tonne,volt,watt',
  timeUnit:
    'an,année,décennie,heure,jour,millénaire,minute,mois,seconde,semaine,siècle,trimestre',
  instrument:
    'accélérateur de particules,ampèremètre,anémomètre,astrolabe,balance,baromètre,bécher,boussole,burette,calorimètre,cyclotron,dynamomètre,éprouvette,fiole,hygromètre,interféromètre,manomètre,microscope,microscope électronique,microscope optique,oscilloscope,pipette,pluviomètre,radar,sextant,sismographe,sonar,sonde spatiale,spectromètre,stéthoscope,télescope,théodolite,thermomètre,tube à essai,voltmètre',
  machine:
    'alternateur,chaudière,compresseur,dynamo,engrenage,éolienne,générateur,haut fourneau,imprimerie,levier,machine à vapeur,métier à tisser,moteur,moteur à explosion,moteur électrique,moulin,panneau solaire,piston,plan incliné,pompe,pompe à chaleur,poulie,réacteur,robot,télégraphe,téléphone,turbine',
  electricalComponent:
    'aimant,amplificateur,ampoule,anode,batterie,bobine,câble,capteur,cathode,condensateur,conducteur,diode,électroaimant,électrode,fusible,interrupteur,isolant,pile,résistor,semi-conducteur,transformateur,transistor',
  opticalComponent:
    'fibre optique,laser,lentille,lentille convergente,lentille divergente,loupe,miroir,oculaire,polariseur,prisme,réflecteur,réseau de diffraction',
  tool: 'aiguille,araire,biface,burin,charrue,couteau,faucille,hache,houe,marteau,pelle',
  vehicle:
    'autobus,automobile,avion,bateau,camion,caravelle,char,charrette,fusée,hélicoptère,locomotive,navire,pirogue,porte-conteneurs,sous-marin,train,tramway,vélo,voiture',
  landform:
    "anticlinal,archipel,atoll,bassin,bassin sédimentaire,bassin versant,butte,caldeira,canyon,cap,chaîne de montagnes,col,colline,cône de déjection,côte,cratère,crête,delta,doline,dorsale,drumlin,dune,escarpement,faille,falaise,fosse,fumerolle,geyser,glacier,grotte,île,isthme,littoral,massif,méandre,mont sous-marin,montagne,moraine,oasis,péninsule,plage,plaine,plaine abyssale,plaine alluviale,plateau,plateau continental,pli,presqu'île,ravin,rift,stalactite,stalagmite,synclinal,talus,vallée,versant,volcan",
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
    'astéroïde,comète,constellation,étoile,étoile à neutrons,exoplanète,galaxie,géante rouge,lune,météorite,naine blanche,nébuleuse,planète,planète naine,pulsar,quasar,satellite,soleil,supernova,trou noir',
  atomicStructure:
    "bande de conduction,bande de valence,bande interdite,configuration électronique,couche de valence,couche électronique,doublet non liant,état excité,état fondamental,maille,niveau d'énergie,nuage électronique,orbitale,réseau cristallin,sous-couche",
  chemicalNotation:
    'équation chimique,formule brute,formule développée,formule empirique,schéma de lewis,symbole chimique,tableau périodique',
  faultFeature:
    'anticlinal,batholite,chambre magmatique,chevauchement,craton,dorsale,épicentre,faille normale,faille transformante,frontière de plaques,horst,hypocentre,plaque tectonique,point chaud,rift,synclinal,zone de subduction',
  astronomicalEvent:
    'accrétion,aphélie,aurore boréale,décalage vers le rouge,éclipse,équinoxe,marée,parallaxe,périhélie,précession,solstice,tache solaire,vent solaire',
  spectrum:
    "raie spectrale,spectre continu,spectre d'absorption,spectre d'émission,spectre électromagnétique,spectre visible",
  thresholdPoint:
    "point critique,point d'ébullition,point d'équivalence,point de congélation,point de fusion,point de rosée,point isoélectrique,point triple,zéro absolu",
  mapProperty:
    'altitude,azimut,déclinaison,échelle cartographique,latitude,longitude',
};
