import type { SubjectTaxonomy } from '../Taxonomy';

export const GEOGRAPHY: SubjectTaxonomy = `
continente: Europa, Asia, África, América, Oceanía, Antártida
(región del mundo): América del Norte=Norteamérica, América del Sur=Sudamérica=Suramérica, América Central=Centroamérica, Caribe, Oriente Medio=Medio Oriente=Oriente Próximo, Europa Occidental=Europa occidental, Europa Oriental=Europa del Este=Europa oriental, África subsahariana, Magreb, Sudeste Asiático=sudeste asiático, Asia Central=Asia central, Extremo Oriente=Lejano Oriente, Escandinavia, Balcanes
océano: Atlántico=océano Atlántico, Pacífico=océano Pacífico, Índico=océano Índico, Ártico=océano Ártico=océano Glacial Ártico, océano Antártico=océano Austral
mar: Mediterráneo=mar Mediterráneo, mar Caribe, mar Negro, mar Rojo, mar Báltico=Báltico, mar del Norte, mar Cantábrico=Cantábrico, mar Egeo=Egeo, mar Adriático=Adriático, mar Caspio=Caspio, mar Muerto, mar Jónico, mar Tirreno
país europeo: España, Francia, Alemania, Italia, Portugal, Reino Unido=Gran Bretaña, Irlanda, Países Bajos=Holanda, Bélgica, Luxemburgo, Suiza, Austria, Polonia, Hungría, República Checa=Chequia, Eslovaquia, Rumania=Rumanía, Bulgaria, Grecia, Suecia, Noruega, Dinamarca, Finlandia, Islandia, Rusia, Ucrania, Bielorrusia, Serbia, Croacia, Eslovenia, Albania, Estonia, Letonia, Lituania, Malta, Chipre, Andorra, Checoslovaquia, Yugoslavia
(nación del Reino Unido): Inglaterra, Escocia, Gales, Irlanda del Norte
país americano: México=Méjico, Argentina, Brasil, Chile, Perú, Colombia, Venezuela, Ecuador, Bolivia, Paraguay, Uruguay, Cuba, Guatemala, Honduras, El Salvador, Nicaragua, Costa Rica, Panamá, República Dominicana, Haití, Estados Unidos=EE. UU.=EE.UU.=EUA, Canadá, Jamaica, Belice
país sudamericano: Argentina, Brasil, Chile, Perú, Colombia, Venezuela, Ecuador, Bolivia, Paraguay, Uruguay, Guyana, Surinam
país centroamericano: Guatemala, Honduras, El Salvador, Nicaragua, Costa Rica, Panamá, Belice
país asiático: China, Japón, India, Corea del Sur, Corea del Norte, Vietnam, Tailandia, Indonesia, Filipinas, Malasia, Singapur, Pakistán, Bangladés=Bangladesh, Afganistán, Mongolia, Camboya, Birmania=Myanmar, Nepal, Kazajistán, Taiwán
(país de Oriente Medio): Irán, Irak=Iraq, Siria, Líbano, Israel, Jordania, Arabia Saudita=Arabia Saudí, Turquía, Kuwait, Yemen, Catar=Qatar, Emiratos Árabes Unidos, Egipto, Palestina
país africano: Egipto, Marruecos, Argelia, Túnez, Libia, Sudán, Etiopía, Kenia, Tanzania, Nigeria, Ghana, Senegal, Malí=Mali, Camerún, Congo, Angola, Mozambique, Sudáfrica, Somalia, Ruanda, Uganda, Guinea Ecuatorial, Madagascar, Mauritania
(país de Oceanía): Australia, Nueva Zelanda, Papúa Nueva Guinea, Fiyi, Samoa, Tonga
(gran potencia): Estados Unidos, China, Rusia, Japón, Alemania, Francia, Reino Unido, India, Italia
comunidad autónoma: Andalucía, Aragón, Asturias, Baleares=Islas Baleares, Canarias=Islas Canarias, Cantabria, Castilla-La Mancha, Castilla y León, Cataluña, Comunidad Valenciana, Extremadura, Galicia, Comunidad de Madrid, Región de Murcia, Navarra, País Vasco=Euskadi, La Rioja
ciudad española: Madrid, Barcelona, Valencia, Sevilla, Zaragoza, Málaga, Bilbao, Granada, Córdoba, Toledo, Cádiz, Salamanca, Valladolid, Burgos, Murcia, Oviedo, Pamplona, Santander, Santiago de Compostela, Alicante, Tarragona, Segovia, Badajoz, San Sebastián, La Coruña=A Coruña, Ceuta, Melilla
ciudad europea: París, Londres, Roma, Berlín, Viena, Moscú, Lisboa, Atenas, Bruselas, Ámsterdam, Praga, Varsovia, Budapest, Estocolmo, Ginebra, Múnich, San Petersburgo=Leningrado=Petrogrado, Dublín, Copenhague, Estrasburgo, La Haya, Kiev, Fráncfort, Mánchester, Marsella, Amberes
ciudad italiana: Roma, Florencia, Venecia, Milán, Nápoles, Génova, Turín, Bolonia, Pisa, Padua, Siena, Rávena
ciudad latinoamericana: Ciudad de México, Buenos Aires, Lima, Bogotá, Santiago de Chile, Caracas, Quito, La Paz, Montevideo, Asunción, La Habana, São Paulo=San Pablo, Río de Janeiro, Brasilia, Santo Domingo, Managua, Tegucigalpa, Guayaquil, Cuzco=Cusco, Potosí, Valparaíso
ciudad colombiana: Bogotá, Medellín, Cali, Barranquilla, Cartagena de Indias, Bucaramanga, Santa Marta, Popayán, Tunja, Cúcuta
ciudad mexicana: Ciudad de México, Guadalajara, Monterrey, Puebla, Tijuana, Acapulco, Morelia, Toluca, Ciudad Juárez, Cuernavaca
(ciudad del Perú): Lima, Cuzco, Arequipa, Trujillo, Cajamarca, Ayacucho, Callao, Tacna, Piura, Puno, Iquitos
(ciudad de Chile): Santiago de Chile, Valparaíso, Concepción, Antofagasta, Iquique, Arica, Valdivia, La Serena, Punta Arenas, Temuco
ciudad estadounidense: Nueva York, Washington, Chicago, Los Ángeles, Boston, San Francisco, Filadelfia, Miami, Detroit, Nueva Orleans
ciudad asiática: Tokio, Pekín=Beijing, Shanghái, Hong Kong, Seúl, Delhi=Nueva Delhi, Bombay=Mumbai, Calcuta, Manila, Hiroshima, Nagasaki, Yakarta
(ciudad del Mediterráneo oriental y Oriente Medio): Jerusalén, Damasco, Bagdad, El Cairo, La Meca, Medina, Constantinopla=Estambul, Alejandría, Antioquía, Teherán, Beirut
(estado de México): Jalisco, Veracruz, Oaxaca, Chiapas, Yucatán, Sonora, Chihuahua, Coahuila, Nuevo León, Michoacán, Guanajuato, Guerrero, Morelos, Tabasco, Sinaloa, Zacatecas, Querétaro, Tamaulipas, Durango, Campeche, Tlaxcala, Quintana Roo, Baja California, San Luis Potosí
provincia argentina: Buenos Aires, Córdoba, Santa Fe, Mendoza, Tucumán, Salta, Jujuy, Entre Ríos, Corrientes, Misiones, Neuquén, Chubut, Río Negro, Santa Cruz, San Juan, Catamarca, Santiago del Estero, Tierra del Fuego
(estado de Estados Unidos): California, Texas=Tejas, Florida, Virginia, Massachusetts, Luisiana, Alaska, Pensilvania, Nuevo México, Arizona, Hawái, Carolina del Sur
(región natural de Sudamérica): Amazonia=Amazonía, Patagonia, Pampa, Chaco=Gran Chaco, Altiplano, Llanos, Pantanal, Cuyo
(región histórica europea): Baviera, Sajonia, Bohemia, Borgoña, Normandía, Flandes, Alsacia, Lorena, Lombardía, Toscana, Piamonte, Silesia, Renania, Bretaña, Provenza, Aquitania
río: Amazonas, Nilo, Misisipi=Mississippi, Yangtsé, Danubio, Rin, Volga, Ganges, Indo, Tigris, Éufrates, río Congo, río Níger, Mekong, río Amarillo=Huang He, Jordán
río español: Ebro, Tajo, Duero, Guadiana, Guadalquivir, Miño, Júcar, Segura, Turia, Llobregat, Nalón, Genil
río europeo: Danubio, Rin, Volga, Sena, Támesis, Loira, Ródano, Elba, Po, Tíber, Vístula, Dniéper, Óder
río americano: Amazonas, Paraná, Orinoco, Misisipi, Magdalena, río Bravo=río Grande, río Uruguay, río Paraguay, Río de la Plata, Cauca, Usumacinta, Biobío, San Lorenzo
lago: Titicaca, lago Victoria, Baikal, lago Superior, lago de Maracaibo, Tanganica, lago de Chapala, lago de Texcoco, Ladoga
cordillera: Andes=cordillera de los Andes, Himalaya, Alpes, Pirineos, Montañas Rocosas=Rocosas, Urales, Cáucaso, Cárpatos, Apeninos, Atlas, Apalaches, Sierra Madre
(unidad del relieve español): Meseta Central, Sistema Central, Sistema Ibérico, cordillera Cantábrica=Cordillera Cantábrica, Sierra Morena, cordilleras Béticas=Sistemas Béticos, Pirineos, Montes de Toledo, Macizo Galaico, depresión del Ebro, depresión del Guadalquivir
(cumbre): Everest, Aconcagua, Kilimanjaro, Mont Blanc, Teide, Mulhacén, Aneto, Chimborazo, Huascarán, Pico de Orizaba=Citlaltépetl, Elbrús, K2
desierto: Sahara=Sáhara, Atacama, Gobi, Kalahari, Namib, Mojave, desierto de Sonora, desierto de Arabia
isla: Sicilia, Cerdeña, Córcega, Creta, Mallorca, Menorca, Ibiza, Tenerife, Gran Canaria, Groenlandia, Borneo, Java, Sumatra, La Española, Puerto Rico, isla de Pascua, Rodas
archipiélago: Canarias, Baleares, Azores, Antillas, Galápagos, Malvinas=islas Malvinas, Molucas, Bahamas, Filipinas
península: península ibérica=Península Ibérica, península itálica, península balcánica, península escandinava, península arábiga, península de Yucatán, Anatolia=Asia Menor, Crimea, Indochina, Peloponeso
(paso marítimo): estrecho de Gibraltar, estrecho de Magallanes, estrecho de Bering, Bósforo, Dardanelos, canal de la Mancha, canal de Suez, canal de Panamá, estrecho de Ormuz
golfo: golfo de México, golfo Pérsico, golfo de Vizcaya, golfo de Guinea, golfo de California, golfo de Cádiz, golfo de Bengala
(forma del relieve): montaña, meseta=altiplanicie, llanura=planicie, valle, depresión, colina=cerro, cañón, volcán
(accidente costero): cabo, golfo, bahía, península, isla, istmo, estrecho, delta, ría, fiordo
punto cardinal: norte, sur, este, oeste
(rumbo intermedio): noreste=nordeste, noroeste, sureste=sudeste, suroeste=sudoeste
hemisferio: hemisferio norte=hemisferio boreal, hemisferio sur=hemisferio austral, hemisferio occidental, hemisferio oriental
(línea imaginaria terrestre): ecuador, trópico de Cáncer, trópico de Capricornio, círculo polar ártico, círculo polar antártico, meridiano de Greenwich
(coordenada geográfica): latitud, longitud, altitud
(círculo de la red geográfica): paralelo, meridiano
(vertiente de una montaña): barlovento, sotavento, solana, umbría
mapa: mapa físico, mapa político, mapa topográfico, mapa temático
(elemento de un mapa): escala, leyenda, proyección, orientación
proyección cartográfica: proyección cilíndrica, proyección cónica, proyección azimutal=proyección acimutal
(rama de la geografía): geografía física, geografía humana, geografía regional, cartografía
(indicador demográfico): natalidad=tasa de natalidad, mortalidad=tasa de mortalidad, fecundidad=tasa de fecundidad, esperanza de vida, densidad de población, crecimiento natural=crecimiento vegetativo, saldo migratorio, nupcialidad
migración: emigración, inmigración, éxodo rural, trashumancia
(fuente demográfica): censo, padrón, registro civil, encuesta
asentamiento: ciudad, pueblo, aldea, villa, caserío
(aglomeración urbana): área metropolitana, conurbación, megalópolis, región urbana
(zona de la ciudad): casco antiguo=centro histórico=casco histórico, ensanche, periferia, polígono industrial, barrio residencial, distrito financiero
plano urbano: plano ortogonal=plano en damero=plano en cuadrícula, plano radiocéntrico, plano irregular, plano lineal
(proceso urbano): urbanización, suburbanización, gentrificación, contraurbanización, despoblación
división administrativa: municipio, provincia, región, departamento, comarca, distrito, cantón, comunidad autónoma, condado
(medio geográfico): medio rural=espacio rural=zona rural, medio urbano=espacio urbano=zona urbana
turismo: turismo de sol y playa, turismo rural, turismo cultural, ecoturismo, turismo de negocios, turismo de montaña
(país según su desarrollo): país desarrollado, país emergente, país subdesarrollado
(formación vegetal): bosque, matorral, pradera, estepa, sabana, selva, dehesa, tundra
provincia española: Almería, Huelva, Jaén, Cáceres, Badajoz, Soria, Teruel, Huesca, Cuenca, Albacete, Ciudad Real, Ávila, Zamora, Palencia, Lugo, Orense=Ourense, Pontevedra, Vizcaya=Bizkaia, Guipúzcoa=Gipuzkoa, Álava, Gerona=Girona, Lérida=Lleida, Castellón
(isla de Canarias): Tenerife, Gran Canaria, Lanzarote, Fuerteventura, La Palma, La Gomera, El Hierro
(isla de Baleares): Mallorca, Menorca, Ibiza, Formentera, Cabrera
(isla del Caribe): Cuba, La Española, Puerto Rico, Jamaica, Trinidad, Barbados, Martinica, Curazao, Aruba
(isla de Japón): Honshu, Hokkaido, Kyushu, Shikoku, Okinawa
(departamento de Colombia): Antioquia, Cundinamarca, Valle del Cauca, Boyacá, Nariño, Tolima, Huila, Chocó, La Guajira, Caldas, Meta, Caquetá, Putumayo, Casanare, Quindío, Risaralda
(región natural de Colombia): región Andina=región andina, región Caribe, región Pacífica=región del Pacífico, Orinoquía=Orinoquia, Amazonia, región Insular
(departamento del Perú): Áncash, Apurímac, Arequipa, Ayacucho, Huancavelica, Huánuco, Ica, Junín, La Libertad, Lambayeque, Loreto, Madre de Dios, Moquegua, Pasco, Tumbes, Ucayali
(región natural del Perú): chala, yunga, quechua, suni, puna, janca, rupa rupa, omagua
(gran región andina): costa, sierra, selva
(región de Chile): Tarapacá, Antofagasta, Atacama, Coquimbo, Maule, Ñuble, Biobío, Araucanía=La Araucanía, Los Lagos, Aysén, Magallanes
(zona natural de Chile): Norte Grande, Norte Chico, Zona Central=zona central, Zona Sur=zona sur, Zona Austral=zona austral
(ciudad de Argentina): Buenos Aires, Córdoba, Rosario, Mendoza, La Plata, Mar del Plata, San Miguel de Tucumán, Bahía Blanca, Ushuaia, Bariloche
(ciudad de Bolivia): La Paz, Sucre=Chuquisaca, Cochabamba, Santa Cruz de la Sierra, Oruro, Potosí, Tarija, El Alto
(ciudad de Venezuela): Caracas, Maracaibo, Barquisimeto, Maracay, Ciudad Bolívar=Angostura, Cumaná, Coro, Barinas
(ciudad de Ecuador): Quito, Guayaquil, Cuenca, Loja, Ambato, Riobamba, Manta, Esmeraldas
(ciudad de Brasil): São Paulo, Río de Janeiro, Brasilia, Salvador de Bahía, Recife, Manaos=Manaus, Belo Horizonte, Porto Alegre, Curitiba
(capital de Centroamérica y el Caribe): Ciudad de Guatemala, San Salvador, Tegucigalpa, Managua, San José, Ciudad de Panamá, La Habana, Santo Domingo, San Juan, Puerto Príncipe, Kingston
(ciudad de Francia): París, Marsella, Lyon, Burdeos, Toulouse, Nantes, Estrasburgo, Niza, Orleans, Reims, Aviñón, Versalles
(ciudad de Alemania): Berlín, Múnich, Hamburgo, Fráncfort, Colonia, Dresde, Leipzig, Núremberg, Bonn, Weimar, Aquisgrán
(ciudad del Reino Unido): Londres, Mánchester, Liverpool, Birmingham, Edimburgo, Glasgow, Oxford, Cambridge, Belfast
(ciudad de África): El Cairo, Lagos, Kinsasa=Kinshasa, Johannesburgo, Ciudad del Cabo, Nairobi, Casablanca, Rabat, Argel, Dakar, Adís Abeba, Tánger, Tombuctú
(ciudad de Canadá y Oceanía): Toronto, Montreal, Vancouver, Ottawa, Quebec, Sídney, Melbourne, Canberra, Auckland
(república exsoviética): Ucrania, Bielorrusia, Moldavia, Georgia, Armenia, Azerbaiyán, Kazajistán, Uzbekistán, Turkmenistán, Kirguistán, Tayikistán
(país de los Balcanes): Serbia, Croacia, Bosnia y Herzegovina=Bosnia, Montenegro, Macedonia del Norte, Kosovo, Albania, Bulgaria, Eslovenia
(microestado europeo): Andorra, Mónaco, San Marino, Liechtenstein, Ciudad del Vaticano=Vaticano
(región de Asia): Siberia, Tíbet, Manchuria, Cachemira, Bengala, Punyab, Kurdistán, Mesopotamia, Sinaí
(territorio en disputa): Gibraltar, Malvinas, Sáhara Occidental=Sahara Occidental, Cisjordania, Gaza=Franja de Gaza, Altos del Golán, Cachemira, Crimea, Esequibo
(región de África): Magreb, Sahel, Cuerno de África, África Occidental, África Oriental, África Central, África Austral
(unidad del relieve mexicano): Sierra Madre Occidental, Sierra Madre Oriental, Sierra Madre del Sur, Eje Neovolcánico=Eje Volcánico Transversal, Altiplanicie Mexicana, península de Yucatán
(ramal de los Andes): cordillera Occidental=Cordillera Occidental, cordillera Central=Cordillera Central, cordillera Oriental=Cordillera Oriental, cordillera de la Costa
(río de México): río Bravo, Lerma, Balsas, Grijalva, Usumacinta, Pánuco, Papaloapan, Yaqui
(río de África): Nilo, río Congo, río Níger, Zambeze, río Senegal, Limpopo, río Orange
(río de Asia): Yangtsé, río Amarillo, Ganges, Indo, Mekong, Brahmaputra, Obi, Yeniséi, Lena, Amur
cabo: cabo de Hornos, cabo de Buena Esperanza, cabo Finisterre, cabo de Gata, cabo de Creus, cabo de San Vicente, cabo Bojador
catarata: cataratas del Iguazú, cataratas del Niágara, cataratas Victoria, Salto Ángel
(parte de una montaña): cima=cumbre, ladera=falda, pie, collado
(piso térmico): tierra caliente, tierra templada, tierra fría, páramo, nieves perpetuas
bosque: bosque caducifolio, bosque de coníferas, bosque mediterráneo, bosque de ribera=bosque de galería, laurisilva, bosque nuboso
(poblamiento rural): poblamiento concentrado=hábitat concentrado, poblamiento disperso=hábitat disperso, poblamiento intercalar
(paisaje agrario): campo abierto=openfield, campo cerrado=bocage, huerta, dehesa, terraza=bancal
pirámide de población: pirámide progresiva=pirámide expansiva, pirámide regresiva, pirámide estacionaria
(fase demográfica): régimen demográfico antiguo, transición demográfica, régimen demográfico moderno
(migración según su ámbito): migración interna=migración interior, migración internacional=migración exterior
(migración según su causa): migración voluntaria, migración forzada=migración forzosa
función urbana: función residencial, función comercial, función industrial, función administrativa, función cultural, función turística
(tecnología geográfica): GPS, sistema de información geográfica=SIG, teledetección, fotogrametría
(corriente geográfica): determinismo geográfico, posibilismo, geografía cuantitativa, geografía radical, geografía humanista
(categoría del espacio geográfico): lugar, paisaje, región, territorio, medio
mes: enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre=setiembre, octubre, noviembre, diciembre
(ciudad histórica española): León, Mérida, Ávila, Cuenca, Cartagena, Gijón, Vigo, Vitoria, Logroño, Alcalá de Henares, Aranjuez, Tordesillas, Jerez de la Frontera, Guernica
(afluente español): Pisuerga, Esla, Tormes, Jarama, Tiétar, Segre, Jalón, Gállego, Sil, Genil
(afluente sudamericano): Marañón, Ucayali, Madeira, Napo, Putumayo, Pilcomayo, Bermejo, Apure, Caroní, Huallaga
(sierra española): sierra de Gredos, sierra de Guadarrama, Sierra Nevada, Picos de Europa, sierra de Cazorla, Moncayo
(gran meseta o llanura): meseta del Tíbet, Decán, Gran Llanura Europea, Grandes Llanuras, llanura de Siberia Occidental, macizo de las Guayanas, meseta brasileña
(región de Oceanía): Melanesia, Micronesia, Polinesia, Australasia
(país del África subsahariana): Costa de Marfil, Chad, Níger, Zambia, Zimbabue, Namibia, Botsuana, Liberia, Sierra Leona, Eritrea, Burundi, Gabón, Benín, Burkina Faso
(país del Sudeste Asiático): Vietnam, Laos, Camboya, Tailandia, Birmania, Malasia, Indonesia, Filipinas, Singapur, Brunéi, Timor Oriental
(provincia de Canadá): Ontario, Quebec, Columbia Británica, Alberta, Manitoba, Nueva Escocia, Terranova
(provincia de Ecuador): Pichincha, Guayas, Azuay, Manabí, Imbabura, Tungurahua, El Oro, Pastaza
(estado de Venezuela): Zulia, Miranda, Carabobo, Táchira, Anzoátegui, Falcón, Guárico, Monagas, Lara
(ciudad de Europa oriental y nórdica): Belgrado, Sarajevo, Bucarest, Sofía, Zagreb, Minsk, Riga, Helsinki, Oslo, Cracovia, Gdansk=Danzig
país=Estado soberano: España, Francia, Alemania, Reino Unido, Italia, Rusia, Estados Unidos=EE. UU., China=República Popular China=República Popular de China=China comunista, Japón, India, Brasil, Canadá, México, Argentina, Chile, Colombia, Perú, Cuba, Australia, Egipto, Turquía, Irán, Portugal, Grecia, Corea, Bután, Cabo Verde
país asiático: Taiwán=República de China, Mongolia, Nepal, Bután, Pakistán, Vietnam, Kazajistán, Afganistán, Corea del Norte, Corea del Sur
ciudad: Madrid, Barcelona, París, Londres, Roma, Berlín, Viena, Moscú, Nueva York, Washington, Tokio, Pekín, El Cairo, Buenos Aires, Ciudad de México, Lima, Bogotá, Santiago, Atenas, Jerusalén, Estambul, La Meca=Meca, Ginebra, Bruselas
(elemento del paisaje): montaña, llanura, meseta, valle, colina, río, lago, bosque, desierto, isla, costa, glaciar, pantano
(equipamiento urbano): estación, hospital, escuela, museo, biblioteca, teatro, estadio, parque, mercado, ayuntamiento, cárcel, universidad, aeropuerto, cementerio
(vía o espacio público): calle, avenida, plaza, paseo, puente, jardín, autopista
(actividad de un territorio): agricultura, ganadería, industria, turismo, pesca, comercio, artesanía, transporte, minería, silvicultura, finanzas
asentamiento: aldea=poblado, villa, ciudad, campamento
(evolución de un territorio): urbanización, industrialización, éxodo rural, desindustrialización, globalización, envejecimiento, inmigración, terciarización, gentrificación
(característica de un país): población, superficie, densidad, capital, idioma oficial, moneda, clima, relieve, forma de gobierno
(indicador de desarrollo): mortalidad infantil, esperanza de vida, tasa de alfabetización, PIB per cápita, IDH, tasa de fecundidad, tasa de urbanización, tasa de pobreza
(habitantes de un país): españoles, franceses, británicos, alemanes, estadounidenses, rusos, italianos, chinos, japoneses, portugueses, turcos, mexicanos, argentinos, persas, mongoles
británicos: ingleses, escoceses, galeses
europeos: españoles, franceses, británicos, alemanes, italianos, portugueses
(habitantes de un continente): europeos, africanos, asiáticos, americanos
(área del mundo): Oriente Medio, norte de África, África subsahariana, América Latina=Latinoamérica, América del Norte, Europa Occidental, Europa Oriental, Asia Central, Sudeste Asiático, Asia Oriental, Oceanía
América Latina: Hispanoamérica
(parte de Asia): Asia Occidental, Asia Central, Asia Oriental, Asia del Sur, Sudeste Asiático, Siberia
Eurasia: Europa, Asia
(parte del mundo conocido): Viejo Mundo, Nuevo Mundo
(área de civilización): Occidente, Oriente
río: Nilo, Amazonas, Misisipi, Yangtsé, Ganges, Danubio, Rin, Ebro, Tajo, Volga, Congo, Éufrates, Tigris, Paraná, Orinoco, Mekong, Indo=río Indo, río Ural, río Amarillo
cordillera: Alpes, Pirineos, Himalaya, Andes, Montañas Rocosas, Cáucaso, Urales=montes Urales, Cárpatos, Atlas, Apalaches, Tian Shan, Altái, Pamir
(extensión marina): Atlántico, Pacífico, Índico, Ártico, Mediterráneo, mar del Norte, Báltico, mar Negro, mar Rojo, Caribe, golfo Pérsico, mar Caspio, mar de Mármara
(problema urbano): congestión, contaminación, segregación, inseguridad, ruido, hacinamiento, falta de vivienda
(flujo de la globalización): mercancías, capitales, información, migrantes, turistas, servicios
(dato de población): natalidad, mortalidad, fecundidad, esperanza de vida, saldo migratorio, densidad, nupcialidad
(motivo de migración): trabajo, estudios, guerra, persecución, reagrupación familiar, hambre, desastre natural
(cobertura del suelo): bosque, cultivo, pastizal, viñedo, matorral, suelo urbano, humedal
(componente de la información geográfica): componente espacial, componente temática, componente temporal
(capa de un sistema de información geográfica): capa vectorial, capa ráster
dato geográfico=dato espacial=información geográfica: coordenada
(geometría vectorial): punto, línea, polígono
sistema de navegación por satélite: GPS=Sistema de Posicionamiento Global=Global Positioning System, Galileo, GLONASS, BeiDou
`;
