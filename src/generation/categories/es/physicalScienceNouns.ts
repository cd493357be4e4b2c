import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acidificación,calentamiento global,cambio climático,contaminación,deforestación,desertificación,desertización,efecto invernadero,esmog,eutrofización,lluvia ácida,salinización,sobreexplotación,sobrepastoreo,sobrepesca',
  chemicalElement:
    'aluminio,antimonio,argón,arsénico,azufre,bario,berilio,bismuto,boro,bromo,cadmio,calcio,carbono,cesio,cinc,cloro,cobalto,cobre,cromo,estaño,estroncio,flúor,fósforo,galio,germanio,helio,hidrógeno,hierro,kriptón,litio,magnesio,manganeso,mercurio,molibdeno,neón,níquel,nitrógeno,oro,oxígeno,paladio,plata,platino,plomo,plutonio,polonio,potasio,radón,rubidio,selenio,silicio,sodio,titanio,torio,uranio,vanadio,wolframio,xenón,yodo,zinc',
  compound:
    'acetileno,acetona,ácido acético,ácido carbónico,ácido cítrico,ácido clorhídrico,ácido fosfórico,ácido nítrico,ácido sulfhídrico,ácido sulfúrico,agua,amoniaco,amoníaco,amonio,benceno,bicarbonato,butano,carbonato,carbonato de calcio,cloruro,cloruro de sodio,dióxido de azufre,dióxido de carbono,dióxido de nitrógeno,etano,etanol,eteno,etileno,fenol,fosfato,hidróxido de sodio,metano,metanol,monóxido de carbono,nitrato,óxido de calcio,óxido nitroso,oxígeno,ozono,peróxido de hidrógeno,propano,sílice,sulfato,tolueno,urea,vapor de agua',
  compoundClass:
    'ácido,ácido débil,ácido fuerte,álcali,anfolito,anhídrido,base débil,base fuerte,compuesto covalente,compuesto inorgánico,compuesto iónico,elastómero,hidrácido,hidrato,hidrocarburo,hidróxido,hidruro,monómero,oxiácido,óxido,oxoácido,polímero,sal,silicato,tensioactivo,termoestable,termoplástico',
  mixture:
    'aerosol,aleación,coloide,compuesto,disolución,emulsión,espuma,gel,mezcla heterogénea,mezcla homogénea,precipitado,soluto,suspensión,sustancia pura',
  chemicalAgent:
    'abono,catalizador,coenzima,cofactor,contaminante,disolvente,electrolito,fertilizante,herbicida,inhibidor,oxidante,pesticida,pigmento,plaguicida,precipitado,reactivo,reactivo limitante,reductor,soluto,solvente,sustrato,tampón,toxina',
  stateOfMatter: 'cristal,fluido,gas,líquido,plasma,sólido,vapor',
  material:
    'acero,adobe,bronce,cartón,caucho,cemento,cera,cerámica,cuero,hormigón,ladrillo,lana,latón,madera,marfil,papiro,pergamino,piedra,plástico,porcelana,seda,vidrio',
  fuel: 'biocombustible,biomasa,carbón,diésel,gas natural,gasóleo,gasolina,hulla,leña,lignito,petróleo,queroseno,turba',
  rock: 'andesita,arenisca,basalto,caliza,conglomerado,cuarcita,esquisto,gabro,gneis,granito,lava,magma,mármol,obsidiana,piedra pómez,pizarra,riolita,roca ígnea,roca magmática,roca metamórfica,roca sedimentaria',
  mineral:
    'anfíbol,apatito,bauxita,calcita,circón,corindón,cuarzo,diamante,feldespato,fluorita,galena,grafito,granate,halita,hematita,magnetita,mica,olivino,pirita,piroxeno,talco,yeso',
  sediment:
    'arcilla,arena,barro,ceniza,grava,humus,limo,lodo,loess,permafrost,polvo,suelo',
  subatomicParticle:
    'bosón,electrón,electrón de valencia,fermión,fotón,gluon,hadrón,leptón,muon,neutrino,neutrón,nucleón,partícula alfa,partícula beta,positrón,protón,quark',
  chemicalSpecies:
    'alótropo,anión,átomo,carbocatión,catión,diastereoisómero,dipolo,electrófilo,enantiómero,ion,isómero,isótopo,ligando,molécula,nucleófilo,racemato,radical libre,radioisótopo,zwitterión',
  reactionType:
    'catálisis,combustión,corrosión,craqueo,desaminación,descarboxilación,descomposición,desnaturalización,desnitrificación,dismutación,disociación,electrólisis,esterificación,fosforilación,fotólisis,halogenación,hidrogenación,hidrólisis,ionización,isomerización,metilación,neutralización,nitración,nitrificación,oxidación,pirólisis,policondensación,polimerización,reacción ácido-base,reacción de adición,reacción de eliminación,reacción endotérmica,reacción exotérmica,reacción redox,reducción,saponificación,síntesis,sustitución',
  phaseChange:
    'condensación,congelación,cristalización,deposición,ebullición,escorrentía,evaporación,evapotranspiración,fusión,infiltración,licuefacción,precipitación,solidificación,sublimación,vaporización',
  physicalProcess:
    'absorción,adsorción,advección,caída libre,colisión,compresión,conducción,convección,desintegración,dilatación,dilatación térmica,dopaje,emisión,excitación,inducción,magnetización,oscilación,radiación,relajación,resonancia,rotación,traslación,turbulencia,vibración',
  geologicalProcess:
    'abrasión,cementación,compactación,denudación,deriva continental,diagénesis,erosión,expansión oceánica,fosilización,gelifracción,glaciación,intrusión,isostasia,karstificación,litificación,lixiviación,magmatismo,metamorfismo,meteorización,meteorización física,meteorización química,obducción,orogénesis,plegamiento,sedimentación,solifluxión,subducción,subsidencia,transgresión marina,vulcanismo',
  labTechnique:
    'calorimetría,centrifugación,clonación,cromatografía,datación,decantación,destilación,dilución,electroforesis,espectrometría,espectroscopia,filtración,microscopía,secuenciación,tamizado,tinción,titulación',
  industrialProcess:
    'barbecho,cadena de montaje,compostaje,desalinización,extrusión,fordismo,forja,fundición,galvanización,hilado,monocultivo,pasteurización,perforación,policultivo,producción en serie,reciclaje,refinado,regadío,riego,rotación de cultivos,rotación trienal,secano,soldadura,taylorismo,trashumancia',
  force:
    'electromagnetismo,empuje,fricción,fuerza centrípeta,fuerza elástica,fuerza eléctrica,fuerza gravitatoria,fuerza magnética,fuerza neta,fuerza normal,fuerza resultante,gravedad,gravitación,magnetismo,rozamiento,tensión',
  energyForm:
    'calor,electricidad,energía cinética,energía de activación,energía eléctrica,energía eólica,energía geotérmica,energía hidráulica,energía interna,energía luminosa,energía mecánica,energía nuclear,energía potencial,energía química,energía solar,energía térmica,luz,sonido',
  radiation:
    'infrarrojo,luz visible,microondas,onda de radio,onda longitudinal,onda sísmica,onda sonora,onda transversal,radiación infrarroja,radiación ultravioleta,rayos gamma,rayos x,ultravioleta',
  bond: 'enlace covalente,enlace de hidrógeno,enlace doble,enlace glucosídico,enlace iónico,enlace metálico,enlace peptídico,enlace simple,enlace triple,puente de hidrógeno',
  weatherPhenomenon:
    'brisa,escarcha,granizo,helada,llovizna,lluvia,monzón,nevada,niebla,nieve,nube,rayo,rocío,tormenta,viento',
  naturalHazard:
    'alud,avalancha,ciclón,epidemia,huracán,incendio,inundación,ola de calor,pandemia,sequía,tifón,tornado,tsunami',
  climate:
    'clima árido,clima continental,clima de montaña,clima desértico,clima ecuatorial,clima mediterráneo,clima oceánico,clima polar,clima templado,clima tropical',
  physicalQuantity:
    'albedo,altitud,amplitud térmica,caudal,concentración,constante de equilibrio,densidad,energía,fuerza,humedad,intensidad,luminosidad,magnitud sísmica,masa,masa molar,molalidad,molaridad,osmolaridad,peso,ph,potencia,presión,presión atmosférica,presión de vapor,presión osmótica,presión parcial,producto de solubilidad,salinidad,temperatura,tonicidad,valencia,velocidad de reacción,volumen',
  materialProperty:
    'acción capilar,acidez,adhesión,alotropía,anisotropía,basicidad,brillo,capilaridad,cohesión,compresibilidad,conductividad,diamagnetismo,ductilidad,dureza,elasticidad,ferromagnetismo,fragilidad,isomería,maleabilidad,opacidad,paramagnetismo,permeabilidad,polaridad,polarizabilidad,porosidad,punto de ebullición,punto de fusión,quiralidad,reactividad,solubilidad,superconductividad,tenacidad,tensión superficial,toxicidad,viscosidad,volatilidad',
  unit: 'amperio,caloría,culombio,decibelio,galón,gramo,hectárea,hercio,julio,kelvin,kilogramo,kilovatio,litro,miligramo,mililitro,mol,newton,ohmio,onza,pascal,tonelada,vatio,voltio',
  timeUnit:
    'año,década,día,hora,mes,milenio,minuto,segundo,semana,siglo,trimestre',
  instrument:
    'amperímetro,anemómetro,astrolabio,balanza,barómetro,brújula,calorímetro,dinamómetro,espectrómetro,estetoscopio,higrómetro,interferómetro,manómetro,microscopio,microscopio electrónico,microscopio óptico,osciloscopio,pluviómetro,radar,sextante,sismógrafo,sonar,sonda espacial,telescopio,teodolito,termómetro,voltímetro',
  machine:
    'aerogenerador,alternador,compresor,dinamo,engranaje,generador,horno,imprenta,máquina de vapor,molino,motor,motor de combustión,motor eléctrico,noria,palanca,panel solar,pistón,plano inclinado,polea,reactor,robot,telar,teléfono,telégrafo,turbina',
  electricalComponent:
    'aislante,amplificador,ánodo,batería,bobina,bombilla,cable,cátodo,condensador,conductor,diodo,electrodo,electroimán,fusible,imán,interruptor,pila,resistor,semiconductor,sensor,transformador,transistor',
  opticalComponent:
    'espejo,fibra óptica,láser,lente,lupa,ocular,polarizador,prisma,reflector,rejilla de difracción',
  tool: 'aguja,arado,azada,bifaz,cincel,cuchillo,hacha,hoz,martillo,pala',
  vehicle:
    'autobús,automóvil,avión,barco,bicicleta,buque,camión,canoa,carabela,carro,cohete,galeón,helicóptero,locomotora,nave espacial,submarino,tanque,tranvía,tren',
  landform:
    'acantilado,altiplanicie,altiplano,anticlinal,archipiélago,barranco,cabo,cerro,colina,cordillera,costa,cuenca,cueva,delta,desfiladero,dolina,dorsal,duna,escarpe,estalactita,estalagmita,falla,fosa,glaciar,isla,istmo,llanura,llanura abisal,macizo,meandro,meseta,montaña,oasis,penillanura,península,plataforma continental,pliegue,sierra,sinclinal,talud,valle,vertiente,volcán',
  bodyOfWater:
    'acuífero,afluente,agua subterránea,arroyo,bahía,cascada,corriente marina,embalse,estanque,estrecho,estuario,fiordo,fuente termal,golfo,lago,laguna,manantial,mar,océano,ría,río',
  biome:
    'arrecife,bosque,bosque caducifolio,bosque mediterráneo,dehesa,desierto,estepa,humedal,manglar,marisma,matorral,pantano,páramo,pradera,sabana,selva,selva tropical,taiga,tundra',
  earthLayer:
    'astenosfera,atmósfera,biosfera,corteza,corteza continental,corteza oceánica,corteza terrestre,geosfera,hidrosfera,litosfera,manto,núcleo,núcleo externo,núcleo interno',
  atmosphereLayer:
    'capa de ozono,estratosfera,exosfera,ionosfera,mesosfera,termosfera,troposfera',
  geographicLine:
    'curva de nivel,ecuador,hemisferio,huso horario,latitud,longitud,meridiano,paralelo,polo,trópico',
  celestialBody:
    'agujero negro,asteroide,cometa,constelación,cuásar,estrella,exoplaneta,galaxia,luna,meteorito,nebulosa,planeta,planeta enano,satélite,sol,supernova',
  atomicStructure:
    'banda de conducción,banda de valencia,banda prohibida,capa de valencia,capa electrónica,celda unitaria,configuración electrónica,estado excitado,estado fundamental,nivel de energía,nube electrónica,orbital,par solitario,red cristalina,subcapa',
  chemicalNotation:
    'ecuación química,estructura de lewis,fórmula empírica,fórmula estructural,fórmula molecular,símbolo químico,tabla periódica',
  faultFeature:
    'batolito,cámara magmática,cratón,dorsal oceánica,epicentro,hipocentro,límite de placas,placa tectónica,punto caliente,rift,zona de subducción',
  astronomicalEvent:
    'acreción,afelio,aurora boreal,corrimiento al rojo,eclipse,equinoccio,mancha solar,marea,paralaje,perihelio,precesión,solsticio,viento solar',
  spectrum:
    'espectro continuo,espectro de absorción,espectro de emisión,espectro electromagnético,espectro visible,línea espectral',
  thresholdPoint:
    'cero absoluto,punto crítico,punto de congelación,punto de ebullición,punto de equivalencia,punto de fusión,punto de rocío,punto isoeléctrico,punto triple',
  mapProperty:
    'acimut,altitud,azimut,declinación,escala cartográfica,latitud,longitud geográfica',
  lengthUnit:
    'angstrom,año luz,centímetro,decímetro,kilómetro,metro,micrómetro,milímetro,milla,nanómetro,pársec,picómetro,pulgada,unidad astronómica',
  dataUnit:
    'bit,byte,gigabyte,kilobyte,megabit,megabyte,octeto,petabyte,terabyte',
  mechanicalQuantity:
    'aceleración,aceleración angular,aceleración centrípeta,cantidad de movimiento,coeficiente de rozamiento,desplazamiento,energía,fuerza,impulso,inercia,masa,momento angular,momento de inercia,momento lineal,peso,potencia,rapidez,torque,trabajo,velocidad,velocidad angular,velocidad de escape,velocidad instantánea,velocidad media',
  electricalQuantity:
    'campo eléctrico,campo magnético,capacitancia,carga,carga eléctrica,conductancia,corriente,corriente eléctrica,densidad de corriente,diferencia de potencial,flujo eléctrico,flujo magnético,fuerza electromotriz,impedancia,inductancia,intensidad de corriente,permitividad,potencia eléctrica,potencial eléctrico,reactancia,resistencia,resistividad,tensión eléctrica,voltaje',
  waveQuantity:
    'amplitud,desfase,distancia focal,frecuencia,frecuencia angular,frecuencia de resonancia,índice de refracción,intensidad,longitud de onda,número de onda,velocidad de la luz,velocidad de propagación,velocidad del sonido',
  atomicQuantity:
    'afinidad electrónica,carga formal,carga nuclear efectiva,defecto de masa,electronegatividad,energía de enlace,energía de ionización,espín,estado de oxidación,longitud de enlace,masa atómica,masa molar,masa molecular,momento dipolar,número atómico,número cuántico,número cuántico magnético,número cuántico principal,número de masa,número de oxidación,número másico,periodo de semidesintegración,radio atómico,radio iónico,vida media',
  physiologicalQuantity:
    'capacidad vital,contractilidad,fracción de eyección,frecuencia cardíaca,frecuencia respiratoria,gasto cardíaco,glucemia,hematocrito,índice de masa corporal,metabolismo basal,poscarga,potencial de acción,potencial de membrana,potencial de reposo,precarga,presión arterial,presión diastólica,presión sanguínea,presión sistólica,resistencia periférica,saturación de oxígeno,tasa de filtración glomerular,temperatura corporal,volemia,volumen corriente,volumen residual,volumen sistólico',
  opticalPhenomenon:
    'aberración cromática,atenuación,birrefringencia,difracción,dispersión,efecto compton,efecto doppler,efecto fotoeléctrico,emisión,fluorescencia,fosforescencia,interferencia,interferencia constructiva,interferencia destructiva,luminiscencia,polarización,reflexión,reflexión difusa,reflexión interna total,reflexión total,refracción,resonancia,superposición',
  nuclearProcess:
    'aniquilación,captura de electrones,captura electrónica,captura neutrónica,decaimiento alfa,decaimiento beta,desintegración alfa,desintegración beta,desintegración radiactiva,emisión de positrones,emisión gamma,fisión,fisión nuclear,fusión nuclear,nucleosíntesis,radiactividad,reacción en cadena,transmutación',
  deformation:
    'alargamiento,cizalladura,compresión,deformación elástica,deformación plástica,pandeo,torsión,tracción',
  organicClass:
    'ácido carboxílico,alcano,alcohol,aldehído,alqueno,alquino,amida,amina,cetona,cicloalcano,compuesto aromático,éster,éter,fenol,haloalcano,hidrocarburo,nitrilo,tiol',
  elementGroup:
    'actínido,calcógeno,gas noble,halógeno,lantánido,metal,metal alcalino,metal alcalinotérreo,metal de transición,metaloide,no metal,semimetal,tierra rara',
  volcanicLandform:
    'caldera,colada de lava,cono volcánico,cráter,domo de lava,estratovolcán,fuente termal,fumarola,géiser,solfatara,volcán,volcán en escudo',
  glacialLandform:
    'banquisa,casquete glaciar,circo glaciar,drumlin,esker,fiordo,glaciar,iceberg,morrena,morrena lateral,morrena terminal,valle colgado,valle glaciar',
  faultType:
    'anticlinal,cabalgamiento,falla de desgarre,falla inversa,falla normal,falla transformante,fosa tectónica,graben,horst,límite convergente,límite divergente,rift,sinclinal,zona de subducción',
  geologicalHazard:
    'avalancha,deslizamiento,erupción,erupción volcánica,flujo piroclástico,lahar,maremoto,seísmo,sismo,terremoto,tsunami',
  acceleratorOrDetector:
    'acelerador de partículas,acelerador lineal,betatrón,cámara de burbujas,cámara de niebla,ciclotrón,colisionador,contador geiger,sincrotrón',
  labware:
    'bureta,crisol,embudo,matraz,matraz aforado,mechero bunsen,pipeta,placa de petri,probeta,tubo de ensayo,vaso de precipitados',
  thermalQuantity:
    'calor de fusión,calor de vaporización,calor específico,calor latente,capacidad calorífica,conductividad térmica,energía de activación,energía interna,energía libre de gibbs,energía reticular,entalpía,entalpía de formación,entalpía de fusión,entalpía de vaporización,entropía,temperatura',
  mechanicalStress:
    'esfuerzo cortante,esfuerzo de compresión,esfuerzo de tracción,límite elástico,módulo de compresibilidad,módulo de corte,módulo de elasticidad,módulo de young,resistencia a la tracción',
  thermodynamicProcess:
    'ciclo de carnot,ciclo de otto,proceso adiabático,proceso irreversible,proceso isobárico,proceso isocórico,proceso isotérmico,proceso reversible',
  solidType:
    'sólido amorfo,sólido covalente,sólido cristalino,sólido iónico,sólido metálico,sólido molecular',
  naturalCycle:
    'ciclo de las rocas,ciclo del agua,ciclo del azufre,ciclo del carbono,ciclo del fósforo,ciclo del nitrógeno,ciclo del oxígeno,ciclo hidrológico',
  mapProjection:
    'proyección acimutal,proyección cilíndrica,proyección conforme,proyección cónica,proyección equidistante,proyección equivalente',
  carbonAllotrope:
    'carbón activado,carbono amorfo,diamante,fullereno,grafeno,grafito,hollín,nanotubo',
  plastic:
    'baquelita,nailon,poliamida,policarbonato,policloruro de vinilo,poliéster,poliestireno,polietileno,polipropileno,poliuretano,silicona',
  functionalGroup:
    'grupo acetilo,grupo alquilo,grupo amino,grupo carbonilo,grupo carboxilo,grupo fosfato,grupo hidroxilo,grupo metilo',
  cloudType:
    'altocúmulo,altoestrato,cirro,cirrocúmulo,cirroestrato,cúmulo,cumulonimbo,estratocúmulo,nimboestrato',
  windType:
    'alisio,brisa marina,cierzo,corriente en chorro,mistral,monzón,siroco,tramontana,viento alisio',
  airMassFeature:
    'anticiclón,borrasca,célula de hadley,frente cálido,frente frío,frente ocluido,frente polar,gota fría,masa de aire,zona de convergencia intertropical',
  coastalLandform:
    'acantilado,albufera,archipiélago,atolón,bahía,cabo,delta,duna,estuario,istmo,marisma,península,playa,ría,tómbolo',
  seafloorFeature:
    'arco insular,cañón submarino,dorsal oceánica,fosa oceánica,fuente hidrotermal,llanura abisal,monte submarino,plataforma continental,talud continental',
  riverFeature:
    'abanico aluvial,afluente,cascada,cauce,confluencia,cuenca hidrográfica,curso alto,curso bajo,curso medio,desembocadura,llanura aluvial,meandro,terraza fluvial',
  soilType: 'chernozem,humus,laterita,loess,permafrost,podsol',
  starType:
    'agujero negro,cefeida,cuásar,enana blanca,enana marrón,enana roja,estrella binaria,estrella de neutrones,gigante roja,protoestrella,púlsar,supergigante,supernova',
  seismicWave:
    'onda de love,onda de rayleigh,onda longitudinal,onda p,onda s,onda superficial,onda transversal',
};
