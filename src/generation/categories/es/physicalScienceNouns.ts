import type { TermListsByCategory } from '../types';

export const PHYSICAL_SCIENCE_NOUNS: TermListsByCategory = {
  environmentalProblem:
    'acidificación,calentamiento global,cambio climático,contaminación,deforestación,desertificación,desertización,efecto invernadero,esmog,eutrofización,lluvia ácida,salinización,sobreexplotación,sobrepastoreo,sobrepesca',
  chemicalElement:
    'aluminio,antimonio,argón,arsénico,azufre,bario,berilio,bismuto,boro,bromo,cadmio,calcio,carbono,cesio,cinc,cloro,cobalto,cobre,cromo,estaño,estroncio,flúor,fósforo,galio,germanio,helio,hidrógeno,hierro,kriptón,litio,magnesio,manganeso,mercurio,molibdeno,neón,níquel,nitrógeno,oro,oxígeno,paladio,plata,platino,plomo,plutonio,polonio,potasio,radón,rubidio,selenio,silicio,sodio,titanio,torio,uranio,vanadio,wolframio,xenón,yodo,zinc',
  compound:
    'acetileno,acetona,ácido acético,ácido carbónico,ácido cítrico,ácido clorhídrico,ácido fosfórico,ácido nítrico,ácido sulfhídrico,ácido sulfúrico,agua,amoniaco,amoníaco,amonio,benceno,bicarbonato,butano,carbonato,carbonato de calcio,cloruro,cloruro de sodio,dióxido de azufre,dióxido de carbono,dióxido de nitrógeno,etano,etanol,eteno,etileno,fenol,fosfato,hidróxido de sodio,metano,metanol,monóxido de carbono,nitrato,óxido de calcio,óxido nitroso,oxígeno,ozono,peróxido de hidrógeno,propano,sílice,sulfato,tolueno,urea,vapor de agua',
  compoundClass:
    'ácido,ácido carboxílico,ácido débil,ácido fuerte,actínido,álcali,alcano,alcohol,aldehído,alqueno,alquino,amida,amina,anhídrido,base débil,base fuerte,cetona,compuesto covalente,compuesto inorgánico,compuesto iónico,éster,éter,gas noble,halógeno,hidrácido,hidrocarburo,hidróxido,hidruro,lantánido,metal,metal alcalino,metal de transición,metaloide,monómero,no metal,óxido,oxoácido,polímero,sal',
  mixture:
    'aerosol,aleación,coloide,compuesto,disolución,emulsión,espuma,gel,mezcla heterogénea,mezcla homogénea,suspensión,sustancia pura',
  chemicalAgent:
    'abono,catalizador,coenzima,cofactor,contaminante,disolvente,electrolito,fertilizante,herbicida,inhibidor,oxidante,pesticida,pigmento,plaguicida,precipitado,reactivo,reactivo limitante,reductor,soluto,solvente,sustrato,tampón,toxina',
  stateOfMatter: 'cristal,fluido,gas,líquido,plasma,sólido,vapor',
  material:
    'acero,adobe,bronce,cartón,caucho,cemento,cera,cerámica,cuero,hormigón,ladrillo,lana,latón,madera,marfil,nailon,papiro,pergamino,piedra,plástico,porcelana,seda,vidrio',
  fuel: 'biocombustible,biomasa,carbón,diésel,gas natural,gasóleo,gasolina,hulla,leña,lignito,petróleo,queroseno,turba',
  rock: 'andesita,arenisca,basalto,caliza,conglomerado,cuarcita,esquisto,gabro,gneis,granito,lava,magma,mármol,obsidiana,piedra pómez,pizarra,riolita,roca ígnea,roca magmática,roca metamórfica,roca sedimentaria',
  mineral:
    'bauxita,calcita,cuarzo,diamante,feldespato,galena,grafito,halita,hematita,magnetita,mica,olivino,pirita,talco,yeso',
  sediment:
    'arcilla,arena,barro,ceniza,grava,humus,limo,lodo,loess,permafrost,polvo,suelo',
  subatomicParticle:
    'bosón,electrón,electrón de valencia,fermión,fotón,gluon,hadrón,leptón,muon,neutrino,neutrón,nucleón,partícula alfa,partícula beta,positrón,protón,quark',
  chemicalSpecies:
    'anión,átomo,catión,dipolo,ion,isómero,isótopo,molécula,radical libre',
  reactionType:
    'catálisis,combustión,corrosión,descomposición,desnaturalización,desnitrificación,disociación,electrólisis,esterificación,fosforilación,hidrogenación,hidrólisis,ionización,metilación,neutralización,nitrificación,oxidación,polimerización,reacción endotérmica,reacción exotérmica,reacción redox,reducción,saponificación,síntesis,sustitución',
  phaseChange:
    'condensación,congelación,cristalización,ebullición,escorrentía,evaporación,evapotranspiración,fusión,infiltración,licuefacción,precipitación,solidificación,sublimación,vaporización',
  physicalProcess:
    'absorción,caída libre,colisión,compresión,conducción,convección,desintegración,difracción,dilatación,dispersión,efecto doppler,efecto fotoeléctrico,emisión,fisión,fisión nuclear,fusión nuclear,inducción,interferencia,oscilación,polarización,radiación,radiactividad,reflexión,refracción,resonancia,rotación,traslación,vibración',
  geologicalProcess:
    'abrasión,cementación,compactación,deriva continental,diagénesis,erosión,glaciación,lixiviación,magmatismo,metamorfismo,meteorización,orogénesis,plegamiento,sedimentación,subducción,vulcanismo',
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
    'aceleración,albedo,altitud,amplitud,amplitud térmica,calor específico,calor latente,campo eléctrico,campo magnético,cantidad de movimiento,capacitancia,carga,carga eléctrica,caudal,concentración,corriente,corriente eléctrica,densidad,desplazamiento,diferencia de potencial,distancia,distancia focal,energía,entalpía,entropía,flujo magnético,frecuencia,frecuencia cardíaca,fuerza,humedad,impedancia,impulso,índice de refracción,inductancia,inercia,intensidad,longitud de onda,luminosidad,masa,masa atómica,masa molar,molalidad,molaridad,momento angular,momento lineal,número atómico,número de oxidación,número másico,peso,ph,potencia,potencial de acción,potencial eléctrico,presión,presión arterial,presión atmosférica,presión osmótica,presión parcial,radio atómico,rapidez,rendimiento,resistencia,resistividad,salinidad,temperatura,torque,trabajo,valencia,velocidad,velocidad angular,velocidad de reacción,voltaje,volumen',
  materialProperty:
    'acidez,adhesión,brillo,cohesión,conductividad,ductilidad,dureza,elasticidad,electronegatividad,energía de ionización,fragilidad,maleabilidad,permeabilidad,polaridad,porosidad,punto de ebullición,punto de fusión,reactividad,solubilidad,tenacidad,tensión superficial,toxicidad,viscosidad',
  unit: 'amperio,año luz,bit,byte,caloría,centímetro,culombio,decibelio,galón,gigabyte,gramo,hectárea,hercio,julio,kelvin,kilogramo,kilómetro,kilovatio,litro,megabyte,metro,micrómetro,miligramo,mililitro,milímetro,milla,mol,nanómetro,newton,ohmio,onza,pascal,pulgada,tonelada,vatio,voltio',
  timeUnit:
    'año,década,día,hora,mes,milenio,minuto,segundo,semana,siglo,trimestre',
  instrument:
    'amperímetro,anemómetro,astrolabio,balanza,barómetro,brújula,bureta,calorímetro,dinamómetro,estetoscopio,matraz,microscopio,microscopio electrónico,microscopio óptico,osciloscopio,pipeta,pluviómetro,probeta,radar,sextante,sismógrafo,telescopio,termómetro,tubo de ensayo,voltímetro',
  machine:
    'aerogenerador,alternador,compresor,dinamo,engranaje,generador,horno,imprenta,máquina de vapor,molino,motor,motor de combustión,motor eléctrico,noria,palanca,panel solar,pistón,plano inclinado,polea,reactor,robot,telar,teléfono,telégrafo,turbina',
  electricalComponent:
    'aislante,amplificador,ánodo,batería,bobina,bombilla,cable,cátodo,condensador,conductor,diodo,electrodo,electroimán,fusible,imán,interruptor,pila,resistor,semiconductor,sensor,transformador,transistor',
  opticalComponent: 'espejo,fibra óptica,láser,lente,lupa,ocular,prisma',
  tool: 'aguja,arado,azada,bifaz,cincel,cuchillo,hacha,hoz,martillo,pala',
  vehicle:
    'autobús,automóvil,avión,barco,bicicleta,buque,camión,canoa,carabela,carro,coche,cohete,galeón,helicóptero,locomotora,nave espacial,submarino,tanque,tranvía,tren',
  landform:
    'acantilado,albufera,altiplanicie,altiplano,anticlinal,archipiélago,atolón,barranco,cabo,caldera,cerro,colina,cordillera,costa,cráter,cuenca,cueva,delta,desfiladero,dolina,dorsal,duna,falla,fosa,géiser,glaciar,isla,istmo,llanura,llanura abisal,macizo,meandro,meseta,montaña,morrena,penillanura,península,plataforma continental,playa,pliegue,sierra,sinclinal,talud,tómbolo,valle,vertiente,volcán',
  bodyOfWater:
    'acuífero,afluente,agua subterránea,arroyo,bahía,cascada,embalse,estanque,estrecho,estuario,fiordo,golfo,lago,laguna,manantial,mar,océano,ría,río',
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
};
