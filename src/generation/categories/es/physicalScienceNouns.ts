import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acidificación,calentamiento global,cambio climático,contaminación,deforestación,desertificación,desertización,efecto invernadero,esmog,eutrofización,lluvia ácida,salinización,sobreexplotación,sobrepastoreo,sobrepesca',
  chemicalElement:
    'aluminio,antimonio,argón,arsénico,azufre,bario,berilio,bismuto,boro,bromo,cadmio,calcio,carbono,cesio,cinc,cloro,cobalto,cobre,cromo,estaño,estroncio,flúor,fósforo,galio,germanio,helio,hidrógeno,hierro,kriptón,litio,magnesio,manganeso,mercurio,molibdeno,neón,níquel,nitrógeno,oro,oxígeno,paladio,plata,platino,plomo,plutonio,polonio,potasio,radón,rubidio,selenio,silicio,sodio,titanio,torio,uranio,vanadio,wolframio,xenón,yodo,zinc',
  compound:
    'acetileno,acetona,ácido acético,ácido carbónico,ácido cítrico,ácido clorhídrico,ácido fosfórico,ácido nítrico,ácido sulfhídrico,ácido sulfúrico,agua,amoniaco,amoníaco,amonio,benceno,bicarbonato,butano,carbonato,carbonato de calcio,cloruro,cloruro de sodio,dióxido de azufre,dióxido de carbono,dióxido de nitrógeno,etano,etanol,eteno,etileno,fenol,fosfato,hidróxido de sodio,metano,metanol,monóxido de carbono,nitrato,óxido de calcio,óxido nitroso,oxígeno,ozono,peróxido de hidrógeno,propano,sílice,sulfato,tolueno,urea,vapor de agua',
  compoundClass:
    'ácido,ácido carboxílico,ácido débil,ácido fuerte,actínido,álcali,alcano,alcohol,aldehído,alqueno,alquino,amida,amina,anfolito,anhídrido,base débil,base fuerte,calcógeno,cetona,compuesto covalente,compuesto inorgánico,compuesto iónico,elastómero,éster,éter,fenol,gas noble,halógeno,hidrácido,hidrato,hidrocarburo,hidróxido,hidruro,lantánido,metal,metal alcalino,metal de transición,metaloide,monómero,nitrilo,no metal,oxiácido,óxido,oxoácido,polímero,sal,silicato,tensioactivo,termoestable,termoplástico',
  mixture:
    'aerosol,aleación,coloide,compuesto,disolución,emulsión,espuma,gel,mezcla heterogénea,mezcla homogénea,precipitado,soluto,suspensión,sustancia pura',
  chemicalAgent:
    'abono,catalizador,coenzima,cofactor,contaminante,disolvente,electrolito,fertilizante,herbicida,inhibidor,oxidante,pesticida,pigmento,plaguicida,precipitado,reactivo,reactivo limitante,reductor,soluto,solvente,sustrato,tampón,toxina',
  stateOfMatter: 'cristal,fluido,gas,líquido,plasma,sólido,vapor',
  material:
    'acero,adobe,bronce,cartón,caucho,cemento,cera,cerámica,cuero,hormigón,ladrillo,lana,latón,madera,marfil,nailon,papiro,pergamino,piedra,plástico,porcelana,seda,vidrio',
  fuel: 'biocombustible,biomasa,carbón,diésel,gas natural,gasóleo,gasolina,hulla,leña,lignito,petróleo,queroseno,turba',
  rock: 'andesita,arenisca,basalto,caliza,conglomerado,cuarcita,esquisto,gabro,gneis,granito,lava,magma,mármol,obsidiana,piedra pómez,pizarra,riolita,roca ígnea,roca magmática,roca metamórfica,roca sedimentaria',
  mineral:
    'anfíbol,apatito,bauxita,calcita,circón,corindón,cuarzo,diamante,feldespato,fluorita,fullereno,galena,grafeno,grafito,granate,halita,hematita,magnetita,mica,olivino,pirita,piroxeno,talco,yeso',
  sediment:
    'arcilla,arena,barro,ceniza,grava,humus,limo,lodo,loess,permafrost,polvo,suelo',
  subatomicParticle:
    'bosón,electrón,electrón de valencia,fermión,fotón,gluon,hadrón,leptón,muon,neutrino,neutrón,nucleón,partícula alfa,partícula beta,positrón,protón,quark',
  chemicalSpecies:
    'alótropo,anión,átomo,carbocatión,catión,diastereoisómero,dipolo,electrófilo,enantiómero,ion,isómero,isótopo,ligando,molécula,nucleófilo,racemato,radical libre,radioisótopo,zwitterión',
  reactionType:
    'catálisis,combustión,corrosión,descomposición,desnaturalización,desnitrificación,disociación,electrólisis,esterificación,fosforilación,hidrogenación,hidrólisis,ionización,metilación,neutralización,nitrificación,oxidación,polimerización,reacción endotérmica,reacción exotérmica,reacción redox,reducción,saponificación,síntesis,sustitución',
  phaseChange:
    'condensación,congelación,cristalización,deposición,ebullición,escorrentía,evaporación,evapotranspiración,fusión,infiltración,licuefacción,precipitación,solidificación,sublimación,vaporización',
  physicalProcess:
    'absorción,adsorción,advección,aniquilación,atenuación,caída libre,captura de electrones,colisión,compresión,conducción,convección,desintegración,desintegración alfa,desintegración beta,difracción,dilatación,dilatación térmica,dispersión,dopaje,efecto doppler,efecto fotoeléctrico,emisión,excitación,fisión,fisión nuclear,fluorescencia,fosforescencia,fusión nuclear,inducción,interferencia,magnetización,oscilación,polarización,radiación,radiactividad,reflexión,refracción,relajación,resonancia,rotación,superposición,transmutación,traslación,turbulencia,vibración',
  geologicalProcess:
    'abrasión,cementación,compactación,denudación,deriva continental,diagénesis,erosión,expansión oceánica,fosilización,glaciación,intrusión,isostasia,lixiviación,magmatismo,metamorfismo,meteorización,orogénesis,plegamiento,sedimentación,subducción,subsidencia,transgresión marina,vulcanismo',
  labTechnique:
    'calorimetría,centrifugación,clonación,cromatografía,datación,decantación,destilación,dilución,electroforesis,espectrometría,espectroscopia,filtración,microscopía,secuenciación,tamizado,tinción,titulación',
  industrialProcess:
    'barbecho,compostaje,desalinización,forja,fundición,hilado,pasteurización,perforación,producción en serie,reciclaje,refinado,regadío,riego,rotación de cultivos,soldadura',
  force:
    'electromagnetismo,empuje,fricción,fuerza centrípeta,fuerza elástica,fuerza eléctrica,fuerza gravitatoria,fuerza magnética,fuerza neta,fuerza normal,fuerza resultante,gravedad,gravitación,magnetismo,rozamiento,tensión',
  energyForm:
    'calor,electricidad,energía cinética,energía de activación,energía eléctrica,energía eólica,energía geotérmica,energía hidráulica,energía interna,energía luminosa,energía mecánica,energía nuclear,energía potencial,energía química,energía solar,energía térmica,luz,sonido',
  radiation:
    'infrarrojo,luz visible,microondas,onda de radio,onda longitudinal,onda sísmica,onda sonora,onda transversal,radiación infrarroja,radiación ultravioleta,rayos gamma,rayos x,ultravioleta',
  bond: 'enlace covalente,enlace de hidrógeno,enlace doble,enlace glucosídico,enlace iónico,enlace metálico,enlace peptídico,enlace simple,enlace triple,puente de hidrógeno',
  weatherPhenomenon:
    'alisio,anticiclón,borrasca,brisa,cirro,cúmulo,escarcha,frente cálido,frente frío,granizo,helada,llovizna,lluvia,masa de aire,monzón,nevada,niebla,nieve,nube,rayo,rocío,tormenta,viento',
  naturalHazard:
    'alud,avalancha,ciclón,deslizamiento,epidemia,erupción,erupción volcánica,huracán,incendio,inundación,maremoto,ola de calor,pandemia,seísmo,sequía,sismo,terremoto,tifón,tornado,tsunami',
  climate:
    'clima árido,clima continental,clima de montaña,clima desértico,clima ecuatorial,clima mediterráneo,clima oceánico,clima polar,clima templado,clima tropical',
  physicalQuantity:
    'aceleración,albedo,altitud,amplitud,amplitud térmica,calor específico,calor latente,campo eléctrico,campo magnético,cantidad de movimiento,capacidad vital,capacitancia,carga,carga eléctrica,caudal,concentración,constante de equilibrio,corriente,corriente eléctrica,densidad,desplazamiento,diferencia de potencial,distancia,distancia focal,energía,energía de enlace,entalpía,entropía,espín,flujo magnético,frecuencia,frecuencia cardíaca,fuerza,gasto cardíaco,hematocrito,humedad,impedancia,impulso,índice de refracción,inductancia,inercia,intensidad,longitud de onda,luminosidad,magnitud sísmica,masa,masa atómica,masa molar,molalidad,molaridad,momento angular,momento dipolar,momento lineal,número atómico,número cuántico,número de masa,número de oxidación,número másico,osmolaridad,peso,ph,potencia,potencial de acción,potencial eléctrico,presión,presión arterial,presión atmosférica,presión de vapor,presión osmótica,presión parcial,producto de solubilidad,radio atómico,rapidez,rendimiento,resistencia,resistividad,salinidad,temperatura,tonicidad,torque,trabajo,valencia,velocidad,velocidad angular,velocidad de reacción,voltaje,volumen,volumen corriente,volumen sistólico',
  materialProperty:
    'acción capilar,acidez,adhesión,afinidad electrónica,alotropía,anisotropía,basicidad,brillo,capilaridad,cohesión,compresibilidad,conductividad,diamagnetismo,ductilidad,dureza,elasticidad,electronegatividad,energía de ionización,ferromagnetismo,fragilidad,isomería,maleabilidad,opacidad,paramagnetismo,permeabilidad,polaridad,polarizabilidad,porosidad,punto de ebullición,punto de fusión,quiralidad,reactividad,solubilidad,superconductividad,tenacidad,tensión superficial,toxicidad,viscosidad,volatilidad',
  unit: 'amperio,año luz,bit,byte,caloría,centímetro,culombio,decibelio,galón,gigabyte,gramo,hectárea,hercio,julio,kelvin,kilogramo,kilómetro,kilovatio,litro,megabyte,metro,micrómetro,miligramo,mililitro,milímetro,milla,mol,nanómetro,newton,ohmio,onza,pascal,pulgada,tonelada,vatio,voltio',
  timeUnit:
    'año,década,día,hora,mes,milenio,minuto,segundo,semana,siglo,trimestre',
  instrument:
    'acelerador de partículas,amperímetro,anemómetro,astrolabio,balanza,barómetro,brújula,bureta,calorímetro,ciclotrón,dinamómetro,espectrómetro,estetoscopio,higrómetro,interferómetro,manómetro,matraz,microscopio,microscopio electrónico,microscopio óptico,osciloscopio,pipeta,pluviómetro,probeta,radar,sextante,sismógrafo,sonar,sonda espacial,telescopio,teodolito,termómetro,tubo de ensayo,voltímetro',
  machine:
    'aerogenerador,alternador,compresor,dinamo,engranaje,generador,horno,imprenta,máquina de vapor,molino,motor,motor de combustión,motor eléctrico,noria,palanca,panel solar,pistón,plano inclinado,polea,reactor,robot,telar,teléfono,telégrafo,turbina',
  electricalComponent:
    'aislante,amplificador,ánodo,batería,bobina,bombilla,cable,cátodo,condensador,conductor,diodo,electrodo,electroimán,fusible,imán,interruptor,pila,resistor,semiconductor,sensor,transformador,transistor',
  opticalComponent:
    'espejo,fibra óptica,láser,lente,lupa,ocular,polarizador,prisma,reflector,rejilla de difracción',
  tool: 'aguja,arado,azada,bifaz,cincel,cuchillo,hacha,hoz,martillo,pala',
  vehicle:
    'autobús,automóvil,avión,barco,bicicleta,buque,camión,canoa,carabela,carro,coche,cohete,galeón,helicóptero,locomotora,nave espacial,submarino,tanque,tranvía,tren',
  landform:
    'abanico aluvial,acantilado,albufera,altiplanicie,altiplano,anticlinal,archipiélago,atolón,barranco,cabo,caldera,cerro,colina,cordillera,costa,cráter,cuenca,cuenca hidrográfica,cueva,delta,desfiladero,dolina,dorsal,drumlin,duna,escarpe,estalactita,estalagmita,falla,fosa,fumarola,géiser,glaciar,isla,istmo,llanura,llanura abisal,llanura aluvial,macizo,meandro,meseta,montaña,monte submarino,morrena,oasis,penillanura,península,plataforma continental,playa,pliegue,sierra,sinclinal,talud,tómbolo,valle,vertiente,volcán',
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
    'agujero negro,asteroide,cometa,constelación,cuásar,enana blanca,estrella,estrella de neutrones,exoplaneta,galaxia,gigante roja,luna,meteorito,nebulosa,planeta,planeta enano,púlsar,satélite,sol,supernova',
  atomicStructure:
    'banda de conducción,banda de valencia,banda prohibida,capa de valencia,capa electrónica,celda unitaria,configuración electrónica,estado excitado,estado fundamental,nivel de energía,nube electrónica,orbital,par solitario,red cristalina,subcapa',
  chemicalNotation:
    'ecuación química,estructura de lewis,fórmula empírica,fórmula estructural,fórmula molecular,símbolo químico,tabla periódica',
  faultFeature:
    'anticlinal,batolito,cabalgamiento,cámara magmática,cratón,dorsal oceánica,epicentro,falla normal,falla transformante,hipocentro,horst,límite de placas,placa tectónica,punto caliente,rift,sinclinal,zona de subducción',
  astronomicalEvent:
    'acreción,afelio,aurora boreal,corrimiento al rojo,eclipse,equinoccio,mancha solar,marea,paralaje,perihelio,precesión,solsticio,viento solar',
  spectrum:
    'espectro continuo,espectro de absorción,espectro de emisión,espectro electromagnético,espectro visible,línea espectral',
  thresholdPoint:
    'cero absoluto,punto crítico,punto de congelación,punto de ebullición,punto de equivalencia,punto de fusión,punto de rocío,punto isoeléctrico,punto triple',
  mapProperty:
    'acimut,altitud,azimut,declinación,escala cartográfica,latitud,longitud geográfica',
};
